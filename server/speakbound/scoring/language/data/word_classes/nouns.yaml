# Classes of nouns. Each matches the singular and the plural of the listed lemmas.

# Never plural and never after "a" in the senses that learners use.
uncountable: >-
  advice information homework housework furniture equipment luggage baggage knowledge research
  evidence feedback software hardware traffic pollution scenery jewelry jewellery garbage rubbish
  trash machinery coursework slang stuff clothing weather music money progress luck fun rice
  electricity happiness health patience courage transportation employment unemployment vocabulary
  grammar bread news leisure tourism poverty wildlife guidance laughter literature cash underwear
  stationery violence safety teamwork paperwork sunshine honesty nonsense cutlery chaos sightseeing
  oxygen merchandise
# Usually uncountable, so they take "much", although a plural or "a" is possible.
mass: >-
  water time food work experience stress energy space sugar salt milk coffee tea oil air noise
  pressure attention help support freedom damage meat sleep rain snow effort trouble education
  confidence power paper interest love respect exercise practice waste plastic fuel land success
  character spice
abstract: >-
  life love nature society happiness education technology health money time pollution poverty
  friendship success freedom honesty science history music
# The singular needs a determiner.
countable: >-
  accident account actor adult advantage airport answer apartment app apple appointment architect
  article artist athlete baby bag ball banana bank bathroom beach bedroom bicycle bike
  bird boat book bottle box boy boyfriend bridge brother building bus businessman camera car career
  cat certificate chair challenge chance chart child cinema city classmate classroom clock club coat
  colleague company computer concert conference country cousin cup customer daughter decision degree
  dentist designer desk diagram dictionary disadvantage doctor dog door dream dress driver egg
  elephant employee engineer essay event exam example factory farmer flat flower friend garden gift
  girl girlfriend goal graph guitar gym habit hat headache hobby horse hotel house husband idea
  internship interview island jacket job journalist journey kitchen lake laptop lawyer leader lesson
  letter library loan magazine manager map meal meeting member message mistake mountain movie museum
  musician neighbor neighbour newspaper notebook novel nurse office opportunity park party passport
  pen pencil person pet phone photo photograph picture pilot place plan plane player presentation
  problem professor program programmer project question report researcher restaurant river role
  roommate salary sandwich scholarship scientist shirt shop singer sister smartphone solution son
  song station store story student suggestion suitcase supermarket table taxi teacher team test
  thing ticket tool topic tourist toy train tree trip umbrella university vegetable village visa
  waiter wallet website wife window woman worker writer accountant chef lecturer developer lot way
  course game option method festival gap reason skill benefit laboratory mall zoo stadium lecture
  tutor diploma bookstore cafe pool attempt bill bookshop boss candidate cellphone clinic cottage
  deadline discount dormitory elevator entrance envelope expert farm fridge helmet highway
  instrument invitation kid machine mirror motorcycle motorbike novelist officer painter palace
  pharmacist photographer poem politician printer prize profession proposal psychologist purse
  recipe refund scarf seat secretary sofa soldier statue stranger surgeon survey sweater tablet
  technician temple tent textbook tower vacancy waitress analyst consultant entrepreneur assistant
  intern beginner foreigner teenager
# Have a plural that a plural quantifier requires, although the singular can also stand alone.
count_or_mass: >-
  school class college family group year month week day hour minute time room church hospital
  business market film video sport color colour culture change choice difference issue factor point
  result rule word page floor member part type kind sort dollar euro pound kilometer kilometre mile
  meter metre parent kid man teenager citizen area town street road machine product service system
  device resource source effect cause aspect field task grade mark shoe eye hand leg foot tooth
  animal plant email dish season semester level step side situation condition disease facility
  opinion relative uncle aunt visitor guest passenger applicant candidate category region nation
  vehicle item paper difficulty responsibility relationship century decade sibling instrument
  activity key subject night figure holiday weekend reason window star size goal cousin piece slice
  glass kilo kilogram litre liter lesson case note language assignment
person: >-
  person man woman child boy girl kid baby adult teenager student teacher professor friend parent
  mother father mom mum dad brother sister son daughter uncle aunt cousin wife husband grandmother
  grandfather grandparent boss manager colleague classmate roommate neighbor neighbour doctor nurse
  engineer worker employee employer customer tourist driver player scientist researcher supervisor
  advisor adviser officer citizen visitor passenger learner owner leader member artist writer lawyer
  farmer girlfriend boyfriend relative guest applicant candidate interviewer coach tutor expert
  businessman accountant architect designer dentist journalist musician pilot programmer singer
  waiter chef lecturer developer actor athlete audience reader patient consumer user resident
  youngster graduate undergraduate foreigner stranger immigrant participant professional partner
  landlord principal president director instructor examiner sibling nephew niece grandma grandpa guy
  lady gentleman politician viewer shopper commuter consultant analyst
relative: >-
  mother father mom mum dad brother sister son daughter uncle aunt cousin wife husband grandmother
  grandfather
# British English allows a plural verb after these.
collective: >-
  family team government staff committee class group audience crew public council jury couple band
  club community generation population crowd army board management faculty party majority minority
  orchestra panel union
partitive: >-
  lot number majority minority half third quarter rest percent percentage proportion couple plenty
  variety range series pair handful dozen total bunch kind sort type part fraction remainder host
  set amount fifth share portion ton load array multitude average combination
unit: >-
  year month week day hour minute second decade century dollar euro pound rupee mile kilometer
  kilometre meter metre kilogram kilo degree litre liter foot inch semester
time_unit: year month week day hour minute second decade century semester
calendar_period: >-
  year month week weekend night summer winter spring autumn fall semester term time evening holiday
  vacation
vehicle: bus car train plane taxi bike bicycle subway metro boat ship airplane motorcycle
sport: >-
  football soccer basketball tennis cricket baseball volleyball badminton golf chess hockey rugby
instrument: piano violin flute
meal: breakfast lunch dinner
school_subject: >-
  math maths mathematics physics chemistry biology economics engineering medicine law geography
  science history art sport music
destination: >-
  school work university college church bed class hospital park market library office beach cinema
  gym airport station supermarket store shop restaurant bank museum mall party city country
  hometown village zoo hotel doctor
public_place: >-
  park library office beach cinema gym airport station supermarket store bank museum mall zoo kitchen
  bathroom dentist doctor countryside
exam: exam test examination quiz
# Countable nouns that also stand alone in fixed expressions: "take place", "for example".
bare_in_idiom: >-
  place example course way person question account advantage chance reason flat office university
  table benefit opportunity mistake station shop game dress report answer plan challenge topic
  company method solution accident appointment pencil pen loan store test egg pool career program
  project bank exam essay letter journey mountain flower party country newspaper problem scholarship
countable_when_modified: >-
  family day room impact increase decrease rise drop number amount future town area personality
  relationship result difference situation environment attitude voice view price subject business
  hospital conversation discussion speech list
# Things that cause a feeling and cannot have one.
experience_noun: >-
  movie film book story lesson lecture game match trip journey job subject topic news experience
  idea place show result work activity course holiday speech instruction explanation question exam
  presentation meeting party concert video novel ending situation weather
narrative: story film movie novel book play report article chart graph table series
# After a word for a person, these nouns show a missing apostrophe: "other people opinions".
possession: >-
  advice life future opinion behavior behaviour feeling mind idea attention health character
  attitude personality mistake decision education grade name permission mood
  safety stress performance knowledge ability confidence dream interest success
