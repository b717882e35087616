kind: audio
format: conversation
exam: toefl
section: listening
title: Narrowing a history paper
description: A professor helps a student turn a huge subject into a question he can answer.
topic: Education
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Student: male_1, Professor: female_1}
  lines:
    - {speaker: Student, text: 'Professor Grant? Do you have a minute?'}
    - {speaker: Student, text: It's about my paper for your urban history seminar. I was wondering if I could get an extension.}
    - {speaker: Professor, text: 'Come in, Daniel. It isn''t due for three weeks.'}
    - {speaker: Professor, text: 'People don''t usually start asking until the night before. Have you had trouble finding sources?'}
    - {speaker: Student, text: 'The opposite, really. I have nineteen books on my floor, and every one of them mentions five more that I ought to look at.'}
    - {speaker: Student, text: 'I''ve taken forty pages of notes, and I haven''t written a sentence.'}
    - {speaker: Professor, text: I see. Remind me what your topic is.}
    - {speaker: Student, text: How transportation changed American cities.}
    - {speaker: Professor, text: In twelve pages.}
    - {speaker: Student, text: 'When you say it like that, it does sound like a lot.'}
    - {speaker: Professor, text: 'I could give you an extra year, and you''d just have more books on your floor. Time isn''t what you need.'}
    - {speaker: Professor, text: 'Tell me, in all that reading, was there anything that surprised you?'}
    - {speaker: Student, text: 'Well, there was one little thing. I found out that a lot of streetcar companies, around 1900, built amusement parks.'}
    - {speaker: Student, text: 'I thought that was strange. Why would a transportation company want to own a roller coaster?'}
    - {speaker: Professor, text: 'And why did they?'}
    - {speaker: Student, text: 'Apparently it was because of the weekends. The cars were full from Monday to Saturday, with people going to work, but on Sundays they were nearly empty.'}
    - {speaker: Student, text: And the company still had to pay for the tracks and the power plant.}
    - {speaker: Student, text: 'So they''d put a park at the very end of the line, to give people a reason to ride.'}
    - {speaker: Professor, text: 'Do you realize that''s the first time you''ve smiled since you walked in? You know Lakeview Park, on the north side of town?'}
    - {speaker: Student, text: Sure. I go running there.}
    - {speaker: Professor, text: 'Have you ever wondered why the avenue that goes out there is so wide, with that strip of grass down the middle?'}
    - {speaker: Student, text: 'Wait. That''s where the tracks were?'}
    - {speaker: Student, text: 'It was one of those parks?'}
    - {speaker: Professor, text: It had a dance hall and a merry-go-round. And here's something to think about.}
    - {speaker: Professor, text: The man who ran the streetcar company also owned most of the farmland along that avenue.}
    - {speaker: Student, text: 'So maybe it wasn''t just about the fares. If people rode past his land every Sunday, they might want to buy a lot and build a house there.'}
    - {speaker: Professor, text: 'Maybe. I honestly don''t know, and as far as I''m aware, nobody has looked into it.'}
    - {speaker: Professor, text: 'But now you have a question. Was the park built to sell tickets, or to sell land?'}
    - {speaker: Student, text: 'But isn''t that too small? I thought we were supposed to say something significant.'}
    - {speaker: Professor, text: 'You use the small case to test the big claims. Your nineteen books will give you a page or two of background, so that work isn''t wasted.'}
    - {speaker: Professor, text: Then you show whether our town fits the pattern.}
    - {speaker: Student, text: 'Okay. But where would I find the evidence?'}
    - {speaker: Student, text: I doubt that it's online.}
    - {speaker: Professor, text: 'The old newspapers are, and you should look at the advertisements. But the company''s annual reports are at the county historical society.'}
    - {speaker: Professor, text: Those should tell you where the revenue came from.}
    - {speaker: Professor, text: 'It''s only open on Wednesdays and Saturdays, and you need to request the boxes a day in advance, because they''re stored in another building.'}
    - {speaker: Student, text: 'Tomorrow''s Wednesday. So if I call this afternoon, I could start in the morning.'}
    - {speaker: Professor, text: Exactly. Then bring me a one-page outline next week.}
    - {speaker: Professor, text: 'And if the documents turn out to be a mess, we can talk about the deadline then.'}
    - {speaker: Student, text: 'Thanks. Actually, I have a feeling that I won''t need to.'}
words: [extension-noun, seminar-noun, fare-noun, revenue-noun, significant-adjective]
