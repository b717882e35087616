kind: audio
format: lecture
exam: toefl
section: listening
title: When the seller knows more
description: An economics professor uses secondhand cars to explain how hidden information can ruin a market.
topic: Business
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Professor: male_1}
  lines:
    - {speaker: Professor, text: 'Up to now, we''ve been making an assumption that I haven''t even mentioned, which is that buyers and sellers both know what''s being sold.'}
    - {speaker: Professor, text: Today we'll see what happens when one side knows more than the other.}
    - {speaker: Professor, text: 'Economists call this asymmetric information, and the classic discussion is a paper published in 1970 by George Akerlof. His example was used cars.'}
    - {speaker: Professor, text: 'Let''s make up some numbers. Imagine a town where half of the used cars are reliable, and they''re worth ten thousand dollars each.'}
    - {speaker: Professor, text: 'The other half are what Americans call lemons, cars with some hidden flaw, and they''re worth four thousand.'}
    - {speaker: Professor, text: 'Each owner knows which kind he has, because he''s been driving it for years. But to a buyer, they look identical.'}
    - {speaker: Professor, text: 'So, what would you offer? You have an even chance of getting either kind, so you might offer something in the middle, say seven thousand.'}
    - {speaker: Professor, text: That seems sensible. But now look at it from the other side.}
    - {speaker: Professor, text: 'If you own a lemon, you''re delighted. If you own a good car, you''re being offered far less than it''s worth, so you decide to keep it.'}
    - {speaker: Professor, text: And so the good cars start to disappear from the market. Buyers aren't stupid.}
    - {speaker: Professor, text: 'They realize that what''s left is mostly lemons, and they lower their offers, which drives away even more of the good cars.'}
    - {speaker: Professor, text: 'In the end, only the worst ones are traded. Notice what the real loss is here.'}
    - {speaker: Professor, text: 'It isn''t that buyers get cheated, because by the end they''re paying a low price for a bad car.'}
    - {speaker: Professor, text: 'It''s that there are people who want to sell good cars, and people who''d gladly pay for them, and those transactions never take place.'}
    - {speaker: Professor, text: 'By the way, it isn''t always the seller who has the advantage. Think about health insurance.'}
    - {speaker: Professor, text: 'There, it''s the customer who knows more. People who suspect that they''ll need treatment are the most eager to sign up.'}
    - {speaker: Professor, text: 'That pushes up the price, and then healthy people drop out. It''s the same spiral, with the roles reversed.'}
    - {speaker: Professor, text: 'Now, some of you are looking skeptical, perhaps because you drove here in a perfectly good used car. And you''re right.'}
    - {speaker: Professor, text: Millions of them are sold every year. But that doesn't refute the theory.}
    - {speaker: Professor, text: It tells us to look for the arrangements that people have invented to get around the problem.}
    - {speaker: Professor, text: One of these is called signaling. The side with the information does something to prove its quality.}
    - {speaker: Professor, text: 'Just saying, this is a great car, is useless, because the owner of a lemon can say it just as easily. But suppose I offer a warranty.'}
    - {speaker: Professor, text: 'I''ll pay for any repairs for two years. If my car is good, that promise costs me almost nothing.'}
    - {speaker: Professor, text: 'If it''s a lemon, the promise could ruin me. So a signal works only when it would be too expensive for a dishonest person to imitate.'}
    - {speaker: Professor, text: 'Another solution is to bring in a third party, such as an independent mechanic. And a third is reputation.'}
    - {speaker: Professor, text: A dealer who plans to stay in town for thirty years has an incentive to be honest that a stranger in a parking lot doesn't have.}
    - {speaker: Professor, text: 'That''s also why travelers often choose a chain restaurant over a local one. The local place may well be better, but they have no way of knowing.'}
    - {speaker: Professor, text: 'Incidentally, three journals rejected that paper, and two of them said that the subject was trivial. It later earned its author a share of the Nobel Prize.'}
    - {speaker: Professor, text: 'For Monday, I''d like you to pick a website where strangers trade with each other, and list every feature that''s there to solve the lemons problem.'}
words: [assumption-noun, flaw-noun, transaction-noun, warranty-noun, incentive-noun]
