import pytest


@pytest.fixture
async def phone(sign_in, job):
    return await sign_in(job.driver)


@pytest.fixture
def list_statuses(manager, job):
    """Return a function that reads the manager's map."""

    async def list_statuses():
        return (await manager.get(f"/projects/{job.project.id}/truck-statuses")).json()["items"]

    return list_statuses
