import asyncio
from datetime import timedelta
from uuid import uuid4

from loadstamp.clock import get_now
from loadstamp.models.accounts import Locale


async def test_request_is_filled_by_its_last_truck(create_request, assign, fetch_request):
    request = await create_request()
    states = []
    for _ in range(3):
        await assign(request)
        states.append((await fetch_request(request))["state"])
    assert states == ["partially_filled", "partially_filled", "filled"]


async def test_filled_request_takes_no_further_truck(create_request, assign):
    request = await create_request(quantity=1)
    await assign(request)
    assert (await assign(request)).json()["code"] == "request_filled"


async def test_two_dispatchers_racing_for_the_last_truck_fill_it_once(
    job, other_hauler, sign_in, create_request, create_pairing, fetch_request
):
    haulers = (job, other_hauler)
    clients = [await sign_in(hauler.dispatcher) for hauler in haulers]
    pairings = [await create_pairing(hauler.fleet) for hauler in haulers]
    for _ in range(10):
        request = await create_request(job.fleet, other_hauler.fleet, quantity=1)
        replies = await asyncio.gather(
            *(
                client.post("/assignments", json={"requestId": str(request.id)} | pairing)
                for client, pairing in zip(clients, pairings, strict=True)
            )
        )
        assert sorted(reply.status_code for reply in replies) == [201, 409]
        assert len((await fetch_request(request))["assignments"]) == 1


async def test_batch_assigns_several_trucks(dispatcher, create_request, create_pairing):
    request = await create_request()
    body = {"assignments": [await create_pairing() for _ in range(3)]}
    detail = (await dispatcher.post(f"/truck-requests/{request.id}/assignments", json=body)).json()
    assert (detail["state"], len(detail["assignments"])) == ("filled", 3)


async def test_batch_past_the_quantity_assigns_nothing(
    dispatcher, create_request, create_pairing, fetch_request
):
    request = await create_request(quantity=2)
    body = {"assignments": [await create_pairing() for _ in range(3)]}
    error = (await dispatcher.post(f"/truck-requests/{request.id}/assignments", json=body)).json()
    assert (error["code"], error["params"]) == ("request_overfilled", {"count": 2})
    assert (await fetch_request(request))["assignments"] == []


async def test_batch_with_a_repeated_truck_is_refused(job, dispatcher, create_pairing):
    body = {"assignments": [await create_pairing()] * 2}
    reply = await dispatcher.post(f"/truck-requests/{job.request.id}/assignments", json=body)
    assert reply.status_code == 422


async def test_retry_of_the_last_assignment_returns_it(create_request, create_pairing, assign):
    request = await create_request(quantity=1)
    pairing = await create_pairing()
    first, second = [(await assign(request, **pairing)).json() for _ in range(2)]
    assert second["id"] == first["id"]


async def test_id_of_another_requests_assignment_is_refused(job, create_request, assign):
    assert (await assign(await create_request(), id=job.assignment.id)).status_code == 422


async def test_truck_with_a_second_driver_counts_once(job, assign, fetch_request):
    await assign(job.request, truckId=job.truck.id)
    detail = await fetch_request(job.request)
    assert (detail["assignedCount"], len(detail["assignments"])) == (1, 2)


async def test_assigning_accepts_a_declined_request(
    dispatcher, create_request, assign, fetch_request
):
    request = await create_request()
    await dispatcher.post(f"/truck-requests/{request.id}/decline", json={"reason": "Booked"})
    await assign(request)
    (fleet,) = (await fetch_request(request))["fleets"]
    assert (fleet["answer"], fleet["declineReason"]) == ("accepted", None)


async def test_double_booking_warns_and_is_stored(job, create_request, assign):
    reply = await assign(await create_request(), truckId=job.truck.id, driverId=job.driver.id)
    assert reply.json()["warnings"] == ["truck_double_booked", "driver_double_booked"]


async def test_booking_on_another_date_gives_no_warning(job, create_request, assign):
    request = await create_request(date=job.request.date + timedelta(days=1))
    assert (await assign(request, truckId=job.truck.id)).json()["warnings"] == []


async def test_contractor_sees_no_booking_warning(job, create_request, assign, fetch_request):
    await assign(await create_request(), truckId=job.truck.id)
    assert (await fetch_request(job.request))["assignments"][0]["warnings"] == []


async def test_truck_of_another_fleet_is_refused(job, other_hauler, assign):
    assert (await assign(job.request, truckId=other_hauler.truck.id)).json()[
        "code"
    ] == "truck_unavailable"


async def test_removed_driver_is_refused(job, create_pairing, assign):
    pairing = await create_pairing(removed_at=get_now())
    assert (await assign(job.request, **pairing)).json()["code"] == "driver_unavailable"


async def test_request_to_another_fleet_is_refused(other_hauler, assign):
    assert (await assign(other_hauler.request)).status_code == 403


async def test_cancelled_request_takes_no_truck(job, manager, assign):
    await manager.post(f"/truck-requests/{job.request.id}/cancel")
    assert (await assign(job.request)).json()["code"] == "request_cancelled"


async def test_dispatcher_drives_without_notifying_themselves(context, job, assign):
    assignment = (await assign(job.request, driverId=job.dispatcher.id)).json()
    assert (assignment["driverId"], context.push.sent_pushes) == (str(job.dispatcher.id), [])


async def test_driver_is_notified_in_their_language(context, job, create_pairing, assign):
    assignment = (await assign(job.request, **await create_pairing(locale=Locale.ES))).json()
    (push,) = context.push.sent_pushes
    assert push.title == f"Nueva asignación: camión {assignment['truckNumber']}"


async def test_candidates_name_each_trucks_last_driver(job, dispatcher, create_request, assign):
    request = await create_request(date=job.request.date + timedelta(days=1))
    driver_id = (await assign(request, truckId=job.truck.id)).json()["driverId"]
    candidates = (await dispatcher.get(f"/truck-requests/{request.id}/candidates")).json()
    assert [truck["lastDriverId"] for truck in candidates["trucks"]] == [driver_id, None]


async def test_removed_driver_is_not_suggested(factory, job, dispatcher):
    await factory.update_row(job.driver, removed_at=get_now())
    candidates = (await dispatcher.get(f"/truck-requests/{job.request.id}/candidates")).json()
    assert candidates["trucks"][0]["lastDriverId"] is None
    assert [driver["id"] for driver in candidates["drivers"]] == [str(job.dispatcher.id)]


async def test_candidates_list_the_fleets_own_bookings(
    job, other_hauler, dispatcher, create_request
):
    request = await create_request()
    candidates = (await dispatcher.get(f"/truck-requests/{request.id}/candidates")).json()
    assert [row["assignmentId"] for row in candidates["bookings"]] == [str(job.assignment.id)]


async def test_retry_after_unassigning_does_not_assign_again(
    job, dispatcher, create_pairing, assign
):
    pairing = await create_pairing() | {"id": uuid4()}
    await assign(job.request, **pairing)
    await dispatcher.post(f"/assignments/{pairing['id']}/cancel")
    assert (await assign(job.request, **pairing)).json()["state"] == "ended"
