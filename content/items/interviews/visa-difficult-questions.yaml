kind: tutorial
interviewType: visa
section: interview
title: Gaps, refusals and relatives
description: Give short, calm, truthful answers to the questions applicants fear most.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: The officer is checking that what you say matches your forms. A gap, a low grade or an earlier refusal is a fact to explain. Hiding one is far more serious than the fact itself. For advice on your own case, ask your university's international office.
  - heading: How to structure an answer
    points:
      - Give the plain fact first, with a date if there is one.
      - Add one sentence of explanation, without blaming anyone.
      - Say what has changed or what you did about it.
  - heading: Common mistakes
    points:
      - Apologising at length or arguing with an earlier decision.
      - Leaving out a relative or a refusal that is on record.
      - Guessing when you did not understand. Ask to hear the question again.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Have you ever been refused a visa?
            respSec: 45
            sampleAnswer: Yes, once, in June last year. At that time my funding wasn't confirmed. Since then I have received a scholarship, and I've brought the award letter.
            rubricCriteria:
              - label: Answer plainly
                followUp: Is that a yes or a no?
                cues: ['yes', once, refused, never, not refused, first time, first application]
              - label: Say what has changed, if anything
                followUp: Has anything changed since any earlier application?
                cues: [since then, now, changed, this time, never, first time, first application, not refused]
          - type: speaking
            taskType: interview_question
            prompt: Do you have relatives in the country where you will study?
            respSec: 45
            sampleAnswer: Yes, my aunt lives in Chicago, where she works as a nurse. She isn't paying for my studies. My parents and my sister all live at home.
            rubricCriteria:
              - label: Answer plainly
                followUp: Does any member of your family live there?
                cues: [aunt, uncle, cousin, brother, sister, no relatives, nobody, no one, no family, not have]
              - label: Say where your close family lives
                followUp: Where do your parents live?
                cues: [parents live, family live, family is, return, go back, come back, back home, home country, my country, my city, hometown, at home]
          - type: speaking
            taskType: interview_question
            prompt: What have you been doing since you graduated?
            respSec: 45
            sampleAnswer: I graduated three years ago, and since then I've worked as a junior engineer at a construction company. That job showed me which skills I was missing, so I decided to apply now.
            rubricCriteria:
              - label: Account for the time
                followUp: What did you do during that period?
                cues: [work as, work for, work at, work in, own a, run a, business, engineer, teacher, doctor, manager, accountant, farmer, nurse, self-employed, retired, worked, prepared, internship, looked after, volunteered, studied, just graduated]
              - label: Give dates or a length of time
                followUp: When exactly did you graduate?
                cues: [<date>, <duration>]
          - type: speaking
            taskType: interview_question
            prompt: Why are some of your grades low?
            respSec: 45
            sampleAnswer: In my second year I failed two subjects because I was working evenings and managed my time badly. I passed both the next semester, and my grades improved every year after that.
            rubricCriteria:
              - label: Explain briefly
                followUp: What happened at that time?
                cues: [because, since, reason, that is why, so that, due to, as it, which means, ill, difficult, struggled]
              - label: Show what happened next
                followUp: How did you do after that?
                cues: [improved, passed, better, higher, retook, final year]
          - type: speaking
            taskType: interview_question
            prompt: Have you traveled abroad before?
            respSec: 45
            sampleAnswer: Yes. I went to Malaysia for a conference in May last year. I stayed for five days and then came back to work.
            rubricCriteria:
              - label: Say where, or that you have not
                followUp: Which countries have you visited?
                cues: [<name>, went to, I visited, never, first time, first trip, not traveled]
              - label: Give the purpose and length
                followUp: Why did you go, and for how long?
                cues: [<duration>, holiday, vacation, conference, business, never, first time, first trip, not traveled]
          - type: speaking
            taskType: interview_question
            prompt: Did anyone help you with your application?
            respSec: 45
            sampleAnswer: An education agent checked my documents, and a former teacher read my essay. I researched the universities and made the final choice myself.
            rubricCriteria:
              - label: Say who helped
                followUp: Did you use an agent or an adviser?
                cues: [agent, teacher, counselor, adviser, friend, consultant, nobody, no one, father, mother, parents, uncle, aunt, brother, sister, grandparents, husband, wife, family, children]
              - label: Describe your own part
                followUp: Which parts did you do yourself?
                cues: [myself, my own, I researched, I chose, I wrote, I filled]
