from uuid import UUID

from fastapi import APIRouter

from loadstamp.auth.dependencies import Administrator, CurrentUser, OfficeUser
from loadstamp.authorization import select_colleagues
from loadstamp.dependencies import Context, Database
from loadstamp.models.accounts import User
from loadstamp.pagination import Paging, fetch_page
from loadstamp.schemas import Page
from loadstamp.users import offboarding, service
from loadstamp.users.invite_router import router as invite_router
from loadstamp.users.schemas import DeletionRequestCreate, MemberOut, UserOut, UserUpdate

router = APIRouter(tags=["users"])
router.include_router(invite_router)


@router.get("/me")
async def get_me(db: Database, user: CurrentUser) -> UserOut:
    return await service.describe_user(db, user)


@router.patch("/me")
async def update_me(db: Database, user: CurrentUser, body: UserUpdate) -> UserOut:
    await service.update_profile(db, user, body)
    return await service.describe_user(db, user)


@router.post("/me/deletion-request", status_code=204)
async def request_deletion(
    context: Context, db: Database, user: CurrentUser, body: DeletionRequestCreate | None = None
) -> None:
    await offboarding.request_deletion(context, db, user, body.successor_id if body else None)


@router.get("/users")
async def list_members(db: Database, user: OfficeUser, page: Paging) -> Page[MemberOut]:
    rows, next_cursor = await fetch_page(
        db, select_colleagues(user), page, [User.name, User.id], descending=False
    )
    return Page(items=[MemberOut.model_validate(row[0]) for row in rows], next_cursor=next_cursor)


@router.post("/users/{user_id}/remove", status_code=204)
async def remove_member(context: Context, db: Database, user: Administrator, user_id: UUID) -> None:
    await offboarding.remove_member(context, db, user, user_id)
