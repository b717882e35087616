"""The complete analysis of a sentence."""

from dataclasses import dataclass
from functools import lru_cache

from speakbound.scoring.language.analysis.clauses import Clause, find_clauses
from speakbound.scoring.language.analysis.noun_phrases import NounPhrase, find_noun_phrases
from speakbound.scoring.language.analysis.tagging.tagger import tag_tokens
from speakbound.scoring.language.analysis.tokenizer import split_sentences, tokenize_sentence
from speakbound.scoring.language.analysis.tokens import Token


@dataclass(frozen=True, slots=True)
class Sentence:
    """Token offsets are relative to `text`. `labels` is the union of the tokens' labels."""

    text: str
    tokens: list[Token]
    noun_phrases: list[NounPhrase]
    clauses: list[Clause]
    labels: frozenset[str]


# Each correction stage reads every sentence again, and most sentences have not changed.
@lru_cache(maxsize=256)
def analyze_sentence(text: str) -> Sentence:
    tokens = tokenize_sentence(text)
    tag_tokens(tokens)
    noun_phrases = find_noun_phrases(tokens)
    clauses = find_clauses(tokens, noun_phrases)
    for phrase in noun_phrases:
        if phrase.has_reliable_head:
            phrase.head.labels.add("HEAD")
    for clause in clauses:
        clause.subject.labels.add("SUBJECT")
        clause.verb.labels |= {"FINITE", clause.number}
        if clause.subject.has_label("@person", "@personal_subject"):
            clause.verb.labels.add("SUBJECT_PERSON")
    labels = frozenset({"BOUNDARY", "BREAK"}).union(*(token.labels for token in tokens))
    return Sentence(text, tokens, noun_phrases, clauses, labels)


@lru_cache(maxsize=1)
def analyze_text(text: str) -> list[Sentence]:
    return [analyze_sentence(text[span.start : span.end]) for span in split_sentences(text)]


def list_content_tokens(sentences: list[Sentence]) -> list[Token]:
    return [
        token
        for sentence in sentences
        for token in sentence.tokens
        if token.tag in ("NOUN", "VERB", "ADJ", "NAME") and not token.has_label("~be", "@auxiliary")
    ]
