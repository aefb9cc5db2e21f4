import re
from math import ceil
from uuid import UUID

from fastapi import APIRouter

from dev.mailer import LoggingMailer
from dev.sample.catalog import SIMULATED_HAULERS, TEST_HAULER, TIME_ZONE
from dev.sample.requests import derive_assignment_id
from dev.sample.seed import seed_database
from dev.streets import Point, Route, find_street_path
from loadstamp.auth.schemas import SessionOut
from loadstamp.auth.service import find_current_user, list_memberships
from loadstamp.auth.sessions import create_session_token
from loadstamp.auth.tokens import compute_keyed_hash
from loadstamp.clock import get_today
from loadstamp.dependencies import Context, Database
from loadstamp.errors import NotFoundError
from loadstamp.schemas import Email, Latitude, Longitude, Schema
from loadstamp.users.service import describe_user

SIGN_IN_CODE_PATTERN = re.compile(r"\b\d{6}\b")
# One step a second stays under the speed at which a ticket is flagged.
ROUTE_STEP_M = 33
MAX_ROUTE_STEP_COUNT = 3600


class DevSessionCreate(Schema):
    email: Email


class WorkdayCreate(Schema):
    truck_number: str


class WorkdayOut(Schema):
    assignment_id: UUID


class Position(Schema):
    lat: Latitude
    lng: Longitude


class RouteCreate(Schema):
    start: Position
    end: Position


def create_dev_router(mailer: LoggingMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/sign-in-code")
    async def get_sign_in_code(email: str) -> dict[str, str]:
        for mail in reversed(mailer.sent_mails):
            match = SIGN_IN_CODE_PATTERN.search(mail.subject)
            if match and mail.recipient == email.strip().lower():
                return {"code": match.group()}
        raise NotFoundError("not_found", f"No sign-in code was mailed to {email}.")

    @router.post("/sessions")
    async def create_dev_session(
        context: Context, db: Database, body: DevSessionCreate
    ) -> SessionOut:
        """Sign a user in without a code."""
        auth_id = compute_keyed_hash(context.settings, body.email)
        user = find_current_user(await list_memberships(db, auth_id))
        if user is None:
            raise NotFoundError("not_found", f"No user has the email {body.email}.")
        token = await create_session_token(db, context.settings, user)
        await db.commit()
        return SessionOut(token=token, user=await describe_user(db, user))

    @router.post("/workdays")
    async def create_workday(context: Context, body: WorkdayCreate) -> WorkdayOut:
        """Give a simulated truck and the test driver today's work, if the date has changed."""
        for hauler in SIMULATED_HAULERS:
            if hauler.truck_number == body.truck_number:
                await seed_database(context, [hauler, TEST_HAULER])
                return WorkdayOut(assignment_id=derive_assignment_id(hauler, get_today(TIME_ZONE)))
        raise NotFoundError("not_found", f"Truck {body.truck_number} is not simulated.")

    @router.post("/routes")
    async def create_route(body: RouteCreate) -> list[Position]:
        """Return a position for each second of a drive."""
        start, end = Point(body.start.lat, body.start.lng), Point(body.end.lat, body.end.lng)
        route = Route([start, *find_street_path(start, end), end])
        step_count = min(ceil(route.length_m / ROUTE_STEP_M), MAX_ROUTE_STEP_COUNT) + 1
        points = (route.get_point(step / step_count) for step in range(step_count + 1))
        return [Position.model_validate(point) for point in points]

    return router
