kind: test
format: topical
exam: ielts
section: reading
title: The box that shrank the world
description: Complete notes on how containers changed ports.
topic: Business
tier: basic
releaseDay: 3
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: The shipping container
          paragraphs:
            - Until the 1950s, most cargo crossed the sea in sacks, barrels and crates, each of which had to be carried aboard and wedged into position by hand. A ship might spend as long in port as it did at sea, and theft was so common that merchants regarded it as an ordinary expense.
            - Malcom McLean, who had made his fortune in trucking, saw that it would be quicker to lift the whole body of a lorry onto the vessel. In 1956 his converted tanker, the Ideal X, carried fifty-eight containers from Newark to Houston. The savings were dramatic, yet the idea spread slowly at first, because rival firms built boxes that were not compatible with one another's equipment. International trade was transformed only after standard sizes were agreed in the 1960s.
            - There were losers too. Containers need vast areas of land for storage, which cramped city docks could not offer. Business moved to new terminals, and thousands of dock workers lost their jobs.
          glosses: [cargo-noun, compatible-adjective, wedge-verb, cramped-adjective]
        questions:
          - type: cloze
            taskType: note_completion
            prompt: Complete the notes with words from the passage.
            wordLimit: 1
            body:
              style: notes
              lines:
                - 'Before containers:'
                - traders accepted {{1}} as a normal cost
                - 'The change:'
                - McLean's wealth came from {{2}}
                - wide use had to wait for an agreement on {{3}}
                - 'The effects:'
                - older docks declined because they lacked {{4}}
            solutions:
              - {acceptedText: theft, explanation: “A normal cost” paraphrases “an ordinary expense”., evidence: theft was so common that merchants regarded it as an ordinary expense}
              - {acceptedText: trucking, explanation: “Wealth” paraphrases “fortune”. He turned to ships later., evidence: had made his fortune in trucking}
              - {acceptedText: sizes, explanation: Boxes from different firms did not match until their sizes were standardised., evidence: only after standard sizes were agreed}
              - {acceptedText: land, explanation: The city docks could not offer the land. Storage is what the land was needed for., evidence: Containers need vast areas of land for storage}
