# The tag of each function word. The tagger revises those in the class ambiguous_function_word.
DET: >-
  a an the this that these those my your his her its our their some any no every each another
  either neither both all many much few several such enough fewer whose
PRON: >-
  i you he she it we they me him us them mine yours hers ours theirs myself yourself himself herself
  itself ourselves yourselves themselves oneself someone somebody something anyone anybody anything
  everyone everybody everything nobody nothing none others
PREP: >-
  of in on at to for with from by about into onto over under between among amongst through
  throughout during without within against across along around behind beside besides beyond near
  toward towards upon despite except per via than like unlike as before after since until till above
  below beneath inside outside versus amid including regarding alongside
CONJ: and or but nor so
SUB: because although though if unless while whilst whereas whether whenever wherever
WH: what which who whom when where why how whatever whoever whichever
MODAL: can could will would shall should may might must 'd
POS: "'s"
NUM: >-
  zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred
  thousand million billion
ADJ: other same next
ADV: >-
  not very too also just only even still already always never often sometimes usually ever again now
  then here there yesterday today tomorrow tonight ago soon almost quite rather really however
  therefore thus hence moreover furthermore nevertheless instead perhaps maybe together away abroad
  up down out off more most less least once twice yet else nowadays everywhere anywhere somewhere
  nowhere otherwise meanwhile indeed anymore please yes well seldom somewhat afterwards anyway kinda
  sorta
