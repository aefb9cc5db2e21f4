"""Base model and field types that every feature's schemas share."""

from collections.abc import Iterable
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any, Generic, Self, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from sqlalchemy import Row

ItemT = TypeVar("ItemT")

MIN_YEAR = 1970
MAX_YEAR = 2200
# PostgreSQL text cannot hold NUL.
WITHOUT_NUL = r"^[^\x00]*$"


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def validate_rows(cls, rows: Iterable[Row[*tuple[Any, ...]]]) -> list[Self]:
        """Validate as dicts. By attribute, each camelCase alias first raises inside `Row`."""
        return [cls.model_validate(row._asdict()) for row in rows]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def normalize_email(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}, got {value.year}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def format_decimal(value: Decimal) -> str:
    return f"{value:.2f}"


Email = Annotated[EmailStr, BeforeValidator(normalize_email)]
Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100, pattern=WITHOUT_NUL)
]
Note = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=1000, pattern=WITHOUT_NUL),
]
OptionalNote = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=1000, pattern=WITHOUT_NUL)
]
CalendarDate = Annotated[date, AfterValidator(check_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# Serialized as a string with two places, such as "18.50".
FixedDecimal = Annotated[
    Decimal, PlainSerializer(format_decimal, return_type=str, when_used="json")
]
Quantity = Annotated[FixedDecimal, Field(gt=0, max_digits=8, decimal_places=2)]
