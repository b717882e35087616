# Words that cover the same point of an interview answer. An underscore joins a two-word phrase.
pay: pay fund finance sponsor cover
parent: parent father mother dad mom mum
sibling: sibling brother sister
spouse: spouse husband wife
relative: relative family uncle aunt cousin
child: child kid son daughter
return: return go_back come_back move_back head_back fly_back
homeland: home hometown homeland country
job: job position role post employment
company: company firm employer business organization corporation startup
university: university college school institution institute
course: course program degree
module: module class curriculum coursework elective syllabus
professor: professor supervisor advisor adviser faculty lecturer
scholarship: scholarship grant fellowship bursary assistantship stipend studentship
tuition: tuition fee
cost: cost expense
savings: savings deposit
income: income salary earn wage
property: property house land apartment flat
accommodation: accommodation housing dormitory dorm residence hall
document: document statement certificate paperwork proof
plan: plan intend aim intention set_out
goal: goal ambition objective aspiration
want: want hope wish would_like
choose: choose select pick decide opt
compare: compare consider weigh shortlist look_at
admit: admit admission accept
refuse: refuse refusal reject deny turn_down
finish: finish complete graduate
start: start begin launch set_up
study: study learn
research: research investigate explore examine
method: method approach technique methodology
result: result outcome
show: show demonstrate reveal indicate
discover: discover find_out realize notice
paper: paper article publication publish
thesis: thesis dissertation
doctorate: phd doctorate doctoral
laboratory: laboratory lab
limitation: limitation drawback shortcoming weakness flaw
problem: problem issue difficulty challenge obstacle trouble
difficult: difficult hard tough struggle
solve: solve fix resolve sort_out overcome
improve: improve enhance strengthen get_better work_on
increase: increase raise rise grow boost go_up
reduce: reduce cut decrease lower drop go_down
lead: lead manage supervise coordinate in_charge
build: build create develop design
organize: organize arrange schedule prioritize
team: team group
colleague: colleague coworker teammate
manager: manager boss
customer: customer client user
collaborate: collaborate cooperate work_together
conflict: conflict disagreement disagree dispute argument
discuss: discuss talk speak conversation
mistake: mistake error fault
help: help assist support
enjoy: enjoy love passionate passion
interest: interest fascinate curious keen
skill: skill ability expertise
strength: strength strong good_at
reputation: reputation ranking renowned famous prestigious well_known
field: field area sector industry discipline
teach: teach tutor mentor
contact: contact email reach_out
visit: visit trip travel
stay: stay remain
feedback: feedback criticism
because: because since
my: my our
example: example instance
suggest: suggest propose recommend
previous: previous last former
practice: practice rehearse
immediately: immediately right_away straight_away
reliable: reliable dependable trustworthy
finally: finally eventually ultimately
fly: fly flight
phone: call phone ring
honest: honest frank candid
convince: convince persuade
weak: weak poor
grade: grade mark score
enrol: enrol enroll register sign_up
collect: collect gather
