# The word that replaces a negative word after "not".
neither: either
never: ever
no: any
nobody: anybody
none: any
nothing: anything
nowhere: anywhere
