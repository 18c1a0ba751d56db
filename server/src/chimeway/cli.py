"""Operator commands."""

import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from chimeway.auth.tokens import get_token_secret
from chimeway.open_file_limit import raise_open_file_limit
from chimeway.regions import commands as region_commands
from chimeway.schema_setup import check_migrations, prepare_database
from chimeway.uvicorn_options import get_uvicorn_options

GRACEFUL_SHUTDOWN_TIMEOUT_S = 10
# uvicorn kills a worker that does not answer in time. A start on a busy machine exceeds its default of 5 s.
WORKER_HEALTHCHECK_TIMEOUT_S = 30

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(region_commands.app, name="region")


@app.command("migrate")
def run_migrations() -> None:
    """Create the database if it is missing, and migrate it."""
    prepare_database()


@app.command("serve")
def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
    reload: Annotated[bool, typer.Option(help="Restart when a source file changes.")] = False,
) -> None:
    """Serve the API."""
    get_token_secret()
    check_migrations()
    raise_open_file_limit()
    uvicorn.run(
        "chimeway.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        reload=reload,
        reload_dirs=str(Path(__file__).parent) if reload else None,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_S,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_S,
        **get_uvicorn_options(),
    )


@app.command("openapi")
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document."""
    # Imported here to keep the application out of the process that only supervises the workers.
    from chimeway.main import create_app

    output_path.write_text(json.dumps(create_app().openapi(), indent=2) + "\n", encoding="utf-8")
