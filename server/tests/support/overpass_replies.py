"""The ways in which Overpass 0.7.62 fails."""

from dev.overpass_server import HttpReply, build_json_reply
from tests.support.factories import build_overpass_node


def _build_html_reply(status_code, message):
    body = (
        f'<?xml version="1.0"?><html><body><p><strong>Error</strong>: {message}</p></body></html>'
    )
    return HttpReply(status_code, "text/html; charset=utf-8", body)


_COMPLETE_REPLY = build_json_reply([build_overpass_node(7)])

FAILURE_REPLIES = {
    "busy": _build_html_reply(504, "runtime error: the server is too busy"),
    "rate limited": _build_html_reply(429, "runtime error: rate_limited"),
    "syntax error": _build_html_reply(400, "line 1: parse error"),
    "duplicate query": _build_html_reply(200, "runtime error: duplicate_query"),
    "out of memory": build_json_reply(remark="runtime error: Query ran out of memory"),
    "empty timeout": build_json_reply(remark="runtime error: Query timed out"),
    "partial timeout": build_json_reply(
        [build_overpass_node(7)], remark="runtime error: Query timed out"
    ),
    "truncated": _COMPLETE_REPLY._replace(body=_COMPLETE_REPLY.body[:-20]),
    "connection closed": None,
}
