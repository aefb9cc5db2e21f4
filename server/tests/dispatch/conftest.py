import pytest

from loadstamp.models.accounts import Role


@pytest.fixture
def create_request(factory, job):
    """Return a function that inserts a request for three trucks, by default to the job's fleet."""

    async def create_request(*fleets, **values):
        sites = (job.load_site, job.dump_site)
        return await factory.create_request(job.project, *sites, fleets or [job.fleet], **values)

    return create_request


@pytest.fixture
def create_pairing(factory, job):
    """Return a function that inserts a truck and a driver, by default in the job's fleet."""

    async def create_pairing(fleet=job.fleet, **driver_values):
        truck = await factory.create_truck(fleet)
        driver = await factory.create_user(fleet, Role.DRIVER, **driver_values)
        return {"truckId": str(truck.id), "driverId": str(driver.id)}

    return create_pairing


@pytest.fixture
def assign(dispatcher, create_pairing):
    """Return a function that posts one assignment, of a new truck and driver by default."""

    async def assign(request, client=dispatcher, **values):
        body = {"requestId": request.id} | await create_pairing() | values
        return await client.post("/assignments", json={k: str(v) for k, v in body.items()})

    return assign


@pytest.fixture
def fetch_request(manager):
    async def fetch_request(request, client=manager):
        return (await client.get(f"/truck-requests/{request.id}")).json()

    return fetch_request
