kind: audio
format: lecture
exam: toefl
section: listening
title: Paint in a tube
description: An art history professor asks how much Impressionism owed to a simple container.
topic: Arts
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Professor: male_1}
  lines:
    - {speaker: Professor, text: 'When we talk about why a new style of art appears, we usually talk about ideas, or about genius. Today I want to talk about packaging.'}
    - {speaker: Professor, text: 'Specifically, I want to ask how much the French Impressionists owed to the metal paint tube.'}
    - {speaker: Professor, text: 'First, some background. Oil paint is basically two things, a colored powder, called pigment, and an oil that binds it together.'}
    - {speaker: Professor, text: 'For centuries, it was made right in the studio.'}
    - {speaker: Professor, text: 'An assistant would grind the pigment by hand, and he''d prepare only a small amount, because oil paint starts to harden once it''s exposed to the air.'}
    - {speaker: Professor, text: 'If you wanted to carry paint somewhere, the usual container was a little pouch made from a pig''s bladder.'}
    - {speaker: Professor, text: 'You pricked it with a tack and squeezed some out. But there was no good way to seal the hole, and the pouches had a habit of bursting.'}
    - {speaker: Professor, text: 'So although artists did make quick sketches outdoors, they regarded those as private notes. The real picture, the one you''d exhibit, was composed in the studio.'}
    - {speaker: Professor, text: 'Then, in 1841, an American portrait painter named John Rand, who was living in London, took out a patent on a tube made of tin.'}
    - {speaker: Professor, text: 'You could squeeze it flat as you used it, so no air got in, and it could be sealed with a cap.'}
    - {speaker: Professor, text: 'Suddenly paint was portable, and it stayed fresh for months.'}
    - {speaker: Professor, text: 'So what changed? Most obviously, you could now take your whole range of colors to a riverbank and finish a painting on the spot.'}
    - {speaker: Professor, text: 'And we know that people did. There''s a beach scene by Claude Monet, painted in 1870, that has grains of sand stuck in its surface.', spokenText: 'And we know that people did. There''s a beach scene by Claude Moanay, painted in 1870, that has grains of sand stuck in its surface.'}
    - {speaker: Professor, text: But working outdoors also changes how you paint. Sunlight shifts from one minute to the next.}
    - {speaker: Professor, text: 'The conventional method was to build up thin, transparent layers, letting each one dry for days. Obviously, a cloud isn''t going to wait for that.'}
    - {speaker: Professor, text: 'So these painters put down quick, separate strokes, one wet color next to another. And factory paint was fairly stiff, so it kept the mark of the brush.'}
    - {speaker: Professor, text: That's the rough texture that made critics complain that the pictures weren't finished.}
    - {speaker: Professor, text: 'The painter Renoir, according to his son, went so far as to say that without tubes of paint, there would have been no Impressionism.', spokenText: 'The painter Renwahr, according to his son, went so far as to say that without tubes of paint, there would have been no Impressionism.'}
    - {speaker: Professor, text: 'It''s a wonderful remark, and you''ll find it in every textbook. But look at the dates.'}
    - {speaker: Professor, text: The tube appears in 1841. The first Impressionist exhibition is in 1874.}
    - {speaker: Professor, text: 'That''s more than thirty years, during which thousands of artists bought tubes and went right on painting smooth, dark pictures indoors.'}
    - {speaker: Professor, text: So other factors must have been involved. One was chemistry.}
    - {speaker: Professor, text: 'The nineteenth century brought a whole series of synthetic pigments, vivid yellows, greens and violets that earlier painters could only dream of.'}
    - {speaker: Professor, text: 'Another was the railroad, which meant that you could leave Paris after breakfast and be painting in a village by midmorning.'}
    - {speaker: Professor, text: 'And there was a new kind of customer, middle-class people who wanted a small, cheerful picture for an apartment, not a huge battle scene for a palace.'}
    - {speaker: Professor, text: I should add that the Impressionists themselves exaggerated a bit. Monet liked to give journalists the idea that he had no studio at all., spokenText: I should add that the Impressionists themselves exaggerated a bit. Moanay liked to give journalists the idea that he had no studio at all.}
    - {speaker: Professor, text: 'In fact, he did, and he spent a good deal of time in it, adjusting those supposedly spontaneous pictures.'}
    - {speaker: Professor, text: 'So here''s how I''d put it. A new tool opens a door, but it doesn''t push anybody through.'}
    - {speaker: Professor, text: 'Keep that in mind next week, when we turn to another invention that painters had to come to terms with, the camera.'}
words: [pigment-noun, portable-adjective, conventional-adjective, texture-noun, vivid-adjective]
