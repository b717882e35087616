kind: test
format: topical
exam: toefl
section: writing
title: 'Discussion: record every lecture?'
description: Add a point of your own to a class discussion in ten minutes.
topic: Education
tier: basic
releaseDay: 27
sections:
  - section: writing
    instructions: Write in full sentences. There is no spelling help, as in the real test.
    durationSeconds: 600
    parts:
      - questions:
          - type: essay
            taskType: academic_discussion
            prompt: Your professor is teaching a class on education. Write a post that answers the question. State and support your opinion, and add something of your own to the discussion.
            minWordCount: 100
            body:
              style: posts
              rows:
                - [Dr. Haddad, 'Many universities now record lectures and post them online. Some instructors say that this empties their classrooms. Should every lecture be recorded? Why or why not?']
                - [Ingrid, 'Yes. Students get sick or have to work, and they shouldn''t lose a whole class because of it. Recordings make education fairer.']
                - [Mateo, 'I disagree. When I know there''s a video, I tell myself I''ll watch it later, and then I have twenty hours to get through before the exam.']
            sampleAnswer: |-
              I think lectures should be recorded, for a reason that nobody has mentioned yet: recordings help the students who do attend. I study in my second language, and I used to be so busy copying down sentences that I had no time to think about them. Now I simply note the moment when I got lost and replay those two minutes at home.

              Mateo is right that videos invite procrastination, but that problem could be solved by keeping each one online for only ten days. Students who were ill, as Ingrid describes, could still catch up, while nobody could save the entire course for the final week. The only exception I would make is for class discussions, because people are less willing to try out an uncertain idea when a camera is running.
