kind: test
format: topical
exam: toefl
section: listening
title: What would you say back?
description: Choose the natural reply to four lines heard around campus.
topic: Campus life
tier: basic
releaseDay: 7
sections:
  - section: listening
    instructions: Listen to each line and choose the best response.
    durationSeconds: 180
    parts:
      - questions:
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            audio:
              voices: {Speaker: male_1}
              lines:
                - {speaker: Speaker, text: I can't find the stapler anywhere.}
            options: [It seems quite stable to me., I found it very interesting., Anywhere is fine with me., Try under those papers.]
            respSec: 20
            solutions:
              - {answerKey: [3], explanation: 'The speaker is looking for something, so a suggestion of where to look fits. “Stable” only echoes a sound.', evidence: I can't find the stapler anywhere.}
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            audio:
              voices: {Speaker: male_1}
              lines:
                - {speaker: Speaker, text: 'Would you mind switching lab times with me this week?'}
            options:
              - The switch is next to the door.
              - That depends on when yours is.
              - Yes, it took about a week.
              - I've been there several times.
            respSec: 20
            solutions:
              - {answerKey: [1], explanation: 'This is a request to trade times, and the listener needs more information before agreeing.', evidence: 'Would you mind switching lab times with me this week?'}
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            audio:
              voices: {Speaker: male_1}
              lines:
                - {speaker: Speaker, text: I thought the shuttle was supposed to be here by now.}
            options: [It's often late on Fridays., It's about five miles long., I suppose you can keep it., 'No, I bought it yesterday.']
            respSec: 20
            solutions:
              - {answerKey: [0], explanation: '“Was supposed to” signals that the shuttle has not come, so the reply explains the delay.', evidence: I thought the shuttle was supposed to be here by now.}
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            audio:
              voices: {Speaker: male_1}
              lines:
                - {speaker: Speaker, text: 'Aren''t you supposed to be at rehearsal?'}
            options: [For about two hours., You're welcome to it., I suppose they are., It was called off.]
            respSec: 20
            solutions:
              - {answerKey: [3], explanation: 'The speaker is surprised to see the listener, who explains that the rehearsal was canceled.', evidence: 'Aren''t you supposed to be at rehearsal?'}
