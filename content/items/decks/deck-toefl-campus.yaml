kind: deck
exam: toefl
section: vocabulary
title: University life
description: The words you hear in offices, libraries and classrooms.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
words:
  - enroll-verb
  - tuition-noun
  - syllabus-noun
  - prerequisite-noun
  - semester-noun
  - deadline-noun
  - assignment-noun
  - scholarship-noun
  - transcript-noun
  - dormitory-noun
  - faculty-noun
  - undergraduate-noun
  - seminar-noun
  - thesis-noun
  - plagiarism-noun
  - cite-verb
  - submit-verb
  - revise-verb
  - extension-noun
  - elective-noun
  - mandatory-adjective
  - eligible-adjective
  - internship-noun
  - overdue-adjective
  - attendance-noun
