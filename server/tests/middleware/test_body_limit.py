import json

import pytest

from tests.support.app_client import get_error
from tests.support.factories import build_report

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(("byte_count", "expected_status"), [(16_384, 201), (16_385, 413)])
async def test_limit_is_16_kb(client, stored_stations, byte_count, expected_status):
    body = json.dumps(build_report()).ljust(byte_count)

    response = await client.post("/reports", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_stops_reading_a_chunked_body_at_the_limit(client):
    sent_chunks = []

    async def generate_chunks():
        for _ in range(100):
            sent_chunks.append(b" " * 1024)
            yield sent_chunks[-1]

    response = await client.post("/reports", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert len(sent_chunks) == 17
