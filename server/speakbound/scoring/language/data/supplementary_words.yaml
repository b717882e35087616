# Correct words that the bundled dictionaries lack.
technology: >-
  chatbot chatbots podcast podcasts podcaster vlog vlogs vlogger influencer influencers selfie
  selfies hashtag emoji emojis wifi ebook ebooks blockchain cryptocurrency cryptocurrencies dataset
  datasets livestream livestreaming smartwatch touchscreen webinar webinars startup startups fintech
  backend frontend codebase onboarding offline telehealth coworking crowdfunding microplastics
  gamification esports upskill upskilling reskill reskilling rideshare walkable walkability covid
  lockdown lockdowns login logins workflow workflows fracking vape vapes vaping vaper vapers
academic: >-
  postdoc postdocs postdoctoral preprint preprints practicum mentee mentees mentorship reproducibility
  generalizability generalisability interpretability explainability employability transcriptomics
  coursebook flashcard flashcards extracurriculars
loanwords: >-
  kimchi bibimbap bulgogi tteokbokki kimbap hanbok hanok soju biryani dosa idli samosa samosas
  paneer naan roti chapati chapatis dal daal masala chai lassi kurta saree sarees rangoli diya diyas
  lakh lakhs crore crores jiaozi baozi mooncake mooncakes hotpot wonton gaokao hutong hutongs qipao
  erhu falafel shawarma hummus kabsa koshari tabbouleh iftar suhoor souk souq abaya hijab oud arepa
  arepas empanada empanadas ceviche pupusa pupusas tapas paella churros reggaeton bachata cumbia
  ramen udon matcha manga anime pho jollof boba adobo injera pierogi gochujang riad tagine mochi
  sashimi gyoza satay rendang laksa sambal mezze baklava dolma mansaf pilau plov fufu ugali feijoada
  tamales pozole asado paratha dhaba thali momos
informal: gonna wanna gotta kinda okay
