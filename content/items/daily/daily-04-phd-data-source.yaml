kind: tutorial
interviewType: phd
section: interview
title: Where the evidence will come from
description: Show that your project has material to work on.
topic: Education
tier: basic
releaseDay: 4
lesson:
  - heading: Existing is not the same as available
    text: 'Many projects stall because the records, samples or participants are out of reach. Name your source, and say exactly how far you have got with access: public, requested or agreed. In a theoretical field, name the results or texts that you will build on.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Where will the data or sources for your project come from?
            respSec: 90
            sampleAnswer: The main source is hourly air quality data, which the city publishes openly. I also need hospital admission records, and those require permission. I haven't applied yet, but I've read the procedure, and I would allow six months for it.
            rubricCriteria:
              - label: Name the source
                followUp: What material will you work with?
                cues: [data, records, archive, interviews, survey, samples, experiment, texts, corpus, simulation, literature, dataset, database, fieldwork, measurements, documents, satellite, sensors, questionnaires, patients, participants, census, library]
              - label: Explain your access
                followUp: How will you get access to it?
                cues: [permission, openly, access, available, collect, apply, agreement, recruit, generate, request, open source, free, download, license, approval, partner, contact, already have, gather, myself, consent]
