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
          title: A letter for a penny
          glosses: [uniform-adjective, reluctant-adjective, revenue-noun, reform-noun]
          paragraphs:
            - Before 1840, the cost of a letter in Britain depended on how far it travelled and how many sheets it contained, and it was normally paid by the person who received it. Charges were so high that people often refused their letters at the door, after the work of carrying them had already been done.
            - Rowland Hill, a former teacher, calculated that transport was only a tiny part of the expense. Most of the money went on the clerks who worked out each charge and on collecting it. In 1837 he proposed a uniform rate of one penny, paid in advance. Senior postal officials were reluctant to try it, but merchants campaigned in its favour, and in 1840 the first adhesive stamp went on sale.
            - The number of letters more than doubled within a year, and other countries soon copied the idea. Hill had predicted that this growth would quickly make up for the lower price. In fact, although revenue gradually recovered, profits did not return to their old level for over thirty years. By then, few people judged the reform by that measure.
        questions:
          - type: mcq
            taskType: true_false_not_given
            prompt: Before 1840, the sender usually paid for a letter.
            options: ["True", "False", Not Given]
            solutions:
              - {answerKey: [1], explanation: "It was the receiver, not the sender, who normally paid.", evidence: "it was normally paid by the person who received it"}
          - type: mcq
            taskType: true_false_not_given
            prompt: Hill gave up teaching in order to study the postal service.
            options: ["True", "False", Not Given]
            solutions:
              - {answerKey: [2], explanation: "The passage says that he had been a teacher, but never says why he stopped.", evidence: "Rowland Hill, a former teacher"}
          - type: mcq
            taskType: true_false_not_given
            prompt: Hill found that moving letters cost less than dealing with the payments for them.
            options: ["True", "False", Not Given]
            solutions:
              - {answerKey: [0], explanation: "Transport was a tiny part of the cost, and most of it came from working out and collecting charges.", evidence: "Most of the money went on the clerks who worked out each charge and on collecting it."}
          - type: cloze
            taskType: sentence_completion
            prompt: Complete the sentences with words from the passage.
            wordLimit: 1
            body:
              style: text
              lines:
                - The old charges were based on distance and on the number of {{1}}.
                - Hill's plan was actively supported by {{2}}.
            solutions:
              - {acceptedText: sheets, explanation: "Distance is a paraphrase of how far it travelled, and the other factor was the sheets.", evidence: "how far it travelled and how many sheets it contained"}
              - {acceptedText: merchants, explanation: "Actively supported is a paraphrase of campaigned in its favour. The officials were against it.", evidence: "merchants campaigned in its favour"}
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer suggest about the reform?
            options: [It was abandoned after about thirty years., It had little effect on people's habits., It was more successful abroad than in Britain., It was valued despite its financial results.]
            solutions:
              - {answerKey: [3], explanation: "Profits stayed low for decades, but people had stopped judging the reform by its profits.", evidence: "few people judged the reform by that measure"}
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
