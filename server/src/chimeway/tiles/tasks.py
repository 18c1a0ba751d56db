"""Background work for tiles."""

from chimeway.regions.catalog import clear_region_cache, list_regions
from chimeway.tiles.cache import PruneSchedule, prune_cache, render_into_cache
from chimeway.tiles.grid import iterate_tiles
from chimeway.tiles.job import create_tile_job, get_region_coverage
from chimeway.tiles.themes import Theme
from chimeway.worker import celery_app

MAX_PRERENDER_ZOOM = 13
MAX_PRERENDER_TILE_COUNT = 2000
"""A large region is pre-rendered up to the last zoom that has at most this many tiles."""


@celery_app.task
def prerender_tiles(version_id: int) -> None:
    """Cache the low zooms of a region version in both themes. Stops once the version is no longer served."""
    clear_region_cache()
    region = next((region for region in list_regions() if region.version_id == version_id), None)
    if region is None:
        return
    prune_schedule = PruneSchedule()
    for zoom in range(MAX_PRERENDER_ZOOM + 1):
        tiles = list(iterate_tiles(get_region_coverage(region), zoom))
        if len(tiles) > MAX_PRERENDER_TILE_COUNT:
            break
        for job in (create_tile_job(tile, theme, list_regions()) for theme in Theme for tile in tiles):
            if job is None or version_id not in job.coverages:
                return
            if not job.cache_path.exists() and prune_schedule.record_write(len(render_into_cache(job))):
                prune_cache()
