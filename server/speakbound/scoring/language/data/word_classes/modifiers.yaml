# Classes of adjectives and adverbs. They match a word exactly as it is written.
participial_adjective: >-
  interested bored tired excited surprised worried married confused disappointed satisfied pleased
  scared frightened embarrassed exhausted annoyed amazed shocked relaxed stressed depressed
  frustrated crowded complicated talented experienced qualified advanced limited skilled motivated
  interesting boring tiring exciting surprising confusing disappointing satisfying frightening
  embarrassing exhausting annoying amazing shocking depressing frustrating fascinating challenging
  rewarding demanding outstanding willing charming promising
emotion_cause: >-
  interesting boring exciting surprising confusing disappointing satisfying frightening embarrassing
  exhausting annoying shocking depressing frustrating fascinating tiring relaxing amazing terrifying
  worrying
emotion_state: >-
  interested bored excited disappointed frightened embarrassed annoyed amazed fascinated surprised
  tired frustrated
predicate_adjective: >-
  happy sad angry hungry thirsty tired busy ready afraid sure sorry sick ill late good bad nice kind
  beautiful handsome tall short young old rich poor smart clever intelligent lazy friendly famous
  important necessary difficult easy expensive cheap big small interesting boring interested bored
  excited nervous proud able unable available responsible different similar possible impossible
  delicious dangerous safe healthy useful helpful popular convenient comfortable hot cold strong weak
  lucky honest polite shy funny glad aware crowded noisy strict careful successful confident
needs_definite_article: same only whole main first
manner_adjective: >-
  quick slow careful careless fluent clear easy bad beautiful perfect correct proper serious polite
  quiet regular successful efficient effective safe happy angry heavy patient confident frequent
  rapid sharp significant dramatic steady gradual slight considerable constant independent honest
  accurate smooth soft rude calm nice good different complete immediate automatic active gentle
  brave neat proud silent sudden wise strict poor comfortable creative logical natural normal
  continuous
intensifying_adjective: >-
  extreme absolute complete total real incredible terrible relative particular definite
  significant slight considerable
absolute_comparative: superior inferior senior junior preferable
opinion_adjective: beautiful nice lovely wonderful ugly delicious expensive comfortable amazing
size_adjective: big small large huge tiny long tall
age_adjective: old new
color_adjective: red blue green yellow black white brown pink purple grey gray
material_adjective: wooden leather cotton silk
mandative_modifier: >-
  important essential vital necessary crucial imperative advisable desirable critical requirement
  recommendation suggestion condition
# An adjective before one of these words is part of a fixed expression and has no safe synonym.
fixes_adjective: >-
  at for to enough morning afternoon evening night luck news brother sister deal data picture of about
  so
short_adjective: >-
  good bad big small tall short long old young fast slow cheap easy hard happy busy early high low
  large strong weak rich poor hot cold warm cool nice safe clean smart heavy light near quick
  healthy funny pretty lazy lucky noisy dirty dark deep wide thin fat new great late tasty angry sad
  sweet loud close bright brave fresh mild neat rough rude sharp sick smooth soft thick tough ugly
  wet wise tiny tidy hungry
