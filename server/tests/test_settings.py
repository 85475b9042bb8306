import re
from pathlib import Path

import pytest

from deckbeam.settings import ModelSettings, Settings, load_settings

ENV_EXAMPLE = (Path(__file__).parent.parent / ".env.example").read_text()


def test_unedited_env_example_stops_start_up_with_each_missing_name():
    Path(".env").write_text(ENV_EXAMPLE)

    with pytest.raises(SystemExit) as exit_info:
        load_settings(ModelSettings)

    assert re.findall(r"DECKBEAM_\w+", str(exit_info.value)) == [
        "DECKBEAM_MODEL_BASE_URL",
        "DECKBEAM_MODEL_NAME",
        "DECKBEAM_MODEL_API_KEY",
    ]


@pytest.mark.parametrize(
    ("settings_class", "name", "value"),
    [
        (ModelSettings, "DECKBEAM_MODEL_BASE_URL", "localhost:11434"),
        (Settings, "DECKBEAM_DATABASE_URL", "postgresql://localhost/deckbeam"),
        (Settings, "DECKBEAM_GENERATION_TIMEOUT_SECONDS", "60"),
        (Settings, "DECKBEAM_SLIDE_CONCURRENCY", "0"),
        (Settings, "DECKBEAM_ADDRESS_ATTEMPT_LIMIT", "many"),
        (Settings, "DECKBEAM_PLAY_STORE_CREDENTIALS_FILE", "missing.json"),
    ],
)
def test_invalid_value_stops_start_up_with_its_name(monkeypatch, settings_class, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings(settings_class)


def test_environment_overrides_the_env_file(monkeypatch):
    Path(".env").write_text("DECKBEAM_SLIDE_CONCURRENCY=3\nDECKBEAM_TRUSTED_PROXY_COUNT=1\n")
    monkeypatch.setenv("DECKBEAM_SLIDE_CONCURRENCY", "4")

    settings = load_settings(Settings)

    assert (settings.slide_concurrency, settings.trusted_proxy_count) == (4, 1)


def test_pasted_api_key_is_trimmed():
    settings = ModelSettings(base_url="http://127.0.0.1/v1", name="model", api_key=" key\n")

    assert settings.api_key.get_secret_value() == "key"
