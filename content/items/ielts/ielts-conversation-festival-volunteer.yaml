kind: audio
format: conversation
exam: ielts
section: listening
title: First day at a book festival
description: A coordinator shows a new volunteer round the site and explains his duties.
topic: Work
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Helen: female_1
    Tariq: male_1
  lines:
    - speaker: Helen
      text: You must be Tariq. I'm Helen, and I look after the volunteers.
    - speaker: Helen
      text: Is this your first book festival?
    - speaker: Tariq
      text: It is. People assume I've come to meet the authors, but to be honest I'm not a great reader.
    - speaker: Tariq
      text: I'm hoping to work in event management, so I want to see how something like this is run.
    - speaker: Helen
      text: Well, you'll certainly see that. And you still get the free tickets, whether you use them or not.
    - speaker: Helen
      text: Now, have you got your map? We're standing at the main entrance, on the south side of the field.
    - speaker: Tariq
      text: Yes, I've found it. And this path goes straight up to the fountain in the middle.
    - speaker: Helen
      text: That's it. The thing you'll be asked for most is the ticket office.
    - speaker: Helen
      text: As you come in through the entrance, there's a cabin on each side of the path. Last year tickets were on the left, but we've moved them to the one on the right.
    - speaker: Tariq
      text: OK. And what if someone's hurt?
    - speaker: Helen
      text: For first aid, go up to the fountain and take the path that leads west.
    - speaker: Helen
      text: Follow it as far as it goes, and the tent is directly in front of you.
    - speaker: Tariq
      text: So it's not the one I'd pass on the way?
    - speaker: Helen
      text: No, that's just for storing chairs. Next, the children's tent.
    - speaker: Helen
      text: From the fountain you go east, towards the river. Before you get to the bridge, it's on your left.
    - speaker: Tariq
      text: Isn't that rather near the water?
    - speaker: Helen
      text: There's a good strong fence. Now, if you carry on and cross the bridge, there's just one building on the far bank.
    - speaker: Helen
      text: People always think it's the café, but it's actually the authors' lounge, so please don't send the public over there.
    - speaker: Tariq
      text: Understood. Where do people buy the books?
    - speaker: Helen
      text: Head north from the fountain, and you'll come to the main stage. There's a tent at either side of it.
    - speaker: Helen
      text: The bookshop's the one next to the trees, on the side that's further from the river.
    - speaker: Tariq
      text: And is there somewhere I can leave my bag?
    - speaker: Helen
      text: Yes, in the volunteers' room. That's the cabin I mentioned, where the ticket office used to be.
    - speaker: Helen
      text: There are lockers in there, and a kettle.
      pauseAfterSeconds: 5
    - speaker: Tariq
      text: Great. So what will I be doing today?
    - speaker: Tariq
      text: The email said I'd be in the car park.
    - speaker: Helen
      text: That was the plan, but we've got enough people there. I did think of putting you on the door to check tickets, but what I really need is someone to carry the microphone round when the audience ask questions.
    - speaker: Tariq
      text: I can do that. What if somebody turns up after a talk has started?
    - speaker: Helen
      text: We don't turn them away, and there's no need to come and find me.
    - speaker: Helen
      text: Just keep them outside until there's some applause, and then slip them in at the back. That way nobody's disturbed.
    - speaker: Tariq
      text: And is there anything I ought to bring tomorrow? I've got a torch, if that's useful.
    - speaker: Helen
      text: You'll be finished long before dark. We give you lunch, and you'll get a festival shirt in a minute.
    - speaker: Helen
      text: But we've stopped handing out plastic cups, so you'll need a bottle for water.
      spokenText: But we've stopped handing out plastic cups, so you'll need a bottle for wawder.
    - speaker: Tariq
      text: Right. The forecast's dry, so I suppose I can leave my raincoat at home.
    - speaker: Helen
      text: You can, but it poured all last week and the ground's still very soft. I wouldn't wear those trainers again.
    - speaker: Helen
      text: Come in boots, if you have some.
    - speaker: Tariq
      text: I will. And what time do you want me here?
    - speaker: Helen
      text: The gates open at ten, and we have a short meeting half an hour before that. Now, let's go and meet the rest of the team.
