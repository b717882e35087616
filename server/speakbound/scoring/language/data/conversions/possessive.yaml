# The possessive determiner of a pronoun.
he: his
hers: her
him: his
i: my
it: its
me: my
mine: my
ours: our
she: her
theirs: their
them: their
they: their
us: our
we: our
you: your
yours: your
