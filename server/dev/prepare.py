"""Checks PostgreSQL and Redis, migrates the database, and imports the demo town if no region is usable."""

import multiprocessing
import shutil
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import redis
import typer

from chimeway.redis_client import get_redis
from chimeway.regions.catalog import list_regions
from chimeway.regions.commands import run_import
from chimeway.regions.models import get_version_directory
from chimeway.routing.warm_up import warm_up_routing
from chimeway.schema_setup import DatabaseSetupError, create_database_if_missing, prepare_database
from chimeway.settings import get_settings
from dev.demo_town.layout import TOWN_NAME
from dev.demo_town.town import write_town
from dev.scratch_database import drop_database

DEMO_REGION_NAME = TOWN_NAME.lower()


def prepare_backend(
    reset: Annotated[bool, typer.Option(help="First delete the database and the data directory.")] = False,
) -> None:
    check_redis()
    try:
        if reset:
            delete_all_data()
        prepare_database()
    except DatabaseSetupError as error:
        sys.exit(str(error))

    names = {region.name for region in list_regions()}
    usable_names = {
        region.name for region in list_regions() if get_version_directory(region.version_id).exists()
    }
    for name in names - usable_names - {DEMO_REGION_NAME}:
        print(f"The files of region {name} are not in {get_settings().data_directory}. Import it again.")
    if not usable_names or DEMO_REGION_NAME in names - usable_names:
        import_demo_town()


def check_redis() -> None:
    try:
        get_redis().ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Cannot connect to Redis ({str(error).rstrip('.')}). Start Redis, or set REDIS_URL.")


def delete_all_data() -> None:
    # Reports an unreachable PostgreSQL in one line, which dropping does not.
    create_database_if_missing()
    drop_database(get_settings().database_url)
    shutil.rmtree(get_settings().data_directory, ignore_errors=True)


def import_demo_town() -> None:
    print(f"Generating {TOWN_NAME}, the demo town", flush=True)
    # Without a cache, compiling the router takes longer than the import, so the two overlap.
    compiler = multiprocessing.get_context("spawn").Process(target=warm_up_routing, daemon=True)
    compiler.start()
    with TemporaryDirectory() as directory:
        extract_path = Path(directory) / f"{DEMO_REGION_NAME}.osm.pbf"
        write_town(extract_path)
        run_import(DEMO_REGION_NAME, [str(extract_path)])
    print("Preparing the router", flush=True)
    compiler.join()


if __name__ == "__main__":
    typer.run(prepare_backend)
