"""The operator's region commands."""

import time
from typing import Annotated

import typer
from kombu.exceptions import OperationalError
from rich.console import Console
from rich.table import Table

from chimeway.regions.catalog import list_regions
from chimeway.regions.extract import parse_source
from chimeway.regions.versions import (
    RETENTION_S,
    count_retired_versions,
    delete_unused_versions,
    remove_region,
)
from chimeway.schema_setup import prepare_database
from chimeway.worker import celery_app

app = typer.Typer(no_args_is_help=True, help="Import, list and remove regions.")


@app.command("import")
def run_import(
    name: str, extracts: Annotated[list[str], typer.Argument(help="OpenStreetMap files or URLs.")]
) -> None:
    """Import or replace a region. Several extracts are merged."""
    # Imported here because the stages' libraries take seconds to load, and no other command needs them.
    from chimeway.regions.importer import import_region

    start_time = time.monotonic()

    def print_progress(message: str) -> None:
        typer.echo(f"[{time.monotonic() - start_time:4.0f} s] {message}")

    prepare_database()
    region = import_region(name, [parse_source(text) for text in extracts], report_progress=print_progress)
    print_progress(f"Region {name} is being served")
    enqueue_prerendering(region.version_id)
    delete_retired_versions()


@app.command("list")
def print_regions() -> None:
    """List the served regions."""
    prepare_database()
    table = Table("Name", "Version", "West, south, east, north", "Imported (UTC)", box=None)
    for region in list_regions():
        bbox = ", ".join(f"{value:.2f}" for value in (region.west, region.south, region.east, region.north))
        table.add_row(region.name, str(region.version_id), bbox, f"{region.imported_at:%Y-%m-%d %H:%M}")
    Console().print(table if table.rows else "No region is imported.")


@app.command("remove")
def run_removal(name: str) -> None:
    """Stop serving a region and delete its data."""
    prepare_database()
    remove_region(name)
    typer.echo(f"Region {name} is no longer served")
    delete_retired_versions()


def enqueue_prerendering(version_id: int) -> None:
    try:
        with celery_app.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
            celery_app.send_task(
                "chimeway.tiles.tasks.prerender_tiles", [version_id], connection=connection, retry=False
            )
    except OperationalError:
        typer.echo("Redis is unreachable, so each tile will be drawn at its first request", err=True)


def delete_retired_versions() -> None:
    if count_retired_versions():
        typer.echo(f"Deleting the old data in {RETENTION_S} s, when its last requests have finished")
        time.sleep(RETENTION_S)
    delete_unused_versions()
