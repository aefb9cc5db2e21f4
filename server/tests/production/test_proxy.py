"""The production API behind a proxy that ends TLS."""

import pytest
from httpx2 import AsyncClient, AsyncHTTPTransport

from dev.cluster import run_cluster
from tests.responses import get_refusal

PROXY_ADDRESS = "127.0.0.2"
FORWARDED_HTTPS = {"X-Forwarded-Proto": "https"}


@pytest.fixture(scope="module")
def send_request(database_url):
    settings = {
        "TLS_CERTIFICATE_FILE": "",
        "TLS_KEY_FILE": "",
        "TRUSTED_PROXIES": f'["{PROXY_ADDRESS}"]',
        "REQUESTS_PER_ADDRESS_PER_MINUTE": "5",
    }
    with run_cluster(database_url, api_process_count=1, settings=settings) as cluster:

        async def send_request(source_address, path, headers=None):
            transport = AsyncHTTPTransport(local_address=source_address)
            async with AsyncClient(transport=transport, timeout=30) as client:
                return await client.get(cluster.api_urls[0] + path, headers=headers)

        yield send_request


async def test_https_request_from_the_proxy_reaches_its_route(send_request):
    response = await send_request(PROXY_ADDRESS, "/me", FORWARDED_HTTPS)
    assert response.json()["code"] == "unauthenticated"


async def test_plaintext_request_from_the_proxy_is_refused(send_request):
    response = await send_request(PROXY_ADDRESS, "/me", {"X-Forwarded-Proto": "http"})
    assert get_refusal(response) == (403, "https_required")


async def test_forwarded_header_from_another_address_is_ignored(send_request):
    response = await send_request("127.0.0.1", "/me", FORWARDED_HTTPS)
    assert response.json()["code"] == "https_required"


async def test_health_check_needs_no_https(send_request):
    assert (await send_request("127.0.0.1", "/health")).status_code == 200


async def test_each_forwarded_client_has_its_own_rate_limit(send_request):
    async def get_status(client_address):
        headers = FORWARDED_HTTPS | {"X-Forwarded-For": client_address}
        return (await send_request(PROXY_ADDRESS, "/me", headers)).status_code

    # Enough requests to pass the limit even if a new window starts among them.
    statuses = [await get_status("192.0.2.1") for _ in range(11)]
    assert 429 in statuses
    assert await get_status("192.0.2.2") == 401
