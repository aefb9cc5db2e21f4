from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from loadstamp.models.notifications import SubjectType


@dataclass(frozen=True)
class Subject:
    """The record that a tap on a notification opens."""

    type: SubjectType
    id: UUID


@dataclass(frozen=True)
class Push:
    user_ids: Sequence[UUID]
    title: str
    body: str
    subject: Subject
    urgent: bool = False


class PushGateway(Protocol):
    async def register(self, user_id: UUID, device_token: str) -> None: ...

    async def send(
        self,
        user_ids: Sequence[UUID],
        title: str,
        body: str,
        *,
        subject: Subject,
        urgent: bool = False,
    ) -> None:
        await self.send_batch([Push(user_ids, title, body, subject, urgent)])

    async def send_batch(self, pushes: Sequence[Push]) -> None: ...
