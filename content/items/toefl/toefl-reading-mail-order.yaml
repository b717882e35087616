kind: test
format: topical
exam: toefl
section: reading
title: 'Mail order: cause and effect'
description: Trace why a business rose and fell, then try the two short task types.
topic: Business
tier: basic
authoredOn: 2027-01-07
sections:
  - section: reading
    instructions: You can go back to any question. The passage is longer than those in today's test, to build your stamina.
    durationSeconds: 1080
    parts:
      - title: Read an Academic Passage
        source: toefl-passage-mail-order
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: What does the author suggest about the owners of general stores?
            options:
              - They preferred customers who bought on credit.
              - They made larger profits than manufacturers did.
              - They were blamed unfairly for their prices.
              - They deliberately limited their selection.
            solutions:
              - answerKey: [2]
                explanation: Farmers blamed greed, but the author points to middlemen, slow sales and unpaid debts.
                evidence: the causes lay largely beyond his control
          - type: mcq
            taskType: academic_passage
            prompt: The word “wary” in the second paragraph is closest in meaning to
            options: [incapable, distrustful, ashamed, tired]
            solutions:
              - answerKey: [1]
                explanation: The sentence explains why trust was the obstacle. “Weary”, not “wary”, means tired.
                evidence: were understandably wary of dealing with a stranger in a distant city
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention a newspaper?
            options:
              - To show that low prices could themselves cause suspicion
              - To suggest that some of Ward's early business practices were dishonest
              - To identify a rival of the mail-order firms
              - To explain how Ward advertised his first catalog
            solutions:
              - answerKey: [0]
                explanation: The prices seemed too good to be true, which illustrates the problem of trust.
                evidence: his prices were so low that one newspaper denounced the business as a swindle
          - type: mcq
            taskType: academic_passage
            prompt: According to the second paragraph, why was the guarantee effective?
            options:
              - Manufacturers were forced to lower their prices.
              - Customers no longer stood to lose from a poor product.
              - Customers could delay paying until after the harvest.
              - The farmers' association paid for all returned goods.
            solutions:
              - answerKey: [1]
                explanation: Since goods could be sent back, the seller carried the risk. Ward accepted only cash.
                evidence: The guarantee shifted the risk from the buyer
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about the delivery of mail to farms?
            options:
              - It included large packages from the very beginning.
              - It was paid for by the mail-order companies.
              - It raised the cost of sending out catalogs.
              - It gave farmers one less reason to visit the general store.
            solutions:
              - answerKey: [3]
                explanation: Farmers had often collected their mail at the store. Large packages were added only in 1913.
                evidence: had previously had to collect it in town, often at the general store itself
          - type: mcq
            taskType: academic_passage
            prompt: Why did the companies most likely use plain wrappers?
            options:
              - To avoid having to pay local taxes
              - To reduce the weight of their packages
              - To speed up the work of packing at the plant
              - To spare customers from local disapproval
            solutions:
              - answerKey: [3]
                explanation: The wrappers answered the merchants' campaign by hiding where the goods came from.
                evidence: The companies countered by shipping goods in plain wrappers.
          - type: mcq
            taskType: academic_passage
            prompt: According to the last paragraph, the catalog business declined mainly because
            options:
              - customers could reach stores more easily
              - delivery by mail had become too expensive
              - local merchants won public support
              - the quality of its goods had fallen
            solutions:
              - answerKey: [0]
                explanation: Cars and the growth of cities ended the isolation on which the business depended.
                evidence: Their original business had been founded on isolation, and it waned as isolation did.
      - title: Complete the Words
        questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - For most of history, keeping food was as hard as finding it. Fresh me{{1}} and fi{{2}} spoil rap{{3}} because th{{4}} contain ple{{5}} of wa{{6}}, which bact{{7}} need i{{8}} order t{{9}} grow. Dry{{10}} food in the sun removes that moisture, and packing it in salt has a similar effect. Although refrigerators have made such methods less necessary, many people still enjoy the strong flavors that they produce, so ham and raisins remain popular.
            solutions:
              - {acceptedText: at, explanation: “Meat” is a fresh food that spoils.}
              - {acceptedText: sh, explanation: “Fish” is paired with meat.}
              - {acceptedText: idly, explanation: The adverb “rapidly” describes “spoil”.}
              - {acceptedText: ey, explanation: “They” is the subject and refers to meat and fish.}
              - {acceptedText: nty, explanation: “Plenty of” means a lot of.}
              - {acceptedText: ter, explanation: “That moisture” later refers back to “water”.}
              - {acceptedText: eria, explanation: '“Bacteria” make food spoil; the noun is plural, like “need”.'}
              - {acceptedText: n, explanation: “In order to” expresses purpose.}
              - {acceptedText: o, explanation: “To” completes “in order to”.}
              - {acceptedText: ing, explanation: “Drying” is the subject of “removes” and parallels “packing”.}
      - title: Read in Daily Life
        instructions: Read a notice.
        passage:
          title: Staff kitchen
          paragraphs:
            - The refrigerator will be emptied and cleaned at 4:00 p.m. on the last Friday of every month. Anything without a name and a date will be thrown out, container and all. Labeled food will be put back unless it has expired. The milk on the top shelf is bought by the company and is for everyone.
          glosses: [expire-verb]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What will happen to an unlabeled lunch box during the cleaning?
            options:
              - It will be kept until the next month.
              - It will be moved to the top shelf.
              - It will be discarded with its contents.
              - It will be emptied, washed and put back.
            solutions:
              - answerKey: [2]
                explanation: “Container and all” means that the box is thrown out too.
                evidence: will be thrown out, container and all
          - type: mcq
            taskType: read_in_daily_life
            prompt: What is indicated about the milk on the top shelf?
            options:
              - Employees take turns buying it.
              - Any employee may use it.
              - It is reserved for visitors.
              - It is replaced once a month.
            solutions:
              - answerKey: [1]
                explanation: The company provides it for the whole staff.
                evidence: is bought by the company and is for everyone
