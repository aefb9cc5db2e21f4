import pytest


@pytest.fixture
async def phone(sign_in, job):
    return await sign_in(job.driver)


@pytest.fixture
async def list_statuses(sign_in, job):
    """Return a function that reads the manager's map."""
    manager = await sign_in(job.manager)

    async def list_statuses():
        return (await manager.get(f"/projects/{job.project.id}/truck-statuses")).json()["items"]

    return list_statuses
