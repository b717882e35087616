kind: test
format: topical
exam: gre
section: verbal
title: Why accept a cuckoo?
description: Trace an explanation for a bird's puzzling mistake.
topic: Nature
tier: basic
releaseDay: 10
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 300
    parts:
      - passage:
          paragraphs:
            - 'Many birds parasitized by the common cuckoo eject eggs that differ only subtly from their own, yet will feed a cuckoo chick several times their size. One explanation begins with the premise that hosts learn what their offspring look like during their first breeding attempt. For eggs, such learning is fairly safe: even a parasitized first clutch consists mostly of the host''s own. A cuckoo chick, however, evicts its nestmates soon after hatching. A host parasitized in its first season would thus learn the impostor alone, and would reject its own young ever after. On this account, undiscriminating care persists because the alternative is costlier still.'
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The passage is primarily concerned with
            options:
              - challenging the evidence for a widely reported behavior
              - comparing the habits of two parasites
              - presenting a resolution of an apparent inconsistency
              - explaining how cuckoos select their hosts
              - tracing the history of a controversy
            solutions:
              - {answerKey: [2], explanation: 'The first sentence sets out a puzzle, sharp judgment of eggs but none of chicks, and the rest offers an explanation.', evidence: 'eject eggs that differ only subtly from their own, yet will feed a cuckoo chick'}
          - type: mcq
            taskType: reading_comprehension
            prompt: The explanation suggests that learned recognition of chicks would be more likely to evolve where
            options:
              - parasite chicks evict their nestmates sooner
              - parasite eggs closely resemble those that the host lays itself
              - hosts breed only once in their lives
              - hosts are usually parasitized in their first season
              - parasite chicks are raised alongside the host's young
            solutions:
              - {answerKey: [4], explanation: 'The danger lies in learning the impostor alone. If the host''s own chicks stayed in the nest, it would learn them too, as it does its eggs.', evidence: would thus learn the impostor alone}
          - type: mcq
            taskType: reading_comprehension
            prompt: In context, “undiscriminating” most nearly means
            options: [unselective, tasteless, halfhearted, fair-minded, inconspicuous]
            solutions:
              - {answerKey: [0], explanation: The hosts feed any chick without telling one from another. No judgment of taste or fairness is involved., evidence: undiscriminating care persists}
