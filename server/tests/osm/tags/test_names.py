import pytest

from dumpscout.osm.tags.names import get_distinctive_text


@pytest.mark.parametrize(
    "name", ["RV Dump", "free dumping station", "Sani-Dump", "R.V. Dump #2", "Loop B", "14", "???"]
)
def test_a_generic_name_is_not_distinctive(name):
    assert get_distinctive_text({"name": name}, "name") is None


@pytest.mark.parametrize("name", ["Fairgrounds RV Dump", "KOA", "Love's", "76"])
def test_keeps_a_distinctive_name(name):
    assert get_distinctive_text({"name": name}, "name") == name


def test_takes_the_first_distinctive_name_of_a_list():
    assert get_distinctive_text({"name": "Campground;Oak Park;Elm Park"}, "name") == "Oak Park"
