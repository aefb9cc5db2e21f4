from fastapi import APIRouter

from loadstamp.auth.dependencies import CurrentUser
from loadstamp.dependencies import Database
from loadstamp.users import service
from loadstamp.users.schemas import UserOut

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(db: Database, user: CurrentUser) -> UserOut:
    return await service.describe_user(db, user)
