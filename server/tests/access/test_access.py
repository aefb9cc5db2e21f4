"""Calls every operation of the OpenAPI document as every kind of user."""

import pytest
from sqlalchemy import text

from loadstamp.models.base import Base
from tests.access.expected_access import EXPECTED_ACCESS, PARTIES, PUBLIC
from tests.access.requests import OPERATIONS, build_request
from tests.access.world import create_world

ANONYMOUS = "anonymous"
REFUSAL_STATUSES = (401, 403)
PRIVATE_RECORDS = ["ticket_id", "invoice_id", "rate_id", "truck_id", "assignment_id", "driver_id"]
PROTECTED_OPERATION_IDS = [name for name, access in EXPECTED_ACCESS.items() if access != PUBLIC]
PUBLIC_OPERATION_IDS = [name for name, access in EXPECTED_ACCESS.items() if access == PUBLIC]


@pytest.fixture
async def world(factory, sign_in):
    return await create_world(factory, sign_in)


async def read_all_rows(context):
    """Return the text of every row, except the sessions that the test itself opens."""
    selects = [
        f"SELECT {table.name}::text FROM {table.name}"
        for table in Base.metadata.sorted_tables
        if table.name != "auth_sessions"
    ]
    async with context.engine.connect() as connection:
        return set(await connection.scalars(text(" UNION ALL ".join(selects))))


def test_table_lists_exactly_the_operations_of_the_api():
    assert EXPECTED_ACCESS.keys() == OPERATIONS.keys()


def find_leaked_records(response, world):
    return [record for record in PRIVATE_RECORDS if world.ids[record] in response.text]


@pytest.fixture
def get_outcome(world, context, client, sign_in):
    """Return a function that calls an operation as an actor and classifies the result."""

    async def get_outcome(operation_id, actor):
        actor_client = client if actor == ANONYMOUS else await sign_in(world.actors[actor])
        rows_before = await read_all_rows(context)
        response = await actor_client.request(**build_request(operation_id, world))
        if response.status_code in REFUSAL_STATUSES:
            return "refused" if await read_all_rows(context) == rows_before else "refused but wrote"
        if "invalid_input" in response.text:
            return "malformed request"
        if response.is_success and actor not in PARTIES and find_leaked_records(response, world):
            return f"leaked {find_leaked_records(response, world)}"
        return "admitted"

    return get_outcome


@pytest.mark.parametrize("operation_id", PUBLIC_OPERATION_IDS)
async def test_public_operation_needs_no_token(operation_id, world, client):
    response = await client.request(**build_request(operation_id, world))
    assert "unauthenticated" not in response.text


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATION_IDS)
async def test_access_matches_the_table(operation_id, world, get_outcome):
    allowed_actors = EXPECTED_ACCESS[operation_id]
    # Those to be refused go first, while the records are still as the world created them.
    actors = sorted([ANONYMOUS, *world.actors], key=allowed_actors.__contains__)

    outcomes = {actor: await get_outcome(operation_id, actor) for actor in actors}

    assert outcomes == {
        actor: "admitted" if actor in allowed_actors else "refused" for actor in actors
    }
