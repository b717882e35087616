"""Inflected forms of a lemma, named by Penn Treebank tags."""

from functools import lru_cache

from lemminflect import getAllInflections

from speakbound.scoring.language.tables import load_table

_DEGREE_ADVERB_BY_FORM = {"JJR": "more", "JJS": "most"}


@lru_cache(maxsize=8192)
def get_inflections(lemma: str) -> dict[str, tuple[str, ...]]:
    """Return the spellings of each form of `lemma`, with the preferred spelling first."""
    inflections: dict[str, tuple[str, ...]] = getAllInflections(lemma)
    if "VBD" in inflections:
        participles = inflections.get("VBN", inflections["VBD"])
        # lemminflect lists some British spellings, such as "fuelled", only as a past tense.
        is_regular = participles[0].endswith("ed")
        regular_forms = [form for form in inflections["VBD"] if is_regular and form.endswith("ed")]
        inflections["VBN"] = (*participles, *regular_forms)
    for override in load_table("inflection_overrides").get(lemma, "").split():
        form, spellings = override.split("=")
        inflections[form] = tuple(spellings.split("|"))
    return inflections


def inflect_lemma(lemma: str, form: str) -> str:
    """Return the preferred spelling of `form`, or `lemma` if the lexicon has no such form."""
    if form == "RB":
        return _derive_adverb(lemma)
    if spellings := get_inflections(lemma).get(form):
        return spellings[0]
    if form in _DEGREE_ADVERB_BY_FORM:
        return f"{_DEGREE_ADVERB_BY_FORM[form]} {lemma}"
    return lemma


def _derive_adverb(adjective: str) -> str:
    if irregular_adverb := load_table("irregular_adverbs").get(adjective):
        return irregular_adverb
    if adjective.endswith("y"):
        return f"{adjective[:-1]}ily"
    if adjective.endswith("le"):
        return f"{adjective[:-1]}y"
    return f"{adjective}ally" if adjective.endswith("ic") else f"{adjective}ly"
