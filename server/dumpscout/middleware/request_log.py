"""The access log, and the response to an unexpected exception."""

import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dumpscout.error_handlers import build_error_response
from dumpscout.errors import ApiError
from dumpscout.logs import format_redacted_traceback

logger = logging.getLogger("dumpscout.access")


class RequestLogMiddleware:
    """Logs each request by its route template, since paths and queries hold ids and positions.

    An unexpected exception stops here, because uvicorn would log its message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            logger.error("Unhandled exception:\n%s", format_redacted_traceback(error))
            if status_code is None:
                response = build_error_response(
                    ApiError(500, "internal_error", "The server failed to handle the request.")
                )
                await response(scope, receive, send_and_record_status)

        template = scope["route"].path_format if "route" in scope else "(no route)"
        duration_ms = (time.perf_counter() - start_time) * 1000
        logger.info("%s %s %s %.1f ms", scope["method"], template, status_code, duration_ms)
