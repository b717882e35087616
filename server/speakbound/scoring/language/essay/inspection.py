"""The facts about an essay on which its checks, penalties and comments are based."""

from dataclasses import dataclass

from speakbound.scoring.language.analysis.tokenizer import split_words
from speakbound.scoring.language.essay import structure
from speakbound.scoring.language.essay.exams import TaskRequirements, get_requirements
from speakbound.scoring.language.essay.sentence_order import has_misordered_sentences
from speakbound.scoring.language.lexical_measures import (
    MIN_REPETITIVE_FRACTION,
    measure_repetitiveness,
)
from speakbound.scoring.language.relevance import assess_relevance
from speakbound.scoring.language.results import (
    EssayTask,
    RelevanceLevel,
    TextRevision,
    TopicRelevance,
)
from speakbound.scoring.language.revision import revise_text


@dataclass(frozen=True)
class EssayInspection:
    """The `own_` fields exclude what is copied from the prompt or duplicated."""

    text: str
    words: list[str]
    revision: TextRevision
    own_text: str
    own_revision: TextRevision
    own_word_count: int
    copied_word_count: int
    paragraph_count: int
    is_misordered: bool
    repetitiveness: float
    relevance: TopicRelevance | None
    requirements: TaskRequirements

    @property
    def relevance_level(self) -> RelevanceLevel | None:
        return self.relevance.level if self.relevance else None


def inspect_essay(text: str, task: EssayTask) -> EssayInspection:
    revision = revise_text(text)
    words = split_words(text)
    prompt = task.prompt or ""
    own_text = structure.remove_redundant_sentences(text, prompt)
    own_revision = revision if own_text == text else revise_text(own_text)
    relevance = (
        assess_relevance(own_revision.corrected_text, prompt, task.sample_answer)
        if prompt
        else None
    )
    return EssayInspection(
        text=text,
        words=words,
        revision=revision,
        own_text=own_text,
        own_revision=own_revision,
        own_word_count=_count_own_words(own_text, prompt),
        copied_word_count=structure.count_copied_words(text, prompt),
        paragraph_count=structure.count_paragraphs(text),
        is_misordered=structure.has_misordered_signposts(text)
        or has_misordered_sentences(own_text),
        repetitiveness=measure_repetitiveness(words),
        relevance=relevance,
        requirements=get_requirements(task),
    )


def _count_own_words(own_text: str, prompt: str) -> int:
    words = split_words(own_text)
    word_count = len(words) - structure.count_copied_words(own_text, prompt)
    repetitiveness = measure_repetitiveness(words)
    if repetitiveness >= MIN_REPETITIVE_FRACTION:
        return round(word_count * (1 - repetitiveness))
    return word_count
