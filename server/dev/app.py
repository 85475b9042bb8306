"""The production application with stand-ins, fault injection and CORS."""

from flask import Flask
from flask_cors import CORS
from pydantic import Field, NonNegativeFloat

from deckbeam.app import create_app
from deckbeam.generation.chat_completions import ChatCompletionsModel
from deckbeam.generation.language_check import LanguageDetector
from deckbeam.settings import ModelSettings, Settings, load_settings
from dev.fake_purchase_verifier import FakePurchaseVerifier
from dev.fake_text_model import FakeTextModel, skip_language_check
from dev.faults import FaultInjector


class DevSettings(Settings):
    database_url: str = "sqlite:///deckbeam-dev.sqlite3"
    model_base_url: str | None = None
    # Phones on the same network connect to this server.
    dev_host: str = "0.0.0.0"
    dev_port: int = Field(default=8000, ge=0, le=65535)
    dev_latency_scale: NonNegativeFloat = 1


def create_dev_app(settings: DevSettings) -> Flask:
    fake_model = FakeTextModel(settings.dev_latency_scale)
    if settings.model_base_url:
        model = ChatCompletionsModel(load_settings(ModelSettings))
        app = create_app(settings, model, FakePurchaseVerifier(), LanguageDetector().check_language)
    else:
        app = create_app(settings, fake_model, FakePurchaseVerifier(), skip_language_check)
    app.before_request(FaultInjector(settings, fake_model).inject_fault)
    CORS(app)
    return app
