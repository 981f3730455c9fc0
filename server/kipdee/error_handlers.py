"""Converts every exception of the customer API to an `ErrorRead` response."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from kipdee.errors import DomainError, ErrorCode, FieldErrorCode, FieldErrors, InvalidInputError
from kipdee.schemas import ApiModel

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}

FIELD_ERROR_CODE_BY_PYDANTIC_TYPE = {
    **{code.value: code for code in FieldErrorCode},
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "greater_than": FieldErrorCode.OUT_OF_RANGE,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
}


class ErrorRead(ApiModel):
    """`fields` is keyed by the last segment of each invalid field's path, such as `fullName`."""

    code: ErrorCode
    message: str
    fields: FieldErrors | None = None
    retry_after_seconds: int | None = None


def create_error_response(status_code: int, body: ErrorRead) -> JSONResponse:
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code)


async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
    if error.status_code >= 500:
        logger.error(error.message, exc_info=error)
    response = create_error_response(error.status_code, ErrorRead.model_validate(error))
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # FastAPI's handler echoes the input, which leaks passwords and fails on lone surrogates.
    fields: FieldErrors = {}
    for detail in error.errors():
        names = [segment for segment in detail["loc"] if isinstance(segment, str)]
        fields[names[-1]] = FIELD_ERROR_CODE_BY_PYDANTIC_TYPE.get(
            detail["type"], FieldErrorCode.INVALID
        )
    return await handle_domain_error(request, InvalidInputError(fields))


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    response = create_error_response(error.status_code, ErrorRead(code=code, message=error.detail))
    response.headers.update(error.headers or {})
    return response


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    body = ErrorRead(code=ErrorCode.INTERNAL_ERROR, message="internal server error")
    return create_error_response(500, body)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(Exception)(handle_unexpected_error)
