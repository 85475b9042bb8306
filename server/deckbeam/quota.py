"""The daily quota: reserved before the model is called, and spent only by a completed deck."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session, sessionmaker
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

from deckbeam import clock
from deckbeam.attempt_limits import get_attempt_limits, record_attempt
from deckbeam.errors import (
    DailyLimitReachedError,
    ProRequiredError,
    RateLimitedError,
    StoreUnavailableError,
)
from deckbeam.purchases.entitlements import Entitlement
from deckbeam.request_parsing import ClientContext
from deckbeam.schemas import GenerateRequest, Length
from deckbeam.settings import Settings
from deckbeam.tables import Reservation

_FREE_DAILY_LIMIT = 2
_PRO_DAILY_LIMIT = 50
# Exceeds the maximum of Settings.generation_timeout_seconds.
_RESERVATION_TTL = timedelta(seconds=90)
# Exceeds the two heartbeat intervals in which a cancelled generation releases its reservation.
_RELEASE_TIMEOUT_SECONDS = 2
_RELEASE_POLL_INTERVAL_SECONDS = 0.2


class _QuotaReservedError(RateLimitedError):
    """Running generations hold the remaining quota, and may still release it."""


@dataclass(frozen=True)
class QuotaService:
    settings: Settings
    session_factory: sessionmaker[Session]

    @retry(
        retry=retry_if_exception_type(_QuotaReservedError),
        stop=stop_after_delay(_RELEASE_TIMEOUT_SECONDS),
        wait=wait_fixed(_RELEASE_POLL_INTERVAL_SECONDS),
        reraise=True,
    )
    def reserve_generation(
        self, request: GenerateRequest, client: ClientContext, entitlement: Entitlement
    ) -> UUID:
        """Check every limit and reserve one generation, in one transaction."""
        _check_length(request.length, entitlement)
        quota_key = entitlement.subscription_id or str(request.install_id)
        attempt_limits = get_attempt_limits(
            self.settings, request.install_id, client.address, entitlement.subscription_id
        )
        with self.session_factory.begin() as session:
            _delete_stale_reservations(session)
            _check_daily_limit(session, quota_key, client.local_date, entitlement)
            record_attempt(session, attempt_limits)
            reservation = Reservation(
                id=uuid4(),
                quota_key=quota_key,
                local_date=client.local_date,
                expires_at=clock.get_utc_now() + _RESERVATION_TTL,
            )
            session.add(reservation)
            return reservation.id

    def commit_reservation(self, reservation_id: UUID) -> None:
        with self.session_factory.begin() as session:
            session.execute(
                update(Reservation).filter_by(id=reservation_id).values(expires_at=None)
            )

    def release_reservation(self, reservation_id: UUID) -> None:
        with self.session_factory.begin() as session:
            session.execute(delete(Reservation).filter_by(id=reservation_id))


def _check_length(length: Length, entitlement: Entitlement) -> None:
    if length is Length.LONG and not entitlement.is_pro:
        _check_store_availability(entitlement)
        raise ProRequiredError("Length 'long' requires Pro")


def _check_daily_limit(
    session: Session, quota_key: str, local_date: date, entitlement: Entitlement
) -> None:
    daily_limit = _PRO_DAILY_LIMIT if entitlement.is_pro else _FREE_DAILY_LIMIT
    expiry_times = session.scalars(
        select(Reservation.expires_at).filter_by(quota_key=quota_key, local_date=local_date)
    ).all()
    completed_count = expiry_times.count(None)
    if completed_count >= daily_limit:
        _check_store_availability(entitlement)
        raise DailyLimitReachedError
    if len(expiry_times) >= daily_limit:
        raise _QuotaReservedError("Generations in progress hold the rest of the daily quota")


def _check_store_availability(entitlement: Entitlement) -> None:
    """Report the outage instead of a free-tier refusal, since the client may be a subscriber."""
    if entitlement.is_unverified:
        raise StoreUnavailableError("The store is unavailable, so the purchase cannot be verified")


def _delete_stale_reservations(session: Session) -> None:
    now = clock.get_utc_now()
    # The previous UTC date is still current in western time zones.
    min_local_date = now.date() - timedelta(days=1)
    session.execute(delete(Reservation).where(Reservation.local_date < min_local_date))
    session.execute(delete(Reservation).where(Reservation.expires_at < now))
