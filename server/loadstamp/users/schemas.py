from uuid import UUID

from loadstamp.models.accounts import CompanyKind, Locale, Role
from loadstamp.schemas import Schema


class CompanyOut(Schema):
    id: UUID
    name: str
    kind: CompanyKind


class UserOut(Schema):
    id: UUID
    company_id: UUID
    company: CompanyOut
    name: str
    email: str
    role: Role
    locale: Locale
