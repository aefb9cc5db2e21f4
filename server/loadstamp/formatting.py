"""Formats values for text that users read."""

from datetime import date
from decimal import Decimal
from functools import lru_cache

from babel.dates import format_date
from babel.numbers import format_currency, format_decimal

from loadstamp.models.accounts import Locale


def get_regional_locale(locale: Locale) -> str:
    return f"{locale}_US"


def format_money(cents: int, currency: str, locale: Locale) -> str:
    return format_currency(Decimal(cents) / 100, currency, locale=get_regional_locale(locale))


# An invoice repeats a few quantities over thousands of lines.
@lru_cache(maxsize=1024)
def format_quantity(quantity: Decimal, locale: Locale) -> str:
    return format_decimal(quantity, "#,##0.00", locale=get_regional_locale(locale))


def format_calendar_date(value: date, locale: Locale) -> str:
    return format_date(value, locale=get_regional_locale(locale))


def format_date_range(start: date, end: date, locale: Locale) -> str:
    return " – ".join(format_calendar_date(value, locale) for value in sorted({start, end}))
