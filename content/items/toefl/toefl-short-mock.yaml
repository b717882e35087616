kind: test
format: short_mock
exam: toefl
title: Short mock, every task
description: Meet each kind of TOEFL task once before you sit a full mock.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: reading
    instructions: You can go back to any question in this module.
    durationSeconds: 480
    parts:
      - title: Complete the Words
        questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines: ["A tree keeps a record of the weather inside its trunk. Every ye{{1}} it ad{{2}} a n{{3}} ring o{{4}} wood ju{{5}} under t{{6}} bark. Wh{{7}} rain i{{8}} plentiful, th{{9}} ring gr{{10}} wide, while a dry season leaves only a narrow line. By comparing these patterns in living trees and in old wooden beams, scientists can work out when a building was made and what the climate was like at the time."]
            solutions:
              - {acceptedText: ar, explanation: "“Every year”: a tree forms one ring a year."}
              - {acceptedText: ds, explanation: "“Adds” takes -s because its subject is “it”."}
              - {acceptedText: ew, explanation: "“New” is the adjective before “ring”."}
              - {acceptedText: f, explanation: "“A ring of wood” names the material."}
              - {acceptedText: st, explanation: "“Just under” means directly below."}
              - {acceptedText: he, explanation: "“The” points to this tree's bark."}
              - {acceptedText: en, explanation: "“When” introduces the condition for a wide ring."}
              - {acceptedText: s, explanation: "“Rain” is uncountable, so the verb is “is”."}
              - {acceptedText: at|is, explanation: "“That” or “this” points back to the ring already mentioned."}
              - {acceptedText: ows, explanation: "“Grows” agrees with the singular “ring”."}
      - title: Read in Daily Life
        passage:
          title: Kitchen notice
          paragraphs:
            - The shared kitchen in Birch Hall will be closed on Tuesday and Wednesday while new ovens are installed. Residents may use the kitchen in Cedar Hall. Your own key card will not open that building, so please borrow a temporary one from the front desk.
          glosses: [resident-noun, temporary-adjective]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What must Birch Hall residents do to cook on Tuesday?
            options: [Reserve a time online, Pick up a different card, Pay a fee at the front desk, Wait until the evening]
            solutions:
              - {answerKey: [1], explanation: "Their own cards do not open Cedar Hall. No fee or booking is mentioned.", evidence: "please borrow a temporary one from the front desk"}
      - title: Read an Academic Passage
        passage:
          title: The pine that needs fire
          glosses: [resin-noun, dormant-adjective, germinate-verb]
          paragraphs:
            - Most pines release their seeds as soon as the cones mature. Many lodgepole pines, however, bear cones that are sealed with resin and may stay on the branch for decades, with the seeds dormant inside. Only strong heat, usually from a forest fire, melts the seal.
            - The delay has a clear benefit. A fire removes the branches that shade the ground and burns away the layer of dead needles, so the seeds germinate on bare soil in full sunlight. Yet the strategy depends on timing. If a second fire arrives before the young trees have produced cones of their own, few seeds remain to replace them, and the forest may give way to grassland.
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: Under which condition does the lodgepole pine's strategy fail?
            options: [When the soil is left bare, When cones stay closed for decades, When seedlings get full sunlight, When fires come too often]
            solutions:
              - {answerKey: [3], explanation: "A second fire that comes too soon finds no new cones. Bare soil and sunlight help the seeds.", evidence: "If a second fire arrives before the young trees have produced cones of their own"}
  - section: listening
    instructions: You will hear each recording once. You cannot return to a question.
    durationSeconds: 300
    parts:
      - title: Listen and Choose a Response
        questions:
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            respSec: 20
            audio:
              voices: {Woman: female_1}
              lines: [{speaker: Woman, text: "Weren't you going to return those books today?"}]
            options: ["I renewed them instead.", "Yes, I came back on Monday.", "No, it was a short book.", "It's on the second floor."]
            solutions:
              - {answerKey: [0], explanation: "She asks about a plan, and renewing explains why it changed. “Came back” plays on another sense of “return”.", evidence: "Weren't you going to return those books today?"}
      - title: Conversation
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: "You're still outside? I thought you were going home to change for the game."}
            - {speaker: Woman, text: "I left my key on my desk, and the housing office is already closed."}
            - {speaker: Man, text: "Campus security can let you in, but they charge twenty dollars. Can't you borrow a key from the student who shares your room?"}
            - {speaker: Woman, text: "Good idea. She's only at the library. I'll send her a message right now."}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What will the woman do next?
            respSec: 20
            options: [Go to the housing office, Call campus security, Contact her roommate, Order a new key]
            solutions:
              - {answerKey: [2], explanation: "“The student who shares your room” is her roommate. The housing office is closed, and security charges a fee.", evidence: "I'll send her a message right now."}
      - title: Announcement
        audio:
          voices: {Announcer: male_1}
          lines:
            - {speaker: Announcer, text: "Attention, students. Because strong winds are expected this evening, the outdoor film will be shown in the main gym instead of on the lawn."}
            - {speaker: Announcer, text: "It still begins at eight, and admission is still free. There are only a few chairs, so bring a cushion if you have one."}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What has changed about the event?
            respSec: 20
            options: [Its starting time, Its location, Its ticket price, Its date]
            solutions:
              - {answerKey: [1], explanation: "The film moves indoors. “Still” shows that the time and price are the same.", evidence: "will be shown in the main gym instead of on the lawn"}
      - title: Academic Talk
        audio:
          voices: {Professor: female_1}
          lines:
            - {speaker: Professor, text: "Suppose you have paid fifty dollars for a concert ticket, and on the night of the concert you feel tired and it's snowing."}
            - {speaker: Professor, text: "Many people go anyway, because they don't want to waste the money. But if the ticket had been free, they would stay home."}
            - {speaker: Professor, text: "Economists call that payment a sunk cost. It's gone whichever choice you make, so it shouldn't affect your decision."}
            - {speaker: Professor, text: "Companies make the same mistake when they keep funding a failing product because of what they have already spent."}
            - {speaker: Professor, text: "One remedy is to hand the decision to a new manager, who has no earlier choice to defend."}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor mention a concert ticket?
            respSec: 30
            options: [To illustrate an error in reasoning, To show how weather affects spending, To explain how companies set prices, To argue that free events attract more people]
            solutions:
              - {answerKey: [0], explanation: "The ticket is an example of letting money that is already gone shape a decision.", evidence: "It's gone whichever choice you make, so it shouldn't affect your decision."}
  - section: writing
    instructions: There is no spelling or grammar help, as in the real test.
    durationSeconds: 1080
    parts:
      - title: Build a Sentence
        questions:
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines: [The chemistry exam has been moved., "Do you {{1}} {{2}} {{3}} {{4}} {{5}}?"]
            options: [will be, know, does, held, where, it]
            solutions:
              - {answerKey: [1, 4, 5, 0, 3], explanation: "An indirect question keeps statement order: “where it will be held”. “Does” is not needed."}
      - title: Write an Email
        questions:
          - type: essay
            taskType: email
            prompt: You borrowed a camera from the media center and found that its battery does not charge. Your video project is due on Friday. Write an email to the manager, Ms. Okafor.
            respSec: 420
            body:
              style: notes
              lines: [Describe the problem., Explain how it affects your project., Suggest a solution.]
            sampleAnswer: |-
              Dear Ms. Okafor,

              I borrowed a camera from the media center yesterday, and unfortunately its battery will not charge. I left it plugged in overnight and tried two different outlets, but the camera still shuts down after a few seconds.

              I need to film three interviews for a video project that is due on Friday. Two of them will take place outdoors tomorrow, so I cannot rely on a power cable.

              Would it be possible to exchange the battery this afternoon? If there is no spare, I would be glad to borrow any other camera that is available.

              Thank you for your help.

              Best regards,
              Mina Park
      - title: Academic Discussion
        questions:
          - type: essay
            taskType: academic_discussion
            prompt: Should universities record every lecture? Write a post that gives your opinion and adds to the discussion.
            respSec: 600
            minWordCount: 100
            body:
              style: posts
              rows:
                - [Dr. Haddad, "Many universities now record lectures and put them online. Should this be required for every course? Why or why not?"]
                - [Lucia, "I think it should. Students who are sick or who have jobs can catch up without borrowing notes."]
                - [Tom, "I disagree. When a recording exists, people stop coming, and the discussion in class suffers."]
            sampleAnswer: |-
              I believe that lectures should be recorded, mainly for a reason that has not been mentioned yet: many students are learning in a second language. In my first semester, I often missed a key term and then lost the thread of the whole explanation. Replaying five minutes of the lecture at home solved that problem and allowed me to ask better questions the following week.

              Tom is right that empty classrooms would harm discussion. However, professors can protect attendance by recording only their own presentation and keeping the debate for those who are in the room. That way, students have a reason to come, and nobody is afraid of making a mistake on camera.
  - section: speaking
    instructions: There is no preparation time. Speak as soon as the recording starts.
    durationSeconds: 180
    parts:
      - title: Listen and Repeat
        instructions: You are learning to welcome visitors to a campus greenhouse. Repeat each sentence exactly.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: Please close the door behind you as you enter.
      - title: Take an Interview
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: Where do you study best, and what makes that place work for you?
            respSec: 45
            sampleAnswer: I study best on the top floor of our public library. At home I'm always tempted to make a snack or chat with my sister, but in the library everyone around me is working, so I feel that I should work too. It also has big tables and plenty of daylight, which keeps me awake. Last month I finished a report there in one afternoon, after putting it off at home for a whole week.
