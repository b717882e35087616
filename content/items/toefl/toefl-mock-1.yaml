kind: test
format: mock
exam: toefl
title: TOEFL iBT mock 1
description: A full-length test in the format used since January 2026, with all four sections and their timers.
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
                - Many people believe that a camel's hump is full of water. In fa{{1}}, it cont{{2}} fat, wh{{3}} the ani{{4}} can tu{{5}} into ene{{6}} when fo{{7}} is ha{{8}} to fi{{9}}. Keeping t{{10}} fat in one place has a second advantage. A thick layer spread under the skin would act like a winter coat, whereas a single hump leaves the rest of the body free to release heat into the cool desert night.
            solutions:
              - {acceptedText: ct, explanation: “In fact” corrects the belief in the first sentence.}
              - {acceptedText: ains, explanation: “Contains” takes -s because its subject is “it”.}
              - {acceptedText: ich, explanation: “Which” follows a comma and refers to the fat.}
              - {acceptedText: mal, explanation: “The animal” is the camel.}
              - {acceptedText: rn, explanation: “Turn into” means “change into”.}
              - {acceptedText: rgy, explanation: Fat is the body's store of “energy”.}
              - {acceptedText: od, explanation: The camel uses its fat when there is no “food”.}
              - {acceptedText: rd, explanation: “Hard to find” means scarce.}
              - {acceptedText: nd, explanation: “Find” completes the phrase “hard to find”.}
              - {acceptedText: he, explanation: “The” points back to the fat already mentioned.}
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - Before the printing press, every book in Europe had to be copied by hand. The wo{{1}} was sl{{2}}, so on{{3}} wealthy peo{{4}} could aff{{5}} to o{{6}} a lib{{7}}. Printing cha{{8}} this situ{{9}} within ju{{10}} a few decades. As prices fell, more families had a reason to learn to read. Scholars benefited as well, since readers in distant cities could now discuss the same page of the same text, confident that their copies were identical.
            solutions:
              - {acceptedText: rk, explanation: “The work” is the copying of books.}
              - {acceptedText: ow, explanation: 'Copying by hand is “slow”, which made books costly.'}
              - {acceptedText: ly, explanation: “Only” limits ownership to the wealthy.}
              - {acceptedText: ple, explanation: “People” is the noun after “wealthy”.}
              - {acceptedText: ord, explanation: “Afford to” means have enough money to.}
              - {acceptedText: wn, explanation: To “own” a library is to possess one.}
              - {acceptedText: rary, explanation: A collection of books is a “library”.}
              - {acceptedText: nged, explanation: '“Changed” is in the past tense, like the rest of the story.'}
              - {acceptedText: ation, explanation: “This situation” sums up the previous sentence.}
              - {acceptedText: st, explanation: “Just” stresses how short the time was.}
      - title: Read in Daily Life
        instructions: Read a notice.
        passage:
          title: Community garden notice
          paragraphs:
            - The garden's water will be shut off for the winter on November 15 so that the pipes do not freeze. You may keep using your plot after that date, but you will need to bring water from home. Please remove hoses by November 10. Any that are left will be stored in the shed until spring.
          glosses: [plot-noun-land, hose-noun, shed-noun]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: Why will the water be shut off?
            options:
              - To discourage winter gardening
              - To allow new pipes to be installed
              - To lower the garden's expenses
              - To prevent damage in cold weather
            solutions:
              - answerKey: [3]
                explanation: The aim is to keep the pipes from freezing. Gardeners may still use their plots.
                evidence: so that the pipes do not freeze
          - type: mcq
            taskType: read_in_daily_life
            prompt: What will happen to hoses that are not removed?
            options:
              - They will be thrown out.
              - They will be put away for the season.
              - They will be given to other gardeners.
              - They will be sent to their owners.
            solutions:
              - answerKey: [1]
                explanation: They will be kept in the shed until spring, not thrown or given away.
                evidence: Any that are left will be stored in the shed until spring.
      - title: Read in Daily Life
        instructions: Read an email.
        passage:
          title: 'Subject: Your desk order'
          paragraphs:
            - Dear Mr. Ibarra,
            - We are sorry to tell you that the oak desk you ordered was scratched in our warehouse, and the next shipment will not reach us until September 18. Your chair and lamp will be delivered this Friday as planned.
            - You mentioned that you need a desk before your classes begin. If you would rather not wait, we can send the same model in walnut on Friday. It normally costs $40 more, but we will cover the difference. Alternatively, you may take the scratched desk at 30 percent off. The mark is on the back panel and would not be visible against a wall.
            - Unless we hear from you by Wednesday, we will keep your original order.
            - Dana Wells, Customer Care
          glosses: [warehouse-noun, walnut-noun-wood]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What is the main purpose of the email?
            options:
              - To offer choices after a problem with an order
              - To explain why a whole order was canceled
              - To announce a sale on office furniture
              - To confirm that a payment was received
            solutions:
              - answerKey: [0]
                explanation: One item was damaged, and the store lists what the customer can do. Nothing has been canceled.
                evidence: If you would rather not wait, we can send the same model in walnut on Friday.
          - type: mcq
            taskType: read_in_daily_life
            prompt: What is indicated about the walnut desk?
            options:
              - It will be in stock on September 18.
              - It has a small mark on its back panel.
              - Mr. Ibarra would pay nothing extra for it.
              - It is larger than the one he ordered.
            solutions:
              - answerKey: [2]
                explanation: To “cover the difference” is to pay the extra $40. The mark is on the oak desk.
                evidence: It normally costs $40 more, but we will cover the difference.
          - type: mcq
            taskType: read_in_daily_life
            prompt: What will happen if Mr. Ibarra does not reply?
            options:
              - He will get an oak desk at a later date.
              - He will have to wait for his chair.
              - He will get the walnut desk on Friday.
              - He will be given a 30 percent discount.
            solutions:
              - answerKey: [0]
                explanation: His original order is an undamaged oak desk, which must wait for the next shipment.
                evidence: Unless we hear from you by Wednesday, we will keep your original order.
      - title: Read in Daily Life
        instructions: Read a social media post.
        passage:
          title: Eastside Repair Café
          paragraphs:
            - 'Don''t toss that toaster! We''re back this Saturday from 10 to 2, in a new home: we have outgrown the library basement, so look for us in the Franklin School gym.'
            - Bring a small appliance, a bike or a piece of clothing, and one of our volunteers will sit down with you and show you how to fix it. This isn't a drop-off service, so plan to stay and get your hands dirty. Help is free; if your repair needs a part, we ask only what we paid for it.
            - Last month, some visitors left without being seen, so we're now limiting everyone to one item. Sorry, no microwaves.
          glosses: [outgrow-verb, appliance-noun]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: Why has the event moved?
            options:
              - The library is being repaired.
              - The school charges less rent.
              - It needs more space.
              - Its opening hours have changed.
            solutions:
              - answerKey: [2]
                explanation: To “outgrow” a place is to become too big for it.
                evidence: we have outgrown the library basement
          - type: mcq
            taskType: read_in_daily_life
            prompt: What are visitors expected to do?
            options:
              - Collect their items by two o'clock
              - Bring their own tools
              - Pay the volunteers a small fee
              - Take part in the repair
            solutions:
              - answerKey: [3]
                explanation: “Get your hands dirty” means do the work yourself. Visitors pay only for parts.
                evidence: plan to stay and get your hands dirty
          - type: mcq
            taskType: read_in_daily_life
            prompt: Why has a new rule been introduced?
            options:
              - So that spare parts do not run out
              - So that more people can be helped
              - So that volunteers avoid unsafe items
              - So that the event can finish earlier
            solutions:
              - answerKey: [1]
                explanation: The one-item limit answers last month's problem, when some visitors never got a turn.
                evidence: Last month, some visitors left without being seen
      - title: Read an Academic Passage
        passage:
          title: Dating a forgotten earthquake
          paragraphs:
            - Along the coast of Washington State, groves of dead cedars stand in salt marshes where no such tree could take root today. In the 1980s, geologists digging beneath these marshes found an old forest floor covered by a sheet of sand. They inferred that the land had subsided abruptly in a great earthquake and had then been inundated by a wave from the sea. A gradual rise in sea level would have weakened the trees over many years, yet their rings showed healthy growth almost to the end.
            - The region has no written records from that period, although Native peoples tell of a winter night when the ground shook and the ocean swept away villages. A precise date came from an unexpected quarter. Japanese officials had documented a tsunami that flooded fields and storehouses in January 1700. It perplexed them, because no tremor had preceded it. In 1996, researchers proposed that this wave had crossed the Pacific from North America.
            - The proposal could be tested. If it was correct, the cedars should have formed their final ring in the growing season of 1699. Their weathered trunks had lost the outer layers of wood, but the buried roots were intact, and in nearly every tree sampled, the last ring matched the prediction.
          glosses: [grove-noun, cedar-noun, marsh-noun, infer-verb, subside-verb-sink, inundate-verb, perplex-verb, tremor-noun, precede-verb, intact-adjective]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: What is the passage mainly about?
            options:
              - How separate kinds of evidence identified one event
              - Why spoken traditions change over time
              - Why earthquakes are more common in Japan than elsewhere
              - How cedars adapt to life in salt marshes
            solutions:
              - answerKey: [0]
                explanation: Buried sand, Japanese documents and tree rings together establish and date the earthquake.
                evidence: A precise date came from an unexpected quarter.
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention the trees' “healthy growth”?
            options:
              - To rule out a slow cause of death
              - To show that cedars can tolerate salt water
              - To explain why the trunks are still standing
              - To suggest that the climate was once milder
            solutions:
              - answerKey: [0]
                explanation: A slowly rising sea would have left years of poor growth in the rings.
                evidence: A gradual rise in sea level would have weakened the trees over many years
          - type: mcq
            taskType: academic_passage
            prompt: The word “perplexed” in the second paragraph is closest in meaning to
            options: [warned, delayed, injured, puzzled]
            solutions:
              - answerKey: [3]
                explanation: A tsunami with no earthquake before it was something that the officials could not explain.
                evidence: It perplexed them, because no tremor had preceded it.
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about the earthquake?
            options:
              - It took place in the summer of 1699.
              - It was recorded in writing by local people.
              - It was too distant to be felt in Japan.
              - It did more damage in Japan than in America.
            solutions:
              - answerKey: [2]
                explanation: The wave reached Japan with no shaking before it. The summer of 1699 was only the trees' last growing season.
                evidence: this wave had crossed the Pacific from North America
          - type: mcq
            taskType: academic_passage
            prompt: Why did researchers examine the roots of the cedars?
            options:
              - The roots contained sand left by the wave.
              - The roots still had their outermost rings.
              - The trunks had been removed for lumber.
              - The roots were older than the trunks.
            solutions:
              - answerKey: [1]
                explanation: Weather had worn away the trunks' outer wood, where the final ring would have been.
                evidence: Their weathered trunks had lost the outer layers of wood, but the buried roots were intact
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
                - Babies begin learning their language long before they can speak it. During t{{1}} first mon{{2}} of li{{3}}, they c{{4}} hear diffe{{5}} between sou{{6}} from a{{7}} over t{{8}} world. B{{9}} their fi{{10}} birthday, however, much of this ability has faded. The change is not really a loss. By ignoring contrasts that do not matter in the speech around them, infants become faster at recognizing the words that their own families use every day.
            solutions:
              - {acceptedText: he, explanation: “The” comes before “first months”.}
              - {acceptedText: ths, explanation: The first “months” come before the first birthday.}
              - {acceptedText: fe, explanation: “The first months of life” is a set phrase.}
              - {acceptedText: an, explanation: “Can” expresses the ability that is mentioned later.}
              - {acceptedText: rences, explanation: “Between” signals the plural noun “differences”.}
              - {acceptedText: nds, explanation: Babies hear the “sounds” of languages.}
              - {acceptedText: ll, explanation: “All over” means everywhere in.}
              - {acceptedText: he, explanation: “The world” always takes “the” in this phrase.}
              - {acceptedText: y, explanation: “By” means no later than.}
              - {acceptedText: rst, explanation: The “first” birthday ends the months just described.}
      - title: Read in Daily Life
        instructions: Read a text message.
        passage:
          title: Message from Noor
          paragraphs:
            - Hi Eli, my train is stuck outside Trenton, so I won't make it to the apartment viewing at 4. Please go ahead without me, since the agent says two other people are seeing it tonight. I trust your judgment, but could you check whether the smaller bedroom has space for my piano? Don't sign anything until we've talked!
          glosses: [make-it-phrase]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: Why does Noor want Eli to keep the appointment?
            options:
              - The agent charges for missed visits.
              - She has already seen the apartment herself.
              - She expects to arrive a little after four.
              - Someone else might rent the apartment.
            solutions:
              - answerKey: [3]
                explanation: Other people are viewing it that night, so a delay could mean losing it.
                evidence: the agent says two other people are seeing it tonight
          - type: mcq
            taskType: read_in_daily_life
            prompt: What does Noor ask Eli to do?
            options:
              - Meet her at the train station
              - Sign the lease for both of them
              - See whether an instrument will fit
              - Let her have the larger of the bedrooms
            solutions:
              - answerKey: [2]
                explanation: She asks about space for her piano and tells him not to sign yet.
                evidence: could you check whether the smaller bedroom has space for my piano?
      - title: Read an Academic Passage
        passage:
          title: Records made of string
          paragraphs:
            - The Inca Empire governed millions of people along the Andes without anything that Europeans recognized as writing. Its officials relied instead on the khipu, a main cord from which dozens or even hundreds of knotted strings were suspended. Light and durable, khipus could be carried by relay runners across rugged terrain, bringing census figures and tax accounts to the capital.
            - 'In the early twentieth century, scholars deciphered the way in which khipus record numbers. The system is based on ten: a cluster of knots near the free end of a string stands for ones, the cluster above it for tens, and so on. A gap where a cluster would be expected indicates zero. This reading was verified when certain strings were found to hold the exact sums of their neighbors.'
            - Knowing a number, however, is not the same as knowing what was counted. That information may have been conveyed by color, by fiber or by the direction in which a string was twisted. Moreover, a substantial minority of khipus do not follow the numerical rules at all. Spanish chroniclers reported that specialists consulted khipus while reciting histories, so these exceptions may contain names or narratives. Whether they encode actual language or merely prompted a trained memory remains unresolved.
          glosses: [suspend-verb-hang, durable-adjective, rugged-adjective, terrain-noun, census-noun, decipher-verb, cluster-noun, verify-verb, convey-verb, substantial-adjective, chronicler-noun, recite-verb, narrative-noun]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: According to the first paragraph, why were khipus well suited to the empire?
            options:
              - They were cheap to produce.
              - They were easy to transport.
              - They were difficult to alter.
              - They could be read by anyone.
            solutions:
              - answerKey: [1]
                explanation: They were light and durable enough for runners to carry through the mountains.
                evidence: Light and durable, khipus could be carried by relay runners across rugged terrain
          - type: mcq
            taskType: academic_passage
            prompt: What shows whether a cluster of knots stands for tens or for hundreds?
            options:
              - Its position on the string
              - The kind of fiber that was used
              - The direction of the twist
              - The color of the string
            solutions:
              - answerKey: [0]
                explanation: Each higher cluster is the next power of ten. Color, fiber and twist may show what was counted.
                evidence: a cluster of knots near the free end of a string stands for ones, the cluster above it for tens
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention strings that hold sums?
            options:
              - To give an example of an unsolved problem
              - To explain how the Inca represented the idea of zero
              - To show how an interpretation was confirmed
              - To suggest that officials often made errors
            solutions:
              - answerKey: [2]
                explanation: The totals would not add up if scholars were reading the knots wrongly.
                evidence: This reading was verified when certain strings were found to hold the exact sums of their neighbors.
          - type: mcq
            taskType: academic_passage
            prompt: The word “conveyed” in the third paragraph is closest in meaning to
            options: [concealed, replaced, decorated, communicated]
            solutions:
              - answerKey: [3]
                explanation: Color or fiber may have told the reader what was being counted.
                evidence: That information may have been conveyed by color
          - type: mcq
            taskType: academic_passage
            prompt: What does the author suggest about khipus that break the numerical rules?
            options:
              - They were translated by the Spanish.
              - They may have recorded stories.
              - They are older than the other khipus.
              - They were made by untrained people.
            solutions:
              - answerKey: [1]
                explanation: Specialists used khipus when reciting histories, so these may hold narratives, although nobody is sure.
                evidence: these exceptions may contain names or narratives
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
                - {speaker: Woman, text: 'Where did you end up parking?'}
            options:
              - It ended around nine.
              - For about two hours, I think.
              - Yes, it's a lovely park.
              - Behind the science building.
            solutions:
              - answerKey: [3]
                explanation: “Where” asks for a place. “End up” means “finally do”, so it has nothing to do with when something ended.
                evidence: Where did you end up parking?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Would you mind watching my backpack for a minute?'}
            options:
              - Yes, I watched it last night.
              - Not at all. Take your time.
              - Mine is a minute slow.
              - No, I didn't see who took it.
            solutions:
              - answerKey: [1]
                explanation: “Not at all” agrees to a request that begins with “Would you mind”. Nothing has been taken; he is asking a favor.
                evidence: Would you mind watching my backpack for a minute?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: I thought the bookstore was open until eight.}
            options:
              - Only on weekdays.
              - That's a thoughtful gift.
              - I bought seven of them.
              - No, I haven't opened it yet.
            solutions:
              - answerKey: [0]
                explanation: “I thought” shows surprise that the store is closed, and the reply explains why. The other replies only echo her words.
                evidence: I thought the bookstore was open until eight.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'Who''s in charge of ordering lab supplies?'}
            options:
              - There's no charge for students.
              - They're in alphabetical order.
              - Try asking at the department office.
              - It should be fully charged by now.
            solutions:
              - answerKey: [2]
                explanation: A helpful reply may point to someone who knows. “In charge of” means responsible for, not a fee or a battery.
                evidence: Who's in charge of ordering lab supplies?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Should we take the stairs or wait for the elevator?'}
            options:
              - It's only two floors. Let's walk.
              - Yes, I think we probably should.
              - I took them back yesterday.
              - It weighs more than I expected.
            solutions:
              - answerKey: [0]
                explanation: A question with “or” needs a choice, and “Let's walk” chooses the stairs. “Yes” chooses neither.
                evidence: Should we take the stairs or wait for the elevator?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'You haven''t seen my calculator, have you?'}
            options:
              - It's good to see you, too.
              - I got the same answer.
              - Didn't you lend it to Rosa?
              - No, it isn't very difficult.
            solutions:
              - answerKey: [2]
                explanation: He is looking for something, and the reply suggests where it may be. A question can be the best answer to a question.
                evidence: You haven't seen my calculator, have you?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'How did your presentation go?'}
            options:
              - It goes on the top shelf.
              - Thanks, I love presents.
              - By bus, most of the way.
              - Better than I expected.
            solutions:
              - answerKey: [3]
                explanation: “How did it go?” asks whether something was successful, not how someone traveled.
                evidence: How did your presentation go?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: The printer has jammed three times this morning.}
            options:
              - I'd like three copies, please.
              - There's another one down the hall.
              - Any time this morning would work.
              - The traffic was fine for me.
            solutions:
              - answerKey: [1]
                explanation: He is complaining, so the natural reply offers a way around the problem. “Jammed” here is not about traffic.
                evidence: The printer has jammed three times this morning.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Why don''t you join us for dinner on Saturday?'}
            options:
              - I'd love to, but I'm working.
              - I joined about a year ago.
              - Because it was too salty.
              - No, I don't think they did.
            solutions:
              - answerKey: [0]
                explanation: “Why don't you” makes an invitation, so it is accepted or declined. It does not ask for a reason.
                evidence: Why don't you join us for dinner on Saturday?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: I can't make sense of these assembly instructions.}
            options:
              - Let me have a look.
              - I made it myself.
              - She's an excellent instructor.
              - The assembly starts at noon.
            solutions:
              - answerKey: [0]
                explanation: “Can't make sense of” means “can't understand”, so an offer of help fits. “Assembly” here means putting something together.
                evidence: I can't make sense of these assembly instructions.
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: You're home early. I thought you had a guitar lesson.}
            - {speaker: Man, text: 'So did I. I rode all the way across town, and the studio was locked.'}
            - {speaker: Man, text: Then I checked my messages. My teacher had moved it to Thursday.}
            - {speaker: Woman, text: 'When did she tell you?'}
            - {speaker: Man, text: Last weekend. I even wrote back to say that it was fine.}
            - {speaker: Woman, text: 'Well, you can hardly blame her, then. But wait, aren''t we having dinner with your cousin on Thursday?'}
            - {speaker: Man, text: 'That''s not until seven thirty. The lesson ends at six forty-five, so I''ll go straight to the restaurant.'}
            - {speaker: Woman, text: 'With the guitar? I''d better call and ask for a bigger table.'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why is the man home early?
            respSec: 20
            options:
              - His teacher canceled without warning.
              - His lesson was shorter than usual.
              - He left his guitar at the house.
              - He forgot about a change of schedule.
            solutions:
              - answerKey: [3]
                explanation: He had received and answered the message about the new day, so the teacher did warn him.
                evidence: Last weekend. I even wrote back to say that it was fine.
          - type: mcq
            taskType: conversation
            prompt: What will the man do on Thursday?
            respSec: 20
            options:
              - Ask his cousin to meet him later
              - Leave his lesson before it ends
              - Go to dinner directly from his lesson
              - Take his guitar home before dinner
            solutions:
              - answerKey: [2]
                explanation: There is enough time between the two events if he does not stop at home, which is why he will have the guitar with him.
                evidence: so I'll go straight to the restaurant
      - title: Conversation
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: 'Excuse me. I bought this jacket here two weeks ago, and the zipper has already broken.'}
            - {speaker: Woman, text: 'I''m sorry about that. I can give you a refund, or you can exchange it.'}
            - {speaker: Man, text: I'd rather have another one. It's the only jacket I've found with sleeves that are long enough.}
            - {speaker: Woman, text: 'Let me check. We''re out of the green in your size, but we have it in orange.'}
            - {speaker: Man, text: 'Orange? I don''t want to be mistaken for a traffic cone.'}
            - {speaker: Woman, text: Our downtown store has a green one. I could have it sent here by Monday.}
            - {speaker: Man, text: 'I work right around the corner from there. Could you just ask them to hold it?'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What does the man imply when he mentions a traffic cone?
            respSec: 20
            options:
              - He wants to be easy to see at night.
              - He thinks the color is too bright.
              - He needs a jacket for road work.
              - He had trouble driving to the store.
            solutions:
              - answerKey: [1]
                explanation: Traffic cones are bright orange. The joke is his way of refusing that color.
                evidence: I don't want to be mistaken for a traffic cone.
          - type: mcq
            taskType: conversation
            prompt: What will the man most likely do?
            respSec: 20
            options:
              - Have the broken zipper repaired
              - Come back to this store on Monday
              - Accept a refund for the jacket
              - Pick up a jacket at another store
            solutions:
              - answerKey: [3]
                explanation: He works near the downtown store and asks for the jacket to be kept there, so it does not need to be sent.
                evidence: Could you just ask them to hold it?
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: 'Have you signed up for the geology field trip yet?'}
            - {speaker: Man, text: 'I''m on the fence. It sounds great, but it''s the weekend before my economics exam.'}
            - {speaker: Woman, text: It's four hours each way on the bus. You could study then.}
            - {speaker: Man, text: I get sick if I so much as look at a menu in a moving vehicle.}
            - {speaker: Woman, text: 'What if I quiz you? I took that course last year, and you could keep your eyes on the road.'}
            - {speaker: Man, text: 'You''d do that for four hours?'}
            - {speaker: Woman, text: 'For two. After that, I''m taking a nap.'}
            - {speaker: Woman, text: But decide soon. There were only three places left this morning.}
            - {speaker: Man, text: 'All right, where''s the list?'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What does the man mean when he says, “I'm on the fence”?
            respSec: 20
            options:
              - He is on the waiting list.
              - He prefers to work outdoors.
              - He has not made up his mind.
              - He is feeling a little sick.
            solutions:
              - answerKey: [2]
                explanation: “On the fence” means undecided. He goes on to give one reason for going and one against.
                evidence: It sounds great, but it's the weekend before my economics exam.
          - type: mcq
            taskType: conversation
            prompt: What does the woman offer to do?
            respSec: 20
            options:
              - Drive him to the field site herself
              - Ask him review questions on the bus
              - Lend him her notes from last year's class
              - Save him a seat near the front
            solutions:
              - answerKey: [1]
                explanation: To quiz someone is to ask practice questions. She mentions last year's course but offers no notes.
                evidence: What if I quiz you?
      - title: Announcement
        audio:
          voices: {Announcer: female_1}
          lines:
            - {speaker: Announcer, text: 'Good afternoon, library users. Starting Monday, the third floor will be closed for two weeks while we install new lighting.'}
            - {speaker: Announcer, text: You can still borrow books from that floor.}
            - {speaker: Announcer, text: 'Just request them through the online catalog, and a staff member will bring them to the main desk within two hours.'}
            - {speaker: Announcer, text: 'Since the work may be noisy, we''ve also reserved two classrooms in Porter Hall for anyone who needs a quiet place to study.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What is the main purpose of the announcement?
            respSec: 20
            options:
              - To explain arrangements during some building work
              - To announce shorter opening hours
              - To ask students to study more quietly
              - To introduce the library's new online catalog
            solutions:
              - answerKey: [0]
                explanation: The speaker says that a floor will close and then explains how to get books and where to study in the meantime.
                evidence: the third floor will be closed for two weeks while we install new lighting
          - type: mcq
            taskType: announcement
            prompt: Why might a student go to Porter Hall?
            respSec: 20
            options:
              - To attend a relocated class
              - To speak to a librarian
              - To get away from noise
              - To collect requested books
            solutions:
              - answerKey: [2]
                explanation: The classrooms there are for quiet study. Requested books go to the library's main desk.
                evidence: for anyone who needs a quiet place to study
      - title: Announcement
        audio:
          voices: {Announcer: male_1}
          lines:
            - {speaker: Announcer, text: 'Before we begin, a word about Thursday''s class. Our guest will be Elena Marsh, who designed the new footbridge over the river.'}
            - {speaker: Announcer, text: 'She has asked not to give a lecture. Instead, she''d like to spend the whole hour answering your questions.'}
            - {speaker: Announcer, text: 'So please walk across the bridge sometime before then, look at it carefully, and post one question on the course page by Wednesday night.'}
            - {speaker: Announcer, text: 'We''ll meet here, as usual.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What is said about the guest's visit?
            respSec: 20
            options:
              - It will take place beside the river.
              - It has been moved to Wednesday.
              - It will last longer than a normal class.
              - It will not include a formal talk.
            solutions:
              - answerKey: [3]
                explanation: She will answer questions instead of lecturing. The class meets in its usual room, not at the bridge.
                evidence: She has asked not to give a lecture.
          - type: mcq
            taskType: announcement
            prompt: What should students do before Thursday?
            respSec: 20
            options:
              - Sketch a design of their own
              - Examine a structure in person
              - Read an article by the guest
              - Answer a question on the course page
            solutions:
              - answerKey: [1]
                explanation: They must visit the bridge and then post a question, not answer one.
                evidence: please walk across the bridge sometime before then, look at it carefully
      - title: Academic Talk
        instructions: Listen to a talk in a film studies class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: We tend to think that the emotion in a movie comes from the actors.}
            - {speaker: Professor, text: 'But around 1920, a Russian filmmaker named Lev Kuleshov argued that much of it comes from editing.', spokenText: 'But around 1920, a Russian filmmaker named Lev, Koola shoff argued that much of it comes from editing.'}
            - {speaker: Professor, text: 'As the story goes, he took a single shot of an actor with a blank expression and joined it to three different images: a bowl of soup, a coffin, and a child playing.'}
            - {speaker: Professor, text: 'Viewers praised the actor for showing hunger, then grief, then tenderness. Yet the face was the same every time.'}
            - {speaker: Professor, text: 'The audience had supplied the feeling, by assuming that the man was looking at whatever came next.'}
            - {speaker: Professor, text: 'Now, the original film is lost, and accounts of it differ, so we should be a little cautious.'}
            - {speaker: Professor, text: 'When psychologists have run similar tests, the results have generally been more modest than the legend suggests.'}
            - {speaker: Professor, text: 'Still, several have found that the neighboring image does shift the way people judge a neutral face.'}
            - {speaker: Professor, text: This has a practical consequence. Stage actors are trained to make every feeling visible from the back row.}
            - {speaker: Professor, text: 'When they move into film, directors often beg them to do less.'}
            - {speaker: Professor, text: 'If the editing already tells us that a character is sad, a sad expression on top of that can seem false.'}
            - {speaker: Professor, text: 'Let''s watch a short scene, and I want you to notice how little the actress actually does.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the main topic of the talk?
            respSec: 30
            options:
              - How Russian actors were trained to express emotion
              - How the order of shots shapes what viewers see in a face
              - Why so many early films have been lost
              - Why audiences prefer films to stage plays
            solutions:
              - answerKey: [1]
                explanation: The experiment, the later tests and the advice to actors all concern emotion that is created by editing.
                evidence: argued that much of it comes from editing
          - type: mcq
            taskType: academic_talk
            prompt: What was true of the three sequences that Kuleshov showed?
            respSec: 30
            options:
              - They used an identical shot of the actor.
              - They ended with the same image of a child.
              - They were each made by a different editor.
              - They showed the actor's feelings changing.
            solutions:
              - answerKey: [0]
                explanation: Only the neighboring image changed. Viewers imagined the change in feeling.
                evidence: Yet the face was the same every time.
          - type: mcq
            taskType: academic_talk
            prompt: What is the professor's attitude toward the effect?
            respSec: 30
            options:
              - It worked only on early film audiences.
              - It is stronger than Kuleshov believed.
              - It is real but has probably been overstated.
              - It has been disproved by modern psychologists.
            solutions:
              - answerKey: [2]
                explanation: He calls later results “more modest than the legend” but adds that several tests did find the effect.
                evidence: the results have generally been more modest than the legend suggests
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor mention stage actors?
            respSec: 30
            options:
              - To explain where Kuleshov found his cast
              - To suggest that they are more skillful than film actors
              - To introduce the history of the theater
              - To show how the effect changes what performers need to do
            solutions:
              - answerKey: [3]
                explanation: 'They illustrate the “practical consequence”: since editing supplies emotion, film actors should show less of it.'
                evidence: When they move into film, directors often beg them to do less.
      - title: Academic Talk
        instructions: Listen to a talk in an ecology class.
        audio:
          voices: {Professor: female_1}
          lines:
            - {speaker: Professor, text: 'If you hike through the rain forests of the Pacific Northwest, you may come across five or six huge trees standing in a perfectly straight line.'}
            - {speaker: Professor, text: 'It looks as though somebody planted them. In fact, what you''re seeing is the outline of a tree that died centuries ago.'}
            - {speaker: Professor, text: 'You see, the floor of these forests is a hard place for a seedling.'}
            - {speaker: Professor, text: It's covered by such a thick carpet of moss and ferns that a tiny tree is soon smothered.}
            - {speaker: Professor, text: 'But when a big tree falls, its trunk offers a raised platform, clear of most of that competition. We call it a nurse log.'}
            - {speaker: Professor, text: Seeds that land on top have a much better chance.}
            - {speaker: Professor, text: 'People often assume that the log''s main gift is food, but rotting wood is actually fairly poor in nutrients.'}
            - {speaker: Professor, text: 'What it does offer is space, along with moisture, since it holds water like a sponge.'}
            - {speaker: Professor, text: 'As the young trees grow, they send roots down around the sides of the log and into the soil.'}
            - {speaker: Professor, text: 'Eventually the log rots away entirely, and they''re left standing in a row, on roots that look like legs.'}
            - {speaker: Professor, text: 'For a long time, forest managers hauled fallen trunks away, because they saw them as waste. Today, many leave them where they lie.'}
            - {speaker: Professor, text: 'A tidy forest, it turns out, may be a forest with no next generation.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: Why do some trees in these forests stand in a straight line?
            respSec: 30
            options:
              - They began life on the same fallen trunk.
              - They were planted by early forest managers.
              - They follow a stream under the ground.
              - They grew from the roots of one living tree.
            solutions:
              - answerKey: [0]
                explanation: The row marks where a nurse log once lay. It only looks as if someone planted it.
                evidence: what you're seeing is the outline of a tree that died centuries ago
          - type: mcq
            taskType: academic_talk
            prompt: What makes the forest floor difficult for seedlings?
            respSec: 30
            options:
              - A shortage of rain in summer
              - Competition from other plants
              - Animals that feed on seeds
              - Damage caused by hikers
            solutions:
              - answerKey: [1]
                explanation: Moss and ferns smother tiny trees. The other problems are not mentioned.
                evidence: such a thick carpet of moss and ferns that a tiny tree is soon smothered
          - type: mcq
            taskType: academic_talk
            prompt: What mistaken belief about nurse logs does the professor correct?
            respSec: 30
            options:
              - That they mainly supply nutrients
              - That they can store a lot of water
              - That they lift seedlings off the ground
              - That they disappear completely
            solutions:
              - answerKey: [0]
                explanation: “People often assume” introduces the mistake. The other three statements are true according to the talk.
                evidence: rotting wood is actually fairly poor in nutrients
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor imply at the end of the talk?
            respSec: 30
            options:
              - Managers should cut down more old trees.
              - Fallen trunks are too valuable to be sold cheaply.
              - Young people are losing interest in forest work.
              - Removing dead wood can keep new trees from growing.
            solutions:
              - answerKey: [3]
                explanation: A “tidy” forest is one cleared of logs, and its “next generation” is the young trees that need them.
                evidence: A tidy forest, it turns out, may be a forest with no next generation.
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
                - {speaker: Man, text: 'Isn''t the scholarship application due tomorrow?'}
            options:
              - Congratulations on winning it.
              - They extended it by a week.
              - It was due to the bad weather.
              - Yes, I do it quite often.
            solutions:
              - answerKey: [1]
                explanation: He is checking a deadline, and the reply corrects him. “Due to” means “because of”, a different use of “due”.
                evidence: Isn't the scholarship application due tomorrow?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: I wish I'd brought a warmer coat.}
            options:
              - I wish you the same.
              - I'm glad you brought it.
              - It needs a second coat.
              - You can borrow my scarf.
            solutions:
              - answerKey: [3]
                explanation: “I wish I'd brought” means that she did not bring one and is cold, so an offer fits.
                evidence: I wish I'd brought a warmer coat.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: 'How often does the airport shuttle run?'}
            options:
              - It's about twelve miles from here.
              - I go running most mornings.
              - There's a schedule by the door.
              - Since the beginning of March.
            solutions:
              - answerKey: [2]
                explanation: The reply tells him where to find the answer. A distance answers “how far”, and “since” answers “how long”.
                evidence: How often does the airport shuttle run?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: Let me know if you need a hand with those boxes.}
            options:
              - I handed it in this morning.
              - No, I didn't know that.
              - Thanks, but this is the last one.
              - It feels much better now.
            solutions:
              - answerKey: [2]
                explanation: “A hand” means help, and the reply politely declines it.
                evidence: Let me know if you need a hand with those boxes.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: That quiz wasn't nearly as bad as I'd feared.}
            options:
              - I know. I even finished early.
              - Sorry to hear it went so badly.
              - I was never afraid of them.
              - Yes, it's quite near here.
            solutions:
              - answerKey: [0]
                explanation: “Not nearly as bad” means that the quiz was much easier than he expected, so sympathy does not fit.
                evidence: That quiz wasn't nearly as bad as I'd feared.
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines:
                - {speaker: Woman, text: 'Do you happen to know whether Professor Diaz is in today?'}
            options:
              - Yes, I've known her for years.
              - Her light was on a minute ago.
              - I have no idea how it happened.
              - It's supposed to rain all afternoon.
            solutions:
              - answerKey: [1]
                explanation: The light suggests that the professor is in her office. The question is not about knowing her, and “whether” is not “weather”.
                evidence: Do you happen to know whether Professor Diaz is in today?
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Man: male_1}
              lines:
                - {speaker: Man, text: We're running low on paper cups.}
            options:
              - My paper is nearly finished.
              - Try to slow down a little.
              - Put them on a lower shelf.
              - I'll add them to the list.
            solutions:
              - answerKey: [3]
                explanation: “Running low on” means having few left, so the reply is about buying more.
                evidence: We're running low on paper cups.
      - title: Conversation
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: 'Did you see the email? They''re turning off the water in our building tomorrow, from nine to three.'}
            - {speaker: Woman, text: 'Tomorrow? I was going to work from home.'}
            - {speaker: Woman, text: I have video calls all morning.}
            - {speaker: Man, text: You can manage without a faucet for a few hours. We'll fill some bottles tonight.}
            - {speaker: Woman, text: It's not the water I'm worried about. They're replacing the pipes right behind our kitchen wall.}
            - {speaker: Woman, text: 'Remember the drilling last time?'}
            - {speaker: Man, text: Good point. The public library has those little meeting rooms.}
            - {speaker: Man, text: 'They''re free, but they go quickly.'}
            - {speaker: Woman, text: 'Then I''d better see if there''s one left. Can you pass me my laptop?'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What is the woman mainly concerned about?
            respSec: 20
            options:
              - Damage to the kitchen wall
              - Having nothing to drink
              - Noise during her meetings
              - The cost of replacing the pipes
            solutions:
              - answerKey: [2]
                explanation: She says that the water is not her worry and recalls the drilling, which would disturb her video calls.
                evidence: Remember the drilling last time?
          - type: mcq
            taskType: conversation
            prompt: What will the woman probably do next?
            respSec: 20
            options:
              - Fill some water bottles
              - Write to the building manager
              - Try to reserve a room
              - Move her calls to the afternoon
            solutions:
              - answerKey: [2]
                explanation: “One” refers to a meeting room at the library, and she wants her laptop in order to check.
                evidence: Then I'd better see if there's one left.
      - title: Conversation
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: 'How many people have replied about the club''s welcome picnic?'}
            - {speaker: Man, text: Seventeen. So I was going to order twenty sandwiches.}
            - {speaker: Woman, text: 'Last year, fifteen people said yes, and forty came.'}
            - {speaker: Man, text: 'Seriously? But if I order forty and they don''t come, we''ve spent half our budget on the ducks.'}
            - {speaker: Woman, text: 'Then don''t order sandwiches. Get bread, cheese and fruit from the supermarket, and let people make their own.'}
            - {speaker: Woman, text: 'It''s cheaper, and whatever we don''t open can be saved for the movie night.'}
            - {speaker: Man, text: 'That''s smart. I''d need a ride, though.'}
            - {speaker: Woman, text: I'm free after two.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why does the woman mention last year's picnic?
            respSec: 20
            options:
              - To complain about the cost of the food
              - To show that the club is shrinking
              - To suggest inviting fewer people
              - To warn that the replies may be misleading
            solutions:
              - answerKey: [3]
                explanation: Far more people came than replied, so twenty sandwiches may not be enough.
                evidence: Last year, fifteen people said yes, and forty came.
          - type: mcq
            taskType: conversation
            prompt: What does the woman imply when she says, “I'm free after two”?
            respSec: 20
            options:
              - She has time to make the sandwiches.
              - She can drive the man to the store.
              - She would like to see an afternoon movie.
              - She will arrive late for the picnic.
            solutions:
              - answerKey: [1]
                explanation: She is answering his remark that he needs a ride to the supermarket.
                evidence: I'd need a ride, though.
      - title: Announcement
        audio:
          voices: {Announcer: male_1}
          lines:
            - {speaker: Announcer, text: 'Attention, cyclists. Over spring break, campus security will remove abandoned bicycles from the racks to free up space.'}
            - {speaker: Announcer, text: 'This week, we''re attaching a yellow tag to every bike that appears to be unused.'}
            - {speaker: Announcer, text: 'If you find a tag on yours, simply tear it off, and we''ll leave the bike alone. Any bicycle that we remove will be stored for ninety days.'}
            - {speaker: Announcer, text: 'After that, it will be repaired and given to a local charity.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: Why are some bicycles being removed?
            respSec: 20
            options:
              - To make room for others
              - To protect them from thieves
              - To allow repairs to the racks
              - To check who has registered them
            solutions:
              - answerKey: [0]
                explanation: The aim is “to free up space”. It is the unclaimed bicycles that will be repaired, not the racks.
                evidence: will remove abandoned bicycles from the racks to free up space
          - type: mcq
            taskType: announcement
            prompt: What should owners do if their bicycle has a yellow tag?
            respSec: 20
            options: [Take the tag off, Write their name on the tag, Call campus security, Move it to a storage area]
            solutions:
              - answerKey: [0]
                explanation: Removing the tag shows that the bicycle is in use. Nothing else is required.
                evidence: simply tear it off, and we'll leave the bike alone
      - title: Announcement
        audio:
          voices: {Announcer: female_1}
          lines:
            - {speaker: Announcer, text: 'Good evening, and welcome to the student orchestra''s winter concert. There is one change to your printed program.'}
            - {speaker: Announcer, text: 'Our piano soloist has been delayed by the snow, so the piano concerto will now be performed after the intermission, and we''ll open with the symphony instead.'}
            - {speaker: Announcer, text: 'Also, tonight''s concert is being recorded for the musicians'' graduate school applications, so please take particular care to silence your phones. Thank you, and enjoy the music.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What has changed about the concert?
            respSec: 20
            options:
              - The name of the soloist
              - The order of the pieces
              - The time at which it starts
              - The length of the intermission
            solutions:
              - answerKey: [1]
                explanation: The same soloist will play, but later, and the symphony moves to the beginning.
                evidence: the piano concerto will now be performed after the intermission
          - type: mcq
            taskType: announcement
            prompt: Why does the speaker mention graduate school applications?
            respSec: 20
            options:
              - To ask the audience for donations
              - To stress the need for quiet
              - To advertise a music program
              - To explain a musician's absence
            solutions:
              - answerKey: [1]
                explanation: The recording matters to the players' futures, which is the reason to silence phones.
                evidence: so please take particular care to silence your phones
      - title: Academic Talk
        instructions: Listen to a talk in a psychology class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'How long will it take you to write your final paper? Whatever number you just thought of, it''s probably too low.'}
            - {speaker: Professor, text: 'In one well-known study, students predicted when they would finish their senior thesis. On average, they said about five weeks, and they actually took about eight.'}
            - {speaker: Professor, text: Many even missed the date they'd given for the case in which everything went as badly as possible.}
            - {speaker: Professor, text: This is called the planning fallacy. And what's strange about it is that experience doesn't cure it.}
            - {speaker: Professor, text: Those students knew perfectly well that they'd been late before.}
            - {speaker: Professor, text: 'Why doesn''t that knowledge help? When we make a plan, we imagine the steps, one after another, and each step goes smoothly.'}
            - {speaker: Professor, text: 'We don''t picture catching a cold, or losing a file.'}
            - {speaker: Professor, text: 'Each of those accidents is unlikely, but there are so many of them that one or another nearly always happens.'}
            - {speaker: Professor, text: 'And when we look back, we treat every past delay as a special case. Interestingly, we''re much more realistic about other people, because we don''t know their plans.'}
            - {speaker: Professor, text: All we have is their record.}
            - {speaker: Professor, text: And that suggests a remedy. Treat yourself as a stranger.}
            - {speaker: Professor, text: 'Forget the details of this project, and ask how long your last three papers took. Some governments now estimate the cost of new railroads in just that way.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the talk mainly about?
            respSec: 30
            options:
              - Why students put off starting difficult work
              - How deadlines affect the quality of writing
              - How to divide a large project into steps
              - Why people underestimate the time that tasks require
            solutions:
              - answerKey: [3]
                explanation: The study, the causes and the remedy all concern predictions that are too optimistic.
                evidence: This is called the planning fallacy.
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor find strange about the planning fallacy?
            respSec: 30
            options:
              - It disappears when people expect the worst.
              - It is strongest among the best students.
              - It affects only important projects.
              - It continues despite past experience.
            solutions:
              - answerKey: [3]
                explanation: People know that they have been late before and still predict that they will be on time.
                evidence: what's strange about it is that experience doesn't cure it
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor mention catching a cold and losing a file?
            respSec: 30
            options:
              - To explain why the study had to be repeated
              - To show that stress can lead to accidents
              - To illustrate the setbacks that plans leave out
              - To list excuses that he is not willing to accept from students
            solutions:
              - answerKey: [2]
                explanation: Each event is unlikely, so nobody plans for it, yet something of the kind nearly always happens.
                evidence: there are so many of them that one or another nearly always happens
          - type: mcq
            taskType: academic_talk
            prompt: How do some governments probably estimate the cost of a new railroad?
            respSec: 30
            options:
              - By doubling the figure that the builders give them
              - By adding up the cost of each planned step
              - By looking at similar projects in the past
              - By asking members of the public to guess
            solutions:
              - answerKey: [2]
                explanation: “In just that way” refers to ignoring the details of the plan and checking the record of earlier projects.
                evidence: Forget the details of this project, and ask how long your last three papers took.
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
                - I went to the new Thai restaurant last night.
                - Was {{1}} {{2}} {{3}} {{4}} {{5}}?
            options: [good, as, say, as people, the food, better]
            solutions:
              - answerKey: [4, 1, 0, 3, 2]
                explanation: “As ... as” takes the plain adjective “good”, so “better” is not needed.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - What did the advisor ask you?
                - She {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [had changed, wanted, my major, did I, to know, I, why]
            solutions:
              - answerKey: [1, 4, 6, 5, 0, 2]
                explanation: 'A reported question keeps statement order and has no “did”: “why I had changed my major”.'
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Which jacket are you going to buy?
                - The one {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [favorite, my, it, is, your brother, that, recommended]
            solutions:
              - answerKey: [5, 4, 6, 3, 1, 0]
                explanation: “That your brother recommended” describes “the one”. “That” is already the object of “recommended”, so “it” is not needed.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - The workshop starts at nine tomorrow.
                - Can you {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}?
            options: [need, we, whether, do we, a laptop, tell me, to bring]
            solutions:
              - answerKey: [5, 2, 1, 0, 6, 4]
                explanation: “Whether” introduces an indirect yes-or-no question, which keeps statement order without “do”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Why didn't you come to the party?
                - I {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [finished, I had, if, have come, will, would, my essay]
            solutions:
              - answerKey: [5, 3, 2, 1, 0, 6]
                explanation: An imagined past takes “would have” in the result and the past perfect after “if”.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Your bike looks as good as new.
                - I just {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [had, by, repaired, it, a friend, repairing, of mine]
            solutions:
              - answerKey: [0, 3, 2, 1, 4, 6]
                explanation: '“Have something done” puts the object before the past participle: “had it repaired”.'
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Did you enjoy the lecture?
                - The speaker talked {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [could, such, her, that I, fast, so, hardly follow]
            solutions:
              - answerKey: [5, 4, 3, 0, 6, 2]
                explanation: “So” plus an adverb is followed by a “that” clause of result. “Such” would need a noun.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - I'm thinking about moving to a bigger apartment.
                - Have you {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}?
            options: [cost, figured out, many, how, it, much, will]
            solutions:
              - answerKey: [1, 3, 5, 4, 6, 0]
                explanation: 'After “figured out”, the subject comes before the verb: “how much it will cost”. A price takes “much”, not “many”.'
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Are you ready for your trip?
                - Yes, I'm {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [to, my, looking, see, cousins, seeing, forward]
            solutions:
              - answerKey: [2, 6, 0, 5, 1, 4]
                explanation: In “look forward to”, “to” is a preposition, so the verb after it ends in -ing.
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Who was that woman you were talking to?
                - She's {{1}} {{2}} {{3}} {{4}} {{5}} {{6}}.
            options: [I told, whose, the professor, book, you, who, about]
            solutions:
              - answerKey: [2, 1, 3, 0, 4, 6]
                explanation: “Whose” shows that the book is the professor's, and the preposition “about” stays at the end.
      - title: Write an Email
        questions:
          - type: essay
            taskType: email
            prompt: You recently took a weekend photography course. You enjoyed it, but the instructor, Mr. Alvarez, promised to send comments on your pictures and has not done so. You would like to enter one picture in a contest soon. Write an email to Mr. Alvarez.
            respSec: 420
            body:
              style: notes
              lines:
                - Say what you found useful in the course.
                - Remind him about the comments.
                - Explain when you need them and why.
            sampleAnswer: |-
              Dear Mr. Alvarez,

              Thank you for the photography course earlier this month. I found the session on natural light especially useful, and my portraits have improved a great deal since I stopped relying on the flash.

              At the end of the course, you kindly offered to send each of us some comments on our five best pictures. I have not received mine yet, so I am attaching the files again in case they did not reach you.

              I am hoping to enter one of them in the city photo contest, which closes on March 20. Would it be possible to hear from you by March 17, so that I have time to make changes? If you are very busy, simply knowing which picture you consider the strongest would be a great help.

              Best regards,
              Hana Sato
      - title: Academic Discussion
        questions:
          - type: essay
            taskType: academic_discussion
            prompt: Should cities make public transportation free? Write a post that gives your opinion and adds to the discussion.
            respSec: 600
            minWordCount: 100
            body:
              style: posts
              rows:
                - [Dr. Whitfield, 'This week we are looking at how cities spend limited budgets. Some have stopped charging fares on buses and trains and now pay for them entirely through taxes. Is this a good use of public money? Why or why not?']
                - [Andre, 'I think so. Fares are hardest on people with low incomes, who need to get to work and school. Free rides would also persuade some drivers to leave their cars at home.']
                - [Mei, 'I doubt that. People drive because the bus is slow or doesn''t come often enough, not because of the price. I would keep the fares and use the money to improve the service.']
            sampleAnswer: |-
              I share Andre's concern for low-income riders, but I think that Mei's approach would help them more. A free bus is of little use if it does not run when you need it. When I worked in a restaurant, my shift ended half an hour after the last bus had left, so I spent nearly a quarter of my pay on taxis. I would gladly have paid a higher fare for a later service.

              There is also a long-term risk that neither classmate has mentioned. A system that depends entirely on taxes has to compete with schools and hospitals every year, and it is likely to be cut when the economy is weak. For these reasons, I would keep fares for most passengers and give free passes only to those who really cannot afford them.
  - section: speaking
    instructions: There is no preparation time. Speak as soon as the recording starts.
    durationSeconds: 480
    parts:
      - title: Listen and Repeat
        instructions: You are training to work at a campus bike rental desk. Repeat each of your trainer's sentences exactly.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: All of our bikes come with a helmet.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: Please show me your student card before paying.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: You can adjust the seat by pulling the handle on the side.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: Always check that both brakes are working before you ride away.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: The safest routes into town are marked in green on the map.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: If you get a flat tire, call the number that is printed under the basket.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: Bikes that are returned after closing time should be locked to the rack behind the building.
      - title: Take an Interview
        instructions: You have agreed to take part in a research study about neighborhoods. Answer the interviewer's four questions.
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: Thanks for joining me. To begin, tell me about the neighborhood where you are living now. What do you like most about it?
            respSec: 45
            sampleAnswer: I'm living in an older neighborhood about twenty minutes from the center of the city. It's mostly small apartment buildings, with shops on the ground floor. What I like most is that I can do almost everything on foot. There's a bakery on my corner, a pharmacy across the street, and a fruit market every Saturday. Because I walk to the same places all the time, the owners have gotten to know me. So even though it's a big city, my part of it feels like a village.
          - type: speaking
            taskType: take_an_interview
            prompt: Now think of a time when you helped a neighbor, or a neighbor helped you. What happened?
            respSec: 45
            sampleAnswer: Last winter, I went downstairs to take out the trash and locked myself out, without my phone or even a coat. I had never really spoken to the woman next door, but I had no choice, so I knocked. She called the building manager for me, and since he couldn't come for two hours, she invited me in and gave me a bowl of soup. It turned out that she used to teach at my high school. Since then, I've carried her groceries upstairs every week, and she keeps my spare key.
          - type: speaking
            taskType: take_an_interview
            prompt: Some people say that neighbors matter less than they used to, because we can find friends online. Do you agree? Why or why not?
            respSec: 45
            sampleAnswer: I don't really agree. It's true that we depend on our neighbors less for company, because it's so easy to find people online who share our interests. But there are some things that only a person nearby can do. If a pipe bursts while I'm away, a friend in another country can't turn off the water. Also, online we tend to choose people who are just like us, whereas neighbors come in all ages and have all kinds of opinions. I think learning to get along with them is good for us.
          - type: speaking
            taskType: take_an_interview
            prompt: Finally, imagine that a city has one empty piece of land in a crowded area. Should it build housing there, or create a park? Explain your choice.
            respSec: 45
            sampleAnswer: That's a hard one, but I would choose the park. If the area is already crowded, most families probably have small apartments and no yard, so their children have nowhere safe to play. A new building might help fifty households, while a park would serve thousands of people every week. I realize that many cities badly need housing. However, you can add homes in other ways, for example by converting empty offices. Once you've built on the last open space, you're never going to get it back.
