kind: tutorial
interviewType: phd
section: interview
title: Why a PhD, and why now
description: Show that you have thought seriously about several years of research.
topic: Education
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: 'A doctorate is long, and much of it is slow. The panel wants evidence that you know what research is like and still want it. The samples describe an invented applicant: borrow the structure, and use your own work.'
  - heading: How to structure an answer
    points:
      - Start from a question that you want to answer.
      - Point to an experience that showed you what research involves.
      - Say where the degree could lead.
  - heading: Common mistakes
    points:
      - Saying that you have loved the subject since childhood, and nothing more.
      - Treating a PhD as the next course after a master's.
      - Suggesting that you applied because you could not find a job.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Why do you want to do a PhD?
            respSec: 90
            sampleAnswer: I want to understand why some soils keep their carbon while others lose it. My master's project gave me six months on that question, and I enjoyed even the slow parts. Answering it properly takes several growing seasons and training that I can only get in a doctorate.
            rubricCriteria:
              - label: Name a question that drives you
                followUp: What do you want to find out?
                cues: [whether, understand how, understand why, find out, study how, study why, want to know, curious, hypothesis, look at how, look at why, effect of, relationship between, question is whether, question is how, question is why, question of who, my question, next question, research question, investigate how, investigate why, investigate what, want investigate, would investigate, how affect, wonder, want understand]
              - label: Refer to research you have done
                followUp: What research experience have you had?
                cues: [internship, my paper, published paper, wrote paper, my thesis, my project, project on, research project, in a lab, research assistant, lab assistant, my research, research experience]
          - type: speaking
            taskType: interview_question
            prompt: Why is this the right time for you?
            respSec: 90
            sampleAnswer: I've worked for two years as a farm adviser, and I keep meeting questions that nobody can answer yet. I now have the practical background to choose a useful problem, and I feel ready to commit four years to it.
            rubricCriteria:
              - label: Say what has prepared you
                followUp: What have you done that prepares you?
                cues: [background, I worked, I finished, my master, my experience, I have experience, prepared me, I now have, I have learned, years in industry]
              - label: Show commitment
                followUp: Are you prepared for how long it takes?
                cues: [ready, commit, prepared, long term, <number> years of research, next <number> years, give <number> years, spend <number> years, I am sure, determined, dedicate]
          - type: speaking
            taskType: interview_question
            prompt: What do you hope to do after the doctorate?
            respSec: 90
            sampleAnswer: My first choice is a postdoctoral position, and eventually a role in a public research institute. I know those jobs are scarce, so I'd also be glad to work in industry. Your training in statistics would serve me in either case.
            rubricCriteria:
              - label: Name a likely path
                followUp: What kind of position would you aim for?
                cues: [career, want job, find job, get job, apply job, look for job, my job, job as, future job, become, work as, work for, want work, plan work, will work, would work, going to work, want join, plan join, will join, own business, profession, postdoc, academia, industry, professor, industrial research, academic, faculty position]
              - label: Link it to the program
                followUp: How would this program prepare you?
                cues: [training, your program, this program, skills, prepare, teaching experience, teaching here, would help me, will help me]
          - type: speaking
            taskType: interview_question
            prompt: How did you become interested in this field?
            respSec: 90
            sampleAnswer: During my second year, I measured soil in two neighboring fields and found that one held twice as much carbon. Nobody could tell me why. I started reading papers on it, and then I asked a lecturer whether I could help in her lab.
            rubricCriteria:
              - label: Describe a specific moment
                followUp: Was there a particular experience that started it?
                cues: [last year, last summer, last spring, last term, when I was, in my last, in my previous, in my first, at university, one time, final year, internship, first year, second year, third year, at my last, at my old, at work, at school, while I was, in <date>, last month, last week, <duration> ago, I once, once I, during my, last semester, it started, it began, as a child, one day, I remember, grew up]
              - label: Say what you did next
                followUp: How did you follow that interest?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I changed, I met, I tested, I listed, I showed, I offered, I told, I compared, I joined, I read, I gave, I led, I fixed, I helped, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected, I started by, I took charge, after that, then I, took course]
          - type: speaking
            taskType: interview_question
            prompt: What do you expect to be hardest about doctoral work?
            respSec: 90
            sampleAnswer: Probably the long periods without a result, because I like visible progress. In my thesis, I managed that by setting weekly goals and meeting other students every Friday. I'd build the same routine here.
            rubricCriteria:
              - label: Name a real difficulty
                followUp: Which part worries you most?
                cues: [hardest, difficult, challenge, without a result, uncertainty, isolation, failure, writing up, academic writing, writing thesis, the writing will, worry, afraid, motivation, lonely, stress, fail]
              - label: Say how you will handle it
                followUp: How will you deal with it?
                cues: [routine, goals, schedule, cope, I will ask, I will talk, I will set, I will keep, I will make, I will try, I will join, I will break, I would ask, ask for help, I plan, my plan, support from, manage it, manage that, manage by, deal with, handle]
          - type: speaking
            taskType: interview_question
            prompt: What will you do if you are not admitted this year?
            respSec: 90
            sampleAnswer: I'd ask for feedback and apply again. In the meantime, I'd look for work as a research assistant and finish the paper from my thesis, so that I'd be a stronger candidate.
            rubricCriteria:
              - label: Show lasting interest
                followUp: Would you try again?
                cues: [apply again, reapply, try again, continue, next year, other programs, not give up]
              - label: Give a concrete step
                followUp: How would you use the year?
                cues: [work as, look for work, find work, feedback, would publish, will publish, write paper, take course, improve my, research assistant]
