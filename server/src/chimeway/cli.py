"""Operator commands."""

import json
from pathlib import Path

import typer

from chimeway.main import create_app
from chimeway.regions.importer import import_region
from chimeway.schema_setup import create_database_if_missing, migrate_database

app = typer.Typer(no_args_is_help=True)


@app.command("migrate")
def run_migrations() -> None:
    """Create the database if it is missing, and migrate it."""
    create_database_if_missing()
    migrate_database()


@app.command("import-region")
def run_import(name: str, extracts: list[Path]) -> None:
    """Import or replace a region."""
    import_region(name, extracts)


@app.command("openapi")
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document."""
    output_path.write_text(json.dumps(create_app().openapi(), indent=2) + "\n", encoding="utf-8")
