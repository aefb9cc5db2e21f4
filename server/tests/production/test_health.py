from httpx2 import ASGITransport, AsyncClient

from dev.cluster import find_free_port
from dev.main import create_dev_app
from dev.settings import create_dev_settings
from tests.responses import get_refusal


async def test_health_check_passes_while_the_database_answers(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_lost_database_answers_503_with_an_error_body(tmp_path):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/loadstamp"
    app = create_dev_app(create_dev_settings(database_url, "http://localhost", tmp_path))
    client = AsyncClient(transport=ASGITransport(app), base_url="http://localhost")
    response = await client.get("/health")
    assert get_refusal(response) == (503, "database_unavailable")
