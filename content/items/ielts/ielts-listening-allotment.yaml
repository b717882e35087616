kind: test
format: topical
exam: ielts
section: listening
title: 'A garden plot: fill in a form'
description: Catch names, numbers and corrections in an everyday phone call, as in Part 1.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    title: Listening
    durationSeconds: 600
    parts:
      - title: Renting a vegetable plot
        instructions: You will hear a man phoning a community garden.
        source: ielts-conversation-allotment
        previewSeconds: 40
        questions:
          - type: cloze
            taskType: form_completion
            prompt: Complete the form.
            wordLimit: 1
            allowsNumber: true
            body:
              style: form
              title: 'Ferry Lane Community Gardens: application'
              rows:
                - [Name, 'Martin {{1}}']
                - [Address, '16 {{2}} Street']
                - [Occupation, '{{3}}']
                - [Yearly rent, '£{{4}}']
                - [Position of plot, 'near the {{5}}']
                - [Must bring, 'his own {{6}}']
                - [Must not plant, '{{7}}']
                - [Shared job this year, 'repairing the {{8}}']
                - [Date of first session, '{{9}}']
                - [Should go to, 'the {{10}}']
            solutions:
              - acceptedText: Selwyn
                explanation: The surname is spelled out, and the spelling must be exact.
                evidence: S-E-L-W-Y-N
              - acceptedText: Castle
                explanation: Station Road is the address he is leaving.
                evidence: That's sixteen, Castle Street.
              - acceptedText: nurse
                explanation: He trained as a chef, but he now works as a nurse.
                evidence: I've just started work as a nurse
              - acceptedText: 45|forty-five
                explanation: He takes a half plot. Eighty pounds is for a full one, and ten is the key deposit.
                evidence: a half is forty-five
              - acceptedText: pond
                explanation: He chooses “the second one”, so you must remember that the car park came first and the pond second.
                evidence: the other's down by the pond
              - acceptedText: gloves
                explanation: Spades, forks and wheelbarrows can be borrowed; gloves cannot.
                evidence: The only thing we don't lend is gloves
              - acceptedText: trees
                explanation: Fruit bushes are allowed, but trees cast too much shade.
                evidence: we don't allow trees
              - acceptedText: paths
                explanation: The shed was last year's job and the fence must wait. “Mending” means repairing.
                evidence: this year we'll be mending the paths
              - acceptedText: 19 March|19th March|March 19|March 19th|nineteenth March|March nineteenth
                explanation: The session on the fifth is full, so he takes the next one.
                evidence: The nineteenth of March. Yes, I'm free then.
              - acceptedText: office
                explanation: The group normally meets at the gate, but he is asked to go to the office.
                evidence: if you come straight to the office
