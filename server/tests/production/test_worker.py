from datetime import UTC, datetime, timedelta

import pytest

from loadstamp.jobs import PERIODIC_JOBS
from loadstamp.worker import create_cron_job


@pytest.mark.parametrize("job", PERIODIC_JOBS, ids=lambda job: job.run.__name__)
def test_job_is_scheduled_at_its_interval(job):
    cron_job = create_cron_job(job, context=None)
    cron_job.calculate_next(datetime(2026, 6, 1, 12, 1, tzinfo=UTC))
    first_run = cron_job.next_run
    cron_job.calculate_next(first_run)
    assert cron_job.next_run - first_run == timedelta(minutes=job.interval_minutes)
