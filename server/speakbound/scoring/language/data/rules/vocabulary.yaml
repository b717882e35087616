"“{replacement}” is more precise than “{original}”.": |
  [a very? very good] NOUN&!friend|reason|time|chance|morning|deal -> an excellent
  !not|very|the|a [very? very good] NOUN&!friend|friends|reason|time|chance|morning|deal -> excellent
  ~be [very? very good] BREAK|and|because -> excellent
  !not|very|the [very? very bad] NOUN|BREAK|and -> terrible
  !not|very|the [very? very big] -> huge
  !not|very|the [very? very nice] NOUN|BREAK|and -> lovely
  !not|very|the [very? very tired] BREAK|and|after|because -> exhausted
  !not|very|the [very? very tasty|delicious] -> delicious
  !not|very|the [very? very scared] -> terrified
  [very ,? very] ADJ|ADV&!much -> extremely
  [really ,? really] ADJ -> extremely
  [many many] NNS -> a great many
  [and stuff|things like that] -> and so on
  [and stuff] BREAK -> and so on
"“{replacement}” suits an exam or an interview better than “{original}”.": |
  [gonna] -> going to
  [wanna] VB -> want to
  [kinda|sorta] ADJ -> rather
