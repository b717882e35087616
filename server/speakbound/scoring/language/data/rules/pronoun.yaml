"A subject needs the subject pronoun: “{replacement}”.": |
  BOUNDARY|SUB|when|yesterday|, [me|myself and @possessive ADJ? NOUN] VERB|MODAL|ADV&!VBG -> $3 $4 $5 and I
  BOUNDARY|SUB|when|yesterday [me and NAME] VERB|MODAL|ADV -> $3 and I
  BOUNDARY|SUB|when|yesterday [me and him|her] VERB|MODAL -> $3:subject_pronoun and I
  BOUNDARY [him|her and me|i] VERB|MODAL -> $1:subject_pronoun and I
  BOUNDARY|SUB|when|yesterday NP and [me] ADV? VERB|MODAL&!VBG -> I
  BOUNDARY [him|them] and NP VERB|MODAL -> $1:subject_pronoun
  BOUNDARY|SUB [me|him|them|us&PRON] @auxiliary|MODAL|VBD|VBZ -> $1:subject_pronoun
"Name the other person first: “{replacement}”.": |
  BOUNDARY|SUB|when|yesterday|, [i and @possessive ADJ? @person|family] VERB|MODAL|ADV -> $3 $4 $5 and I
"Introduce yourself with “I am”.": |
  BOUNDARY [myself] NAME -> I am
"After a verb or a preposition, use “{replacement}”.": |
  with|to|for|from|about|at|of [@subject_pronoun] BREAK|PREP|every|yesterday&!(|) -> $1:object_pronoun
  between|with|for|to NP and [i|he|she] BREAK&!, -> $1:object_pronoun
  between you and [i] -> me
  ~help|~tell|~ask|~give|~call|~love|~see|~meet|~invite|~teach|~let|~visit|~want&VERB [@subject_pronoun] BREAK|to|DET|about|yesterday&!,|(|all|both|each -> $1:object_pronoun
  with|for|of|about|to|from [they] because|and|but|if|when|so|is -> them
  some|most|many|all|both|none|one|each of [they|we] -> $1:object_pronoun
  with|for|to [my] BREAK|is|because|the&!-|"|“|,|( -> me
  to|for|with|from|of|about|in|on [they] BREAK|PREP|CONJ|SUB|to -> them
  ~make|~help|~let|~give|~teach&VERB&!VBN [they] VB|ADJ|DET|to => them
"Before a noun, use “{replacement}”.": |
  with|of|in|for|on|to|about|from [they|he|she|we] own? NOUN&MOSTLY_NOUN -> $1:possessive
  PREP|VERB [you|they|them|him|it] own NOUN => $1:possessive
  in|of|with|on|about [you] life|family|future|friends|mind|job|house|parents|country|work|school|goals|career -> your
  BOUNDARY [he|she|they|me|him] name|father|mother|parents|brother|sister|family|house|job @auxiliary|VBZ|VBD -> $1:possessive
  PREP|VERB|BOUNDARY [yours|theirs|hers|ours] NOUN&MOSTLY_NOUN => $1:possessive
  ~do|~try [they|he|she|we|you] best -> $1:possessive
  is|are|with|in [mine] @countable&NOUN&!worker|owner|manager -> my
  of|in|for|on|with|about|from|by|do|~achieve|~change|~improve|~lose|~finish|~use [they] ADJ? NNS|MOSTLY_NOUN&!VB|@auxiliary -> their
  of|in|for|on|with|about|to|from [me] life|family|opinion|future|country|house BREAK|PREP|because => my
  PREP|VERB&!@reporting|@clause_preposition|@auxiliary [they] ADJ? NOUN&MOSTLY_NOUN&!@time_unit -> their
  PREP|VERB&!@reporting|@clause_preposition|@auxiliary [they] ADJ? NNS|NN&!@time_unit|@auxiliary ==> their
  PREP&!@clause_preposition [he] ADJ? NOUN&!VBZ|VBD -> his
  PREP&!@clause_preposition|to|for [you] ADJ? @possession|@countable|@count_or_mass&NOUN&MOSTLY_NOUN&!@time_unit|@person|time => your
"After “of”, use the possessive pronoun: “{phrase}”.": |
  a|an ADJ? friend|colleague|classmate|relative of [me|my] !NOUN|ADJ|NAME|NUM|and -> mine
  a|an ADJ? friend|colleague|classmate|relative of [him] -> his
"The subject and the object are the same person, so use “{replacement}”.": |
  i MODAL? ~introduce|~enjoy|~hurt|~teach|~ask|~consider|~prepare|~express|~see [me] -> myself
  i ~want|~like|~need|would like? to introduce|express|improve|prepare|challenge [me] -> myself
  let me introduce [me] -> myself
  we MODAL? ~enjoy|~introduce|~protect|~ask|~prepare|~express [us] -> ourselves
"This verb needs no reflexive pronoun: “{phrase}”.": |
  ~feel [@reflexive] ADV? ADJ&!VBN|VBG BREAK|PREP|ADV|CONJ|SUB|WH ->
  ~feel [@reflexive] ADV? tired|relaxed|bored ->
  ~relax|~concentrate [@reflexive] ->
"Use “who” for people.": |
  BOUNDARY|VERB&!@takes_embedded_question DET? ADJ* @person&NOUN [which] VERB|MODAL -> who
  ~know|~see a ADJ* @person&NOUN [which] VERB|MODAL -> who
"“Who” is for people. Use “that” for things.": |
  BOUNDARY|VERB DET? ADJ* ~book|~car|~thing|~movie|~film|~house|~phone|~place|~job|~city|~computer|~problem|~subject|~game|~machine|~building [who] -> that
"After a noun or “everything”, the linking word is “that”.": |
  !above|after|of|at everything|something|anything|nothing|all [what] @subject_pronoun|you|is|was|happened -> that
  BOUNDARY|is|was|like the ADJ* NOUN&!@person|question|problem|time|way|reason [what] @subject_pronoun|you -> that
"Use “whose” to show who something belongs to.": |
  @person [who is&CLITIC] @relative|name|car|house|parents|job @auxiliary|VBZ|VBD -> whose
  @person [who|that his|her|their] NOUN @auxiliary|VBZ => whose
"The sentence already has a subject, so leave out “{original}”.": |
  BOUNDARY @possessive|the|this ADJ* @person&NN [he|she] VERB|MODAL|ADV&!VBG WORD&!VERB|MODAL** BREAK|CONJ|to|SUB ->
  BOUNDARY|SUB|but|so|, @possessive ADJ* @person&NN [he|she] VERB|MODAL|ADV ->
  BOUNDARY|SUB @possessive|some|many|most|these? ADJ* @person&NNS [they] @auxiliary|MODAL|ADV* VERB? WORD&!VERB|MODAL** BREAK|to|CONJ|SUB ->
  BOUNDARY @possessive|this ADJ* NOUN&NN&!@time_unit|@calendar_period|@day_part|way|opinion [it] is|was|has ->
  BOUNDARY|SUB|but|so|is|, a? lot|lots|most|many|some|all of the? ADJ* @person&NNS [they] VERB|MODAL WORD&!VERB|MODAL** BREAK|CONJ|SUB ->
  BOUNDARY|SUB|but|so|, some|many|most|these|those? ADJ? @person&NNS [they] MODAL|@auxiliary not? ADV? VERB|ADJ DET|NOUN|to|ADJ|@object_pronoun ->
  BOUNDARY|SUB|but|so|,|why this|the ADJ? @experience_noun|~program|technology|school&NOUN&!place [it] MODAL not? help|make|give @person|@object_pronoun VB|to|ADJ|DET ->
  BOUNDARY|because|think @abstract|@place_name|@language&NOUN|NAME&!time [it] is|has|can DET|ADJ|ADV|VB ->
  BOUNDARY|SUB|but|so|think|, DET? ADJ? @person&NNS who|that VERB|MODAL WORD&!SUB|WH|CONJ|PRON|that|@reporting|PUNCT|MODAL|@clause_preposition** [,? they] MODAL|VERB|ADV WORD&!VERB|MODAL? WORD? WORD&!MODAL|@finite_be** BREAK|CONJ|SUB&!, ->
  BOUNDARY|SUB|but|so|think|why DET? ADJ? @person|schools&NNS [they] MODAL|VERB|ADV not? WORD WORD&!MODAL|@finite_be* !MODAL|@finite_be =>
  BOUNDARY|because|think|that VBG&VERB WORD&!VERB|MODAL|SUB|WH|PRON|PUNCT|CONJ|that** [it] is|MODAL|helps|makes&!CLITIC not? a|an|ADJ|ADV|help|be|@personal_object ->
  BOUNDARY|SUB|, the|this|some|many|most ADJ? NOUN&!@time_unit|@calendar_period|@day_part|way|reason|thing|things|day [it] is DET|ADJ WORD&!VERB|MODAL** BREAK|CONJ|SUB ->
"The noun before this clause is already its object, so leave out “{original}”.": |
  the|a ADJ* ~book|~car|~movie|~film|~house|~phone|~place|~city|~gift|~song|food|~thing|~laptop|~dress|~bag|~restaurant that|which @subject_pronoun|you @auxiliary|ADV? VERB&!@reporting|~make [it|them] BREAK|@finite_be|yesterday|last|PREP ->
  the|a ADJ* @person who|whom @subject_pronoun|you @auxiliary|ADV? VERB PREP? [him|her|them] BREAK|@finite_be|yesterday|last ->
  NOUN where @subject_pronoun @auxiliary? ~live|~work|~study|born|~stay|~grow up? [there] ->
"The clause already has a subject, so leave out “{original}”.": |
  a ADJ* @person who [he|she] lives|works|is|has|studies|speaks DET|ADJ|in|at|NAME|very|NUM ->
  @person&NNS who [they] live|work|are|study|come|speak here|there|in|at|from|NAME|ADJ ->
  NOUN|, which [it] also|really? makes|helps|means|gives|allows @object_pronoun|that ->
  NOUN|, which [it] is|was not? a|an|my ADJ? NOUN BREAK|because|for ->
  something|thing|things that [it] MODAL? ~help @personal_object BREAK|in|a ->
  @person&NNS that|who [they] have|are|need|want|do|can not? DET|ADJ|NOUN|VBG|to|VB ==>
"Without a noun, use “{replacement}”.": |
  is|are|was|than|as [my] . -> mine
  is|are|was|than|as [your] . -> yours
  is|are|was|than|as [our] . -> ours
"The pronoun matches the person it refers to: “{replacement}”.": |
  BOUNDARY my sister|mother|aunt|daughter|grandmother and [his] husband|boyfriend -> her
  BOUNDARY my brother|father|uncle|son|grandfather and [her] wife|girlfriend -> his
  BOUNDARY my sister|mother|aunt|daughter|grandmother|wife ~love|~lose|~finish|~quit|~start|~enjoy [his] job|homework|studies|degree|career -> her
  BOUNDARY my brother|father|uncle|son|grandfather|husband ~love|~lose|~finish|~quit|~start|~enjoy [her] job|homework|studies|degree|career -> his
"Use “who” before a verb.": |
  NOUN [whom] VB|VBZ|VBD|MODAL&FINITE|MOSTLY_VERB|MODAL|@auxiliary -> who
