kind: test
format: topical
exam: ielts
section: speaking
title: 'Part 2: journeys and places'
description: Practise the two-minute talk with two cue cards, one about an event and one about a place.
topic: Travel
tier: basic
authoredOn: 2027-01-07
sections:
  - section: speaking
    title: Speaking
    parts:
      - title: First cue card
        instructions: You have one minute to prepare. Then talk about the topic on the card for up to two minutes.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe a journey that took longer than you expected.
            body:
              style: notes
              lines:
                - 'You should say:'
                - where you were going
                - what caused the delay
                - what you did while you waited
                - and explain how you felt about the journey afterwards.
            prepSec: 60
            respSec: 120
            sampleAnswer: The journey that springs to mind is a train trip I took about three winters ago. I was going home for my sister's engagement party, and it's normally a very straightforward ride, four hours or so. On this occasion it took thirteen. What happened was that it had been snowing heavily all morning, and somewhere up in the hills a tree came down across the line. We ground to a halt in the middle of nowhere, and the driver announced that we'd be moving shortly, which turned out to be wildly optimistic. For the first couple of hours everyone just stared at their phones and sighed. But there was hardly any signal, and one by one the batteries died, so people had no choice but to talk. The woman next to me was on her way back from visiting her mother, who'd loaded her up with homemade pastries, and she passed them round the whole carriage. Somebody produced a pack of cards, and I ended up playing for hours with a dentist and two soldiers. By the time we pulled in, I'd missed the party altogether, and at the time I was really upset about that. Looking back, though, I'm almost glad it happened. I must have made that trip thirty times, and it's the only one I can actually remember. It showed me how friendly strangers can be once they've got something in common.
          - type: speaking
            taskType: familiar_topic
            prompt: Do you usually mind waiting?
            prepSec: 0
            respSec: 20
            sampleAnswer: It depends on whether I know how long it'll be. If I'm told it's an hour, I'm happy to read a book. It's the uncertainty that gets on my nerves.
      - title: Second cue card
        instructions: You have one minute to prepare. Then talk about the topic on the card for up to two minutes.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe a quiet place that you like to visit.
            body:
              style: notes
              lines:
                - 'You should say:'
                - where it is
                - how you first found it
                - what you do there
                - and explain why this place matters to you.
            prepSec: 60
            respSec: 120
            sampleAnswer: I'm going to talk about a little roof garden on top of the central library in my city. It's right in the middle of the business district, about eight floors up, and yet hardly anyone seems to know it exists, probably because there's only one tiny sign. I stumbled across it completely by accident. I was revising for my final exams, and every desk in the building was taken, so I kept climbing the stairs in the hope of finding a free corner. At the very top I pushed open what I thought was a fire door, and there was this garden, with long grasses, a few olive trees and half a dozen wooden benches. These days I go about once a week, usually in my lunch break. I don't do anything much, and that's really the point. I eat a sandwich, I watch the clouds, and sometimes I write a few lines in a notebook. You can still hear the traffic, but it's so far below that it sounds almost like the sea. I suppose it matters to me because I'm very rarely on my own. I share a flat with three other people and I work in an open-plan office, so somebody's always asking me something. Twenty minutes up there clears my head, and whatever I've been worrying about tends to shrink back to its proper size. I have to admit I've never told my colleagues about it.
          - type: speaking
            taskType: familiar_topic
            prompt: Is it easy to find quiet places where you live?
            prepSec: 0
            respSec: 20
            sampleAnswer: Not really, no. It's a densely populated city and there's building work everywhere. Your best chance is to get up early, because before seven even the main park is practically deserted.
