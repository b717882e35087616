kind: audio
format: lecture
exam: ielts
section: listening
title: The psychology of queues
description: A business lecturer explains why some waits feel much longer than others.
topic: Business
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Lecturer: male_1
  lines:
    - speaker: Lecturer
      text: Today we're going to look at something that every service business has to manage, and that's the queue.
    - speaker: Lecturer
      text: The mathematical study of queues began in Denmark, in the early twentieth century.
    - speaker: Lecturer
      text: You might guess that it started with shops or railways, but in fact the problem came from the telephone industry, where a mathematician named Erlang wanted to know how many lines a town would need.
    - speaker: Lecturer
      text: The theory that grew from his work has one lesson that managers still find hard to accept.
    - speaker: Lecturer
      text: Customers don't arrive at neat intervals. They come in random bunches.
    - speaker: Lecturer
      text: So if you plan for your staff to be busy every minute of the day, there's nothing in reserve when a bunch arrives, and the queue grows very rapidly.
    - speaker: Lecturer
      text: A certain amount of spare capacity isn't waste. It's what keeps the system moving.
    - speaker: Lecturer
      text: But mathematics only takes us so far, because people are very poor at judging how long they've waited.
    - speaker: Lecturer
      text: What they remember is how the wait felt, and there are several things that make it feel worse.
    - speaker: Lecturer
      text: The first is having nothing to do.
    - speaker: Lecturer
      text: There's a well-known story about an office building where the tenants complained that the lifts were slow.
    - speaker: Lecturer
      text: Rather than installing faster motors, the owner put up mirrors in the lobby, and the complaints stopped.
    - speaker: Lecturer
      text: I can't promise that the story's true, but the principle is sound.
    - speaker: Lecturer
      text: The second is the feeling that you haven't yet got started.
    - speaker: Lecturer
      text: That's why a good restaurant, even if it can't offer you a table, will hand you a menu. You feel that your meal has begun.
    - speaker: Lecturer
      text: The third is uncertainty. Ten minutes at a bus stop is far easier to bear when a sign tells you that it'll be ten minutes.
    - speaker: Lecturer
      text: And businesses have learned to be careful with these estimates.
    - speaker: Lecturer
      text: Theme parks, for example, often display a slightly longer time than they really expect, so that visitors reach the front with a pleasant sense of having gained something.
    - speaker: Lecturer
      text: It also helps to give a reason. Passengers on a stationary train become much calmer once the driver offers an explanation, even though it doesn't get them home any sooner.
    - speaker: Lecturer
      text: Now, the factor that produces the strongest emotions isn't boredom or uncertainty. It's fairness.
    - speaker: Lecturer
      text: People will wait patiently for an hour, and then become furious because one person who came later is served first.
    - speaker: Lecturer
      text: This is the great advantage of having a single line that feeds several counters, the arrangement you see in airports and banks.
    - speaker: Lecturer
      text: Nobody can overtake you, and one slow customer doesn't trap everybody behind him.
    - speaker: Lecturer
      text: So why don't all supermarkets use it? Partly because one long line looks alarming, but mainly because it takes up space, which they would rather use for displaying goods.
    - speaker: Lecturer
      text: In recent years, many organisations have tried to get rid of the physical line altogether.
    - speaker: Lecturer
      text: In a virtual queue, you register, go away, and receive a message when it's your turn.
    - speaker: Lecturer
      text: Customers generally like this, but there's a cost. Since joining takes no effort, many people join and never come back, which makes demand harder to predict.
    - speaker: Lecturer
      text: And finally, we shouldn't assume that a queue is always bad for business.
    - speaker: Lecturer
      text: If you're in a strange town and you see two bakeries, one empty and one with a line outside, which do you choose?
    - speaker: Lecturer
      text: Many of us choose the line, because we treat it as evidence of quality.
    - speaker: Lecturer
      text: Some owners know this perfectly well, and are in no hurry to open a second counter.
    - speaker: Lecturer
      text: For next week, I'd like you to stand in a real queue, make a guess about how long you waited, and then compare that guess with the clock.
