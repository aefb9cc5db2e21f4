"""Signs in and up through the API, with the code from the mail."""

import re
from datetime import timedelta

import pytest
import time_machine

from loadstamp.clock import get_now
from loadstamp.gateways.mail import MailError

NEW_EMAIL = "new@example.com"


class Visitor:
    """Someone who is not signed in."""

    def __init__(self, client, mailer):
        self.client = client
        self.mailer = mailer

    async def post_code_request(self, email=NEW_EMAIL, **body):
        return await self.client.post("/auth/request-code", json={"email": email, **body})

    async def request_code(self, email=NEW_EMAIL):
        (await self.post_code_request(email)).raise_for_status()
        return re.search(r"\d{6}", self.mailer.sent_mails[-1].subject).group()

    async def verify_code(self, code, email=NEW_EMAIL):
        return await self.client.post("/auth/verify", json={"email": email, "code": code})

    async def sign_in(self, email=NEW_EMAIL):
        return await self.verify_code(await self.request_code(email), email)

    async def post_with_token(self, path, token, body=None):
        return await self.client.post(path, json=body, headers={"Authorization": f"Bearer {token}"})

    async def sign_up(self, email=NEW_EMAIL, **body):
        token = (await self.sign_in(email)).json()["token"]
        return await self.post_with_token("/auth/sign-up", token, {"name": "Nico Reyes", **body})


@pytest.fixture
def visitor(client, context):
    return Visitor(client, context.mailer)


@pytest.fixture
def failing_mailer(context, monkeypatch):
    async def refuse_mail(_mail):
        raise MailError("The test's mail server is down.")

    monkeypatch.setattr(context.mailer, "send", refuse_mail)


def travel_forward(**duration):
    return time_machine.travel(get_now() + timedelta(**duration))
