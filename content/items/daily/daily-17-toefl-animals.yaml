kind: test
format: topical
exam: toefl
section: speaking
title: An interview about animals
description: Describe an experience, then judge a rule.
topic: Nature
tier: basic
releaseDay: 17
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 180
    parts:
      - instructions: A researcher is studying how people in cities feel about animals.
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: Tell me about an animal that you remember well. Why do you remember it?
            respSec: 45
            sampleAnswer: There was a stray dog that lived outside my elementary school. He didn't belong to anyone, but every afternoon he walked a different child home, as if it were his job. I was a shy kid, and the first day he picked me, I felt like I'd won a prize. Two classmates came along just to pet him, and that's actually how I made my first friends there.
          - type: speaking
            taskType: take_an_interview
            prompt: Should employees be allowed to bring their pets to work? Why or why not?
            respSec: 45
            sampleAnswer: In general, I'd say no, even though I love animals. Some people have allergies or are afraid of dogs, and it's awkward for them to complain, especially if the dog belongs to the boss. They have to be at the office, and the pet doesn't. A better solution would be flexible hours, so that owners can go home at lunchtime.
