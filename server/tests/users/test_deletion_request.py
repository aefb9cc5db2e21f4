from loadstamp.clock import get_now
from loadstamp.models.accounts import Role, User
from loadstamp.models.dispatch import Assignment
from tests.responses import get_refusal

PATH = "/me/deletion-request"


async def test_every_session_ends_at_once(job, sign_in):
    phone, tablet = await sign_in(job.driver), await sign_in(job.driver)

    await phone.post(PATH)

    assert [(await client.get("/me")).status_code for client in (phone, tablet)] == [401, 401]


async def test_sign_in_is_refused(job, sign_in, visitor):
    await (await sign_in(job.driver)).post(PATH)

    assert get_refusal(await visitor.sign_in(job.driver.email)) == (403, "account_deleted")


async def test_the_drivers_shift_ends(job, sign_in, factory):
    await (await sign_in(job.driver)).post(PATH)

    assert (await factory.get_row(Assignment, job.assignment.id)).state == "ended"


async def test_the_only_manager_may_leave_without_a_successor(job, sign_in):
    assert (await (await sign_in(job.manager)).post(PATH)).status_code == 204


async def test_the_successor_takes_the_role(job, sign_in, factory):
    await (await sign_in(job.dispatcher)).post(PATH, json={"successorId": str(job.driver.id)})

    assert (await factory.get_row(User, job.driver.id)).role == Role.DISPATCHER


async def test_a_successor_from_another_company_changes_nothing(job, sign_in):
    manager = await sign_in(job.manager)

    response = await manager.post(PATH, json={"successorId": str(job.driver.id)})

    assert get_refusal(response) == (409, "successor_unavailable")
    assert (await manager.get("/me")).status_code == 200


async def test_a_driver_cannot_name_a_successor(job, sign_in):
    driver = await sign_in(job.driver)

    response = await driver.post(PATH, json={"successorId": str(job.dispatcher.id)})

    assert response.status_code == 403


async def test_former_memberships_are_flagged_too(job, other_hauler, sign_in, factory):
    former = await factory.create_user(
        other_hauler.fleet, Role.DRIVER, email=job.driver.email, removed_at=get_now()
    )

    await (await sign_in(job.driver)).post(PATH)

    assert (await factory.get_row(User, former.id)).deletion_requested_at is not None


async def test_a_removed_member_requests_deletion_with_a_sign_up_token(job, visitor, factory):
    await factory.update_row(job.driver, removed_at=get_now())
    reply = (await visitor.sign_in(job.driver.email)).json()

    await visitor.post_with_token("/auth/deletion-request", reply["token"])

    assert reply["isFormerMember"] is True
    assert get_refusal(await visitor.sign_in(job.driver.email)) == (403, "account_deleted")
