"""Fills in the workdays that are missing: finished ones, and today's up to the present."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import product, takewhile
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample.catalog import DAILY_HAULERS, TEST_HAULER, TIME_ZONE, Hauler
from dev.sample.loads import Load, build_load
from dev.sample.requests import (
    DAY_START,
    build_assignment,
    build_recipient,
    build_request,
    combine_project_time,
    derive_assignment_id,
)
from dev.sample.timetable import find_cycle, iterate_cycles
from loadstamp.clock import get_now, get_today
from loadstamp.dispatch.fill import update_request_states
from loadstamp.models.dispatch import Assignment, AssignmentState, EndReason, Shift, TruckRequest
from loadstamp.models.tracking import TruckStatus
from loadstamp.tracking.shifts import end_assignments, mark_ended

HISTORY_DAY_COUNT = 14
WORKDAY_DURATION = timedelta(hours=7, minutes=30)
# Whatever the hour, today's work began this long ago, or at midnight.
TODAYS_LEAD_HOURS = 4
# The share of trucks at work on a past day, from Monday to Sunday.
ATTENDANCE_BY_WEEKDAY = (0.6, 0.65, 0.65, 0.6, 0.55, 0.25, 0)
DAILY_NOTES = "Tarp every load. Check in with the spotter before you dump."


@dataclass(frozen=True)
class Workday:
    hauler: Hauler
    request: TruckRequest
    assignment: Assignment


def is_at_work(hauler: Hauler, work_date: date, today: date) -> bool:
    attendance = ATTENDANCE_BY_WEEKDAY[work_date.weekday()]
    draw = 0 if hauler == TEST_HAULER else Random(f"{hauler.truck_number}/{work_date}").random()
    return work_date == today or draw < attendance


def get_todays_start_time() -> time:
    return time(max(get_now().astimezone(ZoneInfo(TIME_ZONE)).hour - TODAYS_LEAD_HOURS, 0))


def build_daily_request(hauler: Hauler, work_date: date, today: date) -> TruckRequest:
    truck_count = sum(
        other.crew == hauler.crew and is_at_work(other, work_date, today) for other in DAILY_HAULERS
    )
    start_time = get_todays_start_time() if work_date == today else DAY_START
    return build_request("daily", hauler.crew, work_date, truck_count, DAILY_NOTES, start_time)


async def insert_workdays(
    db: AsyncSession, haulers: Sequence[Hauler], today: date
) -> list[Workday]:
    """Insert the requests and assignments that `haulers` lack."""
    dates = [today - timedelta(days=age) for age in range(HISTORY_DAY_COUNT + 1)]
    assignment_ids = set(await db.scalars(select(Assignment.id).where(Assignment.date.in_(dates))))
    stored_requests = await db.scalars(select(TruckRequest).where(TruckRequest.date.in_(dates)))
    requests_by_id = {request.id: request for request in stored_requests}
    workdays, recipients = [], []
    for hauler, work_date in product(haulers, dates):
        assignment_id = derive_assignment_id(hauler, work_date)
        if assignment_id in assignment_ids or not is_at_work(hauler, work_date, today):
            continue
        new_request = build_daily_request(hauler, work_date, today)
        request = requests_by_id.setdefault(new_request.id, new_request)
        if request is new_request:
            db.add(request)
            recipients.append(build_recipient(request, hauler.crew.fleet))
        workdays.append(Workday(hauler, request, build_assignment(assignment_id, request, hauler)))
    await db.flush()
    db.add_all([*recipients, *(workday.assignment for workday in workdays)])
    await update_request_states(db, list({workday.request for workday in workdays}))
    return workdays


def build_loads(workday: Workday, shift: Shift, end: datetime) -> list[Load]:
    """Return the loads of the cycles that lie wholly between the request's start and `end`."""
    start = shift.started_at
    cycles = takewhile(
        lambda cycle: cycle.returned_at <= end, iterate_cycles(workday.hauler, start)
    )
    return [
        build_load(cycle, workday.assignment, shift)
        for cycle in cycles
        if cycle.arrived_load_at >= start
    ]


def build_shift(workday: Workday) -> Shift:
    started_at = combine_project_time(workday.request.date, workday.request.start_time)
    return Shift(assignment_id=workday.assignment.id, started_at=started_at.astimezone(UTC))


def add_finished_shift(db: AsyncSession, workday: Workday) -> list[Load]:
    shift = build_shift(workday)
    loads = build_loads(workday, shift, shift.started_at + WORKDAY_DURATION)
    shift.ended_at = loads[-1].cycle.returned_at
    mark_ended(workday.assignment, shift.ended_at, EndReason.DRIVER)
    db.add(shift)
    return loads


async def add_running_shift(db: AsyncSession, workday: Workday) -> list[Load]:
    hauler, now = workday.hauler, get_now()
    uses_hauler = (Assignment.driver_id == hauler.driver.id) | (
        Assignment.truck_id == hauler.truck_id
    )
    is_active = Assignment.state == AssignmentState.ACTIVE
    await end_assignments(db, is_active & uses_hauler, EndReason.SUPERSEDED)

    cycle, shift = find_cycle(hauler, now), build_shift(workday)
    loads = build_loads(workday, shift, now)
    # Just after midnight, the cycle that is under way began before the work date.
    shift.started_at = min(shift.started_at, cycle.arrived_load_at)
    workday.assignment.state = AssignmentState.ACTIVE
    since, status = max(change for change in cycle.list_status_changes() if change[0] <= now)
    live_status = TruckStatus(
        assignment_id=workday.assignment.id,
        status=status,
        status_since=since,
        updated_at=now,
        **cycle.get_position(now)._asdict(),
    )
    db.add_all([shift, live_status])
    return loads


async def fill_workdays(db: AsyncSession, haulers: Sequence[Hauler]) -> list[Load]:
    """Return the loads of the added shifts. The test driver's work today stays unstarted."""
    today, loads = get_today(TIME_ZONE), []
    workdays = await insert_workdays(db, haulers, today)
    for workday in sorted(workdays, key=lambda workday: workday.request.date):
        if workday.request.date < today:
            loads += add_finished_shift(db, workday)
        elif workday.hauler != TEST_HAULER:
            loads += await add_running_shift(db, workday)
    return loads
