kind: audio
format: conversation
exam: toefl
section: listening
title: An experiment gone wrong
description: A student and her lab instructor work out why her results came out backward.
topic: Science
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Student: female_1, Instructor: male_1}
  lines:
    - {speaker: Student, text: 'Excuse me, Mr. Novak. I think I''ve ruined my plant experiment, and I wanted to ask if I could use somebody else''s data for the report.'}
    - {speaker: Instructor, text: 'Let''s not give up quite yet. You were testing the effect of salt on radishes, weren''t you?'}
    - {speaker: Student, text: Right. I had three trays of seedlings.}
    - {speaker: Student, text: 'One got plain water, one got slightly salty water, and one got very salty water. My hypothesis was that more salt would mean less growth.'}
    - {speaker: Instructor, text: 'That sounds reasonable. And what happened?'}
    - {speaker: Student, text: 'Well, the very salty ones hardly grew, so that''s fine. But the slightly salty ones came out the tallest.'}
    - {speaker: Student, text: They're almost two inches taller than the ones that got plain water. I measured them three times.}
    - {speaker: Instructor, text: 'Could you have mixed up the bottles?'}
    - {speaker: Student, text: 'I thought of that, so I tested what was left in them. The labels were right.'}
    - {speaker: Instructor, text: 'Good for you. Did you take any pictures?'}
    - {speaker: Instructor, text: 'Let me see. Okay, forget about height for a moment.'}
    - {speaker: Instructor, text: 'What else do you notice about the tall ones?'}
    - {speaker: Student, text: They're kind of pale. And the stems are really thin.}
    - {speaker: Student, text: 'A few of them have fallen over, actually.'}
    - {speaker: Instructor, text: 'And they''re all leaning the same way. Where exactly did you put the trays?'}
    - {speaker: Student, text: 'On the shelf in the back room. The plain water tray was next to the window, and so was the very salty one.'}
    - {speaker: Student, text: 'There wasn''t space for the third, so I put it at the other end, behind the cabinet. Oh, no.'}
    - {speaker: Instructor, text: Go on.}
    - {speaker: Student, text: It was in the shade. They weren't growing better.}
    - {speaker: Student, text: They were stretching to find the light.}
    - {speaker: Instructor, text: That would be my guess. A seedling in the dark puts everything it has into getting taller.}
    - {speaker: Instructor, text: 'So you meant to change one variable, and you actually changed two.'}
    - {speaker: Student, text: And there's no way to tell which one caused what. So I did ruin it.}
    - {speaker: Instructor, text: 'You learned something about design, which is the real purpose of the assignment. And there''s a second lesson here.'}
    - {speaker: Instructor, text: 'You wanted to know about growth, but what you measured was height. Is there a better measure?'}
    - {speaker: Student, text: 'Weight, I suppose?'}
    - {speaker: Instructor, text: 'Dry weight, ideally. You leave the plants in the drying oven overnight, so that you''re not just weighing water.'}
    - {speaker: Instructor, text: I suspect that your tall plants will turn out to be rather light.}
    - {speaker: Student, text: I can do that today. But it still doesn't fix the problem with the window.}
    - {speaker: Instructor, text: 'No, it doesn''t. How long did the plants take to grow?'}
    - {speaker: Student, text: 'Ten days. And the report is due in two weeks, so I guess there''s just enough time to do it again.'}
    - {speaker: Student, text: But there still isn't room for three trays by the window.}
    - {speaker: Instructor, text: 'Who says that each treatment needs its own tray? Use small pots, mix all three kinds together, and move them around every day or two.'}
    - {speaker: Instructor, text: Then any difference in light gets shared out evenly.}
    - {speaker: Student, text: 'Okay. And then I''d leave the first attempt out of the report?'}
    - {speaker: Instructor, text: Please don't. Call it a preliminary trial.}
    - {speaker: Instructor, text: 'Say what you observed, what you think went wrong, and how you modified the procedure.'}
    - {speaker: Instructor, text: 'I get sixty reports in which everything goes perfectly, and frankly, I don''t believe all of them.'}
    - {speaker: Student, text: 'So I won''t lose points for getting the wrong outcome?'}
    - {speaker: Instructor, text: 'The points are for the reasoning. Borrowing someone else''s numbers, on the other hand, would have cost you quite a few.'}
    - {speaker: Student, text: 'Understood. Are there any more seeds?'}
    - {speaker: Instructor, text: In the drawer under the sink. I'll go and turn on the oven while you get them.}
words: [hypothesis-noun, variable-noun, preliminary-adjective, modify-verb, outcome-noun]
