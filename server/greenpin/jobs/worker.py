"""Runs the scheduled jobs on Celery, with Redis as the broker."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from logging.config import dictConfig

from celery import Celery, signals

from greenpin.database import open_standalone_session
from greenpin.jobs.tasks import purge_expired_data, retry_unsent_mail
from greenpin.production.logs import LOG_CONFIG
from greenpin.production.settings import ProductionSettings

logger = logging.getLogger(__name__)

Job = Callable[..., Awaitable[None]]

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {retry_unsent_mail: 30, purge_expired_data: 60}


def create_celery_app(settings: ProductionSettings) -> Celery:
    app = Celery("greenpin", broker=settings.redis_url)
    # The default gives up after 100 attempts to reach Redis.
    app.conf.broker_connection_max_retries = None
    # The default scheduler writes a state file, which these short intervals do not need.
    app.conf.beat_scheduler = "celery.beat:Scheduler"
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        schedule_job(app, job=job, interval_seconds=interval_seconds, settings=settings)
    return app


def schedule_job(
    app: Celery, *, job: Job, interval_seconds: int, settings: ProductionSettings
) -> None:
    async def run_job() -> None:
        async with open_standalone_session(settings.database_url) as session:
            await job(session, settings=settings)

    @app.task(name=job.__name__, shared=False)
    def run_task() -> None:
        try:
            asyncio.run(run_job())
        except Exception:
            # Celery's own log line quotes the exception's message, which can hold an address.
            logger.exception("Job %s failed", job.__name__)

    # expires discards the runs that queue up while the workers are busy.
    app.add_periodic_task(interval_seconds, run_task.s(), expires=interval_seconds)


def configure_logging(**signal_arguments: object) -> None:
    dictConfig(LOG_CONFIG)


def run_worker(settings: ProductionSettings) -> None:
    signals.setup_logging.connect(configure_logging)
    concurrency = len(INTERVAL_SECONDS_BY_JOB)
    create_celery_app(settings).worker_main(["worker", "--beat", f"--concurrency={concurrency}"])
