# Replaces lemminflect's spellings of a form. The first spelling is the one that corrections use.
person: NNS=people|persons
app: NNS=apps
smartphone: NNS=smartphones
cellphone: NNS=cellphones
laptop: NNS=laptops
website: NNS=websites
fish: NNS=fish|fishes
foot: NNS=feet
tooth: NNS=teeth
mouse: NNS=mice
man: NNS=men
life: NNS=lives
get: VBN=got|gotten
learn: VBN=learned|learnt
burn: VBD=burned|burnt VBN=burned|burnt
dream: VBD=dreamed|dreamt VBN=dreamed|dreamt
spell: VBD=spelled|spelt VBN=spelled|spelt
smell: VBD=smelled|smelt VBN=smelled|smelt
spoil: VBD=spoiled|spoilt VBN=spoiled|spoilt
spill: VBD=spilled|spilt VBN=spilled|spilt
leap: VBD=leaped|leapt VBN=leaped|leapt
light: VBD=lit|lighted VBN=lit|lighted
prove: VBN=proved|proven
show: VBN=shown
wake: VBD=woke VBN=woken
work: VBD=worked VBN=worked
pay: VBD=paid VBN=paid
fit: VBD=fitted|fit VBN=fitted|fit
quit: VBD=quit VBN=quit
bet: VBD=bet VBN=bet
bear: VBN=born|borne
lie: VBN=lied|lain
hang: VBN=hung|hanged
strike: VBN=struck|stricken
speed: VBD=sped|speeded VBN=sped|speeded
shine: VBD=shone|shined VBN=shone|shined
dive: VBD=dived|dove VBN=dived
forget: VBD=forgot VBN=forgotten
drink: VBD=drank VBN=drunk
sing: VBD=sang VBN=sung
swim: VBD=swam VBN=swum
ring: VBD=rang VBN=rung|ringed
begin: VBD=began VBN=begun
break: VBD=broke VBN=broken
fly: VBD=flew VBN=flown
leave: VBD=left VBN=left
bad: JJR=worse JJS=worst
far: JJR=farther|further JJS=farthest|furthest
old: JJR=older|elder JJS=oldest|eldest
lay: VBD=laid|lay VBN=laid
relay: VBD=relayed VBN=relayed
