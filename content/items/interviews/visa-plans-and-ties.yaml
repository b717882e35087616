kind: tutorial
interviewType: visa
section: interview
title: Your plans after graduation
description: Describe what you intend to do next and what connects you to home.
topic: Work
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: For a US student visa, the officer considers whether you now intend to leave when your studies end. Young applicants are not expected to own property or have a fixed plan for life. A believable direction and honest links to home are what count.
  - heading: How to structure an answer
    points:
      - Say what you intend to do and where.
      - Name a kind of job or employer that needs your degree.
      - Add one true personal tie, such as family or a business.
  - heading: Common mistakes
    points:
      - Answering “I'll see what happens”.
      - Making a speech about loving your country instead of giving facts.
      - Claiming a job offer or property that you do not have.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What will you do after you graduate?
            respSec: 45
            sampleAnswer: I plan to return home and work as a flood engineer. Our coastal cities are rebuilding their drainage, and the consulting firms there need people with this training.
            rubricCriteria:
              - label: Say where you intend to be
                followUp: Where do you plan to live after the course?
                cues: [return, go back, come back, back home, home country, my country, my city, hometown, at home]
              - label: Name the work you want
                followUp: What kind of job will you look for?
                cues: [career, want job, find job, get job, apply job, look for job, my job, job as, future job, become, work as, work for, want work, plan work, will work, would work, going to work, want join, plan join, will join, own business, profession, want teach, plan teach, will teach, as an analyst, as an engineer, as a developer, as a consultant, as a nurse, as a doctor, as an accountant]
          - type: speaking
            taskType: interview_question
            prompt: What ties do you have to your home country?
            respSec: 45
            sampleAnswer: My parents and my younger sister are all living there, and I help to look after my grandmother. My professional contacts are there too, and my manager has asked me to apply again when I finish.
            rubricCriteria:
              - label: Mention people
                followUp: Which members of your family are there?
                cues: [father, mother, parents, uncle, aunt, brother, sister, grandparents, husband, wife, family, children]
              - label: Mention work or other commitments
                followUp: Do you have work, property or other commitments there?
                cues: [job, business, house, property, land, employer, manager, professional, company, career]
          - type: speaking
            taskType: interview_question
            prompt: How will this degree help your career?
            respSec: 45
            sampleAnswer: At the moment I can only assist on designs. Senior positions in my company require a master's degree, so with it I could lead projects and sign off on my own models.
            rubricCriteria:
              - label: Name the role it leads to
                followUp: Which position could you get with this degree?
                cues: [career, want job, find job, get job, apply job, look for job, my job, job as, future job, become, work as, work for, want work, plan work, will work, would work, going to work, want join, plan join, will join, own business, profession, want teach, plan teach, will teach, as an analyst, as an engineer, as a developer, as a consultant, as a nurse, as a doctor, as an accountant, promotion, senior position, promotion]
              - label: Say what it adds
                followUp: What will you be able to do that you cannot do now?
                cues: [require, skill, qualify, able to, lead, knowledge, learn]
          - type: speaking
            taskType: interview_question
            prompt: Do you plan to work while you study?
            respSec: 45
            sampleAnswer: My studies come first, and my costs are already covered by my parents and my scholarship. If the department offers a campus position that my visa allows, I might apply for the experience.
            rubricCriteria:
              - label: Put study first
                followUp: What will be your main activity there?
                cues: [study, classes, course, focus]
              - label: Say whether you depend on earnings
                followUp: Could you pay your costs without a job?
                cues: [covered, sponsor, parents, savings, scholarship, not need, enough, not depend]
          - type: speaking
            taskType: interview_question
            prompt: What salary do you expect when you return?
            respSec: 45
            sampleAnswer: Engineers with a master's degree start at about eighteen thousand dollars a year in my city, which is nearly twice what I earn now. I checked recent job advertisements and asked two senior colleagues.
            rubricCriteria:
              - label: Give a realistic figure
                followUp: About how much would that be?
                cues: [<amount>]
              - label: Say how you know
                followUp: What is that estimate based on?
                cues: [checked, advertisement, asked, research, colleague, website, survey, told me, according to]
          - type: speaking
            taskType: interview_question
            prompt: What if you are offered a job abroad?
            respSec: 45
            sampleAnswer: My plan is still to go back, because the work I care about is protecting my own region from floods. My family is there as well, and that is where I want to settle.
            rubricCriteria:
              - label: State your present intention
                followUp: What do you intend to do, as of today?
                cues: [return, go back, come back, back home, home country, my country, my city, hometown, at home, my plan, intend]
              - label: Give your reason
                followUp: Why is that your choice?
                cues: [because, since, reason, that is why, so that, due to, as it, which means, father, mother, parents, uncle, aunt, brother, sister, grandparents, husband, wife, family, children]
