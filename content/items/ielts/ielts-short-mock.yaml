kind: test
format: short_mock
exam: ielts
title: Short mock, every task
description: Meet each kind of IELTS question once before you sit a full mock.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    instructions: You will hear each recording once. Read the questions first, and answer as you listen.
    durationSeconds: 360
    parts:
      - title: Part 1
        instructions: A student phones a community bicycle workshop.
        previewSeconds: 20
        audio:
          voices: {Organiser: female_1, Daniel: male_1}
          lines:
            - {speaker: Organiser, text: "Good morning, Canal Street Bicycle Workshop. How can I help?"}
            - {speaker: Daniel, text: "Hello. I'd like to join your repair course. My name is Daniel Forest, like the place with trees."}
            - {speaker: Organiser, text: "The group that starts on the fourteenth of July is full, I'm afraid. But there's room on the twenty-first of July."}
            - {speaker: Daniel, text: "That's fine. Your poster said it costs twenty pounds."}
            - {speaker: Organiser, text: "That's the full price. As a student you only pay fifteen."}
            - {speaker: Daniel, text: "Great. Should I bring my own tools?"}
            - {speaker: Organiser, text: "No, we have plenty, and we have old bicycles to practise on. Do bring some gloves, though."}
            - {speaker: Organiser, text: "We'll lend you an apron. And the cafe next door has closed, so you'll need a packed lunch."}
            - {speaker: Daniel, text: "And where do I go when I arrive?"}
            - {speaker: Organiser, text: "Come in through the gate and you'll see a fountain in the middle of the yard. The office is the first building on your right."}
            - {speaker: Organiser, text: "Sign in there, then walk past the fountain. The classroom is in the far corner on your left."}
            - {speaker: Daniel, text: "Thanks. Repairs aren't expensive here, but I'm cycling across Spain in the autumn and I'll be a long way from any shop."}
        questions:
          - type: cloze
            taskType: form_completion
            prompt: Complete the form.
            wordLimit: 1
            allowsNumber: true
            body:
              style: form
              title: Repair course booking
              rows:
                - [Name, "Daniel {{1}}"]
                - [Start date, "{{2}}"]
                - [Fee, "£{{3}}"]
            solutions:
              - {acceptedText: Forest, explanation: "Daniel explains his surname by comparing it to a place with trees.", evidence: "My name is Daniel Forest"}
              - {acceptedText: 21 July, explanation: "The fourteenth is mentioned first, but that group is full.", evidence: "there's room on the twenty-first of July"}
              - {acceptedText: "15", explanation: "Twenty pounds is the full price. Students pay less.", evidence: "As a student you only pay fifteen."}
          - type: multi
            taskType: multiple_answers
            prompt: What should Daniel bring to the course?
            selectionCount: 2
            options: [Tools, Gloves, A bicycle, Food, An apron]
            solutions:
              - {answerKey: [1], explanation: "The workshop has tools and bicycles, but asks him for gloves.", evidence: "Do bring some gloves, though."}
              - {answerKey: [3], explanation: "A packed lunch is food. The apron is lent to him.", evidence: "you'll need a packed lunch"}
          - type: blank_choice
            taskType: map_labelling
            prompt: Label the plan of the workshop.
            figure:
              type: drawing
              title: Canal Street Bicycle Workshop
              description: A yard with the gate at the bottom and a fountain in the middle. A is top left, B top right, C bottom left and D bottom right.
              height: 72
              shapes:
                - {type: rectangle, coordinates: [2, 2, 96, 58]}
                - {type: rectangle, coordinates: [6, 6, 24, 17], fill: neutral}
                - {type: rectangle, coordinates: [70, 6, 24, 17], fill: neutral}
                - {type: rectangle, coordinates: [6, 39, 24, 17], fill: neutral}
                - {type: rectangle, coordinates: [70, 39, 24, 17], fill: neutral}
                - {type: circle, coordinates: [50, 30, 12], fill: blue, label: Fountain}
                - {type: marker, coordinates: [18, 14.5], label: A}
                - {type: marker, coordinates: [82, 14.5], label: B}
                - {type: marker, coordinates: [18, 47.5], label: C}
                - {type: marker, coordinates: [82, 47.5], label: D}
                - {type: arrow, coordinates: [50, 64, 50, 50]}
                - {type: text, coordinates: [50, 68], label: Gate}
            options: [A, B, C, D]
            blanks: [{label: Office}, {label: Classroom}]
            solutions:
              - {answerKey: [3], explanation: "From the gate, the first building on the right is at the bottom right of the plan.", evidence: "The office is the first building on your right."}
              - {answerKey: [0], explanation: "Past the fountain, the far left corner is at the top left of the plan.", evidence: "The classroom is in the far corner on your left."}
          - type: mcq
            taskType: multiple_choice
            prompt: Why does Daniel want to take the course?
            options: [To spend less money on repairs, To find a job in a bicycle shop, To prepare for a long journey]
            solutions:
              - {answerKey: [2], explanation: "He says repairs are not expensive. His worry is being far from a shop in Spain.", evidence: "I'm cycling across Spain in the autumn"}
  - section: reading
    instructions: Read the passage and answer the questions in any order.
    durationSeconds: 900
    parts:
      - title: Passage 1
        passage:
          title: The trade in frozen water
          isLettered: true
          glosses: [ridicule-noun, cargo-noun, insulate-verb, uniform-adjective, contaminate-verb, obsolete-adjective]
          paragraphs:
            - In 1806 a young Boston merchant named Frederic Tudor sent a ship loaded with pond ice to the Caribbean island of Martinique. The scheme attracted ridicule at home, and at first the doubters seemed to be right. Much of the cargo survived the voyage, but the island had no building in which to store it, and Tudor watched his investment melt. In the following years he was imprisoned more than once for debt.
            - Two improvements rescued the business. Tudor found that sawdust, which timber mills treated as waste, insulated the ice remarkably well. Then, in the 1820s, his supplier Nathaniel Wyeth devised a horse-drawn cutter that produced uniform blocks. These could be stacked so tightly that little warm air passed between them. By 1833 New England ice was being sold in Calcutta, after about four months at sea.
            - A harvest followed a fixed routine. Workers first cleared the snow from the pond, since it slowed the freezing of the water beneath. The cutter then marked a grid on the surface, and men finished the job with long saws. The loose blocks were floated along a channel to the shore and hauled up a ramp into an ice house, where a drain in the floor carried off the meltwater.
            - Towards the end of the century, growing towns contaminated many of the ponds and rivers on which the harvesters relied, and mild winters caused shortages. Factories, meanwhile, had learned to make clean ice in any season. By the time electric refrigerators became common in American kitchens, the natural product was already almost obsolete.
        questions:
          - type: blank_choice
            taskType: matching_headings
            prompt: Choose the correct heading for each paragraph.
            options: [Why an industry declined, The dangers faced by workers, An unpromising start, Competition between merchants]
            blanks: [{label: Paragraph A}, {label: Paragraph D}]
            solutions:
              - {answerKey: [2], explanation: "The paragraph describes the first shipment and its failure.", evidence: "at first the doubters seemed to be right"}
              - {answerKey: [0], explanation: "Pollution, mild winters and factories are three causes of the decline. No rival merchant appears.", evidence: "the natural product was already almost obsolete"}
          - type: mcq
            taskType: true_false_not_given
            prompt: Tudor's first shipment had melted by the time it reached Martinique.
            options: ["True", "False", Not Given]
            solutions:
              - {answerKey: [1], explanation: "The ice melted after it arrived, because there was nowhere to store it.", evidence: "Much of the cargo survived the voyage"}
          - type: mcq
            taskType: yes_no_not_given
            prompt: Wyeth deserves to be better known than Tudor.
            options: ["Yes", "No", Not Given]
            solutions:
              - {answerKey: [2], explanation: "The writer describes Wyeth's invention but gives no view on his reputation.", evidence: "his supplier Nathaniel Wyeth devised a horse-drawn cutter"}
          - type: cloze
            taskType: table_completion
            prompt: Complete the table with words from the passage.
            wordLimit: 2
            body:
              style: table
              rows:
                - [Person, Improvement]
                - [Tudor, "packed the ice in {{1}}"]
                - [Wyeth, "cut blocks that let little {{2}} through a stack"]
            solutions:
              - {acceptedText: sawdust, explanation: "Sawdust was the material that kept the ice cold.", evidence: "Tudor found that sawdust"}
              - {acceptedText: (warm) air, explanation: "Blocks of one size left almost no gaps for air.", evidence: "little warm air passed between them"}
          - type: cloze
            taskType: flow_chart_completion
            prompt: Complete the flow chart with words from the passage.
            wordLimit: 1
            body:
              style: flow_chart
              title: Harvesting ice
              lines: ["The {{1}} is removed from the pond.", "A {{2}} is cut into the surface.", The blocks are sawn free and floated to land.]
            solutions:
              - {acceptedText: snow, explanation: "“Removed” paraphrases “cleared”.", evidence: "Workers first cleared the snow from the pond"}
              - {acceptedText: grid, explanation: "The cutter marks a grid before the sawing. The channel is used afterwards.", evidence: "The cutter then marked a grid on the surface"}
          - type: cloze
            taskType: diagram_labelling
            prompt: Label the diagram with words from the passage.
            wordLimit: 1
            figure:
              type: drawing
              title: An ice house
              description: A building beside a pond. The first label points to a slope from the pond to the building, the second to a pipe under its floor.
              height: 62
              shapes:
                - {type: rectangle, coordinates: [2, 44, 26, 10], fill: blue, label: Pond}
                - {type: polygon, coordinates: [28, 44, 58, 26, 58, 44], fill: orange}
                - {type: polygon, coordinates: [58, 44, 58, 16, 77, 4, 96, 16, 96, 44], fill: neutral}
                - {type: rectangle, coordinates: [65, 24, 24, 17], fill: blue, label: Ice}
                - {type: rectangle, coordinates: [75, 44, 4, 12], fill: neutral}
                - {type: marker, coordinates: [32, 20], label: "1"}
                - {type: arrow, coordinates: [35, 24, 42, 34]}
                - {type: marker, coordinates: [58, 54], label: "2"}
                - {type: arrow, coordinates: [63, 53, 74, 51]}
            body:
              style: text
              lines: ["A {{1}} for raising the blocks", "A {{2}} for removing water"]
            solutions:
              - {acceptedText: ramp, explanation: "The blocks were pulled up this slope into the building.", evidence: "hauled up a ramp into an ice house"}
              - {acceptedText: drain, explanation: "The opening in the floor let melted ice run away.", evidence: "a drain in the floor carried off the meltwater"}
          - type: cloze
            taskType: note_completion
            prompt: Complete the notes with words from the passage.
            wordLimit: 2
            body:
              style: notes
              lines: ["Problems late in the century:", polluted ponds and rivers, "too little ice after {{1}}"]
            solutions:
              - {acceptedText: mild winters, explanation: "“Too little ice” paraphrases “shortages”.", evidence: "mild winters caused shortages"}
          - type: blank_choice
            taskType: summary_completion
            prompt: Complete the summary with words from the list.
            body:
              style: text
              lines: ["Factory ice had two advantages over natural ice: its {{1}} and its constant {{2}}."]
            options: [availability, price, weight, purity, shape]
            blanks: [{}, {}]
            solutions:
              - {answerKey: [3], explanation: "“Clean” points to purity. The passage says nothing about price.", evidence: "had learned to make clean ice"}
              - {answerKey: [0], explanation: "Ice made in any season is always available.", evidence: "in any season"}
  - section: writing
    instructions: Write in full sentences. There is no spelling help, as in the real test.
    durationSeconds: 1200
    parts:
      - title: Task 1
        questions:
          - type: essay
            taskType: chart_description
            prompt: The chart shows how students at one university travelled to campus in 2005 and 2025. Describe the main features and compare the two years.
            minWordCount: 150
            figure:
              type: bar
              title: Main way of travelling to campus
              unit: "%"
              categories: [Car, Bus, Bicycle, On foot]
              series:
                - {name: "2005", values: [42, 28, 10, 20]}
                - {name: "2025", values: [18, 33, 30, 19]}
            sampleAnswer: |-
              The bar chart compares the proportions of students at one university who used four forms of transport to reach the campus in 2005 and 2025.

              Overall, there was a clear shift away from driving and towards cycling. The car fell from the most common choice to the least common, while the bus took its place at the top.

              In 2005, 42 per cent of students travelled by car, which was one and a half times the share who took the bus. Twenty years later, the figure for driving had more than halved, to just 18 per cent. Bus use rose moderately over the same period, from 28 to 33 per cent.

              The sharpest growth was in cycling. Only one student in ten rode a bicycle in 2005, but this proportion had tripled by 2025, leaving it just three percentage points behind the bus. Walking, by contrast, barely changed, accounting for about a fifth of students in both years.
  - section: speaking
    instructions: Answer each question aloud, as you would to an examiner.
    durationSeconds: 420
    parts:
      - title: Part 1
        questions:
          - type: speaking
            taskType: familiar_topic
            prompt: How do you usually get around your town?
            respSec: 30
            sampleAnswer: Mostly by bus, because there's a stop right outside my building and I have a student pass. If the weather is good, I'd rather walk. It takes a little longer, but it clears my head before classes.
      - title: Part 2
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe something that you repaired or had repaired.
            body:
              style: notes
              lines: [what it was, what was wrong with it, how it was repaired, why you did not replace it]
            prepSec: 60
            respSec: 120
            sampleAnswer: I'd like to talk about an old radio that belonged to my grandfather. It stood in his kitchen for about forty years, and when he moved to a smaller flat he gave it to me. Unfortunately, a few weeks later it started to crackle, and then one morning it went completely silent. I took it to two shops, and both told me that it wasn't worth fixing. Then a neighbour mentioned a club where volunteers help people to mend things for free. A retired engineer there opened the back and spotted the problem almost immediately. A single wire had worked loose. Instead of doing the job himself, he handed me the tools and talked me through it, which made me rather nervous. It took nearly an hour, but when we switched it on and heard music, the whole room clapped. Of course, I could have bought a new radio for very little money. But that sound reminds me of having breakfast with my grandfather, and no shop could sell me that.
      - title: Part 3
        questions:
          - type: speaking
            taskType: discussion
            prompt: Why do many people replace things instead of repairing them?
            respSec: 60
            sampleAnswer: I think it comes down to cost and convenience. Factories can produce a kettle so cheaply that an hour of a technician's time costs more than a new one. On top of that, many products are sealed, so you couldn't open them even if you wanted to. Attitudes may be changing, though. People are more aware of waste than they used to be, and some governments now require manufacturers to supply spare parts.
