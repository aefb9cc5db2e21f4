import json
from base64 import urlsafe_b64encode
from uuid import uuid4

from alembic import command

from dev.databases import create_alembic_config
from tests.responses import get_refusal


def test_migrations_match_the_models(database_url):
    # `command.check` raises when autogeneration finds a difference.
    assert command.check(create_alembic_config(database_url)) is None


async def test_reply_echoes_the_operation_id(client):
    response = await client.get("/health", headers={"Operation-Id": "operation-1"})
    assert response.headers["Operation-Id"] == "operation-1"


async def test_request_without_a_token_gets_an_error_body(client):
    response = await client.get("/me")
    assert get_refusal(response) == (401, "unauthenticated")


async def test_value_that_postgresql_cannot_hold_is_invalid_input(manager):
    cursor = urlsafe_b64encode(json.dumps(["\x00", str(uuid4())]).encode()).decode()
    response = await manager.get("/projects", params={"cursor": cursor})
    assert get_refusal(response) == (422, "invalid_input")
