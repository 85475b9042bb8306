"""The server's only source of the current date and time."""

from datetime import UTC, datetime


def get_utc_now() -> datetime:
    return datetime.now(UTC)
