from uuid import uuid4

import pytest
from sqlalchemy import select

from loadstamp.models.accounts import Invite
from loadstamp.models.dispatch import Assignment, AssignmentState
from loadstamp.models.projects import SiteType
from loadstamp.models.tickets import TicketState

EMAIL = {"dispatcherEmail": "dana@example.com"}


@pytest.fixture
def link_path(job):
    return f"/fleet-links/{job.fleet_link.id}"


@pytest.fixture
def invite_body(job):
    return EMAIL | {"companyName": "Demo Dirt", "projectIds": [str(job.project.id)]}


@pytest.fixture
async def other_assignment(factory, job):
    """Work of the fleet of `job` for another contractor."""
    project = await factory.create_project(await factory.create_company())
    await factory.create_fleet_link(job.fleet, project)
    sites = [await factory.create_site(project, site_type) for site_type in SiteType]
    request = await factory.create_request(project, *sites, [job.fleet])
    return await factory.create_assignment(
        request, await factory.create_truck(job.fleet), job.driver
    )


async def get_state(factory, assignment):
    return (await factory.get_row(Assignment, assignment.id)).state


async def test_invite_returns_a_code_and_mails_the_dispatcher(context, manager, invite_body):
    link = (await manager.post("/fleet-links", json=invite_body)).json()
    assert (link["status"], link["projectIds"]) == ("invited", invite_body["projectIds"])
    assert link["inviteCode"]
    assert len(context.mailer.sent_mails) == 1


async def test_repeated_invite_with_one_id_returns_the_same_code(manager, invite_body):
    body = invite_body | {"id": str(uuid4())}
    first, second = [(await manager.post("/fleet-links", json=body)).json() for _ in range(2)]
    assert first == second


async def test_project_of_another_contractor_cannot_be_linked(factory, manager, invite_body):
    project = await factory.create_project(await factory.create_company())
    reply = await manager.post("/fleet-links", json=invite_body | {"projectIds": [str(project.id)]})
    assert reply.status_code == 403


async def test_superintendent_does_not_receive_the_code(job, sign_in, manager, invite_body):
    link = (await manager.post("/fleet-links", json=invite_body)).json()
    visible_link = (
        await (await sign_in(job.superintendent)).get(f"/fleet-links/{link['id']}")
    ).json()
    assert (visible_link["inviteCode"], visible_link["invite"]) == (None, None)


async def test_inviting_again_revokes_the_earlier_code(factory, manager, invite_body):
    link = (await manager.post("/fleet-links", json=invite_body)).json()
    reinvited_link = (await manager.post(f"/fleet-links/{link['id']}/invite", json=EMAIL)).json()
    (pending,) = await factory.list_rows(select(Invite).filter_by(revoked_at=None))
    assert pending.code == reinvited_link["inviteCode"] != link["inviteCode"]
    assert (await manager.get(f"/fleet-links/{link['id']}")).json()["status"] == "invited"


async def test_active_fleet_cannot_be_invited_again(manager, link_path):
    reply = await manager.post(f"{link_path}/invite", json=EMAIL)
    assert reply.json()["code"] == "fleet_already_joined"


async def test_removed_fleet_can_be_invited_again(manager, link_path):
    await manager.post(f"{link_path}/remove")
    assert (await manager.post(f"{link_path}/invite", json=EMAIL)).json()["status"] == "invited"


async def test_removal_ends_access_and_shifts(factory, job, sign_in, manager, link_path):
    await manager.post(f"{link_path}/remove")
    dispatcher = await sign_in(job.dispatcher)
    assert (await dispatcher.get(f"/projects/{job.project.id}")).status_code == 403
    assert await get_state(factory, job.assignment) == AssignmentState.ENDED


async def test_removal_leaves_other_work(
    factory, other_hauler, manager, link_path, other_assignment
):
    await manager.post(f"{link_path}/remove")
    assert await get_state(factory, other_assignment) == AssignmentState.ASSIGNED
    assert await get_state(factory, other_hauler.assignment) == AssignmentState.ACTIVE


async def test_adding_a_project_keeps_shifts_running(factory, job, manager, link_path):
    added = await factory.create_project(job.contractor)
    project_ids = [str(job.project.id), str(added.id)]
    reply = await manager.put(f"{link_path}/projects", json={"projectIds": project_ids})
    assert set(reply.json()["projectIds"]) == set(project_ids)
    assert await get_state(factory, job.assignment) == AssignmentState.ACTIVE


async def test_unlinking_a_project_ends_its_shifts(factory, job, manager, link_path):
    await manager.put(f"{link_path}/projects", json={"projectIds": []})
    assert await get_state(factory, job.assignment) == AssignmentState.ENDED


async def test_project_still_lists_an_unlinked_fleet_that_worked_on_it(job, manager, link_path):
    await manager.put(f"{link_path}/projects", json={"projectIds": []})
    reply = await manager.get("/fleet-links", params={"projectId": str(job.project.id)})
    assert [link["id"] for link in reply.json()["items"]] == [str(job.fleet_link.id)]


@pytest.mark.parametrize(
    ("state", "expected_count"), [(TicketState.APPROVED, 1), (TicketState.INVOICED, 0)]
)
async def test_detail_keeps_an_unlinked_project_while_it_has_unbilled_tickets(
    factory, job, manager, link_path, state, expected_count
):
    await factory.create_ticket(job.assignment, state=state)
    await manager.put(f"{link_path}/projects", json={"projectIds": []})
    detail = (await manager.get(link_path)).json()
    assert (detail["projectIds"], len(detail["projects"])) == ([], expected_count)


async def test_list_counts_each_fleets_trucks_and_loads(factory, job, other_hauler, manager):
    await factory.create_ticket(job.assignment)
    links = (await manager.get("/fleet-links")).json()["items"]
    counts = {
        link["companyName"]: (link["activeTruckCount"], link["todayLoadCount"]) for link in links
    }
    assert counts == {job.fleet.name: (1, 1), other_hauler.fleet.name: (1, 0)}


async def test_detail_shows_only_the_work_for_this_contractor(
    factory, job, manager, link_path, other_assignment
):
    await factory.create_ticket(job.assignment)
    await factory.create_ticket(other_assignment)
    link = (await manager.get(link_path)).json()
    assert [truck["id"] for truck in link["trucks"]] == [str(job.truck.id)]
    assert [shift["driverName"] for shift in link["activeAssignments"]] == [job.driver.name]
    assert link["totals"]["loadCount"] == 1


async def test_other_fleet_cannot_read_a_link(other_hauler, sign_in, link_path):
    assert (await (await sign_in(other_hauler.dispatcher)).get(link_path)).status_code == 403


async def test_superintendent_still_sees_a_fleet_that_left_their_project(job, sign_in, manager):
    path = f"/fleet-links/{job.fleet_link.id}"
    (await manager.post(f"{path}/remove")).raise_for_status()
    assert (await (await sign_in(job.superintendent)).get(path)).status_code == 200
