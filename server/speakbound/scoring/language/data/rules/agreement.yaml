"After “there”, the verb agrees with the noun that follows: “{replacement}”.": |
  there [is&!CLITIC] ADV* so? NP&NNS&!@either_number|@singular_in_s|@unit|lots|loads -> are
  there [is&CLITIC] so|too? many|several -> are
  there [was] ADV* so? NP&NNS&!@either_number|@singular_in_s|@unit|lots|loads -> were
  there [is&!CLITIC] a? lot|lots|plenty of NP&NNS&!@either_number|@singular_in_s -> are
  there [was] a? lot|lots|plenty of NP&NNS&!@either_number|@singular_in_s -> were
  there [has] been NP&NNS&!@either_number|@singular_in_s|@unit|lots -> have
  there [are] a|an|one ADJ* NN&HEAD&!@partitive|@collective|few|million PREP&!of NP BREAK&!, -> is
  there [are] a|an|one ADJ* NN&HEAD&!@partitive|@collective|few|million BREAK|ADV|that|who&!, -> is
  there [were] a|an ADJ* NN&HEAD&!@partitive|@collective PREP&!of NP BREAK&!, -> was
  there [are] too|so|not? much|no|some? @uncountable|@mass&NN&HEAD !,|CONJ -> is
  there [are] a lot of @uncountable|@mass&NN&HEAD !,|CONJ -> is
  there [were] a lot of @uncountable|@mass&NN&HEAD !,|CONJ -> was
  !if there [were] too|so|not? much NN&HEAD -> was
  there [is] ADV* so? many|several|few|two|three|four|five|various|numerous !@unit|a|hundred|thousand|million|billion|percent|per|times|more -> are
  there [was] ADV* so? many|several|few|two|three|four|five|various|numerous !@unit|a|hundred|thousand|million|billion|percent|per|times|more -> were
  there [have] been a|an ADJ* NN&HEAD&!@partitive|@collective|few -> has
"In a question, the verb agrees with the subject after it: “{phrase}”.": |
  BOUNDARY|WH|time|much|long|often [do] not? he|she|everyone|anyone VB -> does
  WH|much|long|BOUNDARY [do] not? it|this VB&MOSTLY_VERB&!like -> does
  BOUNDARY|WH [do] @possessive|the|this NN&@person VB -> does
  BOUNDARY|WH|time|much|long|often [does] not? i|you|we|they|people VB -> do
  BOUNDARY|WH [does] @possessive|the|these NNS&@person VB -> do
  BOUNDARY|WH|old [is] not? you|we|they -> are
  BOUNDARY|WH [was] not? you|we|they -> were
  BOUNDARY|WH [are] not? he|she|it !and -> is
  BOUNDARY|where|how [is] @possessive|the|these|those NNS&HEAD&!@either_number|@singular_in_s -> are
  BOUNDARY [is] there any|many|some ADJ? NNS&HEAD&!@either_number|@singular_in_s -> are
  BOUNDARY here [is&!CLITIC] NP&NNS&!@either_number|@singular_in_s|@unit -> are
  BOUNDARY|WH [have] not? he|she|it ADV? VBN -> has
  BOUNDARY|WH [has] not? i|you|we|they ADV? VBN -> have
  BOUNDARY [are] there a|an ADJ? NN&HEAD&!@partitive -> is
"After “this”, “that” or “what”, the verb ends in -s: “{phrase}”.": |
  BOUNDARY|CONJ|because|, that|this [mean|make|help|show|give|allow|cause] that|@object_pronoun|@subject_pronoun|people|students -> $1:VBZ
  is what [make|help|give] @object_pronoun|people -> $1:VBZ
  matter|know|see what [happen] -> happens
  BOUNDARY what [happen] if|when -> happens
  , which [mean] that|@subject_pronoun|you -> means
  BOUNDARY|CONJ|because|, this [VB&OFTEN_VERB&!VBD|like|@auxiliary] me|us|them|him -> $1:VBZ
  BOUNDARY|CONJ|because|, this [teach|keep|bring|take|lead|affect] you !VERB|MODAL -> $1:VBZ
  BOUNDARY|, which [mean] -> means
  BOUNDARY|and|about|know what [make] @object_pronoun|people|a -> makes
"The verb agrees with its subject: “{phrase}”.": |
  NOUN|ADJ|ADV|CONJ|SUB|WH&!not it|everyone|everybody|everything|nobody [do] not -> does
  NOUN|ADJ everyone|everybody [have|want|need|know|think] -> $1:VBZ
  a|every|one|any ADJ? person|student who|that ADV? [have|do|are|want|need|know|work|live|like] -> $1:VBZ
  !of|and the ADJ? person who|that ADV? [have|do|are|want|need|know|work|live|like] -> $1:VBZ
  someone|somebody|anyone|everyone who|that ADV? [have|do|are|want|need|know|work|live|like] -> $1:VBZ
  NOUN|ADJ|WH&!VBG you [has|wants|needs|knows|does] -> $1:VB
  the time|way|things|problems people|students [has|wants|needs|thinks|does|uses] to|for|about|with -> $1:VB
  not everyone|everybody ADV? [VB&OFTEN_VERB&!VBD|VBN|like|be] -> $1:VBZ
  PREP|VERB|BOUNDARY someone|somebody|something|anyone|anybody|everyone who|that ADV? [VB&MOSTLY_VERB|have|do&!VBD|VBN|like|be|MODAL] -> $1:VBZ
  BOUNDARY|CONJ|SUB that|this|which ADV? [VB&MOSTLY_VERB&!VBD|VBN|NN|like|be|@auxiliary] DET|@object_pronoun|that|to => $1:VBZ
  NOUN|ADJ|ADV|CONJ|SUB|WH&!not|VBG|@causative it ADV? [make|help|give|take|mean|show|depend|teach|get|happen|become|come|feel|seem|allow|affect] DET|@object_pronoun|that|on|to|ADJ|people|students => $1:VBZ
  if|when the|a|my|our|your school? board|council|government|school|principal [VB&OFTEN_VERB&!VBD|VBN|like|be] @article|NUM|@possessive|another|to|more ==> $1:VBZ
  NOUN|ADJ|ADV|CONJ|SUB|WH|PREP i|we|they [VBZ&OFTEN_VERB&!CLITIC|~be] -> $1:VB
  BOUNDARY|SUB|CONJ|, some|many|others [says|thinks|believes|wants] -> $1:VB
  @person&NNS that|who ADV? [VBZ&VERB&!CLITIC|is] -> $1:VB
  !of|and|or|, a|an|the|another|other ADJ? @person&NN&!JJ that|who ADV? [VB&VERB&!VBD|VBN|be|like] => $1:VBZ
  NOUN|ADJ|ADV|PRON&!not|VBG|@causative it ADV? [VB&MOSTLY_VERB&!VBD|VBN|be|like|@auxiliary] @object_pronoun|a|the -> $1:VBZ
"An activity is singular, so the verb ends in -s: “{replacement}”.": |
  BOUNDARY|because|think|, reading|writing|singing|cooking|sharing|telling books|novels|newspapers|stories|letters|songs|meals|articles|essays|ideas ADV? [help|make|give|improve|teach|keep|relax|take|allow] -> $1:VBZ
