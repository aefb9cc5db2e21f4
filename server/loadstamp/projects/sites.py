"""Saves a project's sites, and keeps their earlier values for loads that arrive late."""

from collections.abc import Sequence

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.clock import get_now, get_today
from loadstamp.errors import ConflictError, InvalidInputError
from loadstamp.models.dispatch import Assignment, AssignmentState, RequestState, TruckRequest
from loadstamp.models.projects import Project, Site, SiteVersion
from loadstamp.projects.schemas import SiteUpdate

VERSIONED_FIELDS = ("name", "lat", "lng", "radius_m")


def update_site(db: AsyncSession, site: Site, body: SiteUpdate) -> None:
    if body.type != site.type:
        message = f"Site {site.id} has type {site.type}, which cannot change."
        raise InvalidInputError("site_type_fixed", message, {"name": site.name})
    site.archived_at = None
    previous_values = {field: getattr(site, field) for field in VERSIONED_FIELDS}
    values = {field: getattr(body, field) for field in VERSIONED_FIELDS}
    if values == previous_values:
        return
    db.add(SiteVersion(site_id=site.id, valid_until=get_now(), **previous_values))
    for field, value in values.items():
        setattr(site, field, value)


async def archive_sites(db: AsyncSession, project: Project, sites: Sequence[Site]) -> None:
    """Archive `sites`, unless an upcoming request or an active shift uses one of them."""
    has_active_shift = exists().where(
        Assignment.request_id == TruckRequest.id, Assignment.state == AssignmentState.ACTIVE
    )
    is_upcoming = (TruckRequest.date >= get_today(project.time_zone)) & (
        TruckRequest.state != RequestState.CANCELLED
    )
    site_pairs = await db.execute(
        select(TruckRequest.load_site_id, TruckRequest.dump_site_id).where(
            TruckRequest.project_id == project.id, or_(is_upcoming, has_active_shift)
        )
    )
    used_site_ids = {site_id for site_pair in site_pairs for site_id in site_pair}
    for site in sites:
        if site.id in used_site_ids:
            message = f"Site {site.id} is used by an upcoming request or an active shift."
            raise ConflictError("site_in_use", message, {"name": site.name})
        site.archived_at = get_now()


async def save_sites(db: AsyncSession, project: Project, bodies: Sequence[SiteUpdate]) -> None:
    """Make `bodies` the project's current sites. Does not commit."""
    bodies_by_id = {body.id: body for body in bodies}
    stored_sites = await db.scalars(
        select(Site).where(or_(Site.project_id == project.id, Site.id.in_(bodies_by_id)))
    )
    sites_by_id = {site.id: site for site in stored_sites}
    if any(site.project_id != project.id for site in sites_by_id.values()):
        raise InvalidInputError("invalid_input", "sites holds the id of another project's site.")

    for body in bodies_by_id.values():
        if body.id in sites_by_id:
            update_site(db, sites_by_id[body.id], body)
        else:
            db.add(Site(project_id=project.id, **body.model_dump(by_alias=False)))

    removed_sites = [
        site
        for site in sites_by_id.values()
        if site.id not in bodies_by_id and site.archived_at is None
    ]
    if removed_sites:
        await archive_sites(db, project, removed_sites)
