from tests.factories.accounts import UserFactory


def test_mailed_code_deletes_the_account(anonymous_client, run_jobs, mailer):
    user = UserFactory()
    anonymous_client.post("/account/deletion", data={"email": user.email})
    run_jobs()

    form = {"email": user.email, "code": mailer.get_last_code()}
    response = anonymous_client.post("/account/deletion/confirm", data=form)

    assert "Your account is deleted" in response.text
    assert user.deleted_at is not None


def test_wrong_code_keeps_the_account(anonymous_client):
    user = UserFactory()

    form = {"email": user.email, "code": "000000"}
    response = anonymous_client.post("/account/deletion/confirm", data=form)

    assert "That code is wrong or has expired." in response.text
    assert user.deleted_at is None


def test_invalid_email_is_shown_as_text(anonymous_client):
    response = anonymous_client.post("/account/deletion", data={"email": '"><b>'})

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


def test_rate_limit_is_shown_as_a_page(anonymous_client):
    form = {"email": UserFactory().email}

    responses = [anonymous_client.post("/account/deletion", data=form) for _ in range(6)]

    assert "Too many tries" in responses[-1].text
