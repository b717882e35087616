"""Beam search over the tokens of a transcript."""

from dataclasses import dataclass

import numpy as np

from speakbound.scoring.speech.audio import FloatArray
from speakbound.scoring.speech.vocabulary import END_TOKEN_ID

BEAM_SIZE = 4
# A hypothesis whose log probability is this far below the best one is dropped.
BEAM_WIDTH = 4.0
MAX_LOOP_TOKENS = 12
MAX_LOOP_REPEATS = 6


@dataclass(frozen=True)
class Hypothesis:
    """`parent_index` is the row of the previous step's batch that this hypothesis extends."""

    token_ids: list[int]
    log_probability: float
    parent_index: int


class BeamSearch:
    def __init__(self) -> None:
        self.active = [Hypothesis([], 0.0, 0)]
        self._finished: list[Hypothesis] = []

    def extend_hypotheses(self, logits: FloatArray) -> None:
        """Advance by one token. `logits` has a row for each active hypothesis."""
        shifted = logits - logits.max(axis=1, keepdims=True)
        totals = shifted - np.log(np.exp(shifted).sum(axis=1, keepdims=True))
        totals += [[hypothesis.log_probability] for hypothesis in self.active]
        best_total = max([totals.max(), *(item.log_probability for item in self._finished)])
        candidates = [
            Hypothesis([*self.active[row].token_ids, token_id], totals[row, token_id], row)
            for row, token_id in np.argwhere(totals > best_total - BEAM_WIDTH).tolist()
        ]
        candidates.sort(key=lambda hypothesis: hypothesis.log_probability, reverse=True)
        self.active = []
        for hypothesis in candidates[:BEAM_SIZE]:
            if hypothesis.token_ids[-1] == END_TOKEN_ID or _ends_in_loop(hypothesis.token_ids):
                self._finished.append(hypothesis)
            else:
                self.active.append(hypothesis)

    def get_best_token_ids(self) -> list[int]:
        best = max(
            self._finished or self.active,
            key=lambda hypothesis: hypothesis.log_probability / len(hypothesis.token_ids),
        )
        return [token_id for token_id in best.token_ids if token_id != END_TOKEN_ID]


def _ends_in_loop(token_ids: list[int]) -> bool:
    return any(
        token_ids[-length * MAX_LOOP_REPEATS :] == token_ids[-length:] * MAX_LOOP_REPEATS
        for length in range(2, MAX_LOOP_TOKENS + 1)
    )
