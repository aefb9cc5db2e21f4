"""Builds a well-formed request for any operation, about the records of a `World`."""

from datetime import timedelta
from uuid import uuid4

from loadstamp.app import create_api
from loadstamp.clock import get_now
from tests.access.world import create_photo_files

OPENAPI = create_api().openapi()
OPERATIONS = {
    operation["operationId"]: {"method": method, "path": path, **operation}
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
# Fields that the schema leaves optional, but that the operation needs.
EXTRA_FIELDS = {
    "sign_up": {"companyName": "Example Civil"},
    "set_billable_tons": {"tons": 18},
    "correct_ticket": {"material": "Select fill"},
}


def get_field_values(world):
    """Return a valid value for every required body field and query parameter, by name."""
    ids, today = world.ids, world.today
    before, after = ((get_now() - timedelta(minutes=count)).isoformat() for count in (20, 10))
    site = {"lat": 41.8, "lng": -88, "radiusM": 150}
    pairing = {"truckId": ids["truck_id"], "driverId": ids["driver_id"]}
    return {
        **world.invoice_scope,
        **pairing,
        **dict.fromkeys(["date", "startDate", "endDate", "workDate"], today),
        **dict.fromkeys(["at", "startedAt", "arrivedLoadAt", "loadedAt"], before),
        **dict.fromkeys(["endedAt", "arrivedDumpAt", "dumpedAt", "closedAt"], after),
        **dict.fromkeys(["email", "dispatcherEmail"], f"{uuid4()}@example.com"),
        **dict.fromkeys(["name", "companyName", "jobNumber", "material", "note", "text"], "Text"),
        **dict.fromkeys(["number", "plate", "deviceToken"], "901"),
        **dict.fromkeys(["quantity", "capacityTons", "minutes", "amountCents"], 10),
        **dict.fromkeys(["type", "truckType"], "triaxle"),
        **dict.fromkeys(["ticketIds", "expectedTicketIds"], (ids["ticket_id"],)),
        "id": str(uuid4()),
        "assignmentId": ids["assignment_id"],
        "assignments": [pairing],
        "basis": "per_load",
        "broadcastIds": [ids["broadcast_id"]],
        "code": "000000",
        "dumpSiteId": ids["dump_site_id"],
        "expectedTotalCents": 12_000,
        "fleetIds": [ids["fleet_id"]],
        "inviteCode": "ABCD2345",
        "loadSiteId": ids["load_site_id"],
        "notificationIds": [str(uuid4())],
        "pings": [{"recordedAt": after, "lat": 41.8, "lng": -88}],
        "projectIds": [ids["project_id"]],
        "reason": "rejected",
        "requestId": ids["request_id"],
        "role": "superintendent",
        "sites": [{**site, "name": name, "type": name} for name in ("load", "dump")],
        "source": "manual",
        "startTime": "06:30",
        "status": "on_site",
        "timeZone": "America/Chicago",
        "unit": "t",
    }


def get_required_body_fields(json_content):
    schema = json_content["schema"].get("anyOf", [json_content["schema"]])[0]
    return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]].get("required", [])


def build_request(operation_id, world):
    """Return the keyword arguments of `AsyncClient.request`."""
    operation, values = OPERATIONS[operation_id], get_field_values(world)
    request = {
        "method": operation["method"],
        "url": operation["path"].format(**world.ids),
        "params": {
            parameter["name"]: values[parameter["name"]]
            for parameter in operation.get("parameters", [])
            if parameter["in"] == "query" and parameter.get("required")
        },
    }
    content = operation.get("requestBody", {}).get("content", {})
    if "multipart/form-data" in content:
        request["files"] = create_photo_files()
    elif content:
        fields = get_required_body_fields(content["application/json"])
        request["json"] = {name: values[name] for name in fields} | EXTRA_FIELDS.get(
            operation_id, {}
        )
    return request
