"""The API's error format."""

from collections.abc import Mapping
from typing import Any

from dumpscout.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """An error that is sent to the client as an `ErrorResponse`."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers


def build_coverage_error() -> ApiError:
    return ApiError(422, "outside_coverage", "Coverage is US and Canada only")


def declare_errors(descriptions: Mapping[int, str]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument from a description per status code."""
    return {
        status_code: {"model": ErrorResponse, "description": description}
        for status_code, description in descriptions.items()
    }


# Descriptions for `declare_errors`.
DATABASE_UNAVAILABLE = {503: "`database_unavailable`"}
COMMON_ERRORS = {404: "`not_found`", 422: "`invalid_request`"} | DATABASE_UNAVAILABLE
