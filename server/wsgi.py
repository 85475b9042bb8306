"""Production entry point, loaded by `gunicorn` and by `flask db upgrade`."""

import logging

from deckbeam.app import configure_logging, create_app
from deckbeam.generation.chat_completions import ChatCompletionsModel
from deckbeam.generation.language_check import LanguageDetector
from deckbeam.purchases.stores import StorePurchaseVerifier
from deckbeam.settings import ModelSettings, Settings, load_settings

configure_logging()
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

settings = load_settings(Settings)
app = create_app(
    settings,
    text_model=ChatCompletionsModel(load_settings(ModelSettings)),
    purchase_verifier=StorePurchaseVerifier(settings),
    check_language=LanguageDetector().check_language,
)
