"""Tickets, pings and shift changes that reach the server long after they happened."""

from uuid import uuid4

from loadstamp.models.accounts import Role
from tests.tracking.driving import build_ping, get_past_time, post_end, post_pings, post_start


async def file_ticket(phone, job, **coordinates):
    """File a load that ran from 100 to 80 minutes ago, and return its path."""
    ticket_id = str(uuid4())
    load = {
        "id": ticket_id,
        "assignmentId": str(job.assignment.id),
        "material": "Gravel",
        "quantity": 18,
        "unit": "t",
        "arrivedLoadAt": get_past_time(minutes=100).isoformat(),
        "loadedAt": get_past_time(minutes=95).isoformat(),
    }
    dump = {
        "arrivedDumpAt": get_past_time(minutes=82).isoformat(),
        "dumpedAt": get_past_time(minutes=80).isoformat(),
    }
    (await phone.post("/tickets", json=load | coordinates)).raise_for_status()
    (await phone.post(f"/tickets/{ticket_id}/dump", json=dump)).raise_for_status()
    return f"/tickets/{ticket_id}"


async def get_flag_codes(phone, ticket_path):
    return {flag["code"] for flag in (await phone.get(ticket_path)).json()["flags"]}


async def test_late_pings_clear_the_missing_track_flag(job, phone):
    ticket_path = await file_ticket(phone, job)
    assert "no_gps_track" in await get_flag_codes(phone, ticket_path)
    pings = [build_ping(get_past_time(minutes=minutes)) for minutes in range(80, 101)]
    await post_pings(phone, job.assignment, *pings)
    assert "no_gps_track" not in await get_flag_codes(phone, ticket_path)


async def test_backdated_end_flags_the_loads_after_it(job, phone, sign_in):
    ticket_path = await file_ticket(phone, job)
    await post_end(await sign_in(job.dispatcher), job.assignment, get_past_time(minutes=110))
    assert "outside_shift" in await get_flag_codes(phone, ticket_path)


async def test_ticket_without_a_fix_is_not_off_site(job, phone):
    await post_pings(phone, job.assignment, build_ping(get_past_time(minutes=96), lat=0, lng=0))
    flag_codes = await get_flag_codes(phone, await file_ticket(phone, job))
    assert flag_codes & {"no_location", "off_site"} == {"no_location"}


async def test_late_ticket_leaves_the_next_drivers_marker(
    factory, job, phone, sign_in, list_statuses
):
    next_driver = await factory.create_user(job.fleet, Role.DRIVER)
    next_assignment = await factory.create_assignment(job.request, job.truck, next_driver)
    await post_start(await sign_in(next_driver), next_assignment, get_past_time(hours=1))
    expected_statuses = await list_statuses()

    ticket_path = await file_ticket(phone, job, loadLat=41.8, loadLng=-88)

    assert (await phone.get(ticket_path)).json()["assignmentId"] == str(job.assignment.id)
    assert await list_statuses() == expected_statuses
