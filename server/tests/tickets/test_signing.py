import json
from base64 import b64encode
from decimal import Decimal

import pytest
from pydantic import SecretStr
from sqlalchemy import delete, func, select, update

from loadstamp.models.tickets import TicketRevision, TicketState
from loadstamp.tickets.erasure import erase_driver_evidence
from tests.tickets.hauls import create_image, get_body, get_flag_codes


@pytest.fixture
def get_signature(manager):
    async def get_signature(ticket):
        return (await manager.get_detail(ticket))["signature"]

    return get_signature


@pytest.fixture
def execute_statement(context):
    async def execute_statement(statement):
        async with context.engine.begin() as connection:
            await connection.execute(statement)

    return execute_statement


@pytest.fixture
def erase_driver(context, job):
    async def erase_driver():
        async with context.open_session() as db:
            await erase_driver_evidence(context, db, job.driver.id)
            await db.commit()

    return erase_driver


@pytest.fixture
def rotate_key(context, monkeypatch):
    def rotate_key(retained_keys):
        new_key = SecretStr(b64encode(bytes(range(32))).decode())
        monkeypatch.setattr(context.settings, "signing_keys", retained_keys | {"next": new_key})
        monkeypatch.setattr(context.settings, "signing_key_id", "next")

    return rotate_key


async def test_ticket_is_signed_on_submission(phone, get_signature):
    ticket = await phone.file_load()
    assert (await get_signature(ticket))["status"] == "pending"

    await phone.post_dump(ticket)
    assert (await get_signature(ticket))["status"] == "valid"


async def test_record_holds_no_name_or_coordinates(phone, factory, job):
    await phone.file_ticket(loadLat=41.8004321)

    [record] = await factory.list_rows(select(TicketRevision.record))
    assert json.loads(record)["facts"]["quantity"] == "18.00"
    assert job.driver.name not in record
    assert "41.8004321" not in record


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"quantity": Decimal(25)}, ["quantity"]),
        ({"truck_number": "999"}, ["truckNumber"]),
        ({"dumped_at": func.now()}, ["dumpedAt"]),
        ({"load_lat": 41.9}, ["loadLocationHash"]),
        ({"dump_lat": None, "dump_lng": None}, ["dumpLocationHash"]),
        ({"location_salt": None}, ["loadLocationHash", "dumpLocationHash"]),
    ],
)
async def test_fact_changed_in_the_database_is_reported(
    phone, update_ticket, get_signature, values, expected_fields
):
    ticket = await phone.file_ticket()

    await update_ticket(ticket, **values)

    signature = await get_signature(ticket)
    assert (signature["status"], signature["alteredFields"]) == ("altered", expected_fields)


async def test_record_edited_to_match_is_reported(
    phone, update_ticket, execute_statement, get_signature
):
    ticket = await phone.file_ticket()

    await update_ticket(ticket, quantity=25)
    edited_record = func.replace(TicketRevision.record, '"18.00"', '"25.00"')
    await execute_statement(update(TicketRevision).values(record=edited_record))

    assert (await get_signature(ticket))["status"] == "altered"


async def test_deleted_earlier_revision_is_reported(
    phone, manager, execute_statement, get_signature
):
    ticket = await phone.file_ticket()
    await manager.correct_ticket(ticket, quantity=17)

    await execute_statement(delete(TicketRevision).where(TicketRevision.revision == 1))

    assert (await get_signature(ticket))["status"] == "altered"


async def test_late_photo_does_not_sign_an_altered_fact(phone, update_ticket, get_signature):
    ticket = await phone.file_ticket()
    await update_ticket(ticket, quantity=25)

    await phone.post_photo(ticket, create_image())

    assert (await get_signature(ticket))["alteredFields"] == ["quantity"]


async def test_deleted_record_is_not_signed_again(phone, manager, execute_statement, get_signature):
    ticket = await phone.file_ticket()
    await execute_statement(delete(TicketRevision))

    await manager.correct_ticket(ticket, quantity=17)

    assert (await get_signature(ticket))["status"] == "unverifiable"


async def test_correction_verifies_as_a_correction(phone, manager, get_signature):
    ticket = await phone.file_ticket()

    await manager.correct_ticket(ticket, quantity=17)

    signature = await get_signature(ticket)
    assert (signature["status"], signature["isCorrected"]) == ("valid", True)


async def test_renamed_project_is_no_alteration(phone, factory, job, get_signature):
    ticket = await phone.file_ticket()

    await factory.update_row(job.project, name="Route 10", job_number="1")

    assert (await get_signature(ticket))["status"] == "valid"


async def test_chain_verifies_across_a_key_rotation(
    phone, manager, context, factory, rotate_key, get_signature
):
    ticket = await phone.file_ticket()

    rotate_key(context.settings.signing_keys)
    await manager.correct_ticket(ticket, quantity=17)

    assert set(await factory.list_rows(select(TicketRevision.key_id))) == {"dev", "next"}
    assert (await get_signature(ticket))["status"] == "valid"


async def test_record_of_a_dropped_key_is_unverifiable(phone, rotate_key, get_signature):
    ticket = await phone.file_ticket()

    rotate_key({})

    assert (await get_signature(ticket))["status"] == "unverifiable"


async def test_erased_ticket_has_no_positions_and_still_verifies(phone, manager, erase_driver):
    ticket = await phone.file_ticket()
    await phone.post_photo(ticket, create_image())

    await erase_driver()

    detail = await manager.get_detail(ticket)
    assert (detail["loadLat"], detail["dumpLng"], detail["track"]) == (None, None, [])
    assert detail["signature"]["status"] == "valid"


async def test_erasure_keeps_only_invoiced_photos(phone, context, update_ticket, erase_driver):
    unbilled, invoiced = await phone.file_ticket(0), await phone.file_ticket(40)
    for ticket in (unbilled, invoiced):
        get_body(await phone.post_photo(ticket, create_image()))
    await update_ticket(invoiced, state=TicketState.INVOICED)

    await erase_driver()

    stored_ids = {path.stem for path in context.settings.photo_directory.rglob("*.jpg")}
    assert stored_ids & {unbilled["id"], invoiced["id"]} == {invoiced["id"]}


async def test_correction_after_erasure_keeps_the_findings(phone, manager, erase_driver):
    ticket = await phone.file_ticket(loadLat=41.81)
    await erase_driver()

    await manager.correct_ticket(ticket, quantity=17)

    detail = await manager.get_detail(ticket)
    assert (get_flag_codes(detail), detail["track"]) == (["off_site"], [])
    assert detail["signature"]["status"] == "valid"


async def test_photo_replaced_on_disk_is_reported(phone, manager, context):
    ticket = get_body(await phone.post_photo(await phone.file_ticket(), create_image("orange")))
    [path] = context.settings.photo_directory.rglob(f"{ticket['id']}.jpg")

    path.write_bytes(create_image("blue"))

    signature = (await manager.get_detail(ticket))["signature"]
    assert (signature["status"], signature["alteredFields"]) == ("altered", ["photoSha256"])
