kind: test
format: topical
exam: ielts
section: reading
title: Six dots under a fingertip
description: Match three paragraphs on braille to their main ideas.
topic: History
tier: basic
releaseDay: 8
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: How braille began
          isLettered: true
          paragraphs:
            - The first books for blind readers simply used ordinary letters, enlarged and pressed into thick paper. Sighted teachers liked them, since they could read them without training. For pupils, however, tracing each outline was laborious, and the volumes were so cumbersome that a child could hardly lift one.
            - Louis Braille, a pupil at a school for the blind in Paris, encountered a code of raised dots devised by Charles Barbier. Its symbols had up to twelve dots, too many to be felt at once. By 1824, aged fifteen, Braille had cut the maximum to six, so that each character fitted beneath a single fingertip. He later extended the system to music.
            - His classmates took to it immediately, but the authorities were sceptical of a script that looked nothing like print, and for a time its use was discouraged. France adopted it officially only in 1854, two years after its inventor's death. It has since been adapted to well over a hundred languages.
          glosses: [laborious-adjective, cumbersome-adjective-heavy, devise-verb]
        questions:
          - type: blank_choice
            taskType: matching_headings
            prompt: Choose the correct heading for each paragraph.
            options:
              - A long wait for approval
              - A method that suited the wrong people
              - A quarrel between two inventors
              - The high price of printing
              - Improving an idea by reducing it
              - Why pupils resisted a change
            blanks:
              - {label: Paragraph A}
              - {label: Paragraph B}
              - {label: Paragraph C}
            solutions:
              - {answerKey: [1], explanation: Raised print was easy for teachers and hard for the readers who needed it. Cost is not discussed., evidence: Sighted teachers liked them}
              - {answerKey: [4], explanation: 'Braille halved the number of dots. Two inventors appear, but no quarrel does.', evidence: Braille had cut the maximum to six}
              - {answerKey: [0], explanation: 'Official acceptance took thirty years. It was the authorities who resisted, not the pupils.', evidence: France adopted it officially only in 1854}
