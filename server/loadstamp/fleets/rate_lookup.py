from collections.abc import Iterable
from datetime import date
from uuid import UUID

from loadstamp.models.fleets import Rate


def find_rate(
    rates: Iterable[Rate], project_id: UUID, fleet_company_id: UUID, work_date: date
) -> Rate | None:
    """Return the rate in force on `work_date`: the latest effective date, then the last saved."""
    candidates = (
        rate
        for rate in rates
        if rate.project_id == project_id
        and rate.fleet_company_id == fleet_company_id
        and rate.effective_date <= work_date
    )
    return max(candidates, key=lambda rate: (rate.effective_date, rate.created_at), default=None)
