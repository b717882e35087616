kind: audio
format: conversation
exam: ielts
section: listening
title: A violin left on a train
description: A worried passenger describes what she has lost and arranges to get it back.
topic: Travel
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Clerk: male_1
    Passenger: female_1
  lines:
    - speaker: Clerk
      text: Good afternoon, lost property. What can I do for you?
    - speaker: Passenger
      text: I've done something really stupid. I've left my violin on a train, and I need it for a concert tomorrow night.
    - speaker: Clerk
      text: Well, try not to panic. Large things nearly always come back to us.
    - speaker: Clerk
      text: It's the umbrellas that disappear. Which train were you on?
    - speaker: Passenger
      text: The one from Kingsford. It was supposed to leave at ten past eleven, but that was cancelled, so I caught the eleven forty.
    - speaker: Passenger
      text: I got off here about half an hour ago.
    - speaker: Clerk
      text: So that's the service that carries on to the coast. Do you remember where you were sitting?
    - speaker: Passenger
      text: I had a reservation in the second carriage, but of course that was for the other train. I ended up right at the back, next to the place where people leave their bicycles.
    - speaker: Clerk
      text: And was the violin on the rack above your head?
    - speaker: Passenger
      text: No, I never put it up there in case it falls. I slid it behind my seat.
    - speaker: Passenger
      text: Then I was helping a man to get his pushchair down onto the platform, and the doors closed behind me.
    - speaker: Clerk
      text: That's how it usually happens. Can you describe the case?
    - speaker: Passenger
      text: It's rectangular, rather than violin shaped. It looks black from a distance, but it's actually very dark green, and one of the straps has been mended with yellow tape.
    - speaker: Clerk
      text: Is your name on it anywhere?
    - speaker: Passenger
      text: There used to be a label, but it came off. There's some sheet music in the outside pocket, though, and my name's written on that.
    - speaker: Passenger
      text: It's Clara Bennett.
    - speaker: Clerk
      text: And is there anything inside that only the owner would know about? I have to ask, with valuable items.
    - speaker: Passenger
      text: There are two bows, and a photograph of my grandfather tucked into the lid. It was his violin, you see.
      spokenText: There are two boze, and a photograph of my grandfather tucked into the lid. It was his violin, you see.
    - speaker: Passenger
      text: It isn't worth a fortune, but I could never replace it.
    - speaker: Clerk
      text: I understand. Give me a moment, and I'll send a message to the conductor.
      pauseAfterSeconds: 5
    - speaker: Clerk
      text: Right, she's replied already. A passenger handed it to her just after the last stop, and she's locked it in her cabin.
    - speaker: Passenger
      text: Oh, thank goodness. Can she bring it back here?
    - speaker: Clerk
      text: Not today, I'm afraid, because that train goes into the depot this evening. So you've got two choices.
    - speaker: Clerk
      text: We can send it to our central store, and they'll deliver it to your home. That costs eighteen pounds, and it takes three working days.
    - speaker: Passenger
      text: That's too late. What's the other choice?
    - speaker: Clerk
      text: She can leave it at the end of the line, at Sandy Point, and you can go and collect it yourself. It's about fifty minutes from here.
    - speaker: Passenger
      text: I'll do that. When's the next train?
    - speaker: Clerk
      text: There's one at five past two, but it stops everywhere. You'd do better to wait for the two twenty, which gets in first.
    - speaker: Clerk
      text: It goes from platform six, over the footbridge.
    - speaker: Passenger
      text: Will I have to buy another ticket?
    - speaker: Clerk
      text: Strictly speaking, yes. But since we cancelled your train this morning, I think I can give you a pass for the return trip.
    - speaker: Passenger
      text: That's very kind. And where do I go when I get there?
    - speaker: Clerk
      text: They don't have a lost property desk, so ask at the ticket office. It closes at four, so don't stop to look at the sea.
    - speaker: Clerk
      text: You'll need this reference number, and something with your photograph on it.
    - speaker: Passenger
      text: I haven't got my passport with me. Would a student card do?
    - speaker: Clerk
      text: That'll be fine. And when you get home, do put a new label on that case.
    - speaker: Passenger
      text: I will, I promise. Thank you so much.
