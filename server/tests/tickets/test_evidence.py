import asyncio
from datetime import timedelta
from unittest.mock import Mock

from sqlalchemy import delete, select

from loadstamp.models.accounts import Role
from loadstamp.models.projects import SiteType
from loadstamp.models.tickets import TicketTrack
from loadstamp.models.tracking import Ping
from loadstamp.tracking.position_publisher import PositionPublisher
from tests.tickets.hauls import create_image, get_body, get_flag_codes


async def test_ticket_filed_offline_is_verified_once_its_pings_arrive(phone, manager):
    ticket = get_body(await phone.post_dump(await phone.file_load()))
    assert get_flag_codes(ticket) == ["no_gps_track"]

    get_body(await phone.post("/pings", phone.build_ping_upload(0)))

    assert (await manager.get_detail(ticket))["isVerified"]


async def file_offline_tickets(phone, *minutes):
    return [get_body(await phone.post_dump(await phone.file_load(each), each)) for each in minutes]


async def test_one_upload_gives_each_ticket_its_own_track(phone, manager):
    tickets = await file_offline_tickets(phone, 0, 40)

    get_body(await phone.post("/pings", phone.build_ping_upload(0, 40)))

    tracks = [(await manager.get_detail(ticket))["track"] for ticket in tickets]
    assert [(track[0]["recordedAt"], track[-1]["recordedAt"]) for track in tracks] == [
        (phone.format_time(-0.5), phone.format_time(25)),
        (phone.format_time(39.5), phone.format_time(65)),
    ]


async def test_ticket_that_an_upload_does_not_cover_stays_flagged(phone, manager):
    tickets = await file_offline_tickets(phone, 0, 35, 70)

    get_body(await phone.post("/pings", phone.build_ping_upload(0, 70)))

    codes = [get_flag_codes(await manager.get_detail(ticket)) for ticket in tickets]
    assert codes == [[], ["no_gps_track"], []]


async def test_rechecking_more_tickets_adds_no_query(phone, count_queries, monkeypatch):
    # Positions are published in the background, with queries of their own.
    monkeypatch.setattr(PositionPublisher, "schedule_positions", Mock())
    await file_offline_tickets(phone, 0, 35, 70)

    query_counts = {
        await count_queries(phone.client, "/pings", phone.build_ping_upload(*minutes))
        for minutes in ([0], [35, 70])
    }

    assert len(query_counts) == 1


async def test_parallel_uploads_recheck_the_same_tickets(phone, manager):
    tickets = await file_offline_tickets(phone, 0, 35, 70)
    uploads = [phone.build_ping_upload(0, 70), phone.build_ping_upload(70, 35)] * 3

    await asyncio.gather(*(phone.post("/pings", upload) for upload in uploads))

    assert [(await manager.get_detail(ticket))["flags"] for ticket in tickets] == [[], [], []]


async def test_backdated_shift_end_flags_a_later_load(phone, manager, dispatcher, job):
    ticket = await phone.file_ticket()

    path = f"/assignments/{job.assignment.id}/end"
    get_body(await dispatcher.client.post(path, json={"endedAt": phone.format_time(-15)}))

    assert get_flag_codes(await manager.get_detail(ticket)) == ["outside_shift"]


async def test_stored_track_holds_the_exact_time_of_each_ping(phone, factory):
    phone.origin += timedelta(microseconds=123_457)
    await phone.file_ticket()

    [track] = await factory.list_rows(select(TicketTrack))
    assert [point[0] for point in track.points] == [
        ping["recorded_at"].timestamp() for ping in phone.build_pings()
    ]


async def test_track_outlives_the_raw_pings(phone, manager, context):
    ticket = await phone.file_ticket()
    async with context.engine.begin() as connection:
        await connection.execute(delete(Ping))

    await manager.correct_ticket(ticket, quantity=17)

    detail = await manager.get_detail(ticket)
    assert (len(detail["track"]), detail["flags"]) == (27, [])


async def test_ticket_without_a_fix_has_no_location_and_is_not_off_site(phone):
    assert get_flag_codes(await phone.file_ticket(loadLat=None, loadLng=None)) == ["no_location"]


async def test_device_time_header_flags_a_wrong_clock(phone):
    response = await phone.post("/tickets", phone.build_load(), clock_offset=timedelta(hours=-1))

    assert get_flag_codes(get_body(response)) == ["clock_skew"]
    assert get_body(response)["loadedAt"] == phone.format_time(0)


async def test_overlapping_tickets_name_each_other(phone, manager):
    first = await phone.file_ticket(0)
    second = await phone.file_ticket(24)

    detail = await manager.get_detail(first)
    assert second["flags"] == [{"code": "overlapping_ticket", "otherTicketNumber": 1}]
    assert detail["flags"] == [{"code": "overlapping_ticket", "otherTicketNumber": 2}]
    assert [ticket["id"] for ticket in detail["overlappingTickets"]] == [second["id"]]


async def test_load_at_the_previous_dump_time_does_not_overlap(phone):
    await phone.file_ticket(0)

    assert (await phone.file_ticket(25))["flags"] == []


async def test_one_driver_on_two_trucks_overlaps(phone, create_phone, factory, job):
    truck = await factory.create_truck(job.fleet)
    assignment = await factory.create_assignment(job.request, truck, job.driver)
    await phone.file_ticket()

    ticket = await (await create_phone(job.driver, assignment)).file_ticket()

    assert "overlapping_ticket" in get_flag_codes(ticket)


async def test_overlap_reveals_nothing_of_another_contractor(
    phone, create_phone, manager, factory, job
):
    other_job = await factory.create_job()
    driver = await factory.create_user(job.fleet, Role.DRIVER)
    assignment = await factory.create_assignment(other_job.request, job.truck, driver)
    ticket = await phone.file_ticket()

    await (await create_phone(driver, assignment)).file_ticket()

    detail = await manager.get_detail(ticket)
    assert detail["flags"] == [{"code": "overlapping_ticket", "otherTicketNumber": None}]
    assert detail["overlappingTickets"] == []


async def test_scale_ticket_reused_in_another_spelling_flags_both(phone, manager):
    await phone.file_ticket(0, scaleTicketNumber="00A-1234")
    await phone.file_ticket(40, scaleTicketNumber="a 1234")

    assert await manager.list_numbers(flagged=True) == [2, 1]


async def test_same_number_from_another_scale_is_no_duplicate(phone, factory, job):
    site = await factory.create_site(job.project, SiteType.LOAD, name="East Pit")
    await phone.file_ticket(0, scaleTicketNumber="1234")

    ticket = await phone.file_ticket(
        40, scaleTicketNumber="1234", loadSiteId=str(site.id), quantity=17
    )

    assert ticket["flags"] == []


async def test_photo_that_two_fleets_upload_at_once_flags_both(phone, other_fleet_phone, manager):
    first, second = await phone.file_ticket(), await other_fleet_phone.file_ticket()

    await asyncio.gather(
        phone.post_photo(first, create_image()),
        other_fleet_phone.post_photo(second, create_image()),
    )

    for ticket in (first, second):
        flags = (await manager.get_detail(ticket))["flags"]
        assert flags == [{"code": "duplicate_photo", "otherTicketNumber": None}]


async def test_photo_of_unrelated_companies_is_no_duplicate(phone, create_phone, factory):
    other_job = await factory.create_job()
    other_phone = await create_phone(other_job.driver, other_job.assignment)
    await other_phone.post_photo(await other_phone.file_ticket(), create_image())

    ticket = get_body(await phone.post_photo(await phone.file_ticket(), create_image()))

    assert ticket["flags"] == []


async def test_similar_photos_are_no_duplicates(phone, manager):
    await phone.post_photo(await phone.file_ticket(0), create_image("orange"))
    await phone.post_photo(await phone.file_ticket(40), create_image("darkorange"))

    assert await manager.list_numbers(flagged=False) == [2, 1]


async def test_correcting_a_duplicate_clears_both_flags(phone, manager):
    await phone.file_ticket(0, scaleTicketNumber="1234")
    second = await phone.file_ticket(40, scaleTicketNumber="1234")

    await manager.correct_ticket(second, scaleTicketNumber="1235")

    assert await manager.list_numbers(flagged=False) == [2, 1]
