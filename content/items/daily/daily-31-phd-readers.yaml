kind: tutorial
interviewType: phd
section: interview
title: Who will read your work?
description: Name the research community that you want to join.
topic: Education
tier: basic
releaseDay: 31
lesson:
  - heading: Audience before prestige
    text: Naming the most famous journal in science tells the panel little. Look at where the papers that you cite most were published, and which meetings their authors attend. Choose one of those, and explain who you would reach there.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Where would you hope to publish or to present your research?
            respSec: 90
            sampleAnswer: I'd aim for Water Research, because many of the papers I rely on appeared there, and its readers could test my method. Before that, I'd like to present at a conference for treatment plant engineers, since they would quickly tell me whether the idea is practical.
            rubricCriteria:
              - label: Name a venue
                followUp: Which journal or conference do you have in mind?
                cues: [<name>, journal, conference, workshop, proceedings, press, Nature, Science, IEEE, symposium, annual meeting, review, book, congress]
              - label: Say who you would reach
                followUp: Why that audience?
                cues: [readers, audience, community, researchers, because, since, so that, reason, that is why, which means, in order to, that way, so I, practitioners, policy makers, clinicians, engineers, teachers, industry, specialists, experts, people who, read by, reach, due to, as it, thanks to, therefore]
