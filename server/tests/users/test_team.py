import asyncio

import pytest

from loadstamp.models.accounts import Role
from loadstamp.models.dispatch import Assignment
from tests.responses import get_refusal
from tests.sign_in import travel_forward


def remove_member(client, user):
    return client.post(f"/users/{user.id}/remove")


async def get_member_ids(client):
    return {member["id"] for member in (await client.get("/users")).json()["items"]}


@pytest.fixture
async def removed_driver(job, sign_in):
    """The client of a driver who was removed after signing in."""
    driver = await sign_in(job.driver)
    await remove_member(await sign_in(job.dispatcher), job.driver)
    return driver


async def test_a_profile_edit_changes_only_the_given_fields(job, sign_in):
    driver = await sign_in(job.driver)

    await driver.patch("/me", json={"locale": "es", "role": "manager"})

    user = (await driver.get("/me")).json()
    assert (user["name"], user["locale"], user["role"]) == (job.driver.name, "es", "driver")


async def test_a_dispatcher_can_drive_once_assigned(job, sign_in, factory):
    dispatcher = await sign_in(job.dispatcher)
    before = (await dispatcher.get("/me")).json()["canDrive"]

    await factory.create_assignment(job.request, job.truck, job.dispatcher)

    assert (before, (await dispatcher.get("/me")).json()["canDrive"]) == (False, True)


async def test_the_team_is_the_callers_company(job, sign_in):
    member_ids = await get_member_ids(await sign_in(job.manager))

    assert member_ids == {str(job.manager.id), str(job.superintendent.id)}


@pytest.mark.usefixtures("removed_driver")
async def test_a_removed_member_leaves_the_team(job, sign_in):
    assert await get_member_ids(await sign_in(job.dispatcher)) == {str(job.dispatcher.id)}


async def test_a_removed_member_reads_nothing(removed_driver):
    assert get_refusal(await removed_driver.get("/me")) == (401, "account_removed")


@pytest.mark.usefixtures("removed_driver")
async def test_removal_ends_the_drivers_shift(job, factory):
    assert (await factory.get_row(Assignment, job.assignment.id)).state == "ended"


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 200), (8, 401)])
async def test_a_removed_driver_uploads_for_seven_days(
    job, removed_driver, day_count, expected_status
):
    body = {"assignmentId": str(job.assignment.id), "pings": []}

    with travel_forward(days=day_count):
        assert (await removed_driver.post("/pings", json=body)).status_code == expected_status


@pytest.mark.usefixtures("removed_driver")
async def test_a_removed_driver_joins_another_fleet_as_a_new_user(
    job, other_hauler, sign_in, visitor
):
    body = {"email": job.driver.email, "role": "driver"}
    invite = (await (await sign_in(other_hauler.dispatcher)).post("/invites", json=body)).json()

    response = await visitor.sign_up(job.driver.email, inviteCode=invite["inviteCode"])

    assert response.json()["user"]["companyId"] == str(other_hauler.fleet.id)
    assert response.json()["user"]["id"] != str(job.driver.id)


async def test_a_manager_cannot_remove_a_fleets_driver(job, sign_in):
    assert (await remove_member(await sign_in(job.manager), job.driver)).status_code == 403


@pytest.mark.parametrize("role", ["manager", "dispatcher"])
async def test_the_last_administrator_stays(job, sign_in, role):
    user = getattr(job, role)

    response = await remove_member(await sign_in(user), user)

    assert get_refusal(response) == (409, "last_administrator")


async def test_two_managers_cannot_remove_each_other(job, sign_in, factory):
    other_manager = await factory.create_user(job.contractor, Role.MANAGER)
    first, second = await sign_in(job.manager), await sign_in(other_manager)

    responses = await asyncio.gather(
        remove_member(first, other_manager), remove_member(second, job.manager)
    )

    assert sum(response.is_success for response in responses) == 1
