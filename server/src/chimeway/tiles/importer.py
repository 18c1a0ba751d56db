"""The import stage that fills `map_feature` and `map_label`."""

from collections.abc import Iterable, Iterator
from itertools import islice

import numpy as np
import shapely
from psycopg import sql

from chimeway.database import Connection, open_connection
from chimeway.regions.build import RegionBuild, create_partition
from chimeway.tiles.coastline import build_sea
from chimeway.tiles.extract import ExtractReader, Feature
from chimeway.tiles.grid import MAX_ZOOM, SRID, TILE_SIZE_PT, Bounds, get_coverage, get_metres_per_point
from chimeway.tiles.labels.label import Label
from chimeway.tiles.labels.placement import place_labels
from chimeway.tiles.layers import BUILDING, SEA
from chimeway.tiles.models import DETAIL_ZOOMS
from chimeway.tiles.polygons import MAX_VERTEX_COUNT, load_geometries, split_polygon

BATCH_SIZE = 20_000
MIN_AREA_PT2 = 6
MIN_BUILDING_AREA_PT2 = 12
SIMPLIFY_TOLERANCE_PT = 0.3
MAX_CELL_ZOOM = 16

FeatureRow = tuple[str, int, int, bool, bytes]
"""Layer name, level, minimum zoom, whether it is an area, and projected WKB."""

# One row per layer and cell keeps the index small and a tile's data on few pages.
INSERT_FEATURES = sql.SQL("""
    INSERT INTO {partition} (version_id, id, detail_zoom, min_zoom, layer, level, geometry)
    SELECT %(version_id)s, %(first_id)s + row_number() OVER (), %(detail_zoom)s, min_zoom, layer, level,
           ST_SetSRID(geometry, {srid})
    FROM (
        SELECT greatest(min_zoom, %(lowest_zoom)s) AS min_zoom, layer, level,
               ST_Simplify(
                   CASE WHEN is_area THEN ST_Collect(geometry) ELSE ST_LineMerge(ST_Collect(geometry)) END,
                   %(tolerance_m)s
               ) AS geometry
        FROM staged_feature
        WHERE min_zoom <= %(detail_zoom)s
        GROUP BY floor(ST_XMin(geometry) / %(cell_size_m)s), floor(ST_YMin(geometry) / %(cell_size_m)s),
                 1, layer, level, is_area
    ) AS cell
    WHERE NOT ST_IsEmpty(geometry)
""")


def build_map_layers(build: RegionBuild) -> None:
    coverage = get_coverage(build.bbox)
    reader = ExtractReader(build.extract_path)
    with open_connection() as connection:
        build.report_progress("Reading map features")
        _stage_features(connection, _iterate_feature_rows(reader, coverage))
        with (
            create_partition(connection, "map_feature", build.version_id) as feature_partition,
            create_partition(connection, "map_label", build.version_id) as label_partition,
        ):
            build.report_progress("Generalizing map layers")
            _insert_features(connection, feature_partition, build.version_id)
            build.report_progress("Placing map labels")
            _insert_labels(
                connection, label_partition, build.version_id, place_labels(reader.names, coverage)
            )


def _iterate_feature_rows(reader: ExtractReader, coverage: Bounds) -> Iterator[FeatureRow]:
    features = reader.read_features()
    while batch := list(islice(features, BATCH_SIZE)):
        yield from _convert_features(batch)
    coastlines = load_geometries(reader.coastlines)
    street_wkbs = [name.wkb for name in reader.names if name.label_class == "street"]
    streets = load_geometries(street_wkbs)
    for face in build_sea(coastlines, coverage, shapely.get_coordinates(shapely.centroid(streets))):
        for part in split_polygon(face):
            yield SEA.name, 0, SEA.min_zoom, True, shapely.orient_polygons(part).wkb


def _convert_features(features: list[Feature]) -> Iterator[FeatureRow]:
    layers, levels, is_area, wkbs = zip(*features, strict=True)
    # Oriented rings let the renderer fill a whole layer as one path, whatever overlaps within it.
    geometries = shapely.orient_polygons(load_geometries(wkbs, is_area))
    min_areas_pt2 = [MIN_BUILDING_AREA_PT2 if layer == BUILDING else MIN_AREA_PT2 for layer in layers]
    areas_m2 = shapely.area(geometries)
    visible_zooms = np.log2(get_metres_per_point(0) * np.sqrt(min_areas_pt2 / np.maximum(areas_m2, 1)))
    min_zooms = np.maximum([layer.min_zoom for layer in layers], np.ceil(visible_zooms) * is_area).astype(int)
    is_compound = (shapely.get_type_id(geometries) == shapely.GeometryType.MULTIPOLYGON) | (
        shapely.get_num_coordinates(geometries) > MAX_VERTEX_COUNT
    )
    for index, (min_zoom, wkb) in enumerate(zip(min_zooms.tolist(), shapely.to_wkb(geometries), strict=True)):
        columns = (layers[index].name, levels[index], min_zoom, is_area[index])
        if is_area[index] and is_compound[index]:
            for part in split_polygon(geometries[index]):
                yield *columns, shapely.orient_polygons(part).wkb
        elif not is_area[index] or areas_m2[index] > 0:
            yield *columns, wkb


def _stage_features(connection: Connection, rows: Iterable[FeatureRow]) -> None:
    connection.execute("""
        CREATE TEMPORARY TABLE staged_feature
            (layer text COLLATE "C", level integer, min_zoom integer, is_area boolean, geometry geometry)
    """)
    with connection.cursor().copy("COPY staged_feature FROM STDIN (FORMAT BINARY)") as copy:
        copy.set_types(["text", "integer", "integer", "boolean", "bytea"])
        for row in rows:
            copy.write_row(row)


def _insert_features(connection: Connection, partition: sql.Identifier, version_id: int) -> None:
    connection.execute("SET LOCAL work_mem = '128MB'; SET LOCAL jit = off")
    row_count = 0
    lowest_zoom = 0
    for detail_zoom in DETAIL_ZOOMS:
        parameters = {
            "version_id": version_id,
            "first_id": row_count,
            "detail_zoom": detail_zoom,
            "lowest_zoom": lowest_zoom,
            "tolerance_m": SIMPLIFY_TOLERANCE_PT * get_metres_per_point(min(detail_zoom, MAX_ZOOM - 1)),
            "cell_size_m": TILE_SIZE_PT * get_metres_per_point(min(detail_zoom + 1, MAX_CELL_ZOOM)),
        }
        query = INSERT_FEATURES.format(partition=partition, srid=SRID)
        row_count += connection.execute(query, parameters).rowcount
        lowest_zoom = detail_zoom + 1


def _insert_labels(
    connection: Connection, partition: sql.Identifier, version_id: int, labels: Iterable[Label]
) -> None:
    statement = sql.SQL("COPY {} (version_id, id, zoom, label_class, text, geometry) FROM STDIN")
    with connection.cursor().copy(statement.format(partition)) as copy:
        for label_id, label in enumerate(labels):
            geometry = f"SRID={SRID};{label.geometry.wkb_hex}"
            copy.write_row((version_id, label_id, label.zoom, label.label_class, label.text, geometry))
