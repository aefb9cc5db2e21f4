import logging
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select

from loadstamp.authorization import is_current_member
from loadstamp.context import AppContext
from loadstamp.gateways.push import Subject
from loadstamp.models.accounts import Locale, User

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


async def notify_users(
    context: AppContext,
    audience: ColumnElement[bool],
    subject: Subject,
    compose_text: Callable[[Locale], NotificationText],
    *,
    urgent: bool = False,
) -> None:
    """Push to the users who match `audience`, each in their locale. Call it after the commit.

    A failure is logged and not raised, because the subject is already stored.
    """
    try:
        async with context.open_session() as db:
            rows = await db.execute(
                select(User.id, User.locale).where(audience, is_current_member())
            )
        user_ids_by_locale: defaultdict[Locale, list[UUID]] = defaultdict(list)
        for user_id, locale in rows:
            user_ids_by_locale[locale].append(user_id)
        for locale, user_ids in user_ids_by_locale.items():
            text = compose_text(locale)
            await context.push.send(user_ids, text.title, text.body, subject=subject, urgent=urgent)
    except Exception as error:
        logger.warning("Pushing a %s failed with %s.", subject.type, type(error).__name__)
