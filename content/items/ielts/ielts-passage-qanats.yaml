kind: passage
exam: ielts
section: reading
title: Rivers under the desert
description: How hand-dug tunnels have watered the towns of Iran for more than two thousand years.
topic: History
tier: basic
authoredOn: 2027-01-07
passage:
  title: Rivers under the desert
  paragraphs:
    - Seen from the air, parts of the Iranian plateau appear to have been stitched. Lines of small craters run for kilometres across the arid plain, each line beginning near the mountains and ending at a patch of green. The craters are the only visible sign of a qanat, a gently sloping tunnel that brings underground water to the surface by gravity alone. Scholars disagree about where the technique originated, but it has been used in the region for well over two thousand years, and similar systems are found from Morocco to western China.
    - The principle depends on the shape of the land. Rain and melted snow sink into the gravel at the foot of a mountain range, so that the water table, the level below which the ground is saturated, stands higher there than the surface of the distant plain. The builders' first task was to locate this water by sinking a deep trial hole. If the supply proved adequate, the hole became the mother well, the furthest point of the system. Digging then generally began at the opposite end and proceeded towards the mountains. At regular intervals, vertical shafts were opened to admit air and to allow soil to be hauled out in leather buckets. Tipped around each opening, this soil formed a ring that kept out floodwater. Where the tunnel finally met daylight, an open canal carried the stream on to houses and fields.
    - Everything rested on the gradient. If the floor fell too steeply, the current would erode the walls and bring down the roof; if it was too nearly level, sediment would settle and block the channel. Surveyors equipped with little more than a cord and a simple level achieved a fall of as little as a metre in a kilometre. Underground, diggers kept their course straight by placing two lamps some distance apart behind them and checking that the flames stayed in line. Where the ground was soft, they supported the passage with hoops of baked clay. The work was perilous, and those who did it, usually members of families that had followed the trade for generations, were treated with considerable respect.
    - A long qanat could take many years to complete, but it repaid the investment. Since the water travelled below ground, very little was lost through evaporation, and no animal or fuel was required to lift it. More importantly, a qanat cannot exhaust its source. It collects only the water that lies above the level of its tunnel, so that in a run of dry years the flow dwindles, and when the rains return it recovers. The drawback is that the stream cannot easily be turned off, and it continues through the winter, when crops have little need of it.
    - The systems also shaped the societies that depended on them. Prosperous households tended to settle near the outlet, where the water was coolest and cleanest, while poorer ones made do with what reached the lower end of the village. Shares were reckoned in time rather than volume. In many places an official floated a small bowl with a hole in its base in a larger vessel; each time it sank, one unit had elapsed, and after the agreed number of units the stream was diverted to the next farmer's land. Such shares could be inherited, rented or sold.
    - In the middle of the twentieth century, motor pumps began to displace this arrangement. A deep well could be drilled in weeks, and its owner could draw water whenever he chose without consulting his neighbours. But pumps, unlike tunnels, are able to remove water faster than nature can replenish it. As water tables fell, thousands of qanats were left dry, and with them went the demand for the skills needed to maintain them. Interest has lately revived, and in 2016 eleven Iranian qanats were added to the World Heritage List. Few engineers imagine that such tunnels could supply a modern city. What they offer instead is an example of a technology with a limit built into it, one that obliged its users to live on their income of water and leave the capital untouched.
  glosses:
    - plateau-noun
    - arid-adjective
    - saturated-adjective
    - gradient-noun
    - erode-verb
    - sediment-noun
    - perilous-adjective
    - dwindle-verb
    - elapse-verb
    - replenish-verb
