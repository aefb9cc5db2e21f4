"""The flags of a ticket. Each carries the values that the app needs to word it as a fact."""

from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import Field, TypeAdapter

from loadstamp.models.tickets import NotDumpedReason
from loadstamp.schemas import FixedDecimal, Schema


class HaulStage(StrEnum):
    LOAD = auto()
    DUMP = auto()


class OffSiteFlag(Schema):
    code: Literal["off_site"] = "off_site"
    stage: HaulStage
    site_name: str
    distance_m: int = Field(description="From the geofence's edge.")
    source: Literal["point", "track"]


class NoLocationFlag(Schema):
    code: Literal["no_location"] = "no_location"
    stage: HaulStage


class NoGpsTrackFlag(Schema):
    code: Literal["no_gps_track"] = "no_gps_track"
    coverage_percent: int


class MockLocationFlag(Schema):
    code: Literal["mock_location"] = "mock_location"


class ClockSkewFlag(Schema):
    code: Literal["clock_skew"] = "clock_skew"
    offset_seconds: int = Field(description="Positive when the phone's clock was ahead.")


class ImplausibleSpeedFlag(Schema):
    code: Literal["implausible_speed"] = "implausible_speed"
    distance_m: int
    haul_seconds: int
    speed_kph: int


ConflictCode = Literal["overlapping_ticket", "duplicate_photo", "duplicate_scale_ticket"]


class ConflictFlag(Schema):
    code: ConflictCode
    other_ticket_number: int | None = Field(
        description="Null when the other ticket belongs to another project or fleet."
    )


class ImplausibleVolumeFlag(Schema):
    code: Literal["implausible_volume"] = "implausible_volume"
    max_cubic_yards: FixedDecimal


class LateCompletionFlag(Schema):
    code: Literal["late_completion"] = "late_completion"


class NotDumpedFlag(Schema):
    code: Literal["not_dumped"] = "not_dumped"
    reason: NotDumpedReason


class OutsideShiftFlag(Schema):
    code: Literal["outside_shift"] = "outside_shift"


class OfficeEntryFlag(Schema):
    code: Literal["office_entry"] = "office_entry"


Flag = Annotated[
    OffSiteFlag
    | NoLocationFlag
    | NoGpsTrackFlag
    | MockLocationFlag
    | ClockSkewFlag
    | ImplausibleSpeedFlag
    | ConflictFlag
    | ImplausibleVolumeFlag
    | LateCompletionFlag
    | NotDumpedFlag
    | OutsideShiftFlag
    | OfficeEntryFlag,
    Field(discriminator="code"),
]

flag_list_adapter = TypeAdapter(list[Flag])


class PassedCheck(StrEnum):
    LOADED_ON_SITE = auto()
    DUMPED_ON_SITE = auto()
    GPS_TRACK = auto()
    DEVICE_CLOCK = auto()
    NO_DUPLICATES = auto()
