kind: test
format: topical
exam: ielts
section: reading
title: The year without a summer
description: Complete a summary with words that the passage never uses.
topic: History
tier: basic
releaseDay: 18
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Tambora's long shadow
          paragraphs:
            - In June 1816, snow fell in New England. Across much of western Europe, cold rain continued for weeks, grain rotted in the fields, and the price of bread rose beyond the reach of labourers. Thousands of families abandoned their farms and set out for other regions. Some observers blamed spots on the sun, but nobody could offer a convincing reason for the weather.
            - The culprit lay on the other side of the world. In April of the previous year, Mount Tambora, in what is now Indonesia, had produced the largest eruption in recorded history. Its ash fell to earth fairly quickly, but its sulphur gases rose high into the atmosphere and formed a haze of droplets that spread around the globe, reflecting sunlight back into space. Average temperatures fell by less than one degree Celsius. That sounds negligible, yet a single frost in the growing season can destroy a crop. The connection was not made until the twentieth century.
          glosses: [culprit-noun, negligible-adjective, haze-noun]
        questions:
          - type: blank_choice
            taskType: summary_completion
            prompt: Complete the summary with words from the list.
            options:
              - warning
              - migration
              - slight
              - disease
              - severe
              - barrier
              - mystery
            body:
              style: text
              lines:
                - The failed harvests of 1816 led to {{1}}, and their cause was a {{2}} at the time. Gases from a volcano had created a partial {{3}} to sunlight. The overall cooling was {{4}}, but it was enough to ruin farmers.
            blanks: [{}, {}, {}, {}]
            solutions:
              - {answerKey: [1], explanation: Families left for other regions. The passage does not mention disease., evidence: Thousands of families abandoned their farms and set out for other regions.}
              - {answerKey: [6], explanation: Something that nobody can explain is a mystery., evidence: nobody could offer a convincing reason for the weather}
              - {answerKey: [5], explanation: The haze stopped some sunlight from reaching the ground., evidence: reflecting sunlight back into space}
              - {answerKey: [2], explanation: 'The effects were severe, but the average fall in temperature was small.', evidence: Average temperatures fell by less than one degree Celsius.}
