"""Pass-or-fail checks of an essay against its task."""

from speakbound.scoring.language.essay.inspection import EssayInspection
from speakbound.scoring.language.lexical_measures import MIN_REPETITIVE_FRACTION
from speakbound.scoring.language.relevance import MIN_CONFIRMED_RELEVANCE_SCORE
from speakbound.scoring.language.results import (
    EssayCheck,
    EssayCheckKind,
    RelevanceLevel,
    TopicRelevance,
)

_MESSAGE_BY_RELEVANCE_LEVEL = {
    RelevanceLevel.ON_TOPIC: "Your answer is about the topic of the task.",
    RelevanceLevel.PARTLY_ON_TOPIC: "The link to the task is weak. Refer to its key ideas.",
    RelevanceLevel.OFF_TOPIC: "This seems to be about another topic, which limits its score.",
}


def build_checks(essay: EssayInspection) -> list[EssayCheck]:
    """Return the checks. Those that need a prompt are omitted when the task has none."""
    checks = [_check_length(essay), _check_paragraphing(essay), _check_repetition(essay)]
    if essay.relevance:
        checks += [_check_copied_prompt(essay), *_check_relevance(essay.relevance)]
    return checks


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def _check_length(essay: EssayInspection) -> EssayCheck:
    minimum_words = essay.requirements.minimum_words
    is_passed = essay.own_word_count >= minimum_words
    count = format_count(essay.own_word_count, "word")
    if essay.own_word_count < len(essay.words):
        count += ", without copied or repeated text"
    verdict = (
        f"That meets the {minimum_words} expected."
        if is_passed
        else f"Aim for at least {minimum_words}."
    )
    return EssayCheck(EssayCheckKind.LENGTH, is_passed, f"{count}. {verdict}")


def _check_paragraphing(essay: EssayInspection) -> EssayCheck:
    minimum_paragraphs = essay.requirements.minimum_paragraphs
    count = format_count(essay.paragraph_count, "paragraph")
    if essay.paragraph_count < minimum_paragraphs:
        message = f"{count}. Use at least {minimum_paragraphs}, with one main idea in each."
        return EssayCheck(EssayCheckKind.PARAGRAPHING, False, message)
    if essay.is_misordered:
        message = (
            "Your points seem out of order. Introduce the topic, give each point, then conclude."
        )
        return EssayCheck(EssayCheckKind.PARAGRAPHING, False, message)
    return EssayCheck(EssayCheckKind.PARAGRAPHING, True, f"{count}, which is enough for this task.")


def _check_repetition(essay: EssayInspection) -> EssayCheck:
    if essay.repetitiveness < MIN_REPETITIVE_FRACTION:
        return EssayCheck(EssayCheckKind.REPETITION, True, "You do not repeat yourself much.")
    message = f"{essay.repetitiveness:.0%} of your words repeat earlier phrases and earn nothing."
    return EssayCheck(EssayCheckKind.REPETITION, False, message)


def _check_relevance(relevance: TopicRelevance) -> list[EssayCheck]:
    """Return no check for an essay that is on topic only for lack of evidence against it."""
    is_passed = relevance.level == RelevanceLevel.ON_TOPIC
    if is_passed and relevance.score < MIN_CONFIRMED_RELEVANCE_SCORE:
        return []
    message = _MESSAGE_BY_RELEVANCE_LEVEL[relevance.level]
    return [EssayCheck(EssayCheckKind.RELEVANCE, is_passed, message)]


def _check_copied_prompt(essay: EssayInspection) -> EssayCheck:
    if essay.copied_word_count == 0:
        return EssayCheck(EssayCheckKind.COPIED_PROMPT, True, "You use your own words.")
    message = (
        f"{essay.copied_word_count} words are copied from the task and do not count. Reword them."
    )
    return EssayCheck(EssayCheckKind.COPIED_PROMPT, False, message)
