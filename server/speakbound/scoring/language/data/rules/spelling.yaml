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
"A plural or a verb ending needs no apostrophe.": |
  [NN&MOSTLY_NOUN&!CAPITALIZED 's] are|were|have|should|would|do|who|that|to|in => $1:NNS
  [want|need|make|get|say|help|come|take|give|think|know 's] -> $1:VBZ
"Use an apostrophe to show who something belongs to.": |
  [peoples] lives|life|eyes|opinions|minds|health|behavior|behaviour|feelings|attention|ideas|point|points -> people's
  my|his|her|our [friend|brother|sister|father|mother|teacher|uncle|neighbor|neighbour] car|house|name|birthday|wedding|job|room|phone|advice|office|book !NOUN -> $1 's
