from datetime import timedelta

import pytest

from loadstamp.clock import get_now


@pytest.fixture
def find_views(dispatcher):
    """Return a function that lists which of the dispatcher's tabs show a request."""

    async def find_views(request):
        views = []
        for view in ("incoming", "scheduled", "past"):
            page = (await dispatcher.get("/truck-requests", params={"view": view})).json()
            if str(request.id) in [item["id"] for item in page["items"]]:
                views.append(view)
        return views

    return find_views


async def test_unanswered_request_is_incoming(create_request, find_views):
    assert await find_views(await create_request()) == ["incoming"]


async def test_partly_filled_request_is_incoming_and_scheduled(create_request, assign, find_views):
    request = await create_request()
    await assign(request)
    assert await find_views(request) == ["incoming", "scheduled"]


async def test_filled_request_is_scheduled(create_request, assign, find_views):
    request = await create_request(quantity=1)
    await assign(request)
    assert await find_views(request) == ["scheduled"]


async def test_declined_request_is_past(dispatcher, create_request, find_views):
    request = await create_request()
    await dispatcher.post(f"/truck-requests/{request.id}/decline", json={"reason": "Booked"})
    assert await find_views(request) == ["past"]


async def test_request_whose_date_has_passed_is_past(job, create_request, find_views):
    request = await create_request(
        date=job.request.date - timedelta(days=1), created_at=get_now() - timedelta(days=3)
    )
    assert await find_views(request) == ["past"]


async def test_request_for_finished_work_is_incoming(job, create_request, find_views):
    request = await create_request(date=job.request.date - timedelta(days=2))
    assert await find_views(request) == ["incoming"]


async def test_night_shift_stays_scheduled_while_active(factory, job, find_views):
    await factory.update_row(
        job.request,
        date=job.request.date - timedelta(days=1),
        created_at=get_now() - timedelta(days=3),
    )
    assert await find_views(job.request) == ["scheduled"]


async def test_counts_cover_only_the_fleets_requests(other_hauler, dispatcher, create_request):
    await create_request()
    counts = (await dispatcher.get("/truck-requests/counts")).json()
    assert counts == {"incoming": 2, "scheduled": 1, "upcoming": 2}


async def test_upcoming_requests_page_from_the_soonest(job, manager, create_request):
    later = await create_request(date=job.request.date + timedelta(days=1))
    params = {"projectId": str(job.project.id), "view": "upcoming", "limit": 1}
    first = (await manager.get("/truck-requests", params=params)).json()
    params["cursor"] = first["nextCursor"]
    second = (await manager.get("/truck-requests", params=params)).json()
    ids = [item["id"] for item in first["items"] + second["items"]]
    assert (ids, second["nextCursor"]) == ([str(job.request.id), str(later.id)], None)


async def test_superintendent_cannot_list_another_project(factory, job, sign_in):
    project = await factory.create_project(job.contractor)
    superintendent = await sign_in(job.superintendent)
    reply = await superintendent.get("/truck-requests", params={"projectId": str(project.id)})
    assert reply.status_code == 403
