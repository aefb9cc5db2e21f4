"""Random tickets, rates and orders of approval, billed through the API.

The expected totals are computed here with fractions, independently of the pricing code.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from fractions import Fraction
from math import floor

from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st

from loadstamp.models.fleets import RateBasis
from loadstamp.models.tickets import TicketState
from tests.invoices.billing import WORK_DATE, Billing, get_amounts, get_instant

DAY_COUNT = 2
TRUCK_COUNT = 2
ROUND_COUNT = 3


@dataclass(frozen=True)
class Load:
    day_index: int
    truck_index: int
    start_s: int
    duration_s: int
    hundredths: int
    # The invoice before which the ticket is approved.
    round_index: int


loads_strategy = st.lists(
    st.builds(
        Load,
        day_index=st.integers(0, DAY_COUNT - 1),
        truck_index=st.integers(0, TRUCK_COUNT - 1),
        start_s=st.integers(0, 12 * 3600),
        duration_s=st.integers(601, 2 * 3600),
        hundredths=st.integers(1, 2700),
        round_index=st.integers(0, ROUND_COUNT - 1),
    ),
    min_size=3,
    max_size=10,
)


def create_rates_strategy(bases):
    """Draw one (basis, cents) pair for each day."""
    rate = st.tuples(st.sampled_from(bases), st.integers(1, 50_000))
    return st.lists(rate, min_size=DAY_COUNT, max_size=DAY_COUNT)


# Each example creates its own contractor, so the function-scoped fixtures can be shared.
property_settings = settings(
    max_examples=15,
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def round_half_up(cents):
    return floor(cents + Fraction(1, 2))


def compute_expected_total(loads, rates):
    quantity_cents = Fraction(0)
    hourly_days = defaultdict(list)
    for load in loads:
        basis, cents = rates[load.day_index]
        if basis == RateBasis.PER_HOUR:
            hourly_days[load.day_index, load.truck_index].append(load)
        else:
            quantity_cents += cents * (
                1 if basis == RateBasis.PER_LOAD else Fraction(load.hundredths, 100)
            )
    total = round_half_up(quantity_cents)
    for (day_index, _), day in hourly_days.items():
        last_dump_s = max(load.start_s + load.duration_s for load in day)
        span_s = last_dump_s - min(load.start_s for load in day)
        total += round_half_up(Fraction(span_s * rates[day_index][1], 3600))
    return total


async def create_billing(factory, sign_in, loads, rates):
    """Return the billing of a new job, and a submitted ticket for each of `loads`."""
    job = await factory.create_job()
    billing = Billing(factory, job, await sign_in(job.manager))
    trucks = [await factory.create_truck(job.fleet) for _ in range(TRUCK_COUNT)]
    for day_index, (basis, cents) in enumerate(rates):
        await billing.set_rate(basis, cents, effective_date=WORK_DATE + timedelta(days=day_index))
    tickets = []
    for load in loads:
        work_date = WORK_DATE + timedelta(days=load.day_index)
        started_at = get_instant("06:00", work_date) + timedelta(seconds=load.start_s)
        ticket = await billing.add_timed_ticket(
            started_at,
            started_at + timedelta(seconds=load.duration_s),
            state=TicketState.SUBMITTED,
            work_date=work_date,
            truck_id=trucks[load.truck_index].id,
            quantity=Decimal(load.hundredths) / 100,
        )
        tickets.append((load, ticket))
    return billing, tickets


async def issue_in_rounds(billing, tickets, voided_round_indexes):
    """Approve and invoice round by round, voiding some invoices. Return the live invoices."""
    for round_index in sorted({load.round_index for load, _ in tickets}):
        for load, ticket in tickets:
            if load.round_index == round_index:
                await billing.factory.update_row(ticket, state=TicketState.APPROVED)
        invoice = await billing.issue_invoice()
        if round_index in voided_round_indexes:
            assert (await billing.send_void(invoice)).is_success
    if (await billing.preview_invoice())["lines"]:
        await billing.issue_invoice()
    return [
        (await billing.client.get(f"/invoices/{invoice['id']}")).json()
        for invoice in await billing.list_invoices(state="issued")
    ]


voids_strategy = st.sets(st.integers(0, ROUND_COUNT - 1), max_size=2)


@seed(1)
@property_settings
@given(loads=loads_strategy, rates=create_rates_strategy(list(RateBasis)))
async def test_total_equals_the_formula(factory, sign_in, rendered_html, loads, rates):
    billing, tickets = await create_billing(factory, sign_in, loads, rates)
    for _, ticket in tickets:
        await factory.update_row(ticket, state=TicketState.APPROVED)

    invoice = await billing.issue_invoice()

    assert invoice["totalCents"] == compute_expected_total(loads, rates)


@seed(2)
@property_settings
@given(loads=loads_strategy, rates=create_rates_strategy(list(RateBasis)))
async def test_lines_sum_to_the_stored_total(factory, sign_in, rendered_html, loads, rates):
    billing, tickets = await create_billing(factory, sign_in, loads, rates)

    invoices = await issue_in_rounds(billing, tickets, set())

    assert [sum(get_amounts(item)) for item in invoices] == [
        item["totalCents"] for item in invoices
    ]


@seed(3)
@property_settings
@given(loads=loads_strategy, rates=create_rates_strategy(list(RateBasis)), voids=voids_strategy)
async def test_each_ticket_is_on_exactly_one_live_invoice(
    factory, sign_in, rendered_html, loads, rates, voids
):
    billing, tickets = await create_billing(factory, sign_in, loads, rates)

    invoices = await issue_in_rounds(billing, tickets, voids)

    billed_ids = [line["ticketId"] for invoice in invoices for line in invoice["lines"]]
    assert sorted(billed_ids) == sorted(str(ticket.id) for _, ticket in tickets)


@seed(4)
@property_settings
@given(
    loads=loads_strategy, rates=create_rates_strategy([RateBasis.PER_HOUR]), voids=voids_strategy
)
async def test_hourly_truck_days_cost_the_same_however_they_are_split(
    factory, sign_in, rendered_html, loads, rates, voids
):
    billing, tickets = await create_billing(factory, sign_in, loads, rates)

    invoices = await issue_in_rounds(billing, tickets, voids)

    assert sum(item["totalCents"] for item in invoices) == compute_expected_total(loads, rates)
