"""The ways in which riders spell one name or address."""

import pytest


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Belabre", "Bélâbre"),
        ("BE\u0301LA\u0302BRE", "Bélâbre"),
        ("sacre coeur", "Rue du Sacré-Cœur"),
        ("torstrasse", "Torstraße"),
        ("schonhauser", "Schönhauser Allee"),
        ("schoenhauser", "Schönhauser Allee"),
        ("ghajn tuffieha", "Triq Għajn Tuffieħa"),
        ("ＥＤＥＫＡ", "Edeka"),
    ],
)
def test_ignores_accents_ligatures_and_case(search, text, expected_name):
    assert search(text)[0]["name"] == expected_name


def test_finds_sharp_s_by_the_word_strasse(search):
    assert search("strasse")[0]["name"] == "Straße des 17. Juni"


@pytest.mark.parametrize(
    "text",
    [
        "Torstr 10",
        "Torstr.10",
        "Tor Straße 10",
        "Tor-Str. 10",
        "10 Torstraße, Berlin",
        "Berlin Torstraße 10",
        "Torstraße Nr. 10",
        "Torstraße 10 Berl",
        "Torstraße 10, 10119 Berlin",
        "Torstraße 10\n10119 Berlin",
        "Torstraße 10, 10119 Berlin, Germany",
        "Acme GmbH, Torstraße 10, 10119 Berlin",
        "\u200e Torstraße\u00a010 ",
    ],
)
def test_finds_one_address_in_any_spacing_and_order(search, town, text):
    assert search(text)[0] == {
        "name": "Torstraße 10",
        "address": "Mitte, 10119 Berlin",
        "featureType": "address",
        **{key: pytest.approx(value, abs=1e-6) for key, value in town.to_coordinate((0, 15)).items()},
    }


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Burg. Reigerstr. 5", "Burgemeester Reigerstraat 5"),
        ("Saint Julians Rd 3", "St. Julian's Road 3"),
        ("Schönhauserallee 36", "Schönhauser Allee 36"),
        ("Allee Schönhauser", "Schönhauser Allee"),
        ("Eerste Daalsedijk", "1e Daalsedijk"),
        ("ул. Покровка", "улица Покровка"),
        ("שד' בן גוריון 170", "שדרות בן גוריון 170"),
    ],
)
def test_expands_and_contracts_abbreviations(search, text, expected_name):
    assert search(text)[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Bornkamp 10 e", "Bornkamp 10e"),
        ("Bornkamp 10E", "Bornkamp 10e"),
        ("10-e Bornkamp", "Bornkamp 10e"),
        ("Bornkamp 10", "Bornkamp 10"),
        ("Bornkamp 10/2", "Bornkamp 10-2"),
        ("Bornkamp 7bis", "Bornkamp 7 bis"),
        ("Torstraße 14", "Torstraße 14"),
        ("Покровка д. 10 стр. 2", "улица Покровка 10 с2"),
        ("清华东路17号", "清华东路 17"),
        ("清华东路丁17号", "清华东路 丁17"),
        ("Bornkamp a12", "Bornkamp A12"),
        ("3581KJ 5", "Burgemeester Reigerstraat 5"),
    ],
)
def test_reads_house_numbers(search, text, expected_name):
    assert search(text)[0]["name"] == expected_name


def test_offers_the_base_number_for_an_unmapped_suffix(search):
    assert search("Torstraße 100 b")[0]["name"] == "Torstraße 100"


def test_offers_the_street_for_an_unmapped_house_number(search):
    assert search("Bornkamp 999")[0]["name"] == "Bornkamp"


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Straße des 17. Juni", "Straße des 17. Juni"),
        ("Str. des 17. Juni 135", "Straße des 17. Juni 135"),
        ("Straße des 17. Juni 17", "Straße des 17. Juni 17"),
        ("1e Daalsedijk", "1e Daalsedijk"),
    ],
)
def test_tells_a_number_in_a_name_from_a_house_number(search, text, expected_name):
    assert search(text)[0]["name"] == expected_name


@pytest.mark.parametrize("text", ["农业", "大学", "国农业大", "农"])
def test_finds_a_substring_of_a_chinese_name(search, text):
    assert search(text)[0]["name"] == "中国农业大学"


def test_skips_the_locality_before_a_chinese_street(search):
    assert search("北京市海淀区清华东路")[0]["name"] == "清华东路"


def test_finds_the_end_of_a_compound_word(search):
    assert search("minapark")[0]["name"] == "Wilhelminapark"


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Pokrovka Street 10 с1", "улица Покровка 10 с1"),
        ("Apple Spring", "Triq Għajn Tuffieħa"),
        ("Bay Drive", "Triq Għajn Tuffieħa"),
    ],
)
def test_finds_translated_and_alternative_names(search, text, expected_name):
    assert search(text)[0]["name"] == expected_name


@pytest.mark.parametrize(
    "name", ["Bornkamp", "Straße des 17. Juni", "Schönhauser Allee", "Rue du Sacré-Cœur", "улица Покровка"]
)
@pytest.mark.parametrize("edit", ["substitution", "deletion", "insertion", "transposition"])
def test_ranks_the_street_first_after_one_typo_at_any_index(search, name, edit):
    for index in (index for index, character in enumerate(name) if not character.isdigit()):
        head, tail = name[:index], name[index:]
        mistyped_tails = {
            "substitution": "x" + tail[1:],
            "deletion": tail[1:],
            "insertion": "x" + tail,
            "transposition": tail[1::-1] + tail[2:],
        }
        text = head + mistyped_tails[edit]
        assert [result["name"] for result in search(text)[:1]] == [name], text


@pytest.mark.parametrize("text", ["Burgemeester Riegerstr. 5", "Burgemeester Reigerstraat 5 Berlni"])
def test_corrects_a_typo_in_an_abbreviated_word_or_a_locality(search, text):
    assert search(text)[0]["name"] == "Burgemeester Reigerstraat 5"


def test_corrects_a_typo_in_an_incomplete_word(search):
    assert search("Wilhlemina")[0]["name"] == "Wilhelminapark"


def test_keeps_the_street_first_at_each_keystroke(search):
    name = "Schönhauser Allee"
    for length in range(2, len(name) + 1):
        assert search(name[:length])[0]["name"] == name, name[:length]
