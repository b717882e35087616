"A frequency word goes before the main verb: “{replacement}”.": |
  [VERB&FINITE&!@auxiliary always|never|usually] !VERB|ADJ|BREAK -> $2 $1
  [VERB&FINITE&!@auxiliary often|sometimes|rarely] DET|NOUN|NAME|to -> $2 $1
  [have|has&FINITE always|usually|often] a|an|@meal -> $2 $1
  BOUNDARY|CONJ|SUB [always|never @subject_pronoun] VERB&!@auxiliary -> $2 $1
  @subject_pronoun|you [always|never MODAL] VB => $2 $1
"A frequency word goes after “be” or a helping verb: “{replacement}”.": |
  SUBJECT [always|never|usually|often @finite_be] ADJ|very|late|VBG|at|on|in -> $2 $1
  BOUNDARY [always @subject_pronoun @finite_be] -> $2 $3 $1
  @subject_pronoun [never|always have|has] VBN&VERB -> $2 $1
  have|has|had [VBN&VERB&!been never|already] DET|PRON -> $2 $1
"Keep the verb and its object together: “{replacement}”.": |
  ~like|~love|~enjoy|~miss|~appreciate&VERB [very much NP] BREAK|CONJ|SUB -> $3 $1 $2
  ~like|~love|~enjoy|~miss&VERB [very much DET? ADJ* NOUN|NAME|VBG NOUN?] BREAK|CONJ|SUB -> $3 $4 $5 $6 $1 $2
  ~like|~love|~enjoy|~miss&VERB [a lot DET? ADJ* NOUN|NAME|VBG NOUN?] BREAK|CONJ|SUB -> $3 $4 $5 $6 $1 $2
  ~speak|~play|~know|~understand|~write|~cook|~sing&VERB [very? well|fluently|perfectly DET? NOUN|NAME] BREAK|CONJ|SUB -> $3 $4 $1 $2
  ~drink|~eat|~play|~watch|~read|~study|~practice|~use|~visit&FINITE [every day|morning|week|night|evening|weekend DET? NOUN|NAME] BREAK|CONJ|PREP -> $3 $4 $1 $2
  ~buy|~see|~meet|~visit|~watch|~finish&FINITE [yesterday NP&!@day_part] BREAK -> $2 $1
"“Very” cannot go before a verb. Use “really”.": |
  @subject_pronoun|you [very] like|love|enjoy|want|miss|hope|likes|loves|liked|enjoyed|need|appreciate|hate|wants -> really
"In an indirect question, the subject comes before the verb: “{phrase}”.": |
  @takes_embedded_question|sure|idea @personal_object? where|when|why|how [@finite_be NP&!that] BREAK&!, -> $2 $1:word
  @takes_embedded_question|sure|idea @personal_object? what|who [@finite_be @possessive|the NOUN&!matter|case|point] BREAK&!, -> $2 $3 $1:word
  @takes_embedded_question|sure|idea @personal_object? what|who [@finite_be this|that NOUN?] BREAK&!, -> $2 $3 $1:word
  @takes_embedded_question|sure|idea @personal_object? WH time|old|much|long|far? [@finite_be|MODAL @subject_pronoun|you|it] -> $2 $1:word
  @takes_embedded_question|sure|idea @personal_object? WH time|much|long|often? [do NP VB] -> $2 $3
  @takes_embedded_question|sure|idea @personal_object? WH time|much|long|often? [does DET? ADJ? NOUN|PRON|NAME VB] -> $2 $3 $4 $5:VBZ
  @takes_embedded_question|sure|idea @personal_object? WH time|much|long|often? [did DET? ADJ? NOUN|PRON|NAME VB] -> $2 $3 $4 $5:VBD
  @takes_embedded_question|about|idea|of @personal_object? what|how|why|where [MODAL @subject_pronoun|you] VB WORD** . -> $2 $1:word
"In a question, the helping verb comes before the subject: “{replacement}”.": |
  BOUNDARY WH time|old|much|long|often|many? NNS? [@subject_pronoun|you|it @finite_be|MODAL not&CLITIC?] WORD&!FINITE|@finite_be** ? -> $2:word $3 $1
  BOUNDARY WH long|many? NNS? [@subject_pronoun|you have|has] VBN WORD&!FINITE|@finite_be** ? -> $2:word $1
  BOUNDARY where|what|who|how [@possessive|the NOUN @finite_be] ? -> $3 $1 $2
  BOUNDARY WH [@subject_pronoun|you ~do not&CLITIC] WORD&!FINITE** ? -> $2 $3 $1
"A question needs “do”, “does” or “did”: “{phrase}”.": |
  BOUNDARY WH time|much|long|often|many? NOUN? [@subject_pronoun|you|it ADV? VERB&FINITE&!~be] WORD&!FINITE|@auxiliary|MODAL|VBN|not** ? -> do:$3 $1 $2 $3:VB
  BOUNDARY what [means NP] ? -> does $2 mean
  BOUNDARY how many NNS [you VB] WORD&!VERB* ? -> do $1 $2
"“Enough” goes after an adjective and before a noun: “{replacement}”.": |
  ~be not? [enough ADJ] to|for|BREAK -> $2 $1
  ~have [money|time enough] to|for|BREAK => $2 $1
"An adjective goes before its noun: “{replacement}”.": |
  ~have|~buy|~be|~want|~wear|in a|an [@countable&NN very? @color_adjective|@opinion_adjective|@size_adjective|serious|interesting|important|difficult|new&!long|tall] BREAK&!,|- -> $2 $3 $1
  ~have|~be|in a|an [@countable&NN very ADJ] BREAK -> $2 $3 $1
"An adjective goes after “something” or “anything”: “{replacement}”.": |
  VERB [new|interesting|special|different|important something|anything|nothing] => $2 $1
"Adjectives go in the order opinion, size, age, colour, material.": |
  DET [@color_adjective|@material_adjective @size_adjective|@opinion_adjective|@age_adjective] NOUN -> $2 $1
  DET [@material_adjective @color_adjective] NOUN -> $2 $1
  DET [@age_adjective beautiful|nice|lovely|big] NOUN -> $2 $1
"The usual order is “{replacement}”.": |
  [@possessive&!her all] NOUN&!time -> $2 $1
  [@possessive&!her both] NOUN -> $2 $1
  the [two|three|four|five first|last|next] NNS => $2 $1
  @separable&VERB [up|off|out|away|back it|them|him|me] BREAK|at|from|before|tomorrow|please => $2 $1
  ~turn|~switch|~try&VERB [on it|them] BREAK -> $2 $1
  [to do not] VB -> not to
  [the all] NOUN&!time -> all the
  NOUN|it|he|she [not|no is] ADJ|DET|very -> is not
  ~give|~show|~send|~teach&VERB&!VBN [to me|him|us] a|an|some|many -> $2
  @subject_pronoun|you [not|no are|am] -> $2 not
"A time expression goes at the start or the end of the clause.": |
  BOUNDARY @subject_pronoun [yesterday VERB WORD&!CONJ|SUB|WH**] . -> $2 $3 $1
