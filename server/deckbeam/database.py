"""SQLite set-up: the Flask extensions, the connection options and the timestamp type."""

import sqlite3
from datetime import UTC, datetime
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection, DateTime, Dialect, TypeDecorator, event
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

_MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime. SQLite stores no UTC offset."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


class Base(DeclarativeBase):
    pass


db = SQLAlchemy(model_class=Base)


def init_database(app: Flask, database_url: str) -> sessionmaker[Session]:
    """Return a session factory that needs no app context, because a stream outlives it."""
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    db.init_app(app)
    Migrate(app, db, directory=str(_MIGRATIONS_DIRECTORY))
    with app.app_context():
        event.listen(db.engine, "connect", _configure_connection)
        event.listen(db.engine, "begin", _begin_immediate_transaction)
        return sessionmaker(db.engine)


def _configure_connection(connection: sqlite3.Connection, _connection_record: object) -> None:
    # Disables the driver's implicit BEGIN, which _begin_immediate_transaction replaces.
    connection.isolation_level = None
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = NORMAL")


def _begin_immediate_transaction(connection: Connection) -> None:
    # Taking the write lock first makes each read-then-write transaction atomic across workers.
    connection.exec_driver_sql("BEGIN IMMEDIATE")
