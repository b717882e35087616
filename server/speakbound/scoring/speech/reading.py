"""Resolves a reading of a reference text into its spoken, missed and added tokens."""

from dataclasses import dataclass, replace
from enum import Enum, auto

from speakbound.scoring.speech.acoustics import TokenEvidence
from speakbound.scoring.speech.alignment import AlignmentCandidate
from speakbound.scoring.speech.comparison import Discrepancy, measure_sound_similarity
from speakbound.scoring.speech.networks import Networks
from speakbound.scoring.speech.text_matching import TextMatch, align_with_evidence, find_deviations
from speakbound.scoring.speech.tokens import TextToken

MIN_DEVIATION_PROBABILITY = 0.85
# A word replaced by one that sounds at least this similar was attempted, not missed.
MIN_ATTEMPT_SIMILARITY = 0.5


class TokenOutcome(Enum):
    RECOGNIZED = auto()
    # Attempted, as far as the audio shows, although the recognizer heard something else.
    UNRECOGNIZED = auto()
    # Spoken as a similar but audibly different word.
    ALTERED = auto()
    MISSED = auto()
    ADDED = auto()


@dataclass(frozen=True)
class ReadToken:
    """`evidence` is None for a missed token."""

    token: TextToken
    outcome: TokenOutcome
    evidence: TokenEvidence | None


def resolve_reading(match: TextMatch, networks: Networks) -> list[ReadToken]:
    reading = list_expected_tokens(match)
    deviations = find_deviations(match, networks, MIN_DEVIATION_PROBABILITY)
    if not deviations and all(match.evidence):
        return reading
    for deviation in reversed(deviations):
        indexes = deviation.expected
        reading[indexes.start : indexes.stop] = _explain_deviation(match, deviation)
    return _realign_spoken_tokens(reading, match)


def list_expected_tokens(match: TextMatch) -> list[ReadToken]:
    outcomes = dict.fromkeys(match.unrecognized_indexes, TokenOutcome.UNRECOGNIZED)
    return [
        ReadToken(token, outcomes.get(index, TokenOutcome.RECOGNIZED), match.evidence[index])
        for index, token in enumerate(match.tokens)
    ]


def is_mispronunciation(expected: list[TextToken], recognized: list[TextToken]) -> bool:
    is_similar = measure_sound_similarity(expected, recognized) >= MIN_ATTEMPT_SIMILARITY
    return is_similar and len(expected) == len(recognized)


def _explain_deviation(match: TextMatch, deviation: Discrepancy) -> list[ReadToken]:
    expected, recognized = match.get_differing_tokens(deviation)
    if is_mispronunciation(expected, recognized):
        return [ReadToken(token, TokenOutcome.ALTERED, None) for token in expected]
    return [
        *(ReadToken(token, TokenOutcome.MISSED, None) for token in expected),
        *(ReadToken(token, TokenOutcome.ADDED, None) for token in recognized),
    ]


def _realign_spoken_tokens(reading: list[ReadToken], match: TextMatch) -> list[ReadToken]:
    """Align again, because missed and added words distort the boundaries of their neighbours."""
    indexes = [index for index, item in enumerate(reading) if item.outcome != TokenOutcome.MISSED]
    candidates = [AlignmentCandidate(reading[index].token) for index in indexes]
    spoken_evidence = align_with_evidence(candidates, match.transcription.frames)
    evidence_by_index = dict(zip(indexes, spoken_evidence, strict=True))
    return [
        replace(item, evidence=evidence)
        if (evidence := evidence_by_index.get(index))
        else ReadToken(item.token, TokenOutcome.MISSED, None)
        for index, item in enumerate(reading)
    ]
