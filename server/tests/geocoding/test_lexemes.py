from hypothesis import given
from hypothesis import strategies as st

from chimeway.geocoding.lexemes import list_typo_keys
from chimeway.geocoding.text import split_words


@given(st.text("abcd", min_size=3, max_size=12), st.integers(0, 11), st.sampled_from("abcd"))
def test_words_one_edit_apart_share_a_typo_key(word, index, letter):
    head, tail = word[:index], word[index:]
    for edited_tail in (tail[1:], letter + tail[1:], letter + tail, tail[1::-1] + tail[2:]):
        assert set(list_typo_keys(word)) & set(list_typo_keys(head + edited_tail))


@given(st.text())
def test_words_hold_no_tsquery_or_like_syntax(text):
    assert not set("".join(split_words(text))) & set("'\\%_:*&|!()#@^= \0\n")
