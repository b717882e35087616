"One linking word is enough for two clauses, so leave out the second.": |
  BOUNDARY even? although|though WORD&!CONJ** [,? but] @subject_pronoun|it|you|there|DET WORD&!,** BREAK&!, -> ,
  BOUNDARY because|since WORD&!of WORD&!CONJ** [,? so] @subject_pronoun|it|you|there|the|@possessive WORD** BREAK&!, -> ,
"Before a subject and a verb, use “{replacement}”.": |
  [despite of?] @subject_pronoun|it FINITE|@auxiliary -> although
  [in spite of] @subject_pronoun|it FINITE|@auxiliary -> although
  [because of] @subject_pronoun VERB|MODAL -> because
  WORD [because of] it is|was -> because
  [due to] @subject_pronoun VERB|MODAL -> because
"Before a noun, use “{replacement}”.": |
  [because] the|@possessive? ADJ* NOUN&MOSTLY_NOUN . -> because of
  BOUNDARY [although] the|@possessive ADJ* NOUN , @subject_pronoun -> despite
"This sentence needs the verb “be”: “{replacement}”.": |
  [i&START] not|@degree_adverb|so|always* @predicate_adjective&!VB|VBD !VERB|NOUN|of -> $1 am
  [he|she|it&START] not|@degree_adverb|so|always* @predicate_adjective&!VB|VBD !VERB|NOUN|of => $1 is
  [we|they|you&START] not|@degree_adverb|so|always* @predicate_adjective&!VB|VBD !VERB|NOUN|of -> $1 are
  [i&START] @degree_adverb|so* tired|interested|bored|excited|worried|married&!worried|married PREP|BREAK|CONJ -> $1 am
  [he|she&START] very|so tired|interested|bored|excited|worried -> $1 is
  [we|they&START] very|so tired|interested|bored|excited|worried -> $1 are
  BOUNDARY [i] a|an|from|NUM WORD&!VERB|MODAL* BREAK|CONJ&!, -> $1 am
  BOUNDARY [he|she|it|this] a|an WORD&!VERB|MODAL* BREAK|CONJ&!, -> $1 is
  BOUNDARY [he|she] from|NUM|my WORD&!VERB|MODAL* BREAK|CONJ&!, -> $1 is
  BOUNDARY|because|think DET ADJ? [NOUN&NN] very|too|so|really @predicate_adjective BREAK|CONJ|PREP|today&!, -> $1 is
  BOUNDARY|because|think DET ADJ? [NOUN&NNS] very|too|so|really @predicate_adjective BREAK|CONJ|PREP|today&!, -> $1 are
  BOUNDARY|because [there] many|several|two|three NNS PREP -> $1 are
  PRON|NOUN MODAL not? [@degree_adverb? @predicate_adjective&!VB|kind] BREAK|PREP|CONJ|SUB|WH -> be $1 $2
  ~want|~need|~have|~try to [@degree_adverb? @predicate_adjective&!VB|kind] BREAK|PREP|SUB|WH&!, -> be $1 $2
  i|he|she|@person&NN|PRON&START [born] in|on|at -> was born
  we|they|you [born] in|on|at -> were born
  BOUNDARY @possessive @person&NN [born] in|on NAME|NUM BREAK -> was born
  BOUNDARY|CONJ|, [that] why|because @subject_pronoun|you|the|it|my|people -> $1 is
  BOUNDARY|because @possessive ADJ? [name|hobby|hometown|major|dream|job] NAME|to WORD&!@auxiliary|MODAL|VBZ|VBD* . -> $1 is
  BOUNDARY @possessive [@person&NN] a|an|from WORD&!VERB|MODAL* . -> $1 is
  BOUNDARY [@place_name|@language] very|a WORD&!VERB|MODAL** . -> $1 is
  BOUNDARY where [you] from -> are you
  BOUNDARY WH [you] VBG&VERB WORD&!VERB|MODAL** ? -> are you
  [i&START] very|so|not? afraid|proud|sure of -> $1 am
  BOUNDARY [there] a|an|no WORD&!VERB|MODAL|NNS** . -> $1 is
  BOUNDARY [i] not|@degree_adverb|so|always* JJ&MOSTLY_ADJ&!VB|VBD|VBN|RB|UNKNOWN WORD&!VERB|MODAL** . -> $1 am
  BOUNDARY [he|she|it] not|@degree_adverb|so|always* JJ&MOSTLY_ADJ&!VB|VBD|VBN|RB|UNKNOWN WORD&!VERB|MODAL** . -> $1 is
  BOUNDARY [we|they] not|@degree_adverb|so|always* JJ&MOSTLY_ADJ&!VB|VBD|VBN|RB|UNKNOWN WORD&!VERB|MODAL** . -> $1 are
  BOUNDARY the|this|@possessive ADJ? [NOUN&NN] very|too|so|really|not|quite|always JJ&!VB|VBD|UNKNOWN WORD&!VERB|MODAL** . -> $1 is
  BOUNDARY the|these|@possessive ADJ? [NOUN&NNS] very|too|so|really|not|quite|always JJ&!VB|VBD|UNKNOWN WORD&!VERB|MODAL** . -> $1 are
  BOUNDARY the|this|@possessive NN&NOUN PREP DET? [NOUN|NAME] very|too|so|really JJ&!VB|VBD|UNKNOWN WORD&!VERB|MODAL** . -> $1 is
  [it&START] not? up to @personal_object|the|@possessive -> $1 is
  BOUNDARY|SUB|WH|more|CONJ [you|we|they] not? able to -> $1 are
  BOUNDARY|CONJ|, [that] why|how|what this|these|some|most|many|students WORD&!VERB|MODAL* VERB|MODAL ==> $1 is
  BOUNDARY|SUB|but|so [it] not? ADV? important|hard|difficult|easy|better|good|necessary|impossible to|for VB|@personal_object|@person -> $1 is
  BOUNDARY|because [it] not? a|an ADV? good|bad|great idea|thing|way -> $1 is
  PRON|NOUN will|would|should|can|could|might|must not? [a|an] ADV? ADJ NOUN BREAK|for|to|because&!, ==> be $1
  BOUNDARY|CONJ|,|SUB|NOUN|ADJ|ADV|PRON&!like|of|about|~reason [that] why @subject_pronoun|you|it|DET|NOUN|is WORD&!@finite_be** .|,|BOUNDARY => $1 is
  BOUNDARY|CONJ|SUB|, [this|that|it] one|a|an|the|my|your ADJ* of|NOUN&!@time_unit|way WORD&!VERB|MODAL* BREAK|that|why|because ==> $1 is
  BOUNDARY|CONJ|SUB|,|think [there] a|an|no|many|some|always|so|lots|something|someone|nothing WORD&!VERB|MODAL|NNS* BREAK|that|who|to|why -> $1 is
  BOUNDARY|CONJ|SUB|,|think [there] a? many|some|lots|lot|no|so of|many? ADJ? NNS !VERB|MODAL -> $1 are
  BOUNDARY|CONJ|SUB|WH|, [we|they|you] not? supposed|allowed|required|willing|able to -> $1 are
  BOUNDARY|CONJ|SUB|WH|,|think [it|that|this] not? going|gonna to|VB WORD&!@finite_be* !@finite_be -> $1 is
  BOUNDARY|SUB|WH|but|so|,|think [we|they|you&!CLITIC] not|just|still|always|never? going|gonna -> $1 are
  SUB|WH [we|they|you] not|just|still|always? VBG&VERB&!being|including -> $1 are
  SUB|when [people|students|they|you|we] not? ADV? @predicate_adjective|@emotion_state&!VB|VBD BREAK|PREP|PRON&!- -> $1 are
  BOUNDARY|SUB|but|so DET? [people|students] not|always VBG&VERB WORD&!FINITE|@auxiliary|MODAL** BREAK&!, -> $1 are
  SUBJECT|PRON|NNS will|would|should|can|could|might|must not|also? [@degree_adverb? JJ&MOSTLY_ADJ&!VB|RB|VBN|VBD|UNKNOWN|VBG|likely] BREAK|PREP|SUB|WH|CONJ -> be $1 $2
  PRON|NNS will|would|should|can|could|might|must not? [more|very|so|too JJ|VBN&!VB|RB|likely] -> be $1 $2
  because|if|when [they|we|you] not? ADJ&!VBN|VBD|VB|NN|RB|VBG|other|same|next|UNKNOWN => $1 are
  BOUNDARY|SUB|CONJ|well|, [it] not? ADV? okay|ok|fine|wonderful|better|worth|true|normal to|how|that|if|because|for|the -> $1 is
  ~think|~know|~believe [it] not? ADV? better|good|okay|ok|bad|hard|easy to VB ==> $1 is
"This clause needs a subject: “{replacement}”.": |
  BOUNDARY|because [is|was] not|@degree_adverb|so* @predicate_adjective|better|hard|true|raining|clear BREAK|PREP|SUB|WH|VERB|ADV&!?|- -> it $1
  because|if [is|was] a|an|the|my|not -> it $1
  BOUNDARY i think [is] not|@degree_adverb* ADJ|a|an -> it is
  BOUNDARY [is] a|an ADV? ADJ NOUN WORD** . -> it is
  opinion|me , [is] not|@degree_adverb* ADJ to|that|for -> it is
  BOUNDARY but|so|and [is] not|@degree_adverb* @predicate_adjective|better|hard|true to|that|for WORD** . -> it is
  because [is] ADV|ADJ -> it is
  BOUNDARY in DET? NOUN|NAME ,? [is] very|too|always hot|cold|difficult|easy|common|important -> it is
  BOUNDARY for me|us ,? [is] ADV|ADJ -> it is
  BOUNDARY also|sometimes|maybe|now|then|however ,? [is] not|@degree_adverb* ADJ|a|an WORD** . -> it is
  because|if [is] @possessive|about|ADJ|so -> it is
  when [is] very|too|not|time|raining -> it is
  BOUNDARY also|sometimes|maybe|now|then|however|so|but|finally ,? [is] not|@degree_adverb|so* @predicate_adjective|better|hard to VB -> it is
  BOUNDARY ADV? ,? in my opinion|view ,? [is] not? a|an ADV? good|bad|great idea -> it is
  BOUNDARY ADV? ,? in my opinion|view [is] not|@degree_adverb* ADJ to|for -> it is
  BOUNDARY [is] not a|an ADV? ADJ NOUN , -> it is
  , when|if [is] almost|already|not? time to|for -> it is
  because|if [MODAL] not? be|help|make ADJ|@personal_object|a -> it $1
  BOUNDARY i think|believe [would|will] be -> it $1
  BOUNDARY|because [am] VBG|ADJ|not|a|very -> I am
  it|this|technology MODAL? ~make [easier|harder|difficult|easy|hard|possible|impossible] to|for VB|@personal_object -> it $1
  BOUNDARY|CONJ|SUB|,|ADV|opinion&!that @subject_pronoun|you|people ADV? ~think|~believe|~know|~guess|~hope|~feel [is|was] not|@degree_adverb|so* ADJ|a|an|the|going|gonna|because -> it $1
  ~think|~believe|~know|~say|~feel that [is] not? ADV* better|best|important|necessary|good|hard|easy|difficult|impossible|possible|true to|that|for -> it is
  BOUNDARY|SUB|CONJ|,&!and|or also|sometimes|always|maybe|then|now [is|was] not? ADV* ADJ|a|an|going|gonna|because -> it $1
  BOUNDARY [always is] -> it is always
  why|when|if|because|although|since|unless [is|was] not? ADV* ADJ&!VBN|other|same|next BREAK|to|for|that|because&!, -> it $1
  BOUNDARY|, but|so [is|was] not? ADV* ADJ|a|an|going|gonna|because|like|up WORD** .|, -> it $1
  because|if|when [is|was] WH|like|going|gonna|your|our|their|something|more -> it $1
  BOUNDARY [is|was] not? the|a|an|@degree_adverb|ADJ|because|like WORD&!@subject_pronoun|you|it|this|that** . -> it $1
  BOUNDARY [does] not matter -> it does
  because|if [has|helps|makes|gives|takes|depends|means] DET|@object_pronoun|on|that|to -> it $1
  when [comes] to -> it comes
  BOUNDARY sometimes|also|maybe|always|now|then ,? [is] ADV|ADJ|a|an|because WORD** .|, -> it is
"To say that something exists, use “there is” or “there are”.": |
  there&START [have|has] many|some|several|NUM|lots|no ADJ? NNS|of -> are
  there&START [have|has] a lot of ADJ? NNS -> are
  there&START [have|has] a|an|no|much -> is
  there&START [had] many|some|several|NUM ADJ? NNS -> were
  BOUNDARY in DET ADJ? NOUN ,? [have|has] many|several|NUM|lots -> there are
  BOUNDARY in NAME ,? [have|has] many|several|NUM|lots -> there are
  BOUNDARY in DET? NOUN|NAME ,? [have|has] a lot of ADJ? NNS -> there are
  BOUNDARY [is|are] many|several NNS WORD** . -> there are
  BOUNDARY [it has] many|a lot? of? people in|at|on|here|there -> there are
  BOUNDARY [they are] many|some|several NNS who|that|why|in -> there are
"English uses one negative in a clause: “{phrase}”.": |
  ~do|MODAL|~have not VERB&!~be|~mean|~take @personal_object|PREP? [nothing|nobody|nowhere] !VERB|MODAL -> $1:nonnegative
  ~do not have|need|want|see|know|get|make [no] NOUN -> any
  never VERB&!~say @personal_object|PREP? [nothing|nobody|nowhere] !VERB|MODAL -> $1:nonnegative
  ~do|MODAL not VERB PREP? [no one] !VERB|MODAL -> anyone
  without [no|nothing|nobody] -> $1:nonnegative
  [can|could not] hardly|barely -> $1:word
  nobody|nothing [~do not VB] -> $3:$1
  ~do|MODAL not [never] -> ever
  BOUNDARY unless PRON [do not] VB ->
  MODAL not need|have|get|want|make [no] NOUN -> any
  ~do not VERB to VB&!~be|say|do PREP? [no one] !VERB|MODAL -> anyone
  ~do not want|need|like to VB&!~be|say|do PREP? [nothing|nobody] !VERB|MODAL -> $1:nonnegative
  ~do|MODAL not get|feel|be ADJ about|of|with [nothing|nobody] BREAK|CONJ -> $1:nonnegative
  not VERB WORD&!VERB|CONJ|SUB* [no more] BREAK|because -> anymore
"“{original}” repeats the meaning of another word: say “{phrase}”.": |
  ~return|~reply|~revert&VERB [back] !NOUN&!pain ->
  ~return&VERB [back] home ->
  ~repeat it|that|this? [again] BREAK|please ->
  can [be? able to] ->
  [and] etc ->
  BOUNDARY the reason why WORD&!SUB|CONJ|it|this** is|was [because] !of -> that
  a|the|best way [how] to VB ->
  ~reason [that] why ->
"Link the second verb with “who”.": |
  there ~be DET|ADJ|NUM* [@person&NNS] VB&MOSTLY_VERB&!VBN|like|JJ -> $1 who
  there ~be a lot of [@person&NNS] VB&MOSTLY_VERB&!VBN|like|JJ -> $1 who
  there ~be many|some [people|students] like to|VBG|@sport -> $1 who
  BOUNDARY i|we have a ADJ? [@person&NN] VBZ&MOSTLY_VERB|lives|works|studies -> $1 who
"These linking words come in a pair, so use “{replacement}”.": |
  neither NP [or] -> nor
  VERB both NOUN [or] NOUN BREAK -> and
  BOUNDARY [even] @subject_pronoun|it FINITE WORD&!VERB|SUB|WH* , @subject_pronoun -> even though
  ~be not [@short_adjective] as @object_pronoun|mine|yours|before BREAK -> as $1
"“Rather” needs “would” before it.": |
  @subject_pronoun&START [rather] VB&MOSTLY_VERB&!like|think|enjoy|doubt|hope|suspect -> would rather
