import json

from speakbound.dictionary.importing import import_dictionary

DATA_FILES = {"noun": 1, "verb": 2, "adj": 3, "adv": 4}
# File, words, usage count and gloss. The glosses are written for these tests.
SYNSETS = [
    ("noun", "go turn", 1, 'a chance to play; "it is your go"'),
    ("verb", "go travel", 300, 'change place; "they went home"; "we travel light"'),
    ("verb", "go", 20, "stop working"),
    ("noun", "goal", 9, "an aim"),
    ("noun", "goblet", 0, "a cup with a stem"),
    ("adj", "good(a)", 90, "of high quality"),
    ("verb", "be", 900, "have a quality"),
    ("noun", "are", 0, "a unit of area"),
    ("noun", "record", 30, "a written account"),
    ("verb", "record", 20, "store sound"),
    ("verb", "receive", 50, "get something"),
    ("verb", "accommodate", 5, "have room for"),
    ("verb", "give_up", 12, "stop trying"),
    ("noun", "Paris", 3, "the capital of France"),
    ("noun", "gringo", 0, "an offensive term for a foreigner"),
    ("noun", "grin", 4, "a wide smile"),
    ("noun", "queen", 9, "a female ruler"),
    ("noun", "queen poof", 0, "(offensive) a gay man"),
    ("noun", "donkey ass", 2, "an animal with long ears"),
]
PRONUNCIATIONS = {"go": "G OW1 # note", "record": "R AH0 K AO1 R D", "record(2)": "R EH1 K ER0 D"}


def write_source_files(directory, synsets=SYNSETS):
    """Write files in the formats of WordNet and CMUdict, and return the import's two paths."""
    data = dict.fromkeys(DATA_FILES, "  1 A licence header\n")
    index_lines = []
    for sense_number, (name, words, usage_count, gloss) in enumerate(synsets, 1):
        offset = f"{len(data[name]):08}"
        lemmas = " ".join(f"{word} 0" for word in words.split())
        data[name] += f"{offset} 00 x {len(words.split()):02x} {lemmas} 000 | {gloss}  \n"
        for word in words.lower().replace("(a)", "").split():
            index_lines.append(
                f"{word}%{DATA_FILES[name]}:00:00:: {offset} {sense_number} {usage_count}"
            )
    for name, text in data.items():
        (directory / f"data.{name}").write_bytes(text.encode())
    (directory / "index.sense").write_text("\n".join(index_lines))
    (directory / "index.js").write_text(f"export const dictionary = {json.dumps(PRONUNCIATIONS)}")
    return directory, directory / "index.js"


def create_dictionary(directory):
    import_dictionary(*write_source_files(directory))
