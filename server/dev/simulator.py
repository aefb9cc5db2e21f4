"""Drives the sample trucks through the public API of the dev server on PORT."""

import logging
from asyncio import gather, run, sleep
from contextlib import suppress
from datetime import datetime
from typing import Any

from httpx2 import AsyncClient, HTTPError, TransportError
from pydantic_core import to_jsonable_python

from dev.sample.catalog import SIMULATED_HAULERS, Hauler, derive_id
from dev.sample.timetable import ACCURACY_M, Cycle, find_cycle
from dev.settings import configure_dev_logging, get_dev_port
from loadstamp.clock import get_now
from loadstamp.models.tracking import HaulStatus

logger = logging.getLogger("dev.simulator")

PING_INTERVAL_S = 5
RETRY_DELAY_S = 30
REQUEST_TIMEOUT_S = 60


class SimulatedTruck:
    def __init__(self, client: AsyncClient, hauler: Hauler) -> None:
        self._client = client
        self._hauler = hauler
        self._token: str | None = None

    async def drive_forever(self) -> None:
        while True:
            try:
                await self.drive_current_cycle()
            except HTTPError as error:
                logger.warning("Truck %s paused: %s", self._hauler.truck_number, error)
                self._token = None
                await sleep(RETRY_DELAY_S)

    async def drive_current_cycle(self) -> None:
        """Catch up with the timetable, and follow it until the truck is back at the load site."""
        hauler = self._hauler
        if self._token is None:
            self._token = (await self._post("/dev/sessions", email=hauler.driver.email))["token"]
        cycle = find_cycle(hauler, get_now())
        workday = await self._post("/dev/workdays", truckNumber=hauler.truck_number)
        assignment_id, work = workday["assignmentId"], await self._send("GET", "/driver/work")

        for ticket in work["tickets"]:
            # An earlier run stopped in the middle of this haul.
            if ticket["state"] == "open" and ticket["id"] != str(cycle.ticket_id):
                loaded_at = datetime.fromisoformat(ticket["loadedAt"])
                await self._replay_cycle(find_cycle(hauler, loaded_at), ticket["assignmentId"])
        if work["shift"] is None:
            await self._post(f"/assignments/{assignment_id}/start", startedAt=cycle.arrived_load_at)
        await self._follow_cycle(cycle, assignment_id)

    async def _replay_cycle(self, cycle: Cycle, assignment_id: str) -> None:
        await self._send_pings(cycle, assignment_id, cycle.arrived_load_at, cycle.dumped_at)
        await self._send_dump(cycle)

    async def _follow_cycle(self, cycle: Cycle, assignment_id: str) -> None:
        """Every operation has a fixed id, so repeating one after a restart changes nothing."""
        changes, sent_until = cycle.list_status_changes(), cycle.arrived_load_at
        while sent_until < cycle.returned_at:
            now = min(get_now(), cycle.returned_at)
            is_on_shift = await self._send_pings(cycle, assignment_id, sent_until, now)
            while is_on_shift and changes and changes[0][0] <= now:
                await self._send_change(cycle, assignment_id, *changes.pop(0))
            sent_until = now
            await sleep(PING_INTERVAL_S)

    async def _send_pings(
        self, cycle: Cycle, assignment_id: str, start: datetime, end: datetime
    ) -> bool:
        """Return whether the assignment is still active."""
        pings = [
            {"recordedAt": at, "accuracyM": ACCURACY_M, **point._asdict()}
            for at, point in cycle.list_positions(start, end)[1:]
        ]
        reply = await self._post("/pings", assignmentId=assignment_id, pings=pings)
        return not reply["assignmentEnded"]

    async def _send_change(
        self, cycle: Cycle, assignment_id: str, at: datetime, status: HaulStatus
    ) -> None:
        if at == cycle.loaded_at:
            await self._send_load(cycle, assignment_id)
        elif at == cycle.dumped_at:
            await self._send_dump(cycle)
        else:
            await self._post(
                "/status-events",
                id=derive_id(cycle.ticket_id, status),
                assignmentId=assignment_id,
                status=status,
                at=at,
                source="geofence",
                **cycle.get_position(at)._asdict(),
            )

    async def _send_load(self, cycle: Cycle, assignment_id: str) -> None:
        position = cycle.get_position(cycle.loaded_at)
        await self._post(
            "/tickets",
            id=cycle.ticket_id,
            assignmentId=assignment_id,
            material=self._hauler.crew.material,
            quantity=cycle.quantity,
            unit=self._hauler.crew.unit,
            scaleTicketNumber=cycle.scale_ticket_number,
            arrivedLoadAt=cycle.arrived_load_at,
            loadedAt=cycle.loaded_at,
            loadLat=position.lat,
            loadLng=position.lng,
            accuracyM=ACCURACY_M,
        )

    async def _send_dump(self, cycle: Cycle) -> None:
        position = cycle.get_position(cycle.dumped_at)
        await self._post(
            f"/tickets/{cycle.ticket_id}/dump",
            arrivedDumpAt=cycle.arrived_dump_at,
            dumpedAt=cycle.dumped_at,
            dumpLat=position.lat,
            dumpLng=position.lng,
            accuracyM=ACCURACY_M,
        )

    async def _post(self, path: str, **body: object) -> Any:
        return await self._send("POST", path, to_jsonable_python(body))

    async def _send(self, method: str, path: str, body: object = None) -> Any:
        headers = {"Authorization": f"Bearer {self._token}", "Device-Time": get_now().isoformat()}
        response = await self._client.request(method, path, json=body, headers=headers)
        return response.raise_for_status().json()


async def wait_until_serving(client: AsyncClient) -> None:
    while True:
        with suppress(TransportError):
            await client.get("/health")
            return
        await sleep(0.3)


async def run_simulator(api_url: str) -> None:
    async with AsyncClient(base_url=api_url, timeout=REQUEST_TIMEOUT_S, trust_env=False) as client:
        await wait_until_serving(client)
        logger.info("Driving %d trucks.", len(SIMULATED_HAULERS))
        trucks = [SimulatedTruck(client, hauler) for hauler in SIMULATED_HAULERS]
        await gather(*(truck.drive_forever() for truck in trucks))


if __name__ == "__main__":
    configure_dev_logging()
    with suppress(KeyboardInterrupt):
        run(run_simulator(f"http://127.0.0.1:{get_dev_port()}"))
