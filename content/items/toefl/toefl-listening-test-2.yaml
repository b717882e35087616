kind: test
format: sectional
exam: toefl
section: listening
title: Full listening test 2
description: A second complete listening section, with new conversations, announcements and talks.
topic: Mixed
tier: full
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
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Where can I get my student card replaced?'}
            options:
              - I put it back where it was.
              - It's a really nice place to study.
              - Within three business days.
              - At the office next to the bank.
            solutions:
              - answerKey: [3]
                explanation: “Where” asks for a place to go. “Within three business days” answers “how soon”.
                evidence: Where can I get my student card replaced?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Would you like me to save you a seat?'}
            options:
              - It seems perfectly safe.
              - Yes, near the front if you can.
              - No, I didn't like it very much.
              - I'm saving up for a car.
            solutions:
              - answerKey: [1]
                explanation: She is making an offer, and the reply accepts it and adds a preference.
                evidence: Would you like me to save you a seat?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: I hear that you're moving off campus.}
            options:
              - It was a very moving story.
              - Yes, at the end of the month.
              - No, I turned it off already.
              - Sorry, I'll try to be quieter.
            solutions:
              - answerKey: [1]
                explanation: “I hear” means “someone told me”, so the reply confirms the news. It is not a complaint about noise.
                evidence: I hear that you're moving off campus.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'How many people are we expecting tonight?'}
            options: [A dozen at most., I expect they will., At around seven., For a couple of hours.]
            solutions:
              - answerKey: [0]
                explanation: “How many” asks for a number of people. “At around seven” is a time.
                evidence: How many people are we expecting tonight?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Didn''t you use to play the trumpet?'}
            options:
              - The play was sold out anyway.
              - No, you can use it now.
              - Yes, back in high school.
              - I'm getting used to it.
            solutions:
              - answerKey: [2]
                explanation: “Use to” asks about a past habit. “Getting used to” means becoming familiar with something.
                evidence: Didn't you use to play the trumpet?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: This soup could use a little more salt.}
            options:
              - There's some on the shelf behind you.
              - I could use a smaller bowl.
              - You're right, it's much too salty.
              - No, I haven't used it.
            solutions:
              - answerKey: [0]
                explanation: “Could use” means “needs”, so the reply tells her where the salt is.
                evidence: This soup could use a little more salt.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Do you know when the swimming pool will open again?'}
            options:
              - Yes, I learned when I was five.
              - I'll leave it open for you.
              - It's behind the tennis courts.
              - Not until the repairs are done.
            solutions:
              - answerKey: [3]
                explanation: The real question is “when”, and the reply says what must happen first.
                evidence: Do you know when the swimming pool will open again?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: I'm afraid I've spilled coffee on your notes.}
            options:
              - There's nothing to be scared of.
              - I think you spelled it correctly.
              - That's okay. I've typed them up.
              - Just milk in mine, please.
            solutions:
              - answerKey: [2]
                explanation: “I'm afraid” introduces an apology, not a fear, and the reply forgives her.
                evidence: I'm afraid I've spilled coffee on your notes.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Why don''t we go over the slides one more time?'}
            options:
              - Because we went there last weekend.
              - It was over by ten o'clock.
              - I only have one more.
              - Good idea. Let's start at the top.
            solutions:
              - answerKey: [3]
                explanation: “Why don't we” makes a suggestion, and “go over” means review.
                evidence: Why don't we go over the slides one more time?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Has anyone told Leo that the room has changed?'}
            options:
              - There's plenty of room.
              - He told me the same joke.
              - He hasn't changed a bit.
              - I'll text him right now.
            solutions:
              - answerKey: [3]
                explanation: The reply implies that Leo may not know and offers to tell him.
                evidence: Has anyone told Leo that the room has changed?
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: 'Excuse me, I got a notice saying that this book is overdue, but I returned it last Tuesday.'}
            - {speaker: Man, text: 'Did you bring it to this desk?'}
            - {speaker: Woman, text: 'No, I put it in the box outside the public library on Main Street. Isn''t it all the same system?'}
            - {speaker: Man, text: I wish it were. You'd be surprised how often this happens.}
            - {speaker: Man, text: They send our books over once a month.}
            - {speaker: Woman, text: 'Once a month? Will I be paying a fine that whole time?'}
            - {speaker: Man, text: 'Not if they confirm that they have it. Let me give them a call, and then I''ll stop the clock as of Tuesday.'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What mistake did the woman make?
            respSec: 20
            options:
              - She left a book on the front desk.
              - She misread the date on a notice.
              - She took a book to the wrong library.
              - She returned a different book by accident.
            solutions:
              - answerKey: [2]
                explanation: She used the public library's box, believing that the two libraries shared one system.
                evidence: I put it in the box outside the public library on Main Street
          - type: mcq
            taskType: conversation
            prompt: What does the man mean when he says that he will “stop the clock”?
            respSec: 20
            options:
              - He will give her longer to read the book.
              - He will keep a fine from growing.
              - He will ask for an earlier delivery.
              - He will close the desk for a while.
            solutions:
              - answerKey: [1]
                explanation: She is worried about being charged for each day, and he will count the book as returned on Tuesday.
                evidence: I'll stop the clock as of Tuesday
      - title: Conversation
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: I'm going to take the seven o'clock train to my interview on Monday. It gets in at nine forty.}
            - {speaker: Woman, text: 'And the interview''s at ten? That train was late three times when I took it last month.'}
            - {speaker: Man, text: The only earlier one leaves at four thirty in the morning. I'd be asleep in my chair.}
            - {speaker: Woman, text: 'Doesn''t your old roommate have an apartment in the city?'}
            - {speaker: Man, text: 'Andre? He does, but we haven''t talked since the summer.'}
            - {speaker: Man, text: I'd feel funny calling just to ask for his couch.}
            - {speaker: Woman, text: So take him out to dinner on Sunday. You'd want him to call you.}
            - {speaker: Man, text: That's true. I would.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why does the woman mention her own train trips?
            respSec: 20
            options:
              - To point out a risk in the man's plan
              - To offer to travel with the man
              - To recommend a more comfortable service
              - To explain why she missed an interview
            solutions:
              - answerKey: [0]
                explanation: He would have only twenty minutes to spare, and that train is often late.
                evidence: That train was late three times when I took it last month.
          - type: mcq
            taskType: conversation
            prompt: What will the man probably do?
            respSec: 20
            options:
              - Ask for a later interview
              - Travel to the city a day early
              - Invite Andre to come and visit him
              - Take the train at four thirty
            solutions:
              - answerKey: [1]
                explanation: He accepts her argument for calling Andre, which means having dinner and staying there on Sunday.
                evidence: So take him out to dinner on Sunday.
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: Our electric bill is almost double what it was last month.}
            - {speaker: Man, text: That can't be right. We were away for a whole week.}
            - {speaker: Woman, text: 'I know. Do you think it''s that old refrigerator?'}
            - {speaker: Man, text: It was just as old last month. Let me see.}
            - {speaker: Man, text: 'Look, there''s a little note next to the number. It says, estimated.'}
            - {speaker: Man, text: Nobody actually came to check the meter.}
            - {speaker: Woman, text: 'So they just guessed?'}
            - {speaker: Man, text: 'Based on last winter, when there were four people in this apartment. If we send them a photo of the meter, they should correct it.'}
            - {speaker: Woman, text: 'It''s in the basement, isn''t it? I''ll get the flashlight.'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why is the bill so high?
            respSec: 20
            options:
              - The meter in the basement is broken.
              - An old refrigerator is wasting electricity.
              - It is based on earlier use of the apartment.
              - The heat was left on during a trip.
            solutions:
              - answerKey: [2]
                explanation: The company estimated the amount from last winter, when more people lived there.
                evidence: Based on last winter, when there were four people in this apartment.
          - type: mcq
            taskType: conversation
            prompt: Why does the man say, “It was just as old last month”?
            respSec: 20
            options:
              - To reject the woman's explanation
              - To admit that he forgot a repair
              - To suggest buying a new appliance
              - To complain about the building's owner
            solutions:
              - answerKey: [0]
                explanation: The refrigerator has not changed, so it cannot explain a sudden increase.
                evidence: It was just as old last month.
      - title: Announcement
        audio:
          voices: {Announcer: male_1}
          lines:
            - {speaker: Announcer, text: 'Good morning, everyone. At eleven o''clock today, the university will test its emergency warning system.'}
            - {speaker: Announcer, text: 'You''ll hear a siren for about one minute, and you should receive a text message at the same time.'}
            - {speaker: Announcer, text: 'There''s no need to leave the building, and classes will continue as normal.'}
            - {speaker: Announcer, text: 'If the message hasn''t reached you by noon, we probably have an old phone number for you, so please log in to your student account and update it.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What should students do when they hear the siren?
            respSec: 20
            options:
              - Leave by the nearest exit
              - Continue their usual activities
              - Wait in their classrooms until noon
              - Reply to a text message
            solutions:
              - answerKey: [1]
                explanation: It is only a test, so classes go on and nobody needs to leave.
                evidence: There's no need to leave the building, and classes will continue as normal.
          - type: mcq
            taskType: announcement
            prompt: According to the speaker, why might a student not get the message?
            respSec: 20
            options:
              - Only some students are part of the test.
              - The signal is weak in some buildings.
              - The contact details on file are outdated.
              - Phones must be turned off during class.
            solutions:
              - answerKey: [2]
                explanation: The university may have an old number, which the student should update.
                evidence: we probably have an old phone number for you
      - title: Announcement
        audio:
          voices: {Announcer: female_1}
          lines:
            - {speaker: Announcer, text: The student literary magazine is now accepting stories and poems for its spring issue. You don't have to be an English major.}
            - {speaker: Announcer, text: 'In fact, last year''s prize went to an engineering student.'}
            - {speaker: Announcer, text: 'Our editors judge every piece without knowing who wrote it, so please put your name in your email, but not in the attached file.'}
            - {speaker: Announcer, text: 'The deadline is February tenth, and everyone who submits will receive written comments, whether or not we publish the work.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: Why does the speaker mention an engineering student?
            respSec: 20
            options:
              - To introduce the new editor of the spring issue
              - To suggest technology as a subject for stories
              - To thank the designer of the website
              - To encourage people in any field to take part
            solutions:
              - answerKey: [3]
                explanation: The example supports her statement that writers need not be English majors.
                evidence: You don't have to be an English major.
          - type: mcq
            taskType: announcement
            prompt: Why should writers leave their names out of the file?
            respSec: 20
            options:
              - So that the work is judged fairly
              - So that the file is easier to open
              - So that they can send in several pieces
              - So that it can be printed without a name
            solutions:
              - answerKey: [0]
                explanation: The editors read each piece without knowing its author. Nothing is said about publishing it that way.
                evidence: Our editors judge every piece without knowing who wrote it
      - title: Academic Talk
        instructions: Listen to a talk in an environmental science class.
        audio:
          voices: {Professor: female_1}
          lines:
            - {speaker: Professor, text: 'If you''ve ever dived into a lake in summer, you may have passed suddenly from warm water into cold. That''s because a deep lake separates into layers.'}
            - {speaker: Professor, text: 'The sun heats the surface, and since warm water is less dense, it floats on the cold water below, almost like oil on vinegar. The two hardly mix.'}
            - {speaker: Professor, text: 'This creates a problem for each layer. The top has light and oxygen, but the tiny plants there gradually use up the nutrients.'}
            - {speaker: Professor, text: 'Meanwhile, dead material sinks to the bottom and decays, which releases nutrients but consumes oxygen. So by late summer, each layer has what the other one lacks.'}
            - {speaker: Professor, text: Then comes fall.}
            - {speaker: Professor, text: 'The surface gets colder, until it is about the same temperature as the depths, and now an ordinary wind can stir the lake from top to bottom.'}
            - {speaker: Professor, text: 'We call this turnover. Oxygen goes down, and nutrients come up.'}
            - {speaker: Professor, text: 'You could say that the lake takes a deep breath. In lakes that freeze, it happens again in spring, after the ice melts.'}
            - {speaker: Professor, text: 'Now, in many regions, summers are getting longer, so the layers form earlier and break up later.'}
            - {speaker: Professor, text: 'Consider what that means for a fish such as a trout, which needs water that''s both cold and rich in oxygen.'}
            - {speaker: Professor, text: 'It can''t go up, and it can''t stay at the bottom. It''s squeezed into a thinner and thinner band in between.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the talk mainly about?
            respSec: 30
            options:
              - The feeding habits of trout
              - The way that ice forms on deep lakes
              - The effects of pollution on freshwater plants
              - The seasonal layering and mixing of lakes
            solutions:
              - answerKey: [3]
                explanation: The professor describes summer layers, fall turnover and what happens when the timing changes.
                evidence: That's because a deep lake separates into layers.
          - type: mcq
            taskType: academic_talk
            prompt: What is the bottom layer like in late summer?
            respSec: 30
            options:
              - Rich in nutrients but low in oxygen
              - Low in both oxygen and nutrients
              - Rich in both oxygen and nutrients
              - Rich in oxygen but low in nutrients
            solutions:
              - answerKey: [0]
                explanation: Decay at the bottom releases nutrients and uses up oxygen. The top layer is the opposite.
                evidence: which releases nutrients but consumes oxygen
          - type: mcq
            taskType: academic_talk
            prompt: What makes turnover possible in the fall?
            respSec: 30
            options:
              - The winds become unusually powerful.
              - The layers reach a similar temperature.
              - Heavy rain raises the level of the water.
              - Dead plants sink to the bottom.
            solutions:
              - answerKey: [1]
                explanation: Once the surface has cooled, it no longer floats, so even an ordinary wind can mix the lake.
                evidence: until it is about the same temperature as the depths
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor say that the trout “can't go up”?
            respSec: 30
            options:
              - The light would expose it to predators.
              - The surface is covered by a sheet of ice.
              - The upper water is too warm for it.
              - The upper water has too little oxygen.
            solutions:
              - answerKey: [2]
                explanation: Trout need cold water, and in summer the top layer is warm. Lack of oxygen is the problem at the bottom.
                evidence: which needs water that's both cold and rich in oxygen
      - title: Academic Talk
        instructions: Listen to a talk in a sociology class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'Suppose you''re looking for a job. Who''s more likely to help, your best friend, or someone you used to play tennis with and see twice a year?'}
            - {speaker: Professor, text: 'Around 1970, the sociologist Mark Granovetter interviewed professionals near Boston who had found work through a personal contact. He asked how often they''d been seeing that person.'}
            - {speaker: Professor, text: 'The great majority said only occasionally, or rarely.'}
            - {speaker: Professor, text: That seems backward. Surely your closest friends are the most eager to help.}
            - {speaker: Professor, text: 'And they are. The trouble is that they mostly know each other, and they know what you know.'}
            - {speaker: Professor, text: 'If they''ve heard about an opening, you''ve probably heard about it too.'}
            - {speaker: Professor, text: 'An acquaintance, on the other hand, moves in different circles, and acts as a bridge to news that would never otherwise reach you.'}
            - {speaker: Professor, text: He called this the strength of weak ties.}
            - {speaker: Professor, text: 'Critics raised a fair point. We all have far more acquaintances than friends, so perhaps they supply more jobs simply because there are more of them.'}
            - {speaker: Professor, text: It took about fifty years to get a good experiment.}
            - {speaker: Professor, text: 'A networking website varied the contacts that it recommended to millions of users, and moderately weak ties did turn out to be the most useful for finding work.'}
            - {speaker: Professor, text: 'Not near strangers, but people with whom you share a handful of friends. So stay in touch with your classmates, even the ones you don''t know well.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the main topic of the talk?
            respSec: 30
            options:
              - Why employers prefer to hire their friends
              - Why acquaintances are useful in a job search
              - How websites have weakened social ties
              - How friendships change at work
            solutions:
              - answerKey: [1]
                explanation: The study, its explanation and the later experiment all concern the value of weak ties in finding work.
                evidence: He called this the strength of weak ties.
          - type: mcq
            taskType: academic_talk
            prompt: According to the professor, why are close friends less helpful than expected?
            respSec: 30
            options:
              - They are not trusted by employers.
              - They are afraid of giving bad advice.
              - They have little new information.
              - They may want the same jobs themselves.
            solutions:
              - answerKey: [2]
                explanation: Friends are eager to help, but they hear the same news that you do.
                evidence: they mostly know each other, and they know what you know
          - type: mcq
            taskType: academic_talk
            prompt: What objection did critics raise?
            respSec: 30
            options:
              - The interviews took place in only one city.
              - The jobs that were found were poorly paid.
              - The result might just reflect numbers.
              - People forget how they found their jobs.
            solutions:
              - answerKey: [2]
                explanation: People have many more acquaintances than friends, which alone could explain the finding.
                evidence: perhaps they supply more jobs simply because there are more of them
          - type: mcq
            taskType: academic_talk
            prompt: Based on the experiment, who would probably be the most useful contact?
            respSec: 30
            options:
              - Someone with no connection to you
              - Someone who knows a few of your friends
              - Someone in your immediate family
              - Someone who knows nearly all of your friends
            solutions:
              - answerKey: [1]
                explanation: 'Moderately weak ties worked best: neither close friends nor near strangers.'
                evidence: people with whom you share a handful of friends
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
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'What''s keeping Sofia? The movie''s about to start.'}
            options:
              - She keeps it in her other backpack.
              - I started it last night.
              - It's about a family of musicians.
              - She's looking for a parking space.
            solutions:
              - answerKey: [3]
                explanation: “What's keeping her?” means “Why is she late?”
                evidence: What's keeping Sofia? The movie's about to start.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'You couldn''t give me a ride to the station, could you?'}
            options:
              - Sure, when's your train?
              - No, I couldn't hear it.
              - I gave it back on Monday.
              - Thanks, that's kind of you.
            solutions:
              - answerKey: [0]
                explanation: This is a polite request for a ride. She is not offering one, so thanks would not fit.
                evidence: You couldn't give me a ride to the station, could you?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: I'm having second thoughts about this apartment.}
            options:
              - What's bothering you about it?
              - That was thoughtful of you.
              - I'm glad you're so certain.
              - Mine is on the second floor, too.
            solutions:
              - answerKey: [0]
                explanation: To have “second thoughts” is to begin to doubt a decision.
                evidence: I'm having second thoughts about this apartment.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'How did you hear about the internship?'}
            options:
              - Loud and clear, thanks.
              - I've been here since noon.
              - It lasts about ten weeks.
              - My advisor mentioned it.
            solutions:
              - answerKey: [3]
                explanation: “How did you hear about” asks for the source of the information.
                evidence: How did you hear about the internship?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'The sooner we send out the invitations, the better.'}
            options:
              - I'll do it this afternoon.
              - Thanks, I'd be happy to come.
              - I'm glad you're feeling better.
              - Yes, these are much better.
            solutions:
              - answerKey: [0]
                explanation: He means that the invitations should go out quickly, so the reply promises action.
                evidence: The sooner we send out the invitations, the better.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Wasn''t that supposed to be a group assignment?'}
            options:
              - They're my favorite group.
              - I suppose I could join you later.
              - No, I haven't seen that sign before.
              - Yes, but my partners dropped the class.
            solutions:
              - answerKey: [3]
                explanation: She is surprised that the work was done alone, and the reply explains why.
                evidence: Wasn't that supposed to be a group assignment?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: Feel free to borrow any of these books.}
            options:
              - I didn't know you were free today.
              - I might take you up on that.
              - When will you bring them back?
              - Sorry, I need them myself.
            solutions:
              - answerKey: [1]
                explanation: To “take someone up on” an offer is to accept it. He is lending the books, not asking for them.
                evidence: Feel free to borrow any of these books.
      - title: Conversation
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: 'How''s the article on the new stadium coming along? I need it by five.'}
            - {speaker: Woman, text: 'It''s written. But the only person I''ve quoted is the athletic director, and naturally he thinks it''s a wonderful idea.'}
            - {speaker: Man, text: 'What about the people who live next to the site?'}
            - {speaker: Woman, text: 'The head of the neighborhood association can talk to me, but not until tomorrow morning.'}
            - {speaker: Man, text: Hmm. I'd rather be a day late than tell half the story.}
            - {speaker: Man, text: I'll put the piece about the robotics team on the front page instead.}
            - {speaker: Woman, text: 'Thanks. That gives me time to get some pictures, too.'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What is the weakness of the woman's article?
            respSec: 20
            options:
              - It repeats a story from the day before.
              - It presents only one point of view.
              - It is too long for the front page.
              - It quotes the director incorrectly.
            solutions:
              - answerKey: [1]
                explanation: Her only source supports the stadium, and the neighbors have not been heard.
                evidence: the only person I've quoted is the athletic director
          - type: mcq
            taskType: conversation
            prompt: What does the man decide to do?
            respSec: 20
            options:
              - Delay the article
              - Print half of the article today
              - Interview the neighbors himself
              - Send her to cover the robotics team
            solutions:
              - answerKey: [0]
                explanation: He prefers being “a day late” and will use another story today.
                evidence: I'd rather be a day late than tell half the story.
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: I finally went to that pottery class you recommended.}
            - {speaker: Man, text: 'And? Did you make a bowl?'}
            - {speaker: Woman, text: It started out as a bowl. The teacher very kindly called it a plate.}
            - {speaker: Man, text: My first five ended up back in the bucket. It takes a few weeks just to learn to center the clay.}
            - {speaker: Woman, text: 'The funny thing is, I didn''t mind. My hands were so dirty that I couldn''t touch my phone for two hours.'}
            - {speaker: Woman, text: I can't remember the last time I felt so relaxed.}
            - {speaker: Man, text: 'So you''re going back?'}
            - {speaker: Woman, text: I've already paid for the whole semester.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why does the man mention his first five attempts?
            respSec: 20
            options:
              - To criticize the teacher
              - To explain why he quit the class
              - To show how quickly he improved
              - To reassure the woman
            solutions:
              - answerKey: [3]
                explanation: He shows that early failures like hers are normal.
                evidence: It takes a few weeks just to learn to center the clay.
          - type: mcq
            taskType: conversation
            prompt: What did the woman like most about the class?
            respSec: 20
            options:
              - Making something she could use
              - Paying less than she had expected
              - Having a break from her phone
              - Being praised by the teacher
            solutions:
              - answerKey: [2]
                explanation: She felt relaxed because she could not touch her phone. The teacher's remark was only politeness.
                evidence: I couldn't touch my phone for two hours
      - title: Announcement
        audio:
          voices: {Announcer: female_1}
          lines:
            - {speaker: Announcer, text: 'Attention, students. During exam week, the North Dining Hall will stay open until two in the morning.'}
            - {speaker: Announcer, text: 'After nine, the kitchen will be closed, but soup, fruit and hot drinks will be available at no charge.'}
            - {speaker: Announcer, text: 'You won''t need a meal plan, just your student card to get in the door. You''re welcome to study in groups and talk as much as you like.'}
            - {speaker: Announcer, text: 'If you''re looking for silence, the library is still your best choice.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What is true of the dining hall after nine during exam week?
            respSec: 20
            options:
              - It admits only those with a meal plan.
              - It is reserved for groups that book ahead.
              - It offers light food for free.
              - It serves its full dinner menu.
            solutions:
              - answerKey: [2]
                explanation: Soup, fruit and drinks cost nothing, and a student card is all that is needed.
                evidence: soup, fruit and hot drinks will be available at no charge
          - type: mcq
            taskType: announcement
            prompt: What does the speaker imply about the dining hall?
            respSec: 20
            options:
              - It is far from the dormitories.
              - It may be noisy.
              - It closes before the library.
              - It may run out of seats.
            solutions:
              - answerKey: [1]
                explanation: Talking is allowed there, and those who want silence are sent to the library.
                evidence: If you're looking for silence, the library is still your best choice.
      - title: Announcement
        audio:
          voices: {Announcer: male_1}
          lines:
            - {speaker: Announcer, text: 'Thanks for coming to the river cleanup, everybody. You''ll be working in pairs.'}
            - {speaker: Announcer, text: 'One of you picks up the trash, and the other writes down each item on this card.'}
            - {speaker: Announcer, text: 'I know that slows things down, but the city uses our numbers to decide where to put new trash cans.'}
            - {speaker: Announcer, text: 'If you come across broken glass or anything sharp, don''t pick it up. Mark the spot with a red flag, and our staff will take care of it.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: Why are volunteers asked to list what they find?
            respSec: 20
            options:
              - The pair with the most items wins a prize.
              - The staff must check that everyone worked.
              - Lost objects are returned to their owners.
              - The information guides city decisions.
            solutions:
              - answerKey: [3]
                explanation: The city uses the counts to choose places for trash cans.
                evidence: the city uses our numbers to decide where to put new trash cans
          - type: mcq
            taskType: announcement
            prompt: What are the red flags for?
            respSec: 20
            options:
              - Warning people about deep water
              - Showing where dangerous objects are
              - Signaling that a bag is full
              - Marking the areas that are already clean
            solutions:
              - answerKey: [1]
                explanation: Volunteers mark sharp objects and leave them for the staff.
                evidence: Mark the spot with a red flag, and our staff will take care of it.
      - title: Academic Talk
        instructions: Listen to a talk in an architecture class.
        audio:
          voices: {Professor: female_1}
          lines:
            - {speaker: Professor, text: 'Japan has frequent earthquakes, and yet its tall wooden pagodas have very rarely been shaken down. One of them has been standing for about thirteen hundred years.'}
            - {speaker: Professor, text: 'When pagodas have been lost, the cause has usually been fire. So what''s their secret?'}
            - {speaker: Professor, text: Our instinct is to make a building safe by making it stiff. A pagoda does the opposite.}
            - {speaker: Professor, text: 'Its five stories aren''t firmly attached to each other. They''re stacked, rather like a pile of bowls.'}
            - {speaker: Professor, text: 'When the ground moves, one level shifts to the left while the next shifts to the right, so the building as a whole stays balanced.'}
            - {speaker: Professor, text: 'And the beams are fitted together with very few nails. As the joints rub and slide, friction turns some of the earthquake''s energy into heat.'}
            - {speaker: Professor, text: 'Of course, a pile of bowls could slide right apart. That''s where the central pillar comes in.'}
            - {speaker: Professor, text: 'It''s a huge wooden pole that runs up through the middle. You''d assume that it holds up the roofs, but it carries almost none of their weight.'}
            - {speaker: Professor, text: 'In some pagodas, it doesn''t even touch the ground.'}
            - {speaker: Professor, text: 'Engineers still debate the details, but it seems that when one level slides too far, it bumps against the pillar and is nudged back.'}
            - {speaker: Professor, text: And the idea is still in use.}
            - {speaker: Professor, text: The tallest tower in Tokyo has a concrete core that's designed to sway out of step with the steel frame around it.}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor mainly discuss?
            respSec: 30
            options:
              - How temples are protected against fire
              - Why pagodas were built with five stories
              - How a type of building survives earthquakes
              - Why builders in Japan stopped using wood
            solutions:
              - answerKey: [2]
                explanation: She asks what the pagodas' secret is and describes the loose stories, the joints and the pillar.
                evidence: its tall wooden pagodas have very rarely been shaken down
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor mention a pile of bowls?
            respSec: 30
            options:
              - To explain how earthquakes were once measured
              - To describe the curved shape of a pagoda's roofs
              - To stress how easily pagodas are broken
              - To show that the levels can move separately
            solutions:
              - answerKey: [3]
                explanation: Like stacked bowls, the stories rest on one another without being firmly attached.
                evidence: Its five stories aren't firmly attached to each other.
          - type: mcq
            taskType: academic_talk
            prompt: What does the central pillar appear to do?
            respSec: 30
            options:
              - Fasten the building to the ground
              - Carry heat away from the joints
              - Limit how far each level slides
              - Support the weight of the roofs
            solutions:
              - answerKey: [2]
                explanation: A level that moves too far hits the pillar. It bears almost no roof weight and may not touch the ground.
                evidence: when one level slides too far, it bumps against the pillar and is nudged back
          - type: mcq
            taskType: academic_talk
            prompt: What does the example of the tower in Tokyo show?
            respSec: 30
            options:
              - An old principle works with modern materials.
              - Concrete is safer than wood in earthquakes.
              - Engineers now fully understand pagodas.
              - Very tall buildings have to be stiff.
            solutions:
              - answerKey: [0]
                explanation: Its concrete core moves separately from its frame, much as a pagoda's pillar does.
                evidence: And the idea is still in use.
