kind: tutorial
interviewType: phd
section: interview
title: Keeping up with the papers
description: Describe a reading routine that you really follow.
topic: Education
tier: basic
releaseDay: 1
lesson:
  - heading: Show your filter
    text: Nobody reads everything, and the panel knows it. Explain how papers reach you and how you choose the few that deserve a full reading. Keep the numbers honest, because the natural next question is what you read last week.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you keep up with the literature?
            respSec: 90
            sampleAnswer: I have alerts for three keywords and for anything that cites two central papers. Every Friday I skim the abstracts and choose one or two to read properly. For each of those, I write a short note on the claim, the evidence and what I still doubt.
            rubricCriteria:
              - label: Say how you find papers
                followUp: How do new papers reach you?
                cues: [alert, journal, search, follow, newsletter, conference, database, Scholar, recommend, reading group, preprint, arXiv, PubMed, feed, subscribe, social media, citations, references, mailing list, colleagues, supervisor, seminar, reviews]
              - label: Say how you read them
                followUp: What do you do with a paper once you find it?
                cues: [abstract, skim, notes, summary, choose, select, discuss, figures, write, carefully, scan, highlight, annotate, conclusion, in depth, in detail, Zotero, spreadsheet, summarize, critically, in full]
