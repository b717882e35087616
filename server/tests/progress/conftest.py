from datetime import UTC, datetime

import pytest

from speakbound.enums import Plan


@pytest.fixture
def clock(time_machine):
    """Starts at noon UTC on 10 March 2027."""
    time_machine.move_to(datetime(2027, 3, 10, 12, tzinfo=UTC))
    return time_machine


@pytest.fixture
def client(clock, create_client):
    return create_client(plan=Plan.FULL_1Y)
