import json

import click
from flask.cli import AppGroup

from speakbound.accounts.schemas import normalize_email
from speakbound.accounts.users import find_user_by_email
from speakbound.database import db

editor_commands = AppGroup("editor", help="Grant and revoke access to the editor.")


@editor_commands.command("grant")
@click.argument("email")
def grant_editor(email: str) -> None:
    """Make the account with EMAIL an editor."""
    _set_editor_flag(email, is_editor=True)


@editor_commands.command("revoke")
@click.argument("email")
def revoke_editor(email: str) -> None:
    """Make the account with EMAIL a learner again, from its next request."""
    _set_editor_flag(email, is_editor=False)


def _set_editor_flag(email: str, *, is_editor: bool) -> None:
    user = find_user_by_email(str(normalize_email(email)))
    if user is None:
        raise click.ClickException(f"No account has email={email}")
    user.profile.is_editor = is_editor
    db.session.commit()
    click.echo(json.dumps({"email": user.email, "isEditor": is_editor}))
