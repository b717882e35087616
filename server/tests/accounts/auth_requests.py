from tests.factories.accounts import PASSWORD


def log_in(client, email, password=PASSWORD, address="127.0.0.1"):
    body = {"email": email, "password": password}
    return client.post("/auth/login", json=body, environ_overrides={"REMOTE_ADDR": address})


def create_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", headers=create_bearer_header(refresh_token))
