"""Coverage of an interview question's rubric criteria by an answer."""

from collections.abc import Sequence

from speakbound.scoring.language.analysis.sentences import analyze_text
from speakbound.scoring.language.interview.cues import list_answer_words, matches_cue, parse_cue
from speakbound.scoring.language.limits import validate_text_length
from speakbound.scoring.language.results import CoverageCriterion, CriterionCoverage


def check_coverage(
    transcript: str, criteria: Sequence[CoverageCriterion]
) -> list[CriterionCoverage]:
    """Return the coverage of each of `criteria`, with the first sentence that matches a cue."""
    validate_text_length(transcript)
    words_by_sentence = {
        sentence.text: list_answer_words(sentence) for sentence in analyze_text(transcript)
    }
    results = []
    for criterion in criteria:
        cues = [parse_cue(cue) for cue in criterion.cues]
        covering_sentences = (
            sentence
            for sentence, words in words_by_sentence.items()
            if any(matches_cue(cue, words) for cue in cues)
        )
        sentence = next(covering_sentences, None)
        results.append(CriterionCoverage(criterion.id, sentence is not None, sentence))
    return results
