"""The dense features of the essay model: errors, vocabulary, phrasing, syntax and size."""

import math
import re
from collections import Counter
from statistics import fmean, pstdev

from speakbound.scoring.language import lexical_measures
from speakbound.scoring.language.analysis.lexicon import is_function_word
from speakbound.scoring.language.analysis.sentences import (
    Sentence,
    analyze_text,
    list_content_tokens,
)
from speakbound.scoring.language.analysis.tokenizer import split_words
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.analysis.vocabulary import is_known_word
from speakbound.scoring.language.analysis.word_frequency import get_spoken_zipf_frequency
from speakbound.scoring.language.edits import MECHANICS_KINDS
from speakbound.scoring.language.essay.structure import count_developed_paragraphs
from speakbound.scoring.language.results import ChangeKind, TextRevision
from speakbound.scoring.language.word_order import list_context_gains, split_sentence_words

Features = dict[str, float]

_MAX_COUNTED_PARAGRAPHS = 5
_TYPICAL_WORD_COUNT = 400
_MIN_RUN_ON_WORD_COUNT = 45
# Heaps' law: the number of distinct words grows with this power of the word count.
_HEAPS_EXPONENT = 0.65
_MAX_SURPRISING_GAIN = -0.5
_MIN_IDIOMATIC_GAIN = 2.0
_SPACE_BEFORE_PUNCTUATION = re.compile(r"\w [,.]")
_COUNTED_LABELS = ("NOUN", "ADJ", "ADV", "PREP", "PRON", "MODAL", "CONJ", "SUB", "DET", ",")


def extract_features(text: str, revision: TextRevision) -> Features:
    """Return the dense features of `text`. Only the size features depend on its length."""
    sentence_words = [words for words in split_sentence_words(text) if words]
    words = split_words(text)
    return {
        **build_size_features(len(words), count_developed_paragraphs(text)),
        **_extract_layout_features(text, sentence_words),
        **_extract_error_features(revision, len(words)),
        **_extract_vocabulary_features(words),
        **_extract_phrasing_features(sentence_words),
        **_extract_syntax_features(analyze_text(text), len(words)),
    }


def build_size_features(word_count: float, paragraph_count: float) -> Features:
    return {
        "log_word_count": math.log(word_count),
        "squared_log_length_ratio": math.log(word_count / _TYPICAL_WORD_COUNT) ** 2,
        "paragraph_count": min(paragraph_count, _MAX_COUNTED_PARAGRAPHS),
    }


def _extract_layout_features(text: str, sentence_words: list[list[str]]) -> Features:
    lengths = list(map(len, sentence_words))
    word_count = sum(lengths)
    return {
        "sentence_length_variation": pstdev(lengths) / fmean(lengths),
        "misplaced_space_rate": math.sqrt(
            len(_SPACE_BEFORE_PUNCTUATION.findall(text)) / word_count
        ),
    }


def _extract_error_features(revision: TextRevision, word_count: int) -> Features:
    counts = Counter(segment.change.kind for segment in revision.segments if segment.change)
    grammar_error_count = revision.error_count - sum(counts[kind] for kind in MECHANICS_KINDS)
    kinds = [
        *MECHANICS_KINDS,
        ChangeKind.AGREEMENT,
        ChangeKind.VERB_FORM,
        ChangeKind.SENTENCE_SPLIT,
    ]
    # The square root makes the first errors cost more than the later ones, as they do with raters.
    return {
        "grammar_error_rate": math.sqrt(grammar_error_count / word_count),
        **{f"{kind}_rate": math.sqrt(counts[kind] / word_count) for kind in kinds},
    }


def _extract_vocabulary_features(words: list[str]) -> Features:
    unknown_words = {word for word in words if word.isalpha() and not is_known_word(word)}
    known_words = {word for word in words if is_known_word(word)} or set(words)
    return {
        "unknown_word_rate": math.sqrt(len(unknown_words) / len(words)),
        "diversity": lexical_measures.measure_diversity(words),
        "sophistication": math.sqrt(lexical_measures.measure_sophistication(words)),
        "repetitiveness": lexical_measures.measure_repetitiveness(words),
        "mean_word_length": fmean(map(len, known_words)),
        "mean_word_frequency": fmean(map(get_spoken_zipf_frequency, known_words)),
        "vocabulary_size": math.log(len(known_words) / len(words) ** _HEAPS_EXPONENT),
    }


def _extract_phrasing_features(sentence_words: list[list[str]]) -> Features:
    gains = list_context_gains(sentence_words) or [0.0]
    lengths = list(map(len, sentence_words))
    run_on_word_count = sum(length for length in lengths if length >= _MIN_RUN_ON_WORD_COUNT)
    return {
        "mean_context_gain": fmean(gains),
        "surprising_word_rate": fmean(gain <= _MAX_SURPRISING_GAIN for gain in gains),
        "idiomatic_word_rate": fmean(gain >= _MIN_IDIOMATIC_GAIN for gain in gains),
        "log_sentence_length": math.log(fmean(lengths)),
        "run_on_word_rate": run_on_word_count / sum(lengths),
    }


def _extract_syntax_features(sentences: list[Sentence], word_count: int) -> Features:
    tokens = [token for sentence in sentences for token in sentence.tokens]
    features = {
        f"label_rate:{label}": sum(token.has_label(label) for token in tokens) / word_count
        for label in _COUNTED_LABELS
    }
    lemmas = [token.get_lemma() for token in list_content_tokens(sentences)]
    return {
        **features,
        "content_diversity": lexical_measures.measure_diversity(lemmas),
        "clauseless_sentence_rate": fmean(not sentence.clauses for sentence in sentences),
        "stray_capital_rate": math.sqrt(sum(map(_has_stray_capital, tokens)) / word_count),
    }


def _has_stray_capital(token: Token) -> bool:
    """Return whether a function word or a verb has a capital letter inside a sentence."""
    is_medial = token.previous.has_label("WORD", ",") and token.previous.tag != "NAME"
    is_common_word = is_function_word(token.word) or token.has_label("MOSTLY_VERB")
    return is_medial and is_common_word and token.text.istitle() and token.word != "i"
