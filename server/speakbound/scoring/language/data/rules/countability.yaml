"This noun is uncountable, so say “{phrase}”.": |
  how|too|so|as|not|very [many ADJ* @uncountable&HEAD] -> much $2 $3:NN
  not VERB [many ADJ* @uncountable&HEAD] -> much $2 $3:NN
  [many ADJ* @uncountable&HEAD] -> a lot of $2 $3:NN
  [a few ADJ* @uncountable&HEAD] -> some $3 $4:NN
  [these|those|few|fewer|several ADJ* @uncountable&HEAD] -> $1:singular_determiner $2 $3:NN
  two|three|four|five [advices|furnitures|luggages|baggages|equipments|informations|evidences|homeworks] -> pieces of $1:NN
  two|three|four|five [breads] -> loaves of bread
  !@subject_pronoun|who|it|NAME [@uncountable&NNS&NOUN&!vocabularies|grammars|literatures|monies|news] -> $1:NN
  ~give|~need|~want|~get|~have|~buy|~ask|for|@personal_object [a|an] advice|information|furniture|equipment|luggage|feedback|news|bread|money|homework|evidence&HEAD -> some
  [a|an&!CAPITALIZED] ADV? ADJ&!little* @uncountable&NN&HEAD&!knowledge|vocabulary|grammar|literature|fun|happiness|patience|courage|violence|honesty|safety|nonsense|poverty ->
  ~have|~be [a] ADJ? fun BREAK|PREP&!, ->
  ~have|~gain|~get [a] knowledge about|BREAK|in ->
  ~have|with long|short|black|brown|blond|blonde|curly|straight|dark|beautiful [hairs] -> hair
  work|working|teaching|professional [experiences] in|as|BREAK => experience
  years of [experiences] -> experience
  lot|lots of [works] to -> work
  my|your|his|her|our|their free|spare [times] -> time
  ~have [many works] to do -> a lot of work
  my|her|his [hairs] are|were -> hair
  ~have a lot of [experiences] in VBG -> experience
  ~learn|~memorize|~memorise|~remember|~know new|more|english? [vocabularies] -> vocabulary
  ~make a? lot|lots of [noises] => noise
"With an uncountable noun, use “{replacement}”.": |
  how|too|so [many] @mass&NN&HEAD&!time -> much
  ~spend|~have|~take|~waste|~need too|so [many] time -> much
  how [many] time do|does|did|will|is PRON? need|take|have|spend|left -> much
  not VERB [many] free? @mass&NN&HEAD -> much
  ~spend|~have|~take|~waste|~need [many] free? time&HEAD -> a lot of
  !how|too|so|as [many] water|food|work|stress|energy|sugar|salt|milk|coffee|noise|pressure|attention|help|damage|meat|sleep|rain|snow|trouble&HEAD -> a lot of
  a|very [few] water|sugar|salt|milk|food|help|sleep|rain|energy&HEAD -> little
  ~have|~need a|very? [few] time|experience&HEAD -> little
  [fewer] @mass&NN&HEAD -> less
"With a plural noun, use “{replacement}”.": |
  !thank|you [much] ADJ&!JJR|VBN|different? NNS&HEAD&!@uncountable|@either_number|@singular_in_s !MODAL|VERB -> many
  so|too [much] NNS&HEAD&!@either_number|@singular_in_s @auxiliary => many
  how [much] NNS&HEAD&!@either_number|@singular_in_s @auxiliary PRON|there -> many
  !or|more|no [less] NNS&HEAD&MOSTLY_NOUN&!@unit|@either_number|@singular_in_s|@always_plural -> fewer
  the|a|large|small|huge [amount] of @countable|@person&NNS&HEAD -> number
  VERB|PREP [less] people -> fewer
  !how [much] more NNS&HEAD&!@either_number|@singular_in_s|@uncountable BREAK|than|PREP -> many
