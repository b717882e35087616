# Replacements that keep the meaning and the grammar of a phrase in nearly every context.
important: essential, significant, vital
difficult: challenging, demanding
interesting: fascinating, engaging
beautiful: lovely, attractive
big: large
nice: pleasant, lovely
good: great
delicious: tasty
famous: well-known
useful: helpful, valuable
expensive: costly
very: really, extremely
maybe: perhaps
usually: normally, generally
for example: for instance
i think: I believe, I feel
lots of: plenty of
