"""Error detectors, one module for each kind of error that a rule table cannot express."""
