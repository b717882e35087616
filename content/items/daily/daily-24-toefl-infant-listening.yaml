kind: test
format: topical
exam: toefl
section: reading
title: What babies stop hearing
description: Read how losing an ability helps a child learn language.
topic: Science
tier: basic
releaseDay: 24
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Becoming a native listener
          paragraphs:
            - Learning is usually imagined as a process of gaining abilities, but in speech perception it also involves giving some up. At six months, infants can distinguish many pairs of sounds that their parents cannot. Researchers demonstrate this by teaching a baby to turn its head whenever a repeated syllable changes; correct turns are rewarded with the sight of a moving toy. In such tests, babies from English-speaking homes readily detect the difference between two Hindi consonants that English-speaking adults hear as the same.
            - By about twelve months, most no longer respond to that difference, whereas babies raised with Hindi still do. Their hearing has not deteriorated. Rather, they have learned which variations carry meaning in the language around them and have begun to disregard the rest. This is useful, since no two speakers pronounce a word identically, and a child who treated every variation as significant would struggle to recognize words at all. The cost becomes apparent only later, in the foreign-language classroom.
          glosses: [deteriorate-verb, detect-verb, disregard-verb]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: What is the purpose of the moving toy?
            options:
              - To test how well babies can see
              - To encourage babies to signal a change
              - To keep babies from noticing their parents
              - To teach the meaning of a syllable
            solutions:
              - {answerKey: [1], explanation: 'The toy rewards a head turn, which shows that the baby heard a new sound.', evidence: correct turns are rewarded with the sight of a moving toy}
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention babies raised with Hindi?
            options:
              - To suggest that they have sharper hearing
              - To question the method of testing
              - To show that the change depends on experience
              - To argue that some languages are easier to learn
            solutions:
              - {answerKey: [2], explanation: 'They are the same age but keep the contrast, so age alone cannot explain the loss.', evidence: whereas babies raised with Hindi still do}
          - type: mcq
            taskType: academic_passage
            prompt: What is “the cost” mentioned in the last sentence?
            options:
              - Trouble telling unfamiliar sounds apart
              - Difficulty recognizing different speakers
              - A gradual weakening of the ears
              - A delay in speaking one's first words
            solutions:
              - {answerKey: [0], explanation: Ignoring contrasts helps with the first language but makes another language's sounds harder to hear., evidence: have begun to disregard the rest}
