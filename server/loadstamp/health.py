from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from loadstamp.dependencies import Database
from loadstamp.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(db: Database) -> Health:
    await db.execute(select(1))
    return Health()
