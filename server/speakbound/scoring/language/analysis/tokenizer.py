"""Splitting of text into sentences and tokens."""

import re
from functools import lru_cache
from itertools import pairwise

from speakbound.scoring.language.analysis.tokens import BOUNDARY_WORD, Token
from speakbound.scoring.language.results import CharacterSpan

# Rules scan within a sentence, so this cap keeps processing linear for unpunctuated text.
MAX_SENTENCE_LENGTH = 600
HESITATION_PATTERN = r"(?<![\w-])(?:[Uu][mh]+|[Uu]hm|[Ee]rm?|[Aa]h+|[Ee]h|[Hh]m+|[Mm]mm+)(?![\w-])"

_SENTENCE_END = re.compile(r"(?<![.!?])[.!?]++[\"'”’)]*+(?=\s)|\n\s*\n|\n(?=[^\S\n]*+[A-Z])")
_ABBREVIATION = re.compile(
    r"(?:\b(?:mr|mrs|ms|dr|prof|st|vs|etc|jr|sr|inc|ltd|approx|fig|al|(?<!['’])[b-hj-z])"
    r"|\.[a-z]|\.)\.$",
    re.IGNORECASE,
)
_MAX_ABBREVIATION_LENGTH = 9
_SENTENCE_CHUNK = re.compile(
    rf"\S(?:.{{0,{MAX_SENTENCE_LENGTH}}}\S(?!\S)|\S{{0,{MAX_SENTENCE_LENGTH}}})", re.DOTALL
)
_TOKEN = re.compile(
    rf"(?P<hesitation>(?:, ?)?{HESITATION_PATTERN},?)"
    r"|(?:https?://|www\.)\S+|[\w.]{1,64}@[\w.]+\w|\w+\.(?:com|org|net|edu|gov)\b"
    r"|(?:[A-Za-z]{1,2}\.){2,}"
    r"|[$£€]?\d+(?:[.,:/]\d+)*(?:%|[\w-]*\w)?"
    r"|(?i:can(?=not\b)|[a-z]+(?=n['’]t\b)|n['’]t\b|(?<=\w)['’](?:s|m|re|ve|ll|d)\b)"
    r"|\w+(?:-\w+|['’](?!(?i:s|m|re|ve|ll|d)\b)\w+)*"
    r"|\S"
)
_WORD = re.compile(r"[^\W_]+(?:(?:['’-]|(?<=\d)[.,:](?=\d))[^\W_]+)*")
_WORD_BY_CLITIC = {"n't": "not", "'m": "am", "'re": "are", "'ve": "have", "'ll": "will"}
_WORD_BY_NEGATED_STEM = {"ca": "can", "wo": "will", "sha": "shall"}
_HOSTS_OF_CONTRACTED_IS = frozenset(
    ["he", "she", "it", "that", "there", "here", "what", "who", "where", "how"]
)


def split_words(text: str) -> list[str]:
    """Return the lowercase words of `text`. A contraction or hyphenated compound is one word."""
    return _WORD.findall(text.lower().replace("’", "'"))


@lru_cache(maxsize=1)
def split_sentences(text: str) -> list[CharacterSpan]:
    boundaries = [
        match.end()
        for match in _SENTENCE_END.finditer(text)
        if not ends_with_abbreviation(text, match.end())
    ]
    return [
        CharacterSpan(*chunk.span())
        for start, end in pairwise([0, *boundaries, len(text)])
        for chunk in _SENTENCE_CHUNK.finditer(text, start, end)
    ]


def ends_with_abbreviation(text: str, end: int) -> bool:
    return _ABBREVIATION.search(text, max(end - _MAX_ABBREVIATION_LENGTH, 0), end) is not None


def tokenize_sentence(text: str) -> list[Token]:
    """Return linked tokens. Hesitations are omitted so that they do not interrupt a rule."""
    tokens: list[Token] = []
    for match in _TOKEN.finditer(text):
        if not match["hesitation"]:
            previous_word = tokens[-1].word if tokens else ""
            tokens.append(_create_token(match, previous_word))
    boundaries = [Token("", BOUNDARY_WORD, 0), Token("", BOUNDARY_WORD, len(text))]
    for boundary in boundaries:
        boundary.labels = {"BOUNDARY", "BREAK"}
    for left, right in pairwise([boundaries[0], *tokens, boundaries[1]]):
        left.next, right.previous = right, left
    return tokens


def _create_token(match: re.Match[str], previous_word: str) -> Token:
    spelling = match[0].lower().replace("’", "'")
    word = _WORD_BY_CLITIC.get(spelling, spelling)
    if match.string.startswith(("n'", "n’"), match.end()):
        word = _WORD_BY_NEGATED_STEM.get(word, word)
    elif word == "'s" and previous_word in _HOSTS_OF_CONTRACTED_IS:
        word = "is"
    elif word == "'s" and previous_word == "let":
        word = "us"
    token = Token(match[0], word, match.start())
    if spelling in _WORD_BY_CLITIC or spelling in ("'s", "'d"):
        token.labels.add("CLITIC")
    if match[0][0].isupper():
        token.labels.add("CAPITALIZED")
    return token
