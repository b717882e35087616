# Words to which learners add a regular ending: -ed to a VERB, -s to a NOUN, -er or -est to an ADJ.
VERB: >-
  become begin bend bite blow break bring build buy catch choose come cut deal dig draw drink drive
  eat fall feel fight find fly forget forgive freeze get give go grow hear hide hit hold hurt keep
  know lead lend lose make mean meet read run say seek sell send shake shoot shut sleep speak spend
  stand steal stick swim take teach tear tell think throw understand wear write sit win went took
  bought came gave wrote ate chose broke spoke lost met
NOUN: >-
  child children man men woman women foot feet tooth teeth sheep deer mice goose life wife knife
  half shelf wolf thief leaf criteria phenomena businessman policeman gentleman
ADJ: >-
  good bad beautiful expensive important difficult interesting famous comfortable dangerous popular
  useful careful intelligent modern boring delicious worse
