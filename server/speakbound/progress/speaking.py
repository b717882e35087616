"""Trends in a learner's speech, and the phonemes that are flagged most often."""

from collections import Counter
from collections.abc import Sequence
from statistics import fmean
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from speakbound.attempts.models import Response
from speakbound.database import db
from speakbound.enums import Goal
from speakbound.progress.evidence import DELIVERY_SKILLS, load_speech_estimator
from speakbound.progress.models import SpokenAnswer
from speakbound.progress.schemas import FlaggedPhoneme, RecordingReference, SpeakingTrends
from speakbound.scoring.speech.drills import CARRIER_SENTENCES
from speakbound.serialization import JsonObject

RECENT_ANSWER_WINDOW = 40
MAX_PHONEME_COUNT = 3


class RecentAnswer(NamedTuple):
    attempt_id: UUID
    question_id: UUID
    response_id: UUID
    is_read_aloud: bool
    words_per_minute: int
    has_drills: bool
    flagged_phonemes: JsonObject

    @property
    def reference(self) -> RecordingReference:
        return RecordingReference(
            attempt_id=self.attempt_id, question_id=self.question_id, response_id=self.response_id
        )


def get_speaking_trends(user_id: UUID, goal: Goal) -> SpeakingTrends:
    """The measures are those of `goal`. Pace and phonemes belong to the speaker, in any goal."""
    estimator = load_speech_estimator(user_id, goal)
    answers = _list_recent_answers(user_id)
    paces = [answer.words_per_minute for answer in answers if not answer.is_read_aloud]
    answer_counts = Counter(ipa for answer in answers for ipa in answer.flagged_phonemes)
    return SpeakingTrends(
        measures=[trend for trend in map(estimator.get_trend, DELIVERY_SKILLS) if trend.points],
        words_per_minute=round(fmean(paces)) if paces else None,
        phonemes=[
            _describe_phoneme(ipa, answers)
            for ipa, _ in answer_counts.most_common(MAX_PHONEME_COUNT)
        ],
        drill_recording=next((answer.reference for answer in answers if answer.has_drills), None),
    )


def _list_recent_answers(user_id: UUID) -> list[RecentAnswer]:
    rows = db.session.execute(
        select(
            Response.attempt_id,
            Response.question_id,
            SpokenAnswer.response_id,
            SpokenAnswer.is_read_aloud,
            SpokenAnswer.words_per_minute,
            SpokenAnswer.has_drills,
            SpokenAnswer.flagged_phonemes,
        )
        .join_from(SpokenAnswer, Response)
        .where(SpokenAnswer.user_id == user_id)
        .order_by(SpokenAnswer.recorded_at.desc())
        .limit(RECENT_ANSWER_WINDOW)
    )
    return [RecentAnswer(*row) for row in rows.all()]


def _describe_phoneme(ipa: str, answers: Sequence[RecentAnswer]) -> FlaggedPhoneme:
    flagged_answers = [answer for answer in answers if ipa in answer.flagged_phonemes]
    flags = [answer.flagged_phonemes[ipa] for answer in flagged_answers]
    words = list(dict.fromkeys(flag["word"] for flag in flags))[: len(CARRIER_SENTENCES)]
    return FlaggedPhoneme(
        ipa=ipa,
        tip=flags[0]["tip"],
        answer_count=len(flagged_answers),
        words=words,
        drill_text=" ".join(
            sentence.format(word=word)
            for word, sentence in zip(words, CARRIER_SENTENCES, strict=False)
        ),
        recording=flagged_answers[0].reference,
    )
