kind: test
format: topical
exam: gre
section: verbal
title: Sentence equivalence
description: Find the pair that fits, and avoid the pair that does not.
topic: Vocabulary
tier: basic
authoredOn: 2027-01-07
sections:
  - section: verbal
    title: Verbal Reasoning
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 480
    parts:
      - questions:
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The hikers were {{1}} by the climb and could barely lift their packs the next morning.
            options: [bewildered, invigorated, enervated, delayed, energized, exhausted]
            solutions:
              - answerKey: [2, 5]
                explanation: They could barely lift their packs. “Enervated” looks like “energized” but means drained.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The witness gave so {{1}} an account that the jury felt it had seen the accident for itself.
            options: [vivid, nebulous, brief, biased, vague, graphic]
            solutions:
              - answerKey: [0, 5]
                explanation: Feeling that one has seen an event comes from a lifelike description.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The editor cut every {{1}} word, leaving a text from which nothing more could be removed.
            options: [superfluous, archaic, foreign, extraneous, essential, vital]
            solutions:
              - answerKey: [0, 3]
                explanation: If nothing more can be removed, the words that went were unnecessary.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - 'Public opinion is notoriously {{1}}: this year''s hero may be next year''s villain.'
            options: [fickle, constant, capricious, steadfast, harsh, ignorant]
            solutions:
              - answerKey: [0, 2]
                explanation: The example shows rapid change, not mere harshness.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The charity depends on the {{1}} of a few donors who give far more than they are asked for.
            options: [frugality, munificence, largesse, thrift, advice, anonymity]
            solutions:
              - answerKey: [1, 2]
                explanation: Giving more than is asked is great generosity.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Years of neglect had left the theater so {{1}} that inspectors forbade anyone to enter.
            options: [obscure, unfashionable, outmoded, dilapidated, decrepit, spacious]
            solutions:
              - answerKey: [3, 4]
                explanation: Inspectors close unsafe buildings. Being out of fashion is a pair, but no reason to forbid entry.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The senator's remarks were intended to {{1}} discord, and the quarrel that followed showed how well she had succeeded.
            options: [lament, instigate, foment, ignore, quell, suppress]
            solutions:
              - answerKey: [1, 2]
                explanation: A quarrel counted as success, so she meant to stir up discord.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Although the task looked simple, it proved so {{1}} that three teams gave up in turn.
            options: [arduous, urgent, facile, effortless, lucrative, taxing]
            solutions:
              - answerKey: [0, 5]
                explanation: “Although it looked simple” and the teams' giving up both point to difficulty.
