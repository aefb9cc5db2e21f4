import pytest

from loadstamp.models.fleets import FleetLinkStatus
from loadstamp.models.tickets import Unit


async def test_dispatcher_reads_issued_invoices_but_no_drafts(billing, job, sign_in):
    invoice = await billing.issue_one_load()
    draft = await billing.save_draft()
    dispatcher = await sign_in(job.dispatcher)

    listed = (await dispatcher.get("/invoices")).json()["items"]

    assert [item["id"] for item in listed] == [invoice["id"]]
    assert (await dispatcher.get(f"/invoices/{draft['id']}")).status_code == 403


async def test_removed_fleet_keeps_its_invoices(billing, factory, job, sign_in):
    invoice = await billing.issue_one_load()
    await factory.update_row(job.fleet_link, status=FleetLinkStatus.REMOVED)

    response = await (await sign_in(job.dispatcher)).get(f"/invoices/{invoice['id']}")

    assert response.json() == invoice


@pytest.mark.parametrize("suffix", ["", "/pdf", "/pdf-status"])
async def test_only_the_two_parties_read_an_invoice(
    billing, factory, job, other_hauler, sign_in, suffix
):
    path = f"/invoices/{(await billing.issue_one_load())['id']}{suffix}"
    other_manager = (await factory.create_job()).manager
    users = [job.dispatcher, other_hauler.dispatcher, other_manager, job.superintendent, job.driver]

    statuses = [(await (await sign_in(user)).get(path)).status_code for user in users]

    assert statuses == [200, 403, 403, 403, 403]


async def test_only_the_contractors_managers_save_an_invoice(billing, factory, job, sign_in):
    users = [job.superintendent, job.dispatcher, (await factory.create_job()).manager]

    for user in users:
        response = await (await sign_in(user)).post("/invoices", json=billing.get_scope())
        assert response.status_code == 403


async def test_unlinked_company_cannot_be_previewed(billing, factory):
    scope = billing.get_scope(fleetCompanyId=str((await factory.create_job()).fleet.id))

    assert (await billing.client.post("/invoices/preview", json=scope)).status_code == 403


async def test_another_contractor_cannot_set_billable_tons(billing, factory, sign_in):
    ticket = await billing.add_ticket(unit=Unit.CUBIC_YARDS)
    other_manager = await sign_in((await factory.create_job()).manager)
    body = {"ticketIds": [str(ticket.id)], "tons": 20}

    assert (await other_manager.post("/invoices/billable-tons", json=body)).status_code == 403


@pytest.mark.parametrize(
    ("role", "expected_number"),
    [
        ("manager", "INV-0002"),
        ("dispatcher", "INV-0002"),
        ("superintendent", None),
        ("driver", None),
    ],
)
async def test_ticket_names_its_live_invoice_to_those_who_may_read_it(
    billing, job, sign_in, role, expected_number
):
    await billing.send_void(await billing.issue_one_load())
    [line] = (await billing.issue_invoice())["lines"]

    response = await (await sign_in(getattr(job, role))).get(f"/tickets/{line['ticketId']}")

    assert (response.json()["invoice"] or {}).get("number") == expected_number
