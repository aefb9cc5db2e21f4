from uuid import UUID

from loadstamp.schemas import FixedDecimal, Schema


class HaulTotalsOut(Schema):
    load_count: int
    tons: FixedDecimal
    cubic_yards: FixedDecimal


class HaulFiguresOut(HaulTotalsOut):
    """A figure is null when no ticket provides it."""

    average_wait_seconds: float | None
    average_haul_seconds: float | None
    average_dump_seconds: float | None
    average_return_seconds: float | None
    average_cycle_seconds: float | None
    efficiency_percent: float | None
    loads_per_truck_hour: float | None
    total_wait_seconds: float | None


class FleetFiguresOut(HaulFiguresOut):
    fleet_company_id: UUID
    fleet_name: str


class TruckFiguresOut(FleetFiguresOut):
    truck_id: UUID
    truck_number: str


class MaterialTotalsOut(HaulTotalsOut):
    material: str


class HourWaitOut(Schema):
    # The hour of arrival at the load site, in project time.
    hour: int
    load_count: int
    average_wait_seconds: float
    total_wait_seconds: float


class ReportOut(Schema):
    overall: HaulFiguresOut
    # Every ticket of the range, including the open and undumped ones that the figures omit.
    ticket_count: int
    fleets: list[FleetFiguresOut]
    trucks: list[TruckFiguresOut]
    materials: list[MaterialTotalsOut]
    hours: list[HourWaitOut]
