kind: test
format: topical
exam: toefl
section: speaking
title: 'Interview: phones and habits'
description: Move from personal answers to opinions in an interview about everyday technology.
topic: Technology
tier: basic
authoredOn: 2027-01-07
sections:
  - section: speaking
    instructions: There is no preparation time. Speak as soon as the recording starts.
    durationSeconds: 420
    parts:
      - title: Listen and Repeat
        instructions: You are training to work at a phone repair shop. Repeat each sentence exactly.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: Most repairs take less than an hour.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: Please back up your photos before you leave the phone with us.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: If we discover any other problems, we will call you before doing the work.
      - title: Take an Interview
        instructions: A researcher is studying how people use technology. Try to keep speaking for the whole 45 seconds.
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: First, apart from calls and messages, what do you use your phone for most?
            respSec: 45
            sampleAnswer: Probably maps. I moved to a new city last year, and I have a terrible sense of direction, so I check the map several times a day. It doesn't just show me the way. It also tells me when the next bus is coming, which means I can wait indoors when it's raining. I've gotten into the habit of marking every restaurant that people recommend, too. The funny thing is that I still haven't learned the street names, because I've never had to. Without my phone, I'd be completely lost.
          - type: speaking
            taskType: take_an_interview
            prompt: Describe a time when you had to manage without your phone or the internet. How did it go?
            respSec: 45
            sampleAnswer: Two summers ago, I dropped my phone in a lake on the first day of a camping trip. For the first day or so, I kept reaching into my empty pocket, and I was worried that I was missing something important. But after that, I started to enjoy it. I slept better, and I had longer conversations with my brother than we'd had in years. When I finally got home and checked my messages, there was nothing urgent at all. That was a bit disappointing, but it was also a useful lesson.
          - type: speaking
            taskType: take_an_interview
            prompt: Many schools now make students hand in their cell phones for the whole day. Do you support that rule? Why or why not?
            respSec: 45
            sampleAnswer: Yes, I support it, especially for younger students. These apps are designed to grab our attention, and even adults struggle to ignore them, so it isn't fair to expect a child to do it in the middle of a math lesson. I also think the breaks matter as much as the classes. At my sister's school, lunchtime used to be almost silent, and now the kids actually talk and play cards. Some parents worry about emergencies, which I understand, but they can always call the school office.
          - type: speaking
            taskType: take_an_interview
            prompt: One last question. Should companies be required to make devices that are easy to repair, even if that raises the price?
            respSec: 45
            sampleAnswer: I think they should. At the moment, people often throw away a perfectly good phone just because the battery is worn out and it's glued inside. That creates a huge amount of waste, and the metals in those devices are difficult to replace. It's true that the price might go up a little. But if a phone lasts six years instead of three, you still save money in the long run. It would also create work for small repair shops, so more of that money would stay in the local community.
