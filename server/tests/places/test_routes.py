import pytest

from tests.support.app_client import get_error


async def test_returns_places(client):
    response = await client.get("/places", params={"q": "quartzite"})

    assert response.json() == [
        {
            "id": "5310183",
            "name": "Quartzsite",
            "region": "AZ",
            "countryCode": "US",
            "lat": pytest.approx(33.66, abs=0.01),
            "lon": pytest.approx(-114.23, abs=0.01),
        }
    ]


async def test_a_mexican_town_is_outside_coverage(client):
    response = await client.get("/places", params={"q": "Tijuana"})

    assert get_error(response) == (422, "outside_coverage")
    assert response.json()["message"] == "Coverage is US and Canada only"


@pytest.mark.parametrize("query", ["ab", "a" * 101])
async def test_refuses_a_query_of_the_wrong_length(client, query):
    response = await client.get("/places", params={"q": query})

    assert get_error(response) == (422, "invalid_request")
