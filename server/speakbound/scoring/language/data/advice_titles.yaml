agreement: Match each verb to its subject
tense: Match the tense to the time
verb_form: Check your verb forms
verb_pattern: Learn what follows each verb
article: Check “a”, “an” and “the”
preposition: Check your prepositions
countability: Watch uncountable nouns
plural: Check singular and plural
comparative: Check your comparisons
pronoun: Check your pronouns
word_order: Check your word order
word_form: Use the right form of the word
word_choice: Choose the word you mean
collocation: Use words that go together
sentence_structure: Check your sentence structure
spelling: Check your spelling
capitalization: Check your capital letters
punctuation: Check your punctuation
filler: Cut the fillers
restart: Finish the phrase you start
sentence_split: Break up long sentences
sentence_join: Join short sentences
vocabulary: Use more precise and varied words
