import os
from datetime import datetime

import hypothesis
import pytest
from flask_migrate import upgrade

from deckbeam import clock
from deckbeam.app import create_app
from deckbeam.database import db
from deckbeam.generation.chat_completions import ChatCompletionsModel
from deckbeam.generation.language_check import LanguageDetector
from deckbeam.settings import ModelSettings, Settings
from dev.fake_purchase_verifier import FakePurchaseVerifier
from dev.loopback_server import run_loopback_server
from tests.scripted_model import ScriptedModel

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=200,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_settings(monkeypatch, tmp_path):
    """Hide the developer's variables and .env file, and give each test its own database."""
    for name in [name for name in os.environ if name.startswith("DECKBEAM_")]:
        monkeypatch.delenv(name)
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("DECKBEAM_DATABASE_URL", f"sqlite:///{tmp_path / 'test.sqlite3'}")


@pytest.fixture
def set_time(monkeypatch):
    def set_utc_now(timestamp):
        monkeypatch.setattr(clock, "get_utc_now", lambda: datetime.fromisoformat(timestamp))

    return set_utc_now


@pytest.fixture(scope="session")
def language_detector():
    return LanguageDetector()


@pytest.fixture
def model():
    return ScriptedModel()


@pytest.fixture
def model_server(model):
    with run_loopback_server(model.build_response) as server:
        yield server


@pytest.fixture
def migrate_app():
    """Return a function that migrates an app's database and returns its test client."""
    engines = []

    def upgrade_database(app):
        with app.app_context():
            upgrade()
            engines.append(db.engine)
        return app.test_client()

    yield upgrade_database
    for engine in engines:
        engine.dispose()


@pytest.fixture
def create_client(model_server, language_detector, migrate_app):
    """Return a factory of clients whose app calls `model` through the real model client."""

    def create_test_client(purchase_verifier=None, **overrides):
        settings = Settings(**{"retry_backoff_seconds": 0, **overrides})
        model_settings = ModelSettings(
            base_url=f"{model_server.url}/v1", name="test-model", api_key="test-key"
        )
        return migrate_app(
            create_app(
                settings,
                ChatCompletionsModel(model_settings),
                purchase_verifier or FakePurchaseVerifier(),
                language_detector.check_language,
            )
        )

    return create_test_client


@pytest.fixture
def client(create_client):
    return create_client()
