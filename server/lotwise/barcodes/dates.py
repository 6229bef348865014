from calendar import monthrange
from datetime import date, datetime

from lotwise.barcodes.scan import InvalidBarcodeError


def parse_date(digits: str, date_format: str) -> date:
    """Parse fixed-width `digits` with a `strptime` format. Two-digit years are 2000 to 2099."""
    try:
        parsed = datetime.strptime(f"{digits}Z", f"{date_format}%z")
    except ValueError as error:
        raise InvalidBarcodeError(f"date must match {date_format}, got {digits!r}") from error
    # strptime accepts short fields and rolls day 366 of a common year into the next year.
    if parsed.strftime(date_format) != digits:
        raise InvalidBarcodeError(f"date must match {date_format}, got {digits!r}")
    year = 2000 + parsed.year % 100 if "%y" in date_format else parsed.year
    return parsed.date().replace(year=year)


def parse_month_end(digits: str, date_format: str) -> date:
    """Return the last day of the month that `digits` identifies."""
    month_start = parse_date(digits, date_format)
    return month_start.replace(day=monthrange(month_start.year, month_start.month)[1])
