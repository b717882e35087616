kind: test
format: sectional
exam: gre
section: verbal
title: Verbal test 1
description: Both Verbal sections at full length.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: verbal
    title: Verbal Reasoning 1
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 1080
    parts:
      - questions:
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - The drought was so {{1}} that children of six had never seen the river flow.
            options: [predictable, localized, sudden, sporadic, protracted]
            solutions:
              - answerKey: [4]
                explanation: Six years without flow shows great length. A sporadic drought would come and go.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The scientist's {{1}} manner in the lecture hall belied the {{2}} of her claims, which, if correct, would overturn a century of research.
            blanks:
              - options: [theatrical, diffident, imperious]
              - options: [triviality, audacity, orthodoxy]
            solutions:
              - answerKey: [1, 1]
                explanation: Claims that overturn a century of work are bold, and “belied” requires a manner that suggests the opposite.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - Satire depends on a shared sense of what is {{1}}. When public life itself becomes outlandish, the satirist's exaggerations are easily mistaken for {{2}}, and a form that was meant to startle ends by seeming merely {{3}}.
            blanks:
              - options: [lawful, profitable, preposterous]
              - options: [reportage, malice, fantasy]
              - options: [descriptive, shocking, obscure]
            solutions:
              - answerKey: [2, 0, 0]
                explanation: If reality is already absurd, exaggeration looks like news, and so it describes instead of startling.
      - passage:
          paragraphs:
            - Many plants attacked by caterpillars release airborne chemicals, and undamaged neighbors exposed to these chemicals often strengthen their own defenses. Popular accounts describe the injured plant as warning the others. But a plant's neighbors are usually its competitors, and it is unclear how a costly trait that benefits competitors could be favored by natural selection. An alternative begins from the observation that internal signals travel poorly between branches whose vascular connections are remote, even when their leaves nearly touch. An airborne signal would bridge that gap. In experiments on sagebrush, blocking the flow of air between a clipped branch and the rest of the same plant prevented the other branches from becoming more resistant. The neighbors, then, may be less the recipients of a message than eavesdroppers on a soliloquy.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The phrase “eavesdroppers on a soliloquy” conveys the idea that neighboring plants
            options:
              - interfere with the signals that an injured plant tries to send
              - conceal their own injuries from competitors
              - respond only to signals from close relatives
              - benefit from a signal that serves the plant that emits it
              - are unable to interpret the chemicals they detect
            solutions:
              - answerKey: [3]
                explanation: 'A soliloquy is speech to oneself: the plant signals its own branches and the neighbors overhear.'
                evidence: less the recipients of a message than eavesdroppers on a soliloquy
          - type: multi
            taskType: reading_comprehension
            prompt: The sagebrush experiments, as described, support which of the following?
            options:
              - Sagebrush releases fewer chemicals when competitors are near.
              - Internal signals alone did not induce resistance throughout the plant.
              - Clipping harms sagebrush more than caterpillars do.
            solutions:
              - answerKey: [1]
                explanation: With air blocked and internal routes intact, the other branches did not respond. The other comparisons are never made.
                evidence: prevented the other branches from becoming more resistant
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence that raises a theoretical objection to a common description.
            options:
              - Many plants attacked by caterpillars release airborne chemicals, and undamaged neighbors exposed to these chemicals often strengthen their own defenses.
              - Popular accounts describe the injured plant as warning the others.
              - But a plant's neighbors are usually its competitors, and it is unclear how a costly trait that benefits competitors could be favored by natural selection.
              - An alternative begins from the observation that internal signals travel poorly between branches whose vascular connections are remote, even when their leaves nearly touch.
              - An airborne signal would bridge that gap.
              - In experiments on sagebrush, blocking the flow of air between a clipped branch and the rest of the same plant prevented the other branches from becoming more resistant.
              - The neighbors, then, may be less the recipients of a message than eavesdroppers on a soliloquy.
            solutions:
              - answerKey: [2]
                explanation: It asks how helping competitors could evolve, which challenges the idea of a warning.
                evidence: But a plant's neighbors are usually its competitors, and it is unclear how a costly trait that benefits competitors could be favored by natural selection.
      - questions:
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The negotiations, which had been {{1}} for months, suddenly began to make progress when a new mediator arrived.
            options: [thriving, flourishing, stalled, confidential, deadlocked, scheduled]
            solutions:
              - answerKey: [2, 4]
                explanation: Sudden progress implies that there had been none.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - He was an {{1}} collector, willing to cross a continent on the rumor of a rare stamp.
            options: [affluent, avid, ardent, honest, indifferent, apathetic]
            solutions:
              - answerKey: [1, 2]
                explanation: Crossing a continent on a rumor shows passion. “Affluent” might fit, but has no partner.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - 'The judge dismissed the argument as {{1}}: attractive at first hearing, but unable to survive examination.'
            options: [irrelevant, repetitive, meretricious, valid, specious, sound]
            solutions:
              - answerKey: [2, 4]
                explanation: 'The colon defines the word: appealing on the surface but without real merit.'
      - passage:
          paragraphs:
            - To reduce the number of plastic bags thrown away, a city banned the thin bags that grocery stores had given out free. A year later, grocery stores were distributing no such bags. City officials concluded that the ban had reduced the total amount of plastic that residents discard.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following would be most useful to know in evaluating the officials' conclusion?
            options:
              - Whether residents shop at the same stores as before
              - Whether paper bags cost stores more than plastic ones
              - Whether residents now buy more plastic trash bags than before
              - Whether grocery stores supported the ban at first
              - Whether neighboring cities are considering similar bans of their own
            solutions:
              - answerKey: [2]
                explanation: If people had reused the free bags for trash and now buy replacements, total plastic may not have fallen.
                evidence: the ban had reduced the total amount of plastic that residents discard
      - passage:
          paragraphs:
            - Early sound recording did not simply preserve musical performances; it altered them. A wax cylinder or disc held only a few minutes, encouraging cuts and brisk tempos. More subtly, a slip that passed unnoticed in a concert became irritating on the twentieth hearing, and performers, able for the first time to listen to themselves, came to prize accuracy over spontaneity. Historians who treat early records as transparent evidence of nineteenth-century concert practice should therefore be cautious.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The passage implies that a fast tempo on an early record
            options:
              - may not reflect how the piece was played in concert
              - results from the decay of the wax
              - shows that the performer valued spontaneity
              - was usually intended to conceal a performer's mistakes
              - would have irritated contemporary listeners
            solutions:
              - answerKey: [0]
                explanation: Limited playing time encouraged speed, so the record may differ from the concert.
                evidence: encouraging cuts and brisk tempos
          - type: mcq
            taskType: reading_comprehension
            prompt: In the context in which it appears, “transparent” most nearly means
            options:
              - luminous
              - candid
              - insubstantial
              - fragile
              - undistorted
            solutions:
              - answerKey: [4]
                explanation: The warning is against treating records as a clear window on concert practice.
                evidence: treat early records as transparent evidence
  - section: verbal
    title: Verbal Reasoning 2
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 1380
    parts:
      - questions:
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - Far from being {{1}}, the decision to move the capital was the outcome of twenty years of surveys and debate.
            options: [irrevocable, precipitate, judicious, deliberate, contentious]
            solutions:
              - answerKey: [1]
                explanation: Twenty years of study is the opposite of haste. “Precipitate” means done too quickly.
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - 'The official''s {{1}} was legendary: he once praised a superior''s speech before realizing that it had not yet been delivered.'
            options: [insolence, parsimony, obsequiousness, prescience, candor]
            solutions:
              - answerKey: [2]
                explanation: Praising a speech unheard is flattery. It was a blunder, not foresight.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - Since the fossil record preserves hard shells far more readily than soft bodies, the apparent {{1}} of shelled animals in ancient seas may be an {{2}} of preservation rather than a fact about ancient life.
            blanks:
              - options: [scarcity, fragility, preponderance]
              - options: [enemy, artifact, objective]
            solutions:
              - answerKey: [2, 1]
                explanation: Shells survive better, so they seem to dominate. A false pattern produced by the method is an artifact.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The translator faces a dilemma. A version that is scrupulously {{1}} may be so awkward that it {{2}} an author celebrated for grace, whereas one that takes liberties may, {{3}}, be the more faithful.
            blanks:
              - options: [literal, elegant, modern]
              - options: [flatters, anticipates, misrepresents]
              - options: [predictably, paradoxically, regrettably]
            solutions:
              - answerKey: [0, 2, 1]
                explanation: The contrast with taking liberties gives “literal”. Awkwardness gives a false picture of a graceful author, and it is a paradox that freedom can be more faithful.
      - passage:
          paragraphs:
            - It was once widely held that a resource open to a whole community, such as a pasture or a fishery, must eventually be ruined, since each user gains the full benefit of taking more while bearing only a fraction of the cost. The only remedies appeared to be private ownership or control by the state. The political scientist Elinor Ostrom challenged this conclusion by documenting communities, from Swiss alpine villages to Spanish irrigation districts, that had managed shared resources for centuries. The pessimists, she argued, had confused common property with the absence of rules. Her successful communities defined who was entitled to use the resource, monitored one another, and punished violations, mildly at first.
            - Admirers sometimes take this work to show that local management is always best. Ostrom herself drew no such moral; she recorded failures as well as successes and distrusted universal prescriptions. Indeed, the conditions she identified indicate where difficulty should be expected. Villagers who meet daily can observe one another's conduct at little cost and expect their children to inherit the consequences. Where users are numerous, anonymous, and free to move on once a resource is depleted, those supports are missing, and institutions must be devised to do what familiarity elsewhere does unaided.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following best describes the organization of the passage?
            options:
              - A problem is posed, two solutions are compared, and the less familiar of them is finally rejected.
              - A prediction is made and the reasons for its failure are listed.
              - A theory is outlined and then confirmed by a series of examples.
              - A view is stated, a challenge is described, and a misreading of the challenge is corrected.
              - Two studies are summarized and their methods are criticized.
            solutions:
              - answerKey: [3]
                explanation: The first paragraph gives the old view and Ostrom's challenge. The second corrects her admirers.
                evidence: Ostrom herself drew no such moral
          - type: mcq
            taskType: reading_comprehension
            prompt: The passage suggests that informal management would be most difficult for
            options:
              - a garden tended by residents of one building
              - a woodland shared by the families of one long-settled village
              - a well used by a dozen neighboring farms
              - a canal maintained by hereditary members
              - an ocean fishery used by roving fleets from many nations
            solutions:
              - answerKey: [4]
                explanation: Roving fleets are numerous, anonymous and able to leave, the three conditions the author names.
                evidence: Where users are numerous, anonymous, and free to move on
          - type: multi
            taskType: reading_comprehension
            prompt: According to the passage, the successful communities did which of the following?
            options:
              - Divided the resource into private holdings
              - Specified who could use the resource
              - Imposed severe penalties for a first offense
            solutions:
              - answerKey: [1]
                explanation: They defined who was entitled to use it. Punishment was mild at first, and the property stayed common.
                evidence: defined who was entitled to use the resource
          - type: mcq
            taskType: reading_comprehension
            prompt: In Ostrom's view, the “pessimists” erred in assuming that
            options:
              - private owners always neglect the distant future
              - shared resources are necessarily unregulated
              - pastures and fisheries can be exhausted
              - states are able to enforce their own laws
              - individuals respond to costs and benefits
            solutions:
              - answerKey: [1]
                explanation: She said that they confused common property with having no rules.
                evidence: had confused common property with the absence of rules
      - questions:
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The new evidence does not refute the theory, but it does {{1}} the confidence with which it has been asserted.
            options: [explain, mimic, bolster, moderate, buttress, temper]
            solutions:
              - answerKey: [3, 5]
                explanation: “Does not refute, but” introduces a weaker kind of damage. Strengthening would not follow that concession.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The young pianist's {{1}} astonished the judges, who had expected a child to be unnerved by so large an audience.
            options: [trepidation, composure, stature, anxiety, repertoire, aplomb]
            solutions:
              - answerKey: [1, 5]
                explanation: They expected nerves and were astonished, so the child was calm.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Scholars have found the poem's allusions so {{1}} that the notes in the standard edition are longer than the text.
            options: [trite, offensive, recondite, hackneyed, sparse, abstruse]
            solutions:
              - answerKey: [2, 5]
                explanation: Long notes are needed for obscure references, not for overfamiliar ones.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The company's {{1}} response to the safety warnings, a single memo that nobody was required to read, was condemned at the inquiry.
            options: [perfunctory, panicked, belligerent, painstaking, cursory, thorough]
            solutions:
              - answerKey: [0, 4]
                explanation: One optional memo shows minimal effort.
      - passage:
          paragraphs:
            - 'Archaeologists once assumed that monumental building required agriculture, since only farming seemed able to feed a large workforce. At Göbekli Tepe in Turkey, however, massive carved pillars were erected some eleven thousand years ago, and the plant and animal remains found there belong to wild species. Some researchers have accordingly reversed the sequence, proposing that the need to feed builders encouraged cultivation. The proposal may be premature: cereals can be cultivated for centuries before their form changes enough to be recognized as domestic.'
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The last sentence suggests that
            options:
              - the site's builders may have grown crops that still looked wild
              - the site was abandoned once farming began
              - the pillars are probably much more recent than researchers have claimed
              - wild cereals could not have fed a large workforce
              - domestic cereals were brought to the site from elsewhere
            solutions:
              - answerKey: [0]
                explanation: If early crops look wild, wild-looking remains do not prove that there was no cultivation.
                evidence: cereals can be cultivated for centuries before their form changes
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence that reports the physical evidence that called an assumption into question.
            options:
              - Archaeologists once assumed that monumental building required agriculture, since only farming seemed able to feed a large workforce.
              - At Göbekli Tepe in Turkey, however, massive carved pillars were erected some eleven thousand years ago, and the plant and animal remains found there belong to wild species.
              - Some researchers have accordingly reversed the sequence, proposing that the need to feed builders encouraged cultivation.
              - 'The proposal may be premature: cereals can be cultivated for centuries before their form changes enough to be recognized as domestic.'
            solutions:
              - answerKey: [1]
                explanation: The pillars and wild remains are the evidence. The next sentence is an interpretation of it.
                evidence: At Göbekli Tepe in Turkey, however, massive carved pillars were erected some eleven thousand years ago, and the plant and animal remains found there belong to wild species.
      - passage:
          paragraphs:
            - Every manuscript known to have been copied at the abbey of Saint Aude uses a distinctive green ink. A newly discovered manuscript uses the same ink. A historian concludes that it, too, was copied at the abbey.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following, if true, most strengthens the historian's conclusion?
            options:
              - The abbey made the ink by a secret recipe and never supplied it to others.
              - The new manuscript concerns a subject that was popular at the time.
              - Green ink fades more slowly than most other inks.
              - Some of the abbey's manuscripts also use a common red ink.
              - The abbey produced more manuscripts than any other institution in its region did.
            solutions:
              - answerKey: [0]
                explanation: The argument needs the ink to be unique to the abbey, and this option says that it was.
                evidence: A newly discovered manuscript uses the same ink.
