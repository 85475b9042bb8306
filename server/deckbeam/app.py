"""The application factory."""

import logging

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from deckbeam.database import init_database
from deckbeam.deck_service import DeckService
from deckbeam.errors import build_error_response
from deckbeam.generation.language_check import LanguageCheck
from deckbeam.generation.text_model import TextModel
from deckbeam.purchases.entitlements import EntitlementService
from deckbeam.purchases.verifier import PurchaseVerifier
from deckbeam.quota import QuotaService
from deckbeam.routes import create_blueprint
from deckbeam.settings import Settings


def create_app(
    settings: Settings,
    text_model: TextModel,
    purchase_verifier: PurchaseVerifier,
    check_language: LanguageCheck,
) -> Flask:
    app = Flask("deckbeam", static_folder=None)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    session_factory = init_database(app, settings.database_url)
    deck_service = DeckService(
        settings=settings,
        text_model=text_model,
        check_language=check_language,
        entitlement_service=EntitlementService(purchase_verifier, session_factory),
        quota_service=QuotaService(settings, session_factory),
    )
    app.register_blueprint(create_blueprint(deck_service))
    app.register_error_handler(Exception, build_error_response)
    return app


def configure_logging() -> None:
    # The root logger stays at WARNING: at lower levels, HTTP libraries log prompts and tokens.
    logging.basicConfig(format="%(asctime)s [%(process)d] %(levelname)s %(message)s")
    logging.getLogger("deckbeam").setLevel(logging.INFO)
