import pytest
from sqlalchemy import select

from loadstamp.models.projects import Site, SiteType, SiteVersion
from loadstamp.models.tickets import Ticket


@pytest.fixture
def save_sites(job, sign_in):
    """Return a function that saves what `transform` makes of the project's sites."""

    async def save_sites(transform):
        manager = await sign_in(job.manager)
        path = f"/projects/{job.project.id}"
        project = (await manager.get(path)).json()
        return await manager.put(path, json=project | {"sites": transform(project["sites"])})

    return save_sites


def change_first(**changes):
    return lambda sites: [sites[0] | changes, *sites[1:]]


def omit_site(site):
    return lambda sites: [other for other in sites if other["id"] != str(site.id)]


async def test_edit_keeps_the_earlier_values(factory, job, save_sites):
    reply = await save_sites(change_first(name="South Pit", radiusM=400))
    (version,) = await factory.list_rows(select(SiteVersion))
    assert reply.json()["sites"][0]["radiusM"] == 400
    assert (version.site_id, version.name, version.radius_m) == (
        job.load_site.id,
        "Ridge Quarry",
        150,
    )


async def test_unchanged_sites_get_no_version(factory, save_sites):
    assert (await save_sites(list)).status_code == 200
    assert await factory.list_rows(select(SiteVersion)) == []


async def test_edit_leaves_past_tickets_unchanged(factory, job, save_sites):
    ticket = await factory.create_ticket(job.assignment)
    await save_sites(change_first(name="South Pit", lat=40.0))
    stored = await factory.get_row(Ticket, ticket.id)
    assert (stored.load_site_name, stored.flags) == ("Ridge Quarry", [])


async def test_omitted_site_is_archived(factory, job, save_sites):
    spare_site = await factory.create_site(job.project, SiteType.DUMP, name="Spare")
    reply = await save_sites(omit_site(spare_site))
    assert [site["name"] for site in reply.json()["sites"]] == ["Ridge Quarry", "North Fill"]
    assert (await factory.get_row(Site, spare_site.id)).archived_at is not None


async def test_site_of_an_upcoming_request_cannot_be_removed(job, save_sites):
    reply = await save_sites(omit_site(job.dump_site))
    assert (reply.json()["code"], reply.json()["params"]) == ("site_in_use", {"name": "North Fill"})


async def test_site_type_cannot_change(save_sites):
    assert (await save_sites(change_first(type="dump"))).json()["code"] == "site_type_fixed"


async def test_site_of_another_project_cannot_be_edited(factory, save_sites):
    other = await factory.create_job()
    reply = await save_sites(lambda sites: [*sites, sites[0] | {"id": str(other.load_site.id)}])
    assert reply.status_code == 422
