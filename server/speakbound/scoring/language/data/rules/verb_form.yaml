"The passive needs “be” before the participle: “{phrase}”.": |
  MODAL&!'d not? [VBN&VERB&!VB] by DET|NOUN|NAME -> be $1
  BOUNDARY DET? ADJ? NOUN|NAME|it [located|situated] in|on|near|at WORD&!VERB|MODAL** . -> is $1
  BOUNDARY the|this ADJ? NN&NOUN&!@person|company|government|team|city [built|written|founded|invented|established|published|discovered] in|by WORD&!VERB|MODAL** . -> was $1
  BOUNDARY|SUB|WH|think [we|they|you suppose] to VB -> $1 are supposed
"After “can”, “will”, “should” and similar verbs, use the base form: “{phrase}”.": |
  MODAL&!will|might|can|'d not? ADV? [to] VB =>
  SUBJECT MODAL&!can|could not? ADV? [to] VB ->
  BOUNDARY|CONJ|SUB NP can|could not? [to] VB ->
  BOUNDARY|WH MODAL PRON [to] VB ->
  WORD&!WH|NN MODAL&!'d not? ADV? [VERB&VBZ|VBD|VBN|VBG|am|are&!VB|@base_homograph|is|was|including] -> $1:VB
  MODAL&FINITE&!'d not? ADV? [VERB&VBZ|VBD|VBN|VBG|am|are&!VB|@base_homograph|is|was|including] -> $1:VB
  !WH|BOUNDARY should|would|could|must not? ADV? [VERB&VBZ|VBD|VBN&!VB|@base_homograph|~be] -> $1:VB
  MODAL&!'d not? ADV? [found|saw|fell] !a -> $1:VB
  BOUNDARY|WH MODAL not? @subject_pronoun|you [VERB&VBZ|VBD|VBG&!VB|@base_homograph] -> $1:VB
"After “do”, “does” or “did”, use the base form: “{phrase}”.": |
  !WH|BOUNDARY do|does|did not ADV? [VBZ|VBD|VBN&VERB&!VB|~be|lay|bore] -> $1:VB
  BOUNDARY do not [VBD&!VB] -> $1:VB
  BOUNDARY|WH|time|long|much|often|NNS do|does|did not? @subject_pronoun|you|it ADV? [VBZ|VBD|VBN&VERB&!VB|~be|lay] WORD** ? -> $1:VB
  BOUNDARY|WH does|did DET ADJ? NOUN [VBZ|VBD&VERB&!VB|~be] WORD** ? -> $1:VB
  do|does|did not [VBG&VERB] -> $1:VB
  BOUNDARY|WH does|did DET? ADJ? NOUN|NAME|this|that [VBZ&OFTEN_VERB&!~be] WORD&!VERB* ? -> $1:VB
  something|anything does|did [happened|happens] -> $1:VB
  do|does|did&!CAPITALIZED not ADV? [VBZ&!VB|~be] DET|PRON|any -> $1:VB
"After “to”, use the base form: “{phrase}”.": |
  @requires_to|able|how|order|going|~have|supposed&!~prefer|~agree|~tend|~start|~begin|~love to [VBD|VBN|VBZ|VBG&!VB|@base_homograph|JJ|NNS] !NOUN -> $1:VB
  ~want|~need|~decide|~try|~like|~hope|~plan|~have|able|how|order&!NOUN to [VBD|VBN|VBZ|VBG&!VB|@base_homograph|@auxiliary] -> $1:VB
  @subject_pronoun used to [VBD|VBG&!VB] -> $1:VB
  ADJ|NOUN|@personal_object to [VBD&!VB|VBN|NN|JJ|@base_homograph|@auxiliary] -> $1:VB
  important|difficult|easy|hard|necessary|possible|impossible to [VBG|VBN&VERB&!VB] DET|PRON|NAME => $1:VB
  ~way|~chance|~opportunity|ability&NOUN to [VBD|VBN&VERB&!VB|@base_homograph] => $1:VB
  hobby|goal|dream|plan|aim|job is to [VBG|VBD|VBZ&!VB] -> $1:VB
  @takes_object_infinitive|~help @personal_object to [VBD|VBZ|VBG&VERB&!VB|@base_homograph] -> $1:VB
  can|will|should|must&FINITE VB WORD&!VERB|MODAL|SUB|WH|PRON* and [VBD&!VB|VBN|JJ|NN|@auxiliary|@base_homograph] -> $1:VB
  nice|glad|happy|pleased to [VBG] -> $1:VB
  NOUN|ADJ|about to [VBD&!VB|JJ|NN|@base_homograph|@auxiliary] BREAK|DET|PREP|@object_pronoun => $1:VB
  ~remember|~forget|~learn|~start|~choose|going|~continue&!NOUN to [VBD&!VB|@base_homograph|@auxiliary] DET|PREP|ADV|PRON|BREAK -> $1:VB
  WORD&!PREP|close|~talk|~listen|~speak|next to [VBZ&!NNS|@auxiliary] -> $1:VB
  NOUN|ADJ|PRON|VERB|ADV&!~refer|~relate|~lead|~compare|due|similar|~listen|~talk|~give|access|attention to [VBD&MOSTLY_VERB&!VB|JJ|NN|@base_homograph|@auxiliary] DET|PRON|BREAK|PREP|WH|SUB|back|more&!by -> $1:VB
  NOUN|ADJ|PRON|VERB to [VBD|VBN|VBZ&!VB|@base_homograph|@auxiliary] !BREAK ==> $1:VB
  time|chance|opportunity|ability|enough|right|easy|hard|important|better|best|idea to [VBG&VERB] => $1:VB
  MODAL VB&VERB and|or [VBG|VBZ&VERB&!VB|@participial_adjective] => $1:VB
"After “have”, use the past participle: “{phrase}”.": |
  ~have ADV* [VBD&VERB&!VBN|VB|@auxiliary] -> $1:VBN
  SUBJECT&START ~have ADV* [did|was] => $1:VBN
  ~have never|already|just|ever|not|always|recently|also ADV? [VB&VERB&!VBN|like] -> $1:VBN
  have|has [live|work|study|stay|wait] WORD&!VERB* for|since NUM|many|a -> $1:VBN
  could|would|should|must|might not? have [VB&MOSTLY_VERB&!VBN|like|NN] -> $1:VBN
  BOUNDARY|WH|long have|has @subject_pronoun|you ADV? [VB|VBD&VERB&!VBN] -> $1:VBN
  BOUNDARY has|have anyone|someone|anybody|somebody ever? [VB|VBD&!VBN] -> $1:VBN
  has|have|had [VB&VERB&OFTEN_VERB&!VBN|like|FINITE|@mass] @article|@possessive|many|me|us|him|them => $1:VBN
"This verb needs no “be”: “{phrase}”.": |
  [@finite_be&FINITE ADV&!not? agree|disagree|depend|depends|belong|belongs|exist|consist|consists|agrees] -> $2 $3:$1
  [@finite_be&FINITE not ADV? agree|disagree|depend|belong|exist|know|understand|want|need|have|think|believe|remember|care|matter] -> do:$1 $2 $3 $4
  BOUNDARY|WH [are|is] you|he|she|they agree|disagree|want|know|understand|think|have|need|speak -> do:$1
  [am|is|are&SUBJECT_PERSON ADV&!not? agreed|disagreed] with -> $2 $3:$1
  PRON&START&!this|that|it [@finite_be&FINITE ADV&!not? @rejects_be&VB|VBZ&!like|mean|love|live|hope|VBN|@basic_action] -> $2 $3:$1
  @subject_pronoun [am|is|are ADV&!not? live|lives|love|loves|hope|come|comes|feel|feels|enjoy|likes|works] in|with|from|to|that|DET|PRON|ADJ|very|at -> $2 $3:$1
  i [am like] to|VBG -> like
  it|this|that [is means|seems|depends|makes|helps|takes|gives|has] !of|to|- -> $2
  [was|were&FINITE ADV? happened|occurred|died|arrived|appeared|disappeared|existed|belonged|consisted|emerged|came|became|remained|fell|rose|seemed|went|succeeded|happen|occur|die|arrive] -> $2 $3:VBD
  what [was|is&!CLITIC happened|happen] -> happened
  [is|are&FINITE&!CLITIC happened|occurred|died|arrived|appeared|disappeared|became|came|went] -> $2:VBD
  [is|are&!CLITIC consisted|belonged|existed|depended] -> $2:$1
  have|has|had [been] happened|occurred|died|arrived|appeared|disappeared|existed|become|risen|fallen !at ->
  MODAL [be happened|occurred|died|disappeared|happen|occur|disappear|become|agree|depend] -> $2:VB
  it|that|this [is not make] sense -> does $2 make
  BOUNDARY WH [are|is] you|he|she|they come|live|work|like|want WORD* ? -> do:$1
  [is|was|am|were&SUBJECT_PERSON graduated] from|in|last -> graduated
  [was|were increased|decreased|dropped|declined|fluctuated] slowly|steadily|sharply|dramatically|rapidly -> $2
  @subject_pronoun|you [was|were played] @sport|games -> $2
  that|which|what|it [is make|help|give] @personal_object ADJ|feel|more -> $2:VBZ
  MODAL [be have|go|get|make|take|know|want|learn] DET|NOUN|@object_pronoun|more => $2
  it|that|this [is all? depended] on|upon -> $2 depends
  @subject_pronoun [am|are ADV&!not? VB&MOSTLY_VERB&!VBN|JJ|JJR|like|@auxiliary|@often_passive] DET|@object_pronoun ==> $2 $3
"After “be”, use the -ing form for an action in progress: “{phrase}”.": |
  @finite_be&SUBJECT_PERSON ADV* [go|work|study|try|look|wait|play|watch|talk|plan|live|learn|do|get|make|take|write|cook|sleep|eat|listen|stay|walk|sit|drive|think|speak|wear|prepare|apply|travel|use|have] !by|NOUN|to -> $1:VBG
  @finite_be&SUBJECT_PERSON ADV* [play|watch|study|learn|cook|eat|do|make|take|drink] NOUN|NAME -> $1:VBG
  have|has|had ADV? been [work|study|try|look|wait|play|watch|talk|live|learn|do|think|teach|rain|go] -> $1:VBG
  it is|was [rain|snow] now|outside|heavily|today|when -> $1:VBG
"The passive needs the past participle: “{phrase}”.": |
  ~be&!CLITIC ADV* [VBD&VERB&!VBN|VB|JJ|NN|@auxiliary|@intransitive|@regular_homograph|went] -> $1:VBN
  ~be ADV* [broke|stole] by|into|yesterday|last -> $1:VBN
  ~be ADV* [@often_passive&VB&!VBN] PREP|BREAK|ADV|last|every&!of|- -> $1:VBN
  ~be ADV* [make] of|in|from|by -> made
  is|are|was|were|be [call|name] NAME|the|a|"|“ => $1:VBN
  be|been ADV? [use|finish|do|see|take|give|make|find|pay|treat|control|cancel|answer|test|check|ban|need|blame|trust] BREAK|PREP|ADV|CONJ&!of -> $1:VBN
  SUBJECT&NOUN|@language&!@person|goal|dream|plan|aim|way|thing|solution|reason|idea|job|hobby|purpose @finite_be ADV? [VB&MOSTLY_VERB&!VBN|JJ|JJR|like|@auxiliary|@intransitive|@motion|work|love|help|hope|change|play|wait|look|live|stay|rain|increase|grow] in|at|on|from|every|all|last|yesterday|to|for|with -> $1:VBN
  ~feel|~get ADV* [VB&!NN|JJ|JJR|RB|VBN|like|please|@auxiliary|@intransitive|@rejects_be|@basic_action] BREAK|PREP|CONJ ==> $1:VBN
  ~be ADV* [influence|affect|award|cause|design|force|support|damage|limit|interview|delay|schedule|reward|impact] by|to|for ==> $1:VBN
  ~have|~get @possessive hair|car|phone|computer|photo|eyes|teeth [repair|fix|take|check|wash|test] BREAK|yesterday|last -> $1:VBN
  ~be not? ADV? [allow|suppose] to -> $1:VBN
  ~be|~get ADV? [base] on -> based
  be|been|being|~get|am|are more|well|not|better? [prepare] for|to|BREAK -> prepared
  ~get|~be|~become|~feel ADV* [VB&OFTEN_VERB&!VBN|JJ|JJR|RB|like|@auxiliary|@intransitive|@motion] by DET|NOUN|PRON|ADJ -> $1:VBN
  ~be ADV? [VBZ&OFTEN_VERB&!@auxiliary] by ==> $1:VBN
  ~get|~become ADV* [VB&!VBN|JJ|JJR|RB|like|@auxiliary|@intransitive|@mass|@uncountable] BREAK|PREP|CONJ|SUB|ADV ==> $1:VBN
"The -ing form needs “be” before it: “{phrase}”.": |
  [i&START] not|still|just|now|also|currently? VBG&VERB&!being -> $1 am
  [he|she&START] not|still|just|now|also|currently? VBG&VERB&!being -> $1 is
  [we|they&START] not|still|just|now|also|currently? VBG&VERB&!being -> $1 are
  BOUNDARY|SUB|WH [you] not? going|doing|trying|looking|working|gonna => $1 are
  BOUNDARY|SUB [it] raining|snowing|getting|going -> $1 is
  BOUNDARY @possessive [@person&NN] VBG&VERB WORD&!VERB|MODAL** . -> $1 is
  BOUNDARY @possessive|the [@person&NNS] VBG&VERB WORD&!VERB|MODAL** . -> $1 are
  @subject_pronoun&START always|usually|often|never|sometimes [VBG&VERB] -> $1:VB
  @subject_pronoun|you [have|has] living|working|studying|waiting|learning|trying|playing|teaching here|there|for|since|in|at|to|@language -> $1 been
  hope|think|day|because [you] not? going|doing|trying|gonna|learning WORD&!@auxiliary|VBZ|MODAL** BREAK -> $1 are
  BOUNDARY|SUB [nothing|everything|everyone|this] not? going to VB WORD&!FINITE|@finite_be* BREAK|CONJ -> $1 is
  BOUNDARY|SUB|but|so [people|students] not? going|gonna to? have|get|think|want|feel -> $1 are
  BOUNDARY|SUB DET? [@person&NN] gonna VB -> $1 is
  SUB|WH|but|so we|they|you [being] ADJ|more|very|so|a|an|on|in -> are
"A past participle cannot stand alone: say “{phrase}”.": |
  i|we|they|you&START [never|already|always? been] -> have $1 $2
  he|she|it&START [never|already|always? been] -> has $1 $2
  i|we|they&START [never|already VBN&!VBD|VB] -> have $1 $2
  @subject_pronoun&START [VBN&FINITE&!VBD|VB|been|born] -> $1:VBD
  NNS that|who [been] -> have been
  BOUNDARY|SUB|CONJ|WH @possessive|the [NN&NOUN] been VBG -> $1 has
"A negative needs “do”, “does” or “did”: “{phrase}”.": |
  i|we|they|you&START [no|not] VB&!JJ|VBN -> do not
  he|she|it&START [no|not VB|VBZ&MOSTLY_VERB|like&!VBN|matter|~be] -> does not $2:VB
  i|we|they&START [no|not] like|live -> do not
  @subject_pronoun&START [no|not VBD&!JJ|~be] -> did not $2:VB
  BOUNDARY DET? @person&NNS [no|not] VB&MOSTLY_VERB|like -> do not
  BOUNDARY DET @person&NN [no|not VB|VBZ&MOSTLY_VERB|like&!~be] -> does not $2:VB
  @subject_pronoun|it|you&START [no|not MODAL|@finite_be] -> $2 not
  [have|has&SUBJECT_PERSON not&!CLITIC] money|time|any|many|enough|much -> do:$1 not have
  BOUNDARY|SUB DET NN&NOUN [not VB|VBZ&MOSTLY_VERB&!VBN|~be|~have] DET|@object_pronoun WORD&!VERB|MODAL* BREAK|CONJ => does not $2:VB
  NNS that|who [no|not] have|want|like|know|need -> do not
  [have|has|had&FINITE no] many|much|enough|any -> do:$1 not have
  BOUNDARY|SUB|when|but|so|, DET ADJ? @person|world|school&NN [no|not VB|VBZ&OFTEN_VERB&!VBN|~be|like] -> does not $2:VB
  BOUNDARY|SUB|when|but|so|, DET? ADJ? @person&NNS [no|not] VB&OFTEN_VERB&!VBN|~be -> do not
  BOUNDARY|SUB|when|but|so|, we|they|you|i [no|not] VB&OFTEN_VERB&!VBN|~be|only -> do not
"Before an adjective, use “be” instead of “do”: “{phrase}”.": |
  [do|does|did&FINITE] not very? sure|able|afraid|ready|happy|interested|aware|hungry|tired|necessary|important|possible !NOUN -> be:$1
"A modal verb cannot follow another helping verb: “{phrase}”.": |
  will|would|might|may|should|must&MODAL not? [can] VB -> be able to
  will|would|might|may&MODAL not? [must] VB -> have to
  ~want|~hope|~need|like to [can] VB -> be able to
  [do|does not can] VB -> cannot
  [did not can|could] VB -> could not
  BOUNDARY [do|does PRON can] VB -> can $2
"A modal verb never takes -s.": |
  he|she|it [cans] VB -> can
  he|she|it [musts] VB -> must
"Use the -ed form for a state: “{phrase}”.": |
  ~get [marry|divorce|hire|accept|involve|injure|confuse|distract|bore|tire|lose] BREAK|PREP|ADV|CONJ|next|last|WH -> $1:VBN
  ~be|~get ADV? [use] to|for -> used
  ~shop|~store|~bank|library|~office|~museum|~restaurant @finite_be [close] now|today|on|at -> closed
  ~stay|~remain ADV? [focus|motivate|organize|organise|concentrate|connect|relax] -> $1:VBN
  ~keep @personal_object&!her ADV? [focus|motivate|engage|entertain|interest] BREAK|PREP|CONJ -> $1:VBN
  ~be&!is more|very|so|not [focus] BREAK|PREP|CONJ -> focused
  ~get [rob|fire|punish|arrest|bully|catch|pay|scare|stress|suspend|kick] BREAK|by|out|and|because => $1:VBN
  ~take|in|more [advance] courses|classes|level|technology -> advanced
"A past habit takes “used to”.": |
  BOUNDARY|CONJ|because|, @subject_pronoun|people [use] to VB&VERB => used
"Use the present perfect for a finished action: “{replacement}”.": |
  i [am finish] DET|BREAK|VBG -> have finished
"Use “being”, not “been”, unless “have” comes before it.": |
  @gerund_preposition|like|than|stop|keep|enjoy not? [been] -> being
  BOUNDARY|however|that|because|think|, [been] ADJ|a|an|who|yourself|VBG|in|at WORD&!VERB|MODAL* VBZ|MODAL -> being
"After a subject, “be” changes its form: “{phrase}”.": |
  BOUNDARY|if|when|because|but|so|WH we|they|you [be] ADJ|VBG|DET|in|at|on -> are
  BOUNDARY|when|because|but|so|WH he|she|it [be] ADJ|VBG|DET|in|at|on => is
