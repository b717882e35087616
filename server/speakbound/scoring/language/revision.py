"""Correction and rephrasing of a text."""

from collections.abc import Callable, Iterable, Iterator, Sequence

from speakbound.scoring.language.analysis.sentences import Sentence, analyze_text
from speakbound.scoring.language.analysis.tokenizer import split_sentences
from speakbound.scoring.language.corrections import (
    agreement,
    articles,
    confused_words,
    irregular_forms,
    mechanics,
    missing_articles,
    participles,
    past_tense,
    perfect_tense,
    plurals,
    spelling,
)
from speakbound.scoring.language.draft import Draft
from speakbound.scoring.language.edits import Edit
from speakbound.scoring.language.limits import validate_text_length
from speakbound.scoring.language.patterns.rule_table import load_rule_table
from speakbound.scoring.language.results import ChangeKind, CharacterSpan, TextMode, TextRevision
from speakbound.scoring.language.style import (
    choppy_sentences,
    disfluencies,
    repeated_words,
    run_ons,
)

Stage = Callable[[str], Iterable[Edit]]


def _create_sentence_stage(find_edits: Callable[[Sentence], Iterable[Edit]]) -> Stage:
    def find_text_edits(text: str) -> Iterator[Edit]:
        for span, sentence in zip(split_sentences(text), analyze_text(text), strict=True):
            for edit in find_edits(sentence):
                yield edit.shift_offsets(span.start)

    return find_text_edits


def _create_table_stage(kind: ChangeKind) -> Stage:
    return _create_sentence_stage(lambda sentence: load_rule_table(kind).find_edits(sentence))


_SPELLING_STAGES: list[Stage] = [
    mechanics.find_wrong_apostrophes,
    mechanics.find_missing_spaces,
    _create_sentence_stage(spelling.find_spelling_errors),
    _create_table_stage(ChangeKind.SPELLING),
    _create_sentence_stage(confused_words.find_confused_words),
]
# Each stage reads the output of the one before. Nouns precede verbs and tense precedes agreement,
# so that "informations are" becomes "information is" and "yesterday he go" does not become "goes".
_GRAMMAR_STAGES: list[Stage] = [
    _create_table_stage(ChangeKind.COLLOCATION),
    _create_table_stage(ChangeKind.WORD_CHOICE),
    _create_table_stage(ChangeKind.PRONOUN),
    _create_table_stage(ChangeKind.WORD_FORM),
    _create_table_stage(ChangeKind.COMPARATIVE),
    _create_table_stage(ChangeKind.COUNTABILITY),
    _create_table_stage(ChangeKind.PLURAL),
    _create_sentence_stage(plurals.find_plural_errors),
    _create_sentence_stage(plurals.find_singular_generic_subjects),
    _create_table_stage(ChangeKind.VERB_PATTERN),
    _create_table_stage(ChangeKind.WORD_ORDER),
    _create_table_stage(ChangeKind.SENTENCE_STRUCTURE),
    _create_table_stage(ChangeKind.VERB_FORM),
    _create_sentence_stage(participles.find_participle_errors),
    _create_table_stage(ChangeKind.TENSE),
    _create_sentence_stage(past_tense.find_past_tense_errors),
    _create_sentence_stage(past_tense.find_tense_shifts),
    _create_sentence_stage(perfect_tense.find_perfect_tense_errors),
    _create_table_stage(ChangeKind.PREPOSITION),
    _create_table_stage(ChangeKind.AGREEMENT),
    _create_sentence_stage(agreement.find_agreement_errors),
    _create_table_stage(ChangeKind.ARTICLE),
    _create_sentence_stage(missing_articles.find_missing_articles),
]
_MECHANICS_STAGES: list[Stage] = [
    _create_table_stage(ChangeKind.PUNCTUATION),
    _create_sentence_stage(mechanics.find_lowercase_names),
    mechanics.find_lowercase_sentence_starts,
]
_IRREGULAR_FORM_STAGE = _create_sentence_stage(irregular_forms.find_irregular_form_errors)
_INDEFINITE_ARTICLE_STAGE = _create_sentence_stage(articles.find_indefinite_article_errors)
_ERROR_STAGES_BY_MODE = {
    TextMode.TRANSCRIPT: [_IRREGULAR_FORM_STAGE, *_GRAMMAR_STAGES, _INDEFINITE_ARTICLE_STAGE],
    TextMode.WRITTEN: [
        _IRREGULAR_FORM_STAGE,
        *_SPELLING_STAGES,
        *_GRAMMAR_STAGES,
        _INDEFINITE_ARTICLE_STAGE,
        *_MECHANICS_STAGES,
    ],
}
# These run first, because a filler hides an error and a restart looks like one.
_DISFLUENCY_STAGES: list[Stage] = [disfluencies.find_fillers, disfluencies.find_restarts]
_STYLE_STAGES: list[Stage] = [
    _create_table_stage(ChangeKind.VOCABULARY),
    repeated_words.find_repeated_words,
    choppy_sentences.find_choppy_sentences,
    _create_sentence_stage(run_ons.find_comma_splices),
    _create_sentence_stage(run_ons.find_run_ons),
]


def revise_text(
    text: str, mode: TextMode = TextMode.WRITTEN, protected_spans: Sequence[CharacterSpan] = ()
) -> TextRevision:
    """Return the revision of `text`. No correction changes or relies on `protected_spans`."""
    validate_text_length(text)
    draft = Draft(text, protected_spans)
    _run_stages(draft, [*_DISFLUENCY_STAGES, *_ERROR_STAGES_BY_MODE[mode]])
    corrected_text = "".join(
        segment.change.replacement
        if segment.change and segment.change.is_error
        else segment.original
        for segment in draft.build_segments()
    )
    _run_stages(draft, _STYLE_STAGES)
    segments = draft.build_segments()
    error_count = sum(segment.change.is_error for segment in segments if segment.change)
    return TextRevision(corrected_text, draft.text, segments, error_count)


def _run_stages(draft: Draft, stages: list[Stage]) -> None:
    for find_edits in stages:
        draft.apply_edits(list(find_edits(draft.text)))
