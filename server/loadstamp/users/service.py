from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.models.accounts import Company, User
from loadstamp.users.schemas import CompanyOut, UserOut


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
    )
