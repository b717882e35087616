from speakbound.scoring.language.results import LanguageAssessment
from speakbound.scoring.speech.advice.answer import advise_on_answer
from speakbound.scoring.speech.advice.fluency import advise_on_fluency
from speakbound.scoring.speech.advice.pronunciation import advise_on_pronunciation
from speakbound.scoring.speech.advice.reading import advise_on_reading
from speakbound.scoring.speech.recording_faults import RecordingFault
from speakbound.scoring.speech.results import SpeakingAdvice, SpeakingFeedback, SpeakingTask

MAX_ADVICE_COUNT = 3


def choose_advice(
    feedback: SpeakingFeedback,
    task: SpeakingTask,
    recording_fault: RecordingFault | None,
    language: LanguageAssessment | None = None,
) -> list[SpeakingAdvice]:
    """Return the advice with the highest gains, each title once. A reading has no `language`."""
    candidates = [
        *(advise_on_answer(feedback, task, language) if language else advise_on_reading(feedback)),
        *advise_on_pronunciation(feedback, recording_fault),
        *advise_on_fluency(feedback),
    ]
    advice_by_title: dict[str, SpeakingAdvice] = {}
    for _, advice in sorted(candidates, key=lambda candidate: candidate[0], reverse=True):
        advice_by_title.setdefault(advice.title, advice)
    return list(advice_by_title.values())[:MAX_ADVICE_COUNT]
