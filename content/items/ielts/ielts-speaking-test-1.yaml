kind: test
format: sectional
exam: ielts
section: speaking
title: Full speaking test
description: A complete three-part interview about friends, shopping, a treasured possession and what we keep.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: speaking
    title: Speaking
    durationSeconds: 840
    instructions: There are three parts. Answer each question aloud, as you would to an examiner.
    parts:
      - title: Part 1
        instructions: Answer some questions about yourself and your everyday life. Give a reason or an example each time.
        questions:
          - type: speaking
            taskType: familiar_topic
            prompt: Let's talk about your free time. What do you like to do after work or classes?
            prepSec: 0
            respSec: 30
            sampleAnswer: Most evenings I go for a run along the river, which helps me to switch off. After that I'm fairly lazy, to be honest. I'll cook something simple and watch an episode of whatever series I'm hooked on. At the moment it's a Korean detective drama.
          - type: speaking
            taskType: familiar_topic
            prompt: Do you prefer to spend time with one friend or with a group?
            prepSec: 0
            respSec: 30
            sampleAnswer: With one friend, on the whole. Big groups can be fun, but the conversation never gets much beyond jokes and small talk, and I tend to fade into the background. When there are just two of you, you find out how the other person's really doing.
          - type: speaking
            taskType: familiar_topic
            prompt: Are you still in touch with friends from your childhood?
            prepSec: 0
            respSec: 30
            sampleAnswer: With a couple of them, yes. We've ended up in different cities, so we only meet once or twice a year, but we always pick up exactly where we left off. I've drifted apart from the rest, which I suppose is only natural.
          - type: speaking
            taskType: familiar_topic
            prompt: Now let's talk about shopping. Do you like going to street markets?
            prepSec: 0
            respSec: 30
            sampleAnswer: I love them, especially food markets. Everything's fresher than in the supermarket, and the stallholders will let you taste things and tell you how to cook them. I'm hopeless at bargaining, though. I generally just pay whatever they ask.
          - type: speaking
            taskType: familiar_topic
            prompt: Have you ever bought something online that disappointed you?
            prepSec: 0
            respSec: 30
            sampleAnswer: Oh, more than once. The worst was a rug that looked enormous in the photo and turned out to be about the size of a towel. It was my own fault for not reading the measurements, so now I check them very carefully.
          - type: speaking
            taskType: familiar_topic
            prompt: Let's move on to languages. When did you start learning English?
            prepSec: 0
            respSec: 30
            sampleAnswer: Officially when I was eight, at primary school, but for years it was just grammar exercises. I'd say I only really started at about fifteen, when I got into online games and suddenly needed to make myself understood by people from all over the world.
          - type: speaking
            taskType: familiar_topic
            prompt: What do you find hardest about learning a language?
            prepSec: 0
            respSec: 30
            sampleAnswer: For me it's keeping up when native speakers are chatting among themselves. They swallow half their words and use a lot of slang, and by the time I've worked out the joke, they've moved on to something else. Reading's much easier, because I can set the pace.
          - type: speaking
            taskType: familiar_topic
            prompt: Is there another language that you would like to learn?
            prepSec: 0
            respSec: 30
            sampleAnswer: Yes, Portuguese. I'm a big fan of Brazilian music, and I'd like to know what I've been singing along to all these years. I've tried a few lessons on my own, but I think I'd need a proper class to stick with it.
      - title: Part 2
        instructions: You have one minute to prepare. Then talk about the topic on the card for up to two minutes.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe an old object that your family has kept for a long time.
            body:
              style: notes
              lines:
                - 'You should say:'
                - what the object is
                - how your family got it
                - where it is kept or how it is used now
                - and explain why your family has kept it.
            prepSec: 60
            respSec: 120
            sampleAnswer: The object I've chosen is a sewing machine that originally belonged to my great-grandmother. It's one of those heavy black ones with gold lettering, built into its own wooden table, and you work it with your feet, so it doesn't need any electricity. It must be getting on for ninety years old. The story goes that she was widowed quite young, with three children and no income, and she sold her wedding jewellery to buy it. She set herself up as a dressmaker in her front room, and apparently she'd sit there until midnight, making school uniforms for half the town. That's how she managed to put all three children through school, including my grandmother, who went on to become a teacher. These days it stands in the hallway of my parents' flat. Most of the time, I'm afraid, it's just somewhere to drop our keys, but it's still in working order. My mother oils it once a year, and she occasionally uses it for thick things like curtains, which her modern machine can't cope with. As for why we've held on to it, it certainly isn't for the money, because they were made by the million. And it's a nightmare whenever we move house. I think it's more that it reminds us where we came from. Everything that my generation has, our education and our careers, can be traced back to that machine, so getting rid of it would feel terribly ungrateful.
          - type: speaking
            taskType: familiar_topic
            prompt: Would you like to have it in your own home one day?
            prepSec: 0
            respSec: 20
            sampleAnswer: I would, provided I've got the space. My sister has her eye on it too, though, and since she can actually sew, I have to admit she's got the stronger claim.
      - title: Part 3
        instructions: Discuss some wider questions. Explain and support your opinions.
        questions:
          - type: speaking
            taskType: discussion
            prompt: Let's discuss the things that people keep. Why do some people find it hard to throw anything away?
            prepSec: 0
            respSec: 60
            sampleAnswer: I think it's often because objects act as a kind of memory. If you throw out your child's first shoes, it feels as though you're throwing away that period of your life. Upbringing comes into it as well. People who grew up when things were scarce were taught that everything might come in handy one day, and that habit's very difficult to shake off. Younger people tend to be more ruthless, but that may simply be because they live in smaller homes and keep their memories on their phones instead.
          - type: speaking
            taskType: discussion
            prompt: Are products today made less well than they were in the past?
            prepSec: 0
            respSec: 60
            sampleAnswer: Some are, certainly. A lot of clothing and furniture is designed to be as cheap as possible, and it falls apart within a few years. But we have to be careful, because the only old things we see are the ones that survived. All the badly made ones were thrown out long ago. And some products, cars for instance, are far more reliable than they used to be. So I'd say that good quality is still available. The difference is that we now have the option of buying rubbish, and we often take it.
          - type: speaking
            taskType: discussion
            prompt: How can museums make the past interesting to young people?
            prepSec: 0
            respSec: 60
            sampleAnswer: Above all, by telling stories about individuals. A row of pots in a glass case means very little, but if you learn who made one of them, and you can see her thumbprint in the clay, it suddenly comes alive. Letting visitors handle things helps too, even if they're only copies. A lot of museums assume that the answer is to install more screens, but I'm not convinced. Teenagers have better screens at home. What a museum can offer, and the internet can't, is the thrill of being next to the real thing.
          - type: speaking
            taskType: discussion
            prompt: What do you think future generations will want to preserve from our time?
            prepSec: 0
            respSec: 60
            sampleAnswer: Probably not what we'd expect. We tend to look after grand things like monuments, whereas historians are often most excited by everyday items that nobody thought worth saving, like packaging or shopping lists. What worries me is that so much of our lives is digital. I'm still able to read letters that my grandfather wrote sixty years ago, but I can't open files that I saved on my first computer. So, ironically, although we document more than any previous generation, we may end up leaving surprisingly little behind.
