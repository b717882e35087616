kind: tutorial
interviewType: phd
section: interview
title: Define your key word
description: Pin down the term that your proposal depends on.
topic: Education
tier: basic
releaseDay: 32
lesson:
  - heading: Say what would count
    text: Words such as “resilience”, “fairness” and “efficiency” mean different things to different panel members. Give your meaning in one plain sentence. Then say how you would recognize or measure it, or name a nearby case that it excludes.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What is the central concept in your proposal, and how do you define it?
            respSec: 90
            sampleAnswer: The central concept is recovery after a flood. By that I mean that a household is back to its earlier standard of living, not just that its house has been rebuilt. I would measure it through spending and debt, so a family that borrowed heavily to rebuild wouldn't count as recovered.
            rubricCriteria:
              - label: Give a definition
                followUp: What exactly do you mean by it?
                cues: [I mean, define, refers to, means, definition, understand it as, is the ability, in other words, that is, by which, I use the term, describes, is when, is how, the extent, the degree, the capacity]
              - label: Make it observable
                followUp: How would you recognize or measure it?
                cues: [measure, count, indicator, observe, test, score, identify, for example, calculate, scale, questionnaire, survey, index, rate, track, record, quantify, assess, number of, percentage]
