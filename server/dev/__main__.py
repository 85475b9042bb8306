"""Migrates the development database and serves the API: `python -m dev`."""

import logging
import signal
import sys

from flask_migrate import upgrade
from werkzeug.serving import make_server

from deckbeam.app import configure_logging
from deckbeam.settings import load_settings
from dev.app import DevSettings, create_dev_app


def run_server() -> None:
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    configure_logging()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)

    settings = load_settings(DevSettings)
    app = create_dev_app(settings)
    with app.app_context():
        upgrade()

    # make_server has neither the debugger nor the reloader's child process.
    server = make_server(settings.dev_host, settings.dev_port, app, threaded=True)
    text_source = "the configured model" if settings.model_base_url else "sample text"
    print(f"Deckbeam server: http://{server.host}:{server.port} ({text_source})", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    run_server()
