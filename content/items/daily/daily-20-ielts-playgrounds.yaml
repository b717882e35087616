kind: test
format: topical
exam: ielts
section: reading
title: Let children climb
description: Track a writer's argument about risk and play.
topic: Society
tier: basic
releaseDay: 20
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Too safe to be useful?
          paragraphs:
            - Nobody should be nostalgic for the playgrounds of fifty years ago, with their tall steel frames set in concrete. Replacing those surfaces was plainly right. But having removed the dangers that could kill, designers went on to remove everything that might cause a bruise, and the result is equipment so tame that few children over seven will go near it.
            - 'We need to distinguish between a hazard and a risk. A rotten plank is a hazard, because a child cannot see that it will break. A high branch is a risk: she can look at it, judge her own ability and decide. Making such decisions is a skill, and like any other skill it cannot be acquired merely by listening to adults.'
            - Councils usually defend their caution by pointing to the threat of legal action, and I have some sympathy with them. Yet bored children do not stop seeking excitement. They look for it on building sites and railway embankments, where nobody has inspected anything.
          glosses: [acquire-verb, nostalgic-adjective, bruise-noun, plank-noun]
        questions:
          - type: mcq
            taskType: yes_no_not_given
            prompt: It was a mistake to remove concrete from playgrounds.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [1], explanation: The writer approves of that change and objects only to later ones., evidence: Replacing those surfaces was plainly right.}
          - type: mcq
            taskType: yes_no_not_given
            prompt: Children need direct experience in order to learn to assess danger.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [0], explanation: 'If being told is not enough, children must practise deciding for themselves.', evidence: it cannot be acquired merely by listening to adults}
          - type: mcq
            taskType: yes_no_not_given
            prompt: Wooden equipment is more enjoyable than metal equipment.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [2], explanation: 'Steel, a plank and a branch all appear, but the writer never compares the materials.', evidence: A rotten plank is a hazard}
          - type: mcq
            taskType: yes_no_not_given
            prompt: Very safe playgrounds may lead children to more dangerous places.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [0], explanation: Bored children go to places that have not been checked at all., evidence: They look for it on building sites and railway embankments}
