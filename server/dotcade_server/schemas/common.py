"""The base model and the field types that several resources share."""

import base64
import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from dotcade_server.formats.content import validate_text

INVISIBLE_CATEGORIES = {"Cc", "Cf", "Zl", "Zp", "Zs"}


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


def _trim_text(value: object) -> object:
    # Multipart encoders send line breaks as CRLF, which must not count twice against a length limit.
    return value.replace("\r\n", "\n").strip() if isinstance(value, str) else value


def _collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def _require_visible_text(text: str) -> str:
    if all(unicodedata.category(character) in INVISIBLE_CATEGORIES for character in text):
        raise PydanticCustomError("string_too_short", "String should have at least 1 visible character")
    return text


def _decode_base64(value: object) -> object:
    return base64.b64decode(value, validate=True) if isinstance(value, str) else value


def _encode_base64(data: bytes) -> str:
    return base64.b64encode(data).decode()


def _format_timestamp(timestamp: datetime) -> str:
    """Match JavaScript's `toISOString`, so that the app gets back the string that it sent."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Storable = AfterValidator(validate_text)
Trimmed = BeforeValidator(_trim_text)
SingleLine = BeforeValidator(_collapse_whitespace)
Visible = AfterValidator(_require_visible_text)

# Bytes in Python, and base64 text in JSON.
Base64Data = Annotated[
    bytes,
    BeforeValidator(_decode_base64),
    PlainSerializer(_encode_base64, when_used="json"),
    WithJsonSchema({"type": "string", "contentEncoding": "base64"}),
]

# The bounds keep the conversion to UTC from overflowing.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)),
    PlainSerializer(_format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

MutationId = Annotated[
    str,
    Field(min_length=1, max_length=64, description="Chosen by the client, and repeated unchanged in a retry."),
    Storable,
]
