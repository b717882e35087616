kind: audio
format: lecture
exam: toefl
section: listening
title: The frog that freezes
description: A biology professor describes how one small animal survives the winter by turning to ice.
topic: Nature
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Professor: female_1}
  lines:
    - {speaker: Professor, text: So far we've looked at two ways for an animal to deal with winter.}
    - {speaker: Professor, text: 'It can migrate, or it can hibernate somewhere that stays above freezing, like a deep burrow or the bottom of a pond.'}
    - {speaker: Professor, text: 'Today I''d like to add a third option, one that sounds impossible. It can simply freeze.'}
    - {speaker: Professor, text: 'Our example is the wood frog, which is found across much of North America, even north of the Arctic Circle.'}
    - {speaker: Professor, text: 'In the fall, it crawls under a few dead leaves on the forest floor.'}
    - {speaker: Professor, text: 'When the temperature drops, as much as two thirds of the water in its body turns to ice. It stops breathing.'}
    - {speaker: Professor, text: 'Its heart stops beating. If you picked one up, it would feel like a stone.'}
    - {speaker: Professor, text: And then in spring it thaws out and hops away.}
    - {speaker: Professor, text: 'To appreciate this, you need to know why freezing is normally fatal.'}
    - {speaker: Professor, text: 'Most people assume that the problem is sharp crystals cutting into the tissue, and that is part of it. But there''s a second danger that''s less obvious.'}
    - {speaker: Professor, text: Ice usually forms first in the spaces between cells.}
    - {speaker: Professor, text: 'Since ice is almost pure water, the liquid left behind becomes very concentrated, and that draws water out of the cells. They shrink until they collapse.'}
    - {speaker: Professor, text: 'So, oddly enough, a frozen cell often dies of thirst.'}
    - {speaker: Professor, text: 'Now, what does the frog do? You might expect it to put off freezing for as long as possible.'}
    - {speaker: Professor, text: 'In fact, it starts early, when its body is just barely below the freezing point.'}
    - {speaker: Professor, text: 'That''s an advantage, because a liquid that gets very cold before it freezes will freeze all at once.'}
    - {speaker: Professor, text: 'By starting early, the frog freezes slowly, over many hours, and that gives it time to prepare.'}
    - {speaker: Professor, text: 'Within minutes after ice forms on the skin, a signal reaches the liver.'}
    - {speaker: Professor, text: 'The liver begins to convert its stored energy into glucose, a simple sugar, and the heart pumps that sugar all around the body.'}
    - {speaker: Professor, text: Levels climb to many times what would be dangerous for you or me.}
    - {speaker: Professor, text: 'The sugar enters the cells, and there it holds on to water, so the cells shrink a little, but not too much.'}
    - {speaker: Professor, text: 'Think of a can of syrup in a bucket of ice. There''s ice all around the cells, but the inside of each one stays liquid.'}
    - {speaker: Professor, text: 'Thawing is just as interesting. An ice cube melts from the outside in, right?'}
    - {speaker: Professor, text: 'But in the frog, the deep organs don''t have to wait their turn.'}
    - {speaker: Professor, text: 'The heart and liver received the most sugar, so the ice around them melts at a lower temperature.'}
    - {speaker: Professor, text: 'That means blood can begin to circulate very early, just when the rest of the body needs oxygen. Within a day or so, the animal is behaving normally.'}
    - {speaker: Professor, text: 'Why go to all this trouble, when other frogs just sit at the bottom of a lake? Well, the forest floor warms up weeks before a lake does.'}
    - {speaker: Professor, text: So wood frogs are among the first to breed. They lay their eggs in temporary pools of melted snow.}
    - {speaker: Professor, text: 'Those pools dry up in summer, which means that they contain no fish to eat the young. But it also means that every day counts.'}
    - {speaker: Professor, text: 'As you can imagine, medical researchers are paying attention. A human heart that''s been donated for a transplant lasts only a few hours on ice.'}
    - {speaker: Professor, text: 'If we could preserve it for a week, far more patients could be helped.'}
    - {speaker: Professor, text: 'There have been some encouraging experiments with animal organs, though I''d be careful about the headlines.'}
    - {speaker: Professor, text: 'The frog has had a very long time to work on this problem, and we''ve had a few decades.'}
words: [hibernate-verb, fatal-adjective, tissue-noun, circulate-verb, thaw-verb]
