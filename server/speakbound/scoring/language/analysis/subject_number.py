"""The grammatical number of a subject that has postmodifiers or conjuncts."""

from speakbound.scoring.language.analysis.noun_phrases import NounPhrase, Number, get_number


def get_subject_number(phrases: list[NounPhrase]) -> Number:
    subject = phrases[0]
    links = [phrase.first.previous.word for phrase in phrases[1:]]
    if links[:1] == ["and"]:
        return Number.PLURAL if _are_distinct_conjuncts(subject, phrases[1]) else Number.UNKNOWN
    if "and" in links or "or" in links or _is_list_item(subject):
        return Number.UNKNOWN
    is_relative_pronoun = subject.head.word == "that" and subject.first.previous.has_label(
        ",", "CONJ", "NOUN"
    )
    if is_relative_pronoun or (subject.head.word == "one" and links[:1] == ["in"]):
        return Number.UNKNOWN
    if links[:1] == ["of"] and subject.head.has_label("@partitive", "@quantifier"):
        return _get_partitive_number(subject, phrases[1])
    is_measure = subject.head.has_label("@unit") and subject.head.has_label("NNS")
    return Number.UNKNOWN if is_measure else get_number(subject)


def _are_distinct_conjuncts(left: NounPhrase, right: NounPhrase) -> bool:
    """False for a pair that can name one thing, such as "fish and chips"."""
    if left.first.previous.word == "," or left.first.has_label("every", "each"):
        return right.head.word == "i"
    if all(phrase.head.has_label("NNS") for phrase in (left, right)):
        return True
    are_people = all(
        phrase.head.has_label("@person", "@subject_pronoun", "you", "@place_name")
        or (phrase.first.tag == "NAME" and len(phrase.tokens) == 1)
        for phrase in (left, right)
    )
    has_own_reference = bool(right.determiners) or right.head.has_label("PRON", "NAME", "@relative")
    return are_people and has_own_reference


def _is_list_item(subject: NounPhrase) -> bool:
    separator = subject.first.previous
    if subject.head.has_label("@subject_pronoun"):
        has_earlier_verb = any(token.tag == "VERB" for token in separator.iterate_preceding())
        is_conjunct = separator.previous.has_label("NOUN", "NAME", "PRON") and (
            not has_earlier_verb or subject.head.word == "i"
        )
        return separator.has_label("and", "or", "nor") and is_conjunct
    return separator.word == "," and separator.previous.tag == subject.first.tag == "NAME"


def _get_partitive_number(quantifier: NounPhrase, whole: NounPhrase) -> Number:
    if quantifier.head.word == "number":
        is_definite = [token.word for token in quantifier.tokens] == ["the", "number"]
        return Number.SINGULAR if is_definite else Number.UNKNOWN
    if quantifier.first.has_label("this", "that") and get_number(whole) == Number.SINGULAR:
        return Number.SINGULAR
    is_transparent = quantifier.head.has_label(
        "lot", "lots", "most", "some", "all", "many", "both", "several", "few"
    )
    is_plural = get_number(whole) == Number.PLURAL or whole.head.has_label("them", "us")
    return Number.PLURAL if is_transparent and is_plural else Number.UNKNOWN
