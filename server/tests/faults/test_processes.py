import psutil
import psycopg

from dev.server_process import run_process, wait_until
from tests.faults.report_writer import ReportWriter
from tests.support.region_data import list_stored_data


def list_api_workers(deployment):
    children = psutil.Process(deployment.server.pid).children()
    return [
        child for child in children if child.status() != psutil.STATUS_ZOMBIE and child.net_connections("tcp")
    ]


def fetch_values(deployment, query):
    with psycopg.connect(deployment.postgres.url) as connection:
        return [value for (value,) in connection.execute(query)]


def test_killed_worker_is_replaced_and_loses_no_acknowledged_report(deployment):
    writer = ReportWriter(deployment)
    with writer.run_in_background():
        killed_worker = list_api_workers(deployment)[0]
        killed_worker.kill()
        wait_until(lambda: not killed_worker.is_running(), "the worker has exited")
        wait_until(lambda: len(list_api_workers(deployment)) == 2, "the worker is replaced")

    assert writer.list_lost_ids() == []


def test_every_request_succeeds_while_the_region_is_replaced(deployment):
    statuses = set()
    with run_process(deployment.build_import_command("town"), deployment.environment) as process:
        while process.poll() is None:
            statuses.update(deployment.get_map_statuses())

    assert (process.returncode, statuses) == (0, {200})


def test_killed_import_changes_nothing_and_the_next_one_deletes_its_data(deployment, override_settings):
    override_settings(database_url=deployment.postgres.url, data_directory=deployment.data_directory)
    served_ids = fetch_values(deployment, "SELECT version_id FROM region ORDER BY name")
    with psycopg.connect(deployment.postgres.url) as connection:
        # This lock stops the import after it has written its files and partitions.
        connection.execute("LOCK TABLE region IN SHARE MODE")
        with run_process(deployment.build_import_command("town"), deployment.environment):
            wait_until(
                lambda: fetch_values(deployment, "SELECT pid FROM pg_locks WHERE NOT granted"), "it blocks"
            )
    [killed_id] = fetch_values(deployment, "SELECT max(id) FROM region_version")

    assert fetch_values(deployment, "SELECT version_id FROM region ORDER BY name") == served_ids
    assert deployment.get_map_statuses() == [200, 200, 200]
    assert list_stored_data(killed_id) != []
    deployment.import_region("fourth")
    assert list_stored_data(killed_id) == []
