import pytest

from dev.fixture_source import FixtureSource, read_fixture
from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.osm.reply import parse_reply
from dumpscout.settings import ConfigurationError
from tests.osm.replies import build_node, encode_reply


async def test_returns_only_the_elements_in_the_box():
    reply = parse_reply(encode_reply([build_node(1, lat=44.5), build_node(2, lat=45.5)]))

    result = await FixtureSource(lambda: reply).fetch_elements(BoundingBox(44, -104, 45, -103))

    assert [item.id for item in result.candidates] == ["node/1"]


@pytest.mark.parametrize(
    ("content", "reason"),
    [
        (None, "No such file"),
        ("<osm/>", "not JSON"),
        ('{"features": []}', 'no "elements" array'),
        ('{"elements": [], "remark": "timed out"}', "incomplete"),
        ('{"elements": [{"type": "node", "id": 1}]}', "no element has"),
    ],
)
def test_an_unusable_file_gives_one_line_with_the_cause_and_the_fix(tmp_path, content, reason):
    path = tmp_path / "reply.json"
    if content:
        path.write_text(content)

    with pytest.raises(
        ConfigurationError, match=f"^Cannot use .*{reason}.*STATION_FIXTURE_PATH.*$"
    ):
        read_fixture(path)
