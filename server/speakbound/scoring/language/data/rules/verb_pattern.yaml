"This expression is followed by the -ing form: “{phrase}”.": |
  !~be|DET|ADJ|ADV|PREP|BOUNDARY|~get @takes_gerund&VERB&!VBN [to VB&VERB&!be] -> $2:VBG
  @takes_gerund&FINITE&!~consider|recommended [to VB&VERB] -> $2:VBG
  SUBJECT ~consider&SUBJECT_PERSON [to VB&VERB&!be|have] -> $2:VBG
  ~be considering [to VB] -> $2:VBG
  to|not|~have @takes_gerund&VERB&!considered|recommended|suggested|kept|delayed|postponed|involved|denied|imagined [to VB&VERB] -> $2:VBG
  ~enjoy|~avoid [to VB] -> $2:VBG
  you|not mind [to VB] -> $2:VBG
  ~enjoy|~avoid|~finish|~keep|~mind|~quit|~stop|~consider&VERB [VB&MOSTLY_VERB&!VBN|VBD|like|work|JJ|help|play|watch|travel|hold|pace|count|hope|love|change] !of|BREAK -> $1:VBG
  ~enjoy [travel|read|cook|swim|dance|sing|play|watch|listen|learn] !of|VBG|NNS -> $1:VBG
  ~look forward to [VB&!NN] -> $1:VBG
  ~look forward to [VB&VERB] DET|PRON|with|from|in -> $1:VBG
  ~be|~get&SUBJECT_PERSON ADV* used|accustomed to [VB&VERB] -> $1:VBG
  ~get used to [VB&MOSTLY_VERB&!work|change] -> $1:VBG
  ~be ADV? committed|dedicated|addicted|opposed|devoted to [VB&MOSTLY_VERB&!work|change|love|travel] -> $1:VBG
  ~give up [to VB&MOSTLY_VERB|smoke] -> $2:VBG
  ~stop [to smoke] last|BREAK|because|NUM -> smoking
  ~be ADV&!too* worth|busy [to VB] => $2:VBG
  ~be not? worth [to VB] -> $2:VBG
  can|could not stand [to VB] -> $2:VBG
  can|could not help [to laugh|cry|think|feel|smile|wonder] -> $2:VBG
  ~feel like [to VB] -> $2:VBG
  ~spend|~waste a? lot|lots? of? too|so? DET|NUM|more* ADJ? time|hours [to VB&VERB] -> $2:VBG
  ~spend|~waste a? lot|lots? of? too|so? DET|NUM|more* ADJ? time|hours [for|to] VBG ->
  ~have DET? ADJ? difficulty|trouble|difficulties [to VB] -> $2:VBG
  no use|point [to VB] -> $2:VBG
  ~go [to|for] shopping|swimming|fishing|camping|hiking|skiing|jogging|sightseeing|dancing !NOUN ->
  hobby|hobbies is|are [VB&MOSTLY_VERB] -> $1:VBG
  ~spend|~waste a? lot|lots? of? too|so? DET|NUM|more* ADJ? time|hours [VB&MOSTLY_VERB&!like|@auxiliary|VBN] => $1:VBG
  can|could not stop [to VB&VERB] -> $2:VBG
  ~have a ADV? hard|difficult time [to VB&VERB] -> $2:VBG
"After a preposition, use the -ing form: “{phrase}”.": |
  before|after|without [go|leave|eat|say|take|make|get|finish|do|think|ask|pay|come|read|watch|graduate] PREP|DET|NOUN|PRON|home|BREAK => $1:VBG
  instead of [VB&MOSTLY_VERB] -> $1:VBG
  good|bad|interested at|in [play|cook|swim|sing|draw|read|write|speak|make|drive|study|work] NOUN|NAME|DET|abroad|with|BREAK => $1:VBG
  by [use|help|work|play|practice|study|watch|read|talk] DET|NOUN|hard|with|to|NAME|others => $1:VBG
  ~thank you? for [VB&OFTEN_VERB] DET|PRON|to|BREAK -> $1:VBG
  @takes_for_gerund for [VB&MOSTLY_VERB] DET|PRON|ADJ -> $1:VBG
  without|before|after [to VB&MOSTLY_VERB] => $2:VBG
  instead of [to VB] -> $2:VBG
  BOUNDARY|NOUN instead [to VB] => of $2:VBG
  @gerund_preposition&!for [be|have|do] ADJ|DET|NOUN|yourself|@object_pronoun => $1:VBG
  of|by|about|without|from|in [VB&OFTEN_VERB&!like|VBN|JJ|JJR|@auxiliary|@mass] @article|@possessive|them|him|me|us|something ==> $1:VBG
  @gerund_preposition VBG&VERB WORD&!VERB|MODAL|SUB|WH|PRON|to* and|or [VB&VERB&MOSTLY_VERB&!VBN|like|@auxiliary] DET|WH|@object_pronoun => $1:VBG
"The pattern is “{phrase}”.": |
  ~succeed [to VB&VERB] -> in $2:VBG
  ~insist [to VB] -> on $2:VBG
  ~dream&VERB [to VB&VERB] -> of $2:VBG
  capable|incapable|fond [to VB] -> of $2:VBG
  am|is|are|was thinking [to VB&VERB] -> of $2:VBG
  ~be ADV* interested [to study|work|join|apply|buy|do|pursue|play|go|take|become] -> in $2:VBG
  ~apologize|~apologise [to be] -> for being
  @prevents&VERB NP [to VB&VERB] -> from $2:VBG
  ~stop @personal_object [to VB&VERB] => from $2:VBG
  ~suggest [@personal_object to] VB -> that $1:subject_pronoun
  ~recommend [you|me|him|us|them to] VB&VERB -> that $1:subject_pronoun
  ~hope&VERB [@personal_object to] VB -> $1:subject_pronoun will
  ~want [that @subject_pronoun|you MODAL? VERB] -> $2:object_pronoun to $4:VB
  ~want [that @possessive NOUN MODAL? VERB] -> $2 $3 to $5:VB
  would like [that @subject_pronoun|you MODAL? VERB] -> $2:object_pronoun to $4:VB
  ~know&FINITE [to] swim|drive|cook|play|speak|use|read|write|dance|ride -> how to
  not know [to] swim|drive|cook|play|speak|use|read|write|dance|ride -> how to
  a|one|best|good|only way [from|for VBG&VERB] DET|NOUN|@object_pronoun => to $2:VB
"This expression is followed by “to” and the base verb: “{phrase}”.": |
  !DET|ADJ|PREP @takes_infinitive&VERB&!~offer|~choose|~plan|~manage|~attempt|~expect|~fail|~promise|~afford [VBG&VERB&!including|regarding|following|according] -> to $1:VB
  ~plan|~promise|~afford|~expect|~manage&VERB [going|buying|visiting|studying|getting|having|being|seeing|finishing|helping|coming|taking|paying] -> to $1:VB
  would|'d like [VBG&VERB] -> to $1:VB
  PRON|NOUN|not|ADV|MODAL|to @requires_to&VERB&!VBG|~like|~love|~start|~begin|~continue|~hate|~learn [VB&MOSTLY_VERB&!NN|VBD|VBN|JJ|like|@auxiliary|please] -> to $1
  @requires_to&VERB&!VBN [@basic_action|be|study|work|travel|talk|live|use|know|read|do|have|help|change|pass|move|call|try|thank|apply|join&VB] DET|@object_pronoun|NAME|abroad|more|hard|something|how|home => to $1
  @requires_to&FINITE|VBG [go|be|buy|eat|see|meet|get|take|make|visit|learn|speak|come|stay|find|give|tell|say|ask|leave|know|swim|become|bring|lock|study&VB] !of|VERB -> to $1
  ~want|~decide|~like|~love&VERB [work|travel|play|talk|live|watch|read|listen|sleep|do|have|study|cook|drink|move|go|be|eat|buy|visit|thank|know|see|learn|ask|say] PREP|DET|NOUN|NAME|ADV|PRON&!of => to $1
  would like [VB&MOSTLY_VERB&!help] -> to $1
  ~be ADV? able|unable|supposed|willing [VB&OFTEN_VERB] -> to $1
  ~be going [be|have|get|take|make|buy|see|visit|study|do|tell|talk] -> to $1
  in order [VB&MOSTLY_VERB] -> to $1
  ~know|~learn|@personal_object how [VB&MOSTLY_VERB&!@auxiliary|JJ|VBN|like] DET|NOUN|NAME|BREAK|@object_pronoun => to $1
  @subject_pronoun|you ADV? ~have [go|do|be|take|make|get|study|wait|pay|wear|learn|leave|finish|buy&VB] => to $1 / $1:VBN
  it is|was ADV* important|difficult|easy|necessary|hard|possible|impossible|better [VB&OFTEN_VERB&!like|work|VBN] -> to $1
  ought [VB] -> to $1
  @takes_object_infinitive&VERB @personal_object&!her|you [VB&OFTEN_VERB&VERB&!like|VBN|JJ|please|@auxiliary] -> to $1
  ~want|~allow|~encourage|~advise|~force|~enable&VERB you|her|@person [VB&MOSTLY_VERB&!like|VBN|JJ|NN] -> to $1
  @takes_object_infinitive&VERB @personal_object [do not] VB -> not to
  ~allow|~encourage|~advise|~force|~enable|~persuade @personal_object|@person [for? VBG&VERB] DET|NOUN|PRON|PREP => to $2:VB
  able|unable [of|for VBG] -> to $2:VB
  ~decide|~want|~need|~refuse&VERB [for|of VBG&VERB] DET|PREP|PRON => to $2:VB
  ~be|it ADV* important|difficult|easy|necessary|hard|impossible|happy|glad [for VBG&VERB] DET|NAME|you|BREAK ==> to $2:VB
  ~have DET? ADJ? opportunity|chance|ability [VB&MOSTLY_VERB&!@auxiliary|like|VBN] => to $1
  ability [of|for VBG] -> to $2:VB
  ~be ADV? allowed|required|forced|expected [VB&MOSTLY_VERB&!@auxiliary|like|VBN] => to $1
  ~learn|~like|~love|~hate|~start|~begin|~continue&VERB [VB&!NN|VBD|VBN|JJ|JJR|RB|like|@auxiliary|please] => to $1
  ~know|~decide|sure what|where [do|go|say] BREAK -> to $1
  job|goal|dream|plan|aim|purpose|ambition|solution|way|step|intention|objective @finite_be [VB&MOSTLY_VERB&!VBN|JJ|like] -> to $1
  ADJ&!NN|JJR|JJS|VBG|VBN [VB&MOSTLY_VERB&!VBN|JJ|like|@auxiliary|FINITE] DET|PRON ==> to $1
  going|used|trying|planning|wanting|hoping [VB&MOSTLY_VERB&!VBN|JJ|like] ==> to $1
  will|not have [VB&MOSTLY_VERB&!VBN|JJ|like] ==> to $1
  ADJ for @personal_object&!her [VB&OFTEN_VERB&!like|@auxiliary|VBN|JJ] -> to $1
  ADJ for @person&NNS [VB&MOSTLY_VERB&!like|@auxiliary|VBN|JJ|FINITE] => to $1
  @requires_to|~remember&VERB&!~like [VB&OFTEN_VERB&!like|@auxiliary|VBN] @article|@possessive|@object_pronoun => to $1
  SUBJECT ~plan|~hope|~decide|~promise|~refuse|~agree|~intend [VB&OFTEN_VERB&!like|work|@auxiliary|VBN|JJ] !VERB|MODAL|NOUN => to $1
  SUBJECT ~love|~like|~hate [cook|swim|sing|read|write|draw|run|drive|wake|get|wait] BREAK|up|PREP|CONJ -> to $1
  things|homework|work|something|nothing|anything [do|eat|say|drink] BREAK|today -> to $1
  !~do|that|all|WH|NOUN @subject_pronoun|you ADV? ~need [go|be|do|have|make|take|get|know|learn|think|find] -> to $1
  it is not? a|an ADV? ADJ idea [VB&OFTEN_VERB&!like|VBN|@auxiliary] DET|NOUN|PREP -> to $1
  is not? a? good|bad idea [VB&OFTEN_VERB&!like|VBN|@auxiliary] @article|@possessive -> to $1
  the|my ADJ|principal? thing is [learn|have|make|get|find|know|keep] -> to $1
  ~have|~need|~get enough|more time [do|study|finish|learn|spend|relax|think|go|make] => to $1
  ADJ|idea|time|way|opportunity|chance|option for DET? ADJ? @person|them|us|him|me&!her [VB&OFTEN_VERB&!like|@auxiliary|VBN|JJ|JJR] DET|PREP|PRON|NOUN|ADV|more&!of => to $1
  way|goal|idea|thing|solution|reason WORD&!VERB|PUNCT|CONJ* to VB WORD&!VERB|CONJ* is [VB&OFTEN_VERB&!VBN|JJ|like|@auxiliary] ADV|DET|PRON|to|with => to $1
  ~want|~need|~try|~decide|~pretend|~prefer|~choose|~forget&VERB&!VBN [VB&OFTEN_VERB&!like|VBN|JJ|help|please|VBD] ==> to $1
  ~want|~need|~try|~pretend|~prefer|~decide&VERB [be|do|have] DET|ADJ|PRON|ADV|NOUN|VBG|in|at => to $1
  ~want|~allow|~encourage|~force|~require|~expect&VERB the|their|your|our|my @person&NNS [VB&OFTEN_VERB&!like|VBN|JJ] DET|PRON|PREP|NOUN|ADV&!of => to $1
  @subject_pronoun|you|students|people ~need [VBG&VERB&!NN] DET -> to $1:VB
  got|~choose|~mean|~deserve|~promise|~learn&VERB [VB&VERB&MOSTLY_VERB&!VBN|like|JJ|NN|do|have] => to $1
"To give a purpose, use “to” and the base verb.": |
  [for to] VB&VERB => to
  !@takes_for_gerund [for] VB&!@auxiliary|NN|JJ|JJR|VBN|VBD|RB|like|CAPITALIZED !-|POS -> to
  !@takes_for_gerund [for] buy|get|make|take|go|do|have|see|meet|find|give|visit|pay|keep|know|say DET|PRON|NOUN|NAME|ADJ|to|more -> to
  !@takes_for_gerund [for] study|help|work|play|watch|practice|use|talk|change|start|finish|pass @article|@possessive|@language|me|them|him|us|others|people => to
  ~go|~come WORD&!VERB* [for studying|buying|learning|seeing|meeting|visiting|improving|getting|watching|finding] -> to $2:VB
  !@takes_for_gerund [for] VB&OFTEN_VERB&!like|VBN|@auxiliary a|an|the|@possessive => to
  time [for] relax|read|cook BREAK -> to
  [for VBD&!VB|JJ|NN|@auxiliary|granted] BREAK|from|@article -> to $2:VB
  ~go|~come|~move|~travel WORD&!VERB* [for] study|work|learn|practice|play|watch @school_subject|@sport|@language|business|computer|movies -> to
  [for] @subject_pronoun|you can VB -> so
"After this verb, use the base form without “to”: “{phrase}”.": |
  ~let NP [to] VB ->
  ~make&VERB @personal_object|@person&!friends [to] VB&VERB ->
  ~make&VERB DET @person [to] VB&VERB ->
  ~let|~make&VERB me|him|us|them [VBZ|VBG&MOSTLY_VERB&!@participial_adjective|@auxiliary|JJ|NNS] -> $1:VB
  ~make&VERB @personal_object [felt|feels|feeling|laughed|cried|thought|laughing|crying|laughs] -> $1:VB
  ~let me|him|us|them|her [went|knew|took|came|saw|stayed|played|used] -> $1:VB
  ~help&VERB me|him|us|them [VBG&VERB] DET|PRON|NAME => $1:VB
  had|'d better not? [to] VB ->
  would|'d rather not? [to] VB ->
  ~see|~hear|~watch me|him|her|them [to] cross|go|come|leave|sing|play|cry|run|enter ->
  why not [to] VB WORD** ? ->
  ~make&VERB other|the|many|some|@possessive? ADJ? @person&NNS&!friends [to] VB&VERB ->
"When an action is the subject, use the -ing form: “{replacement}”.": |
  BOUNDARY|because|think [VB&MOSTLY_VERB&!@auxiliary|VBD|like|@reporting|let|note|please|love|work|help|hope|need|change|use|travel|play|do|suppose|imagine|assume|ensure|check|consider] DET? ADJ* NOUN|NAME NOUN? is|helps|makes ADV|ADJ|DET|@personal_object -> $1:VBG
  BOUNDARY [read|play|use|study|watch|cook|drink|have] a|an? ADJ? NNS|@sport|@language|tv|water is|helps|makes -> $1:VBG
  BOUNDARY [have|use|play] a|an ADJ? NOUN is|helps|makes -> $1:VBG
  BOUNDARY|because|think [live|go|stay|learn|eat|swim|be|walk|sit|listen] PREP&!like NP is|helps|makes -> $1:VBG
  BOUNDARY|because|think [live|go|swim|drive|learn|cook|sing|eat] abroad|alone|outside|fast|out? is ADV|ADJ|DET -> $1:VBG
  BOUNDARY [smoke] is bad|harmful|not -> $1:VBG
  BOUNDARY [travel|study|work|live|walk|eat] abroad|alone|hard|together is|can|helps|makes|has|gives -> $1:VBG
  BOUNDARY [VB&!NN|JJ|VBD|@auxiliary|@reporting|let|like|imagine|assume|ensure|consider] NP&!PRON can|will|gives|takes|has|requires -> $1:VBG
  ~think|~believe|~know that [be|have|take|go|get|learn|live|make|do] WORD&!VERB|MODAL|SUB|WH|PRON* is -> $1:VBG
  BOUNDARY [be|been] ADJ|a|an|yourself&!sure|aware|certain|careful WORD&!VERB|MODAL|SUB|WH|CONJ|@subject_pronoun|you|it|there** is ADJ|ADV|DET|something -> being
  BOUNDARY|, [by] VBG&VERB WORD&!VERB|MODAL|PRON|SUB|WH|@person|NNS|NAME* can|will|could lead|help|make|cause ==>
  , [have|be] a|an ADJ NOUN is DET|ADJ|ADV -> $1:VBG
  is|are the key to [have|be|get|make|become|achieve] -> $1:VBG
  between VBG WORD&!VERB* and|or [stay|go|be|do|take|have] -> $1:VBG
  BOUNDARY ADV? ,? [VB&OFTEN_VERB&!@auxiliary|VBD|like|@stative|think|hope|feel|guess|see|let|note|please|suppose|imagine|assume|ensure|check|consider|remember|say|MOSTLY_NOUN|@mass|access] @article|@possessive|others|in|with|out|to|at|NNS|some|more|new WORD&!VERB|MODAL|SUB|WH|that|@subject_pronoun|you|it|there|this|what|so|but** is|can|will|helps|makes|would not? ADV? VB|ADJ|DET|@personal_object -> $1:VBG
  BOUNDARY ADV? ,? [VB&MOSTLY_VERB&!@auxiliary|VBD|NN|JJ|like|@reporting|let|please|suppose|imagine|assume|ensure|consider] NOUN|ADJ WORD&!VERB|MODAL|SUB|WH|that|PRON|there|so|but** is|can|will|helps|makes|would -> $1:VBG
  BOUNDARY|that|because|, [be] yourself|myself|ADJ&!it|that|sure|aware|careful is|can|helps|makes|means -> being
