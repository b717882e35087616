kind: test
format: sectional
exam: ielts
section: listening
title: Full listening test
description: Four parts and 40 questions in 17 minutes of audio. The exam and the full mocks have about 30.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    title: Listening
    durationSeconds: 1920
    instructions: There are four parts and 40 questions. Read the questions before each recording and answer as you listen. Use the time that is left to check your spelling.
    parts:
      - title: Part 1
        instructions: You will hear a student phoning a fruit farm about summer work.
        previewSeconds: 30
        audio:
          voices:
            Manager: female_1
            Student: male_1
            Narrator: male_2
          lines:
            - speaker: Manager
              text: Hello, Highfield Fruit Farm.
            - speaker: Student
              text: Oh, good morning. I'm a student, and I'm looking for work over the summer.
            - speaker: Student
              text: A friend of mine said that you might be taking people on.
            - speaker: Manager
              text: We are, yes. We've got all the pickers we need, but there's still a vacancy in the shop.
            - speaker: Manager
              text: Would that interest you?
            - speaker: Student
              text: Yes, definitely. What would I be doing?
            - speaker: Manager
              text: Serving customers, mainly. A lot of families come here to pick their own strawberries, so you'd weigh their baskets and take the money.
            - speaker: Manager
              text: And in quiet periods, we'd ask you to put the labels on the jam. We make it here on the farm, you see.
            - speaker: Student
              text: That sounds fine. When would you want me to start?
            - speaker: Student
              text: My last exam's on the tenth of June.
            - speaker: Manager
              text: Well, the season opens on the fourteenth, but it doesn't get busy straight away. So let's say the twentieth, which would give you a bit of a rest.
            - speaker: Student
              text: Thanks. And what are the hours?
            - speaker: Manager
              text: Nine to five, five days a week. We're closed on Mondays, and you can choose your other day off.
            - speaker: Manager
              text: The only day that I need absolutely everybody is Sunday. Saturday's surprisingly quiet, because of the market in town.
            - speaker: Student
              text: That's no problem. Could I ask about the pay?
            - speaker: Manager
              text: It's thirteen pounds an hour for the first week, while you're being trained, and after that it goes up to fourteen.
            - speaker: Manager
              text: We can't offer accommodation, I'm afraid, but you do get a free lunch every day.
            - speaker: Student
              text: Great. And how long does the job last?
            - speaker: Student
              text: My course starts again in the last week of September.
            - speaker: Manager
              text: That should fit in nicely. After the strawberries we have raspberries and then plums, but it all goes very quiet once the children are back at school.
            - speaker: Student
              text: Good. Is there a uniform?
            - speaker: Manager
              text: Just an apron, which we supply. But one of the tills is outdoors, and there's no shade there at all, so you should bring a hat.
            - speaker: Student
              text: OK, I've made a note of that.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: You now have thirty seconds to read the remaining questions in this part.
              pauseAfterSeconds: 30
            - speaker: Manager
              text: Now, let me ask you a few things. Have you ever worked in a shop before?
            - speaker: Student
              text: Not exactly. I've done some babysitting, and I applied to a supermarket once, but didn't get the job.
            - speaker: Student
              text: But last winter I sold tickets at a cinema, so I'm used to handling cash and dealing with queues.
            - speaker: Manager
              text: That's just the sort of thing I mean. And do you speak any other languages?
            - speaker: Manager
              text: We get quite a lot of tourists.
            - speaker: Student
              text: I did French at school, though I've forgotten most of it. But my mother's from Milan, so I'm fluent in Italian.
            - speaker: Manager
              text: That could be very useful. How would you get here?
            - speaker: Manager
              text: We're four miles out of town, and the first bus doesn't arrive until half past nine.
            - speaker: Student
              text: I can drive, but I haven't got a car at the moment. I'd come by bicycle.
            - speaker: Student
              text: It's fairly flat, isn't it?
            - speaker: Manager
              text: Apart from the last half mile, yes. Well, you sound very suitable, but I'd like you to come and have a chat with our supervisor before we decide.
            - speaker: Manager
              text: Could you manage this Thursday, at about four?
            - speaker: Student
              text: Yes, I can. Who should I ask for?
            - speaker: Manager
              text: Her name's Linda Croxton. That's spelt C-R-O-X-T-O-N.
              spokenText: Her name's Linda Croxton. That's spelt, C-R-O-X-T-O-N.
            - speaker: Manager
              text: She's been with us for years, and she'd be the one training you.
            - speaker: Student
              text: And where will I find her?
            - speaker: Manager
              text: Come in through the main gate and go past the farmhouse. Her office is in the big green barn at the end of the yard.
            - speaker: Manager
              text: Don't worry about the dog. He makes a lot of noise, but he's perfectly friendly.
            - speaker: Student
              text: Do I need to bring anything with me?
            - speaker: Manager
              text: Just something to prove who you are. We can sort out your bank details later, if we offer you the job.
            - speaker: Manager
              text: And if you're delayed for any reason, give me a ring on this number.
            - speaker: Student
              text: I will. Thank you very much, and I'll look forward to Thursday.
            - speaker: Manager
              text: You're welcome. Good luck with your revision.
        questions:
          - type: cloze
            taskType: note_completion
            prompt: Complete the notes.
            wordLimit: 1
            allowsNumber: true
            body:
              style: notes
              title: Summer job at Highfield Fruit Farm
              lines:
                - 'The work:'
                - the vacancy is in the {{1}}
                - weigh fruit, take payments and label the {{2}}
                - 'Conditions:'
                - start on {{3}} June
                - must always work on {{4}}
                - 'pay after training: £{{5}} an hour'
                - need to bring a {{6}}
            solutions:
              - acceptedText: shop
                explanation: The farm has enough pickers; the remaining job is in the shop.
                evidence: there's still a vacancy in the shop
              - acceptedText: jam
                explanation: Baskets are weighed, and labels go on the jam.
                evidence: we'd ask you to put the labels on the jam
              - acceptedText: 20|20th|twentieth
                explanation: His exams end on the tenth and the season opens on the fourteenth, but he would start later.
                evidence: So let's say the twentieth
              - acceptedText: Sunday|Sundays
                explanation: The farm is closed on Monday and quiet on Saturday.
                evidence: The only day that I need absolutely everybody is Sunday.
              - acceptedText: 14|fourteen
                explanation: Thirteen pounds is the rate during training.
                evidence: after that it goes up to fourteen
              - acceptedText: hat
                explanation: The apron is supplied, but he needs his own hat.
                evidence: so you should bring a hat
          - type: cloze
            taskType: form_completion
            prompt: Complete the form.
            wordLimit: 1
            body:
              style: form
              title: Applicant record
              rows:
                - [Relevant experience, 'worked at a {{1}}']
                - [Other language, 'speaks {{2}} well']
                - [Transport, 'will travel by {{3}}']
                - [Interview with, 'Linda {{4}}']
            solutions:
              - acceptedText: cinema
                explanation: He did not get the supermarket job. He handled cash at a cinema.
                evidence: last winter I sold tickets at a cinema
              - acceptedText: Italian
                explanation: He has forgotten his French. “Fluent” means that he speaks Italian well.
                evidence: so I'm fluent in Italian
              - acceptedText: bicycle|bike
                explanation: The bus is too late and he has no car.
                evidence: I'd come by bicycle.
              - acceptedText: Croxton
                explanation: The manager spells the supervisor's surname.
                evidence: C-R-O-X-T-O-N
      - title: Part 2
        instructions: You will hear a council officer telling a public meeting about plans for a town square.
        previewSeconds: 60
        audio:
          voices:
            Officer: male_1
            Narrator: female_1
          lines:
            - speaker: Officer
              text: Good evening, and thank you all for coming. I'm from the council's planning department, and I'm here to present our final design for Market Square.
            - speaker: Officer
              text: Let me begin with why we're doing this. The square's actually got a good safety record, and air quality has been improving for some years.
            - speaker: Officer
              text: What concerns us is that one shop in five is now standing empty. People hurry through the square, but they don't stay, and they don't spend.
            - speaker: Officer
              text: Last autumn, we asked you what you wanted, and over two thousand of you replied.
            - speaker: Officer
              text: We'd expected parking to be the top issue, and it did come up, along with litter. But the most frequent request, by a long way, was simply for more places to sit.
            - speaker: Officer
              text: Several people have asked me whether their local taxes will go up to pay for all this, and I'm pleased to say that they won't.
            - speaker: Officer
              text: Businesses in the square are making a small contribution, but most of the money comes from a national fund for historic towns.
            - speaker: Officer
              text: As for timing, we had hoped to start in November. However, the traders pointed out that this would ruin their busiest season, so we've agreed to wait until the end of January.
            - speaker: Officer
              text: The work should take about eight months, although that does depend on what we find.
            - speaker: Officer
              text: There's been a market on this spot since the Middle Ages, so archaeologists will be watching as we dig.
            - speaker: Officer
              text: During that time, there will be some disruption. All the shops will stay open, and so will the library.
            - speaker: Officer
              text: But the Saturday market will move to the station car park, and the buses that normally stop in the square will be sent along River Street instead.
            - speaker: Officer
              text: And I can promise those of you who live nearby that there'll be no work at night.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: You now have thirty seconds to read the remaining questions in this part.
              pauseAfterSeconds: 30
            - speaker: Officer
              text: Now, if you look at the plan on the screen, I'll show you what you'll be getting.
            - speaker: Officer
              text: To help you find your way around, the town hall's at the top, on the north side, the library's on the west, and High Street runs along the bottom.
            - speaker: Officer
              text: The clock tower stays exactly where it is, in the centre.
            - speaker: Officer
              text: First, the children's play area. We originally put this in the south-east corner, but parents felt that it was too close to the traffic.
            - speaker: Officer
              text: So it'll now be directly in front of the library, between the library and the clock tower.
            - speaker: Officer
              text: That south-east corner will be used for cycle parking instead. There'll be covered racks for sixty bikes, which you'll be able to reach straight from High Street.
            - speaker: Officer
              text: Next, we're building a small stage for concerts and other performances.
            - speaker: Officer
              text: The obvious place was in front of the town hall, but we have to keep that clear for weddings. So it's going in the corner just to the east of the town hall, where it'll catch the evening sun.
            - speaker: Officer
              text: Many of you asked for somewhere peaceful, and so there'll be a scented garden, with plenty of benches.
            - speaker: Officer
              text: You'll see that there are two old trees on the plan, and we're keeping both. The garden will be beside the one that's further from High Street.
            - speaker: Officer
              text: Then there's the fountain. This won't be the traditional kind, but a set of jets that come straight up out of the pavement, so that we can switch them off on market days.
            - speaker: Officer
              text: If you walk into the square from High Street, heading for the clock tower, you'll come to it just before you reach the tower.
            - speaker: Officer
              text: And the remaining space, outside the shops on the east side, will be available for café tables.
            - speaker: Officer
              text: We hope that'll bring some life to the square in the evenings, when at present it's almost deserted.
            - speaker: Officer
              text: There's a model of the whole scheme at the back of the room, and my colleagues and I will be here until nine to answer your questions.
            - speaker: Officer
              text: Thank you very much for listening.
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: Why is the council redesigning the square?
            options:
              - To cut the number of accidents
              - To help local businesses
              - To reduce air pollution
            solutions:
              - answerKey: [1]
                explanation: Safety and air quality are not problems. The concern is empty shops.
                evidence: What concerns us is that one shop in five is now standing empty.
          - type: mcq
            taskType: multiple_choice
            prompt: What did residents ask for most often?
            options: [Additional seating, Easier parking, Cleaner streets]
            solutions:
              - answerKey: [0]
                explanation: Parking and litter came up, but places to sit were requested most.
                evidence: the most frequent request, by a long way, was simply for more places to sit
          - type: mcq
            taskType: multiple_choice
            prompt: Why will the work start later than planned?
            options:
              - The funding has not yet arrived.
              - Bad weather is likely in November.
              - Shopkeepers objected to the date.
            solutions:
              - answerKey: [2]
                explanation: Traders said that a November start would ruin their busiest season.
                evidence: the traders pointed out that this would ruin their busiest season
          - type: multi
            taskType: multiple_answers
            prompt: What will happen while the work is going on?
            options:
              - The library will be closed.
              - The market will be held elsewhere.
              - Some shops will open later.
              - There will be noise at night.
              - Buses will take another route.
            selectionCount: 2
            solutions:
              - answerKey: [1]
                explanation: It moves to the station car park. The shops and library stay open.
                evidence: the Saturday market will move to the station car park
              - answerKey: [4]
                explanation: They will use River Street. There will be no night work.
                evidence: the buses that normally stop in the square will be sent along River Street instead
          - type: blank_choice
            taskType: map_labelling
            prompt: Label the plan of the square.
            figure:
              type: drawing
              title: The new Market Square
              description: North is at the top. The town hall is on the north side, the library on the west, shops on the east and High Street on the south. A clock tower is in the centre. A is in the north-west corner, beside a tree. B is in front of the town hall. C is in the north-east corner. D is west of the clock and E is east of it. F is in the south-west corner, beside a second tree. G is south of the clock. H is in the south-east corner.
              height: 90
              shapes:
                - {type: rectangle, coordinates: [1, 1, 98, 78]}
                - {type: rectangle, coordinates: [33, 1, 34, 12], label: Town hall, fill: orange}
                - {type: rectangle, coordinates: [1, 29, 19, 24], label: Library, fill: orange}
                - {type: rectangle, coordinates: [83, 25, 16, 32], label: Shops, fill: orange}
                - {type: rectangle, coordinates: [1, 79, 98, 9], label: High Street, fill: neutral}
                - {type: circle, coordinates: [51, 41, 8], label: Clock, fill: orange}
                - {type: circle, coordinates: [9, 11, 6.5], label: Tree, fill: green}
                - {type: circle, coordinates: [9, 69, 6.5], label: Tree, fill: green}
                - {type: rectangle, coordinates: [17, 6, 12, 10], isDashed: true}
                - {type: marker, coordinates: [23, 11], label: A}
                - {type: rectangle, coordinates: [45, 16, 12, 10], isDashed: true}
                - {type: marker, coordinates: [51, 21], label: B}
                - {type: rectangle, coordinates: [74, 4, 12, 10], isDashed: true}
                - {type: marker, coordinates: [80, 9], label: C}
                - {type: rectangle, coordinates: [25, 36, 12, 10], isDashed: true}
                - {type: marker, coordinates: [31, 41], label: D}
                - {type: rectangle, coordinates: [67, 36, 12, 10], isDashed: true}
                - {type: marker, coordinates: [73, 41], label: E}
                - {type: rectangle, coordinates: [17, 64, 12, 10], isDashed: true}
                - {type: marker, coordinates: [23, 69], label: F}
                - {type: rectangle, coordinates: [45, 54, 12, 10], isDashed: true}
                - {type: marker, coordinates: [51, 59], label: G}
                - {type: rectangle, coordinates: [83, 66, 12, 10], isDashed: true}
                - {type: marker, coordinates: [89, 71], label: H}
                - {type: arrow, coordinates: [94, 18, 94, 9]}
                - {type: text, coordinates: [94, 5.5], label: N}
            options: [A, B, C, D, E, F, G, H]
            blanks:
              - label: Play area
              - label: Cycle parking
              - label: Stage
              - label: Scented garden
              - label: Fountain
            solutions:
              - answerKey: [3]
                explanation: The south-east corner was the original idea. It has moved to the front of the library.
                evidence: between the library and the clock tower
              - answerKey: [7]
                explanation: It takes the corner that the play area has left.
                evidence: That south-east corner will be used for cycle parking instead.
              - answerKey: [2]
                explanation: The space in front of the town hall must stay clear.
                evidence: So it's going in the corner just to the east of the town hall
              - answerKey: [0]
                explanation: There are two trees, and the northern one is further from High Street.
                evidence: The garden will be beside the one that's further from High Street.
              - answerKey: [6]
                explanation: It lies between High Street and the clock tower.
                evidence: you'll come to it just before you reach the tower
      - title: Part 3
        instructions: You will hear two history students, Grace and Omar, discussing interviews with people who worked in a shoe factory.
        previewSeconds: 60
        audio:
          voices:
            Grace: female_1
            Omar: male_1
            Narrator: male_2
          lines:
            - speaker: Grace
              text: That's the last recording typed up, Omar. Five interviews, and nearly nine hours of people talking about a shoe factory.
            - speaker: Omar
              text: I can't believe how long it took. I'd thought that the hard part would be finding people, since the place closed forty years ago, or else getting them to open up.
            - speaker: Grace
              text: And they were queuing up to talk. No, it was definitely turning it all into text.
            - speaker: Omar
              text: The software was no help at all. It couldn't cope with the local accent, or with any of the names of the tools.
            - speaker: Grace
              text: Well, at least we know the material thoroughly now.
            - speaker: Omar
              text: Do you think our technique improved? I listened to my first interview again last night, and it was embarrassing.
            - speaker: Grace
              text: Why? Your questions were fine, and the sound was really clear.
            - speaker: Omar
              text: But every time there was a silence, I jumped in with another question. Later on I learned to wait, and that's when people said the most interesting things.
            - speaker: Grace
              text: For me, the breakthrough was taking along that old pair of boots. Photographs didn't do much, and nor did the newspaper cuttings.
            - speaker: Grace
              text: But as soon as people had something in their hands, all the details came flooding back.
            - speaker: Omar
              text: That's true. Now, what are we going to do about the strike?
            - speaker: Omar
              text: Three of them told us that it lasted all winter, but the company records say five weeks.
            - speaker: Grace
              text: The records must be right. But I don't want to just correct them, or leave it out.
            - speaker: Grace
              text: Isn't the mistake interesting in itself? It shows how long it felt, with no wages coming in.
            - speaker: Omar
              text: Yes, let's make that one of our main points. It fits with that chapter we read on memory.
              spokenText: Yes, let's make that one of our main points. It fits with that chapter we red on memory.
            - speaker: Omar
              text: I found it heavy going, I must say.
            - speaker: Grace
              text: Did you? I thought it was clear enough, and it doesn't seem dated at all.
            - speaker: Grace
              text: I just wished that she'd included some real cases, instead of staying so theoretical.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: You now have thirty seconds to read the remaining questions in this part.
              pauseAfterSeconds: 30
            - speaker: Omar
              text: So, for the presentation, we've got time for one short extract from each person, and they should all show something different. What about Mrs Palmer?
            - speaker: Grace
              text: She talked a lot about her pay. But the best bit is where she describes how the women learned to read each other's lips, because the machines were so loud.
            - speaker: Omar
              text: Oh, yes, we must have that. Then there's Mr Lewis, who was in the cutting room.
            - speaker: Omar
              text: He told us about injuring his hand.
            - speaker: Grace
              text: He asked us not to use that, remember? Let's have the part about his seven years as an apprentice, and how he wasn't allowed to touch the best leather until the final year.
            - speaker: Omar
              text: Fine. And Mrs Shah?
            - speaker: Omar
              text: She'd only just arrived in the country when she started there.
            - speaker: Grace
              text: I love her story about the annual trip to the seaside, with twelve coaches, and everybody singing. And the dances in the canteen.
            - speaker: Omar
              text: Yes, it's good to have something cheerful. Now, Mr Grant was a manager, so I assumed we'd use him for the strike.
            - speaker: Grace
              text: He was very cautious about that, though. The only time he really showed any feeling was when he described locking the gates on the last day, and not knowing what to do with the key.
            - speaker: Omar
              text: You're right, that's much stronger. Which leaves Miss Turner.
            - speaker: Grace
              text: She's the one whose parents and grandparents had all worked there.
            - speaker: Omar
              text: And both her brothers. She says that nobody ever asked her what she wanted to be, because it was simply taken for granted.
            - speaker: Omar
              text: I think we should open with that.
            - speaker: Grace
              text: Good idea. I'll cut the extracts tonight, and keep each one to under a minute.
            - speaker: Omar
              text: And I'll write to all five of them, to check that they're happy with what we've chosen. We could even invite them to come and listen.
            - speaker: Grace
              text: That would make me twice as nervous. But yes, I think we should.
            - speaker: Grace
              text: After all, it's their story, and they'll soon tell us if we've got it wrong.
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: What was the hardest part of the project?
            options:
              - Finding former employees
              - Writing out the recordings
              - Persuading people to speak freely
            solutions:
              - answerKey: [1]
                explanation: Omar had expected the other two problems, but people were eager to talk.
                evidence: it was definitely turning it all into text
          - type: mcq
            taskType: multiple_choice
            prompt: What does Omar regret about his first interview?
            options:
              - He had prepared weak questions.
              - He did not check the sound quality.
              - He did not allow enough pauses.
            solutions:
              - answerKey: [2]
                explanation: He filled every silence. Grace says that the questions and sound were fine.
                evidence: every time there was a silence, I jumped in with another question
          - type: mcq
            taskType: multiple_choice
            prompt: According to Grace, what helped people most to remember?
            options:
              - Holding an object
              - Looking at pictures
              - Reading old news reports
            solutions:
              - answerKey: [0]
                explanation: The boots worked, whereas photographs and cuttings did little.
                evidence: as soon as people had something in their hands, all the details came flooding back
          - type: mcq
            taskType: multiple_choice
            prompt: How will they treat the inaccurate accounts of the strike?
            options:
              - As a reason to doubt the company records
              - As evidence of how people experienced it
              - As errors that are best left out
            solutions:
              - answerKey: [1]
                explanation: They accept the records, but think that the mistake shows how long the strike felt.
                evidence: It shows how long it felt, with no wages coming in.
          - type: mcq
            taskType: multiple_choice
            prompt: What is Grace's criticism of the chapter on memory?
            options: [It is hard to follow., It is out of date., It lacks examples.]
            solutions:
              - answerKey: [2]
                explanation: It was Omar who found it difficult. Grace wanted real cases.
                evidence: I just wished that she'd included some real cases
          - type: blank_choice
            taskType: matching_features
            prompt: What will be the subject of the extract from each person?
            options:
              - A family tradition
              - Social events
              - A dispute about wages
              - An accident at work
              - The closure of the factory
              - Coping with noise
              - Learning a trade
            blanks:
              - label: Mrs Palmer
              - label: Mr Lewis
              - label: Mrs Shah
              - label: Mr Grant
              - label: Miss Turner
            solutions:
              - answerKey: [5]
                explanation: She also spoke about pay, but they choose the part about lip-reading beside loud machines.
                evidence: the women learned to read each other's lips, because the machines were so loud
              - answerKey: [6]
                explanation: He asked them not to use his injury. An apprentice is someone learning a trade.
                evidence: Let's have the part about his seven years as an apprentice
              - answerKey: [1]
                explanation: The seaside trip and the dances were social events.
                evidence: I love her story about the annual trip to the seaside
              - answerKey: [4]
                explanation: He said little about the strike, but was moved when describing the last day.
                evidence: when he described locking the gates on the last day
              - answerKey: [0]
                explanation: Three generations of her family worked in the factory.
                evidence: She's the one whose parents and grandparents had all worked there.
      - title: Part 4
        instructions: You will hear an architecture lecture about building with earth.
        previewSeconds: 90
        audio:
          voices:
            Lecturer: female_1
          lines:
            - speaker: Lecturer
              text: So far this term we've covered steel, concrete and timber. Today I want to look at a material that's older than any of them, and that's the ground beneath our feet.
            - speaker: Lecturer
              text: There are many ways of building with earth, but I'm going to concentrate on the one known as rammed earth.
            - speaker: Lecturer
              text: It was used for long stretches of the Great Wall of China, and for much of the Alhambra, in southern Spain, so there's no doubt that it can last.
            - speaker: Lecturer
              text: There are also thousands of farmhouses built this way in south-eastern France, many of them still occupied, although visitors rarely realise what the walls are made of.
            - speaker: Lecturer
              text: In Europe, it went out of use during the nineteenth century. That wasn't because of any technical failure.
            - speaker: Lecturer
              text: It was mainly that the railways made it cheap to transport bricks, and earth came to be associated with poverty.
            - speaker: Lecturer
              text: Let's look at how it's done. You begin by removing the dark top layer of soil, which is no use, because it contains roots and other matter that would rot.
            - speaker: Lecturer
              text: What you want is the soil underneath. Ideally, that's mostly sand and gravel, with just enough clay to hold it together.
            - speaker: Lecturer
              text: Beginners tend to think that the more clay there is, the better, but clay shrinks as it dries, so too much of it will give you cracks.
            - speaker: Lecturer
              text: Next, you add a little water. There's a traditional test for this, in which you squeeze a handful into a ball and drop it on the ground.
              spokenText: Next, you add a little wawder. There's a traditional test for this, in which you squeeze a handful into a ball and drop it on the ground.
            - speaker: Lecturer
              text: If it breaks into just a few pieces, the mixture's right.
            - speaker: Lecturer
              text: The earth is then shovelled into a strong temporary frame, in layers about fifteen centimetres deep, and each layer is pounded until it's lost roughly a third of its depth.
            - speaker: Lecturer
              text: That used to be done by hand, with a wooden pole. Nowadays we generally use tools driven by compressed air.
            - speaker: Lecturer
              text: The frame can be taken off almost at once, and you're left with a wall that's marked with horizontal stripes.
            - speaker: Lecturer
              text: In the past, these were usually hidden under plaster, but for today's clients they're a large part of the attraction.
              pauseAfterSeconds: 5
            - speaker: Lecturer
              text: So why are architects interested again? The first reason is environmental.
            - speaker: Lecturer
              text: If you can use the soil that was dug out for the foundations, there's almost nothing to transport, and nothing has to be fired in a kiln.
            - speaker: Lecturer
              text: The second is comfort. Because the walls are so thick and heavy, they take in heat during the day and release it at night.
            - speaker: Lecturer
              text: They also absorb moisture from the air and give it back, which keeps the humidity indoors remarkably steady. That's one reason why the material has been chosen for storing wine.
            - speaker: Lecturer
              text: But there are drawbacks. People often assume that a thick wall must be a warm one, when in fact earth provides rather poor insulation, and in a cold climate you have to add a separate layer.
            - speaker: Lecturer
              text: The wall also needs protection from water. Builders say that it should have good boots and a good hat, by which they mean a stone base and a wide roof.
              spokenText: The wall also needs protection from wawder. Builders say that it should have good boots and a good hat, by which they mean a stone base and a wide roof.
            - speaker: Lecturer
              text: Then there's the price. You'd expect a house made of soil to be a bargain, but in wealthy countries it's usually dearer than a conventional one, because of the amount of labour involved.
            - speaker: Lecturer
              text: Finally, I should mention a controversy. To satisfy building regulations, many contractors now mix in some cement, usually between five and ten per cent.
            - speaker: Lecturer
              text: This certainly makes the wall stronger. But since the wall's so thick, the total quantity can be as much as you'd find in an ordinary concrete one.
            - speaker: Lecturer
              text: And at the end of the building's life, you can no longer simply return the material to the field it came from.
            - speaker: Lecturer
              text: In my view, we'd do better to design around the weaknesses of earth than to turn it into something else.
            - speaker: Lecturer
              text: In tomorrow's practical class you'll be making a small block of your own, so please wear old clothes.
        questions:
          - type: cloze
            taskType: sentence_completion
            prompt: Complete the sentences.
            wordLimit: 1
            body:
              style: text
              lines:
                - In nineteenth-century Europe, earth buildings became a sign of {{1}}.
            solutions:
              - acceptedText: poverty
                explanation: “A sign of” paraphrases “associated with”.
                evidence: earth came to be associated with poverty
          - type: cloze
            taskType: flow_chart_completion
            prompt: Complete the flow chart.
            wordLimit: 1
            body:
              style: flow_chart
              title: Making a rammed earth wall
              lines:
                - Remove the top layer of soil, which contains {{1}} and similar material.
                - Choose soil without too much clay, to avoid {{2}}.
                - Add water, and test the mixture by dropping a {{3}} of it.
                - Pound the earth in a frame, using tools powered by {{4}}.
                - Remove the frame to reveal a pattern of {{5}}.
            solutions:
              - acceptedText: roots
                explanation: The top layer is useless because roots and other matter would rot.
                evidence: it contains roots and other matter that would rot
              - acceptedText: cracks
                explanation: Clay shrinks as it dries, and the result is cracks.
                evidence: too much of it will give you cracks
              - acceptedText: ball|handful
                explanation: A handful is squeezed into a ball and then dropped.
                evidence: you squeeze a handful into a ball and drop it on the ground
              - acceptedText: air
                explanation: A wooden pole was used in the past. “Powered by” paraphrases “driven by”.
                evidence: Nowadays we generally use tools driven by compressed air.
              - acceptedText: stripes
                explanation: The layers leave stripes; plaster is what once hid them.
                evidence: a wall that's marked with horizontal stripes
          - type: cloze
            taskType: note_completion
            prompt: Complete the notes.
            wordLimit: 1
            body:
              style: notes
              title: Rammed earth today
              lines:
                - 'Advantages:'
                - needs little transport or fuel
                - keeps both temperature and {{1}} stable
                - 'Disadvantages:'
                - extra {{2}} is required in cold regions
                - expensive because it takes a lot of {{3}}
                - adding {{4}} cancels some of the environmental benefit
            solutions:
              - acceptedText: humidity
                explanation: The walls absorb moisture, and what stays steady as a result is the humidity.
                evidence: which keeps the humidity indoors remarkably steady
              - acceptedText: insulation
                explanation: Thick walls are not necessarily warm, so a separate layer is added.
                evidence: earth provides rather poor insulation
              - acceptedText: labour|labor
                explanation: “Dearer” means more expensive, and the cause is labour, not materials.
                evidence: because of the amount of labour involved
              - acceptedText: cement
                explanation: Cement is what is mixed in. Concrete is only the comparison.
                evidence: many contractors now mix in some cement
