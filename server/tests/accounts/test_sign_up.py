import pytest

from speakbound.accounts.users import find_user_by_email
from tests.factories.accounts import PASSWORD, UserFactory


def sign_up(client, email="mina@example.com", password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def test_new_account_has_no_goal(anonymous_client):
    access_token = sign_up(anonymous_client).json["accessToken"]

    response = anonymous_client.get("/profile", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json["email"] == "mina@example.com"
    assert response.json["goal"] is None


def test_email_case_and_surrounding_spaces_are_ignored(anonymous_client):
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
