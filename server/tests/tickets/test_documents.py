from datetime import UTC, date, datetime
from html import unescape
from io import BytesIO

import pytest
from pypdf import PdfReader

from loadstamp.models.accounts import Locale
from loadstamp.tickets.texts import ENGLISH, SPANISH
from tests.tickets.hauls import create_image

AWKWARD_MATERIALS = ["=SUM(A1)", '<img src="file:x">', 'Señal 3/4"']


@pytest.fixture
def fetch_page(client, manager):
    """Return a function that opens a ticket's verification page without signing in."""

    async def fetch_page(ticket, language="en-US"):
        url = (await manager.get_detail(ticket))["verificationUrl"]
        response = await client.get(url, headers={"Accept-Language": language})
        assert response.status_code == 200
        return response.text.partition("<body>")[2]

    return fetch_page


async def fetch_pdf_pages(office, ticket):
    response = await office.client.get(f"/tickets/{ticket['id']}/pdf")
    return PdfReader(BytesIO(response.content)).pages


async def test_page_shows_the_signed_facts(phone, job, fetch_page):
    page = await fetch_page(await phone.file_ticket())

    for text in ("Record matches its signature", "Ticket #0001", "18.00 tons", job.fleet.name):
        assert text in page


async def test_page_shows_no_person_or_coordinates(phone, manager, job, fetch_page):
    ticket = await phone.file_ticket(loadLat=41.8004321)
    await manager.post_action(ticket, "correct", reason="Ask Dana", quantity=17)

    page = await fetch_page(ticket)

    for text in (job.driver.name, job.manager.name, "Dana", "41.8004"):
        assert text not in page


async def test_page_reports_an_altered_fact_with_its_signed_value(phone, update_ticket, fetch_page):
    ticket = await phone.file_ticket()
    await update_ticket(ticket, quantity=25)

    page = await fetch_page(ticket)

    assert "Record was altered" in page
    assert "Signed as: 18.00" in page


async def test_page_shows_a_correction_as_a_correction(phone, manager, fetch_page):
    ticket = await phone.file_ticket()
    await manager.correct_ticket(ticket, quantity=17)

    page = await fetch_page(ticket)

    for text in ("Record matches its signature", "Corrected by a reviewer", "<del>18.00</del>"):
        assert text in page


async def test_page_of_an_open_ticket_says_that_it_is_unsigned(phone, fetch_page):
    assert "Not signed yet" in await fetch_page(await phone.file_load())


async def test_page_shows_project_time(factory, job, fetch_page):
    loaded_at = datetime(2026, 9, 8, 0, 25, tzinfo=UTC)
    row = await factory.create_ticket(
        job.assignment, work_date=date(2026, 9, 7), loaded_at=loaded_at
    )

    assert "Sep 7, 2026, 7:25" in await fetch_page({"id": row.id})


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [
        ("es-MX,en;q=0.8", "Boleta #"),
        ("fr, ES;q=0.5", "Boleta #"),
        ("de", "Ticket #"),
        ("", "Ticket #"),
    ],
)
async def test_page_follows_accept_language(phone, fetch_page, language, expected_title):
    assert expected_title in await fetch_page(await phone.file_load(), language)


@pytest.mark.parametrize("token", ["unknown", "%00"])
async def test_unknown_token_gets_a_not_found_page(client, token):
    response = await client.get(f"/verify/{token}")

    assert response.status_code == 404
    assert "No such ticket" in response.text


@pytest.mark.parametrize("material", AWKWARD_MATERIALS)
async def test_material_shows_as_typed(phone, manager, fetch_page, material):
    ticket = await phone.file_ticket(material=material)

    page = await fetch_page(ticket)
    [pdf_page] = await fetch_pdf_pages(manager, ticket)

    assert ticket["material"] == material
    assert material in unescape(page)
    assert '<img src="file' not in page
    assert material in pdf_page.extract_text()


async def test_pdf_links_its_qr_code_to_the_verification_page(phone, manager):
    ticket = await phone.file_ticket()

    [page] = await fetch_pdf_pages(manager, ticket)

    urls = {annotation.get_object()["/A"]["/URI"] for annotation in page.annotations}
    assert urls == {(await manager.get_detail(ticket))["verificationUrl"]}


async def test_pdf_with_the_longest_texts_has_one_page(phone, manager, factory, job):
    long_name = "Construcción " * 7 + "del Norte"
    for row in (job.project, job.fleet, job.contractor, job.driver, job.load_site, job.dump_site):
        await factory.update_row(row, name=long_name)
    await factory.update_row(job.manager, locale=Locale.ES)
    ticket = await phone.file_ticket(material=long_name, scaleTicketNumber="7" * 40, mocked=True)
    await phone.post_photo(ticket, create_image(size=(600, 1200)))
    await manager.correct_ticket(ticket, quantity=17)
    await manager.post_action(ticket, "dispute", note="Falta peso. " * 80)

    [page] = await fetch_pdf_pages(manager, ticket)

    assert "La firma demuestra" in page.extract_text()


async def test_another_fleet_cannot_fetch_the_pdf(phone, other_fleet_phone):
    ticket = await phone.file_ticket()

    assert (await other_fleet_phone.client.get(f"/tickets/{ticket['id']}/pdf")).status_code == 403


def test_spanish_has_every_text():
    assert {name: set(group) for name, group in SPANISH.items()} == {
        name: set(group) for name, group in ENGLISH.items()
    }
