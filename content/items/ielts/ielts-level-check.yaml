kind: test
format: level_check
exam: ielts
title: IELTS level check
description: Listen, read and speak for ten minutes to get your first band estimate.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    instructions: You will hear the recording once. Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: A student phones a company that stores luggage.
        previewSeconds: 20
        audio:
          voices: {Assistant: male_1, Student: female_1}
          lines:
            - {speaker: Assistant, text: "Hello, Campus Storage. How can I help?"}
            - {speaker: Student, text: "I need to store my things for the summer. I had eight boxes, but I've sold my books, so now there are only six."}
            - {speaker: Assistant, text: "No problem. Our van comes to the university on Monday and on Thursday."}
            - {speaker: Student, text: "I have an exam on Monday, so it will have to be Thursday."}
            - {speaker: Assistant, text: "Fine. The driver can't stop at the main gate, so please wait outside the library."}
            - {speaker: Student, text: "I will. Is there anything I shouldn't pack? I have a lamp and some glass bowls."}
            - {speaker: Assistant, text: "Both are fine if you wrap them well. Just leave out things like rice and tea, because they attract mice."}
            - {speaker: Student, text: "And do I pay the driver?"}
            - {speaker: Assistant, text: "We used to do it that way. Now there's nothing to pay until we bring everything back. May I ask why you chose us?"}
            - {speaker: Student, text: "A friend suggested a cheaper company, actually. But I return on a Sunday, and nobody else delivers then."}
        questions:
          - type: cloze
            taskType: form_completion
            prompt: Complete the form.
            wordLimit: 1
            allowsNumber: true
            body:
              style: form
              title: Summer storage booking
              rows:
                - [Number of boxes, "{{1}}"]
                - [Collection day, "{{2}}"]
                - [Meeting place, "outside the {{3}}"]
            solutions:
              - {acceptedText: "6|six", explanation: "She had eight boxes before she sold her books.", evidence: "now there are only six"}
              - {acceptedText: Thursday, explanation: "The van also comes on Monday, but she has an exam then.", evidence: "it will have to be Thursday"}
              - {acceptedText: library, explanation: "The main gate is where the driver cannot stop.", evidence: "please wait outside the library"}
          - type: mcq
            taskType: multiple_choice
            prompt: What must the student not put in her boxes?
            options: [Electrical goods, Breakable objects, Dried food]
            solutions:
              - {answerKey: [2], explanation: "Rice and tea are dried food. The lamp and the glass bowls are allowed if she wraps them.", evidence: "Just leave out things like rice and tea"}
          - type: mcq
            taskType: multiple_choice
            prompt: When will she pay?
            options: [When the boxes are returned, When the driver collects the boxes, When she confirms the booking]
            solutions:
              - {answerKey: [0], explanation: "Paying the driver at collection was the old system.", evidence: "there's nothing to pay until we bring everything back"}
          - type: mcq
            taskType: multiple_choice
            prompt: Why did she choose this company?
            options: [A friend recommended it to her., It works at the weekend., It has the lowest prices.]
            solutions:
              - {answerKey: [1], explanation: "Only this company delivers on a Sunday. Her friend suggested a different, cheaper one.", evidence: "I return on a Sunday, and nobody else delivers then"}
  - section: reading
    instructions: Read the passage and answer the questions.
    durationSeconds: 280
    parts:
      - passage:
          title: When every town had its own time
          glosses: [precise-adjective, uniform-adjective, reluctant-adjective, persist-verb]
          paragraphs:
            - Until the middle of the nineteenth century, each British town set its clocks by the sun. Noon in Bristol therefore came about ten minutes after noon in London. While the fastest journey between the two took most of a day, few people had any reason to care.
            - The railways changed that. Trains depended on precise timetables, and a disagreement of a few minutes could mean a missed connection or even a collision. In 1840 the Great Western Railway began to use London time at its stations, and within a decade most other companies had done the same. From 1852 the telegraph carried a signal from the observatory at Greenwich, which made a uniform time far easier to keep.
            - Some towns were reluctant to take their hours from the capital, and a few public clocks were given two minute hands, one for each system. The law was slower still. Local time persisted in the courts until 1880, when Parliament finally confirmed what most of the country had been doing for a generation.
        questions:
          - type: mcq
            taskType: true_false_not_given
            prompt: Differences in local time caused widespread difficulty before the railways.
            options: ["True", "False", Not Given]
            solutions:
              - {answerKey: [1], explanation: "Travel was so slow that the differences hardly mattered.", evidence: "few people had any reason to care"}
          - type: mcq
            taskType: true_false_not_given
            prompt: The Great Western Railway changed its clocks after complaints from passengers.
            options: ["True", "False", Not Given]
            solutions:
              - {answerKey: [2], explanation: "The passage gives the date of the change, but never says whether passengers complained.", evidence: "In 1840 the Great Western Railway began to use London time at its stations"}
          - type: mcq
            taskType: true_false_not_given
            prompt: By 1850 the majority of railway companies were using London time.
            options: ["True", "False", Not Given]
            solutions:
              - {answerKey: [0], explanation: "A decade after 1840 is 1850, and most means the majority.", evidence: "within a decade most other companies had done the same"}
          - type: cloze
            taskType: sentence_completion
            prompt: Complete the sentences with words from the passage.
            wordLimit: 1
            body:
              style: text
              lines:
                - Distant clocks could be checked against Greenwich thanks to the {{1}}.
                - The {{2}} went on using local time until Parliament acted.
            solutions:
              - {acceptedText: telegraph|signal, explanation: "The telegraph took the observatory's time signal to other places.", evidence: "the telegraph carried a signal from the observatory at Greenwich"}
              - {acceptedText: courts, explanation: "Went on using is a paraphrase of persisted.", evidence: "Local time persisted in the courts until 1880"}
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer suggest about the law of 1880?
            options: [It was resisted by the railway companies., It forced most towns to reset their clocks., It was a response to a serious accident., It made an existing practice official.]
            solutions:
              - {answerKey: [3], explanation: "Most places had changed long before, so the law only confirmed their habit.", evidence: "Parliament finally confirmed what most of the country had been doing for a generation"}
  - section: speaking
    instructions: Answer each question aloud, as you would to an examiner.
    durationSeconds: 140
    parts:
      - questions:
          - type: speaking
            taskType: familiar_topic
            prompt: What do you usually do at the weekend?
            respSec: 30
            sampleAnswer: On Saturdays I tend to get up late and then play football with some old school friends, which is a great way to clear my head. Sundays are much quieter. I usually have a long lunch with my family, and if there's any time left, I catch up on my reading.
          - type: speaking
            taskType: discussion
            prompt: Why do you think some people are often late?
            respSec: 45
            sampleAnswer: I think it's mostly because they're too optimistic. They remember the one day when the journey took ten minutes, and they plan as if that were normal. Culture plays a part as well. Where I grew up, arriving at a party on time would actually embarrass the host. So although being late can seem rude, I doubt that many people do it on purpose.
