kind: tutorial
interviewType: phd
section: interview
title: Defending your proposal
description: Present a next question that is new, feasible and able to survive bad luck.
topic: Science
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: Nobody expects your plan to stay unchanged. The panel uses it to see whether you can turn an interest into a question that one person can answer in a few years, and whether you stay thoughtful when challenged.
  - heading: How to structure an answer
    points:
      - State one question in one sentence.
      - Describe the first study concretely.
      - Name the main risk and what you would do about it.
  - heading: Common mistakes
    points:
      - Proposing enough work for ten people.
      - Saying that nobody has ever studied the topic.
      - Treating a challenge as an attack.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What would you like to investigate in your doctorate?
            respSec: 90
            sampleAnswer: I'd like to find out whether deep-rooted crops store carbon more permanently than shallow ones. I would grow both kinds with labeled carbon, and measure how much of it remains at each depth after one, two and three years.
            rubricCriteria:
              - label: State one question
                followUp: Can you put that as a single question?
                cues: [whether, question, investigate, understand how, understand why, find out, examine, study how, study why, problem, want to know, curious, hypothesis, look at how, look at why, effect of, affect, relationship between]
              - label: Outline the approach
                followUp: How would you answer it?
                cues: [method, experiment, survey, interview, model, simulation, measure, analyse, compare, sample, archive, dataset, fieldwork, tested, data, observed, questionnaire, participants, case study, trial]
          - type: speaking
            taskType: interview_question
            prompt: What is new about that?
            respSec: 90
            sampleAnswer: Most previous studies sample only the top thirty centimeters, and they usually stop after one season. So we know little about what happens lower down. My project would fill that gap by following the same carbon for three years.
            rubricCriteria:
              - label: Say what is already known
                followUp: What has earlier work shown?
                cues: [previous, existing studies, existing methods, earlier, so far, literature, most studies, other researchers, already, until now, known]
              - label: Name the gap
                followUp: What is still missing?
                cues: [gap, little, unknown, missing, not yet, unclear, new, nobody studied, no one studied, first study, first time]
          - type: speaking
            taskType: interview_question
            prompt: What would you do in your first year?
            respSec: 90
            sampleAnswer: In the first three months I'd review the literature and learn the labeling technique. Then I'd run a small pilot in the greenhouse. By the end of the year, I'd want a tested protocol and the field plots planted.
            rubricCriteria:
              - label: Give concrete steps
                followUp: What would you do first?
                cues: [review, pilot, learn, collect, design, read, courses]
              - label: Name a milestone
                followUp: What would be finished by the end of the year?
                cues: [by the end, <duration>, milestone, draft, complete]
          - type: speaking
            taskType: interview_question
            prompt: What if your main experiment fails?
            respSec: 90
            sampleAnswer: The biggest risk is a drought that kills the crop. I'd reduce that risk by planting at two sites. If both failed, I could use your stored samples instead, which would answer a narrower version of the same question.
            rubricCriteria:
              - label: Name the risk
                followUp: What is most likely to go wrong?
                cues: [risk, might fail, go wrong, problem, danger, may not, might not, could fail, fail]
              - label: Give a fallback
                followUp: What would you do then?
                cues: [instead, alternative, backup, plan b, another, switch, could use, in that case, I would use, I would try]
          - type: speaking
            taskType: interview_question
            prompt: Who would benefit from your findings?
            respSec: 90
            sampleAnswer: Plant breeders would know whether root depth is worth selecting for. Governments could also use the results, because some already pay farmers to store carbon and need better evidence about how long it stays.
            rubricCriteria:
              - label: Name who benefits
                followUp: Who would use the work?
                cues: [researchers, governments, patients, farmers, industry, teachers, companies, policy, communities, engineers, historians, doctors, nurses, hospitals, students, children, scientists, workers, families, general public, society]
              - label: Say how
                followUp: What could they do differently?
                cues: [could use, would know, decide, improve, help, allow, design, they could, they can, they would, enable, save, reduce]
          - type: speaking
            taskType: interview_question
            prompt: I am not convinced that your approach will work. How do you respond?
            respSec: 90
            sampleAnswer: That's a fair concern, and I'd like to know which step you doubt most. If it's detecting the label at depth, a published trial in grassland managed it with the same dose. But I'd test that in the pilot, and change the design if you turn out to be right.
            rubricCriteria:
              - label: Take the doubt seriously
                followUp: Do you see why I might be worried?
                cues: [fair, good point, understand, agree, reasonable, you are right, valid]
              - label: Answer with evidence or a test
                followUp: What would settle the matter?
                cues: [evidence, pilot, test, data, published, study, result]
