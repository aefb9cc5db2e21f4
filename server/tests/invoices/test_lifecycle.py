from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from loadstamp.models.accounts import Locale
from loadstamp.models.invoices import InvoiceLine
from loadstamp.models.tickets import TicketState
from tests.invoices.billing import confirm_preview, get_amounts
from tests.responses import get_refusal


@pytest.fixture
async def ticket(billing):
    await billing.set_rate()
    return await billing.add_ticket()


async def test_issuing_numbers_the_invoice_and_marks_its_tickets(billing, ticket):
    invoice = await billing.issue_invoice()

    assert (invoice["number"], invoice["state"]) == ("INV-0001", "issued")
    assert await billing.get_ticket_state(ticket) == TicketState.INVOICED


async def test_invoiced_tickets_are_not_in_the_next_preview(billing, ticket):
    await billing.issue_invoice()

    assert (await billing.preview_invoice())["lines"] == []


async def test_draft_reserves_nothing(billing, ticket):
    draft = await billing.save_draft()

    preview = await billing.preview_invoice()

    assert (draft["number"], preview["draftId"]) == (None, draft["id"])
    assert get_amounts(preview) == [12_000]


async def test_saving_a_period_again_updates_its_draft(billing, ticket):
    await billing.save_draft()
    await billing.add_ticket()

    await billing.save_draft()

    assert [invoice["totalCents"] for invoice in await billing.list_invoices()] == [24_000]


async def test_draft_can_be_deleted(billing, ticket):
    draft = await billing.save_draft()

    await billing.client.delete(f"/invoices/{draft['id']}")

    assert await billing.list_invoices() == []


async def test_issued_invoice_cannot_be_deleted(billing, ticket):
    invoice = await billing.issue_invoice()

    response = await billing.client.delete(f"/invoices/{invoice['id']}")

    assert get_refusal(response) == (409, "invoice_state_changed")


async def test_preview_is_stale_after_a_rate_change(billing, ticket):
    draft = await billing.save_draft()
    await billing.set_rate(amount_cents=13_000)

    assert get_refusal(await billing.send_issue(draft)) == (409, "stale_preview")


async def test_preview_is_stale_when_other_tickets_give_the_same_total(billing, factory, ticket):
    draft = await billing.save_draft()
    await factory.update_row(ticket, state=TicketState.DISPUTED)
    await billing.add_ticket()

    assert get_refusal(await billing.send_issue(draft)) == (409, "stale_preview")


async def test_invoice_without_lines_cannot_be_issued(billing):
    response = await billing.send_issue(await billing.save_draft())

    assert get_refusal(response) == (422, "nothing_to_invoice")


async def test_repeated_issue_request_returns_the_same_invoice(billing, context, ticket):
    issue = confirm_preview(await billing.preview_invoice())
    body = billing.get_scope(id=str(uuid4()), issue=issue)

    replies = [await billing.post_json("/invoices", body) for _ in range(2)]

    assert replies[0] == replies[1]
    assert len(context.push.sent_pushes) == 1


async def test_issued_lines_keep_their_rate(billing, ticket):
    invoice = await billing.issue_invoice()
    await billing.set_rate(amount_cents=13_000)

    assert (await billing.client.get(f"/invoices/{invoice['id']}")).json() == invoice


async def test_mark_paid_is_reversible(billing, ticket):
    path = f"/invoices/{(await billing.issue_invoice())['id']}"

    paid = await billing.post_json(f"{path}/mark-paid")
    unpaid = await billing.post_json(f"{path}/mark-unpaid")

    assert (paid["state"], bool(paid["paidAt"])) == ("paid", True)
    assert (unpaid["state"], unpaid["paidAt"]) == ("issued", None)


async def test_draft_cannot_be_marked_paid(billing, ticket):
    response = await billing.client.post(
        f"/invoices/{(await billing.save_draft())['id']}/mark-paid"
    )

    assert get_refusal(response) == (409, "invoice_state_changed")


async def test_paid_invoice_cannot_be_voided(billing, ticket):
    invoice = await billing.issue_invoice()
    await billing.post_json(f"/invoices/{invoice['id']}/mark-paid")

    assert get_refusal(await billing.send_void(invoice)) == (409, "invoice_state_changed")


async def test_void_invoice_keeps_its_number_and_releases_its_tickets(billing, ticket):
    voided = (await billing.send_void(await billing.issue_invoice())).json()

    reissued = await billing.issue_invoice()

    assert (voided["number"], voided["voidReason"]) == ("INV-0001", "Wrong rate")
    assert (reissued["number"], reissued["lines"]) == ("INV-0002", voided["lines"])


async def test_repeated_void_leaves_reissued_tickets_invoiced(billing, ticket):
    first_invoice = await billing.issue_invoice()
    await billing.send_void(first_invoice)
    await billing.issue_invoice()

    await billing.send_void(first_invoice)

    assert await billing.get_ticket_state(ticket) == TicketState.INVOICED


async def test_database_refuses_a_second_live_line_for_a_ticket(billing, factory, ticket):
    await billing.issue_invoice()
    (line,) = await factory.list_rows(select(InvoiceLine))
    values = {column.key: getattr(line, column.key) for column in InvoiceLine.__table__.columns}

    with pytest.raises(IntegrityError, match="uq_invoice_lines_live_ticket"):
        await factory.insert_row(InvoiceLine, values, line_index=1)


async def test_fleet_is_notified_in_its_language(billing, context, factory, job, ticket):
    await factory.update_row(job.dispatcher, locale=Locale.ES)

    invoice = await billing.issue_invoice()

    (push,) = context.push.sent_pushes
    assert (push.user_ids, str(push.subject.id)) == ([job.dispatcher.id], invoice["id"])
    assert push.title == f"{job.contractor.name} emitió la factura INV-0001"
    assert push.body.startswith("$120.00 · Route 9 Widening")


async def test_issuing_tells_watchers_that_tickets_changed(billing, connect_socket, job, ticket):
    watcher = await connect_socket(job.superintendent, job.project)

    await billing.issue_invoice()

    assert (await watcher.wait_for_event("ticket:changed"))["ticketId"] == str(ticket.id)


async def test_list_filters_by_state(billing, ticket):
    invoice = await billing.issue_invoice()
    await billing.save_draft()

    assert [item["id"] for item in await billing.list_invoices(state="issued")] == [invoice["id"]]


async def test_list_pages_from_the_newest_invoice(billing, ticket):
    await billing.issue_invoice()
    await billing.issue_one_load()

    first_page = (await billing.client.get("/invoices", params={"limit": 1})).json()
    second_items = await billing.list_invoices(cursor=first_page["nextCursor"])

    numbers = [item["number"] for item in first_page["items"] + second_items]
    assert numbers == ["INV-0002", "INV-0001"]


async def test_totals_sum_the_invoices_of_each_state(billing, ticket):
    await billing.issue_invoice()
    await billing.issue_one_load()

    response = await billing.client.get("/invoices/totals")

    assert response.json()["items"] == [
        {"state": "issued", "currency": "USD", "invoiceCount": 2, "totalCents": 24_000}
    ]
