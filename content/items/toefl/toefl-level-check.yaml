kind: test
format: level_check
exam: toefl
title: TOEFL level check
description: Read, listen and speak for ten minutes to get your first score estimate.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: reading
    instructions: Read the passage and answer the questions.
    durationSeconds: 250
    parts:
      - passage:
          title: Seeds that wait
          glosses: [scarce-adjective, dormant-adjective, germinate-verb, perish-verb, abundant-adjective]
          paragraphs:
            - Many desert plants survive in places where water is scarce by avoiding drought rather than enduring it. They spend most of their existence as dormant seeds, then grow, flower and die within a few weeks of rain. Timing is critical, because a seed that germinates after a brief shower will perish when the soil dries. In some species the seed coat contains chemicals that block growth, and only prolonged rain can wash them away.
            - Even a heavy storm, however, may be followed by months without a drop. Plants offset this risk by producing seeds that do not all respond in the same year. However abundant the rain, a portion remains inactive in the soil. The strategy has a cost, since waiting seeds miss good seasons and may be eaten by ants or rodents. Over many generations, though, it ensures that no single disastrous year can eliminate the population.
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: What is the passage mainly about?
            options: [Why rainfall in deserts is so difficult to predict, How some plants cope with unreliable rain, How desert animals find buried seeds, Why desert flowers store water]
            solutions:
              - {answerKey: [1], explanation: "Both paragraphs describe ways in which seeds avoid growing at the wrong time. The causes of desert weather are never discussed.", evidence: "by avoiding drought rather than enduring it"}
          - type: mcq
            taskType: academic_passage
            prompt: What do the chemicals in some seed coats do?
            options: [They protect the seed from ants and rodents., They help the seed to absorb water quickly., They make the plant flower sooner., They prevent growth after light rain.]
            solutions:
              - {answerKey: [3], explanation: "The chemicals block growth until long rain removes them, so a short shower has no effect.", evidence: "only prolonged rain can wash them away"}
          - type: mcq
            taskType: academic_passage
            prompt: The word "offset" in the second paragraph is closest in meaning to
            options: [balance, discover, postpone, exaggerate]
            solutions:
              - {answerKey: [0], explanation: "Seeds kept in reserve make up for the danger. The seeds are postponed, but the risk is not.", evidence: "Plants offset this risk"}
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention ants and rodents?
            options: [To explain how seeds are carried to new places, To show that animals also suffer in droughts, To illustrate a drawback of delay, To identify what wakes the seeds]
            solutions:
              - {answerKey: [2], explanation: "Being eaten is one of the costs of waiting in the soil.", evidence: "The strategy has a cost"}
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about a plant population whose seeds all sprouted at once?
            options: [It would lose more of its seeds to animals., It could vanish after one bad season., It would need less rain in order to flower., It would do poorly in the wettest years.]
            solutions:
              - {answerKey: [1], explanation: "The seeds left in the soil are what protects a population from one disastrous year. Without them it would do well in wet years but could die out in a dry one.", evidence: "no single disastrous year can eliminate the population"}
  - section: listening
    instructions: Listen to the conversation, then answer the questions.
    durationSeconds: 200
    parts:
      - instructions: Listen to two students talking after class.
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: "Did you print our poster? The research fair is on Friday."}
            - {speaker: Man, text: "I tried, but the big printer in the library is broken, and the new part won't arrive until next week."}
            - {speaker: Woman, text: "What about the copy shop downtown? They can do it in an hour."}
            - {speaker: Man, text: "For seventy dollars? I'd like to eat this month."}
            - {speaker: Woman, text: "Fair enough. Wait, the architecture school has a printer like that. It's only for their own students, but my roommate is one."}
            - {speaker: Man, text: "Do you think she would mind?"}
            - {speaker: Woman, text: "I fed her cat all winter, so she owes me a favor. I'll call her now. Can you send me the file?"}
            - {speaker: Man, text: "Give me ten minutes. While I was waiting at the library, I noticed that our second chart still shows last year's numbers."}
            - {speaker: Woman, text: "Really? Then maybe we should thank that broken printer."}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What problem are the students trying to solve?
            options: [Where to get a poster printed, How to pay for a broken machine, When to hold the research fair, Which results to show at the fair]
            solutions:
              - {answerKey: [0], explanation: "The library printer will not be repaired before the fair, so they need another one.", evidence: "the big printer in the library is broken"}
          - type: mcq
            taskType: conversation
            prompt: What does the man mean when he says, "I'd like to eat this month"?
            options: [He wants to have lunch before they go., He is too busy to travel downtown., He thinks the shop charges too much., He is hoping to find a job very soon.]
            solutions:
              - {answerKey: [2], explanation: "He jokes that seventy dollars would leave him no money for food.", evidence: "For seventy dollars?"}
          - type: mcq
            taskType: conversation
            prompt: Why does the woman mention a cat?
            options: [To give a reason why she has to go home, To complain about the habits of her roommate, To suggest a picture for the poster, To explain why she expects to get help]
            solutions:
              - {answerKey: [3], explanation: "She looked after the cat, so her roommate is likely to help in return.", evidence: "she owes me a favor"}
          - type: mcq
            taskType: conversation
            prompt: What will the man probably do next?
            options: [Correct a chart, Return to the library, Call the roommate, Visit the copy shop]
            solutions:
              - {answerKey: [0], explanation: "He needs ten minutes because a chart has old numbers. It is the woman who will make the call.", evidence: "our second chart still shows last year's numbers"}
          - type: mcq
            taskType: conversation
            prompt: What does the woman imply at the end of the conversation?
            options: [The library staff deserve their thanks., The printer damaged their file., The delay turned out to be useful., The old numbers were good enough.]
            solutions:
              - {answerKey: [2], explanation: "If the printer had worked, they would have printed the poster with its mistake.", evidence: "maybe we should thank that broken printer"}
  - section: speaking
    instructions: There is no preparation time. Speak as soon as the recording starts.
    durationSeconds: 150
    parts:
      - title: Take an Interview
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: Tell me about a time when a friend helped you. What happened?
            respSec: 45
            sampleAnswer: Last spring my laptop stopped working two days before an important report was due. I was starting to panic, but my friend Omar lent me his own computer and did his work in the library instead. He even stayed up late to check my final draft. I handed the report in on time, and since then I've tried to be just as generous when somebody needs me.
          - type: speaking
            taskType: take_an_interview
            prompt: Do students learn more from group projects or from working alone? Why?
            respSec: 45
            sampleAnswer: On the whole, I believe they learn more from group projects. When you have to explain an idea to other people, you quickly find out whether you really understand it. You also see methods that you would never have thought of alone. It's true that one person sometimes does most of the work, but a teacher can prevent that by giving each member a clear role.
