"""Sign-in with Apple or Google."""

from speakbound.accounts.enums import IdentityProvider
from speakbound.accounts.errors import IdentityProviderUnavailableError
from speakbound.accounts.models import Identity, User
from speakbound.accounts.providers.verifier import IdentityVerifier
from speakbound.accounts.schemas import PlatformSignInRequest, SessionTokens
from speakbound.accounts.sessions import create_session, revoke_user_sessions
from speakbound.accounts.users import create_user, find_user_by_email
from speakbound.database import db
from speakbound.locks import acquire_transaction_lock
from speakbound.services import get_services


def sign_in_with_identity(request: PlatformSignInRequest) -> SessionTokens:
    verified = _get_verifier(request.provider).verify_identity(request)
    # Two first sign-ins of one subject would otherwise both create an account.
    acquire_transaction_lock(f"identity:{request.provider}:{verified.subject}")
    identity = db.session.get(Identity, (request.provider, verified.subject))
    user = db.session.get(User, identity.user_id) if identity else None
    if user is None or user.deleted_at is not None:
        user = _claim_email(verified.email.lower()) if verified.email else create_user(email=None)

    identity = identity or Identity(provider=request.provider, subject=verified.subject)
    identity.user_id = user.id
    identity.refresh_token = verified.refresh_token or identity.refresh_token
    db.session.add(identity)
    return create_session(user)


def revoke_identity_tokens(user: User) -> None:
    for identity in user.identities:
        if identity.refresh_token is not None:
            _get_verifier(identity.provider).revoke_token(identity.refresh_token)


def _get_verifier(provider: IdentityProvider) -> IdentityVerifier:
    verifier = get_services().identity_verifiers.get(provider)
    if verifier is None:
        raise IdentityProviderUnavailableError(f"provider={provider} is not configured")
    return verifier


def _claim_email(verified_email: str) -> User:
    user = find_user_by_email(verified_email) or create_user(verified_email)
    if not user.is_email_verified:
        # Anyone can sign up with this address, so that person's credentials must stop working.
        user.password_hash = None
        user.is_email_verified = True
        revoke_user_sessions(user)
    return user
