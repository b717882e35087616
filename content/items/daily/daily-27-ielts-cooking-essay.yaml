kind: test
format: topical
exam: ielts
section: writing
title: 'Task 2: cooking at school'
description: Write a full essay that discusses two views and gives your own.
topic: Education
tier: basic
releaseDay: 27
sections:
  - section: writing
    instructions: Write in full sentences. There is no spelling help, as in the real test.
    durationSeconds: 2400
    parts:
      - questions:
          - type: essay
            taskType: essay
            prompt: Some people think that every child should be taught to cook at school. Others believe that this is the job of the family and that schools should concentrate on academic subjects. Discuss both views and give your own opinion.
            minWordCount: 250
            sampleAnswer: |-
              Many young adults leave home able to solve an equation but unable to prepare a simple meal. While some people regard this as a matter for parents, I believe that schools should provide a short, compulsory course in cooking.

              Those who would leave the subject to families have reasonable concerns. The timetable is already crowded, and an hour spent making soup is an hour taken from mathematics or languages, which few parents could teach themselves. Kitchens are also expensive to build and supervise. Furthermore, food is closely tied to culture and religion, so a recipe learned from a grandparent may mean far more than one chosen by an education ministry.

              Supporters of cookery lessons reply that this argument assumes an ideal household. In reality, many parents work in the evenings or never learned to cook, and their children grow up relying on takeaways and packaged meals. Since a poor diet contributes to illnesses that the whole of society pays to treat, there is a public interest in breaking this cycle. School is the only institution that reaches every child, whatever the situation at home.

              In my view, the second argument is stronger, particularly as the conflict with academic study is exaggerated. Pupils who adjust a recipe for six people are practising ratios, and those who watch bread rise are observing biology. Nor does the subject need to be taught every year. A single term would be enough to master a handful of cheap, nutritious dishes, and neighbouring schools could share facilities to limit the cost.

              In conclusion, although families remain the best place to pass on traditions, not all of them can pass on basic skills. A modest amount of school time would ensure that nobody enters adult life unable to feed themselves properly.
