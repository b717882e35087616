kind: tutorial
interviewType: visa
section: interview
title: The UK credibility interview
description: Prepare for the longer UK interview about your course, housing and budget.
topic: Education
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: A UK interviewer may spend up to half an hour checking that you are a genuine student. The questions go into detail about what you compared, what you will study and how you will live. Your spoken English is being noticed too.
  - heading: How to structure an answer
    points:
      - Describe how you made the decision, step by step.
      - 'Use names: modules, places, other universities.'
      - Give costs in pounds, and say what is already paid.
  - heading: Common mistakes
    points:
      - Knowing the course title but none of its modules.
      - Saying that an agent chose the university.
      - Having no idea where the campus is or what rent costs.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Why did you choose the UK rather than another country?
            respSec: 45
            sampleAnswer: I also considered Canada and Australia. I chose the UK because the master's takes one year instead of two, so it costs less overall and I can get back to my hospital sooner.
            rubricCriteria:
              - label: Name what you compared
                followUp: Which other countries did you consider?
                cues: [considered, compared, looked at, Canada, Australia, Germany, America, United States, Ireland]
              - label: Give an academic or practical reason
                followUp: What made the UK the better choice for you?
                cues: [because, since, reason, that is why, so that, due to, as it, which means, one year, shorter, recognised]
          - type: speaking
            taskType: interview_question
            prompt: Which modules will you take?
            respSec: 45
            sampleAnswer: The core modules are epidemiology, health economics and statistics. I'm most interested in epidemiology, because I want to track infections in our wards. In the summer I'll write a dissertation.
            rubricCriteria:
              - label: Name some modules
                followUp: Can you name two subjects on the course?
                cues: [module, subject, include, dissertation, core]
              - label: Say which matters to you
                followUp: Which of them interests you most, and why?
                cues: [interested, favourite, useful, important, look forward]
          - type: speaking
            taskType: interview_question
            prompt: How is your course assessed, and what qualification will you get?
            respSec: 45
            sampleAnswer: Most modules are assessed by coursework, and two have written exams. After the dissertation, I'll receive a Master of Science in public health.
            rubricCriteria:
              - label: Describe the assessment
                followUp: Will you have exams or coursework?
                cues: [exam, coursework, essay, dissertation, presentation, assignment]
              - label: Name the qualification
                followUp: What is the exact name of the award?
                cues: [master, bachelor, degree, diploma, doctorate]
          - type: speaking
            taskType: interview_question
            prompt: Where will you live?
            respSec: 45
            sampleAnswer: I've booked a room in a university hall, about fifteen minutes from the campus on foot. The rent is one hundred and sixty pounds a week, including bills.
            rubricCriteria:
              - label: Describe the accommodation
                followUp: What kind of accommodation is it?
                cues: [hall, room, flat, apartment, house, residence, dormitory]
              - label: Give the cost
                followUp: How much is the rent?
                cues: [<amount>]
              - label: Say how you will reach campus
                followUp: How far is it from your classes?
                cues: [walk, on foot, bus, train, cycle, minutes, on campus]
          - type: speaking
            taskType: interview_question
            prompt: How much are your fees, and how much have you paid?
            respSec: 45
            sampleAnswer: The tuition fee is nineteen thousand pounds. I paid a deposit of five thousand in May, and the balance is in my savings account, together with my living costs.
            rubricCriteria:
              - label: Give the fee
                followUp: What is the full tuition fee?
                cues: [<amount>]
              - label: Say what is paid and what remains
                followUp: How will you pay the balance?
                cues: [paid, deposit, balance, remaining, the rest]
          - type: speaking
            taskType: interview_question
            prompt: How did you research your university?
            respSec: 45
            sampleAnswer: I compared the modules of three universities on their websites, and then joined an online open day. I also spoke to a former student, who told me about the hospital placement. That was the reason I chose it.
            rubricCriteria:
              - label: Describe your research
                followUp: Where did you get your information?
                cues: [website, open day, spoke, compared, online, alumni, prospectus, fair, read]
              - label: Name the deciding factor
                followUp: What finally decided it for you?
                cues: [because, since, reason, that is why, so that, due to, as it, which means, module, course in, course on, class in, curriculum, laboratory, lab, professor, specialisation, research, placement, internship, project, faculty]
