import pytest

from tests.support.app_client import get_error


async def test_unknown_path_uses_the_error_format(client):
    assert get_error(await client.get("/stations/")) == (404, "not_found")


async def test_unsupported_method_uses_the_error_format(client):
    assert get_error(await client.put("/reports")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b'{"note": "\xff"}', pytest.param(b"[" * 10_000, id="nested")]
)
async def test_unreadable_body_gives_422(client, body):
    response = await client.post(
        "/reports", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith("body: ")
