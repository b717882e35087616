# The object form of a subject pronoun.
he: him
i: me
she: her
they: them
we: us
