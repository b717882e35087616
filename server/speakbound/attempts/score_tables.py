from functools import cache
from pathlib import Path

import yaml

from speakbound.config import get_config
from speakbound.enums import Exam, Section
from speakbound.scoring.objective.scales import SectionScale
from speakbound.serialization import load_dataclass


def get_section_scale(exam: Exam, section: Section) -> SectionScale:
    return _load_scales(get_config().content_directory / "score-tables.yaml")[exam, section]


@cache
def _load_scales(path: Path) -> dict[tuple[Exam, Section], SectionScale]:
    return {
        (Exam(exam), Section(section)): load_dataclass(SectionScale, scale)
        for exam, scales_by_section in yaml.safe_load(path.read_bytes()).items()
        for section, scale in scales_by_section.items()
    }
