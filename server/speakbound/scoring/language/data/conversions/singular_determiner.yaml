# The determiner that replaces a plural one before an uncountable noun.
few: little
fewer: less
many: much
several: some
these: this
those: that
