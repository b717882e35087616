"“{replacement}” is already a comparison, so it needs no “more” or “most”.": |
  [more JJR&!more|less] !NNS|NOUN -> $2
  a|an|much|~be [more JJR&!more|less] -> $2
  [most JJS&!most|least] -> $2
  @possessive [most favorite|favourite] -> $2
"A short adjective takes -er or -est: “{replacement}”.": |
  [more @short_adjective] than !ADJ|harm|evil -> $2:JJR
  ~be|@linking|@object_pronoun|much|even|lot|bit|life|things&!~get ADV? [more @short_adjective] BREAK|to|for|and|because|if|when|in|now|but|with|at|every -> $2:JJR
  VERB [more @short_adjective&!good|cold|light] BREAK|to|and|if|because -> $2:JJR
  a [more @short_adjective] NOUN -> $2:JJR
  the|@possessive [most @short_adjective&!good] !and|,|-|VBG|VBN -> $2:JJS
  the|@possessive [most good] NOUN -> best
  [more well] BREAK|than -> better
  ~get|~become|~grow [more and more @short_adjective] !NOUN -> $4:JJR and $4:JJR
  done|it|work|learn|run|finish|grow [more fast|quick|hard|early] BREAK|and|because|than -> $2:JJR
"A comparison with “than” needs “{replacement}”.": |
  @finite_be|@linking&!be much|far|not|very? [@short_adjective|@predicate_adjective&!different|sorry] than -> $1:JJR
"Use “than” after a comparative.": |
  ~be ADV|much? JJR&ADJ&!better|earlier|later|clearer|further|farther|closer [that|as|from] @object_pronoun|mine|yours|NAME|before BREAK -> than
  ~be ADV|much? JJR&ADJ&!further|farther|closer [that] NP&!way|@time_unit|@calendar_period|@day_part BREAK -> than
  ~be ADV|much? more ADJ&!different|distant|likely [that|as] @object_pronoun|mine|yours|NAME|before BREAK -> than
  ~be ADV|much? more ADJ [that] NP&!way|@time_unit|@calendar_period|@day_part BREAK -> than
  ~be ADV|much? more ADJ&!likely|important|probable|certain|obvious|clear|evident|aware|confident|surprising [that] NOUN|VBG&!SUBJECT PREP|because|and -> than
  more important [that] NOUN&!SUBJECT BREAK|because&!, -> than
  VERB&!~be more|less|better|faster|harder [that] NP&!SUBJECT|way|@time_unit|@calendar_period|@day_part WORD&!VERB|MODAL* . -> than
"The pattern is “{phrase}”.": |
  the same NOUN? [than|like] -> as
  ~be the same [with|to] mine|yours|his|hers|ours -> as
  as ADJ|ADV|much|many&!JJR|more|less|rather|other [than|like] DET|PRON|NAME -> as
  as [JJR&ADJ] as -> $1:JJ
  @absolute_comparative [than] -> to
  ~prefer NOUN|VBG NOUN? [than] NOUN|VBG -> to
  as [JJR&!more|less] as -> $1:JJ
"To compare with all the others, use “{replacement}”.": |
  one of the [JJR&ADJ] NNS in the world -> $1:JJS
  ~be the [JJR&ADJ] NOUN in the|my world|class|country|city -> $1:JJS
  ~be the [JJR&ADJ] NOUN that? i|we have ever -> $1:JJS
  ~be the [more] ADJ NOUN in|of|i the|my|have -> most
  the [worse] NOUN of|i my|have -> worst
  ~be the [more] ADJ in the|my -> most
"To compare two things, use “{replacement}”.": |
  !the|at [JJS&!most|least] than -> $1:JJR
  ~be [most] ADJ than -> more
"Use “much”, not “very”, before a comparative.": |
  [very] JJR&!NN than|BREAK|now|today -> much
  [very] more|less ADJ -> much
