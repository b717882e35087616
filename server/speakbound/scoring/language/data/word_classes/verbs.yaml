# Classes of verbs. Each matches every inflected form of the listed lemmas.
linking: become seem feel look sound smell taste get stay remain appear
takes_bare_clause: think believe hope guess suppose wish
reporting: >-
  say tell know think believe hope feel realize realise remember hear read learn show suggest mean
  explain agree argue claim notice understand forget admit find see indicate reveal report recall
  regret wonder guess suppose illustrate compare depict present give provide describe represent
  estimate seem appear want
mandative: >-
  suggest recommend insist demand require request propose ask urge advise prefer order mandate
  stipulate
activity: >-
  learn study play watch eat make have take use meet visit buy do get give help keep be choose send
  spend wear find lose ride collect protect reduce understand solve raise
takes_gerund: >-
  enjoy avoid finish mind suggest consider practice practise deny imagine quit dislike postpone risk
  recommend keep miss appreciate resist delay involve discuss mention tolerate anticipate
takes_infinitive: >-
  want decide hope plan agree refuse promise afford manage expect offer wish intend fail choose
  pretend aim tend hesitate attempt arrange threaten volunteer
requires_to: >-
  want need decide hope plan refuse promise afford manage expect intend fail try forget learn tend
  like love prefer agree choose begin start continue wish seem hate pretend
takes_object_infinitive: >-
  want ask tell allow encourage advise force invite teach persuade expect permit remind enable
  convince require order urge motivate inspire warn
prevents: prevent prohibit discourage
stative: know believe understand belong own want need prefer seem contain consist agree mean
rejects_be: >-
  agree disagree depend belong exist want need know think believe understand prefer hope love hate
  remember seem consist mean have feel enjoy like live come go get make take say
intransitive: >-
  happen occur die arrive appear disappear exist belong consist emerge come become remain fall rise
  seem arise succeed
motion: go come travel move return walk drive fly
habitual: >-
  live work study learn wait know teach play stay have be own want love like use practice practise
  try look rain sit suffer run do
continuing: live work study learn wait know teach
manner: >-
  speak drive walk run work write read talk sing dance play learn study listen explain answer
  communicate finish behave sleep cook swim understand increase decrease rise fall grow drop decline
  change improve develop move eat exercise rain pronounce respond react think solve perform
  fluctuate smile laugh shout wait act dress treat close open breathe type paint draw plan prepare
  check arrive recover progress expand climb practise practice teach reply ask complete pass travel
takes_embedded_question: >-
  know wonder ask tell understand remember explain imagine decide forget learn show see
no_indirect_object: explain suggest describe say recommend mention
separable: pick turn put give take throw wake call try fill switch bring hand figure drop
basic_action: >-
  go come eat drink buy see meet take make get give play watch visit tell say ask find leave walk
  sleep cook talk wait sit run swim lose forget bring write speak spend stay start finish decide
  learn hear feel enjoy arrive travel send receive win drive fly ride wake open close help call pay
  sell throw catch fall break begin order join pass move return miss try wear sing dance listen
lasting_state: >-
  live work hope plan continue remain like love intend expect think feel hold speak miss wish enjoy
  study teach look use thank apologize apologise appreciate recommend try keep doubt suspect bet
  promise accept offer require allow charge cover recognize recognise
introduces_object: be have become buy want need get find give send start
often_passive: >-
  locate situate allow suppose base build invite accept require consider divide surround compose
  establish publish invent discover produce injure involve expect import export develop create
  destroy select admit reject relate organize organise educate motivate qualify employ force
  influence affect
# "On" or "at" after these belongs to the verb and does not introduce a time.
takes_on: focus depend rely base concentrate decide agree count comment reflect report look aim settle
ditransitive: >-
  give tell offer award ask call name consider teach show send pay grant allow deny elect
takes_adjective: >-
  have make keep find leave consider prove turn go come grow fall stand hold run think call end sit
  lie act deem render want like need play eat
causative: make let help
assigns_role: elect appoint name call turn
refers_across_time: plan hope expect thank apologize apologise appreciate regret
speech: write add reply note insist warn conclude
