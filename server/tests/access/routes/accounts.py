from speakbound.accounts.enums import CodePurpose
from tests.access.table import PUBLIC, SIGNED_IN, add_row, refuse_all_roles
from tests.factories.accounts import CODE, PASSWORD, VerificationCodeFactory


@add_row("GET /health", PUBLIC)
def check_liveness(client, owner):
    return client.get("/health")


@add_row("GET /health/ready", PUBLIC)
def check_readiness(client, owner):
    return client.get("/health/ready")


@add_row("POST /auth/signup", PUBLIC)
def sign_up(client, owner):
    return client.post("/auth/signup", json={"email": f"new.{owner.email}", "password": PASSWORD})


@add_row("POST /auth/login", PUBLIC)
def log_in(client, owner):
    return client.post("/auth/login", json={"email": owner.email, "password": PASSWORD})


@add_row("POST /auth/platform", PUBLIC)
def sign_in_with_platform(client, owner):
    body = {"provider": "google", "identityToken": f"sandbox:{owner.email}"}
    return client.post("/auth/platform", json=body)


@add_row("POST /auth/refresh", refuse_all_roles(401))
def refresh_with_access_token(client, owner):
    return client.post("/auth/refresh")


@add_row("POST /auth/logout", SIGNED_IN)
def log_out(client, owner):
    return client.post("/auth/logout")


@add_row("POST /auth/password-reset", PUBLIC)
def request_password_reset(client, owner):
    return client.post("/auth/password-reset", json={"email": owner.email})


@add_row("POST /auth/password-reset/confirm", refuse_all_roles(422))
def reset_password_without_mailed_code(client, owner):
    body = {"email": owner.email, "code": CODE, "newPassword": PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


@add_row("PUT /account/password", SIGNED_IN)
def change_password(client, owner):
    body = {"currentPassword": PASSWORD, "newPassword": "another password"}
    return client.put("/account/password", json=body)


@add_row("DELETE /account", SIGNED_IN)
def delete_account(client, owner):
    return client.delete("/account")


@add_row("GET /account/deletion", PUBLIC)
def show_deletion_page(client, owner):
    return client.get("/account/deletion")


@add_row("POST /account/deletion", PUBLIC)
def request_deletion_code(client, owner):
    return client.post("/account/deletion", data={"email": owner.email})


@add_row("POST /account/deletion/confirm", PUBLIC)
def confirm_deletion(client, owner):
    VerificationCodeFactory(user_id=owner.id, purpose=CodePurpose.ACCOUNT_DELETION)
    return client.post("/account/deletion/confirm", data={"email": owner.email, "code": CODE})


@add_row("GET /profile", SIGNED_IN)
def get_profile(client, owner):
    return client.get("/profile")


@add_row("PUT /profile", SIGNED_IN)
def update_profile(client, owner):
    return client.put("/profile", json={"goal": "gre", "translationLang": "ko"})
