"""Writes a scene's video and thumbnail, and puts its line times in the item of the same name."""

from io import BytesIO
from itertools import pairwise
from pathlib import Path
from tempfile import TemporaryDirectory

import av
import numpy as np
import yaml
from av.video.reformatter import Colorspace
from PIL import Image

from speakbound.authoring.audio_build import compute_waveform
from speakbound.authoring.clips.frames import FrameRenderer
from speakbound.authoring.clips.scene import STAGE_HEIGHT, STAGE_WIDTH, load_scene
from speakbound.authoring.clips.soundtrack import Soundtrack, build_soundtrack
from speakbound.authoring.encoding import FAST_START_OPTIONS, add_aac_stream
from speakbound.content.errors import FileProblem, InvalidContentError
from speakbound.content.files import list_item_paths
from speakbound.errors import FieldError
from speakbound.media.storage import CONTENT_KEY_PREFIX, get_media_path, write_file_atomically

FRAME_RATE = 15
X264_OPTIONS = {
    "crf": "25",
    "preset": "veryfast",
    "tune": "animation",
    "profile": "main",
    # A key frame every three seconds keeps a seek to any line quick.
    "x264-params": f"keyint={FRAME_RATE * 3}:colormatrix=bt709:colorprim=bt709:transfer=bt709",
}
# The audio is encoded first; with no limit on buffering, the muxer still interleaves the streams.
CONTAINER_OPTIONS = FAST_START_OPTIONS | {"max_interleave_delta": "0"}
JPEG_QUALITY = 85
# A beat's still frame is taken this far through it, when most of its actions have ended.
STILL_FRACTION = 0.75
STORYBOARD_COLUMN_COUNT = 4
# Wide enough that no script line is folded.
YAML_LINE_WIDTH = 1000


def build_clip(scene_path: Path) -> Soundtrack:
    scene = load_scene(scene_path)
    item_path = _find_item_path(scene_path)
    soundtrack = build_soundtrack(scene.document)
    renderer = FrameRenderer(scene, soundtrack)
    key_stem = f"{CONTENT_KEY_PREFIX}clips/{scene_path.stem}"
    video_key, thumbnail_key = f"{key_stem}.mp4", f"{key_stem}.jpg"

    write_file_atomically(get_media_path(video_key), BytesIO(_encode_video(renderer, soundtrack)))
    beat_index = [beat.is_thumbnail for beat in scene.document.beats].index(True)
    thumbnail = renderer.render_frame(_list_still_times_ms(soundtrack)[beat_index])
    thumbnail.save(get_media_path(thumbnail_key), quality=JPEG_QUALITY, optimize=True)
    _update_item(item_path, soundtrack, video_key, thumbnail_key)
    return soundtrack


def write_storyboard(scene_path: Path, output_directory: Path) -> Soundtrack:
    """Write one image with a half-size still frame of each beat."""
    scene = load_scene(scene_path)
    soundtrack = build_soundtrack(scene.document)
    renderer = FrameRenderer(scene, soundtrack)
    times_ms = _list_still_times_ms(soundtrack)
    width, height = STAGE_WIDTH // 2, STAGE_HEIGHT // 2
    row_count = (len(times_ms) - 1) // STORYBOARD_COLUMN_COUNT + 1
    storyboard = Image.new("RGB", (STORYBOARD_COLUMN_COUNT * width, row_count * height))
    for index, time_ms in enumerate(times_ms):
        row, column = divmod(index, STORYBOARD_COLUMN_COUNT)
        storyboard.paste(renderer.render_frame(time_ms).reduce(2), (column * width, row * height))
    output_directory.mkdir(parents=True, exist_ok=True)
    storyboard.save(output_directory / f"{scene_path.stem}.jpg", quality=JPEG_QUALITY)
    return soundtrack


def _list_still_times_ms(soundtrack: Soundtrack) -> list[int]:
    return [
        int(start_ms + (end_ms - start_ms) * STILL_FRACTION)
        for start_ms, end_ms in pairwise(soundtrack.beat_times_ms)
    ]


def _find_item_path(scene_path: Path) -> Path:
    for item_path in list_item_paths():
        if item_path.name == scene_path.name:
            return item_path
    error = FieldError("", f"No item file is named {scene_path.name}.")
    raise InvalidContentError([FileProblem(scene_path, error)])


def _encode_video(renderer: FrameRenderer, soundtrack: Soundtrack) -> bytes:
    with TemporaryDirectory() as directory:
        path = Path(directory, "clip.mp4")
        with av.open(str(path), "w", options=CONTAINER_OPTIONS) as container:
            stream = container.add_stream("h264", rate=FRAME_RATE, options=X264_OPTIONS)
            codec = stream.codec_context
            codec.width, codec.height, codec.pix_fmt = STAGE_WIDTH, STAGE_HEIGHT, "yuv420p"
            add_aac_stream(container, soundtrack.samples)
            for index in range(soundtrack.duration_ms * FRAME_RATE // 1000):
                image = renderer.render_frame(index * 1000 // FRAME_RATE)
                frame = av.VideoFrame.from_ndarray(np.asarray(image), format="rgb24")
                frame = frame.reformat(format="yuv420p", dst_colorspace=Colorspace.ITU709)
                container.mux(stream.encode(frame))
            container.mux(stream.encode(None))
        return path.read_bytes()


def _update_item(path: Path, soundtrack: Soundtrack, video_key: str, thumbnail_key: str) -> None:
    lines = [
        {"speaker": line.speaker, "text": line.text, "startMs": line.start_ms, "endMs": line.end_ms}
        for line in soundtrack.lines
    ]
    video = {
        "mediaKey": video_key,
        "durationMs": soundtrack.duration_ms,
        "waveform": compute_waveform(soundtrack.samples),
        "lines": lines,
    }
    item = yaml.safe_load(path.read_bytes()) | {"thumbnailKey": thumbnail_key, "video": video}
    item_yaml = yaml.safe_dump(
        item, allow_unicode=True, default_flow_style=None, sort_keys=False, width=YAML_LINE_WIDTH
    )
    write_file_atomically(path, BytesIO(item_yaml.encode()))
