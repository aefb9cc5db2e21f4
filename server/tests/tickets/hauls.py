"""Files tickets through the API as a driver's phone does."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image
from sqlalchemy.dialects.postgresql import insert

from loadstamp.clock import get_now
from loadstamp.models.tracking import Ping

LOAD_LAT, DUMP_LAT, LNG = 41.8, 41.85, -88.0
METERS_PER_DEGREE = 111_195


def create_image(color="orange", size=(40, 20), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **options)
    return output.getvalue()


def get_flag_codes(ticket):
    return [flag["code"] for flag in ticket["flags"]]


def get_actions(detail):
    return [event["action"] for event in detail["history"]]


def get_body(response):
    assert response.is_success, response.text
    return response.json()


class Phone:
    """A haul takes 10 min of waiting, 20 of driving and 5 of dumping.

    `minute` is the load's time, counted from 100 minutes before the phone was created.
    """

    def __init__(self, context, client, assignment):
        self.context = context
        self.client = client
        self.assignment = assignment
        self.origin = get_now().replace(microsecond=0) - timedelta(minutes=100)

    def get_time(self, minute):
        return self.origin + timedelta(minutes=minute)

    def format_time(self, minute):
        return self.get_time(minute).isoformat().replace("+00:00", "Z")

    def build_load(self, minute=0, **values):
        return {
            "id": str(uuid4()),
            "assignmentId": str(self.assignment.id),
            "material": "Crushed stone",
            "quantity": 18,
            "unit": "t",
            "arrivedLoadAt": self.format_time(minute - 10),
            "loadedAt": self.format_time(minute),
            "loadLat": LOAD_LAT,
            "loadLng": LNG,
        } | values

    def build_dump(self, minute=0, **values):
        return {
            "arrivedDumpAt": self.format_time(minute + 20),
            "dumpedAt": self.format_time(minute + 25),
            "dumpLat": DUMP_LAT,
            "dumpLng": LNG,
        } | values

    def build_pings(self, minute=0):
        return [
            {
                "recorded_at": self.get_time(minute + step),
                "lat": LOAD_LAT + (DUMP_LAT - LOAD_LAT) * min(max(step, 0) / 20, 1),
                "lng": LNG,
            }
            for step in (-0.5, *range(26))
        ]

    def build_ping_upload(self, *minutes):
        pings = [ping for minute in minutes for ping in self.build_pings(minute)]
        return {
            "assignmentId": str(self.assignment.id),
            "pings": [ping | {"recorded_at": ping["recorded_at"].isoformat()} for ping in pings],
        }

    async def post(self, path, body, clock_offset=timedelta(0)):
        headers = {"Device-Time": (get_now() + clock_offset).isoformat()}
        return await self.client.post(path, json=body, headers=headers)

    async def post_load(self, minute=0, **values):
        return await self.post("/tickets", self.build_load(minute, **values))

    async def post_dump(self, ticket, minute=0, **values):
        return await self.post(f"/tickets/{ticket['id']}/dump", self.build_dump(minute, **values))

    async def post_not_dumped(self, ticket, reason="breakdown"):
        body = {"reason": reason, "closedAt": self.format_time(25)}
        return await self.post(f"/tickets/{ticket['id']}/not-dumped", body)

    async def post_photo(self, ticket, content):
        files = {"photo": ("photo.jpg", content, "image/jpeg")}
        return await self.client.post(f"/tickets/{ticket['id']}/photo", files=files)

    async def store_pings(self, minute=0):
        rows = [ping | {"assignment_id": self.assignment.id} for ping in self.build_pings(minute)]
        async with self.context.engine.begin() as connection:
            await connection.execute(insert(Ping).on_conflict_do_nothing(), rows)

    async def file_load(self, minute=0, **values):
        return get_body(await self.post_load(minute, **values))

    async def file_ticket(self, minute=0, **load_values):
        """File a whole haul with its pings, which is verified by default."""
        await self.store_pings(minute)
        return get_body(await self.post_dump(await self.file_load(minute, **load_values), minute))


class Office:
    """Reads and reviews tickets as one signed-in user."""

    def __init__(self, client):
        self.client = client

    async def get_detail(self, ticket):
        return get_body(await self.client.get(f"/tickets/{ticket['id']}"))

    async def get_json(self, path, **params):
        return get_body(await self.client.get(path, params=params))

    async def list_numbers(self, **params):
        return [row["number"] for row in (await self.get_json("/tickets", **params))["items"]]

    async def post_action(self, ticket, action, **body):
        return await self.client.post(f"/tickets/{ticket['id']}/{action}", json=body or None)

    async def correct_ticket(self, ticket, **values):
        return get_body(await self.post_action(ticket, "correct", reason="Typo", **values))
