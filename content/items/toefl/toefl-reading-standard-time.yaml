kind: test
format: topical
exam: toefl
section: reading
title: 'Time zones: facts and purpose'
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
        source: toefl-passage-standard-time
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: According to the first paragraph, why did differences in local time cause little trouble?
            options:
              - Most journeys ran from north to south.
              - Jewelers kept the clocks of all towns in agreement.
              - People traveled too slowly to be affected.
              - Travelers reset their watches every few miles.
            solutions:
              - answerKey: [2]
                explanation: A day's ride changed the time by only a few minutes, less than most watches could show reliably.
                evidence: A traveler on horseback could not go far enough in a day for it to matter
          - type: mcq
            taskType: academic_passage
            prompt: The word “untenable” in the second paragraph is closest in meaning to
            options: [widely known, impossible to maintain, unfair to small businesses, easy to understand]
            solutions:
              - answerKey: [1]
                explanation: The next sentence explains that trains could not be run by every village's clock.
                evidence: The railroads made this arrangement untenable.
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention that trains often shared a single track?
            options:
              - To show that the problem went beyond inconvenience
              - To show that rival companies could cooperate
              - To criticize the companies for their low spending
              - To explain why passengers missed connections
            solutions:
              - answerKey: [0]
                explanation: Passengers were merely confused, but for crews a mistake could cause a deadly collision.
                evidence: confusion about the time could be fatal
          - type: mcq
            taskType: academic_passage
            prompt: According to the third paragraph, one reason the railroads acted was that they
            options:
              - were ordered to do so by Congress
              - needed more accurate reports about the weather
              - wanted to avoid rules made by the government
              - hoped to sell more timetables
            solutions:
              - answerKey: [2]
                explanation: To “forestall legislation” is to act before a law is passed. It was scientists who cared about weather observations.
                evidence: partly to forestall legislation that might have suited them less
          - type: mcq
            taskType: academic_passage
            prompt: How did Allen's plan differ from earlier proposals?
            options:
              - It fitted the way that railroads already operated.
              - It kept boundaries away from cities.
              - It divided the country into more zones.
              - It was designed mainly for scientists.
            solutions:
              - answerKey: [0]
                explanation: His boundaries ran through places where crews already changed their watches.
                evidence: where crews were already accustomed to resetting their watches
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about opposition to the new time?
            options:
              - It was strongest in New York.
              - It was greatest where clocks had to change the most.
              - It was organized by the smaller railroads.
              - It ended within a few weeks.
            solutions:
              - answerKey: [1]
                explanation: Anger was concentrated near the edges of zones, where the gap from sun time was largest.
                evidence: particularly near the edges of the zones, where the new time differed from the sun by half an hour or more
          - type: mcq
            taskType: academic_passage
            prompt: Which statement best expresses the main point of the last paragraph?
            options:
              - A standard is rarely accepted until it has been written into law.
              - People quickly forget how their customs began.
              - Merchants had more political influence than railroads did.
              - A practice can spread because each user gives others a reason to join.
            solutions:
              - answerKey: [3]
                explanation: The zones won acceptance long before the law, as every new user raised the cost of staying out.
                evidence: Each person who adopted the new time made it a little more costly for the rest to cling to the old.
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
              - A seat on an earlier train
              - Storage space for bicycles
              - A free change of date
            solutions:
              - answerKey: [3]
                explanation: To “waive” a fee is not to charge it.
                evidence: we will waive the usual change fee
