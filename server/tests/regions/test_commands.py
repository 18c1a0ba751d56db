import subprocess

import pytest
from typer.testing import CliRunner

from chimeway.cli import app
from chimeway.regions import commands, versions
from chimeway.regions.importer import import_region
from dev.server_process import CLI_PATH
from tests.support.region_data import list_stored_data


def invoke_command(*arguments):
    return CliRunner().invoke(app, ["region", *arguments], catch_exceptions=False).output


@pytest.fixture(autouse=True)
def no_retention(monkeypatch):
    for module in (commands, versions):
        monkeypatch.setattr(module, "RETENTION_S", 0)


def test_import_shows_progress(grid_path):
    output = invoke_command("import", "town", str(grid_path))
    assert "s] Checking the extract" in output
    assert "s] Region town is being served" in output


def test_list_shows_the_bounding_box(grid_path):
    import_region("town", [grid_path], [])
    assert "174.80, -41.30, 174.81, -41.29" in invoke_command("list")


def test_remove_deletes_the_data(grid_path):
    region = import_region("town", [grid_path])
    invoke_command("remove", "town")
    assert list_stored_data(region.version_id) == []


def test_refusal_is_one_line_and_a_failure_status(tmp_path):
    command = [CLI_PATH, "region", "import", "town", "missing.osm.pbf"]
    result = subprocess.run(command, cwd=tmp_path, capture_output=True, text=True)
    assert (result.returncode, result.stderr) == (1, f"{tmp_path.resolve()}/missing.osm.pbf is not a file\n")
