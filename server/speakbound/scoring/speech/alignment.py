"""Viterbi forced alignment of tokens to per-frame phoneme log probabilities.

The search graph has a junction before each token and after the last. A chain is a left-to-right
sequence of states between two junctions: one for each spoken form of a token, and at every
junction a silence loop and a hesitation loop.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from speakbound.scoring.speech.audio import FloatArray
from speakbound.scoring.speech.errors import UnscorableRecordingError
from speakbound.scoring.speech.limits import MAX_ALIGNMENT_CELL_COUNT
from speakbound.scoring.speech.phonemes import (
    CLASS_INDEX_BY_PHONEME,
    PHONEME_CLASSES,
    SILENCE,
    strip_stress,
)
from speakbound.scoring.speech.results import UnscorableReason
from speakbound.scoring.speech.tokens import SpokenForm, TextToken, list_spoken_forms

# Costs are negative log probabilities. A required token is skipped only when frames run out.
REQUIRED_SKIP_COST = 500.0
HESITATION_COST = 12.0
HESITATION_FRAME_COST = 1.0
MIN_HESITATION_FRAMES = 9
HESITATION_PHONEMES = ("AA", "AE", "AH", "EH", "ER", "M")
HESITATION_CLASS_INDEX = len(PHONEME_CLASSES)


@dataclass(frozen=True)
class AlignmentCandidate:
    """A token that the alignment may leave out at `skip_cost`."""

    token: TextToken
    skip_cost: float = REQUIRED_SKIP_COST


@dataclass(frozen=True)
class AlignedToken:
    """Phoneme `i` of `form` occupies the frames from `boundaries[i]` to `boundaries[i + 1]`."""

    token: TextToken
    form: SpokenForm
    boundaries: list[int]

    @property
    def frames(self) -> slice:
        return slice(self.boundaries[0], self.boundaries[-1])


@dataclass(frozen=True)
class Alignment:
    """`tokens` has one entry per candidate, which is None if it was skipped."""

    tokens: list[AlignedToken | None]
    hesitation_count: int


@dataclass(frozen=True)
class _Chain:
    source: int
    target: int
    class_indexes: list[int]
    cost: float = 0.0
    form: SpokenForm | None = None


def align_tokens(
    candidates: Sequence[AlignmentCandidate], log_probabilities: FloatArray, first_frame: int = 0
) -> Alignment:
    """Align `candidates` in order. `first_frame` is added to every boundary."""
    chains = _build_chains(candidates)
    state_stops = np.cumsum([len(chain.class_indexes) for chain in chains])
    if state_stops[-1] * len(log_probabilities) > MAX_ALIGNMENT_CELL_COUNT:
        raise UnscorableRecordingError(UnscorableReason.TOO_LONG)
    skip_totals = np.cumsum([0.0, *(candidate.skip_cost for candidate in candidates)])
    has_advanced, exit_scores = _search_forward(chains, skip_totals, log_probabilities)
    targets = np.array([chain.target for chain in chains])

    tokens: list[AlignedToken | None] = [None] * len(candidates)
    hesitation_count = 0
    junction, frame = len(candidates), len(log_probabilities)
    while frame > 0:
        reachable_scores = (exit_scores[frame - 1] + skip_totals[targets])[targets <= junction]
        chain_index = int(reachable_scores.argmax())
        chain = chains[chain_index]
        boundaries = [first_frame + frame]
        for state_offset in range(1, len(chain.class_indexes) + 1):
            frame -= 1
            while not has_advanced[frame, state_stops[chain_index] - state_offset]:
                frame -= 1
            boundaries.insert(0, first_frame + frame)
        if chain.form:
            token = candidates[chain.source].token
            tokens[chain.source] = AlignedToken(token, chain.form, boundaries)
        hesitation_count += chain.class_indexes[0] == HESITATION_CLASS_INDEX
        junction = chain.source
    return Alignment(tokens, hesitation_count)


def get_class_indexes(phonemes: Sequence[str]) -> list[int]:
    return [CLASS_INDEX_BY_PHONEME[strip_stress(phoneme)] for phoneme in phonemes]


def _build_chains(candidates: Sequence[AlignmentCandidate]) -> list[_Chain]:
    """Return the chains ordered by target junction."""
    chains = _build_loops(0)
    for index, candidate in enumerate(candidates):
        chains += [
            _Chain(index, index + 1, get_class_indexes(form.phonemes), form=form)
            for form in list_spoken_forms(candidate.token)
        ]
        chains += _build_loops(index + 1)
    return chains


def _build_loops(junction: int) -> list[_Chain]:
    hesitation_states = [HESITATION_CLASS_INDEX] * MIN_HESITATION_FRAMES
    return [
        _Chain(junction, junction, get_class_indexes([SILENCE])),
        _Chain(junction, junction, hesitation_states, HESITATION_COST),
    ]


def _append_hesitation_class(log_probabilities: FloatArray) -> FloatArray:
    vowel_columns = log_probabilities[:, get_class_indexes(HESITATION_PHONEMES)]
    hesitation_column = np.logaddexp.reduce(vowel_columns, axis=1) - HESITATION_FRAME_COST
    return np.column_stack([log_probabilities, hesitation_column])


def _search_forward(
    chains: list[_Chain], skip_totals: NDArray[np.float64], log_probabilities: FloatArray
) -> tuple[NDArray[np.bool_], FloatArray]:
    """Return, for each frame, which states were just entered and each chain's last score."""
    state_classes = np.concatenate([chain.class_indexes for chain in chains])
    last_states = np.cumsum([len(chain.class_indexes) for chain in chains]) - 1
    first_states = np.append(0, last_states[:-1] + 1)
    sources = np.array([chain.source for chain in chains])
    costs = np.array([chain.cost for chain in chains])
    first_chains = np.searchsorted([chain.target for chain in chains], range(len(skip_totals)))

    has_advanced = np.empty((len(log_probabilities), len(state_classes)), dtype=np.bool_)
    exit_scores = np.empty((len(log_probabilities), len(chains)), dtype=np.float32)
    scores = np.full(len(state_classes), -np.inf)
    advance_scores = np.empty_like(scores)
    junction_scores = -skip_totals
    for frame, emissions in enumerate(_append_hesitation_class(log_probabilities)):
        advance_scores[1:] = scores[:-1]
        advance_scores[first_states] = junction_scores[sources] - costs
        has_advanced[frame] = advance_scores > scores
        scores = np.maximum(scores, advance_scores) + emissions[state_classes]
        exit_scores[frame] = scores[last_states]
        arrival_scores = np.maximum.reduceat(exit_scores[frame], first_chains)
        # A junction is also reachable from any earlier one by skipping the tokens between them.
        junction_scores = np.maximum.accumulate(arrival_scores + skip_totals) - skip_totals
    return has_advanced, exit_scores
