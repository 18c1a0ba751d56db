"""Builds a region version and makes it visible."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from pathlib import Path

from sqlmodel import Session, func, select

from chimeway.database import get_engine
from chimeway.geocoding.importer import build_search_rows
from chimeway.regions.build import RegionBuild
from chimeway.regions.catalog import clear_region_cache
from chimeway.regions.extent import measure_extent
from chimeway.regions.models import Region, get_version_directory
from chimeway.routing.importer import build_routing_graph
from chimeway.tiles.importer import build_map_layers

Stage = Callable[[RegionBuild], None]
ALL_STAGES: Sequence[Stage] = (build_routing_graph, build_search_rows, build_map_layers)


def import_region(
    name: str,
    extract_paths: Sequence[Path],
    stages: Sequence[Stage] = ALL_STAGES,
    report_progress: Callable[[str], None] = print,
) -> Region:
    (extract_path,) = extract_paths
    bbox, (center_lon, center_lat) = measure_extent(extract_path)
    with Session(get_engine(), expire_on_commit=False) as session:
        version_id = session.exec(select(func.nextval("region_version_id"))).one()
        output_directory = get_version_directory(version_id)
        output_directory.mkdir(parents=True, exist_ok=True)
        for stage in stages:
            stage(RegionBuild(version_id, extract_path, bbox, output_directory, report_progress))
        west, south, east, north = bbox
        region = session.merge(
            Region(
                name=name,
                version_id=version_id,
                west=west,
                south=south,
                east=east,
                north=north,
                center_lat=center_lat,
                center_lon=center_lon,
                imported_at=datetime.now(UTC),
            )
        )
        session.commit()
    clear_region_cache()
    return region
