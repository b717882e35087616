"""Comments on each criterion and the changes that would raise an essay's score most."""

from collections import Counter

from speakbound.scoring.language import advice
from speakbound.scoring.language.analysis.sentences import analyze_text, list_content_tokens
from speakbound.scoring.language.analysis.tokenizer import split_sentences
from speakbound.scoring.language.essay.checks import format_count
from speakbound.scoring.language.essay.inspection import EssayInspection
from speakbound.scoring.language.essay.model import Trait
from speakbound.scoring.language.excerpts import quote_sentence
from speakbound.scoring.language.lexical_measures import find_most_repeated_phrase
from speakbound.scoring.language.results import (
    EssayCheck,
    EssayCheckKind,
    LanguageAdvice,
    RelevanceLevel,
)

_LINKING_PHRASES = (
    "however", "therefore", "moreover", "furthermore", "consequently", "nevertheless", "although",
    "whereas", "for example", "for instance", "in addition", "as a result", "in contrast",
    "on the other hand", "in conclusion", "overall", "firstly", "finally", "while", "because",
)  # fmt: skip
_MAX_QUOTED_LINK_COUNT = 3
_TASK_CHECK_KINDS = (EssayCheckKind.RELEVANCE, EssayCheckKind.LENGTH, EssayCheckKind.REPETITION)


def build_comments(essay: EssayInspection, checks: list[EssayCheck]) -> dict[Trait, str]:
    task_failures = [
        check.message for check in checks if check.kind in _TASK_CHECK_KINDS and not check.is_passed
    ]
    error_count = essay.revision.error_count
    return {
        Trait.OVERALL: " ".join(task_failures)
        or "Estimated from length, topic and language. The strength of your ideas is not judged.",
        Trait.COHESION: _describe_cohesion(essay),
        Trait.VOCABULARY: _describe_vocabulary(essay),
        Trait.GRAMMAR: f"{format_count(error_count, 'correction')} in {len(essay.words)} words."
        if error_count
        else "No errors were found.",
    }


def build_essay_advice(essay: EssayInspection, checks: list[EssayCheck]) -> list[LanguageAdvice]:
    if not essay.words:
        return []
    failures = {check.kind: check.message for check in checks if not check.is_passed}
    items = []
    if essay.relevance_level == RelevanceLevel.OFF_TOPIC:
        items.append(advice.build_relevance_advice(essay.text))
    if EssayCheckKind.REPETITION in failures:
        items.append(advice.build_repetition_advice(find_most_repeated_phrase(essay.words)))
    if EssayCheckKind.LENGTH in failures:
        missing_words = format_count(
            essay.requirements.minimum_words - essay.own_word_count, "more word"
        )
        detail = f"Write at least {missing_words}. Add a reason or an example to a point like this."
        quote = _quote_undeveloped_point(essay.text)
        items.append(LanguageAdvice("Develop your ideas further", detail, quote, None))
    if message := failures.get(EssayCheckKind.PARAGRAPHING):
        items.append(LanguageAdvice("Organise your paragraphs", message, None, None))
    return [*items, *advice.build_revision_advice(essay.revision)][: advice.MAX_ADVICE_COUNT]


def _quote_undeveloped_point(text: str) -> str:
    """Quote the shortest statement in the body, which excludes a greeting and a closing line."""
    sentences = list(zip(split_sentences(text), analyze_text(text), strict=True))
    statements = [span for span, sentence in sentences[1:-1] if sentence.clauses]
    shortest = min(statements, key=lambda span: span.end - span.start, default=sentences[0][0])
    return quote_sentence(text, shortest.start)


def _describe_cohesion(essay: EssayInspection) -> str:
    padded_text = f" {' '.join(essay.words)} "
    links = [f"“{phrase}”" for phrase in _LINKING_PHRASES if f" {phrase} " in padded_text]
    paragraphs = format_count(essay.paragraph_count, "paragraph")
    if not links:
        return f"{paragraphs}. Phrases such as “however” and “for example” can guide your reader."
    return f"{paragraphs}, with ideas linked by {', '.join(links[:_MAX_QUOTED_LINK_COUNT])}."


def _describe_vocabulary(essay: EssayInspection) -> str:
    comment = f"{format_count(len(set(essay.words)), 'different word')}."
    counts = Counter(token.word for token in list_content_tokens(analyze_text(essay.text)))
    for word, count in counts.most_common(1):
        if count > 1:
            comment += f" The one you rely on most is “{word}” ({count} times)."
    return comment
