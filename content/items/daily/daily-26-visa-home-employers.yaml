kind: tutorial
interviewType: visa
section: interview
title: Who hires people like you?
description: Show that you have looked at the job market at home.
topic: Work
tier: basic
releaseDay: 26
lesson:
  - heading: Read three real advertisements
    text: “There are many opportunities” is easy to say about anywhere. Find current vacancies in your country that ask for your future qualification. Note the employers and the job title. Present them as places where you could apply, not as offers.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which employers in your country hire people with this degree?
            respSec: 45
            sampleAnswer: Mainly the wind energy companies in the northeast of Brazil, and the national grid operator. I've seen them advertise for power systems analysts, and those jobs usually ask for a master's degree.
            rubricCriteria:
              - label: Name employers
                followUp: Which organizations are they?
                cues: [<name>, companies, banks, hospitals, government, firms, ministry, agencies, industry, sector, startups, factories, organizations, consultancies, manufacturers, NGOs, private schools, public schools, research institutes]
              - label: Name the role
                followUp: What job would you apply for?
                cues: [analyst, engineer, manager, teacher, researcher, designer, developer, consultant, specialist, position, role, work as, scientist, officer, nurse, accountant, architect, lecturer, technician, planner, adviser, lawyer, hire as, jobs as]
