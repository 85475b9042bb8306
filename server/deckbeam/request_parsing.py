"""Validates the body and headers of `POST /generate`."""

import json
from dataclasses import dataclass
from datetime import date, timedelta
from ipaddress import IPv4Address, ip_address, ip_network

from flask import Request
from pydantic import ValidationError
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge

from deckbeam import clock
from deckbeam.errors import InvalidRequestError
from deckbeam.purchases.verifier import PurchaseProof, Store
from deckbeam.schemas import GenerateRequest

# The largest valid body, with a topic of 200 escaped surrogate pairs, is about 2,600 bytes.
_MAX_BODY_BYTES = 4096
_MIN_UTC_OFFSET = timedelta(hours=-12)
_MAX_UTC_OFFSET = timedelta(hours=14)
# One IPv6 subscriber controls at least a /64 network.
_IPV6_PREFIX_LENGTH = 64
_STORES_BY_SCHEME = {store.lower(): store for store in Store}


@dataclass(frozen=True)
class ClientContext:
    address: str
    local_date: date
    purchase_proof: PurchaseProof | None


def parse_generate_request(request: Request) -> GenerateRequest:
    try:
        return GenerateRequest.model_validate(_read_json_body(request))
    except ValidationError as error:
        messages = [
            f"{'.'.join(map(str, detail['loc'])) or 'body'}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise InvalidRequestError("; ".join(messages)) from None


def parse_client_context(request: Request) -> ClientContext:
    return ClientContext(
        address=_normalize_address(request.remote_addr or ""),
        local_date=_parse_local_date(request.headers.get("X-Local-Date")),
        purchase_proof=_parse_purchase_proof(request.headers.get("Authorization", "")),
    )


def _read_json_body(request: Request) -> object:
    # Werkzeug silently cuts a chunked body at its limit; one more byte reveals the excess.
    request.max_content_length = _MAX_BODY_BYTES + 1
    body = request.get_data()
    if len(body) > _MAX_BODY_BYTES:
        raise RequestEntityTooLarge
    try:
        return json.loads(body)
    except (ValueError, RecursionError):
        raise BadRequest("The request body is not valid JSON") from None


def _normalize_address(remote_address: str) -> str:
    try:
        address = ip_address(remote_address)
    except ValueError:
        # The peer of a Unix domain socket has no IP address.
        return remote_address
    if isinstance(address, IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or ip_network((address, _IPV6_PREFIX_LENGTH), strict=False))


def _parse_local_date(header_value: str | None) -> date:
    now = clock.get_utc_now()
    if not header_value:
        return now.date()
    try:
        local_date = date.fromisoformat(header_value)
    except ValueError:
        raise InvalidRequestError("X-Local-Date: expected a date as YYYY-MM-DD") from None
    min_date, max_date = (now + _MIN_UTC_OFFSET).date(), (now + _MAX_UTC_OFFSET).date()
    if not min_date <= local_date <= max_date:
        raise InvalidRequestError(
            f"X-Local-Date: expected a date from {min_date} to {max_date}, received {local_date}"
        )
    return local_date


def _parse_purchase_proof(header_value: str) -> PurchaseProof | None:
    match header_value.split(maxsplit=1):
        case [scheme, token] if scheme.lower() in _STORES_BY_SCHEME:
            return PurchaseProof(_STORES_BY_SCHEME[scheme.lower()], token)
        case _:
            return None
