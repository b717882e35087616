"Put a comma after a linking phrase that opens a sentence.": |
  BOUNDARY [however] @subject_pronoun|@article|@possessive|it|there|this|these|some|if|when|in|NOUN -> $1 ,
  BOUNDARY [moreover|furthermore|firstly|secondly|thirdly|lastly|additionally] WORD -> $1 ,
  BOUNDARY for [example|instance] WORD -> $1 ,
  BOUNDARY in [conclusion|addition|summary] WORD&!to|of -> $1 ,
  BOUNDARY first of [all] WORD -> $1 ,
  BOUNDARY on the other [hand] WORD -> $1 ,
  BOUNDARY to sum [up] @subject_pronoun|it|there -> $1 ,
"No comma follows a word that opens a clause.": |
  BOUNDARY although|because|since|while|whereas [,] PRON|there|DET WORD WORD WORD ->
  means|think|believe that [,] @subject_pronoun|you|it|there WORD WORD WORD ->
