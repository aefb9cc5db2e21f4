from uuid import uuid4

import pytest

from loadstamp.clock import get_now
from loadstamp.dispatch.withdrawal import withdraw_assignments
from loadstamp.models.dispatch import Assignment, AssignmentState, EndReason


@pytest.fixture
def replace(job, dispatcher):
    async def replace(pairing):
        return await dispatcher.post(f"/assignments/{job.assignment.id}/replace", json=pairing)

    return replace


async def test_replacement_ends_the_shift_and_keeps_the_request_filled(
    factory, job, create_pairing, replace, fetch_request
):
    await factory.update_row(job.request, quantity=1)
    await replace(await create_pairing())
    detail = await fetch_request(job.request)
    assert (detail["state"], detail["assignedCount"]) == ("filled", 1)
    assert [row["endReason"] for row in detail["assignments"]] == ["replaced", None]


async def test_paused_assignment_can_be_replaced(factory, job, create_pairing, replace):
    await factory.update_row(
        job.assignment, state=AssignmentState.ENDED, ended_at=get_now(), end_reason=EndReason.DRIVER
    )
    await replace(await create_pairing())
    assert (await factory.get_row(Assignment, job.assignment.id)).end_reason == EndReason.REPLACED


async def test_retried_replacement_creates_one_successor(create_pairing, replace):
    pairing = await create_pairing() | {"id": str(uuid4())}
    assert [(await replace(pairing)).json()["id"] for _ in range(2)] == [pairing["id"]] * 2


async def test_assignment_is_replaced_only_once(create_pairing, replace):
    await replace(await create_pairing())
    assert (await replace(await create_pairing())).json()["code"] == "assignment_withdrawn"


async def test_replacement_by_the_same_pairing_keeps_the_shift(job, replace):
    reply = await replace({"truckId": str(job.truck.id), "driverId": str(job.driver.id)})
    assert (reply.json()["id"], reply.json()["state"]) == (str(job.assignment.id), "active")


async def test_refused_replacement_keeps_the_shift(
    factory, job, other_hauler, create_pairing, replace
):
    await replace(await create_pairing(other_hauler.fleet))
    assert (await factory.get_row(Assignment, job.assignment.id)).state == AssignmentState.ACTIVE


async def test_driver_is_told_of_their_new_truck(context, job, create_pairing, replace):
    successor = (await replace(await create_pairing() | {"driverId": str(job.driver.id)})).json()
    titles = [push.title for push in context.push.sent_pushes]
    assert titles == [f"Your truck is now {successor['truckNumber']}"]


async def test_both_drivers_are_told_of_a_driver_change(context, job, create_pairing, replace):
    await replace(await create_pairing() | {"truckId": str(job.truck.id)})
    titles = [push.title for push in context.push.sent_pushes]
    assert titles == ["Assignment cancelled", f"New assignment: truck {job.truck.number}"]


async def test_unassigning_the_only_truck_reopens_the_request(
    dispatcher, create_request, assign, fetch_request
):
    request = await create_request(quantity=1)
    assignment = (await assign(request)).json()
    await dispatcher.post(f"/assignments/{assignment['id']}/cancel")
    detail = await fetch_request(request)
    assert (detail["state"], detail["fleets"][0]["answer"]) == ("open", "pending")


async def test_started_assignment_cannot_be_unassigned(job, dispatcher):
    reply = await dispatcher.post(f"/assignments/{job.assignment.id}/cancel")
    assert reply.json()["code"] == "assignment_started"


@pytest.mark.parametrize(("include_active", "assigned_count"), [(False, 1), (True, 0)])
async def test_withdrawal_ends_an_active_shift_only_on_demand(
    context, job, assign, fetch_request, include_active, assigned_count
):
    await assign(job.request)
    async with context.open_session() as db:
        condition = Assignment.fleet_company_id == job.fleet.id
        await withdraw_assignments(db, condition, include_active=include_active)
        await db.commit()
    assert (await fetch_request(job.request))["assignedCount"] == assigned_count
