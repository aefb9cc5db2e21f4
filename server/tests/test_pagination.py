import pytest
from sqlalchemy import select

from loadstamp.errors import InvalidInputError
from loadstamp.models.accounts import Company
from loadstamp.pagination import PageRequest, fetch_page

SORT_KEY = [Company.created_at, Company.id]


async def test_cursor_continues_after_the_last_row(context, factory):
    for name in "ABC":
        await factory.create_company(name=name)
    async with context.open_session() as db:
        first_rows, cursor = await fetch_page(db, select(Company), PageRequest(None, 2), SORT_KEY)
        last_rows, end = await fetch_page(db, select(Company), PageRequest(cursor, 2), SORT_KEY)
    assert [company.name for (company,) in [*first_rows, *last_rows]] == ["C", "B", "A"]
    assert end is None


async def test_malformed_cursor_is_refused(context):
    async with context.open_session() as db:
        with pytest.raises(InvalidInputError):
            await fetch_page(db, select(Company), PageRequest("malformed"), SORT_KEY)
