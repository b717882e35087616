# Classes that match a word exactly as it is written.
ambiguous_function_word: like that this these those her can will may might more most less
article: a an the
possessive: my your his her its our their
subject_pronoun: i he she we they
clause_pronoun: i he she we they it you this
personal_subject: i he she we you they everyone everybody someone somebody nobody
object_pronoun: me him us them it you her myself yourself himself herself ourselves themselves
personal_object: me him us them you her
reflexive: myself yourself himself herself itself ourselves yourselves themselves
indefinite_pronoun: >-
  someone somebody something anyone anybody anything everyone everybody everything nobody nothing
singular_pronoun: >-
  he she it this that one each someone somebody something anyone anybody anything everyone
  everybody everything nobody nothing
plural_pronoun: we they you these those both many several others few
quantifier: some all most many much both several few any none either neither more
plural_determiner: many several few both these those various numerous multiple fewer
floating: all both each some many few
auxiliary: am is are was were has have had do does did
finite_be: am is are was were
clause_preposition: before after since until till as than like except
gerund_preposition: of for about without by from in at on with despite before after
degree_adverb: >-
  very really so too quite extremely rather more most less least fairly highly relatively incredibly
  particularly completely totally
frequency_adverb: always never usually often sometimes rarely seldom
sentence_adverb: >-
  yesterday today tomorrow now nowadays then sometimes usually often also however therefore maybe
  perhaps actually finally firstly secondly moreover furthermore unfortunately recently
weekday: monday tuesday wednesday thursday friday saturday sunday
weekdays: mondays tuesdays wednesdays thursdays fridays saturdays sundays weekdays
month: january february march april may june july august september october november december
season: spring summer autumn winter
day_part: morning afternoon evening
large_number: hundreds thousands millions billions dozens
always_plural: >-
  people police cattle clothes scissors trousers jeans pants goods savings earnings surroundings
  belongings outskirts
singular_in_s: news mathematics physics economics linguistics maths gymnastics diabetes
either_number: >-
  data media series species means sheep fish deer aircraft offspring statistics politics ethics
  headquarters crossroads works sports percent cent youth personnel bacteria criteria phenomena
  salmon trout shrimp bison moose livestock graffiti dice folk mechanics dynamics genetics
  electronics logistics robotics athletics analytics plankton algae coral krill spacecraft yen won
  yuan thanks whereabouts squid cod reindeer elk buffalo prey kin clergy odds telecoms
plural_modifier: >-
  sports sales arts savings customs goods clothes arms systems communications admissions materials
  operations earnings rights skills resources services studies relations emissions weapons drugs
  games awards humanities sciences economics physics mathematics statistics electronics news data
  careers accounts records standards benefits
proper_word: >-
  monday tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays
  fridays saturdays sundays january february april june july september october november december
  english spanish chinese korean arabic hindi french german japanese italian russian portuguese
  american americans british indian mexican canadian australian european asian african christmas
language: >-
  english spanish chinese korean arabic hindi french german japanese italian russian portuguese
  mandarin turkish vietnamese urdu bengali
place_name: >-
  china india korea japan spain mexico egypt canada australia england america france germany italy
  brazil russia vietnam thailand pakistan bangladesh nepal indonesia colombia peru argentina iran
  iraq nigeria kenya ireland scotland britain sweden norway switzerland singapore malaysia portugal
  greece poland taiwan venezuela ecuador guatemala honduras lebanon syria kuwait qatar morocco
  europe asia africa london paris beijing shanghai seoul busan delhi mumbai bangalore madrid
  barcelona cairo dubai riyadh tokyo toronto vancouver sydney melbourne boston chicago berlin rome
  moscow bangkok istanbul lima bogota manchester california texas florida wales
place_with_article: usa uk uae netherlands philippines u.s. u.k. u.s.a. maldives
# Correct words that look like an irregular word with a regular ending.
regular_homograph: >-
  seed bed singed ringed sited wined hanged lighted costed putted bitted spited rided peoples badger
  feed teed shed weed heed deed reed beed goods gated fared founded felled sawed wetted
base_homograph: found lay bore wound ground bound rent smelt saw fell
replaces_article: more most less other next last own little
duration_modifier: a an few many some several long about almost over
# Never suggested as a spelling.
offensive: >-
  fuck fucking fucked fucker shit shits bitch bitches cunt cock cocks dick pussy whore slut nigger
  faggot fag ass asses asshole piss pissed rape raped raping porn penis tits bastard retard retarded
currency: >-
  dollar dollars pound pounds euro euros rupee rupees peso pesos riyal riyals dirham dirhams dinar
  dinars lakh lakhs crore crores won yen yuan usd gbp rmb
ends_adverbial: >-
  country hometown opinion example instance conclusion addition hand fact result day days year week
  month night morning weekend summer past
repeatable: had that very really so no yes bye many much long far ha do is her in on you it blah
nonfinal: a an the my our and because i'm it's
nonpast_time: now today tomorrow next still nowadays currently every since
takes_for_gerund: >-
  thank thanks you sorry responsible famous known reason reasons excuse apologize apologized
  apologise apologised blamed punished praised arrested
