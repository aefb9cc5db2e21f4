"""The periodic jobs. Each is idempotent, so an extra or repeated run is harmless."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from loadstamp.auth.jobs import delete_expired_codes
from loadstamp.context import AppContext
from loadstamp.invoices.jobs import render_missing_invoice_pdfs
from loadstamp.notifications.jobs import delete_old_notifications
from loadstamp.tracking.jobs import delete_old_pings, end_expired_shifts
from loadstamp.users.deletion import anonymize_deleted_users

EVERY_MINUTE = 1
HOURLY = 60
DAILY = 24 * HOURLY


@dataclass(frozen=True)
class PeriodicJob:
    run: Callable[[AppContext], Awaitable[object]]
    # A divisor of an hour, or a number of hours that divides a day.
    interval_minutes: int


PERIODIC_JOBS = (
    PeriodicJob(end_expired_shifts, EVERY_MINUTE),
    PeriodicJob(render_missing_invoice_pdfs, EVERY_MINUTE),
    PeriodicJob(delete_expired_codes, HOURLY),
    PeriodicJob(delete_old_notifications, DAILY),
    PeriodicJob(delete_old_pings, DAILY),
    PeriodicJob(anonymize_deleted_users, DAILY),
)
