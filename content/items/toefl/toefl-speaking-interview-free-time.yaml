kind: test
format: topical
exam: toefl
section: speaking
title: 'Interview: your free time'
description: Warm up by repeating three sentences, then answer four interview questions with no time to prepare.
topic: Daily life
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: speaking
    instructions: There is no preparation time. Speak as soon as the recording starts.
    durationSeconds: 420
    parts:
      - title: Listen and Repeat
        instructions: You are learning to welcome new members to a community center. Repeat each sentence exactly.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: Your first two classes are completely free.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: The photography club meets upstairs on Thursday evenings.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: If the class you want has no more spaces, we can add your name to the waiting list.
      - title: Take an Interview
        instructions: A researcher is studying how people spend their free time. Answer each question directly, then add a reason and an example.
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: To start, what do you most enjoy doing when you have a free afternoon, and why?
            respSec: 45
            sampleAnswer: When I have a free afternoon, I usually bake bread. I spend most of my week staring at a screen, so it feels wonderful to do something with my hands. I also like the fact that you can't rush it. The dough takes a couple of hours to rise, and that forces me to slow down, too. And unlike my homework, it gives me something I can share. Last Sunday I made two loaves, and my roommates finished one of them before it had even cooled down.
          - type: speaking
            taskType: take_an_interview
            prompt: Tell me about an activity that you used to enjoy but have given up. Why did you stop?
            respSec: 45
            sampleAnswer: I used to play volleyball three times a week, all through high school. I stopped when I moved away for college, and at first I told myself that I was just too busy. Looking back, though, I think the real reason was that I missed my old team. We'd been playing together since we were twelve, and joining a group of strangers didn't feel the same. I do regret it a little, because I had much more energy back then. In fact, I've been thinking about trying again this spring.
          - type: speaking
            taskType: take_an_interview
            prompt: Some people try to turn their hobby into a career. Do you think that is a good idea? Why or why not?
            respSec: 45
            sampleAnswer: For most people, I don't think it is. A big part of what makes a hobby relaxing is that you can do it whenever you want, and it doesn't matter if you do it badly. As soon as you have customers, you lose that freedom. A friend of mine loved taking pictures, so she became a wedding photographer. Now she spends most of her time answering emails, and she never touches her camera on vacation. So I would suggest trying it part time first, to see whether the enjoyment survives.
          - type: speaking
            taskType: take_an_interview
            prompt: Finally, do you think people in the future will have more free time than we do, or less? Explain your view.
            respSec: 45
            sampleAnswer: I'd like to say more, but I suspect that it will feel like less. Technology keeps making individual tasks faster, and yet we always seem to raise our expectations to match. Email is a good example. It's much quicker than writing a letter, but now my father gets a hundred messages a day, and he answers them at the dinner table. I think the same thing will happen with newer tools. So unless companies or governments actually decide to shorten the work week, I doubt that machines alone will do it for us.
