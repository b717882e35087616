kind: tutorial
interviewType: phd
section: interview
title: What your project needs
description: Show that you have thought about equipment, travel and time.
topic: Education
tier: basic
releaseDay: 35
lesson:
  - heading: Check before you ask
    text: A fine idea can fail because the department lacks one instrument or a travel budget. List what your project cannot do without, and find out what is already there. Raise anything that is missing as a question, with a possible solution.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What resources would you need to carry out your project?
            respSec: 90
            sampleAnswer: The main thing is regular time on an electron microscope, and I understand that your shared facility has two. I'd also need one trip to collect samples. That isn't covered by the studentship, so I would apply for a travel grant, or use museum specimens if that failed.
            rubricCriteria:
              - label: Name what you need
                followUp: What could you not do without?
                cues: [need, equipment, access, computing, travel, software, archive, laboratory, participants, GPU, cluster, data, funding, microscope, samples, materials, license, assistant, require, server]
              - label: Say where it would come from
                followUp: Is that available here?
                cues: [facility, department, your lab, available, apply, grant, library, collaborate, borrow, university, partner, already has, you have, provide, supervisor, scholarship, shared, free, rent, cloud, center]
