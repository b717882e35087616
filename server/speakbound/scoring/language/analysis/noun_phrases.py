"""Base noun phrases and their grammatical number."""

from dataclasses import dataclass
from enum import StrEnum

from speakbound.scoring.language.analysis.tokens import Token


class Number(StrEnum):
    """The values are also the labels of a finite verb whose subject has that number."""

    FIRST_SINGULAR = "SUBJECT_I"
    SINGULAR = "SUBJECT_SINGULAR"
    PLURAL = "SUBJECT_PLURAL"
    UNKNOWN = "SUBJECT_UNKNOWN"


@dataclass(frozen=True, slots=True)
class NounPhrase:
    """Determiners, modifiers and a head, without any postmodifier."""

    tokens: list[Token]

    @property
    def first(self) -> Token:
        return self.tokens[0]

    @property
    def head(self) -> Token:
        return self.tokens[-1]

    @property
    def determiners(self) -> list[Token]:
        return [token for token in self.tokens[:-1] if token.tag in ("DET", "NUM", "POS")]

    @property
    def has_reliable_head(self) -> bool:
        """False if the head may be a modifier of a later noun, as in "two bus and train lines"."""
        following = self.head.next
        if self.head.tag != "NOUN" or following.has_label("POS", "-", "/", "(", '"', "“", "NAME"):
            return False
        if following.has_label("and", "or", ","):
            conjunct = following.skip_forward("ADJ")
            return not (conjunct.tag == "NOUN" and conjunct.next.has_label("NOUN", "and", "or"))
        is_common_verb = following.has_label("@auxiliary", "@basic_action", "@habitual")
        is_possible_head = (
            following.has_label("NNS", "UNKNOWN", "MOSTLY_NOUN") and not is_common_verb
        )
        is_modifier = following.has_label("ADJ", "VBG") and following.next.tag == "NOUN"
        return not is_possible_head and not is_modifier


def find_noun_phrases(tokens: list[Token]) -> list[NounPhrase]:
    groups: list[list[Token]] = []
    for token in tokens:
        if groups and groups[-1][-1] is token.previous and _continues_phrase(token):
            groups[-1].append(token)
        elif token.tag in ("DET", "NUM", "ADJ", "NOUN", "NAME", "PRON") or _is_intensifier(token):
            groups.append([token])
    for group in groups:
        while group and group[-1].tag in ("ADJ", "ADV", "CONJ", "PUNCT"):
            group.pop()
    return [NounPhrase(group) for group in groups if group]


def get_number(phrase: NounPhrase) -> Number:
    head = phrase.head
    if head.word == "i":
        return Number.FIRST_SINGULAR
    if head.tag == "NAME":
        is_singular = phrase.first.tag == "NAME" and not head.word.endswith(("s", "ese"))
        is_singular &= not head.has_label("NNS", "@collective", "@either_number", "@always_plural")
        return Number.SINGULAR if is_singular or head.has_label("@place_name") else Number.UNKNOWN
    if head.has_label("@singular_pronoun"):
        return Number.SINGULAR
    if head.has_label("@plural_pronoun", "@always_plural"):
        return Number.PLURAL
    if head.has_label("@singular_in_s") and (len(phrase.tokens) == 1 or head.word == "news"):
        return Number.SINGULAR
    if head.tag != "NOUN" or head.has_label("@either_number", "@singular_in_s", "UNKNOWN"):
        return Number.UNKNOWN
    if head.has_label("NNS"):
        # A gerund with a plural object is singular: "ending tips does not help".
        may_be_gerund = phrase.first.has_label("VBG") and phrase.first.next is head
        return Number.UNKNOWN if may_be_gerund else Number.PLURAL
    has_plural_ending = head.word.endswith("s") and not head.word.endswith(("ss", "us", "is"))
    is_listed_noun = head.has_label("@countable", "@count_or_mass", "@person")
    # An adjective as the head can be plural: "the rich are".
    is_adjective = head.has_label("JJ", "JJR", "JJS") and not is_listed_noun
    is_ambiguous = has_plural_ending or is_adjective or head.has_label("@collective", "@partitive")
    return Number.UNKNOWN if is_ambiguous else Number.SINGULAR


def _is_intensifier(token: Token) -> bool:
    return token.tag == "ADV" and token.has_label("@degree_adverb") and token.next.tag == "ADJ"


def _continues_phrase(token: Token) -> bool:
    previous = token.previous
    if previous.tag == "PRON":
        return token.tag == "POS"
    if previous.tag in ("NOUN", "NAME"):
        return _continues_noun(token)
    if token.tag == "DET":
        is_stacked = previous.tag == "DET" or (previous.tag == "NUM" and token.word == "more")
        return is_stacked and not token.has_label("every", "each", "this")
    if token.tag == "ADV":
        return previous.tag in ("DET", "POS", "ADV") and token.skip_forward("ADV").tag == "ADJ"
    if token.has_label("and", "or", "but", ","):
        return previous.tag == token.next.tag == "ADJ" and previous.previous.tag != "VERB"
    return token.tag in ("NUM", "ADJ", "NOUN", "NAME")


def _continues_noun(token: Token) -> bool:
    noun = token.previous
    if token.tag == "ADJ":
        is_in_compound = noun.tag == "NAME" or token.has_label("UNKNOWN")
        return is_in_compound and token.next.tag == "NOUN" and not token.has_label("last", "next")
    if token.tag not in ("NOUN", "NAME"):
        return token.tag == "POS"
    if noun.tag == "NOUN" and noun.has_label("NNS"):
        return noun.has_label("@plural_modifier")
    # "In my country people eat late" has two phrases.
    may_start_subject = noun.has_label("@ends_adverbial") and token.has_label("@person", "NAME")
    return not (
        may_start_subject and noun.previous.has_label("DET", "PREP", "last", "next", "other")
    )
