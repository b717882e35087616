"""Detection of words that are tagged as verbs but may be nouns."""

from speakbound.scoring.language.analysis.ngram_model import get_log_probability
from speakbound.scoring.language.analysis.tokens import OBJECT_START_LABELS, Token

_MIN_VERB_PRIOR = 0.1
# The log10 factor by which the first noun of a compound raises the probability of the second.
_MIN_COMPOUND_GAIN = 1.3


def may_be_noun(verb: Token, subject_start: Token) -> bool:
    """Return whether `verb` may instead end a compound noun, as in "climate change"."""
    previous, following = verb.previous, verb.next
    is_homograph = verb.has_label("NN", "NNS", "JJ") and not verb.has_label("@auxiliary", "MODAL")
    if not is_homograph or previous.has_label("PRON", "@frequency_adverb", "also", "really"):
        return False
    if _has_subjectless_verb_after(verb) or _is_competing_verb(following):
        return True
    if verb.word == "last" and following.has_label("@calendar_period"):
        return True
    if following.has_label("that", "which") and following.next.has_label("@auxiliary"):
        return True
    if following.has_label(*OBJECT_START_LABELS):
        return False
    if previous.has_label("@person", "@place_name") and verb.has_label("MOSTLY_VERB"):
        return False
    gain = get_log_probability(verb.word, [previous.word]) - get_log_probability(verb.word)
    is_compound = previous.has_label("NN") and verb.has_label("NN") and gain >= _MIN_COMPOUND_GAIN
    separator = subject_start.skip_backward("ADV")
    is_appositive = separator.word == "," and not _ends_introduction(separator)
    is_final_noun = following.has_label("BREAK", "CONJ") and not verb.has_label("MOSTLY_VERB")
    is_rare_verb = verb.entry.prior_by_tag.get("VERB", 1.0) < _MIN_VERB_PRIOR
    is_adjective = verb.has_label("JJ") and following.has_label("to", "in", "from")
    return is_compound or is_appositive or is_final_noun or is_rare_verb or is_adjective


def _is_competing_verb(token: Token) -> bool:
    if token.has_label("VBD"):
        return not token.has_label("JJ", "VBN")
    return (
        token.has_label("VB", "VBZ")
        and token.has_label("OFTEN_VERB")
        and token.next.has_label("that", "out", "up")
    )


def _has_subjectless_verb_after(verb: Token) -> bool:
    for token in verb.iterate_following():
        if token.has_label(
            "SUB", "WH", "PRON", "that", "there", "but", "so", "@clause_preposition"
        ):
            return False
        if token.has_label("@auxiliary", "MODAL") or (
            token.tag == "VERB" and token.has_label("VBZ")
        ):
            is_dependent = token.skip_backward("ADV", "NOUN", "ADJ", "DET").has_label("CONJ", "to")
            return not is_dependent and not verb.has_label("@reporting")
    return False


def _ends_introduction(comma: Token) -> bool:
    preceding = list(comma.iterate_preceding())
    is_first_comma = not any(token.word == "," for token in preceding)
    return is_first_comma and any(
        token.has_label("PREP", "ADV", "SUB", "WH", "ADJ", "every") for token in preceding[-1:]
    )
