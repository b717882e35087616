# Replaces lemminflect's readings of a word where they are missing or too rare to be useful.
people: NOUN=person
peoples: NOUN=people
persons: NOUN=person
police: NOUN=police
clothes: NOUN=clothe
better: ADJ=good ADV=well
best: ADJ=good ADV=well
worse: ADJ=bad ADV=bad
worst: ADJ=bad ADV=bad
evening: NOUN=evening
morning: NOUN=morning
wedding: NOUN=wedding
clothing: NOUN=clothing
engineering: NOUN=engineering
ceiling: NOUN=ceiling
interesting: ADJ=interesting
man: NOUN=man
men: NOUN=man
mother: NOUN=mother
father: NOUN=father
parent: NOUN=parent
parents: NOUN=parent
friend: NOUN=friend
friends: NOUN=friend
doctor: NOUN=doctor
doctors: NOUN=doctor
baby: NOUN=baby
school: NOUN=school
schools: NOUN=school
class: NOUN=class
classes: NOUN=class
bus: NOUN=bus
job: NOUN=job
jobs: NOUN=job
dog: NOUN=dog
dogs: NOUN=dog
company: NOUN=company
companies: NOUN=company
time: NOUN=time
times: NOUN=time
weather: NOUN=weather
home: NOUN=home ADV=home
good: ADJ=good NOUN=good
bad: ADJ=bad
big: ADJ=big
new: ADJ=new
old: ADJ=old
young: ADJ=young
small: ADJ=small
nice: ADJ=nice
great: ADJ=great
quick: ADJ=quick
easy: ADJ=easy
busy: ADJ=busy
ready: ADJ=ready
main: ADJ=main
first: ADJ=first ADV=first
last: ADJ=last VERB=last ADV=last
online: ADJ=online ADV=online
everyday: ADJ=everyday
app: NOUN=app
apps: NOUN=app
smartphone: NOUN=smartphone
smartphones: NOUN=smartphone
cellphone: NOUN=cellphone
cellphones: NOUN=cellphone
laptop: NOUN=laptop
laptops: NOUN=laptop
website: NOUN=website
websites: NOUN=website
internet: NOUN=internet
homework: NOUN=homework
homeworks: NOUN=homework
houseworks: NOUN=housework
luggages: NOUN=luggage
baggages: NOUN=baggage
furnitures: NOUN=furniture
equipments: NOUN=equipment
knowledges: NOUN=knowledge
softwares: NOUN=software
hardwares: NOUN=hardware
feedbacks: NOUN=feedback
musics: NOUN=music
traffics: NOUN=traffic
pollutions: NOUN=pollution
sceneries: NOUN=scenery
jewelries: NOUN=jewelry
jewelleries: NOUN=jewellery
garbages: NOUN=garbage
rubbishes: NOUN=rubbish
machineries: NOUN=machinery
courseworks: NOUN=coursework
coursework: NOUN=coursework
slangs: NOUN=slang
stuffs: NOUN=stuff
staffs: NOUN=staff
evidences: NOUN=evidence
clothings: NOUN=clothing
weathers: NOUN=weather
rices: NOUN=rice
funs: NOUN=fun
lay: VERB=lay
thanks: NOUN=thanks
wrong: ADJ=wrong ADV=wrong
ground: NOUN=ground
bit: NOUN=bit
situ: NOUN=situ
