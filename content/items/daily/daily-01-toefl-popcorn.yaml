kind: test
format: topical
exam: toefl
section: reading
title: Why popcorn pops
description: Restore ten half-missing words in a paragraph of kitchen science.
topic: Science
tier: basic
releaseDay: 1
sections:
  - section: reading
    instructions: Read the whole paragraph, then complete the words.
    durationSeconds: 180
    parts:
      - questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - Every kernel of popcorn holds a tiny amount of water inside a hard shell. When t{{1}} kernel i{{2}} heated, th{{3}} water tu{{4}} into st{{5}}, which can{{6}} escape. Pres{{7}} builds un{{8}} the sh{{9}} suddenly spl{{10}} open. The soft starch inside then expands and cools almost at once, forming the familiar white foam. Kernels that have dried out or have cracks in their surface rarely pop, which explains the few that always remain at the bottom of the bowl.
            solutions:
              - {acceptedText: he, explanation: “The” points back to the kernel already mentioned.}
              - {acceptedText: s, explanation: “Is” forms the passive with “heated”.}
              - {acceptedText: is|at, explanation: “This” refers to the water in the first sentence.}
              - {acceptedText: rns, explanation: “Turns” goes with “into” and agrees with the singular “water”.}
              - {acceptedText: eam, explanation: Heated water becomes “steam”.}
              - {acceptedText: not, explanation: 'The hard shell traps the steam, so it “cannot” escape.'}
              - {acceptedText: sure, explanation: “Pressure” is what builds when steam is trapped.}
              - {acceptedText: til, explanation: “Until” introduces the moment when the pressure stops rising.}
              - {acceptedText: ell, explanation: The “shell” is the hard covering named earlier.}
              - {acceptedText: its, explanation: “Splits” goes with “open” and needs the singular ending.}
