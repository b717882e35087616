"The -ed form says how someone feels. The -ing form describes the cause.": |
  ~be|~get|~become&SUBJECT_PERSON ADV* so? [@emotion_cause&!relaxing|worrying|amazing] in|about|with|of|by|that -> $1:feeling
  i|we ~be|~get ADV* so? [@emotion_cause&!relaxing|worrying|amazing] at|because|when -> $1:feeling
  i|we ~be|~get ADV* so? [@emotion_cause&!relaxing|worrying|amazing] BREAK|to|CONJ|today|now|after|during -> $1:feeling
  ~feel&SUBJECT_PERSON ADV* so? [@emotion_cause&!amazing] !NOUN -> $1:feeling
  ~make @personal_object feel? ADV* [@emotion_cause&!amazing|interesting|fascinating|exciting] BREAK|CONJ|PREP -> $1:feeling
  are you [interesting|boring|exciting] in|with|about -> $1:feeling
  BOUNDARY|SUB|CONJ DET? ADJ? @experience_noun|it ~be ADV* so? [@emotion_state] BREAK|CONJ|to|for|because -> $1:VBG
  a|an|very|most [interested|bored|excited|amazed|tired|embarrassed|disappointed] @experience_noun -> $1:VBG
  ~be&SUBJECT_PERSON ADV* [interest] in -> interested
  ~be|~feel|~get&SUBJECT_PERSON ADV* so? [worry|stress|surprise|confuse|scare|excite|relax|disappoint|satisfy|shock|embarrass|tire|bore|depress|frustrate|marry|concern] BREAK|PREP|CONJ|SUB|WH|out -> $1:VBN
"Use the adjective here: “{phrase}”.": |
  ~be|~feel|~become ADV* very|so|too|extremely|quite [@has_adjective&NN] !NOUN|ADJ|VBN|VBG|-|VERB|MODAL -> $1:adjective
  ~be|~feel|~become&SUBJECT_PERSON ADV* [success|confidence|patience|health|happiness|independence|intelligence|responsibility|honesty|luck|anger|hunger|pride|absence|safety] !NOUN|ADJ -> $1:adjective
  become|feel|stay|being more? [success|confidence|patience|health|independence|responsibility|honesty|safety] BREAK|PREP|CONJ|SUB|WH -> $1:adjective
  it|this|that is|was ADV* [importance|difference|difficulty|danger|convenience|benefit|harm] to|for|that|from|BREAK -> $1:adjective
  is|are ADV* [difference] from -> different
  a|an [success|beauty|danger|confidence|importance|difference|peace|noise|convenience|tradition|fame] person|man|woman|place|city|girl|thing|life|way|country|businessman|career|role|part -> $1:adjective
  [tradition] food|culture|clothes|music|festival|dress -> traditional
  [nature] resources|disasters|disaster|beauty|environment -> natural
  [economy] growth|development|crisis|problems|situation -> economic
  [environment|society|finance] problems|issues|problem|pollution -> $1:adjective
  a [health] lifestyle|diet|life|body -> healthy
  ~feel|~look|~smell|~taste|~sound|~seem|~become @degree_adverb? [happily|sadly|beautifully|deliciously|nicely|comfortably|wonderfully|terribly|angrily|nervously] BREAK|today -> $1:adverb_base
  ~taste|~smell|~sound @degree_adverb? [well] BREAK -> good
  @finite_be @degree_adverb? [@has_adverb_base&!well] BREAK&!,|-|(|"|“ -> $1:adverb_base
  it @finite_be @degree_adverb? [easily|importantly|hardly] to|for -> $1:adverb_base
  a|an [@has_adverb_base&!well] NOUN&MOSTLY_NOUN|increase|decrease|rise|change|drop&!JJ|VBG|VBN -> $1:adverb_base
  it|that|this is ADV* [truth] BREAK|that -> true
  the [firstly|secondly] NOUN -> $1:adverb_base
  a|an very|more|most [@has_adjective&NN] NOUN -> $1:adjective
  a [really] problem|friend|challenge|pleasure|chance BREAK|PREP -> real
  !there to|MODAL be more? [success|confidence|patience|health|independence|honesty] BREAK|PREP|CONJ|SUB|WH -> $1:adjective
  be|become|being|feel more [@has_adverb_base] BREAK|and|in|because|when&!,|- !ADV -> $1:adverb_base
  the [typically|normally|usually] high? NOUN&!JJ|VBG|VBN => $1:adverb_base
  ~dream|~wish MODAL? ~come [truth] -> true
  ~stay|~eat|~keep more? [health] BREAK|and|because -> healthy
  @subject_pronoun|you|people|students|to|MODAL not? ADV? be|become|are|am more? [success] !NOUN -> successful
  a|an|very|more [@has_adverb_base&!well] NOUN&!JJ|VBG|VBN|VB => $1:adverb_base
  ~eat|more|a|is|are|be [health] food|foods|lunch|meals|options|choices => healthy
"Use the noun here: “{phrase}”.": |
  the|@possessive&!her ADJ? [@has_noun&!NN|poor|strong|safe|true|live|beautiful|healthy|proud|able] of|between|BREAK|is|was&!,|-|"|“|(|/ -> $1:noun
  a|an ADJ? [@has_noun&VB&!NN|JJ] BREAK|PREP|SUB -> $1:noun
  a big|huge|great|no [different] BREAK|PREP -> difference
  ~have|~gain|~lose|~build|~need|~lack|~show more|much|enough|no|some? [confident|independent|responsible|successful|difficult] BREAK|PREP|VBG&!, -> $1:noun
  lot|lack|sense|level|importance of [confident|independent|responsible|successful|happy|honest|communicate|educate|pollute] BREAK|PREP|VERB&!, -> $1:noun
  some|good|any|for|of|much|an|useful|give|gives|gave|me|you [advise] BREAK|PREP|CONJ|SUB => advice
  my|your|his|her|daily|real|whole|better|good|social|of [live] BREAK|PREP|CONJ|SUB|is|was|will => life
  our|their [live] BREAK|PREP|CONJ|SUB|easier|better -> lives
  ~tell|~speak|~know|is the [true] BREAK|PREP|CONJ -> truth
  for|about|of|on|improve|affect|affects @possessive&!her [healthy|safe|happy] BREAK|CONJ&!,|and -> $1:noun
  in @possessive&!her [live] -> life
  the|our|their [economic] is|has|was|will|of|. -> economy
  !VERB in [live] BREAK|there|@subject_pronoun|you|is|because&!,|- -> life
  ~make a [different] PREP|BREAK|DET&!,|- -> difference
  key|keys|way|road|path to [successful] BREAK|in|is&!, -> success
"Use the verb here: “{phrase}”.": |
  PRON|NOUN MODAL not? ADV? [@has_verb&!weight|effect] !VERB|NOUN|MODAL -> $1:verb
  @requires_to|able|how|order|~have|going|hard|difficult|easy&!~tend|~agree to [@has_verb&!effect|weight|graduation] !NOUN -> $1:verb
  @subject_pronoun ADV? [advice|choice|belief|life|complaint|success|response|loss] DET|PRON|PREP|that -> $1:verb
  ~do not [advice|choice|belief|life|complaint|success|response|loss] -> $1:verb
  never|not|to [loss] DET|NOUN => lose
  ~help @personal_object|@person&!her [success] BREAK|in -> succeed
  ~help @possessive|the @person&NNS [success] BREAK|in -> succeed
  @person&NNS [loss] DET|NOUN|ADJ -> lose
  you|and|never [loss] @possessive|hope|the => lose
  when|if you|they|we|i [success] -> succeed
  NOUN|ADJ|VERB&!key|keys|way|road|path|~lead|~come|~contribute|secret|failure|essential|important|vital|route|barrier|barriers|ladder|door|step|steps|closer|close|crucial|critical|obstacle|obstacles|related to [success] in|BREAK|CONJ|SUB => succeed
  @subject_pronoun|you|people|students MODAL? not|never? [loss|success|choice|advice|belief] DET|in|BREAK|enthusiasm|hope|to => $1:verb
  to|not|never [loss] enthusiasm|hope|control|time|@possessive|weight -> lose
"An adverb describes how something happens: “{phrase}”.": |
  @manner&VERB&!~grow|~fall|~think|~play|~eat|~run @degree_adverb? so? [@manner_adjective&!complete|active|patient|calm|happy|angry] BREAK|PREP|SUB|WH|every|yesterday|last|today&!,|-|of -> $1:RB
  ~grow|~fall [rapid|sharp|significant|dramatic|steady|gradual|slight|considerable|quick] BREAK|PREP -> $1:RB
  ~run|~play|~think|~eat @degree_adverb? [quick|good|careful|bad|beautiful|serious] BREAK|PREP|yesterday|today&!,|- -> $1:RB
  ~speak|~play|~drive|~read|~write|~answer|~explain|~finish|~learn|~understand|~pronounce|~know|~sing|~complete|~solve|~check|~do&VERB&!do|does|did NP&!@indefinite_pronoun|SUBJECT @degree_adverb? [good|fluent|quick|careful|perfect|correct|easy|clear|bad|beautiful|proper|successful] BREAK|because|but&!,|- -> $1:RB
  ~do @degree_adverb? [good|bad] in|on|at DET? @exam|school|class|~interview -> $1:RB
  ~take NP [serious] BREAK|CONJ|SUB -> seriously
  MODAL [easy|quick|clear|probable|definite|real] VB&MOSTLY_VERB => $1:RB
  ~work|~study|~try|~rain|~train|~practice @degree_adverb? so? [hardly] BREAK|PREP|CONJ|every|SUB&!at -> hard
  [fastly] -> fast
  ~arrive|~come|~sleep|up|bed|home @degree_adverb [lately] -> late
  SUBJECT ~do it|this|that @degree_adverb? [good|perfect|correct] BREAK -> $1:RB
  VERB&!~be|@linking|@takes_adjective|VBG @degree_adverb? [JJ&MOSTLY_ADJ&!RB|VBN|VBG] . ==> $1:RB
  @manner&VERB&!@takes_adjective NP&!@indefinite_pronoun|SUBJECT very [@manner_adjective] . -> $1:RB
  ~go|~play|~be|~exercise|time [outdoor] BREAK|is|with|because&!,|- -> outdoors
  ~work|~learn|~study|~talk|~think|~act|~live|~finish&VERB more|very? [JJ&MOSTLY_ADJ&!RB|VBN|VBG|JJR|VB] BREAK|PREP|SUB|CONJ&!,|- ==> $1:RB
  ~do|~play|~know|~treat|~understand it|them|him|me|you @degree_adverb? [good] BREAK|SUB|CONJ|PREP&!for -> well
"Use an adverb before an adjective: “{phrase}”.": |
  ~be [@intensifying_adjective] @predicate_adjective|JJR|wrong|right|amazing !NOUN|ADJ -> $1:RB
  ~be [high] recommended|qualified|educated|skilled|motivated|developed -> highly
