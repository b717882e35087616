from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from speakbound.attempts.models import Response
from speakbound.database import Base
from speakbound.evaluations.enums import EvaluationStatus, TranscriptCorrectionStatus
from speakbound.scoring.speech.results import UnscorableReason
from speakbound.serialization import JsonObject


class Evaluation(Base):
    """The feedback on one recording or essay, and the state of the job that computes it."""

    __tablename__ = "evaluations"
    __table_args__ = (
        Index(
            "ix_evaluations_job_deadline",
            "job_deadline",
            postgresql_where=text("job_deadline IS NOT NULL"),
        ),
    )

    response_id: Mapped[UUID] = mapped_column(
        ForeignKey("responses.id", ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[EvaluationStatus] = mapped_column(default=EvaluationStatus.PENDING)
    requested_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]

    # Set while a job is queued or running. After this instant the job counts as lost.
    job_deadline: Mapped[datetime | None]
    # Identifies the running try, so that a superseded worker cannot store its result.
    run_id: Mapped[UUID | None]
    try_count: Mapped[int] = mapped_column(default=0)

    corrected_transcript: Mapped[str | None]
    correction_status: Mapped[TranscriptCorrectionStatus | None]

    # An EvaluationResult. The columns below copy the parts that scores and reports query.
    result: Mapped[JsonObject | None] = mapped_column(deferred=True)
    unscorable_reason: Mapped[UnscorableReason | None]
    transcript: Mapped[str | None]
    rephrase: Mapped[str | None]
    pronunciation: Mapped[int | None]
    accuracy: Mapped[int | None]
    fluency: Mapped[int | None]
    flagged_words: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # In a mock, a transcript correction does not change this value.
    band_or_score: Mapped[float | None]

    response: Mapped[Response] = relationship()
