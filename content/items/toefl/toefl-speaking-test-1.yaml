kind: test
format: sectional
exam: toefl
section: speaking
title: Full speaking test
description: Seven sentences to repeat and a four-question interview, timed as on test day.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: speaking
    instructions: There is no preparation time. Speak as soon as the recording starts.
    durationSeconds: 480
    parts:
      - title: Listen and Repeat
        instructions: You are training to work at the front desk of a hotel. Repeat each of your manager's sentences exactly.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: Your room is up on the eleventh floor.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: Breakfast is served until ten thirty.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: You will need your key card to operate the elevator.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: The fitness center is located across from the pool.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: We would be happy to store your bags after you check out.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: If you need a taxi to the airport, please let us know the evening before.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: Guests who have brought a car are welcome to leave it in the garage across the street.
      - title: Take an Interview
        instructions: You have agreed to take part in a research study about how people follow the news. Answer the interviewer's four questions.
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: Thanks for taking part. First, how do you usually find out what is happening in the world?
            respSec: 45
            sampleAnswer: Mostly by listening. There's a fifteen-minute news podcast that I put on every morning while I'm making breakfast. I like it because it covers only three or four stories, and it explains the background instead of just giving headlines. I used to get my news from social media, but I would open my phone to check one thing and still be scrolling an hour later. A podcast actually ends, so I feel informed without feeling overwhelmed. If something really interests me, I look up a longer article on the weekend.
          - type: speaking
            taskType: take_an_interview
            prompt: Can you describe a piece of news that you discussed with friends or family? Why did it interest you?
            respSec: 45
            sampleAnswer: A few months ago, our city announced that it was going to ban cars from the main shopping street, and my family argued about it all through dinner. It interested me because it affected us in completely different ways. I ride a bike, so I was delighted. But my uncle owns a furniture store on that street, and he was worried about how customers would pick up their orders. I hadn't thought about that at all. It made me realize that even a small local story usually has more than one side.
          - type: speaking
            taskType: take_an_interview
            prompt: Some people avoid the news because it makes them anxious. Do you think that is a reasonable choice? Why or why not?
            respSec: 45
            sampleAnswer: I think it's reasonable up to a point. Nobody needs to hear about every disaster the minute it happens, and if the news is keeping you awake at night, taking a break is just common sense. But avoiding it completely seems like a mistake to me. Decisions about things like rent, taxes and schools get made whether we're paying attention or not, and we can't vote sensibly if we know nothing about them. So my advice would be to cut down rather than quit, maybe by checking a summary once a week.
          - type: speaking
            taskType: take_an_interview
            prompt: Finally, should schools teach children how to judge whether information is reliable, or is that a job for parents? Explain your view.
            respSec: 45
            sampleAnswer: I'd say that it's mainly a job for schools. Of course parents should help, but many of them grew up before social media, and honestly, they're often the ones forwarding false stories. If we leave it to families, some children will get excellent guidance and others will get none. Schools can reach everybody, and it doesn't even have to be a separate subject. My history teacher, for example, used to give us two reports of the same event and ask who wrote each one and why. I still ask those questions today.
