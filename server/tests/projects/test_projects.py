import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from loadstamp.clock import get_now
from loadstamp.models.accounts import Role
from loadstamp.models.dispatch import Assignment, AssignmentState
from loadstamp.models.projects import Project

LOAD_SITE = {"name": "Ridge Quarry", "type": "load", "lat": 41.8, "lng": -88.0, "radiusM": 150}
BODY = {
    "name": "Mill Creek Levee",
    "jobNumber": "2390",
    "startDate": "2026-03-01",
    "timeZone": "America/Chicago",
    "sites": [LOAD_SITE],
}


async def update_project(client, project, **changes):
    stored = (await client.get(f"/projects/{project.id}")).json()
    return await client.put(f"/projects/{project.id}", json=stored | changes)


async def test_created_project_is_read_back_with_its_sites(manager):
    created = (await manager.post("/projects", json=BODY)).json()
    project = (await manager.get(f"/projects/{created['id']}")).json()
    assert (project["name"], project["status"]) == ("Mill Creek Levee", "active")
    assert project["sites"][0].items() >= LOAD_SITE.items()


async def test_parallel_saves_with_one_id_create_one_project(factory, manager):
    body = BODY | {"id": str(uuid4())}
    replies = await asyncio.gather(*(manager.post("/projects", json=body) for _ in range(3)))
    assert [reply.status_code for reply in replies] == [201] * 3
    assert len(await factory.list_rows(select(Project).filter_by(name=BODY["name"]))) == 1


async def test_id_of_another_contractors_project_is_refused(factory, manager):
    other = await factory.create_project(await factory.create_company())
    reply = await manager.post("/projects", json=BODY | {"id": str(other.id)})
    assert reply.status_code == 403


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "  "},
        {"sites": []},
        {"sites": [LOAD_SITE | {"radiusM": 24}]},
        {"sites": [LOAD_SITE | {"radiusM": 2001}]},
        {"timeZone": "Central"},
        {"endDate": "2026-02-28"},
        {"currency": "JPY"},
    ],
)
async def test_invalid_project_is_refused(manager, changes):
    assert (await manager.post("/projects", json=BODY | changes)).status_code == 422


async def test_superintendent_cannot_edit_a_project(job, sign_in):
    reply = await update_project(await sign_in(job.superintendent), job.project, name="Renamed")
    assert reply.status_code == 403


@pytest.mark.parametrize("suffix", ["", "/dashboard"])
async def test_superintendent_is_denied_a_project_of_others(factory, job, sign_in, suffix):
    non_member = await sign_in(await factory.create_user(job.contractor, Role.SUPERINTENDENT))
    assert (await non_member.get(f"/projects/{job.project.id}{suffix}")).status_code == 403


async def test_member_ids_replace_the_superintendents(factory, job, manager, sign_in):
    successor = await factory.create_user(job.contractor, Role.SUPERINTENDENT)
    await update_project(manager, job.project, memberIds=[str(successor.id)])
    path = f"/projects/{job.project.id}"
    assert (await (await sign_in(successor)).get(path)).status_code == 200
    assert (await (await sign_in(job.superintendent)).get(path)).status_code == 403


async def test_superintendent_of_another_company_cannot_be_a_member(factory, job, manager):
    other_company_user = await factory.create_user(
        await factory.create_company(), Role.SUPERINTENDENT
    )
    reply = await update_project(manager, job.project, memberIds=[str(other_company_user.id)])
    assert reply.json()["code"] == "not_superintendent"


async def test_member_removed_during_an_edit_does_not_block_the_save(factory, job, manager):
    await factory.update_row(job.superintendent, removed_at=get_now())
    reply = await update_project(manager, job.project, memberIds=[str(job.superintendent.id)])
    assert reply.json()["memberIds"] == []


async def test_fleet_does_not_receive_member_ids(job, sign_in):
    reply = await (await sign_in(job.dispatcher)).get(f"/projects/{job.project.id}")
    assert reply.json()["memberIds"] == []


async def test_currency_changes_before_the_first_rate(job, manager):
    assert (await update_project(manager, job.project, currency="CAD")).json()["currency"] == "CAD"


async def test_currency_is_fixed_by_a_rate(factory, job, manager):
    await factory.create_rate(job.project, job.fleet)
    reply = await update_project(manager, job.project, currency="CAD")
    assert reply.json()["code"] == "currency_fixed"


async def test_closing_ends_the_projects_shifts(factory, job, manager):
    reply = await manager.post(f"/projects/{job.project.id}/close")
    assert reply.json()["status"] == "closed"
    assert (await factory.get_row(Assignment, job.assignment.id)).state == AssignmentState.ENDED


async def test_closed_project_reopens(job, manager):
    await manager.post(f"/projects/{job.project.id}/close")
    assert (await manager.post(f"/projects/{job.project.id}/reopen")).json()["status"] == "active"


async def test_list_counts_trucks_loads_and_pending_tickets(factory, job, other_hauler, manager):
    await factory.create_ticket(job.assignment, state="approved")
    await factory.create_ticket(other_hauler.assignment)
    await factory.create_ticket(job.assignment, state="open")
    (project,) = (await manager.get("/projects")).json()["items"]
    assert len(project["activeTrucks"]) == 2
    assert (project["todayLoadCount"], project["pendingTicketCount"]) == (2, 1)


async def test_list_hides_the_work_of_one_fleet_from_another(factory, job, other_hauler, sign_in):
    await factory.create_ticket(other_hauler.assignment)
    (project,) = (await (await sign_in(job.dispatcher)).get("/projects")).json()["items"]
    assert (len(project["activeTrucks"]), project["todayLoadCount"]) == (1, 0)


async def test_list_is_empty_for_a_new_company(factory, sign_in):
    manager = await sign_in(await factory.create_user(await factory.create_company(), Role.MANAGER))
    assert (await manager.get("/projects")).json()["items"] == []
