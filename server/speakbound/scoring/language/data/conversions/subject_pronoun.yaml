# The subject form of an object pronoun.
her: she
him: he
i: I
me: I
myself: I
them: they
us: we
