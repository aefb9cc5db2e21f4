import asyncio
from datetime import date

import pytest
from sqlalchemy import text, update

from loadstamp.models.accounts import Role
from loadstamp.models.tickets import Ticket, TicketState
from tests.invoices.billing import confirm_preview
from tests.responses import get_refusal

LOCK_WAIT_TIMEOUT_S = 20
COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def clients(billing, factory, job, sign_in):
    """The clients of two managers of one contractor."""
    await billing.set_rate()
    return [billing.client, await sign_in(await factory.create_user(job.contractor, Role.MANAGER))]


async def wait_until_blocked(factory):
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_S):
        while await factory.list_rows(COUNT_BLOCKED_SESSIONS) == [0]:  # noqa: ASYNC110
            await asyncio.sleep(0.01)


async def test_two_managers_issuing_one_period_get_one_invoice(billing, clients):
    await billing.add_ticket()
    body = billing.get_scope(issue=confirm_preview(await billing.preview_invoice()))

    responses = await asyncio.gather(*(client.post("/invoices", json=body) for client in clients))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert [invoice["number"] for invoice in await billing.list_invoices()] == ["INV-0001"]


async def test_two_managers_issuing_one_draft_get_the_same_invoice(billing, clients):
    await billing.add_ticket()
    draft = await billing.save_draft()

    responses = await asyncio.gather(*(billing.send_issue(draft, client) for client in clients))

    assert [response.json()["number"] for response in responses] == ["INV-0001", "INV-0001"]


async def test_concurrent_and_refused_issues_leave_no_gap_in_the_numbers(billing, clients):
    drafts = []
    for day in range(1, 4):
        await billing.add_ticket(work_date=date(2026, 9, day * 2))
        # Both periods contain the same ticket, so one of the two drafts must be refused.
        for start_day in (day * 2 - 1, day * 2):
            period = {"periodStart": f"2026-09-0{start_day}", "periodEnd": f"2026-09-0{day * 2}"}
            drafts.append(await billing.save_draft(**period))

    await asyncio.gather(
        *(billing.send_issue(draft, clients[index % 2]) for index, draft in enumerate(drafts))
    )

    numbers = [invoice["number"] for invoice in await billing.list_invoices(state="issued")]
    assert numbers == ["INV-0003", "INV-0002", "INV-0001"]


async def test_issue_waits_for_a_dispute_in_progress_and_is_refused(billing, context, factory):
    await billing.set_rate()
    await billing.add_ticket()
    draft = await billing.save_draft()

    async with context.open_session() as reviewer_db:
        await reviewer_db.execute(update(Ticket).values(state=TicketState.DISPUTED))
        issuing = asyncio.create_task(billing.send_issue(draft))
        await wait_until_blocked(factory)
        await reviewer_db.commit()

    assert get_refusal(await issuing) == (409, "stale_preview")


async def test_ticket_is_disputed_or_invoiced_but_never_both(billing, job, sign_in):
    await billing.set_rate()
    ticket = await billing.add_ticket()
    draft = await billing.save_draft()
    reviewer = await sign_in(job.superintendent)

    issued, disputed = await asyncio.gather(
        billing.send_issue(draft),
        reviewer.post(f"/tickets/{ticket.id}/dispute", json={"note": "Duplicate"}),
    )

    outcome = (issued.status_code, disputed.status_code, await billing.get_ticket_state(ticket))
    assert outcome in [(200, 409, TicketState.INVOICED), (409, 200, TicketState.DISPUTED)]
