"""A driver ends a shift for a pause, and the office then withdraws what it depends on."""

import pytest

from loadstamp.clock import get_now
from tests.tracking.driving import get_past_time, post_end, post_start

# Each entry is the acting user and the path.
WITHDRAWALS = {
    "closed project": ("manager", "/projects/{job.project.id}/close"),
    "removed fleet": ("manager", "/fleet-links/{job.fleet_link.id}/remove"),
    "cancelled request": ("manager", "/truck-requests/{job.request.id}/cancel"),
    "archived truck": ("dispatcher", "/trucks/{job.truck.id}/archive"),
    "removed driver": ("dispatcher", "/users/{job.driver.id}/remove"),
}


@pytest.fixture
def pause_and_withdraw(phone, job, sign_in):
    async def pause_and_withdraw(name):
        role, path = WITHDRAWALS[name]
        await post_end(phone, job.assignment, get_past_time(minutes=30))
        office = await sign_in(getattr(job, role))
        (await office.post(path.format(job=job))).raise_for_status()

    return pause_and_withdraw


@pytest.mark.parametrize("name", WITHDRAWALS)
async def test_paused_shift_does_not_restart_after_a_withdrawal(
    phone, job, pause_and_withdraw, name
):
    await pause_and_withdraw(name)

    response = await post_start(phone, job.assignment, get_now())

    assert response.json()["state"] == "ended"


async def test_phone_learns_that_the_paused_shift_cannot_restart(phone, pause_and_withdraw):
    await pause_and_withdraw("closed project")

    [assignment] = (await phone.get("/driver/work")).json()["assignments"]

    assert assignment["isWithdrawn"]


async def test_paused_shift_restarts_once_its_project_is_reopened(
    phone, job, sign_in, pause_and_withdraw
):
    await pause_and_withdraw("closed project")
    await (await sign_in(job.manager)).post(f"/projects/{job.project.id}/reopen")

    response = await post_start(phone, job.assignment, get_now())

    assert response.json()["state"] == "active"
