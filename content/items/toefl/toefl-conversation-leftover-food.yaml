kind: audio
format: conversation
exam: toefl
section: listening
title: Rescuing leftover food
description: A student asks the dining director to donate unsold meals and learns where the waste really is.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Student: male_1, Director: female_1}
  lines:
    - {speaker: Student, text: 'Thanks for seeing me, Ms. Romero. I''m with the student volunteer club.'}
    - {speaker: Student, text: We'd like to take the leftovers from the dining hall to the community kitchen on Grove Street.}
    - {speaker: Student, text: 'I work in the dish room, so I see how much gets thrown away, and it''s pretty upsetting.'}
    - {speaker: Director, text: It upsets me too. I'm the one who pays for it.}
    - {speaker: Director, text: 'But let me ask you something. The food that you see in the dish room, where is it coming from?'}
    - {speaker: Student, text: 'Well, from people''s plates.'}
    - {speaker: Director, text: And that's about three quarters of our waste. I can't donate any of it.}
    - {speaker: Director, text: 'I can''t even donate what''s been sitting out on the salad bar, once customers have been serving themselves.'}
    - {speaker: Director, text: The only food that I can give away is food that never left the kitchen.}
    - {speaker: Student, text: Oh. I didn't realize that.}
    - {speaker: Student, text: 'Is there much of it?'}
    - {speaker: Director, text: 'On a normal day, maybe thirty portions. We''re fairly good at estimating.'}
    - {speaker: Director, text: 'Fridays are another story, because we never know how many students will go home for the weekend. Then it can be over a hundred.'}
    - {speaker: Student, text: 'That''s still a lot of dinners. So why hasn''t anyone done this before?'}
    - {speaker: Student, text: 'Is it a legal problem?'}
    - {speaker: Director, text: 'People always assume so, but the law protects donors who act in good faith. Actually, we did try it, four years ago.'}
    - {speaker: Director, text: 'A group of students came in, just as enthusiastic as you are. It went beautifully until midterm exams.'}
    - {speaker: Director, text: 'Then my cooks would pack everything up, and nobody would show up to collect it.'}
    - {speaker: Student, text: I can see why you'd be reluctant to try again.}
    - {speaker: Director, text: I'm willing. I just need it to be reliable.}
    - {speaker: Director, text: I'd rather have one night a week that I can count on than seven that I can't.}
    - {speaker: Student, text: 'Then let''s start with Fridays. We have twenty members, so we could have two people on duty and a third as a backup.'}
    - {speaker: Student, text: Nobody would have to come more than about once a month.}
    - {speaker: Director, text: 'That sounds more realistic. Now, the food has to stay cold the entire way.'}
    - {speaker: Director, text: 'We''ll chill it here, and you''ll need to write down the temperature when it leaves and again when it arrives. Do you have insulated containers?'}
    - {speaker: Student, text: 'No, but the student government gives small grants for equipment. And I have a car.'}
    - {speaker: Director, text: 'I can lend you a couple until then. Also, everyone who handles the food has to take a safety course.'}
    - {speaker: Director, text: 'It''s online, and it takes about two hours.'}
    - {speaker: Student, text: I took that when I was hired. I'll send the others the link.}
    - {speaker: Student, text: 'But it bothers me that we''d only be dealing with a small part of the problem. Isn''t there anything we can do about the plates?'}
    - {speaker: Director, text: I was hoping you'd ask. I've wanted for years to get rid of the trays.}
    - {speaker: Director, text: 'When people have a tray, they fill it. When they have to carry a plate, they take what they want and come back if they''re still hungry.'}
    - {speaker: Director, text: 'But the last time I suggested it, students complained that I was only trying to cut costs.'}
    - {speaker: Student, text: 'It might sound different coming from other students. What if we collected one day''s waste, weighed it, and put the number up by the entrance?'}
    - {speaker: Director, text: Now that would be worth more than any memo from me. But one thing at a time.}
    - {speaker: Director, text: 'Have you asked the community kitchen whether they can take a delivery on Friday nights? They''d need room in their refrigerator.'}
    - {speaker: Student, text: I sort of assumed that they'd be happy to have it.}
    - {speaker: Director, text: I'd find that out before you do anything else.}
words: [leftovers-noun, portion-noun, reluctant-adjective, reliable-adjective, show-up-phrase]
