"""Alembic environment. Flask-Migrate runs it inside an app context."""

from alembic import context
from flask import current_app

from deckbeam.database import db

with db.engine.begin() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        transactional_ddl=True,
        **current_app.extensions["migrate"].configure_args,
    )
    context.run_migrations()
