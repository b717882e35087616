kind: test
format: topical
exam: ielts
section: reading
title: Why every banana is the same
description: Answer three questions on a fruit with a hidden weakness.
topic: Nature
tier: basic
releaseDay: 34
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: One banana
          paragraphs:
            - 'Wild bananas are full of hard seeds. The varieties we eat are sterile, and new plants are grown from pieces of old ones, so an entire plantation is genetically identical. For exporters this is a great convenience: the fruit ripens at a predictable rate and fits standard boxes. But a disease that can kill one plant can kill them all.'
            - This has happened before. Until the 1950s, the export trade depended on a variety called the Gros Michel, which was devastated by a fungus that persists in soil for decades. Growers turned, with some reluctance, to the Cavendish. It bruised more easily and was widely thought to be blander, but it would grow in infected ground.
            - Now a new strain of the fungus is attacking the Cavendish, and laboratories are racing to produce a resistant replacement. They may well succeed. Yet if that replacement is then planted everywhere, to the exclusion of everything else, the industry will merely have reset the clock.
          glosses: [persist-verb, sterile-adjective, fungus-noun, devastate-verb]
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: Why do exporters value identical plants?
            options:
              - The fruit is consistent.
              - The plants need less land.
              - The fruit resists most diseases.
              - The seeds are easy to collect.
            solutions:
              - {answerKey: [0], explanation: Predictable ripening and a standard size both mean consistency., evidence: the fruit ripens at a predictable rate and fits standard boxes}
          - type: mcq
            taskType: multiple_choice
            prompt: Why was the Cavendish adopted?
            options:
              - It was less easily damaged in transport.
              - It survived where the older variety died.
              - It removed the fungus from the soil.
              - Customers preferred its stronger flavour.
            solutions:
              - {answerKey: [1], explanation: 'It was considered blander and more delicate. Its advantage was tolerating the fungus, not removing it.', evidence: it would grow in infected ground}
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer mean by “reset the clock”?
            options:
              - The research will finish too late.
              - Growers will return to an old variety.
              - Bananas will take longer to ripen.
              - The same problem will arise again.
            solutions:
              - {answerKey: [3], explanation: Relying on a single new variety would recreate the weakness that caused both crises., evidence: 'if that replacement is then planted everywhere, to the exclusion of everything else'}
