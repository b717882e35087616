kind: tutorial
interviewType: visa
section: interview
title: Paying for your studies
description: Say who pays, how much it costs and where the money comes from.
topic: Business
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: The officer wants to hear that money for the first year is ready now and that later years have a reliable source. Your figures should agree with your admission papers and bank documents. The samples use invented figures, so learn your own.
  - heading: How to structure an answer
    points:
      - Name the person or organisation that pays.
      - Give the amount in round numbers and say whether it is for a year or the whole course.
      - 'Name the source: salary, savings, a loan or a scholarship.'
  - heading: Common mistakes
    points:
      - Saying “my family will manage” with no figure.
      - Counting on a part-time job to pay tuition.
      - Not knowing what your sponsor does or earns.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How will you pay for your studies?
            respSec: 45
            sampleAnswer: My parents are my sponsors. They will pay thirty thousand dollars a year from their savings, and a scholarship from the university covers the remaining twelve thousand.
            rubricCriteria:
              - label: Name your sponsor
                followUp: Who exactly is paying?
                cues: [father, mother, parents, family pay, family support, family will, brother pay, brother support, brother will, grandparents pay, grandparents support, grandparents will, husband pay, husband support, husband will, employer pay, employer support, employer will, university pay, from my family, from my brother, my savings, my own money, loan, sponsor, government, myself, my own]
              - label: Name the source of the money
                followUp: Where does that money come from?
                cues: [savings, salary, income, loan, scholarship, deposit, bank account, rent, assistantship, earn]
              - label: Give the yearly amount
                followUp: How much will be available each year?
                cues: [<amount>]
          - type: speaking
            taskType: interview_question
            prompt: What is the total cost of one year?
            respSec: 45
            sampleAnswer: It comes to about forty-two thousand dollars. Tuition is twenty-eight thousand, and the rest covers housing, food and health insurance.
            rubricCriteria:
              - label: Give the figure
                followUp: What amount is shown on your admission papers?
                cues: [<amount>]
              - label: Include living costs
                followUp: And what will you spend on living there?
                cues: [living, housing, rent, room, meals, accommodation, food, insurance]
          - type: speaking
            taskType: interview_question
            prompt: What does your sponsor do?
            respSec: 45
            sampleAnswer: My mother runs a pharmacy, and my father works as an accountant for a shipping firm. Together they earn about fifty-five thousand dollars a year. I have their tax returns with me.
            rubricCriteria:
              - label: Name their work
                followUp: What kind of work is that?
                cues: [work as, work for, work at, work in, own a, run a, business, engineer, teacher, doctor, manager, accountant, farmer, nurse, self-employed, retired]
              - label: Give their income
                followUp: Roughly how much do they earn in a year?
                cues: [<amount>]
          - type: speaking
            taskType: interview_question
            prompt: Do you have a scholarship or a loan?
            respSec: 45
            sampleAnswer: I have a merit scholarship of twelve thousand dollars a year, which continues as long as I keep good grades. I haven't taken a loan, because my parents' savings cover the rest.
            rubricCriteria:
              - label: Answer directly
                followUp: So is any of the cost covered by a scholarship or a loan?
                cues: [scholarship, loan, grant, assistantship, no scholarship, no loan, neither, not]
              - label: Say what covers the rest
                followUp: How is the remaining cost paid?
                cues: [father, mother, parents, uncle, aunt, brother, sister, grandparents, husband, wife, family, children, savings, the rest, remaining, everything, full cost]
          - type: speaking
            taskType: interview_question
            prompt: How will you pay for the later years?
            respSec: 45
            sampleAnswer: The money for the second year is already in a fixed deposit, which matures next June. It holds thirty-five thousand dollars, so my parents won't need to borrow.
            rubricCriteria:
              - label: Name a reliable source
                followUp: Where will the money for those years come from?
                cues: [savings, salary, income, loan, scholarship, deposit, bank account, rent, assistantship, earn]
              - label: Give an amount
                followUp: How much is that?
                cues: [<amount>]
          - type: speaking
            taskType: interview_question
            prompt: There is a large recent deposit in this account. Where did it come from?
            respSec: 45
            sampleAnswer: My father sold a piece of land in March and transferred the money to this account. I have the sale certificate and the bank's receipt here.
            rubricCriteria:
              - label: Explain the source plainly
                followUp: What was the money's original source?
                cues: [sold, sale, transferred, bonus, inherited, gift, matured, loan, moved]
              - label: Mention your evidence
                followUp: Can you show me anything that confirms it?
                cues: [statement, letter, document, certificate, tax return, papers, records, receipt, proof]
