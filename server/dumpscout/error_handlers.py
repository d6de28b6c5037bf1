"""Converts every expected exception to an `ErrorResponse`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from dumpscout.errors import ApiError, ErrorResponse

logger = logging.getLogger(__name__)

# The built-in TimeoutError comes from `begin_write`.
DATABASE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError, TimeoutError)


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    for error_class in DATABASE_ERRORS:
        app.exception_handler(error_class)(_handle_database_error)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    problems = []
    for detail in error.errors():
        parameter = [part for part in detail["loc"] if isinstance(part, str)][-1]
        problems.append(f"{parameter}: {detail['msg'].removeprefix('Value error, ')}")
    return build_error_response(ApiError(422, "invalid_request", "; ".join(problems)))


async def _handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    match error.status_code:
        case 400:  # FastAPI's status for a body that it cannot decode.
            api_error = ApiError(422, "invalid_request", "body: Input should be JSON in UTF-8")
        case 413:
            api_error = ApiError(413, "body_too_large", error.detail)
        case status_code:
            code = HTTPStatus(status_code).name.lower()
            api_error = ApiError(status_code, code, error.detail, headers=error.headers)
    return build_error_response(api_error)


async def _handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("Database unavailable: %s", type(getattr(error, "orig", error)).__name__)
    return build_error_response(
        ApiError(503, "database_unavailable", "The database is unavailable. Retry shortly.")
    )
