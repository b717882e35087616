"""The SQLAlchemy base class and session."""

from datetime import datetime
from enum import StrEnum

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, registry

from speakbound.serialization import JsonObject

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

# The default random_page_cost suits spinning disks. With it, the planner sorts a learner's whole
# history instead of reading the newest rows from an index.
SESSION_SETTINGS = "-c timezone=UTC -c random_page_cost=1.1"
ENGINE_OPTIONS = {
    "connect_args": {"connect_timeout": 5, "options": SESSION_SETTINGS},
    "hide_parameters": True,
    "pool_pre_ping": True,
    "pool_size": 10,
    # An overflow connection is opened for one request, which adds load just when it is highest.
    "max_overflow": 0,
}

# Stored as text, so that a new member needs no migration.
TEXT_ENUM = Enum(
    StrEnum,
    native_enum=False,
    length=40,
    values_callable=lambda enum_class: [member.value for member in enum_class],
)


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: TEXT_ENUM,
            JsonObject: JSONB(none_as_null=True),
        },
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
