from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade

from deckbeam.database import db
from tests.api_client import query_values


def test_migrated_schema_matches_the_tables(client):
    with client.application.app_context(), db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), db.metadata)

    assert differences == []


def test_downgrade_drops_every_table(client):
    with client.application.app_context():
        downgrade(revision="base")

    table_names = query_values(client, "SELECT name FROM sqlite_master WHERE type = 'table'")
    assert table_names == ["alembic_version"]


def test_database_uses_write_ahead_logging(client):
    assert query_values(client, "PRAGMA journal_mode") == ["wal"]
