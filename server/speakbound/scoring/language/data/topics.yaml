# Semantic fields. They relate an answer to a prompt when the two share no words.
education: >-
  school student teacher class classroom lesson course university college degree education study
  learn exam grade homework lecture professor campus curriculum subject graduate academic tuition
  diploma semester classmate pupil teach tutor bachelor master undergraduate module faculty
  assignment textbook principal programme program admission qualification literacy mathematics math
  kindergarten seminar quiz revise revision term coursework dorm scholarship syllabus elective
  lecturer
work: >-
  job work career employer employee company office salary boss colleague manager profession business
  hire staff interview promotion workplace intern internship role position retire unemployment
  worker occupation client customer deadline project team skill engineer industry firm coworker
  resume wage shift overtime entrepreneur analyst developer task weakness strength graduate launch
  employ freelance meeting supervisor trainee apprentice workload vacancy applicant productivity
money: >-
  money pay cost price expensive cheap fund finance financial bank loan savings income budget afford
  dollar pound euro rupee sponsor scholarship fee tuition expense salary tax debt invest wealth rich
  poor poverty economy economic cash earn spend profit deposit stipend grant subsidy bill coin
  wallet credit rent lend borrow owe bargain insurance pension tip
family: >-
  family parent mother father mom mum dad brother sister child son daughter grandmother grandfather
  grandparent uncle aunt cousin relative husband wife marry sibling baby childhood kid wedding
  elderly generation household upbringing tie grandma grandpa nephew niece twin toddler parenting
  grandchild
friendship: >-
  friend friendship relationship neighbor neighbour classmate roommate trust social lonely companion
  conversation chat peer together stranger neighborhood acquaintance mate buddy invite visit greet
  hello hang_out in_touch next_door upstairs downstairs
housing: >-
  home house apartment flat room bedroom kitchen garden furniture rent accommodation dormitory
  building balcony landlord housing residence sofa window floor hall architecture architect live_in
  stair roof door wall shelf table chair lamp rug carpet curtain bathroom garage yard basement attic
  decorate tidy chore laundry
places: >-
  city town village hometown countryside neighborhood neighbourhood street urban rural capital
  population downtown suburb region district square bridge park resident province local coast
  crowded north south east west market you_live grow_up river place spot corner area center centre
  library cafe harbor harbour garden
travel: >-
  travel trip journey holiday vacation tourist tourism visit abroad hotel flight airport beach
  passport destination luggage sightseeing foreign country overseas tour souvenir island backpack
  hostel suitcase guide resort cruise landmark excursion ferry visa
transport: >-
  transport transportation car bus train bicycle bike cycle subway metro taxi traffic road drive
  commute vehicle ticket station passenger congestion parking railway fuel petrol tram walk lane
  motorbike plane fare highway pedestrian get_around get_to ride journey travel car-free ferry
  scooter truck lorry motorway driver timetable platform route jam cyclist
food: >-
  food eat cook meal restaurant dish breakfast lunch dinner recipe taste delicious rice vegetable
  fruit meat chicken bread soup noodle spicy snack drink coffee tea kitchen diet menu cafeteria cafe
  ingredient sugar pizza hungry flavor flavour bake cake fish cuisine mushroom onion garlic butter
  cheese egg milk potato tomato bean salad sandwich burger pasta sauce curry dumpling beef pork
  chocolate dessert sweet salt pepper spice fry boil roast grill oven plate bowl fork spoon chef
  juice picnic grocery leftover vegetarian apple banana
health: >-
  health healthy doctor hospital medicine medical disease illness sick patient exercise diet stress
  sleep mental fitness obesity treatment nurse body pain smoke vaccine weight wellbeing injury
  clinic fever cough flu headache dentist pharmacy surgery anxiety nutrition vitamin heart muscle
  tired
sport: >-
  sport football soccer basketball tennis swim run gym exercise match player coach athlete fitness
  cricket volleyball badminton yoga competition tournament jog stadium game champion workout olympic
  team ball race marathon cycling ski skate golf baseball hockey rugby boxing referee league
technology: >-
  technology computer internet phone smartphone cellphone online digital device app software website
  laptop email robot artificial machine screen data electronic mobile tablet video automation code
  algorithm network invention innovation gadget text virtual message call communicate wifi keyboard
  battery charger download browser password notification headphone camera
media: >-
  media news newspaper television tv advertise advertisement journalist magazine radio channel
  celebrity broadcast article headline facebook instagram youtube podcast post famous advert
  commercial billboard slogan influencer tiktok twitter
environment: >-
  environment environmental pollution climate recycle waste plastic energy carbon emission warming
  planet renewable solar sustainable conservation electricity fossil coal oil gas litter rubbish
  ecosystem green wind pollute trash garbage landfill compost reuse drought flood
nature: >-
  nature animal pet dog cat bird tree forest river mountain lake sea ocean wildlife plant flower
  park outdoor garden hike species zoo farm agriculture crop camp outside insect bee horse cow sheep
  leaf grass hill valley desert wood countryside landscape trail picnic
weather: >-
  weather rain sunny snow season winter summer spring autumn hot cold warm temperature storm cloud
  sky wind windy umbrella thunder lightning fog humid frost freeze monsoon forecast sunshine sun wet
  drizzle downpour climate
arts: >-
  art artist paint painting museum gallery draw creative sculpture photograph photography photo
  design theater theatre drama dance craft exhibition camera picture imagination sketch pottery
  portrait album print frame selfie poster sew knit handmade
music: >-
  music song sing singer concert band guitar piano instrument musician melody album jazz pop lyric
  rock classical violin drum choir orchestra rhythm tune playlist rap headphone
film: >-
  film movie cinema actor actress director comedy series episode documentary character scene plot
  thriller horror cartoon animation subtitle screen drama show
reading: >-
  book read novel story author library literature writer poem poetry chapter fiction character page
  biography comic bookshop bookstore paperback mystery magazine
leisure: >-
  hobby weekend leisure relax fun game entertainment pastime enjoy club movie music chess evening
  unwind extracurricular free_time spare_time day_off draw ride hike read cook guitar piano holiday
  vacation puzzle knit garden paint swim picnic
shopping: >-
  shop shopping buy store mall market product customer brand purchase clothes fashion consumer sell
  sale discount delivery supermarket gift wear shoe dress shirt uniform refund order online parcel
  package receipt bargain size return shopper price retail jacket jeans coat trousers
government: >-
  government law policy politics political citizen public vote election nation national authority
  regulation tax state leader democracy official council rights society ban
crime: crime criminal police prison punishment court offender theft violence illegal justice law safety
science: >-
  science scientific scientist research experiment laboratory lab theory method data analysis thesis
  publish paper hypothesis phd doctoral supervisor finding model physics chemistry biology discovery
  evidence dissertation sample measure researcher space journal
language: >-
  language english speak word grammar vocabulary translate communication communicate accent fluent
  bilingual pronunciation letter message call conversation speaker native slang phrase sentence
  dictionary idiom dialect spell spanish french chinese
culture: >-
  culture cultural tradition traditional festival celebrate celebration custom history historical
  heritage religion ceremony ancient birthday party wedding temple holiday
routine: >-
  routine morning schedule daily habit wake evening night punctual late early busy calendar
  timetable hour alarm bed afternoon deadline breakfast shower nap sleep weekday chore
community: community volunteer charity donate service neighbor neighbour local homeless society
character: >-
  character personality honest honesty attitude confidence confident kindness patient behavior
  behaviour trait respect esteem praise positive negative admire influence impression emotion
achievement: >-
  success successful succeed goal achieve achievement accomplish failure fail mistake ambition effort
  challenge motivation dream overcome proud
teamwork: >-
  team teamwork group cooperate cooperation collaborate leader leadership member conflict partner
  disagreement argue compromise
statistics: >-
  chart graph table diagram percent percentage proportion figure increase decrease rise fall trend
  peak decline
possessions: >-
  repair fix mend break replace possession object item tool own throw spare borrow lend gift
  appliance device factory manufacturer
memory: memory remember forget recall remind note diary childhood
farming: farm farmer agriculture crop harvest soil irrigation livestock grain food
space: space planet astronaut rocket moon satellite orbit exploration universe
age: elderly aging ageing retire pension youth teenager generation adult lifespan
business: >-
  business company trade global globalization international corporation market export import
  industry competition
crafts: >-
  hand craft handmade sew knit carve woodwork pottery clay bake build assemble repair shelf tool
  glue
decisions: >-
  decision decide choice advice advise guidance guide expert mentor wisdom wise counselor suggestion
