kind: tutorial
interviewType: job
section: interview
title: Helping someone else succeed
description: Take fair credit for another person's progress.
topic: Work
tier: basic
releaseDay: 11
lesson:
  - heading: Leave them stronger
    text: Doing a colleague's work for them is kind, but teaching them to do it is more valuable. Say how you noticed the difficulty and what you did together. End with what they could do afterwards without you.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a time you helped a colleague improve.
            respSec: 90
            sampleAnswer: I noticed that a new cashier called a supervisor for every refund, and she seemed embarrassed about it. I offered to practice with her before we opened, and we wrote the steps on a small card. Within a week she was handling refunds on her own, and now she trains other people.
            rubricCriteria:
              - label: Describe their difficulty
                followUp: What were they finding hard?
                cues: [noticed, struggling, difficult, trouble, problem, behind, asked me, new colleague, new employee, new to, nervous, mistakes, did not know, could not, slow, confused, afraid, weak]
              - label: Say how you helped
                followUp: What did you do about it?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I used, I tried, I took, I found, taught, helped, coached, sat with, practiced, shared, guided, walked through, I gave, I ran, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I introduced, I reviewed, I trained, I discussed]
              - label: Show their progress
                followUp: What could they do afterwards?
                cues: [on her own, on his own, on their own, able to, confident, got better, much better, as a result, in the end, finally, eventually, result, outcome, on time, improved, increased, reduced, saved, agreed, succeeded, solved, we finished, afterwards, it worked, turned out, faster, promoted, by herself, by himself, no longer, independently, passed, fewer mistakes, fell, rose, delivered, won, achieved, success, was happy, pleased, approved, percent, went well, right decision]
