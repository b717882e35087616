kind: test
format: topical
exam: toefl
section: speaking
title: 'Prepared answers: take a side'
description: Plan for 15 seconds, then defend an opinion for 45, as a step toward the unprepared interview.
topic: Education
tier: basic
authoredOn: 2027-01-07
sections:
  - section: speaking
    instructions: Today's test gives no preparation time. Here you have 15 seconds, so that you can practice choosing a side and two reasons.
    durationSeconds: 360
    parts:
      - title: Prepared Speaking
        instructions: State your opinion in your first sentence. Support it with reasons and an example.
        questions:
          - type: speaking
            taskType: prepared_speaking
            prompt: Some students prefer a course that is graded on one final exam. Others prefer many small assignments. Which do you prefer, and why?
            prepSec: 15
            respSec: 45
            sampleAnswer: I definitely prefer many small assignments. First, they tell me how I'm doing while there's still time to improve. In my chemistry class, for instance, a weekly quiz showed me that I had misunderstood a basic formula, and I was able to fix that in the second week. Second, I think it's fairer. Anyone can have a headache or a bad night's sleep, and one unlucky morning shouldn't cancel out four months of effort. It does mean that I always have a deadline coming, but I'd rather have a little pressure all the time.
          - type: speaking
            taskType: prepared_speaking
            prompt: Do you agree or disagree? Young people should work for a year before they start college. Give reasons for your answer.
            prepSec: 15
            respSec: 45
            sampleAnswer: I agree, for two reasons. The first is that most eighteen-year-olds have never been anywhere except school, so they choose a major without knowing what the job is like. My brother was sure that he wanted to be a lawyer until he spent a year in a law office, and now he's happily studying engineering. The second reason is motivation. Once you've earned money yourself, you understand how much each class is costing, and you're far less likely to skip it. Graduating one year later seems like a small price to pay.
          - type: speaking
            taskType: prepared_speaking
            prompt: Your university has received a large gift. Should it spend the money on scholarships, on new laboratories or on a sports center? Choose one and explain why.
            prepSec: 15
            respSec: 45
            sampleAnswer: I would spend it on scholarships. Laboratories and sports centers make life better for students who are already here, but a scholarship decides whether someone can come at all. One of the smartest people in my high school never applied to college, simply because her family couldn't afford it. Also, scholarships benefit the rest of us. Class discussions are much more interesting when people come from different backgrounds. And equipment is out of date in ten years, whereas an education lasts a lifetime, so I think it's the better investment.
          - type: speaking
            taskType: prepared_speaking
            prompt: Is it better to learn a new skill from a teacher or on your own with videos and books? Use details and examples to explain your opinion.
            prepSec: 15
            respSec: 45
            sampleAnswer: In my opinion, it's better to learn from a teacher. A video can show you what to do, but it can't see what you're doing wrong. I tried to teach myself to swim that way, and after two months I was still exhausted after a single lap. Then I took one lesson, and the coach immediately noticed that I was holding my breath. The other advantage is commitment. It's very easy to put off watching a video, but if someone is expecting me on Tuesday at six, I'll be there.
