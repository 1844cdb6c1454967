import html
import re
from io import BytesIO

import pytest
from PIL import Image

from dotcade_server.formats.archive import decode_archive
from tests.support.actions import PROGRAM_ID, add_comment, add_like, publish_item
from tests.support.builders import SOURCE_CODE, build_archive

MARKUP = '"></title><script>alert(1)</script>{{7*7}}'


def list_card_titles(response):
    return re.findall(r"<h2><bdi>(.*?)</bdi></h2>", html.unescape(response.text))


def find_next_url(response):
    return response.url.join(html.unescape(re.search(r'rel="next" href="(.*?)"', response.text)[1]))


def read_preview_tags(response):
    return dict(re.findall(r'<meta property="og:(\w+)" content="(.*?)">', response.text))


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("", ["Newest", "Liked"]),
        ("sort=popular", ["Liked", "Newest"]),
        ("tab=assets", ["Tiles"]),
        ("q=new", ["Newest"]),
        ("author=nobody", []),
    ],
)
def test_list_follows_its_query(owner, anonymous, query, expected):
    add_like(owner, publish_item(owner, title="Liked"))
    publish_item(owner, title="Tiles", kind="asset")
    publish_item(owner, title="Newest")

    assert list_card_titles(anonymous.get(f"/?{query}").raise_for_status()) == expected


@pytest.mark.settings(page_size=1)
def test_next_page_keeps_the_search(owner, anonymous):
    for title in ["R&D 1", "Other", "R&D 2"]:
        publish_item(owner, title=title)

    next_url = find_next_url(anonymous.get("/", params={"q": "r&d"}))

    assert list_card_titles(anonymous.get(next_url)) == ["R&D 1"]


def test_item_page_shows_the_description_comments_and_source(owner, anonymous):
    item = publish_item(owner, build_archive(source=b"'MAIN LOOP"), description="Eight waves")
    add_comment(owner, item, "How does it work?")

    page = anonymous.get(item["webUrl"]).text

    assert ">Eight waves<" in page
    assert ">How does it work?<" in page
    assert "MAIN LOOP<" in page


def test_item_page_links_to_the_app(anonymous, item):
    assert f'href="dotcade://gallery/{item["id"]}"' in anonymous.get(item["webUrl"]).text


@pytest.mark.settings(page_size=1)
def test_item_page_links_to_older_comments(owner, anonymous, item):
    add_comment(owner, item, "First comment")
    add_comment(owner, item, "Second comment")

    next_url = find_next_url(anonymous.get(item["webUrl"]))

    assert "First comment" in anonymous.get(next_url).text


def test_link_preview_names_the_item(anonymous, item):
    tags = read_preview_tags(anonymous.get(item["webUrl"]))

    assert (tags["title"], tags["url"]) == ("Hello by @owner", item["webUrl"])


def test_link_preview_image_is_the_enlarged_screenshot(anonymous, item):
    image_url = read_preview_tags(anonymous.get(item["webUrl"]))["image"]

    assert Image.open(BytesIO(anonymous.get(image_url).content)).size == (640, 512)


@pytest.mark.parametrize("path", ["/", "/gallery/{id}", "/?q={markup}", "/?author={markup}"])
def test_users_text_stays_text(owner, anonymous, path):
    item = publish_item(owner, build_archive(source=f"'{MARKUP}".encode()), title=MARKUP, description=MARKUP)
    add_comment(owner, item, MARKUP)

    page = anonymous.get(path.format(id=item["id"], markup=MARKUP)).text

    assert "<script" not in page
    assert MARKUP in html.unescape(page)


def test_pages_forbid_scripts(anonymous):
    assert anonymous.get("/").headers["Content-Security-Policy"].startswith("default-src 'none';")


@pytest.mark.parametrize("path", ["/gallery/not-an-id", f"/gallery/{PROGRAM_ID}", "/?cursor=x", "/?tab=x"])
def test_broken_link_gets_a_page(anonymous, path):
    response = anonymous.get(path)

    assert (response.status_code, response.headers["Content-Type"]) == (404, "text/html; charset=utf-8")


def test_download_is_a_copy_with_the_item_as_its_origin(owner, anonymous):
    item = publish_item(owner, title="x" * 60)

    archive = decode_archive(anonymous.get(f"/files/{item['id']}/program.dotcade").content)

    assert (archive.name, archive.content.source_code) == ("x" * 40, SOURCE_CODE)
    assert archive.origin.model_dump(mode="json") == {"id": item["id"], "title": "x" * 60, "handle": "owner"}


@pytest.mark.parametrize(
    ("title", "expected_stem"),
    [
        ("Café", "Caf%C3%A9"),
        ('a"\r\nSet-Cookie: b;', "a%20Set-Cookie%20b%3B"),
        ("../..", "Program"),
        ("a\u202eb", "ab"),
    ],
)
def test_download_file_name_is_safe(owner, anonymous, title, expected_stem):
    item = publish_item(owner, title=title)

    response = anonymous.get(f"/files/{item['id']}/program.dotcade")

    assert response.headers["Content-Disposition"] == f"attachment; filename*=UTF-8''{expected_stem}.dotcade"


def test_source_is_served_as_plain_text(anonymous, item):
    response = anonymous.get(f"/files/{item['id']}/source.txt")

    assert (response.text, response.headers["Content-Type"]) == (SOURCE_CODE, "text/plain; charset=utf-8")


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_association_file_is_absent_by_default(anonymous, file_name):
    assert anonymous.get(f"/.well-known/{file_name}").status_code == 404


@pytest.mark.settings(ios_app_ids=["TEAMID.app.dotcade"])
def test_universal_links_cover_item_pages(anonymous):
    association = anonymous.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAMID.app.dotcade"], "components": [{"/": "/gallery/*"}]}
    ]


@pytest.mark.settings(android_certificate_fingerprints=["AB:CD"])
def test_app_links_name_the_package_and_its_certificate(anonymous):
    (statement,) = anonymous.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.dotcade",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
