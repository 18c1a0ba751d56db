import psutil
import pytest

from chimeway.schema_setup import DatabaseSetupError, prepare_database
from tests.faults.conftest import stop_temporarily
from tests.faults.report_writer import ReportWriter


def test_crash_and_restart_loses_no_acknowledged_report(deployment):
    writer = ReportWriter(deployment)
    with writer.run_in_background(), stop_temporarily(deployment.postgres):
        assert deployment.client.get("/health").status_code == 503

    assert writer.status_codes <= {201, 503}
    assert writer.list_lost_ids() == []


def test_outage_is_reported_as_temporary(deployment):
    with stop_temporarily(deployment.postgres):
        response = deployment.client.get("/search", params={"q": "Mill"})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert "Retry-After" in response.headers


def test_request_to_a_suspended_database_times_out(deployment):
    postmaster_id = int((deployment.postgres.directory / "postmaster.pid").read_text().split()[0])
    postmaster = psutil.Process(postmaster_id)
    postmaster.suspend()
    processes = [postmaster, *postmaster.children()]
    try:
        for process in processes:
            process.suspend()
        response = deployment.client.get("/search", params={"q": "Mill"})
    finally:
        for process in processes:
            process.resume()

    assert response.status_code == 503
    deployment.wait_until_serving()


def test_missing_role_is_reported_with_the_command_that_creates_it(deployment, override_settings):
    override_settings(database_url=deployment.postgres.url.replace("tester", "unknown"))
    with pytest.raises(DatabaseSetupError, match="createuser --superuser"):
        prepare_database()
