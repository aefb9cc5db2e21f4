from sqlalchemy import false

from loadstamp.authorization import is_dispatcher_of, is_reviewer_of
from loadstamp.clock import get_now
from loadstamp.health import Health


async def publish_to_watchers(context, job):
    audience = is_reviewer_of(job.project.id) | is_dispatcher_of([job.fleet.id])
    await context.publisher.publish_event("probe", Health(), audience, project_id=job.project.id)


async def test_watcher_in_the_project_room_receives_the_event(context, job, connect_socket):
    manager_socket = await connect_socket(job.manager, job.project)
    await publish_to_watchers(context, job)
    assert await manager_socket.wait_for_event("probe") == {"status": "ok"}


async def test_other_fleet_receives_nothing(context, job, other_hauler, connect_socket):
    other_fleet_socket = await connect_socket(other_hauler.dispatcher, job.project)
    await publish_to_watchers(context, job)
    assert await other_fleet_socket.collect_events() == []


async def test_removed_user_receives_nothing_on_open_socket(context, factory, job, connect_socket):
    removed_socket = await connect_socket(job.superintendent, job.project)
    await factory.update_row(job.superintendent, removed_at=get_now())
    await publish_to_watchers(context, job)
    assert await removed_socket.collect_events() == []


async def test_empty_audience_reaches_no_socket(context, job, connect_socket):
    manager_socket = await connect_socket(job.manager, job.project)
    await context.publisher.publish_event("probe", Health(), false())
    assert await manager_socket.collect_events() == []
