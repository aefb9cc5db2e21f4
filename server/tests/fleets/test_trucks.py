from uuid import uuid4

import pytest
from sqlalchemy import select

from loadstamp.models.dispatch import Assignment, EndReason
from loadstamp.models.fleets import TruckVersion

BODY = {"number": "T9", "plate": "HL 9", "type": "tandem", "capacityTons": 16.4}


async def list_numbers(client):
    return [truck["number"] for truck in (await client.get("/trucks")).json()["items"]]


async def test_created_truck_has_an_exact_capacity(dispatcher):
    assert (await dispatcher.post("/trucks", json=BODY)).json()["capacityTons"] == "16.40"


async def test_trucks_are_listed_in_numeric_order(job, dispatcher):
    for number in ("10", "9"):
        await dispatcher.post("/trucks", json=BODY | {"number": number})
    assert await list_numbers(dispatcher) == ["9", "10", job.truck.number]


async def test_repeated_save_with_one_id_creates_one_truck(dispatcher):
    body = BODY | {"id": str(uuid4())}
    replies = [await dispatcher.post("/trucks", json=body) for _ in range(2)]
    assert [reply.status_code for reply in replies] == [201, 201]
    assert (await list_numbers(dispatcher)).count("T9") == 1


async def test_number_is_unique_in_a_fleet_whatever_its_case(dispatcher):
    await dispatcher.post("/trucks", json=BODY)
    reply = await dispatcher.post("/trucks", json=BODY | {"number": " t9 "})
    assert reply.json()["code"] == "truck_number_taken"


async def test_another_fleet_may_use_the_same_number(other_hauler, dispatcher):
    reply = await dispatcher.post("/trucks", json=BODY | {"number": other_hauler.truck.number})
    assert reply.status_code == 201


async def test_number_of_an_archived_truck_is_free(dispatcher):
    truck = (await dispatcher.post("/trucks", json=BODY)).json()
    await dispatcher.post(f"/trucks/{truck['id']}/archive")
    assert (await dispatcher.post("/trucks", json=BODY)).status_code == 201


@pytest.mark.parametrize("capacity", [0, 400.01, "18.555"])
async def test_invalid_capacity_is_refused(dispatcher, capacity):
    reply = await dispatcher.post("/trucks", json=BODY | {"capacityTons": capacity})
    assert reply.status_code == 422


async def test_edit_keeps_the_earlier_number_and_capacity(factory, job, dispatcher):
    await dispatcher.put(f"/trucks/{job.truck.id}", json=BODY)
    (version,) = await factory.list_rows(select(TruckVersion))
    assert (version.number, version.capacity_tons) == (job.truck.number, 18)


async def test_truck_of_another_fleet_cannot_be_edited(other_hauler, dispatcher):
    assert (await dispatcher.put(f"/trucks/{other_hauler.truck.id}", json=BODY)).status_code == 403


async def test_truck_on_shift_cannot_be_archived(job, dispatcher):
    reply = await dispatcher.post(f"/trucks/{job.truck.id}/archive")
    assert reply.json()["code"] == "truck_on_shift"


async def test_archiving_cancels_upcoming_assignments(factory, job, dispatcher):
    truck = await factory.create_truck(job.fleet)
    assignment = await factory.create_assignment(job.request, truck, job.driver)
    await dispatcher.post(f"/trucks/{truck.id}/archive")
    assert (await factory.get_row(Assignment, assignment.id)).end_reason == EndReason.CANCELLED
    assert await list_numbers(dispatcher) == [job.truck.number]
