from dumpscout.places.nearest import find_nearest_town


def test_finds_a_small_town():
    assert find_nearest_town(44.22, -103.37, "US").name == "Piedmont"


def test_stays_on_the_same_side_of_the_border():
    point_roberts_border = (49.001, -123.07)

    assert find_nearest_town(*point_roberts_border, "US").name == "Point Roberts"


def test_reaches_across_the_antimeridian_from_attu():
    assert find_nearest_town(52.9, 172.9, "US").region == "AK"
