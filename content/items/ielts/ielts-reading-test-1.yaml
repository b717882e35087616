kind: test
format: sectional
exam: ielts
section: reading
title: Full reading test
description: Three passages and 40 questions in an hour, on grass bridges, a new sign language and translation.
topic: Mixed
tier: full
authoredOn: 2027-01-07
sections:
  - section: reading
    title: Reading
    durationSeconds: 3600
    instructions: There are three passages and 40 questions. Spend about 20 minutes on each passage. You can answer in any order.
    parts:
      - title: Passage 1
        instructions: Read the passage and answer the questions. Take typed answers from the passage. For each statement, choose True if the passage agrees with it, False if the passage contradicts it, or Not Given if the passage does not say.
        passage:
          title: The bridge that is woven every year
          paragraphs:
            - When Spanish soldiers entered the Andes in the 1530s, they found an empire held together by tens of thousands of kilometres of road. What impressed and alarmed them most was the way in which these roads crossed rivers. European bridges of the period rested on stone arches, which had to be supported on a timber frame during construction, a method that was hardly feasible above a torrent at the bottom of a deep gorge. The Incas, who had no wheeled vehicles and needed to provide only for people and llamas, had adopted a different principle. They hung their bridges from ropes, and in this way spanned greater distances than the newcomers' masons could. Some Spaniards are reported to have crossed on their hands and knees.
            - The bridges were instruments of government. They allowed armies and messengers to move swiftly between provinces, and the more important ones had permanent guards, who monitored what was carried over them. In wartime they could be burned to halt an enemy's advance. Their great disadvantage was that plant fibre deteriorates quickly in sun and rain. The state dealt with this by making nearby villages responsible for renewing them, as a form of tax paid in labour. The colonial authorities, after some costly failures with stone, found it prudent to continue the arrangement, and several major bridges were still in service in the nineteenth century. As roads were built for wheeled traffic, however, they were abandoned one after another.
            - The most celebrated survivor is Q'eswachaka, which stretches for nearly thirty metres across the Apurímac River in southern Peru. Every June, about a thousand people from four Quechua-speaking communities assemble to replace it. The raw material is a tough grass that grows on the surrounding hillsides. It is first beaten with stones and soaked to make it pliable, and then twisted between the palms into a cord no thicker than a finger, a task performed chiefly by women. Each household must contribute a fixed length. At the site, the cords are laid side by side and twisted into ropes, and these in turn are braided into cables as thick as a person's thigh. A single stalk can be snapped by a child, but the finished bridge will bear dozens of adults at once.
            - The old bridge performs one last service, as the means by which the first line is carried to the far side. It is then cut loose and left to fall into the river, where it rots away harmlessly. Teams on both banks haul six new cables across the chasm and fasten them to anchors made of stone, which are the only permanent part of the structure. Pulling them taut takes most of a day. Four of the cables form the floor, while the other two, fixed at a higher level, serve as handrails. Two master builders then work their way out from opposite ends, sitting astride the floor cables high above the water, and join the upper and lower levels with a mesh of cords to make the sides. When they have met in the middle, a mat of branches is laid along the floor so that feet cannot slip through. The whole operation lasts three days, and a fourth is given over to music and feasting.
            - There is no longer any practical need for this effort, since a metal bridge capable of carrying trucks stands a short distance away. Participants explain that the work is an obligation to their ancestors and to the spirits of the earth and river, to whom offerings are made before it begins. It is also the one occasion in the year on which the four communities, which do not always agree, must act as a single body. The role of master builder is hereditary, and the techniques are learned by watching, without drawings or written instructions.
            - In 2013 the tradition was recognised by UNESCO. Significantly, what was listed was not the bridge but the knowledge and rituals involved in making it. The distinction was illustrated in 2021, when the structure collapsed after the pandemic had prevented its annual renewal. Had it been a cathedral, this would have been an irreparable loss. As it was, the villagers gathered some months later and wove another. Conservation usually means protecting old materials from change, but Q'eswachaka suggests that a thing may endure for five centuries precisely because it is too ephemeral to be neglected.
          glosses:
            - feasible-adjective
            - torrent-noun
            - deteriorate-verb
            - prudent-adjective
            - pliable-adjective
            - braid-verb
            - chasm-noun
            - taut-adjective
            - hereditary-adjective
            - ephemeral-adjective
        questions:
          - type: mcq
            taskType: true_false_not_given
            prompt: Inca bridges had to be wide enough for carts.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: The Incas had no wheeled vehicles; only people and llamas crossed.
                evidence: had no wheeled vehicles and needed to provide only for people and llamas
          - type: mcq
            taskType: true_false_not_given
            prompt: Bridge guards were recruited from the nearest villages.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [2]
                explanation: Nearby villages renewed the bridges, but we are not told where the guards came from.
                evidence: the more important ones had permanent guards
          - type: mcq
            taskType: true_false_not_given
            prompt: Spanish rulers kept the Inca system for maintaining bridges.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [0]
                explanation: “The arrangement” is the duty of villages to renew them, and the colonial authorities continued it.
                evidence: found it prudent to continue the arrangement
          - type: mcq
            taskType: true_false_not_given
            prompt: The grass used at Q'eswachaka is becoming harder to find.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [2]
                explanation: The passage says where the grass grows, not whether it is growing scarce.
                evidence: The raw material is a tough grass that grows on the surrounding hillsides.
          - type: mcq
            taskType: true_false_not_given
            prompt: Families can decide how much cord they will supply.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: The length is fixed and the contribution is compulsory.
                evidence: Each household must contribute a fixed length.
          - type: mcq
            taskType: true_false_not_given
            prompt: The previous bridge is used in the early stage of building the new one.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [0]
                explanation: The first line is carried over the old bridge before that is cut down.
                evidence: The old bridge performs one last service
          - type: cloze
            taskType: diagram_labelling
            prompt: Label the diagram.
            wordLimit: 1
            figure:
              type: drawing
              title: Q'eswachaka from the side
              description: A hanging bridge crosses a gorge above a river. Marker 1 points to the upper cable. Marker 2 points to the vertical strands between the upper cable and the floor. Marker 3 points to the block on the bank to which the cables are tied. Marker 4 points to the covering of the floor.
              height: 70
              shapes:
                - {type: polygon, coordinates: [1, 32, 18, 32, 22, 48, 30, 68, 1, 68], fill: neutral}
                - {type: polygon, coordinates: [99, 32, 82, 32, 78, 48, 70, 68, 99, 68], fill: neutral}
                - {type: polygon, coordinates: [26.8, 60, 73.2, 60, 70, 68, 30, 68], fill: blue}
                - {type: text, coordinates: [50, 64], label: River}
                - {type: rectangle, coordinates: [7, 19, 11, 13], fill: neutral}
                - {type: rectangle, coordinates: [82, 19, 11, 13], fill: neutral}
                - {type: line, coordinates: [18, 20, 26, 23.5, 34, 26, 42, 27.5, 50, 28, 58, 27.5, 66, 26, 74, 23.5, 82, 20]}
                - {type: polygon, coordinates: [18, 30, 26, 33.5, 34, 36, 42, 37.5, 50, 38, 58, 37.5, 66, 36, 74, 33.5, 82, 30, 82, 32, 74, 35.5, 66, 38, 58, 39.5, 50, 40, 42, 39.5, 34, 38, 26, 35.5, 18, 32], fill: orange}
                - {type: line, coordinates: [26, 23.5, 26, 33.5]}
                - {type: line, coordinates: [34, 26, 34, 36]}
                - {type: line, coordinates: [42, 27.5, 42, 37.5]}
                - {type: line, coordinates: [50, 28, 50, 38]}
                - {type: line, coordinates: [58, 27.5, 58, 37.5]}
                - {type: line, coordinates: [66, 26, 66, 36]}
                - {type: line, coordinates: [74, 23.5, 74, 33.5]}
                - {type: marker, coordinates: [30, 10], label: '1'}
                - {type: arrow, coordinates: [30, 14, 30, 24.3]}
                - {type: marker, coordinates: [54, 12], label: '2'}
                - {type: arrow, coordinates: [54, 16, 57.6, 33]}
                - {type: marker, coordinates: [88, 6], label: '3'}
                - {type: arrow, coordinates: [88, 10, 88, 19]}
                - {type: marker, coordinates: [46, 52], label: '4'}
                - {type: arrow, coordinates: [46, 48, 46, 40]}
            body:
              style: text
              lines:
                - Two cables used as {{1}}
                - Sides formed from a network of {{2}}
                - Stone {{3}}, which are never replaced
                - Floor covered with a layer of {{4}}
            solutions:
              - acceptedText: handrails
                explanation: Four cables form the floor and the two higher ones are handrails.
                evidence: the other two, fixed at a higher level, serve as handrails
              - acceptedText: cords|cord
                explanation: “Network” paraphrases “mesh”. Cables and ropes are thicker.
                evidence: with a mesh of cords to make the sides
              - acceptedText: anchors
                explanation: “Never replaced” paraphrases “the only permanent part”.
                evidence: fasten them to anchors made of stone, which are the only permanent part of the structure
              - acceptedText: branches
                explanation: “A layer” paraphrases “a mat”.
                evidence: a mat of branches is laid along the floor
          - type: cloze
            taskType: sentence_completion
            prompt: Complete the sentences.
            wordLimit: 1
            body:
              style: text
              lines:
                - Before the work starts, the spirits are presented with {{1}}.
                - UNESCO recognised the {{2}} and ceremonies connected with the bridge.
                - The bridge fell in 2021 because the {{3}} had interrupted the yearly rebuilding.
            solutions:
              - acceptedText: offerings
                explanation: Offerings are made to the spirits. The work itself is described as an obligation.
                evidence: to whom offerings are made before it begins
              - acceptedText: knowledge
                explanation: “Ceremonies” replaces “rituals”, so the missing half of the pair is “knowledge”.
                evidence: not the bridge but the knowledge and rituals involved in making it
              - acceptedText: pandemic
                explanation: “Yearly rebuilding” paraphrases “annual renewal”.
                evidence: the pandemic had prevented its annual renewal
      - title: Passage 2
        instructions: Read the passage and answer the questions. Take typed answers from the passage.
        passage:
          title: A language is born
          paragraphs:
            - The origins of language lie far beyond the reach of evidence. Speech leaves no fossils, and every spoken language known to us, however remote its speakers, has been inherited or assembled from earlier ones. Scholars have long recognised that the way to find out what human beings can create unaided would be to bring up a group of children with no language at all and see what happened. Since this would be monstrously cruel, it is known as the forbidden experiment. In the late twentieth century, however, something rather like it took place by accident in Nicaragua, and for once there were researchers on hand to record the results.
            - Before the 1970s, deaf Nicaraguans had little contact with one another. Most stayed at home, where they communicated with hearing relatives through rudimentary gestures that differed from one household to the next. Then, from 1977, special education was expanded in the capital, Managua, and within a few years several hundred deaf pupils had been enrolled. Their teachers concentrated on lip-reading and spoken Spanish, with negligible success. But in the playground and on the school buses, the children were pooling their gestures and inventing more. Staff could see that their pupils were conversing with great fluency and, unable to follow a word, asked for outside help. In 1986 the American linguist Judy Kegl arrived, and concluded that she was looking at a new language.
            - The greatest surprise was who was best at it. In most areas of life, novices are less proficient than those they learn from. Here, the adolescents who had founded the system used it somewhat inconsistently, while children who joined later, at an early age, signed faster and with more elaborate grammar. Ann Senghas, who has compared successive intakes of pupils, showed that the younger ones had begun to use the space in front of the body in a systematic way, making signs in the same location to indicate that they concerned the same person or thing. Their elders had also moved their hands to one side or the other, but without meaning anything by it. The children had, in effect, assumed that there must be a rule, and in doing so had created one.
            - Not every change made the signs more vivid. In one study, participants watched a cartoon in which a character rolls down a hill, and were asked to recount it. Hearing Spanish speakers accompanied their words with a single gesture, circling the hand while lowering it, and most of the earliest signers did likewise. Later signers typically divided the event in two, with one sign for rolling followed by another for descending. As a depiction this is less faithful, since the two things really happen simultaneously. But discrete elements can be recombined with others to express an unlimited range of ideas, and this capacity is a hallmark of language, as opposed to mime.
            - 'The community has also allowed researchers to ask whether language affects thought. Jennie Pyers gave adult signers a picture test in which they had to predict where a boy would look for a toy that had been moved without his knowledge. Members of the first group, whose vocabulary contained few signs for mental states such as believing, often chose wrongly, despite decades of social experience. When she returned two years later, they had picked up such signs from younger people at a club for deaf adults, and their performance had improved markedly. Meanwhile, Marie Coppola has worked with deaf Nicaraguans who never attended the schools. Their private gesture systems turn out to have some features of grammar, but remain far more limited, which suggests that one mind is not enough: a language needs a community.'
            - What all this proves is a contentious matter. Some hail it as confirmation that the essentials of grammar are innate. Sceptics reply that the children were hardly starting from nothing, surrounded as they were by the gestures of hearing people, and that structure which takes several waves of learners to emerge might be a product of the learning process itself. There has been an ethical dispute as well, over whether the pupils would have been better served by being taught an established sign language that would connect them with deaf people abroad. The signers themselves, who now number in the thousands, show little inclination to exchange their language for anyone else's.
          isLettered: true
          glosses:
            - rudimentary-adjective
            - negligible-adjective
            - novice-noun
            - successive-adjective
            - recount-verb
            - discrete-adjective
            - hallmark-noun
            - contentious-adjective
            - innate-adjective
            - inclination-noun
        questions:
          - type: blank_choice
            taskType: matching_headings
            prompt: Choose the correct heading for each paragraph.
            options:
              - An unplanned result of bringing children together
              - Learners who overtook their models
              - Giving up realism to gain flexibility
              - A question that could not be tested deliberately
              - The influence of written Spanish
              - Disagreement about meaning and about what was right
              - Opposition from hearing parents
              - A successful method of teaching speech
            blanks:
              - label: Paragraph A
              - label: Paragraph B
              - label: Paragraph C
              - label: Paragraph D
              - label: Paragraph F
            solutions:
              - answerKey: [3]
                explanation: The only way to test how language begins would be too cruel to try.
                evidence: it is known as the forbidden experiment
              - answerKey: [0]
                explanation: The speech lessons failed, but the pupils created a language outside class.
                evidence: the children were pooling their gestures and inventing more
              - answerKey: [1]
                explanation: Later, younger pupils signed better than those they learned from.
                evidence: children who joined later, at an early age, signed faster and with more elaborate grammar
              - answerKey: [2]
                explanation: Two separate signs are a less faithful picture, but can be recombined.
                evidence: discrete elements can be recombined with others to express an unlimited range of ideas
              - answerKey: [5]
                explanation: The paragraph covers one dispute over theory and another over ethics.
                evidence: What all this proves is a contentious matter.
          - type: blank_choice
            taskType: matching_features
            prompt: Match each finding with a researcher.
            options: [Judy Kegl, Ann Senghas, Jennie Pyers, Marie Coppola]
            blanks:
              - label: Gaining new vocabulary was accompanied by better reasoning about other people.
              - label: The position in which a sign was made had acquired a function.
              - label: Isolated individuals can develop only a certain amount of structure.
            solutions:
              - answerKey: [2]
                explanation: Signers did better on her test after learning signs for mental states.
                evidence: their performance had improved markedly
              - answerKey: [1]
                explanation: She showed that younger signers used location to link signs to the same person or thing.
                evidence: the younger ones had begun to use the space in front of the body in a systematic way
              - answerKey: [3]
                explanation: People who never attended the schools have some grammar, but much less.
                evidence: Their private gesture systems turn out to have some features of grammar, but remain far more limited
          - type: multi
            taskType: multiple_answers
            prompt: Which statements are true of the first group of pupils?
            options:
              - They arrived with differing gestures.
              - They refused to mix with younger signers.
              - They became skilled at lip-reading.
              - They were taught signs from abroad.
              - Their teachers could not understand them.
            selectionCount: 2
            solutions:
              - answerKey: [0]
                explanation: Each had used gestures particular to his or her own home.
                evidence: rudimentary gestures that differed from one household to the next
              - answerKey: [4]
                explanation: The staff were “unable to follow a word”, and the lip-reading lessons had almost no success.
                evidence: unable to follow a word, asked for outside help
          - type: cloze
            taskType: summary_completion
            prompt: Complete the summary.
            wordLimit: 1
            body:
              style: text
              title: Describing movement
              lines:
                - People were asked to retell an event from a {{1}}. Those who could hear showed the manner and direction of the movement in one {{2}}, whereas later signers used two signs. Breaking events into parts in this way distinguishes true language from {{3}}.
            solutions:
              - acceptedText: cartoon
                explanation: “Retell” paraphrases “recount”. The picture test belongs to a different study.
                evidence: participants watched a cartoon
              - acceptedText: gesture
                explanation: “One” paraphrases “a single”.
                evidence: accompanied their words with a single gesture
              - acceptedText: mime
                explanation: “Distinguishes from” paraphrases “as opposed to”.
                evidence: a hallmark of language, as opposed to mime
      - title: Passage 3
        instructions: Read the passage and answer the questions. For each statement, choose Yes if it agrees with the writer's views, No if it contradicts them, or Not Given if the writer does not say.
        passage:
          title: The myth of the invisible translator
          paragraphs:
            - 'When reviewers wish to compliment the translator of a novel, which they seldom have space to do, they generally reach for a single adverb. The book has been ''smoothly'' or ''seamlessly'' translated; it reads as though it had been written in English. Since few reviewers have consulted the original, it is hard to see how they could say much else. But the compliment reveals an assumption that most readers share: that a translation is a pane of glass, and that we notice it only when it is flawed. Publishers, who suspect that translated books are harder to sell, have encouraged the illusion by leaving the translator''s name off the cover. I believe that it misrepresents what translators do, and that it makes us worse readers.'
            - The trouble begins with the simplest sentences. Popular articles like to list 'untranslatable' words, but these are rarely a serious obstacle, as the articles themselves demonstrate by going on to explain them. The real difficulty is that languages compel their speakers to specify different things. An English novelist can mention a cousin without disclosing whether the person is male or female; her Spanish translator must decide, and her Chinese translator will normally need to know, in addition, whether the cousin is older or younger and how exactly the two families are related. Conversely, when two characters in a Russian novel slip from the formal to the intimate word for 'you', a relationship is transformed in one syllable, and English, which has only one such pronoun, must contrive some other way of showing it. No dictionary can settle these matters. They require an interpretation of the book.
            - It is often supposed that the safest course is to stay as close to the words as possible. Vladimir Nabokov took this doctrine to its extreme in his English version of Pushkin's verse novel Eugene Onegin, sacrificing rhyme and elegance to exact meaning and appending a commentary several times the length of the poem. The result is invaluable to students. Yet anyone who encountered Pushkin only in this form would be baffled to learn that Russians love him for his lightness and grace. To turn a delightful poem into an ungainly one is surely a kind of inaccuracy, just as it is inaccurate to render a joke in such a way that nobody laughs. One cannot be faithful in general, only faithful to some qualities at the expense of others.
            - Some theorists draw a more radical conclusion. Fluent translation, they argue, is a form of conquest, which makes every foreign author sound like one of us; translators ought instead to leave their prose deliberately strange, so that readers are never allowed to forget the distance they have travelled. I sympathise with the motive, but the remedy seems to me misguided. A phrase that is perfectly commonplace in Arabic or Korean may sound quaint when reproduced word for word, and a writer who is brisk and modern at home is thereby made to seem exotic. That is hardly a mark of respect. Strangeness should be preserved where the author put it, and not sprinkled over the whole.
            - 'A better comparison than glass is musical performance. Nobody imagines that a pianist merely transmits the notes, or complains that there are too many recordings of the same sonata. We accept that a rich work contains more than any one rendition can bring out, and also that this does not license the performer to play whatever she likes: there are still such things as wrong notes. The analogy explains an otherwise puzzling fact, namely that translations date while originals apparently do not. Each is a record of what one person, at one moment, heard in the text. A new version of a classic therefore need not imply that its predecessors were incompetent.'
            - 'It may be objected that computers are about to make the whole discussion obsolete. For contracts and instruction manuals they are already remarkably serviceable, and it would be rash to declare that they will never produce a readable novel. But a machine, too, has to decide about the cousin. It tends to do so by selecting whatever is most probable, whereas literature is valued largely for its departures from the probable; and it delivers its guesses with such assurance that the reader never suspects there was a choice. The danger is not so much that such translations will be bad as that they will perfect the illusion of transparency. We would do better to abandon that illusion, and to ask of any translated book the question that we ask at a concert: who is playing?'
          glosses:
            - compel-verb
            - disclose-verb
            - contrive-verb
            - doctrine-noun
            - baffled-adjective
            - ungainly-adjective
            - quaint-adjective
            - rendition-noun
            - obsolete-adjective
            - rash-adjective
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer suggest about reviewers in the first paragraph?
            options:
              - They are too eager to point out translators' mistakes.
              - They prefer novels that were first written in English.
              - They are rarely in a position to judge a translation.
              - They are under pressure from publishers to give praise.
            solutions:
              - answerKey: [2]
                explanation: Few have read the original, so smoothness is all that they can comment on.
                evidence: Since few reviewers have consulted the original, it is hard to see how they could say much else.
          - type: mcq
            taskType: multiple_choice
            prompt: The example of the cousin shows that translators may have to
            options:
              - explain words that have no equivalent elsewhere.
              - simplify relationships for foreign readers.
              - correct careless details in the original.
              - supply information that the author did not give.
            solutions:
              - answerKey: [3]
                explanation: Spanish and Chinese require facts that English leaves open. “Untranslatable” words are dismissed as a minor problem.
                evidence: languages compel their speakers to specify different things
          - type: mcq
            taskType: multiple_choice
            prompt: What is the writer's opinion of Nabokov's translation?
            options:
              - It is elegant but contains many errors of meaning.
              - It is useful but fails to convey the poem's appeal.
              - It is too long to be of any real help to students.
              - It is more humorous than Pushkin meant it to be.
            solutions:
              - answerKey: [1]
                explanation: It is “invaluable to students”, but hides the lightness for which Pushkin is loved.
                evidence: would be baffled to learn that Russians love him for his lightness and grace
          - type: mcq
            taskType: multiple_choice
            prompt: What concerns the writer most about translation by computers?
            options:
              - It conceals the fact that decisions have been made.
              - It will put most professional translators out of work.
              - It cannot be trusted with legal or technical texts.
              - It produces sentences that are awkward to read.
            solutions:
              - answerKey: [0]
                explanation: The writer fears that it will complete the illusion of transparency, not that it will be bad.
                evidence: the reader never suspects there was a choice
          - type: mcq
            taskType: yes_no_not_given
            prompt: Words that are said to be untranslatable are a major problem for translators.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [1]
                explanation: The writer says that they are rarely a serious obstacle.
                evidence: these are rarely a serious obstacle
          - type: mcq
            taskType: yes_no_not_given
            prompt: Russian is harder to translate into English than Spanish is.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [2]
                explanation: Both languages supply examples, but their difficulty is never compared.
                evidence: when two characters in a Russian novel slip from the formal to the intimate word
          - type: mcq
            taskType: yes_no_not_given
            prompt: A translator has to give up some features of a text in order to keep others.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [0]
                explanation: “At the expense of” means that something is given up.
                evidence: only faithful to some qualities at the expense of others
          - type: mcq
            taskType: yes_no_not_given
            prompt: Translators should make the whole of a book sound foreign.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [1]
                explanation: This is the theorists' view. The writer wants strangeness only where the author intended it.
                evidence: Strangeness should be preserved where the author put it, and not sprinkled over the whole.
          - type: mcq
            taskType: yes_no_not_given
            prompt: Translators should consult living authors about difficult passages.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [2]
                explanation: The writer says that such passages need interpretation, but does not discuss asking the author.
                evidence: They require an interpretation of the book.
          - type: blank_choice
            taskType: summary_completion
            prompt: Complete the summary with words from the list.
            options:
              - profit
              - complexity
              - freedom
              - talent
              - musician
              - criticism
              - period
              - audience
              - rehearsal
            blanks:
              - {}
              - {}
              - {}
              - {}
              - {}
            body:
              style: text
              title: Translation as performance
              lines:
                - The writer compares a translator to a {{1}}. No single version can reveal the full {{2}} of a great work, although there are limits to the interpreter's {{3}}. Because every translation reflects its own {{4}}, it eventually seems old-fashioned, and producing a new one should not be seen as a {{5}} of earlier attempts.
            solutions:
              - answerKey: [4]
                explanation: The comparison is with a pianist performing a sonata.
                evidence: A better comparison than glass is musical performance.
              - answerKey: [1]
                explanation: A “rich” work that contains more than one version can show is a complex one.
                evidence: a rich work contains more than any one rendition can bring out
              - answerKey: [2]
                explanation: The performer may not play whatever she likes.
                evidence: this does not license the performer to play whatever she likes
              - answerKey: [6]
                explanation: Translations date because each belongs to “one moment”.
                evidence: Each is a record of what one person, at one moment, heard in the text.
              - answerKey: [5]
                explanation: A new version does not imply that earlier translators were incompetent.
                evidence: need not imply that its predecessors were incompetent
