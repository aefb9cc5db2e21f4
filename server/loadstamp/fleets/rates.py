from datetime import date
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import (
    get_visible,
    is_dispatcher_of,
    select_visible_fleet_links,
    select_visible_projects,
    select_visible_rates,
)
from loadstamp.clock import get_today
from loadstamp.context import AppContext
from loadstamp.errors import InvalidInputError
from loadstamp.fleets.link_queries import is_link_of_project
from loadstamp.fleets.schemas import RateCreate, RateOut
from loadstamp.formatting import format_calendar_date, format_money
from loadstamp.gateways.push import Subject
from loadstamp.idempotency import find_earlier_save
from loadstamp.models.accounts import Locale, User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.fleets import FleetLink, Rate, RateBasis
from loadstamp.models.notifications import SubjectType
from loadstamp.models.projects import Project
from loadstamp.notifications.sending import NotificationText, notify_users
from loadstamp.pagination import PageRequest, fetch_page
from loadstamp.projects.service import lock_project
from loadstamp.schemas import Page

TITLES = {Locale.EN: "New rate for {project}", Locale.ES: "Nueva tarifa para {project}"}
BODIES = {
    Locale.EN: {
        RateBasis.PER_LOAD: "{amount} per load, from {date}.",
        RateBasis.PER_TON: "{amount} per ton, from {date}.",
        RateBasis.PER_HOUR: "{amount} per hour, from {date}.",
    },
    Locale.ES: {
        RateBasis.PER_LOAD: "{amount} por carga, desde el {date}.",
        RateBasis.PER_TON: "{amount} por tonelada, desde el {date}.",
        RateBasis.PER_HOUR: "{amount} por hora, desde el {date}.",
    },
}


def compose_rate_text(project: Project, rate: Rate, locale: Locale) -> NotificationText:
    amount = format_money(rate.amount_cents, rate.currency, locale)
    effective_date = format_calendar_date(rate.effective_date, locale)
    return NotificationText(
        title=TITLES[locale].format(project=project.name),
        body=BODIES[locale][rate.basis].format(amount=amount, date=effective_date),
    )


async def get_default_effective_date(
    db: AsyncSession, project: Project, fleet_company_id: UUID
) -> date:
    """Return today, or a date before all of the fleet's work when no rate is in force yet."""
    today = get_today(project.time_zone)
    has_rate_in_force = exists().where(
        Rate.project_id == project.id,
        Rate.fleet_company_id == fleet_company_id,
        Rate.effective_date <= today,
    )
    if await db.scalar(select(has_rate_in_force)):
        return today
    first_work_date = await db.scalar(
        select(func.min(Assignment.date)).where(
            Assignment.project_id == project.id, Assignment.fleet_company_id == fleet_company_id
        )
    )
    return min(today, project.start_date, first_work_date or today)


async def create_rate(
    context: AppContext, db: AsyncSession, manager: User, body: RateCreate
) -> Rate:
    if stored_rate := await find_earlier_save(db, select_visible_rates(manager), body.id):
        return stored_rate
    project = await lock_project(db, manager, body.project_id)
    link = await db.scalar(
        select_visible_fleet_links(manager).where(
            FleetLink.fleet_company_id == body.fleet_company_id, is_link_of_project(project)
        )
    )
    if link is None:
        message = f"Fleet {body.fleet_company_id} is not linked to project {project.id}."
        raise InvalidInputError("rate_fleet_not_linked", message)
    if body.currency not in (None, project.currency):
        message = f"currency must be the project's currency, {project.currency}."
        raise InvalidInputError("currency_fixed", message, {"currency": project.currency})

    rate = Rate(
        id=body.id,
        project_id=project.id,
        fleet_company_id=body.fleet_company_id,
        basis=body.basis,
        amount_cents=body.amount_cents,
        currency=project.currency,
        effective_date=body.effective_date
        or await get_default_effective_date(db, project, body.fleet_company_id),
    )
    db.add(rate)
    await db.commit()
    await notify_users(
        context,
        is_dispatcher_of([rate.fleet_company_id]),
        Subject(SubjectType.FLEET_LINK, link.id),
        lambda locale: compose_rate_text(project, rate, locale),
    )
    return rate


async def list_rates(
    db: AsyncSession, user: User, project_id: UUID, fleet_company_id: UUID | None, page: PageRequest
) -> Page[RateOut]:
    """List a project's rates, the latest effective date first."""
    await get_visible(db, select_visible_projects(user), project_id)
    query = select_visible_rates(user).where(Rate.project_id == project_id)
    if fleet_company_id is not None:
        query = query.where(Rate.fleet_company_id == fleet_company_id)
    sort_key = (Rate.effective_date, Rate.created_at, Rate.id)
    rows, next_cursor = await fetch_page(db, query, page, sort_key)
    return Page(items=[RateOut.model_validate(rate) for (rate,) in rows], next_cursor=next_cursor)
