kind: test
format: topical
exam: toefl
section: listening
title: 'Conversation: implied meaning'
description: Catch what a student and her instructor mean but do not say, then choose replies to short remarks.
topic: Science
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    instructions: Take notes as you listen. The conversation is longer than those in today's test, to build your stamina.
    durationSeconds: 540
    parts:
      - title: Conversation
        instructions: Listen to a conversation between a student and her lab instructor.
        source: toefl-conversation-radish-experiment
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why does the student go to see the instructor?
            respSec: 30
            options:
              - To borrow equipment for weighing plants
              - To report that some bottles were mislabeled
              - To request more time to finish her report
              - To ask permission to use other results
            solutions:
              - answerKey: [3]
                explanation: She believes that her experiment is ruined and wants to use another person's data.
                evidence: I wanted to ask if I could use somebody else's data for the report
          - type: mcq
            taskType: conversation
            prompt: Why does the student say, “Oh, no,” after describing the shelf?
            respSec: 30
            options:
              - She realizes that she left her pictures behind.
              - She has just seen the cause of her odd result.
              - She remembers that she forgot to water one tray.
              - She notices that some plants have fallen over.
            solutions:
              - answerKey: [1]
                explanation: As she speaks, she realizes that one tray was in the shade.
                evidence: They were stretching to find the light.
          - type: mcq
            taskType: conversation
            prompt: What does the instructor expect the dry weights to show?
            respSec: 30
            options:
              - The tallest plants did not really grow the most.
              - The shaded plants received too little water.
              - The student measured the heights incorrectly.
              - Salt has no real effect on the growth of radishes.
            solutions:
              - answerKey: [0]
                explanation: He predicts that the tall, thin plants will weigh little.
                evidence: I suspect that your tall plants will turn out to be rather light.
          - type: mcq
            taskType: conversation
            prompt: Why should the student move the pots around?
            respSec: 30
            options:
              - So that other students can use the shelf
              - So that the soil dries out more evenly
              - So that all groups get similar light
              - So that the stems become stronger
            solutions:
              - answerKey: [2]
                explanation: Mixing and moving the pots leaves salt as the only difference between the groups.
                evidence: Then any difference in light gets shared out evenly.
          - type: mcq
            taskType: conversation
            prompt: What does the instructor imply about other students' reports?
            respSec: 30
            options:
              - Some of them probably hide mistakes.
              - Many of them are handed in late.
              - Most of them are better designed than hers.
              - Few of them reach the expected result.
            solutions:
              - answerKey: [0]
                explanation: He doubts that sixty experiments could all go perfectly.
                evidence: frankly, I don't believe all of them
      - title: Listen and Choose a Response
        questions:
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: These measurements can't be right.}
            options:
              - I'm glad they're correct.
              - Yes, you can write on them.
              - Try the one on the left.
              - Let's take them again.
            solutions:
              - answerKey: [3]
                explanation: “Can't be right” means that he is sure there is an error, so the reply suggests measuring again.
                evidence: These measurements can't be right.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: I could have sworn I left my goggles here.}
            options:
              - I'm glad that you found them.
              - Yes, you could have left earlier.
              - Someone may have put them away.
              - You shouldn't use that kind of language.
            solutions:
              - answerKey: [2]
                explanation: “I could have sworn” means “I was sure”. Her goggles are missing, and the reply suggests why.
                evidence: I could have sworn I left my goggles here.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Are you done with the microscope, by any chance?'}
            options:
              - It happened purely by chance.
              - Give me two more minutes.
              - Well done, that's great news.
              - No, it's a very small one.
            solutions:
              - answerKey: [1]
                explanation: He is politely asking to use it, and the reply tells him when it will be free.
                evidence: Are you done with the microscope, by any chance?
