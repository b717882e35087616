from datetime import UTC, datetime, timedelta

import factory
from werkzeug.security import generate_password_hash

from speakbound.accounts.codes import compute_code_digest
from speakbound.accounts.enums import CodePurpose
from speakbound.accounts.models import AuthSession, Profile, User, VerificationCode
from speakbound.enums import Goal, Language
from tests.factories.base import ModelFactory

PASSWORD = "correct horse battery"
CODE = "123456"


class ProfileFactory(factory.Factory):
    class Meta:
        model = Profile

    goal = Goal.IELTS
    translation_lang = Language.ES
    is_editor = False


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"learner{index}@example.com")
    # One iteration keeps sign-in tests fast.
    password_hash = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")
    profile = factory.SubFactory(ProfileFactory)


class AuthSessionFactory(ModelFactory):
    class Meta:
        model = AuthSession

    expires_at = factory.LazyFunction(lambda: datetime.now(UTC) + timedelta(days=1))


class VerificationCodeFactory(ModelFactory):
    class Meta:
        model = VerificationCode

    purpose = CodePurpose.PASSWORD_RESET
    digest = factory.LazyFunction(lambda: compute_code_digest(CODE))
    failure_count = 0
    expires_at = factory.LazyFunction(lambda: datetime.now(UTC) + timedelta(minutes=15))
