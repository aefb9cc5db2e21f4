from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from loadstamp.context import SessionFactory
from loadstamp.gateways.push import PushGateway, Subject
from loadstamp.notifications.gateway import StoredPushGateway
from loadstamp.realtime.publisher import Publisher


@dataclass(frozen=True)
class RecordedPush:
    user_ids: list[UUID]
    title: str
    body: str
    subject: Subject
    urgent: bool


class RecordingPushGateway:
    """Keeps each registration and send in memory, and forwards sends to `delegate` if given."""

    def __init__(self, delegate: PushGateway | None = None) -> None:
        self._delegate = delegate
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
        if self._delegate is not None:
            await self._delegate.send(user_ids, title, body, subject=subject, urgent=urgent)


def create_dev_push_gateway(open_session: SessionFactory, publisher: Publisher) -> PushGateway:
    """Record each send and deliver it, so that the preview shows it as a banner."""
    return RecordingPushGateway(StoredPushGateway(open_session, publisher))
