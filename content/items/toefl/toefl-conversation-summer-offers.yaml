kind: audio
format: conversation
exam: toefl
section: listening
title: Two offers for the summer
description: A career counselor helps a student compare a famous museum with a small one.
topic: Work
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Counselor: male_1, Student: female_1}
  lines:
    - {speaker: Counselor, text: 'Priya, good to see you again. The last time you were here, you were sure that nobody would offer you an internship.'}
    - {speaker: Student, text: 'I know. And now I have two offers, and I feel worse.'}
    - {speaker: Student, text: I have to answer one of them by Friday.}
    - {speaker: Counselor, text: That's the kind of problem I like. Tell me about them.}
    - {speaker: Student, text: The first is at a big art museum in Chicago. Everybody's heard of it.}
    - {speaker: Student, text: 'They take thirty interns every summer, and there''s a lecture for them every week. The other is at a little maritime museum on the coast.'}
    - {speaker: Student, text: It has a staff of four.}
    - {speaker: Counselor, text: 'And what would you actually be doing at each one?'}
    - {speaker: Student, text: 'At the small one, they''ve just been given a collection of old photographs, and I''d help to turn it into an exhibition.'}
    - {speaker: Student, text: 'Choosing the pictures, writing the labels, everything. In Chicago, the letter just says, supporting the collections department.'}
    - {speaker: Counselor, text: Which could mean almost anything.}
    - {speaker: Student, text: I'm afraid that it means typing numbers into a database. But my parents keep saying that the name will open doors.}
    - {speaker: Counselor, text: They're not wrong. A famous name may get your application a second look.}
    - {speaker: Counselor, text: 'But once you''re in the interview, people ask what you did. And for graduate school, what matters most is a detailed letter from somebody who knows your work.'}
    - {speaker: Counselor, text: 'What about the money?'}
    - {speaker: Student, text: 'That''s the other thing. Chicago pays by the hour, although the rent would eat up most of it.'}
    - {speaker: Student, text: The small museum can't pay at all.}
    - {speaker: Student, text: 'They''d give me a free room, but I''d still need to buy groceries, and I''m supposed to save something for the fall.'}
    - {speaker: Counselor, text: 'Have you applied for the summer grant?'}
    - {speaker: Student, text: I thought that was only for science students.}
    - {speaker: Counselor, text: That's the research fellowship. This one is for anyone who takes an unpaid position with a nonprofit organization.}
    - {speaker: Counselor, text: 'It''s three thousand dollars. You''re a junior, so you''re eligible.'}
    - {speaker: Student, text: 'Three thousand, with no rent? I''d actually come out ahead.'}
    - {speaker: Counselor, text: 'If you get it. Last year, we funded about two out of every three applications.'}
    - {speaker: Counselor, text: 'And here''s the difficulty. The decisions aren''t announced until the fifteenth, which is a week after your deadline.'}
    - {speaker: Counselor, text: 'Which museum needs to hear by Friday?'}
    - {speaker: Student, text: 'Chicago. Couldn''t I just say yes to them, and then back out if the grant comes through?'}
    - {speaker: Counselor, text: I'd strongly advise against that. The museum world is a small town.}
    - {speaker: Counselor, text: The person you let down this spring could be reading your job application in two years.}
    - {speaker: Student, text: 'So what do I do?'}
    - {speaker: Counselor, text: 'Ask for ten more days. Say that you''re grateful for the offer, and that you''re waiting for a decision about funding.'}
    - {speaker: Counselor, text: It's a very ordinary request.}
    - {speaker: Student, text: 'They won''t be offended and withdraw the offer?'}
    - {speaker: Counselor, text: 'In fifteen years, I''ve never seen that happen. The worst they''ll say is no.'}
    - {speaker: Counselor, text: 'And while you have them on the phone, ask what a typical day looks like.'}
    - {speaker: Counselor, text: You're comparing a job that you know a lot about with one that you've only imagined.}
    - {speaker: Student, text: That's true. I may not have been fair to them.}
    - {speaker: Counselor, text: 'In fact, one of our seniors was in that program last summer. I can''t give out his address without asking, but I can pass yours along to him.'}
    - {speaker: Student, text: 'Please do. And I''ll call them this afternoon, before I lose my nerve.'}
    - {speaker: Counselor, text: Good. The grant application is on our website.}
    - {speaker: Counselor, text: 'It''s only two pages, but you''ll need a letter from the small museum confirming the offer, so don''t put that off.'}
words: [internship-noun, eligible-adjective, let-down-phrase, grateful-adjective, deadline-noun]
