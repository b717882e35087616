kind: test
format: short_mock
exam: gre
title: Short mock, every task
description: Meet each kind of GRE question once before you sit a full mock.
topic: Mixed
tier: basic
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
            prompt: "“Research journals should give as much space to failed experiments as to successful ones.” How far do you agree? Support your position, and consider cases in which it might not hold."
            sampleAnswer: |-
              A journal that prints only successes resembles a map that shows roads but omits cliffs. I agree that failed experiments deserve far more space than they receive. An equal quota, however, would be the wrong remedy, because the value of a study depends on the quality of its design rather than on the direction of its result.

              The strongest argument for publishing failures is that silence distorts the record. Imagine that twenty laboratories test a useless drug. By chance alone, one of them may observe an apparent benefit. If that study is the only one to appear in print, doctors will reasonably conclude that the drug works, although the full evidence says the opposite. No individual has lied, yet the literature as a whole is misleading. Unreported failures also waste resources, since each new team that has the same plausible idea must discover its flaw at its own expense.

              Moreover, a negative result can be a discovery in itself. Michelson and Morley set out to detect the motion of the Earth through the ether and found nothing of the expected size. Because their instrument was so precise, that absence became one of the most important findings in physics.

              This example also reveals the limit of the proposal. Their failure was informative only because the experiment was capable of succeeding. Most experiments fail for duller reasons: a sample is contaminated, a sensor drifts, or too few volunteers enroll. Such outcomes tell us little about nature, and an editor obliged to fill half of every issue with them would bury the results that matter. Readers have limited attention, and so do reviewers.

              A better policy is to judge a study before its outcome is known. If a journal accepts a paper on the strength of its question and its method, then every well-designed failure will be published and no careless one will need to be. Journals should therefore treat failure and success by the same standard, which is not the same as giving them the same number of pages.
  - section: verbal
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 540
    parts:
      - questions:
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines: ["Although the diplomat was famously {{1}} in public, her private letters run on for pages about the smallest events of her day."]
            options: [candid, laconic, genial, meticulous, effusive]
            solutions:
              - {answerKey: [1], explanation: "“Although” calls for the opposite of running on for pages. “Laconic” means using few words; “effusive” would give no contrast."}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines: ["The chronicle was long dismissed as {{1}}, since no other source mentioned the city it describes. Recent excavations, however, have {{2}} so many of its details that historians now risk the opposite error: accepting even its wildest claims with undue {{3}}."]
            blanks:
              - options: [fanciful, derivative, pedantic]
              - options: [obscured, undermined, corroborated]
              - options: [reluctance, credulity, rigor]
            solutions:
              - {answerKey: [0, 2, 1], explanation: "An unconfirmed city made the text seem fanciful. “However” shows that digging corroborated it, and the opposite of too much doubt is credulity."}
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines: ["The subsidy was meant to ease the housing shortage, but by attracting new buyers without adding any homes it only {{1}} the problem."]
            options: [mitigated, concealed, aggravated, alleviated, anticipated, exacerbated]
            solutions:
              - {answerKey: [2, 5], explanation: "More buyers for the same homes make a shortage worse. “Mitigated” and “alleviated” also form a pair, but describe the intention rather than the result."}
      - passage:
          paragraphs:
            - Historians have often used lists of books in wills to estimate what ordinary households read. Such lists, however, were drawn up to record objects of value. Cheap almanacs and ballads, which printers' accounts show to have sold in great numbers, rarely appear in them. A picture of popular reading based on wills alone is therefore likely to be too solemn.
        questions:
          - type: multi
            taskType: reading_comprehension
            prompt: Which statements does the passage support?
            options: [Some widely sold works were considered to be of little value as property., Printers exaggerated their sales in their accounts., The books listed in wills tended to be more serious than ballads.]
            solutions:
              - {answerKey: [0, 2], explanation: "Wills recorded valuables and left out cheap bestsellers, which makes their picture “too solemn”. The author trusts the printers' accounts.", evidence: "Cheap almanacs and ballads, which printers' accounts show to have sold in great numbers, rarely appear in them."}
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence that identifies the original purpose of a kind of document.
            options:
              - Historians have often used lists of books in wills to estimate what ordinary households read.
              - Such lists, however, were drawn up to record objects of value.
              - Cheap almanacs and ballads, which printers' accounts show to have sold in great numbers, rarely appear in them.
              - A picture of popular reading based on wills alone is therefore likely to be too solemn.
            solutions:
              - {answerKey: [1], explanation: "“Drawn up to record” states why the lists were made. The first sentence gives a later use of them.", evidence: "Such lists, however, were drawn up to record objects of value."}
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 600
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: "0 < x < 1"
            body: {style: comparison, lines: ['\frac{1}{x²}', '\frac{1}{√x}']}
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [0], explanation: "Between 0 and 1, x² is less than √x. The smaller positive denominator gives the greater fraction."}
          - type: mcq
            taskType: problem_solving
            prompt: Triangle PQR has a right angle at Q. What is its area?
            figure:
              type: drawing
              description: Right triangle PQR with side PQ of length 8 and hypotenuse PR of length 17.
              height: 52
              shapes:
                - {type: polygon, coordinates: [18, 8, 18, 44, 86, 44], fill: blue}
                - {type: rectangle, coordinates: [18, 40, 4, 4]}
                - {type: text, coordinates: [14, 6], label: P}
                - {type: text, coordinates: [14, 47], label: Q}
                - {type: text, coordinates: [90, 47], label: R}
                - {type: text, coordinates: [13, 26], label: "8"}
                - {type: text, coordinates: [56, 22], label: "17"}
            options: ["36", "40", "60", "68", "120"]
            solutions:
              - {answerKey: [2], explanation: "QR² = 17² − 8² = 225, so QR = 15. The area is half of 8 × 15, which is 60."}
          - type: multi
            taskType: problem_solving
            prompt: The integer n is a multiple of both 12 and 18. Which of these must be factors of n?
            options: ["8", "9", "24", "27", "36"]
            solutions:
              - {answerKey: [1, 4], explanation: "The least common multiple of 12 and 18 is 36, so only the factors of 36 are certain to divide n."}
          - type: numeric
            taskType: numeric_entry
            prompt: A drawer holds 4 black pens and 6 blue pens. Two are taken at random without replacement. What is the probability that both are black?
            isFraction: true
            solutions:
              - {acceptedText: 2/15, explanation: 'The probability is \frac{4}{10} × \frac{3}{9} = \frac{2}{15}.'}
          - type: numeric
            taskType: data_interpretation
            prompt: By what percent did the number of applications increase from 2022 to 2025?
            figure:
              type: line
              title: Applications to a graduate program
              categories: ["2021", "2022", "2023", "2024", "2025"]
              series: [{name: Applications, values: [360, 320, 380, 400, 440]}]
            solutions:
              - {acceptedText: "37.5", explanation: "The increase is 440 − 320 = 120, and 120 ÷ 320 = 0.375."}
