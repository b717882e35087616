from flask.testing import FlaskClient

from speakbound.accounts.sessions import create_tokens
from speakbound.database import db
from tests.factories.accounts import AuthSessionFactory


class ApiClient(FlaskClient):
    """Gives each request its own database session, so that a test sees only committed changes."""

    user = None

    def sign_in(self, user):
        self.user = user
        self.user_id = user.id
        self.session_id = AuthSessionFactory(user_id=user.id).id

    @property
    def tokens(self):
        """Issued on each use, so that they are valid after time travel."""
        return create_tokens(self.user_id, self.session_id)

    def open(self, *args, **kwargs):
        if self.user is not None:
            self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.tokens.access_token}"
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response
