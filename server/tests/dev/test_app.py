import pytest

from dev.app import choose_source
from dumpscout.osm.overpass import OverpassSource
from dumpscout.settings import Settings
from tests.osm.replies import build_node, encode_reply

DATABASE_URL = "postgresql://localhost/unused"


@pytest.fixture
def configured_fixture(tmp_path, monkeypatch):
    path = tmp_path / "reply.json"
    path.write_bytes(encode_reply([build_node(7)]))
    monkeypatch.setenv("STATION_FIXTURE_PATH", str(path))


@pytest.mark.usefixtures("configured_fixture")
def test_a_fixture_replaces_the_samples():
    choice = choose_source(Settings(database_url=DATABASE_URL, overpass_url=None))

    assert [item.id for item in choice.source.get_reply().candidates] == ["node/7"]
    assert not choice.has_samples


@pytest.mark.usefixtures("configured_fixture")
def test_overpass_url_replaces_the_fixture():
    settings = Settings(database_url=DATABASE_URL, overpass_url="https://overpass.example/")

    assert isinstance(choose_source(settings).source, OverpassSource)
