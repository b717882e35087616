kind: audio
format: lecture
exam: toefl
section: listening
title: A ruler made of starlight
description: An astronomy professor shows how stars that brighten and fade revealed the size of the universe.
topic: Science
tier: basic
authoredOn: 2027-01-07
audio:
  voices: {Professor: female_1}
  lines:
    - {speaker: Professor, text: 'Let''s start with a problem. You''re standing in a field at night, and you see a faint light.'}
    - {speaker: Professor, text: 'Is it a candle that''s fairly near, or a powerful lamp that''s miles away? You can''t tell.'}
    - {speaker: Professor, text: 'And that was exactly the situation in astronomy around 1900. For the nearest stars, astronomers could work out distances using geometry.'}
    - {speaker: Professor, text: 'But for everything else, they had very little to go on.'}
    - {speaker: Professor, text: 'Now, suppose the light had a label on it that said, sixty watts.'}
    - {speaker: Professor, text: 'Then you could compare how bright it really is with how bright it looks, and calculate the distance. What astronomers needed was a star with a label.'}
    - {speaker: Professor, text: And the person who found one was Henrietta Leavitt., spokenText: And the person who found one was Henrietta Levitt.}
    - {speaker: Professor, text: 'Leavitt worked at the Harvard College Observatory, as one of a group of women who were hired to examine photographs of the sky.', spokenText: 'Levitt worked at the Harvard College Observatory, as one of a group of women who were hired to examine photographs of the sky.'}
    - {speaker: Professor, text: 'They weren''t allowed to operate the telescopes, and they weren''t expected to develop theories. Her job was to search for variable stars, that is, stars whose brightness changes.'}
    - {speaker: Professor, text: 'One kind, called a Cepheid, actually swells and shrinks, so it brightens and fades in a regular cycle.', spokenText: 'One kind, called a seffy id, actually swells and shrinks, so it brightens and fades in a regular cycle.'}
    - {speaker: Professor, text: 'The length of that cycle is called the period, and it can be anything from a day or so to a few months.'}
    - {speaker: Professor, text: She was studying these stars in a small companion galaxy of ours that's visible from the Southern Hemisphere. And she noticed a pattern.}
    - {speaker: Professor, text: 'The brighter the star, the longer its period.'}
    - {speaker: Professor, text: 'Now, you should be objecting at this point. Didn''t I just say that we can''t tell how bright a star really is?'}
    - {speaker: Professor, text: 'Here''s the clever part. All of her stars were in the same distant group, so they were all roughly the same distance from Earth.'}
    - {speaker: Professor, text: 'It''s like having friends in different neighborhoods of Tokyo. From here, the differences are negligible.'}
    - {speaker: Professor, text: 'So if one of those stars looked brighter than another, it really was brighter.'}
    - {speaker: Professor, text: 'She published the result for twenty-five stars in 1912, in a report signed by the director of the observatory. And there was the label.'}
    - {speaker: Professor, text: 'Just time the cycle, which is easy, and you know how powerful the star is.'}
    - {speaker: Professor, text: 'Well, almost. Nobody knew the distance to that little galaxy, so at first the rule gave only comparisons.'}
    - {speaker: Professor, text: 'You could say that one star was three times as far away as another, but not how far away either one was.'}
    - {speaker: Professor, text: 'It was like a map with no scale. Other astronomers soon supplied the scale, by estimating the distances to a few similar stars in our own neighborhood.'}
    - {speaker: Professor, text: 'And that brings us to the great controversy of the time. Telescopes showed fuzzy, spiral patches in the sky.'}
    - {speaker: Professor, text: 'Some astronomers believed that these were clouds of gas inside the Milky Way, and that the Milky Way was the entire universe. Others thought they were separate galaxies.'}
    - {speaker: Professor, text: 'In 1923, Edwin Hubble was photographing the spiral in Andromeda when he detected one of these pulsing stars.'}
    - {speaker: Professor, text: 'Its period was about a month, so it had to be extremely powerful. And yet it was so faint that he could barely see it.'}
    - {speaker: Professor, text: There was only one explanation. Andromeda lay far beyond the edge of our galaxy.}
    - {speaker: Professor, text: 'As it happens, Hubble''s figure was less than half of the modern one, partly because there turned out to be two types of these stars, which people had been mixing up.'}
    - {speaker: Professor, text: 'But his conclusion stood. Sadly, Leavitt had died two years earlier, so she never learned how immense a universe she had opened up.', spokenText: 'But his conclusion stood. Sadly, Levitt had died two years earlier, so she never learned how immense a universe she had opened up.'}
    - {speaker: Professor, text: 'We still use her method today, and on Thursday you''ll try it yourselves, with real data.'}
words: [faint-adjective, negligible-adjective, controversy-noun, detect-verb, immense-adjective]
