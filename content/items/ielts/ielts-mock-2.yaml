kind: test
format: mock
exam: ielts
title: IELTS Academic mock 2
description: A complete test in all four skills, with passages on vanilla, eels and choosing by lottery.
topic: Mixed
tier: full
authoredOn: 2027-01-07
sections:
  - section: listening
    title: Listening
    durationSeconds: 1920
    instructions: There are four parts and 40 questions. The narrator gives you time to read the questions. Answer as you listen, and use the time that is left to check your spelling.
    parts:
      - title: Part 1
        instructions: You will hear a man phoning a language school about having a student to stay in his home.
        audio:
          voices:
            Officer: female_1
            Caller: male_1
            Narrator: male_2
          lines:
            - speaker: Narrator
              text: This listening test has four parts, with ten questions in each. In the exam, you hear each part only once.
            - speaker: Narrator
              text: There will be time to look at the questions before you listen, and time to check your answers afterwards.
            - speaker: Narrator
              text: Answer while you listen. If you miss a question, go on to the next one.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: Part 1. You will hear a man calling a language school about having a student to stay in his home.
            - speaker: Narrator
              text: You have thirty seconds to look at questions 1 to 7.
              pauseAfterSeconds: 30
            - speaker: Narrator
              text: Please listen carefully, and complete questions 1 to 7.
              pauseAfterSeconds: 2
            - speaker: Officer
              text: Good afternoon, Harbour Language School, accommodation office.
            - speaker: Caller
              text: Hello. I saw your notice asking for families to host international students, and I'd like to find out a bit more.
            - speaker: Caller
              text: Our son's just left home, so we've got a spare room.
            - speaker: Officer
              text: Wonderful. We're always short of hosts in the summer.
            - speaker: Officer
              text: Have you ever done anything like this before?
            - speaker: Caller
              text: Not really. But our son stayed with a family in Spain when he was at college, and they were so kind to him that we'd like to do the same for somebody else.
            - speaker: Officer
              text: That's a very good reason. Could I start by filling in a form with you?
            - speaker: Officer
              text: What's your name?
            - speaker: Caller
              text: Peter Rushby. That's R-U-S-H-B-Y.
            - speaker: Officer
              text: Thank you. And which part of town do you live in?
            - speaker: Caller
              text: We're on the north side. Do you know the hospital?
            - speaker: Caller
              text: Well, we're about a mile beyond that, directly opposite the stadium.
            - speaker: Officer
              text: Oh, yes. And how long would it take a student to get to us?
            - speaker: Caller
              text: It's a good forty minutes on foot. But there's a bus from the end of our road, and that only takes fifteen.
            - speaker: Officer
              text: Does it run in the evenings? We organise quite a lot of social events.
            - speaker: Caller
              text: Yes, every twenty minutes, until about eleven.
            - speaker: Officer
              text: That's fine. Now, who else lives in the house?
              spokenText: That's fine. Now, who else livs in the house?
            - speaker: Caller
              text: Just my wife. She's a dentist, and I used to be a police officer, but these days I work from home as a translator.
            - speaker: Caller
              text: So there's nearly always somebody in.
            - speaker: Officer
              text: That's helpful. Do you have any pets?
            - speaker: Officer
              text: Some students have allergies, you see.
            - speaker: Caller
              text: Our old dog died last year, sadly. We do have a rabbit, but it lives outside in the garden.
              spokenText: Our old dog died last year, sadly. We do have a rabbit, but it livs outside in the garden.
            - speaker: Caller
              text: And the cat from next door sometimes sits on our wall, but we never let it in.
            - speaker: Officer
              text: I'll put that down anyway. And could you tell me about the room?
            - speaker: Caller
              text: It's quite large, with a desk and plenty of cupboards. The student would have to share our bathroom, I'm afraid, but the room does have its own balcony.
            - speaker: Officer
              text: Is there a television?
            - speaker: Caller
              text: Only the one downstairs. But there's a good internet connection all over the house, because I need it for my work.
            - speaker: Officer
              text: That sounds lovely. And when would it be available?
            - speaker: Caller
              text: We're having it decorated in May, and then we're away for the whole of June. So let's say from the beginning of July.
            - speaker: Officer
              text: Perfect. That's our busiest time.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: The conversation will continue shortly. You have thirty seconds to look at questions 8 to 10.
              pauseAfterSeconds: 30
            - speaker: Narrator
              text: Here is the rest of the conversation, for questions 8 to 10.
              pauseAfterSeconds: 2
            - speaker: Caller
              text: Could I ask what we'd be expected to provide?
            - speaker: Officer
              text: Of course. You give them breakfast and an evening meal every day.
            - speaker: Officer
              text: On weekdays they get their lunch here at the school, so you needn't worry about that. We do ask that you eat together in the evening.
            - speaker: Caller
              text: I should warn you that we're not very adventurous cooks.
            - speaker: Officer
              text: That doesn't matter at all. When we ask students what they valued most about their stay, they hardly ever mention the food, or even the room.
            - speaker: Officer
              text: It's conversation. They just want somebody who'll sit and talk to them.
            - speaker: Caller
              text: Well, we're good at that. What about washing their clothes?
            - speaker: Officer
              text: You can either do it with your own, or show them how the machine works. They should have clean sheets and towels once a week.
            - speaker: Caller
              text: Fine. And may I ask about payment?
            - speaker: Officer
              text: Certainly. Last year it was a hundred and seventy pounds a week, and that's still the figure on our website, but it's just gone up to a hundred and ninety.
            - speaker: Officer
              text: It's paid straight into your bank account every Friday.
            - speaker: Caller
              text: Is it the same all year round?
            - speaker: Officer
              text: Yes, it is. Some schools pay twenty pounds more in August, but we prefer to keep things simple.
            - speaker: Caller
              text: That seems reasonable. How long do they usually stay?
            - speaker: Officer
              text: Anything from a fortnight to six months. For a first booking, we'd give you someone on a short course, so that you can see how you like it.
            - speaker: Caller
              text: Good idea. And what sort of age are they?
            - speaker: Officer
              text: Most are in their twenties, although we had a gentleman of seventy-four last year. They're all adults, so they'll need a key, and they can come and go as they please.
            - speaker: Caller
              text: And suppose we just don't get on with each other?
            - speaker: Officer
              text: It's rare, but it does happen. You'd ring me, and I'd find the student another family within a few days.
            - speaker: Caller
              text: That suits us. So what happens next?
            - speaker: Officer
              text: One of us will come and see the house. We'll take some photographs while we're there, so there's no need to send any.
            - speaker: Officer
              text: And we can look at your passports on the same day. But before the visit, we do need you to email us two references.
            - speaker: Caller
              text: I can arrange that. And is there any kind of training?
            - speaker: Officer
              text: Nothing formal. But every spring we invite new hosts to meet some of our experienced ones, and that's the best way to pick up tips.
            - speaker: Officer
              text: It's usually a dinner, but this year so many people want to bring their children that we're having a picnic instead.
            - speaker: Caller
              text: We'd enjoy that. Thank you very much.
            - speaker: Officer
              text: Thank you for calling. I'll be in touch next week to fix a date for the visit.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: Part 1 has finished. You have thirty seconds to check your answers.
              pauseAfterSeconds: 30
        questions:
          - type: cloze
            taskType: form_completion
            prompt: Complete the form.
            wordLimit: 1
            allowsNumber: true
            body:
              style: form
              title: 'Harbour Language School: new host'
              rows:
                - [Name, 'Peter {{1}}']
                - [Location of home, 'across the road from the {{2}}']
                - [Journey to school, '{{3}} minutes by bus']
                - [Present job, '{{4}}']
                - [Pet, 'a {{5}}']
                - [Room, 'has a private {{6}}']
                - [Available from, 'the start of {{7}}']
            solutions:
              - acceptedText: Rushby
                explanation: The caller spells his surname.
                evidence: R-U-S-H-B-Y
              - acceptedText: stadium
                explanation: “Across the road from” means opposite. The hospital is a mile away.
                evidence: directly opposite the stadium
              - acceptedText: 15|fifteen
                explanation: Forty minutes is the time on foot, and twenty is the wait between evening buses.
                evidence: there's a bus from the end of our road, and that only takes fifteen
              - acceptedText: translator
                explanation: His wife is the dentist, and he used to be a police officer.
                evidence: these days I work from home as a translator
              - acceptedText: rabbit
                explanation: The dog has died and the cat lives next door, so the rabbit is the only pet.
                evidence: We do have a rabbit
              - acceptedText: balcony
                explanation: The bathroom is shared. “Private” paraphrases “its own”.
                evidence: the room does have its own balcony
              - acceptedText: July
                explanation: The room is being decorated in May and the family is away in June.
                evidence: So let's say from the beginning of July.
          - type: cloze
            taskType: short_answer
            prompt: Answer the questions.
            wordLimit: 1
            allowsNumber: true
            body:
              style: text
              lines:
                - How much are hosts now paid each week? £{{1}}
                - What must Peter send before the home visit? Two {{2}}
                - What kind of event will be held for hosts this year? A {{3}}
            solutions:
              - acceptedText: '190'
                explanation: The website still shows last year's £170.
                evidence: it's just gone up to a hundred and ninety
              - acceptedText: references
                explanation: Photographs and passports will be dealt with during the visit.
                evidence: we do need you to email us two references
              - acceptedText: picnic
                explanation: It is usually a dinner; “instead” signals this year's change.
                evidence: we're having a picnic instead
      - title: Part 2
        instructions: You will hear the manager of a community workshop talking to new members.
        audio:
          voices:
            Manager: male_1
            Narrator: male_2
          lines:
            - speaker: Narrator
              text: Part 2. You will hear the manager of a community workshop talking to new members.
            - speaker: Narrator
              text: You have forty seconds to look at questions 11 to 15.
              pauseAfterSeconds: 40
            - speaker: Narrator
              text: Please listen carefully, and complete questions 11 to 15.
              pauseAfterSeconds: 2
            - speaker: Manager
              text: Hello, everyone, and welcome to the Tram Shed. I'm Owen, the manager, and I'm going to tell you how the workshop runs before I let you loose on the machines.
            - speaker: Manager
              text: As you can guess from the name, this is where the city's trams used to be repaired. The building had been empty for years when we took it over, and volunteers did nearly all the work on it.
              pauseAfterSeconds: 1
            - speaker: Manager
              text: When we opened six years ago, we imagined that most of our members would be people starting small businesses, or perhaps students from the art college.
            - speaker: Manager
              text: We do have some of each. But by far the largest group turned out to be people who live in flats, and simply have nowhere at home to make a noise or a mess.
            - speaker: Manager
              text: We now have just over three hundred members, and the oldest is eighty-six. He's building a canoe, and he'll be delighted to tell you about it.
              pauseAfterSeconds: 1
            - speaker: Manager
              text: We don't have many rules, but there's one that I'm very strict about.
            - speaker: Manager
              text: You can come in at any hour without booking, and you're welcome to bring a friend to watch. But you must never use the power tools when you're the only person in the building.
            - speaker: Manager
              text: If something went wrong, there'd be nobody to help you.
            - speaker: Manager
              text: There's a board by the door that shows who's in, so please remember to put your name on it, and to rub it off when you leave.
              pauseAfterSeconds: 1
            - speaker: Manager
              text: Now, several of you have asked about our courses, so I'll run through this term's programme.
            - speaker: Manager
              text: Furniture repair is on Monday evenings. We used to supply old chairs for people to practise on, but we've run out, so you'll need to come along with something of your own that needs mending.
            - speaker: Manager
              text: A stool or a small table is ideal. All the glue and polish are provided, and there's nothing more to pay.
              pauseAfterSeconds: 1
            - speaker: Manager
              text: Pottery is on Tuesdays. I'm sorry to say that all twelve places went on the first morning, although you can put your name down for next term.
            - speaker: Manager
              text: We've got a new teacher for that, and she's obviously very popular.
              pauseAfterSeconds: 1
            - speaker: Manager
              text: Then there's welding. Most of our courses are included in your membership, but gas and steel have become so expensive that we do have to ask for thirty pounds towards this one.
            - speaker: Manager
              text: You don't need any previous experience, by the way. It's on Wednesdays as usual, and by the end of term you'll have made a garden gate.
              pauseAfterSeconds: 1
            - speaker: Manager
              text: And lastly, there's screen printing. That's being taught by Maria, as it always has been.
            - speaker: Manager
              text: But please ignore what it says in the leaflet, because she can't do Thursdays any more, and it'll now be on Saturday mornings.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: The talk will continue shortly. You have thirty seconds to look at questions 16 to 20.
              pauseAfterSeconds: 30
            - speaker: Narrator
              text: Here is the rest of the talk, for questions 16 to 20.
              pauseAfterSeconds: 2
            - speaker: Manager
              text: Right, let me explain where everything is. You've each got a plan of the building, and we're standing in reception, just inside the main door.
            - speaker: Manager
              text: As you can see, there's an open courtyard in the middle, with a corridor running all the way round it, and the rooms are on the outside of the corridor.
            - speaker: Manager
              text: The first thing you'll need each time you come is the locker room, where you can pick up an apron and some safety glasses.
            - speaker: Manager
              text: That's right next to reception. If you stand with your back to the main door, it's the room on your left.
            - speaker: Manager
              text: The one on the other side is my office, and you're welcome to knock if you've got a problem.
              pauseAfterSeconds: 1
            - speaker: Manager
              text: For the wood shop, go out into the corridor and follow it round to the east side of the building.
            - speaker: Manager
              text: There are two rooms along that side, and you want the second one you come to, the one that's further from here.
            - speaker: Manager
              text: The first is for metalwork, and we keep the two apart because sparks and sawdust are a dangerous mixture.
              pauseAfterSeconds: 1
            - speaker: Manager
              text: The pottery studio's at the back of the building, on the north side, where there's a row of three rooms.
              spokenText: The pottery studio's at the back of the building, on the north side, where there's a roe of three rooms.
            - speaker: Manager
              text: It was in the middle one until recently, but the kiln made the rooms on both sides too hot. So we've moved it into the corner, next to the fire exit.
            - speaker: Manager
              text: Please don't touch anything on the shelves in there, as the pots are very fragile until they've been fired.
              pauseAfterSeconds: 1
            - speaker: Manager
              text: That middle room, straight across the courtyard from where we are now, has become the textile room.
            - speaker: Manager
              text: It's got six sewing machines and a big cutting table, and it's the one place where we ask you to wash your hands before you go in.
            - speaker: Manager
              text: If you want to work on something at home, you can borrow drills, ladders and so on from our tool library.
            - speaker: Manager
              text: You'll see the kitchen marked on the west side of your plan. The tool library's immediately to the south of that.
            - speaker: Manager
              text: Loans are free for up to a week, but please bring things back clean.
            - speaker: Manager
              text: And speaking of the kitchen, tea and coffee are free as well. In my experience, you'll learn as much from chatting to other members in there as you will on any course.
            - speaker: Manager
              text: So, if there are no questions, let's go and get you some safety glasses.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: Part 2 has finished. You have thirty seconds to check your answers.
              pauseAfterSeconds: 30
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: Most members of the workshop are people who
            options:
              - lack a suitable space at home.
              - are setting up their own companies.
              - are studying at a nearby art college.
            solutions:
              - answerKey: [0]
                explanation: Business owners and students were expected, but the largest group lives in flats.
                evidence: people who live in flats, and simply have nowhere at home to make a noise or a mess
          - type: mcq
            taskType: multiple_choice
            prompt: What are members forbidden to do?
            options:
              - Bring visitors into the building
              - Operate machinery while alone
              - Come at night without booking
            solutions:
              - answerKey: [1]
                explanation: Guests and unbooked visits are allowed. Using power tools with nobody else there is not.
                evidence: you must never use the power tools when you're the only person in the building
          - type: blank_choice
            taskType: matching_features
            prompt: What does Owen say about each course?
            options:
              - Its time has changed.
              - It is for experienced people.
              - There is an extra charge.
              - Members must bring an item.
              - It has a new teacher.
            blanks:
              - label: Furniture repair
              - label: Welding
              - label: Screen printing
            solutions:
              - answerKey: [3]
                explanation: The workshop no longer supplies chairs, so people need their own piece.
                evidence: you'll need to come along with something of your own that needs mending
              - answerKey: [2]
                explanation: It costs thirty pounds on top of membership. No experience is needed.
                evidence: we do have to ask for thirty pounds towards this one
              - answerKey: [0]
                explanation: The teacher is the same, but the class has moved from Thursday to Saturday.
                evidence: it'll now be on Saturday mornings
          - type: blank_choice
            taskType: map_labelling
            prompt: Label the plan of the workshop.
            figure:
              type: drawing
              title: The Tram Shed
              description: North is at the top. A corridor surrounds a central courtyard. On the north side, from west to east, are rooms A, B and C, with a fire exit beside A. On the west side are the kitchen and, south of it, room D. On the east side are room E and, south of it, room F. On the south side, from west to east, are room G, reception with the main door, and room H.
              height: 96
              shapes:
                - {type: rectangle, coordinates: [12, 2, 84, 80], fill: neutral}
                - {type: rectangle, coordinates: [12, 2, 28, 16], fill: blue}
                - {type: marker, coordinates: [26, 10], label: A}
                - {type: rectangle, coordinates: [40, 2, 28, 16], fill: blue}
                - {type: marker, coordinates: [54, 10], label: B}
                - {type: rectangle, coordinates: [68, 2, 28, 16], fill: blue}
                - {type: marker, coordinates: [82, 10], label: C}
                - {type: rectangle, coordinates: [12, 26, 20, 20], label: Kitchen, fill: orange}
                - {type: rectangle, coordinates: [12, 46, 20, 20], fill: blue}
                - {type: marker, coordinates: [22, 56], label: D}
                - {type: rectangle, coordinates: [76, 18, 20, 24], fill: blue}
                - {type: marker, coordinates: [86, 30], label: E}
                - {type: rectangle, coordinates: [76, 42, 20, 24], fill: blue}
                - {type: marker, coordinates: [86, 54], label: F}
                - {type: rectangle, coordinates: [12, 66, 28, 16], fill: blue}
                - {type: marker, coordinates: [26, 74], label: G}
                - {type: rectangle, coordinates: [40, 66, 28, 16], label: Reception, fill: orange}
                - {type: rectangle, coordinates: [68, 66, 28, 16], fill: blue}
                - {type: marker, coordinates: [82, 74], label: H}
                - {type: rectangle, coordinates: [40, 26, 28, 32], label: Courtyard, fill: green}
                - {type: text, coordinates: [54, 22], label: Corridor}
                - {type: text, coordinates: [25, 22], label: Fire exit}
                - {type: arrow, coordinates: [13, 22, 4, 22]}
                - {type: arrow, coordinates: [54, 89, 54, 82.5]}
                - {type: text, coordinates: [54, 92.5], label: Main door}
                - {type: arrow, coordinates: [5, 80, 5, 70]}
                - {type: text, coordinates: [5, 66], label: N}
            options: [A, B, C, D, E, F, G, H]
            blanks:
              - label: Locker room
              - label: Wood shop
              - label: Pottery studio
              - label: Textile room
              - label: Tool library
            solutions:
              - answerKey: [6]
                explanation: With your back to the main door you face north, so the room on your left is to the west.
                evidence: If you stand with your back to the main door, it's the room on your left.
              - answerKey: [4]
                explanation: Of the two rooms on the east side, it is the one further from reception.
                evidence: you want the second one you come to, the one that's further from here
              - answerKey: [0]
                explanation: It has left the middle room for the corner by the fire exit.
                evidence: So we've moved it into the corner, next to the fire exit.
              - answerKey: [1]
                explanation: It is the middle room on the north side, opposite reception.
                evidence: That middle room, straight across the courtyard from where we are now, has become the textile room.
              - answerKey: [3]
                explanation: It is directly below the kitchen on the plan.
                evidence: The tool library's immediately to the south of that.
      - title: Part 3
        instructions: You will hear two engineering students, Mei and Jack, discussing a water filter that they have built.
        audio:
          voices:
            Mei: female_1
            Jack: male_1
            Narrator: male_2
          lines:
            - speaker: Narrator
              text: Part 3. You will hear two engineering students, Mei and Jack, discussing a water filter that they have built.
            - speaker: Narrator
              text: You have forty seconds to look at questions 21 to 26.
              pauseAfterSeconds: 40
            - speaker: Narrator
              text: Please listen carefully, and complete questions 21 to 26.
              pauseAfterSeconds: 2
            - speaker: Mei
              text: Jack, I've done the drawing of our sand filter for the report. Could we check the labels together?
            - speaker: Jack
              text: Sure. So that's the plastic barrel, with the lid on top.
            - speaker: Jack
              text: What's this just under the lid, with the holes in it?
            - speaker: Mei
              text: That's what we pour the water onto, so that it doesn't disturb the sand. The textbook calls it a diffuser, but ours was only an old metal tray, so I think we should just put tray.
              spokenText: That's what we pour the wawder onto, so that it doesn't disturb the sand. The textbook calls it a diffuser, but ours was only an old metal tray, so I think we should just put tray.
            - speaker: Jack
              text: Fine. Then there's a few centimetres of standing water, and then this dark line on the surface of the sand.
            - speaker: Jack
              text: What's that supposed to be?
            - speaker: Mei
              text: That's the living layer. It looks like mud, but it's largely made up of bacteria, the useful kind, which help to remove the harmful organisms.
            - speaker: Jack
              text: I thought it was mostly algae.
            - speaker: Mei
              text: It might be in a big outdoor filter, but ours was in the dark, so hardly any could grow.
            - speaker: Jack
              text: Right. Then the sand itself, and at the very bottom, the layer that stops the sand from getting into the pipe.
            - speaker: Jack
              text: Did we use charcoal for that in the end?
            - speaker: Mei
              text: No, we talked about it, but we used gravel.
            - speaker: Mei
              text: Don't you remember? We spent a whole afternoon washing it in the car park.
            - speaker: Jack
              text: Of course. And the pipe comes out at the bottom and goes up the side.
            - speaker: Jack
              text: You should say what it's made of, because we changed it.
            - speaker: Jack
              text: The one in the textbook is plastic, and we started off with a piece of rubber hose.
            - speaker: Mei
              text: Yes, but that kept bending, so we replaced it with copper. I'll add that.
            - speaker: Jack
              text: Good. Now, in the introduction we have to say why we chose this type of filter.
            - speaker: Jack
              text: I've put that it's fast.
            - speaker: Mei
              text: But it isn't, really, compared with the others. And it doesn't remove salt or most chemicals.
            - speaker: Jack
              text: I suppose not. It did take most of an hour to fill one bucket.
            - speaker: Mei
              text: For me, the point was that you can build one almost anywhere, from things that you find locally.
            - speaker: Jack
              text: True. And it runs without electricity, which was the other thing that attracted us.
            - speaker: Jack
              text: I was going to say that it's portable, but I nearly broke my back trying to move it.
            - speaker: Mei
              text: Well, there's about seventy kilos of wet sand in it. You're supposed to choose a spot and leave it there.
            - speaker: Mei
              text: Just those two reasons, then.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: The discussion will continue shortly. You have thirty seconds to look at questions 27 to 30.
              pauseAfterSeconds: 30
            - speaker: Narrator
              text: Here is the rest of the discussion, for questions 27 to 30.
              pauseAfterSeconds: 2
            - speaker: Jack
              text: So, the results. The first week's were terrible.
            - speaker: Jack
              text: The water coming out was hardly any cleaner than the pond water going in. I was convinced that we had a leak.
            - speaker: Mei
              text: And I thought we hadn't washed the sand properly. But it was just that the living layer hadn't had time to grow.
            - speaker: Jack
              text: And to think that I nearly took the whole thing apart. It's lucky that the technician told us to be patient.
            - speaker: Mei
              text: By the fourth week, it was removing over ninety per cent of the organisms we tested for.
            - speaker: Jack
              text: Apart from that one strange reading on day twenty-five. Should we leave it out?
            - speaker: Jack
              text: It spoils the graph.
            - speaker: Mei
              text: We can't just hide it, and it's too late to do the test again. I think we show it, and say what we think happened.
            - speaker: Jack
              text: You mean that I used a bottle that hadn't been sterilised. Won't we lose marks for that?
            - speaker: Mei
              text: I doubt it. The tutor's always saying that she gets suspicious when results are too perfect.
            - speaker: Jack
              text: All right, it's only honest.
            - speaker: Jack
              text: What do we say is the main weakness of the study? That we only ran it for six weeks?
            - speaker: Mei
              text: That's about normal for a student project. And I think pond water was a realistic choice.
              spokenText: That's about normal for a student project. And I think pond wawder was a realistic choice.
            - speaker: Mei
              text: But the lab was twenty degrees the whole time, and we filled the filter at exactly the same hour every day. No real household would be like that.
            - speaker: Mei
              text: People go away for a few days, or they have visitors and need twice as much. We've no idea how it would cope.
            - speaker: Jack
              text: Yes, that's the big one. It reminds me of that guest speaker, the one who'd installed filters in villages.
            - speaker: Jack
              text: I expected her to say that they broke down, or that people didn't like the taste.
            - speaker: Mei
              text: But the real trouble was that families collected the clean water in the same bucket they'd used for the dirty water.
              spokenText: But the real trouble was that families collected the clean wawder in the same bucket they'd used for the dirty wawder.
            - speaker: Jack
              text: Exactly. It had never occurred to me that a filter could work perfectly, and people could still get ill because of what happened afterwards.
            - speaker: Mei
              text: We should put that in the conclusion. We could recommend a separate container, with a lid and a tap.
            - speaker: Jack
              text: Good idea. So, what's left?
            - speaker: Mei
              text: I can finish the graphs tonight, and I've still got to add up what we spent.
            - speaker: Jack
              text: I've kept the receipts, so I'll send you a photo of them. It came to less than forty pounds, I think.
            - speaker: Mei
              text: That's worth mentioning. I'll put it in a table at the end.
            - speaker: Jack
              text: And I'll rewrite the introduction. If we swap tomorrow and check each other's work, we can hand it in a day early for once.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: Part 3 has finished. You have thirty seconds to check your answers.
              pauseAfterSeconds: 30
        questions:
          - type: cloze
            taskType: diagram_labelling
            prompt: Label the diagram.
            wordLimit: 1
            figure:
              type: drawing
              title: The sand filter
              description: A barrel in cross-section. Marker 1 points to a part with holes just under the lid. Marker 2 points to a thin layer between the water and the sand. Marker 3 points to the bottom layer, beneath the sand. Marker 4 points to a pipe that leaves the bottom and rises up the outside.
              height: 84
              shapes:
                - {type: rectangle, coordinates: [26, 9, 38, 70]}
                - {type: rectangle, coordinates: [24, 3, 42, 6], label: Lid, fill: neutral}
                - {type: line, coordinates: [28, 12, 28, 17]}
                - {type: line, coordinates: [28, 17, 62, 17], isDashed: true}
                - {type: line, coordinates: [62, 12, 62, 17]}
                - {type: rectangle, coordinates: [26, 24, 38, 8], label: Water, fill: blue}
                - {type: rectangle, coordinates: [26, 32, 38, 3], fill: green}
                - {type: rectangle, coordinates: [26, 35, 38, 33], label: Sand, fill: orange}
                - {type: rectangle, coordinates: [26, 68, 38, 11], fill: neutral}
                - {type: polygon, coordinates: [64, 73, 70, 73, 70, 22, 84, 22, 84, 28, 81, 28, 81, 25, 73, 25, 73, 76, 64, 76], fill: blue}
                - {type: arrow, coordinates: [82.5, 30, 82.5, 37]}
                - {type: text, coordinates: [86, 41], label: Clean}
                - {type: text, coordinates: [86, 46], label: water}
                - {type: marker, coordinates: [10, 16], label: '1'}
                - {type: arrow, coordinates: [14, 16, 27.5, 16]}
                - {type: marker, coordinates: [10, 33.5], label: '2'}
                - {type: arrow, coordinates: [14, 33.5, 26, 33.5]}
                - {type: marker, coordinates: [10, 73.5], label: '3'}
                - {type: arrow, coordinates: [14, 73.5, 29, 73.5]}
                - {type: marker, coordinates: [88, 62], label: '4'}
                - {type: arrow, coordinates: [84, 62, 73.5, 62]}
            body:
              style: text
              lines:
                - A metal {{1}} with holes
                - A layer consisting mainly of {{2}}
                - A layer of {{3}}
                - A pipe made of {{4}}
            solutions:
              - acceptedText: tray
                explanation: “Diffuser” is the textbook's word, but they decide to write “tray”.
                evidence: ours was only an old metal tray
              - acceptedText: bacteria
                explanation: The layer only looks like mud, and hardly any algae could grow. “Largely made up of” means consisting mainly of.
                evidence: it's largely made up of bacteria
              - acceptedText: gravel
                explanation: They discussed charcoal but did not use it.
                evidence: No, we talked about it, but we used gravel.
              - acceptedText: copper
                explanation: Plastic is what the textbook shows, and their rubber hose was replaced.
                evidence: so we replaced it with copper
          - type: multi
            taskType: multiple_answers
            prompt: Why did the students choose this type of filter?
            options:
              - It needs no power supply.
              - It takes out chemicals.
              - It treats water quickly.
              - Its materials are widely available.
              - It is easy to transport.
            selectionCount: 2
            solutions:
              - answerKey: [0]
                explanation: It runs without electricity. Jack withdraws the idea that it is portable.
                evidence: And it runs without electricity
              - answerKey: [3]
                explanation: It can be built from things found locally. Mei denies that it is fast or removes most chemicals.
                evidence: you can build one almost anywhere, from things that you find locally
          - type: mcq
            taskType: multiple_choice
            prompt: Why were the results poor in the first week?
            options:
              - Dirty water was escaping through a leak.
              - The sand had not been cleaned thoroughly.
              - Part of the filter had not yet developed.
            solutions:
              - answerKey: [2]
                explanation: A leak and unwashed sand were their wrong guesses. The living layer needed time.
                evidence: the living layer hadn't had time to grow
          - type: mcq
            taskType: multiple_choice
            prompt: What will they do about the unusual reading?
            options:
              - Remove it from their final graph
              - Include it with an explanation
              - Carry out the same test again
            solutions:
              - answerKey: [1]
                explanation: Mei refuses to hide it, and there is no time to repeat the test.
                evidence: I think we show it, and say what we think happened.
          - type: mcq
            taskType: multiple_choice
            prompt: What do they agree is the main weakness of their study?
            options:
              - The trial period was too short.
              - The source of water was unsuitable.
              - The conditions were too regular.
            solutions:
              - answerKey: [2]
                explanation: A constant temperature and timetable are unlike a real home. Mei defends the length and the pond water.
                evidence: we filled the filter at exactly the same hour every day
          - type: mcq
            taskType: multiple_choice
            prompt: What did Jack learn from the guest speaker?
            options:
              - Water can be polluted again after treatment.
              - Filters often break down when used in villages.
              - People may dislike the taste of filtered water.
            solutions:
              - answerKey: [0]
                explanation: Families put clean water in dirty buckets. Breakdowns and taste are what Jack had expected to hear about.
                evidence: people could still get ill because of what happened afterwards
      - title: Part 4
        instructions: You will hear a zoology lecture about a bird called the common swift.
        audio:
          voices:
            Lecturer: female_1
            Narrator: male_2
          lines:
            - speaker: Narrator
              text: Part 4. You will hear a zoology lecture about a bird called the common swift.
            - speaker: Narrator
              text: You have one minute to look at questions 31 to 40.
              pauseAfterSeconds: 60
            - speaker: Narrator
              text: Please listen carefully, and complete questions 31 to 40.
              pauseAfterSeconds: 2
            - speaker: Lecturer
              text: We've been looking at animals that are adapted to extreme environments, and today's environment is the open air.
            - speaker: Lecturer
              text: No bird is more completely at home there than the common swift, which you can see over many European towns between May and August.
            - speaker: Lecturer
              text: People often confuse swifts with swallows, and they do look alike, because they hunt in a similar way. But the two aren't closely related.
            - speaker: Lecturer
              text: In fact, the swift is much nearer to the hummingbirds.
            - speaker: Lecturer
              text: The resemblance to swallows is a good example of something that we discussed last week, when unrelated animals face the same problem and arrive at the same solution.
            - speaker: Lecturer
              text: If you want to tell them apart, a swallow is pale underneath, whereas a swift is dark brown almost all over, and looks black against the sky.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: Let's begin with its body. The wings are long, narrow and curved, which makes for very efficient gliding.
            - speaker: Lecturer
              text: The whole bird weighs only about forty grams, which is less than a hen's egg, and yet it's been timed at over a hundred kilometres an hour in level flight.
            - speaker: Lecturer
              text: The legs, on the other hand, are tiny. A swift can't perch on a branch or a wire as other birds do, but its sharp claws are ideal for gripping walls.
            - speaker: Lecturer
              text: Its scientific name actually means without feet, because people once believed that it had none.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: The beak looks small, but the mouth opens extremely wide. And the eyes are set deep in the head, with a row of stiff feathers in front of them, which are thought to reduce glare, rather like the peak of a cap.
              spokenText: The beak looks small, but the mouth opens extremely wide. And the eyes are set deep in the head, with a roe of stiff feathers in front of them, which are thought to reduce glare, rather like the peak of a cap.
            - speaker: Lecturer
              text: Now, almost everything that other birds do on the ground, a swift does in flight.
            - speaker: Lecturer
              text: It feeds on flying insects, and also on small spiders, which drift through the air on threads of silk.
            - speaker: Lecturer
              text: When it's collecting food for its young, it packs hundreds of these creatures into a ball, which it carries in its throat.
            - speaker: Lecturer
              text: You can sometimes see the bulge quite clearly from the ground, and a pair may deliver thousands of insects to the nest in a single day.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: To drink, it skims the surface of a lake or a river. And to wash, it's been seen to fly slowly through rain.
            - speaker: Lecturer
              text: Even the material for the nest is caught in the air. The bird gathers feathers, dry grass and scraps of paper, and since it can't collect mud as a swallow does, it sticks them together with saliva.
            - speaker: Lecturer
              text: Naturalists had long suspected that swifts stay up all night as well, but it was difficult to prove.
            - speaker: Lecturer
              text: On summer evenings, groups of them can be seen climbing higher and higher, until they disappear from view.
            - speaker: Lecturer
              text: Then researchers in Sweden fitted some with miniature devices that recorded their movements. They found that certain individuals didn't land at all for ten months.
            - speaker: Lecturer
              text: We assume that they must sleep on the wing, although nobody has yet demonstrated it directly.
              pauseAfterSeconds: 5
            - speaker: Lecturer
              text: This way of life does have a weakness, which is that in cold, wet weather, there's very little in the air to eat.
            - speaker: Lecturer
              text: Adult birds respond by leaving. They may fly hundreds of kilometres to get round a storm, and be gone for days.
            - speaker: Lecturer
              text: For the chicks of most small birds, that would be fatal. But young swifts can allow their temperature to fall, so that they use far less energy, and they simply wait.
            - speaker: Lecturer
              text: Then, in the last days before they leave the nest, they do something rather charming. They push themselves up on their wing tips, again and again, like an athlete in training.
            - speaker: Lecturer
              text: They need to be ready, because they get no lessons from their parents. They set off for Africa almost immediately, and it'll be several years before they breed.
            - speaker: Lecturer
              text: Those that survive the first year can reach a surprising age for so small a bird, and a few are known to have passed twenty.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: I'd like to finish with conservation. In Britain, the number of swifts has fallen by more than half since the nineteen nineties.
            - speaker: Lecturer
              text: A decline in insects is probably part of the explanation. But there's another factor, which is easier to put right.
            - speaker: Lecturer
              text: It has to do with the way we look after our buildings.
            - speaker: Lecturer
              text: Swifts originally nested in cliffs and hollow trees, but for centuries they've depended on small gaps under our roofs, and they return to the same gap every year.
            - speaker: Lecturer
              text: You might think that the main threat would be demolition, but more often it's renovation. The owner seals up the holes, without ever knowing that the birds were there.
            - speaker: Lecturer
              text: When the pair come back the following May, they'll fly at the spot again and again, and they may not breed at all that year.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: One solution is a special hollow brick, which can be built into a new house for very little money, and which lasts much longer than a wooden box.
            - speaker: Lecturer
              text: Builders sometimes worry about mess, but swifts leave very little, and most owners hardly notice them.
            - speaker: Lecturer
              text: The difficulty is that swifts are slow to discover new sites, since they prefer to nest where others are nesting already.
            - speaker: Lecturer
              text: So conservation groups attract them by playing recordings of their calls, and this has often proved successful.
            - speaker: Lecturer
              text: Next time, we'll turn to a very different environment, the deep sea.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: Part 4 has finished, and there are no more recordings. Use the remaining time to check all your answers.
        questions:
          - type: cloze
            taskType: table_completion
            prompt: Complete the table.
            wordLimit: 1
            body:
              style: table
              title: How the swift is adapted
              rows:
                - [Feature, Details]
                - [Feet, 'suited to holding on to {{1}}']
                - [Eyes, 'feathers probably protect them from {{2}}']
                - [Diet, 'insects and {{3}}']
                - [Feeding young, 'food is transported in the {{4}}']
                - [Nest, 'materials are joined using {{5}}']
            solutions:
              - acceptedText: walls
                explanation: Branches and wires are where a swift cannot perch. “Holding on to” paraphrases “gripping”.
                evidence: its sharp claws are ideal for gripping walls
              - acceptedText: glare
                explanation: “Probably” reflects “are thought to”. The cap is only a comparison.
                evidence: which are thought to reduce glare
              - acceptedText: spiders
                explanation: “And also” introduces the second kind of food.
                evidence: It feeds on flying insects, and also on small spiders
              - acceptedText: throat
                explanation: The food is made into a ball, and the ball is carried in the throat.
                evidence: which it carries in its throat
              - acceptedText: saliva
                explanation: Mud is what swallows use.
                evidence: it sticks them together with saliva
          - type: cloze
            taskType: sentence_completion
            prompt: Complete the sentences.
            wordLimit: 1
            body:
              style: text
              lines:
                - Adult swifts may travel a long way to avoid a {{1}}.
                - Chicks survive without food by lowering their {{2}}.
                - Nest sites are most often lost through the {{3}} of buildings.
                - A special kind of {{4}} provides a long-lasting place to nest.
                - Swifts can be drawn to new sites by the sound of recorded {{5}}.
            solutions:
              - acceptedText: storm
                explanation: “Avoid” paraphrases “get round”.
                evidence: They may fly hundreds of kilometres to get round a storm
              - acceptedText: temperature
                explanation: They let their temperature fall; using less energy is the result.
                evidence: young swifts can allow their temperature to fall
              - acceptedText: renovation
                explanation: Demolition is what “you might think”; renovation is the commoner cause.
                evidence: but more often it's renovation
              - acceptedText: brick
                explanation: The hollow brick lasts longer than a wooden box.
                evidence: One solution is a special hollow brick
              - acceptedText: calls
                explanation: Groups play recordings of the birds' calls to attract them.
                evidence: by playing recordings of their calls
  - section: reading
    title: Reading
    durationSeconds: 3600
    instructions: There are three passages and 40 questions. Spend about 20 minutes on each passage. You can answer in any order.
    parts:
      - title: Passage 1
        instructions: Read the passage and answer the questions. Take typed answers from the passage. For each statement, choose True if the passage agrees with it, False if the passage contradicts it, or Not Given if the passage does not say.
        passage:
          title: The far from plain story of vanilla
          paragraphs:
            - In everyday English, 'vanilla' has come to mean ordinary. It is an odd fate for a spice that is among the most expensive in the world, and one of the most troublesome to produce. Vanilla is the fruit of a climbing orchid native to the forests of Mexico and Central America, where it was gathered long before Europeans arrived. The Aztecs, whose highland capital was too cool for the plant, obtained it from the peoples of the lowlands and used it to flavour chocolate. It was as an ingredient of this drink that it reached Spain in the sixteenth century, and only later did European cooks begin to value it in its own right.
            - For some three hundred years, Mexico enjoyed a virtual monopoly. This was not for want of competitors. Cuttings were carried to botanical gardens in Europe and from there to tropical colonies, where the vines grew vigorously and flowered, but almost never bore fruit. The reason lies in the structure of the flower, in which a thin flap of tissue separates the male and female parts and prevents it from fertilising itself. In the plant's homeland, pollen is occasionally transferred by wild bees; elsewhere, no insect performed the service. A Belgian botanist, Charles Morren, succeeded in pollinating the flowers artificially in the 1830s, but his procedure was not taken up by planters.
            - The decisive advance was made in 1841 on the French island of Réunion, in the Indian Ocean, by an enslaved boy of twelve named Edmond. Using a sliver of wood, he lifted the flap and pressed the two parts together with his thumb. The operation took only seconds, and he was soon being sent round the neighbouring estates to demonstrate it. A well-known botanist later claimed to have taught him the method, but Edmond's former owner wrote firmly in his defence. By the end of the century, the region had overtaken Mexico as a producer. Edmond, who was given the surname Albius when slavery was abolished, had no share in this prosperity and died destitute.
            - His technique is still used on virtually every plantation. Since each flower opens for just one morning, workers must inspect the vines daily throughout the season. The pods then take about nine months to develop, and when picked they are green and have no aroma whatever. This has to be coaxed out of them by a lengthy process known as curing. In Madagascar, now the leading producer, the pods are first immersed for a few minutes in hot water, which halts their growth. While still warm, they are wrapped in blankets and shut in boxes for up to two days, during which they turn brown. For several weeks afterwards they are laid in the sun for part of each day, and they are then moved to racks in the shade to continue drying more gently. Finally, having been sorted according to length and quality, they are stored for months while the flavour matures. Around six kilograms of fresh pods yield one of the finished spice.
            - So slow a crop cannot respond quickly to demand, and prices are notoriously volatile. A new vine takes about three years to flower. When a cyclone struck Madagascar in 2017, at a time when supplies were already tight, vanilla briefly cost more by weight than silver. Such booms are a mixed blessing for growers. Theft becomes so rampant that some sleep in their fields or mark each pod with a personal code, and many pick early rather than risk losing everything. Since immature pods develop little flavour, the spice tends to be at its worst when it is most expensive. High prices also encourage widespread planting, which leads a few years later to a glut.
            - Most consumers are untouched by these upheavals, because the vanilla they eat has never been near an orchid. The principal flavour compound, vanillin, was first synthesised in 1874, and has since been manufactured from clove oil, from the waste of paper mills and, most commonly today, from petrochemicals. Real pods account for only about one per cent of the world's supply. They do contain a couple of hundred other aromatic substances, which give them a complexity that is easy to appreciate in cold dishes such as ice cream. Many of these are driven off by heat, however, and in biscuits even experienced tasters often struggle to tell the difference.
          glosses:
            - monopoly-noun
            - vigorously-adverb
            - sliver-noun
            - destitute-adjective
            - aroma-noun
            - coax-verb
            - immerse-verb
            - volatile-adjective
            - rampant-adjective
            - glut-noun
        questions:
          - type: cloze
            taskType: note_completion
            prompt: Complete the notes.
            wordLimit: 1
            body:
              style: notes
              title: The spread of vanilla
              lines:
                - 'In the Americas:'
                - the Aztecs added it to {{1}}
                - the flowers are sometimes pollinated by {{2}}
                - 'On Réunion:'
                - Edmond raised part of the flower with a small piece of {{3}}
            solutions:
              - acceptedText: chocolate
                explanation: “Added it to” paraphrases “used it to flavour”.
                evidence: used it to flavour chocolate
              - acceptedText: bees
                explanation: “Sometimes” matches “occasionally”, and transferring pollen is pollinating.
                evidence: pollen is occasionally transferred by wild bees
              - acceptedText: wood
                explanation: A sliver is a small piece. He used his thumb for pressing, not lifting.
                evidence: Using a sliver of wood, he lifted the flap
          - type: cloze
            taskType: flow_chart_completion
            prompt: Complete the flow chart.
            wordLimit: 1
            body:
              style: flow_chart
              title: Curing vanilla in Madagascar
              lines:
                - Hot water stops the {{1}} of the pods.
                - The pods are covered with {{2}} and left in boxes.
                - They are dried in the sun and later in the {{3}}.
                - They are graded by {{4}} and quality, then stored.
            solutions:
              - acceptedText: growth
                explanation: “Stops” paraphrases “halts”.
                evidence: which halts their growth
              - acceptedText: blankets
                explanation: “Covered with” paraphrases “wrapped in”.
                evidence: they are wrapped in blankets and shut in boxes
              - acceptedText: shade
                explanation: The pods lie on racks, but the contrast with “in the sun” is “in the shade”.
                evidence: moved to racks in the shade to continue drying
              - acceptedText: length
                explanation: “Graded by” paraphrases “sorted according to”.
                evidence: having been sorted according to length and quality
          - type: mcq
            taskType: true_false_not_given
            prompt: Vanilla plants taken to tropical colonies failed to produce flowers.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: They flowered well. What they failed to produce was fruit.
                evidence: the vines grew vigorously and flowered, but almost never bore fruit
          - type: mcq
            taskType: true_false_not_given
            prompt: Morren travelled to Mexico to study the vanilla plant.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [2]
                explanation: We learn what Morren achieved, but not whether he went to Mexico.
                evidence: Charles Morren, succeeded in pollinating the flowers artificially in the 1830s
          - type: mcq
            taskType: true_false_not_given
            prompt: Someone else tried to take the credit for Edmond's discovery.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [0]
                explanation: A botanist claimed that he had taught Edmond the method.
                evidence: A well-known botanist later claimed to have taught him the method
          - type: mcq
            taskType: true_false_not_given
            prompt: The quality of vanilla generally improves when prices rise.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: Fear of theft leads to early picking, so quality falls.
                evidence: the spice tends to be at its worst when it is most expensive
          - type: mcq
            taskType: true_false_not_given
            prompt: Vanillin made from clove oil tastes better than vanillin made from petrochemicals.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [2]
                explanation: The sources are listed, but their tastes are not compared.
                evidence: has since been manufactured from clove oil, from the waste of paper mills
          - type: mcq
            taskType: true_false_not_given
            prompt: Baking reduces the difference between natural and artificial vanilla.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [0]
                explanation: Heat removes many of the extra substances, so tasters can hardly tell the two apart in biscuits.
                evidence: Many of these are driven off by heat
      - title: Passage 2
        instructions: Read the passage and answer the questions. Take typed answers from the passage.
        passage:
          title: Where do eels come from?
          paragraphs:
            - 'Few animals have been so familiar and so little understood as the European eel. For centuries it was a staple food from Scandinavia to North Africa, and in medieval England it was common enough to be used for paying rent. Yet nobody had ever found an eel containing eggs, or seen two of them mate. Aristotle, having examined the matter with some care, concluded that they arose spontaneously from mud. Later writers proposed that they grew from fragments of skin, from dew or from horsehairs that had dropped into streams. These notions seem absurd today, but they were attempts to account for a real observation: an eel in a river has no obvious reproductive organs.'
            - The confusion arose because the eel changes so drastically during its life that its stages were taken for separate species. The larva is a flat, transparent creature shaped like a willow leaf, which had been given a scientific name of its own before the Italian zoologist Giovanni Grassi and a colleague showed, in the 1890s, what it turned into. On nearing the coast, it becomes a slender 'glass eel'. This darkens as it moves upstream, and then spends anything from five to twenty years or more feeding in fresh water. Only at the end of this period does the last metamorphosis begin. The skin turns silver, the eyes enlarge, and the gut withers, for the animal will never eat again. On a dark autumn night, it heads for the sea.
            - Where it went was a question that occupied the Danish biologist Johannes Schmidt for nearly twenty years. His method was simple but extraordinarily laborious. Reasoning that the smallest larvae must be the nearest to their birthplace, he towed nets back and forth across the Atlantic, measuring whatever he caught, and persuaded the captains of merchant ships to do the same. He persevered through a shipwreck and the interruption of a world war. By the early 1920s he had traced the tiniest specimens to the Sargasso Sea, an expanse of warm water east of the Bahamas, at least five thousand kilometres from the rivers of Europe.
            - Schmidt's evidence, however, was circumstantial. He had found neither eggs nor adults, and for a century nobody else did either. Progress had to await electronic tags that could be attached to a fish, release themselves on a set date and transmit their records to a satellite. These revealed that migrating eels rise towards the surface each night and descend by day to depths of up to a thousand metres, probably to evade predators. A study led by David Righton found that many travel too slowly to arrive in time for the next spring's breeding season, and may instead be aiming for the one after. Finally, in 2022, Rosalind Wright and her colleagues reported that several eels tagged in the Azores, well along the route, had been followed all the way to the Sargasso. The act of spawning has still never been witnessed.
            - The matter is no longer of purely academic interest. Since about 1980, the number of glass eels reaching Europe has plummeted by around ninety per cent, and no single culprit has been identified. Dams obstruct the journey upstream, and turbines kill adults on their way down. Many of the marshes in which eels once fattened have been drained. A parasite accidentally introduced from Asia damages the organ that controls their buoyancy, while shifts in ocean currents may be carrying larvae off course. In addition, although exports from the European Union have been banned since 2010, tonnes of live glass eels are smuggled out every year, often in suitcases, to stock farms in East Asia.
            - It might be supposed that farming would relieve the pressure, as it has for some other fish. But every eel on a commercial farm was born in the ocean and caught when young. Scientists can induce adults to breed by injecting them with hormones, and in Japan a related species has been raised through its entire life cycle in the laboratory. The stumbling block is feeding the larvae, which in nature appear to live on sinking particles of organic debris and which refuse almost everything they are offered. Those that survive cost far more than wild ones. For the foreseeable future, therefore, the species will depend on enough adults completing a journey that we have only just begun to map.
          isLettered: true
          glosses:
            - spontaneously-adverb
            - larva-noun
            - metamorphosis-noun
            - wither-verb
            - laborious-adjective
            - persevere-verb
            - circumstantial-adjective
            - plummet-verb
            - culprit-noun
            - buoyancy-noun
        questions:
          - type: blank_choice
            taskType: matching_headings
            prompt: Choose the correct heading for each paragraph.
            options:
              - A decline with many possible causes
              - A long search guided by size
              - Why captive breeding is not yet the answer
              - Technology provides more direct evidence
              - The health benefits of a traditional food
              - A ban that saved a species
              - One animal in several forms
              - Early attempts to explain a mystery
              - How eels find their way
            blanks:
              - label: Paragraph A
              - label: Paragraph B
              - label: Paragraph C
              - label: Paragraph D
              - label: Paragraph E
              - label: Paragraph F
            solutions:
              - answerKey: [7]
                explanation: Food is only the opening detail; most of the paragraph lists old theories.
                evidence: they were attempts to account for a real observation
              - answerKey: [6]
                explanation: The paragraph follows the eel through its very different stages.
                evidence: the eel changes so drastically during its life that its stages were taken for separate species
              - answerKey: [1]
                explanation: Schmidt spent nearly twenty years following ever smaller larvae.
                evidence: Reasoning that the smallest larvae must be the nearest to their birthplace
              - answerKey: [3]
                explanation: Tags showed where adults go, although not how they navigate.
                evidence: Progress had to await electronic tags
              - answerKey: [0]
                explanation: Several threats are listed. The ban has not even stopped the trade.
                evidence: no single culprit has been identified
              - answerKey: [2]
                explanation: Farms rely on wild young because larvae are so hard to rear.
                evidence: The stumbling block is feeding the larvae
          - type: blank_choice
            taskType: matching_features
            prompt: Match each finding with a researcher.
            options:
              - Giovanni Grassi
              - Johannes Schmidt
              - David Righton
              - Rosalind Wright
            blanks:
              - label: The migration may take some adults more than a year.
              - label: A creature regarded as a distinct species was really a young eel.
              - label: Adult eels do reach the presumed breeding area.
            solutions:
              - answerKey: [2]
                explanation: Eels that leave in autumn and miss the next spring may breed in the one after.
                evidence: many travel too slowly to arrive in time for the next spring's breeding season
              - answerKey: [0]
                explanation: The larva had its own name until Grassi showed what it became.
                evidence: had been given a scientific name of its own before the Italian zoologist Giovanni Grassi
              - answerKey: [3]
                explanation: Schmidt found only larvae there; Wright's team tracked adults.
                evidence: had been followed all the way to the Sargasso
          - type: cloze
            taskType: summary_completion
            prompt: Complete the summary.
            wordLimit: 1
            body:
              style: text
              title: Threats to the eel
              lines:
                - Young eels moving inland find their way blocked by {{1}}, and much of their habitat has been lost through the draining of {{2}}. Their ability to float at the right depth can be harmed by a {{3}}. At sea, changing {{4}} may prevent larvae from reaching Europe.
            solutions:
              - acceptedText: dams
                explanation: Dams obstruct the upstream journey; turbines affect adults going down.
                evidence: Dams obstruct the journey upstream
              - acceptedText: marshes
                explanation: The marshes where eels fattened were their habitat.
                evidence: Many of the marshes in which eels once fattened have been drained.
              - acceptedText: parasite
                explanation: “Buoyancy” is the ability to float.
                evidence: A parasite accidentally introduced from Asia damages the organ that controls their buoyancy
              - acceptedText: currents
                explanation: “Changing” paraphrases “shifts in”.
                evidence: shifts in ocean currents may be carrying larvae off course
      - title: Passage 3
        instructions: Read the passage and answer the questions. For each statement, choose Yes if it agrees with the writer's views, No if it contradicts them, or Not Given if the writer does not say.
        passage:
          title: The case for drawing lots
          paragraphs:
            - 'To say that a decision was ''a lottery'' is to condemn it. We expect those who hand out jobs, grants and university places to have reasons, and leaving the outcome to chance looks like an abdication of that duty. It was not always so. The citizens of ancient Athens filled most of their public offices by lot, reserving election for a few posts, such as military command, where expertise was indispensable. Venice chose its head of state for five centuries by a procedure in which voting alternated with random draws, so that no faction could be sure whom to bribe. These were not unsophisticated societies. They had noticed something that we have largely forgotten: there are occasions when the absence of reasons is exactly what is wanted.'
            - Consider how money for scientific research is allocated. Applicants spend weeks composing proposals, which panels of their colleagues then spend further weeks arranging in order of merit. The panels are good at recognising weak projects, and they can usually agree on a few outstanding ones. In between lies a mass of perfectly sound applications, of which only a fraction can be funded, and when the same batch is given to two separate panels, their rankings of this middle group often bear little resemblance to each other. The fate of a proposal may hinge on who happened to read it, or on whether it was discussed before or after lunch. We already have a lottery, in other words. It is merely an exceptionally expensive one.
            - 'Indeed, it is worse than a lottery, because its errors are not random. When people are obliged to discriminate between candidates who are effectively equal, they fall back, usually without realising it, on irrelevant cues: a prestigious address, a familiar name, an approach that resembles their own. Unorthodox ideas are especially vulnerable, since a single sceptical reviewer is enough to sink them. A draw is impervious to all this. That is why a health research council in New Zealand began in 2013 to award one category of grant at random among applications that had passed a test of quality, and why funders in several European countries have since tried something similar. It is too early to say whether better science results, and advocates should not pretend otherwise.'
            - The commonest objection is that chance would destroy the incentive to excel. This would be true of a lottery open to all comers, but nobody is seriously proposing one. Where there is a demanding threshold, candidates have every reason to work until they are safely over it. What they lose is the motive to go on polishing beyond that point, and this seems to me a gain. The teenager who takes up a third musical instrument solely to impress an admissions officer is not becoming better educated; she is engaged in a contest that exhausts all the participants and leaves the number of places exactly as it was.
            - There is a moral benefit as well. A system that claims to rank people precisely tells the winners that they deserve everything they have received, and the losers that they have been examined and found wanting. Both messages are frequently false, and both are corrosive, breeding arrogance on one side and resentment on the other. Someone who knows that her name was drawn from a pool of equally qualified rivals can hardly look down on them. And a rejection that says 'you were good enough, but unlucky' is not only easier to bear than the usual letter. It is, in most cases, more accurate.
            - None of this means that lots should be drawn for everything. Where differences in ability are large and can be reliably measured, ignoring them would be perverse; I have no wish to be flown by a randomly selected pilot. Nor does a lottery remove the need for judgement, since someone must still decide where the threshold lies, and prejudice can creep in there too. The greatest obstacle, though, is likely to be the selectors themselves. Surveys suggest that applicants are fairly receptive to the idea, provided that weak entries are screened out first. It is those who sit on committees who are being asked to concede that their finest distinctions, arrived at through hours of earnest deliberation, are no better than the toss of a coin. That takes a kind of humility for which few of them were selected.
          isLettered: true
          glosses:
            - abdication-noun
            - indispensable-adjective
            - faction-noun
            - unorthodox-adjective
            - impervious-adjective
            - threshold-noun
            - corrosive-adjective-harmful
            - perverse-adjective
            - deliberation-noun
            - humility-noun
        questions:
          - type: blank_choice
            taskType: matching_information
            prompt: Which paragraph contains the following information? You may choose any paragraph more than once.
            options: [A, B, C, D, E, F]
            blanks:
              - label: an example of a present-day organisation that uses random selection
              - label: a method that was designed to make corruption difficult
              - label: a reference to evidence of what candidates think about lotteries
            solutions:
              - answerKey: [2]
                explanation: The New Zealand council awards some grants at random. Athens and Venice are historical.
                evidence: a health research council in New Zealand began in 2013 to award one category of grant at random
              - answerKey: [0]
                explanation: In Venice, nobody could know whom to bribe.
                evidence: so that no faction could be sure whom to bribe
              - answerKey: [5]
                explanation: Surveys report applicants' opinions. Paragraph E gives only the writer's view of how they would feel.
                evidence: Surveys suggest that applicants are fairly receptive to the idea
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer mean by “We already have a lottery”?
            options:
              - Panels secretly draw lots when they are unable to agree.
              - Many funding decisions depend on accidental factors.
              - Nobody can tell weak proposals from strong ones.
              - Most scientific discoveries are the result of luck.
            solutions:
              - answerKey: [1]
                explanation: Among sound proposals, the outcome turns on who reads them and when. Panels can still recognise weak ones.
                evidence: The fate of a proposal may hinge on who happened to read it
          - type: mcq
            taskType: multiple_choice
            prompt: The writer mentions a teenager in order to illustrate
            options:
              - the value of a broad education.
              - the pressure applied by parents.
              - talent that selectors fail to notice.
              - effort that brings no real benefit.
            solutions:
              - answerKey: [3]
                explanation: She learns the instrument only to compete, and is no better educated for it.
                evidence: is not becoming better educated; she is engaged in a contest that exhausts all the participants
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer expect to be the main barrier to the use of lotteries?
            options:
              - The difficulty of agreeing on a minimum standard
              - The anger of applicants who are turned down
              - The reluctance of decision-makers to admit their limits
              - The risk to the public in jobs that involve safety
            solutions:
              - answerKey: [2]
                explanation: Thresholds and pilots are mentioned, but “the greatest obstacle” is the selectors' lack of humility.
                evidence: The greatest obstacle, though, is likely to be the selectors themselves.
          - type: mcq
            taskType: yes_no_not_given
            prompt: Athens was better governed than Venice.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [2]
                explanation: Both are praised for using chance, but they are not compared.
                evidence: These were not unsophisticated societies.
          - type: mcq
            taskType: yes_no_not_given
            prompt: Conventional selection puts unusual proposals at a disadvantage.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [0]
                explanation: “Unorthodox ideas” are unusual proposals, and one doubter can defeat them.
                evidence: Unorthodox ideas are especially vulnerable
          - type: mcq
            taskType: yes_no_not_given
            prompt: Awarding grants at random has been shown to improve research.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [1]
                explanation: The writer supports lotteries but says that this has not yet been shown.
                evidence: It is too early to say whether better science results
          - type: mcq
            taskType: yes_no_not_given
            prompt: Universities should increase the number of places they offer.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [2]
                explanation: The writer notes that competition does not add places, but does not call for more.
                evidence: leaves the number of places exactly as it was
          - type: mcq
            taskType: yes_no_not_given
            prompt: Using a lottery removes all bias from a selection process.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [1]
                explanation: The draw itself is unbiased, but setting the threshold is not.
                evidence: someone must still decide where the threshold lies, and prejudice can creep in there too
          - type: blank_choice
            taskType: matching_sentence_endings
            prompt: Complete each sentence with the correct ending.
            options:
              - preserves the motivation to work hard.
              - takes longer than holding interviews.
              - makes successful people feel superior.
              - makes failure less painful to accept.
              - discourages people from applying again.
              - attracts large numbers of weak candidates.
            blanks:
              - label: Setting a high standard for entry to a draw
              - label: Claiming to put candidates in an exact order
              - label: Admitting the role of luck
            solutions:
              - answerKey: [0]
                explanation: Candidates must still work to get over the threshold.
                evidence: candidates have every reason to work until they are safely over it
              - answerKey: [2]
                explanation: It tells winners that they deserve everything, which breeds arrogance.
                evidence: breeding arrogance on one side and resentment on the other
              - answerKey: [3]
                explanation: Such a rejection is “easier to bear”.
                evidence: is not only easier to bear than the usual letter
  - section: writing
    title: Writing
    durationSeconds: 3600
    instructions: Complete both tasks in full sentences. Task 2 counts for twice as much as Task 1.
    parts:
      - title: Task 1
        instructions: Spend about 20 minutes on this task.
        questions:
          - type: essay
            taskType: chart_description
            prompt: The maps show the village of Alder Cove in 2000 and in 2025. Write a report that describes the main features and compares them where this is useful.
            figure:
              type: drawing
              title: Alder Cove, 2000 and 2025
              description: Two maps with north at the top, a road running west to east and the sea to the south. In 2000, north of the road from west to east are farmland, houses and woodland; south of it are a fish market, a shop and a boatyard, with a pier for fishing boats. In 2025, the farmland has become flats and a car park, the houses remain, and the eastern half of the woodland has become a hotel. The fish market is a restaurant, the shop remains, the boatyard is a park, and the pier is longer and used by yachts.
              height: 136
              shapes:
                - {type: text, coordinates: [50, 3], label: '2000'}
                - {type: rectangle, coordinates: [1, 7, 98, 56]}
                - {type: rectangle, coordinates: [3, 9, 34, 17], label: Farmland, fill: green}
                - {type: rectangle, coordinates: [39, 9, 22, 17], label: Houses, fill: orange}
                - {type: rectangle, coordinates: [63, 9, 34, 17], label: Woods, fill: green}
                - {type: rectangle, coordinates: [1, 28, 98, 6], label: Road, fill: neutral}
                - {type: rectangle, coordinates: [3, 36, 34, 9], label: Fish market, fill: orange}
                - {type: rectangle, coordinates: [41, 36, 18, 9], label: Shop, fill: orange}
                - {type: rectangle, coordinates: [63, 36, 34, 9], label: Boatyard, fill: orange}
                - {type: rectangle, coordinates: [1, 47, 98, 16], fill: blue}
                - {type: rectangle, coordinates: [48, 47, 4, 7], fill: neutral}
                - {type: text, coordinates: [40, 51], label: Pier}
                - {type: text, coordinates: [72, 52], label: Fishing boats}
                - {type: text, coordinates: [10, 58], label: Sea}
                - {type: text, coordinates: [50, 71], label: '2025'}
                - {type: rectangle, coordinates: [1, 75, 98, 58]}
                - {type: rectangle, coordinates: [3, 77, 34, 8], label: Flats, fill: orange}
                - {type: rectangle, coordinates: [3, 86, 34, 8], label: Car park, fill: neutral}
                - {type: rectangle, coordinates: [39, 77, 22, 17], label: Houses, fill: orange}
                - {type: rectangle, coordinates: [63, 77, 16, 17], label: Woods, fill: green}
                - {type: rectangle, coordinates: [81, 77, 16, 17], label: Hotel, fill: orange}
                - {type: rectangle, coordinates: [1, 96, 98, 6], label: Road, fill: neutral}
                - {type: rectangle, coordinates: [3, 104, 34, 9], label: Restaurant, fill: orange}
                - {type: rectangle, coordinates: [41, 104, 18, 9], label: Shop, fill: orange}
                - {type: rectangle, coordinates: [63, 104, 34, 9], label: Park, fill: green}
                - {type: rectangle, coordinates: [1, 115, 98, 18], fill: blue}
                - {type: rectangle, coordinates: [48, 115, 4, 14], fill: neutral}
                - {type: text, coordinates: [40, 119], label: Pier}
                - {type: text, coordinates: [64, 123], label: Yachts}
                - {type: text, coordinates: [10, 128], label: Sea}
                - {type: arrow, coordinates: [95, 73, 95, 65]}
                - {type: text, coordinates: [90, 69], label: N}
            minWordCount: 150
            sampleAnswer: |-
              The two maps illustrate how the coastal village of Alder Cove developed between 2000 and 2025.

              Overall, the village changed from a working community based on fishing and farming into a place geared towards housing and leisure. The area north of the road became considerably more built up, although the basic layout stayed the same.

              In 2000, a group of houses stood on the northern side of the road, with farmland to the west and woods to the east. By 2025, the farmland had given way to flats and a car park. The original houses were retained, but roughly half of the woodland had been cleared to make room for a hotel on the eastern edge of the village.

              The waterfront was also transformed. The fish market in the south-west was replaced by a restaurant, while the boatyard at the opposite end was turned into a park. Only the shop, which lies between these two sites, remained unchanged. Finally, the pier was extended to about twice its former length, and the fishing boats that once used it were replaced by yachts.
      - title: Task 2
        instructions: Spend about 40 minutes on this task.
        questions:
          - type: essay
            taskType: essay
            prompt: In many countries, a growing number of people say that they often feel lonely, even though communication has never been easier. What are the causes of this problem, and what could be done to reduce it? Support your answer with reasons and with examples from what you know or have experienced.
            minWordCount: 250
            sampleAnswer: |-
              It is a paradox of modern life that people who can contact almost anyone in seconds often feel that they have nobody to talk to. In my view, this is mainly because everyday opportunities to meet have disappeared, and the most promising remedies are those that restore them.

              One major cause is mobility. Young adults commonly move to distant cities for study or work, leaving behind both their childhood friends and their ageing parents, and high rents may force them to move again before they have put down roots. A second cause is convenience itself. Friendship tends to grow out of repeated, unplanned encounters, yet it is now possible to work, shop and watch films without leaving home. Online messages help to maintain existing relationships, but they seldom create close ones, and pictures of other people's apparently perfect social lives can deepen the sense of exclusion.

              Since the problem is largely a product of how we live, simply urging individuals to be more sociable is unlikely to succeed. Local governments should instead protect places where people can gather regularly at little cost, such as libraries, parks and sports halls. Activities with a shared purpose are particularly effective, because someone who would be embarrassed to attend an event for the lonely will happily join a choir or help in a community garden. Housing policy can also contribute. Schemes that offer students inexpensive rooms in the homes of elderly people, for instance, provide company for two isolated groups at once. Finally, employers could ensure that staff who work remotely, especially newcomers, meet their colleagues in person at regular intervals.

              In conclusion, loneliness has spread because people move more often and need each other less in daily life. It can be reduced if communities deliberately create reasons for the same people to meet face to face, week after week.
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
            prompt: Let's talk about what you do. Are you working or studying at the moment?
            prepSec: 0
            respSec: 30
            sampleAnswer: A bit of both, actually. I'm in the final year of a degree in civil engineering, and two afternoons a week I help out at a small firm that designs bridges. It makes for a hectic week, but it's good to see how the theory gets used.
          - type: speaking
            taskType: familiar_topic
            prompt: What do you find most difficult about it?
            prepSec: 0
            respSec: 30
            sampleAnswer: Probably juggling deadlines. The work itself is manageable, but everything seems to be due in the same week, and I do have a tendency to put things off. I've had to train myself to start early, even if it's only a rough outline.
          - type: speaking
            taskType: familiar_topic
            prompt: What do you hope to be doing in five years?
            prepSec: 0
            respSec: 30
            sampleAnswer: If all goes well, I'll have finished a master's abroad and be working on public transport projects. My city badly needs a metro, and I'd love to be able to point at a station one day and say that I had a hand in it.
          - type: speaking
            taskType: familiar_topic
            prompt: Now let's talk about music. When do you usually listen to it?
            prepSec: 0
            respSec: 30
            sampleAnswer: Mostly when I'm on the move. I've got a forty-minute bus ride every morning, and it would be unbearable without my headphones. I can't listen while I'm studying, though, because I end up following the lyrics instead of reading.
          - type: speaking
            taskType: familiar_topic
            prompt: Has your taste in music changed over the years?
            prepSec: 0
            respSec: 30
            sampleAnswer: Yes, it's broadened a lot. As a teenager I listened to nothing but rock, and I looked down on everything else. These days I'll give anything a try, and I've even grown fond of the old folk songs my parents used to play in the car.
          - type: speaking
            taskType: familiar_topic
            prompt: Let's move on to gifts. Do you enjoy choosing presents for people?
            prepSec: 0
            respSec: 30
            sampleAnswer: I do if I know the person well. I keep a list on my phone of things that friends mention during the year, so I'm rarely stuck for ideas. Buying for a colleague is another matter. I usually play it safe and get chocolates.
          - type: speaking
            taskType: familiar_topic
            prompt: What is the best present you have received recently?
            prepSec: 0
            respSec: 30
            sampleAnswer: It was a notebook that my mother gave me when I moved out. She'd written down all the family recipes by hand, with little comments in the margins. It can't have cost much, but it must have taken her weeks, and I use it constantly.
          - type: speaking
            taskType: familiar_topic
            prompt: Is it common to give money as a gift in your country?
            prepSec: 0
            respSec: 30
            sampleAnswer: Very common, especially at weddings and at New Year, when children get it in decorated envelopes. I know that in some cultures it's seen as a bit impersonal, but we regard it as practical. A young couple needs cash more than a third toaster.
      - title: Part 2
        instructions: You have one minute to prepare. Then talk about the topic on the card for up to two minutes.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe a time when you worked with other people to organise an event.
            body:
              style: notes
              lines:
                - 'You should say:'
                - what the event was
                - who you worked with
                - what your own role was
                - and explain what you learned from the experience.
            prepSec: 60
            respSec: 120
            sampleAnswer: 'I''d like to talk about a second-hand book sale that I helped to organise last spring. The primary school in my neighbourhood had been flooded and had lost most of its library, so a few of us decided to raise some money to restock it. There were five of us altogether: two of my classmates, a retired teacher who seemed to know everyone in town, and the owner of a café, who lent us his courtyard. I was put in charge of publicity, which meant designing posters and spreading the word online. As it turned out, I was rather too successful. We''d been hoping for about five hundred donated books, and we ended up with nearly three thousand. Two days before the sale they were still piled up in boxes, completely unsorted. I felt it was my fault, so I tried to deal with it on my own and stayed up half the night. When the teacher found out, she gave me a good telling-off, made a few phone calls, and within an hour we had a dozen parents there helping. The day itself went really smoothly, and we raised about twice our target. The main thing I learned was to speak up as soon as something starts to go wrong. I''d always thought that asking for help was a sign of weakness, but in fact people were delighted to be asked. It''s definitely made me easier to work with.'
          - type: speaking
            taskType: familiar_topic
            prompt: Would you like to organise something similar again?
            prepSec: 0
            respSec: 20
            sampleAnswer: Yes, I think so. In fact, there's talk of making it an annual event. Next time, though, I'd recruit the volunteers first and ask for the books afterwards.
      - title: Part 3
        instructions: Discuss some wider questions. Explain and support your opinions.
        questions:
          - type: speaking
            taskType: discussion
            prompt: Let's discuss working together. What makes some teams more successful than others?
            prepSec: 0
            respSec: 60
            sampleAnswer: I'd say the crucial thing is trust. In a good team, people feel able to admit a mistake or question a plan without being made to look foolish, so problems come to light while they're still small. It also helps if everyone knows exactly what they're responsible for. Interestingly, I don't think individual talent matters as much as we assume. You often see it in football, where a side full of expensive stars gets beaten by a modest one whose players are willing to work for each other.
          - type: speaking
            taskType: discussion
            prompt: Should children be taught to compete or to cooperate?
            prepSec: 0
            respSec: 60
            sampleAnswer: They need both, but if I had to choose, I'd put the emphasis on cooperation. Children tend to be competitive anyway, and the exam system reinforces that, whereas listening and compromising have to be learned. And in most jobs, you spend far more time working with people than against them. That's not to say competition is harmful. It teaches you how to lose gracefully, for one thing. Perhaps that's why team sports are so valuable, because they let children experience the two at the same time.
          - type: speaking
            taskType: discussion
            prompt: Why do you think some people give their time to the community without being paid?
            prepSec: 0
            respSec: 60
            sampleAnswer: I imagine it's usually a mixture of motives. Some feel they owe something, so a person whose father was well cared for in hospital might volunteer there afterwards. Others, particularly retired people, miss having a routine and being needed. And for the young, frankly, it looks good on an application form. I don't see anything wrong with that. If anything, people who get something out of volunteering are more likely to stick with it than those who are acting purely out of a sense of duty.
          - type: speaking
            taskType: discussion
            prompt: Are large public events, such as international sports competitions, worth what they cost?
            prepSec: 0
            respSec: 60
            sampleAnswer: In purely financial terms, I doubt it. The budgets nearly always overrun, and host cities are often left with stadiums that nobody needs. Supporters would argue that you can't put a price on national pride, and that a fixed deadline forces governments to build railways and housing they'd otherwise keep postponing. There's some truth in that, but you could build the railway without the stadium. So on the whole, I think they're only justified where most of the facilities already exist, or where several countries share the burden.
