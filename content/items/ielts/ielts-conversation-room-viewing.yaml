kind: audio
format: conversation
exam: ielts
section: listening
title: Viewing a room to rent
description: A student looks round a shared house and asks about bills, housemates and the contract.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Owner: female_1
    Lucas: male_1
  lines:
    - speaker: Owner
      text: Hello, you must be Lucas. Come in.
    - speaker: Owner
      text: Did you find us easily?
    - speaker: Lucas
      text: More or less. I got off the bus a stop too early, but it gave me a chance to see the area.
    - speaker: Owner
      text: Well, there are actually two rooms free, so I'll show you both. This is the one in the advertisement, here on the ground floor.
    - speaker: Lucas
      text: It's bigger than it looked in the photographs. And I like the fireplace.
    - speaker: Owner
      text: It's only for decoration, I'm afraid. This one's five hundred and twenty a month.
    - speaker: Owner
      text: I should point out that it faces the street, and the buses start at about half past five.
    - speaker: Lucas
      text: That might be a problem. I work in a restaurant three nights a week, so I often don't get to bed until one.
    - speaker: Owner
      text: Then come and see the other one. It's right at the top, so mind your head on the stairs.
    - speaker: Owner
      text: Here we are. It's a good deal smaller, and the ceiling slopes, but it looks out over the garden.
    - speaker: Lucas
      text: Oh, it's really quiet. Is it the same price?
    - speaker: Owner
      text: No, this is four hundred and sixty. There's a bed and a wardrobe, as you can see.
    - speaker: Lucas
      text: There isn't a desk, though. I'm studying architecture, so I need quite a large surface to draw on.
    - speaker: Owner
      text: There's an old dining table in the garage. If we took the legs off, I think we could get it up here.
    - speaker: Lucas
      text: That would be ideal. Does the rent include the bills?
    - speaker: Owner
      text: It covers water and the internet. Gas and electricity are divided between the four tenants.
      spokenText: It covers wawder and the internet. Gas and electricity are divided between the four tenants.
    - speaker: Owner
      text: That comes to about thirty pounds each in summer, but you should allow twice that in winter.
    - speaker: Lucas
      text: And who else lives here?
      spokenText: And who else livs here?
    - speaker: Owner
      text: There's Priya, who's a junior doctor, so you'll hardly ever see her. And there's Tom, who teaches music at the secondary school.
    - speaker: Lucas
      text: He doesn't play the drums, does he?
    - speaker: Owner
      text: The piano, but it's an electric one and he wears headphones. They generally cook together on Sundays, and you'd be welcome to join in, but there's no obligation.
    - speaker: Lucas
      text: That sounds nice. How do they organise the cleaning?
    - speaker: Lucas
      text: That caused a lot of arguments in my last place.
    - speaker: Owner
      text: It did here, too. They tried taking turns, and it never worked, so now I send a cleaner once a fortnight to do the kitchen and the bathrooms.
    - speaker: Owner
      text: You're responsible for your own room, and your own washing up.
    - speaker: Lucas
      text: Fair enough. Is there anywhere to keep a bike?
    - speaker: Owner
      text: Not in the hall, please, because that's the fire exit. There's a shed at the back, and you can reach it by the side gate.
    - speaker: Lucas
      text: And how long is the contract? My course finishes next June.
    - speaker: Owner
      text: I normally ask for twelve months. But after the first six, you can leave whenever you like, as long as you give me two months' notice.
    - speaker: Lucas
      text: That would work. What would you need from me?
    - speaker: Owner
      text: A month's rent as a deposit, which you get back at the end, and a reference.
    - speaker: Lucas
      text: My last landlord's moved abroad, and he's very slow at answering emails. Could I ask my manager at the restaurant instead?
    - speaker: Owner
      text: Yes, that would do. Now, somebody else is coming to look on Thursday, so I'd need to know before then.
    - speaker: Lucas
      text: I'm almost sure I want it. But would it be possible to meet the others first?
    - speaker: Owner
      text: I'd prefer that, actually. They should both be in tomorrow evening, so why don't you call round at about seven?
    - speaker: Lucas
      text: Perfect. I'll bring a tape measure, and we can see about that table.
