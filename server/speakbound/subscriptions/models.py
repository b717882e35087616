from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from speakbound.database import Base
from speakbound.enums import Plan
from speakbound.subscriptions.enums import Store, SubscriptionStatus


class Subscription(Base):
    """The last state that a store reported for one purchase and its renewals."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "store_tx_id"), Index(None, "status", "expires_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    store: Mapped[Store]
    # Apple's original transaction id, or Google's purchase token.
    store_tx_id: Mapped[str]
    plan: Mapped[Plan]
    status: Mapped[SubscriptionStatus]
    started_at: Mapped[datetime]
    # The end of access: a grace period moves it later and a refund earlier.
    expires_at: Mapped[datetime]
    # When a Full plan became Basic, which keeps `store_tx_id` in the App Store.
    downgraded_at: Mapped[datetime | None]
    is_auto_renewing: Mapped[bool] = mapped_column(default=True)
    is_sandbox: Mapped[bool] = mapped_column(default=False)
    # The purchase token that this one superseded in a Google Play plan change.
    replaced_store_tx_id: Mapped[str | None] = mapped_column(index=True)
