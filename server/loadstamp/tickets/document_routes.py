import asyncio
from typing import Annotated

from babel import negotiate_locale
from fastapi import APIRouter, Header, Response
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from loadstamp.auth.dependencies import CurrentUser
from loadstamp.dependencies import Context, Database
from loadstamp.models.accounts import Locale
from loadstamp.models.tickets import Ticket
from loadstamp.tickets.documents import (
    render_not_found_page,
    render_ticket_html,
    render_verification_page,
)
from loadstamp.tickets.links import get_verification_url
from loadstamp.tickets.photo_storage import find_photo_file
from loadstamp.tickets.read_routes import VisibleTicket
from loadstamp.tickets.reading import fetch_ticket
from loadstamp.tickets.revisions import fetch_labels, verify_ticket

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"
    ),
    # The address is the credential.
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

router = APIRouter()


def choose_locale(accept_language: str) -> Locale:
    """Return the first supported language. Browsers list languages in order of preference."""
    tags = [entry.partition(";")[0].strip().lower() for entry in accept_language.split(",")]
    return Locale(negotiate_locale(tags, list(Locale), sep="-") or Locale.EN)


@router.get("/verify/{token}", response_class=HTMLResponse)
async def get_verification_page(
    context: Context, db: Database, token: str, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    locale = choose_locale(accept_language)
    query = select(Ticket).where(Ticket.verification_token == token)
    # PostgreSQL refuses a NUL in a parameter.
    ticket = await db.scalar(query) if token.isprintable() else None
    if ticket is None:
        return HTMLResponse(render_not_found_page(locale), 404, PAGE_HEADERS)
    labels = await fetch_labels(db, ticket)
    verification = await verify_ticket(db, context.settings, ticket)
    await db.commit()
    page = render_verification_page(ticket, labels, verification, locale)
    return HTMLResponse(page, headers=PAGE_HEADERS)


@router.get(
    "/tickets/{ticket_id}/pdf",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {}}}},
)
async def get_ticket_pdf(
    context: Context, db: Database, user: CurrentUser, ticket: VisibleTicket
) -> Response:
    summary = await fetch_ticket(db, ticket.id)
    labels = await fetch_labels(db, ticket)
    verification = await verify_ticket(db, context.settings, ticket)
    # Returns the connection to the pool while the PDF renders.
    await db.commit()
    photo_file = await find_photo_file(context.settings, ticket)
    photo = await asyncio.to_thread(photo_file.read_bytes) if photo_file else None
    url = get_verification_url(context.settings, ticket.verification_token)
    html = render_ticket_html(ticket, summary, labels, verification, url, photo, user.locale)
    return Response(
        await context.pdf_renderer.render_html(html),
        media_type="application/pdf",
        headers={"Content-Disposition": f'attachment; filename="ticket-{ticket.number}.pdf"'},
    )
