"""The web page on which a user without the app deletes an account, as Google Play requires."""

from http import HTTPStatus

from flask import Blueprint, Response, render_template, request
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError
from werkzeug.exceptions import TooManyRequests

from speakbound.accounts import codes, deletion
from speakbound.accounts.enums import CodePurpose
from speakbound.accounts.errors import InvalidCodeError
from speakbound.accounts.rate_limits import limit_by_address, limit_code_requests
from speakbound.accounts.schemas import CodeConfirmation, CodeRequest
from speakbound.serialization import load_dataclass

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)

blueprint = Blueprint(
    "deletion_page", __name__, url_prefix="/account/deletion", template_folder="templates"
)


@blueprint.get("")
def show_form() -> ResponseReturnValue:
    return _render_step("email")


@blueprint.post("")
@limit_by_address
@limit_code_requests
def request_code() -> ResponseReturnValue:
    try:
        form = load_dataclass(CodeRequest, request.form)
    except ValidationError:
        return _render_step("email", has_error=True), HTTPStatus.UNPROCESSABLE_ENTITY
    codes.request_code(form.email, CodePurpose.ACCOUNT_DELETION)
    return _render_step("code")


@blueprint.post("/confirm")
@limit_by_address
def confirm_deletion() -> ResponseReturnValue:
    try:
        deletion.delete_account_with_code(load_dataclass(CodeConfirmation, request.form))
    except (ValidationError, InvalidCodeError):
        return _render_step("code", has_error=True), HTTPStatus.UNPROCESSABLE_ENTITY
    return _render_step("done"), HTTPStatus.ACCEPTED


@blueprint.errorhandler(TooManyRequests)
def show_rate_limit(_error: TooManyRequests) -> ResponseReturnValue:
    return _render_step("rate_limited"), HTTPStatus.TOO_MANY_REQUESTS


@blueprint.after_request
def add_security_policy(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


def _render_step(step: str, *, has_error: bool = False) -> str:
    email = request.form.get("email", "")
    return render_template("accounts/deletion.html", step=step, email=email, has_error=has_error)
