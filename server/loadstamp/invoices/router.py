from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query
from fastapi.responses import FileResponse

from loadstamp.auth.dependencies import Manager, create_role_guard
from loadstamp.authorization import get_visible, select_visible_invoices
from loadstamp.dependencies import Context, Database
from loadstamp.errors import ConflictError
from loadstamp.invoices import adjustments, preview, queries, service
from loadstamp.invoices.pdf_storage import get_pdf_path, try_render_invoice_pdf
from loadstamp.invoices.pricing import PricedLine
from loadstamp.invoices.schemas import (
    BillableTonsUpdate,
    HourlyDeductionCreate,
    HourlyDeductionOut,
    InvoiceCreate,
    InvoiceDetailOut,
    InvoiceIssue,
    InvoiceOut,
    InvoicePdfStatusOut,
    InvoicePreviewOut,
    InvoiceScope,
    InvoiceTotalOut,
    InvoiceVoid,
    UnbilledFleetOut,
)
from loadstamp.models.accounts import Role, User
from loadstamp.models.invoices import Invoice, InvoiceState
from loadstamp.pagination import Paging
from loadstamp.schemas import Page

router = APIRouter(tags=["invoices"])

InvoiceReader = Annotated[User, Depends(create_role_guard(Role.MANAGER, Role.DISPATCHER))]
ProjectFilter = Annotated[UUID | None, Query(alias="projectId")]


async def get_visible_invoice(db: Database, user: InvoiceReader, invoice_id: UUID) -> Invoice:
    return await get_visible(db, select_visible_invoices(user), invoice_id)


VisibleInvoice = Annotated[Invoice, Depends(get_visible_invoice)]


async def fetch_detail_and_close_session(
    db: Database, invoice_id: UUID, issued_lines: list[PricedLine] | None = None
) -> InvoiceDetailOut:
    """Close the session early, because it otherwise stays open during background tasks."""
    async with db:
        if issued_lines:
            return queries.attach_lines(await queries.fetch_invoice(db, invoice_id), issued_lines)
        return await queries.fetch_invoice_detail(db, invoice_id)


@router.get("/invoices")
async def list_invoices(
    db: Database,
    user: InvoiceReader,
    page: Paging,
    project_id: ProjectFilter = None,
    state: InvoiceState | None = None,
) -> Page[InvoiceOut]:
    return await queries.fetch_invoice_page(db, user, project_id, state, page)


@router.get("/invoices/totals")
async def list_invoice_totals(
    db: Database, user: InvoiceReader, project_id: ProjectFilter = None
) -> Page[InvoiceTotalOut]:
    return Page(items=await queries.fetch_invoice_totals(db, user, project_id))


@router.get("/projects/{project_id}/unbilled-fleets")
async def list_unbilled_fleets(
    db: Database, manager: Manager, project_id: UUID
) -> Page[UnbilledFleetOut]:
    return Page(items=await preview.fetch_unbilled_fleets(db, manager, project_id))


@router.post("/invoices/preview")
async def preview_invoice(db: Database, manager: Manager, body: InvoiceScope) -> InvoicePreviewOut:
    return await preview.build_preview(db, manager, body)


@router.post("/invoices", status_code=201)
async def create_invoice(
    context: Context, db: Database, manager: Manager, tasks: BackgroundTasks, body: InvoiceCreate
) -> InvoiceDetailOut:
    invoice_id, issued_lines = await service.create_invoice(context, db, manager, body)
    if issued_lines:
        tasks.add_task(try_render_invoice_pdf, context, invoice_id)
    return await fetch_detail_and_close_session(db, invoice_id, issued_lines)


@router.get("/invoices/{invoice_id}")
async def get_invoice(db: Database, invoice: VisibleInvoice) -> InvoiceDetailOut:
    return await queries.fetch_invoice_detail(db, invoice.id)


@router.delete("/invoices/{invoice_id}", status_code=204)
async def delete_draft_invoice(db: Database, manager: Manager, invoice_id: UUID) -> None:
    await service.delete_draft(db, manager, invoice_id)


@router.post("/invoices/{invoice_id}/issue")
async def issue_invoice(
    context: Context,
    db: Database,
    manager: Manager,
    tasks: BackgroundTasks,
    invoice_id: UUID,
    body: InvoiceIssue,
) -> InvoiceDetailOut:
    if issued_lines := await service.issue_invoice(context, db, manager, invoice_id, body):
        tasks.add_task(try_render_invoice_pdf, context, invoice_id)
    return await fetch_detail_and_close_session(db, invoice_id, issued_lines)


@router.post("/invoices/{invoice_id}/mark-paid")
async def mark_invoice_paid(
    context: Context, db: Database, manager: Manager, invoice_id: UUID
) -> InvoiceOut:
    await service.set_paid(context, db, manager, invoice_id, is_paid=True)
    return await queries.fetch_invoice(db, invoice_id)


@router.post("/invoices/{invoice_id}/mark-unpaid")
async def mark_invoice_unpaid(
    context: Context, db: Database, manager: Manager, invoice_id: UUID
) -> InvoiceOut:
    await service.set_paid(context, db, manager, invoice_id, is_paid=False)
    return await queries.fetch_invoice(db, invoice_id)


@router.post("/invoices/{invoice_id}/void")
async def void_invoice(
    context: Context,
    db: Database,
    manager: Manager,
    tasks: BackgroundTasks,
    invoice_id: UUID,
    body: InvoiceVoid,
) -> InvoiceDetailOut:
    if await service.void_invoice(context, db, manager, invoice_id, body.reason):
        tasks.add_task(try_render_invoice_pdf, context, invoice_id)
    return await fetch_detail_and_close_session(db, invoice_id)


@router.get("/invoices/{invoice_id}/pdf-status")
def get_invoice_pdf_status(context: Context, invoice: VisibleInvoice) -> InvoicePdfStatusOut:
    path = get_pdf_path(context.settings, invoice.id, invoice.state)
    return InvoicePdfStatusOut(is_ready=path.exists())


@router.get("/invoices/{invoice_id}/pdf", response_class=FileResponse)
def download_invoice_pdf(context: Context, invoice: VisibleInvoice) -> FileResponse:
    path = get_pdf_path(context.settings, invoice.id, invoice.state)
    if not path.exists():
        raise ConflictError("pdf_not_ready", f"The PDF of invoice {invoice.id} is not rendered.")
    return FileResponse(
        path, filename=f"{invoice.number}.pdf", headers={"Cache-Control": "no-store"}
    )


@router.post("/invoices/billable-tons", status_code=204)
async def set_billable_tons(db: Database, manager: Manager, body: BillableTonsUpdate) -> None:
    await adjustments.set_billable_tons(db, manager, body)


@router.post("/hourly-deductions", status_code=201)
async def create_hourly_deduction(
    db: Database, manager: Manager, body: HourlyDeductionCreate
) -> HourlyDeductionOut:
    return HourlyDeductionOut.model_validate(await adjustments.add_deduction(db, manager, body))


@router.delete("/hourly-deductions/{deduction_id}", status_code=204)
async def delete_hourly_deduction(db: Database, manager: Manager, deduction_id: UUID) -> None:
    await adjustments.remove_deduction(db, manager, deduction_id)
