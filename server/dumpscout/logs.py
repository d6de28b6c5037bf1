"""Logging that records no id, position or note."""

import logging
import traceback

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"


def configure_logging() -> None:
    """Send the package's log to stderr, and stop uvicorn from logging URLs."""
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(_has_no_url)
    logger = logging.getLogger("dumpscout")
    if not logger.handlers:
        handler = logging.StreamHandler()
        handler.setFormatter(logging.Formatter(LOG_FORMAT))
        logger.addHandler(handler)
        logger.setLevel(logging.INFO)


def format_redacted_traceback(error: BaseException) -> str:
    """Format the type and stack of `error` and its causes, without their messages.

    Messages quote values: PostgreSQL's the failing row, and Pydantic's the input.
    """
    stack = "".join(traceback.format_tb(error.__traceback__))
    text = f"{stack}{type(error).__module__}.{type(error).__qualname__}"
    if error.__cause__ is None:
        return text
    return f"{text}, caused by:\n{format_redacted_traceback(error.__cause__)}"


def _has_no_url(record: logging.LogRecord) -> bool:
    # uvicorn logs a WebSocket handshake with its URL, outside the access log.
    return '"WebSocket ' not in str(record.msg)
