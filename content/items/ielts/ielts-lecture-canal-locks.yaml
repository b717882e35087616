kind: audio
format: lecture
exam: ielts
section: listening
title: How boats climb hills
description: An engineering lecturer explains how a canal lock works and why every canal is short of water.
topic: Technology
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Lecturer: female_1
  lines:
    - speaker: Lecturer
      text: Good morning. Today's subject is a piece of engineering so successful that it has hardly changed in five hundred years, and that's the canal lock.
    - speaker: Lecturer
      text: The problem it solves is simple. Water lies flat, and land doesn't.
      spokenText: The problem it solves is simple. Wawder lies flat, and land doesn't.
    - speaker: Lecturer
      text: The earliest solution was to build a barrier across a river, with a single gate in it.
    - speaker: Lecturer
      text: When the gate was opened, boats going downstream were swept through on the rush of water, and boats going upstream had to be dragged against it.
      spokenText: When the gate was opened, boats going downstream were swept through on the rush of wawder, and boats going upstream had to be dragged against it.
    - speaker: Lecturer
      text: It was dangerous, of course, and it was slow. But the loudest complaints came from people who never got into a boat at all.
    - speaker: Lecturer
      text: These were the millers, because each opening let out the water that turned their wheels, and they might be unable to work for hours.
      spokenText: These were the millers, because each opening let out the wawder that turned their wheels, and they might be unable to work for hours.
    - speaker: Lecturer
      text: The answer was to use two sets of gates, a short distance apart.
    - speaker: Lecturer
      text: You'll often hear this described as an Italian idea, and the Dutch have a claim as well, but it was in use in China in the tenth century, long before it appeared in Europe.
    - speaker: Lecturer
      text: So let's imagine that we're looking at a typical lock from the side, with the higher water on our left.
      spokenText: So let's imagine that we're looking at a typical lock from the side, with the higher wawder on our left.
    - speaker: Lecturer
      text: The space between the two sets of gates, where the boat sits, is known as the chamber.
    - speaker: Lecturer
      text: It's usually lined with brick or stone.
    - speaker: Lecturer
      text: On top of each gate there's a long, heavy arm, called the balance beam.
    - speaker: Lecturer
      text: You push against it to swing the gate open, and its weight also stops the gate from sagging.
    - speaker: Lecturer
      text: Now, how does the water get in and out? Near the bottom of the gate there's an opening, covered by a small sliding panel.
      spokenText: Now, how does the wawder get in and out? Near the bottom of the gate there's an opening, covered by a small sliding panel.
    - speaker: Lecturer
      text: An engineer might call that a valve, but on British canals the word is paddle, and that's the one I'd like you to use.
    - speaker: Lecturer
      text: There's one more part to notice. Directly underneath the upper gate, a stone step sticks out into the lock.
    - speaker: Lecturer
      text: This is the sill, and it's hidden when the lock is full.
    - speaker: Lecturer
      text: If you're going down and you stay too close to that gate, the back of your boat can get caught on it as the water drops.
      spokenText: If you're going down and you stay too close to that gate, the back of your boat can get caught on it as the wawder drops.
    - speaker: Lecturer
      text: Suppose we're going up, though. We steer in, close the lower gates behind us, and let water in from above.
      spokenText: Suppose we're going up, though. We steer in, close the lower gates behind us, and let wawder in from above.
    - speaker: Lecturer
      text: No pump is needed, since gravity does all the lifting.
    - speaker: Lecturer
      text: People often ask what keeps the gates shut while this is going on, and they look for a bolt or a chain.
    - speaker: Lecturer
      text: In fact, a pair of gates meets at an angle, pointing upstream, so it's simply the pressure of the water that holds them together.
      spokenText: In fact, a pair of gates meets at an angle, pointing upstream, so it's simply the pressure of the wawder that holds them together.
    - speaker: Lecturer
      text: Until the two levels are equal, you couldn't open them however hard you tried.
    - speaker: Lecturer
      text: All this has a cost. Every time the lock is emptied, a great deal of water moves downhill, and it doesn't come back.
      spokenText: All this has a cost. Every time the lock is emptied, a great deal of wawder moves downhill, and it doesn't come back.
    - speaker: Lecturer
      text: So the highest section of a canal is always in danger of running dry.
    - speaker: Lecturer
      text: Local streams were seldom enough, and many companies had to construct reservoirs in the surrounding hills.
    - speaker: Lecturer
      text: They also had to stop water from leaking away through the bed of the canal.
      spokenText: They also had to stop wawder from leaking away through the bed of the canal.
    - speaker: Lecturer
      text: Today we might use concrete, but the early builders relied on clay, which was mixed with water and pressed down in layers.
      spokenText: Today we might use concrete, but the early builders relied on clay, which was mixed with wawder and pressed down in layers.
    - speaker: Lecturer
      text: And boat crews were expected to help. In dry summers, they could be made to wait for a second boat, so that the two could share a single lock.
    - speaker: Lecturer
      text: Finally, what if the hill is really steep? You can build one lock after another, but getting through twenty or thirty of them takes most of a day.
    - speaker: Lecturer
      text: That's why some engineers turned to boat lifts, which raise a whole tank of water with the boat floating inside it.
      spokenText: That's why some engineers turned to boat lifts, which raise a whole tank of wawder with the boat floating inside it.
    - speaker: Lecturer
      text: They were expensive to build and they needed constant repair, but they cut a journey of hours to a matter of minutes, and that was what mattered to the owners.
    - speaker: Lecturer
      text: Next week we'll work out why the tank weighs exactly the same whether there's a boat in it or not.
