"""Schedules the periodic jobs on arq."""

import asyncio
from contextlib import suppress
from datetime import UTC
from typing import Any

from arq import ArqRedis, Worker, cron
from arq.cron import CronJob

from loadstamp.context import AppContext, closing_context, create_context
from loadstamp.gateways.production import create_production_gateways
from loadstamp.jobs import PERIODIC_JOBS, PeriodicJob
from loadstamp.logs import configure_logging
from loadstamp.production_settings import ProductionSettings

JOB_TIMEOUT_S = 3600


def create_cron_job(job: PeriodicJob, context: AppContext) -> CronJob:
    # arq starts a run even while the previous one is still going.
    lock = asyncio.Lock()

    async def run_job(ctx: dict[Any, Any], *_args: Any, **_kwargs: Any) -> None:
        if not lock.locked():
            async with lock:
                await job.run(context)

    return cron(
        run_job,
        name=job.run.__name__,
        hour=set(range(0, 24, max(job.interval_minutes // 60, 1))),
        minute=set(range(0, 60, job.interval_minutes)),
        # Makes up for a run that fell into an outage.
        run_at_startup=True,
        timeout=JOB_TIMEOUT_S,
    )


async def run_worker(settings: ProductionSettings) -> None:
    async with closing_context(create_context(settings, create_production_gateways())) as context:
        worker = Worker(
            cron_jobs=[create_cron_job(job, context) for job in PERIODIC_JOBS],
            redis_pool=ArqRedis.from_url(settings.redis_url),
            timezone=UTC,
        )
        # arq stops on SIGINT and SIGTERM by cancelling its main task.
        with suppress(asyncio.CancelledError):
            await worker.async_run()
        await worker.close()


def run_production_worker() -> None:
    configure_logging()
    asyncio.run(run_worker(ProductionSettings()))
