kind: audio
format: lecture
exam: toefl
section: listening
title: The flood nobody believed
description: A geology professor explains how a strange landscape changed the way geologists think.
topic: Science
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Professor: male_1}
  lines:
    - {speaker: Professor, text: 'Last week I told you that landscapes change slowly, a grain of sand at a time.'}
    - {speaker: Professor, text: Today I want to look at a place where that rule let geologists down.}
    - {speaker: Professor, text: 'It''s in the eastern part of Washington State, and it''s known as the Channeled Scablands.'}
    - {speaker: Professor, text: 'Most of that region is rolling farmland with deep, fertile soil.'}
    - {speaker: Professor, text: 'But cutting across it are enormous channels where the soil has been stripped away, right down to the black volcanic rock.'}
    - {speaker: Professor, text: There are canyons with no rivers in them.}
    - {speaker: Professor, text: 'There''s even a cliff, more than three miles wide, that has the exact shape of a waterfall, except that it''s dry.'}
    - {speaker: Professor, text: 'In the 1920s, a geologist named Harlen Bretz spent summer after summer exploring this country, mostly on foot, and he noticed several things that didn''t fit.'}
    - {speaker: Professor, text: 'First, the shape of the channels. An ordinary river system looks like a tree, with small streams joining to form larger ones.'}
    - {speaker: Professor, text: 'These channels split apart and then join up again, like braided hair.'}
    - {speaker: Professor, text: That suggested water had filled the valleys to the top and spilled over the ridges between them.}
    - {speaker: Professor, text: 'Second, he found boulders, some as big as a garage, made of a kind of rock that doesn''t occur anywhere nearby.'}
    - {speaker: Professor, text: 'And third, there were heaps of gravel shaped just like the little bars you see in a creek, only these were over a hundred feet high.'}
    - {speaker: Professor, text: 'So in 1923, Bretz proposed that the whole landscape had been carved by a gigantic flood, and carved very quickly.'}
    - {speaker: Professor, text: 'Well, his colleagues were horrified.'}
    - {speaker: Professor, text: 'And before you judge them, remember that geology had spent a century establishing itself as a science, precisely by refusing to explain things with sudden catastrophes.'}
    - {speaker: Professor, text: 'You were supposed to rely on gradual processes that anyone could observe. To them, Bretz seemed to be marching backward.'}
    - {speaker: Professor, text: 'Besides, they had one perfectly fair objection. Where did all that water come from?'}
    - {speaker: Professor, text: 'Bretz couldn''t say. His position was, more or less, the evidence shows there was a flood, and the source is somebody else''s problem.'}
    - {speaker: Professor, text: 'The answer lay to the east, in Montana. Another geologist, Joseph Pardee, had been studying the traces of an ancient lake there.'}
    - {speaker: Professor, text: 'During the last ice age, a glacier had blocked a river valley, and the water behind that wall of ice had risen until it was about two thousand feet deep.'}
    - {speaker: Professor, text: 'On the floor of that vanished lake, Pardee found rows of long, low hills. And he realized that they were ripples.'}
    - {speaker: Professor, text: 'You''ve all seen ripples in the sand at the bottom of a stream, maybe an inch high. These were up to thirty feet high.'}
    - {speaker: Professor, text: A lake that drained gently could never have made them. It must have emptied in a matter of days.}
    - {speaker: Professor, text: 'You see, ice makes a poor dam, because it floats. Once the lake is deep enough, water forces its way underneath, and the dam collapses.'}
    - {speaker: Professor, text: And this lake would have poured out directly toward the Scablands.}
    - {speaker: Professor, text: 'Even then, opinion was slow to shift, until photographs taken from airplanes revealed the same giant ripples in the channels themselves.'}
    - {speaker: Professor, text: 'On the ground, covered in bushes, they''d been too big to notice.'}
    - {speaker: Professor, text: 'We now think that the glacier blocked the valley again and again, so there were actually dozens of floods.'}
    - {speaker: Professor, text: Bretz finally received the highest award in American geology at the age of ninety-six.}
    - {speaker: Professor, text: 'Now, I don''t want you to conclude that every rejected idea turns out to be right. Most don''t.'}
    - {speaker: Professor, text: 'The lesson is that a principle, however useful, shouldn''t stop you from going out and looking at the rocks.'}
    - {speaker: Professor, text: Several of his loudest critics had never visited the place.}
words: [fertile-adjective, gradual-adjective, glacier-noun, boulder-noun, ripple-noun]
