kind: test
format: sectional
exam: gre
section: writing
title: 'Issue essay: experts and voters'
description: One full-length essay with a model answer.
topic: Society
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: writing
    title: Analytical Writing
    instructions: Plan and write one essay. There is no spell check.
    durationSeconds: 1800
    parts:
      - questions:
          - type: essay
            taskType: issue_essay
            prompt: “Decisions that require technical knowledge should be made by experts rather than by elected officials.” How far do you agree? Support your position, and explain what considerations shape it.
            sampleAnswer: |-
              Nobody wants the safety of a bridge to be settled by a vote. It is therefore tempting to conclude that technical decisions belong to those with technical training. I accept that conclusion for questions about means, but not for questions about ends. Since most public decisions involve both, experts should have wide authority within limits that elected officials set and can revise.

              The case for expertise rests on more than knowledge. Politicians face elections every few years, so they are drawn to policies whose benefits arrive quickly and whose costs arrive late. For this reason, many democracies entrust interest rates to independent central banks and the approval of medicines to scientific agencies. A regulator who need not please donors or voters is better placed to say that a popular drug does not work.

              However, knowledge of consequences does not tell us which consequences to prefer. During an epidemic, scientists can estimate how far closing schools would slow infection. They cannot determine, as scientists, how the education of children should be weighed against the health of their grandparents. That is a question of values, on which a professor has no more authority than a bus driver. Specialists also tend to overrate the goal of their own profession. The highway engineers of the last century moved traffic very efficiently, but they often did so by demolishing neighborhoods whose residents had little say in the matter.

              It may be objected that elected officials are frequently ignorant, and that they will ignore good advice whenever it is inconvenient. Sometimes they will. Yet experts also make mistakes, and the public can remove a mistaken politician far more easily than a mistaken profession. Furthermore, people are more willing to accept a painful policy when they have had a voice in it. If contested choices are presented as pure science, citizens who dislike the choices may come to distrust science itself.

              The wisest arrangement is thus a division of labor. Legislators should decide what level of risk or inflation a society will tolerate, and experts should decide how to achieve it. Their advice ought to be published, so that officials who overrule it must explain why. Such a system makes full use of knowledge while leaving the final responsibility with those who must answer to the public.
