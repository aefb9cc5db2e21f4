from collections.abc import Sequence
from uuid import UUID

from loadstamp.context import SessionFactory
from loadstamp.gateways.push import Push, PushGateway
from loadstamp.notifications.gateway import StoredPushGateway
from loadstamp.realtime.publisher import Publisher


class RecordingPushGateway(PushGateway):
    """Keeps each registration and send in memory, and forwards sends to `delegate` if given."""

    def __init__(self, delegate: PushGateway | None = None) -> None:
        self._delegate = delegate
        self.device_tokens: dict[str, UUID] = {}
        self.sent_pushes: list[Push] = []

    async def register(self, user_id: UUID, device_token: str) -> None:
        self.device_tokens[device_token] = user_id

    async def send_batch(self, pushes: Sequence[Push]) -> None:
        self.sent_pushes += pushes
        if self._delegate is not None:
            await self._delegate.send_batch(pushes)


def create_dev_push_gateway(open_session: SessionFactory, publisher: Publisher) -> PushGateway:
    """Record each send and deliver it, so that the preview shows it as a banner."""
    return RecordingPushGateway(StoredPushGateway(open_session, publisher))
