"""Runs the production server as an operator does, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import requests

_SERVER_DIRECTORY = Path(__file__).parent.parent
_STARTUP_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class GunicornProcess:
    generate_url: str
    pid: int


@contextmanager
def run_gunicorn(model_base_url: str, **variables: str) -> Iterator[GunicornProcess]:
    """Migrate a temporary database and serve it. `variables` are additional settings."""
    # The temporary working directory also keeps a developer's .env file out of the settings.
    with TemporaryDirectory() as working_directory:
        environment = _build_environment(model_base_url, Path(working_directory)) | variables
        upgrade_command = [sys.executable, "-m", "flask", "--app", "wsgi", "db", "upgrade"]
        subprocess.run(upgrade_command, cwd=working_directory, env=environment, check=True)
        with socket.create_server(("127.0.0.1", 0)) as listener:
            generate_url = f"http://127.0.0.1:{listener.getsockname()[1]}/generate"
            process = subprocess.Popen(
                _build_gunicorn_command(listener),
                cwd=working_directory,
                env=environment,
                pass_fds=[listener.fileno()],
            )
        try:
            # The socket is already listening, so this request waits for the first worker.
            requests.options(generate_url, timeout=_STARTUP_TIMEOUT_SECONDS)
            yield GunicornProcess(generate_url, process.pid)
        finally:
            process.terminate()
            process.wait()


def _build_gunicorn_command(listener: socket.socket) -> list[str]:
    config_option = f"--config={_SERVER_DIRECTORY / 'gunicorn.conf.py'}"
    return [sys.executable, "-m", "gunicorn", config_option, f"--bind=fd://{listener.fileno()}"]


def _build_environment(model_base_url: str, database_directory: Path) -> dict[str, str]:
    return {
        **{name: value for name, value in os.environ.items() if not name.startswith("DECKBEAM_")},
        "PYTHONPATH": str(_SERVER_DIRECTORY),
        "DECKBEAM_DATABASE_URL": f"sqlite:///{database_directory / 'deckbeam.sqlite3'}",
        "DECKBEAM_MODEL_BASE_URL": model_base_url,
        "DECKBEAM_MODEL_NAME": "mock-model",
        "DECKBEAM_MODEL_API_KEY": "mock-key",
    }
