kind: test
format: topical
exam: gre
section: verbal
title: Short passages
description: Read for purpose, inference and meaning in context.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: verbal
    title: Verbal Reasoning
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 780
    parts:
      - passage:
          paragraphs:
            - The standard time zones that now seem a fact of nature were in the United States the work of private companies. Until 1883, most towns set their clocks by the local sun, and railroads kept dozens of different times. In that year the railroads agreed among themselves on a few broad zones; Congress did not write the system into law until 1918. The episode is sometimes offered as proof that coordination needs no government. Yet the railroads acted partly to forestall legislation that they feared would be less convenient, and their scheme spread quickly because many city governments adopted it within months.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The author's main point is that the adoption of time zones
            options:
              - proves that private coordination is efficient
              - was resisted by most towns and cities
              - owed more to government than one interpretation allows
              - served the railroads at the public's expense
              - was delayed for several decades by the opposition of Congress
            solutions:
              - answerKey: [2]
                explanation: The last sentence gives two ways in which government mattered, against the claim that none was needed.
                evidence: Yet the railroads acted partly to forestall legislation
          - type: multi
            taskType: reading_comprehension
            prompt: The passage supports which of the following?
            options:
              - Time zones were in use before federal law required them.
              - The railroads thought that legislation on time was possible.
              - The zones of 1918 were less convenient than those of 1883.
            solutions:
              - answerKey: [0, 1]
                explanation: The zones date from 1883 and the law from 1918, and the railroads acted to forestall a law. The two sets of zones are not compared.
                evidence: Congress did not write the system into law until 1918
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence that states the interpretation that the author goes on to question.
            options:
              - The standard time zones that now seem a fact of nature were in the United States the work of private companies.
              - Until 1883, most towns set their clocks by the local sun, and railroads kept dozens of different times.
              - In that year the railroads agreed among themselves on a few broad zones; Congress did not write the system into law until 1918.
              - The episode is sometimes offered as proof that coordination needs no government.
              - Yet the railroads acted partly to forestall legislation that they feared would be less convenient, and their scheme spread quickly because many city governments adopted it within months.
            solutions:
              - answerKey: [3]
                explanation: “Is sometimes offered” reports other people's view, and “Yet” then challenges it.
                evidence: The episode is sometimes offered as proof that coordination needs no government.
      - passage:
          paragraphs:
            - 'A cuckoo chick looks nothing like the young of the reed warblers that raise it, yet the warblers, which readily eject an egg that differs slightly from their own, feed it devotedly. One explanation holds that birds learn the appearance of their offspring from their first brood. For eggs this is fairly safe: even a parasitized first clutch consists mostly of the host''s own. But a cuckoo hatchling pushes everything else out of the nest. A warbler parasitized in its first season would learn the cuckoo alone, and would reject its own chicks ever after.'
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The passage is primarily concerned with
            options:
              - describing the methods by which a parasite selects its hosts
              - disputing a claim about how birds learn
              - explaining why a species is declining
              - accounting for an apparent inconsistency in behavior
              - comparing the eggs of two species
            solutions:
              - answerKey: [3]
                explanation: The puzzle is that warblers reject odd eggs but accept odd chicks, and the rest explains it.
                evidence: which readily eject an egg that differs slightly from their own, feed it devotedly
          - type: mcq
            taskType: reading_comprehension
            prompt: The explanation implies that warblers do not learn to recognize chicks because
            options:
              - chicks change their appearance too quickly as they grow
              - first broods are never parasitized
              - the cost of learning wrongly would be very high
              - they have poorer eyesight than cuckoos
              - cuckoo chicks closely resemble warbler chicks
            solutions:
              - answerKey: [2]
                explanation: One unlucky first season would make a bird reject all its own later young.
                evidence: would reject its own chicks ever after
      - passage:
          paragraphs:
            - Still-life painting was ranked lowest among the genres by the French Academy, on the ground that it demanded only imitation, whereas scenes from history demanded invention. That very lowliness later recommended it to innovators. Because no one looked to a bowl of apples for moral instruction, a painter could distort its perspective or exaggerate its color without being accused of mistreating the subject, and viewers, having no story to follow, were obliged to attend to the painting itself.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: According to the passage, still life attracted innovators because
            options:
              - it offered subtle moral lessons
              - its subjects carried few expectations
              - the Academy had ceased to judge it
              - its materials were inexpensive to obtain
              - it required little technical training
            solutions:
              - answerKey: [1]
                explanation: Nobody expected a lesson or a story from apples, which left painters free.
                evidence: no one looked to a bowl of apples for moral instruction
          - type: mcq
            taskType: reading_comprehension
            prompt: In the context in which it appears, “recommended it to” most nearly means
            options:
              - made it attractive to
              - excused it from
              - entrusted it to
              - described it to
              - made it compulsory for
            solutions:
              - answerKey: [0]
                explanation: A quality that recommends something makes it appealing. No one is giving advice.
                evidence: That very lowliness later recommended it to innovators.
          - type: multi
            taskType: reading_comprehension
            prompt: It can be inferred that the French Academy
            options:
              - forbade its members to paint still lifes
              - encouraged experiments with perspective
              - valued invention above imitation
            solutions:
              - answerKey: [2]
                explanation: Its ranking rests on that preference. A low rank is not a ban, and the experiments came from later innovators.
                evidence: it demanded only imitation, whereas scenes from history demanded invention
