"""Which address the rate limit counts, with and without a proxy."""

import httpx

from tests.support.factories import build_report, create_id


def post_reports(api, forwarded_for_values):
    return [
        httpx.post(
            f"{api.url}/reports",
            json=build_report(deviceId=create_id()),
            headers={"X-Forwarded-For": value},
            timeout=30,
        ).status_code
        for value in forwarded_for_values
    ]


def test_counts_the_address_that_the_trusted_proxy_appended(start_api, stored_stations):
    with start_api(WRITE_RATE_LIMIT="1/hour") as api:
        statuses = post_reports(api, ["192.0.2.1", "192.0.2.2", "192.0.2.99, 192.0.2.1"])

    assert statuses == [201, 201, 429]


def test_ignores_the_header_from_any_other_peer(start_api, stored_stations):
    with start_api(WRITE_RATE_LIMIT="1/hour", FORWARDED_ALLOW_IPS="192.0.2.200") as api:
        statuses = post_reports(api, ["192.0.2.1", "192.0.2.2"])

    assert statuses == [201, 429]
