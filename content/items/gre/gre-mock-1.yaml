kind: test
format: mock
exam: gre
title: GRE General mock 1
description: The essay and four timed sections, as on exam day.
topic: Mixed
tier: full
authoredOn: 2027-01-07
sections:
  - section: writing
    title: Analytical Writing
    instructions: Plan and write one essay. There is no spell check.
    durationSeconds: 1800
    parts:
      - questions:
          - type: essay
            taskType: issue_essay
            prompt: “A city should preserve its old buildings even when new ones would serve its residents better.” How far do you agree? Support your position, and address the strongest objection to it.
            sampleAnswer: |-
              Few people who have walked through the center of Kyoto or Prague would wish to see it replaced by office towers. It does not follow, however, that age alone entitles a building to survive. A city exists for the people who live in it, and when a new building would truly serve them better, the old one should usually give way. The difficulty lies in judging honestly what serves them.

              Consider first the cost of preserving too much. In many prosperous cities, whole districts of unremarkable houses are protected from change. Because the supply of homes cannot grow, rents rise, and nurses and teachers must commute for hours to neighborhoods in which they could once have lived. The streets look as they did a century ago, but the mixed community that gave them their character has gone. A policy that saves the walls while expelling the inhabitants has confused the container with its contents.

              Moreover, the buildings we now treasure were themselves replacements. The boulevards of Paris were driven through a medieval city, and the Empire State Building stands on the site of a celebrated hotel. If earlier generations had followed the proposed rule, much of our heritage would never have been built. We should allow our own architects the chance to leave something worth keeping.

              The strongest objection is that demolition is irreversible, while our estimates of benefit are often wrong. New York destroyed its magnificent Pennsylvania Station in the 1960s for reasons that seemed practical, and it has regretted the decision ever since. Developers can easily count additional floors, but nobody can put a precise figure on memory or beauty, so those values tend to be neglected. This objection is serious, yet it supports caution rather than prohibition. It shows that the station served residents better than its replacement did, in ways that the planners failed to measure. The remedy is to protect buildings of exceptional merit and to ask whether others can be adapted, as London did when it turned a power station into a gallery.

              Cities should therefore treat the past as one of their residents' interests, to be weighed alongside housing, safety and access. Sometimes it will be the weightiest. But when a fair accounting shows that people would live better with something new, reverence for old stone is not a sufficient reason to refuse them.
  - section: verbal
    title: Verbal Reasoning 1
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 1080
    parts:
      - questions:
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - The committee's report, far from being the {{1}} document its critics had predicted, named the officials responsible and demanded their resignation.
            options: [belated, partisan, anodyne, incendiary, exhaustive]
            solutions:
              - answerKey: [2]
                explanation: “Far from” signals a contrast with naming names and making demands. “Anodyne” means deliberately inoffensive; “incendiary” describes what the report really was.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - Because the composer revised {{1}}, sometimes altering a score on the morning of its performance, editors who seek a single {{2}} version of her symphonies are pursuing something that never existed.
            blanks:
              - options: [incessantly, reluctantly, superficially]
              - options: [popular, abridged, definitive]
            solutions:
              - answerKey: [0, 2]
                explanation: Last-minute changes show that she revised incessantly, and endless revision means that no version is definitive.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - 'It is tempting to regard the dictionary as an {{1}} of usage, handing down rulings that speakers must obey. Most lexicographers describe their role more {{2}}: they merely record what people already say, and so they {{3}} change rather than direct it.'
            blanks:
              - options: [archive, arbiter, opponent]
              - options: [grandly, modestly, evasively]
              - options: [trail, resist, hasten]
            solutions:
              - answerKey: [1, 1, 0]
                explanation: One who hands down rulings is an arbiter. “Merely record” is a modest claim, and whoever records what is already said follows, or trails, change.
      - passage:
          paragraphs:
            - When sea otters were hunted nearly to extinction along the North Pacific coast, sea urchins, their favored prey, multiplied and grazed many kelp forests down to bare rock. Where otters later recovered in Alaska, kelp generally returned, and the sequence became a textbook demonstration that a predator can govern an entire ecosystem. Some ecologists caution against extending the lesson too far. In southern California, kelp forests persisted for many decades after otters had vanished. There, spiny lobsters and large fish also eat urchins, and extensive losses of kelp came only after these animals had been heavily fished. Storms and episodes of warm, nutrient-poor water, moreover, can remove kelp regardless of how many urchins are present. The otter's importance, it appears, is less a fixed property of the species than a consequence of how few substitutes for it a given coast provides.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The primary purpose of the passage is to
            options:
              - qualify a familiar account of a species' ecological role
              - argue for tighter limits on coastal fishing
              - compare two methods of restoring damaged kelp forests
              - dispute the accuracy of observations made in Alaska
              - trace the recovery of a species once close to extinction
            solutions:
              - answerKey: [0]
                explanation: The author accepts the Alaskan findings but limits how far they apply. Their accuracy is never questioned.
                evidence: Some ecologists caution against extending the lesson too far.
          - type: multi
            taskType: reading_comprehension
            prompt: The passage suggests which of the following about southern California?
            options:
              - Its otters ate fewer urchins than Alaskan otters did.
              - Urchin numbers there were for a time held down by animals other than otters.
              - Its kelp is more resistant to grazing than is Alaskan kelp.
            solutions:
              - answerKey: [1]
                explanation: Kelp survived until lobsters and fish were depleted, so they had been controlling the urchins. Neither the kelp's resistance nor the otters' diets are compared.
                evidence: spiny lobsters and large fish also eat urchins
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence that identifies causes of kelp loss that operate independently of grazing.
            options:
              - When sea otters were hunted nearly to extinction along the North Pacific coast, sea urchins, their favored prey, multiplied and grazed many kelp forests down to bare rock.
              - Where otters later recovered in Alaska, kelp generally returned, and the sequence became a textbook demonstration that a predator can govern an entire ecosystem.
              - Some ecologists caution against extending the lesson too far.
              - In southern California, kelp forests persisted for many decades after otters had vanished.
              - There, spiny lobsters and large fish also eat urchins, and extensive losses of kelp came only after these animals had been heavily fished.
              - Storms and episodes of warm, nutrient-poor water, moreover, can remove kelp regardless of how many urchins are present.
              - The otter's importance, it appears, is less a fixed property of the species than a consequence of how few substitutes for it a given coast provides.
            solutions:
              - answerKey: [5]
                explanation: Storms and warm water act “regardless of how many urchins are present”. Every other loss in the passage comes from grazing.
                evidence: Storms and episodes of warm, nutrient-poor water, moreover, can remove kelp regardless of how many urchins are present.
      - questions:
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Though the treaty was hailed as a permanent settlement, the peace it secured proved {{1}}.
            options: [abiding, ephemeral, costly, fleeting, durable, equitable]
            solutions:
              - answerKey: [1, 3]
                explanation: “Though” requires the opposite of permanent. “Durable” and “abiding” are a pair, but give no contrast.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The biographer is so {{1}} toward her subject that even his cruelties are presented as the excusable lapses of a genius.
            options: [indifferent, indulgent, hostile, lenient, inquisitive, antagonistic]
            solutions:
              - answerKey: [1, 3]
                explanation: Excusing cruelty shows too much tolerance. A hostile biographer would dwell on it.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Once a {{1}} sight on city streets, the public telephone is now rare enough to be photographed by tourists.
            options: [ubiquitous, puzzling, welcome, commonplace, quaint, picturesque]
            solutions:
              - answerKey: [0, 3]
                explanation: “Once” and “now rare” call for words meaning very common. “Picturesque” and “quaint” describe the telephone today.
      - passage:
          paragraphs:
            - Last year the town of Harlow replaced the traffic lights at its five most dangerous intersections with roundabouts. Those intersections had been selected because each had recorded an unusually high number of collisions in the preceding year. Since the change, collisions at the five sites have fallen by a third. The town's engineer concludes that the roundabouts are responsible for the improvement.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following, if true, most seriously weakens the engineer's conclusion?
            options:
              - Collisions at roundabouts tend to occur at relatively low speeds.
              - Unaltered intersections with a similarly bad year saw the same decline.
              - The roundabouts cost considerably more to build than had been estimated.
              - The volume of traffic at the five sites has risen since the change.
              - Many drivers in Harlow say that they preferred the traffic lights.
            solutions:
              - answerKey: [1]
                explanation: If comparable sites improved equally without roundabouts, the fall may be a return to normal after an unusual year. More traffic with fewer collisions would strengthen the conclusion.
                evidence: each had recorded an unusually high number of collisions in the preceding year
      - passage:
          paragraphs:
            - Critics long treated the cliffhangers and repeated character descriptions of Victorian novels as concessions to commerce, blemishes imposed by publication in monthly parts. This view assumes that the bound volume is the true work and the serial a mere preliminary. Yet the first readers lived with a story for a year or more, discussing it in the intervals, and novelists, who often were only a few chapters ahead of the printer, exploited those intervals. A character who disappeared for three installments had been absent from the reader's life for a whole season; his return carried a force that no one who finishes the book in a week can feel.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The author mentions a character who disappears for three installments in order to
            options:
              - illustrate the errors that resulted from writing in haste
              - explain why novelists had to repeat descriptions of characters
              - suggest that readers influenced the plots of novels
              - concede that the critics' complaint is partly justified
              - show that serial publication had artistic effects of its own
            solutions:
              - answerKey: [4]
                explanation: The example shows novelists using the waiting time to create feeling, which answers the view that serial form was only a blemish.
                evidence: his return carried a force that no one who finishes the book in a week can feel
          - type: mcq
            taskType: reading_comprehension
            prompt: In the context in which it appears, “exploited” most nearly means
            options:
              - made light of
              - publicized
              - exhausted
              - made use of
              - treated unfairly
            solutions:
              - answerKey: [3]
                explanation: The novelists turned the intervals to artistic advantage. Nothing unfair is implied.
                evidence: exploited those intervals
  - section: quant
    title: Quantitative Reasoning 1
    instructions: You may use the calculator. All numbers are real, and figures are not necessarily drawn to scale.
    durationSeconds: 1260
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: x² = 49 and y³ = −343
            body:
              style: comparison
              lines:
                - x
                - y
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: y = −7, while x is 7 or −7. So x may be greater than y or equal to it.
          - type: mcq
            taskType: quantitative_comparison
            prompt: A price is raised by 25%, and the new price is then cut by 20%.
            body:
              style: comparison
              lines:
                - The final price
                - The original price
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [2]
                explanation: 1.25 × 0.8 = 1, so the price returns to where it began.
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - 2³⁰
                - 3²⁰
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: 'Write both as tenth powers: 8¹⁰ is less than 9¹⁰.'
          - type: mcq
            taskType: quantitative_comparison
            prompt: A circle and a square each have a perimeter of 20.
            body:
              style: comparison
              lines:
                - The area of the circle
                - The area of the square
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: The square's area is 25. The circle's radius is 10 ÷ π, so its area is 100 ÷ π, about 31.8.
          - type: mcq
            taskType: problem_solving
            prompt: Pump A fills a tank in 6 hours and pump B fills it in 3 hours. A runs alone for 1.5 hours, and then both run until the tank is full. How many hours does the whole job take?
            options: ['2', '2.5', '2.75', '3', '3.5']
            solutions:
              - answerKey: [3]
                explanation: A fills a quarter alone. Together they fill half a tank an hour, so the other three quarters take 1.5 hours more.
          - type: mcq
            taskType: problem_solving
            prompt: If 3x + 2y = 19 and 2x + 3y = 16, what is x + y?
            options: ['3', '7', '9', '15', '35']
            solutions:
              - answerKey: [1]
                explanation: Adding the equations gives 5x + 5y = 35.
          - type: numeric
            taskType: numeric_entry
            prompt: The mean of five numbers is 18. When one number is removed, the mean of the rest is 15.5. What number was removed?
            solutions:
              - acceptedText: '28'
                explanation: The total falls from 5 × 18 = 90 to 4 × 15.5 = 62.
          - type: multi
            taskType: problem_solving
            prompt: If |2x − 3| < 7, which of these could be the value of x?
            options: [−3, −2, −1, '2', '4', '5']
            solutions:
              - answerKey: [2, 3, 4]
                explanation: The inequality means −7 < 2x − 3 < 7, so −2 < x < 5. The endpoints are excluded.
          - type: mcq
            taskType: problem_solving
            prompt: A circle is inscribed in a square of side 10. What is the area of the part of the square outside the circle?
            options: [100 − 25π, 100 − 20π, 100 − 10π, 50 − 5π, 25π − 50]
            figure:
              type: drawing
              description: A circle inside a square, touching all four sides. A side of the square is 10.
              height: 62
              shapes:
                - {type: rectangle, coordinates: [25, 3, 50, 50], fill: blue}
                - {type: circle, coordinates: [50, 28, 25], fill: neutral}
                - {type: text, coordinates: [50, 58], label: '10'}
            solutions:
              - answerKey: [0]
                explanation: The radius is 5, so subtract the circle's area, 25π, from 100.
          - type: mcq
            taskType: problem_solving
            prompt: How many positive integers less than 200 are divisible by 6 but not by 9?
            options: ['11', '16', '22', '27', '33']
            solutions:
              - answerKey: [2]
                explanation: There are 33 multiples of 6. The 11 multiples of 18 among them are also divisible by 9.
          - type: numeric
            taskType: numeric_entry
            prompt: Two fair six-sided dice are rolled. What is the probability that the two numbers differ by exactly 2?
            isFraction: true
            solutions:
              - acceptedText: 2/9
                explanation: 'The pairs 1 and 3, 2 and 4, 3 and 5, and 4 and 6 each occur in two orders: 8 of 36 outcomes.'
          - type: mcq
            taskType: problem_solving
            prompt: A cyclist rides 30 kilometers at 20 kilometers per hour and returns along the same road at 30 kilometers per hour. What is her average speed for the round trip, in kilometers per hour?
            options: ['21', '22', '22.5', '23', '24']
            solutions:
              - answerKey: [4]
                explanation: She covers 60 kilometers in 1.5 + 1 = 2.5 hours.
  - section: verbal
    title: Verbal Reasoning 2
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 1380
    parts:
      - questions:
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - The senator's reputation for {{1}} was so firmly established that when she at last changed her mind on a minor point, the newspapers treated it as a historic event.
            options: [vacillation, eloquence, probity, discretion, intransigence]
            solutions:
              - answerKey: [4]
                explanation: A change of mind is news only in someone who never yields. “Vacillation” would make it routine.
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - 'The essay''s apparent {{1}} is deceptive: each seemingly stray remark turns out to be a necessary step in the argument.'
            options: [vehemence, rigor, brevity, desultoriness, erudition]
            solutions:
              - answerKey: [3]
                explanation: The colon explains that the remarks only seem stray, so the essay appears to wander. Rigor is its real quality, not its apparent one.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - Early reviewers mistook the novelist's {{1}} for a lack of feeling; later readers have found that her refusal to comment on her characters' grief makes it all the more {{2}}.
            blanks:
              - options: [verbosity, sentimentality, reticence]
              - options: [implausible, trivial, poignant]
            solutions:
              - answerKey: [2, 2]
                explanation: A refusal to comment is reticence. The later readers correct the charge of coldness, so they find the grief more moving.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - 'A theory that can accommodate any conceivable observation may seem {{1}}, but this very flexibility is a {{2}}: since no result could count against the theory, no result can meaningfully {{3}} it either.'
            blanks:
              - options: [obsolete, unassailable, parochial]
              - options: [liability, rarity, pretense]
              - options: [vindicate, antedate, complicate]
            solutions:
              - answerKey: [1, 0, 0]
                explanation: A theory that fits everything seems safe from attack. “But” turns that into a drawback, and “either” pairs counting against the theory with supporting it.
      - passage:
          paragraphs:
            - 'Why did the mechanical spinning of cotton take hold in eighteenth-century Britain rather than in France or India? One influential answer points to prices. British wages, the argument runs, were unusually high relative to the cost of capital and fuel, so a machine that saved labor repaid its cost in Lancashire although it would have lost money elsewhere. The explanation is attractive because it requires no appeal to a peculiar national genius: inventors everywhere respond to incentives, and the incentives differed.'
            - The argument, however, depends on which wages are counted. Its best evidence concerns men in the building trades, whose pay is well documented. Spinning was done chiefly by women and children in rural households, and historians who have assembled records of their earnings report that these were low and showed little sustained rise before the machines appeared. On their account, manufacturers were troubled less by what spinners cost than by the difficulty of obtaining yarn of consistent quality from thousands of scattered cottages. Defenders of the original thesis reply that the new records come disproportionately from charitable schemes employing the least productive workers. The dispute is unlikely to be settled soon, for spinners were paid by the piece, and converting such payments into a daily wage requires an estimate of how much a spinner produced in a day, which is precisely what the surviving sources seldom reveal.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The passage is primarily concerned with
            options:
              - reconciling two accounts of how spinning machines were invented
              - showing that a once influential explanation has been decisively refuted by new records
              - describing a challenge to an explanation and why the issue remains open
              - criticizing historians for neglecting the work of women
              - comparing the living standards of workers in three countries
            solutions:
              - answerKey: [2]
                explanation: The author presents the thesis, an objection and a reply, and then explains the stalemate without choosing a side.
                evidence: The dispute is unlikely to be settled soon
          - type: mcq
            taskType: reading_comprehension
            prompt: The reply made by the “defenders of the original thesis” implies that
            options:
              - builders' wages were lower than has generally been supposed
              - typical spinners earned more than the new records indicate
              - most spinning was in fact carried out by men
              - the quality of hand-spun yarn was usually consistent
              - charitable schemes were among the first to adopt machines
            solutions:
              - answerKey: [1]
                explanation: If the records overrepresent the least productive workers, who were paid by the piece, they understate ordinary earnings.
                evidence: the new records come disproportionately from charitable schemes employing the least productive workers
          - type: multi
            taskType: reading_comprehension
            prompt: According to the passage, which of the following is true of hand spinners in Britain?
            options:
              - Their daily output is well documented.
              - Their pay depended on how much they produced.
              - They worked in widely dispersed locations.
            solutions:
              - answerKey: [1, 2]
                explanation: They were paid by the piece and worked in scattered cottages. Daily output is what the sources “seldom reveal”.
                evidence: spinners were paid by the piece
          - type: mcq
            taskType: reading_comprehension
            prompt: According to the author, the explanation based on prices is appealing because it
            options:
              - does not assume that the British were especially inventive
              - accounts for the poor quality of cottage yarn
              - rests on wage records drawn from many different occupations
              - has been confirmed by evidence from France
              - applies to fuel as well as to textiles
            solutions:
              - answerKey: [0]
                explanation: “No appeal to a peculiar national genius” means no special British talent has to be assumed.
                evidence: it requires no appeal to a peculiar national genius
      - questions:
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The director's public apology did little to {{1}} the investors, who left the meeting as angry as they had arrived.
            options: [mollify, enlighten, antagonize, placate, provoke, deceive]
            solutions:
              - answerKey: [0, 3]
                explanation: They stayed angry, so the apology failed to calm them. Failing to provoke them would not explain their anger.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - For a scholar who demanded such precision from others, he was surprisingly {{1}} about checking his own references.
            options: [lax, boastful, remiss, scrupulous, secretive, punctilious]
            solutions:
              - answerKey: [0, 2]
                explanation: “Surprisingly” calls for the opposite of precision. “Scrupulous” and “punctilious” would be no surprise.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - 'The evidence for the new particle is at best {{1}}: the same faint signal can be read either as a discovery or as a fault in the detector.'
            options: [fraudulent, compelling, outdated, cogent, ambiguous, equivocal]
            solutions:
              - answerKey: [4, 5]
                explanation: Evidence that can be read in two ways is equivocal. Nothing suggests fraud.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Her {{1}} habits, acquired in years of poverty, persisted long after she could have afforded any luxury.
            options: [studious, extravagant, austere, gregarious, abstemious, prodigal]
            solutions:
              - answerKey: [2, 4]
                explanation: Habits learned in poverty and contrasted with luxury are self-denying ones.
      - passage:
          paragraphs:
            - The young Sun emitted roughly a quarter less energy than it does today, so little that an Earth with its present atmosphere would have frozen over. Yet ancient rocks bear unmistakable marks of liquid water. The usual resolution invokes a far thicker blanket of carbon dioxide. Analyses of some fossil soils, however, have suggested concentrations too low to supply all the necessary warmth. Researchers have therefore proposed supplements, among them methane and a darker planetary surface, with less land and fewer reflective clouds.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: It can be inferred that a darker planetary surface is proposed because it would have
            options:
              - slowed the escape of methane from the atmosphere
              - concealed the marks left by liquid water
              - increased the amount of carbon dioxide preserved in ancient soils
              - caused the Earth to absorb more of the sunlight it received
              - encouraged the formation of clouds
            solutions:
              - answerKey: [3]
                explanation: It is offered as a further source of warmth, and is linked with having fewer reflective clouds.
                evidence: a darker planetary surface, with less land and fewer reflective clouds
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence that presents evidence against the sufficiency of a proposed solution.
            options:
              - The young Sun emitted roughly a quarter less energy than it does today, so little that an Earth with its present atmosphere would have frozen over.
              - Yet ancient rocks bear unmistakable marks of liquid water.
              - The usual resolution invokes a far thicker blanket of carbon dioxide.
              - Analyses of some fossil soils, however, have suggested concentrations too low to supply all the necessary warmth.
              - Researchers have therefore proposed supplements, among them methane and a darker planetary surface, with less land and fewer reflective clouds.
            solutions:
              - answerKey: [3]
                explanation: The soils suggest that carbon dioxide alone was not enough. The sentence about ancient rocks creates the puzzle instead of challenging a solution.
                evidence: Analyses of some fossil soils, however, have suggested concentrations too low to supply all the necessary warmth.
      - passage:
          paragraphs:
            - A museum found that visitors who rented its audio guide spent twice as long in the galleries as those who did not. Hoping to lengthen the average visit, the museum plans to give the guide to every visitor free of charge.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The expectation that the plan will succeed depends on which of the following assumptions?
            options:
              - The longer visits were not due solely to renters' greater prior interest.
              - Other museums already provide free audio guides.
              - The guide describes most of the objects on display.
              - Income from renting the guide is only a small part of the museum's budget.
              - Visitors who stay longer spend more in the museum shop.
            solutions:
              - answerKey: [0]
                explanation: If keen visitors both rent guides and stay longer, the guide itself changes nothing. Income is irrelevant to the stated aim.
                evidence: visitors who rented its audio guide spent twice as long in the galleries
  - section: quant
    title: Quantitative Reasoning 2
    instructions: You may use the calculator. All numbers are real, and figures are not necessarily drawn to scale.
    durationSeconds: 1560
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: n is a positive integer.
            body:
              style: comparison
              lines:
                - The remainder when n² + n is divided by 2
                - '1'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: n(n + 1) is a product of consecutive integers, so it is even and the remainder is 0.
          - type: mcq
            taskType: quantitative_comparison
            prompt: 'List P: 10, 20, 30, 40, 50. List Q: 110, 120, 130, 140, 150.'
            body:
              style: comparison
              lines:
                - The standard deviation of P
                - The standard deviation of Q
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [2]
                explanation: Adding 100 to every value moves the list without changing its spread.
          - type: mcq
            taskType: quantitative_comparison
            prompt: xy < 0
            body:
              style: comparison
              lines:
                - (x − y)²
                - x² + y²
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: (x − y)² = x² + y² − 2xy, and −2xy is positive.
          - type: mcq
            taskType: quantitative_comparison
            prompt: Two sides of a triangle have lengths 5 and 9.
            body:
              style: comparison
              lines:
                - The perimeter of the triangle
                - '22'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: The third side is between 4 and 14, so the perimeter can be anything between 18 and 28.
          - type: mcq
            taskType: quantitative_comparison
            prompt: A club has 9 members.
            body:
              style: comparison
              lines:
                - The number of possible committees of 4
                - The number of possible committees of 6
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: There are 126 ways to choose 4 of 9, and 84 ways to choose 6.
      - figure:
          type: bar
          title: Passengers on four ferry routes
          unit: thousands
          categories: [North, East, South, West]
          series:
            - {name: '2020', values: [120, 80, 150, 50]}
            - {name: '2025', values: [150, 116, 135, 79]}
        questions:
          - type: mcq
            taskType: data_interpretation
            prompt: Which route had the greatest percent increase in passengers from 2020 to 2025?
            options: [North, East, South, West, North and East equally]
            solutions:
              - answerKey: [3]
                explanation: West rose by 29 on 50, or 58%. East gained more passengers, but only 45%.
          - type: numeric
            taskType: data_interpretation
            prompt: By what percent did the total number of passengers on the four routes increase from 2020 to 2025?
            solutions:
              - acceptedText: '20'
                explanation: The total rose from 400 thousand to 480 thousand.
          - type: mcq
            taskType: data_interpretation
            prompt: The fare on the South route was $8 in 2020 and $10 in 2025. By what percent did fare revenue on that route increase?
            options: [10%, 12.5%, 15%, 22.5%, 25%]
            solutions:
              - answerKey: [1]
                explanation: Revenue went from 150 × 8 = 1,200 to 135 × 10 = 1,350 thousand dollars.
      - questions:
          - type: mcq
            taskType: problem_solving
            prompt: Line k passes through (2, 5) and is perpendicular to the line y = 2x − 3. At what value of x does k cross the x-axis?
            options: [−8, −0.5, '4.5', '6', '12']
            solutions:
              - answerKey: [4]
                explanation: Its slope is −0.5, so y = −0.5x + 6, which is zero at x = 12.
          - type: mcq
            taskType: problem_solving
            prompt: How many liters of water must be added to 12 liters of a 30% salt solution to make an 18% solution?
            options: ['8', '9.6', '12', '14.4', '20']
            solutions:
              - answerKey: [0]
                explanation: The 3.6 liters of salt must be 18% of the total, so the total is 20 liters.
          - type: numeric
            taskType: numeric_entry
            prompt: What is the greatest integer k for which 3ᵏ is a factor of the product of the integers from 1 to 20?
            solutions:
              - acceptedText: '8'
                explanation: Six multiples of 3 give one factor each, and 9 and 18 give one more each.
          - type: multi
            taskType: problem_solving
            prompt: The list 4, 7, 9, 15, x has a median of 9. Which of these could be its mean?
            options: ['8', '8.6', '8.8', '10', '25']
            solutions:
              - answerKey: [2, 3, 4]
                explanation: The median is 9 only if x ≥ 9. The mean, (35 + x) ÷ 5, is then at least 8.8 and has no upper limit.
          - type: mcq
            taskType: problem_solving
            prompt: In a group of 80 students, 52 study French, 37 study German and 9 study neither. How many study French but not German?
            options: ['18', '19', '34', '43', '45']
            solutions:
              - answerKey: [2]
                explanation: 71 study at least one language. Removing the 37 who study German leaves 34.
          - type: mcq
            taskType: problem_solving
            prompt: A cylinder's radius is increased by 50% and its height is reduced by 20%. By what percent does its volume increase?
            options: [20%, 30%, 44%, 80%, 125%]
            solutions:
              - answerKey: [3]
                explanation: 'Volume depends on the square of the radius: 1.5² × 0.8 = 1.8.'
          - type: mcq
            taskType: problem_solving
            prompt: In a sequence, each term after the first is 3 less than twice the term before it. If the fourth term is 35, what is the first?
            options: ['7', '8', '9', '11', '19']
            solutions:
              - answerKey: [0]
                explanation: 'Work backward by adding 3 and halving: 35, 19, 11, 7.'
