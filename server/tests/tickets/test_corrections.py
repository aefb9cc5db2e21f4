import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from loadstamp.models.projects import SiteType
from tests.responses import get_refusal
from tests.tickets.hauls import get_body, get_flag_codes


@pytest.fixture
async def entry(phone, factory, job):
    """The body of an office entry on the work date of the job's assignment."""
    await factory.update_row(job.project, time_zone="UTC")
    await factory.update_row(job.assignment, date=phone.get_time(0).date())
    return {
        "id": str(uuid4()),
        "assignmentId": str(job.assignment.id),
        "material": "Select fill",
        "quantity": 18,
        "unit": "t",
        "loadedAt": phone.format_time(0),
        "dumpedAt": phone.format_time(25),
        "reason": "Flat battery",
    }


async def post_entry(office, body):
    return await office.client.post("/tickets/office-entries", json=body)


async def test_history_keeps_the_former_value_and_the_reason(phone, manager):
    ticket = await phone.file_ticket()

    await manager.post_action(ticket, "correct", reason="Scale says 17.5", quantity=17.5, unit="t")

    event = (await manager.get_detail(ticket))["history"][-1]
    assert (event["action"], event["note"]) == ("corrected", "Scale says 17.5")
    assert event["changes"] == [{"field": "quantity", "before": "18.00", "after": "17.50"}]


async def test_corrected_quantity_clears_the_billable_tons(phone, manager, update_ticket):
    ticket = await phone.file_ticket(unit="yd3", quantity=14)
    await update_ticket(ticket, billable_tons=19.6)

    assert (await manager.correct_ticket(ticket, quantity=12))["billableTons"] is None


async def test_empty_scale_ticket_number_clears_it(phone, manager):
    ticket = await phone.file_ticket(scaleTicketNumber="77")

    assert (await manager.correct_ticket(ticket, scaleTicketNumber=""))["scaleTicketNumber"] is None


async def test_corrected_site_is_checked_again(phone, manager, factory, job):
    site = await factory.create_site(job.project, SiteType.LOAD, name="East Pit", lat=41.81)
    ticket = await phone.file_ticket(loadLat=41.81)

    corrected = await manager.correct_ticket(ticket, loadSiteId=str(site.id))

    assert (get_flag_codes(ticket), get_flag_codes(corrected)) == (["off_site"], [])


async def test_invalid_correction_changes_nothing(phone, manager):
    ticket = await phone.file_ticket()
    values_by_code = {
        "no_changes": {"quantity": 18},
        "over_capacity": {"quantity": 28},
        "dump_before_load": {"loadedAt": phone.format_time(30)},
        "times_out_of_order": {"arrivedDumpAt": phone.format_time(26)},
        "time_in_future": {"dumpedAt": phone.format_time(200)},
        "invalid_site": {"dumpSiteId": str(uuid4())},
    }

    for code, values in values_by_code.items():
        response = await manager.post_action(ticket, "correct", reason="Typo", **values)
        assert get_refusal(response) == (422, code)

    assert (await manager.get_json("/tickets"))["items"] == [ticket]


async def test_closing_a_stranded_ticket_lets_the_driver_load_again(phone, manager):
    ticket = await phone.file_load()

    closed = get_body(await manager.post_action(ticket, "close", reason="Phone lost"))

    assert (closed["state"], closed["notDumpedReason"]) == ("submitted", "stranded")
    assert (await phone.post_load(60)).status_code == 201


async def test_stranded_ticket_closes_at_the_end_of_its_shift(phone, manager, job):
    ticket = await phone.file_load()
    await phone.post(f"/assignments/{job.assignment.id}/end", {"endedAt": phone.format_time(45)})

    closed = get_body(await manager.post_action(ticket, "close", reason="Forgotten"))

    assert closed["closedAt"] == phone.format_time(45)


async def test_office_entry_is_submitted_signed_and_flagged(dispatcher, entry):
    await post_entry(dispatcher, entry)

    detail = await dispatcher.get_detail(entry)
    assert (detail["state"], get_flag_codes(detail)) == ("submitted", ["office_entry"])
    assert detail["signature"]["status"] == "valid"


async def test_retried_office_entry_makes_one_ticket(manager, entry):
    responses = await asyncio.gather(post_entry(manager, entry), post_entry(manager, entry))

    assert [get_body(response)["number"] for response in responses] == [1, 1]


async def test_phones_late_copy_overlaps_the_office_entry(phone, manager, entry):
    await post_entry(manager, entry)

    await phone.file_ticket()

    assert get_flag_codes(await manager.get_detail(entry)) == ["overlapping_ticket", "office_entry"]


async def test_office_entry_before_the_work_date_is_refused(phone, manager, entry):
    loaded_at = phone.get_time(0) - timedelta(days=1)

    response = await post_entry(manager, entry | {"loadedAt": loaded_at.isoformat()})

    assert get_refusal(response) == (422, "outside_work_date")


async def test_office_entry_for_another_fleet_is_refused(dispatcher, other_hauler, entry):
    response = await post_entry(
        dispatcher, entry | {"assignmentId": str(other_hauler.assignment.id)}
    )

    assert get_refusal(response) == (403, "forbidden")


async def test_dispatcher_lists_only_their_assignments_for_an_entry(dispatcher, job, other_hauler):
    page = await dispatcher.get_json("/tickets/assignments", date=str(job.assignment.date))

    [assignment] = page["items"]
    assert (assignment["id"], assignment["loadSiteName"]) == (
        str(job.assignment.id),
        "Ridge Quarry",
    )


async def test_office_entry_without_arrival_times_has_no_durations(manager, entry):
    await post_entry(manager, entry)

    detail = await manager.get_detail(entry)

    assert [detail[f"{name}Seconds"] for name in ("wait", "haul", "dump")] == [None] * 3


@pytest.fixture
def raise_capacity(dispatcher, job):
    """Return a function that edits the job's 18-ton truck to 28 tons."""

    async def raise_capacity():
        body = {"number": "214", "plate": "HL 214", "type": "triaxle", "capacityTons": 28}
        get_body(await dispatcher.client.put(f"/trucks/{job.truck.id}", json=body))

    return raise_capacity


async def test_correction_may_use_a_capacity_that_was_raised_since(phone, manager, raise_capacity):
    ticket = await phone.file_ticket()
    await raise_capacity()

    assert (await manager.correct_ticket(ticket, quantity=28))["quantity"] == "28.00"


async def test_office_entry_may_use_a_capacity_that_was_raised_since(
    manager, entry, raise_capacity
):
    await raise_capacity()

    assert get_body(await post_entry(manager, entry | {"quantity": 28}))["quantity"] == "28.00"
