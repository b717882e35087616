kind: test
format: sectional
exam: toefl
section: reading
title: Full reading test
description: All 50 reading questions in two timed modules, as on test day.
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
                - Glass is made mostly from ordinary sand. When th{{1}} material i{{2}} heated t{{3}} a ve{{4}} high tempe{{5}}, it me{{6}} and fo{{7}} a th{{8}} liquid th{{9}} can b{{10}} blown, pressed or poured into almost any shape. Early glassmakers found that adding plant ash allowed them to work with a cooler fire. Their products were usually green or brown, however, because of traces of iron in the sand, and perfectly clear glass remained a luxury for centuries.
            solutions:
              - {acceptedText: is|at, explanation: “This” or “that” points back to the sand.}
              - {acceptedText: s, explanation: “Is heated” is a passive verb.}
              - {acceptedText: o, explanation: Something is heated “to” a temperature.}
              - {acceptedText: ry, explanation: “Very” strengthens “high”.}
              - {acceptedText: rature, explanation: Heat is measured as “temperature”.}
              - {acceptedText: lts, explanation: A solid “melts” when it becomes liquid.}
              - {acceptedText: rms, explanation: “Forms” matches “melts” in tense and subject.}
              - {acceptedText: ick, explanation: A “thick” liquid flows slowly.}
              - {acceptedText: at, explanation: “That” begins a clause describing the liquid.}
              - {acceptedText: e, explanation: “Can be blown” is a passive after a modal verb.}
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - No flat picture can show the round Earth without some distortion. A m{{1}} that ke{{2}} the sha{{3}} of coun{{4}} correct wi{{5}} make so{{6}} of th{{7}} look mu{{8}} larger th{{9}} they rea{{10}} are. On one familiar version, Greenland appears to be about the same size as Africa, although Africa is roughly fourteen times as big. Mapmakers must therefore decide which kind of error matters least for the purpose that they have in mind.
            solutions:
              - {acceptedText: ap, explanation: A flat picture of the Earth is a “map”.}
              - {acceptedText: eps, explanation: “Keeps” agrees with the singular “map”.}
              - {acceptedText: pes, explanation: “Shapes” are contrasted with sizes.}
              - {acceptedText: tries, explanation: '“Countries” is plural, as “them” later shows.'}
              - {acceptedText: ll, explanation: “Will” is followed by the plain verb “make”.}
              - {acceptedText: me, explanation: “Some of” selects part of a group.}
              - {acceptedText: em, explanation: “Them” is the object form that follows “of”.}
              - {acceptedText: ch, explanation: “Much” strengthens the comparative “larger”.}
              - {acceptedText: an, explanation: A comparative is followed by “than”.}
              - {acceptedText: lly, explanation: “Really” contrasts the truth with the appearance.}
      - title: Read in Daily Life
        instructions: Read a notice.
        passage:
          title: Parking Lot C
          paragraphs:
            - Lot C will be reserved for graduation guests on Friday, May 16. Students and staff with Lot C permits may use the stadium garage that day at no charge; show your permit at the exit. Cars still in Lot C at 6:00 a.m. on Friday will be moved at the owner's expense.
          glosses: [permit-noun]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: Who is the notice mainly intended for?
            options:
              - Students who want to buy a permit
              - Employees of the stadium garage
              - People who normally park in Lot C
              - Families who are attending graduation
            solutions:
              - answerKey: [2]
                explanation: It tells permit holders where to go while guests use their lot.
                evidence: Students and staff with Lot C permits may use the stadium garage
          - type: mcq
            taskType: read_in_daily_life
            prompt: Who will have to pay on Friday?
            options:
              - A guest who parks in Lot C at noon
              - Someone who leaves a car in Lot C overnight
              - Someone who shows a Lot C permit at the garage
              - A permit holder who stays in the garage all day
            solutions:
              - answerKey: [1]
                explanation: Cars that remain at 6:00 a.m. are moved “at the owner's expense”. The garage is free with a permit.
                evidence: will be moved at the owner's expense
      - title: Read in Daily Life
        instructions: Read an email.
        passage:
          title: 'Subject: A place in Beginning Sailing'
          paragraphs:
            - Dear Ms. Kowalski,
            - 'Good news: a place has opened in the Saturday sailing course, and you are first on our waiting list. We can hold it until noon on Thursday, after which it will be offered to the next person. To accept, pay the course fee through your online account.'
            - Because the group has already met once, we have reduced the fee from $120 to $100. The instructor has offered to meet you half an hour early this week to go over what you missed.
            - All participants must pass a short swimming test before going out on the water. Our records show that you have not taken it yet. No appointment is needed; just speak to a lifeguard at the campus pool.
            - Outdoor Recreation Office
          glosses: [go-over-phrase]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: How can Ms. Kowalski secure her place?
            options:
              - By joining a waiting list
              - By calling the instructor
              - By making a payment
              - By replying to the email
            solutions:
              - answerKey: [2]
                explanation: She accepts by paying online. She is already on the waiting list.
                evidence: To accept, pay the course fee through your online account.
          - type: mcq
            taskType: read_in_daily_life
            prompt: Why has the fee been lowered?
            options:
              - The course has already begun.
              - Too few people have signed up.
              - She had to wait for a long time.
              - The lessons have been shortened.
            solutions:
              - answerKey: [0]
                explanation: She has missed the first meeting, so she pays less.
                evidence: Because the group has already met once
          - type: mcq
            taskType: read_in_daily_life
            prompt: What should Ms. Kowalski do before she sails?
            options:
              - Take a course in lifesaving
              - Make an appointment for a test
              - Send in her medical records
              - Go to the campus pool
            solutions:
              - answerKey: [3]
                explanation: She must pass a swimming test there, and it needs no appointment.
                evidence: just speak to a lifeguard at the campus pool
      - title: Read in Daily Life
        instructions: Read an advertisement.
        passage:
          title: Note takers wanted
          paragraphs:
            - Do you already take clear, complete notes? Get paid for sharing them! The Accessibility Office needs note takers for classmates who are unable to take their own.
            - You must be enrolled in the course and upload your notes within 24 hours of each class. Typed notes are preferred, although neat handwriting is fine for subjects with many formulas or diagrams. To protect privacy, you will not be told who receives them.
            - 'Note takers earn $150 per course, paid at the end of the semester. To apply, send us two pages of notes from a recent lecture. We do not ask about your grades: the best students are not always the easiest to follow.'
          glosses: [enroll-verb]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: When are handwritten notes acceptable?
            options:
              - When they are under two pages long
              - When a classmate asks for them
              - When they are uploaded on the same day
              - When the material is hard to type
            solutions:
              - answerKey: [3]
                explanation: Formulas and diagrams are the reason for the exception.
                evidence: neat handwriting is fine for subjects with many formulas or diagrams
          - type: mcq
            taskType: read_in_daily_life
            prompt: How will applicants most likely be judged?
            options:
              - By their grades in the course
              - By the clarity of a sample
              - By a professor's recommendation
              - By their typing speed
            solutions:
              - answerKey: [1]
                explanation: Applicants send two pages of notes, and grades are not considered.
                evidence: send us two pages of notes from a recent lecture
          - type: mcq
            taskType: read_in_daily_life
            prompt: What is indicated about note takers?
            options:
              - They do not learn whom they are helping.
              - They may work in only one course.
              - They are paid after every class.
              - They attend courses that they are not taking.
            solutions:
              - answerKey: [0]
                explanation: The receiver's identity is kept private. Payment comes at the end of the semester.
                evidence: you will not be told who receives them
      - title: Read an Academic Passage
        passage:
          title: Milk and human evolution
          paragraphs:
            - Young mammals digest the sugar in milk by means of an enzyme called lactase. After infancy, production of the enzyme normally ceases. About a third of humans, however, carry a genetic variant that keeps it active for life. This trait arose independently in Europe, Africa and the Middle East, in each case among people who herded livestock.
            - 'The conventional explanation was straightforward: once milk was available, those who could digest it were better nourished and left more offspring. Recent findings complicate this account. Residues in ancient pottery show that Europeans were using milk thousands of years before the variant became prevalent, and it spread no faster in regions where milk use was heaviest. Evidently, people without the trait consumed dairy foods anyway. Turning milk into cheese removes much of the sugar, and in a healthy adult even fresh milk usually causes no more than discomfort.'
            - Why, then, did the variant spread? One hypothesis points to periods of famine and epidemic. When crops failed, people would have drunk more fresh milk, precisely when they were least able to withstand its effects. For someone already frail, a digestive upset could be fatal. On this view, the trait conferred little benefit in ordinary years but a decisive one in the worst.
          glosses: [digest-verb, enzyme-noun, infancy-noun, cease-verb, variant-noun, trait-noun, livestock-noun, nourish-verb, offspring-noun, residue-noun, prevalent-adjective, hypothesis-noun, famine-noun, epidemic-noun, withstand-verb, frail-adjective, confer-verb]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: What is the main purpose of the passage?
            options:
              - To warn adults about the risks of milk
              - To reconsider why a human trait became common
              - To compare herding on three continents
              - To describe how cheese was first produced
            solutions:
              - answerKey: [1]
                explanation: The author gives the usual explanation, the evidence against it and a newer hypothesis.
                evidence: Recent findings complicate this account.
          - type: mcq
            taskType: academic_passage
            prompt: The word “prevalent” in the second paragraph is closest in meaning to
            options: [widespread, noticeable, permanent, harmful]
            solutions:
              - answerKey: [0]
                explanation: The paragraph is about when the variant spread through the population.
                evidence: before the variant became prevalent
          - type: mcq
            taskType: academic_passage
            prompt: Which finding would the conventional explanation have predicted?
            options:
              - The variant spread only in years when crops failed.
              - The variant spread fastest where the most milk was used.
              - The variant was common before animals were herded.
              - The variant was equally rare in every region.
            solutions:
              - answerKey: [1]
                explanation: If everyday nutrition were the cause, more milk should mean faster spread. The evidence shows otherwise.
                evidence: it spread no faster in regions where milk use was heaviest
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention cheese?
            options:
              - To explain how people without the trait could use milk
              - To show why pottery was invented
              - To identify the main food stored for times of famine
              - To suggest that early diets were unhealthy
            solutions:
              - answerKey: [0]
                explanation: Cheese has little of the sugar that such people cannot digest.
                evidence: Turning milk into cheese removes much of the sugar
          - type: mcq
            taskType: academic_passage
            prompt: According to the hypothesis in the last paragraph, when did the trait matter most?
            options:
              - When herds were producing more milk than usual
              - When children were too young to eat other kinds of food
              - When people were weakened by hunger or disease
              - When farmers moved into new regions
            solutions:
              - answerKey: [2]
                explanation: In a crisis, a normally mild reaction to milk could kill.
                evidence: For someone already frail, a digestive upset could be fatal.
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
                - Actors in ancient Greece always performed in masks. The thea{{1}} were s{{2}} large th{{3}} people i{{4}} the ba{{5}} rows co{{6}} not s{{7}} small cha{{8}} in a{{9}} actor's fa{{10}}. A mask with bold features told them at once whether a character was young or old, a ruler or a servant. Masks also made it possible for just three performers to share all of the main speaking roles in a long and complicated play.
            solutions:
              - {acceptedText: ters|tres, explanation: 'Plays are performed in “theaters”, plural to agree with “were”.'}
              - {acceptedText: o, explanation: “So large” begins the pattern “so ... that”.}
              - {acceptedText: at, explanation: “That” introduces the result.}
              - {acceptedText: n, explanation: People sit “in” rows.}
              - {acceptedText: ck, explanation: The “back” rows are farthest from the stage.}
              - {acceptedText: uld, explanation: “Could” is the past form of “can”.}
              - {acceptedText: ee, explanation: Distance makes it hard to “see”.}
              - {acceptedText: nges, explanation: “Changes” is a plural noun after “small”.}
              - {acceptedText: n, explanation: “An” comes before the vowel sound of “actor's”.}
              - {acceptedText: ce, explanation: A mask covers the “face”.}
      - title: Read in Daily Life
        instructions: Read a note.
        passage:
          title: Note for the cat sitter
          paragraphs:
            - Thanks again, Jordan! Miso gets half a can of food in the morning and half at night. She will try to convince you that she hasn't eaten in days. Don't fall for it. Her pill goes in the evening meal. If she hides, there's no need to call me unless her bowl stays full for a whole day.
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What does the writer mean by “Don't fall for it”?
            options:
              - Jordan should not let the cat go outside.
              - Jordan should not forget the cat's medicine.
              - Jordan should not give the cat extra food.
              - Jordan should take care not to trip over the cat.
            solutions:
              - answerKey: [2]
                explanation: 'To “fall for” something is to be tricked by it: the cat only acts hungry.'
                evidence: She will try to convince you that she hasn't eaten in days.
          - type: mcq
            taskType: read_in_daily_life
            prompt: When should Jordan call the writer?
            options: [If the pills run out, If the cat is hiding, If the cat's bowl is empty, If the cat stops eating]
            solutions:
              - answerKey: [3]
                explanation: A bowl that stays full means that the cat is not eating. Hiding alone is no reason to call.
                evidence: unless her bowl stays full for a whole day
      - title: Read an Academic Passage
        passage:
          title: The camera and the galloping horse
          paragraphs:
            - For generations, European painters depicted galloping horses with the front legs stretched forward and the hind legs stretched back, all four clear of the ground. The convention went largely unchallenged because a horse's legs move too swiftly for the eye to follow. In 1878, the photographer Eadweard Muybridge placed a row of cameras beside a California racetrack, each triggered as the animal passed. His pictures confirmed that a galloping horse is briefly airborne, but only when its legs are gathered beneath its body. The familiar pose did not occur at all.
            - Some artists promptly corrected their work. Others objected that the authentic positions looked ungainly and, oddly, motionless. The sculptor Auguste Rodin went further, contending that it is the artist who is truthful and the photograph that lies, since in reality time does not stop. A painter, in his view, conveys movement by condensing successive moments into a single figure, which the viewer's eye then passes over in sequence.
            - 'The dispute was less about horses than about what a picture is obliged to record: the world as it is, or the world as it is perceived. Until then, few people had had reason to distinguish the two. Perception itself, however, proved malleable. To viewers raised on photographs, it is the old paintings that now look absurd.'
          glosses: [depict-verb, gallop-verb, hind-adjective, airborne-adjective, authentic-adjective, ungainly-adjective, contend-verb, convey-verb, condense-verb-shorten, successive-adjective, perceive-verb, malleable-adjective]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: What did Muybridge's pictures show about the traditional pose?
            options:
              - It was accurate for racehorses, but not for any other kind of horse.
              - It lasted too short a time for the eye to see.
              - It had been copied from earlier photographs.
              - It was right that horses leave the ground, but wrong about how.
            solutions:
              - answerKey: [3]
                explanation: A horse is airborne with its legs gathered, not stretched out. The painted pose never occurs.
                evidence: a galloping horse is briefly airborne, but only when its legs are gathered beneath its body
          - type: mcq
            taskType: academic_passage
            prompt: Why did some artists reject the positions in the photographs?
            options:
              - The positions were too difficult to draw.
              - The positions gave no impression of speed.
              - They suspected that the images had been altered.
              - Their customers preferred pictures of horses at rest.
            solutions:
              - answerKey: [1]
                explanation: They accepted that the positions were real but found them awkward and “motionless”.
                evidence: the authentic positions looked ungainly and, oddly, motionless
          - type: mcq
            taskType: academic_passage
            prompt: According to Rodin, how does an artist suggest movement?
            options:
              - By combining several instants in one image
              - By placing a series of figures in a row
              - By blurring the outline of the subject
              - By choosing the most dramatic single instant
            solutions:
              - answerKey: [0]
                explanation: “Condensing successive moments into a single figure” means showing different instants together.
                evidence: condensing successive moments into a single figure
          - type: mcq
            taskType: academic_passage
            prompt: The word “malleable” in the third paragraph is closest in meaning to
            options: [dependable, measurable, mysterious, changeable]
            solutions:
              - answerKey: [3]
                explanation: The next sentence shows that photographs altered what looks right to people.
                evidence: Perception itself, however, proved malleable.
          - type: mcq
            taskType: academic_passage
            prompt: What does the author suggest about the period before such photographs?
            options:
              - Viewers often found paintings of horses absurd.
              - Painters cared very little about the accuracy of their pictures.
              - Looking right and being right were assumed to be the same.
              - People observed animals more closely than they do now.
            solutions:
              - answerKey: [2]
                explanation: Until the camera revealed a gap, people had no reason to separate reality from perception.
                evidence: Until then, few people had had reason to distinguish the two.
