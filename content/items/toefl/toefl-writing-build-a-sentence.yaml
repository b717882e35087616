kind: test
format: topical
exam: toefl
section: writing
title: 'Build a Sentence: word order'
description: Practice indirect questions, relative clauses and verb patterns in twelve short exchanges.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
sections:
  - section: writing
    instructions: Read the first speaker's line, then build the reply. One tile in each set is not needed.
    durationSeconds: 480
    parts:
      - title: Build a Sentence
        questions:
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - There's a package for you downstairs.
                - Did you {{1}} {{2}} {{3}} {{4}} {{5}} {{6}} from?
            options: [happen, it, does, to, who, see, is]
            solutions:
              - answerKey: [0, 3, 5, 4, 1, 6]
                explanation: 'The indirect question keeps statement order, and the preposition stays at the end: “who it is from”.'
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - What did your landlord want?
                - He was {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [did, to renew, if, planned, the lease, wondering, I]
            solutions:
              - answerKey: [5, 2, 6, 3, 1, 4]
                explanation: “If” introduces a reported yes-or-no question, with the subject before the verb.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Maya seems upset today.
                - I have {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: ['no', is, what, her, idea, bothering, not]
            solutions:
              - answerKey: [0, 4, 2, 1, 5, 3]
                explanation: “No” goes before a noun, and “what” is the subject of “is bothering”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - I'd like to join the hiking club.
                - Would you like {{1}} {{2}} {{3}} {{4}} {{5}}?
            options: [me, meet, when, do they, they, to find out]
            solutions:
              - answerKey: [0, 5, 2, 4, 1]
                explanation: “Would you like me to” makes an offer, and “when they meet” has statement order.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Which hotel did you book?
                - I chose {{1}} {{2}} {{3}} {{4}} {{5}}.
            options: [the best, what, reviews, that, the one, had]
            solutions:
              - answerKey: [4, 3, 5, 0, 2]
                explanation: A relative clause after “the one” begins with “that”, never with “what”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Who is the new lab assistant?
                - He's the student {{1}} {{2}} {{3}} {{4}} {{5}}.
            options: [project, whose, first prize, science, won, who's]
            solutions:
              - answerKey: [1, 3, 0, 4, 2]
                explanation: “Whose” shows possession. “Who's” means “who is”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Why do you like this park so much?
                - It reminds {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [I, the town, grew up, me, which, of, where]
            solutions:
              - answerKey: [3, 5, 1, 6, 0, 2]
                explanation: The pattern is “remind someone of something”, and “where” introduces a clause about a place.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Did you like the novel?
                - It's the {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [ever read, I, book, exciting, have, most, more]
            solutions:
              - answerKey: [5, 3, 2, 1, 4, 0]
                explanation: “Ever” with the present perfect follows a superlative, so “most” is needed rather than “more”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - It's getting warm in here.
                - Would you {{1}} {{2}} {{3}} {{4}} {{5}}?
            options: [the windows, mind, one, to open, of, opening]
            solutions:
              - answerKey: [1, 5, 2, 4, 0]
                explanation: “Mind” is followed by the -ing form, not by “to”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - How did you get so good at chess?
                - My grandfather {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [play, used, me, let, to, playing, against him]
            solutions:
              - answerKey: [1, 4, 3, 2, 0, 6]
                explanation: “Used to” describes a past habit, and “let me” is followed by the plain verb.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Why were you so late?
                - The snow {{1}} {{2}} {{3}} {{4}} {{5}}.
            options: [from, us, kept, on time, leaving, to leave]
            solutions:
              - answerKey: [2, 1, 0, 4, 3]
                explanation: The pattern is “keep someone from doing something”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - I can't find my glasses anywhere.
                - You {{1}} {{2}} {{3}} {{4}} {{5}}.
            options: [the car, in, have, leaving, left them, must]
            solutions:
              - answerKey: [5, 2, 4, 1, 0]
                explanation: “Must have” and a past participle express a confident guess about the past.
