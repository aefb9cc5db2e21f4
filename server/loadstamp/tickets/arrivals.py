"""A ticket's arrival times as SQL, which are NULL where an office entry gave none.

Such an entry stores the load or dump time in their place, so that billing has a whole interval.
"""

from sqlalchemy import case

from loadstamp.models.tickets import Ticket

KNOWN_LOAD_ARRIVAL = case(
    (~Ticket.is_office_entry | (Ticket.arrived_load_at < Ticket.loaded_at), Ticket.arrived_load_at)
)
KNOWN_DUMP_ARRIVAL = case(
    (~Ticket.is_office_entry | (Ticket.arrived_dump_at < Ticket.dumped_at), Ticket.arrived_dump_at)
)
