kind: tutorial
interviewType: phd
section: interview
title: Presenting your research
description: Explain a project in thirty seconds or two minutes, including its limits.
topic: Science
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: Your past project is the best evidence of how you think. The panel cares less about the size of the result than about whether you understand why each step was taken and which steps were yours.
  - heading: How to structure an answer
    points:
      - 'Question: what was unknown, and why it mattered.'
      - Method and your own part in it.
      - Finding, followed by one honest limitation.
  - heading: Common mistakes
    points:
      - Spending most of the time on background.
      - Using abbreviations that only your lab knows.
      - Claiming more than the data show.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Summarize your most recent research project.
            respSec: 90
            sampleAnswer: I asked whether leaving straw on a field increases the carbon in its soil. I collected samples from twenty-four farms and compared those that kept their straw with those that burned it. I found more carbon where the straw was kept, but only in clay soils.
            rubricCriteria:
              - label: State the question
                followUp: What question were you trying to answer?
                cues: [whether, question, investigate, understand how, understand why, find out, examine, study how, study why, problem, want to know, curious, hypothesis, look at how, look at why, effect of, affect, relationship between]
              - label: Describe the method
                followUp: How did you study it?
                cues: [method, experiment, survey, interview, model, simulation, measure, analyse, compare, sample, archive, dataset, fieldwork, tested, data, observed, questionnaire, participants, case study, trial]
              - label: Give the finding
                followUp: What did you find?
                cues: [found, showed, result, discovered, turned out, conclude, suggest, saw that, learned that, finding, proved, significant]
          - type: speaking
            taskType: interview_question
            prompt: Which part of that work was your own?
            respSec: 90
            sampleAnswer: My supervisor proposed the topic, and a technician ran the carbon analyzer. I designed the sampling plan, recruited the farmers and wrote all the analysis code. Separating the farms by soil type was my idea.
            rubricCriteria:
              - label: Name your contribution
                followUp: What did you do personally?
                cues: [I designed, I wrote, I built, I collected, I analysed, my idea, I developed, I ran, I did the, I did all, I was responsible, my part, myself]
              - label: Credit others
                followUp: Who else was involved?
                cues: [supervisor, colleague, technician, team, partner, adviser, alone]
          - type: speaking
            taskType: interview_question
            prompt: Why did you choose that method?
            respSec: 90
            sampleAnswer: A controlled trial would have been stronger, but soil carbon changes over years and I had six months. I chose to compare existing farms because they had already followed each practice for a decade.
            rubricCriteria:
              - label: Give your reason
                followUp: What made it suitable?
                cues: [because, since, reason, that is why, so that, due to, as it, which means, so I can, so we can, in order to, allow, way to]
              - label: Mention an alternative
                followUp: What other approach did you consider?
                cues: [instead, alternative, would have, rather than, another, considered, compared with, thought about, also tried, other method, could have]
          - type: speaking
            taskType: interview_question
            prompt: What is the main limitation of your study?
            respSec: 90
            sampleAnswer: The main limitation is that the farmers chose their own practice. Those who keep straw may also use more manure, so I can't claim a cause. To address that, I would assign plots at random and follow them for several years.
            rubricCriteria:
              - label: Name a limitation
                followUp: What can your results not tell us?
                cues: [limitation, small sample, bias, weakness, cannot claim, only, limited, just <number>, too few, too small, too short]
              - label: Say how to overcome it
                followUp: How could a later study deal with that?
                cues: [would use, would add, would change, would test, would collect, would include, would try, would start, would plan, would run, would repeat, would compare, next step, future, larger, address, could use, could add, could test, could collect, could repeat, should, repeat, more data, more participants]
          - type: speaking
            taskType: interview_question
            prompt: Explain your research to someone outside your field.
            respSec: 90
            sampleAnswer: Soil is like a bank account for carbon. Plants pay in, and microbes take out. I study which farming habits keep the balance growing. It matters because richer soil holds more water and keeps carbon out of the air.
            rubricCriteria:
              - label: Use a comparison or example
                followUp: Can you give me an everyday picture of it?
                cues: [is like, imagine, think of it as, for example, similar to, just as]
              - label: Say why it matters
                followUp: Why should that person care?
                cues: [matter, important, help, benefit, useful, because, since, reason, that is why, so that, due to, as it, which means, save, improve, reduce, prevent, protect, impact]
          - type: speaking
            taskType: interview_question
            prompt: Tell us about a result that surprised you.
            respSec: 90
            sampleAnswer: I expected sandy soils to gain the most, since they start with so little carbon, but they gained nothing. First I checked for a labeling error and repeated ten measurements. When the result held, I went back to the literature and learned how clay protects organic matter.
            rubricCriteria:
              - label: Say what you expected
                followUp: What had you predicted?
                cues: [expected, predicted, assumed, thought, hypothesis, was sure, believed, hoped]
              - label: Say how you checked it
                followUp: How did you make sure it was real?
                cues: [checked, repeated, tested, verified, replicated, confirmed, again, rerun, control]
