import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from loadstamp.jobs import PERIODIC_JOBS, PeriodicJob
from loadstamp.scheduler import create_cron_job


@pytest.mark.parametrize("job", PERIODIC_JOBS, ids=lambda job: job.run.__name__)
def test_job_is_scheduled_at_its_interval(job):
    cron_job = create_cron_job(job, context=None)
    cron_job.calculate_next(datetime(2026, 6, 1, 12, 1, tzinfo=UTC))
    first_run = cron_job.next_run
    cron_job.calculate_next(first_run)
    assert cron_job.next_run - first_run == timedelta(minutes=job.interval_minutes)


async def test_run_is_skipped_while_the_previous_one_lasts():
    contexts = []

    async def record_run(context):
        contexts.append(context)
        await asyncio.sleep(0)

    cron_job = create_cron_job(PeriodicJob(record_run, 1), "context")
    await asyncio.gather(cron_job.coroutine({}), cron_job.coroutine({}))
    assert contexts == ["context"]
