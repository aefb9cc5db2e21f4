from datetime import timedelta

from loadstamp.clock import get_now
from loadstamp.driver.service import RECENT_TICKET_COUNT
from loadstamp.models.dispatch import AssignmentState, EndReason
from loadstamp.models.fleets import RateBasis
from loadstamp.models.projects import SiteType
from loadstamp.models.tickets import TicketState


async def fetch_work(sign_in, user):
    response = await (await sign_in(user)).get("/driver/work")
    assert response.status_code == 200
    return response.json()


async def create_assignment_on(factory, job, day_offset, **values):
    date = job.assignment.date + timedelta(days=day_offset)
    return await factory.create_assignment(job.request, job.truck, job.driver, date=date, **values)


def get_ids(items):
    return [item["id"] for item in items]


async def test_work_has_the_running_shift_with_its_project_and_truck(job, sign_in):
    work = await fetch_work(sign_in, job.driver)

    [assignment] = work["assignments"]
    assert work["shift"]["assignmentId"] == assignment["id"] == str(job.assignment.id)
    assert assignment["project"]["timeZone"] == "America/Chicago"
    assert assignment["truck"]["capacityTons"] == "18.00"


async def test_assignment_has_every_site_that_is_not_archived(factory, job, sign_in):
    await factory.create_site(job.project, SiteType.DUMP, name="South Fill")
    await factory.create_site(job.project, SiteType.DUMP, name="Old Fill", archived_at=get_now())

    [assignment] = (await fetch_work(sign_in, job.driver))["assignments"]

    names = [site["name"] for site in assignment["sites"]]
    assert names == ["North Fill", "Ridge Quarry", "South Fill"]


async def test_per_ton_rate_requires_quantity_entry(factory, job, sign_in):
    await factory.create_rate(job.project, job.fleet, basis=RateBasis.PER_TON)

    [assignment] = (await fetch_work(sign_in, job.driver))["assignments"]

    assert assignment["requiresQuantityEntry"] is True


async def test_per_load_rate_allows_a_prefilled_quantity(factory, job, sign_in):
    await factory.create_rate(job.project, job.fleet, basis=RateBasis.PER_LOAD)

    [assignment] = (await fetch_work(sign_in, job.driver))["assignments"]

    assert assignment["requiresQuantityEntry"] is False


async def test_work_lists_upcoming_but_not_old_or_cancelled_assignments(factory, job, sign_in):
    upcoming = await create_assignment_on(factory, job, 3)
    await create_assignment_on(factory, job, -10)
    await create_assignment_on(
        factory, job, 1, state=AssignmentState.ENDED, end_reason=EndReason.CANCELLED
    )

    work = await fetch_work(sign_in, job.driver)

    assert get_ids(work["assignments"]) == [str(job.assignment.id), str(upcoming.id)]


async def test_old_open_ticket_is_listed_with_its_assignment(factory, job, sign_in):
    old_assignment = await create_assignment_on(factory, job, -10)
    open_ticket = await factory.create_ticket(old_assignment, state=TicketState.OPEN)
    for _ in range(RECENT_TICKET_COUNT + 1):
        await factory.create_ticket(job.assignment)

    work = await fetch_work(sign_in, job.driver)

    assert len(work["tickets"]) == RECENT_TICKET_COUNT + 1
    assert work["tickets"][-1]["id"] == str(open_ticket.id)
    assert str(old_assignment.id) in get_ids(work["assignments"])


async def test_dispatcher_gets_none_of_the_work_of_their_drivers(factory, job, sign_in):
    await factory.create_ticket(job.assignment)

    work = await fetch_work(sign_in, job.dispatcher)

    assert work == {"assignments": [], "shift": None, "tickets": []}


async def test_manager_is_refused(job, sign_in):
    response = await (await sign_in(job.manager)).get("/driver/work")

    assert response.status_code == 403
