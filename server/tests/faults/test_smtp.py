import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from dev.mail_catcher import start_smtp_server
from tests.support.accounts import generate_email


@contextmanager
def stall_smtp(deployment):
    """Replace the SMTP server with a socket that completes connections and never answers."""
    port = deployment.smtp.port
    deployment.smtp.stop()
    try:
        with socket.create_server(("127.0.0.1", port)) as listener:
            listener.settimeout(60)
            yield listener
    finally:
        deployment.smtp = start_smtp_server(deployment.inbox, port)


def test_code_request_is_refused_during_a_stall_and_succeeds_after_it(deployment):
    email = generate_email()
    with stall_smtp(deployment):
        response = deployment.request_code(email)

    assert (response.status_code, response.json()["code"]) == (503, "email_delivery_failed")
    assert deployment.request_code(email).status_code == 202


def test_stalled_code_requests_do_not_block_other_requests(deployment):
    # More than the database connections of both workers.
    request_count = 24
    with ThreadPoolExecutor(request_count) as executor, stall_smtp(deployment) as listener:
        for _ in range(request_count):
            executor.submit(deployment.request_code, generate_email())
        connections = [listener.accept()[0] for _ in range(request_count)]
        statuses = deployment.get_map_statuses()
        for connection in connections:
            connection.close()

    assert statuses == [200, 200, 200]
