import asyncio

import pytest
from sqlalchemy import select

from loadstamp.models.accounts import Company
from tests.responses import get_refusal
from tests.sign_in import NEW_EMAIL, travel_forward

COMPANY_BODY = {"name": "Nico Reyes", "companyName": "Example Civil"}


async def test_a_new_email_gets_no_user(visitor):
    reply = (await visitor.sign_in()).json()

    assert (reply["user"], reply["invites"], reply["isFormerMember"]) == (None, [], False)


async def test_creating_a_company_makes_its_manager(visitor):
    user = (await visitor.sign_up(companyName=" Example Civil ", locale="es")).json()["user"]

    assert (user["email"], user["role"], user["locale"]) == (NEW_EMAIL, "manager", "es")
    assert (user["company"]["name"], user["company"]["kind"]) == ("Example Civil", "contractor")


async def test_a_sign_up_token_reads_nothing(visitor, client):
    token = (await visitor.sign_in()).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_a_session_token_cannot_sign_up(job, sign_in):
    manager = await sign_in(job.manager)

    assert (await manager.post("/auth/sign-up", json=COMPANY_BODY)).status_code == 401


async def test_a_sign_up_token_expires_after_an_hour(visitor):
    token = (await visitor.sign_in()).json()["token"]

    with travel_forward(minutes=61):
        response = await visitor.post_with_token("/auth/sign-up", token, COMPANY_BODY)

    assert response.status_code == 401


async def test_parallel_sign_ups_create_one_company(visitor, factory):
    token = (await visitor.sign_in()).json()["token"]

    responses = await asyncio.gather(
        *(visitor.post_with_token("/auth/sign-up", token, COMPANY_BODY) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert len(await factory.list_rows(select(Company))) == 1


@pytest.mark.parametrize(
    "body", [{}, {"companyName": "  "}, {"companyName": "Example", "inviteCode": "ABCDEFGH"}]
)
async def test_sign_up_needs_either_a_company_name_or_an_invite(visitor, body):
    assert get_refusal(await visitor.sign_up(**body)) == (422, "invalid_input")
