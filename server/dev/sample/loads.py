"""A ticket with its evidence, before it is numbered, signed and stored."""

from dataclasses import dataclass, field

from dev.sample.timetable import ACCURACY_M, Cycle
from loadstamp.models.dispatch import Assignment, Shift
from loadstamp.models.tickets import Ticket, TicketState, generate_token
from loadstamp.tickets.tracks import TrackPoint


@dataclass(eq=False)
class Load:
    cycle: Cycle
    ticket: Ticket
    track: list[TrackPoint]
    shift: Shift
    # The part of the shift before a pause, if the driver paused it.
    earlier_shifts: list[Shift] = field(default_factory=list)
    photo: bytes | None = None


def build_load(cycle: Cycle, assignment: Assignment, shift: Shift) -> Load:
    crew = cycle.hauler.crew
    load_point, dump_point = map(cycle.get_position, (cycle.loaded_at, cycle.dumped_at))
    ticket = Ticket(
        id=cycle.ticket_id,
        created_at=cycle.loaded_at,
        project_id=assignment.project_id,
        assignment_id=assignment.id,
        fleet_company_id=assignment.fleet_company_id,
        truck_id=assignment.truck_id,
        driver_id=assignment.driver_id,
        load_site_id=crew.load_site.id,
        dump_site_id=crew.dump_site.id,
        work_date=assignment.date,
        state=TicketState.SUBMITTED,
        truck_number=cycle.hauler.truck_number,
        load_site_name=crew.load_site.name,
        dump_site_name=crew.dump_site.name,
        material=crew.material,
        quantity=cycle.quantity,
        unit=crew.unit,
        scale_ticket_number=cycle.scale_ticket_number,
        arrived_load_at=cycle.arrived_load_at,
        loaded_at=cycle.loaded_at,
        arrived_dump_at=cycle.arrived_dump_at,
        dumped_at=cycle.dumped_at,
        dump_received_at=cycle.dumped_at,
        load_clock_offset_s=0.0,
        dump_clock_offset_s=0.0,
        load_lat=load_point.lat,
        load_lng=load_point.lng,
        dump_lat=dump_point.lat,
        dump_lng=dump_point.lng,
        load_accuracy_m=ACCURACY_M,
        dump_accuracy_m=ACCURACY_M,
        location_salt=generate_token(),
    )
    positions = cycle.list_positions(cycle.arrived_load_at, cycle.dumped_at)
    track = [TrackPoint(at.timestamp(), *point, ACCURACY_M, False) for at, point in positions]
    return Load(cycle, ticket, track, shift)
