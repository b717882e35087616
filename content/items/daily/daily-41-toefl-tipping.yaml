kind: test
format: topical
exam: toefl
section: writing
title: 'Discussion: an end to tipping?'
description: Answer two classmates with an argument of your own.
topic: Business
tier: basic
releaseDay: 41
sections:
  - section: writing
    instructions: Write in full sentences. There is no spelling help, as in the real test.
    durationSeconds: 600
    parts:
      - questions:
          - type: essay
            taskType: academic_discussion
            prompt: Your professor is teaching a class on management. Write a post that answers the question. State and support your opinion, and add something of your own to the discussion.
            minWordCount: 100
            body:
              style: posts
              rows:
                - [Dr. Nakashima, 'Some restaurants have stopped accepting tips. Instead, they charge higher prices and pay their staff a higher fixed wage. Is this a good way to run a restaurant? Why or why not?']
                - [Yusuf, 'I think so. Servers have rent to pay like everyone else, and their income shouldn''t depend on the weather or on a customer''s mood.']
                - [Mei, 'I''m not convinced. Tips reward effort. If everyone earns the same, the best servers will leave for restaurants where they can make more.']
            sampleAnswer: |-
              I would replace tips with wages, because a good meal is produced by a whole team. When I worked as a dishwasher, a busy Saturday meant that the servers earned twice as much, while those of us in the kitchen simply worked twice as hard. That caused real resentment. The servers also competed for the best tables and were reluctant to help customers outside their own sections.

              Mei worries that talented employees would leave, but ending tips does not mean paying everyone equally. A manager can give raises to people who train new colleagues or stay calm in a crisis, which are contributions that diners never see. Most other businesses reward effort in exactly this way. Staff would gain the security that Yusuf describes, and customers would know the full price before they ordered.
