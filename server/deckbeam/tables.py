"""The database tables. None of them holds a topic or slide text."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from deckbeam.database import Base, UtcDateTime


class Reservation(Base):
    """One unit of a daily quota, held by a running generation or spent by a completed one."""

    __tablename__ = "reservations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    quota_key: Mapped[str] = mapped_column(index=True)
    local_date: Mapped[date] = mapped_column(index=True)
    # NULL once the deck is complete. The expiry frees the reservations of a killed worker.
    expires_at: Mapped[datetime | None] = mapped_column(UtcDateTime, index=True)


class AttemptCounter(Base):
    """The generations started under one key on one UTC date, whatever their outcome."""

    __tablename__ = "attempt_counters"

    utc_date: Mapped[date] = mapped_column(primary_key=True)
    scope: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]


class VerifiedPurchase(Base):
    """The last successful verification of a purchase proof, for use during a store outage."""

    __tablename__ = "verified_purchases"

    proof_digest: Mapped[str] = mapped_column(primary_key=True)
    subscription_id: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(UtcDateTime, index=True)
