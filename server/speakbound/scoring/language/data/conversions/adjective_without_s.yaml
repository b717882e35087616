# The adjective to which a plural ending was added.
beautifuls: beautiful
bigs: big
favorites: favorite
favourites: favourite
goods: good
negatives: negative
news: new
olds: old
positives: positive
publics: public
smalls: small
socials: social
specials: special
youngs: young
