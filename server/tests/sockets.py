import asyncio

import socketio

EVENT_TIMEOUT_S = 5


class RecordingSocket:
    """A Socket.IO client that records every event that it receives."""

    def __init__(self, **client_options):
        self.client = socketio.AsyncClient(reconnection=False, **client_options)
        self.events = []
        self.client.on("*", lambda event, payload: self.events.append((event, payload)))

    async def connect(self, url, token):
        await self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_S
        )

    async def call(self, event, body):
        return await self.client.call(event, body, timeout=EVENT_TIMEOUT_S)

    async def join_project(self, project):
        return await self.call("join", {"projectId": str(project.id)})

    def get_payloads(self, event):
        return [payload for name, payload in self.events if name == event]

    async def wait_for_event(self, event):
        """Return the payload of the first `event`."""
        async with asyncio.timeout(EVENT_TIMEOUT_S):
            while not self.get_payloads(event):  # noqa: ASYNC110
                await asyncio.sleep(0.01)
        return self.get_payloads(event)[0]

    async def collect_events(self):
        """Return every event emitted so far. An acknowledgement arrives after earlier events."""
        await self.call("leave", {})
        return self.events
