"""Keyset pagination. A cursor is the sort key of a page's last row; clients treat it as opaque."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic, TypeVar

from dotcade_server.errors import InvalidFieldError

Row = TypeVar("Row")

# 18 digits always fit in a PostgreSQL bigint.
KEY_PART_PATTERN = re.compile(r"[0-9]{1,18}")


@dataclass(frozen=True)
class Page(Generic[Row]):
    rows: list[Row]
    next_cursor: str | None


def encode_cursor(key: tuple[int, ...]) -> str:
    return "-".join(map(str, key))


def decode_cursor(cursor: str, key_length: int, field: str = "cursor") -> tuple[int, ...]:
    parts = cursor.split("-")
    if len(parts) != key_length or not all(KEY_PART_PATTERN.fullmatch(part) for part in parts):
        raise InvalidFieldError(field, "invalid_cursor", f"{field} was not issued for this list")
    return tuple(map(int, parts))


def build_page(rows: list[Row], page_size: int, get_key: Callable[[Row], tuple[int, ...]]) -> Page[Row]:
    """`rows` is the result of a query limited to `page_size + 1`; the extra row shows that a next page exists."""
    has_next_page = len(rows) > page_size
    return Page(rows[:page_size], encode_cursor(get_key(rows[page_size - 1])) if has_next_page else None)
