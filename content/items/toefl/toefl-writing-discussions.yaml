kind: test
format: topical
exam: toefl
section: writing
title: 'Academic Discussion: add a view'
description: Join two class discussions with posts that answer your classmates and add an idea of your own.
topic: Society
tier: basic
authoredOn: 2027-01-07
sections:
  - section: writing
    instructions: State your view, respond to a classmate, and add a reason or example that nobody has given yet.
    durationSeconds: 1200
    parts:
      - title: Academic Discussion
        questions:
          - type: essay
            taskType: academic_discussion
            prompt: Should volunteer work be required in high school? Write a post that gives your opinion and adds to the discussion.
            respSec: 600
            minWordCount: 100
            body:
              style: posts
              rows:
                - [Dr. Moreau, 'Some high schools require students to complete a number of hours of community service before they can graduate. Do you think that such a requirement is a good idea? Why or why not?']
                - [Nina, 'Yes. Most teenagers would never try volunteering on their own, and some of them will discover that they love it.']
                - [Kwame, 'I don''t think you can force people to be generous. Students will just count the hours, and those who already have jobs will have even less time to study.']
            sampleAnswer: |-
              I support the requirement, although for a different reason from Nina's. Teenagers spend almost all their time with people of their own age, and community service is one of the few things that bring them into contact with anyone else. When my school sent me to help at a nursing home, I went only because I had to. Nevertheless, I learned how to be patient and how to start a conversation with a stranger, and I use those skills every day.

              Kwame is right that generosity cannot be forced, but schools cannot force anyone to love mathematics either, and they still teach it. His point about working students is more serious. To be fair to them, schools should schedule the service during the school day instead of adding it to evenings and weekends.
          - type: essay
            taskType: academic_discussion
            prompt: Should governments fund research that has no practical use yet? Write a post that gives your opinion and adds to the discussion.
            respSec: 600
            minWordCount: 100
            body:
              style: posts
              rows:
                - [Dr. Banerjee, 'Governments have a limited amount to spend on science. Should they support only research that addresses urgent problems, or should they also pay for work that is driven purely by curiosity? Why?']
                - [Oliver, Urgent problems should come first. It is hard to tell taxpayers that we are studying distant galaxies while people are still dying of diseases that we might be able to cure.]
                - [Yuna, 'Curiosity is part of being human. Discoveries about the universe inspire children to become scientists, and that benefits every field.']
            sampleAnswer: |-
              I believe that governments should continue to fund research that is driven by curiosity, because nobody can predict which knowledge will turn out to be useful. X-rays, for example, were discovered by a physicist who was experimenting with electricity, not by a doctor who was looking for a way to see broken bones. If his work had been judged by Oliver's standard, medicine might have waited much longer for one of its most important tools.

              Moreover, private companies already have a strong reason to invest in practical research, since they can sell the results. They will rarely pay for a project that may take fifty years to produce anything. That is exactly the gap that public money should fill. The inspiration that Yuna describes is a welcome bonus, but the strongest argument is a practical one.
