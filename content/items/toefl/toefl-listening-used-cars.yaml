kind: test
format: topical
exam: toefl
section: listening
title: 'Lecture: examples and ideas'
description: Connect each example in an economics lecture with the idea that it illustrates.
topic: Business
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    instructions: Take notes as you listen. The lecture is longer than the talks in today's test, to build your stamina.
    durationSeconds: 540
    parts:
      - title: Academic Talk
        instructions: Listen to a lecture in an economics class.
        source: toefl-lecture-used-cars
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor mainly discuss?
            respSec: 30
            options:
              - Why new products lose their value so quickly
              - Why insurance costs more than it used to
              - How unequal knowledge harms trade, and some remedies
              - How to judge the condition of a used car
            solutions:
              - answerKey: [2]
                explanation: Cars and insurance are examples of asymmetric information, and the second half covers solutions.
                evidence: what happens when one side knows more than the other
          - type: mcq
            taskType: academic_talk
            prompt: In the example, why do the owners of good cars leave the market?
            respSec: 30
            options:
              - Buyers will pay only an average price.
              - They expect prices to rise later.
              - They cannot afford to offer a warranty.
              - Dealers refuse to handle their cars.
            solutions:
              - answerKey: [0]
                explanation: Unable to tell the cars apart, buyers offer seven thousand dollars for a car that is worth ten.
                evidence: you're being offered far less than it's worth
          - type: mcq
            taskType: academic_talk
            prompt: According to the professor, what is the real loss in such a market?
            respSec: 30
            options:
              - Sales that would benefit both sides do not happen.
              - Honest sellers begin to lie about their cars.
              - Buyers end up paying high prices for bad cars.
              - Unsafe cars remain on the road for longer.
            solutions:
              - answerKey: [0]
                explanation: He says that buyers are not cheated in the end. What is lost is the trade in good cars.
                evidence: those transactions never take place
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor talk about health insurance?
            respSec: 30
            options:
              - To give an example of a market that has solved the problem
              - To argue that some prices should be controlled
              - To compare medical bills with repair bills
              - To show that the buyer may be the better-informed side
            solutions:
              - answerKey: [3]
                explanation: Customers know more about their health than the company does, so the roles are reversed.
                evidence: There, it's the customer who knows more.
          - type: mcq
            taskType: academic_talk
            prompt: What makes a warranty an effective signal?
            respSec: 30
            options:
              - It is checked by an independent mechanic first.
              - It would be costly for the seller of a bad car.
              - It is required by law in most places.
              - It lowers the price that the buyer pays.
            solutions:
              - answerKey: [1]
                explanation: Only a seller with a good car can afford the promise, so it cannot easily be faked.
                evidence: a signal works only when it would be too expensive for a dishonest person to imitate
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor imply about chain restaurants?
            respSec: 30
            options:
              - They take advantage of travelers.
              - People choose them because their quality is known.
              - They care little about their reputation.
              - They generally serve better food than local restaurants.
            solutions:
              - answerKey: [1]
                explanation: The local place may be better, but a traveler has information only about the chain.
                evidence: The local place may well be better, but they have no way of knowing.
