# The reflexive form of a pronoun.
her: herself
him: himself
his: himself
it: itself
me: myself
my: myself
our: ourselves
their: themselves
them: themselves
us: ourselves
your: yourself
