kind: audio
format: conversation
exam: toefl
section: listening
title: Pitching a radio show
description: A student brings an idea for a program to the manager of the campus radio station.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Student: male_1, Manager: female_1}
  lines:
    - {speaker: Student, text: 'Hi, are you the station manager? I''m Omar.'}
    - {speaker: Student, text: 'I sent in a proposal for a new show, and I got a message asking me to drop by.'}
    - {speaker: Manager, text: 'Yes, have a seat. You''re the one who wants to play music from around the world.'}
    - {speaker: Manager, text: 'I''ll be honest with you. We get that proposal every semester, and we already have two shows like it.'}
    - {speaker: Student, text: 'Oh. So you called me in to say no?'}
    - {speaker: Manager, text: 'If it were a no, I''d have sent an email. There was one sentence near the end that caught my eye.'}
    - {speaker: Manager, text: You said that you might sometimes invite an international student to bring in a song from home.}
    - {speaker: Student, text: Right. That came from my roommate.}
    - {speaker: Student, text: 'He''s from Mongolia, and one night he played me a song that his grandmother used to sing, and then he talked for an hour.'}
    - {speaker: Student, text: 'I''d known him for a year, and I''d never heard any of those stories.'}
    - {speaker: Manager, text: 'Well, that''s your show. Anybody can find music on a phone.'}
    - {speaker: Manager, text: 'What they can''t find is the person who sits next to them in chemistry, explaining why a song matters. I''d do that every week.'}
    - {speaker: Manager, text: 'One guest, three songs.'}
    - {speaker: Student, text: I like it. But I've never interviewed anyone.}
    - {speaker: Student, text: I was sort of planning to hide behind the music.}
    - {speaker: Manager, text: You got your roommate to talk for an hour. Mostly it's a matter of being curious and not interrupting.}
    - {speaker: Manager, text: 'The technical side we can teach you. There are three training sessions, and they''re mandatory for anyone who goes on the air.'}
    - {speaker: Student, text: 'When are they? I work in the bookstore on weekday afternoons.'}
    - {speaker: Manager, text: 'Saturday mornings. The first two are about the equipment, and the last one covers the legal rules, what you can and can''t say.'}
    - {speaker: Manager, text: 'We have a broadcasting license, and if a guest uses bad language, it''s the university that pays the fine.'}
    - {speaker: Student, text: That's a little frightening. I can't control what a guest says.}
    - {speaker: Manager, text: 'Which is why new hosts tape their interviews ahead of time. You can cut out anything awkward, and it helps the guests, too.'}
    - {speaker: Manager, text: People who are nervous about their English relax when they know that they can start a sentence over.}
    - {speaker: Student, text: 'That''s a relief. So when would it be on?'}
    - {speaker: Student, text: I was hoping for something like Thursday at seven.}
    - {speaker: Manager, text: You and everybody else. The evening hours go to people who've been here the longest.}
    - {speaker: Manager, text: 'What I have available is Tuesday at six in the morning, or Sunday at eleven at night.'}
    - {speaker: Student, text: 'Is anybody awake at six?'}
    - {speaker: Manager, text: The rowing team. But don't be too disappointed.}
    - {speaker: Manager, text: 'We put all our talk shows on the website, and most of the audience listens there, whenever it''s convenient. There''s just one drawback.'}
    - {speaker: Manager, text: 'Our agreement with the music companies doesn''t cover downloads, so in that version we have to take the songs out.'}
    - {speaker: Student, text: 'Hmm. Could I put a list of links next to it, so that people can find the songs themselves?'}
    - {speaker: Manager, text: That would work. Nobody's bothered to do that before.}
    - {speaker: Student, text: 'Then I''ll take Sunday. What do you need from me?'}
    - {speaker: Manager, text: 'A ten-minute sample, by the end of the month. The program committee has to approve every new show, and I''m only one vote out of five.'}
    - {speaker: Manager, text: It doesn't have to sound professional. Your phone will do.}
    - {speaker: Manager, text: 'Just find a room with a carpet and curtains, so there isn''t an echo.'}
    - {speaker: Student, text: 'And I can choose any guest I want?'}
    - {speaker: Manager, text: 'Anyone. But if I were you, I wouldn''t look any farther than the other side of your room.'}
    - {speaker: Student, text: He gets out of class at three. I'll buy him a coffee and ask.}
words: [drop-by-phrase, mandatory-adjective, awkward-adjective, drawback-noun, convenient-adjective]
