kind: test
format: topical
exam: toefl
section: reading
title: 'The ice trade: cause and effect'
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
        source: toefl-passage-ice-trade
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: Why did Tudor's first shipment fail?
            options:
              - Local merchants were selling ice more cheaply.
              - The destination was not prepared for the product.
              - He was in jail when the ship arrived.
              - Most of the cargo melted during the voyage.
            solutions:
              - answerKey: [1]
                explanation: The ice survived the trip, but there was no storage and no demand.
                evidence: The real difficulties began on arrival.
          - type: mcq
            taskType: academic_passage
            prompt: Why did Tudor give ice to bartenders?
            options:
              - To repay some of the money that he owed to them
              - To test how long it lasted in drinks
              - To get rid of stock that he had no room to store
              - To build a habit that people would later pay for
            solutions:
              - answerKey: [3]
                explanation: He expected that customers who were used to cold drinks would not give them up.
                evidence: What began as a novelty would become a necessity, and could then be priced as one.
          - type: mcq
            taskType: academic_passage
            prompt: The word “devised” in the third paragraph is closest in meaning to
            options: [repaired, borrowed, advertised, invented]
            solutions:
              - answerKey: [3]
                explanation: Wyeth created a new tool to replace axes and saws.
                evidence: devised a horse-drawn cutter
          - type: mcq
            taskType: academic_passage
            prompt: Which of the following is NOT mentioned as lowering Tudor's costs?
            options: [A waste product of mills, Faster ships, Unused space on vessels, Regular blocks]
            solutions:
              - answerKey: [1]
                explanation: Uniform blocks, sawdust and nearly empty ships are all listed. The speed of the ships is not.
                evidence: The business was thus assembled almost entirely from things that nobody else wanted.
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author give the figures of 180 tons and 100 tons?
            options:
              - To show that enough ice could survive a very long trip
              - To explain why the trade with India was abandoned
              - To compare Tudor's ships with those of his rivals
              - To suggest that Tudor exaggerated his sales
            solutions:
              - answerKey: [0]
                explanation: More than half arrived after four months, and the market proved highly profitable.
                evidence: About 100 tons arrived intact, and India went on to become his most profitable market.
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about early ice-making machines?
            options:
              - They could not at first compete where natural ice was cheap.
              - They produced ice that was unsafe to use.
              - They were developed with Tudor's money.
              - They worked more reliably in warm climates than in cold ones.
            solutions:
              - answerKey: [0]
                explanation: They succeeded first only where natural ice cost the most.
                evidence: they first gained a foothold in warm regions, where natural ice was most expensive
          - type: mcq
            taskType: academic_passage
            prompt: Which statement best expresses the meaning of the last sentence?
            options:
              - Customers were slow to trust a new product.
              - Natural ice lasted longer than ice made by machines.
              - People kept wanting cold after they stopped buying pond ice.
              - Tudor went on working after his business began to fail.
            solutions:
              - answerKey: [2]
                explanation: The “habit” is the use of cold, and the “commodity” is natural ice.
                evidence: The habit that Tudor had cultivated outlasted the commodity that he sold.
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
              - It is reserved for visitors.
              - It is replaced once a month.
              - Any employee may use it.
            solutions:
              - answerKey: [3]
                explanation: The company provides it for the whole staff.
                evidence: is bought by the company and is for everyone
