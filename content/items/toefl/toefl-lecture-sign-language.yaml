kind: audio
format: lecture
exam: toefl
section: listening
title: A language is born
description: A linguistics professor tells how deaf children in Nicaragua created a new language.
topic: Society
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Professor: female_1}
  lines:
    - {speaker: Professor, text: One of the frustrations of linguistics is that we almost never see a language begin.}
    - {speaker: Professor, text: 'Spoken languages descend from older ones, and the trail disappears long before the invention of writing.'}
    - {speaker: Professor, text: 'But there''s one famous case where researchers arrived nearly in time to watch, and it happened in Nicaragua.'}
    - {speaker: Professor, text: 'Before the late 1970s, most deaf children in that country were isolated from one another.'}
    - {speaker: Professor, text: 'They grew up in hearing families, and each child worked out some gestures to use at home, for eating, sleeping, and so on.'}
    - {speaker: Professor, text: 'These home signs were useful, but they were limited, and they differed from one household to the next.'}
    - {speaker: Professor, text: 'Then a special school opened in the capital, followed by a second one for teenagers, and within a few years, hundreds of deaf students were enrolled.'}
    - {speaker: Professor, text: 'Now, the teachers didn''t use sign language.'}
    - {speaker: Professor, text: 'They were trying to teach the children to speak Spanish and to understand it by watching people''s lips, and they had very little success.'}
    - {speaker: Professor, text: 'But on the playground and on the school buses, something else was going on. The children were pooling their gestures, and a shared vocabulary began to emerge.'}
    - {speaker: Professor, text: 'Eventually, the staff realized that they couldn''t understand their own students, and a linguist was invited to come and take a look.'}
    - {speaker: Professor, text: 'And here''s the surprise. In most communities, the adults are the expert speakers, and the small children make the mistakes.'}
    - {speaker: Professor, text: Here it was the other way around.}
    - {speaker: Professor, text: 'The students who had arrived later, and at a younger age, signed more fluently, and with more complex grammar, than the older ones they had learned from.'}
    - {speaker: Professor, text: Let me give you an example.}
    - {speaker: Professor, text: 'In one study, people watched a cartoon in which a cat goes rolling down a hill, and then they described what they''d seen. That event has two parts.'}
    - {speaker: Professor, text: 'There''s the manner of movement, rolling, and there''s the path, downward. When hearing people gesture, they show both at once, with a hand that circles as it drops.'}
    - {speaker: Professor, text: And the oldest signers mostly did the same thing. But the younger ones tended to split it into two signs.}
    - {speaker: Professor, text: 'First rolling, and then down.'}
    - {speaker: Professor, text: 'Now, that might strike you as a step backward. After all, it''s a less accurate picture.'}
    - {speaker: Professor, text: The cat didn't roll first and go down afterward. But think about what you gain.}
    - {speaker: Professor, text: 'Once you have a separate sign for down, you can combine it with anything. Walk down, jump down, slide down.'}
    - {speaker: Professor, text: It's the difference between a photograph and a box of building blocks. And breaking experience into pieces that can be recombined is a fundamental property of human language.}
    - {speaker: Professor, text: 'So what does this case prove?'}
    - {speaker: Professor, text: 'Some linguists take it as evidence that grammar is innate, that children are born with a kind of plan for language, and will build one out of whatever material they''re given.'}
    - {speaker: Professor, text: 'Others emphasize the community. They point out that these same children, with the same brains, didn''t develop a full language as long as they stayed at home.'}
    - {speaker: Professor, text: 'It took a crowd, and it took new learners coming in year after year.'}
    - {speaker: Professor, text: 'Personally, I don''t think we have to choose.'}
    - {speaker: Professor, text: 'Those who joined the community as adults picked up vocabulary, but they rarely mastered the new grammar, so young minds clearly matter.'}
    - {speaker: Professor, text: And yet one young mind alone isn't enough. You seem to need both.}
    - {speaker: Professor, text: 'One last point, about method.'}
    - {speaker: Professor, text: 'Because people tend to keep signing the way they did as adolescents, researchers today can compare signers of different ages and see the stages of the language, side by side.'}
    - {speaker: Professor, text: It's a little like reading the rings of a tree. There aren't many languages whose entire history can sit down together in one room.}
words: [isolated-adjective, emerge-verb, fundamental-adjective, innate-adjective, adolescent-noun]
