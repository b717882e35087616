kind: test
format: topical
exam: ielts
section: listening
title: 'A tutorial: match the advice'
description: Track opinions and decisions in an academic discussion, as in Part 3.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    title: Listening
    durationSeconds: 600
    parts:
      - title: Feedback on a questionnaire
        instructions: You will hear a student, Nadia, discussing her questionnaire with her tutor.
        source: ielts-conversation-survey-tutorial
        previewSeconds: 40
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: What led Nadia to choose her topic?
            options:
              - A report that she saw in the news
              - Something she observed at work
              - Her own habits as a shopper
            solutions:
              - answerKey: [1]
                explanation: She mentions the news and her own shopping, but it “really started” with her job.
                evidence: it really started with my Saturday job in a charity shop
          - type: mcq
            taskType: multiple_choice
            prompt: What surprised Nadia about the people in her trial?
            options:
              - They took pleasure in searching.
              - They cared little about low prices.
              - They worried about the environment.
            solutions:
              - answerKey: [0]
                explanation: “Enjoy the hunt” means taking pleasure in searching. The other motives did not surprise her.
                evidence: What I hadn't expected was how many said they simply enjoy the hunt.
          - type: mcq
            taskType: multiple_choice
            prompt: What is the tutor's concern about the trial group?
            options:
              - It had too few members.
              - Its members knew Nadia too well.
              - Its members were too similar.
            solutions:
              - answerKey: [2]
                explanation: He accepts the size and the friendships, but the people were too similar.
                evidence: You can't learn much from people who are so alike.
          - type: blank_choice
            taskType: matching_features
            prompt: What change will Nadia make to each section of the questionnaire?
            options:
              - Remove it completely
              - Explain a technical term
              - Change its position
              - Make it shorter
              - Add illustrations
              - Use neutral wording
              - Offer more possible answers
            blanks:
              - label: Introduction
              - label: Personal details
              - label: Shopping habits
              - label: The environment
              - label: Selling through apps
            solutions:
              - answerKey: [3]
                explanation: It fills most of a page, and three sentences would be enough.
                evidence: Three sentences would do.
              - answerKey: [2]
                explanation: Nadia offers to drop these questions, but the tutor tells her to ask them last.
                evidence: But move them to the end, when people have got used to you.
              - answerKey: [6]
                explanation: More “boxes to choose from” are more possible answers.
                evidence: There need to be a few more boxes to choose from.
              - answerKey: [5]
                explanation: The question must not show her own opinion.
                evidence: put it in a way that doesn't reveal what you think
              - answerKey: [0]
                explanation: She had thought of adding pictures, but agrees that the section “can go”.
                evidence: Fine, it can go.
          - type: multi
            taskType: multiple_answers
            prompt: What must Nadia do before she begins the survey?
            options:
              - Get permission to use a site
              - Arrange for a companion
              - Submit an ethics form
              - Do some further reading
              - Attend a statistics workshop
            selectionCount: 2
            solutions:
              - answerKey: [0]
                explanation: She needs the manager's agreement. The ethics form has already been approved.
                evidence: it's private property and you'll need her agreement
              - answerKey: [1]
                explanation: Students may not interview alone. The workshop can wait.
                evidence: I would like you to find a classmate to go with you
