from fastapi import APIRouter, Request

from loadstamp.auth import service
from loadstamp.auth.codes import CODE_LIFETIME
from loadstamp.auth.dependencies import SessionId, VerifiedEmail
from loadstamp.auth.schemas import (
    CodeRequest,
    CodeRequestOut,
    CodeVerification,
    SessionOut,
    SignUpRequest,
    VerificationOut,
)
from loadstamp.auth.sessions import revoke_sessions
from loadstamp.dependencies import Context, Database
from loadstamp.models.accounts import AuthSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code")
async def request_code(
    context: Context, db: Database, request: Request, body: CodeRequest
) -> CodeRequestOut:
    await service.send_code(context, db, body, request.client.host if request.client else "")
    return CodeRequestOut(expires_in_s=CODE_LIFETIME.seconds)


@router.post("/verify")
async def verify_code(context: Context, db: Database, body: CodeVerification) -> VerificationOut:
    return await service.verify_code(db, context.settings, body)


@router.post("/sign-up", status_code=201)
async def sign_up(
    context: Context, db: Database, email: VerifiedEmail, body: SignUpRequest
) -> SessionOut:
    return await service.sign_up(context, db, email, body)


@router.post("/sign-out", status_code=204)
async def sign_out(db: Database, session_id: SessionId) -> None:
    await revoke_sessions(db, AuthSession.id == session_id)
    await db.commit()


@router.post("/deletion-request", status_code=204)
async def request_former_member_deletion(
    context: Context, db: Database, email: VerifiedEmail
) -> None:
    """For someone who was removed from a company, and so has only a sign-up token."""
    await service.request_former_member_deletion(db, context.settings, email)
