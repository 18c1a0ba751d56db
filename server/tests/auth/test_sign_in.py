import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from chimeway.database import fetch_rows, open_connection
from tests.support.accounts import create_auth_headers, generate_email


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def age_codes(interval):
    with open_connection() as connection:
        connection.execute("UPDATE sign_in_code SET expires_at = expires_at - %s::interval", [interval])


def test_emailed_code_yields_a_working_token(client, email, request_code, verify_code):
    result = verify_code(email, request_code(email)).json()

    assert result["user"]["email"] == email
    assert client.get("/places", headers={"Authorization": f"Bearer {result['token']}"}).status_code == 200


def test_email_holds_a_six_digit_code_for_the_address(email, inbox, request_code):
    assert re.fullmatch(r"\d{6}", request_code(email))
    assert inbox.messages[-1]["To"] == email


def test_address_case_and_surrounding_spaces_select_the_same_account(email, request_code, verify_code):
    first_user = verify_code(email, request_code(email)).json()["user"]

    assert verify_code(email, request_code(f" {email.upper()} ")).json()["user"] == first_user


@pytest.mark.parametrize(
    "email", ["rider@bücher.example.com", "jürgen@example.com", "o'neil+bike@example.com"]
)
def test_international_and_tagged_addresses_sign_in(email, request_code, verify_code):
    assert verify_code(email, request_code(email)).json()["user"]["email"] == email


@pytest.mark.parametrize("template", ["{} {}", " {}{}\n", "{}-{}", "\u200e{}{}"])
def test_pasted_code_is_accepted(template, email, request_code, verify_code):
    code = request_code(email)

    assert verify_code(email, template.format(code[:3], code[3:])).status_code == 200


def test_code_in_arabic_indic_digits_is_accepted(email, request_code, verify_code):
    code = request_code(email).translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(email, code).status_code == 200


def test_code_is_single_use_under_concurrency(email, request_code, verify_code):
    code = request_code(email)

    with ThreadPoolExecutor(8) as pool:
        statuses = list(pool.map(lambda _: verify_code(email, code).status_code, range(8)))

    assert sorted(statuses) == [200] + [400] * 7


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status, email, request_code, verify_code):
    code = request_code(email)
    with ThreadPoolExecutor(failure_count) as pool:
        list(pool.map(lambda _: verify_code(email, get_incorrect_code(code)), range(failure_count)))

    assert verify_code(email, code).status_code == expected_status


@pytest.mark.parametrize(("age", "expected_status"), [("8 minutes", 200), ("10 minutes", 400)])
def test_code_expires_after_ten_minutes(age, expected_status, email, request_code, verify_code):
    code = request_code(email)
    age_codes(age)

    assert verify_code(email, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(email, request_code, verify_code):
    previous_code = request_code(email)
    request_code(email)

    assert verify_code(email, previous_code).json()["code"] == "invalid_code"


def test_code_is_bound_to_its_address(email, request_code, verify_code):
    other_email = generate_email()
    request_code(other_email)

    assert verify_code(other_email, request_code(email)).status_code == 400


def test_code_and_address_are_stored_hashed(email, request_code):
    code = request_code(email)

    stored_values = {value for row in fetch_rows("SELECT * FROM sign_in_code") for value in row}
    assert stored_values
    assert stored_values.isdisjoint({code, email})


@pytest.mark.usefixtures("inbox")
@pytest.mark.parametrize("path", ["/auth/request", "/auth/verify"])
def test_response_is_equal_for_known_and_unknown_addresses(path, client, email):
    create_auth_headers(email)

    known, unknown = (
        client.post(path, json={"email": value, "code": "x"}) for value in (email, generate_email())
    )

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "rider",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
        "=?utf-8?q?a=0D=0Ab?=@example.com",
    ],
)
def test_invalid_address_is_refused_without_an_email(email, client, inbox):
    assert client.post("/auth/request", json={"email": email}).status_code == 422
    assert not inbox.messages
