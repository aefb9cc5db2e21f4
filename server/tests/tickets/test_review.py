import asyncio
from uuid import uuid4

import pytest

from loadstamp.models.accounts import Role
from loadstamp.models.tickets import TicketState
from tests.responses import get_refusal
from tests.tickets.hauls import Office, get_actions, get_body


@pytest.fixture
async def superintendent(sign_in, job):
    return Office(await sign_in(job.superintendent))


async def approve_in_bulk(office, ticket_ids):
    body = {"ticketIds": ticket_ids}
    return get_body(await office.client.post("/tickets/bulk-approval", json=body))


async def test_approval_is_recorded_with_its_reviewer(phone, superintendent, job):
    ticket = await phone.file_ticket()

    await superintendent.post_action(ticket, "approve")

    detail = await superintendent.get_detail(ticket)
    assert detail["state"] == "approved"
    assert detail["history"][-1]["actorName"] == job.superintendent.name


async def test_open_ticket_cannot_be_approved(phone, manager):
    response = await manager.post_action(await phone.file_load(), "approve")

    assert get_refusal(response) == (409, "ticket_changed")
    assert response.json()["params"] == {"state": "open"}


@pytest.mark.parametrize("action", ["approve", "dispute", "correct", "close"])
async def test_only_the_projects_reviewers_review(phone, sign_in, factory, job, action):
    ticket = await phone.file_ticket()
    outsider = await factory.create_user(job.contractor, Role.SUPERINTENDENT)

    for user in (job.driver, job.dispatcher, outsider):
        office = Office(await sign_in(user))
        response = await office.post_action(ticket, action, note="No", reason="No", quantity=1)
        assert get_refusal(response) == (403, "forbidden")


async def test_two_approvals_at_once_give_one_result(phone, manager, superintendent):
    ticket = await phone.file_ticket()

    responses = await asyncio.gather(
        manager.post_action(ticket, "approve"), superintendent.post_action(ticket, "approve")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert get_actions(await manager.get_detail(ticket)).count("approved") == 1


async def test_approval_and_dispute_at_once_give_one_result(phone, manager, superintendent):
    ticket = await phone.file_ticket()
    version = ticket["version"]

    responses = await asyncio.gather(
        manager.post_action(ticket, "approve", expectedVersion=version),
        superintendent.post_action(ticket, "dispute", note="Short", expectedVersion=version),
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert get_refusal(refused) == (409, "ticket_changed")
    assert refused.json()["params"] == {"state": get_body(accepted)["state"]}


async def test_second_overlapping_ticket_needs_a_confirmation(phone, manager):
    first, second = await phone.file_ticket(0), await phone.file_ticket(10)
    get_body(await manager.post_action(first, "approve"))

    assert (await manager.get_detail(second))["requiresOverlapConfirmation"]
    assert get_refusal(await manager.post_action(second, "approve")) == (409, "overlap_unconfirmed")
    assert (await manager.post_action(second, "approve", confirmOverlap=True)).status_code == 200


async def test_overlapping_tickets_approved_at_once_need_one_confirmation(phone, manager):
    tickets = [await phone.file_ticket(0), await phone.file_ticket(10)]

    responses = await asyncio.gather(*(manager.post_action(row, "approve") for row in tickets))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_bulk_approval_takes_only_counted_tickets_that_are_still_verified(
    phone, other_fleet_phone, manager
):
    kept = await phone.file_ticket(0)
    await phone.file_ticket(30, scaleTicketNumber="77")
    disputed = await phone.file_ticket(60)
    counted = await manager.get_json("/tickets/verified")
    await manager.post_action(disputed, "dispute", note="Short")
    await other_fleet_phone.file_ticket(0, scaleTicketNumber="77")
    await other_fleet_phone.file_ticket(30)

    result = await approve_in_bulk(manager, counted["ticketIds"])

    assert (counted["loadCount"], counted["tons"]) == (3, "54.00")
    assert result == {"approvedCount": 1, "skippedCount": 2}
    assert await manager.list_numbers(state="approved") == [kept["number"]]
    assert get_actions(await manager.get_detail(kept))[-1] == "approved"


async def test_parallel_bulk_approvals_approve_each_ticket_once(phone, manager, superintendent):
    ticket_ids = [(await phone.file_ticket(minute))["id"] for minute in (0, 30, 60)]

    results = await asyncio.gather(
        approve_in_bulk(manager, ticket_ids), approve_in_bulk(superintendent, ticket_ids[::-1])
    )

    assert sum(result["approvedCount"] for result in results) == 3


async def test_bulk_approval_skips_unknown_and_foreign_tickets(manager, factory):
    foreign_ticket = await factory.create_ticket((await factory.create_job()).assignment)
    ticket_ids = [str(foreign_ticket.id), *(str(uuid4()) for _ in range(9_999))]

    assert await approve_in_bulk(manager, ticket_ids) == {
        "approvedCount": 0,
        "skippedCount": 10_000,
    }


async def test_dispute_needs_a_note(phone, manager):
    response = await manager.post_action(await phone.file_ticket(), "dispute", note="  ")

    assert get_refusal(response) == (422, "invalid_input")


async def test_dispute_is_pushed_to_the_fleet_and_the_driver(
    phone, manager, context, job, other_hauler
):
    await manager.post_action(await phone.file_ticket(), "dispute", note="Half a load")

    [push] = context.push.sent_pushes
    assert set(push.user_ids) == {job.dispatcher.id, job.driver.id}
    assert (push.title, push.body) == ("Ticket #0001 was disputed", "Half a load")


async def test_repeated_reply_reaches_the_reviewer_once(phone, manager, dispatcher, context, job):
    ticket = await phone.file_ticket()
    await manager.post_action(ticket, "dispute", note="Half a load")

    for _ in range(2):
        reply = get_body(await dispatcher.post_action(ticket, "reply", note="See the photo"))

    assert (reply["disputeNote"], reply["disputeReply"]) == ("Half a load", "See the photo")
    assert [push.user_ids for push in context.push.sent_pushes[1:]] == [[job.manager.id]]


async def test_decision_can_be_reversed_until_invoicing(phone, manager):
    ticket = await phone.file_ticket()

    await manager.post_action(ticket, "approve")
    await manager.post_action(ticket, "dispute", note="Half a load")
    await manager.post_action(ticket, "approve")

    assert get_actions(await manager.get_detail(ticket))[2:] == ["approved", "disputed", "approved"]


@pytest.mark.parametrize("action", ["approve", "dispute", "correct"])
async def test_invoiced_ticket_is_final(phone, manager, update_ticket, action):
    ticket = await phone.file_ticket()
    await update_ticket(ticket, state=TicketState.INVOICED)

    response = await manager.post_action(ticket, action, note="No", reason="No", quantity=1)

    assert get_refusal(response) == (409, "ticket_changed")


@pytest.mark.parametrize(
    ("action", "values"),
    [
        ("approve", {}),
        ("dispute", {"note": "Half a load"}),
        ("correct", {"reason": "Scale slip", "quantity": 17}),
    ],
)
async def test_retried_review_succeeds_and_changes_nothing(phone, manager, action, values):
    ticket = await phone.file_ticket()
    body = values | {"expectedVersion": ticket["version"]}

    first, retry = [get_body(await manager.post_action(ticket, action, **body)) for _ in range(2)]

    assert retry == first


async def test_retried_closure_succeeds_and_changes_nothing(phone, manager):
    ticket = await phone.file_load()
    body = {"reason": "Flat battery", "expectedVersion": ticket["version"]}

    first, retry = [get_body(await manager.post_action(ticket, "close", **body)) for _ in range(2)]

    assert retry == first


async def test_retried_correction_applies_a_value_that_was_edited_since(phone, manager):
    ticket = await phone.file_ticket()
    await manager.correct_ticket(ticket, quantity=17, expectedVersion=ticket["version"])

    retry = await manager.correct_ticket(ticket, quantity=16, expectedVersion=ticket["version"])

    assert retry["quantity"] == "16.00"


async def test_same_decision_of_another_reviewer_is_no_retry(phone, manager, superintendent):
    ticket = await phone.file_ticket()
    await manager.post_action(ticket, "approve", expectedVersion=ticket["version"])

    response = await superintendent.post_action(
        ticket, "approve", expectedVersion=ticket["version"]
    )

    assert get_refusal(response) == (409, "ticket_changed")


async def test_retried_bulk_approval_reports_the_same_counts(phone, manager):
    ticket_ids = [(await phone.file_ticket())["id"]]
    await approve_in_bulk(manager, ticket_ids)

    assert await approve_in_bulk(manager, ticket_ids) == {"approvedCount": 1, "skippedCount": 0}
