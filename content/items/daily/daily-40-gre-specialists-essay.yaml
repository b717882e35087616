kind: test
format: topical
exam: gre
section: writing
title: 'Issue essay: depth or breadth?'
description: Take a full half hour to weigh a claim and the reason given for it.
topic: Education
tier: basic
releaseDay: 40
sections:
  - section: writing
    instructions: Write in full sentences. There is no spelling help, as in the real test.
    durationSeconds: 1800
    parts:
      - questions:
          - type: essay
            taskType: issue_essay
            prompt: '“Claim: Students should specialize as early as possible. Reason: Knowledge has grown so vast that only those who start young can reach the frontier of a field.” Discuss how far you agree with the claim and with the reason on which it is based.'
            sampleAnswer: |-
              A student of physics today must master a century of discoveries that Einstein never had to learn in school. It is therefore plausible that the road to the frontier has lengthened, and tempting to conclude that travelers should set out sooner. I accept much of the reason but reject the claim, because an early start is an advantage only to someone who is heading in the right direction.

              The reason is strongest in fields where skills are cumulative and the goal is stable. A violinist who begins at twenty is unlikely to join a great orchestra, and a mathematician cannot skip algebra. Where a child shows both unusual talent and a persistent appetite for such a subject, it would be perverse to hold her back for the sake of a balanced curriculum.

              Most students, however, are not in that position. A fourteen-year-old cannot know whether he would flourish as an epidemiologist or an urban planner, since he has encountered neither subject. Compelled to choose, he will rely on a favorite teacher or a parent's ambition. If the choice proves wrong, he must either start again, losing the very years that specialization was meant to save, or persist in work that does not suit him. Time spent sampling several disciplines is thus an investment in choosing well.

              Moreover, the growth of knowledge supports the opposite conclusion at least as strongly. As fields multiply, so do the borders between them, and many important problems lie along those borders. Francis Crick trained as a physicist and turned to biology only at about thirty; Darwin found a crucial idea in an essay on human population. Rapid growth also means that particular techniques become obsolete quickly. The student who has learned only the methods of today's frontier may arrive to find that it has moved, whereas one grounded in mathematics, writing and experimental reasoning can follow it.

              It may be objected that breadth produces dilettantes, acquainted with everything and competent at nothing. That is a fair warning against never specializing, but it does not show that sooner is always better. Working lives are long, and a year or two of exploration is a small fraction of one. Students should eventually dig deep, and they should first be allowed to survey the ground.
