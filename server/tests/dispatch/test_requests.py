from datetime import date
from uuid import uuid4

import pytest

from loadstamp.clock import get_now
from loadstamp.models.accounts import CompanyKind, Locale
from loadstamp.models.fleets import FleetLinkStatus
from loadstamp.models.projects import ProjectStatus


@pytest.fixture
def body(job):
    return {
        "projectId": str(job.project.id),
        "truckType": "triaxle",
        "quantity": 3,
        "date": "2027-03-11",
        "startTime": "06:30",
        "loadSiteId": str(job.load_site.id),
        "dumpSiteId": str(job.dump_site.id),
        "notes": "Use gate 2",
        "fleetIds": [str(job.fleet.id)],
    }


async def test_new_request_is_open_and_keeps_its_fields(manager, body):
    request = (await manager.post("/truck-requests", json=body)).json()
    assert request.items() >= (body | {"state": "open", "assignedCount": 0}).items()


async def test_retried_request_is_stored_and_pushed_once(context, manager, body):
    body["id"] = str(uuid4())
    replies = [(await manager.post("/truck-requests", json=body)).json() for _ in range(2)]
    assert replies[0] == replies[1]
    assert len(context.push.sent_pushes) == 1


@pytest.mark.parametrize(
    "change", [{"quantity": 0}, {"quantity": 51}, {"fleetIds": []}, {"startTime": "06:30Z"}]
)
async def test_invalid_field_is_refused(manager, body, change):
    assert (await manager.post("/truck-requests", json=body | change)).status_code == 422


async def test_dump_site_is_refused_as_load_site(manager, body):
    reply = await manager.post("/truck-requests", json=body | {"loadSiteId": body["dumpSiteId"]})
    assert reply.json()["code"] == "request_site_unavailable"


async def test_archived_site_is_refused(factory, job, manager, body):
    await factory.update_row(job.dump_site, archived_at=get_now())
    reply = await manager.post("/truck-requests", json=body)
    assert reply.json()["code"] == "request_site_unavailable"


async def test_fleet_outside_the_project_is_refused(factory, manager, body):
    fleet = await factory.create_company(CompanyKind.FLEET)
    reply = await manager.post("/truck-requests", json=body | {"fleetIds": [str(fleet.id)]})
    assert reply.json()["code"] == "request_fleet_unavailable"


async def test_closed_project_takes_no_request(factory, job, manager, body):
    await factory.update_row(job.project, status=ProjectStatus.CLOSED)
    assert (await manager.post("/truck-requests", json=body)).json()["code"] == "project_closed"


@pytest.mark.parametrize(
    ("locale", "title", "day"),
    [
        (Locale.EN, "New request: 3 triaxles", "Thu, Mar 11"),
        (Locale.ES, "Nuevo pedido: 3 de tres ejes", "jue, 11 de mar"),
    ],
)
async def test_request_is_pushed_in_the_dispatchers_language(
    context, factory, job, manager, body, locale, title, day
):
    await factory.update_row(job.dispatcher, locale=locale)
    await manager.post("/truck-requests", json=body)
    (push,) = context.push.sent_pushes
    assert (push.user_ids, push.title) == ([job.dispatcher.id], title)
    assert push.body.startswith(f"Route 9 Widening · {day}, 6:30")


async def test_change_reaches_reviewers_and_requested_dispatchers(
    job, manager, body, connect_socket
):
    sockets = [
        await connect_socket(job.superintendent, job.project),
        await connect_socket(job.dispatcher),
    ]
    request = (await manager.post("/truck-requests", json=body)).json()
    for socket in sockets:
        assert (await socket.wait_for_event("request:changed"))["requestId"] == request["id"]


async def test_unrequested_fleet_receives_no_event(
    job, other_hauler, manager, body, connect_socket
):
    socket = await connect_socket(other_hauler.dispatcher, job.project)
    await manager.post("/truck-requests", json=body)
    assert await socket.collect_events() == []


async def test_removed_fleet_receives_no_event(
    factory, job, manager, create_request, connect_socket
):
    request = await create_request()
    socket = await connect_socket(job.dispatcher)
    await factory.update_row(job.fleet_link, status=FleetLinkStatus.REMOVED)
    await manager.post(f"/truck-requests/{request.id}/cancel")
    assert await socket.collect_events() == []


async def test_fleet_sees_the_total_but_nothing_of_another_fleet(
    factory, job, other_hauler, dispatcher, create_request
):
    request = await create_request(job.fleet, other_hauler.fleet)
    await factory.create_rate(job.project, other_hauler.fleet, amount_cents=98_765)
    await factory.create_assignment(request, other_hauler.truck, other_hauler.driver)
    reply = await dispatcher.get(f"/truck-requests/{request.id}")
    detail = reply.json()
    assert (detail["assignedCount"], detail["assignments"]) == (1, [])
    assert [(fleet["name"], fleet["rate"]) for fleet in detail["fleets"]] == [
        (job.fleet.name, None)
    ]
    assert str(other_hauler.fleet.id) not in reply.text


async def test_request_shows_the_rate_in_force_on_its_date(
    factory, job, dispatcher, create_request, fetch_request
):
    await factory.create_rate(job.project, job.fleet)
    await factory.create_rate(
        job.project, job.fleet, amount_cents=13_000, effective_date=date(2026, 6, 1)
    )
    detail = await fetch_request(await create_request(date=date(2026, 5, 31)), dispatcher)
    assert detail["fleets"][0]["rate"]["amountCents"] == 12_000


async def test_decline_needs_a_reason(dispatcher, create_request):
    request = await create_request()
    reply = await dispatcher.post(f"/truck-requests/{request.id}/decline", json={"reason": " "})
    assert reply.status_code == 422


async def test_decline_changes_only_that_fleets_answer(
    job, other_hauler, dispatcher, create_request, fetch_request
):
    request = await create_request(job.fleet, other_hauler.fleet)
    await dispatcher.post(f"/truck-requests/{request.id}/decline", json={"reason": "Booked"})
    fleets = (await fetch_request(request))["fleets"]
    assert {fleet["name"]: (fleet["answer"], fleet["declineReason"]) for fleet in fleets} == {
        job.fleet.name: ("declined", "Booked"),
        other_hauler.fleet.name: ("pending", None),
    }


async def test_decline_is_pushed_to_reviewers(context, job, dispatcher, create_request):
    request = await create_request()
    await dispatcher.post(f"/truck-requests/{request.id}/decline", json={"reason": "No {trucks}"})
    (push,) = context.push.sent_pushes
    assert set(push.user_ids) == {job.manager.id, job.superintendent.id}
    assert push.body.endswith("No {trucks}")


async def test_fleet_with_assigned_trucks_cannot_decline(dispatcher, create_request, assign):
    request = await create_request()
    await assign(request)
    reply = await dispatcher.post(f"/truck-requests/{request.id}/decline", json={"reason": "No"})
    assert reply.json()["code"] == "request_has_trucks"


async def test_cancelling_ends_unstarted_assignments_and_keeps_active_ones(job, manager, assign):
    await assign(job.request)
    detail = (await manager.post(f"/truck-requests/{job.request.id}/cancel")).json()
    assert detail["state"] == "cancelled"
    assert [(row["state"], row["endReason"]) for row in detail["assignments"]] == [
        ("active", None),
        ("ended", "cancelled"),
    ]


async def test_cancelling_notifies_the_fleet_and_its_drivers(context, job, manager, assign):
    driver_id = (await assign(job.request)).json()["driverId"]
    context.push.sent_pushes.clear()
    await manager.post(f"/truck-requests/{job.request.id}/cancel")
    user_ids = [str(user_id) for push in context.push.sent_pushes for user_id in push.user_ids]
    assert sorted(user_ids) == sorted([driver_id, str(job.driver.id), str(job.dispatcher.id)])


async def test_paused_shift_cannot_resume_after_cancelling(job, manager, sign_in):
    driver = await sign_in(job.driver)
    path = f"/assignments/{job.assignment.id}"
    await driver.post(f"{path}/end", json={"endedAt": get_now().isoformat()})
    await manager.post(f"/truck-requests/{job.request.id}/cancel")
    reply = await driver.post(f"{path}/start", json={"startedAt": get_now().isoformat()})
    assert (reply.json()["state"], reply.json()["endReason"]) == ("ended", "cancelled")
