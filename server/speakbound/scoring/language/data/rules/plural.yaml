"Use a singular noun here: “{phrase}”.": |
  every|each&!SUBJECT ADJ&!few|other|@countable|@count_or_mass|@person? [NNS&HEAD&!@either_number|@singular_in_s|MOSTLY_VERB|clothes] -> $1:NN
  BOUNDARY|VERB|PREP|only one [@countable|@person|@time_unit&NNS&HEAD&!VBZ|people] -> $1:NN
  is|was|am|as|become not? a|an ADV? ADJ&!few* [@countable|@person&NNS&HEAD&!people] -> $1:NN
  is|was|am not? a|an ADV? ADJ&!few [people] -> person
  once|twice|times|hours a [@time_unit&NNS] -> $1:NN
  BOUNDARY the|my first|second|third|last|final|main [reasons|examples] is -> $1:NN
  BOUNDARY for [examples|instances] ,? @subject_pronoun|you|if|when|people|my -> $1:NN
  BOUNDARY another|one [reasons|examples] is|why|that -> $1:NN
  every [people] !POS -> person
  a|an|another ADV? ADJ&!few|good|great|little|long|UNKNOWN? [@countable|@count_or_mass&NNS&HEAD&MOSTLY_NOUN&!@unit|@plural_modifier|lots|people] BREAK|PREP|that|is|SUB ==> $1:NN
  to|ask|than|with one [people] -> person
  BOUNDARY|VERB|WH|SUB&!~have|~get|~make|~be a|an good|great|bad|big [@countable&NNS&HEAD&!@plural_modifier] -> $1:NN
  BOUNDARY|CONJ|, one [NNS&NOUN&!@either_number|@plural_modifier|people] that|is|of|for -> $1:NN
"A number word takes no -s after another number: “{phrase}”.": |
  NUM|several|few&!YEAR [@large_number of] NOUN -> $1:NN
  NUM&!YEAR|seventeen|eighteen|nineteen [@large_number] !of -> $1:NN
  NUM [percents] -> percent
"Without a number before it, the word is plural: “{phrase}”.": |
  VERB|PREP|BOUNDARY [hundred|thousand|million] of -> $1:NNS
"A noun that describes another noun stays singular: “{phrase}”.": |
  a|an [NUM years old] NOUN -> $1 - year - old
  a|an [NUM&!hundred|thousand|million|billion @unit&NNS] walk|trip|course|break|drive|holiday|vacation|flight|program|programme|journey|contract|meeting|bill|degree|visa|internship -> $1 - $2:NN
  [videos|cells|highs] ~game|~phone|conferencing|~school -> $1:NN
"Adjectives have no plural: “{phrase}”.": |
  [others] NNS&MOSTLY_NOUN&!VBZ => other
  [others] people|things|countries|students|places|ways|words -> other
  [differents] -> different
  [importants] -> important
  [news|goods] things|friends|ideas|grades|people|places|skills|experiences => $1:adjective_without_s
  [favorites|favourites|specials|olds|youngs|beautifuls|bigs|smalls|publics|socials|positives|negatives] NNS&NOUN -> $1:adjective_without_s
  ~try|~play|~learn|~visit|in|many|some [others] sports|activities|languages|cultures|subjects|schools|cities|reasons|classes -> other
  VERB|PREP&!@ditransitive|@causative [others] @person&NOUN -> other
"The word before a noun matches its number: “{phrase}”.": |
  !@clause_preposition [this] ADJ|NUM* NNS&HEAD&!@either_number|@singular_in_s|VBZ|@unit -> these
  [this] ADJ|NUM* NNS&!@either_number|@singular_in_s are|were|have|do|MODAL -> these
  PREP|VERB&!@reporting|~do|~make|@clause_preposition [this] @countable|@count_or_mass&NNS&MOSTLY_NOUN&!@unit|@either_number BREAK|PREP|CONJ -> these
  [this] days BREAK|@subject_pronoun|people|many -> these
  PREP&!@clause_preposition [that] NNS&HEAD&!@either_number|@singular_in_s BREAK&!, -> those
  these|those|many|different|all|various|several|two|three [kind|type|sort] of => $1:NNS
  BOUNDARY|CONJ|SUB|, [this] are -> these
  BOUNDARY [that] are the|my|some -> those
  BOUNDARY|all [this] people|students|things|reasons|kids|children|problems|activities|classes -> these
  PREP|VERB&!@reporting [this] ADJ? NNS&MOSTLY_NOUN&!@unit|@either_number|@singular_in_s|@plural_modifier !NOUN => these
  for|of|in|with|about [that] NNS&MOSTLY_NOUN&!@unit|@either_number|@singular_in_s|@plural_modifier|people !VERB|MODAL|NOUN -> those
  of|from|with|about|in|for|on|take|do [that] NNS&HEAD&!@unit|@either_number|@singular_in_s|@plural_modifier|people|SUBJECT -> those
  all|both|some|many of [this] are|were -> these
"This noun is plural here: “{phrase}”.": |
  ~brush @possessive [tooth] -> teeth
  ~wash @possessive [hand] before|after|with -> hands
  ~make new? [friend] with|BREAK|easily|and|in|from -> friends
  ~shake [hand] with -> hands
  we|they ~be|~become ADV? ADJ* [@person&NN&HEAD&!JJ] -> $1:NNS
  NNS&@person&SUBJECT are|were both|all? ADJ* [@person&NN&HEAD&!JJ] -> $1:NNS
  BOUNDARY|SUB|PREP|VERB|CONJ|, all|most|some [@person&NN&HEAD&!JJ|person|man|woman|kid|boy|girl] -> $1:NNS
  all of? @possessive|the [friend|student|classmate|teacher|parent|colleague|relative|book&HEAD] -> $1:NNS
  some|most|none of @possessive|the [@person&NN&HEAD&!audience] -> $1:NNS
  from|in|to|with|of|about|learn|visit|meet|try different|other [country|culture|language|city|place|student|subject|thing&HEAD] -> $1:NNS
  ~like|~love|~enjoy to? ~read|~watch|~play|~take|~eat|~collect|~visit video|computer? [book|movie|film|game|photo|picture|novel|vegetable|apple|stamp|museum&HEAD] -> $1:NNS
  ~like|~love|~hate&VERB [dog|cat|animal|book|movie|apple|banana|vegetable|flower|egg|car&HEAD] -> $1:NNS
  ~learn|~try|~do new|different [thing&HEAD] -> things
  ~get good|bad|high|better|low [grade|mark&HEAD] -> $1:NNS
  in other [word] , -> words
  a pair of ADJ? [shoe|sock|glove|jean|trouser|boot|glass] -> $1:NNS
  my|our|their|his|her [parent] are|were|have|live|want|do -> parents
  some|most|all|other|different [@countable|@count_or_mass&NN&HEAD&!@unit|time|way|kind|sort|type|part|point|reason|room|paper] are|were|have ==> $1:NNS
  BOUNDARY|SUB|think|, [student|teacher|parent|kid|teenager] are|were|have|need|do|should|can|will|would|want -> $1:NNS
  lot|lots of [@count_or_mass&NN&HEAD&!@mass|@uncountable] ==> $1:NNS
  to|with|help|for|from|helping|about [other] BREAK|because|if|when&!,|-|"|“|( -> others
  BOUNDARY some|most|many [of @person&NN&HEAD] -> $2:NNS
  BOUNDARY some|most [school|country|company|university|family] VB|are|were&!NN -> $1:NNS
  at all [time] BREAK|@subject_pronoun|people|because|and|so -> times
  we|us as [@person&NN&HEAD&!JJ] -> $1:NNS
  many|some|several|these|those other|different [thing|reason|student|place|country|subject&HEAD] -> $1:NNS
  help|respect|meet|with|for|from|to|about other [person&HEAD] -> people
  ~influence|~teach|~help|~respect|~hurt|~judge|than|on [other] BREAK|PREP|because|the&!,|-|"|“|(|than|of -> others
  BOUNDARY|SUB|CONJ|, some|most|all|other ADJ? [@countable|@count_or_mass&NN&HEAD&!@unit|@mass|time|way|kind|sort|type|part|point|reason|room|paper] VB|MODAL|are|were|they -> $1:NNS
  all the|these|those|@possessive ADJ? [thing|problem|reason|student|idea|goal|activity|question|mistake|class&HEAD&!class] -> $1:NNS
  some|any|all|most|many of the|@possessive ADJ? [@countable&NN&HEAD&!@mass|way|lot] !VBZ => $1:NNS
  PREP|VERB some|more|less|fewer|other|different ADJ&!UNKNOWN? [@countable&NN&HEAD&!@mass|@bare_in_idiom|@uncountable] !of -> $1:NNS
  PREP|VERB more|other|different|various ADJ? [@countable|@count_or_mass|@person&NN&HEAD&!@mass|time|room|paper|JJ] => $1:NNS
  PREP|VERB&!~be|~become|as|by|per|from|to|VBN ADJ? [@person&NN&HEAD&!JJ|@relative|man|person|principal|president|coach|guy|baby|engineer] BREAK|SUB|who|that|PREP|WH&!,|-|/ => $1:NNS
  @person&NNS and|or [@person&NN&HEAD&!JJ|@relative|principal|audience] => $1:NNS
  !DET|ADJ|NOUN|POS|NUM [@person&NN&!JJ|@relative|principal] and @person&NNS -> $1:NNS
  BOUNDARY|SUB|CONJ|, [other] VB&MOSTLY_VERB|MODAL|are|have|do&!JJ|NN -> others
  people 's [life&HEAD] -> lives
  different [kind|type] of -> $1:NNS
  PREP|VERB&!of|by|per|as|~be|~become|~have|~keep|in|VBN ADJ? [@countable|@count_or_mass&NN&HEAD&!@mass|@uncountable|@school_subject|@destination|@unit|@relative|@bare_in_idiom|time|JJ|man|job] => $1:NNS
  people|students|we|teenagers|kids|children WORD&!SUB|WH|someone|person|everyone|that|who** their|our own? [life|phone|cellphone|brain&HEAD] BREAK|PREP|CONJ|SUB&!of|- -> $1:NNS
  their|our [goal|mistake|grade|skill|problem|parent&HEAD] ==> $1:NNS
"“People” is already plural.": |
  one of the [peoples] -> people
  many|some|other|young|old|most|of|lot [peoples] !of|and|POS|NOUN|NN|NNS => people
  BOUNDARY the? [peoples] are|were|in|think|like|have|can -> people
  PREP|VERB|SUB|CONJ|BOUNDARY|new|some|many [peoples] !of|and|POS|NOUN => people
