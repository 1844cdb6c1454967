"""What the gallery and sync both know about a program. The limits equal those in src/core/program/limits.js."""

from enum import StrEnum, auto

MAX_NAME_LENGTH = 40
MAX_SOURCE_BYTES = 256 * 1024
MAX_DISK_BYTES = 36 * 1024
MAX_THUMBNAIL_BYTES = 128 * 1024
SCREEN_SIZE = (160, 128)


class ProgramKind(StrEnum):
    GAME = auto()
    TOOL = auto()
    ASSET = auto()
