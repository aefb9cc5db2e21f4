"""Inserts rows directly, with defaults for every value that a test does not care about."""

import secrets
from dataclasses import dataclass
from datetime import date, time, timedelta
from decimal import Decimal
from itertools import count

from loadstamp.auth.tokens import compute_keyed_hash
from loadstamp.clock import get_now, get_today
from loadstamp.models.accounts import Company, CompanyKind, Role, User
from loadstamp.models.dispatch import Assignment, AssignmentState, RequestFleet, Shift, TruckRequest
from loadstamp.models.fleets import (
    FleetLink,
    FleetLinkProject,
    FleetLinkStatus,
    Rate,
    RateBasis,
    Truck,
    TruckType,
)
from loadstamp.models.projects import Project, ProjectMember, Site, SiteType
from loadstamp.models.tickets import Ticket, TicketState, Unit


@dataclass
class Hauler:
    """A fleet on a project, with one driver two hours into a shift."""

    fleet: Company
    fleet_link: FleetLink
    dispatcher: User
    driver: User
    truck: Truck
    request: TruckRequest
    assignment: Assignment


@dataclass
class Job(Hauler):
    """A contractor's project with one hauler."""

    contractor: Company
    manager: User
    superintendent: User
    project: Project
    load_site: Site
    dump_site: Site


class Factory:
    def __init__(self, context):
        self.context = context
        self.sequence = count(1)

    async def insert_row(self, model, defaults=None, **values):
        row = model(**(defaults or {}) | values)
        async with self.context.open_session() as db:
            db.add(row)
            await db.commit()
        return row

    async def get_row(self, model, primary_key):
        async with self.context.open_session() as db:
            return await db.get(model, primary_key)

    async def update_row(self, row, **values):
        async with self.context.open_session() as db:
            db.add(row)
            for name, value in values.items():
                setattr(row, name, value)
            await db.commit()

    async def list_rows(self, query):
        async with self.context.open_session() as db:
            return list(await db.scalars(query))

    async def create_company(self, kind=CompanyKind.CONTRACTOR, **values):
        defaults = {"name": f"Company {next(self.sequence)}", "kind": kind}
        return await self.insert_row(Company, defaults, **values)

    async def create_user(self, company, role, **values):
        number = next(self.sequence)
        email = values.get("email", f"user{number}@example.com")
        defaults = {
            "auth_id": compute_keyed_hash(self.context.settings, email),
            "company_id": company.id,
            "name": f"Person {number}",
            "email": email,
            "role": role,
        }
        return await self.insert_row(User, defaults, **values)

    async def create_project(self, contractor, **values):
        defaults = {
            "company_id": contractor.id,
            "name": "Route 9 Widening",
            "job_number": "2417",
            "start_date": date(2026, 1, 1),
            "time_zone": "America/Chicago",
        }
        return await self.insert_row(Project, defaults, **values)

    async def create_site(self, project, site_type, **values):
        is_load_site = site_type == SiteType.LOAD
        defaults = {
            "project_id": project.id,
            "name": "Ridge Quarry" if is_load_site else "North Fill",
            "type": site_type,
            "lat": 41.8 if is_load_site else 41.85,
            "lng": -88.0,
            "radius_m": 150,
        }
        return await self.insert_row(Site, defaults, **values)

    async def create_fleet_link(self, fleet, project, **values):
        defaults = {
            "contractor_id": project.company_id,
            "fleet_company_id": fleet.id,
            "company_name": fleet.name,
            "status": FleetLinkStatus.ACTIVE,
        }
        link = await self.insert_row(FleetLink, defaults, **values)
        await self.insert_row(FleetLinkProject, fleet_link_id=link.id, project_id=project.id)
        return link

    async def create_truck(self, fleet, **values):
        number = 200 + next(self.sequence)
        defaults = {
            "fleet_company_id": fleet.id,
            "number": str(number),
            "plate": f"HL {number}",
            "type": TruckType.TRIAXLE,
            "capacity_tons": Decimal(18),
        }
        return await self.insert_row(Truck, defaults, **values)

    async def create_rate(self, project, fleet, **values):
        defaults = {
            "project_id": project.id,
            "fleet_company_id": fleet.id,
            "basis": RateBasis.PER_LOAD,
            "amount_cents": 12_000,
            "currency": project.currency,
            "effective_date": project.start_date,
        }
        return await self.insert_row(Rate, defaults, **values)

    async def create_request(self, project, load_site, dump_site, fleets, **values):
        defaults = {
            "project_id": project.id,
            "truck_type": TruckType.TRIAXLE,
            "quantity": 3,
            "date": get_today(project.time_zone),
            "start_time": time(6, 30),
            "load_site_id": load_site.id,
            "dump_site_id": dump_site.id,
        }
        request = await self.insert_row(TruckRequest, defaults, **values)
        for fleet in fleets:
            await self.insert_row(RequestFleet, request_id=request.id, fleet_company_id=fleet.id)
        return request

    async def create_assignment(self, request, truck, driver, started_at=None, **values):
        """Create an assignment, which is active when `started_at` is given."""
        defaults = {
            "request_id": request.id,
            "project_id": request.project_id,
            "fleet_company_id": truck.fleet_company_id,
            "truck_id": truck.id,
            "driver_id": driver.id,
            "date": request.date,
            "state": AssignmentState.ACTIVE if started_at else AssignmentState.ASSIGNED,
        }
        assignment = await self.insert_row(Assignment, defaults, **values)
        if started_at:
            await self.insert_row(
                Shift,
                assignment_id=assignment.id,
                started_at=started_at,
                ended_at=assignment.ended_at,
            )
        return assignment

    async def create_ticket(self, assignment, **values):
        """Create an unsigned, submitted ticket: 10 min wait, 20 min haul, 5 min dump."""
        request = await self.get_row(TruckRequest, assignment.request_id)
        project = await self.get_row(Project, assignment.project_id)
        await self.update_row(project, last_ticket_number=project.last_ticket_number + 1)
        loaded_at = values.get("loaded_at", get_now() - timedelta(hours=1))
        is_open = values.get("state") == TicketState.OPEN
        defaults = {
            "number": project.last_ticket_number,
            "project_id": project.id,
            "assignment_id": assignment.id,
            "fleet_company_id": assignment.fleet_company_id,
            "truck_id": assignment.truck_id,
            "driver_id": assignment.driver_id,
            "load_site_id": request.load_site_id,
            "dump_site_id": request.dump_site_id,
            "work_date": assignment.date,
            "state": TicketState.SUBMITTED,
            "truck_number": (await self.get_row(Truck, assignment.truck_id)).number,
            "load_site_name": "Ridge Quarry",
            "dump_site_name": "North Fill",
            "material": "Crushed stone",
            "quantity": Decimal(18),
            "unit": Unit.TONS,
            "arrived_load_at": loaded_at - timedelta(minutes=10),
            "loaded_at": loaded_at,
            "arrived_dump_at": None if is_open else loaded_at + timedelta(minutes=20),
            "dumped_at": None if is_open else loaded_at + timedelta(minutes=25),
            "verification_token": secrets.token_urlsafe(16),
        }
        return await self.insert_row(Ticket, defaults, **values)

    async def create_hauler(self, project, load_site, dump_site):
        fleet = await self.create_company(CompanyKind.FLEET)
        driver = await self.create_user(fleet, Role.DRIVER)
        truck = await self.create_truck(fleet)
        request = await self.create_request(project, load_site, dump_site, [fleet])
        started_at = get_now() - timedelta(hours=2)
        return Hauler(
            fleet=fleet,
            fleet_link=await self.create_fleet_link(fleet, project),
            dispatcher=await self.create_user(fleet, Role.DISPATCHER),
            driver=driver,
            truck=truck,
            request=request,
            assignment=await self.create_assignment(request, truck, driver, started_at),
        )

    async def create_job(self, **project_values):
        contractor = await self.create_company()
        project = await self.create_project(contractor, **project_values)
        superintendent = await self.create_user(contractor, Role.SUPERINTENDENT)
        await self.insert_row(ProjectMember, project_id=project.id, user_id=superintendent.id)
        load_site = await self.create_site(project, SiteType.LOAD)
        dump_site = await self.create_site(project, SiteType.DUMP)
        return Job(
            **vars(await self.create_hauler(project, load_site, dump_site)),
            contractor=contractor,
            manager=await self.create_user(contractor, Role.MANAGER),
            superintendent=superintendent,
            project=project,
            load_site=load_site,
            dump_site=dump_site,
        )
