kind: test
format: topical
exam: ielts
section: reading
title: A language you can whistle
description: Complete sentences about speech that crosses valleys.
topic: Society
tier: basic
releaseDay: 36
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: The whistlers of La Gomera
          paragraphs:
            - La Gomera, one of the Canary Islands, is cut by ravines so deep that a neighbour who is clearly visible may be an hour's walk away. For centuries, herders saved themselves the journey by whistling. A good whistle carries for several kilometres, much further than a shout.
            - Silbo, as the practice is known, is not a code with a fixed set of messages. It reproduces ordinary Spanish, replacing vowels and consonants with changes in pitch, so anything that can be said can in principle be whistled. Because there are fewer whistled sounds than spoken ones, many words are ambiguous, and listeners depend on context to tell them apart. Brain scans show that skilled whistlers process Silbo in regions associated with language, whereas people unfamiliar with it do not.
            - By the late twentieth century, emigration, roads and telephones had brought Silbo close to extinction, and many parents associated it with poverty. Its revival owes much to a decision, in 1999, to make it compulsory in the island's schools.
          glosses: [ambiguous-adjective, ravine-noun, revival-noun, compulsory-adjective]
        questions:
          - type: cloze
            taskType: sentence_completion
            prompt: Complete the sentences with words from the passage.
            wordLimit: 1
            body:
              style: text
              lines:
                - Silbo represents the sounds of speech by varying its {{1}}.
                - Words that sound alike are identified from their {{2}}.
                - Some families came to see whistling as a sign of {{3}}.
                - The island's {{4}} have played a large part in its recovery.
            solutions:
              - {acceptedText: pitch, explanation: “Varying” paraphrases “changes in”., evidence: replacing vowels and consonants with changes in pitch}
              - {acceptedText: context, explanation: “Identified” paraphrases “tell them apart”., evidence: listeners depend on context to tell them apart}
              - {acceptedText: poverty, explanation: 'Emigration was a cause of the decline, but this is what parents linked Silbo with.', evidence: many parents associated it with poverty}
              - {acceptedText: schools, explanation: “Recovery” paraphrases “revival”., evidence: to make it compulsory in the island's schools}
