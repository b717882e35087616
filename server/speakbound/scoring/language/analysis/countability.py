"""Countability of a noun, from the word classes or else from the frequency of its plural."""

from speakbound.scoring.language.analysis.inflection import inflect_lemma
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.analysis.word_frequency import get_zipf_frequency

# An unlisted noun is countable if its plural is at most this much rarer, in log10 units.
_MAX_PLURAL_ZIPF_DEFICIT = 0.8


def is_countable_singular(noun: Token) -> bool:
    if not noun.has_label("NN") or noun.has_label(
        "@either_number", "@always_plural", "@uncountable", "UNKNOWN", "dozen"
    ):
        return False
    if noun.has_label("@countable", "@count_or_mass", "@person"):
        return True
    plural = inflect_lemma(noun.word, "NNS")
    deficit = get_zipf_frequency(noun.word) - get_zipf_frequency(plural)
    is_plain_noun = not noun.has_label("MOSTLY_VERB") and not noun.has_label("JJ", "VBG", "@mass")
    return is_plain_noun and plural != noun.word and deficit <= _MAX_PLURAL_ZIPF_DEFICIT
