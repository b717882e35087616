kind: passage
exam: ielts
section: reading
title: An alphabet by design
description: Why a Korean king created a new script, and why it took five centuries to succeed.
topic: History
tier: basic
authoredOn: 2027-01-07
passage:
  title: An alphabet by design
  paragraphs:
    - Most writing systems have no author. They grew by slow accretion, as one people borrowed signs from another and bent them to the sounds of a different language. The Roman letter A, for instance, descends from a drawing of the head of an ox, though nobody who uses it needs to know that. Hangul, the alphabet of Korea, is a conspicuous exception. We know who was responsible for it, we know that it was completed in the winter of 1443 and published three years later, and we even possess a handbook in which its makers set out their reasoning.
    - Until that time, educated Koreans had written in Chinese characters. These were poorly suited to Korean, which is unrelated to Chinese and relies heavily on grammatical endings for which the characters made no provision. Clerks had devised cumbersome methods of indicating such endings, but a reader still had to memorise thousands of signs, and only families with leisure could afford the years of study involved. In his preface to the new script, King Sejong observed that many ordinary people had things they wished to say and no means of putting them in writing. Moved by their plight, he wrote, he had made twenty-eight letters that anyone could learn.
    - 'The letters were anything but arbitrary. Each of the five basic consonants is a simplified picture of the part of the mouth or throat that produces it: the sign for n, for example, shows the tongue rising to touch the ridge behind the upper teeth. Related sounds are written by adding strokes, so that letters which sound alike also look alike. The vowels were built on a different, philosophical plan, from a dot standing for heaven, a horizontal line for the earth and a vertical line for a human being. Finally, instead of being strung out in a row, the letters are gathered into square blocks, each representing one syllable, which allowed them to sit comfortably beside Chinese characters on the page.'
    - Not everyone was impressed. In 1444 a group of senior scholars submitted a petition against the project. They did not claim that the alphabet was difficult; on the contrary, they feared that it was so easy that young men would neglect serious learning. They also argued that abandoning Chinese writing would cut Korea off from the civilised world and might offend its powerful neighbour. Sejong pressed ahead, but the attitude of the petitioners outlived him. Classical Chinese remained the language of government and of the examinations through which officials were recruited, and it kept its prestige for more than four hundred years.
    - The alphabet survived because it was taken up by those whom the examinations excluded. Women, including members of the royal household, used it for letters, diaries and collections of recipes. Buddhist monks printed religious texts in it in order to reach a wider public. By the eighteenth century there was a flourishing market for novels in the vernacular, and shops in the capital lent them to customers for a fee. Even men who professed to disdain the script generally knew it, since they needed it to correspond with their mothers, wives and daughters.
    - Its fortunes changed at the end of the nineteenth century, when pressure from foreign powers led reformers to look for things that were distinctively Korean. The alphabet was adopted for official documents in 1894, and two years later a newspaper appeared that dispensed with Chinese characters altogether. During the period of Japanese rule, scholars who were compiling a Korean dictionary were imprisoned, and the script came to stand for the nation itself. Today twenty-four of the original letters remain in use, and South Korea celebrates them with a public holiday every October.
    - It is tempting to credit the alphabet with the country's almost universal literacy, but the record counsels caution. In 1945, five centuries after Sejong's invention, most Korean adults were still unable to read. What transformed the situation in the following decades was compulsory schooling, together with energetic campaigns to teach older people. A well-designed script undoubtedly made that work quicker and cheaper. It could not, however, do the work by itself.
  isLettered: true
  glosses:
    - accretion-noun
    - conspicuous-adjective
    - cumbersome-adjective
    - plight-noun
    - arbitrary-adjective
    - petition-noun
    - prestige-noun
    - vernacular-noun
    - disdain-verb
    - compile-verb
