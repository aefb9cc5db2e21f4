from collections import defaultdict
from collections.abc import Iterable
from typing import Protocol
from uuid import UUID

from loadstamp.context import AppContext
from loadstamp.realtime.recipients import DriverWork
from loadstamp.tickets.schemas import TicketChangedEvent

TICKET_CHANGED = "ticket:changed"


class TicketReference(DriverWork, Protocol):
    """A `Ticket`, or a row with these of its columns."""

    @property
    def id(self) -> UUID: ...


async def publish_ticket_change(context: AppContext, tickets: Iterable[TicketReference]) -> None:
    """Emit one event per project and fleet to watchers and drivers. Call it after the commit."""
    if not (tickets := list(tickets)):
        return
    groups: defaultdict[tuple[UUID, UUID], list[TicketReference]] = defaultdict(list)
    for ticket in tickets:
        groups[ticket.project_id, ticket.fleet_company_id].append(ticket)
    publisher = context.publisher
    reviewers, dispatchers, drivers = await publisher.fetch_work_parties(tickets)
    for (project_id, fleet_company_id), group in groups.items():
        event = TicketChangedEvent(
            project_id=project_id, ticket_id=group[0].id if len(group) == 1 else None
        )
        watcher_sessions = reviewers[project_id] | dispatchers[fleet_company_id]
        driver_sessions = set().union(*(drivers[ticket.driver_id] for ticket in group))
        publisher.emit_to_sessions(TICKET_CHANGED, event, watcher_sessions, project_id)
        publisher.emit_to_sessions(TICKET_CHANGED, event, driver_sessions, None)
