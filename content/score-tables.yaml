# How marks become scores. No exam owner publishes the conversion of a live test, so every score is
# an estimate. A table maps the lowest raw score to the score that it earns; a test of another
# length is first scaled to rawMaximum. A scale with no scoreTable is linear.

toefl:
  reading:
    minimum: 0
    maximum: 30
    # A third party's account of the table of an official Reading practice test.
    bandTable: &toefl-reading-bands
      rawMaximum: 35
      scores: {0: 1, 6: 2, 7: 2.5, 8: 3, 12: 3.5, 18: 4, 25: 4.5, 28: 5, 32: 5.5, 34: 6}
  listening:
    minimum: 0
    maximum: 30
    # No Listening table was found, and the two sections have the same raw maximum.
    bandTable: *toefl-reading-bands
  writing:
    minimum: 0
    maximum: 30
    taskMaximum: 5
    # Our own table: even steps over ten sentences and two tasks.
    bandTable:
      rawMaximum: 20
      scores: {0: 1, 1: 1.5, 3: 2, 5: 2.5, 7: 3, 9: 3.5, 11: 4, 13: 4.5, 15: 5, 17: 5.5, 19: 6}
  speaking:
    minimum: 0
    maximum: 30
    taskMaximum: 4
    # The concordance with the 0-30 scale, which for Speaking was itself linear in the task scores.
    bandTable:
      rawMaximum: 30
      scores: {0: 1, 5: 1.5, 10: 2, 13: 2.5, 16: 3, 18: 3.5, 20: 4, 23: 4.5, 25: 5, 27: 5.5, 28: 6}

# The commonly published cut-offs from band 2.5 upwards; the lower rows are our own.
ielts:
  listening:
    minimum: 0
    maximum: 9
    scoreTable:
      rawMaximum: 40
      scores: {0: 0, 1: 1, 2: 2, 4: 2.5, 6: 3, 8: 3.5, 11: 4, 13: 4.5, 16: 5, 18: 5.5, 23: 6,
               26: 6.5, 30: 7, 32: 7.5, 35: 8, 37: 8.5, 39: 9}
  reading:
    minimum: 0
    maximum: 9
    scoreTable:
      rawMaximum: 40
      scores: {0: 0, 1: 1, 2: 2, 4: 2.5, 6: 3, 8: 3.5, 10: 4, 13: 4.5, 15: 5, 19: 5.5, 23: 6,
               27: 6.5, 30: 7, 33: 7.5, 35: 8, 37: 8.5, 39: 9}
  writing: {minimum: 0, maximum: 9, step: 0.5, taskMaximum: 9, taskWeights: {essay: 2}}
  speaking: {minimum: 0, maximum: 9, step: 0.5, taskMaximum: 9}

# Our own tables, for a fixed form of mixed difficulty.
gre:
  verbal:
    minimum: 130
    maximum: 170
    scoreTable:
      rawMaximum: 27
      scores: {0: 130, 2: 131, 3: 133, 4: 135, 5: 137, 6: 139, 7: 141, 8: 142, 9: 144, 10: 145,
               11: 147, 12: 148, 13: 149, 14: 151, 15: 152, 16: 153, 17: 155, 18: 156, 19: 157,
               20: 159, 21: 160, 22: 162, 23: 163, 24: 165, 25: 167, 26: 169, 27: 170}
  quant:
    minimum: 130
    maximum: 170
    scoreTable:
      rawMaximum: 27
      scores: {0: 130, 1: 131, 2: 133, 3: 135, 4: 137, 5: 139, 6: 141, 7: 142, 8: 144, 9: 145,
               10: 147, 11: 148, 12: 149, 13: 151, 14: 152, 15: 153, 16: 155, 17: 156, 18: 157,
               19: 158, 20: 160, 21: 161, 22: 162, 23: 164, 24: 165, 25: 167, 26: 168, 27: 170}
  writing: {minimum: 0, maximum: 6, step: 0.5, taskMaximum: 6}
