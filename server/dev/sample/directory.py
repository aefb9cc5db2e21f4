"""Inserts the companies, people, projects, trucks and rates of the catalog."""

from datetime import timedelta
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample import catalog
from dev.sample.catalog import CONTRACTOR, CREWS, FLEETS, TIME_ZONE, derive_id
from loadstamp.auth.tokens import compute_keyed_hash
from loadstamp.clock import get_today
from loadstamp.models.accounts import Company, CompanyKind, User
from loadstamp.models.fleets import FleetLink, FleetLinkProject, FleetLinkStatus, Rate, Truck
from loadstamp.models.projects import Project, ProjectMember, Site, SiteType
from loadstamp.settings import Settings

PROJECT_AGE = timedelta(days=14)


async def insert_accounts(db: AsyncSession, settings: Settings) -> None:
    db.add(Company(id=derive_id(CONTRACTOR), name=CONTRACTOR, kind=CompanyKind.CONTRACTOR))
    db.add_all(Company(id=derive_id(name), name=name, kind=CompanyKind.FLEET) for name in FLEETS)
    await db.flush()
    db.add_all(
        User(
            id=person.id,
            auth_id=compute_keyed_hash(settings, person.email),
            company_id=derive_id(person.company),
            name=person.name,
            email=person.email,
            role=person.role,
        )
        for person in catalog.PEOPLE
    )
    await db.flush()


async def insert_projects(db: AsyncSession) -> None:
    db.add_all(
        Project(
            id=project.id,
            company_id=derive_id(CONTRACTOR),
            name=project.name,
            job_number=project.job_number,
            start_date=get_today(TIME_ZONE) - PROJECT_AGE,
            time_zone=TIME_ZONE,
        )
        for project in catalog.PROJECTS
    )
    await db.flush()
    sites = {
        site: (crew.project, site_type)
        for crew in CREWS
        for site, site_type in ((crew.load_site, SiteType.LOAD), (crew.dump_site, SiteType.DUMP))
    }
    db.add_all(
        Site(
            id=site.id,
            project_id=project.id,
            name=site.name,
            type=site_type,
            lat=site.point.lat,
            lng=site.point.lng,
            radius_m=catalog.SITE_RADIUS_M,
        )
        for site, (project, site_type) in sites.items()
    )
    db.add_all(
        ProjectMember(project_id=project.id, user_id=catalog.SUPERINTENDENT.id)
        for project in (catalog.ROUTE_9, catalog.LAKEVIEW)
    )


async def insert_fleets(db: AsyncSession) -> None:
    db.add_all(
        FleetLink(
            id=derive_id("link", fleet),
            contractor_id=derive_id(CONTRACTOR),
            fleet_company_id=derive_id(fleet),
            company_name=fleet,
            status=FleetLinkStatus.ACTIVE,
        )
        for fleet in FLEETS
    )
    await db.flush()
    for crew in CREWS:
        link_id = derive_id("link", crew.fleet)
        db.add(FleetLinkProject(fleet_link_id=link_id, project_id=crew.project.id))
        db.add(
            Rate(
                project_id=crew.project.id,
                fleet_company_id=derive_id(crew.fleet),
                basis=crew.rate_basis,
                amount_cents=crew.rate_cents,
                currency="USD",
                effective_date=get_today(TIME_ZONE) - PROJECT_AGE,
            )
        )
    db.add_all(
        Truck(
            id=hauler.truck_id,
            fleet_company_id=derive_id(hauler.crew.fleet),
            number=hauler.truck_number,
            plate=f"P{hauler.truck_id.int % 1_000_000:06}",
            type=hauler.crew.truck_type,
            capacity_tons=Decimal(catalog.CAPACITY_TONS[hauler.crew.truck_type]),
        )
        for hauler in catalog.HAULERS
    )
    await db.flush()


async def insert_directory(db: AsyncSession, settings: Settings) -> None:
    await insert_accounts(db, settings)
    await insert_projects(db)
    await insert_fleets(db)
