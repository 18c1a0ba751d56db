import os

import pytest
from sqlalchemy import make_url

from chimeway.regions.catalog import clear_region_cache
from chimeway.regions.importer import import_region
from dev import prepare
from dev.scratch_database import drop_database
from tests.support.sockets import find_free_port
from tests.support.street_grid import create_street_grid


@pytest.fixture
def demo_imports(monkeypatch, override_settings, tmp_path):
    """Use a database that does not exist yet, and record each import of the demo town."""
    url = make_url(os.environ["DATABASE_URL"])
    database_url = url.set(database=f"{url.database}_prepare").render_as_string(False)
    override_settings(database_url=database_url, data_directory=tmp_path / "data")
    extract_path = create_street_grid().write(tmp_path / "grid.osm.pbf")
    regions = []
    monkeypatch.setattr(
        prepare, "import_demo_town", lambda: regions.append(import_region("bellford", [extract_path], []))
    )
    clear_region_cache()
    yield regions
    drop_database(database_url)
    clear_region_cache()


def test_imports_the_demo_town_only_on_the_first_run(demo_imports):
    prepare.prepare_backend()
    prepare.prepare_backend()
    assert len(demo_imports) == 1


def test_imports_the_demo_town_again_when_its_files_are_missing(demo_imports, override_settings, tmp_path):
    prepare.prepare_backend()
    override_settings(data_directory=tmp_path / "other_clone")
    prepare.prepare_backend()
    assert len(demo_imports) == 2


@pytest.mark.parametrize(
    ("variable", "url", "expected_message"),
    [
        ("database_url", "postgresql://127.0.0.1:{port}/chimeway", "Start PostgreSQL, or set DATABASE_URL"),
        ("redis_url", "redis://127.0.0.1:{port}", "Start Redis, or set REDIS_URL"),
    ],
)
def test_unreachable_service_is_reported_in_one_line(override_settings, variable, url, expected_message):
    override_settings(**{variable: url.format(port=find_free_port())})
    with pytest.raises(SystemExit, match=rf"\A.*{expected_message}.*\Z"):
        prepare.prepare_backend()
