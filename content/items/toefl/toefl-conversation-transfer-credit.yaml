kind: audio
format: conversation
exam: toefl
section: listening
title: A course that did not count
description: A student finds out at the registrar's office why she cannot sign up for a class.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Student: female_1, Clerk: male_1}
  lines:
    - {speaker: Student, text: Hi. I hope I'm in the right place.}
    - {speaker: Student, text: 'I''ve been trying to register for Research Methods in Psychology, and the website keeps turning me down.'}
    - {speaker: Clerk, text: You're in the right place. Usually that means there's an unpaid bill.}
    - {speaker: Clerk, text: Even a library fine will do it.}
    - {speaker: Student, text: 'That''s what I thought, but I checked, and I don''t owe anything. The message says that I''m missing a prerequisite, Introduction to Statistics.'}
    - {speaker: Student, text: 'But I took statistics last summer, at the community college back home.'}
    - {speaker: Clerk, text: 'And did you have them send us a transcript?'}
    - {speaker: Student, text: In August. I even got an email saying that it had arrived.}
    - {speaker: Clerk, text: 'Let me see your student card. Okay, here it is.'}
    - {speaker: Clerk, text: 'We did receive it, and you did get three credits. But they were entered as a general elective.'}
    - {speaker: Clerk, text: 'So they count toward graduation, but as far as the computer knows, you could have been studying pottery.'}
    - {speaker: Student, text: But the course has statistics right in the title.}
    - {speaker: Clerk, text: 'It''s called Statistics for Business, and that''s probably the trouble. We have a list of courses at other colleges that are already approved as equivalent to ours.'}
    - {speaker: Clerk, text: 'If a course isn''t on the list, it automatically becomes an elective. It doesn''t mean that anyone looked at it and said no.'}
    - {speaker: Clerk, text: It means that nobody's looked at it.}
    - {speaker: Student, text: 'Oh. Well, could you look at it?'}
    - {speaker: Student, text: I got an A.}
    - {speaker: Clerk, text: 'I''m sure you earned it, but you wouldn''t want me judging a math course. That''s up to the department that teaches it.'}
    - {speaker: Clerk, text: You fill out this form and take it to Professor Lind in mathematics. And you'll need to attach the syllabus.}
    - {speaker: Student, text: 'Would the description from the college catalog do? I''m not sure that I kept the syllabus.'}
    - {speaker: Clerk, text: I'm afraid not. That's only three or four lines.}
    - {speaker: Clerk, text: 'She''ll want to see which topics you covered each week, and which textbook you used. I''d write to your instructor.'}
    - {speaker: Clerk, text: They nearly always have a copy.}
    - {speaker: Student, text: 'All right. And how long does the review take?'}
    - {speaker: Clerk, text: 'At this time of year, about two weeks.'}
    - {speaker: Student, text: 'Two weeks? There are only four seats left in the class!'}
    - {speaker: Student, text: 'And it''s only offered in the spring. If I don''t take it now, I can''t start my senior thesis next fall.'}
    - {speaker: Clerk, text: 'Okay, that does change things. There is something called provisional enrollment.'}
    - {speaker: Clerk, text: 'If the professor who teaches Research Methods agrees, I can put you in the class today, and you keep the seat while the review goes on.'}
    - {speaker: Student, text: 'That''s Professor Silva. He''s my advisor, so I think he''d agree.'}
    - {speaker: Student, text: 'What''s the catch?'}
    - {speaker: Clerk, text: 'If the math department says no, you''re dropped from the class automatically. And by then, most other classes will be full.'}
    - {speaker: Clerk, text: 'So I always tell people to sign up for one extra course, just in case.'}
    - {speaker: Clerk, text: You can cancel it without a fee until the end of the first week.}
    - {speaker: Student, text: 'That makes sense. Do they say no very often?'}
    - {speaker: Clerk, text: 'Not often. When they do, it''s usually because the other course didn''t include any work with statistical software.'}
    - {speaker: Student, text: 'Oh, we had a computer lab every Friday. I still have dreams about it.'}
    - {speaker: Clerk, text: Then make sure that's clear on the form. I wouldn't lose any sleep.}
    - {speaker: Student, text: 'Great. So does Professor Silva need to sign something?'}
    - {speaker: Clerk, text: 'An email is fine, as long as it comes from his university account. We''re here until four thirty.'}
    - {speaker: Student, text: 'He has office hours right now, actually. I''ll run over there first, and write to my summer instructor tonight.'}
    - {speaker: Clerk, text: 'Good plan. And next time you take a course somewhere else, come and see us beforehand.'}
    - {speaker: Clerk, text: It takes five minutes to get it approved in advance.}
words: [prerequisite-noun, transcript-noun, elective-noun, syllabus-noun, thesis-noun]
