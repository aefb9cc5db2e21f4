"""Cancels assignments when their request, project, fleet, truck or driver goes away."""

from collections.abc import Sequence
from functools import partial

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.context import AppContext
from loadstamp.dispatch.announcements import publish_request_changes
from loadstamp.dispatch.fill import update_request_states
from loadstamp.dispatch.texts import DispatchMessage, compose_request_text
from loadstamp.dispatch.validity import is_current_request
from loadstamp.gateways.push import Subject
from loadstamp.models.dispatch import Assignment, AssignmentState, EndReason, Shift, TruckRequest
from loadstamp.models.notifications import SubjectType
from loadstamp.models.projects import Project
from loadstamp.notifications.sending import Notice, send_notices
from loadstamp.tracking.shifts import end_assignments, publish_assignment_changes


async def withdraw_assignments(
    db: AsyncSession, condition: ColumnElement[bool], *, include_active: bool
) -> list[Assignment]:
    """Cancel and return the unstarted assignments that match `condition`, without a commit.

    With `include_active`, running shifts are cancelled too. Their requests need trucks again.
    """
    states = [AssignmentState.ASSIGNED]
    if include_active:
        states.append(AssignmentState.ACTIVE)
    is_withdrawn = and_(condition, Assignment.state.in_(states))

    # Requests are locked before assignments and in id order, which rules out a deadlock.
    requests = await db.scalars(
        select(TruckRequest)
        .where(TruckRequest.id.in_(select(Assignment.request_id).where(is_withdrawn)))
        .order_by(TruckRequest.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    locked_requests = requests.all()
    assignments = await end_assignments(db, is_withdrawn, EndReason.CANCELLED)
    await update_request_states(db, locked_requests)
    return list(assignments)


async def announce_withdrawal(context: AppContext, assignments: Sequence[Assignment]) -> None:
    """Publish the withdrawal of `assignments` and notify their drivers, after the commit."""
    if not assignments:
        return
    await publish_assignment_changes(context, assignments)
    async with context.open_session() as db:
        rows = await db.execute(
            select(TruckRequest, Project, is_current_request())
            .join_from(TruckRequest, Project)
            .where(TruckRequest.id.in_({assignment.request_id for assignment in assignments}))
        )
        started_ids = set(
            await db.scalars(
                select(Shift.assignment_id).where(
                    Shift.assignment_id.in_([assignment.id for assignment in assignments])
                )
            )
        )
    requests, notices = [], []
    for request, project, is_current in rows:
        # An unstarted assignment on a past date no longer concerns its driver.
        driver_ids = [
            assignment.driver_id
            for assignment in assignments
            if assignment.request_id == request.id and (is_current or assignment.id in started_ids)
        ]
        message = DispatchMessage.ASSIGNMENT_WITHDRAWN
        compose_text = partial(compose_request_text, message, request, project.name)
        notices.append(Notice(driver_ids, Subject(SubjectType.REQUEST, request.id), compose_text))
        requests.append(request)
    await publish_request_changes(context, requests)
    await send_notices(context, notices)
