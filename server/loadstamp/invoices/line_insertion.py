from dataclasses import fields
from operator import attrgetter
from typing import cast
from uuid import UUID

from psycopg import AsyncConnection
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.invoices.pricing import PricedLine
from loadstamp.models.invoices import InvoiceLine

FIELD_NAMES = [field.name for field in fields(PricedLine)]
get_field_values = attrgetter(*FIELD_NAMES)
COPY_LINES = (
    f"COPY {InvoiceLine.__tablename__} "
    f"(invoice_id, line_index, is_live, {', '.join(FIELD_NAMES)}) FROM STDIN"
)


async def insert_lines(db: AsyncSession, invoice_id: UUID, lines: list[PricedLine]) -> None:
    """Insert with COPY in the transaction of `db`, because an invoice has thousands of lines."""
    pooled_connection = await (await db.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor() as cursor, cursor.copy(COPY_LINES) as copy:
        for index, line in enumerate(lines):
            await copy.write_row((invoice_id, index, True, *get_field_values(line)))
