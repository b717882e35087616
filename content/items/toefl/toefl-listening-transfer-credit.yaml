kind: test
format: topical
exam: toefl
section: listening
title: 'Conversation: solving a problem'
description: Follow a problem and its solution at a campus office, then choose replies to short remarks.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    instructions: Take notes as you listen. The conversation is longer than those in today's test, to build your stamina.
    durationSeconds: 540
    parts:
      - title: Conversation
        instructions: Listen to a conversation in the registrar's office.
        source: toefl-conversation-transfer-credit
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why is the student unable to register for the class?
            respSec: 30
            options:
              - She has not paid a library fine.
              - An earlier course was not recorded as meeting a requirement.
              - Her transcript from another college has not been received.
              - All of the seats have been taken.
            solutions:
              - answerKey: [1]
                explanation: Her statistics course was entered only as a general elective. The transcript did arrive.
                evidence: But they were entered as a general elective.
          - type: mcq
            taskType: conversation
            prompt: What does the clerk mean when he says, “you wouldn't want me judging a math course”?
            respSec: 30
            options:
              - He doubts that she deserved her grade.
              - He is too busy to read the syllabus.
              - He is not qualified to make the decision.
              - He would probably be stricter than a professor.
            solutions:
              - answerKey: [2]
                explanation: He goes on to say that the decision belongs to the mathematics department.
                evidence: That's up to the department that teaches it.
          - type: mcq
            taskType: conversation
            prompt: Why is the student alarmed that the review takes two weeks?
            respSec: 30
            options:
              - She would have to pay a late fee.
              - Her advisor is about to leave the campus.
              - Her summer instructor is hard to reach.
              - Missing the class would delay her thesis.
            solutions:
              - answerKey: [3]
                explanation: The class is nearly full, is offered only in spring and must come before her thesis.
                evidence: I can't start my senior thesis next fall
          - type: mcq
            taskType: conversation
            prompt: Why does the clerk suggest signing up for an extra course?
            respSec: 30
            options:
              - She will need a substitute if her request is refused.
              - She does not have enough credits to graduate.
              - It would make the review go more quickly.
              - She needs more practice with statistical software.
            solutions:
              - answerKey: [0]
                explanation: If the department says no, she will be dropped when other classes are already full.
                evidence: So I always tell people to sign up for one extra course, just in case.
          - type: mcq
            taskType: conversation
            prompt: What will the student do first?
            respSec: 30
            options:
              - Write to her summer instructor
              - Take a form to Professor Lind
              - Look for her old syllabus
              - Visit her advisor
            solutions:
              - answerKey: [3]
                explanation: Professor Silva, her advisor, has office hours now. She will write to the instructor tonight.
                evidence: I'll run over there first
      - title: Listen and Choose a Response
        questions:
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Do I need an appointment to see an advisor?'}
            options:
              - Not if you come before noon.
              - I was disappointed, too.
              - That's very good advice, thanks.
              - She was appointed last year.
            solutions:
              - answerKey: [0]
                explanation: The reply says when no appointment is needed. The others only sound like words in the question.
                evidence: Do I need an appointment to see an advisor?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: I can't seem to log in to my account.}
            options:
              - It didn't seem very long to me.
              - Accounting is on the third floor.
              - Have you tried resetting your password?
              - I counted them twice already.
            solutions:
              - answerKey: [2]
                explanation: He states a problem, so a suggestion is the natural reply.
                evidence: I can't seem to log in to my account.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Who am I supposed to give this form to?'}
            options: [By Friday at the latest., I can take it for you., 'No, it''s quite informal.', It's from the dean.]
            solutions:
              - answerKey: [1]
                explanation: She asks who should receive the form, and the speaker offers to. “By Friday” answers “when”.
                evidence: Who am I supposed to give this form to?
