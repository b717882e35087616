kind: tutorial
interviewType: phd
section: interview
title: Working as a researcher
description: Talk about setbacks, integrity, reading and working with others.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: Departments are choosing a colleague for several years. They look for persistence, honesty about data and the ability to disagree without damaging a relationship.
  - heading: How to structure an answer
    points:
      - Choose one real incident.
      - Explain your reasoning as well as your actions.
      - Say how it changed the way you work.
  - heading: Common mistakes
    points:
      - Claiming that nothing has ever gone wrong.
      - Complaining about a former supervisor.
      - Summarising a paper without giving an opinion of it.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell us about a time your research went wrong.
            respSec: 90
            sampleAnswer: During my thesis, a freezer failed and I lost a third of my samples. I told my supervisor that day, worked out which farms were essential, and sampled those again. I learned to store duplicates in separate places.
            rubricCriteria:
              - label: Describe the setback
                followUp: What happened?
                cues: [failed, lost, wrong, broke, error, did not work, mistake, contaminated, damaged, rejected, delayed]
              - label: Say what you did
                followUp: How did you respond?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I found, I took, I gave, I ran, I used, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected]
              - label: Give the lesson
                followUp: What do you do differently now?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, I always, these days, showed me, discovered, understood]
          - type: speaking
            taskType: interview_question
            prompt: Describe a paper you read recently and what you thought of it.
            respSec: 90
            sampleAnswer: I read a study that compared plowed and unplowed fields. It showed that much of the apparent gain near the surface disappears when you sample deeper. I found it convincing, although all its sites were in cool climates, so I wonder whether it holds in the tropics.
            rubricCriteria:
              - label: Give its main claim
                followUp: What did the authors find?
                cues: [found, showed, result, discovered, turned out, conclude, suggest, argue, claim, saw that, learned that, finding, proved, significant]
              - label: Give your own judgment
                followUp: Were you persuaded?
                cues: [convincing, however, although, weakness, I think, I wonder, limitation, impressed]
          - type: speaking
            taskType: interview_question
            prompt: Have you ever disagreed with a supervisor?
            respSec: 90
            sampleAnswer: Yes. My supervisor wanted to drop two unusual farms from the analysis, and I thought that we had no good reason to. I suggested running it both ways and showed her the results. We agreed to report both versions.
            rubricCriteria:
              - label: Explain both views
                followUp: What did each of you think?
                cues: [wanted, thought, believed, preferred, view, disagreed]
              - label: Say how it was settled
                followUp: How did you resolve it?
                cues: [as a result, in the end, finally, result, outcome, on time, improved, increased, reduced, fell, rose, saved, agreed, succeeded, solved, we finished, compromise, decided, delivered, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent]
          - type: speaking
            taskType: interview_question
            prompt: What would you do if you found an error in your published work?
            respSec: 90
            sampleAnswer: First I'd check how far it affected the conclusions. Then I'd tell my coauthors and ask the journal to publish a correction. It would be embarrassing, but it's necessary, because other people may be building on that result.
            rubricCriteria:
              - label: Disclose and correct it
                followUp: Who would you tell?
                cues: [tell, inform, correction, journal, contact, retract, report]
              - label: Say why
                followUp: Why is that important?
                cues: [because, since, reason, that is why, so that, due to, as it, which means, trust, honest, integrity, so I can, so we can, in order to, allow, way to]
          - type: speaking
            taskType: interview_question
            prompt: How do you organize a long project?
            respSec: 90
            sampleAnswer: I work backwards from the deadline and set a milestone for each month. Every Friday I review what slipped and adjust the plan. During my thesis, that showed me early that the lab work was too slow, so I booked extra sessions.
            rubricCriteria:
              - label: Describe your system
                followUp: How do you keep track?
                cues: [milestone, plan, schedule, calendar, list, weekly, deadline]
              - label: Show it working
                followUp: When has that helped you?
                cues: [for example, for instance, such as, last year, last month, last week, once, recently, when I, in my last, last summer, last spring, last term, when I was, during, in my previous, in my first, at university, one time, <date>, ago, final year, one day, at my last]
          - type: speaking
            taskType: interview_question
            prompt: What teaching experience do you have?
            respSec: 90
            sampleAnswer: I taught laboratory classes to first-year students for two semesters. At first I explained too much. I learned to ask them for a prediction before each experiment, and their reports became much more thoughtful.
            rubricCriteria:
              - label: Describe the experience
                followUp: Have you taught or helped anyone to learn?
                cues: [taught, tutor, assistant, mentor, trained, explained, lecture, seminar, lessons, classes]
              - label: Say what you learned
                followUp: What did it teach you?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, I always, these days, showed me, discovered, understood]
