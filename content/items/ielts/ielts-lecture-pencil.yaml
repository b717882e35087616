kind: audio
format: lecture
exam: ielts
section: listening
title: A short history of the pencil
description: How a single English mine, a war and a French inventor shaped an everyday object.
topic: History
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Lecturer: male_1
  lines:
    - speaker: Lecturer
      text: In this series we've been looking at how shortages drive invention, and today's example is probably lying on the desk in front of you.
    - speaker: Lecturer
      text: The story of the pencil begins in the sixteenth century, in a valley called Borrowdale, in the north of England.
    - speaker: Lecturer
      text: Local people there came across a deposit of a black, shiny substance, which they found useful for marking their sheep.
    - speaker: Lecturer
      text: They took it to be a kind of lead, and we still talk about the lead in a pencil today.
      spokenText: They took it to be a kind of led, and we still talk about the led in a pencil today.
    - speaker: Lecturer
      text: In fact it was graphite, which is a form of carbon, although chemists didn't establish that for another two hundred years.
    - speaker: Lecturer
      text: Now, graphite occurs in many parts of the world, but it's usually crumbly and mixed with other minerals.
    - speaker: Lecturer
      text: What made the English deposit special was that it was pure and solid, so it could simply be sawn into sticks.
    - speaker: Lecturer
      text: These were messy to hold, so people wrapped them in string, and later glued them into wooden cases.
    - speaker: Lecturer
      text: Artists loved the new material, and so did surveyors and merchants, who could now make notes outdoors without carrying a bottle of ink.
    - speaker: Lecturer
      text: But the government's interest was military. Graphite resists heat, and it was used to line the moulds in which cannonballs were made.
    - speaker: Lecturer
      text: It became so valuable that miners were searched at the end of each shift, and stealing it was made a serious crime.
    - speaker: Lecturer
      text: Let's move on to the seventeen nineties. France was at war with Britain, and its supply of good pencils was cut off.
    - speaker: Lecturer
      text: The French government turned to an inventor named Conté, who had previously been a portrait painter.
      spokenText: The French government turned to an inventor named Contay, who had previously been a portrait painter.
    - speaker: Lecturer
      text: His solution was to take ordinary, poor quality graphite, grind it to a powder, and mix it with clay.
    - speaker: Lecturer
      text: The paste was shaped into thin rods and baked in a kiln, rather like pottery.
    - speaker: Lecturer
      text: This was meant to be a substitute, but it turned out to be better than the original, and I want you to understand why.
    - speaker: Lecturer
      text: With natural graphite, you had to accept whatever came out of the ground. With a mixture, you could control the result.
    - speaker: Lecturer
      text: More clay gave a hard pencil with a fine, pale line, which suited engineers. Less clay gave a soft, dark one, which suited artists.
    - speaker: Lecturer
      text: That's the origin of the grades that are printed on pencils now.
    - speaker: Lecturer
      text: And because the raw materials could be found almost anywhere, the English lost their advantage, and the leading manufacturers of the next century were German and American.
    - speaker: Lecturer
      text: We shouldn't forget the wood. It has to be strong enough not to bend, yet soft enough to sharpen without splitting.
    - speaker: Lecturer
      text: For a long time the favourite was red cedar, from the south-eastern United States.
    - speaker: Lecturer
      text: So much was cut that by the early twentieth century, manufacturers were buying up old fences and barns to get hold of it.
    - speaker: Lecturer
      text: Eventually they switched to a different tree, from California. It worked perfectly well, but customers were suspicious, so it was dyed and perfumed to resemble the wood they were used to.
    - speaker: Lecturer
      text: As for the familiar shape, with six sides, people usually say that it stops the pencil from rolling off the table.
    - speaker: Lecturer
      text: That's true, but the attraction for the manufacturer is that it wastes less wood than a round one.
    - speaker: Lecturer
      text: So what's the general lesson? A country that has a wonderful natural resource has very little reason to experiment.
    - speaker: Lecturer
      text: It's often the competitor who has to manage without it that ends up understanding the product best.
    - speaker: Lecturer
      text: After the break, we'll see whether the same is true of rubber.
