"""Splits BASIC source into styled tokens for an item's page. The template escapes their text."""

import json
import re
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

# These bound the size and the rendering time of a page. The whole source is a link away.
MAX_LINES = 1000
MAX_CHARACTERS = 32 * 1024

# Written by `npm run generate:api` from the app's highlighter.
STYLE_BY_WORD: dict[str, str] = json.loads(Path(__file__).with_name("word_styles.json").read_bytes())

TOKEN_PATTERN = re.compile(
    r"""
      (?P<comment> (?:'|REM\b).* )
    | (?P<string> "[^"]*"? )
    | (?P<label> ^\s*[A-Z_]\w*: )
    | (?P<word> [A-Z_]\w*(?:\.[A-Z]+)?\$? )
    | (?P<number> \d+\.?\d* | \$[0-9A-F]+ | %[01]+ )
    | (?P<plain> \s+ | . )
    """,
    re.ASCII | re.IGNORECASE | re.VERBOSE,
)


class Token(NamedTuple):
    text: str
    style: str | None


@dataclass(frozen=True)
class Listing:
    lines: list[list[Token]]
    total_line_count: int
    is_truncated: bool


def _get_style(match: re.Match[str]) -> str | None:
    word_style = STYLE_BY_WORD.get(match[0].strip(" \t:").upper())
    return word_style or (None if match.lastgroup in ("word", "plain") else match.lastgroup)


def build_listing(source_code: str) -> Listing:
    text = source_code.rstrip()
    lines = text[:MAX_CHARACTERS].split("\n")[:MAX_LINES] if text else []
    return Listing(
        lines=[[Token(match[0], _get_style(match)) for match in TOKEN_PATTERN.finditer(line)] for line in lines],
        total_line_count=text.count("\n") + 1,
        is_truncated="\n".join(lines) != text,
    )
