from fastapi import APIRouter

from loadstamp.auth.dependencies import CurrentUser
from loadstamp.authorization import require_role
from loadstamp.dependencies import Database
from loadstamp.driver.schemas import DriverWorkOut
from loadstamp.driver.service import get_work
from loadstamp.models.accounts import Role

router = APIRouter(tags=["driver"])


@router.get("/driver/work")
async def get_driver_work(db: Database, user: CurrentUser) -> DriverWorkOut:
    """Return the caller's own assignments, running shift and latest tickets."""
    require_role(user, Role.DRIVER, Role.DISPATCHER)
    return await get_work(db, user)
