kind: tutorial
interviewType: phd
section: interview
title: Whose name goes first?
description: Handle a question about credit with tact.
topic: Education
tier: basic
releaseDay: 15
lesson:
  - heading: Contributions, not feelings
    text: Customs for authorship vary between fields, so learn those of yours. A good answer starts before the dispute, with an early conversation. If there is still a disagreement, talk about who did what, and go to the person before you go over their head.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How would you handle a disagreement about authorship?
            respSec: 90
            sampleAnswer: I'd talk to the person privately first, because they may have done work that I haven't seen. We could each list our contributions and compare them with the journal's guidelines. If we still disagreed, I'd ask a senior colleague to advise us. Ideally, we would have discussed it before writing.
            rubricCriteria:
              - label: Start with a conversation
                followUp: Who would you speak to first?
                cues: [ask, talk, discuss, tell, speak, contact, meet, explain, consult, email, call, sit down, raise it, listen, face to face, bring it up, openly, calmly]
              - label: Name a fair basis
                followUp: How should the question be decided?
                cues: [contribution, guidelines, who did, criteria, policy, agreement, role, convention, fair, rules, how much work, each person did, records, standards, norms, effort, credit, mediate, neutral]
