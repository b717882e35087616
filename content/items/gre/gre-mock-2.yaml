kind: test
format: mock
exam: gre
title: GRE General mock 2
description: A complete GRE in which Quant comes before Verbal.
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
            prompt: “The best way to improve any institution is to measure its performance and reward those who raise the numbers.” How far do you agree? Support your position, and consider when the advice would and would not work.
            sampleAnswer: |-
              Measurement has an obvious appeal. It replaces flattering impressions with evidence, and it allows outsiders to hold the powerful to account. Nevertheless, I disagree that attaching rewards to numbers is the best way to improve any institution. The method works when a number captures nearly everything that we want, and most important institutions have purposes that no number captures.

              The advice is soundest where the task is simple and quality is easy to verify. If a company pays workers for each windshield they install, and requires them to redo faulty work in their own time, output is likely to rise without harming customers. In such a case the measure and the goal are almost identical, so the only way to improve the first is to achieve the second.

              A school or a hospital is different. We want schools to produce curious, capable adults, but what we can measure is performance on a test next spring. When salaries depend on that test, teachers have a reason to abandon untested subjects and to concentrate on pupils just below the passing mark. Similarly, a surgeon who is ranked by survival rates can improve her position by declining to operate on the sickest patients. In both cases the figures rise while the institution gets worse. Indeed, the reward destroys the very information that made the figure useful, since managers can no longer tell real progress from manipulation.

              One might reply that the solution is simply to design better measures. To some extent this is true, and adjusting for the severity of an illness is certainly wiser than ignoring it. Yet every refinement adds paperwork and creates new opportunities for evasion. There is also a subtler cost. Many people enter medicine or teaching because they care about the work, and a system that treats them as if they cared only about bonuses may eventually make that assumption true.

              None of this means that institutions should stop counting. A hospital that tracks infections and shares the results with its staff will often discover problems that nobody suspected. The difference is that the number begins an inquiry instead of ending one. Institutions improve most reliably when measurement informs the judgment of people who are committed to their purpose, and they are endangered when it is allowed to replace that judgment.
  - section: quant
    title: Quantitative Reasoning 1
    instructions: You may use the calculator. All numbers are real, and figures are not necessarily drawn to scale.
    durationSeconds: 1260
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - √40 + √60
                - '14'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: Squaring gives 100 + 2√2400 and 196. Since √2400 is more than 48, the first is greater.
          - type: mcq
            taskType: quantitative_comparison
            prompt: x > 0
            body:
              style: comparison
              lines:
                - x³
                - x²
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: For x = 2 the cube is greater, and for x = 0.5 it is smaller.
          - type: mcq
            taskType: quantitative_comparison
            prompt: A class has 12 students with a mean score of 70 and 18 students with a mean score of 80.
            body:
              style: comparison
              lines:
                - The mean score of all 30 students
                - '77'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: The total is 840 + 1,440 = 2,280, which gives a mean of 76.
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - An interior angle of a regular hexagon
                - Twice an exterior angle of a regular hexagon
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [2]
                explanation: Each exterior angle is 360° ÷ 6 = 60°, and each interior angle is 120°.
          - type: mcq
            taskType: problem_solving
            prompt: After a 15% discount, a coat costs $153. What was its price before the discount?
            options: [$168, $175.95, $180, $183, $195]
            solutions:
              - answerKey: [2]
                explanation: $153 is 85% of the original price. Adding 15% to $153 is the trap.
          - type: mcq
            taskType: problem_solving
            prompt: If 4ˣ⁺¹ = 8ˣ⁻¹, what is x?
            options: ['1', '2', '3', '4', '5']
            solutions:
              - answerKey: [4]
                explanation: In powers of 2, 2x + 2 = 3x − 3.
          - type: numeric
            taskType: numeric_entry
            prompt: Red and blue beads in a jar are in the ratio 3 to 5. After 12 red beads are added, the ratio is 9 to 10. How many blue beads are in the jar?
            solutions:
              - acceptedText: '40'
                explanation: Red goes from 6 tenths to 9 tenths of the blue count, so 12 is 3 tenths of it.
          - type: multi
            taskType: problem_solving
            prompt: Which of these integers have exactly three positive factors?
            options: ['8', '9', '15', '16', '49', '81']
            solutions:
              - answerKey: [1, 4]
                explanation: Only the square of a prime has exactly three factors. 16 and 81 each have five.
          - type: mcq
            taskType: problem_solving
            prompt: The trapezoid has parallel sides of lengths 8 and 18. What is its area?
            options: ['144', '156', '169', '216', '234']
            figure:
              type: drawing
              description: A trapezoid with parallel sides of 8 and 18, and two slanted sides of 13 each.
              height: 62
              shapes:
                - {type: polygon, coordinates: [34, 8, 66, 8, 86, 53, 14, 53], fill: blue}
                - {type: text, coordinates: [50, 4], label: '8'}
                - {type: text, coordinates: [50, 58], label: '18'}
                - {type: text, coordinates: [18, 29], label: '13'}
                - {type: text, coordinates: [82, 29], label: '13'}
            solutions:
              - answerKey: [1]
                explanation: Each slanted side spans 5 horizontally, so the height is 12. The area is 12 times the mean base, 13.
          - type: mcq
            taskType: problem_solving
            prompt: The first term of a sequence is 5, and each later term is 4 more than the one before. What is the sum of the first 20 terms?
            options: ['860', '880', '900', '1,620', '1,720']
            solutions:
              - answerKey: [0]
                explanation: The last term is 81, so the sum is 20 × (5 + 81) ÷ 2.
          - type: numeric
            taskType: numeric_entry
            prompt: Three people are chosen at random from a group of 5 women and 3 men. What is the probability that all three are women?
            isFraction: true
            solutions:
              - acceptedText: 5/28
                explanation: There are 10 ways to choose three women, out of 56 ways to choose three people.
          - type: mcq
            taskType: problem_solving
            prompt: One phone plan costs $18 a month plus $0.05 a minute. Another costs $6 a month plus $0.13 a minute. At how many minutes a month do they cost the same?
            options: ['67', '92', '120', '150', '240']
            solutions:
              - answerKey: [3]
                explanation: The $12 difference is made up at $0.08 a minute.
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
                - Unlike her predecessor, who {{1}} publicity, the new director gives interviews to anyone who asks.
            options: [courted, attracted, manipulated, relished, shunned]
            solutions:
              - answerKey: [4]
                explanation: “Unlike” requires the opposite of welcoming interviews. “Courted” and “relished” would make the two alike.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - 'The vaccine became a victim of its own {{1}}: as the disease grew rare, parents who had never seen it came to regard the precaution as {{2}}.'
            blanks:
              - options: [complexity, efficacy, novelty]
              - options: [affordable, indispensable, superfluous]
            solutions:
              - answerKey: [1, 2]
                explanation: The disease grew rare because the vaccine worked, and that success made it seem unnecessary.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The explorer's journals are anything but {{1}}. He {{2}} every hardship, turning a shower into a tempest and a stream into a torrent, so that historians consult them only with considerable {{3}}.
            blanks:
              - options: [sober, vivid, original]
              - options: [omits, regrets, magnifies]
              - options: [gratitude, circumspection, nostalgia]
            solutions:
              - answerKey: [0, 2, 1]
                explanation: Turning a shower into a tempest is magnifying. Such journals are not sober, and must be used with caution.
      - passage:
          paragraphs:
            - The white marble of classical sculpture was long admired as evidence of a Greek preference for pure form over mere color. In fact, the statues were commonly painted, often brightly. It would be comforting to attribute the mistake simply to the fading of pigments, but traces of paint were plainly visible on many figures excavated in the nineteenth century and were duly recorded by the excavators. By then, however, whiteness had become so central to the prevailing ideal of beauty that the traces were often explained away as the work of a primitive period or of foreign influence. Museums reinforced the impression by displaying white plaster casts. Recent imaging techniques have revealed patterns invisible to the eye, but their chief effect has been to make it harder to ignore what was already known.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The author would most likely agree that the belief in unpainted Greek sculpture
            options:
              - was deliberately spread by dishonest curators
              - persisted in part because it suited established tastes
              - was reasonable until modern imaging became available
              - is accurate for all but the earliest period
              - originated with nineteenth-century excavators
            solutions:
              - answerKey: [1]
                explanation: Evidence of paint was known but explained away because whiteness was the ideal. Imaging only confirmed it.
                evidence: whiteness had become so central to the prevailing ideal of beauty
          - type: multi
            taskType: reading_comprehension
            prompt: The passage indicates that which of the following occurred?
            options:
              - Excavators documented remains of paint on statues.
              - Museums removed paint from the statues they acquired.
              - New methods detected decoration that could not otherwise be seen.
            solutions:
              - answerKey: [0, 2]
                explanation: Traces were “duly recorded”, and imaging revealed invisible patterns. The passage says that museums displayed casts, not that they cleaned statues.
                evidence: were duly recorded by the excavators
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence in which the author rejects an explanation as inadequate.
            options:
              - The white marble of classical sculpture was long admired as evidence of a Greek preference for pure form over mere color.
              - In fact, the statues were commonly painted, often brightly.
              - It would be comforting to attribute the mistake simply to the fading of pigments, but traces of paint were plainly visible on many figures excavated in the nineteenth century and were duly recorded by the excavators.
              - By then, however, whiteness had become so central to the prevailing ideal of beauty that the traces were often explained away as the work of a primitive period or of foreign influence.
              - Museums reinforced the impression by displaying white plaster casts.
              - Recent imaging techniques have revealed patterns invisible to the eye, but their chief effect has been to make it harder to ignore what was already known.
            solutions:
              - answerKey: [2]
                explanation: The author raises fading as a possible excuse and dismisses it, because paint was still visible.
                evidence: It would be comforting to attribute the mistake simply to the fading of pigments, but traces of paint were plainly visible on many figures excavated in the nineteenth century and were duly recorded by the excavators.
      - questions:
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The instructions were so {{1}} that even experienced technicians could not work out which part to install first.
            options: [pellucid, impenetrable, opaque, conventional, lucid, tedious]
            solutions:
              - answerKey: [1, 2]
                explanation: Experts could not follow them, so they were very unclear. Tedious instructions can still be understood.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Rather than confront the allegation, the minister tried to {{1}} it with a series of jokes and anecdotes.
            options: [substantiate, publicize, evade, sidestep, confirm, investigate]
            solutions:
              - answerKey: [2, 3]
                explanation: “Rather than confront” calls for avoiding the charge.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The town's prosperity was always {{1}}, resting as it did on a single mine that might be exhausted at any time.
            options: [ostentatious, conspicuous, insecure, modest, precarious, undeserved]
            solutions:
              - answerKey: [2, 4]
                explanation: Depending on one mine that could fail makes wealth unsafe, though not necessarily small.
      - passage:
          paragraphs:
            - 'In the lakes of one mountain region, a species of small fish has heavy bony armor wherever predatory trout are present and light armor wherever they are absent. Armor protects against trout but slows growth. Lake Orrin is an exception: it contains many trout, yet its small fish are lightly armored.'
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following, if true, best explains the exception?
            options:
              - Some lakes without trout contain no small fish at all.
              - Lightly armored fish reach maturity sooner in every lake.
              - Trout were first introduced into Lake Orrin only last year.
              - Lake Orrin is rich in the minerals needed to form bone.
              - The trout in Lake Orrin are larger than those in nearby lakes.
            solutions:
              - answerKey: [2]
                explanation: A population needs generations to evolve armor. Faster maturity applies to every lake, so it cannot explain why this one differs.
                evidence: it contains many trout, yet its small fish are lightly armored
      - passage:
          paragraphs:
            - 'People asked to rate how well they understand an everyday device, such as a zipper, typically give themselves high marks. Asked next to write out exactly how it works, they falter, and afterward they lower their ratings. The effect is much weaker for knowledge of facts or of film plots, which suggests that it is not simply general overconfidence. One proposal is that a device''s visible parts mislead us: because we can readily inspect the mechanism whenever it is before us, we mistake information available in the world for information stored in our heads.'
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The author mentions film plots primarily in order to
            options:
              - show that stories are simpler than machines
              - give an example of knowledge that is easily forgotten
              - help rule out one interpretation of a finding
              - identify a second source of overconfidence
              - question the method used in an experiment
            solutions:
              - answerKey: [2]
                explanation: If people were overconfident about everything, plots would show the same effect. They do not.
                evidence: which suggests that it is not simply general overconfidence
          - type: mcq
            taskType: reading_comprehension
            prompt: The proposal in the last sentence would be most strongly supported by a finding that people
            options:
              - rate experts' understanding above their own
              - dislike being asked to explain things in writing
              - remember the plots of films they have seen twice
              - overrate their understanding less when a device's parts are hidden
              - describe familiar devices more accurately than they describe unfamiliar ones
            solutions:
              - answerKey: [3]
                explanation: If visible parts cause the illusion, hiding them should reduce it.
                evidence: a device's visible parts mislead us
  - section: quant
    title: Quantitative Reasoning 2
    instructions: You may use the calculator. All numbers are real, and figures are not necessarily drawn to scale.
    durationSeconds: 1560
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - The units digit of 7⁴³
                - The units digit of 3⁴¹
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [2]
                explanation: Units digits repeat every four powers. 7⁴³ ends like 7³, in 3, and 3⁴¹ ends like 3¹.
          - type: mcq
            taskType: quantitative_comparison
            prompt: a < b < 0
            body:
              style: comparison
              lines:
                - \frac{a}{b}
                - \frac{b}{a}
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: Both ratios are positive, and a is farther from zero. So the first exceeds 1 and the second is less than 1.
          - type: mcq
            taskType: quantitative_comparison
            prompt: Events E and F have probabilities 0.6 and 0.5.
            body:
              style: comparison
              lines:
                - The probability that both occur
                - '0.3'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: The events need not be independent. The probability of both can be anywhere from 0.1 to 0.5.
          - type: mcq
            taskType: quantitative_comparison
            prompt: A variable is normally distributed with mean 50 and standard deviation 5.
            body:
              style: comparison
              lines:
                - The probability of a value between 55 and 60
                - The probability of a value between 45 and 50
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: 'The intervals are equally wide, and the one beside the mean holds more: about 34% against 14%.'
          - type: mcq
            taskType: quantitative_comparison
            prompt: A rectangle has a diagonal of length 10.
            body:
              style: comparison
              lines:
                - The area of the rectangle
                - '51'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: For a given diagonal a square has the greatest area, and that is 50.
      - figure:
          type: table
          title: Applications to four graduate programs
          categories: [Biology, Economics, History, Physics]
          series:
            - {name: Applied, values: [480, 600, 150, 270]}
            - {name: Admitted, values: [72, 60, 36, 54]}
            - {name: Enrolled, values: [45, 33, 27, 30]}
        questions:
          - type: mcq
            taskType: data_interpretation
            prompt: What percent of all applicants to the four programs enrolled?
            options: [9%, 12%, 14.8%, 22%, 61%]
            solutions:
              - answerKey: [0]
                explanation: 135 of the 1,500 applicants enrolled. 14.8% is the share admitted.
          - type: multi
            taskType: data_interpretation
            prompt: Which programs admitted more than one sixth of their applicants?
            options: [Biology, Economics, History, Physics]
            solutions:
              - answerKey: [2, 3]
                explanation: One sixth is about 16.7%. The rates are 15%, 10%, 24% and 20%.
          - type: numeric
            taskType: data_interpretation
            prompt: If the same fraction of admitted students enrolls, how many students must Economics admit in order to enroll 44?
            solutions:
              - acceptedText: '80'
                explanation: 33 of 60, or 55%, enroll, and 44 ÷ 0.55 = 80.
      - questions:
          - type: mcq
            taskType: problem_solving
            prompt: How many different arrangements of the letters in LEVEL do not have the two Es next to each other?
            options: ['12', '18', '24', '30', '48']
            solutions:
              - answerKey: [1]
                explanation: There are 30 arrangements in all. Treating EE as one letter gives 12 to exclude.
          - type: mcq
            taskType: problem_solving
            prompt: What is the least value of x² − 6x + 14?
            options: [−4, '3', '5', '8', '14']
            solutions:
              - answerKey: [2]
                explanation: The expression equals (x − 3)² + 5.
          - type: numeric
            taskType: numeric_entry
            prompt: An investment earns 10% interest a year, compounded annually. After two years it has earned $504 in interest. How many dollars were invested?
            solutions:
              - acceptedText: '2400'
                explanation: Two years add 21%, and 504 ÷ 0.21 = 2,400.
          - type: mcq
            taskType: problem_solving
            prompt: When the positive integer n is divided by 5 the remainder is 3, and when it is divided by 7 the remainder is 4. What is the remainder when n is divided by 35?
            options: ['7', '8', '11', '12', '18']
            solutions:
              - answerKey: [4]
                explanation: Of 4, 11, 18, 25 and 32, only 18 leaves 3 when divided by 5.
          - type: mcq
            taskType: problem_solving
            prompt: A rectangular box measures 3 by 4 by 12. What is the greatest distance between two of its corners?
            options: ['12', 4√10, '13', '15', '19']
            solutions:
              - answerKey: [2]
                explanation: The space diagonal is √(9 + 16 + 144).
          - type: mcq
            taskType: problem_solving
            prompt: Six identical machines make 900 parts in 5 hours. How many such machines are needed to make 1,200 parts in 4 hours?
            options: ['7', '8', '9', '10', '12']
            solutions:
              - answerKey: [3]
                explanation: Each machine makes 30 parts an hour, and 300 an hour are needed.
          - type: mcq
            taskType: problem_solving
            prompt: A circle has its center at (3, −1) and passes through (7, 2). What is its area?
            options: [5π, 10π, 16π, 20π, 25π]
            solutions:
              - answerKey: [4]
                explanation: The radius is the distance between the points, √(16 + 9) = 5.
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
                - The critic's praise was so {{1}}, bestowed on masterpieces and potboilers alike, that authors ceased to value it.
            options: [perceptive, indiscriminate, oblique, infrequent, grudging]
            solutions:
              - answerKey: [1]
                explanation: Praise given equally to good and bad books makes no distinctions. Grudging or infrequent praise would be valued more.
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - Although he posed as an {{1}}, the architect in fact adhered closely to the conventions he claimed to despise.
            options: [amateur, aesthete, antiquarian, altruist, iconoclast]
            solutions:
              - answerKey: [4]
                explanation: He claimed to despise conventions, which is the pose of one who attacks established ideas.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The regulations were meant to {{1}} the power of large firms, but compliance proved so {{2}} that only large firms could afford it.
            blanks:
              - options: [disguise, entrench, curtail]
              - options: [onerous, perfunctory, lucrative]
            solutions:
              - answerKey: [2, 0]
                explanation: The irony is that rules meant to limit big firms favored them, because obeying was so burdensome.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - We tend to suppose that a vivid memory must be {{1}}. Yet each retelling offers an occasion for {{2}}, so that the episodes we rehearse most often, and therefore recall most confidently, may be those that have {{3}} furthest from the facts.
            blanks:
              - options: [painful, veridical, recent]
              - options: [embellishment, forgiveness, verification]
              - options: [been inferred, profited, strayed]
            solutions:
              - answerKey: [1, 0, 2]
                explanation: “Yet” opposes the belief that vivid means truthful. Retelling adds details, which carries a memory away from the facts.
      - passage:
          paragraphs:
            - Eyewitnesses who identify a suspect with great confidence are sometimes wrong, and many psychologists once concluded that confidence says little about accuracy. Wrongful convictions have often been cited in support of this view, since in case after case a mistaken witness had testified without hesitation. Yet the records of those cases frequently show that the same witness was hesitant at the first lineup. Certainty came later. A witness who is told that she has picked the right man, for example, may afterward recall having had a better view of him than she originally reported, and may forget that she ever wavered.
            - That confidence can be inflated after the fact is hard to dispute. Whether it is therefore worthless is less clear. In experiments in which the lineup is fairly composed and confidence is recorded at once, witnesses who are very sure prove correct far more often than those who are not. Some researchers accordingly urge courts to treat initial confidence as a dependable guide. The experiments, however, secure conditions that police practice does not always meet. Where the suspect stands out from the others in a lineup, even a first identification can be both confident and mistaken. The findings thus vindicate not so much the witness as a particular procedure for questioning one.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The author's attitude toward the proposal that courts rely on a witness's initial confidence is best described as
            options:
              - qualified acceptance
              - outright dismissal
              - unreserved enthusiasm
              - studied indifference
              - puzzled disbelief
            solutions:
              - answerKey: [0]
                explanation: The author accepts the experimental results, but only where the lineup is conducted properly.
                evidence: The findings thus vindicate not so much the witness as a particular procedure for questioning one.
          - type: mcq
            taskType: reading_comprehension
            prompt: The author mentions the records of wrongful convictions in order to suggest that
            options:
              - mistaken witnesses usually know that their testimony is false
              - hesitant witnesses are more accurate than confident ones
              - those cases do not show early confidence to be uninformative
              - juries pay too little attention to testimony given in court
              - experiments on memory have little bearing on actual trials
            solutions:
              - answerKey: [2]
                explanation: The cases were cited against confidence in general, but the mistaken witnesses were often unsure at first. Nothing suggests that they lied.
                evidence: the same witness was hesitant at the first lineup
          - type: multi
            taskType: reading_comprehension
            prompt: The author would agree with which of the following statements?
            options:
              - A witness's certainty can grow without any gain in accuracy.
              - The makeup of a lineup affects how much a witness's confidence reveals.
              - Recording confidence immediately is enough to make it reliable.
            solutions:
              - answerKey: [0, 1]
                explanation: The first is “hard to dispute”. The case of a suspect who stands out supports the second and contradicts the third.
                evidence: Where the suspect stands out from the others in a lineup, even a first identification can be both confident and mistaken.
          - type: mcq
            taskType: reading_comprehension
            prompt: The example of the witness who is told that she has picked the right man illustrates
            options:
              - the tendency of memories to fade with time
              - the advantage of having had a clear view
              - the reluctance of witnesses to accuse anyone
              - the power of feedback to reshape recollection
              - the difficulty of composing a fair lineup
            solutions:
              - answerKey: [3]
                explanation: Being told that she was right changes what she remembers of her view and of her own doubt.
                evidence: may afterward recall having had a better view of him than she originally reported
      - questions:
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The memoir is free of the {{1}} one might expect from a man so unjustly treated; he writes of his accusers almost with affection.
            options: [magnanimity, generosity, confusion, rancor, bitterness, detail]
            solutions:
              - answerKey: [3, 4]
                explanation: Affection for his accusers shows a lack of resentment. He has magnanimity rather than being free of it.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - What began as a {{1}} movement, confined to a few university towns, had within a decade come to dominate national politics.
            options: [spontaneous, formidable, peripheral, violent, mighty, marginal]
            solutions:
              - answerKey: [2, 5]
                explanation: Being confined to a few towns contrasts with later dominance.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The auditors found that the firm's profits were largely {{1}}, the product of inventive bookkeeping rather than of actual sales.
            options: [chimerical, considerable, cyclical, substantial, taxable, illusory]
            solutions:
              - answerKey: [0, 5]
                explanation: Profits that come from bookkeeping instead of sales are unreal.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Normally {{1}}, the professor became almost talkative when the conversation turned to beetles.
            options: [uncommunicative, pedantic, voluble, irascible, taciturn, garrulous]
            solutions:
              - answerKey: [0, 4]
                explanation: “Normally” sets up a contrast with talkative. “Garrulous” and “voluble” mean talkative.
      - passage:
          paragraphs:
            - Because medieval world maps often place Jerusalem at the center and distort coastlines beyond recognition, they have been cited as proof of their makers' ignorance. But by about 1300, Mediterranean sailors were using charts of remarkable accuracy, and some workshops produced maps of both kinds. The world maps set events from scripture and ancient history alongside contemporary cities. To fault them for being useless to a navigator is like faulting a family tree for failing to show where the relatives live.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The fact that some workshops produced both kinds of map is significant because it suggests that
            options:
              - mapmakers were careless about their sources
              - the distortions did not simply reflect a lack of knowledge
              - sailors frequently carried world maps on their longer voyages
              - demand for world maps was declining
              - accurate charts were derived from world maps
            solutions:
              - answerKey: [1]
                explanation: People able to draw accurate coasts still made the other kind, so those maps had another purpose.
                evidence: some workshops produced maps of both kinds
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence that uses an analogy to expose a mistaken standard of judgment.
            options:
              - Because medieval world maps often place Jerusalem at the center and distort coastlines beyond recognition, they have been cited as proof of their makers' ignorance.
              - But by about 1300, Mediterranean sailors were using charts of remarkable accuracy, and some workshops produced maps of both kinds.
              - The world maps set events from scripture and ancient history alongside contemporary cities.
              - To fault them for being useless to a navigator is like faulting a family tree for failing to show where the relatives live.
            solutions:
              - answerKey: [3]
                explanation: The family tree shows that a diagram should be judged by its own purpose.
                evidence: To fault them for being useless to a navigator is like faulting a family tree for failing to show where the relatives live.
      - passage:
          paragraphs:
            - A publisher observes that its novels that win prizes sell far more copies than its other novels. An editor concludes that prizes cause the higher sales. However, the sales records show that the prizewinners were already outselling the other novels by the same margin before they were nominated.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The last sentence plays which of the following roles?
            options:
              - It offers evidence that undercuts a causal conclusion.
              - It proposes a policy that follows from the evidence.
              - It states an assumption that the editor's argument needs.
              - It denies the observation on which a conclusion is based.
              - It provides an example that supports the editor's view.
            solutions:
              - answerKey: [0]
                explanation: It accepts that winners sell more, but shows that the gap came before the prizes.
                evidence: the prizewinners were already outselling the other novels
