"""Importing this package registers every table on `Base.metadata`."""

from loadstamp.models import (
    accounts,
    broadcasts,
    dispatch,
    fleets,
    invoices,
    notifications,
    projects,
    tickets,
    tracking,
)

__all__ = [
    "accounts",
    "broadcasts",
    "dispatch",
    "fleets",
    "invoices",
    "notifications",
    "projects",
    "tickets",
    "tracking",
]
