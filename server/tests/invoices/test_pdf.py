import re
from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from pypdf import PdfReader

from loadstamp.clock import get_now
from loadstamp.invoices.jobs import render_missing_invoice_pdfs
from loadstamp.models.accounts import Locale
from loadstamp.tickets.links import get_verification_url
from tests.invoices.billing import Billing, get_instant
from tests.responses import get_refusal


@pytest.fixture
async def rendering_billing(factory, job, sign_in):
    """Like `billing`, with the real renderer."""
    billing = Billing(factory, job, await sign_in(job.manager))
    await billing.set_rate()
    return billing


async def issue_and_read_pdf(billing):
    response = await billing.client.get(f"/invoices/{(await billing.issue_invoice())['id']}/pdf")
    assert response.headers["Content-Type"] == "application/pdf"
    return PdfReader(BytesIO(response.content))


async def issue_with_failed_render(billing, context, monkeypatch):
    async def raise_error(_):
        raise OSError

    with monkeypatch.context() as patch:
        patch.setattr(context.pdf_renderer, "render_html", raise_error)
        return await billing.issue_one_load()


async def run_job_later(context):
    with time_machine.travel(get_now() + timedelta(minutes=3)):
        await render_missing_invoice_pdfs(context)


async def test_pdf_names_the_parties_job_period_and_total_in_poppins(rendering_billing, job):
    await rendering_billing.add_ticket()

    (page,) = (await issue_and_read_pdf(rendering_billing)).pages

    expected_texts = [job.fleet.name, job.contractor.name, "2417", "Dec 31, 2026", "$120.00"]
    assert [text for text in expected_texts if text not in page.extract_text()] == []
    assert all("Poppins" in font["/BaseFont"] for font in page["/Resources"]["/Font"].values())


async def test_ticket_number_links_to_its_verification_page(rendering_billing, context):
    ticket = await rendering_billing.add_ticket()

    (page,) = (await issue_and_read_pdf(rendering_billing)).pages

    expected_url = get_verification_url(context.settings, ticket.verification_token)
    assert [link["/A"]["/URI"] for link in page["/Annots"]] == [expected_url]


async def test_every_page_has_the_table_header_and_its_number(rendering_billing):
    for _ in range(50):
        await rendering_billing.add_ticket()

    texts = [page.extract_text() for page in (await issue_and_read_pdf(rendering_billing)).pages]

    assert all("Amount" in text for text in texts[:2])
    assert f"Page 2 of {len(texts)}" in texts[1]


async def test_material_is_printed_as_typed(rendering_billing):
    materials = ["=SUM(A1)", '<img src="file:x">', 'Señal 3/4"']
    for material in materials:
        await rendering_billing.add_ticket(material=material)

    (page,) = (await issue_and_read_pdf(rendering_billing)).pages

    assert [material for material in materials if material not in page.extract_text()] == []


async def test_load_after_midnight_utc_is_printed_on_its_work_date(billing, rendered_html):
    await billing.set_rate()
    for clock_time in ("18:40", "19:25"):
        await billing.add_ticket(loaded_at=get_instant(clock_time))

    await billing.issue_invoice()

    assert re.findall(r"Sep \d+, 2026 · Truck", rendered_html[0]) == ["Sep 7, 2026 · Truck"]


async def test_pdf_is_in_the_language_of_the_issuer(billing, factory, job, rendered_html):
    await factory.update_row(job.manager, locale=Locale.ES)

    await billing.issue_one_load()

    assert "Factura INV-0001" in rendered_html[0]


async def test_voiding_renders_the_reason(billing, rendered_html):
    await billing.send_void(await billing.issue_one_load())

    assert ["Wrong rate" in html for html in rendered_html] == [False, True]


async def test_missing_pdf_is_reported_as_not_ready(billing, context, monkeypatch):
    path = f"/invoices/{(await issue_with_failed_render(billing, context, monkeypatch))['id']}"

    assert (await billing.client.get(f"{path}/pdf-status")).json() == {"isReady": False}
    assert get_refusal(await billing.client.get(f"{path}/pdf")) == (409, "pdf_not_ready")


async def test_job_renders_a_missing_pdf(billing, context, monkeypatch):
    invoice = await issue_with_failed_render(billing, context, monkeypatch)

    await run_job_later(context)

    response = await billing.client.get(f"/invoices/{invoice['id']}/pdf-status")
    assert response.json() == {"isReady": True}


async def test_job_skips_drafts_and_stored_pdfs(billing, context, rendered_html):
    await billing.issue_one_load()
    await billing.save_draft()

    await run_job_later(context)

    assert len(rendered_html) == 1
