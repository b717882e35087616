from speakbound.scoring.speech.fluency import WordTiming, measure_fluency, score_fluency
from speakbound.scoring.speech.results import SpeechPause


def create_timings(start_times_ms):
    return [WordTiming(start, start + 400, 1, 1) for start in start_times_ms]


def test_rate_ignores_silence_before_the_first_word():
    measures = measure_fluency(create_timings(range(5000, 9000, 400)), filler_count=0)

    assert measures.words_per_minute == 150


def test_gaps_of_a_quarter_second_are_pauses():
    measures = measure_fluency(create_timings([0, 500, 1200, 3000]), filler_count=0)

    assert measures.pauses == [SpeechPause(900, 1200, False), SpeechPause(1600, 3000, True)]


def test_pace_timeline_shows_a_slowdown():
    timings = create_timings([*range(0, 4800, 400), 6000, 8000, 9600])

    pace = measure_fluency(timings, filler_count=0).pace

    assert [interval.words_per_minute for interval in pace] == [144, 36]


def test_halting_speech_scores_below_continuous_speech():
    continuous = measure_fluency(create_timings(range(0, 8000, 400)), filler_count=0)
    halting = measure_fluency(create_timings(range(0, 24000, 1200)), filler_count=0)

    assert score_fluency(halting) < 40 < 70 < score_fluency(continuous)


def test_fillers_lower_the_score():
    timings = create_timings(range(0, 8000, 400))

    assert score_fluency(measure_fluency(timings, 4)) < score_fluency(measure_fluency(timings, 0))
