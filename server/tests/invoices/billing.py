"""Drives the invoice routes as the manager of a job."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from loadstamp.models.fleets import RateBasis
from loadstamp.models.tickets import Ticket, TicketState

WORK_DATE = date(2026, 9, 7)


def get_instant(clock_time, day=WORK_DATE):
    """Return the instant of a Chicago wall-clock time such as "06:30"."""
    local = datetime.combine(day, time.fromisoformat(clock_time), ZoneInfo("America/Chicago"))
    return local.astimezone(UTC)


def get_amounts(invoice):
    return [line["amountCents"] for line in invoice["lines"]]


def get_exclusions(preview):
    return {item["reason"]: item["ticketCount"] for item in preview["exclusions"]}


def confirm_preview(preview):
    return {
        "expectedTotalCents": preview["totalCents"],
        "expectedTicketIds": [line["ticketId"] for line in preview["lines"] if line["ticketId"]],
    }


class Billing:
    def __init__(self, factory, job, client):
        self.factory = factory
        self.job = job
        self.client = client

    def get_scope(self, **overrides):
        return {
            "projectId": str(self.job.project.id),
            "fleetCompanyId": str(self.job.fleet.id),
            "periodStart": "2026-01-01",
            "periodEnd": "2026-12-31",
        } | overrides

    async def set_rate(self, basis=RateBasis.PER_LOAD, amount_cents=12_000, **values):
        await self.factory.create_rate(
            self.job.project, self.job.fleet, basis=basis, amount_cents=amount_cents, **values
        )

    async def add_ticket(self, **values):
        defaults = {
            "state": TicketState.APPROVED,
            "work_date": WORK_DATE,
            "loaded_at": get_instant("08:10"),
        }
        return await self.factory.create_ticket(self.job.assignment, **defaults | values)

    async def add_timed_ticket(self, started_at, ended_at, **values):
        times = {
            "arrived_load_at": started_at,
            "loaded_at": started_at + timedelta(minutes=5),
            "arrived_dump_at": ended_at - timedelta(minutes=5),
            "dumped_at": ended_at,
        }
        return await self.add_ticket(**times | values)

    async def get_ticket_state(self, ticket):
        return (await self.factory.get_row(Ticket, ticket.id)).state

    async def post_json(self, path, body=None):
        response = await self.client.post(path, json=body)
        assert response.is_success, response.text
        return response.json()

    async def preview_invoice(self, **scope):
        return await self.post_json("/invoices/preview", self.get_scope(**scope))

    async def save_draft(self, **scope):
        return await self.post_json("/invoices", self.get_scope(**scope))

    async def send_issue(self, draft, client=None):
        path = f"/invoices/{draft['id']}/issue"
        return await (client or self.client).post(path, json=confirm_preview(draft))

    async def issue_invoice(self, **scope):
        draft = await self.save_draft(**scope)
        return await self.post_json(f"/invoices/{draft['id']}/issue", confirm_preview(draft))

    async def issue_one_load(self):
        await self.set_rate()
        await self.add_ticket()
        return await self.issue_invoice()

    async def send_void(self, invoice):
        path = f"/invoices/{invoice['id']}/void"
        return await self.client.post(path, json={"reason": "Wrong rate"})

    async def list_invoices(self, **params):
        return (await self.client.get("/invoices", params=params)).json()["items"]
