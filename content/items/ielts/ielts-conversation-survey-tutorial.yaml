kind: audio
format: conversation
exam: ielts
section: listening
title: Feedback on a questionnaire
description: A student and her tutor go through a trial survey about second-hand clothes.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Tutor: male_1
    Nadia: female_1
  lines:
    - speaker: Tutor
      text: Come in, Nadia. I've read your draft questionnaire on second-hand clothing.
      spokenText: Come in, Nadia. I've red your draft questionnaire on second-hand clothing.
    - speaker: Tutor
      text: Remind me how you came to choose the subject.
    - speaker: Nadia
      text: Well, there's been a lot about it in the news, and I do buy used clothes myself.
    - speaker: Nadia
      text: But it really started with my Saturday job in a charity shop. I noticed that the customers were getting younger, and I wanted to know why.
    - speaker: Tutor
      text: That's a good starting point. And you've tried the questions out on twenty people?
    - speaker: Nadia
      text: Yes. I'd assumed they would talk about saving money, and they did, and quite a few mentioned the environment.
    - speaker: Nadia
      text: What I hadn't expected was how many said they simply enjoy the hunt. They like not knowing what they'll find.
    - speaker: Tutor
      text: Interesting. Who were the twenty?
    - speaker: Nadia
      text: Mostly people on my corridor. I know it's a small number.
    - speaker: Tutor
      text: The number's fine for a trial, and I don't mind that they know you.
    - speaker: Tutor
      text: My worry is that they're all about nineteen, and all living on the same kind of budget. You can't learn much from people who are so alike.
    - speaker: Nadia
      text: I thought I might put the real survey online, or else stand outside the shop.
    - speaker: Tutor
      text: Outside the shop you'd only meet people who already buy second-hand, and online you'd get your friends again. What about the bus station?
    - speaker: Nadia
      text: That would give me all sorts of people. Yes, I'll do that.
      pauseAfterSeconds: 5
    - speaker: Tutor
      text: Good. Let's go through the sections, starting with your introduction.
    - speaker: Tutor
      text: It's clear and it's polite, but it takes up most of a page.
    - speaker: Nadia
      text: I wanted to explain everything properly.
    - speaker: Tutor
      text: People with a bus to catch won't read it. Three sentences would do.
      spokenText: People with a bus to catch won't reed it. Three sentences would do.
    - speaker: Nadia
      text: All right. Then there are the personal details, age and income and so on.
    - speaker: Nadia
      text: Should I drop those? Some people looked uncomfortable.
    - speaker: Tutor
      text: No, you need them. But move them to the end, when people have got used to you.
    - speaker: Tutor
      text: They're much more willing by then.
    - speaker: Nadia
      text: OK. The next section's on shopping habits.
    - speaker: Tutor
      text: Here you ask whether they buy clothes weekly, monthly or never. What do I tick if I go twice a year?
    - speaker: Nadia
      text: Oh, I see. There need to be a few more boxes to choose from.
    - speaker: Tutor
      text: Exactly. Now, the section on the environment.
    - speaker: Tutor
      text: You've written, do you agree that responsible people avoid wasteful fashion?
    - speaker: Nadia
      text: I suppose it's hard to say no to that.
    - speaker: Tutor
      text: Almost impossible. Keep the topic, but put it in a way that doesn't reveal what you think.
    - speaker: Nadia
      text: And what about the part on selling clothes through apps? I was thinking of adding some pictures to it.
    - speaker: Tutor
      text: It's well written, but your research question is about buying. I'd save it for another project.
    - speaker: Nadia
      text: That's a pity, but it would make the whole thing quicker. Fine, it can go.
    - speaker: Tutor
      text: Now, before you start, there are a couple of practical things. You've already had your ethics form approved, haven't you?
    - speaker: Nadia
      text: Yes, last week.
    - speaker: Tutor
      text: Then you should write to the manager of the bus station, because it's private property and you'll need her agreement.
    - speaker: Nadia
      text: I'll do it today. Should I book a place on the statistics workshop as well?
    - speaker: Tutor
      text: Wait until you've got some data, or you'll have forgotten it all. And you've done plenty of reading for now.
    - speaker: Tutor
      text: But I would like you to find a classmate to go with you. We don't let students do street interviews alone.
    - speaker: Nadia
      text: I'm sure somebody will, if I offer to help with theirs. How many people should I aim for?
    - speaker: Tutor
      text: A hundred would be ideal, and that'll probably take you three or four afternoons. Send me the new version before you print it.
    - speaker: Nadia
      text: I will. Thanks, that's been really useful.
