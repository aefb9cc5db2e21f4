"""Runs the periodic jobs in the dev API's own process, which therefore needs no Redis."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from loadstamp.context import AppContext
from loadstamp.jobs import PERIODIC_JOBS, PeriodicJob

logger = logging.getLogger(__name__)


async def repeat_job(context: AppContext, job: PeriodicJob) -> None:
    while True:
        try:
            await job.run(context)
        except Exception:
            logger.exception("The job %s failed.", job.run.__name__)
        await asyncio.sleep(job.interval_minutes * 60)


@asynccontextmanager
async def run_periodic_jobs(context: AppContext) -> AsyncIterator[None]:
    async with asyncio.TaskGroup() as group:
        tasks = [group.create_task(repeat_job(context, job)) for job in PERIODIC_JOBS]
        yield
        for task in tasks:
            task.cancel()
