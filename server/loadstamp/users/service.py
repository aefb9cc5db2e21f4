from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.models.accounts import Company, Role, User
from loadstamp.models.dispatch import Assignment
from loadstamp.users.schemas import CompanyOut, UserOut, UserUpdate


async def lock_company(db: AsyncSession, company_id: UUID) -> None:
    """Serialize changes to the members and invites of a company."""
    await db.execute(
        select(Company.id).where(Company.id == company_id).with_for_update(key_share=True)
    )


async def check_can_drive(db: AsyncSession, user: User) -> bool:
    if user.role != Role.DISPATCHER:
        return user.role == Role.DRIVER
    return bool(await db.scalar(select(exists().where(Assignment.driver_id == user.id))))


async def describe_user(db: AsyncSession, user: User) -> UserOut:
    company = await db.get_one(Company, user.company_id)
    return UserOut(
        id=user.id,
        company_id=company.id,
        company=CompanyOut.model_validate(company),
        name=user.name,
        email=user.email,
        role=user.role,
        locale=user.locale,
        can_drive=await check_can_drive(db, user),
    )


async def update_profile(db: AsyncSession, user: User, body: UserUpdate) -> None:
    user.name = body.name or user.name
    user.locale = body.locale or user.locale
    await db.commit()
