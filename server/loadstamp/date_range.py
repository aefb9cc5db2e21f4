from datetime import date

from loadstamp.errors import InvalidInputError


def check_date_range(start: date, end: date) -> None:
    if end < start:
        message = f"End date {end} precedes start date {start}."
        raise InvalidInputError("reversed_date_range", message)
