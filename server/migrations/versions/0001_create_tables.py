"""Create the quota and purchase tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("quota_key", sa.String(), nullable=False, index=True),
        sa.Column("local_date", sa.Date(), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(), nullable=True, index=True),
    )
    op.create_table(
        "attempt_counters",
        sa.Column("utc_date", sa.Date(), primary_key=True),
        sa.Column("scope", sa.String(), primary_key=True),
        sa.Column("key", sa.String(), primary_key=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
    )
    op.create_table(
        "verified_purchases",
        sa.Column("proof_digest", sa.String(), primary_key=True),
        sa.Column("subscription_id", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("verified_purchases")
    op.drop_table("attempt_counters")
    op.drop_table("reservations")
