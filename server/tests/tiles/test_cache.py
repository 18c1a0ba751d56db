import os

from chimeway.regions.models import get_version_directory
from chimeway.regions.versions import remove_region
from chimeway.tiles.cache import DISK_BLOCK_BYTES, prune_cache, render_into_cache
from chimeway.tiles.tasks import prerender_tiles
from chimeway.tiles.themes import Theme
from tests.tiles.support import create_job


def test_pruning_deletes_the_least_recently_used_tiles(town, override_settings, tmp_path):
    town.import_map()
    override_settings(tile_cache_size_mb=1, data_directory=tmp_path)
    paths = [create_job(town.find_tile((0, 0), zoom)).cache_path for zoom in range(10, 15)]
    for age_rank, path in enumerate(paths):
        path.parent.mkdir(parents=True)
        path.write_bytes(bytes(300_000))
        os.utime(path, (age_rank, age_rank))
    prune_cache()
    assert [path.exists() for path in paths] == [False, False, False, True, True]


def test_pruning_counts_a_small_tile_as_one_disk_block(override_settings, tmp_path):
    override_settings(tile_cache_size_mb=1, data_directory=tmp_path)
    column_directory = get_version_directory(1) / "tiles/key/19/0"
    column_directory.mkdir(parents=True)
    for y in range(300):
        (column_directory / f"{y}.png").write_bytes(bytes(500))
    prune_cache()
    assert 0 < len(list(column_directory.iterdir())) * DISK_BLOCK_BYTES <= 1024**2


def test_pruning_keeps_the_other_files_of_a_version(override_settings, tmp_path):
    override_settings(tile_cache_size_mb=0, data_directory=tmp_path)
    graph_path = get_version_directory(1) / "graph.npy"
    graph_path.parent.mkdir(parents=True)
    graph_path.write_bytes(b"graph")
    prune_cache()
    assert graph_path.exists()


def test_failed_write_returns_the_tile_and_leaves_no_file(town):
    town.import_map()
    job = create_job(town.find_tile((0, 0), 16))
    job.cache_path.mkdir(parents=True)
    assert render_into_cache(job).startswith(b"\x89PNG")
    assert list(job.cache_path.parent.iterdir()) == [job.cache_path]


def test_prerendering_caches_the_low_zooms_in_both_themes(town):
    prerender_tiles(town.import_map().version_id)
    cached = {
        (zoom, theme)
        for zoom in range(16)
        for theme in Theme
        if create_job(town.find_tile((0, 0), zoom), theme).cache_path.exists()
    }
    assert cached == {(zoom, theme) for zoom in range(14) for theme in Theme}


def test_prerendering_skips_a_removed_region(town):
    region = town.import_map()
    remove_region(region.name)
    prerender_tiles(region.version_id)
    assert not (get_version_directory(region.version_id) / "tiles").exists()
