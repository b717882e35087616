kind: test
format: topical
exam: gre
section: writing
title: 'Issue essay: repair or build?'
description: Take a full half hour to argue about what governments owe to old things.
topic: Society
tier: basic
releaseDay: 20
sections:
  - section: writing
    instructions: Write in full sentences. There is no spelling help, as in the real test.
    durationSeconds: 1800
    parts:
      - questions:
          - type: essay
            taskType: issue_essay
            prompt: “Governments should not begin new public works until they have repaired the ones they already own.” Discuss how far you agree with this recommendation. Describe circumstances in which following it would or would not be beneficial, and explain how they shape your position.
            sampleAnswer: |-
              No politician has ever been photographed cutting a ribbon in front of a pipe that did not burst. Because maintenance is invisible when it succeeds, governments neglect it, and the recommendation is an understandable attempt to correct that bias. I agree that repair should normally have the first claim on public money. As an absolute rule, however, it would bind a society to the needs of its past.

              The case for repair rests on the way that neglect compounds. A crack in a road can be sealed cheaply; left for several winters, it admits water, and the foundation must be rebuilt. A city that postpones such work in order to finance a stadium has in effect taken out a loan at a punishing rate, without recording the debt. Worse, the stadium will itself need upkeep, so each new project enlarges the obligation that the city is already failing to meet. Where the population is stable and existing systems reach nearly everyone, a pause in construction may be exactly the right discipline.

              Consider, though, a city that has doubled in size within a generation. Its older districts have leaking water mains, while its newer ones have no mains at all. To insist that every leak be fixed first is to improve the service of those who have one before offering anything to those who do not. Since repairs are never finished, the newcomers might wait forever. Here the rule would entrench an injustice in the name of prudence.

              The recommendation also assumes that whatever exists deserves to be preserved. Sometimes it does not. An aging power station may cost more to restore than a cleaner one would cost to build, and a coastal road that floods every year may need to be moved rather than resurfaced. In these cases, new construction is the responsible form of maintenance.

              One might reply that any exception will be exploited, since every mayor believes that a favorite project is essential. The danger is real, but it can be met more precisely. Governments could be required to publish the cost of their deferred repairs and to set aside funds for the lifetime upkeep of anything they build. Such measures would make neglect visible to voters without forbidding growth. The sound principle is that a government should build only what it is prepared to look after.
