"""Derives invalid requests from a valid one."""

import json
from base64 import urlsafe_b64encode
from random import Random
from uuid import UUID

from tests.support.operations import ApiRequest

RANDOM_REQUEST_COUNT = 10


def encode_cursor(value):
    fields = {"search_name": value, "created_at": value, "id": str(UUID(int=0))}
    return urlsafe_b64encode(json.dumps(fields).encode()).decode()


INVALID_TEXTS = ["a\x00b", "\ud800", "\\", "ﷺ" * 100, "9" * 5000, "NaN", "1e999999", "0e999999"]
INVALID_TIMES = ["0001-01-01", "9999-12-31", "0001-01-01T00:00+23:59", "9999-12-31T23:59-23:59"]
INVALID_NUMBERS = [-1, 10**400, 1e308, float("nan"), float("inf")]
INVALID_VALUES = [*INVALID_TEXTS, *INVALID_TIMES, *INVALID_NUMBERS, None, [[]], {"\ud800": 1}]
INVALID_CURSORS = [encode_cursor(value) for value in INVALID_VALUES]
INVALID_BODIES = [
    b"",
    b"null",
    b"\xff\xfe{",
    b'{"name": ' + b"9" * 5000 + b"}",
    b"[" * 30_000 + b"]" * 30_000,
    b'{"a":' * 900 + b"1" + b"}" * 900,
    b" " * 100_000,
]


def replace_each_value(document, replacement):
    """Yield a copy of `document` for each value in it, at any depth, with that value replaced."""
    if isinstance(document, dict):
        for name, value in document.items():
            for variant in (replacement, *replace_each_value(value, replacement)):
                yield document | {name: variant}
    elif isinstance(document, list):
        yield from ([item] for item in (replacement, *replace_each_value(document[0], replacement)))


def generate_text(random):
    """Mix code points from ASCII, the Basic Multilingual Plane and all of Unicode."""
    limits = random.choices([0x80, 0x10000, 0x110000], k=random.randrange(1, 30))
    return "".join(chr(random.randrange(limit)) for limit in limits)


def replace_random_texts(values, random):
    return {name: random.choice([value, generate_text(random)]) for name, value in values.items()}


def generate_invalid_requests(request):
    parameters, body, random = request.parameters, request.body, Random(0)
    for value in INVALID_VALUES:
        yield from (ApiRequest(item, body) for item in replace_each_value(parameters, value))
        yield from (ApiRequest(parameters, item) for item in replace_each_value(body, value))
    if "cursor" in parameters:
        yield from (ApiRequest(parameters | {"cursor": cursor}) for cursor in INVALID_CURSORS)
    yield from (ApiRequest(parameters, invalid_body) for invalid_body in INVALID_BODIES)
    for _ in range(RANDOM_REQUEST_COUNT):
        yield ApiRequest(replace_random_texts(parameters, random), body)
        yield ApiRequest(parameters, body and replace_random_texts(body, random))
