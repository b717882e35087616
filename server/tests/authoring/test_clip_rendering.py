"""A tone replaces the synthesisers, which running the tests does not require."""

from dataclasses import replace

import av
import numpy as np
import pytest
import yaml
from PIL import Image

from speakbound.authoring.clips import soundtrack
from speakbound.authoring.clips.pose import compute_pose
from speakbound.authoring.clips.scene import SceneDocument, load_scene
from speakbound.authoring.clips.timeline import Timeline
from speakbound.authoring.selection import require_selected_items
from speakbound.config import Config
from speakbound.content.enums import Genre, ItemKind
from speakbound.scoring.speech.audio import SAMPLE_RATE
from speakbound.serialization import load_dataclass

TONE = (0.3 * np.sin(np.arange(SAMPLE_RATE // 2) / 5)).astype(np.float32)
SCENERY = """<svg xmlns="http://www.w3.org/2000/svg">
  <use id="background" href="#backdrop" fill="#00F"/>
</svg>"""
APPEARANCE = {"skin": "#C48A5E", "top": "#FF0000"}
SCENE = {
    "actors": {"Ada": {"voice": "female_1", "x": 100, "y": 500, "appearance": APPEARANCE}},
    "beats": [
        {"pauseSeconds": 0.2, "actions": [{"actor": "Ada", "x": 300, "seconds": 0.2}]},
        {"speaker": "Ada", "text": "Hello.", "isThumbnail": True},
    ],
}
VIDEO_PATH = "media/clips/greeting.mp4"
SCENE_PATHS = sorted((Config.content_directory / "scenes").glob("*.yaml"))


@pytest.fixture(autouse=True)
def replace_synthesizer(monkeypatch):
    monkeypatch.setattr(
        soundtrack, "synthesize_utterances", lambda utterances: dict.fromkeys(utterances, TONE)
    )


@pytest.fixture
def document():
    return load_dataclass(SceneDocument, SCENE)


def render_scene(library, scene=SCENE):
    library.write_item("greeting", kind=ItemKind.CLIP, genre=Genre.COMEDY)
    library.write_file("scenes/greeting.svg", SCENERY)
    scene_path = library.write_file("scenes/greeting.yaml", yaml.safe_dump(scene))
    return library.run_command("media", "render", scene_path)


def test_video_has_codecs_that_phones_play(library):
    render_scene(library)

    with av.open(str(library.directory / VIDEO_PATH)) as container:
        assert [stream.codec_context.name for stream in container.streams] == ["h264", "aac"]
        assert container.streams.video[0].codec_context.pix_fmt == "yuv420p"


def test_video_index_precedes_its_data(library):
    render_scene(library)

    video_bytes = (library.directory / VIDEO_PATH).read_bytes()
    assert video_bytes.index(b"moov") < video_bytes.index(b"mdat")


def test_item_gets_the_line_times(library):
    render_scene(library)

    [item_file] = require_selected_items(())
    assert [(line.start_ms, line.end_ms) for line in item_file.document.video.lines] == [(200, 850)]


def test_thumbnail_shows_the_character_in_front_of_the_scenery(library):
    render_scene(library)

    with Image.open(library.directory / "media/clips/greeting.jpg") as thumbnail:
        assert thumbnail.getpixel((300, 360)) == pytest.approx((255, 0, 0), abs=12)
        assert thumbnail.getpixel((800, 360)) == pytest.approx((0, 0, 255), abs=12)


def test_prop_without_artwork_is_reported(library):
    result = render_scene(library, SCENE | {"actors": SCENE["actors"] | {"piano": {}}})

    assert result.exit_code == 1
    assert "actors.piano: The scenery has no element with id=piano." in result.output


def test_character_walks_until_it_arrives(document):
    timeline = Timeline(document, "Ada", [0, 200, 1000])

    halfway = timeline.get_state(100)

    assert (halfway.x, halfway.is_walking) == (pytest.approx(200), True)
    assert timeline.get_state(500) == replace(halfway, x=300, is_walking=False)


@pytest.mark.parametrize(("time_ms", "is_open"), [(100, False), (500, True), (1000, False)])
def test_mouth_is_open_only_during_speech(document, time_ms, is_open):
    speech = soundtrack.build_soundtrack(document)

    pose = compute_pose("Ada", Timeline(document, "Ada", speech.beat_times_ms), speech, time_ms)

    assert (pose.mouth_opening > 0) is is_open


@pytest.mark.parametrize("scene_path", SCENE_PATHS, ids=lambda path: path.stem)
def test_committed_clip_has_the_lines_of_its_scene(scene_path):
    item = yaml.safe_load((Config.content_directory / "items/clips" / scene_path.name).read_bytes())

    expected = [beat.text for beat in load_scene(scene_path).document.beats if beat.text]

    assert [line["text"] for line in item["video"]["lines"]] == expected
