import pytest

from dumpscout.errors import ApiError
from dumpscout.submissions.rate_limit import WriteRateLimiter
from tests.support.app_client import get_error, open_app_client
from tests.support.factories import DEVICE_ID, build_confirmation, build_report


@pytest.fixture
async def limited_client(database_url, source, stored_stations):
    """A client that has used up its limit."""
    async with open_app_client(database_url, source, write_rate_limit="1/hour") as client:
        assert (await client.post("/reports", json=build_report())).status_code == 201
        yield client


async def test_reports_and_confirmations_share_the_limit(limited_client):
    response = await limited_client.post("/confirmations", json=build_confirmation())

    assert get_error(response) == (429, "rate_limited")
    assert 3500 <= int(response.headers["Retry-After"]) <= 3600


async def test_deleting_is_never_limited(limited_client):
    assert (await limited_client.delete(f"/devices/{DEVICE_ID}")).status_code == 204


@pytest.mark.parametrize(
    ("first_host", "second_host"),
    [("2001:db8::1", "2001:db8::ffff:2"), ("192.0.2.1", "::ffff:192.0.2.1")],
)
def test_addresses_of_one_subscriber_share_the_limit(first_host, second_host):
    limiter = WriteRateLimiter("1/hour")
    limiter.count_request(first_host)

    with pytest.raises(ApiError):
        limiter.count_request(second_host)


def test_every_rate_of_the_notation_applies():
    limiter = WriteRateLimiter("100/day;1/hour")
    limiter.count_request("192.0.2.1")

    with pytest.raises(ApiError, match="1 per 1 hour"):
        limiter.count_request("192.0.2.1")
