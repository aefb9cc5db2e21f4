from typing import Any

from pydantic_core import from_json, to_json
from socketio.packet import Packet


class PydanticJson:
    """A JSON module for Socket.IO that encodes a `Schema` directly."""

    @staticmethod
    def dumps(value: Any, **_options: Any) -> str:
        return to_json(value).decode()

    @staticmethod
    def loads(text: str | bytes) -> Any:
        return from_json(text)


class JsonPacket(Packet):  # type: ignore[misc]
    json = PydanticJson
    # No payload holds bytes, and searching a position list for them is slow.
    uses_binary_events = False
