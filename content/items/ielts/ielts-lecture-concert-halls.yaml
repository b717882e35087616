kind: audio
format: lecture
exam: ielts
section: listening
title: Why concert halls sound good
description: An architecture lecture on echoes, seat cushions and the best shape for a hall.
topic: Arts
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Lecturer: male_1
  lines:
    - speaker: Lecturer
      text: When you listen to an orchestra in a large hall, only a small part of the sound comes to you directly from the instruments.
    - speaker: Lecturer
      text: The rest has bounced off the walls and the ceiling first. So in a real sense, the building is one of the performers.
    - speaker: Lecturer
      text: Until the end of the nineteenth century, architects had no way of predicting how a room would sound. They copied halls that had worked, and hoped for the best.
    - speaker: Lecturer
      text: That changed because of a lecture theatre at Harvard University, in which it was almost impossible to understand the lecturer.
    - speaker: Lecturer
      text: A spoken word hung in the air for more than five seconds, by which time the speaker had said a dozen more.
    - speaker: Lecturer
      text: The problem was passed to a young physicist named Wallace Sabine.
      spokenText: The problem was passed to a young physicist named Wallace Saybin.
    - speaker: Lecturer
      text: He worked at night, when the streets were quiet, using an organ pipe, a stopwatch and his own ears.
    - speaker: Lecturer
      text: He borrowed hundreds of seat cushions from a nearby theatre, carried them in a few at a time, and measured how long the sound took to die away.
    - speaker: Lecturer
      text: We call that the reverberation time, and he discovered that it depends on two things.
    - speaker: Lecturer
      text: It increases with the volume of the room, and it decreases with the amount of absorbent material inside it.
    - speaker: Lecturer
      text: Now, there's no single correct figure. For speech, you want about one second or less, so that each syllable is distinct.
    - speaker: Lecturer
      text: For a symphony, about two seconds is generally preferred, because the notes blend together and the sound feels warm.
    - speaker: Lecturer
      text: And in a great stone cathedral it may be eight seconds or more, which is one reason why the music written for such places tends to move so slowly.
    - speaker: Lecturer
      text: However, two halls can have the same reverberation time and still sound quite different, so something else must be involved. That something is shape.
    - speaker: Lecturer
      text: Several of the most admired halls in the world, including those in Vienna and Boston, are long, tall and narrow. They're known as shoebox halls.
    - speaker: Lecturer
      text: In the twentieth century, many architects preferred a plan that spread out like a fan, since this gave more people a good view of the stage.
    - speaker: Lecturer
      text: But audiences often found the sound thin and distant.
    - speaker: Lecturer
      text: The explanation is that we like early reflections to reach us from the sides. When the left and right ears receive slightly different signals, we feel surrounded by the music.
    - speaker: Lecturer
      text: A narrow hall provides those reflections, whereas in a fan, the walls send them towards the back.
    - speaker: Lecturer
      text: The older halls had another advantage, which was entirely accidental. They were full of statues and carved decoration, and those irregular surfaces scatter sound in all directions.
    - speaker: Lecturer
      text: A large, smooth wall can produce a harsh echo. So when you see bumps and ridges on the walls of a modern hall, they aren't there just for appearance.
    - speaker: Lecturer
      text: And what absorbs the most sound in a concert hall? Students usually say the curtains or the carpet, but it's the audience.
    - speaker: Lecturer
      text: This creates a difficulty for musicians, who rehearse in an empty room and perform in a full one.
    - speaker: Lecturer
      text: The usual answer is to design padded seats that absorb about as much sound when they're empty as when somebody's sitting in them.
    - speaker: Lecturer
      text: Today, of course, we have computer simulations, but for major projects, designers still often build a physical model, at perhaps a tenth of the real size, and test it with tiny microphones.
    - speaker: Lecturer
      text: When a building is going to cost hundreds of millions, it's wise to check the answer twice.
