from tests.responses import get_refusal
from tests.sign_in import travel_forward


async def test_sign_out_revokes_only_its_own_session(job, sign_in):
    phone, tablet = await sign_in(job.manager), await sign_in(job.manager)

    await phone.post("/auth/sign-out")

    assert get_refusal(await phone.get("/me")) == (401, "unauthenticated")
    assert (await tablet.get("/me")).status_code == 200


async def test_a_session_expires_after_ninety_days_without_use(job, sign_in):
    manager = await sign_in(job.manager)

    with travel_forward(days=91):
        assert (await manager.get("/me")).status_code == 401


async def test_use_extends_a_session(job, sign_in):
    manager = await sign_in(job.manager)
    with travel_forward(days=60):
        await manager.get("/me")

    with travel_forward(days=120):
        assert (await manager.get("/me")).status_code == 200
