kind: test
format: topical
exam: toefl
section: speaking
title: 'Prepared answers: listen and sum up'
description: Listen to a conversation and two short talks, then report the main points in your own words.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: speaking
    instructions: These tasks are not in today's test, but they build the skill of organizing a longer answer. Listen, plan, then speak for a minute.
    durationSeconds: 660
    parts:
      - title: Prepared Speaking
        instructions: Listen to two students discussing a change on campus.
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: 'Did you hear that the university is closing the computer lab in the library?'}
            - {speaker: Man, text: 'They say that everybody has a laptop now, and that they need the space for group study.'}
            - {speaker: Woman, text: 'I heard, and I think it''s a mistake. Sure, I have a laptop, but it can''t run the design software that I need for my engineering classes.'}
            - {speaker: Woman, text: And buying that software myself would cost hundreds of dollars.}
            - {speaker: Man, text: But you have to admit that it's hard to find a place for group work.}
            - {speaker: Woman, text: 'In the library, maybe. But there are dozens of classrooms that sit empty every evening.'}
            - {speaker: Woman, text: 'If they just unlocked those, they''d have all the space they need, and it wouldn''t cost a thing.'}
        questions:
          - type: speaking
            taskType: prepared_speaking
            prompt: Describe the university's plan. Then state the woman's opinion and explain her reasons.
            prepSec: 30
            respSec: 60
            sampleAnswer: The university is planning to shut down the computer lab in the library, because it believes that students have their own laptops and that the room is needed for group study. The woman disagrees, and she responds to both of those points. First, she says that owning a laptop isn't enough. Hers can't run the design software for her engineering classes, and the software would be very expensive to buy, so she still depends on the lab. Second, she accepts that the library is short of space for groups, but she points out that lots of classrooms are empty in the evening. In her view, the university could simply open those rooms, which would solve the problem for free.
      - title: Prepared Speaking
        instructions: Listen to part of a talk in a biology class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'Plants can''t run away from the animals that eat them, so they''ve developed other defenses. Let''s look at two of the less obvious ones.'}
            - {speaker: Professor, text: 'The first is disguise. In the deserts of southern Africa, there are plants known as living stones.'}
            - {speaker: Professor, text: 'Their leaves are round and gray or brown, so they look just like the pebbles around them, and hungry animals walk right past.'}
            - {speaker: Professor, text: The second is to hire a bodyguard.}
            - {speaker: Professor, text: 'Certain acacia trees in Central America have hollow thorns, where ants make their nests, and the trees also supply the ants with a sweet liquid to drink.'}
            - {speaker: Professor, text: 'In return, when any animal starts to chew on a leaf, the ants rush out and sting it.'}
        questions:
          - type: speaking
            taskType: prepared_speaking
            prompt: Using the examples from the talk, explain two ways in which plants protect themselves.
            prepSec: 20
            respSec: 60
            sampleAnswer: The professor explains that since plants can't escape from animals, they need other ways to protect themselves, and he describes two of them. The first one is disguise, which means that the plant avoids being noticed. His example is a desert plant from southern Africa called the living stone. Its leaves have the same shape and color as the small rocks nearby, so animals don't realize that it's food. The second strategy is to get another species to do the fighting. Some acacia trees give ants shelter inside their thorns, along with something sweet to drink. In exchange, the ants attack any animal that tries to eat the leaves. So one plant hides, while the other basically pays for protection.
      - title: Prepared Speaking
        instructions: Listen to part of a talk in a psychology class.
        audio:
          voices: {Professor: female_1}
          lines:
            - {speaker: Professor, text: We often know today that we'll be tempted tomorrow.}
            - {speaker: Professor, text: 'A commitment device is an arrangement that you make in advance, so that giving in to the temptation becomes difficult or expensive.'}
            - {speaker: Professor, text: 'Here''s how I used one. A few years ago, I was trying to finish a book, and every morning I found some excuse not to write.'}
            - {speaker: Professor, text: So I gave my sister five hundred dollars.}
            - {speaker: Professor, text: 'I told her that I''d send her ten pages every Friday, and that any week I failed, she should give fifty dollars of it to the fan club of a baseball team that I can''t stand.'}
            - {speaker: Professor, text: 'Well, I missed exactly one Friday. It was so painful to get a thank-you letter from that club that I never missed another.'}
        questions:
          - type: speaking
            taskType: prepared_speaking
            prompt: Explain what a commitment device is, and how the professor's experience illustrates it.
            prepSec: 30
            respSec: 60
            sampleAnswer: A commitment device is something that you set up ahead of time to stop yourself from giving in to temptation later. It works by making the bad choice harder or more costly. The professor illustrates this with her own experience of writing a book. She kept putting off the work, so she handed five hundred dollars to her sister and promised to deliver ten pages a week. Whenever she missed the deadline, part of the money would go to the fans of a team that she really dislikes. That happened only once, and she felt so bad about it that she was on time from then on. In other words, by attaching a penalty to her excuses, she managed to change her behavior.
