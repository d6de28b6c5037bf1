import pytest

from dumpscout.settings import ConfigurationError, Settings, load_settings


@pytest.fixture(autouse=True)
def minimal_environment(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/dumpscout")


def test_defaults():
    settings = load_settings()

    assert (settings.overpass_daily_query_limit, settings.write_rate_limit) == (100, "120/hour")


def test_empty_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "")

    with pytest.raises(ConfigurationError, match=r"^DATABASE_URL is not set\. Set it to "):
        load_settings()


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("DATABASE_URL", "localhost"),
        ("DATABASE_URL", "mysql://localhost/dumpscout"),
        ("DATABASE_URL", "postgresql://localhost:port/dumpscout"),
        ("OVERPASS_URL", "overpass"),
        ("OVERPASS_CONTACT", "café"),
        ("OVERPASS_DAILY_QUERY_LIMIT", "0"),
        ("WRITE_RATE_LIMIT", "often"),
    ],
)
def test_names_the_invalid_variable(monkeypatch, variable, value):
    monkeypatch.setenv(variable, value)

    with pytest.raises(ConfigurationError, match=rf"^{variable} is invalid\. Set it to "):
        load_settings()
