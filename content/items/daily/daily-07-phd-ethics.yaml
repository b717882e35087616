kind: tutorial
interviewType: phd
section: interview
title: The ethics of your project
description: Go beyond “I will get approval”.
topic: Education
tier: basic
releaseDay: 7
lesson:
  - heading: Who could be harmed?
    text: A committee's approval is a procedure; the panel wants to hear your own thinking. Identify who or what could be harmed by collecting, storing or publishing your results. Then name one specific safeguard. Work without participants can still be misused or misreported.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What ethical issues could your research raise?
            respSec: 90
            sampleAnswer: I'll be interviewing farm workers about their conditions, so the main risk is that an employer could identify someone. Removing names isn't enough in a small village. I would meet people away from work, leave out identifying details, and ask for consent again before using any quotation.
            rubricCriteria:
              - label: Identify a risk
                followUp: Who could be harmed?
                cues: [risk, privacy, harm, bias, misuse, sensitive, safety, animals, personal, vulnerable, confidential, identify, children, discrimination, consent, dual use, unfair, distress, conflict of interest, environment, danger]
              - label: Name a safeguard
                followUp: How would you prevent that?
                cues: [consent, anonymous, approval, secure, protect, remove, review, encrypt, limit, guidelines, transparent, anonymize, pseudonym, ethics committee, ethics board, permission, withdraw, audit, store safely, training, minimize]
