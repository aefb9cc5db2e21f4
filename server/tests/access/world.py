"""One of every record on a project, and everybody who might ask for them."""

from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO

from PIL import Image

from loadstamp.clock import get_now
from loadstamp.models.accounts import Role
from loadstamp.models.invoices import HourlyDeduction
from loadstamp.models.tickets import TicketState
from tests.factories import Job


@dataclass
class World:
    job: Job
    # Users by actor name.
    actors: dict
    # Record ids by name, as strings.
    ids: dict

    @property
    def today(self):
        return self.job.assignment.date.isoformat()

    @property
    def invoice_scope(self):
        return {
            "projectId": self.ids["project_id"],
            "fleetCompanyId": self.ids["fleet_id"],
            "periodStart": self.today,
            "periodEnd": self.today,
        }


def create_photo_files():
    photo = BytesIO()
    Image.new("RGB", (8, 8)).save(photo, "JPEG")
    return {"photo": ("photo.jpg", photo.getvalue())}


async def post_for_id(client, path, body):
    return (await client.post(path, json=body)).raise_for_status().json()["id"]


async def add_invoices(world, factory, manager):
    job = world.job
    ticket = await factory.create_ticket(
        job.assignment, state=TicketState.APPROVED, loaded_at=get_now() - timedelta(minutes=105)
    )
    world.ids["invoice_id"] = await post_for_id(manager, "/invoices", world.invoice_scope)
    expectation = {"expectedTotalCents": 12_000, "expectedTicketIds": [str(ticket.id)]}
    await post_for_id(manager, f"/invoices/{world.ids['invoice_id']}/issue", expectation)


async def create_world(factory, sign_in):
    job = await factory.create_job()
    other_hauler = await factory.create_hauler(job.project, job.load_site, job.dump_site)
    actors = {
        "manager": job.manager,
        "superintendent": job.superintendent,
        "dispatcher": job.dispatcher,
        "driver": job.driver,
        "nonmember_superintendent": await factory.create_user(job.contractor, Role.SUPERINTENDENT),
        "other_contractor": await factory.create_user(await factory.create_company(), Role.MANAGER),
        "other_fleet_dispatcher": other_hauler.dispatcher,
        "other_fleet_driver": other_hauler.driver,
        "removed_manager": await factory.create_user(
            job.contractor, Role.MANAGER, removed_at=get_now()
        ),
    }
    rows = {
        "project_id": job.project,
        "fleet_id": job.fleet,
        "link_id": job.fleet_link,
        "truck_id": job.truck,
        "driver_id": job.driver,
        "request_id": job.request,
        "assignment_id": job.assignment,
        "load_site_id": job.load_site,
        "dump_site_id": job.dump_site,
        "user_id": await factory.create_user(job.contractor, Role.SUPERINTENDENT),
        "rate_id": await factory.create_rate(job.project, job.fleet),
        "deduction_id": await factory.insert_row(
            HourlyDeduction,
            project_id=job.project.id,
            fleet_company_id=job.fleet.id,
            truck_id=job.truck.id,
            work_date=job.assignment.date,
            minutes=5,
            reason="Break",
        ),
        "ticket_id": await factory.create_ticket(job.assignment),
    }
    world = World(job, actors, {name: str(row.id) for name, row in rows.items()})
    world.ids["token"] = rows["ticket_id"].verification_token

    manager = await sign_in(job.manager)
    await add_invoices(world, factory, manager)
    invite = {"email": f"{job.project.id}@example.com", "role": "superintendent"}
    world.ids["invite_id"] = await post_for_id(manager, "/invites", invite)
    broadcast = {"projectId": world.ids["project_id"], "text": "Use the north gate."}
    world.ids["broadcast_id"] = await post_for_id(manager, "/broadcasts", broadcast)
    return world
