"""The production entries as separate processes, with Redis, TLS and an SMTP server."""

import asyncio
import re
from datetime import timedelta
from uuid import uuid4

import aiohttp
import pytest
from httpx2 import AsyncClient, Limits
from pydantic import SecretStr

from dev.cluster import run_cluster
from loadstamp.auth.sessions import create_session_token
from loadstamp.clock import get_now
from loadstamp.jobs import PERIODIC_JOBS
from tests.sockets import RecordingSocket

LOG_TIMEOUT_S = 60


@pytest.fixture(scope="module")
def cluster(database_url):
    with run_cluster(database_url) as cluster:
        yield cluster


def create_client(cluster, process_index=0, token=None):
    return AsyncClient(
        base_url=cluster.api_urls[process_index],
        headers=token and {"Authorization": f"Bearer {token}"},
        verify=cluster.tls_context,
        trust_env=False,
        # An idle TLS connection would delay the shutdown of its process.
        limits=Limits(max_keepalive_connections=0),
        timeout=30,
    )


async def request_code(cluster, email):
    response = await create_client(cluster).post("/auth/request-code", json={"email": email})
    response.raise_for_status()
    return re.search(r"\d{6}", cluster.mailbox.mails[-1]["Subject"]).group()


@pytest.fixture
def create_cluster_token(cluster, context):
    async def create_cluster_token(user):
        secret_key = SecretStr(cluster.environment["SECRET_KEY"])
        settings = context.settings.model_copy(update={"secret_key": secret_key})
        async with context.open_session() as db:
            token = await create_session_token(db, settings, user)
            await db.commit()
        return token

    return create_cluster_token


@pytest.fixture
async def driver_client(cluster, job, create_cluster_token):
    return create_client(cluster, token=await create_cluster_token(job.driver))


def create_load(job):
    return {
        "id": str(uuid4()),
        "assignmentId": str(job.assignment.id),
        "material": "Crushed stone",
        "quantity": 18,
        "unit": "t",
        "arrivedLoadAt": (get_now() - timedelta(minutes=5)).isoformat(),
        "loadedAt": get_now().isoformat(),
    }


async def test_code_mailed_by_one_process_signs_in_on_the_other(cluster, context):
    email = "morgan@example.com"
    body = {"email": email, "code": await request_code(cluster, email)}
    verification = (await create_client(cluster, 1).post("/auth/verify", json=body)).json()
    response = await create_client(cluster, token=verification["token"]).post(
        "/auth/sign-up", json={"name": "Morgan Lee", "companyName": "Example Civil"}
    )
    assert response.json()["user"]["email"] == email


async def test_event_crosses_processes(cluster, job, driver_client, create_cluster_token):
    connector = aiohttp.TCPConnector(ssl=cluster.tls_context)
    async with aiohttp.ClientSession(connector=connector) as http_session:
        watcher = RecordingSocket(http_session=http_session)
        await watcher.connect(cluster.api_urls[1], await create_cluster_token(job.manager))
        await watcher.join_project(job.project)
        load = create_load(job)
        await driver_client.post("/tickets", json=load)
        payload = await watcher.wait_for_event("ticket:changed")
        await watcher.client.disconnect()
    assert load["id"] in str(payload)


@pytest.mark.parametrize("path", ["/dev/sign-in-code?email=morgan@example.com", "/openapi.json"])
async def test_tooling_route_is_absent(cluster, path):
    assert (await create_client(cluster).get(path)).json() == {"detail": "Not Found"}


async def test_reply_carries_hsts(cluster):
    response = await create_client(cluster).get("/health")
    assert response.headers["Strict-Transport-Security"].startswith("max-age=63072000")


async def test_oversized_body_is_refused(cluster):
    body = {"email": "a" * 1024 * 1024}
    assert (await create_client(cluster).post("/auth/request-code", json=body)).status_code == 413


async def test_log_names_a_refused_route_without_its_token(cluster):
    await create_client(cluster).get("/tickets/private-path-segment")
    log = cluster.log_path.read_text()
    assert "GET get_ticket answered 401." in log
    assert "private-path-segment" not in log


@pytest.mark.parametrize("job_name", [job.run.__name__ for job in PERIODIC_JOBS])
async def test_worker_completes_the_job(cluster, job_name):
    completion = re.compile(rf"← {job_name}\b")
    async with asyncio.timeout(LOG_TIMEOUT_S):
        while not completion.search(cluster.log_path.read_text()):  # noqa: ASYNC110
            await asyncio.sleep(0.2)
    assert cluster.worker_process.poll() is None


# Last in the module, because the cluster stays without Redis.
async def test_ticket_saves_while_redis_is_stopped(cluster, job, driver_client):
    cluster.redis_process.terminate()
    await asyncio.to_thread(cluster.redis_process.wait)
    load = create_load(job)
    (await driver_client.post("/tickets", json=load)).raise_for_status()
    assert (await driver_client.get(f"/tickets/{load['id']}")).json()["state"] == "open"
