import pytest

from tests.invoices.billing import WORK_DATE, get_instant

TIME_COLUMNS = ("arrived_load_at", "loaded_at", "arrived_dump_at", "dumped_at")


@pytest.fixture
def add_ticket(factory, job):
    """Return a function that creates a ticket from up to four wall-clock times."""

    async def add_ticket(clock_times="08:00 08:10 08:40 08:45", hauler=job, **values):
        work_date = values.setdefault("work_date", WORK_DATE)
        instants = [get_instant(clock_time, work_date) for clock_time in clock_times.split()]
        times = dict.fromkeys(TIME_COLUMNS) | dict(zip(TIME_COLUMNS, instants, strict=False))
        return await factory.create_ticket(hauler.assignment, **times | values)

    return add_ticket


@pytest.fixture
def request_report(job, sign_in):
    async def request_report(suffix="", user=job.manager, start="2026-09-01", end="2026-09-30"):
        path = f"/projects/{job.project.id}/report{suffix}"
        return await (await sign_in(user)).get(path, params={"startDate": start, "endDate": end})

    return request_report
