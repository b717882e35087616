"""Grammar, vocabulary and relevance measures of an answer."""

import math
from collections.abc import Sequence
from statistics import fmean

import numpy as np

from speakbound.scoring.language import lexical_measures
from speakbound.scoring.language.advice import (
    MAX_ADVICE_COUNT,
    build_relevance_advice,
    build_repetition_advice,
    build_revision_advice,
)
from speakbound.scoring.language.analysis.sentences import analyze_text
from speakbound.scoring.language.analysis.tokenizer import split_words
from speakbound.scoring.language.relevance import assess_relevance
from speakbound.scoring.language.results import (
    CharacterSpan,
    LanguageAssessment,
    RelevanceLevel,
    TextMode,
)
from speakbound.scoring.language.revision import revise_text
from speakbound.scoring.language.word_order import measure_order_plausibility

# Accuracy is 100 without errors, 70 at one error in 20 words and 50 at one in 10.
_ACCURACY_DECAY_PER_ERROR_RATE = 7.0
# The values of each measure that map to 0 and to 100.
_DIVERSITY_RANGE = (0.5, 0.88)
_SOPHISTICATION_RANGE = (-0.04, 0.16)
_MIN_WORD_COUNT_FOR_FULL_RANGE = 40


def assess_language(
    text: str,
    mode: TextMode = TextMode.TRANSCRIPT,
    prompt: str | None = None,
    sample_answer: str | None = None,
    protected_spans: Sequence[CharacterSpan] = (),
) -> LanguageAssessment:
    revision = revise_text(text, mode, protected_spans)
    words = split_words(text)
    repetitiveness = lexical_measures.measure_repetitiveness(words)
    is_repetitive = repetitiveness >= lexical_measures.MIN_REPETITIVE_FRACTION
    plausibility = measure_order_plausibility(text)
    relevance = assess_relevance(text, prompt, sample_answer) if prompt else None
    advice = []
    if relevance and relevance.level == RelevanceLevel.OFF_TOPIC:
        advice.append(build_relevance_advice(text))
    if is_repetitive:
        advice.append(build_repetition_advice(lexical_measures.find_most_repeated_phrase(words)))
    return LanguageAssessment(
        revision=revision,
        word_count=len(words),
        grammar_accuracy=round(plausibility * _score_grammar(revision.error_count, len(words))),
        vocabulary_range=round(plausibility * (1 - repetitiveness) * _score_vocabulary(text)),
        repetitiveness=repetitiveness,
        is_repetitive=is_repetitive,
        relevance=relevance,
        advice=[*advice, *build_revision_advice(revision)][:MAX_ADVICE_COUNT],
    )


def _score_grammar(error_count: int, word_count: int) -> float:
    if word_count == 0:
        return 0
    return 100 * math.exp(-_ACCURACY_DECAY_PER_ERROR_RATE * error_count / word_count)


def _score_vocabulary(text: str) -> float:
    words = [
        token.word
        for sentence in analyze_text(text)
        for token in sentence.tokens
        if token.has_label("WORD") and token.tag != "NAME"
    ]
    diversity = np.interp(lexical_measures.measure_diversity(words), _DIVERSITY_RANGE, (0, 100))
    sophistication = np.interp(
        lexical_measures.measure_sophistication(words), _SOPHISTICATION_RANGE, (0, 100)
    )
    # A few words are always diverse, but they cannot show a range.
    length_factor = math.sqrt(min(len(words) / _MIN_WORD_COUNT_FOR_FULL_RANGE, 1.0))
    return fmean([diversity, sophistication]) * length_factor
