"""The API's errors, and the conversion of any exception to the one error shape."""

import logging
from http import HTTPStatus

from flask import Response, jsonify
from werkzeug.exceptions import HTTPException

from deckbeam.schemas import ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)


class ApiError(Exception):
    """An error whose message is sent and logged, so it never contains a topic or slide text."""

    code = ErrorCode.UNAVAILABLE
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self))


class InvalidRequestError(ApiError):
    code = ErrorCode.INVALID_REQUEST
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ProRequiredError(ApiError):
    code = ErrorCode.PRO_REQUIRED
    status_code = HTTPStatus.FORBIDDEN


class TopicRefusedError(ApiError):
    code = ErrorCode.TOPIC_REFUSED
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self) -> None:
        super().__init__("The model refused the topic")


class DailyLimitReachedError(ApiError):
    code = ErrorCode.DAILY_LIMIT_REACHED
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self) -> None:
        super().__init__("Daily limit reached")


class RateLimitedError(ApiError):
    code = ErrorCode.RATE_LIMITED
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ModelError(ApiError):
    code = ErrorCode.MODEL_ERROR
    status_code = HTTPStatus.BAD_GATEWAY


class StoreUnavailableError(ApiError):
    code = ErrorCode.UNAVAILABLE
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class GenerationTimeoutError(ApiError):
    code = ErrorCode.TIMEOUT
    status_code = HTTPStatus.GATEWAY_TIMEOUT


def convert_to_api_error(error: Exception) -> ApiError:
    """Return an `ApiError` unchanged; log any other exception and hide its details."""
    if isinstance(error, ApiError):
        return error
    logger.error("Unexpected error", exc_info=error)
    return ApiError("Internal server error")


def build_error_response(error: Exception) -> Response:
    if isinstance(error, HTTPException):
        body = InvalidRequestError(str(error.description)).build_body()
        return Response(
            body.model_dump_json(), error.code, error.get_headers(), mimetype="application/json"
        )
    api_error = convert_to_api_error(error)
    response = jsonify(api_error.build_body().model_dump())
    response.status_code = api_error.status_code
    return response
