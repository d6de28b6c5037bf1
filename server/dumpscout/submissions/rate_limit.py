"""The limit on submissions per client address."""

import ipaddress
import math
import time

import limits
from fastapi import Request
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from dumpscout.errors import ApiError

# One IPv6 subscriber controls a whole network of this size.
IPV6_PREFIX_LENGTH = 64


class WriteRateLimiter:
    def __init__(self, rate_notation: str) -> None:
        self._rates = limits.parse_many(rate_notation)
        self._limiter = MovingWindowRateLimiter(MemoryStorage())

    def count_request(self, client_host: str) -> None:
        """Count one request from `client_host`, or raise a 429 if it exceeds a rate."""
        client_key = _get_client_key(client_host)
        for rate in self._rates:
            if not self._limiter.hit(rate, client_key):
                reset_time = self._limiter.get_window_stats(rate, client_key).reset_time
                raise ApiError(
                    429,
                    "rate_limited",
                    f"This address exceeded the limit of {rate}.",
                    headers={"Retry-After": str(max(1, math.ceil(reset_time - time.time())))},
                )


async def enforce_write_rate_limit(request: Request) -> None:
    # uvicorn takes the client from X-Forwarded-For only if the peer is in FORWARDED_ALLOW_IPS.
    client_host = request.client.host if request.client else ""
    request.app.state.write_rate_limiter.count_request(client_host)


def _get_client_key(client_host: str) -> str:
    try:
        address = ipaddress.IPv6Address(client_host)
    except ValueError:
        return client_host
    network = ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
