kind: test
format: topical
exam: toefl
section: reading
title: Footprints that stay
description: Finish ten words in a paragraph about the Moon's surface.
topic: Science
tier: basic
releaseDay: 22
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
                - The footprints that astronauts left on the Moon may last for a very long time. On Ea{{1}}, such ma{{2}} are qui{{3}} erased b{{4}} wind a{{5}} rain. T{{6}} Moon, how{{7}}, has alm{{8}} no a{{9}} and ther{{10}} no weather. Its surface does change, but only slowly, as tiny pieces of rock from space strike the ground and stir the dust. For the same reason, craters that formed billions of years ago can still be seen clearly today.
            solutions:
              - {acceptedText: rth, explanation: “Earth” is the place being compared with the Moon.}
              - {acceptedText: rks, explanation: “Marks” refers back to the footprints.}
              - {acceptedText: ckly, explanation: The adverb “quickly” contrasts with “a very long time”.}
              - {acceptedText: y, explanation: “By” introduces the cause after a passive verb.}
              - {acceptedText: nd, explanation: “And” joins the two kinds of weather.}
              - {acceptedText: he, explanation: “Moon” takes the article “The”.}
              - {acceptedText: ever, explanation: “However” between commas signals a contrast.}
              - {acceptedText: ost, explanation: “Almost” softens “no” to mean very little.}
              - {acceptedText: ir, explanation: Without “air” there can be no wind.}
              - {acceptedText: efore, explanation: “Therefore” introduces the result of having no air.}
