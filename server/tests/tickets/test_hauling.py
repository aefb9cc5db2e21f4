import asyncio
from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select

from loadstamp.clock import get_now
from loadstamp.locks import acquire_advisory_lock
from loadstamp.models.accounts import Role
from loadstamp.models.dispatch import AssignmentState
from loadstamp.models.fleets import TruckVersion
from loadstamp.models.projects import ProjectStatus, SiteType, SiteVersion
from loadstamp.models.tickets import Ticket, TicketState
from loadstamp.models.tracking import HaulStatus, TruckStatus
from tests.responses import get_refusal
from tests.tickets.hauls import LNG, LOAD_LAT, get_actions, get_body, get_flag_codes


async def test_load_opens_a_numbered_ticket(phone):
    ticket = await phone.file_load(quantity="18.5")

    assert (ticket["state"], ticket["number"], ticket["quantity"]) == ("open", 1, "18.50")


async def test_dump_submits_the_ticket_with_the_device_times(phone):
    ticket = await phone.file_ticket()

    times = [ticket[name] for name in ("arrivedLoadAt", "loadedAt", "arrivedDumpAt", "dumpedAt")]
    assert times == [phone.format_time(minute) for minute in (-10, 0, 20, 25)]
    assert (ticket["state"], ticket["isVerified"]) == ("submitted", True)


async def test_load_and_dump_set_the_live_status(phone, factory, job):
    ticket = await phone.file_load()
    assert (await factory.get_row(TruckStatus, job.assignment.id)).status == HaulStatus.LOADED

    await phone.post_dump(ticket)
    assert (await factory.get_row(TruckStatus, job.assignment.id)).status == HaulStatus.EN_ROUTE


async def test_load_resent_after_its_dump_returns_the_submitted_ticket(phone, manager):
    ticket = await phone.file_ticket()

    repeat = await phone.file_load(id=ticket["id"], quantity=5)

    assert repeat == ticket
    assert await manager.list_numbers() == [1]


async def test_parallel_repeats_apply_each_operation_once(phone, manager):
    load = phone.build_load()

    loads = await asyncio.gather(*(phone.post("/tickets", load) for _ in range(6)))
    dumps = await asyncio.gather(*(phone.post_dump(load) for _ in range(6)))

    assert {get_body(response)["number"] for response in loads + dumps} == {1}
    assert get_actions(await manager.get_detail(load)) == ["loaded", "dumped"]


async def test_numbers_have_no_gap_under_parallel_and_refused_loads(
    phone, other_fleet_phone, manager
):
    await asyncio.gather(
        phone.post_load(),
        phone.post_load(),
        other_fleet_phone.post_load(),
        phone.post_load(quantity=99),
    )

    assert sorted(await manager.list_numbers()) == [1, 2]


async def test_quantity_at_exactly_one_and_a_half_capacities_is_accepted(phone, factory, job):
    await factory.update_row(job.truck, capacity_tons=Decimal("16.4"))

    assert (await phone.file_load(quantity=24.6))["quantity"] == "24.60"


async def test_quantity_over_one_and_a_half_capacities_is_refused(phone, factory, job):
    await factory.update_row(job.truck, capacity_tons=Decimal("16.4"))

    response = await phone.post_load(quantity=24.61)

    assert get_refusal(response) == (422, "over_capacity")
    assert response.json()["params"] == {"capacityTons": "16.40", "maxTons": "24.60"}


@pytest.mark.parametrize("values", [{"quantity": 0}, {"material": " "}, {"loadLat": 91}])
async def test_malformed_load_is_refused(phone, values):
    assert get_refusal(await phone.post_load(**values)) == (422, "invalid_input")


async def test_arrival_after_the_load_is_refused(phone):
    response = await phone.post_load(arrivedLoadAt=phone.format_time(1))

    assert get_refusal(response) == (422, "times_out_of_order")


async def test_dump_at_the_load_time_is_refused(phone):
    time = phone.format_time(0)

    response = await phone.post_dump(await phone.file_load(), arrivedDumpAt=time, dumpedAt=time)

    assert get_refusal(response) == (422, "dump_before_load")


async def test_second_open_ticket_is_refused(phone):
    ticket = await phone.file_load()

    response = await phone.post_load(50)

    assert get_refusal(response) == (409, "open_ticket_exists")
    assert response.json()["params"] == {"ticketId": ticket["id"], "number": 1}


async def test_load_that_names_the_open_ticket_submits_it_as_not_dumped(phone, manager):
    ticket = await phone.file_load()

    await phone.file_load(50, previousTicketId=ticket["id"])

    detail = await manager.get_detail(ticket)
    assert (detail["state"], detail["closedAt"]) == ("submitted", phone.format_time(40))
    assert {"code": "not_dumped", "reason": "superseded"} in detail["flags"]


async def test_failed_dump_submits_the_ticket_once_with_its_reason(phone, manager):
    await phone.store_pings()
    ticket = await phone.file_load()

    await phone.post_not_dumped(ticket, "rejected")
    await phone.post_not_dumped(ticket, "rejected")

    detail = await manager.get_detail(ticket)
    assert (detail["dumpedAt"], detail["closedAt"]) == (None, phone.format_time(25))
    assert detail["flags"] == [{"code": "not_dumped", "reason": "rejected"}]
    assert get_actions(detail) == ["loaded", "not_dumped"]


@pytest.mark.parametrize(
    "state", [TicketState.SUBMITTED, TicketState.APPROVED, TicketState.INVOICED]
)
async def test_dump_completes_a_closed_ticket_as_a_revision(phone, manager, update_ticket, state):
    await phone.store_pings()
    ticket = await phone.file_load()
    await manager.post_action(ticket, "close", reason="Phone died")
    await update_ticket(ticket, state=state)

    await phone.post_dump(ticket)

    detail = await manager.get_detail(ticket)
    assert (detail["state"], detail["closedAt"], detail["flags"]) == (state, None, [])
    assert (detail["signature"]["status"], detail["signature"]["revisionCount"]) == ("valid", 2)


async def test_dump_after_a_reviewer_set_its_time_is_kept_in_the_history(phone, manager):
    ticket = await phone.file_load()
    await manager.post_action(ticket, "close", reason="Phone died")
    await manager.correct_ticket(ticket, dumpedAt=phone.format_time(30))

    await phone.post_dump(ticket)

    detail = await manager.get_detail(ticket)
    assert detail["dumpedAt"] == phone.format_time(30)
    assert detail["history"][-1]["action"] == "late_dump_noted"
    assert detail["history"][-1]["changes"][-1]["after"] == phone.get_time(25).isoformat()


async def test_failed_dump_after_a_closure_is_kept_in_the_history(phone, manager):
    ticket = await phone.file_load()
    await manager.post_action(ticket, "close", reason="Phone died")

    await phone.post_not_dumped(ticket, "breakdown")

    change = {"field": "notDumpedReason", "before": "stranded", "after": "breakdown"}
    assert change in (await manager.get_detail(ticket))["history"][-1]["changes"]


async def test_redirected_load_names_the_site_that_the_truck_is_in(phone, factory, job):
    site = await factory.create_site(job.project, SiteType.LOAD, name="East Pit", lat=41.7)

    ticket = await phone.file_load(loadSiteId=str(site.id), loadLat=41.7)

    assert (ticket["loadSiteName"], ticket["flags"]) == ("East Pit", [])


async def test_dump_site_is_refused_as_a_load_site(phone, job):
    response = await phone.post_load(loadSiteId=str(job.dump_site.id))

    assert get_refusal(response) == (422, "invalid_site")


async def test_late_load_uses_the_truck_as_it_was(phone, factory, job):
    await factory.insert_row(
        TruckVersion, truck_id=job.truck.id, number="7", capacity_tons=24, valid_until=get_now()
    )

    assert (await phone.file_load(quantity=30))["truckNumber"] == "7"


async def test_late_load_uses_the_site_as_it_was(phone, factory, job):
    former_values = {"name": "Old Pit", "lat": LOAD_LAT, "lng": LNG, "radius_m": 150}
    await factory.insert_row(
        SiteVersion, former_values, site_id=job.load_site.id, valid_until=get_now()
    )
    await factory.update_row(job.load_site, lat=41.7)

    ticket = await phone.file_load()

    assert (ticket["loadSiteName"], ticket["flags"]) == ("Old Pit", [])


async def test_ticket_that_syncs_after_a_handover_leaves_the_live_status(
    create_phone, factory, job
):
    truck = await factory.create_truck(job.fleet)
    first_driver = await factory.create_user(job.fleet, Role.DRIVER)
    second_driver = await factory.create_user(job.fleet, Role.DRIVER)
    handover = get_now() - timedelta(hours=1)
    first = await factory.create_assignment(
        job.request,
        truck,
        first_driver,
        handover - timedelta(hours=4),
        state=AssignmentState.ENDED,
        ended_at=handover,
    )
    second = await factory.create_assignment(job.request, truck, second_driver, handover)
    await factory.insert_row(
        TruckStatus, assignment_id=second.id, status=HaulStatus.ON_SITE, status_since=handover
    )

    ticket = await (await create_phone(first_driver, first)).file_ticket()

    assert (ticket["assignmentId"], get_flag_codes(ticket)) == (str(first.id), [])
    assert (await factory.get_row(TruckStatus, second.id)).status == HaulStatus.ON_SITE


async def test_removed_driver_uploads_to_a_closed_project(phone, factory, job):
    await factory.update_row(job.driver, removed_at=get_now())
    await factory.update_row(job.project, status=ProjectStatus.CLOSED)

    assert (await phone.file_ticket())["state"] == "submitted"


async def test_load_on_another_drivers_assignment_is_refused(phone, other_hauler, factory):
    response = await phone.post_load(assignmentId=str(other_hauler.assignment.id))

    assert get_refusal(response) == (403, "forbidden")
    assert await factory.list_rows(select(Ticket)) == []


async def test_another_drivers_ticket_id_reveals_nothing(phone, other_fleet_phone):
    ticket = await phone.file_load()

    assert (await other_fleet_phone.post_load(id=ticket["id"])).status_code == 409
    assert (await other_fleet_phone.post_dump(ticket)).status_code == 403


async def test_change_reaches_watchers_and_the_driver_but_no_other_fleet(
    phone, job, other_hauler, connect_socket
):
    recipients = [await connect_socket(job.manager, job.project), await connect_socket(job.driver)]
    other_fleet_socket = await connect_socket(other_hauler.dispatcher, job.project)

    ticket = await phone.file_load()

    for socket in recipients:
        payload = await socket.wait_for_event("ticket:changed")
        assert payload == {"projectId": str(job.project.id), "ticketId": ticket["id"]}
    assert await other_fleet_socket.collect_events() == []


async def test_burst_of_loads_leaves_connections_for_other_requests(phone, manager, context, job):
    load, request_count = phone.build_load(), 2 * context.engine.pool.size()
    async with context.open_session() as db:
        await acquire_advisory_lock(db, f"numbers:{job.project.id}")
        burst = asyncio.gather(*(phone.post("/tickets", load) for _ in range(request_count)))
        await asyncio.wait([burst], timeout=1)

        response = await manager.client.get("/me")

    await burst
    assert response.status_code == 200
