from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from chimeway.hazards import stream
from chimeway.hazards.broadcast import DISPATCH_BATCH_SIZE
from chimeway.main import create_app

PATH = "/hazards/stream"
UTRECHT_BOX = [5.0, 52.0, 5.3, 52.3]
FIJI_BOX = [179, -17, -179, -16]


def subscribe_to_box(websocket, box):
    """Return once the box is active: messages are handled in order, and the second one gets an error."""
    websocket.send_json({"bbox": box})
    websocket.send_text("")
    assert websocket.receive_json()["code"] == "invalid_request"


@pytest.fixture
def websocket(client):
    with client.websocket_connect(PATH) as connection:
        subscribe_to_box(connection, UTRECHT_BOX)
        yield connection


def test_only_reports_inside_the_box_arrive(websocket, submit_report):
    submit_report(lat=10)
    hazard = submit_report().json()

    assert websocket.receive_json() == {"hazard": hazard}


def test_report_reaches_more_subscribers_than_one_batch(client, submit_report):
    with ExitStack() as stack:
        websockets = [
            stack.enter_context(client.websocket_connect(PATH)) for _ in range(DISPATCH_BATCH_SIZE + 1)
        ]
        for websocket in websockets:
            subscribe_to_box(websocket, UTRECHT_BOX)
        hazard = submit_report().json()

        assert all(websocket.receive_json() == {"hazard": hazard} for websocket in websockets)


def test_new_box_replaces_the_previous_one(websocket, submit_report):
    subscribe_to_box(websocket, FIJI_BOX)
    submit_report()
    hazard = submit_report(lat=-16.8, lon=-179.9).json()

    assert websocket.receive_json() == {"hazard": hazard}


def test_repeated_report_arrives_once(websocket, submit_report):
    first_id = submit_report().json()["id"]
    submit_report(id=first_id)
    second_id = submit_report().json()["id"]

    assert [websocket.receive_json()["hazard"]["id"] for _ in range(2)] == [first_id, second_id]


def test_report_reaches_a_subscriber_of_another_application(submit_report):
    with TestClient(create_app()) as other_client, other_client.websocket_connect(PATH) as websocket:
        subscribe_to_box(websocket, UTRECHT_BOX)
        hazard = submit_report().json()

        assert websocket.receive_json() == {"hazard": hazard}


@pytest.mark.parametrize(
    "payload",
    [
        b"\xff\xfe",
        b"\0",
        b"null",
        b"{}",
        b"[" * 4000,
        b'{"bbox": [5, 52, 6]}',
        b'{"bbox": [5, 53, 6, 52]}',
        b'{"bbox": [NaN, 52, 6, 53]}',
        b'{"bbox": [-1e999, 52, 6, 53]}',
        b'{"bbox": "\\ud800"}',
    ],
    ids=lambda payload: repr(payload[:30]),
)
def test_invalid_message_gets_an_error_and_keeps_the_subscription(payload, websocket, submit_report):
    websocket.send_bytes(payload)

    assert set(websocket.receive_json()) == {"code", "message"}
    hazard = submit_report().json()
    assert websocket.receive_json() == {"hazard": hazard}


def test_stream_is_closed_past_the_message_rate(client, monkeypatch):
    monkeypatch.setattr(stream, "MAX_MESSAGES_PER_MINUTE", 2)
    with client.websocket_connect(PATH) as websocket:
        for _ in range(3):
            websocket.send_json({"bbox": UTRECHT_BOX})

        assert websocket.receive_json()["code"] == "rate_limit_exceeded"
        assert websocket.receive()["code"] == 1013


@pytest.mark.usefixtures("websocket")
@pytest.mark.parametrize(
    ("setting", "expected_code"),
    [("max_streams", "server_overloaded"), ("max_streams_per_client", "rate_limit_exceeded")],
)
def test_stream_past_the_limit_is_refused(setting, expected_code, client, override_settings):
    override_settings(**{setting: 1})

    with client.websocket_connect(PATH) as excess_websocket:
        assert excess_websocket.receive_json()["code"] == expected_code
