"""Starts and ends shifts. Offline phones send these late, repeatedly and out of order."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.clock import get_local_date, get_now
from loadstamp.context import AppContext
from loadstamp.dispatch.validity import is_assignment_in_force
from loadstamp.locks import acquire_advisory_lock
from loadstamp.models.dispatch import SHIFT_TIMEOUT, Assignment, AssignmentState, EndReason, Shift
from loadstamp.models.projects import Project
from loadstamp.models.tracking import INITIAL_STATUS
from loadstamp.tracking.positions import MAX_CLOCK_LEAD
from loadstamp.tracking.schemas import AssignmentStateOut
from loadstamp.tracking.statuses import set_live_status

FINAL_END_REASONS = (EndReason.REPLACED, EndReason.CANCELLED)
# The server inferred these ends, so an explicit end that arrives late corrects them.
INFERRED_END_REASONS = (EndReason.TIMEOUT, EndReason.SUPERSEDED)


def close_shift(shift: Shift, at: datetime) -> datetime:
    """End `shift` at `at`, but not before its start or after its present end. Return the end."""
    latest_end = shift.ended_at or shift.started_at + SHIFT_TIMEOUT
    shift.ended_at = min(max(at, shift.started_at), latest_end)
    return shift.ended_at


def mark_ended(assignment: Assignment, at: datetime, reason: EndReason) -> None:
    assignment.state = AssignmentState.ENDED
    assignment.ended_at = at
    assignment.end_reason = reason


async def lock_assignments(db: AsyncSession, condition: ColumnElement[bool]) -> list[Assignment]:
    query = (
        select(Assignment)
        .where(condition)
        .order_by(Assignment.id)
        .with_for_update(of=Assignment, key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(await db.scalars(query))


async def list_shifts(db: AsyncSession, assignments: Sequence[Assignment]) -> list[Shift]:
    ids = [assignment.id for assignment in assignments]
    query = select(Shift).where(Shift.assignment_id.in_(ids)).order_by(Shift.started_at)
    return list(await db.scalars(query))


async def lock_competing_assignments(
    db: AsyncSession, assignment: Assignment, since: datetime
) -> list[Assignment]:
    """Lock `assignment`, and those of its driver or truck with a shift that lasts past `since`."""
    # A row lock would miss an assignment that a concurrent start is making active.
    for resource_id in (assignment.driver_id, assignment.truck_id):
        await acquire_advisory_lock(db, f"shifts:{resource_id}")
    has_later_work = (
        select(Shift.id)
        .where(
            Shift.assignment_id == Assignment.id,
            or_(Shift.ended_at.is_(None), Shift.ended_at > since),
        )
        .exists()
    )
    shares_resource = or_(
        Assignment.driver_id == assignment.driver_id, Assignment.truck_id == assignment.truck_id
    )
    return await lock_assignments(
        db, shares_resource & or_(Assignment.id == assignment.id, has_later_work)
    )


async def can_start_shift(
    db: AsyncSession, assignment: Assignment, shifts: Sequence[Shift], started_at: datetime
) -> bool:
    """Return whether `started_at` begins a shift, given the assignment's earlier `shifts`."""
    if any(shift.started_at == started_at for shift in shifts):
        return False
    if assignment.ended_at is None or started_at < assignment.ended_at:
        return True
    if assignment.end_reason in FINAL_END_REASONS:
        return False
    in_force = select(Assignment.id).where(Assignment.id == assignment.id, is_assignment_in_force())
    if await db.scalar(in_force) is None:
        return False
    project = await db.get_one(Project, assignment.project_id)
    is_work_date = get_local_date(started_at, project.time_zone) == assignment.date
    # A night shift may resume after midnight.
    return is_work_date or not shifts or started_at < shifts[0].started_at + SHIFT_TIMEOUT


async def start_shift(
    db: AsyncSession, assignment: Assignment, started_at: datetime
) -> list[Assignment]:
    """Record a start, without committing. Return the assignments whose shifts changed.

    A start that precedes a known end, or a later start of the driver or truck, is recorded as a
    finished shift and leaves the live state alone.
    """
    competitors = await lock_competing_assignments(db, assignment, started_at)
    shifts = await list_shifts(db, competitors)
    own_shifts = [shift for shift in shifts if shift.assignment_id == assignment.id]
    if not await can_start_shift(db, assignment, own_shifts, started_at):
        return []

    # A start that is dated in the future must not block the starts that arrive after it.
    latest_credible_start = get_now() + MAX_CLOCK_LEAD
    later_shifts = [
        shift for shift in shifts if started_at < shift.started_at <= latest_credible_start
    ]
    known_ends = [shift.started_at for shift in later_shifts] + [
        end
        for end in (assignment.ended_at, *(shift.ended_at for shift in own_shifts))
        if end is not None and end > started_at
    ]
    was_active = assignment.state == AssignmentState.ACTIVE
    earlier_shifts = [shift for shift in shifts if shift not in later_shifts]
    superseded = supersede_shifts(competitors, earlier_shifts, started_at)
    # The unique indexes on active assignments need the ends written before the start.
    await db.flush()

    shift = Shift(assignment_id=assignment.id, started_at=started_at)
    db.add(shift)
    if known_ends:
        ended_at = close_shift(shift, min(known_ends))
        has_later_shift = any(own_shift in later_shifts for own_shift in own_shifts)
        if not has_later_shift and (assignment.ended_at or started_at) <= started_at:
            mark_ended(assignment, ended_at, EndReason.SUPERSEDED)
    else:
        assignment.state = AssignmentState.ACTIVE
        assignment.ended_at = assignment.end_reason = None
        if not was_active:
            await set_live_status(db, assignment.id, INITIAL_STATUS, started_at)
    return [assignment, *(other for other in superseded if other is not assignment)]


def supersede_shifts(
    assignments: Sequence[Assignment], shifts: Sequence[Shift], at: datetime
) -> list[Assignment]:
    """End the `shifts` that last past `at`. Return their assignments."""
    assignments_by_id = {assignment.id: assignment for assignment in assignments}
    superseded = []
    for shift in shifts:
        was_open = shift.ended_at is None
        if shift.ended_at is None or shift.ended_at > at:
            assignment = assignments_by_id[shift.assignment_id]
            ended_at = close_shift(shift, at)
            if was_open:
                mark_ended(assignment, ended_at, EndReason.SUPERSEDED)
            superseded.append(assignment)
    return superseded


async def end_shift(
    db: AsyncSession, assignment: Assignment, ended_at: datetime, reason: EndReason
) -> None:
    """End the shift that ran at `ended_at`, without committing. `assignment` must be locked."""
    shifts = await list_shifts(db, [assignment])
    started_shifts = [shift for shift in shifts if shift.started_at <= ended_at]
    if started_shifts:
        shift = started_shifts[-1]
        if shift.ended_at is None or ended_at < shift.ended_at:
            ended_at = close_shift(shift, ended_at)
            is_correction = assignment.end_reason in INFERRED_END_REASONS
            if shift is shifts[-1] and (assignment.ended_at is None or is_correction):
                mark_ended(assignment, ended_at, reason)
        elif assignment.end_reason == reason == EndReason.DRIVER and shift is shifts[-1]:
            # This end belongs to a restart that has not arrived yet.
            assignment.ended_at = max(ended_at, assignment.ended_at or ended_at)
    elif assignment.state == AssignmentState.ASSIGNED:
        mark_ended(assignment, ended_at, reason)
    elif len(shifts) == 1 and shifts[0].ended_at is None:
        # The end precedes the only start, so one of the two clocks was wrong.
        mark_ended(assignment, close_shift(shifts[0], get_now()), reason)


async def end_assignments(
    db: AsyncSession, condition: ColumnElement[bool], reason: EndReason
) -> list[Assignment]:
    """End the matching assignments and their open shifts now, without committing.

    An assignment that has ended is left out, unless `reason` is the first to rule out a restart.
    After the commit, pass the result to `publish_assignment_changes`.
    """
    can_end = Assignment.state != AssignmentState.ENDED
    if reason in FINAL_END_REASONS:
        can_end |= Assignment.end_reason.not_in(FINAL_END_REASONS)
    assignments = await lock_assignments(db, condition & can_end)
    now = get_now()
    ends_by_assignment_id = {
        shift.assignment_id: close_shift(shift, now)
        for shift in await list_shifts(db, assignments)
        if shift.ended_at is None
    }
    for assignment in assignments:
        ended_at = ends_by_assignment_id.get(assignment.id) or assignment.ended_at or now
        mark_ended(assignment, ended_at, reason)
    await db.flush()
    return assignments


async def publish_assignment_changes(
    context: AppContext, assignments: Sequence[Assignment]
) -> None:
    """Emit `assignment:changed` to each driver and the watchers, in their sessions' own rooms."""
    if not assignments:
        return
    publisher = context.publisher
    reviewers, dispatchers, drivers = await publisher.fetch_work_parties(assignments)
    for assignment in assignments:
        watchers = reviewers[assignment.project_id] | dispatchers[assignment.fleet_company_id]
        session_ids = watchers | drivers[assignment.driver_id]
        payload = AssignmentStateOut.model_validate(assignment)
        publisher.emit_to_sessions("assignment:changed", payload, session_ids, None)
