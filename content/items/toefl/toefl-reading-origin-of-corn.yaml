kind: test
format: topical
exam: toefl
section: reading
title: 'Corn: follow an argument'
description: Follow a scientific debate from puzzle to proof, then try the two short task types.
topic: Science
tier: basic
authoredOn: 2027-01-07
sections:
  - section: reading
    instructions: You can go back to any question. The passage is longer than those in today's test, to build your stamina.
    durationSeconds: 1080
    parts:
      - title: Read an Academic Passage
        source: toefl-passage-origin-of-corn
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention wheat and apples?
            options:
              - To highlight by contrast what is unusual about corn
              - To show that wild plants taste worse than crops
              - To suggest possible ancestors of corn
              - To list crops that were domesticated before corn
            solutions:
              - answerKey: [0]
                explanation: They look like their wild relatives, whereas corn does not.
                evidence: Corn is a conspicuous exception.
          - type: mcq
            taskType: academic_passage
            prompt: According to the first paragraph, why could corn not survive without people?
            options:
              - Its seeds take too long to sprout.
              - Its ears are too heavy for its stalk.
              - Its seeds stay together and crowd one another.
              - Its exposed kernels are all eaten by birds.
            solutions:
              - answerKey: [2]
                explanation: The kernels remain on the cob, so the seedlings compete in one clump.
                evidence: the seedlings sprout in such a dense clump that few, if any, mature
          - type: mcq
            taskType: academic_passage
            prompt: Which fact first suggested to Beadle that teosinte was the ancestor of corn?
            options:
              - Teosinte kernels can be popped.
              - Teosinte was found on ancient tools.
              - The two plants have ears of a similar shape.
              - The two plants can breed successfully.
            solutions:
              - answerKey: [3]
                explanation: Crosses between them give fertile offspring. Popping relates to a different question, why people used the plant.
                evidence: they can be crossed, and their offspring are fertile
          - type: mcq
            taskType: academic_passage
            prompt: What would Beadle probably have concluded if none of his plants had resembled either parent?
            options:
              - That many genes separate corn from teosinte
              - That a single gene controls the shape of the ear
              - That corn is older than teosinte
              - That domestication had been very rapid
            solutions:
              - answerKey: [0]
                explanation: The more genes are involved, the rarer a parent's exact combination becomes.
                evidence: if the plants differed in a great many important genes
          - type: mcq
            taskType: academic_passage
            prompt: The phrase “vindicated him” in the third paragraph is closest in meaning to
            options: [called him into question, proved him right, made him famous, left him behind]
            solutions:
              - answerKey: [1]
                explanation: The following sentences confirm that a few genes have large effects.
                evidence: Subsequent research has largely vindicated him.
          - type: mcq
            taskType: academic_passage
            prompt: What does the fourth paragraph suggest about earlier archaeological work?
            options:
              - It was guided by inaccurate genetic evidence.
              - It damaged the oldest sites in the valley.
              - It focused on where remains survive, not where corn arose.
              - It relied too heavily on microscopic traces on tools.
            solutions:
              - answerKey: [2]
                explanation: Dry caves preserve cobs, but corn began in humid lowlands, where cobs rot.
                evidence: Archaeologists had previously concentrated on arid highland caves, where ancient cobs are well preserved.
          - type: mcq
            taskType: academic_passage
            prompt: Which question does the passage leave unanswered?
            options:
              - How the kernel lost its hard case
              - Where the ancestor of corn grew
              - Approximately when the domestication of corn began
              - Why people first took an interest in teosinte
            solutions:
              - answerKey: [3]
                explanation: The author offers only guesses, popping and sweet juice, about the first attraction.
                evidence: 'A puzzle remains: why would anyone have bothered to cultivate so unpromising a plant?'
      - title: Complete the Words
        questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - Growing the same crop year after year wears out a field. Each ki{{1}} of pl{{2}} takes cer{{3}} nutrients fr{{4}} the so{{5}} and attr{{6}} its o{{7}} pests. Far{{8}} have lo{{9}} known th{{10}} changing crops regularly helps to prevent both problems. Beans are especially useful in such a cycle, because bacteria living in their roots capture nitrogen from the air and leave some of it behind for whatever is grown in the following season.
            solutions:
              - {acceptedText: nd, explanation: “Each kind of” takes a singular noun.}
              - {acceptedText: ant, explanation: A crop is a kind of “plant”.}
              - {acceptedText: tain, explanation: “Certain” here means particular.}
              - {acceptedText: om, explanation: One takes something “from” a place.}
              - {acceptedText: il, explanation: Nutrients come from the “soil”.}
              - {acceptedText: acts, explanation: “Attracts” matches “takes” in form.}
              - {acceptedText: wn, explanation: “Its own” stresses that the pests belong to that plant.}
              - {acceptedText: mers, explanation: '“Farmers” is plural, to agree with “have”.'}
              - {acceptedText: ng, explanation: “Have long known” means have known for a long time.}
              - {acceptedText: at, explanation: “That” introduces what they have known.}
      - title: Read in Daily Life
        instructions: Read an advertisement.
        passage:
          title: Hillside Farm vegetable boxes
          paragraphs:
            - Get a box of just-picked vegetables every Tuesday from June to October. The contents depend on what is ripe, so we can't take requests, but there is a swap table at the pickup point where you can trade anything you don't like. Going away? Tell us by Sunday, and we'll add a week to your subscription.
          glosses: [swap-noun]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What can customers do about a vegetable that they dislike?
            options:
              - Ask the farm in advance to leave it out
              - Exchange it when they collect the box
              - Choose a different box on Sunday
              - Return it for a partial refund
            solutions:
              - answerKey: [1]
                explanation: The farm takes no requests, but it has a table for trading.
                evidence: there is a swap table at the pickup point
          - type: mcq
            taskType: read_in_daily_life
            prompt: What happens when customers report that they will be away?
            options:
              - Their box is delivered to their home.
              - Their box is held until Sunday.
              - They get their money back.
              - They receive an extra box later.
            solutions:
              - answerKey: [3]
                explanation: A week is added to the subscription in place of the one that they miss.
                evidence: we'll add a week to your subscription
