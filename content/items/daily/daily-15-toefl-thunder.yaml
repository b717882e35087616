kind: test
format: topical
exam: toefl
section: listening
title: Why thunder rumbles
description: Follow a physics explanation of a familiar sound.
topic: Science
tier: basic
releaseDay: 15
sections:
  - section: listening
    instructions: Listen, then answer the questions.
    durationSeconds: 180
    parts:
      - instructions: Listen to a talk in a physics class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'A flash of lightning is over in a fraction of a second. So why does the thunder go on and on?'}
            - {speaker: Professor, text: 'Students usually say echoes, and hills can contribute. But thunder rumbles over the open ocean, too.'}
            - {speaker: Professor, text: The main reason is that a lightning bolt is several miles long. Every part of it makes its noise at nearly the same instant.}
            - {speaker: Professor, text: 'But sound needs about five seconds to travel a mile, so you hear the nearest part first, and the more distant parts later.'}
            - {speaker: Professor, text: 'Picture a long line of people who all clap once, together. Standing at one end, you''d hear a long ripple.'}
            - {speaker: Professor, text: 'Air also absorbs high notes more than low ones. So if you ever hear a sharp crack, you should already be indoors.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor mention the open ocean?
            options:
              - To describe where a recording was made
              - To show that one explanation is not enough
              - To identify where storms are most frequent
              - To explain how water carries sound
            respSec: 30
            solutions:
              - {answerKey: [1], explanation: 'There are no hills at sea, so echoes cannot be the whole cause.', evidence: 'But thunder rumbles over the open ocean, too.'}
          - type: mcq
            taskType: academic_talk
            prompt: In the professor's comparison, what does the line of people represent?
            options:
              - A range of distant hills
              - The length of a lightning bolt
              - A series of separate storms
              - Listeners in different places
            respSec: 30
            solutions:
              - {answerKey: [1], explanation: 'The people make one sound at one moment from different distances, as the parts of a bolt do.', evidence: 'Picture a long line of people who all clap once, together.'}
          - type: mcq
            taskType: academic_talk
            prompt: What does a sharp crack indicate?
            options: [The air is unusually dry., The sound has been reflected., The storm is nearly over., The lightning is very close.]
            respSec: 30
            solutions:
              - {answerKey: [3], explanation: 'High notes fade with distance, so hearing them means that they have not traveled far.', evidence: Air also absorbs high notes more than low ones.}
