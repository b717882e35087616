import pytest

from speakbound.accounts.users import find_user_by_email
from tests.accounts.auth_requests import create_bearer_header
from tests.factories.accounts import PASSWORD, UserFactory


def sign_up(client, email="mina@example.com", password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def get_new_profile(client):
    access_token = sign_up(client).json["accessToken"]
    return client.get("/profile", headers=create_bearer_header(access_token)).json


def test_sign_up_signs_in_to_the_new_account(anonymous_client):
    assert get_new_profile(anonymous_client)["email"] == "mina@example.com"


def test_new_account_has_no_goal(anonymous_client):
    assert get_new_profile(anonymous_client)["goal"] is None


def test_email_is_normalized_before_the_uniqueness_check(anonymous_client):
    UserFactory(email="mina@example.com")

    response = sign_up(anonymous_client, email="  Mina@Example.COM ")

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


def test_equal_passwords_have_different_hashes(anonymous_client):
    emails = ["first@example.com", "second@example.com"]
    for email in emails:
        sign_up(anonymous_client, email=email)

    assert len({find_user_by_email(email).password_hash for email in emails}) == 2


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "mina"),
        ("email", 7),
        ("email", "mina@example.com\nBcc: other@example.com"),
        ("email", f"{'m' * 250}@example.com"),
        ("password", "1234567"),
        ("password", "p" * 129),
    ],
)
def test_invalid_field_is_named(anonymous_client, field_name, value):
    response = sign_up(anonymous_client, **{field_name: value})

    assert response.status_code == 422
    assert {error["path"] for error in response.json["fieldErrors"]} == {field_name}
