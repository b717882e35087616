kind: test
format: mock
exam: toefl
title: TOEFL iBT mock 2
description: A second full-length test with new material, to measure your progress under exam timing.
topic: Mixed
tier: full
authoredOn: 2027-01-07
sections:
  - section: reading
    title: Reading, module 1
    instructions: You can go back to any question in this module.
    durationSeconds: 1200
    parts:
      - title: Complete the Words
        questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - Most large caves are created by nothing more dramatic than rain. As wa{{1}} sinks thr{{2}} the so{{3}}, it bec{{4}} slightly aci{{5}} and beg{{6}} to diss{{7}} the ro{{8}} below. Ti{{9}} cracks slo{{10}} widen into tunnels and chambers. Later, if the cave drains, the process can run in reverse. Each drop that falls from the ceiling leaves behind a trace of mineral, and over thousands of years these deposits grow into columns of stone.
            solutions:
              - {acceptedText: ter, explanation: Rain is the “water” that sinks into the ground.}
              - {acceptedText: ough, explanation: “Through” describes movement from one side to the other.}
              - {acceptedText: il, explanation: The “soil” lies above the rock.}
              - {acceptedText: omes, explanation: “Becomes” agrees with “it” and is followed by an adjective.}
              - {acceptedText: dic, explanation: “Acidic” water can eat away stone.}
              - {acceptedText: ins, explanation: “Begins” matches “becomes” in tense and subject.}
              - {acceptedText: olve, explanation: To “dissolve” a solid is to make it part of a liquid.}
              - {acceptedText: ck, explanation: Caves form in “rock”.}
              - {acceptedText: ny, explanation: “Tiny” cracks contrast with the tunnels that they become.}
              - {acceptedText: wly, explanation: The adverb “slowly” describes “widen”.}
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - Trading goods directly is more difficult than it sounds. A far{{1}} who ne{{2}} shoes mu{{3}} find som{{4}} who n{{5}} only ma{{6}} them b{{7}} also wa{{8}} wheat. Mo{{9}} solves th{{10}} problem because everybody is willing to accept it. It also allows people to save. A harvest will rot if it is kept for too long, whereas the coins received for it can be put aside and spent many years later on something completely different.
            solutions:
              - {acceptedText: mer, explanation: A “farmer” is the person who has wheat to offer.}
              - {acceptedText: eds, explanation: “Needs” agrees with the singular “farmer”.}
              - {acceptedText: st, explanation: “Must” is followed by the plain verb “find”.}
              - {acceptedText: eone, explanation: “Someone” is the person described by “who”.}
              - {acceptedText: ot, explanation: “Not only” pairs with “but also”.}
              - {acceptedText: kes, explanation: A shoemaker “makes” shoes.}
              - {acceptedText: ut, explanation: “But also” completes “not only”.}
              - {acceptedText: nts, explanation: “Wants” matches “makes” in form.}
              - {acceptedText: ney, explanation: '“Money” is what everybody accepts, as “coins” later confirms.'}
              - {acceptedText: is|at, explanation: “This” or “that” points back to the problem just described.}
      - title: Read in Daily Life
        instructions: Read a sign.
        passage:
          title: Music practice rooms
          paragraphs:
            - Rooms may be reserved online for up to two hours a day. If you have not arrived ten minutes after your starting time, anyone may take the room. Rooms 5 and 6, which have grand pianos, are for music majors only. Do not leave instruments unattended; lockers are available in the hallway.
          glosses: [unattended-adjective]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What may happen to a student who arrives fifteen minutes late?
            options:
              - The student may be unable to book again.
              - The student may be moved to Room 5.
              - A fee may be added to the student's account.
              - The room may be in use by someone else.
            solutions:
              - answerKey: [3]
                explanation: After ten minutes, the room is open to anyone. No fee or ban is mentioned.
                evidence: anyone may take the room
          - type: mcq
            taskType: read_in_daily_life
            prompt: What is indicated about Rooms 5 and 6?
            options:
              - Only certain students may use them.
              - They can be booked for longer periods.
              - They cannot be reserved online.
              - They contain lockers for instruments.
            solutions:
              - answerKey: [0]
                explanation: They are limited to students whose main subject is music.
                evidence: are for music majors only
      - title: Read in Daily Life
        instructions: Read an email.
        passage:
          title: 'Subject: Your first day'
          paragraphs:
            - Dear Ms. Tran,
            - We look forward to welcoming you to Harbor Analytics on Monday. Although your usual hours will begin at 8:30, please come at 10:00 on your first day, as your supervisor, Mr. Adeyemi, will be with a client until then.
            - Your building pass takes a day to prepare, so give your name to the guard in the lobby, who will call me to bring you upstairs. We have received your signed contract, but we still need to see your passport or other identification. It must be the original, not a copy.
            - There is no need to pack a lunch, because the team would like to take you out. Just let me know by Friday if there is anything you do not eat.
            - Paul Becker, Human Resources
          glosses: [supervisor-noun-work]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: Why should Ms. Tran arrive later than usual on Monday?
            options:
              - She has to visit a client on the way.
              - Her building pass will be ready at ten.
              - The lobby does not open until then.
              - Her supervisor will be busy earlier.
            solutions:
              - answerKey: [3]
                explanation: Mr. Adeyemi has a meeting until ten. The pass will take a whole day.
                evidence: will be with a client until then
          - type: mcq
            taskType: read_in_daily_life
            prompt: What must Ms. Tran bring?
            options: [A copy of her passport, A photograph for her pass, Proof of her identity, Her signed contract]
            solutions:
              - answerKey: [2]
                explanation: The company needs an original document, not a copy, and already has the contract.
                evidence: we still need to see your passport or other identification
          - type: mcq
            taskType: read_in_daily_life
            prompt: Why might Ms. Tran write to Mr. Becker before Monday?
            options:
              - To ask for the guard's name
              - To confirm that she accepts the job
              - To mention a food allergy
              - To choose her working hours
            solutions:
              - answerKey: [2]
                explanation: He asks to be told by Friday about anything that she does not eat.
                evidence: let me know by Friday if there is anything you do not eat
      - title: Read in Daily Life
        instructions: Read an online review.
        passage:
          title: 'Pine Hollow Hostel: four stars'
          paragraphs:
            - I spent three nights here in May. The website says “steps from the bus station,” which is true if you don't mind about two thousand of them, all uphill. Take a taxi if your bags are heavy.
            - That aside, I have few complaints. The rooms are plain but spotless, and every bed has its own curtain and reading light. What really sets the place apart is the owner, Marta. When rain ruined my hiking plans, she drew me a map of her favorite indoor spots and lent me her own umbrella.
            - Note that the kitchen closes and the lights go down at ten. That suited me perfectly, but anyone hoping for a party should look elsewhere.
          glosses: [spotless-adjective]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What does the reviewer suggest about the hostel's website?
            options:
              - It fails to mention the stairs inside the building.
              - It makes the location sound more convenient than it is.
              - It shows rooms that look better than the real ones.
              - It gives useful directions from the bus station.
            solutions:
              - answerKey: [1]
                explanation: “Steps from” normally means very near, but the walk is long and uphill.
                evidence: which is true if you don't mind about two thousand of them, all uphill
          - type: mcq
            taskType: read_in_daily_life
            prompt: What impressed the reviewer most?
            options:
              - The owner's helpfulness
              - The well-equipped kitchen
              - The nearby hiking trails
              - The privacy of the beds
            solutions:
              - answerKey: [0]
                explanation: “What really sets the place apart” introduces its best feature, Marta.
                evidence: What really sets the place apart is the owner, Marta.
          - type: mcq
            taskType: read_in_daily_life
            prompt: Who would be least likely to enjoy the hostel?
            options:
              - A traveler who arrives by taxi
              - A traveler who wants lively evenings
              - A traveler who likes to read in bed
              - A traveler who cares about cleanliness
            solutions:
              - answerKey: [1]
                explanation: The hostel becomes quiet at ten, so people who want a party are told to go elsewhere.
                evidence: anyone hoping for a party should look elsewhere
      - title: Read an Academic Passage
        passage:
          title: Hiding in open water
          paragraphs:
            - In the open ocean there is nothing to hide behind, so animals must conceal themselves by managing light. The best method depends on depth. Near the surface, many creatures are almost transparent, while others have silvery sides that mirror the surrounding water.
            - A few hundred meters down, only a dim blue glow remains, and it comes from directly overhead. Predators there often have eyes that point upward, scanning for the silhouettes of their prey. In response, certain fish and squid have evolved rows of light-producing organs on their bellies. It may seem paradoxical to hide by glowing, but by matching the intensity of the light from above, these animals erase their own outlines.
            - Deeper still, sunlight vanishes altogether, and the chief danger comes from hunters that emit their own blue beams. Transparency is now a liability, since even clear tissue glints in a direct beam, much as a window does in the light of a flashlight. Many animals at these depths are therefore black or red. Red pigment absorbs blue light, so a scarlet shrimp that is conspicuous on the deck of a ship is virtually invisible in its habitat. No defense is perfect, however. A few species of dragonfish can both produce and see red light, which lets them illuminate prey without being noticed.
          glosses: [conceal-verb, transparent-adjective, predator-noun, silhouette-noun, prey-noun, paradoxical-adjective, emit-verb, liability-noun-disadvantage, glint-verb, pigment-noun, scarlet-adjective, conspicuous-adjective, habitat-noun, illuminate-verb]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: How is the passage organized?
            options:
              - By comparing two theories of eye evolution
              - By describing camouflage at increasing depths
              - By ranking predators from small to large
              - By tracing the history of ocean exploration
            solutions:
              - answerKey: [1]
                explanation: The paragraphs move from the surface to dim water and then to total darkness.
                evidence: The best method depends on depth.
          - type: mcq
            taskType: academic_passage
            prompt: Why do some animals produce light on their bellies?
            options:
              - To signal to others of their species
              - To avoid being seen from below
              - To attract prey toward their mouths
              - To search the water beneath them
            solutions:
              - answerKey: [1]
                explanation: The glow matches the light from above and removes the dark shape that upward-looking predators seek.
                evidence: by matching the intensity of the light from above, these animals erase their own outlines
          - type: mcq
            taskType: academic_passage
            prompt: The word “liability” in the third paragraph is closest in meaning to
            options: [rarity, responsibility, necessity, disadvantage]
            solutions:
              - answerKey: [3]
                explanation: Clear bodies reflect a hunter's beam, so transparency now works against an animal. “Responsibility” is another sense of the word.
                evidence: Transparency is now a liability
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention a window?
            options:
              - To stress how fragile deep-sea animals are
              - To describe the structure of a predator's eye
              - To show that something clear can still reflect light
              - To explain how scientists observe deep-sea animals
            solutions:
              - answerKey: [2]
                explanation: Glass shines when a flashlight hits it, and so does transparent tissue.
                evidence: even clear tissue glints in a direct beam
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about most animals that dragonfish hunt?
            options:
              - They are unable to see red light.
              - They produce red light of their own.
              - They live close to the surface.
              - They have eyes that point upward.
            solutions:
              - answerKey: [0]
                explanation: The dragonfish lights up its prey “without being noticed”, so the prey must not detect that color.
                evidence: which lets them illuminate prey without being noticed
  - section: reading
    title: Reading, module 2
    instructions: You can go back to any question in this module.
    durationSeconds: 600
    parts:
      - title: Complete the Words
        questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - An owl can fly past your head without making a sound. The ed{{1}} of i{{2}} feathers a{{3}} unusually so{{4}}, so a{{5}} flows ov{{6}} them sile{{7}}. This he{{8}} the bi{{9}} in t{{10}} ways. A mouse on the ground receives no warning of the attack, and the owl can keep listening for its prey while it is flying. Engineers have studied these feathers in the hope of designing less noisy fans and wind turbines.
            solutions:
              - {acceptedText: ges, explanation: '“Edges” is plural, to agree with “are”.'}
              - {acceptedText: ts, explanation: “Its” refers to the owl and has no apostrophe.}
              - {acceptedText: re, explanation: “Are” agrees with the plural “edges”.}
              - {acceptedText: ft, explanation: “Soft” feathers make little noise.}
              - {acceptedText: ir, explanation: “Air” is what flows past a wing.}
              - {acceptedText: er, explanation: Air flows “over” a surface.}
              - {acceptedText: ntly, explanation: The adverb “silently” describes “flows”.}
              - {acceptedText: lps, explanation: “Helps” agrees with the singular “this”.}
              - {acceptedText: rd, explanation: “The bird” is the owl.}
              - {acceptedText: wo, explanation: The next sentence lists “two” benefits.}
      - title: Read in Daily Life
        instructions: Read a message from a pharmacy.
        passage:
          title: Greenway Pharmacy
          paragraphs:
            - Your prescription is ready. We had only 20 of your 30 tablets in stock, so we will mail the rest on Thursday at no cost to you. Please pick up your order within seven days. This is your last refill; to continue this medication, you will need to contact your doctor.
          glosses: [prescription-noun, refill-noun]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: Why will some tablets be mailed?
            options:
              - The doctor increased the amount.
              - The order was not picked up in time.
              - The pharmacy's supply was too small.
              - The customer asked for home delivery.
            solutions:
              - answerKey: [2]
                explanation: Only 20 of the 30 tablets were in stock.
                evidence: We had only 20 of your 30 tablets in stock
          - type: mcq
            taskType: read_in_daily_life
            prompt: What must the customer do to get more than these 30 tablets?
            options: [Speak to a doctor, Come back on Thursday, Reply within seven days, Pay a mailing fee]
            solutions:
              - answerKey: [0]
                explanation: There are no refills left, so a doctor must approve any more.
                evidence: to continue this medication, you will need to contact your doctor
      - title: Read an Academic Passage
        passage:
          title: How the top floor rose in value
          paragraphs:
            - 'In a typical Paris apartment house of the mid-nineteenth century, social rank declined with every flight of stairs. Affluent families occupied the floor just above the shops, clerks lived higher up, and servants slept in cramped rooms beneath the roof. This hierarchy is still legible from the street: the lower stories have the tallest windows and the most ornate stonework.'
            - The elevator eventually inverted the arrangement, though not at once. Machines for hoisting cargo had long existed, but few people would entrust their lives to a rope. In the 1850s, the American mechanic Elisha Otis demonstrated a brake that caught the platform if its rope broke. Even so, early passenger elevators were slow novelties, found mainly in stores and hotels. Only when they became fast and dependable did landlords realize that the upper floors, remote from the noise and odors of the street, could command the highest rents. By the 1920s, wealthy New Yorkers were competing for homes on the very rooftops once assigned to servants and water tanks.
            - Histories of the skyscraper tend to emphasize the steel frame, which freed buildings from the need for massive walls. Yet builders could already erect more stories than tenants were willing to climb. The first constraint on height was not the strength of masonry but the stamina of human legs.
          glosses: [affluent-adjective, cramped-adjective, hierarchy-noun, legible-adjective, ornate-adjective, invert-verb, hoist-verb, entrust-verb, novelty-noun, erect-verb, tenant-noun, constraint-noun, masonry-noun, stamina-noun]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: What is the main idea of the passage?
            options:
              - Steel made it possible to house rich and poor together.
              - American cities copied the apartment houses of Paris.
              - Safety rules delayed the building of skyscrapers.
              - An invention changed which parts of a building were desirable.
            solutions:
              - answerKey: [3]
                explanation: Upper floors went from the least to the most valued because of the elevator.
                evidence: The elevator eventually inverted the arrangement
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention windows and stonework?
            options:
              - To contrast French and American tastes
              - To point to visible evidence of a social order
              - To explain why the buildings were costly
              - To show why the upper rooms were cold
            solutions:
              - answerKey: [1]
                explanation: The finest features are on the floors where the richest families lived.
                evidence: This hierarchy is still legible from the street
          - type: mcq
            taskType: academic_passage
            prompt: The word “command” in the second paragraph is closest in meaning to
            options: [obtain, supervise, order, reduce]
            solutions:
              - answerKey: [0]
                explanation: To command a high rent is to be able to get it. “Order” is a different sense of the word.
                evidence: could command the highest rents
          - type: mcq
            taskType: academic_passage
            prompt: Which of the following is NOT stated about early passenger elevators?
            options:
              - They came later than machines for lifting goods.
              - They were used in stores and hotels.
              - They did not travel quickly.
              - They were first installed for servants.
            solutions:
              - answerKey: [3]
                explanation: The passage mentions their slowness, their locations and earlier cargo machines. Servants appear only as residents of top floors.
                evidence: early passenger elevators were slow novelties, found mainly in stores and hotels
          - type: mcq
            taskType: academic_passage
            prompt: What does the author imply about histories of the skyscraper?
            options:
              - They give the elevator too little credit.
              - They exaggerate the strength of stone walls.
              - They are wrong about when steel was first used.
              - They pay too much attention to tenants.
            solutions:
              - answerKey: [0]
                explanation: They stress steel, but the author argues that stairs were the first limit on height.
                evidence: The first constraint on height was not the strength of masonry but the stamina of human legs.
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
                - {speaker: Man, text: 'When do you start your new job?'}
            options: [At the campus bakery., It wouldn't start today., For the whole summer., The week after next.]
            solutions:
              - answerKey: [3]
                explanation: “When” asks for a point in time. “For the whole summer” answers “how long”.
                evidence: When do you start your new job?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Could you turn the music down a little?'}
            options:
              - Sorry, I didn't know you were home.
              - Sure, I'll take it downstairs tomorrow.
              - I think it's your turn.
              - Yes, I play a little.
            solutions:
              - answerKey: [0]
                explanation: She is asking for less noise, and an apology is the natural way to agree.
                evidence: Could you turn the music down a little?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Whose turn is it to clean the kitchen?'}
            options: [About once a week or so., It's under the sink., Turn left at the kitchen., I did it last time.]
            solutions:
              - answerKey: [3]
                explanation: Saying “I did it last time” is an indirect way to say “not mine”. “Once a week” answers “how often”.
                evidence: Whose turn is it to clean the kitchen?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: The line at the cafeteria is out the door.}
            options:
              - I'll close it if you're cold.
              - I prefer the indoor pool.
              - Let's try the food truck instead.
              - Please stay on the line.
            solutions:
              - answerKey: [2]
                explanation: She means that the line is very long, so the reply suggests another place to eat.
                evidence: The line at the cafeteria is out the door.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'You''re coming to the review session, aren''t you?'}
            options:
              - The reviews were excellent.
              - No, I come from Denver.
              - If I get off work in time.
              - Yes, it was very helpful.
            solutions:
              - answerKey: [2]
                explanation: The session is still to come, so “it was very helpful” has the wrong tense. The reply means “yes, if I can”.
                evidence: You're coming to the review session, aren't you?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'What did you think of the documentary?'}
            options:
              - I was thinking of you, too.
              - It was a bit too long for me.
              - That's what I thought you said.
              - I left the documents at home.
            solutions:
              - answerKey: [1]
                explanation: “What did you think of” asks for an opinion about something already seen.
                evidence: What did you think of the documentary?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Do you want to meet in person, or would a call be easier?'}
            options:
              - Whichever suits you.
              - She's a very nice person.
              - It's called something else.
              - Yes, we met last year.
            solutions:
              - answerKey: [0]
                explanation: The reply leaves the choice to him. The other replies only echo “meet”, “person” and “call”.
                evidence: Do you want to meet in person, or would a call be easier?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: I can't believe I left my umbrella on the bus again.}
            options:
              - It's the second stop on the left.
              - Have you called the lost and found?
              - I don't believe it will.
              - The bus left about ten minutes ago.
            solutions:
              - answerKey: [1]
                explanation: She has lost something, and the reply suggests how to get it back. The wrong replies reuse “left” and “believe”.
                evidence: I can't believe I left my umbrella on the bus again.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'How come you''re taking Italian?'}
            options:
              - I usually come on foot.
              - My grandparents speak it.
              - Pretty well so far, thank you.
              - It takes about an hour.
            solutions:
              - answerKey: [1]
                explanation: “How come” means “why”, so the reply gives a reason.
                evidence: How come you're taking Italian?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: Make sure you save a copy before you close that file., spokenText: Make sure you save a copy before you cloze that file.}
            options:
              - I saved almost ten dollars.
              - Don't worry, I already have.
              - Yes, it's very close by.
              - No thanks, I don't drink coffee.
            solutions:
              - answerKey: [1]
                explanation: She is giving a reminder, and the reply says that it has been done. “Coffee” only sounds like “copy”.
                evidence: Make sure you save a copy before you close that file.
      - title: Conversation
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: 'Is that a new plant? What happened to the old one?'}
            - {speaker: Woman, text: The same thing that happened to the one before it. The leaves turned yellow and fell off.}
            - {speaker: Woman, text: And I watered it every single day.}
            - {speaker: Man, text: 'Every day? In a pot with no hole in the bottom?'}
            - {speaker: Man, text: I think you may be loving them to death.}
            - {speaker: Woman, text: 'You mean that''s too much?'}
            - {speaker: Man, text: The roots need air as well. Wait until the top inch of soil feels dry.}
            - {speaker: Man, text: And get a pot that drains.}
            - {speaker: Woman, text: But my sister made this one for me.}
            - {speaker: Man, text: Then keep the plant in a plastic pot and set that inside. I have a spare one in my office.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What does the man mean when he says, “you may be loving them to death”?
            respSec: 20
            options:
              - She is too upset about losing a plant.
              - She owns more plants than she can care for.
              - She touches the leaves too often.
              - She gives her plants too much water.
            solutions:
              - answerKey: [3]
                explanation: 'He says it just after hearing that she waters daily: her care is what harms the plants.'
                evidence: I think you may be loving them to death.
          - type: mcq
            taskType: conversation
            prompt: Why does the woman mention her sister?
            respSec: 20
            options:
              - To suggest who could take the plant
              - To blame someone else for the problem
              - To explain why she wants to keep a pot
              - To say who gave her advice about watering
            solutions:
              - answerKey: [2]
                explanation: He tells her to get a different pot, and she objects because this one was a handmade gift.
                evidence: But my sister made this one for me.
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: 'Hi, I''d like to cancel my gym membership. I''m going abroad for the spring semester.'}
            - {speaker: Man, text: 'I can do that. Will you be back in the fall?'}
            - {speaker: Woman, text: 'In June, actually.'}
            - {speaker: Man, text: Then you might want to freeze it instead. It's five dollars a month while you're away.}
            - {speaker: Man, text: 'If you cancel, you''ll have to pay the sixty-dollar joining fee again.'}
            - {speaker: Woman, text: 'So twenty dollars for four months, instead of sixty. That''s not a hard decision.'}
            - {speaker: Woman, text: 'Can it start today?'}
            - {speaker: Man, text: It starts on the first of the month. You've already paid through the thirty-first.}
            - {speaker: Woman, text: 'Well, my flight''s not until the second. I guess I have no excuse to skip my workout.'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why does the man suggest freezing the membership?
            respSec: 20
            options:
              - It will cost the woman less overall.
              - It can be arranged more quickly.
              - It is too late in the month to cancel.
              - It will let the woman use gyms abroad.
            solutions:
              - answerKey: [0]
                explanation: A small monthly charge adds up to less than paying the joining fee again.
                evidence: If you cancel, you'll have to pay the sixty-dollar joining fee again.
          - type: mcq
            taskType: conversation
            prompt: What does the woman imply at the end of the conversation?
            respSec: 20
            options:
              - She needs to change the date of her flight.
              - She is too busy packing to exercise.
              - She will keep exercising this month.
              - She wants her last payment returned.
            solutions:
              - answerKey: [2]
                explanation: Her membership is paid for and she is still in town, so she has “no excuse” not to use it.
                evidence: I guess I have no excuse to skip my workout.
      - title: Conversation
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: I just timed our presentation. It takes twenty minutes.}
            - {speaker: Woman, text: 'And the limit is twelve. Could we talk faster?'}
            - {speaker: Man, text: Only if we want to sound like an auction. Something has to go.}
            - {speaker: Man, text: 'What about the history of the company?'}
            - {speaker: Woman, text: I spent all weekend on that part.}
            - {speaker: Man, text: 'I know, and it''s good. But the assignment is about their marketing, and we don''t get to that until slide ten.'}
            - {speaker: Woman, text: 'I suppose you''re right. What if I turn it into a one-page timeline, and we pass it out?'}
            - {speaker: Man, text: Perfect. And I'll drop my second video.}
            - {speaker: Man, text: That should get us there.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What problem are the speakers discussing?
            respSec: 20
            options:
              - Their talk runs over the time allowed.
              - They have chosen the wrong company.
              - Their slides contain incorrect information.
              - They cannot get a video to play.
            solutions:
              - answerKey: [0]
                explanation: The presentation takes twenty minutes, and only twelve are allowed.
                evidence: And the limit is twelve.
          - type: mcq
            taskType: conversation
            prompt: What will happen to the woman's section on history?
            respSec: 20
            options:
              - It will be delivered more quickly.
              - It will move to the end.
              - It will be replaced by a video.
              - It will become a handout.
            solutions:
              - answerKey: [3]
                explanation: To “pass out” a page is to give it to the audience. Talking faster is rejected.
                evidence: What if I turn it into a one-page timeline, and we pass it out?
      - title: Announcement
        audio:
          voices: {Announcer: male_1}
          lines:
            - {speaker: Announcer, text: 'Hello, residents. As you pack up for the summer, please don''t throw away things that someone else could use.'}
            - {speaker: Announcer, text: 'From Monday, you''ll find large blue bins in the lobby for lamps, dishes and clean clothing. Everything will be sold at low prices to new students in August.'}
            - {speaker: Announcer, text: 'We can''t accept mattresses or pillows. If you have furniture that''s too heavy to carry down, tell the front desk, and volunteers will collect it from your room.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What will happen to the things that are collected?
            respSec: 20
            options:
              - They will be shipped to a charity overseas.
              - Incoming students will be able to buy them.
              - Their owners will get them back after the summer.
              - They will be used to furnish the lobby.
            solutions:
              - answerKey: [1]
                explanation: The items will be sold cheaply in August. This is a donation, not summer storage.
                evidence: Everything will be sold at low prices to new students in August.
          - type: mcq
            taskType: announcement
            prompt: Who should contact the front desk?
            respSec: 20
            options:
              - Residents with heavy items to give
              - Residents who want to be volunteers
              - Residents who need a new mattress
              - Residents who are staying until August
            solutions:
              - answerKey: [0]
                explanation: Volunteers will fetch furniture that is too heavy, once the desk has been told.
                evidence: If you have furniture that's too heavy to carry down, tell the front desk
      - title: Announcement
        audio:
          voices: {Announcer: female_1}
          lines:
            - {speaker: Announcer, text: 'A quick reminder about Wednesday''s career fair. In past years, students have told us that they spent most of their time standing in line.'}
            - {speaker: Announcer, text: 'So this year, you can book ten-minute appointments with up to four employers on our website. Booking opens tonight at six.'}
            - {speaker: Announcer, text: And there's no need to bring a stack of printed documents.}
            - {speaker: Announcer, text: 'Just upload your work history when you book, and employers will have it in front of them when you arrive.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: Why has the career fair been changed?
            respSec: 20
            options:
              - Fewer employers are able to take part.
              - Printing has become too expensive.
              - The usual hall is not available.
              - Students complained about waiting.
            solutions:
              - answerKey: [3]
                explanation: Appointments are the answer to students' comments about long lines.
                evidence: they spent most of their time standing in line
          - type: mcq
            taskType: announcement
            prompt: What are students advised to do?
            respSec: 20
            options:
              - Send their information in advance
              - Bring several printed documents
              - Arrive ten minutes before the fair opens
              - Visit at least four employers
            solutions:
              - answerKey: [0]
                explanation: They should upload their work history when booking. Four employers is the maximum, not the minimum.
                evidence: Just upload your work history when you book
      - title: Academic Talk
        instructions: Listen to a talk in an astronomy class.
        audio:
          voices: {Professor: female_1}
          lines:
            - {speaker: Professor, text: You've probably noticed that the Moon always shows us the same face. Many people conclude that it doesn't rotate.}
            - {speaker: Professor, text: 'But try walking around a chair while facing it the whole time. By the end, you''ll have faced every wall in the room.'}
            - {speaker: Professor, text: 'So the Moon does rotate, exactly once for each trip around Earth.'}
            - {speaker: Professor, text: 'That''s no coincidence. Long ago, the Moon spun faster.'}
            - {speaker: Professor, text: 'But Earth''s gravity pulls more strongly on the near side than on the far side, and this stretches the Moon very slightly, into a shape a bit like an egg.'}
            - {speaker: Professor, text: 'While the Moon was spinning quickly, the bulge kept getting carried out of line with Earth, and Earth kept tugging it back. That acted as a brake.'}
            - {speaker: Professor, text: The braking stopped only when the bulge pointed steadily at us.}
            - {speaker: Professor, text: 'We call this tidal locking, and it''s happened to most of the large moons in the solar system.'}
            - {speaker: Professor, text: 'It can happen to planets, too, if they orbit very near their stars. On such a planet, one side would have permanent day, and the other permanent night.'}
            - {speaker: Professor, text: Astronomers once assumed that this ruled out life.}
            - {speaker: Professor, text: But computer models now suggest that a thick enough atmosphere could carry heat around to the dark side and even out the extremes.}
            - {speaker: Professor, text: So those worlds are back on our list.}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the main purpose of the talk?
            respSec: 30
            options:
              - To compare theories about how the Moon was formed
              - To explain why some bodies keep one side toward what they orbit
              - To show how distant planets are discovered
              - To describe how the Moon causes ocean tides
            solutions:
              - answerKey: [1]
                explanation: The professor explains tidal locking, first for the Moon and then for planets.
                evidence: We call this tidal locking
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor talk about walking around a chair?
            respSec: 30
            options:
              - To describe an early experiment
              - To illustrate the shape of the Moon's orbit
              - To correct a common misunderstanding
              - To show how gravity weakens with distance
            solutions:
              - answerKey: [2]
                explanation: The example shows that keeping one face toward something requires turning, so the Moon does rotate.
                evidence: Many people conclude that it doesn't rotate.
          - type: mcq
            taskType: academic_talk
            prompt: According to the professor, what slowed the Moon's spin?
            respSec: 30
            options:
              - Friction with an early atmosphere
              - The cooling of its interior
              - Earth's pull on its stretched shape
              - Collisions with other large objects
            solutions:
              - answerKey: [2]
                explanation: Earth's gravity kept tugging the bulge back into line, which worked like a brake.
                evidence: the bulge kept getting carried out of line with Earth, and Earth kept tugging it back
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor mean when she says, “those worlds are back on our list”?
            respSec: 30
            options:
              - They have been found again after being lost.
              - They will be covered on the next examination.
              - They are now known to have moons of their own.
              - They are again seen as possible homes for life.
            solutions:
              - answerKey: [3]
                explanation: Locked planets were once ruled out as places for life, but new models make them candidates again.
                evidence: Astronomers once assumed that this ruled out life.
      - title: Academic Talk
        instructions: Listen to a talk in an archaeology class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'Given the choice between a royal tomb and a garbage heap, many archaeologists would take the garbage. A tomb shows how people wanted to be remembered.'}
            - {speaker: Professor, text: 'Trash shows what they actually did, because nobody arranges it to impress anyone.'}
            - {speaker: Professor, text: Take the shell mounds that are found along coasts all over the world.}
            - {speaker: Professor, text: 'They''re the remains of countless meals, piled up over centuries, with the oldest at the bottom. Suppose the shells get smaller as you move toward the top.'}
            - {speaker: Professor, text: That may mean people were gathering shellfish so heavily that few had time to reach full size.}
            - {speaker: Professor, text: 'Of course, a change in water temperature could have a similar effect, so we''d need to check that, too.'}
            - {speaker: Professor, text: 'The same approach works on us. In the 1970s, researchers in Arizona began sorting through modern household garbage, and comparing it with what residents said in interviews.'}
            - {speaker: Professor, text: The two often disagreed. People reported eating less junk food and drinking less alcohol than their trash revealed.}
            - {speaker: Professor, text: They weren't necessarily lying. We simply tend to remember ourselves as a little better than we are.}
            - {speaker: Professor, text: And that's a useful warning for anyone who studies the past through written documents.}
            - {speaker: Professor, text: 'If people today can''t accurately describe last week''s meals, we shouldn''t expect an ancient author to give us the whole truth about daily life.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the professor's main point?
            respSec: 30
            options:
              - Coastal settlements are the easiest to date.
              - Waste is an unusually honest record of behavior.
              - Ancient people wasted less food than we do.
              - Royal tombs have been studied too carelessly.
            solutions:
              - answerKey: [1]
                explanation: Both examples support the opening claim that trash shows what people really did.
                evidence: Trash shows what they actually did, because nobody arranges it to impress anyone.
          - type: mcq
            taskType: academic_talk
            prompt: What might smaller shells near the top of a mound indicate?
            respSec: 30
            options:
              - People had begun to prefer other foods.
              - Larger shells were kept for tombs.
              - The upper layers had been crushed.
              - Shellfish were being overharvested.
            solutions:
              - answerKey: [3]
                explanation: Heavy gathering would leave few shellfish time to grow. A change in water temperature is the only other cause he gives.
                evidence: people were gathering shellfish so heavily that few had time to reach full size
          - type: mcq
            taskType: academic_talk
            prompt: What did the researchers in Arizona find?
            respSec: 30
            options:
              - Most residents refused to be interviewed at all.
              - Diets had become healthier over time.
              - People hid some of their garbage on purpose.
              - People's reports did not match their trash.
            solutions:
              - answerKey: [3]
                explanation: Residents reported less junk food and alcohol than they threw out, though not necessarily on purpose.
                evidence: The two often disagreed.
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor imply about ancient documents?
            respSec: 30
            options:
              - They are more reliable than modern interviews.
              - They were usually written to deceive readers.
              - They should be checked against physical evidence.
              - They describe meals in surprising detail.
            solutions:
              - answerKey: [2]
                explanation: If people misreport their own lives, texts alone are not enough. He does not accuse their authors of lying.
                evidence: we shouldn't expect an ancient author to give us the whole truth about daily life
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
                - {speaker: Woman, text: 'Hasn''t the package arrived yet?'}
            options:
              - No, it wasn't very heavy.
              - It's been held up until Friday.
              - Yes, we arrived last night.
              - I haven't finished packing yet.
            solutions:
              - answerKey: [1]
                explanation: “Held up” means delayed, which explains why the package is not here.
                evidence: Hasn't the package arrived yet?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'I would have come to your game, if I had known about it.'}
            options:
              - There's another one next week.
              - I didn't know you played.
              - How did you like the second half?
              - I'm so glad you could make it.
            solutions:
              - answerKey: [0]
                explanation: “I would have come if I had known” means that he did not come, so the reply offers another chance.
                evidence: I would have come to your game, if I had known about it.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Which of these photos should I use for the poster?'}
            options:
              - At the post office, I guess.
              - I used to take a lot of them.
              - The one with the bridge.
              - Yes, you really should.
            solutions:
              - answerKey: [2]
                explanation: “Which” asks for one of a group, so it cannot be answered with “yes”.
                evidence: Which of these photos should I use for the poster?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: I don't suppose you have a spare phone charger.}
            options:
              - What kind do you need?
              - You're not supposed to.
              - I have some time at four.
              - I'll call you back later.
            solutions:
              - answerKey: [0]
                explanation: “I don't suppose you have” is a polite request. Asking what kind he needs is a step toward lending one.
                evidence: I don't suppose you have a spare phone charger.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: Professor Kim really piled on the reading this week.}
            options:
              - She reads very clearly.
              - It's nice to have a break.
              - Put it on the other pile.
              - There goes my weekend.
            solutions:
              - answerKey: [3]
                explanation: To “pile on” work is to give a lot of it. “There goes my weekend” means that the work will use up the weekend.
                evidence: Professor Kim really piled on the reading this week.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'How long have you been waiting?'}
            options:
              - I just got here myself.
              - It's around five feet long.
              - Until about six thirty.
              - In another ten minutes.
            solutions:
              - answerKey: [0]
                explanation: The reply means “hardly any time”. “Until” and “in another ten minutes” do not say how long a wait has lasted so far.
                evidence: How long have you been waiting?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Shouldn''t we check with Marcus before we book the tickets?'}
            options:
              - No, he paid by credit card.
              - I checked that book out already.
              - He said any date is fine.
              - We had really good seats.
            solutions:
              - answerKey: [2]
                explanation: The reply explains why there is no need to ask Marcus. The tickets have not been bought yet.
                evidence: Shouldn't we check with Marcus before we book the tickets?
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: 'You look tired. Is the new apartment not working out?'}
            - {speaker: Man, text: The apartment's great. It's the bakery downstairs.}
            - {speaker: Man, text: They start the mixers at four in the morning.}
            - {speaker: Woman, text: 'Didn''t you notice that when you went to see the place?'}
            - {speaker: Man, text: I went at two in the afternoon. All I noticed was that it smelled wonderful.}
            - {speaker: Woman, text: 'Can you get out of the lease?'}
            - {speaker: Man, text: 'I don''t want to, at that rent. The noise is mostly at the back, so this weekend I''m going to swap the bedroom and the study.'}
            - {speaker: Woman, text: I can help you move the bed. I accept payment in cinnamon rolls.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What is the man's problem?
            respSec: 20
            options:
              - He is woken early by machines.
              - He has to start work before dawn.
              - He can no longer afford his rent.
              - He dislikes the smell from a shop.
            solutions:
              - answerKey: [0]
                explanation: The bakery's mixers start at four. He likes both the smell and the rent.
                evidence: They start the mixers at four in the morning.
          - type: mcq
            taskType: conversation
            prompt: How does the man plan to deal with the problem?
            respSec: 20
            options:
              - By speaking to the bakery's owner
              - By ending his lease ahead of time
              - By studying somewhere else
              - By sleeping in a different room
            solutions:
              - answerKey: [3]
                explanation: He will exchange the bedroom and the study because the noise is mostly at the back.
                evidence: I'm going to swap the bedroom and the study
      - title: Conversation
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: 'Hi, I''m here to pick up the programs for the drama club. Two hundred copies.'}
            - {speaker: Woman, text: Here you are. Have a look before you pay.}
            - {speaker: Man, text: 'They look great. Oh, no.'}
            - {speaker: Man, text: The director's name is spelled wrong on the cover.}
            - {speaker: Woman, text: Let me see. I'm afraid that's how it is in the file you sent.}
            - {speaker: Man, text: Then I have only myself to blame. And we open tonight.}
            - {speaker: Man, text: I can't afford to do them all again.}
            - {speaker: Woman, text: You don't have to. The cover's a separate sheet.}
            - {speaker: Woman, text: 'I can print new ones in twenty minutes, if you don''t mind taking out the staples yourself.'}
            - {speaker: Man, text: Just show me where to sit.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What does the man realize about the mistake?
            respSec: 20
            options:
              - It was made by the director.
              - It was his own fault.
              - It is too small to be noticed.
              - It appears on every page.
            solutions:
              - answerKey: [1]
                explanation: The error was in the file that he sent, and it is only on the cover.
                evidence: Then I have only myself to blame.
          - type: mcq
            taskType: conversation
            prompt: What does the man mean when he says, “Just show me where to sit”?
            respSec: 20
            options:
              - He wants a good seat for the play.
              - He is willing to do part of the work.
              - He is too tired to keep standing.
              - He needs a computer to fix the file.
            solutions:
              - answerKey: [1]
                explanation: She asks whether he would remove the staples, and he shows that he is ready to start.
                evidence: if you don't mind taking out the staples yourself
      - title: Announcement
        audio:
          voices: {Announcer: female_1}
          lines:
            - {speaker: Announcer, text: 'Listen up, everyone, before you start today''s experiment. The sink at the back of the lab is leaking, so please use the one by the door.'}
            - {speaker: Announcer, text: 'More importantly, your manual says to pour the leftover copper solution down the drain. That instruction is out of date.'}
            - {speaker: Announcer, text: 'It must go into the labeled container on my bench, because even small amounts can harm fish once they reach the river. Please correct that page now.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What does the speaker say about the manual?
            respSec: 20
            options:
              - It has been damaged by the leaking sink.
              - A new edition is on her bench.
              - One of its directions should not be followed.
              - A page is missing from some copies.
            solutions:
              - answerKey: [2]
                explanation: The instruction to pour the solution down the drain is “out of date”.
                evidence: That instruction is out of date.
          - type: mcq
            taskType: announcement
            prompt: Why must the solution go into a container?
            respSec: 20
            options:
              - To measure how much is left
              - To save it for another class
              - To protect wildlife
              - To keep the pipes from leaking
            solutions:
              - answerKey: [2]
                explanation: Copper can harm fish in the river. The leaking sink is a separate matter.
                evidence: even small amounts can harm fish once they reach the river
      - title: Announcement
        audio:
          voices: {Announcer: male_1}
          lines:
            - {speaker: Announcer, text: 'Do you speak a language other than English? The International Center is looking for conversation partners for students who are preparing to study abroad.'}
            - {speaker: Announcer, text: 'You don''t need any teaching experience. You''ll just chat with your partner for an hour a week, wherever you like, and we''ll pay for the coffee.'}
            - {speaker: Announcer, text: 'We already have plenty of Spanish speakers, but we urgently need Korean and Arabic. To find out more, stop by our table in the student union.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What is the purpose of the announcement?
            respSec: 20
            options:
              - To hire experienced teachers
              - To introduce a language course
              - To recruit volunteers
              - To advertise trips abroad
            solutions:
              - answerKey: [2]
                explanation: The center wants conversation partners, who need no experience and receive only coffee.
                evidence: The International Center is looking for conversation partners
          - type: mcq
            taskType: announcement
            prompt: What does the speaker say about Spanish speakers?
            respSec: 20
            options:
              - They are needed most urgently.
              - Many of them want to learn Korean.
              - They meet in the student union.
              - Enough of them have signed up.
            solutions:
              - answerKey: [3]
                explanation: “Plenty” means enough. The urgent need is for Korean and Arabic.
                evidence: We already have plenty of Spanish speakers
      - title: Academic Talk
        instructions: Listen to a talk in a business class.
        audio:
          voices: {Professor: female_1}
          lines:
            - {speaker: Professor, text: 'Imagine that a grocery store normally sells ten cases of soup a week. One cold week, it sells twelve.'}
            - {speaker: Professor, text: 'The manager doesn''t want to run out, so she orders fifteen. Her supplier sees orders jump, and to be safe, he asks the factory for twenty.'}
            - {speaker: Professor, text: 'The factory concludes that soup is booming, and adds a night shift. A few weeks later, everyone has far too much soup, and orders fall to nearly zero.'}
            - {speaker: Professor, text: 'This is known as the bullwhip effect. With a whip, a small movement of the wrist produces a huge swing at the tip.'}
            - {speaker: Professor, text: 'In the same way, a small change in what shoppers buy grows larger at each step back along the supply chain.'}
            - {speaker: Professor, text: Notice that nobody in my story was foolish.}
            - {speaker: Professor, text: 'Each person made a sensible decision, based on the only thing he or she could see, which was the orders from the next business in line.'}
            - {speaker: Professor, text: 'Delays make matters worse. If deliveries take a month, people get nervous and order again before the first shipment arrives.'}
            - {speaker: Professor, text: 'So what''s the cure? You might think of bigger warehouses, but those just hide the problem, at great expense.'}
            - {speaker: Professor, text: What really helps is sharing information. Some large retailers now let manufacturers see their checkout data directly.}
            - {speaker: Professor, text: 'That way, the factory knows that customers bought just two extra cases.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the bullwhip effect?
            respSec: 30
            options:
              - The effect of the weather on what shoppers buy
              - The growth of small changes in demand along a supply chain
              - The rise in prices that follows a shortage of goods
              - The pressure that large stores put on factories
            solutions:
              - answerKey: [1]
                explanation: Each business adds a margin of safety, so a small change at the store becomes a large one at the factory.
                evidence: a small change in what shoppers buy grows larger at each step back along the supply chain
          - type: mcq
            taskType: academic_talk
            prompt: In the professor's comparison, what does the tip of the whip represent?
            respSec: 30
            options: [The factory, The cold weather, The shoppers, The store manager]
            solutions:
              - answerKey: [0]
                explanation: The tip swings the most, like the business farthest from the shoppers. The shoppers are the wrist.
                evidence: a small movement of the wrist produces a huge swing at the tip
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor say that nobody in her story was foolish?
            respSec: 30
            options:
              - To admit that her example is unrealistic
              - To praise the factory for reacting quickly
              - To suggest that the losses were small
              - To stress that the cause is limited information
            solutions:
              - answerKey: [3]
                explanation: Each decision was sensible given what that person could see, so the fault lies in the system.
                evidence: Each person made a sensible decision, based on the only thing he or she could see
          - type: mcq
            taskType: academic_talk
            prompt: Which solution does the professor favor?
            respSec: 30
            options:
              - Giving producers access to sales figures
              - Placing orders only once a month
              - Adding extra shifts in busy seasons
              - Building larger warehouses
            solutions:
              - answerKey: [0]
                explanation: Checkout data shows factories the real demand. She says that warehouses only hide the problem.
                evidence: Some large retailers now let manufacturers see their checkout data directly.
  - section: writing
    instructions: There is no spelling or grammar help, as in the real test.
    durationSeconds: 1380
    parts:
      - title: Build a Sentence
        questions:
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - I finally heard back from the company.
                - Did they {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}?
            options: [when, can, would, to start, you, be able, say]
            solutions:
              - answerKey: [6, 0, 4, 2, 5, 3]
                explanation: 'The indirect question keeps statement order: “when you would be able to start”. “Can” is never combined with “be able to”.'
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - How do you like living in the city?
                - I still {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [used, gotten, hearing, hear, to, so much traffic, haven't]
            solutions:
              - answerKey: [6, 1, 0, 4, 2, 5]
                explanation: “Get used to” means “become accustomed to” and is followed by the -ing form.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Why is the gym closed today?
                - The floor {{1}} {{2}} {{3}} {{4}} {{5}}.
            options: [replaced, been, is, because of, being, a leak]
            solutions:
              - answerKey: [2, 4, 0, 3, 5]
                explanation: Work in progress takes the passive “is being replaced”. “Been” would need “has”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Should we put the sofa in the bedroom?
                - I don't think {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [to fit, the door, for it, widely, wide, is, enough]
            solutions:
              - answerKey: [1, 5, 4, 6, 2, 0]
                explanation: '“Is” takes the adjective “wide”, and “enough” follows it: “wide enough for it to fit”.'
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - What did the mechanic want?
                - He asked {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [making, had been, how long, was it, me, the engine, that noise]
            solutions:
              - answerKey: [4, 2, 5, 1, 0, 6]
                explanation: In a reported question, the subject “the engine” comes before “had been making”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - I failed my driving test again.
                - Do you {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}?
            options: [you, any idea, have, what, wrong, were, did]
            solutions:
              - answerKey: [2, 1, 3, 0, 6, 4]
                explanation: '“Do you have any idea” is the question, so the clause after it has statement order: “what you did wrong”.'
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Where should we take your parents for lunch?
                - How about {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}?
            options: [your sister, where, used, the café, work, to, what]
            solutions:
              - answerKey: [3, 1, 0, 2, 5, 4]
                explanation: “Where” introduces a clause that describes a place, and “used to” shows a past habit.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - The tickets are sold out.
                - We {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [went on sale, bought them, should, they, have, as soon as, buy]
            solutions:
              - answerKey: [2, 4, 1, 5, 3, 0]
                explanation: “Should have” and a past participle express regret about the past.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Is your statistics course getting any easier?
                - Yes, the more {{1}}, {{2}} {{3}} {{4}} {{5}}.
            options: [fewer, I make, the, fewest, mistakes, I practice]
            solutions:
              - answerKey: [5, 2, 0, 4, 1]
                explanation: The pattern “the more ..., the fewer ...” uses a comparative in each half, followed by its noun.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Have you chosen a topic yet?
                - No, none of {{1}} {{2}} {{3}} {{4}} {{5}} {{6}} {{7}}.
            options: [with, up, that I, interesting, the ideas, seemed, what I, came]
            solutions:
              - answerKey: [4, 2, 7, 1, 0, 5, 3]
                explanation: “That I came up with” describes the ideas, and the main verb “seemed” follows. A relative clause cannot begin with “what”.
      - title: Write an Email
        questions:
          - type: essay
            taskType: email
            prompt: You and a classmate, Jonas, are preparing a presentation that is due next week. He has missed your last two meetings and has not sent you his slides. Write an email to Jonas.
            respSec: 420
            body:
              style: notes
              lines:
                - Describe what you have done so far.
                - Explain how his absence is affecting the project.
                - Propose a way to finish on time.
            sampleAnswer: |-
              Hi Jonas,

              I hope everything is all right. I missed you at our last two meetings, so I wanted to let you know where the presentation stands. I have finished the introduction, analyzed our survey results and made six slides, which are all in our shared folder.

              The trouble is that I cannot write the conclusion until I have seen your section on costs. We also have not practiced together, and I am starting to worry that we will run out of time.

              Could you send me a rough version of your slides by Friday? We could then meet on Sunday afternoon, either in the library or online, to rehearse. If something has come up and that is too much, please tell me today, and we can divide the work differently.

              Thanks,
              Amara
      - title: Academic Discussion
        questions:
          - type: essay
            taskType: academic_discussion
            prompt: Should museums return objects to the countries they came from? Write a post that gives your opinion and adds to the discussion.
            respSec: 600
            minWordCount: 100
            body:
              style: posts
              rows:
                - [Dr. Osei, 'Many large museums own ancient objects that were taken from other countries long ago. Some of those countries are now asking to have them back. Should museums return such objects, or keep them where they are? Why?']
                - [Claire, 'They should return them. These objects are part of a nation''s identity, and people shouldn''t have to fly across the world to see their own history.']
                - [Ravi, 'I see value in keeping them. A great museum lets millions of visitors compare many cultures in one afternoon, and that builds respect for those cultures.']
            sampleAnswer: |-
              In my view, the answer should depend on how an object was obtained. If it was stolen or taken by force, it ought to go back, just as any other stolen property would. The passage of time does not turn a theft into a fair exchange. On the other hand, items that were freely sold or given as gifts can reasonably stay.

              Ravi makes a good point about comparing cultures, but a museum does not need to own an object in order to display it. Last year, our national museum borrowed a collection of ceramics from abroad and lent some of its own paintings in return. Visitors in both countries saw something new. Exchanges like that build far more respect than keeping a treasure against the wishes of the people whose ancestors made it.
  - section: speaking
    instructions: There is no preparation time. Speak as soon as the recording starts.
    durationSeconds: 480
    parts:
      - title: Listen and Repeat
        instructions: You are learning to guide visitors at a planetarium. Repeat each of your trainer's sentences exactly.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: The next program begins in ten minutes.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: Food and drinks must be left in the lobby.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: The seats in the middle offer the best view of the sky.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: Your eyes will need a little time to adjust to the dark.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: Please put away your cell phone before the lights are turned off.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: If you start to feel dizzy during the show, just shut your eyes for a few seconds.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: When the weather is clear, visitors are welcome to use the telescope on the roof.
      - title: Take an Interview
        instructions: You have agreed to take part in a research study about spending habits. Answer the interviewer's four questions.
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: Thank you for your time. First, when you need to buy something, do you usually go to a store or order it online? Why?
            respSec: 45
            sampleAnswer: It depends on what I'm buying, but most of the time I go to a store. The main reason is that I like to see things before I pay for them. I've ordered shoes online twice, and both times they didn't fit, so I had to stand in line at the post office to send them back. I also find that I spend less that way. When buying takes only one click, I get things I don't need, but if I have to take a bus across town, I think twice.
          - type: speaking
            taskType: take_an_interview
            prompt: Tell me about something you bought that turned out to be well worth the money. What made it a good purchase?
            respSec: 45
            sampleAnswer: The first thing that comes to mind is a rice cooker that I bought when I started college. It cost about thirty dollars, which felt like a lot at the time. Before that, I was eating out almost every night, because I was too tired to cook. Now I just put in some rice and vegetables, press a button, and study until dinner is ready. It paid for itself in about a week, and I've been using it for three years. I'm probably a lot healthier because of it, too.
          - type: speaking
            taskType: take_an_interview
            prompt: Some parents pay their children for helping around the house. Do you think that is a good way to teach them about money?
            respSec: 45
            sampleAnswer: On the whole, I don't think so. Tasks like washing the dishes are simply part of being in a family, and nobody pays the parents to do them. My cousin used to get paid for cleaning his room, and pretty soon he was asking for money every time anyone needed a favor. I think it's better to give children a small, fixed amount each week and let them make their own mistakes with it. If they spend it all on candy on Monday, they'll learn very quickly why people save.
          - type: speaking
            taskType: take_an_interview
            prompt: Last question. In many places, people hardly use cash anymore. Should stores be allowed to refuse it? Why or why not?
            respSec: 45
            sampleAnswer: I believe that stores should have to accept cash, at least if they sell basic things like food or medicine. Personally, I pay for everything with my phone, and I understand that handling coins costs businesses time. But not everyone has a bank account, and some older people, like my grandfather, just aren't comfortable with apps. They shouldn't be shut out of ordinary life. Besides, technology sometimes fails. When a storm knocked out the network in my town last year, cash was the only way to buy anything.
