"English uses “be” here: “{phrase}”.": |
  [~have&FINITE] ADV? NUM years|year old !NOUN -> be:$1
  [~have&SUBJECT_PERSON NUM&!two|three|four|five|2|3|4|5 years] BREAK|and -> be:$1 $2 years old
  [~have&SUBJECT_PERSON much|very? hunger|luck] BREAK|because|and -> be:$1 $3:adjective
  [~have&SUBJECT_PERSON] very? afraid|hungry|thirsty|sleepy !NOUN -> be:$1
  [~have&SUBJECT_PERSON reason] BREAK|about -> be:$1 right
"An age needs “years old”, or the number alone.": |
  ~be&SUBJECT_PERSON NUM [years] BREAK -> years old
"Use “{replacement}” when you name the listener.": |
  [~say] me|him|us|them !BREAK|and|POS|VBG -> tell:$1
  [~say] her|you that|to|about|the|a|what|how -> tell:$1
"“Tell” needs a listener. Without one, use “{replacement}”.": |
  @subject_pronoun|@person [~tell&FINITE] that @subject_pronoun|it|the|there|you|@possessive -> say:$1
"“{original}” has a different meaning. Say “{phrase}”.": |
  [~borrow] me|him|us|them|you DET|NUM|money -> lend:$1
  [~lend] NP from -> borrow:$1
  can|could|may i [lend] your -> borrow
  [~learn] me|him|us how|to|NAME|NOUN|DET|about -> teach:$1
  [~learn] them|her|you how|english -> teach:$1
  [~remember] me|him|us|them of -> remind:$1
  [~remember] me|him|us|them to VB -> remind:$1
  [~assist to|at] DET? ADJ? ~class|~meeting|~conference|~lecture|school|university|~concert|~party|~course|college|~wedding|~event -> attend:$1
  [~rise] DET ADJ? ~hand|~price|~tax|~child|~salary|~question|~voice -> raise:$1
  to|MODAL [rise] money|awareness|taxes|prices|children -> raise
  ~price|sun|~temperature|~number|~rate|~cost ~have? [~raise] sharply|steadily|dramatically|slightly|quickly|rapidly|significantly -> rise:$1
  [~wait] that @subject_pronoun|you|it|the -> hope:$1
  i|we [wish] that? you|he|she|they|it will -> hope
  [~know] new people|friends !VERB|MODAL -> meet:$1
  [knew] NP for the first time -> met
  [~wear] @possessive ~coat|~shoe|~jacket|clothes and go|went|left|leave -> put:$1 on
  [~use] glasses|jeans|uniforms|~uniform BREAK|at|every|in => wear:$1
  [~dress] a|an ADJ* ~shirt|~suit|~uniform|~jacket|~coat|~dress -> wear:$1
  [~forget] @possessive @countable|keys|homework at|in|on home|the -> leave:$1
  [~rob] @possessive ~phone|~wallet|~bag|money|~car|~bike|~bicycle|~laptop -> steal:$1
  ~phone|~wallet|~bag|money|~bike|~bicycle|~laptop ~be|got [robbed] -> stolen
  [~realize|~realise] a|an|the|some ADJ? ~study|~experiment|~survey|~activity|~research&HEAD BREAK|PREP -> carry:$1 out
  [~approve&SUBJECT_I] the|my|all @exam -> pass:$1
  [~pass out] from|of DET? college|university|school -> graduate:$1
  [~revert back?] to me|us|you -> reply:$1
  [prepone] NP -> bring forward
  a|my|our|this|first|last|long ADJ? [travel&HEAD] to|BREAK|was|with -> trip
  ~find|~get|~have|~need|~want|for a ADJ&!great|major|new|VBN? [work&HEAD] !of|by|that|which -> job
  ~find|~get|for a new [work&HEAD] !of|by -> job
  i have a|one|some [~doubt] in|regarding -> question
  [economical] growth|crisis|development|problems|situation|system|policy|problem -> economic
  a|the good|great|bad|excellent [cooker] BREAK|CONJ => cook
  ~be [boring] with|of -> bored
  [during] @subject_pronoun FINITE -> while
  [while] the|my|our ADJ? ~holiday|~vacation|summer|winter|~lesson|~meeting|~trip|~exam|night BREAK&!,|- -> during
  VBD WORD** NUM|few @time_unit&NNS [back] BREAK -> ago
  VBD&FINITE&!had WORD&!had|VERB** [before NUM&!YEAR @time_unit&NNS] BREAK -> $2 $3 ago
  ~finish|~submit|~complete|~return|~send NP [until] @weekday|tomorrow|next => by
  [almost] people|students|NNS&NOUN&!@large_number|@unit -> most
  [almost] of -> most
  ~be [too|very] @predicate_adjective&!important|sure|glad|happy|sorry|proud|aware|afraid|possible|lucky|sad|confident|good|bad|interesting|nice|excited|necessary|angry|nervous|helpful|useful|convenient|careful that @subject_pronoun -> so
  ~be [too much] @predicate_adjective !NOUN|ADJ -> too
  ~be [very much] @predicate_adjective&!aware|afraid|interested|different|able|available !NOUN|ADJ -> very
  [no] only WORD** but -> not
  [as] me|him|her|them|us BREAK => like
  ~work [like] a|an NOUN? teacher|engineer|doctor|nurse|waiter|manager|driver|accountant|developer|assistant|designer|programmer|waitress -> as
  [other] @countable|@person&NN&HEAD BREAK|PREP => another
  [another] NNS&HEAD&!@either_number|@plural_modifier|@unit -> other
  [every] of the|them|us|my|these -> each
  [specially] in|when|for|if|the|because|at|with|on => especially
  ~be [so] tired|young|old|busy|weak|sick|heavy|lazy|shy to VB&VERB -> too
  ~be [elder] than -> older
  [~talk] @language BREAK|very|well|with|at|fluently -> speak:$1
  [~steal] a|the bank&HEAD -> rob:$1
  SUBJECT ~do|MODAL not VERB NP? [too] . -> either
  [was dead] in YEAR -> died
  !there ~be|~do|MODAL|to [no] VB&MOSTLY_VERB&!VBN|NN|JJ -> not
  with|have|has [not&!CLITIC] NOUN&MOSTLY_NOUN BREAK|PREP&!, ==> no
  ~feel|~get|~be|~become ADV? [worst] BREAK|CONJ|than|SUB&!- -> worse
  [most] better -> much
  ~enjoy|~like WORD&!more|less|better|rather|other|JJR|PUNCT|SUB* [than] VBG|NOUN -> more than
  VERB|PREP|@personal_object&!than|each|every [other] one BREAK|CONJ|SUB -> another
"Use “for” with a length of time: “{phrase}”.": |
  [since] NUM&!YEAR @time_unit&NNS !ago|old|before|after|of|VERB -> for
  [since] a long time !ago -> for
  [since] a? many|several|few @time_unit !ago|VERB -> for
  [since] a|an|one @time_unit BREAK -> for
  [during] NUM&!YEAR @time_unit&NNS !of|in -> for
  [during] a long time -> for
"The usual expression is “{phrase}”.": |
  [today] @day_part -> this
  [today night] -> tonight
  [yesterday] night -> last
  BOUNDARY [at last] , i would|want|will -> finally
  BOUNDARY [in the other hand] -> on the other hand
  BOUNDARY [in the other side] , -> on the other hand
  BOUNDARY [by the other hand] -> on the other hand
  [according to me] -> in my opinion
  [according to] my opinion|view -> in
  [in] my point of view -> from
  [from|on|for|to] my opinion ,|@subject_pronoun|it|the|this -> in
  [how] ~do|MODAL NP ~look like -> what
  [how] do you call -> what
  BOUNDARY [how] do you think about|of -> what
  [so] a|an ADJ NOUN BREAK|that => such
  ~be|~have [so] ADJ @countable&NN&HEAD -> such a
  ~be [such] @predicate_adjective that|BREAK -> so
  [such like] -> such as
  my|his|her [cousin brother|sister] -> cousin
  BOUNDARY [how many years do you have] ? -> how old are you
  i think [so that] @subject_pronoun|it|the -> that
  BOUNDARY [other] example|reason|thing|problem|advantage|way|benefit|point is|that|why|of|, -> another
  BOUNDARY [in|on my conclusion] ,|@subject_pronoun|this -> in conclusion
  BOUNDARY in [summarize|summarise|resume] -> summary
  BOUNDARY in [conclude] -> conclusion
  BOUNDARY [to conclusion] -> in conclusion
  BOUNDARY [most time] ,|@subject_pronoun|the|people -> most of the time
  ~be [so much] @predicate_adjective|@emotion_cause&!aware|afraid|interested|different|able|available|good|kind|cold|possible !NOUN|ADJ|as -> so
  !there ~be [no] very|so? @predicate_adjective&!good|different BREAK|PREP|because&!,|- -> not
  ~feel|~be [a lot] @predicate_adjective&!different|JJR BREAK|PREP -> very
  !PREP [europe|asia|africa] countries|culture|food -> $1:adjective
  [now in days] -> nowadays
  [in the actuality] -> nowadays
  BOUNDARY [in other hand] -> on the other hand
  BOUNDARY [beside] that|this ,|@subject_pronoun -> besides
  the [most part] of -> majority
