"""Reads stored invoices."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from loadstamp.authorization import select_visible_invoices
from loadstamp.invoices.preview import describe_lines, get_ticket_ids, get_total_cents
from loadstamp.invoices.pricing import PricedLine, price_truck_days
from loadstamp.invoices.schemas import (
    InvoiceDetailOut,
    InvoiceLineOut,
    InvoiceOut,
    InvoiceScope,
    InvoiceTotalOut,
)
from loadstamp.invoices.unbilled_work import load_unbilled_work
from loadstamp.models.accounts import Company, User
from loadstamp.models.invoices import Invoice, InvoiceLine, InvoiceState
from loadstamp.models.projects import Project
from loadstamp.pagination import PageRequest, fetch_page
from loadstamp.schemas import Page


def add_invoice_details(invoices: Select[Invoice]) -> Select[*tuple[Any, ...]]:
    """Turn a select of invoices into a select of the fields of `InvoiceOut`."""
    contractor, fleet = aliased(Company), aliased(Company)
    return (
        invoices.with_only_columns(
            *Invoice.__table__.columns,
            Project.name.label("project_name"),
            Project.job_number,
            Project.time_zone,
            Project.currency,
            contractor.name.label("contractor_name"),
            fleet.name.label("fleet_name"),
        )
        .join(Project, Project.id == Invoice.project_id)
        .join(contractor, contractor.id == Project.company_id)
        .join(fleet, fleet.id == Invoice.fleet_company_id)
    )


def select_listed_invoices(user: User, project_id: UUID | None) -> Select[Invoice]:
    invoices = select_visible_invoices(user)
    return invoices.where(Invoice.project_id == project_id) if project_id else invoices


async def fetch_invoice_page(
    db: AsyncSession,
    user: User,
    project_id: UUID | None,
    state: InvoiceState | None,
    page: PageRequest,
) -> Page[InvoiceOut]:
    invoices = select_listed_invoices(user, project_id)
    if state:
        invoices = invoices.where(Invoice.state == state)
    sort_key = [func.coalesce(Invoice.issued_at, Invoice.created_at), Invoice.id]
    rows, next_cursor = await fetch_page(db, add_invoice_details(invoices), page, sort_key)
    return Page(items=InvoiceOut.validate_rows(rows), next_cursor=next_cursor)


async def fetch_invoice_totals(
    db: AsyncSession, user: User, project_id: UUID | None
) -> list[InvoiceTotalOut]:
    rows = await db.execute(
        select_listed_invoices(user, project_id)
        .with_only_columns(
            Invoice.state,
            Project.currency,
            func.count().label("invoice_count"),
            func.sum(Invoice.total_cents).label("total_cents"),
        )
        .join_from(Invoice, Project)
        .group_by(Invoice.state, Project.currency)
        .order_by(Project.currency, Invoice.state)
    )
    return InvoiceTotalOut.validate_rows(rows)


async def fetch_invoice(db: AsyncSession, invoice_id: UUID) -> InvoiceOut:
    result = await db.execute(add_invoice_details(select(Invoice).where(Invoice.id == invoice_id)))
    return InvoiceOut.model_validate(result.one())


def select_lines(invoice_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the fields of `InvoiceLineOut`, in line order."""
    columns = [InvoiceLine.__table__.columns[name] for name in InvoiceLineOut.model_fields]
    query = select(*columns).where(InvoiceLine.invoice_id == invoice_id)
    return query.order_by(InvoiceLine.line_index)


def attach_lines(invoice: InvoiceOut, lines: list[PricedLine]) -> InvoiceDetailOut:
    totals = {"total_cents": get_total_cents(lines), "ticket_count": len(get_ticket_ids(lines))}
    return InvoiceDetailOut.model_validate(
        dict(invoice) | totals | {"lines": describe_lines(lines)}
    )


async def fetch_invoice_detail(db: AsyncSession, invoice_id: UUID) -> InvoiceDetailOut:
    """Return an invoice with its stored lines, or a draft with the lines that it would have now."""
    invoice = await fetch_invoice(db, invoice_id)
    if invoice.state == InvoiceState.DRAFT:
        work = await load_unbilled_work(db, InvoiceScope.model_validate(invoice))
        return attach_lines(invoice, price_truck_days(work.truck_days))
    lines = InvoiceLineOut.validate_rows(await db.execute(select_lines(invoice_id)))
    return InvoiceDetailOut.model_validate(dict(invoice) | {"lines": lines})
