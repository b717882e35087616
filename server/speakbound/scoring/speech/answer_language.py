"""Assesses the language of a spoken answer, crediting only the speaker's own, audible words."""

from collections.abc import Sequence
from dataclasses import replace
from difflib import SequenceMatcher

from speakbound.scoring.language.assessment import assess_language
from speakbound.scoring.language.results import CharacterSpan, LanguageAssessment
from speakbound.scoring.speech.curves import Curve, interpolate_curve
from speakbound.scoring.speech.results import MAX_SCORE, SpeakingTask, SpokenWord, WordStatus
from speakbound.scoring.speech.spoken_words import join_spoken_words
from speakbound.scoring.speech.tokens import tokenize_text

# A misheard word hides grammar errors, and often looks like rare vocabulary.
MAX_SCORE_BY_LOW_CONFIDENCE_SHARE: Curve = {0.15: MAX_SCORE, 0.5: 60, 0.8: 35}
# The share is taken of at least this many words, so that one word cannot limit a short answer.
MIN_SHARE_WORD_COUNT = 10
MIN_COPIED_PHRASE_WORD_COUNT = 3
# A good answer often opens with a few words of its question.
MIN_COPIED_WORD_COUNT = 10


def assess_answer_language(words: Sequence[SpokenWord], task: SpeakingTask) -> LanguageAssessment:
    """The result's `word_count` excludes the words that are copied from the prompt."""
    language = assess_language(
        join_spoken_words(words),
        prompt=task.prompt,
        sample_answer=task.sample_answer,
        protected_spans=_list_low_confidence_spans(words),
    )
    max_score = get_language_score_limit(words)
    return replace(
        language,
        word_count=max(language.word_count - len(list_copied_words(words, task.prompt)), 0),
        grammar_accuracy=min(language.grammar_accuracy, max_score),
        vocabulary_range=min(language.vocabulary_range, max_score),
    )


def get_language_score_limit(words: Sequence[SpokenWord]) -> int:
    low_confidence_count = sum(word.status is WordStatus.LOW_CONFIDENCE for word in words)
    share = low_confidence_count / max(len(words), MIN_SHARE_WORD_COUNT)
    return round(interpolate_curve(MAX_SCORE_BY_LOW_CONFIDENCE_SHARE, share))


def list_copied_words(words: Sequence[SpokenWord], prompt: str | None) -> list[SpokenWord]:
    """Return the words that read `prompt` aloud, in its order, or [] if there are only a few."""
    matcher = SequenceMatcher(
        a=[word.word.lower() for word in words],
        b=[token.word.lower().replace("’", "'") for token in tokenize_text(prompt or "")],
        autojunk=False,
    )
    copied_words = [
        word
        for block in matcher.get_matching_blocks()
        if block.size >= MIN_COPIED_PHRASE_WORD_COUNT
        for word in words[block.a : block.a + block.size]
    ]
    return copied_words if len(copied_words) >= MIN_COPIED_WORD_COUNT else []


def _list_low_confidence_spans(words: Sequence[SpokenWord]) -> list[CharacterSpan]:
    """The offsets refer to `join_spoken_words(words)`."""
    spans = []
    offset = 0
    for word in words:
        if word.status is WordStatus.LOW_CONFIDENCE:
            spans.append(CharacterSpan(offset, offset + len(word.text)))
        offset += len(word.text) + 1
    return spans
