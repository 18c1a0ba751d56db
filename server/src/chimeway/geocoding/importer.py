"""The import stage that fills the search tables."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import ExitStack

import numpy as np
import shapely
from psycopg import sql
from sqlmodel import SQLModel

from chimeway.database import Connection, open_connection
from chimeway.geocoding.abbreviations import STREET_TYPE_WORDS
from chimeway.geocoding.address_format import format_locality, format_street_line
from chimeway.geocoding.clustering import assign_group_ids, cluster_points, find_central_indexes
from chimeway.geocoding.extract import Address, read_extract
from chimeway.geocoding.features.areas import build_area_features
from chimeway.geocoding.features.feature import Feature
from chimeway.geocoding.features.places import build_place_features
from chimeway.geocoding.features.streets import build_street_features
from chimeway.geocoding.house_numbers import parse_house_key
from chimeway.geocoding.lexemes import (
    CATEGORY_MARKER,
    CONTEXT_MARKER,
    DISPLAYED_NAME_MARKER,
    WHOLE_NAME_MARKER,
    format_tsvector,
    list_name_terms,
    list_typo_keys,
)
from chimeway.geocoding.localities import assign_countries, assign_localities, get_lon_lats
from chimeway.geocoding.models import SearchAddress, SearchFeature, SearchShape, SearchTerm
from chimeway.geocoding.text import Words, list_name_spellings
from chimeway.regions.build import RegionBuild, create_partition

Row = tuple[object, ...]

MAX_DUPLICATE_ADDRESS_GAP_M = 120


def build_search_rows(build: RegionBuild) -> None:
    build.report_progress("Reading addresses and names")
    extract = read_extract(build.extract_path, build.bbox)
    build.report_progress("Merging streets and places")
    named_addresses = [named_object.address for named_object in extract.streets + extract.places]
    assign_localities(extract, extract.addresses + named_addresses)
    assign_countries(extract.addresses + named_addresses)
    streets = build_street_features(extract)
    features = streets + build_place_features(extract) + build_area_features(extract, streets)

    build.report_progress(f"Indexing {len(features)} names and {len(extract.addresses)} addresses")
    rows_by_model: dict[type[SQLModel], Iterable[Row]] = {
        SearchFeature: _build_feature_rows(features),
        SearchAddress: _build_address_rows(extract.addresses, streets),
        SearchShape: _build_shape_rows(features),
        SearchTerm: _build_term_rows(features),
    }
    with open_connection() as connection, ExitStack() as partitions:
        for model, rows in rows_by_model.items():
            table_name = str(model.__tablename__)
            partition = partitions.enter_context(create_partition(connection, table_name, build.version_id))
            _copy_rows(connection, partition, ((build.version_id, *row) for row in rows))


def _copy_rows(connection: Connection, partition: sql.Identifier, rows: Iterable[Row]) -> None:
    with connection.cursor().copy(sql.SQL("COPY {} FROM STDIN WITH (FREEZE)").format(partition)) as copy:
        for row in rows:
            copy.write_row(row)


def _list_spellings(labels: Iterable[str]) -> list[Words]:
    spellings = (words for label in dict.fromkeys(labels) for words in list_name_spellings(label))
    return list(dict.fromkeys(filter(None, spellings)))


def _list_terms(spellings: Iterable[Words]) -> set[str]:
    return {term for words in spellings for term, _, _ in list_name_terms(words)}


def _list_joined_names(words: Words) -> list[str]:
    """Join `words` with and without a leading street type, which riders often leave out."""
    has_street_type = len(words) > 1 and words[0] in STREET_TYPE_WORDS
    return ["".join(words), *(["".join(words[1:])] if has_street_type else [])]


def _build_feature_rows(features: Sequence[Feature]) -> Iterator[Row]:
    for feature_id, feature in enumerate(features):
        names = _list_spellings(feature.names)
        if feature.category_key == "postcode":
            names = [("".join(names[0]),)]
        context = sorted({word for words in _list_spellings(feature.context) for word in words})
        lexemes = [
            *_list_terms(names),
            *(WHOLE_NAME_MARKER + name for words in names for name in _list_joined_names(words)),
            *(DISPLAYED_NAME_MARKER + name for name in _list_joined_names(names[0])),
            *(CONTEXT_MARKER + word for word in context),
            CATEGORY_MARKER + feature.category_key,
        ]
        yield (
            feature_id,
            feature.lat,
            feature.lon,
            feature.importance,
            feature.street_id,
            format_tsvector(lexemes),
            feature.names[0],
            feature.address,
            feature.category_key,
            "\n".join(" ".join(words) for words in names),
            " ".join(context),
        )


def _build_address_rows(addresses: Sequence[Address], streets: Sequence[Feature]) -> Iterator[Row]:
    entries = [
        (street.street_id, parse_house_key(addresses[index].house_number), addresses[index])
        for street in streets
        for index in street.address_indexes
    ]
    lon_lats = get_lon_lats([address for _, _, address in entries])
    group_ids = assign_group_ids((street_id, house_key) for street_id, house_key, _ in entries)
    labels = cluster_points(lon_lats, group_ids, MAX_DUPLICATE_ADDRESS_GAP_M)
    searchable_indexes = set(find_central_indexes(lon_lats, labels).tolist())
    for index, (street_id, house_key, address) in enumerate(entries):
        yield (
            index,
            street_id if index in searchable_indexes else None,
            house_key,
            format_street_line(address),
            format_locality(address),
            f"SRID=4326;POINT({address.lon:.7f} {address.lat:.7f})",
        )


def _build_shape_rows(features: Sequence[Feature]) -> Iterator[Row]:
    geometries = shapely.set_srid(np.array([feature.geometry for feature in features], dtype=object), 4326)
    for feature_id, wkb in enumerate(shapely.to_wkb(geometries, hex=True, include_srid=True)):
        if wkb is not None:
            yield feature_id, wkb


def _build_term_rows(features: Sequence[Feature]) -> Iterator[Row]:
    """Yield the words of all names, and the joined words of street names."""
    street_names = [
        name for feature in features if feature.category_key == "street" for name in feature.names
    ]
    all_names = [name for feature in features for name in feature.names]
    terms = _list_terms(_list_spellings(street_names)).union(*_list_spellings(all_names))
    for term in sorted(terms):
        if not term.isdigit():
            yield term, list_typo_keys(term)
