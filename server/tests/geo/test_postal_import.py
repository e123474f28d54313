import pytest
from sqlalchemy import select

from crumbwise.extensions import db
from crumbwise.models.postal_code import PostalCode
from crumbwise.services.geo.gazetteer import replace_places
from tests.geo.factories import build_place, build_postal_line

DRESDEN = build_postal_line("DE", "01067", "Dresden", 51.06, 13.72, "Sachsen")
COLOGNE = build_postal_line("DE", "50667", "Köln", 50.94, 6.95)
SHARED_CODE_LINES = [
    build_postal_line("GB", "OX7", "Chipping Norton", 51.94, -1.55),
    build_postal_line("GB", "OX7", "Spelsbury", 51.89, -1.50),
    build_postal_line("GB", "OX7", "Salford", 51.85, -1.48),
]


def list_codes():
    columns = select(PostalCode.code, PostalCode.name, PostalCode.lat, PostalCode.lng)
    return [tuple(row) for row in db.session.execute(columns.order_by(PostalCode.code))]


@pytest.mark.parametrize(
    "content",
    [
        DRESDEN + COLOGNE,
        (DRESDEN + COLOGNE).replace("\n", "\r\n"),
        "\ufeff" + DRESDEN + COLOGNE,
        f"\n{DRESDEN}\t\t\n{COLOGNE}\n",
        DRESDEN + COLOGNE.removesuffix("\n"),
        (DRESDEN + COLOGNE).replace("\t", " \t "),
        (DRESDEN + COLOGNE).replace("ö", "o\u0308"),
    ],
    ids=[
        "plain",
        "CRLF",
        "byte order mark",
        "empty rows",
        "no final line end",
        "padded cells",
        "NFD",
    ],
)
def test_imports_a_dump(import_dump, content):
    result = import_dump(content)

    assert result.stdout == "Imported 2 postal codes: DE\n"
    assert list_codes() == [("01067", "Dresden", 51.06, 13.72), ("50667", "Köln", 50.94, 6.95)]


def test_repeated_code_becomes_one_at_the_median_of_its_localities(import_dump):
    import_dump("".join(SHARED_CODE_LINES))

    assert list_codes() == [("OX7", "Spelsbury", 51.89, -1.50)]


def test_repeated_code_is_named_for_its_largest_town_and_not_a_distant_namesake(import_dump):
    replace_places(
        [
            build_place(1, "Chipping Norton", "GB", 51.94, -1.55, 5_719),
            build_place(2, "Salford", "GB", 53.49, -2.29, 129_794),
        ]
    )

    import_dump("".join(SHARED_CODE_LINES))

    assert list_codes() == [("OX7", "Chipping Norton", 51.89, -1.50)]


def test_repeat_import_updates_a_code_and_keeps_the_others(import_dump):
    import_dump(DRESDEN + COLOGNE)

    import_dump(build_postal_line("DE", "50667", "Köln", 51, 7))

    assert list_codes() == [("01067", "Dresden", 51.06, 13.72), ("50667", "Köln", 51, 7)]


def test_row_without_coordinates_is_skipped_and_counted(import_dump):
    result = import_dump(DRESDEN + build_postal_line("DE", "50667", "Köln", "", ""))

    assert "Rows skipped for lack of coordinates: 1" in result.stdout
    assert len(list_codes()) == 1


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (COLOGNE + DRESDEN[:-6], "Line 2 has 11 tab-separated columns instead of 12"),
        ((DRESDEN + COLOGNE).encode().split(b"\xb6")[0], "not UTF-8 text"),
        (COLOGNE.replace("\t", ","), "Line 1 has 1 tab-separated columns"),
        ("\t".join("x" * 19), "Line 1 has 19 tab-separated columns"),
        (COLOGNE + DRESDEN.replace("01067", "1067"), "A spreadsheet drops leading zeros"),
        (COLOGNE + DRESDEN.replace("51.06", "151.06"), "Line 2 has the latitude '151.06'"),
        (COLOGNE + DRESDEN.replace("13.72", "13,72"), "Line 2 has the longitude '13,72'"),
        (COLOGNE + DRESDEN.replace("DE", "Germany"), "Line 2 starts with 'Germany'"),
        (COLOGNE + DRESDEN.replace("01067", ""), "Line 2 has the invalid postal code ''"),
        (COLOGNE + DRESDEN.replace("Dresden", "\0"), "Line 2 contains a NUL character"),
        ("", "no postal code with coordinates"),
    ],
    ids=[
        "truncated in a number",
        "truncated in a character",
        "comma-separated",
        "gazetteer dump",
        "lost leading zero",
        "latitude out of range",
        "decimal comma",
        "country name",
        "empty code",
        "NUL",
        "empty file",
    ],
)
def test_invalid_file_names_the_cause_and_changes_nothing(import_dump, content, expected_cause):
    import_dump(build_postal_line("DE", "50667", "Altstadt", 51, 7))

    result = import_dump(content)

    assert result.exit_code == 1
    assert expected_cause in result.stderr
    assert list_codes() == [("50667", "Altstadt", 51, 7)]


def test_archive_is_refused_with_the_remedy(import_file):
    assert "unzip it" in import_file("import-postal-codes", "DE.zip", b"PK\x03\x04").stderr
