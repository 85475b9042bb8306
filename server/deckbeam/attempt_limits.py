"""Limits on started generations. They bound the model bill, so an attempt is never refunded."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.sqlite import insert
from sqlalchemy.orm import Session

from deckbeam import clock
from deckbeam.errors import RateLimitedError
from deckbeam.settings import Settings
from deckbeam.tables import AttemptCounter


@dataclass(frozen=True)
class AttemptLimit:
    scope: str
    key: str
    max_attempt_count: int


def get_attempt_limits(
    settings: Settings, install_id: UUID, address: str, subscription_id: str | None
) -> list[AttemptLimit]:
    # Subscribers are exempt from the shared limits, so that free traffic cannot block them.
    if subscription_id:
        return [AttemptLimit("subscription", subscription_id, settings.subscription_attempt_limit)]
    return [
        AttemptLimit("install", str(install_id), settings.install_attempt_limit),
        AttemptLimit("address", address, settings.address_attempt_limit),
        AttemptLimit("free tier", "all", settings.free_tier_attempt_limit),
    ]


def record_attempt(session: Session, limits: list[AttemptLimit]) -> None:
    """Count one attempt against each limit. On `RateLimitedError` the caller must roll back."""
    utc_date = clock.get_utc_now().date()
    session.execute(delete(AttemptCounter).where(AttemptCounter.utc_date < utc_date))
    for limit in limits:
        attempt_count = session.scalars(
            insert(AttemptCounter)
            .values(utc_date=utc_date, scope=limit.scope, key=limit.key, attempt_count=1)
            .on_conflict_do_update(
                index_elements=["utc_date", "scope", "key"],
                set_={"attempt_count": AttemptCounter.attempt_count + 1},
            )
            .returning(AttemptCounter.attempt_count)
        ).one()
        if attempt_count > limit.max_attempt_count:
            raise RateLimitedError(
                f"The {limit.scope} limit of {limit.max_attempt_count} attempts per UTC day"
                " is reached"
            )
