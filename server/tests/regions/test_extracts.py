import copy
import threading
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer

import osmium
import pytest

from chimeway.regions.catalog import list_regions
from chimeway.regions.errors import RegionError
from chimeway.regions.extract import parse_source
from chimeway.regions.importer import import_region
from chimeway.settings import get_settings
from tests.support.osm_file import OsmFile
from tests.support.street_grid import build_trip

ROAD = {"highway": "residential"}


def read_imported_objects(sources):
    """Import `sources`, and return the type and id of each object that a stage receives."""
    objects = []

    def record_objects(build):
        objects.extend((item.type_str(), item.id) for item in osmium.FileProcessor(build.extract_path))

    import_region("extracts", sources, [record_objects])
    return objects


def write_part(osm_file, ways, path):
    part = copy.copy(osm_file)
    part.ways = ways
    node_ids = {node_id for way in ways for node_id in way.nodes}
    part.nodes = {position: node for position, node in osm_file.nodes.items() if node.id in node_ids}
    return part.write(path)


@pytest.fixture
def file_server_url(tmp_path):
    with ThreadingHTTPServer(
        ("127.0.0.1", 0), partial(SimpleHTTPRequestHandler, directory=tmp_path)
    ) as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_route_crosses_the_border_of_two_extracts(client, grid, tmp_path):
    grid.add_way([(1000, 1000), (3000, 1000)], ROAD)
    west_path = write_part(grid, grid.ways[:-1], tmp_path / "west.osm.pbf")
    east_path = write_part(grid, grid.ways[-1:], tmp_path / "east.osm.pbf")
    import_region("extracts", [east_path, west_path])

    response = client.post("/route", json=build_trip(grid, (0, 1000), (3000, 1000)))

    assert response.json()["routes"][0]["distanceM"] == pytest.approx(3000, abs=15)


def test_overlapping_extracts_give_each_object_once(grid, grid_path, tmp_path):
    first_path = write_part(grid, grid.ways[:7], tmp_path / "first.osm.pbf")
    second_path = write_part(grid, grid.ways[3:], tmp_path / "second.osm.pbf")
    assert read_imported_objects([second_path, first_path]) == read_imported_objects([grid_path])


def test_unsorted_extract_is_sorted(grid, grid_path, tmp_path):
    with osmium.SimpleWriter(tmp_path / "unsorted.osm") as writer:
        for item in reversed([*grid.nodes.values(), *grid.ways]):
            writer.add(item)
    assert read_imported_objects([tmp_path / "unsorted.osm"]) == read_imported_objects([grid_path])


@pytest.mark.parametrize("file_name", ["grid.osm", "grid.osm.gz", "grid.osm.bz2", "größe 1.pbf"])
def test_reads_each_file_format(grid, grid_path, tmp_path, file_name):
    assert read_imported_objects([grid.write(tmp_path / file_name)]) == read_imported_objects([grid_path])


def test_imports_from_a_url(grid_path, file_server_url):
    source = parse_source(f"{file_server_url}/{grid_path.name}?key=1")
    assert read_imported_objects([source]) == read_imported_objects([grid_path])


def test_failed_download_names_the_status(file_server_url):
    with pytest.raises(RegionError, match="HTTP status 404"):
        import_region("extracts", [parse_source(f"{file_server_url}/missing.osm.pbf")])


def test_missing_file_is_refused(tmp_path):
    with pytest.raises(RegionError, match=r"missing\.osm\.pbf is not a file"):
        import_region("extracts", [tmp_path / "missing.osm.pbf"])


def test_extract_without_roads_is_refused(tmp_path):
    osm_file = OsmFile()
    osm_file.add_node((0, 0), {"amenity": "cafe"})
    with pytest.raises(RegionError, match="no roads"):
        import_region("extracts", [osm_file.write(tmp_path / "cafe.osm.pbf")])


@pytest.mark.parametrize(
    ("file_name", "create_content", "expected_message"),
    [
        ("bad.osm.pbf", lambda content: content[:-20], "is truncated or is not an OpenStreetMap file"),
        ("bad.osm.pbf", lambda content: content[:10], "is truncated or is not an OpenStreetMap file"),
        ("bad.osm.pbf", lambda _: b"", "is empty"),
        ("bad.osm.pbf", lambda _: b"<html>Not found</html>", "is not an OpenStreetMap file"),
        ("bad.osm", lambda _: b'<gpx version="1.1"></gpx>', "is not an OpenStreetMap file"),
        ("bad.osm", lambda _: b'<osm version="0.6"><node id="1"', "is truncated"),
        ("bad.zip", lambda content: content, "is not an OpenStreetMap file"),
    ],
)
def test_bad_file_is_refused_and_changes_nothing(
    grid_path, tmp_path, file_name, create_content, expected_message
):
    region = import_region("extracts", [grid_path], [])
    regions_directory = get_settings().data_directory / "regions"
    previous_directories = set(regions_directory.iterdir())
    (tmp_path / file_name).write_bytes(create_content(grid_path.read_bytes()))

    with pytest.raises(RegionError, match=f"{file_name} .*{expected_message}"):
        import_region("extracts", [tmp_path / file_name])

    assert list_regions()[0].version_id == region.version_id
    assert set(regions_directory.iterdir()) <= previous_directories
