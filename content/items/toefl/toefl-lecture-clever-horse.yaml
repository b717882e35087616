kind: audio
format: lecture
exam: toefl
section: listening
title: The horse that could count
description: A psychology professor shows how a famous animal taught scientists to design better experiments.
topic: Science
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Professor: female_1}
  lines:
    - {speaker: Professor, text: 'Before you design your own experiments, I want to tell you about the most instructive mistake in the history of psychology. It involves a horse.'}
    - {speaker: Professor, text: 'His name was Hans, and around 1904, he was one of the biggest celebrities in Berlin.', spokenText: 'His name was Hahns, and around 1904, he was one of the biggest celebrities in Berlin.'}
    - {speaker: Professor, text: 'His owner was a retired mathematics teacher, who believed that animals would turn out to be as intelligent as people if they were given a proper education.'}
    - {speaker: Professor, text: 'So he spent years giving the horse lessons, and the results seemed astonishing. You could ask, what''s three times four?'}
    - {speaker: Professor, text: 'And the horse would tap his foot twelve times. He could apparently handle fractions, and even work out dates on the calendar.'}
    - {speaker: Professor, text: 'Naturally, many people were skeptical. But the owner never charged for a performance, and he was eager to have it investigated.'}
    - {speaker: Professor, text: 'So a committee of thirteen was formed, including the director of a zoo and the manager of a circus, who knew every trick in the business.'}
    - {speaker: Professor, text: They found that the horse could answer even when his owner was nowhere in sight. And they concluded that there was no trick.}
    - {speaker: Professor, text: 'Now, they were right about that. But notice that showing that nobody''s cheating is not the same as showing that a horse can do arithmetic.'}
    - {speaker: Professor, text: There might be a third possibility. And a young psychologist named Oskar Pfungst set out to look for it., spokenText: There might be a third possibility. And a young psychologist named Oskar Foongst set out to look for it.}
    - {speaker: Professor, text: 'His approach was beautifully simple. He stopped asking what the horse knew, and started asking what the person knew.'}
    - {speaker: Professor, text: 'For example, he''d have someone hold up a card with a number on it. Sometimes that person had seen the number, and sometimes not.'}
    - {speaker: Professor, text: 'When the person knew the answer, the horse was right about nine times out of ten.'}
    - {speaker: Professor, text: 'When the person didn''t know, that fell to about one in ten, which is no better than guessing.'}
    - {speaker: Professor, text: 'Next, he blocked the horse''s view of the person asking the question.'}
    - {speaker: Professor, text: 'Again the performance collapsed, and the horse kept struggling to turn his head and get a look.'}
    - {speaker: Professor, text: 'So the information was coming from the humans, and it was coming through the eyes. By watching the questioners very closely, he finally spotted it.'}
    - {speaker: Professor, text: 'After asking a question, people would lean forward a little, to look at the foot. As the taps approached the correct number, they grew tense.'}
    - {speaker: Professor, text: 'And at the final tap, they relaxed and raised their heads, by just a tiny amount. That subtle movement was the signal to stop.'}
    - {speaker: Professor, text: And stopping at that moment had always earned the horse a piece of bread or a carrot.}
    - {speaker: Professor, text: Here's the part that I find most remarkable. None of these people were conscious of what they were doing.}
    - {speaker: Professor, text: 'Back in the laboratory, the psychologist took the role of the horse himself.'}
    - {speaker: Professor, text: 'He asked volunteers to think of a number, and he was able to tap it out, just by watching them.'}
    - {speaker: Professor, text: 'In fact, even after he understood the signal, he found it very hard to suppress it when he was the one asking.'}
    - {speaker: Professor, text: 'Why does this matter to you?'}
    - {speaker: Professor, text: 'Because any researcher who expects a certain outcome can communicate that expectation, whether the subject is a horse, a rat or a college student.'}
    - {speaker: Professor, text: And being honest is no protection. The only reliable way to eliminate that bias is to arrange not to know.}
    - {speaker: Professor, text: 'That''s why, in a good medical trial, the doctor who hands out the pills has no idea which ones contain the real drug.'}
    - {speaker: Professor, text: People usually tell this story as though the horse had been exposed as a fraud. I think that's unfair.}
    - {speaker: Professor, text: 'He knew nothing about numbers, it''s true. But he had noticed something about human beings that a whole committee of experts had missed.'}
words: [skeptical-adjective, subtle-adjective, conscious-adjective, suppress-verb, bias-noun]
