"""Renders BASIC source as highlighted HTML for an item's page."""

import html
import json
import re
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from markupsafe import Markup

# These bound the size and the rendering time of a page. The whole source is a link away.
MAX_LINES = 1000
MAX_CHARACTERS = 32 * 1024

# Written by `npm run generate:api` from the app's highlighter.
STYLE_BY_WORD: dict[str, str] = json.loads(Path(__file__).with_name("word_styles.json").read_bytes())

# The last alternative matches any character, so none reaches the page without being escaped.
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


@dataclass(frozen=True)
class Listing:
    markup: Markup
    line_count: int
    is_truncated: bool


def _render_token(match: re.Match[str]) -> str:
    style = STYLE_BY_WORD.get(match[0].strip(" \t:").upper(), match.lastgroup)
    text = html.escape(match[0], quote=False)
    return text if style in ("word", "plain") else f'<span class="{style}">{text}</span>'


def render_line(line: str) -> str:
    return TOKEN_PATTERN.sub(_render_token, line)


# Highlighting is most of a page's cost, and a shared link brings many requests for one item.
@lru_cache(maxsize=32)
def build_listing(source_code: str) -> Listing:
    text = source_code.rstrip()
    lines = text[:MAX_CHARACTERS].split("\n")[:MAX_LINES]
    return Listing(
        markup=Markup("\n".join(f'<span class="line">{render_line(line)}</span>' for line in lines)),
        line_count=text.count("\n") + 1 if text else 0,
        is_truncated="\n".join(lines) != text,
    )
