import logging
from collections import defaultdict
from collections.abc import Callable, Collection, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select

from loadstamp.authorization import is_current_member
from loadstamp.context import AppContext
from loadstamp.gateways.push import Push, Subject
from loadstamp.models.accounts import Locale, User

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


@dataclass(frozen=True)
class Notice:
    """A notification before it is translated for its recipients."""

    user_ids: Collection[UUID]
    subject: Subject
    compose_text: Callable[[Locale], NotificationText]


@contextmanager
def log_push_failure() -> Iterator[None]:
    """A failure is logged and not raised, because the push's subject is already stored."""
    try:
        yield
    except Exception as error:
        logger.warning("Pushing failed with %s.", type(error).__name__)


async def fetch_locales(context: AppContext, audience: ColumnElement[bool]) -> dict[UUID, Locale]:
    async with context.open_session() as db:
        rows = await db.execute(select(User.id, User.locale).where(audience, is_current_member()))
    return dict(rows.all())


def compose_pushes(notice: Notice, locales: Mapping[UUID, Locale]) -> Iterator[Push]:
    """Yield one push for each locale. A user who is not in `locales` gets none."""
    user_ids_by_locale: defaultdict[Locale, list[UUID]] = defaultdict(list)
    for user_id in dict.fromkeys(notice.user_ids):
        if user_id in locales:
            user_ids_by_locale[locales[user_id]].append(user_id)
    for locale, user_ids in user_ids_by_locale.items():
        text = notice.compose_text(locale)
        yield Push(user_ids, text.title, text.body, notice.subject)


async def notify_users(
    context: AppContext,
    audience: ColumnElement[bool],
    subject: Subject,
    compose_text: Callable[[Locale], NotificationText],
    *,
    urgent: bool = False,
) -> None:
    """Push to the users who match `audience`, each in their locale. Call it after the commit."""
    with log_push_failure():
        locales = await fetch_locales(context, audience)
        for push in compose_pushes(Notice(locales.keys(), subject, compose_text), locales):
            await context.push.send(
                push.user_ids, push.title, push.body, subject=subject, urgent=urgent
            )


async def send_notices(context: AppContext, notices: Sequence[Notice]) -> None:
    """Push any number of notices with the queries of one. Call it after the commit."""
    with log_push_failure():
        user_ids = {user_id for notice in notices for user_id in notice.user_ids}
        locales = await fetch_locales(context, User.id.in_(user_ids))
        if pushes := [push for notice in notices for push in compose_pushes(notice, locales)]:
            await context.push.send_batch(pushes)
