"The usual combination is “{phrase}”.": |
  [~make] DET? ADJ* ~homework|~housework|~research|~exercise|~sport|~chore|laundry|shopping|yoga|business|~dish|~experiment|~internship|damage|harm&HEAD&!dish|dishes !ADJ|more|less|much|a|an|VERB|so|very|fun|JJR|ADV -> do:$1
  [~make] DET? ADJ* ~homework|~housework|~research|~exercise|~sport every|first|alone|yesterday|today|together|regularly|now|last|yet|daily -> do:$1
  [~make] a lot of ~homework|~housework|~research|~exercise|~sport -> do:$1
  [~make] @possessive best BREAK|to|in|for -> do:$1
  [~make] @personal_object a favor|favour -> do:$1
  [~make] a good|great|bad job !of|NOUN -> do:$1
  WORD&!WH [~do] DET|NUM* ADJ* ~mistake|~error|~decision|~effort|~choice|progress|~noise|~suggestion|~promise|~complaint|~appointment|~reservation|~contribution|~improvement|~comparison&HEAD !VERB -> make:$1
  WORD&!WH [~do] a lot of ~mistake|~error|progress|noise|~effort|money|friends -> make:$1
  WORD&!WH [~do] a phone? call|plan|difference|cake|list|speech !NOUN|VERB -> make:$1
  WORD&!WH [~do] new|many? friends !VERB -> make:$1
  [~commit] DET|NUM* ADJ* ~mistake -> make:$1
  [~make|~do|~click] DET|NUM* ADJ* ~photo|~selfie|~photograph&HEAD !VERB|ADJ -> take:$1
  [~make|~do|~click] a lot of photos|pictures -> take:$1
  [~click] some|many? pictures -> take:$1
  [~make|~do] a ADJ* birthday? party|picnic|barbecue !NOUN|VERB -> have:$1
  [~make|~do] a ADJ* shower|bath|nap|break|rest|walk BREAK|ADV|PREP|every|CONJ&!for|with|from -> take:$1
  [~make|~do] @personal_object? a|some|many|one ADJ? ~question&HEAD !VERB|ADJ -> ask:$1
  [~make|~do] an|a car? accident -> have:$1
  [~make|~do] a|any|many? ~crime&HEAD BREAK|PREP|CONJ -> commit:$1
  [~make|~do] a diet BREAK|PREP -> go:$1 on
  [~make|~do|~put|~take] more|close? attention to|on|in -> pay:$1
  [~make|~do] a|an|my|his|her ADJ? course|degree in|at -> do:$1
  [~make] fun with|together|BREAK|at|in -> have:$1
  [~see|~watch] a ADJ? dream|nightmare BREAK|last|about|yesterday|that -> have:$1
  i|we MODAL|@auxiliary? to? [~give|~write] @possessive|the|an NAME|ADJ|NOUN? @exam&HEAD !to|a|back -> take:$1
  [~give] the? ielts|toefl|gre -> take:$1
  [~make] DET ADJ|NAME? ~exam&HEAD !ADJ|more|less|JJR -> take:$1
  [~eat|~drink] DET? ADJ? ~medicine|~pill|~tablet|~medication&HEAD -> take:$1
  [~say|~speak] a|the? truth|lie|lies|joke|jokes|story|stories BREAK|PREP|CONJ|ADV&!to|of -> tell:$1
  [~say] a|the? truth|lie|lies|joke|jokes|story to -> tell:$1
  [~tell] hello|goodbye|sorry|thanks to|BREAK -> say:$1
  [~open] the|my|your light|lights|tv|television|radio|fan|heater !NOUN|ADJ -> turn:$1 on
  [~close] the|my|your light|lights|tv|television|radio|fan|heater|phone !NOUN|ADJ -> turn:$1 off
  [~see|~look] tv|television !NOUN|as|ADJ -> watch:$1
  [~hear] music every|when|while|in|on BREAK|day|night|i|my -> listen:$1 to
  ~like|~love|~enjoy to? [~hear] music !NOUN|VERB|that -> listen:$1 to
  [~lose] the|my|his|her|our|their|your ADJ? bus|train|flight|plane&HEAD !of -> miss:$1
  [~lose] the|this|an|a ADJ? class|lesson|lecture&HEAD -> miss:$1
  [~win|~gain] a|an? ADJ? salary|wage|wages|living&HEAD -> earn:$1
  [~win|~earn|~learn] more|much|some|new? ~knowledge&HEAD -> gain:$1
  [~win|~earn&!VBG] more|much|some|new? experience&HEAD -> gain:$1
  [~learn|~study] a lot of ~knowledge -> gain:$1
  [~learn] many ~knowledge -> gain:$1
  [~win] the|their|our other? team|~opponent BREAK|ADV|PREP&!over -> beat:$1
  [~pass] @possessive|a|two|three ADJ? ~holiday|~vacation|~weekend with|in|at -> spend:$1
  [~pass] more|much|some? time with @possessive|@person|family -> spend:$1
  [~cost&SUBJECT_PERSON] a|NUM|much lot? of? time|hours|money on|VBG -> spend:$1
  [~take] @meal&NN at|every|together|BREAK -> have:$1
  [~take] a beer|coffee|drink with|together -> have:$1
  [~get] fun BREAK|PREP -> have:$1
  [~practice|~practise] sport|sports every|BREAK|regularly -> play:$1
  [~play] yoga|karate|judo|gymnastics|aerobics|taekwondo -> do:$1
  [~play|~make] swimming|skiing|jogging|hiking|fishing|camping|skating|bowling BREAK|PREP|every -> go:$1
  [~drive] a|my|his|her|the bike|bicycle|horse&HEAD -> ride:$1
  [~ride] a|my|his|her car&HEAD -> drive:$1
  [~grow up?] @possessive|NUM children|kids&HEAD -> raise:$1
  [~put] an|some ~example BREAK|of|to -> give:$1
  [~make|~do] a good|bad example for|to -> set:$1
  [~give|~make|~bring|~cause] a|an? ADJ* effect|influence|effects on -> have:$1
  [~give|~bring] a|an? ADJ* impact on -> have:$1
  [~do|~make] a|an ADJ* risk BREAK -> take:$1
  [~reach|~get|~complete] @possessive ~dream&HEAD -> achieve:$1
  [~arrive] @possessive ~goal&HEAD -> reach:$1
  [~increase|~raise|~grow] @possessive english BREAK|ADV|PREP|skills|CONJ -> improve:$1
  [~solve] DET ~question&HEAD BREAK => answer:$1
  [~keep] a diet BREAK -> follow:$1
  [~catch] weight -> gain:$1
  [~reduce|~decrease] my|his|her weight BREAK => lose:$1
  [strong|big|hard] rain|snow|traffic&HEAD -> heavy
  [big|strong] smoker|drinker -> heavy
  [crowded] traffic&HEAD -> heavy
  traffic ~be ADV* [crowded|big|strong] -> heavy
  [big] wind&HEAD -> strong
  [powerful|heavy] coffee|tea&HEAD -> strong
  [expensive] ~price|~cost|~salary&HEAD -> high
  [cheap] ~salary|~cost&HEAD -> low
  ~price|~cost|~salary ~be ADV* [expensive] -> high
  ~price|~cost|~salary ~be ADV* [cheap] -> low
  [big] temperature|speed|quality|pressure&HEAD -> high
  [big] importance|knowledge|fun|respect|pleasure|progress&HEAD -> great
  he|she|brother|sister|father|i ~be @degree_adverb [high] BREAK|and -> tall
  [tall] ~price|~salary|~temperature|~level -> high
  [fast] shower|look|glance|question&HEAD -> quick
  [~say] a|an|the|some|many ADJ ~story|~joke|~lie&HEAD BREAK|about|to -> tell:$1
  [~pass&SUBJECT_PERSON] NUM|a|the|all ADJ|few? @time_unit|weekend|summer in|at|with|there -> spend:$1
  [~do] a|an ADJ? speech|lecture about|on|to -> give:$1
  [~do] a|an ADJ? trip|journey&HEAD -> take:$1
  [~make|~live|~pass] a|an ADJ? experience BREAK|in|at|with -> have:$1
  [~do] a|an ADJ? meeting|conversation|discussion|argument|fight with -> have:$1
  [~make] a|an ADJ? conversation|discussion|fight with -> have:$1
  [~do|~make] a|an? ADJ? role in -> play:$1
  [~do|~make] care|advantage of -> take:$1
  [~make|~do] @personal_object? some? advice -> give:$1
  [~make] @possessive teeth BREAK -> brush:$1
  [~wash] @possessive teeth -> brush:$1
  [~do] @possessive|the bed BREAK|every|in -> make:$1
  [~make] a|an ADJ? goal in|during the match|game -> score:$1
  [~get|~take] a ADJ? baby BREAK|last|next => have:$1
  [~lose] @possessive? time VBG&VERB -> waste:$1
  [strong|heavy] disease|illness|injury|accident&HEAD -> serious
  [hard|heavy] headache|pain&HEAD -> bad
  population ~be ADV* [many|much] BREAK -> large
  [~do|~make] part in -> take:$1
  [~make] more|some|regular exercise|sport|research&HEAD -> do:$1
  [~take] a|an ADV? ADJ role in&PREP @possessive life|lives -> play:$1
  [~get] success BREAK|in -> achieve:$1
  [~put] attention BREAK|in|at|to -> pay:$1
  [~do] a ADJ? impression on -> make:$1
  [~do] DET? ADJ? ~change&HEAD in|to -> make:$1
  [~make] a lot of exercise|exercises -> do:$1
