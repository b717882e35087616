kind: test
format: sectional
exam: toefl
section: writing
title: Full writing test
description: Ten sentences to build, an email and a discussion post in 23 minutes.
topic: Mixed
tier: full
authoredOn: 2027-01-07
sections:
  - section: writing
    instructions: There is no spelling or grammar help, as in the real test.
    durationSeconds: 1380
    parts:
      - title: Build a Sentence
        questions:
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - I'm going to the farmers' market on Saturday.
                - Do you {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}?
            options: [to know, it, time, what, does it, happen, opens]
            solutions:
              - answerKey: [5, 0, 3, 2, 1, 6]
                explanation: 'An indirect question has statement order and no “does”: “what time it opens”.'
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Why are you taking the early train?
                - I don't {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [flight, risk, my, missing, to, miss, want]
            solutions:
              - answerKey: [6, 4, 1, 3, 2, 0]
                explanation: “Want” takes “to” and a verb, while “risk” takes the -ing form.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Did you find your wallet?
                - Yes, the man {{1}} {{2}} {{3}} {{4}} {{5}} {{6}} call me.
            options: [found it, to, was, enough, who, whom, kind]
            solutions:
              - answerKey: [4, 0, 2, 6, 3, 1]
                explanation: “Who” is the subject of “found”, and “enough” follows the adjective “kind”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - This room is freezing.
                - I wish {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [someone, the heat, to turn on, show me, would, will, how]
            solutions:
              - answerKey: [0, 4, 3, 6, 2, 1]
                explanation: A wish for someone else to act takes “would”, not “will”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - What did the doctor say?
                - She told {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [not to, until, 'no', me, had healed, run, my ankle]
            solutions:
              - answerKey: [3, 0, 5, 1, 6, 4]
                explanation: A reported negative command has the pattern “told someone not to do something”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - How was the concert?
                - It had {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [there, already started, the time, until, we, by, got]
            solutions:
              - answerKey: [1, 5, 2, 4, 6, 0]
                explanation: “By the time” introduces the later of two past events. “Until” does not go with “had already started”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Our neighbors are moving to Canada.
                - I wonder {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [did, decide, made, what, them, leave, to]
            solutions:
              - answerKey: [3, 2, 4, 1, 6, 5]
                explanation: “What” is the subject of “made”, and “make someone do something” has no “to” before “decide”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Do you want to go out tonight?
                - I'd rather {{1}} {{2}} {{3}} {{4}} {{5}}.
            options: [than, any more money, home, spend, stay, to]
            solutions:
              - answerKey: [4, 2, 0, 3, 1]
                explanation: “Would rather ... than ...” joins two verbs without “to”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Is the report ready?
                - It still {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [by, checked, be, being, to, the manager, needs]
            solutions:
              - answerKey: [6, 4, 2, 1, 0, 5]
                explanation: The passive infinitive is “to be” plus a past participle, and “by” names the person who acts.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - I can't decide which elective to take.
                - Why don't you {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}?
            options: [someone, has, took, both of them, who, ask, taken]
            solutions:
              - answerKey: [5, 0, 4, 1, 6, 3]
                explanation: The clause “who has taken both of them” describes “someone”. “Has” needs the participle “taken”.
      - title: Write an Email
        questions:
          - type: essay
            taskType: email
            prompt: You rent an apartment in a building managed by Ms. Petrov. Several packages that were left in the lobby have disappeared recently, including one of yours. Write an email to Ms. Petrov.
            respSec: 420
            body:
              style: notes
              lines:
                - Describe what happened to your package.
                - Explain why the current arrangement is a problem for residents.
                - Suggest an improvement.
            sampleAnswer: |-
              Dear Ms. Petrov,

              I am writing about missing deliveries in our building. On Monday, a box of textbooks was left for me in the lobby at noon, and the driver sent me a photo of it. When I came home at five, it was gone.

              At least three of my neighbors have had the same experience this month. Packages are piled on the floor, where they can be seen from the street, and the front door does not always lock properly. Since most of us are out during the day, we cannot collect them right away.

              Would you consider having the lock repaired and installing a few lockers near the mailboxes? In the meantime, perhaps drivers could leave packages in your office.

              Thank you for looking into this.

              Sincerely,
              Diego Fuentes
      - title: Academic Discussion
        questions:
          - type: essay
            taskType: academic_discussion
            prompt: Should employers hire for experience or for potential? Write a post that gives your opinion and adds to the discussion.
            respSec: 600
            minWordCount: 100
            body:
              style: posts
              rows:
                - [Dr. Lindgren, 'Imagine that a company has two candidates for a job. One has done similar work for years. The other has little experience but learns quickly and is full of ideas. Which one should the company hire, and why?']
                - [Tomas, 'The experienced one. Training takes time and money, and past results are real evidence, while potential is only a guess based on an interview.']
                - [Aisha, 'I''d choose the fast learner. Tools change so quickly that experience soon goes out of date, and newcomers question habits that everyone else takes for granted.']
            sampleAnswer: |-
              I would usually hire the fast learner, provided that the team already includes someone who can act as a guide. Skills can be taught in a few months, but curiosity is much harder to develop. In addition, people tend to be loyal to the employer who gave them their first chance. My aunt joined a shipping company with no background in the industry, and twenty years later she is still there, running its largest office.

              Tomas argues that potential is only a guess, but it does not have to be. A company can teach candidates something new during the interview and then watch how well they apply it. The main exception, I think, is work in which a single mistake could be dangerous. If I were hiring a pilot, I would certainly choose experience.
