kind: test
format: mock
exam: ielts
title: IELTS Academic mock 1
description: A complete test in all four skills, with passages on lighthouses, lichens and forged paintings.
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
        instructions: You will hear a woman phoning a removal company.
        audio:
          voices:
            Agent: male_1
            Customer: female_1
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
              text: Part 1. You will hear a woman calling a removal company.
            - speaker: Narrator
              text: You have thirty seconds to look at questions 1 to 6.
              pauseAfterSeconds: 30
            - speaker: Narrator
              text: Please listen carefully, and complete questions 1 to 6.
              pauseAfterSeconds: 2
            - speaker: Agent
              text: Good morning, Swift and Steady Removals. How can I help?
            - speaker: Customer
              text: Hello. I'm moving house next month, and I'd like to get an idea of what it would cost.
            - speaker: Agent
              text: Certainly. I'll just take a few details.
            - speaker: Agent
              text: Can I have your name, please?
            - speaker: Customer
              text: It's Joanna Morwick.
            - speaker: Agent
              text: How do you spell the surname?
            - speaker: Customer
              text: It's spelt M-O-R-W-I-C-K.
              spokenText: It's spelt, M-O-R-W-I-C-K.
            - speaker: Agent
              text: And what's the best number to reach you on?
            - speaker: Customer
              text: My mobile, the one I'm calling from. I work in a pharmacy, so I can't always answer, but you can leave a message.
            - speaker: Agent
              text: Thank you. And where are you moving from?
            - speaker: Customer
              text: A flat here in town, in Victoria Square. It's on the ground floor, so there aren't any stairs.
            - speaker: Agent
              text: That's good news. How many bedrooms has it got?
            - speaker: Customer
              text: Two, although the second one's really just a study. And there's a shed, with a bicycle and a few garden tools in it.
            - speaker: Agent
              text: Fine. And where are you going?
            - speaker: Customer
              text: To a village called Milton, about forty miles away. The house is on the corner of Church Lane, but the postal address is number two, Meadow Road.
            - speaker: Agent
              text: I know the village. Is there room to park a large van outside?
            - speaker: Customer
              text: Yes, there's a wide drive. But you'll need to warn the driver about the bridge on the way in.
            - speaker: Customer
              text: It's very low, and lorries are always getting stuck under it.
            - speaker: Agent
              text: I'll make a note of that. We can come in from the other direction.
            - speaker: Agent
              text: And what date did you have in mind?
            - speaker: Customer
              text: I get the keys on the twelfth of May, but I want to do some painting while the place is empty. So I'd like to move on the sixteenth.
            - speaker: Agent
              text: You wouldn't prefer the nineteenth? Most people ask for a Saturday.
            - speaker: Customer
              text: I did think about it, but my brother's offered to help, and he'll be abroad by then.
            - speaker: Agent
              text: Then we'll keep to the Wednesday. Now, apart from the usual beds and sofas, is there anything especially heavy or delicate?
            - speaker: Agent
              text: A piano, for instance?
            - speaker: Customer
              text: I did have one, but I've just sold it. The only thing I'm nervous about is a mirror that belonged to my grandmother.
            - speaker: Customer
              text: It's nearly two metres tall.
            - speaker: Agent
              text: We'll bring a special case for that. And is there anything that needs to be taken apart?
            - speaker: Customer
              text: I can manage the bed myself. But I'd like your people to do the wardrobe, because it won't go through the door as it is.
            - speaker: Agent
              text: And the dining table?
            - speaker: Customer
              text: The legs just fold underneath, so you can leave that in one piece.
            - speaker: Agent
              text: No problem at all.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: The conversation will continue shortly. You have thirty seconds to look at questions 7 to 10.
              pauseAfterSeconds: 30
            - speaker: Narrator
              text: Here is the rest of the conversation, for questions 7 to 10.
              pauseAfterSeconds: 2
            - speaker: Agent
              text: Right. We offer three levels of service, so let me take you through them.
            - speaker: Agent
              text: The cheapest is called Economy. For a flat of your size, that would be three hundred and eighty pounds.
            - speaker: Customer
              text: And what do I get for that?
            - speaker: Agent
              text: A van and two people. You do all the packing yourself, but we lend you the boxes free of charge.
            - speaker: Agent
              text: You'd just have to buy your own tape.
            - speaker: Customer
              text: And how many boxes would I need?
            - speaker: Agent
              text: About forty, for a flat like yours. We drop them off a fortnight ahead, and collect them when you've finished with them.
            - speaker: Customer
              text: I see. I'm working right up to the day before, so I'm not sure I'll have time to pack everything.
            - speaker: Agent
              text: Then you might prefer our Standard service. It's normally five hundred and sixty, but as you're moving in the middle of the week, I can do it for five hundred and twenty.
            - speaker: Customer
              text: Does that include the packing?
            - speaker: Agent
              text: Part of it. You'd still do your own clothes and books, but we come the afternoon before and pack up the kitchen.
            - speaker: Agent
              text: That's the room that takes people longest, with all the plates and glasses.
            - speaker: Customer
              text: What about the shed?
            - speaker: Agent
              text: That would be up to you, I'm afraid. And we aren't allowed to carry paint, so you'd have to take that yourself.
            - speaker: Customer
              text: Well, even one room would be a real help. And what's the third service?
            - speaker: Agent
              text: That's Complete, at seven hundred and fifty. We pack everything, and we unpack it at the other end.
            - speaker: Agent
              text: We used to include a month's storage as well, but hardly anyone wanted it. So now we do the cleaning at your old home instead, after the furniture's gone.
            - speaker: Customer
              text: It's tempting, but it's more than I want to spend. Are my things covered if anything gets broken?
            - speaker: Agent
              text: Yes, insurance is included with all three. It covers furniture, pictures, computers and so on.
            - speaker: Agent
              text: The one exception is plants. We're happy to carry them, but it's at your own risk.
            - speaker: Customer
              text: I'll take those in the car, then. I think Standard sounds right for me.
            - speaker: Customer
              text: What time would the van arrive?
            - speaker: Agent
              text: At about eight. With luck, we'd have everything in the new house by three.
            - speaker: Agent
              text: Lovely. I'll put all that in an email, and you can let me know by the end of the week.
            - speaker: Customer
              text: Do I have to pay anything in advance?
            - speaker: Agent
              text: Just ten per cent when you confirm the booking. The rest is due on the day, once you've checked that everything has arrived safely.
            - speaker: Customer
              text: That seems fair. Thank you, you've been very helpful.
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
              title: 'Swift and Steady Removals: enquiry'
              rows:
                - [Name, 'Joanna {{1}}']
                - [New address, '{{2}} Road, Milton']
                - [Tell the driver about, 'a low {{3}}']
                - [Date of move, '{{4}} May']
                - [Needs special care, 'a large {{5}}']
                - [Staff to take apart, 'the {{6}}']
            solutions:
              - acceptedText: Morwick
                explanation: The surname is spelled out letter by letter.
                evidence: M-O-R-W-I-C-K
              - acceptedText: Meadow|2 Meadow|two Meadow
                explanation: The house is on the corner of Church Lane, but its address is in Meadow Road.
                evidence: the postal address is number two, Meadow Road
              - acceptedText: bridge
                explanation: The drive is wide; it is the bridge that is low.
                evidence: you'll need to warn the driver about the bridge on the way in
              - acceptedText: 16|16th|sixteenth
                explanation: She gets the keys on the twelfth and turns down the nineteenth. She moves on the sixteenth.
                evidence: So I'd like to move on the sixteenth.
              - acceptedText: mirror
                explanation: The piano has been sold. She is nervous about the mirror.
                evidence: The only thing I'm nervous about is a mirror
              - acceptedText: wardrobe
                explanation: She will take the bed apart herself, and the table stays in one piece. That leaves the wardrobe.
                evidence: I'd like your people to do the wardrobe
          - type: cloze
            taskType: table_completion
            prompt: Complete the table.
            wordLimit: 1
            allowsNumber: true
            body:
              style: table
              title: Levels of service
              rows:
                - [Service, Her price, Notes]
                - [Economy, £380, free use of boxes]
                - [Standard, '£{{1}}', 'staff pack things in the {{2}}']
                - [Complete, £750, 'includes packing, unpacking and {{3}}']
                - - All three
                  - no extra cost
                  - insurance for everything except {{4}}
            solutions:
              - acceptedText: '520'
                explanation: £560 is the normal price; she pays less because she is moving midweek.
                evidence: I can do it for five hundred and twenty
              - acceptedText: kitchen
                explanation: She packs her clothes, her books and the shed, and the staff pack the kitchen.
                evidence: we come the afternoon before and pack up the kitchen
              - acceptedText: cleaning
                explanation: “Used to” shows that storage is no longer included. Cleaning has replaced it.
                evidence: So now we do the cleaning at your old home instead
              - acceptedText: plants
                explanation: Furniture, pictures and computers are covered. “The one exception” matches “except”.
                evidence: The one exception is plants.
      - title: Part 2
        instructions: You will hear a guide welcoming visitors to an open-air museum at a former slate quarry.
        audio:
          voices:
            Guide: female_1
            Narrator: male_2
          lines:
            - speaker: Narrator
              text: Part 2. You will hear a guide welcoming visitors to an open-air museum at a former slate quarry.
            - speaker: Narrator
              text: You have forty seconds to look at questions 11 to 15.
              pauseAfterSeconds: 40
            - speaker: Narrator
              text: Please listen carefully, and complete questions 11 to 15.
              pauseAfterSeconds: 2
            - speaker: Guide
              text: Good morning, everyone, and welcome to Greystone Quarry Museum. My name's Megan, and before you go off to explore, I'll give you a little background.
            - speaker: Guide
              text: Slate was dug out of this hillside for a hundred and fifty years, and at one time it was used on roofs all over the country.
            - speaker: Guide
              text: At its busiest, the quarry employed nearly nine hundred men, and the village that you drove through this morning was built to house them.
            - speaker: Guide
              text: Boys started here at fourteen, and it took them about five years to learn the trade.
              pauseAfterSeconds: 1
            - speaker: Guide
              text: Visitors often assume that the quarry shut because the rock ran out, but there's enough up there for another century.
            - speaker: Guide
              text: And although there was a bad flood in its final year, the men were back at work within a month.
            - speaker: Guide
              text: What really finished it was that builders switched to factory-made tiles, which cost half as much.
            - speaker: Guide
              text: After that, the site stood empty for twenty years. The council wanted to use it as a rubbish dump, and a hotel company looked at it and went away again.
            - speaker: Guide
              text: Meanwhile, the roofs were falling in, and some of the machinery was sold for scrap.
            - speaker: Guide
              text: It only became a museum because a group of men who'd once worked here raised the money to buy it. Some of their grandchildren are on our staff today.
            - speaker: Guide
              text: The council did help later on, by repairing the road, and we're very grateful for that.
              pauseAfterSeconds: 1
            - speaker: Guide
              text: We try to offer something new each season. Our underground tour, which opened two years ago, is still very popular, and so is the film about village life.
            - speaker: Guide
              text: But this year, for the first time, you can pick up a hammer and try splitting a piece of slate yourself. If it doesn't break, you can take it home.
            - speaker: Guide
              text: We're also hoping to open a gallery of old photographs, but that won't be ready until next spring.
              pauseAfterSeconds: 1
            - speaker: Guide
              text: If you're going on the underground tour, we'll provide a helmet and a lamp, and there's no need to book.
            - speaker: Guide
              text: But I do notice that several of you are in short sleeves. It's only nine degrees down there, even on a day like this, so please fetch a jacket from your car.
            - speaker: Guide
              text: The tour takes about fifty minutes, and there are over a hundred steps, so it isn't suitable for very young children.
              pauseAfterSeconds: 1
            - speaker: Guide
              text: Now, a word about your tickets. Do hold on to them, because they'll get you in again as often as you like for the next twelve months.
            - speaker: Guide
              text: They also cover a ride on our little steam train, which leaves every half hour.
            - speaker: Guide
              text: It follows the line that once carried the slate down to the harbour, and you get a wonderful view of the valley.
            - speaker: Guide
              text: I'm afraid the car park belongs to the council, so you do have to pay for that separately. The guidebook is three pounds, and we no longer give a discount in the café.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: The talk will continue shortly. You have thirty seconds to look at questions 16 to 20.
              pauseAfterSeconds: 30
            - speaker: Narrator
              text: Here is the rest of the talk, for questions 16 to 20.
              pauseAfterSeconds: 2
            - speaker: Guide
              text: Right, if you'd like to look at your maps, I'll point out a few things. We're at the visitor centre, at the bottom of the map.
            - speaker: Guide
              text: You'll see that the main path runs north from here to the water wheel, and that about halfway along, another path crosses it.
              spokenText: You'll see that the main path runs north from here to the wawder wheel, and that about halfway along, another path crosses it.
            - speaker: Guide
              text: The first place I'd recommend is the blacksmith's workshop, where the tools were made and repaired.
            - speaker: Guide
              text: Walk up to where the paths cross, and turn left. The workshop's the first building you come to, on your right-hand side.
            - speaker: Guide
              text: The building opposite it is just a store, and that isn't open to the public.
              pauseAfterSeconds: 1
            - speaker: Guide
              text: If you carry on along that same path, right to the end, you'll reach the workers' cottages.
            - speaker: Guide
              text: Each one's furnished in the style of a different period, and you're welcome to go inside.
            - speaker: Guide
              text: It's hard to believe that a family of eight once shared two of those tiny rooms.
              pauseAfterSeconds: 1
            - speaker: Guide
              text: The quarry also had its own hospital, which tells you something about how dangerous the job was.
            - speaker: Guide
              text: To get there, turn right at the crossing. The path goes towards the lake and then bends to the north, and the hospital's at the very end of it.
            - speaker: Guide
              text: You'll pass the manager's office on the way. It's much the grander of the two, so people often go in there by mistake.
              pauseAfterSeconds: 1
            - speaker: Guide
              text: A lot of you will want to see the slate splitting. That used to be in the shed just outside this visitor centre, but we needed more room.
            - speaker: Guide
              text: So now you go straight up the main path, as far as the water wheel. As you face the wheel, there's a building on either side, and you want the one on the left.
              spokenText: So now you go straight up the main path, as far as the wawder wheel. As you face the wheel, there's a building on either side, and you want the one on the left.
            - speaker: Guide
              text: There's a demonstration every hour, and it's worth arriving early to get a seat.
              pauseAfterSeconds: 1
            - speaker: Guide
              text: For the train, the platform's up in the north-west corner, and you can't miss that. Just follow the smoke.
            - speaker: Guide
              text: And finally, if you've brought your own lunch, we have a covered picnic area.
            - speaker: Guide
              text: Take the path towards the lake again, and just at the point where it bends, you'll see the shelter on your right, at the water's edge.
            - speaker: Guide
              text: Please don't feed the ducks, however hungry they claim to be. Enjoy your visit.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: Part 2 has finished. You have thirty seconds to check your answers.
              pauseAfterSeconds: 30
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: Why did the quarry close?
            options:
              - It could not compete with a cheaper product.
              - The supply of good rock was used up.
              - The site was damaged by a flood.
            solutions:
              - answerKey: [0]
                explanation: Plenty of rock remains and work resumed after the flood. Cheaper tiles ended the business.
                evidence: builders switched to factory-made tiles, which cost half as much
          - type: mcq
            taskType: multiple_choice
            prompt: Who turned the site into a museum?
            options: [The local council, A hotel company, Former quarry workers]
            solutions:
              - answerKey: [2]
                explanation: The council and a hotel company had other ideas; men who had worked there bought it.
                evidence: a group of men who'd once worked here raised the money to buy it
          - type: mcq
            taskType: multiple_choice
            prompt: What is new at the museum this year?
            options:
              - An underground tour
              - A practical activity
              - A film about the village
            solutions:
              - answerKey: [1]
                explanation: Visitors can now split slate themselves. The tour and the film are “still” popular, so they are not new.
                evidence: this year, for the first time, you can pick up a hammer and try splitting a piece of slate yourself
          - type: multi
            taskType: multiple_answers
            prompt: What is included in the price of a ticket?
            options:
              - A discount on refreshments
              - Use of the car park
              - A copy of the guidebook
              - Further visits within a year
              - A trip on the railway
            selectionCount: 2
            solutions:
              - answerKey: [3]
                explanation: Tickets remain valid for twelve months.
                evidence: they'll get you in again as often as you like for the next twelve months
              - answerKey: [4]
                explanation: The train is covered. Parking and the guidebook cost extra, and the café discount has ended.
                evidence: They also cover a ride on our little steam train
          - type: blank_choice
            taskType: map_labelling
            prompt: Label the map of the museum.
            figure:
              type: drawing
              title: Greystone Quarry Museum
              description: North is at the top. The main path runs north from the visitor centre to a water wheel, with A to the west of the wheel and B to the east. A second path crosses it halfway. Its western arm passes E on the north side and G on the south side, and ends at D. Its eastern arm passes F on the north side, then bends north and ends at C. H is outside the bend, beside the lake. I is next to the visitor centre. The platform is in the north-west corner.
              height: 90
              shapes:
                - {type: rectangle, coordinates: [1, 1, 98, 88]}
                - {type: rectangle, coordinates: [44, 21, 4, 56], fill: neutral}
                - {type: rectangle, coordinates: [15, 46, 60, 4], fill: neutral}
                - {type: rectangle, coordinates: [71, 27, 4, 23], fill: neutral}
                - {type: circle, coordinates: [46, 13, 8], label: Wheel, fill: blue}
                - {type: rectangle, coordinates: [28, 77, 36, 9], label: Visitor centre, fill: orange}
                - {type: rectangle, coordinates: [3, 4, 21, 8], label: Platform, fill: orange}
                - {type: polygon, coordinates: [86, 40, 97, 36, 97, 76, 78, 76, 76, 63, 86, 61], fill: blue}
                - {type: text, coordinates: [88, 68], label: Lake}
                - {type: rectangle, coordinates: [26.5, 13, 10, 9]}
                - {type: marker, coordinates: [31.5, 17.5], label: A}
                - {type: rectangle, coordinates: [55.5, 13, 10, 9]}
                - {type: marker, coordinates: [60.5, 17.5], label: B}
                - {type: rectangle, coordinates: [68, 18, 10, 9]}
                - {type: marker, coordinates: [73, 22.5], label: C}
                - {type: rectangle, coordinates: [4, 43, 11, 10]}
                - {type: marker, coordinates: [9.5, 48], label: D}
                - {type: rectangle, coordinates: [28, 35, 10, 9]}
                - {type: marker, coordinates: [33, 39.5], label: E}
                - {type: rectangle, coordinates: [53, 35, 10, 9]}
                - {type: marker, coordinates: [58, 39.5], label: F}
                - {type: rectangle, coordinates: [28, 52, 10, 9]}
                - {type: marker, coordinates: [33, 56.5], label: G}
                - {type: rectangle, coordinates: [74, 51.5, 11, 9]}
                - {type: marker, coordinates: [79.5, 56], label: H}
                - {type: rectangle, coordinates: [50, 66, 10, 9]}
                - {type: marker, coordinates: [55, 70.5], label: I}
                - {type: arrow, coordinates: [92, 19, 92, 10]}
                - {type: text, coordinates: [92, 6], label: N}
            options: [A, B, C, D, E, F, G, H, I]
            blanks:
              - label: Blacksmith's workshop
              - label: Workers' cottages
              - label: Hospital
              - label: Slate splitting
              - label: Picnic area
            solutions:
              - answerKey: [4]
                explanation: After turning left you are walking west, so your right is the north side of the path.
                evidence: The workshop's the first building you come to, on your right-hand side.
              - answerKey: [3]
                explanation: They are at the far end of the same western path.
                evidence: If you carry on along that same path, right to the end, you'll reach the workers' cottages.
              - answerKey: [2]
                explanation: Follow the eastern path round its bend to where it stops.
                evidence: The path goes towards the lake and then bends to the north, and the hospital's at the very end of it.
              - answerKey: [0]
                explanation: It has moved from the shed by the visitor centre to the left of the wheel.
                evidence: As you face the wheel, there's a building on either side, and you want the one on the left.
              - answerKey: [7]
                explanation: The shelter is at the bend in the path, next to the lake.
                evidence: just at the point where it bends, you'll see the shelter on your right, at the water's edge
      - title: Part 3
        instructions: You will hear two design students, Amy and Ravi, discussing a project on food packaging.
        audio:
          voices:
            Amy: female_1
            Ravi: male_1
            Narrator: male_2
          lines:
            - speaker: Narrator
              text: Part 3. You will hear two design students, Amy and Ravi, discussing a project on food packaging.
            - speaker: Narrator
              text: You have forty seconds to look at questions 21 to 25.
              pauseAfterSeconds: 40
            - speaker: Narrator
              text: Please listen carefully, and complete questions 21 to 25.
              pauseAfterSeconds: 2
            - speaker: Amy
              text: So, Ravi, we've got to hand in the plan for our packaging project on Monday. Did you read that article about older people and food containers?
              spokenText: So, Ravi, we've got to hand in the plan for our packaging project on Monday. Did you reed that article about older people and food containers?
            - speaker: Ravi
              text: I did. I knew that our grip gets weaker as we age, and I'd heard about people cutting themselves when they use a knife to get into things.
            - speaker: Ravi
              text: But I had no idea that some of them just stop buying certain foods, because they can't open them.
            - speaker: Amy
              text: That shocked me too. It means that bad design is actually affecting their diet.
            - speaker: Ravi
              text: There was one woman in it who saved up all her jars until her son came to visit.
            - speaker: Amy
              text: And she didn't like to ask the neighbours, because it made her feel old. I think we should quote her in our introduction.
            - speaker: Ravi
              text: So why don't the manufacturers do something? I can't believe it's the cost.
            - speaker: Ravi
              text: A better lid would add almost nothing.
            - speaker: Amy
              text: And they certainly know about it, because they get enough complaints. I think it's that a pack has to survive the journey to the shop without leaking.
            - speaker: Amy
              text: That's what they test for, and anything that's easier to open seems like a risk.
            - speaker: Ravi
              text: Yes, that makes sense. What did you think of the session where we wore those special gloves, the ones that make your fingers stiff?
            - speaker: Amy
              text: Well, it was fun, and I don't think it went on too long. But I'm not sure it gave us a true picture.
            - speaker: Amy
              text: We were helpless, whereas someone who's had stiff hands for years has worked out all sorts of tricks.
            - speaker: Ravi
              text: Like running a lid under the hot tap, you mean?
            - speaker: Amy
              text: Exactly. Everyone in the class worked hard at it, but none of us thought of anything like that.
            - speaker: Ravi
              text: Which is why we need to watch real people. Now, we still have to choose one type of pack.
            - speaker: Ravi
              text: I was keen on jam jars at first.
            - speaker: Amy
              text: But there are lots of gadgets for jars already. And another group's doing milk cartons.
            - speaker: Ravi
              text: What about medicine bottles? My grandfather's always complaining about those.
            - speaker: Amy
              text: They're meant to be difficult, though, to keep children out. And anyway, it has to be food.
            - speaker: Ravi
              text: Then let's go for those plastic trays that sliced cheese comes in, where you peel back the film. Nobody seems to have solved that.
            - speaker: Amy
              text: Agreed. And did you see the tutor's comments on our last project?
            - speaker: Amy
              text: We ought to bear them in mind.
            - speaker: Ravi
              text: Yes. She liked the drawings, and for once she didn't complain about the references.
            - speaker: Ravi
              text: But she said we'd only shown the final design, and she wanted to see the ideas we'd rejected along the way.
            - speaker: Amy
              text: And I threw all those sketches away, because I thought they looked untidy.
            - speaker: Amy
              text: Right, so this time we keep everything.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: The discussion will continue shortly. You have thirty seconds to look at questions 26 to 30.
              pauseAfterSeconds: 30
            - speaker: Narrator
              text: Here is the rest of the discussion, for questions 26 to 30.
              pauseAfterSeconds: 2
            - speaker: Ravi
              text: Shall we work out the stages, then? First we need some volunteers.
            - speaker: Ravi
              text: I thought we could put a notice up in the supermarket, or at the doctor's.
            - speaker: Amy
              text: That could take weeks. My grandmother sings in a choir, and there are about forty of them, all over seventy.
            - speaker: Amy
              text: I'm sure they'd help if I asked.
            - speaker: Ravi
              text: We wouldn't need all of them, would we?
            - speaker: Amy
              text: No, ten or twelve should be plenty. But they'll each have to sign a consent form, so we'd better get that approved this week.
            - speaker: Ravi
              text: Perfect. Then we watch them opening the packs that are on sale now.
            - speaker: Ravi
              text: Should we bring them into the studio?
            - speaker: Amy
              text: They'd behave more naturally in their own kitchens. And we won't be able to write fast enough, so we should record them with a camera.
            - speaker: Amy
              text: Just their hands, so that nobody feels embarrassed.
            - speaker: Ravi
              text: And we mustn't help them, however much we want to.
            - speaker: Amy
              text: No. Though if anyone reaches for a sharp knife, I'm going to stop them.
            - speaker: Ravi
              text: Good. After that I'd like to get some hard numbers.
            - speaker: Ravi
              text: We could time how long each pack takes, I suppose.
            - speaker: Amy
              text: We'll get that from the recordings anyway. What we don't know is how hard you have to pull.
            - speaker: Amy
              text: There's a machine in the engineering lab that measures that.
            - speaker: Ravi
              text: I'll ask the technician. Then we come up with, say, three new designs.
            - speaker: Ravi
              text: Do we do them on the computer?
            - speaker: Amy
              text: People can't open a picture. We'll have to make real ones that they can hold, even if they're a bit rough.
            - speaker: Ravi
              text: I've got a few ideas already. One is simply a much bigger tab, with a hole that you can put your finger through.
            - speaker: Amy
              text: And it should be a different colour. Half the problem is finding which corner you're supposed to pull.
            - speaker: Ravi
              text: OK. And we take those back to the same volunteers, and ask them to give each one a score.
            - speaker: Amy
              text: The trouble is, they'll be too polite. They'll give everything ten out of ten.
            - speaker: Amy
              text: It's better to make them put the three in order, from best to worst.
            - speaker: Ravi
              text: Good thinking. And then we improve the winner, and write it all up.
            - speaker: Ravi
              text: If there's time, we could even send it to a manufacturer.
            - speaker: Amy
              text: Let's get it finished first. I'll type up the plan tonight, and you can check it tomorrow.
            - speaker: Ravi
              text: Fine. And I'll go shopping on my way home, and buy every kind of sliced cheese I can find.
            - speaker: Ravi
              text: I hope you like sandwiches, because we'll be eating them for weeks.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: Part 3 has finished. You have thirty seconds to check your answers.
              pauseAfterSeconds: 30
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: What did Ravi learn from the article about older people?
            options:
              - Packaging can limit what they eat.
              - They often get hurt opening packs.
              - Their hands gradually lose strength.
            solutions:
              - answerKey: [0]
                explanation: He already knew about weak grip and injuries. “I had no idea” introduces the new fact.
                evidence: I had no idea that some of them just stop buying certain foods
          - type: mcq
            taskType: multiple_choice
            prompt: The students agree that manufacturers keep difficult packs because they
            options:
              - are unaware that customers have problems.
              - are unwilling to pay for better materials.
              - give priority to protecting the product.
            solutions:
              - answerKey: [2]
                explanation: Cost and ignorance are both dismissed. Manufacturers fear leaks in transport.
                evidence: a pack has to survive the journey to the shop without leaking
          - type: mcq
            taskType: multiple_choice
            prompt: What is Amy's criticism of the session with the gloves?
            options:
              - It lasted longer than necessary.
              - It may have been misleading.
              - It was not taken seriously.
            solutions:
              - answerKey: [1]
                explanation: She doubts that it gave “a true picture”, since real users have learned ways to cope.
                evidence: But I'm not sure it gave us a true picture.
          - type: mcq
            taskType: multiple_choice
            prompt: Which type of packaging will they redesign?
            options:
              - Glass jars with metal lids
              - Trays with a film cover
              - Cartons for drinks
            solutions:
              - answerKey: [1]
                explanation: Jars already have gadgets and another group has chosen cartons.
                evidence: let's go for those plastic trays that sliced cheese comes in
          - type: mcq
            taskType: multiple_choice
            prompt: What did the tutor say about their previous project?
            options:
              - It did not show how their ideas developed.
              - It did not list all the sources they had used.
              - It did not contain enough clear drawings.
            solutions:
              - answerKey: [0]
                explanation: She was content with the drawings and references but wanted to see the rejected ideas.
                evidence: she wanted to see the ideas we'd rejected along the way
          - type: blank_choice
            taskType: flow_chart_completion
            prompt: Complete the flow chart with words from the list.
            options:
              - scores
              - choir
              - force
              - notes
              - videos
              - rankings
              - supermarket
              - models
              - time
            blanks:
              - {}
              - {}
              - {}
              - {}
              - {}
            body:
              style: flow_chart
              title: Project plan
              lines:
                - Find volunteers through a {{1}}.
                - Visit them at home and make {{2}} as they open packs.
                - Use the laboratory to find the {{3}} needed to open each pack.
                - Produce {{4}} of three new designs.
                - Collect the volunteers' {{5}} and improve the best design.
            solutions:
              - answerKey: [1]
                explanation: A notice in the supermarket would be too slow, so Amy will ask her grandmother's choir.
                evidence: My grandmother sings in a choir
              - answerKey: [4]
                explanation: They cannot write notes fast enough, so they will film.
                evidence: we won't be able to write fast enough, so we should record them with a camera
              - answerKey: [2]
                explanation: “How hard you have to pull” is the force. The time will already be known from the recordings.
                evidence: What we don't know is how hard you have to pull.
              - answerKey: [7]
                explanation: Rough, real versions that people can hold are models.
                evidence: We'll have to make real ones that they can hold
              - answerKey: [5]
                explanation: Amy rejects scores because people are too polite. Putting designs in order is ranking them.
                evidence: It's better to make them put the three in order, from best to worst.
      - title: Part 4
        instructions: You will hear a lecture about the history of standard time.
        audio:
          voices:
            Lecturer: male_1
            Narrator: male_2
          lines:
            - speaker: Narrator
              text: Part 4. You will hear a lecture about the history of standard time.
            - speaker: Narrator
              text: You have one minute to look at questions 31 to 40.
              pauseAfterSeconds: 60
            - speaker: Narrator
              text: Please listen carefully, and complete questions 31 to 40.
              pauseAfterSeconds: 2
            - speaker: Lecturer
              text: Good afternoon. In this course we've been examining things that seem natural but were in fact invented, and today I want to add the time of day to that list.
            - speaker: Lecturer
              text: Until about two hundred years ago, every town kept its own time.
            - speaker: Lecturer
              text: Noon was simply the moment when the sun was highest, and public clocks, which weren't very reliable, were regularly corrected with the help of a sundial.
            - speaker: Lecturer
              text: Few people owned a watch, and most had little need of one. They started work when it grew light, and the church bell told them anything else that they needed to know.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: Since the earth turns from west to east, this meant that clocks in Bristol, for instance, were about ten minutes behind those in London.
            - speaker: Lecturer
              text: And nobody minded. When the journey took the best part of a day, ten minutes was neither here nor there.
            - speaker: Lecturer
              text: A traveller simply reset his watch when he arrived, much as we do after a long flight.
            - speaker: Lecturer
              text: The first people to be inconvenienced were the guards on the coaches that carried the mail, who had a strict schedule to keep.
            - speaker: Lecturer
              text: They were given watches that could be adjusted to gain or lose a little, depending on the direction of travel.
            - speaker: Lecturer
              text: But it was the railways that turned a curiosity into a real problem.
            - speaker: Lecturer
              text: Passengers missed their trains, which was annoying. Far more seriously, where two trains shared a single track, a disagreement between two watches could lead to a collision.
            - speaker: Lecturer
              text: Remember that a driver had no way of contacting anyone once he'd left the station. His safety depended largely on everybody keeping to the timetable.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: So in the eighteen forties, British railway companies began to use London time at all their stations.
            - speaker: Lecturer
              text: At first, the correct time had to be physically carried down the line. But from the eighteen fifties, a signal could be sent from the observatory at Greenwich by telegraph, and it arrived almost instantly.
            - speaker: Lecturer
              text: Post offices and jewellers began to display the result in their windows, and people would stop in the street to set their watches.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: Not everybody welcomed this. Many towns regarded it as interference from the capital, and their objection had less to do with convenience than with pride.
            - speaker: Lecturer
              text: Why, they asked, should a company in London tell an ancient city when it was noon?
            - speaker: Lecturer
              text: Some reached a compromise, and you can still see a clock in Bristol that has two minute hands, one for each system.
            - speaker: Lecturer
              text: There were legal difficulties, too. In one well-known case, a man lost in court because he'd failed to appear at ten o'clock, although by the local clock he wasn't late.
            - speaker: Lecturer
              text: Even so, it was eighteen eighty before Parliament gave the whole of Great Britain a single legal time.
            - speaker: Lecturer
              text: Incidentally, accurate time became something that you could sell.
            - speaker: Lecturer
              text: One London family took a very fine watch to Greenwich every week, had it checked, and then carried it round to their customers, who paid a subscription to look at it.
            - speaker: Lecturer
              text: That business survived until about nineteen forty.
              pauseAfterSeconds: 5
            - speaker: Lecturer
              text: Now, a single time was all very well for a small country, but it wouldn't do for North America, where the railways were using around fifty different standards.
            - speaker: Lecturer
              text: A large station might have several clocks on the wall, one for each company, and a passenger who was changing trains had to do some careful arithmetic.
            - speaker: Lecturer
              text: The solution there was to divide the continent into broad zones, exactly one hour apart.
            - speaker: Lecturer
              text: This was introduced in eighteen eighty-three, and what's remarkable is that it was done by the companies themselves. The national government didn't make it law for another thirty-five years.
            - speaker: Lecturer
              text: In eighteen eighty-four, an international conference met in Washington to choose a line from which the whole world would measure longitude.
            - speaker: Lecturer
              text: France argued that the line ought to be neutral. But Greenwich was chosen, for the practical reason that most of the world's ships already used charts that were based on it.
            - speaker: Lecturer
              text: The French didn't vote for the proposal, and they carried on with Paris time until nineteen eleven.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: If you look at a map of time zones today, however, you'll see that the boundaries are far from straight, and that's because they're determined by politics as much as by geography.
            - speaker: Lecturer
              text: China is wide enough for five zones, but it uses just one, in order to encourage a sense of unity.
            - speaker: Lecturer
              text: As a result, there are cities in the far west where the winter sun doesn't rise until about ten in the morning.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: And in twenty eleven, Samoa moved from one side of the date line to the other, leaving out a whole day in December.
            - speaker: Lecturer
              text: Its purpose was to make trade easier, since it had been sharing only part of its working week with Australia and New Zealand.
            - speaker: Lecturer
              text: When it was Friday in Samoa, it was already Saturday in Sydney, and the offices there were shut.
              pauseAfterSeconds: 1
            - speaker: Lecturer
              text: So what has all this done to us? Some historians argue that the deepest change was in our values.
            - speaker: Lecturer
              text: Once everyone's clock agreed, there was no longer any excuse for being late, and punctuality came to be seen as a sign of good character.
            - speaker: Lecturer
              text: Next week, we'll see how that idea was taught in schools and enforced in factories.
              pauseAfterSeconds: 2
            - speaker: Narrator
              text: Part 4 has finished, and there are no more recordings. Use the remaining time to check all your answers.
        questions:
          - type: cloze
            taskType: note_completion
            prompt: Complete the notes.
            wordLimit: 1
            body:
              style: notes
              title: The invention of standard time
              lines:
                - 'Local time:'
                - town clocks were checked against a {{1}}
                - differences first affected coaches transporting the {{2}}
                - 'British railways:'
                - the greatest danger of different times was a {{3}}
                - from the 1850s, the time was distributed by {{4}}
                - towns resisted mainly because of their {{5}}
                - one family charged a {{6}} for bringing people the exact time
                - 'International developments:'
                - North American zones were created by railway companies
                - Greenwich was selected because it was the basis of most sailors' {{7}}
            solutions:
              - acceptedText: sundial
                explanation: “Checked against” paraphrases “corrected with the help of”.
                evidence: were regularly corrected with the help of a sundial
              - acceptedText: mail
                explanation: '“Transporting” paraphrases “carried”. Take care with the spelling: not “male”.'
                evidence: the guards on the coaches that carried the mail
              - acceptedText: collision
                explanation: Missed trains were only annoying; “far more seriously” introduces the danger.
                evidence: a disagreement between two watches could lead to a collision
              - acceptedText: telegraph
                explanation: At first the time was carried by hand; later it was sent by telegraph.
                evidence: a signal could be sent from the observatory at Greenwich by telegraph
              - acceptedText: pride
                explanation: “Less to do with convenience than with pride” makes pride the main reason.
                evidence: their objection had less to do with convenience than with pride
              - acceptedText: subscription
                explanation: The customers paid a subscription, so that is what the family charged.
                evidence: who paid a subscription to look at it
              - acceptedText: charts
                explanation: “Sailors” stands for “the world's ships”.
                evidence: most of the world's ships already used charts that were based on it
          - type: cloze
            taskType: sentence_completion
            prompt: Complete the sentences.
            wordLimit: 1
            body:
              style: text
              lines:
                - China has a single time zone in order to promote {{1}}.
                - Samoa changed its date because it wanted to help {{2}}.
                - Shared time led people to regard {{3}} as a virtue.
            solutions:
              - acceptedText: unity
                explanation: “Promote” paraphrases “encourage a sense of”.
                evidence: in order to encourage a sense of unity
              - acceptedText: trade
                explanation: “Help” paraphrases “make easier”.
                evidence: Its purpose was to make trade easier
              - acceptedText: punctuality
                explanation: A virtue is “a sign of good character”.
                evidence: punctuality came to be seen as a sign of good character
  - section: reading
    title: Reading
    durationSeconds: 3600
    instructions: There are three passages and 40 questions. Spend about 20 minutes on each passage. You can answer in any order.
    parts:
      - title: Passage 1
        instructions: Read the passage and answer the questions. Take typed answers from the passage. For each statement, choose True if the passage agrees with it, False if the passage contradicts it, or Not Given if the passage does not say.
        passage:
          title: Four towers on one rock
          paragraphs:
            - About twenty kilometres off the English port of Plymouth lies the Eddystone, a reef that is almost entirely submerged at high tide. For centuries it was so feared that captains steering to avoid it were sometimes wrecked on the coast of France instead. Lighthouses had been built on headlands and harbour walls since ancient times, but to put one on a wave-swept rock in the open sea was generally considered impossible.
            - The first person to try was not an engineer but a merchant and showman, Henry Winstanley, who had lost ships of his own on the reef. Work began in 1696 and could proceed only in summer, when the sea was calm enough for men to row out. His tower, an ornate structure built largely of timber, was lit in November 1698. After one winter, during which spray regularly buried the lantern, he made it considerably wider and taller. Winstanley was so confident of the result that he expressed a wish to be inside it during the greatest storm there ever was. In November 1703 he went out to supervise repairs, and that night southern England was struck by the most violent gale in its recorded history. By morning, the tower and its occupants had gone.
            - The second designer, John Rudyerd, was a silk dealer, but he had the good sense to engage shipwrights as his assistants. Rejecting all decoration, he produced a smooth cone that offered the waves as little resistance as possible. It was weighted with stone and covered with planks, which were sealed like the hull of a boat. Although the wood was continually attacked by worms, the tower stood for almost fifty years. Its end came in 1755, when a fire broke out in the lantern and burned steadily downwards, driving the three keepers out onto the rocks.
            - The owners then approached John Smeaton, a maker of scientific instruments who had turned to engineering. They expected another wooden building, since it was widely believed that a tower needed to bend a little in order to survive. Smeaton persuaded them that it should instead be so heavy that the sea could not move it, and that it must therefore be made entirely of stone. For its outline he took as his model the trunk of an oak, which is broad at the ground, curves inwards and then tapers gently towards the top.
            - His methods were as original as his design. The sloping surface of the reef was first cut into level steps, so that the foundations could not slide. Each block was carved to interlock with its neighbours, like a piece of a jigsaw, and every layer was assembled on shore to check the fit before being shipped out. Granite, which is extremely resistant to the sea, was chosen for the outer face, while a softer stone that was easier to work was used within. To prevent one layer from shifting across another, plugs of marble were set between them. The lowest part of the tower was completely solid. Above it were four rooms, one on top of another, and at the summit stood the lantern, where the light was supplied by twenty-four candles.
            - 'One difficulty remained: ordinary mortar would be washed away before it had time to harden. Builders had always maintained that the best lime came from the hardest and purest rock. In a meticulous series of experiments, Smeaton showed that this was untrue, and that lime which set under water came from limestone containing a proportion of clay. The finding attracted little public notice at the time, but it laid the basis for the modern cement industry, and it has arguably affected more lives than the lighthouse itself.'
            - Completed in 1759, Smeaton's tower became the prototype for offshore lighthouses around the world. It remained in service for more than 120 years, and when it was finally replaced, the fault did not lie in the masonry. The sea had been undermining the rock beneath, causing the whole building to shake in heavy weather. A fourth and much larger tower, designed by James Douglass, was opened on an adjacent part of the reef in 1882 and is still in use, though it has had no keepers since 1982. The people of Plymouth, unwilling to see its predecessor demolished, paid for the upper portion to be dismantled and put up again on a hill overlooking their harbour. The stump was left where it was, and the waves have yet to remove it.
          glosses:
            - submerged-adjective
            - ornate-adjective
            - shipwright-noun
            - taper-verb
            - mortar-noun
            - meticulous-adjective
            - prototype-noun
            - masonry-noun
            - adjacent-adjective
            - dismantle-verb
        questions:
          - type: cloze
            taskType: table_completion
            prompt: Complete the table.
            wordLimit: 1
            body:
              style: table
              title: The first two towers
              rows:
                - [Builder, Design, Problems]
                - - Winstanley
                  - highly decorated
                  - enlarged because {{1}} often covered the light
                - - Rudyerd
                  - a plain {{2}}
                  - its timber suffered constant damage from {{3}}
            solutions:
              - acceptedText: spray
                explanation: “Often covered the light” paraphrases “regularly buried the lantern”.
                evidence: spray regularly buried the lantern
              - acceptedText: cone
                explanation: “Plain” reflects “rejecting all decoration”.
                evidence: Rejecting all decoration, he produced a smooth cone
              - acceptedText: worms
                explanation: Fire destroyed the tower once, but the constant damage came from worms.
                evidence: the wood was continually attacked by worms
          - type: cloze
            taskType: diagram_labelling
            prompt: Label the diagram.
            wordLimit: 1
            figure:
              type: drawing
              title: Smeaton's tower in cross-section
              description: A tower with a wide curved base stands on a rock in the sea. Marker 1 points into the lantern at the top. Marker 2 points to the outside wall. Marker 3 points to small blocks between the solid layers near the bottom. Marker 4 points to the notched surface of the rock beneath the tower.
              height: 96
              shapes:
                - {type: rectangle, coordinates: [2, 84, 96, 10], fill: blue}
                - {type: polygon, coordinates: [16, 94, 24, 86, 30, 84, 42, 84, 42, 80, 54, 80, 54, 76, 68, 76, 76, 78, 86, 94], fill: neutral}
                - {type: polygon, coordinates: [30, 84, 36, 70, 40, 56, 42, 40, 43, 18, 57, 18, 58, 40, 60, 56, 64, 69, 68, 76, 54, 76, 54, 80, 42, 80, 42, 84], fill: orange}
                - {type: rectangle, coordinates: [45, 8, 10, 10]}
                - {type: polygon, coordinates: [44, 8, 50, 3, 56, 8], fill: neutral}
                - {type: circle, coordinates: [50, 13, 2], fill: orange}
                - {type: line, coordinates: [40, 18, 60, 18]}
                - {type: rectangle, coordinates: [46, 21, 8, 6], fill: neutral}
                - {type: rectangle, coordinates: [46, 29, 8, 6], fill: neutral}
                - {type: rectangle, coordinates: [46, 37, 8, 6], fill: neutral}
                - {type: rectangle, coordinates: [46, 45, 8, 6], fill: neutral}
                - {type: line, coordinates: [39, 60, 61.2, 60]}
                - {type: line, coordinates: [37.2, 66, 63, 66]}
                - {type: line, coordinates: [35.2, 72, 65.7, 72]}
                - {type: rectangle, coordinates: [48.5, 58.5, 3, 3], fill: neutral}
                - {type: rectangle, coordinates: [48.5, 64.5, 3, 3], fill: neutral}
                - {type: rectangle, coordinates: [48.5, 70.5, 3, 3], fill: neutral}
                - {type: marker, coordinates: [78, 13], label: '1'}
                - {type: arrow, coordinates: [74, 13, 53, 13]}
                - {type: marker, coordinates: [20, 46], label: '2'}
                - {type: arrow, coordinates: [24, 46, 41, 46]}
                - {type: marker, coordinates: [82, 60], label: '3'}
                - {type: arrow, coordinates: [78, 60.5, 52.5, 65]}
                - {type: marker, coordinates: [14, 72], label: '4'}
                - {type: arrow, coordinates: [17.5, 74, 36, 83.5]}
                - {type: text, coordinates: [79, 32], label: Rooms}
                - {type: arrow, coordinates: [71, 32, 55, 32]}
                - {type: text, coordinates: [56, 89], label: Reef}
                - {type: text, coordinates: [91, 89], label: Sea}
            body:
              style: text
              lines:
                - Light produced by {{1}}
                - Outside surface made of {{2}}
                - Pieces of {{3}} holding the layers in place
                - Rock shaped into {{4}}
            solutions:
              - acceptedText: candles
                explanation: The lantern is the room at the top; the light itself came from candles.
                evidence: the light was supplied by twenty-four candles
              - acceptedText: granite
                explanation: “Outside surface” paraphrases “outer face”. The softer stone was used inside.
                evidence: Granite, which is extremely resistant to the sea, was chosen for the outer face
              - acceptedText: marble
                explanation: Plugs of marble stopped one layer from moving across another.
                evidence: plugs of marble were set between them
              - acceptedText: steps
                explanation: The sloping reef was cut into steps to stop the foundations from sliding.
                evidence: The sloping surface of the reef was first cut into level steps
          - type: mcq
            taskType: true_false_not_given
            prompt: Winstanley had a personal reason for wanting a light on the Eddystone.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [0]
                explanation: His own ships had been wrecked there.
                evidence: who had lost ships of his own on the reef
          - type: mcq
            taskType: true_false_not_given
            prompt: Rudyerd's tower cost less to build than Winstanley's.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [2]
                explanation: The second tower was plainer, but the passage gives the cost of neither.
                evidence: It was weighted with stone and covered with planks
          - type: mcq
            taskType: true_false_not_given
            prompt: The owners asked Smeaton from the start for a tower made of stone.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: They expected wood, and Smeaton had to persuade them.
                evidence: They expected another wooden building
          - type: mcq
            taskType: true_false_not_given
            prompt: Smeaton's experiments confirmed what builders believed about lime.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: Builders favoured pure rock, and he showed that they were wrong.
                evidence: Smeaton showed that this was untrue
          - type: mcq
            taskType: true_false_not_given
            prompt: Smeaton's tower was replaced because the reef under it was wearing away.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [0]
                explanation: “Undermining the rock” means wearing it away from below. The stonework was sound.
                evidence: The sea had been undermining the rock beneath
          - type: mcq
            taskType: true_false_not_given
            prompt: Douglass supported the plan to move the old tower to Plymouth.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [2]
                explanation: The townspeople paid for the move. We are not told what Douglass thought.
                evidence: paid for the upper portion to be dismantled and put up again
      - title: Passage 2
        instructions: Read the passage and answer the questions. Take typed answers from the passage.
        passage:
          title: The organism that is not one
          paragraphs:
            - They form grey crusts on gravestones, orange stains on roofs and pale tufts on the branches of trees, and most people walk past without a glance. Yet lichens are among the most successful forms of life on land. They grow in the driest deserts and within a few hundred kilometres of the South Pole, and by one widely quoted estimate they dominate some seven per cent of the planet's land surface. When water is unavailable they simply shut down, remaining dormant for months and reviving within minutes of a shower. In 2005, in an experiment led by the Spanish biologist Leopoldo Sancho, specimens were exposed to open space on the outside of a satellite for about two weeks. Back on Earth, they carried on much as before.
            - 'Until the 1860s, botanists took it for granted that a lichen was a single plant, something like a moss. Then the Swiss botanist Simon Schwendener announced that under the microscope he could see two quite different things: a fungus, which made up the bulk of the body, and green cells of algae, which lived inside it and manufactured sugar from sunlight. The leading specialists of the day greeted the idea with derision. Their whole system of classification assumed that each living thing belonged to one species, and they had no wish to be told that the objects of their life''s work were mixtures. One of them dismissed it as a romance. Decades passed before the last of the opposition died away.'
            - Accepting that there were two partners did not settle the question of how they got on. Schwendener himself pictured the fungus as a master and the algae as its captives. The German botanist Albert Frank thought that a neutral word was needed, one that meant merely living together and implied nothing about who gained, and in 1877 he supplied the term from which our 'symbiosis' derives. Textbooks have since tended to present the arrangement as a fair exchange of food for shelter. But the algae surrender a large share of the sugar they make, and they generally grow more slowly inside a lichen than they do alone. Against this, they are able to inhabit places where they would otherwise perish. Whether that amounts to cooperation or exploitation is still debated.
            - There was also an embarrassing practical problem. If a lichen consists of a fungus and an alga, it should be possible to make one by putting the two together, yet attempts in the laboratory seldom yield more than a shapeless lump. A possible reason emerged in 2016. Toby Spribille had been puzzled by two North American lichens, one yellow and toxic, the other brown and traditionally eaten, which appeared to consist of exactly the same pair of species. On widening his genetic search, he found a second fungus, a yeast, embedded in the outer layer and far more plentiful in the yellow form. Related yeasts soon turned up in lichens from six continents. Their role is uncertain, but with bacteria now known to be present too, a lichen is starting to look less like a couple than a community.
            - Whatever they are, lichens have proved to be valuable instruments. Having no roots and no waterproof covering, they absorb whatever the air brings them, and many are killed by quite low levels of pollution. As early as 1866 the Finnish botanist William Nylander noticed how few grew in the built-up parts of Paris, and proposed that they could serve as a gauge of how healthy the air was. Their sluggish growth is useful as well. Certain species spread across rock at a fairly predictable rate, often less than a millimetre a year, so geologists can estimate when a glacier retreated by measuring the diameter of the largest patches on the boulders it left behind. To establish the local rate of growth, they often begin in a cemetery, where every stone conveniently carries a date.
            - The qualities that make lichens so resilient in the face of cold and drought offer little protection against rapid change. Although the smoke that once drove them from European cities has largely cleared, nitrogen from fertilisers and traffic now favours a few tolerant species at the expense of the rest. Others live only on very old trees and cannot colonise the young plantations that replace them. In the far north, where lichens are the staple winter food of reindeer, warmer summers are allowing shrubs to shade them out, and a mat destroyed by fire may need half a century to recover. An organism that can survive a journey into space may yet be defeated by alterations to its own neighbourhood.
          isLettered: true
          glosses:
            - lichen-noun
            - tuft-noun
            - dormant-adjective
            - derision-noun
            - perish-verb
            - exploitation-noun
            - embedded-adjective
            - gauge-noun
            - sluggish-adjective
            - resilient-adjective
        questions:
          - type: blank_choice
            taskType: matching_headings
            prompt: Choose the correct heading for each paragraph.
            options:
              - Success in creating lichens artificially
              - Modern threats to a great survivor
              - The commercial value of lichens as food
              - A proposal meets with hostility
              - Natural tools for measurement
              - How lichens reproduce
              - Widely ignored but remarkably tough
              - An unresolved question of who benefits
              - More members than anyone suspected
            blanks:
              - label: Paragraph A
              - label: Paragraph B
              - label: Paragraph C
              - label: Paragraph D
              - label: Paragraph E
              - label: Paragraph F
            solutions:
              - answerKey: [6]
                explanation: People walk past lichens, yet they survive deserts, polar cold and space.
                evidence: Yet lichens are among the most successful forms of life on land.
              - answerKey: [3]
                explanation: The paragraph presents Schwendener's idea and the scorn it received.
                evidence: The leading specialists of the day greeted the idea with derision.
              - answerKey: [7]
                explanation: It weighs what the algae lose against what they gain and reaches no verdict.
                evidence: Whether that amounts to cooperation or exploitation is still debated.
              - answerKey: [8]
                explanation: Laboratory attempts mostly fail; the main point is the discovery of further partners.
                evidence: a lichen is starting to look less like a couple than a community
              - answerKey: [4]
                explanation: Lichens are used to judge both air quality and the age of rock surfaces.
                evidence: lichens have proved to be valuable instruments
              - answerKey: [1]
                explanation: Nitrogen, forestry, warming and fire are all present-day dangers.
                evidence: offer little protection against rapid change
          - type: blank_choice
            taskType: matching_features
            prompt: Match each achievement with a scientist.
            options:
              - Leopoldo Sancho
              - Simon Schwendener
              - Albert Frank
              - Toby Spribille
              - William Nylander
            blanks:
              - label: linked a scarcity of lichens to conditions in a city
              - label: described one partner as being in control of the other
              - label: investigated why two apparently identical partnerships differed
              - label: introduced a name that was meant to avoid any judgement
            solutions:
              - answerKey: [4]
                explanation: He saw that few lichens grew in Paris and connected this with the air.
                evidence: noticed how few grew in the built-up parts of Paris
              - answerKey: [1]
                explanation: A master and captives is a relationship of control.
                evidence: Schwendener himself pictured the fungus as a master and the algae as its captives.
              - answerKey: [3]
                explanation: His two lichens seemed to contain the same species but differed in colour and toxicity.
                evidence: which appeared to consist of exactly the same pair of species
              - answerKey: [2]
                explanation: A “neutral word” is one that makes no judgement.
                evidence: Albert Frank thought that a neutral word was needed
          - type: cloze
            taskType: short_answer
            prompt: Answer the questions.
            wordLimit: 1
            body:
              style: text
              lines:
                - Which dimension of a lichen do geologists record? Its {{1}}
                - Where do geologists often go to find out how fast lichens grow in an area? To a {{2}}
                - Which pollutant now helps some lichens to replace others? {{3}}
            solutions:
              - acceptedText: diameter
                explanation: They measure the diameter of the largest patches.
                evidence: by measuring the diameter of the largest patches
              - acceptedText: cemetery
                explanation: Dated gravestones show how long their lichens have had to grow.
                evidence: they often begin in a cemetery
              - acceptedText: nitrogen
                explanation: Smoke was the problem in the past; today it is nitrogen.
                evidence: nitrogen from fertilisers and traffic now favours a few tolerant species
      - title: Passage 3
        instructions: Read the passage and answer the questions. For each statement, choose Yes if it agrees with the writer's views, No if it contradicts them, or Not Given if the writer does not say.
        passage:
          title: What is wrong with a perfect fake?
          paragraphs:
            - 'In 1937 one of the most eminent authorities on Dutch art was shown a previously unknown painting and declared it to be the masterpiece of Johannes Vermeer. It was bought for a museum in Rotterdam, where crowds came to admire it. Eight years later a minor artist named Han van Meegeren confessed that he had painted it himself. Not a speck of paint had altered, yet the picture lost its place of honour, and critics began to remark on its lifeless faces. The episode is usually told as a joke at the expense of experts. I think it raises a more interesting question: if a picture gave us pleasure yesterday, why should a fact about its origin spoil that pleasure today?'
            - One answer is that it should not, and that our change of heart is mere snobbery. On this view, whatever is valuable in a painting is there on the surface, available to anyone with eyes, and the person who needs to read the label before deciding what to feel is responding to fame and money. The argument has an appealing air of honesty, and it is certainly true that the prices paid for celebrated names bear little relation to the merits of individual works. Experiments in which people rate the same image more highly when told that it comes from a gallery seem to complete the case for the prosecution.
            - But the argument assumes that looking is a simple matter, unaffected by what we know, and this is surely mistaken. Today even a beginner can see that van Meegeren's figures, with their heavy eyelids and hollow cheeks, resemble the film stars of the 1930s. His contemporaries were not less observant than we are. They failed to notice the style of their own period for the same reason that we fail to hear our own accent. Moreover, each fake that was accepted altered their idea of what a Vermeer looked like, so that the next, though cruder, was more readily believed. Once the pictures had been sorted into two groups, people could learn to perceive differences that had been in front of them all along. Knowledge did not corrupt their vision; it educated it.
            - Suppose, however, that a forgery were so good that no amount of study would ever expose it. I maintain that it would still be worth less, because a work of art is not only an object but the outcome of a performance. We admire a runner's time on the assumption that she covered the whole course, and if we discover that she took a bus for part of it, we do not go on admiring the figure on the clock. Vermeer had to discover how to convey the fall of daylight on a wall when nobody had shown him that it could be done in that way. His imitator begins with the solution. He may display great dexterity, but he has not accomplished the same thing, even if he leaves identical marks.
            - It does not follow that there is anything disreputable about copying. For centuries it was the normal way to learn, and in the Chinese tradition a fine copy of an old master could be treasured in its own right. Much of what we know of Greek sculpture comes from Roman versions of originals that have been lost. More recently, fragile painted caves in France and Spain have been reproduced for visitors whose breath would damage the real ones, and those who sneer at such replicas seem to me to be missing the point. Nobody is deceived, and something is shared that would otherwise be locked away. What distinguishes the forger is not that he imitates but that he lies.
            - That lie is often regarded with indulgence. Forgers write best-selling memoirs and are portrayed in films as lovable rogues whose only victims are the rich and the pompous. Yet the most serious loss is not the purchaser's. Paintings are evidence, frequently the best we have, of how people in another age saw the world, and a spurious one contaminates that evidence for everybody. Only about three dozen genuine Vermeers survive, so adding half a dozen false ones substantially misrepresents the man. Some forgers have gone further and inserted invented documents into museum archives, with the result that authentic records now fall under suspicion too. We go to old pictures partly in order to meet a mind unlike our own. The forger, who succeeds by knowing exactly what we hope to find, gives us a mirror and tells us that it is a window.
          isLettered: true
          glosses:
            - eminent-adjective
            - snobbery-noun
            - forgery-noun
            - dexterity-noun
            - disreputable-adjective
            - sneer-verb
            - indulgence-noun-tolerance
            - rogue-noun
            - pompous-adjective
            - spurious-adjective
        questions:
          - type: blank_choice
            taskType: matching_information
            prompt: Which paragraph contains the following information? You may choose any paragraph more than once.
            options: [A, B, C, D, E, F]
            blanks:
              - label: a comparison between art and sport
              - label: a reference to research into how information affects people's opinions of pictures
              - label: an example of imitation being used to protect an original
            solutions:
              - answerKey: [3]
                explanation: The runner who takes a bus illustrates why the way a result is achieved matters.
                evidence: We admire a runner's time on the assumption that she covered the whole course
              - answerKey: [1]
                explanation: The experiments show ratings changing with what people are told.
                evidence: Experiments in which people rate the same image more highly when told that it comes from a gallery
              - answerKey: [4]
                explanation: Replica caves keep visitors' breath away from the real paintings.
                evidence: have been reproduced for visitors whose breath would damage the real ones
          - type: mcq
            taskType: yes_no_not_given
            prompt: The price of a work by a famous artist is a good guide to its quality.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [1]
                explanation: 'The writer rejects the snobbery argument overall but accepts this part of it: prices bear little relation to merit.'
                evidence: the prices paid for celebrated names bear little relation to the merits of individual works
          - type: mcq
            taskType: yes_no_not_given
            prompt: Van Meegeren deliberately modelled his figures on film actors.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [2]
                explanation: The figures resemble film stars, but the writer does not say whether this was intended.
                evidence: resemble the film stars of the 1930s
          - type: mcq
            taskType: yes_no_not_given
            prompt: A forgery that could never be detected would still be inferior to an original.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [0]
                explanation: “I maintain” introduces the writer's own view that it would be worth less.
                evidence: I maintain that it would still be worth less
          - type: mcq
            taskType: yes_no_not_given
            prompt: The buyer of a forgery is the one who suffers the greatest harm.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [1]
                explanation: The writer thinks that the damage to everybody's knowledge of the past is worse.
                evidence: Yet the most serious loss is not the purchaser's.
          - type: blank_choice
            taskType: summary_completion
            prompt: Complete the summary with words from the list.
            options:
              - careless
              - foreign
              - skilful
              - expectations
              - familiar
              - prices
            blanks:
              - {}
              - {}
            body:
              style: text
              title: Why the experts were deceived
              lines:
                - Viewers in the 1930s overlooked the modern features of the fakes because these were too {{1}} to attract attention. In addition, every successful fake changed their {{2}} of Vermeer's work, so that later ones were accepted despite being less well made.
            solutions:
              - answerKey: [4]
                explanation: Like our own accent, the style of our own time is too familiar to notice. The writer denies that viewers were careless.
                evidence: for the same reason that we fail to hear our own accent
              - answerKey: [3]
                explanation: Their “idea of what a Vermeer looked like” is what they expected to see.
                evidence: each fake that was accepted altered their idea of what a Vermeer looked like
          - type: blank_choice
            taskType: matching_sentence_endings
            prompt: Complete each sentence with the correct ending.
            options:
              - preserve information that would otherwise have disappeared.
              - are easily recognised by beginners.
              - were intended to embarrass experts.
              - reduce trust in material that is genuine.
              - raise the value of the originals.
            blanks:
              - label: Roman copies of statues
              - label: False papers placed in archives
            solutions:
              - answerKey: [0]
                explanation: They tell us about Greek originals that no longer exist.
                evidence: Much of what we know of Greek sculpture comes from Roman versions of originals that have been lost.
              - answerKey: [3]
                explanation: “Fall under suspicion” means that real records are no longer trusted.
                evidence: authentic records now fall under suspicion too
          - type: mcq
            taskType: multiple_choice
            prompt: Why does the writer begin with the story of van Meegeren?
            options:
              - To show that experts do not deserve our trust
              - To argue that a minor artist was underrated
              - To introduce a puzzle about how we value art
              - To explain how museums choose what to buy
            solutions:
              - answerKey: [2]
                explanation: Others tell the story to mock experts; the writer uses it to ask why origin affects pleasure.
                evidence: I think it raises a more interesting question
          - type: mcq
            taskType: multiple_choice
            prompt: What point is made about the Chinese tradition?
            options:
              - Students there were discouraged from being original.
              - Its copies were often mistaken for older works.
              - It valued technique less than European art did.
              - Imitation can be respected when it is done openly.
            solutions:
              - answerKey: [3]
                explanation: The example supports the claim that copying is not shameful in itself; only lying about it is.
                evidence: a fine copy of an old master could be treasured in its own right
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer mean by saying that the forger “gives us a mirror”?
            options:
              - Fakes reproduce every detail of an existing picture.
              - Fakes reflect our own tastes instead of the past.
              - Fakes force us to admit that we are also dishonest.
              - Fakes help us to see old paintings more clearly.
            solutions:
              - answerKey: [1]
                explanation: We hope for a window on another mind, but the forger shows us what we already want to see.
                evidence: The forger, who succeeds by knowing exactly what we hope to find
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
            prompt: The chart shows the average number of hours per week that people in four age groups in one country spent on three leisure activities in 2025. Write a report that describes the main features and compares them where this is useful.
            figure:
              type: bar
              title: Weekly leisure time by age, 2025
              description: A bar chart of weekly hours spent on television, social media and exercise by four age groups.
              unit: hours
              categories: [16–24, 25–44, 45–64, 65+]
              series:
                - name: Television
                  values: [7, 10, 16, 25]
                - name: Social media
                  values: [21, 13, 7, 3]
                - name: Exercise
                  values: [6, 3, 4, 5]
            minWordCount: 150
            sampleAnswer: |-
              The bar chart compares how much time people of different ages in one country devoted to television, social media and exercise in a typical week in 2025.

              Overall, television viewing increased with age, whereas the use of social media showed the opposite pattern. Exercise varied far less and took up the least time in every group except the oldest.

              Social media was the dominant activity among those under 45. People aged 16 to 24 spent 21 hours a week on it, three times as long as they spent watching television. The gap was much narrower for 25- to 44-year-olds, at 13 and 10 hours respectively. In the two older groups the order was reversed: those aged 45 to 64 watched 16 hours of television and used social media for seven, while for people of 65 and over the figures were 25 hours and a mere three.

              As for exercise, the youngest group was the most active, averaging six hours a week. This figure halved among 25- to 44-year-olds, but it was slightly higher in each of the following groups, reaching five hours among the oldest people.
      - title: Task 2
        instructions: Spend about 40 minutes on this task.
        questions:
          - type: essay
            taskType: essay
            prompt: Some people believe that university students should concentrate on a single subject. Others think that all students should also have to take courses outside their main field. Discuss both views and give your own opinion. Support your answer with reasons and with examples from what you know or have experienced.
            minWordCount: 250
            sampleAnswer: |-
              In some countries undergraduates study one discipline from their first day, while in others they must sample several. Although early specialisation has real advantages, I believe that every student should spend a modest part of a degree outside his or her own field.

              Those who favour a single subject point out that expertise takes time. Three or four years is barely enough to master the foundations of engineering or medicine, and every hour given to an unrelated course is taken from the laboratory or the hospital ward. There is also the matter of choice. University students are adults, many of whom are paying high fees, and it can seem unreasonable to make them sit through classes in which they have no interest. Reluctant learners, after all, rarely gain much.

              Supporters of a broader education respond that real problems do not respect the boundaries between departments. A software developer who has never thought about ethics may build a product that harms its users, just as a journalist with no grasp of statistics may mislead thousands of readers. Furthermore, few eighteen-year-olds know what they will be doing at forty. Since many graduates end up in occupations unconnected with their degree, the ability to approach an unfamiliar subject may prove more durable than any particular body of knowledge.

              In my view, the second argument is the stronger, and the objections to it can largely be met through sensible design. If outside courses made up around a sixth of the timetable, depth would hardly suffer, and if students could select them freely, most would find something they enjoyed. A friend of mine who studied nursing, for example, chose a course in Spanish and now uses it with patients every week.

              In conclusion, a degree should have a clear centre, but universities are right to insist that students occasionally look beyond it.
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
            prompt: Let's talk about where you grew up. What kind of place is it?
            prepSec: 0
            respSec: 30
            sampleAnswer: It's a medium-sized port on the south coast, with about two hundred thousand people. It used to depend on fishing, but these days it's better known for its university. I wouldn't call it beautiful, exactly, but it's lively, and you're never more than ten minutes from the sea.
          - type: speaking
            taskType: familiar_topic
            prompt: Has it changed much since you were a child?
            prepSec: 0
            respSec: 30
            sampleAnswer: Enormously. The old warehouses along the harbour have been turned into flats and restaurants, and there's a new ring road. It's certainly cleaner and more prosperous, although part of me misses the way it was, because a lot of the little family shops have gone.
          - type: speaking
            taskType: familiar_topic
            prompt: Would you like to live there in the future?
            prepSec: 0
            respSec: 30
            sampleAnswer: Possibly, but not just yet. There aren't many openings in my field, so for the next ten years or so I need to be in a bigger city. If I had children, though, I'd be very tempted, as it's such a safe place to grow up.
          - type: speaking
            taskType: familiar_topic
            prompt: Now let's talk about photographs. How often do you take them?
            prepSec: 0
            respSec: 30
            sampleAnswer: Almost every day, but they're not exactly works of art. Half of them are just reminders, like a bus timetable or where I've parked. I only make a real effort when I'm travelling or when the whole family gets together.
          - type: speaking
            taskType: familiar_topic
            prompt: Do you prefer photographs of people or of places?
            prepSec: 0
            respSec: 30
            sampleAnswer: People, definitely. When I look back at my holiday pictures, I skip straight past the mountains and sunsets, because you can find better ones online. It's the ones of friends caught off guard, laughing at something, that really bring the moment back.
          - type: speaking
            taskType: familiar_topic
            prompt: Let's move on to the weather. What kind of weather do you like best?
            prepSec: 0
            respSec: 30
            sampleAnswer: I love those cold, bright days you get in late autumn, when the sky's completely clear. They make me feel full of energy. I'm not very good in the heat, so in the middle of summer I tend to hide indoors until the evening.
          - type: speaking
            taskType: familiar_topic
            prompt: Does the weather ever make you change your plans?
            prepSec: 0
            respSec: 30
            sampleAnswer: Now and then, yes. We get really heavy downpours in the rainy season, and the traffic comes to a standstill, so there's no point in trying to cross town. Just last week I had to call off a dinner for that very reason.
          - type: speaking
            taskType: familiar_topic
            prompt: Do you usually check the weather forecast?
            prepSec: 0
            respSec: 30
            sampleAnswer: Yes, it's the first thing I look at in the morning, mainly because I walk to work and need to know whether to take an umbrella. I don't trust it more than a day or two ahead, though. It's let me down too often.
      - title: Part 2
        instructions: You have one minute to prepare. Then talk about the topic on the card for up to two minutes.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe a piece of advice that helped you to make a decision.
            body:
              style: notes
              lines:
                - 'You should say:'
                - what you had to decide
                - who gave you the advice
                - what the advice was
                - and explain how it helped you.
            prepSec: 60
            respSec: 120
            sampleAnswer: I'm going to talk about some advice I got a couple of years ago, when I was torn between two job offers. One was with a large, well-known bank, and the other was with a tiny design company that nobody had heard of. The bank paid considerably more, and I'd been going round in circles for about a week, making endless lists of pros and cons. The advice came from my aunt, who runs a pharmacy and is probably the most down-to-earth person I know. I'd gone over for lunch, and I was fully expecting her to tell me to take the money. Instead she said, stop thinking about how each job will sound when you tell people about it, and imagine an ordinary Tuesday. What time do you get up, who do you sit next to, and what are you actually doing at three in the afternoon? It sounds so simple, but I realised I couldn't answer. So I rang both companies and asked if I could spend a morning with the team. At the bank everyone was perfectly polite, but they sat in silence with their headphones on. At the small firm people were arguing over sketches and asking what I thought, and the time flew by. So I took the smaller job, and I've never regretted it. What made the advice so helpful, I think, was that she didn't tell me what to do. She just gave me a better question to ask.
          - type: speaking
            taskType: familiar_topic
            prompt: Do you often ask other people for advice?
            prepSec: 0
            respSec: 20
            sampleAnswer: Only for the big things, really. I find that if I ask too many people, I just end up more confused, so I stick to one or two whose judgement I trust.
      - title: Part 3
        instructions: Discuss some wider questions. Explain and support your opinions.
        questions:
          - type: speaking
            taskType: discussion
            prompt: Let's discuss advice more generally. Who do young people in your country turn to for advice?
            prepSec: 0
            respSec: 60
            sampleAnswer: It depends on the problem. For anything involving money or education, parents still have a huge influence, partly because they're often the ones paying. But when it comes to relationships or stress, most young people would sooner talk to a close friend, since they're less afraid of being judged. And increasingly, of course, they go online, where they can ask embarrassing questions anonymously. That can be a real lifeline, although the drawback is that the most confident voices on the internet aren't necessarily the best informed.
          - type: speaking
            taskType: discussion
            prompt: Is the advice of older people still useful in a world that changes so quickly?
            prepSec: 0
            respSec: 60
            sampleAnswer: I'd draw a distinction between practical advice and advice about people. The practical kind can go out of date very fast. My grandfather, for example, still thinks you get a job by walking into an office and asking for the manager. But human nature hasn't changed much, so on questions like how to get over a failure or how to keep a marriage going, someone of eighty has seen how things turn out in the long run. That sense of perspective is something you simply can't have at twenty-five.
          - type: speaking
            taskType: discussion
            prompt: Some people say that having more choices makes us less happy. What do you think?
            prepSec: 0
            respSec: 60
            sampleAnswer: I think there's something in it. When there are hundreds of options, whether it's careers or just pairs of shoes, you feel that the perfect one must be out there, so you keep wondering about the ones you turned down. And if things go badly, you've only yourself to blame. That said, I wouldn't want to romanticise the past. My grandmother had virtually no say in how her life went, and I doubt that made her happier. So the answer is probably to learn when something's good enough, rather than to have less freedom.
          - type: speaking
            taskType: discussion
            prompt: Should governments follow experts or public opinion when they make important decisions?
            prepSec: 0
            respSec: 60
            sampleAnswer: Ideally both, because they answer different questions. Experts can tell you what's likely to happen if you build a dam or raise a tax, and it would be reckless to ignore that just because it's unpopular. But they can't tell you whether the benefits are worth the sacrifices, since that's a matter of values, and there the public has every right to be heard. So I'd say specialists should set out the options honestly, and elected politicians should choose between them and take responsibility, instead of hiding behind their advisers.
