"""Delivery through a mail server that requires TLS and credentials."""

import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.mail_catcher import Inbox
from tests.support.sockets import find_free_port

USERNAME = "chimeway"
PASSWORD = "correct horse"

pytestmark = [
    pytest.mark.parametrize("security", ["starttls", "tls"]),
    # aiosmtpd does not recognize implicit TLS as encryption, and reads an attribute that it has deprecated.
    pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS"),
    pytest.mark.filterwarnings("ignore:Session.login_data is deprecated"),
]


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in the same file."""
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    options = "-x509 -nodes -newkey rsa:2048 -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    subprocess.run(
        ["openssl", "req", *options.split(), "-keyout", path, "-out", path], check=True, capture_output=True
    )
    return path


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@pytest.fixture
def secure_inbox(security, certificate_path, override_settings):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    tls_options = {
        "starttls": {"tls_context": context, "require_starttls": True},
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }
    inbox = Inbox()
    controller = Controller(
        inbox,
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
        ready_timeout=30,
        authenticator=check_credentials,
        auth_required=True,
        **tls_options[security],
    )
    controller.start()
    override_settings(
        smtp_host="127.0.0.1",
        smtp_port=controller.port,
        smtp_security=security,
        smtp_username=USERNAME,
        smtp_password=PASSWORD,
        ssl_cert_file=certificate_path,
    )
    yield inbox
    controller.stop()


def test_delivered_code_signs_in(client, email, secure_inbox, verify_code):
    client.post("/auth/request", json={"email": email})

    assert verify_code(email, secure_inbox.find_latest_code(email)).status_code == 200


def test_wrong_password_is_reported(client, email, secure_inbox, override_settings):
    override_settings(smtp_password="wrong")

    assert client.post("/auth/request", json={"email": email}).json()["code"] == "email_delivery_failed"


def test_untrusted_certificate_gets_no_email(client, email, secure_inbox, override_settings, tmp_path):
    override_settings(ssl_cert_file=tmp_path / "missing.pem")

    assert client.post("/auth/request", json={"email": email}).json()["code"] == "email_delivery_failed"
    assert not secure_inbox.messages
