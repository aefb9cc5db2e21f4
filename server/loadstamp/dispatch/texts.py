"""The text of dispatch notifications, in each locale."""

from enum import Enum, auto

from babel.dates import format_skeleton, format_time

from loadstamp.formatting import get_regional_locale
from loadstamp.models.accounts import Locale
from loadstamp.models.dispatch import TruckRequest
from loadstamp.models.fleets import TruckType
from loadstamp.notifications.sending import NotificationText


class DispatchMessage(Enum):
    REQUEST_CREATED = auto()
    REQUEST_CANCELLED = auto()
    REQUEST_DECLINED = auto()
    ASSIGNMENT_CREATED = auto()
    ASSIGNMENT_CHANGED = auto()
    ASSIGNMENT_WITHDRAWN = auto()


TITLES = {
    Locale.EN: {
        DispatchMessage.REQUEST_CREATED: "New request: {trucks}",
        DispatchMessage.REQUEST_CANCELLED: "Request cancelled: {trucks}",
        DispatchMessage.REQUEST_DECLINED: "{name} declined {trucks}",
        DispatchMessage.ASSIGNMENT_CREATED: "New assignment: truck {name}",
        DispatchMessage.ASSIGNMENT_CHANGED: "Your truck is now {name}",
        DispatchMessage.ASSIGNMENT_WITHDRAWN: "Assignment cancelled",
    },
    Locale.ES: {
        DispatchMessage.REQUEST_CREATED: "Nuevo pedido: {trucks}",
        DispatchMessage.REQUEST_CANCELLED: "Pedido cancelado: {trucks}",
        DispatchMessage.REQUEST_DECLINED: "{name} rechazó el pedido de {trucks}",
        DispatchMessage.ASSIGNMENT_CREATED: "Nueva asignación: camión {name}",
        DispatchMessage.ASSIGNMENT_CHANGED: "Tu camión ahora es el {name}",
        DispatchMessage.ASSIGNMENT_WITHDRAWN: "Asignación cancelada",
    },
}

# Each value is the singular and the plural.
TRUCK_TYPE_NAMES = {
    Locale.EN: {
        TruckType.TANDEM: ("tandem", "tandems"),
        TruckType.TRIAXLE: ("triaxle", "triaxles"),
        TruckType.SEMI_END: ("end dump", "end dumps"),
        TruckType.SIDE_DUMP: ("side dump", "side dumps"),
    },
    Locale.ES: {
        TruckType.TANDEM: ("tándem", "tándems"),
        TruckType.TRIAXLE: ("de tres ejes", "de tres ejes"),
        TruckType.SEMI_END: ("de volteo trasero", "de volteo trasero"),
        TruckType.SIDE_DUMP: ("de volteo lateral", "de volteo lateral"),
    },
}


def compose_request_text(
    message: DispatchMessage,
    request: TruckRequest,
    project_name: str,
    locale: Locale,
    *,
    name: str = "",
    reason: str = "",
) -> NotificationText:
    """`name` is the fleet name or truck number in the title; `reason` ends the body."""
    singular, plural = TRUCK_TYPE_NAMES[locale][request.truck_type]
    trucks = f"{request.quantity} {singular if request.quantity == 1 else plural}"
    day = format_skeleton("MMMEd", request.date, locale=get_regional_locale(locale))
    time = format_time(request.start_time, "short", locale=get_regional_locale(locale))
    return NotificationText(
        title=TITLES[locale][message].format(trucks=trucks, name=name),
        body=f"{project_name} · {day}, {time}\n{reason}".strip(),
    )
