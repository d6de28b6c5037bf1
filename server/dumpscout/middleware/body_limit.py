"""The limit on the size of a request body."""

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Stops reading a body at MAX_BODY_BYTES, whether or not it declares its length.

    FastAPI's own `max_body_size` answers in plain text, outside the API's error format.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                # FastAPI turns any other exception from reading the body into a 400.
                raise HTTPException(413, f"The request body exceeds {MAX_BODY_BYTES} bytes.")
            return message

        await self.app(scope, receive_within_limit, send)
