import pytest
from sqlalchemy import select

from loadstamp.models.accounts import Role
from loadstamp.models.fleets import FleetLink, FleetLinkStatus
from tests.responses import get_refusal
from tests.sign_in import NEW_EMAIL


@pytest.fixture
def invite_fleet(sign_in):
    async def invite_fleet(manager, project, email):
        body = {"companyName": "Lopez", "dispatcherEmail": email, "projectIds": [str(project.id)]}
        return (await (await sign_in(manager)).post("/fleet-links", json=body)).json()

    return invite_fleet


@pytest.fixture
async def other_job(factory):
    return await factory.create_job()


def redeem_invite(client, invite):
    return client.post("/invites/redeem", json={"inviteCode": invite["inviteCode"]})


async def get_project_ids(client):
    return {project["id"] for project in (await client.get("/projects")).json()["items"]}


async def test_a_new_dispatcher_creates_the_fleet(job, invite_fleet, visitor, factory):
    link = await invite_fleet(job.manager, job.project, NEW_EMAIL)

    user = (await visitor.sign_up(inviteCode=link["inviteCode"])).json()["user"]

    stored_link = await factory.get_row(FleetLink, link["id"])
    assert (user["role"], user["company"]["name"]) == ("dispatcher", "Lopez")
    assert (stored_link.status, str(stored_link.fleet_company_id)) == ("active", user["companyId"])


async def test_managers_hear_that_the_fleet_joined(job, invite_fleet, visitor, context):
    link = await invite_fleet(job.manager, job.project, NEW_EMAIL)

    await visitor.sign_up(inviteCode=link["inviteCode"])

    [push] = context.push.sent_pushes
    assert (list(push.user_ids), push.title) == ([job.manager.id], "Lopez accepted your invite")


async def test_a_fleet_joins_a_further_contractor(job, other_job, invite_fleet, dispatcher):
    link = await invite_fleet(other_job.manager, other_job.project, job.dispatcher.email)

    await redeem_invite(dispatcher, link)

    assert await get_project_ids(dispatcher) == {str(job.project.id), str(other_job.project.id)}


async def test_a_dispatcher_sees_the_invites_sent_to_the_fleets_members(
    job, other_job, invite_fleet, dispatcher, factory
):
    colleague = await factory.create_user(job.fleet, Role.DISPATCHER)
    link = await invite_fleet(other_job.manager, other_job.project, colleague.email)
    await invite_fleet(other_job.manager, other_job.project, NEW_EMAIL)

    invites = (await dispatcher.get("/invites/received")).json()["items"]

    assert [invite["inviteCode"] for invite in invites] == [link["inviteCode"]]


@pytest.mark.parametrize("action", ["preview", "redeem"])
async def test_another_fleets_invite_is_refused(other_job, invite_fleet, dispatcher, action):
    link = await invite_fleet(other_job.manager, other_job.project, NEW_EMAIL)

    response = await dispatcher.post(f"/invites/{action}", json={"inviteCode": link["inviteCode"]})

    assert get_refusal(response) == (403, "invite_email_mismatch")


async def test_a_member_invite_does_not_link_a_fleet(job, dispatcher, sign_in):
    body = {"email": job.dispatcher.email, "role": "manager"}
    invite = (await (await sign_in(job.manager)).post("/invites", json=body)).json()

    assert get_refusal(await redeem_invite(dispatcher, invite)) == (409, "invite_not_for_fleet")


async def test_a_second_invite_adds_its_projects_to_the_link(
    job, invite_fleet, dispatcher, factory
):
    project = await factory.create_project(job.contractor)

    await redeem_invite(dispatcher, await invite_fleet(job.manager, project, job.dispatcher.email))

    assert await get_project_ids(dispatcher) == {str(job.project.id), str(project.id)}
    assert await factory.list_rows(select(FleetLink.id)) == [job.fleet_link.id]


async def test_a_removed_fleet_returns_to_the_invited_projects_only(
    job, invite_fleet, dispatcher, factory
):
    await factory.update_row(job.fleet_link, status=FleetLinkStatus.REMOVED)
    project = await factory.create_project(job.contractor)

    await redeem_invite(dispatcher, await invite_fleet(job.manager, project, job.dispatcher.email))

    assert await get_project_ids(dispatcher) == {str(project.id)}


async def test_a_contractor_cannot_invite_someone_into_an_existing_fleet(
    job, sign_in, visitor, factory
):
    await factory.update_row(job.fleet_link, status=FleetLinkStatus.REMOVED)
    manager = await sign_in(job.manager)
    path = f"/fleet-links/{job.fleet_link.id}/invite"
    link = (await manager.post(path, json={"dispatcherEmail": NEW_EMAIL})).json()

    user = (await visitor.sign_up(inviteCode=link["inviteCode"])).json()["user"]

    earlier_link = await factory.get_row(FleetLink, job.fleet_link.id)
    assert user["companyId"] != str(job.fleet.id)
    assert (earlier_link.status, earlier_link.fleet_company_id) == ("removed", job.fleet.id)


async def test_revoking_a_fleet_invite_removes_its_link(job, invite_fleet, sign_in, factory):
    link = await invite_fleet(job.manager, job.project, NEW_EMAIL)

    await (await sign_in(job.manager)).post(f"/invites/{link['invite']['id']}/revoke")

    assert (await factory.get_row(FleetLink, link["id"])).status == "removed"
