from sqlalchemy import ColumnElement, or_, select

from loadstamp.authorization import is_dispatcher_of, is_reviewer_of
from loadstamp.context import AppContext
from loadstamp.gateways.push import Subject
from loadstamp.models.accounts import Locale, User
from loadstamp.models.notifications import SubjectType
from loadstamp.models.tickets import Ticket, TicketAction, TicketEvent
from loadstamp.notifications.sending import NotificationText, notify_users

DISPUTE_TITLES = {
    Locale.EN: "Ticket #{number:0>4} was disputed",
    Locale.ES: "La boleta #{number:0>4} está en disputa",
}
REPLY_TITLES = {
    Locale.EN: "The fleet replied on ticket #{number:0>4}",
    Locale.ES: "La flota respondió sobre la boleta #{number:0>4}",
}


async def notify_about_ticket(
    context: AppContext,
    ticket: Ticket,
    audience: ColumnElement[bool],
    titles: dict[Locale, str],
    note: str,
) -> None:
    await notify_users(
        context,
        audience,
        Subject(SubjectType.TICKET, ticket.id),
        lambda locale: NotificationText(titles[locale].format(number=ticket.number), note),
    )


async def notify_dispute(context: AppContext, ticket: Ticket, note: str) -> None:
    audience = or_(is_dispatcher_of([ticket.fleet_company_id]), User.id == ticket.driver_id)
    await notify_about_ticket(context, ticket, audience, DISPUTE_TITLES, note)


async def notify_dispute_reply(context: AppContext, ticket: Ticket, note: str) -> None:
    disputer_ids = select(TicketEvent.actor_id).where(
        TicketEvent.ticket_id == ticket.id, TicketEvent.action == TicketAction.DISPUTED
    )
    audience = User.id.in_(disputer_ids) & is_reviewer_of(ticket.project_id)
    await notify_about_ticket(context, ticket, audience, REPLY_TITLES, note)
