"“{phrase}” needs its article.": |
  VERB|PREP&!~do [best|worst] NOUN&!practice|practices|friends|wishes|interests|regards|results|VBG -> the $1
  ~be [JJS&ADJ&!best|worst] NOUN|ADJ|one -> the $1
  ~be [JJS&ADJ] in|of the|my|our|all class|world|family|country|city|school|team|BREAK -> the $1
  is|was [most] ADJ NOUN -> the $1
  one of [JJS|most] ADJ|NOUN -> the $1
  VERB|PREP|not [same] !sex|- -> the $1
  BOUNDARY|is|was [main|only] reason|problem|way|thing|difference|advantage|purpose|goal|solution -> the $1
  on|use|uses|using|used|through|from|of|to|with|without|surf|BOUNDARY [internet] !NOUN|NAME|ADJ|CONJ|- -> the $1
  in|around|over|across|of|travel|see|change [world&HEAD] -> the $1
  VERB|for|on|to|about [environment&HEAD] -> the $1
  BOUNDARY|in|at [sky|moon&HEAD] -> the $1
  BOUNDARY [sun] VERB -> the $1
  PREP|~visit [@place_with_article] !NOUN|NAME|ADJ|POS|-|CONJ -> the $1
  PREP|~visit [us&NAME] BREAK|PREP|SUB -> the $1
  PREP|~visit|BOUNDARY [united] states|kingdom|nations !NOUN|NAME|ADJ|POS -> the $1
  in [@day_part&HEAD] -> the $1
  in [past] BREAK|@subject_pronoun|people|few|NUM -> the $1
  in [near] future -> the $1
  at|by [end|beginning|top|bottom] of -> the $1
  in [middle|center|centre] of -> the $1
  on [other] hand -> the $1
  for [first|second|last] time !NOUN|- -> the $1
  is|was [first|second] time @subject_pronoun|that -> the $1
  for [long] time -> a $1
  as [result] ,|of|@subject_pronoun -> a $1
  ~play [@instrument&HEAD&NN] -> the $1
  ~tell @object_pronoun? [truth] !from|to -> the $1
  all [time] BREAK -> the $1
  most of [time] BREAK|@subject_pronoun -> the $1
  VERB|PREP [lot] of|BREAK -> a $1
  VERB|PREP|BOUNDARY [couple] of -> a $1
  BOUNDARY|that|,|shows [number|majority|percentage|proportion] of NP PREP? NP? FINITE -> the $1
  once|twice|times [in] a day|week|month|year ->
  once|twice [day|week|month|year] -> a $1
  half [hour] BREAK|PREP|ago => an $1
  in [hurry] -> a $1
  ~have|~catch|~get [fever|cough|toothache|stomachache] BREAK|PREP|ADV -> a $1
  ~have [cold] BREAK|since|yesterday|today -> a $1
  ~have [good|great|wonderful|hard|nice] time !NOUN -> a $1
  ~take [shower|bath|break|nap|walk|look&HEAD] -> a $1
  ~make [difference|living&HEAD] -> a $1
  only|quite|just [few] NOUN -> a $1
  BOUNDARY|after [few] @time_unit ago|later|,|@subject_pronoun -> a $1
  such [ADJ] @countable&NN&HEAD -> a $1
  BOUNDARY what [@opinion_adjective|great|good] @countable|day&NN&HEAD BREAK -> a $1
"No article is needed here: “{phrase}”.": |
  [the] @place_name BREAK|PREP|SUB|FINITE|last|next&!-|POS|(|of|/|, ->
  ~speak|~learn|~study|~teach|in|at [the] @language BREAK|PREP|ADV|SUB|every&!of|- ->
  ~play [the] @sport&HEAD ->
  ~have|~eat [the|a] @meal&NN BREAK|at|with|together|every|in ->
  ~go to [the] bed BREAK|at|early|late|before|after ->
  by [the|a] bus|car|train|plane|taxi|subway BREAK|every|because|yesterday ->
  at [the] night BREAK|@subject_pronoun ->
  ~watch [the|a] tv BREAK|every|for|in|at|all ->
  BOUNDARY|,|VERB|SUB&!~make [the] most of ->
  BOUNDARY|,|SUB [the] most people|students|children FINITE ->
  [the|a|an] @possessive&!her|its NOUN|ADJ ->
  [the|a] this|these|those|each|every|another NOUN|ADJ ->
  [the] both NOUN|of ->
  BOUNDARY|think|that|because [the] life|love|nature|happiness|friendship|honesty|health is ADV* ADJ|the|a|an&!of ->
  BOUNDARY|think [the] education|money is ADV* important|essential|necessary|everything ->
  in [the] nature|society BREAK ->
  in [the] today POS ->
  ~be|~stay at [the] home BREAK|ADV|all|with|and|because ->
  ~go [to? the] abroad|home BREAK|ADV|to|for|at|after|and ->
  ~study|~like|~love|~teach [the] mathematics|math|maths|physics|chemistry|biology|economics BREAK|at|because ->
  on [the] @weekday BREAK =>
"“A” and “an” go only with a singular noun.": |
  !such|many [a|an&!CAPITALIZED] ADV? ADJ&!few|little|good|great|further|mere|additional|extra|estimated* NNS&HEAD&!@either_number|@singular_in_s|@plural_modifier|@unit|lots ->
  ~have|~be|~get|~make [a] good|great NNS&HEAD&!@either_number|@plural_modifier|@unit ->
  [a] lots of ->
  [a] many|several|some|much NOUN ->
  ~be ADV? [a|an] @degree_adverb? @predicate_adjective&!NN BREAK&!,|-|"|“|(|/|‘|' ->
