"""The requests of a driver's phone."""

from datetime import timedelta

from loadstamp.clock import get_now


def get_past_time(**duration):
    return get_now() - timedelta(**duration)


def build_ping(recorded_at=None, lat=41.81, lng=-88.0):
    return {"recordedAt": (recorded_at or get_now()).isoformat(), "lat": lat, "lng": lng}


def build_upload(assignment, *pings, **fields):
    return {"assignmentId": str(assignment.id), "pings": list(pings), **fields}


async def post_pings(client, assignment, *pings, **fields):
    return await client.post("/pings", json=build_upload(assignment, *pings, **fields))


async def post_status(client, assignment, status, at=None, **fields):
    body = {
        "assignmentId": str(assignment.id),
        "status": status,
        "at": (at or get_now()).isoformat(),
        "source": "geofence",
    }
    return await client.post("/status-events", json=body | fields)


async def post_start(client, assignment, started_at):
    body = {"startedAt": started_at.isoformat()}
    return await client.post(f"/assignments/{assignment.id}/start", json=body)


async def post_end(client, assignment, ended_at):
    body = {"endedAt": ended_at.isoformat()}
    return await client.post(f"/assignments/{assignment.id}/end", json=body)
