kind: passage
exam: ielts
section: reading
title: The trouble with targets
description: An argument about what happens to a measurement once rewards depend on it.
topic: Work
tier: basic
authoredOn: 2027-01-07
passage:
  title: The trouble with targets
  paragraphs:
    - 'Imagine that you manage a telephone helpline, and that you have noticed something about your best employees: their calls tend to be short. They grasp the problem quickly, solve it and move on. It seems only sensible to offer a bonus to anyone whose average call lasts under four minutes. Within a month, nearly everybody qualifies. Within two, you discover that staff are cutting off customers with complicated problems, who then have to ring again. Brevity was a reliable sign of competence only for as long as nobody was being paid for it.'
    - The phenomenon is often called Goodhart's law, after the economist who remarked in the 1970s that statistical relationships tend to collapse once governments use them as instruments of control. It is usual to illustrate it with tales of outright fraud, and there is no shortage of these. But dwelling on them is a mistake, because it encourages the comforting belief that the problem could be cured by hiring more scrupulous people. Most of the damage is done by conscientious employees who break no rule at all. A teacher judged by the number of pupils who pass an examination will naturally devote her attention to those just below the pass mark. The ablest, who will pass anyway, and the weakest, who will not, are quietly neglected. She is doing precisely what she has been asked to do.
    - The root of the difficulty is that almost every figure we collect is a proxy. We care about health, but we count waiting times; we care about scholarship, but we count publications. The parts of a job that are easy to record are seldom the whole of it, and when rewards are attached to those parts, effort drains away from the rest. Worse, the people at the top are the last to find out. Their charts show uninterrupted progress, since the instrument that would have warned them of decline is the very one that has been distorted.
    - Some critics conclude that we should abandon measurement and trust professionals to use their judgement. I find this nostalgia unconvincing. The era before targets was not a golden age; it was a time when an incompetent surgeon or a complacent school could carry on for decades without anyone being able to prove that something was wrong. Personal judgement, moreover, is notoriously susceptible to prejudice, and a manager who is free to promote whoever seems most promising will often choose someone who resembles himself. Numbers can be crude, but they give outsiders a means of challenging those in authority.
    - Nor is the answer simply to add more of them. Organisations that discover a loophole typically respond with a second target designed to close it, and then a third to correct the side effects of the second. Each addition is reasonable in itself, yet the cumulative result is a system so intricate that staff spend more of their energy on documenting their work than on improving it. There is a case for pairing one measure with another that pulls in the opposite direction, such as speed with customer satisfaction. Beyond a handful, however, priorities cease to be priorities.
    - 'What matters most, in my view, is what happens after a figure has been reported. If a poor result leads automatically to a penalty, people will find ways to avoid reporting poor results. If it leads to a conversation, in which those who do the work are asked what lies behind it, they have much less incentive to disguise the truth. Commercial aviation has long understood this. In many countries, pilots who promptly report their own unintentional errors are largely protected from punishment, and the industry has consequently acquired a candid record of how things go wrong. A number, in short, should be treated as a doctor treats a high temperature: as a reason to investigate, and never as a diagnosis.'
  glosses:
    - brevity-noun
    - scrupulous-adjective
    - conscientious-adjective
    - proxy-noun-measure
    - nostalgia-noun
    - complacent-adjective
    - susceptible-adjective
    - loophole-noun
    - cumulative-adjective
    - candid-adjective
