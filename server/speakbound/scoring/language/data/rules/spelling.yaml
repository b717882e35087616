"“{original}” is a different word. Here you need “{replacement}”.": |
  [there] own -> their
  PREP [there] ADJ? NOUN&!@time_unit|VBG|last|next => their
  VERB&!~be|@motion|~live|~work|~stay|~get|~arrive|~study|~sit|~stand [there] ADJ&!last|next? NOUN&!@time_unit|VBG => their
  [there&START] NOUN&MOSTLY_NOUN VERB|MODAL -> their
  [their] is|are|was|were -> there
  [their] MODAL be -> there
  [their] not|going|gonna|a|an|the !rate|concern -> they're
  [your] not|gonna|a|an|the -> you're
  [your] going|trying|able to VERB -> you're
  [your&START] right|wrong|welcome|late|ready BREAK -> you're
  [they are&CLITIC] own -> their
  [you are&CLITIC] own -> your
  [its] a|an|the|not|because|been|going|so|too|like|okay|ok|about|my|your|our|always|also -> it's
  [its&START] ADV* ADJ to|that|for|BREAK|because|if|when -> it's
  [its&START] time|raining to|for|BREAK|ADV -> it's
  [it is&CLITIC] own -> its
  of|for|with|in|on|by|from|at [it is&CLITIC] ADJ? NOUN -> its
  JJR|rather|more|less [then] DET|NOUN|NAME|NUM|@object_pronoun|VBG|before|ever|others|mine|yours|that => than
  more|less ADJ|ADV|NOUN? [then] DET|NOUN|NAME|NUM|@object_pronoun|VBG|before|ever|others|mine => than
  and [than] !to|PREP -> then
  BOUNDARY [than] ,|@subject_pronoun -> then
  ~be ADV? [to] JJ&MOSTLY_ADJ&!VB BREAK|to|for|and|because -> too
  VERB [to] much|many !of|JJR ==> too
  [too] VB&MOSTLY_VERB&!JJ|@auxiliary DET|@object_pronoun => to
  [too] the|a|my|school|be => to
  to|MODAL|not|@subject_pronoun|you [loose] DET|NOUN|PRON|BREAK -> lose
  MODAL|not ADV? [effect] DET|NOUN|PRON&!a|change|changes -> affect
  it|this|that|which [effects] DET|PRON|NOUN -> affects
  a|an|the|no|positive|negative|bad|good|big|side|great|huge [affect] on|of|BREAK|in -> effect
  the|many|positive|negative|bad|good|side|harmful [affects] on|of|BREAK -> effects
  could|would|should|must|might [of] VBN -> have
  ~do not [no] WH|DET|that|if|about|PRON|BREAK -> know
  ~do not [now] WH|that|if|about|anything|BREAK -> know
  to|MODAL [now] what|how|that|about|if|who|where|why|more -> know
  right [know] -> now
  @subject_pronoun|you [thing] that|it|is|about|the|@subject_pronoun|so|this -> think
  to|MODAL|not [thing] about|that -> think
  a|one|good|bad|important|first|best|same|only|another [think] is|that|to|BREAK|about -> thing
  many|new|other|some|good|bad|these|those|the|different [thinks] -> things
  [weather] or not -> whether
  the [whether] is|was|will -> weather
  ~be [quiet] ADJ&!enough NOUN|BREAK|to|for -> quite
  very|so|and|keep|be [quite] BREAK|place|and -> quiet
  to|MODAL [except] DET|PRON => accept
  [accept] for => except
  to|MODAL [where] a|an|uniforms|clothes|uniform NOUN? BREAK|PREP => wear
  [were&START] @subject_pronoun|you VB|VBZ|MODAL&!VBN|JJ|NN -> where
  place|places|city|country|school [were] @subject_pronoun|you FINITE -> where
  they|we [where] VBG|VBN|ADJ|not|very -> were
  to|in|for|at|from|after [collage] !of => college
  [collage] students|student|degree|life|education -> college
  my|your|their|our|wear|wearing|new [cloths] -> clothes
  the|my|our|school [principle] said|asked|told|decided|wants -> principal
  last|next|every|per [weak] !NOUN|ADJ -> week
  a [peace] of !mind -> piece
  to|MODAL [by] a|an|some|new|food|clothes|things|it|them => buy
  ~take|~have a ADJ? [brake] !NOUN -> break
  in the [pass|passed] BREAK|few|years|@subject_pronoun -> past
  to|MODAL [here] from|about|that|what|it|you|me|them => hear
  MODAL|to|@subject_pronoun [fell] ADV? good|happy|bad|like|comfortable|better|sad|that|proud => feel
  it|he|she|that [dose] not -> does
  [sow|sou] that -> so
  @subject_pronoun|you [will not&CLITIC] to VB -> want
  WORD [u&!CAPITALIZED] WORD&!is -> you
  [the] MODAL|are|were|have|do|need|want|know|get|think&!will|can|might ==> they
  [the] will|can not|be|have|get|do => they
  PREP|VERB [you] NOUN&MOSTLY_NOUN&!guys|people|kids|folks ==> your
  [you&START] NN&MOSTLY_NOUN MODAL|is ==> your
  [your] MODAL|are|were|have|do ==> you
  [your] VBG|in|at|on|so|very|just|always ==> you're
  [its] ADJ|ADV|VBG|NUM|PREP !NOUN ==> it's
  [there] NOUN|ADJ|VBG&!last|next|@time_unit ==> their / they're
  [then] NOUN|DET|NUM|PRON ==> than
  JJR|more NOUN? [then] @subject_pronoun|you|it VERB BREAK -> than
  [thing] ==> think
  [think] ==> thing
  ~be|~feel|~get ADV* so? [exited] -> excited
  ~be ADV* so? [exiting] BREAK|to|and|because -> exciting
  an|very|more|most [exiting] -> exciting
  [were] @subject_pronoun|you|VBG ==> where / we're
  [where] VBG|VBN|ADJ|not ==> were
  [know] BREAK|@subject_pronoun ==> now
  [of] BREAK ==> off
  PREP|VERB [are] NOUN&MOSTLY_NOUN ==> our
  [an] @subject_pronoun|you|it|the|that|then|if => and
  VERB|ADJ|away&!@auxiliary|~help [form] the|home|my|your|their|a|other|each ==> from
  [trough] ==> through
  [were] ADJ? NOUN ==> wear
  [well] be|have|help|get|not|make ==> will
  [mush] ==> much
  [some time] BREAK|PRON ==> sometimes
  [us] VBN|a|well ==> as
  [had|has] a result|well ==> as
  [hole] day|life|time|world|year|class|family|week -> whole
  BOUNDARY|so|, [lets] all|not|just? VB&MOSTLY_VERB -> let's
  what|WH|to [no] to VB => not
  ~be|~eat|~talk|~work|~cost|~worry|it ADV? [to] much BREAK|for -> too
  ~be|VBD [do] to DET|NOUN ==> due
  [its] something|nothing|what|how|called|time|like|up|all !NOUN => it's
  MODAL [effect] !a|change|changes => affect
  [your] in|at|on|out|with|so|too|just|always|never|still|already|probably !-|NOUN|ADJ -> you're
  [your&START] in|at|on|out|with|always|never|still|already|probably !- -> you're
  [your] VBG&!NN|being DET|PRON|WH -> you're
  what|while|when|if|because [your] doing|saying|thinking|feeling|working|looking|talking|learning !NOUN|FINITE|is|MODAL|VBZ -> you're
  [your] making|doing|getting|taking|having @article|@possessive|it|something -> you're
  when|if|until [your] older|younger|done|ready|young|sick|tired|bored|alone|happy|sad BREAK|PRON|PREP -> you're
  what|while|when|if|because [their] doing|saying|trying|getting|talking|looking !NOUN -> they're
  [their&START] in|at|on|so|too|just|always|never|still !- -> they're
  [their] has|have been -> there
  [theirs&START] a|an|no|always|many|some|nothing|not -> there's
  ~go|~be|out|over|~live|~stay [their] BREAK|for|to|because&!-|"|“|(|, -> there
  PREP|also|and [you are&CLITIC] @person|life|words|future|family|goals|time|mind|work|homework&NOUN => your
  VERB&!@reporting [you are&CLITIC] @person|life|words|future|family|goals|time|mind|work|homework -> your
  PREP [they are&CLITIC] @person|lives|life|future|family|goals|time|work|homework|phones -> their
  !DET|ADJ|NUM [dose] not -> does
  it|he|she|what|how|why|who [dose] !of|is|was|MODAL|to => does
  !DET|ADJ|NAME|POS [witch&!NAME] is|are|was|MODAL|means|makes|one|@subject_pronoun|you -> which
  to|MODAL|not|@subject_pronoun|you [fine] a|an? ADJ? out|something|~way|~job|~solution|future -> find
  and [fine] out -> find
  something|anything|nothing|a|brand [knew] BREAK|NOUN|PREP|CONJ -> new
  learn|try|make|meet [knew] -> new
  @subject_pronoun [new] that|it|what|how|@subject_pronoun|the -> knew
  a [waist] of time|money -> waste
  to|MODAL|not|@subject_pronoun|you [waist] DET|time|money|it -> waste
  friend|friends of [mind] -> mine
  [gong] to VB -> going
  not|MODAL [every] VB&MOSTLY_VERB => ever
  a|much|more|get|be|feel|do|is|have [batter] life|future|job|person|way|idea|grades => better
  ~act|~get|~feel|~seem [to] JJ&MOSTLY_ADJ&!VB BREAK|CONJ|to|for -> too
  ~be ADV? [to] hard|long|late|early|far|busy|short|high|fast to|for|BREAK&!- -> too
  ~be|~go|~get [threw] DET|it|a -> through
  ~have a? ADJ? [affect|affects] on -> $1:noun
  would|will|can|could|might|may also|really|not? [effect] @possessive -> affect
  couple|lot|lots|kind|kinds of [thinks] -> things
  @subject_pronoun|you&START [what] to VB -> want
  MODAL|to|not|@subject_pronoun|you [fallow] -> follow
  MODAL|to|not|@subject_pronoun|you [preform] -> perform
  MODAL|to [mange] -> manage
  ~be|a|the|that|good|bad [felling] ADJ|of|like|that|BREAK ==> feeling
  a|is|so|very [grate] idea|way|thing|opportunity|job|person|time -> great
  [anther] reason|example|thing|way|person -> another
  [theses] days|reasons|things|people|students -> these
  [ether] way|one|be|a|the|you => either
  school|extracurricular|outdoor|fun|many|these|other|of [activates] BREAK|are|PREP|CONJ|MODAL => activities
  many|new|other|these|those|of [thins|tings] -> things
  the|a|my|our|store|business [manger] of|said|told|asked|is|will|and => manager
  PRON|NOUN [wold] not? VB -> would
  [fro] DET|PRON|WH|NOUN&!SUBJECT => for
  BOUNDARY [i] my opinion -> in
  BOUNDARY there [and] many|millions|thousands|some|lots|several ==> are
  MODAL [we] VBN&!VB|VBD ==> be
  VERB|PREP more|less NOUN* [then] they|we|you|i|he|she|it|the|other|regular|usual|before WORD&!VERB|MODAL* MODAL|@auxiliary|BREAK => than
  [there&START] not? going|gonna to|VB -> they're
  [their&START] VBG it|@article|@possessive|something -> they're
  ~try|~do|until [there] hardest|best|last|senior BREAK|to|and|year -> their
  when|if|because [your] @predicate_adjective BREAK|to|you&!,|- -> you're
  [your] suppose|supposed to -> you're
  BOUNDARY [there for] ,|@subject_pronoun|you|VBG -> therefore
  BOUNDARY [to] many|much times|time -> too
  to|MODAL [meat] new|people|my|your|with => meet
  to|MODAL [sing] up for -> sign
  my|your|their|our [won] NOUN -> own
  to|MODAL [star] a|the|@possessive|to|VBG => start
  advice|information|different|away|benefit|learn|come|comes|graduate [form] more|different|others|people|someone|school|high|it|them -> from
  way|time|able|want|need|have [too] VB&MOSTLY_VERB -> to
  ~help|~give|~make|~let|~teach|~tell [then] to|a|how|feel|get|more|understand|learn => them
  that|because|if [is] was|will|would|can ==> it
  BOUNDARY [it is&CLITIC] can|will|would|should VB -> it
  [ur] NOUN -> your
  BOUNDARY|SUB|CONJ [wee] MODAL|@auxiliary|need|want -> we
  PREP|VERB|CONJ&!~be|@motion|~live|~work|~stay|~get|~arrive|~study|~sit|~stand|out|in|over|from [there] ADJ&!last|next? @possession|@person|~phone|~class|homework|~job|~goal|time|work&NOUN -> their
  @subject_pronoun|you [though] that|it|i|about|of !VBG => thought
  JJR WORD&!CONJ|SUB|PUNCT|MODAL|if|when** [then] VBG|others|other|before|just|usual&!FINITE -> than
  rather|other [then] -> than
  NOUN|ADJ|, [do to] the|no|a|their|lack|this|all ==> due to
  @subject_pronoun|you [most] have|be|do|go|take|learn|make -> must
  [weather] @subject_pronoun|you|it|to WORD&!PUNCT** or -> whether
  if|when|that you|they|we [where] a|an|to|in|the|VBG|ADJ -> were
  someone|people|person|what|who [your] ADJ|VBG to|with|about|for -> you're
"Here “{replacement}” is written this way.": |
  [everyday] BREAK|PREP|CONJ|SUB|@subject_pronoun|@article|you|is -> every day
  [every day] life|activities|lives -> everyday
  [now a days] -> nowadays
  [now days] -> nowadays
  [some times] !of|are|when|that -> sometimes
  BOUNDARY [sometime] ,? in? life? ,? @subject_pronoun|you|it|people -> sometimes
  [some thing] -> something
  [any thing] -> anything
  [every thing] -> everything
  [every body] VERB|MODAL|BREAK -> everybody
  [some body] VERB|MODAL|BREAK -> somebody
  [every one] !of|NOUN|NUM|in -> everyone
  [some one] !of|NOUN|NUM -> someone
  [every where] -> everywhere
  [with out] !of -> without
  [an other] -> another
  [my|your|him|his|her|it self] !NOUN|-|ADJ -> $1:reflexive
  [them|their|our self|selves] !NOUN|-|ADJ -> $1:reflexive
  @possessive|do|the|of [home work] -> homework
  [class mates] -> classmates
  [class room] -> classroom
  BOUNDARY [may be] @subject_pronoun|it|you -> maybe
  [no body] VERB|MODAL => nobody
  each [others] !POS|NOUN -> other
  [may be] BREAK|@subject_pronoun ==> maybe
  [a other] -> another
  BOUNDARY|PREP|VERB|CONJ [what ever] !happened -> whatever
  [when ever] -> whenever
  [how ever] , -> however
  [through out] DET|NOUN|ADJ -> throughout
  ~get|~put|~fall|~divide|~turn [in to] a|an|ADJ|NOUN&!VB|police => into
  [any one] who|else|has|wants|knows -> anyone
  [any body] VERB|MODAL|BREAK|else -> anybody
  [any where] !SUBJECT|DET -> anywhere
  [some where] else|BREAK|in|to -> somewhere
  [all most] !of|NNS|ADJ => almost
  [all ready] VBN|have|know -> already
  [all ways] VB&MOSTLY_VERB|be|have -> always
  [life style] -> lifestyle
  a|@possessive [life time] BREAK|PREP|opportunity -> lifetime
  the|a|@possessive [work place] -> workplace
  [team work] is|helps|can|BREAK ==> teamwork
  the|this|last|next|every [week end] -> weekend
  [be come] -> become
  [be cause] @subject_pronoun|you|it|of|the -> because
  to|MODAL|wanna [hangout] with|BREAK|at|in|and -> hang out
  to|MODAL|wanna [workout] with|BREAK|at|in|and|every -> work out
  to|MODAL|wanna [tryout] -> try out
  in [someway] -> some way
  [somethings] -> some things
  !~work|of|for|DET|ADJ|~pay|~do|in|NOUN|PREP|VERB [overtime] ,? @subject_pronoun|it|you -> over time
  [them|our selfs] -> $1:reflexive
  [your selves] -> yourselves
  [then self|selves] !NOUN|-|ADJ -> themselves
  ~play|for|like|love [basket ball] -> basketball
  [foot ball] -> football
  [relation ship] -> relationship
  [friend ship] -> friendship
  [adult hood] -> adulthood
  [child hood] -> childhood
  [out side] -> outside
  to|MODAL [comeback] -> come back
  at [anytime] -> any time
  ~make|~keep|~find|~call|~push [my|your|them|him|her|our self] ADJ BREAK|CONJ|PREP -> $1:reflexive
  VERB|PREP [everyone] of -> every one
  for|after [awhile] -> a while
  [you self] !NOUN|-|ADJ -> yourself
  [they|there self|selves] !NOUN|-|ADJ -> themselves
  CONJ|because|that|when|, [sometime] ,? @subject_pronoun|you|it|people|the|there -> sometimes
  is|be|~have no|not? [anytime] left|for|to -> any time
"A plural or a verb ending needs no apostrophe.": |
  [NN&MOSTLY_NOUN&!CAPITALIZED|@time_unit 's] are|were|have|should|would|do|who|that|to => $1:NNS
  [want|need|make|get|say|help|come|take|give|think|know 's] -> $1:VBZ
  some|many|most|all|these|those|other [@person&NN&!CAPITALIZED 's] BREAK|PRON|MODAL|PREP|who|that&!, -> $1:NNS
  !DET|ADJ|NAME [student|teacher|parent|kid|teenager&!CAPITALIZED 's] feel|think|get|go|want|learn|know|act|can|will|need|like -> $1:NNS
  their|our|students|peoples [life 's] BREAK|PREP|CONJ|SUB -> lives
  some|many|most|all|these|those|other|of [NN&MOSTLY_NOUN&!CAPITALIZED|@time_unit 's] BREAK|SUB|CONJ|MODAL&!,|- => $1:NNS
  PREP|VERB [other 's] BREAK|SUB|to|PREP&!,|- -> others
"Use an apostrophe to show who something belongs to.": |
  [peoples] lives|life|eyes|opinions|minds|health|behavior|behaviour|feelings|attention|ideas|point|points -> people's
  my|his|her|our [friend|brother|sister|father|mother|teacher|uncle|neighbor|neighbour] car|house|name|birthday|wedding|job|room|phone|advice|office|book !NOUN -> $1 's
  a|one|another|every|each [persons|students|teachers|friends|kids] ADJ? @possession -> $1:NN 's
  !and|many|some|~help|~let|~make|~give|~tell|~show|~teach|~offer|~wish|~bring|~ask [others] @possession&NOUN&!lives|work -> others'
  PREP|~change|~affect|~save|~improve [others] lives -> others'
  PREP|~change|~affect|~improve [people|children|someone|somebody|everyone] @possession&NOUN BREAK|PREP|CONJ|SUB -> $1 's
  PREP|VERB|SUB&!VBN [ones] own|@possession -> one's
  !as in|of [today] society|world|generation -> today's
  a|my|his|her [master|bachelor] degree -> $1 's
  a|my|his|her [masters|bachelors] degree -> $1:NN 's
  other [people] @possession&NOUN BREAK|PREP|CONJ|SUB&!to -> $1 's
  PREP|BOUNDARY|SUB|CONJ&!to|for DET? ADJ? [people|children|someone|somebody|everyone|anyone] ADJ&!VBG|VBN|else? NOUN&MOSTLY_NOUN&!@time_unit|@calendar_period|@day_part|@person|VBG|way|UNKNOWN|home|right => $1 's
  VERB&!@ditransitive|@causative|@takes_adjective|~bring|~buy|~get|~wish|~cost|~save other? [people|someone|somebody|everyone] @possession&NOUN&MOSTLY_NOUN -> $1 's
  PREP&!to|for DET? ADJ? [@person&NNS&!@always_plural|children|men|women] ADJ? @possession&NOUN&MOSTLY_NOUN -> $1 '
  VERB&!@ditransitive|@causative|@takes_adjective|~bring|~buy|~get|~wish|~cost|~save DET? ADJ? [@person&NNS&!@always_plural|children|men|women] ADJ? @possession&NOUN&MOSTLY_NOUN -> $1 '
  the|@possessive|a [@person&NN&!patient|professional|graduate|undergraduate|baby|user|student|customer|expert|adult|consumer|employee|child] @possession&NOUN&MOSTLY_NOUN&!advice|attention -> $1 's
  with|from|in|of|about [NAME&UNKNOWN] statement|quote|words|opinion -> $1 's
  [peoples] ADJ? NOUN&MOSTLY_NOUN&!@time_unit -> people's
  PREP|VERB&!@ditransitive|@causative|~bring|~buy|~get|~take|~drive|~walk @possessive [@person&NNS&!@always_plural|children|men|women] ~house|room|car|~phone|~party|money&NOUN -> $1 '
  !@ditransitive|@causative the|other [students|teachers|kids|parents] best|own effort|work|interest|time -> $1 '
  the|our|my [schools] policy|menu|rules|cafeteria|principal|schedule -> school's
