kind: test
format: topical
exam: toefl
section: reading
title: The color-blind artist
description: Weigh two answers to a puzzle about octopuses.
topic: Nature
tier: basic
releaseDay: 19
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: How does an octopus match its background?
          paragraphs:
            - An octopus can change its appearance in less than a second. Its skin contains thousands of tiny sacs of pigment, each surrounded by muscles. When the muscles contract, the sac is stretched into a visible spot; when they relax, it shrinks to a speck. The resulting camouflage deceives even fish with excellent color vision.
            - This ability presents a paradox. Animals normally distinguish colors by comparing signals from two or more kinds of light receptors, but the eyes of most octopuses contain only one kind. One proposal is that the animal's oddly shaped pupil spreads different colors apart, so that it can identify them by adjusting its focus. This idea has been supported by computer models, though behavioral evidence is lacking.
            - Other researchers suspect that there is less to explain than it seems. Seawater filters out much of the red and orange in sunlight, narrowing the range of colors at depth. In such surroundings, an animal that matches the brightness and texture of a rock may already be nearly invisible.
          glosses: [pigment-noun, camouflage-noun, paradox-noun, speck-noun]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: What makes a spot of color appear on an octopus?
            options: [Muscles around a sac relax., Seawater enters the skin., Muscles pull a sac wider., The skin produces new pigment.]
            solutions:
              - {answerKey: [2], explanation: Contraction stretches the sac. Relaxing has the opposite effect., evidence: 'When the muscles contract, the sac is stretched into a visible spot'}
          - type: mcq
            taskType: academic_passage
            prompt: What does the author indicate about the proposal involving the pupil?
            options:
              - It has not been confirmed in living animals.
              - It requires two kinds of receptors.
              - It was disproved by a series of computer models.
              - It applies only in very deep water.
            solutions:
              - {answerKey: [0], explanation: 'Models support it, but no evidence from the animals'' behavior does.', evidence: though behavioral evidence is lacking}
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention that seawater filters sunlight?
            options:
              - To describe how the pupil evolved
              - To show why fish need good vision
              - To suggest that seeing color may be unnecessary
              - To explain why octopuses prefer to live in shallow water
            solutions:
              - {answerKey: [2], explanation: 'With few colors present, matching brightness and texture may be enough.', evidence: an animal that matches the brightness and texture of a rock may already be nearly invisible}
