from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from loadstamp.auth.dependencies import CurrentUser, Reviewer
from loadstamp.broadcasts.queries import (
    count_audience,
    fetch_broadcast,
    fetch_broadcast_page,
    fetch_recipients,
)
from loadstamp.broadcasts.schemas import (
    BroadcastAudienceOut,
    BroadcastCreate,
    BroadcastOut,
    BroadcastReadsCreate,
    BroadcastRecipientOut,
)
from loadstamp.broadcasts.service import mark_read, send_broadcast
from loadstamp.dependencies import Context, Database
from loadstamp.pagination import Paging
from loadstamp.schemas import Page

router = APIRouter(tags=["broadcasts"])


@router.post("/broadcasts", status_code=201)
async def create_broadcast(
    context: Context, db: Database, user: Reviewer, body: BroadcastCreate
) -> BroadcastOut:
    await send_broadcast(context, db, user, body)
    return await fetch_broadcast(db, user, body.id)


@router.get("/broadcasts")
async def list_broadcasts(
    db: Database,
    user: CurrentUser,
    page: Paging,
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None,
) -> Page[BroadcastOut]:
    """List what was sent on a reviewer's projects, or what a driver received, newest first."""
    return await fetch_broadcast_page(db, user, project_id, page)


@router.post("/broadcasts/read", status_code=204)
async def mark_broadcasts_read(
    context: Context, db: Database, user: CurrentUser, body: BroadcastReadsCreate
) -> None:
    await mark_read(context, db, user, body.broadcast_ids)


@router.get("/broadcasts/{broadcast_id}/recipients")
async def list_broadcast_recipients(
    db: Database, user: Reviewer, broadcast_id: UUID
) -> Page[BroadcastRecipientOut]:
    return Page(items=await fetch_recipients(db, user, broadcast_id))


@router.get("/projects/{project_id}/broadcast-audience")
async def get_broadcast_audience(
    db: Database, user: Reviewer, project_id: UUID
) -> BroadcastAudienceOut:
    """Count the drivers whom a broadcast would reach now."""
    return BroadcastAudienceOut(recipient_count=await count_audience(db, user, project_id))
