"""Builds a region version and makes it visible."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory

from chimeway.geocoding.importer import build_search_rows
from chimeway.regions.build import ProgressReporter, RegionBuild, Stage
from chimeway.regions.errors import RegionError
from chimeway.regions.extent import Extent, measure_extent
from chimeway.regions.extract import ExtractSource, prepare_extract
from chimeway.regions.models import Region, get_version_directory
from chimeway.regions.stages import run_stages
from chimeway.regions.versions import delete_unused_versions, publish_region, reserve_version
from chimeway.routing.importer import build_routing_graph
from chimeway.tiles.importer import build_map_layers

ALL_STAGES: Sequence[Stage] = (build_routing_graph, build_search_rows, build_map_layers)
NAME_PATTERN = re.compile(r"\w[\w .-]{0,59}")


def import_region(
    name: str,
    extract_paths: Sequence[ExtractSource],
    stages: Sequence[Stage] = ALL_STAGES,
    report_progress: ProgressReporter = print,
) -> Region:
    """Import or replace the region `name`. Until this returns, and if it fails, the old version is served."""
    if not NAME_PATTERN.fullmatch(name):
        raise RegionError(f"The name {name!r} must be 1 to 60 letters, digits, spaces, dots or hyphens")
    delete_unused_versions()
    try:
        with reserve_version() as (connection, version_id):
            extent = build_version(version_id, extract_paths, stages, report_progress)
            west, south, east, north = extent.bbox
            region = Region(
                name=name,
                version_id=version_id,
                west=west,
                south=south,
                east=east,
                north=north,
                center_lat=extent.center_lat,
                center_lon=extent.center_lon,
                imported_at=datetime.now(UTC),
            )
            publish_region(connection, region)
    except BaseException:
        delete_unused_versions()
        raise
    return region


def build_version(
    version_id: int,
    sources: Sequence[ExtractSource],
    stages: Sequence[Stage],
    report_progress: ProgressReporter,
) -> Extent:
    output_directory = get_version_directory(version_id)
    output_directory.mkdir(parents=True)
    # Inside the version's directory, the files of a killed import are deleted with it.
    with TemporaryDirectory(dir=output_directory) as work_directory:
        extract_path = prepare_extract(sources, Path(work_directory), report_progress)
        report_progress("Checking the extract")
        extent = measure_extent(extract_path)
        run_stages(
            stages, RegionBuild(version_id, extract_path, extent.bbox, output_directory, report_progress)
        )
    return extent
