kind: tutorial
interviewType: phd
section: interview
title: Something you taught yourself
description: Give evidence that you can learn without a syllabus.
topic: Education
tier: basic
releaseDay: 25
lesson:
  - heading: How did you check yourself?
    text: In a doctorate, much of what you need is never taught. Pick a skill that a project forced you to learn. Say how you went about it and, above all, how you knew that you had it right when there was no teacher to grade you.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell us about something difficult that you taught yourself.
            respSec: 90
            sampleAnswer: I needed to read eighteenth-century German handwriting, and no course was available. I worked through a manual and practiced on one letter every morning. To check myself, I chose letters that had already been published and compared my version with the printed one. After three months, I was missing only a few words a page.
            rubricCriteria:
              - label: Describe how you learned
                followUp: How did you go about it?
                cues: [book, manual, tutorial, videos, practiced, documentation, online, exercises, read, YouTube, course, forums, textbook, small projects, trial and error, every day, examples, app]
              - label: Say how you checked
                followUp: How did you know you had it right?
                cues: [check, compared, tested, reproduced, feedback, verified, asked, applied, exam, quiz, certificate, solutions, reviewed, same results, showed it, expert, competition, native speaker]
