import re

import pytest

from dotcade_server.web.listing import MAX_CHARACTERS, MAX_LINES, build_listing, render_line


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ('print "IT\'S"', [("print", "keyword"), ('"IT\'S"', "string")]),
        ("A=CELL.C(1.5,$FF)", [("CELL.C", "function"), ("1.5", "number"), ("$FF", "number")]),
        ("GAMELOOP: 'PRINT", [("GAMELOOP:", "label"), ("'PRINT", "comment")]),
        ("DO: REM GO", [("DO:", "keyword"), ("REM GO", "comment")]),
        ("REMAINING=PRINTER2", []),
    ],
)
def test_tokens_are_styled(line, expected):
    spans = re.findall(r'<span class="(\w+)">(.*?)</span>', render_line(line))

    assert [(text, style) for style, text in spans] == expected


def test_other_characters_are_kept_and_escaped():
    assert render_line("\t é👾 <b>&") == "\t é👾 &lt;b&gt;&amp;"


@pytest.mark.parametrize(("line_count", "expected"), [(MAX_LINES, False), (MAX_LINES + 1, True)])
def test_listing_is_truncated_above_the_line_limit(line_count, expected):
    assert build_listing("CLS\n" * line_count).is_truncated is expected


def test_listing_is_truncated_above_the_character_limit():
    assert build_listing("A" * (MAX_CHARACTERS + 1)).is_truncated
