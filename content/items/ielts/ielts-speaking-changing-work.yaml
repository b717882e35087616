kind: test
format: topical
exam: ielts
section: speaking
title: 'Part 3: the changing workplace'
description: Develop and defend your opinions in five discussion questions about jobs and careers.
topic: Work
tier: basic
authoredOn: 2027-01-07
sections:
  - section: speaking
    title: Speaking
    parts:
      - title: Part 3
        instructions: Discuss some wider questions. Explain and support your opinions.
        questions:
          - type: speaking
            taskType: discussion
            prompt: What matters most to people when they choose a job?
            prepSec: 0
            respSec: 60
            sampleAnswer: I think it depends very much on their stage of life. Recent graduates tend to look for somewhere they can learn quickly, and they'll put up with long hours to get it. Once people have children or a mortgage, security and flexibility move to the top of the list. Salary obviously matters throughout, but my impression is that it's the reason people accept a job rather than the reason they stay. When friends of mine have resigned, it's nearly always been because of a bad manager or a feeling that the work was pointless.
          - type: speaking
            taskType: discussion
            prompt: Why do people change careers more often than they did in the past?
            prepSec: 0
            respSec: 60
            sampleAnswer: Partly because they can, and partly because they have to. On the one hand, it's far easier to retrain now, with evening courses and online qualifications, and there's no longer any stigma attached to starting again at forty. On the other hand, whole industries can shrink within a decade, so the job for life that my grandfather had has more or less disappeared. And loyalty works both ways, doesn't it? If companies lay people off whenever profits dip, they can hardly be surprised when employees keep one eye on the door.
          - type: speaking
            taskType: discussion
            prompt: Some people say that working from home is bad for young employees. Do you agree?
            prepSec: 0
            respSec: 60
            sampleAnswer: There's a good deal of truth in that. When you're new, you pick up an enormous amount just by overhearing how experienced colleagues handle a difficult client, and you can ask a quick question without arranging a call. Young people are also more likely to be working from a cramped bedroom. Having said that, remote work opens doors for those who can't afford to move to a big city. So I wouldn't rule it out, but ideally beginners should spend a few days a week in the office, and their managers should be there too.
          - type: speaking
            taskType: discussion
            prompt: Should the most useful jobs in society be the best paid?
            prepSec: 0
            respSec: 60
            sampleAnswer: In principle it's an attractive idea. It does seem wrong that someone who looks after the elderly earns a fraction of what an advertising executive does. The difficulty is deciding who gets to define useful, because wages mostly reflect how scarce a skill is rather than how much good it does. So I doubt you could turn the whole system upside down. What governments can do, since they employ so many nurses and teachers themselves, is make sure those people earn enough to live comfortably in the communities they serve.
          - type: speaking
            taskType: discussion
            prompt: How do you think working life will change over the next thirty years?
            prepSec: 0
            respSec: 60
            sampleAnswer: It's risky to make predictions, but I'd expect a lot of routine office work to be automated, in much the same way that factory work was. That should increase the value of anything that involves trust or physical presence, like nursing or plumbing. I also suspect that careers will get longer, simply because we're living longer, so people may well take breaks in the middle to study, instead of doing all their education at the start. Whether that feels like freedom or insecurity will probably depend on how much support they're given.
