"After “if”, “when” and similar words, the present tense refers to the future.": |
  BOUNDARY if|when|after|before|once|unless NP [will VB&!excuse|allow|forgive|pardon] WORD&!please** , -> $2:$1
  BOUNDARY if|when|unless NP [will not] VB -> do:$1 not
  BOUNDARY if|when PRON [will VB] WORD** PRON will -> $2:$1
  as soon as NP [will VB] -> $2:$1
  until|unless PRON [will VB] -> $2:$1
  will VB&!@takes_embedded_question|check|find|let|say|determine|confirm WORD&!@takes_embedded_question|@time_unit|time** if|when|after|before PRON [will VB] -> $2:$1
"In an unreal condition, the “if” clause takes a past form: “{replacement}”.": |
  BOUNDARY if NP [would have] VBN&VERB -> had
  BOUNDARY if NP [would VB&!like|prefer|rather|care|mind] WORD** ,? NP would|could -> $2:VBD
  BOUNDARY if i [am] you -> were
  BOUNDARY if i [am] WORD&!VERB** ,? i would VB&!like|love|prefer|be -> were
  BOUNDARY if i|we [have] WORD&!VERB** ,? i|we would VB&!like|love|prefer -> had
"An unreal condition has “would” in its result.": |
  BOUNDARY if NP had ADV? VBN&VERB WORD** ,? NP [will] not? have -> would
  BOUNDARY if @subject_pronoun had ADV? VBN&VERB WORD** ,? @subject_pronoun [will VB&!have] -> would have $2:VBN
  BOUNDARY if i|we|he|she had|were|was|won|knew|could WORD&!VBN** ,? @subject_pronoun [will] !not -> would
"After “wish”, use a past form: “{phrase}”.": |
  ~wish&FINITE that? @subject_pronoun [can] !not -> could
  ~wish&FINITE that? i|we [will] !not -> could
  ~wish&FINITE that? @subject_pronoun|it [am|is|are] -> were
  ~wish&FINITE that? @subject_pronoun [have|has|know|live|speak|do] -> $1:VBD
"This verb describes a state, so it has no -ing form here: “{replacement}”.": |
  [@finite_be&FINITE ADV&!not? knowing|believing|belonging|owning|wanting|needing|preferring|seeming|containing|consisting|liking] !BREAK|that|how|what|when -> $2 $3:$1
  [@finite_be&SUBJECT_PERSON ADV&!not? knowing|understanding|agreeing] DET|PRON|WH|that|with -> $2 $3:$1
  [@finite_be&SUBJECT_PERSON not knowing|understanding|believing|wanting|needing|liking|agreeing] -> do:$1 $2 $3:VB
  [am|is|are&SUBJECT_PERSON having] DET|NUM ADJ* ~brother|~sister|~car|~house|~sibling|~laptop|~degree|~doubt|~question|~dog|~bike|years&!POS !NOUN|VBN|POS|over -> have:$1
  [is|are&FINITE depending] on the|your weather|situation -> depend:$1
"A habit takes the present simple: “{replacement}”.": |
  BOUNDARY every day|morning|week|weekend|evening|night ,? @subject_pronoun [am|is|are going|playing|eating|drinking|watching|walking|taking|waking] -> $2:$1
  [am|is|are&SUBJECT_PERSON usually VBG&VERB&@basic_action] -> $2 $3:$1
  [am|is|are&SUBJECT_PERSON going|playing|drinking|watching|walking|visiting|waking] WORD&!VERB* every day|morning|week|weekend|evening|night|@weekday|year . -> $2:$1
"An action in progress takes the present continuous: “{replacement}”.": |
  [~work|~study|~read|~watch|~play|~cook|~rain|~write|~wait|~sleep|~eat|~talk|~do&FINITE&VB|VBZ] WORD&!VERB|not* right now -> be:$1 $1:VBG
  [~watch|~cook|~rain|~sleep|~talk|~wait&FINITE&VB|VBZ] WORD&!VERB* at the moment BREAK -> be:$1 $1:VBG
  it [rains|snows] now -> is $1:VBG
"This happens in the future, so use “{replacement}”.": |
  BOUNDARY tomorrow ,? @subject_pronoun [VBD&!VB|~be|~have|~do] -> will $1:VB
  BOUNDARY next week|month|year ,? i|we [went|visited|travelled|traveled|started] -> will $1:VB
  BOUNDARY @subject_pronoun [VBD&@basic_action&!VB|~say|~tell|~decide|~ask|~buy|~get|~make] WORD&!VERB|for|about|until|of* tomorrow -> will $1:VB
"Birth is a finished event: “{phrase}”.": |
  i [am] born in|on -> was
  he|she|@relative [is] born in|on NAME|NUM -> was
  i [have been] born in|on -> was
"Use the present perfect for experience up to now: “{phrase}”.": |
  BOUNDARY [did] you ever been -> have
  BOUNDARY [are|do] you ever been -> have
  this|it is the|my first time that? i [VB&@basic_action|try|fly|travel] -> have $1:VBN
  i|we|they [do not VB&finish|decide|receive|eat|see|start|find|arrive|visit] NP? yet -> have $2 $3:VBN
  i|we|they [am|are] never|already? been -> have
  i|we|they [did not finish|decide|receive|eat|see|start|find|arrive|visit] NP? yet -> have $2 $3:VBN
  BOUNDARY i have [ever] VBN ->
"A question about a finished time takes the past simple: “{phrase}”.": |
  BOUNDARY when [have|has PRON arrived|come|graduated|finished|bought|started|left|moved] WORD&!ever** ? -> did $2 $3:VB
  BOUNDARY WH? [do|does] PRON VB&!@reporting WORD&!VERB|PREP* yesterday|ago -> did
  BOUNDARY WH? [do|does] PRON VB&!@reporting WORD&!VERB* last @calendar_period ? -> did
  BOUNDARY WH? [have|has PRON VBN&!been] WORD&!VERB|since* yesterday ? -> did $2 $3:VB
"Keep the past tense for events in the same story: “{replacement}”.": |
  BOUNDARY when @subject_pronoun [am|is] WORD&!VERB* ,? NP ADV? VBD&FINITE&!VB -> was
  BOUNDARY when @subject_pronoun [VB|VBZ&FINITE&!VBD|@auxiliary|@reporting|~look] WORD&!VERB|WH* ,? NP ADV? VBD&FINITE&!VB -> $1:VBD
  VBD&FINITE&!VB|@reporting WORD&!VERB|MODAL** when i|he|she [am|is] a|young|little|small|NUM -> was
  was|were VBG WORD&!VERB* when NP [VB|VBZ&FINITE&!VBD|@auxiliary] -> $1:VBD
  BOUNDARY while @subject_pronoun was|were VBG WORD&!VERB* , NP [VB|VBZ&FINITE&!VBD|@auxiliary] -> $1:VBD
  by the time NP VBD WORD* ,? NP [has|have] already? VBN -> had
  BOUNDARY while NP [am|is|are] VBG WORD&!VERB* , NP VBD&FINITE&!VB -> was
  BOUNDARY @subject_pronoun was|were late|absent|sad|angry|upset|tired because @subject_pronoun [miss|lose|forget|fail|oversleep|break] -> $1:VBD
  BOUNDARY @subject_pronoun [can] not? VB&!@reporting|@takes_embedded_question|@takes_gerund|talk WORD&!VERB|@time_unit|time|of|about|from|than|as* when @subject_pronoun was|were -> could
  BOUNDARY|, that day|night|morning|evening ,? i|we [@basic_action&VB&FINITE&!VBD] -> $1:VBD
  BOUNDARY in the past ,? NP [VB|VBZ&FINITE&!VBD|~have|~be|@reporting] -> $1:VBD
  BOUNDARY at that time ,? i [am|have|want|feel|think|live|work|know] !VBN -> $1:VBD
  BOUNDARY @subject_pronoun VBD&FINITE&!VB|~be|did|@reporting|had WORD&!VERB|MODAL|SUB|WH|to** and|but|so then? @subject_pronoun [@basic_action&VB|VBZ&FINITE&!VBD|@reporting|@lasting_state] WORD&!@nonpast_time|@frequency_adverb** . -> $1:VBD
"Use the present perfect for something that started in the past and is still true.": |
  [was|were&SUBJECT_PERSON] WORD&!VERB|JJS|first* since YEAR|@weekday|@month|last|yesterday -> have been
  [lived|worked|studied|knew&SUBJECT_PERSON] WORD&!VERB* since YEAR|@month|last|childhood -> have $1:VBN
  BOUNDARY how long [are you] living|working|studying|waiting|learning|married -> have you been
  BOUNDARY how long [do you know] -> have you known
  BOUNDARY since YEAR|childhood|then ,? @subject_pronoun [live|work|study|lives|works|studies|am|is|are] -> have $1:VBN
