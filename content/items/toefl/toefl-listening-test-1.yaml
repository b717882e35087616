kind: test
format: sectional
exam: toefl
section: listening
title: Full listening test 1
description: All 47 listening questions in two timed modules, as on test day.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    title: Listening, module 1
    instructions: You will hear each recording once. You cannot return to a question.
    durationSeconds: 1050
    parts:
      - title: Listen and Choose a Response
        questions:
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'How much did you pay for that desk?'}
            options:
              - I get paid on Fridays.
              - About four feet across.
              - With my debit card.
              - Nothing. My neighbor gave it to me.
            solutions:
              - answerKey: [3]
                explanation: “How much did you pay” asks for a price, and “nothing” is one. A debit card answers “how”.
                evidence: How much did you pay for that desk?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Is this seat taken?'}
            options:
              - Yes, I took it last year.
              - No, go right ahead.
              - I don't know who took it.
              - It won't take very long.
            solutions:
              - answerKey: [1]
                explanation: He is asking whether he may sit down. “Taken” here means being used by someone.
                evidence: Is this seat taken?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: I'm not sure which bus goes to the stadium.}
            options:
              - Follow me. I'm headed there too.
              - The game went really well.
              - It holds ten thousand people.
              - Yes, I'm quite sure it does.
            solutions:
              - answerKey: [0]
                explanation: Her statement is an indirect request for directions, and the reply offers help.
                evidence: I'm not sure which bus goes to the stadium.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Why was the chemistry lecture canceled?'}
            options:
              - Because I enjoy experiments.
              - In the large hall on the first floor.
              - The professor's at a conference.
              - You can cancel it online.
            solutions:
              - answerKey: [2]
                explanation: The reply gives the reason without the word “because”. The reply that has “because” explains something else.
                evidence: Why was the chemistry lecture canceled?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Can I get you anything from the vending machine?'}
            options:
              - The laundry is almost done.
              - Some pretzels would be great.
              - No, you can't get there from here.
              - I got it from my brother.
            solutions:
              - answerKey: [1]
                explanation: She is offering to bring something, so the reply names a snack.
                evidence: Can I get you anything from the vending machine?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'You''ve been to the new art museum, right?'}
            options:
              - I knew you would like it.
              - Yes, I've been feeling fine.
              - Not yet, but I've been meaning to.
              - No, I believe it's on the left.
            solutions:
              - answerKey: [2]
                explanation: “Right?” asks for confirmation, not direction. “I've been meaning to” means “I intend to go”.
                evidence: You've been to the new art museum, right?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: My laptop keeps shutting itself off.}
            options:
              - It might be overheating.
              - You can keep it until Monday.
              - I'm taking the day off, too.
              - They shut the gates at five.
            solutions:
              - answerKey: [0]
                explanation: She describes a problem, and the reply suggests a cause. “Keeps” here means “does it repeatedly”.
                evidence: My laptop keeps shutting itself off.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'What time should we leave for the airport?'}
            options:
              - We had a wonderful time.
              - From the international terminal.
              - Just leave it by the door.
              - Six, to be on the safe side.
            solutions:
              - answerKey: [3]
                explanation: 'The reply gives a time and a reason: “to be on the safe side” means to avoid any risk of being late.'
                evidence: What time should we leave for the airport?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: Thanks for filling in for me yesterday.}
            options:
              - You'd do the same for me.
              - Please use a black pen.
              - I'm feeling better today.
              - I'm completely full, thanks.
            solutions:
              - answerKey: [0]
                explanation: To “fill in for” someone is to do their job while they are away. The reply is a friendly way to accept thanks.
                evidence: Thanks for filling in for me yesterday.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Wouldn''t it be cheaper to rent the textbook?'}
            options:
              - The rent is due on the first.
              - No, I didn't get your text.
              - Probably, but I want to keep it.
              - It's in the second chapter.
            solutions:
              - answerKey: [2]
                explanation: He is making a suggestion, and the reply gives a reason for not following it.
                evidence: Wouldn't it be cheaper to rent the textbook?
      - title: Conversation
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: 'Are you still selling your bicycle? My brother''s looking for one.'}
            - {speaker: Woman, text: 'I am. I''ve had the ad up for three weeks, and not one person has called.'}
            - {speaker: Man, text: That's odd. It's a good price.}
            - {speaker: Man, text: 'Can I see the ad? Well, here''s your problem.'}
            - {speaker: Man, text: 'Is that a bicycle or a shadow?'}
            - {speaker: Woman, text: I took the picture in the basement. It was raining that day.}
            - {speaker: Man, text: 'It isn''t raining now. Bring it outside, and I''ll take a few with my camera.'}
            - {speaker: Man, text: 'I''ll send them to my brother, and if he isn''t interested, you can still use them.'}
            - {speaker: Woman, text: Give me five minutes to wipe off the dust.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: According to the man, why has nobody answered the ad?
            respSec: 20
            options:
              - The price is too high.
              - The bicycle looks dirty.
              - The phone number is missing.
              - The photograph is too dark.
            solutions:
              - answerKey: [3]
                explanation: His joke about a shadow means that the bicycle can hardly be seen. He thinks the price is good.
                evidence: Is that a bicycle or a shadow?
          - type: mcq
            taskType: conversation
            prompt: What will the woman do next?
            respSec: 20
            options: [Call the man's brother, Look for her camera, Clean the bicycle, Rewrite the ad]
            solutions:
              - answerKey: [2]
                explanation: She wants to remove the dust before he takes new pictures.
                evidence: Give me five minutes to wipe off the dust.
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: 'Good morning, Lakeside Dental.'}
            - {speaker: Man, text: 'Hi, this is Victor Chen. I have a cleaning at three tomorrow, but my manager just scheduled a meeting for the same time.'}
            - {speaker: Woman, text: Let's see. The next afternoon opening is in five weeks.}
            - {speaker: Man, text: 'Five weeks! My insurance runs out at the end of this month, when I change jobs.'}
            - {speaker: Woman, text: 'Well, someone just canceled for seven tomorrow morning. I know that isn''t everybody''s favorite hour.'}
            - {speaker: Man, text: I'm not usually even awake then. But beggars can't be choosers.}
            - {speaker: Woman, text: 'I''ll put you down. The main entrance will still be locked, so use the side door.'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why is the man unwilling to wait five weeks?
            respSec: 20
            options:
              - His insurance will have ended.
              - His afternoons will be busier then.
              - He has a very painful tooth.
              - He is moving to a different city.
            solutions:
              - answerKey: [0]
                explanation: His coverage stops at the end of the month. The visit is only a cleaning, and no pain is mentioned.
                evidence: My insurance runs out at the end of this month
          - type: mcq
            taskType: conversation
            prompt: What does the man mean when he says, “beggars can't be choosers”?
            respSec: 20
            options:
              - He will ask his manager to move a meeting.
              - He will accept an inconvenient time.
              - He does not mind which dentist he sees.
              - He cannot afford to pay for the visit.
            solutions:
              - answerKey: [1]
                explanation: The saying means that someone with no alternatives must take what is offered, here seven in the morning.
                evidence: But beggars can't be choosers.
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: I'm thinking of dropping my statistics class. I got a sixty-two on the first test.}
            - {speaker: Man, text: 'What was the class average?'}
            - {speaker: Woman, text: 'Fifty-eight, I think.'}
            - {speaker: Man, text: Then you're ahead of most of the room. I had Professor Walsh last year.}
            - {speaker: Man, text: 'Her first test is always brutal, and she doesn''t count your lowest score.'}
            - {speaker: Woman, text: 'She doesn''t? Where does it say that?'}
            - {speaker: Man, text: 'On page two of the syllabus, which I can see you''ve studied closely.'}
            - {speaker: Woman, text: 'Very funny. I still don''t really understand probability, though.'}
            - {speaker: Man, text: Her assistant runs a help session on Monday evenings. That's what got me through.}
            - {speaker: Woman, text: All right. I'll give it until the next test.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What does the man imply about the woman?
            respSec: 20
            options:
              - She spends too much of her time studying.
              - She should have taken the class last year.
              - She misheard the class average.
              - She has not read the syllabus carefully.
            solutions:
              - answerKey: [3]
                explanation: '“Which I can see you''ve studied closely” is ironic: she did not know a rule that is printed there.'
                evidence: On page two of the syllabus, which I can see you've studied closely.
          - type: mcq
            taskType: conversation
            prompt: What does the woman decide to do?
            respSec: 20
            options:
              - Ask to take the test again
              - Stay in the class for now
              - Study with the man on Mondays
              - Switch to another professor
            solutions:
              - answerKey: [1]
                explanation: “I'll give it until the next test” means that she will wait before deciding. The Monday session is run by an assistant.
                evidence: I'll give it until the next test.
      - title: Announcement
        audio:
          voices: {Announcer: female_1}
          lines:
            - {speaker: Announcer, text: 'Attention, passengers on the campus shuttle. Because of Saturday''s marathon, College Avenue will be closed from seven in the morning until one.'}
            - {speaker: Announcer, text: 'During those hours, we won''t be stopping at the library or the medical center.'}
            - {speaker: Announcer, text: 'The nearest stop for both will be on Pine Street, about a five-minute walk away.'}
            - {speaker: Announcer, text: 'If you''re unable to walk that distance, call the transportation office by Friday, and we''ll arrange a ride in an electric cart.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: Why will the shuttle's route change?
            respSec: 20
            options:
              - A driver is not available.
              - A street is being repaved.
              - A race is being held.
              - A new stop is being built.
            solutions:
              - answerKey: [2]
                explanation: College Avenue closes for the marathon on Saturday morning.
                evidence: Because of Saturday's marathon, College Avenue will be closed
          - type: mcq
            taskType: announcement
            prompt: Who is asked to call the transportation office?
            respSec: 20
            options:
              - People who park on Pine Street
              - People who have difficulty walking
              - People who want to watch the marathon
              - People who travel after one o'clock
            solutions:
              - answerKey: [1]
                explanation: The electric cart is for passengers who cannot walk from the Pine Street stop.
                evidence: If you're unable to walk that distance, call the transportation office by Friday
      - title: Announcement
        audio:
          voices: {Announcer: male_1}
          lines:
            - {speaker: Announcer, text: This is a message from the campus technology office. Many students have received an email claiming that their account is about to be deleted.}
            - {speaker: Announcer, text: 'It looks official, but it didn''t come from us. We will never ask for your password by email.'}
            - {speaker: Announcer, text: 'If you only opened the message, there''s nothing to worry about.'}
            - {speaker: Announcer, text: 'But if you clicked on the link and entered your details, please change your password right away, and then let us know.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What is the main purpose of the announcement?
            respSec: 20
            options:
              - To apologize for deleting accounts
              - To introduce a new email system
              - To explain new rules for passwords
              - To warn about a false message
            solutions:
              - answerKey: [3]
                explanation: The email looks official but was not sent by the office. No accounts are really being deleted.
                evidence: It looks official, but it didn't come from us.
          - type: mcq
            taskType: announcement
            prompt: What should students do if they opened the email but did nothing more?
            respSec: 20
            options: [Take no special action, Visit the technology office, Reply to the sender, Change their password]
            solutions:
              - answerKey: [0]
                explanation: Only those who entered their details need a new password.
                evidence: If you only opened the message, there's nothing to worry about.
      - title: Academic Talk
        instructions: Listen to a talk in a biology class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'Next time you see a black and yellow insect on a flower, look closely before you run. It may be a hoverfly, which has no sting at all.'}
            - {speaker: Professor, text: It simply resembles a wasp.}
            - {speaker: Professor, text: 'A bird that''s been stung once tends to avoid anything with that pattern, so the fly gets protection without the cost of making venom.'}
            - {speaker: Professor, text: 'When a harmless species copies a dangerous one like this, we call the harmless one the mimic, and the dangerous one the model.'}
            - {speaker: Professor, text: But the trick has a built-in limit. It works best when there are far fewer mimics than models.}
            - {speaker: Professor, text: 'Think about it from the bird''s point of view. If nine out of ten striped insects sting, stripes are a reliable warning.'}
            - {speaker: Professor, text: 'If nine out of ten are a tasty meal, young birds learn that stripes are worth a try.'}
            - {speaker: Professor, text: 'And that''s bad for the wasps, too, since they get attacked more often.'}
            - {speaker: Professor, text: 'Now, here''s a puzzle. Many hoverflies are rather poor copies.'}
            - {speaker: Professor, text: 'Why hasn''t evolution improved them? One clue is that the larger species tend to be the most convincing.'}
            - {speaker: Professor, text: 'A big fly is a valuable meal, so a bird will take the time to inspect it.'}
            - {speaker: Professor, text: 'A tiny one is hardly worth any risk, so even a rough resemblance is enough. In nature, a disguise doesn''t need to be perfect.'}
            - {speaker: Professor, text: It only needs to be good enough.}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the talk mainly about?
            respSec: 30
            options:
              - How a protective resemblance works and what limits it
              - Why wasps developed such a painful sting
              - How birds teach their young which insects to eat
              - Why certain insects are drawn to flowers
            solutions:
              - answerKey: [0]
                explanation: The professor explains mimicry, then when it fails and how exact it needs to be.
                evidence: When a harmless species copies a dangerous one like this
          - type: mcq
            taskType: academic_talk
            prompt: What happens when mimics become very common?
            respSec: 30
            options:
              - The mimics run short of food.
              - The models develop a stronger venom.
              - Predators begin to ignore the warning.
              - Birds move away to other areas.
            solutions:
              - answerKey: [2]
                explanation: If most striped insects are harmless, birds learn that attacking them pays.
                evidence: young birds learn that stripes are worth a try
          - type: mcq
            taskType: academic_talk
            prompt: What can be inferred about wasps?
            respSec: 30
            options:
              - They often hunt and eat hoverflies.
              - They cannot tell mimics from other wasps.
              - They are rarer than most of their mimics.
              - They can be harmed by being copied.
            solutions:
              - answerKey: [3]
                explanation: When mimics weaken the warning, wasps are attacked more often too.
                evidence: that's bad for the wasps, too, since they get attacked more often
          - type: mcq
            taskType: academic_talk
            prompt: Why can small hoverflies survive with a poor disguise?
            respSec: 30
            options:
              - They can hide inside the flowers.
              - They offer birds too little reward.
              - They have an unpleasant taste of their own.
              - They fly too quickly to be caught.
            solutions:
              - answerKey: [1]
                explanation: A tiny meal is not worth even a small risk of being stung.
                evidence: A tiny one is hardly worth any risk
      - title: Academic Talk
        instructions: Listen to a talk in a music history class.
        audio:
          voices: {Professor: female_1}
          lines:
            - {speaker: Professor, text: 'Today we think of music mainly as entertainment, but for much of history, it was also a tool.'}
            - {speaker: Professor, text: 'A good example is the sea shanty, which flourished on merchant sailing ships in the nineteenth century.'}
            - {speaker: Professor, text: 'Owners kept crews small to save money, and raising a heavy sail took every bit of strength those few sailors had.'}
            - {speaker: Professor, text: 'If they pulled at slightly different moments, the effort was wasted. So one man sang a line, the crew sang back, and on a particular word, everybody pulled.'}
            - {speaker: Professor, text: 'The form of the song depended on the job. A few short, hard pulls called for a brief song with a sharp accent.'}
            - {speaker: Professor, text: 'Raising the anchor could mean walking in a circle, pushing a bar, for an hour or more, so those songs had a steady beat and long choruses.'}
            - {speaker: Professor, text: 'And since nobody knew exactly how long a task would last, the leader had to invent verses on the spot.'}
            - {speaker: Professor, text: 'He was valued for a quick wit and a loud voice, much more than for a beautiful one.'}
            - {speaker: Professor, text: 'Tellingly, sailors rarely sang shanties in their free time. They had other songs for that.'}
            - {speaker: Professor, text: 'So when steam engines took over the heavy work, shanties quickly disappeared from ships.'}
            - {speaker: Professor, text: 'Most of the versions we know were written down from retired sailors, by collectors who often cleaned up the words.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What was the main function of sea shanties?
            respSec: 30
            options:
              - To coordinate physical effort
              - To record the events of a voyage
              - To entertain paying passengers
              - To send signals to other ships
            solutions:
              - answerKey: [0]
                explanation: The song told everyone exactly when to pull.
                evidence: on a particular word, everybody pulled
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor describe raising the anchor?
            respSec: 30
            options:
              - To show how steam engines were first used
              - To explain why crews were kept small
              - To identify the most dangerous job on board
              - To show how a task shaped its songs
            solutions:
              - answerKey: [3]
                explanation: It illustrates her point that long, steady work needed a different kind of song from short pulls.
                evidence: The form of the song depended on the job.
          - type: mcq
            taskType: academic_talk
            prompt: Which ability was most valued in a song leader?
            respSec: 30
            options:
              - Playing several instruments
              - Making up words quickly
              - Singing with a beautiful tone
              - Pulling harder than the others
            solutions:
              - answerKey: [1]
                explanation: He had to invent verses until the job was done. A beautiful voice mattered much less.
                evidence: the leader had to invent verses on the spot
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor imply about the shanties known today?
            respSec: 30
            options:
              - They may differ from what was sung at sea.
              - They were mostly composed on early steamships.
              - They were the sailors' favorite songs for relaxing.
              - They are longer than the original versions.
            solutions:
              - answerKey: [0]
                explanation: They were collected late, and the collectors often changed the words.
                evidence: by collectors who often cleaned up the words
  - section: listening
    title: Listening, module 2
    instructions: You will hear each recording once. You cannot return to a question.
    durationSeconds: 690
    parts:
      - title: Listen and Choose a Response
        questions:
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Who left these keys on the counter?'}
            options:
              - I counted at least five.
              - She left an hour early.
              - They look like Nadia's.
              - Next to the coffee maker.
            solutions:
              - answerKey: [2]
                explanation: Saying whose keys they seem to be suggests who left them. She already knows where they are.
                evidence: Who left these keys on the counter?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: I was hoping to get your feedback on my essay.}
            options:
              - Thanks, that was very useful advice.
              - Can it wait until after lunch?
              - I hope you get it back soon.
              - I've already fed them today.
            solutions:
              - answerKey: [1]
                explanation: “I was hoping to” is a polite request in the present, and the reply agrees but asks for time.
                evidence: I was hoping to get your feedback on my essay.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: It's about time they fixed that elevator.}
            options:
              - The fourth floor, please.
              - It's about a quarter past three.
              - No, the price isn't fixed.
              - I know. It's been out for weeks.
            solutions:
              - answerKey: [3]
                explanation: “It's about time” means that something should have happened sooner, and the reply agrees.
                evidence: It's about time they fixed that elevator.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Are you going to write the report yourself, or split it with Julia?'}
            options:
              - Yes, I'm going there in July.
              - You were right about that.
              - We haven't discussed it yet.
              - I reported it right away.
            solutions:
              - answerKey: [2]
                explanation: The reply says that the choice has not been made. The others only echo sounds from the question.
                evidence: Are you going to write the report yourself, or split it with Julia?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: You didn't have to bring dessert!}
            options:
              - I didn't have any, either.
              - No, I've never been to the desert.
              - It was no trouble at all.
              - Sorry, I'll bring one next time.
            solutions:
              - answerKey: [2]
                explanation: “You didn't have to” is a way to thank someone for what they did bring.
                evidence: You didn't have to bring dessert!
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'How far along are you with the biology report?'}
            options:
              - It's a ten-minute walk from here.
              - I just have the conclusion left.
              - Sure, you can come along.
              - We get along very well.
            solutions:
              - answerKey: [1]
                explanation: “How far along” asks about progress, not distance.
                evidence: How far along are you with the biology report?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: If only the library stayed open later.}
            options:
              - I only stayed for an hour or two.
              - Yes, I'm glad that it does.
              - All right, see you later.
              - The student center never closes.
            solutions:
              - answerKey: [3]
                explanation: “If only” expresses a wish for something that is not true, so the reply offers another place to study.
                evidence: If only the library stayed open later.
      - title: Conversation
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: 'Did you get the tickets for Friday''s concert?'}
            - {speaker: Woman, text: 'I had two in my cart, and while I was looking for my credit card, the time ran out. When I tried again, they were gone.'}
            - {speaker: Man, text: 'Oh, no. The whole show?'}
            - {speaker: Woman, text: 'There are some left behind a column. Those are half price, but you can''t see the left side of the stage.'}
            - {speaker: Man, text: It's a string quartet. They're not going to be doing much dancing.}
            - {speaker: Woman, text: 'So you wouldn''t mind?'}
            - {speaker: Man, text: 'As long as I can hear, I''ll be happy. And this time, take my card.'}
            - {speaker: Man, text: It's right here.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why did the woman fail to get the first tickets?
            respSec: 20
            options:
              - The price had suddenly doubled.
              - She took too long to pay.
              - Her credit card was refused.
              - She chose the wrong date.
            solutions:
              - answerKey: [1]
                explanation: The website's time limit passed while she was searching for her card.
                evidence: while I was looking for my credit card, the time ran out
          - type: mcq
            taskType: conversation
            prompt: Why does the man say, “They're not going to be doing much dancing”?
            respSec: 20
            options:
              - To complain that the stage is too small
              - To suggest going to a livelier show
              - To correct a mistake in the program
              - To show that a limited view is acceptable
            solutions:
              - answerKey: [3]
                explanation: There is little to watch at this kind of concert, so seats behind a column are good enough.
                evidence: As long as I can hear, I'll be happy.
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: 'Ben, could you take my shift at the café on Saturday morning? My parents are coming to town a day early.'}
            - {speaker: Man, text: 'Saturday morning? That''s the busiest shift of the week.'}
            - {speaker: Woman, text: 'I know. But the tips are the best, too.'}
            - {speaker: Man, text: 'It''s not the money I need, it''s time. I have a paper due Wednesday, and I''m working Tuesday night.'}
            - {speaker: Woman, text: 'What if I took your Tuesday?'}
            - {speaker: Man, text: Now you're talking. But Carla has to approve it.}
            - {speaker: Man, text: 'Last time two people traded without telling her, neither one showed up.'}
            - {speaker: Woman, text: She's in the back. I'll catch her before she leaves.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why does the man agree to the woman's request?
            respSec: 20
            options:
              - He will get a free evening before a deadline.
              - He owes her a favor from last time.
              - He will earn more in tips on the weekend.
              - He would like to meet her parents.
            solutions:
              - answerKey: [0]
                explanation: She will work his Tuesday night, just before his paper is due. He says that money is not the point.
                evidence: I have a paper due Wednesday, and I'm working Tuesday night.
          - type: mcq
            taskType: conversation
            prompt: Who is Carla most likely to be?
            respSec: 20
            options: [The speakers' supervisor, A regular customer, The woman's mother, The man's writing professor]
            solutions:
              - answerKey: [0]
                explanation: She must approve changes of shift, so she manages the staff.
                evidence: But Carla has to approve it.
      - title: Announcement
        audio:
          voices: {Announcer: male_1}
          lines:
            - {speaker: Announcer, text: Welcome to the university's natural history museum.}
            - {speaker: Announcer, text: 'The two o''clock tour of the fossil gallery is now full, but because so many of you are waiting, we''ve added another at two thirty.'}
            - {speaker: Announcer, text: Free tickets are available at the information desk.}
            - {speaker: Announcer, text: 'In the meantime, you may want to visit the second floor, where you can watch through a window as our students clean real dinosaur bones.'}
            - {speaker: Announcer, text: 'Please don''t tap on the glass, as the work requires steady hands.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: Why has a tour been added?
            respSec: 20
            options:
              - A new gallery has just opened.
              - The earlier tour was canceled.
              - Demand is higher than expected.
              - A group of students arrived late.
            solutions:
              - answerKey: [2]
                explanation: The two o'clock tour is full, and many people are still waiting.
                evidence: because so many of you are waiting, we've added another at two thirty
          - type: mcq
            taskType: announcement
            prompt: What are visitors asked to avoid?
            respSec: 20
            options:
              - Crowding around the information desk
              - Disturbing people who are working
              - Touching the bones in the gallery
              - Taking pictures through the window
            solutions:
              - answerKey: [1]
                explanation: Tapping on the glass could startle the students who are cleaning fossils.
                evidence: Please don't tap on the glass, as the work requires steady hands.
      - title: Announcement
        audio:
          voices: {Announcer: female_1}
          lines:
            - {speaker: Announcer, text: 'One more thing before you go, hikers.'}
            - {speaker: Announcer, text: 'Sunday''s trip is still on, but the recent rain has washed out the bridge on the waterfall trail, so we''ll be climbing Eagle Ridge instead.'}
            - {speaker: Announcer, text: 'It''s about the same distance, but it''s much steeper, and there are no streams along the way, so bring twice as much water as usual.'}
            - {speaker: Announcer, text: 'If that sounds like more than you signed up for, tell me today, and I''ll refund your bus fare.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: How does the new route differ from the original one?
            respSec: 20
            options:
              - It crosses several streams.
              - It involves harder climbing.
              - It takes longer to reach by bus.
              - It is about twice as long.
            solutions:
              - answerKey: [1]
                explanation: The distance is similar, but the ridge is much steeper. “Twice” refers to the water to bring.
                evidence: It's about the same distance, but it's much steeper
          - type: mcq
            taskType: announcement
            prompt: What does the speaker offer to do?
            respSec: 20
            options:
              - Lead an easier walk on another day
              - Bring extra water for the whole group
              - Sign up new members after the meeting
              - Return money to those who withdraw
            solutions:
              - answerKey: [3]
                explanation: Anyone who finds the new route too hard can have the bus fare back.
                evidence: tell me today, and I'll refund your bus fare
      - title: Academic Talk
        instructions: Listen to a talk in a design class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'On your way here, you probably saw a strip of bare dirt cutting across the lawn outside. Planners call that a desire path.'}
            - {speaker: Professor, text: 'It''s a route that people create with their feet, when the official one doesn''t take them where they want to go.'}
            - {speaker: Professor, text: These paths build on themselves. The first few walkers flatten the grass just slightly.}
            - {speaker: Professor, text: 'That faint line makes the route a bit easier, and it also signals to the next person that cutting across is acceptable.'}
            - {speaker: Professor, text: 'So more people follow, and the line gets clearer.'}
            - {speaker: Professor, text: 'The traditional response is to put up a fence, which usually produces a new path, right around the fence. But some designers treat these tracks as free research.'}
            - {speaker: Professor, text: A few universities have waited to see where the grass wore down before paving their walkways.}
            - {speaker: Professor, text: And planners in snowy cities can learn the same thing from footprints on a winter morning.}
            - {speaker: Professor, text: 'Now, I''m not saying that the crowd is always right. On a mountainside, a shortcut can channel rainwater and wash away the slope.'}
            - {speaker: Professor, text: 'And a muddy track tells you nothing about the needs of someone in a wheelchair, who could never take it in the first place.'}
            - {speaker: Professor, text: 'But whatever you design, whether it''s a park or a phone app, when people use it the wrong way, ask what they''re trying to do before you try to stop them.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the main idea of the talk?
            respSec: 30
            options:
              - Walkways should always follow the shortest route.
              - Campus lawns need protection from pedestrians.
              - Unplanned use can give designers valuable information.
              - People tend to ignore rules when in a crowd.
            solutions:
              - answerKey: [2]
                explanation: He presents desire paths as “free research”, while warning that the shortest route is not always right.
                evidence: some designers treat these tracks as free research
          - type: mcq
            taskType: academic_talk
            prompt: Why does a faint path attract more walkers?
            respSec: 30
            options:
              - It stays drier than the official walkway.
              - It soon begins to appear on campus maps.
              - It suggests that the shortcut is allowed.
              - It is less crowded than other routes.
            solutions:
              - answerKey: [2]
                explanation: The line is easier to walk on and shows that others have already cut across.
                evidence: it also signals to the next person that cutting across is acceptable
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor imply about fences?
            respSec: 30
            options:
              - They seldom solve the problem.
              - They are most useful in winter.
              - They make a campus look unfriendly.
              - They cost more than paving does.
            solutions:
              - answerKey: [0]
                explanation: People simply make a new path around the fence.
                evidence: which usually produces a new path, right around the fence
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor mention someone in a wheelchair?
            respSec: 30
            options:
              - To note that the paths leave out some users
              - To explain why universities pave walkways
              - To give an example of a successful design
              - To show who is harmed most by erosion
            solutions:
              - answerKey: [0]
                explanation: A track records only the wishes of people who are able to walk on it.
                evidence: a muddy track tells you nothing about the needs of someone in a wheelchair
