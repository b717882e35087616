# The attempts of the login that has `hasHistory` in dev/accounts.json, oldest first.
# `share` is the share of marks earned, or of the model essay's sentences written.
- {daysAgo: 36, item: ielts-level-check, share: 0.45}
- {daysAgo: 35, item: ielts-writing-line-graph-waste, share: 0.45}
- daysAgo: 34
  item: ielts-speaking-home-and-routines
  recordings:
    - {fileName: home.m4a}
    - fileName: room.m4a
      referenceText: I spend most of my time in the living room because it is very quiet.
- {daysAgo: 33, item: ielts-reading-qanats, share: 0.5}
- {daysAgo: 32, item: ielts-listening-allotment, share: 0.6}
- {daysAgo: 31, item: ielts-reading-hangul, share: 0.55}
- {daysAgo: 30, item: ielts-listening-festival-map, share: 0.6}
- daysAgo: 24
  item: ielts-speaking-food-and-meals
  recordings:
    - {fileName: cooking.m4a}
    - fileName: rice.m4a
      referenceText: In my family we eat rice with vegetables almost every day.
- {daysAgo: 21, item: ielts-reading-blue-pigments, share: 0.65}
- {daysAgo: 20, item: ielts-writing-process-paper, share: 0.6}
- {daysAgo: 16, item: ielts-listening-survey-tutorial, share: 0.7}
- daysAgo: 13
  item: ielts-speaking-learning-a-skill
  recordings:
    - {fileName: hands.m4a}
    - {fileName: future.m4a, questionIndex: 1}
- {daysAgo: 9, item: ielts-reading-stick-insect, share: 0.8}
- {daysAgo: 5, item: ielts-listening-queues, share: 0.8}
- {daysAgo: 4, item: ielts-writing-essay-tourist-limits, share: 0.7}
- {daysAgo: 3, item: ielts-reading-targets, share: 0.85}
- daysAgo: 2
  item: ielts-speaking-changing-work
  recordings:
    - {fileName: job.m4a}
    - {fileName: careers.m4a, questionIndex: 1}
    - {fileName: remote.m4a, questionIndex: 2}
    - {fileName: pay.m4a, questionIndex: 3}
- {daysAgo: 1, item: ielts-listening-canal-locks, share: 0.8}
