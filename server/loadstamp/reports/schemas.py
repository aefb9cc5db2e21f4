from uuid import UUID

from loadstamp.load_totals import LoadTotalsOut
from loadstamp.schemas import Schema


class HaulFiguresOut(LoadTotalsOut):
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


class MaterialTotalsOut(LoadTotalsOut):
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
