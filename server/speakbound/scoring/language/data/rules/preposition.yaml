"The preposition here is “{replacement}”: “{phrase}”.": |
  ~depend|~rely|dependent ADV? [of|from|to|in|at] !part|turn|large|some|a|all|course|least|many|fact|order -> on
  ~depend [of|from|in] a|many|some -> on
  ~focus|~concentrate|~insist&VERB ADV? [in|at|to|for] DET|VBG|@object_pronoun|what|NOUN&!class|school|home|work|night|times|order|part|detail|all|a|the|this -> on
  ~focus|~concentrate|~insist&VERB [in|to] the|this|a => on
  based [of|off] DET|NOUN|what -> on
  based [in] DET? ADJ? ~story|~experience|~fact|~result|~book|~novel|data|research|evidence|~idea -> on
  ~spend|~waste a? lot|lots? of? too|so? DET|more* money [for|in|to|at] NOUN|ADJ|VBG&!order|VB|advance|college|school -> on
  ~congratulate @personal_object [about|with] -> on
  congratulations [for] -> on
  keen [in|of|at] -> on
  ~have DET? ADV? ADJ* ~effect|~impact|~influence&NOUN [to|in|for|at] @possessive|people|children|society|students|health|me|us|them|environment -> on
  ~have DET? ADV? ADJ* ~effect|~impact|~influence&NOUN [to] the -> on
  interested [on|about|for|at|with|of|to] DET|NOUN|VBG|NAME|@object_pronoun|ADJ&!all|first|a|VERB -> in
  interested [on|about|for|at|with|of|to] VBG -> in
  ~participate|~specialize|~specialise|~believe|~major|~invest&VERB [on|to|at|about] DET|NOUN|NAME|VBG|@object_pronoun&!VB|heart|all|a|an|school|work|first|college|@weekday => in
  ~participate [on|to|at] the|this|many|that -> in
  ~take part [on|at|to] -> in
  ~be ADV* involved [on|at|to] DET|NOUN => in
  ~be&SUBJECT_PERSON ADV* so? good|bad|terrible|excellent [in|on] @school_subject|@language|@sport|VBG|languages|games -> at
  ~be ADV* weak [at|on] @school_subject|@language => in
  ~be|~get ADV* married|engaged [with] DET|NAME|@personal_object&!the|no|NUM !child|son|daughter|baby|family|young -> to
  similar|addicted|allergic|superior|inferior|opposite|equal|accustomed|relevant|harmful|related&!NOUN [with|of] DET|NOUN|PRON|NAME|ADJ => to
  similar [with|as|than|like] DET|PRON => to
  addicted|allergic [with|of|in|on|from|for] -> to
  ~belong [with|at|for|of] @personal_object|@possessive => to
  ~be ADV* so? kind|polite|rude|nice|cruel&!NOUN [with] @personal_object|@possessive|others|people|everyone|@person -> to
  harmful [for] => to
  ~pay more|close|much? attention [on|at] !@weekday|school|all|work -> to
  ~listen|~reply|~respond|~contribute|~adapt|~react [at|on|with] @object_pronoun|@possessive|music|the => to
  ~listen [at] DET|PRON|NOUN&!all|night|home|first -> to
  what ~happen [with] @personal_object -> to
  ~invite NP [at|in] @possessive|the|a ADJ|NOUN? party|wedding|house|home|dinner -> to
  ~go [at|in] the? @destination&!village|country|class|office|park|city|hotel|shop|store !NOUN -> to
  ~go|~move|~come [at|in] @place_name -> to
  ~go|~move|~come [at|in] the @place_with_article|united -> to
  BOUNDARY welcome [in|at] -> to
  the|a|no|best|good|only solution [of|about] this|the|that|these|our ~problem -> to
  the answer [of] this|the|that|your|my ~question -> to
  the key [of|for] success -> to
  ~have ADJ? access [of|for|on] => to
  afraid|scared|frightened|terrified [from|about|with|to] DET|NOUN|@object_pronoun&!VERB|death => of
  afraid|scared|frightened|jealous|ashamed [from] -> of
  proud|ashamed|jealous|fond|aware|capable|unaware [about|for|on|with|from|at|in] DET|NOUN|VBG|@object_pronoun&!all|a|first|some|many|years|advance -> of
  ~be ADV* full [with|by] -> of
  ~consist [from|on|with] -> of
  ~consist [in] NUM -> of
  ~be composed [by|from] NUM -> of
  ~take good? care [about|for|to|on] DET|NOUN|@object_pronoun&!VERB -> of
  ~take advantage [from|on] -> of
  ~accuse NP? [for|with|about] VBG|NOUN -> of
  ~die [by|with] cancer|hunger|a|old => of
  in front [to|from] DET|PRON -> of
  instead [than] -> of
  in charge [for|on|to] => of
  tired [about] -> of
  the ADJ? advantage|advantages|disadvantage|disadvantages|importance [about|for] VBG => of
  the ADJ? ~cause [for] this|the|pollution => of
  ~dream&VERB [with] -> about
  ~think [in|on] @personal_object|@possessive|it|VBG&!VERB !opinion|case|country|view|life|own|feet|mind|head => about
  ~be thinking [in|on] VBG|@personal_object|@possessive !feet|own|head -> about
  ~worry|~complain|curious|excited|nervous|anxious [of|on|from] DET|NOUN|VBG|PRON&!a|an => about
  worried [of|on|from] -> about
  ~complain [for] the|@possessive -> about
  ~care&VERB [of] DET|PRON => about
  ~be ADV* responsible [of|about|on] -> for
  ~be ADV* famous [of|about|by|with] @possessive -> for
  ~be ADV* good|bad|suitable [to] @possessive|the? health|environment -> for
  the|a|no|main|one ~reason&NOUN [of] this|that|my|the|his|her|their|your|VBG|these -> for
  ~apply&SUBJECT_PERSON [to|on|at] a|an|the|this ADJ|NOUN? ~visa|~scholarship|~loan|~passport !NOUN -> for
  to apply [to|on|at] a|an|the|this ADJ|NOUN? ~visa|~scholarship|~loan|~passport !NOUN -> for
  ~wait&VERB [to] @personal_object|@possessive|the !end|last -> for
  ~apologize|~apologise [of|on|about] => for
  ~thank you? [of|about|by] DET|VBG -> for
  ~prepare|ready [to] the|my|his|her|their|an @exam|~interview -> for
  ~search [about] -> for
  ~arrive&VERB [to|at] @place_name !NOUN|NAME|POS -> in
  ~arrive&VERB [to] the|this @place_with_article|united|country|city !NOUN -> in
  ~arrive&VERB late|early? [to] DET|@destination|NAME&!a|an -> at
  ~laugh|~smile|~stare&VERB [on|of|from] @personal_object|@possessive -> at
  ~look [on] the|this|that ~picture|~photo|~board|~graph|~chart|~map|~screen|~sky => at
  ~be ADV* angry [on|to|of|against] @personal_object|@possessive -> with
  ~be ADV* satisfied|pleased|disappointed|bored [of|from|on] DET|NOUN|PRON -> with
  fed up [from|about] -> with
  ~agree|~disagree [to|on|at] me|you|him|her BREAK|that|about|because|on|ADV -> with
  ~agree|~disagree [to|in|of|about] this|the|that|your ~statement|~opinion|~idea|~view => with
  in love [of|to] DET|PRON|NAME -> with
  ~cope|~deal [up with] -> with
  ~communicate [to] each|people|others => with
  crowded|filled [of] -> with
  ~be ADV* different [of|with] mine|yours|my|that|ours|each|other|others|the => from
  ~suffer [of|by] DET|NOUN|ADJ -> from
  ~graduate&VERB [of|in|at] DET? ADJ? university|college|school|NAME&!@month|@place_name -> from
  ~benefit&VERB [of|for] VBG => from
  ~be ADV* far [of|to] here|my|the|home|our -> from
  ~protect @personal_object|@reflexive [of] -> from
  ~recover|~escape&VERB [of] -> from
  ~borrow NP [to|of] @personal_object -> from
  ~divide|~translate NP? [in|to] NUM|@language&!YEAR => into
  a|an ADJ? increase|decrease|rise|drop|decline|fall [of|on] the number|amount|price|population|percentage -> in
  ~learn [of] the|my|our|their|your|his|her? mistakes -> from
  ~share NP [to] @personal_object|each|others|@possessive|other => with
  ~help @personal_object [in|on] @possessive ~homework => with
  ~be ADV* popular [between] -> among
  difference [of|among] NP and => between
  ~be ADV* surprised|amazed|shocked|impressed [of|from|for] DET|PRON -> by
  ~be made [by] wood|plastic|glass|metal|steel|cotton|leather|gold|paper|stone&HEAD -> of
  ~pay [with|in] credit? card&HEAD -> by
  ~get rid [from|with] -> of
  ~take [of] @possessive ~shoe|~coat|~jacket|~hat -> off
  ~shout|~yell [on] @personal_object|@possessive -> at
  ~cope|~deal&VERB [to|about] => with
  ~be ADV* sorry [of] -> for
  ~be late [to|at|in|on] the|my ~meeting|~interview|~appointment|~exam => for
  ~be ADV* short [from] -> of
  ~lead|~contribute&VERB [in|for|on] a|an|many|serious ==> to
  ~result&VERB [to|into] DET|NOUN|ADJ&!VERB -> in
  ~prefer NOUN|VBG [from] NOUN|VBG => to
  ~remind @personal_object [to|about] my childhood|mother|father|hometown|home -> of
  ~differ [with|to|than] DET ==> from
  ~be absent [in|at|to] class|school|work|the -> from
  ~be ADV* rich [of|with] NOUN => in
  ~have DET? ADJ? experience [on|about] -> in
  ~have DET? ADJ? degree [of|on] @school_subject|computer|business -> in
  ~have DET? ADJ? interest&NOUN [on|about] VBG|@school_subject|@sport -> in
  ~talk|~speak [on] @language BREAK|at|with -> in
  ~translate NP? [in|on] @language => into
  ~be|~keep|~stay|~get in touch|contact [to] -> with
  ~leave [to] @place_name|work|school BREAK|at|tomorrow|next|on => for
  ~look forward [for] -> to
  ~apologize|~apologise [for|with] me|him|us|them BREAK|for => to
  ~study|student [in] NAME NAME? university|college -> at
  ~study|student [in] the university of -> at
  ~arrive [in] the airport|station|hotel|party&HEAD -> at
  ~ask @personal_object [about] help|advice|permission BREAK -> for
  ~congratulate @personal_object [for] @possessive -> on
  ~apply&VERB [for|in] NUM|many|several|this|that ADJ? ~university|~college&HEAD -> to
  in comparison [in|of|than] -> with
  ~be&SUBJECT_PERSON ADV* familiar|satisfied [about|to|in] DET|NOUN&!VERB -> with
  ~have|~take|~lose DET? ADJ? control [on] !@weekday|@weekdays -> over
  dedicated|devoted [on] DET|VBG|NOUN&!a|@weekday => to
  ~be ADV* thankful|grateful [with] @personal_object|everyone|everybody -> to
  ~be ADV* thankful|grateful [of] -> for
  ~be ADV* good|bad [for] @sport BREAK|@subject_pronoun ==> at
  ~agree|~disagree [for] this|that|the ~statement|~idea|~opinion -> with
  ~disagree [to] DET|PRON -> with
  BOUNDARY [on|at] conclusion ,|@subject_pronoun -> in
  ~be|~stay [on] school|class|college&HEAD BREAK|until|because|all|and -> in
  success|successful|succeed [on] life|school&HEAD -> in
  ~ask for help|advice [to] @possessive|@person|others|someone -> from
  ~spend @possessive|more|much? time [in] social|video media|games -> on
  ~wait&VERB [to] the|a bus|train|taxi -> for
  ~make DET? ADJ? impression [to|in] @personal_object|people|others|someone -> on
  ~be ADV* different [that] NP&!SUBJECT|way|@time_unit|@calendar_period|@day_part BREAK -> from
  ~play DET? ADV? ADJ role [on|of] @possessive life|lives -> in
  the same [that] mine|yours|me|him|them|before BREAK -> as
  ~put more? effort [on] -> into
  ~keep|~stay away [of] -> from
  close|next [of] my|the|our house|home|school|city -> to
  ~take|~have DET? responsibility [of] @possessive ~action|~mistake|~decision -> for
  ~make DET? ADV? ADJ* impact [in|to] @possessive life|lives|future -> on
  ~scream|~yell [to] @personal_object BREAK|because|when|they -> at
  it ~be ADV* easy|hard|difficult [to] me|him|us|them|you BREAK|to -> for
  ~graduate&VERB [for] high|college|university|school -> from
  BOUNDARY [for] this way -> in
  ~learn WORD&!VERB|PUNCT? [of|for|by] others|this|that|it|them|@possessive BREAK|CONJ|SUB|mistakes|experience|experiences => from
  far away? [of] DET|PRON|NAME|home|school -> from
  ~come [of] a|an ADJ? family|country|background -> from
  ~benefit&VERB&!VBN [with|of] this|that|it|the|VBG => from
  ~be ADV* happy|satisfied [of] DET|what|PRON => with
  ~agree|~disagree [on] this|that|the ~statement|~quote -> with
  ~spend|~waste|~invest WORD&!VERB? money|time|effort [in] this|that|those|these|things|something|it => on
  ~think&VERB [in|on] what|how|the|all|something|others|other ==> about
  ~base|based [in] @possessive|what -> on
  ~give up [in] @possessive ~dream|~goal -> on
  ~graduate&VERB [to|in] college|high => from
  ~have|~get|~make good|bad|better|low|high grades [on] @possessive|the? ~class|school -> in
  [on] the future|world BREAK|CONJ|SUB&!, ==> in
  [on] high|middle? school|life BREAK|CONJ|SUB&!, ==> in
  ~play|~work|~type|~talk|games|time|doing|it [in] the|a|@possessive computer|phone|laptop|phones|computers&HEAD => on
  ~focus&VERB [in] @possessive|the|what|VBG|school|one|something -> on
  ~stop|~prevent|~keep @personal_object|people|students [of|for|in] VBG&VERB -> from
  responsible [to] @possessive ~decision|~action|~mistake|~choice -> for
  time [to] @possessive family|families|friends|homework BREAK|CONJ ==> for
  [at|on] the comfort of -> in
  ~spend ADJ|more? time [in] family BREAK|to|CONJ -> with
"Use “on” for days and dates, “in” for months and years, and “at” for clock times.": |
  [in|at] @weekday|@weekdays !POS|NAME|NOUN -> on
  [in|at] @weekday @day_part|night|mornings|evenings -> on
  [in|at] @month&CAPITALIZED DIGITS !NNS -> on
  [in|at] the? DIGITS of? @month&CAPITALIZED -> on
  [in] @possessive birthday !NOUN -> on
  [in] the? ~weekend&HEAD !of -> on
  VERB|NOUN|NAME|BOUNDARY|PRON|ADV&!@takes_on [on|at] @month&CAPITALIZED BREAK|YEAR|last|this|next|and|because|@subject_pronoun -> in
  VERB|NOUN|NAME|BOUNDARY|PRON|ADV&!@takes_on [on|at] YEAR BREAK|CONJ|@subject_pronoun|in|with -> in
  WORD|BOUNDARY&!@takes_on [on|at] the? @season&HEAD !of -> in
  WORD|BOUNDARY&!@takes_on [at|on] the @day_part&HEAD BREAK|CONJ|because -> in
  [at] the @day_part&HEAD @subject_pronoun -> in
  [at] @day_part&HEAD -> in the
  [in|on] night|noon|midnight&HEAD -> at
  [in|on] NUM o'clock|pm|p.m.|a.m. -> at
  [in|on|with] the age of NUM -> at
  [in] the same time !NOUN|as|ADJ -> at
  [in] the end of the|this|my !NUM -> at
  BOUNDARY [in] this moment => at
  ~study|~work|~sleep|~go|~read|out|late [in the] night BREAK -> at
"The fixed expression is “{phrase}”.": |
  [by] foot|feet !NOUN -> on
  ~go|~come|~travel WORD* [by walk|walking] BREAK|every -> on foot
  @motion WORD* [with|in|on] @vehicle&NN&HEAD -> by
  !~work|~invest|career|job [in] the? internet|tv|television|radio&HEAD => on
  VERB|NOUN|PRON&!~interest|interested|~work|~invest|~change|~career|~job [in] the internet|radio|website !NOUN|NAME|POS -> on
  ~watch|~see WORD* [in] tv|television|youtube !NOUN -> on
  time|photos|pictures|videos|it|hours [in] social media !NOUN -> on
  ~talk|~speak WORD* [by|in|at] the phone !NOUN -> on
  ~be|~go [in] vacation|holiday&HEAD -> on
  ~go [to|in] a ADJ? trip|vacation|holiday&HEAD -> on
  [in] the first|second|third|fourth|fifth|ground|top floor !NOUN -> on
  [in] the other hand , -> on
  [in] the contrary -> on
  ~be|~stay|~study|~work ADV? [in] home&!NAME BREAK|PREP|ADV|CONJ|SUB|all -> at
  ~live|born|~grow up? [at|on] @place_name !NOUN|NAME|POS -> in
  ~live [at|on] a|the ADJ? city|country|town|village&HEAD -> in
  JJS|most ADJ? NOUN [of] the world BREAK => in
  [on] the world BREAK => in
  [by] my|his|her|their|your|our own BREAK -> on
  [on] accident BREAK -> by
  [by] purpose BREAK -> on
  ~get [down from] the bus|train|plane -> off
  ~get [in|into] the bus|train|plane&HEAD => on
  between NUM [to] NUM => and
  according [with] -> to
  ~compare [than] -> with
  [on] the long run -> in
  [in] a daily|regular|weekly basis -> on
  [in] the way to|home => on
  [in|at] the left|right side|BREAK => on
  [in] the wall|ceiling|roof BREAK ==> on
  [in] average ,|BREAK -> on
  [in] strike|sale|fire|duty BREAK ==> on
  ~arrive|~come|~be [at] time BREAK -> on
  [on] the picture|photo ,|there|we|you|i -> in
  [in|on] the moment ,|@subject_pronoun ==> at
  ~sit [in] the table|desk -> at
  ~sit [in] the floor|ground -> on
  [in] a farm&HEAD -> on
  [at] the past|future BREAK|@subject_pronoun => in
  [on] the past|future ,|@subject_pronoun => in
"This word needs the preposition: “{phrase}”.": |
  ~listen&VERB [@article|@possessive|@object_pronoun|music|songs|podcasts|radio|what|others|people|some|this|@language] !@time_unit|lot|little|bit|whole|first|second|most|same|time|way|@day_part|test|section -> to $1
  ~listen&VERB [ADJ|NOUN&!VBG] music|songs -> to $1
  ~wait&VERB [me|him|us|them|you] !out|FINITE|MODAL -> for $1
  ~wait&VERB [@possessive|the|a] @person|@vehicle|~answer|~reply|~result|~response|~call -> for $1
  ~depend&VERB [@article|@possessive] !lot|great|little|bit -> on $1
  ~look&VERB [me|him|her|them|us] BREAK|and|when|like -> at $1
  ~look&VERB [this|the|that|these] ~picture|~photo|~graph|~chart|~board|~sky|~map|~star !up|over -> at $1
  ~be ADV? looking [a|an|my] ADJ? ~job|~apartment|~house|~key|~room|~flat|~place|~phone -> for $1
  ~search&VERB [a|an] ADJ? ~job|~apartment|~flat|~solution -> for $1
  ~apply&VERB [a|an|the|this] ADJ|NOUN? ~job|~visa|~scholarship|~position&HEAD -> for $1
  ~reply|~respond&VERB [me|him|us|them] -> to $1
  ~reply|~respond&VERB [@possessive|the|this] ~email|~message|~letter|~question -> to $1
  ~agree|~disagree&VERB [me|him|them|you] BREAK|because|about -> with $1
  ~agree|~disagree&VERB [this|your|his|her|the|that] ~opinion|~idea|~statement|~view BREAK|because|that|for -> with $1
  ~talk|~speak|~apologize|~apologise|~belong|~complain&VERB [me|him|us|them|you] BREAK|about|for|yesterday|tomorrow|later|every -> to $1
  @no_indirect_object&VERB&!~say|~recommend|~mention|~describe [me|him|us] DET|WH|that|about -> to $1
  ~explain [you|her|them] the|WH|my|this -> to $1
  ~describe [me|us] the|your -> to $1
  @motion&VERB&!~drive|~walk|~move|~return|~fly|~travel back? [school|work|university|college|church|bed|class&HEAD] !VERB -> to $1
  ~go|~come|~move back? [@place_name] BREAK|PREP|ADV|last|next|every|NUM -> to $1
  ~go back? [the|my|his|her|a] @destination&HEAD !VERB|MODAL -> to $1
  ~go back? [@public_place|market|hospital&NN&HEAD] -> to the $1
  ~arrive&VERB [the|my] @destination&HEAD !VERB|MODAL -> at $1
  ~arrive&VERB [school|work] !VERB -> at $1
  ~arrive&VERB [@place_name] !VERB -> in $1
  ~live&FINITE [@place_name] -> in $1
  ~graduate&VERB [university] -> from $1
  ~participate&VERB [the|this|many|a] !@time_unit|lot|most|same|next -> in $1
  ~be ADV* interested [VBG|@school_subject] -> in $1
  ~take good? care [@possessive|@object_pronoun|children] !FINITE|MODAL -> of $1
  ~be ADV* afraid|proud [@reflexive|me|him|them|dogs|spiders|snakes|heights] BREAK -> of $1
  ~laugh|~smile&VERB [me|him|us|them] BREAK -> at $1
  ~think|~worry|~care&VERB [me|him|them|us] BREAK -> about $1
  ~knock&VERB [the] door !down|open|off|in -> on $1
  ~ask&VERB [help|advice] BREAK|from|when|if -> for $1
  ~pay attention [@article|@possessive|what] !whole|entire|first|next -> to $1
  ~look forward [VBG|@possessive] => to $1
  a lot [NNS&MOSTLY_NOUN] => of $1
  a lot [money|time|work|people|things|friends|homework|information] -> of $1
  in spite|front [DET|@object_pronoun] -> of $1
  WORD&!CONJ instead [VBG] => of $1
  according|due [@article|@possessive] !next|following|same|@time_unit -> to $1
  BOUNDARY|SUB most|many|some|one [@possessive|the] ADJ? NNS -> of $1
  born [YEAR] . -> in $1
  ~consist&VERB [NUM|VBG|many|several|@article] -> of $1
  ~focus|~concentrate|~rely&VERB [@possessive] ~study|~lesson|work|parents BREAK -> on $1
  ~suffer&VERB [stress|depression|cancer|diabetes|insomnia] ==> from $1
  ~deal&VERB [the|this|these|many] ~problem|~situation|~issue -> with $1
  ~pay&VERB [the|my] ~ticket|~meal|dinner|food|~book|~drink|lunch&HEAD -> for $1
  ~be ADV* good|bad [VBG&VERB] NOUN|NAME|BREAK ==> at $1
  ~get married [@personal_object] -> to $1
  ~be ADV* famous [its|their] -> for $1
  ~search&VERB [@possessive] ~key|~phone|glasses|~passport everywhere|BREAK -> for $1
  ~have|~get|~make|~need|with|are|is a lot [NOUN&MOSTLY_NOUN&!@time_unit|JJR] => of $1
  VERB|PREP lots [NOUN&MOSTLY_NOUN] => of $1
  ~enroll|~enrol&VERB [a|an|the|this] ADJ|NOUN? ~course|~class|~program|~programme|university|college|school&HEAD -> in $1
  ~take advantage [@article|@possessive|it|this] !FINITE|MODAL => of $1
  ~get rid [@article|@possessive|it|this|them] -> of $1
  ~graduate&VERB [a|the] ADJ? university|college BREAK|in|with -> from $1
  ~communicate|~interact|~socialize|~socialise&VERB [others|people|friends] => with $1
  ~care&VERB [@possessive|others] !SUBJECT ==> about $1
  ~benefit&VERB&!VBN [attending|taking|having|learning|being|going|using|doing] -> from $1
  ~have|or|is someone|somebody|anyone|anybody|nobody to [talk] . -> $1 to
  due [NOUN|ADJ&!process|date|dates|course|diligence|respect|care|time|regard|credit] ==> to $1
  a|the bunch|majority|variety|lack [NNS&MOSTLY_NOUN&!@unit] => of $1
  a lot [ADJ&!JJR|more|less|different] NNS -> of $1
  ~get|~be|~stay out [school|class|trouble|bed&HEAD] -> of $1
  ~look&VERB [everything|things] in|from|with -> at $1
  ~care&VERB [another|other|others] BREAK|person|people => about $1
  all|some|most|many|both [us|them] VERB|MODAL => of $1
"No preposition is needed here: “{phrase}”.": |
  ~discuss|~mention|~describe|~consider|~emphasize|~emphasise&VERB [about] !NUM|half|a|to|PRON|as ->
  ~discuss [about] a|it|them ->
  ~explain&VERB [about] the|my|this =>
  ~discuss|~emphasize|~emphasise|~stress&VERB&!VBN [on] DET|NOUN&!@weekday ->
  ~discuss|~emphasize|~emphasise&FINITE [on] DET ->
  ~affect|~influence&VERB&!VBN [on|to] DET|NOUN|@object_pronoun&!some|a|VERB ->
  ~affect|~influence&FINITE [on] DET|NOUN|@object_pronoun ->
  ~enter&VERB [to|in|into] the|a|my|our|his|her ADJ? ~room|~classroom|~house|~building|university|~office|college|~shop|~store|~kitchen|~hall ->
  ~enter&VERB [to] the|college|university ->
  ~reach&VERB [to|at] the|my|our? ADJ? @destination|home|@place_name|destination|top|goal|goals ->
  ~marry&FINITE|VB [with|to] DET|NAME|PRON ->
  ~contact&FINITE [with|to] DET|NAME|PRON ->
  please|to|MODAL contact [with|to] DET|NAME|PRON ->
  !DET|ADJ|NOUN|~be ~call|~phone|~ask|~tell|~thank|~help|~visit|~answer|~meet|~invite|~teach|~email|~advise|~obey|~respect|~inform&VERB&!VBN [to] @personal_object|@possessive ->
  ~call|~phone|~ask|~tell|~thank|~help|~visit|~answer|~meet|~invite|~email|~advise|~obey|~inform&FINITE [to] @personal_object|@possessive !from|across ->
  ~ask|~tell|~help|~visit&FINITE [to] the @person ->
  ~visit&FINITE [to] NAME|DET ->
  to|MODAL visit|join [to] NAME|the|a|this|that|all|many ->
  ~answer&FINITE [to] DET ~question ->
  ~attend&VERB [to|in|at] DET? ADJ? ~class|school|~meeting|~conference|~lecture|university|college|~party|~wedding|~course|~seminar ->
  ~join&VERB&!VBN [to|in] a|the|our ADJ|NOUN? ~club|~team|~company|~university|~gym ->
  ~join&FINITE [to|in] a|the|our ADJ|NOUN? ~club|~team|~company|~university|~gym ->
  ~lack&FINITE [of] ->
  @subject_pronoun|who|MODAL ADV? ~lack [of] ->
  ~approach|~oppose|~resemble|~accompany&FINITE [to|with] DET|PRON|NAME&!VERB ->
  ~comprise&FINITE [of] ->
  ~request|~order|~demand|~seek|~await&FINITE [for] DET|NOUN ->
  ~face&FINITE [with|to] DET|NOUN|ADJ ->
  despite [of] ->
  regarding|including [to|about|of] DET|NOUN&!VERB|NUM ->
  ~go|~come|~return|~get|~arrive|~walk|~drive|back [to|at] home !NOUN|ADJ =>
  ~go|~come|~return|~get|~arrive|~walk|~drive back? [to] home !NOUN ->
  ~go|~come|~travel|~study|~live|~work|~move [to|in|at] abroad|overseas|downtown|upstairs|downstairs !NOUN|NAME|ADJ ->
  ~go|~come|~live|~arrive|~move|~get|~travel [to|at] there|here|somewhere|anywhere|everywhere ->
  ~go [to] outside BREAK|and|to ->
  VERB|NOUN|NAME|PRON|BOUNDARY|ADV&!@takes_on|~move|~come|~check|~hand|~go [in|on|at] last|next @calendar_period|@weekday BREAK|@subject_pronoun ->
  [in|on] every day|morning|week|weekend|evening|@weekday BREAK =>
  VERB|NOUN|PRON&!@takes_on|~move|~come|~check|~hand|~go [on|at] yesterday|tomorrow BREAK =>
  near [of|from] DET|here|NAME|PRON ->
  behind|beside [of] ->
  BOUNDARY|SUB|,|VERB|CONJ&!~make most|many|some [of] people|students|children|NNS&NOUN&!@either_number !POS ->
  beyond [of] ->
  ~ask&VERB [from] @personal_object|@possessive =>
  ~pay&VERB [for] the|my ~bill|rent|~fee|~tax&HEAD =>
  ~marry&VERB&!VBN [with] ->
  ~leave&VERB [from] home|work|the office|house? at =>
  ~play&VERB [with] @sport&HEAD ->
  ~play&VERB [to|at] @sport&HEAD ->
  [in] nowadays ->
  BOUNDARY [in] these days ,|people|many|@subject_pronoun ->
  about [of] DET|PRON ->
  from [in] @place_name ->
  to|MODAL answer [to] DET DET? ~question ->
  ~help|~teach&FINITE [to] many|some|other|poor? people|students|children|others ->
  to|MODAL help|respect|influence|affect [to] many|some|other|the? people|students|children|others ->
  MODAL|it|this ~affect|~influence|~impact [in] @possessive !view|opinion ->
  ~give&FINITE|VB [to] @possessive @person NOUN|a|an&!@time_unit ==>
  the way [of] people|@subject_pronoun|you VERB&!VBG ->
  reasons|reason [on|of] why ->
  ~go|~come [to] back ->
  lot|much more [of] time|money|work|homework ->
  ~teach|~help|~ask|~tell|~affect|~influence&VERB&!VBN [to] everyone|everybody|others|people|someone|students|them|us|you BREAK|to|that|how|about|SUB ->
  MODAL|to ADV? access [to] ->
  ~consider&VERB [of] VBG ->
