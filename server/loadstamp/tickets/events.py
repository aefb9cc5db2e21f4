from collections import defaultdict
from collections.abc import Iterable
from typing import Protocol
from uuid import UUID

from loadstamp.authorization import is_watcher_of
from loadstamp.context import AppContext
from loadstamp.models.accounts import User
from loadstamp.tickets.schemas import TicketChangedEvent

TICKET_CHANGED = "ticket:changed"


class TicketReference(Protocol):
    """A `Ticket`, or a row with these of its columns."""

    @property
    def id(self) -> UUID: ...
    @property
    def project_id(self) -> UUID: ...
    @property
    def fleet_company_id(self) -> UUID: ...
    @property
    def driver_id(self) -> UUID: ...


async def publish_ticket_change(context: AppContext, tickets: Iterable[TicketReference]) -> None:
    """Emit one event per project and fleet to watchers and drivers. Call it after the commit."""
    groups: defaultdict[tuple[UUID, UUID], list[TicketReference]] = defaultdict(list)
    for ticket in tickets:
        groups[ticket.project_id, ticket.fleet_company_id].append(ticket)
    for (project_id, fleet_company_id), group in groups.items():
        event = TicketChangedEvent(
            project_id=project_id, ticket_id=group[0].id if len(group) == 1 else None
        )
        watchers = is_watcher_of(project_id, fleet_company_id)
        drivers = User.id.in_({ticket.driver_id for ticket in group})
        await context.publisher.publish_event(
            TICKET_CHANGED, event, watchers, project_id=project_id
        )
        await context.publisher.publish_event(TICKET_CHANGED, event, drivers)
