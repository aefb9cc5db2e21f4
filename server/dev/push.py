from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from loadstamp.gateways.push import Subject


@dataclass(frozen=True)
class RecordedPush:
    user_ids: list[UUID]
    title: str
    body: str
    subject: Subject
    urgent: bool


class RecordingPushGateway:
    """Keeps each registration and send in memory."""

    def __init__(self) -> None:
        self.device_tokens: dict[str, UUID] = {}
        self.sent_pushes: list[RecordedPush] = []

    async def register(self, user_id: UUID, device_token: str) -> None:
        self.device_tokens[device_token] = user_id

    async def send(
        self,
        user_ids: Sequence[UUID],
        title: str,
        body: str,
        *,
        subject: Subject,
        urgent: bool = False,
    ) -> None:
        self.sent_pushes.append(RecordedPush(list(user_ids), title, body, subject, urgent))
