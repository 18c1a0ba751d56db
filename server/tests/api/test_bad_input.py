import json
import uuid

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from chimeway.main import create_app
from dev.mail_catcher import Inbox, start_smtp_server
from dev.server_process import WAIT_TIMEOUT_S
from tests.api.responses import JSON_HEADERS, get_error
from tests.api.server import run_api_server
from tests.support.accounts import build_place, build_report
from tests.support.sockets import find_free_port

POINT = {"lat": 0.001, "lon": 0.001}
VALID_BODIES = {
    ("POST", "/route"): {"origin": {**POINT, "headingDeg": 90}, "destination": {"lat": 0.004, "lon": 0.004}},
    ("POST", "/route/match"): {"geometry": {"type": "LineString", "coordinates": [[0, 0], [0, 0.004]]}},
    ("POST", "/auth/request"): {"email": "rider@example.com"},
    ("POST", "/auth/verify"): {"email": "rider@example.com", "code": "000000"},
    ("PUT", f"/places/{uuid.UUID(int=1)}"): build_place(),
    ("POST", "/hazards"): build_report(note="Deep"),
}
INVALID_JSON_VALUES = [b"NaN", b"-Infinity", b"1e999", b"9" * 5000, b'"\\u0000"', b'"\\ud800"', b'"\xff\xfe"']
INVALID_QUERY_VALUES = [
    "nan",
    "inf",
    "1e999",
    "%00",
    "a%00b",
    "%ff%fe",
    "%ed%a0%80",
    "%25_%5C",
    "9" * 400,
    "",
]
QUERY_TEMPLATES = [
    "/search?q={}",
    "/search?q=Secret&lat={}&lon=0",
    "/reverse?lat={}&lon=0",
    "/tiles/{}/0/0",
    "/tiles/16/{}/0",
    "/tiles/16/32768/32767?theme={}",
    "/hazards?bbox={}",
    "/hazards?bbox={},0,1,1",
    "/hazards?bbox=0,0,1,1&since={}",
    "/account/hazards?cursor={}",
]

schema = schemathesis.openapi.from_dict(create_app().openapi())


@pytest.fixture(scope="module")
def server(region):
    """A real server, so that the HTTP parser takes part. Its mail goes to a catcher."""
    controller = start_smtp_server(Inbox(), find_free_port())
    with run_api_server(smtp_host="127.0.0.1", smtp_port=controller.port) as client:
        yield client
    controller.stop()


def generate_mutations(value, replacement):
    """Yield copies of `value` with one leaf replaced."""
    if isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            for mutation in generate_mutations(child, replacement):
                copy = value.copy()
                copy[key] = mutation
                yield copy
    else:
        yield replacement


@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, server, sign_in):
    case.call_and_validate(
        base_url=str(server.base_url),
        headers=sign_in(),
        timeout=WAIT_TIMEOUT_S,
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )


@pytest.mark.parametrize("value", INVALID_JSON_VALUES, ids=lambda value: repr(value[:12]))
@pytest.mark.parametrize(("method", "path"), VALID_BODIES)
def test_invalid_value_in_any_field_is_refused(method, path, value, server, sign_in):
    headers = sign_in() | JSON_HEADERS
    for mutation in generate_mutations(VALID_BODIES[method, path], "PLACEHOLDER"):
        content = json.dumps(mutation).encode().replace(b'"PLACEHOLDER"', value)

        status_code, _ = get_error(server.request(method, path, content=content, headers=headers))

        assert status_code in (400, 422), mutation


@pytest.mark.parametrize("template", QUERY_TEMPLATES)
def test_invalid_value_in_a_url_is_no_server_error(template, server, sign_in):
    headers = sign_in()
    for value in INVALID_QUERY_VALUES:
        response = server.get(template.format(value), headers=headers)

        assert response.is_success or get_error(response)[0] < 500, value
