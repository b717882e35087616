"An article is needed here: “{phrase}”.": |
  VERB|PREP&!~do [best|worst] NOUN&!practice|practices|friends|wishes|interests|regards|results|VBG|VBN -> the $1
  ~be [JJS&ADJ&!best|worst] NOUN|ADJ|one -> the $1
  ~be [JJS&ADJ] in|of the|my|our|all class|world|family|country|city|school|team|BREAK -> the $1
  is|was [most] JJ NOUN -> the $1
  one of [JJS|most] ADJ|NOUN -> the $1
  VERB|PREP|not [same] !sex|- -> the $1
  BOUNDARY|is|was [main|only] reason|problem|way|thing|difference|advantage|purpose|goal|solution -> the $1
  on|use|uses|using|used|through|from|of|to|with|without|surf|BOUNDARY [internet] !NOUN|NAME|ADJ|CONJ|- -> the $1
  in|around|over|across|of|travel|see|change [world&HEAD] -> the $1
  VERB|for|on|to|about [environment&HEAD] -> the $1
  BOUNDARY|in|at [sky|moon&HEAD] -> the $1
  BOUNDARY [sun] VERB -> the $1
  PREP|~visit [@place_with_article] !NOUN|NNS|NAME|ADJ|POS|-|CONJ|VBG -> the $1
  PREP|~visit [us&NAME] BREAK|PREP|SUB&!$|- -> the $1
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
  !of|for all [time] BREAK -> the $1
  most of [time] BREAK|@subject_pronoun -> the $1
  VERB|PREP&!parking|by [lot] of|BREAK -> a $1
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
  for|in|about|after|~take|~wait|~spend|than [hour&HEAD] !after|by|to|of -> an $1
  for|about|~take|~spend [week|month|year&HEAD] !after|by|to|of|NUM|round -> a $1
  BOUNDARY|think [government] should|must|needs -> the $1
  BOUNDARY|SUB|but [weather] is|was|here|there|in -> the $1
  is|was [capital] of -> the $1
  ~go back? to [@public_place&NN&HEAD] -> the $1
  at|in [@public_place&NN&HEAD&!office|store|gym|park] -> the $1
  in|at [beginning|end] , -> the $1
  on [left|right] BREAK|side|of => the $1
  on [first|second|third|fourth|fifth|ground|top] floor&HEAD -> the $1
  in [north|south|east|west] of -> the $1
  ~make|~do|~take [mistake|decision|plan|test|exam|trip|photo|picture|appointment|effort&HEAD] !NOUN|VBG -> a $1
  as [example] ,|of -> an $1
  as [matter] of fact -> a $1
  ~have|~be [@degree_adverb? wonderful|great|amazing|unforgettable|terrible|bad|interesting|exciting|memorable] experience&HEAD !in|of|with|as -> a $1 $2
  ~have|~live|~lead|~want|for [@degree_adverb? good|better|happy|healthy|comfortable|normal|hard] life&HEAD -> a $1 $2
  ~take|~spend|~wait|after @personal_object? [very? long] time&HEAD -> a $1 $2
  ~work in [office|bank|company|hospital|factory|restaurant|shop&HEAD] -> a $1
  in [north|south|east|west] . -> the $1
  BOUNDARY|please|you|to|, open|close|lock|shut [door|window] BREAK|please -> the $1
  ~have|~ask [few] questions for -> a $1
  ~have [@countable&NN&!@bare_in_idiom|@person and @countable&NN] BREAK -> a $1 and a $3
  ~learn|~speak|~study|is [new|foreign|second|international|difficult] language&HEAD -> a $1
  BOUNDARY [graph|chart|table|diagram|map] shows|illustrates|compares -> the $1
  ~have [@degree_adverb? positive|negative|bad|good|big|huge|strong|serious|significant|harmful] effect|influence on -> a $1 $2
  ~work|~study in [group|team] BREAK|CONJ|SUB|is|with -> a $1
  ~have [good|great|poor|strong|bad] sense of -> a $1
  BOUNDARY [first|second|third|last|final] reason|example|point|advantage|problem is|why|that|i -> the $1
  from|since|until|in [beginning] of -> the $1
  PREP&!at|of|from|to|by [JJS&ADJ&!best|worst|most|least] NOUN&HEAD => the $1
  BOUNDARY so|and|but|also|therefore ,? [government] should|must|needs -> the $1
  BOUNDARY|that|because|think [positive|negative|good|bad] attitude&HEAD is|MODAL|helps|makes -> a $1
  ~have|with [good|great|hard|difficult|bad] time VBG|PREP&!of -> a $1
  BOUNDARY|is|was|be [best] way|thing|part|solution|option is|to|for|about -> the $1
  BOUNDARY|,|SUB [lot] of -> a $1
  for|during|in [rest|whole] of the|@possessive -> the $1
  ~get|~receive|~have|~deserve|~give @personal_object? [good|better|proper] education&HEAD => a $1
  ~set [good|bad] example&HEAD -> a $1
  NUM hours|days|times [day|week|month&HEAD] !and|after|by|in -> a $1
  ~have|~get|~give @personal_object? [chance|opportunity] to VB -> the $1
  ~have [right] to VB&VERB -> the $1
  at [very? young|early] age&HEAD -> a $1 $2
  such [way|thing|person|place|situation&HEAD] ==> a $1
  BOUNDARY|, [positive|negative] attitude VBZ -> a $1
  in [car] accident|crash&HEAD -> a $1
  in|as [group|team&HEAD] -> a $1
  ~be [key] to success|VBG|life|happiness ==> the $1
  ~be not? ADV&!@degree_adverb? [@degree_adverb? good|bad|great|big|important|easy|hard|better|perfect|huge|nice] @countable|@count_or_mass|@person&NN&HEAD&!@mass|@uncountable|@school_subject|business|time|form|company|note -> a $1 $2
  ~have|~get|~make|~give|~find|~keep|with @personal_object&!her? [@degree_adverb? good|bad|great|big|positive|negative|better|huge|different|new|strong] @countable|@countable_when_modified|@count_or_mass&NN&HEAD&!@mass|@uncountable|@bare_in_idiom|time|room|business|color|colour|paper|grade|mark -> a $1 $2
  BOUNDARY|,|CONJ|SUB|PREP|VERB&!per|by [first|second|third] impression&HEAD VBZ|MODAL -> the $1
  BOUNDARY [second|third|first|last] reason|example ,|:|is -> the $1
  at|in [end] !of|NOUN|- => the $1
  PREP|VERB|CONJ|SUB|, [majority] of -> the $1
  VERB|PREP|SUB [couple|bunch|variety] of -> a $1
  ~be|~have|~make|~live|~enjoy|~want|in [good|better|sad|happy NN&HEAD&!@mass|@uncountable|@school_subject|VBG|shape|condition|faith|company|time|form] => a $1 $2
"No article is needed here: “{phrase}”.": |
  [the] @place_name BREAK|PREP|SUB|FINITE|last|next&!-|POS|(|of|/|, ->
  ~speak|~learn|~study|~teach|in|at [the] @language BREAK|PREP|ADV|SUB|every&!of|- ->
  ~play [the] @sport&HEAD ->
  ~have|~eat [the|a] @meal&NN BREAK|at|together|every|in ->
  ~go to [the] bed BREAK|at|early|late|before|after ->
  @motion|~get|~commute WORD&!VBN** by [the|a] bus|car|train|plane|taxi|subway BREAK|every|because|yesterday ->
  at [the] night BREAK|@subject_pronoun ->
  ~watch [the|a] tv BREAK|every|for|in|at|all ->
  BOUNDARY|,|VERB|SUB&!~make [the] most of ->
  BOUNDARY|,|SUB [the] most people|students|children FINITE ->
  [the|a|an] @possessive&!her|its NOUN|ADJ ->
  [the|a] this|these|those|each|every|another NOUN|ADJ ->
  [the] both NOUN|of ->
  BOUNDARY|think|that|because [the] life|love|nature|happiness|friendship|honesty|health is ADV* ADJ|the|a|an&!of ->
  BOUNDARY|think [the] education|money is ADV* important|essential|necessary|everything !to ->
  in [the] nature|society BREAK ->
  in [the] today POS ->
  ~be|~stay at [the] home BREAK|ADV|all|with|and|because ->
  ~go [to? the] abroad|home BREAK|ADV|to|for|at|after|and ->
  ~study|~like|~love|~teach [the] mathematics|math|maths|physics|chemistry|biology|economics BREAK|at|because ->
  on [the] @weekday BREAK =>
  ~be [the] one of the|my JJS|most ->
  ~be|~have [a] very? good|bad luck|health|weather|English BREAK ->
  ~speak [a] very? good|fluent|perfect @language !NOUN ->
  BOUNDARY|SUB [the] technology|pollution|smoking|tourism has changed|made our ->
  BOUNDARY|VERB|NAME|PRON [the] last|next @weekday BREAK =>
  BOUNDARY [the] last year|week|month|night|summer|weekend ,? @subject_pronoun VBD WORD&!VERB|MODAL** . ->
  key to|of [the] success|happiness BREAK|is|in ->
  ~go to [the] work BREAK|by|at|every|early ->
  ~listen to [the] music every ->
  ~love|~like|~enjoy|~protect [the] nature BREAK|and|because|very ->
  ~go to [the] school|church every ->
  ~have|~eat [the] @meal&NN with ->
  important|success|successful|things|everything|goal|goals in [the] life BREAK|is|because ->
  opportunities|problems|decisions|choices|mistakes|challenges|lessons|something|anything in [the] life BREAK|is|because ->
  ~finish|~quit|~skip [the] high? school BREAK|because|for|early ->
  ~go to [the] high school BREAK|because ->
  ~feel [a|an] @degree_adverb? @predicate_adjective BREAK|all|because|when|about&!,|-|"|“|( ->
  [the] some|enough NOUN ->
  [the|a] something|anything|everything|someone|everyone BREAK|to|PREP ->
  [a] every|any NOUN ->
  BOUNDARY|SUB [the] technology has a|an ADJ effect|impact|influence on ->
  ~get|~achieve [the] success BREAK ->
  ~have|~get|~need|~want [a] free|spare time&HEAD ->
  BOUNDARY ADV? ,? [the] imagination|knowledge|failure|success is ADV* important|essential|necessary than|BREAK|because ->
  ADV , [the] life is ADV* ADJ|a|an ->
  all [the] day BREAK|long|and|because ->
  in|of|about [the] life BREAK|SUB|CONJ|is|@subject_pronoun|you|MODAL|we&!,|- ->
  BOUNDARY|SUB|CONJ|,|think|that|why [the] technology|education|life|success|failure|society|enthusiasm|imagination|happiness|knowledge|pollution|nature|honesty|kindness is|has|can|helps|makes|gives ->
  ~finish|~enter|~start|in|during|after [the] high school BREAK|SUB|CONJ|in|early|@subject_pronoun|you&!,|- ->
  ~go to [the] college|high school? BREAK|SUB|CONJ|to ->
  of|on|about|to|use|using|with [the] social media BREAK|SUB|CONJ|PREP&!of ->
  to|of|for|about [the] success|failure|happiness BREAK|because|is&!, ->
  ~lose [the] enthusiasm|hope|weight|patience BREAK|SUB|CONJ ->
  VERB|PREP [a|an] ADJ? people !NOUN|who|of|whose ==>
  ~be [a] @predicate_adjective&!NN PREP|SUB|is&!- ->
  PREP|VERB|BOUNDARY|SUB&!of [the] @abstract&NN&HEAD&!time|money|music|history|science BREAK|SUB|CONJ|is&!that ==>
  BOUNDARY|if|when|because|think [the] people have|need|are|do|can|want|think|should !to =>
  BOUNDARY for [an] example ,|like|if|when|@subject_pronoun|you ->
"“A” and “an” go only with a singular noun.": |
  !such|many [a|an&!CAPITALIZED] ADV? ADJ&!UNKNOWN|few|little|long|good|great|further|mere|additional|extra|estimated* NNS&HEAD&!@either_number|@singular_in_s|@plural_modifier|@unit|lots|people|UNKNOWN ->
  ~have|~be|~get|~make [a] good|great NNS&HEAD&!@either_number|@plural_modifier|@unit ->
  [a] lots of ->
  [a] many|several|some|much NOUN ->
  ~be ADV? [a|an] @degree_adverb? @predicate_adjective&!NN BREAK&!,|-|"|“|(|/|‘|' ->
"The fixed expression is “{phrase}”.": |
  [a] same -> the
  ~be [a] JJS&ADJ&!best|most|least NOUN -> the
  ~be [a] best NOUN&!friend|seller|man|practice|case|guess -> the
  [a numerous of] -> many
