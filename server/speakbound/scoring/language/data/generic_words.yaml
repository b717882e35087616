# Lemmas that say nothing about the topic of a prompt or an answer.
instructions: >-
  describe explain discuss summarise summarize write essay response answer question statement agree
  disagree extent opinion view reason example detail specific relevant support include select report
  feature comparison compare position claim argument consider address develop reasoning recommendation
  advantage disadvantage outweigh prefer word minute topic point sure hold true shape consideration
  compelling circumstance adopt advantageous mention talk tell say ask believe think knowledge
general: >-
  be have do get make take give go come use want need know see look find let put keep try feel seem
  become mean like happen thing way person time lot kind type sort part good bad new big small great
  main other same own different important best first last next many much little able possible day
  year today experience idea fact case situation life favorite favourite memorable recent special
  interesting choose
