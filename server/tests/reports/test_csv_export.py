import codecs
import csv
from io import StringIO

import pytest

from loadstamp.models.accounts import Locale
from loadstamp.models.tickets import TicketState
from loadstamp.reports import csv_export


@pytest.fixture
def export_rows(request_report):
    async def export_rows():
        content = (await request_report(".csv")).content
        assert content.startswith(codecs.BOM_UTF8)
        return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))

    return export_rows


async def test_row_describes_its_ticket_in_project_time(add_ticket, export_rows, job):
    await add_ticket("18:30 18:40 19:00 19:05")
    await add_ticket("19:20 19:25 19:45 19:50")

    first_row, second_row = await export_rows()

    assert first_row == {
        "Ticket": "1",
        "Work date": "2026-09-07",
        "Fleet": job.fleet.name,
        "Truck": job.truck.number,
        "Driver": job.driver.name,
        "Material": "Crushed stone",
        "Tons": "18.00",
        "Cubic yards": "",
        "Scale ticket": "",
        "Load site": "Ridge Quarry",
        "Dump site": "North Fill",
        "Arrived to load": "2026-09-07 18:30:00",
        "Loaded": "2026-09-07 18:40:00",
        "Arrived to dump": "2026-09-07 19:00:00",
        "Dumped": "2026-09-07 19:05:00",
        "Wait (min)": "10.0",
        "Haul (min)": "20.0",
        "Dump (min)": "5.0",
        "Return (min)": "15.0",
        "Cycle (min)": "45.0",
        "State": "Submitted",
        "Flags": "0",
    }
    assert (second_row["Work date"], second_row["Loaded"]) == ("2026-09-07", "2026-09-07 19:25:00")


async def test_open_ticket_has_a_row_without_durations(add_ticket, export_rows):
    await add_ticket("08:00 08:10", state=TicketState.OPEN)

    (row,) = await export_rows()

    assert (row["State"], row["Dumped"], row["Wait (min)"]) == ("Open", "", "")


@pytest.mark.parametrize("material", ['<img src="file:x">', 'Señal 3/4"', "Sand,\nwashed"])
async def test_text_is_exported_as_typed(add_ticket, export_rows, material):
    await add_ticket(material=material)

    assert (await export_rows())[0]["Material"] == material


@pytest.mark.parametrize("text", ["=SUM(A1)", "+1", "-3/4 stone", "@home"])
async def test_formula_is_exported_as_inert_text(add_ticket, export_rows, text):
    await add_ticket(material=text, scale_ticket_number=text, load_site_name=text)

    (row,) = await export_rows()

    assert {row["Material"], row["Scale ticket"], row["Load site"]} == {f"'{text}"}


async def test_every_ticket_is_exported_once_across_chunks(add_ticket, export_rows, monkeypatch):
    monkeypatch.setattr(csv_export, "CHUNK_ROW_COUNT", 2)
    for _ in range(5):
        await add_ticket()

    assert [row["Ticket"] for row in await export_rows()] == ["1", "2", "3", "4", "5"]


async def test_headers_and_states_follow_the_users_language(add_ticket, export_rows, factory, job):
    await factory.update_row(job.manager, locale=Locale.ES)
    await add_ticket()

    assert (await export_rows())[0]["Estado"] == "Enviada"
