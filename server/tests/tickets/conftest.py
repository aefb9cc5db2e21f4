from uuid import UUID

import pytest
from sqlalchemy import update

from loadstamp.models.tickets import Ticket
from tests.tickets.hauls import Office, Phone


@pytest.fixture
def create_phone(context, sign_in):
    async def create_phone(driver, assignment):
        return Phone(context, await sign_in(driver), assignment)

    return create_phone


@pytest.fixture
async def phone(create_phone, job):
    return await create_phone(job.driver, job.assignment)


@pytest.fixture
async def other_fleet_phone(create_phone, other_hauler):
    return await create_phone(other_hauler.driver, other_hauler.assignment)


@pytest.fixture
async def manager(sign_in, job):
    return Office(await sign_in(job.manager))


@pytest.fixture
async def dispatcher(sign_in, job):
    return Office(await sign_in(job.dispatcher))


@pytest.fixture
def update_ticket(context):
    """Return a function that changes a ticket directly in the database."""

    async def update_ticket(ticket, **values):
        async with context.engine.begin() as connection:
            await connection.execute(
                update(Ticket).where(Ticket.id == UUID(ticket["id"])).values(**values)
            )

    return update_ticket
