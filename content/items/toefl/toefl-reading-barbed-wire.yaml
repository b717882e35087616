kind: test
format: topical
exam: toefl
section: reading
title: 'Barbed wire: facts and purpose'
description: Find stated facts and the author's purpose in a history passage, then try the two short task types.
topic: History
tier: basic
authoredOn: 2027-01-07
sections:
  - section: reading
    instructions: You can go back to any question. The passage is longer than those in today's test, to build your stamina.
    durationSeconds: 1080
    parts:
      - title: Read an Academic Passage
        source: toefl-passage-barbed-wire
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: According to the first paragraph, why did farmers on the plains need fences?
            options:
              - It was their duty to protect crops from other people's animals.
              - They could not claim land until it was enclosed.
              - The law required them to keep their own cattle on their own land.
              - Strong winds would otherwise remove the soil.
            solutions:
              - answerKey: [0]
                explanation: Cattle could roam freely, so the grower had to keep them out. Owners did not have to keep them in.
                evidence: it was the responsibility of the grower to keep them out
          - type: mcq
            taskType: academic_passage
            prompt: Which of the following is NOT mentioned as a drawback of hedges?
            options:
              - They were slow to grow.
              - They failed to stop cattle.
              - They were fixed in one place.
              - They blocked sunlight.
            solutions:
              - answerKey: [1]
                explanation: Hedges were “effective”. It was smooth wire that failed to stop cattle.
                evidence: These were effective, but they took years to mature, shaded the crops and could not be moved.
          - type: mcq
            taskType: academic_passage
            prompt: What was Glidden's contribution?
            options:
              - A cheaper method of transporting wire
              - A way of keeping the barbs from sliding
              - The original idea of adding barbs to wire
              - A machine for planting thorny hedges
            solutions:
              - answerKey: [1]
                explanation: Several inventors had tried barbs. His second strand held them in place.
                evidence: he twisted a second strand around the first, which held the barbs in position
          - type: mcq
            taskType: academic_passage
            prompt: The word “restrain” in the third paragraph is closest in meaning to
            options: [shelter, wound, hold back, frighten away]
            solutions:
              - answerKey: [2]
                explanation: Ranchers doubted that thin wire was strong enough to stop their cattle.
                evidence: doubting that so slender a barrier could restrain their animals
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about the Texas legislature?
            options:
              - It wanted all barbed wire to be removed.
              - It was controlled by the owners of small herds.
              - It accepted that both sides had a complaint.
              - It believed that fences had caused the drought.
            solutions:
              - answerKey: [2]
                explanation: It punished fence cutting but also made fence owners provide gates.
                evidence: making it a grave offense to cut a fence but also requiring gates at regular intervals
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention telephone signals?
            options:
              - To give an example of an unintended benefit
              - To identify the original purpose of the wire
              - To show why the demand for wire declined
              - To explain how ranchers were warned of blizzards
            solutions:
              - answerKey: [0]
                explanation: The paragraph lists unforeseen consequences, and this is the “happier” one.
                evidence: A happier discovery came later
          - type: mcq
            taskType: academic_passage
            prompt: Which statement best expresses the main point of the last paragraph?
            options:
              - Land with plenty of woodland gained the most from the new fences.
              - Settlers could not obtain legal title until they had built fences.
              - Rising land values made barbed wire affordable.
              - Ownership encourages investment only if it can be defended cheaply.
            solutions:
              - answerKey: [3]
                explanation: Farmers already owned their land, but they invested in it only when fences became affordable.
                evidence: a right that is too expensive to enforce offers little incentive to invest
      - title: Complete the Words
        questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - 'The earliest clocks had no moving parts. People sim{{1}} pushed sti{{2}} into t{{3}} ground a{{4}} watched h{{5}} their sha{{6}} moved dur{{7}} the d{{8}}. This met{{9}} had o{{10}} obvious weakness: it was useless at night or under clouds. The Egyptians therefore also measured time with water, which dripped at a fairly steady rate from a small hole in a stone bowl. Marks on the inside of the bowl showed how many hours had passed.'
            solutions:
              - {acceptedText: ply, explanation: The adverb “simply” shows how easy it was.}
              - {acceptedText: cks, explanation: '“Sticks” is plural, as “their” later shows.'}
              - {acceptedText: he, explanation: “The ground” takes the definite article.}
              - {acceptedText: nd, explanation: “And” joins “pushed” and “watched”.}
              - {acceptedText: ow, explanation: “How” introduces what they watched.}
              - {acceptedText: dows, explanation: Sticks in sunlight cast “shadows”.}
              - {acceptedText: ing, explanation: “During” means in the course of.}
              - {acceptedText: ay, explanation: “Day” contrasts with “night” in the next sentence.}
              - {acceptedText: hod, explanation: “This method” sums up the previous sentence.}
              - {acceptedText: ne, explanation: “One” fits the singular “weakness”.}
      - title: Read in Daily Life
        instructions: Read a travel alert.
        passage:
          title: Change to your trip
          paragraphs:
            - Because of track work, Train 48 on June 3 will end at Millbrook. A bus will take passengers on to Fairview, arriving about 40 minutes later than scheduled. Bicycles cannot be carried on the bus. Your ticket remains valid, but if you prefer to travel on another day, we will waive the usual change fee.
          glosses: [waive-verb]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What will happen to passengers going to Fairview on June 3?
            options:
              - They will need to buy a second ticket.
              - They will change to a different train.
              - They will leave 40 minutes earlier.
              - They will finish the trip by road.
            solutions:
              - answerKey: [3]
                explanation: The train stops at Millbrook, and a bus covers the rest on the same ticket.
                evidence: A bus will take passengers on to Fairview
          - type: mcq
            taskType: read_in_daily_life
            prompt: What does the company offer?
            options:
              - A partial refund of the fare
              - A free change of date
              - A seat on an earlier train
              - Storage space for bicycles
            solutions:
              - answerKey: [1]
                explanation: To “waive” a fee is not to charge it.
                evidence: we will waive the usual change fee
