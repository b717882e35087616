from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from speakbound.database import Base
from speakbound.editor.enums import AlignmentStatus
from speakbound.serialization import JsonObject


class AlignmentJob(Base):
    """A request to compute the line times of a track."""

    __tablename__ = "alignment_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    status: Mapped[AlignmentStatus] = mapped_column(default=AlignmentStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(index=True)
    # A Track. Its lines have times once the status is done.
    track_json: Mapped[JsonObject]
