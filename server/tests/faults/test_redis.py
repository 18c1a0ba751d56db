import json
from contextlib import suppress

from websockets.sync.client import connect

from dev.server_process import CLI_PATH, run_process, wait_until
from tests.faults.conftest import stop_temporarily
from tests.faults.report_writer import ReportWriter
from tests.support.accounts import build_report


def count_subscriptions(deployment):
    with deployment.redis.connect() as connection:
        return len(connection.client_list("pubsub"))


def test_routes_search_and_tiles_work_without_redis(deployment):
    with stop_temporarily(deployment.redis):
        assert deployment.get_map_statuses() == [200, 200, 200]


def test_every_report_is_stored_without_redis(deployment):
    writer = ReportWriter(deployment)
    with writer.run_in_background(), stop_temporarily(deployment.redis):
        writer.wait_for_acknowledgements()

    assert writer.status_codes == {201}
    assert writer.list_lost_ids() == []


def test_import_succeeds_without_redis(deployment):
    with stop_temporarily(deployment.redis):
        result = deployment.import_region("second")

    assert "Redis is unreachable" in result.stderr
    wait_until(lambda: "second" in deployment.client.get("/regions").text, "the region is served")


def test_open_stream_receives_hazards_after_a_restart(deployment):
    headers = deployment.sign_in()

    def is_report_delivered(stream):
        deployment.client.post("/hazards", json=build_report(lat=20.5, lon=20.5), headers=headers)
        with suppress(TimeoutError):
            return "hazard" in json.loads(stream.recv(timeout=0.5))

    with connect(f"ws://127.0.0.1:{deployment.port}/hazards/stream", proxy=None) as stream:
        stream.send(json.dumps({"bbox": [20, 20, 21, 21]}))
        deployment.redis.stop()
        deployment.redis.start()

        wait_until(lambda: count_subscriptions(deployment) == 2, "both workers have subscribed again")
        wait_until(lambda: is_report_delivered(stream), "a report reaches the stream")


def test_celery_worker_prerenders_tiles_after_a_restart(deployment):
    command = [CLI_PATH.with_name("celery"), "--app", "chimeway.worker", "worker", "--concurrency", "1"]

    def count_tile_files():
        return len(list(deployment.data_directory.rglob("*.png")))

    with run_process(command, deployment.environment):
        wait_until(lambda: count_subscriptions(deployment) > 2, "the Celery worker has connected")
        deployment.redis.stop()
        deployment.redis.start()
        previous_count = count_tile_files()

        deployment.import_region("third")

        wait_until(lambda: count_tile_files() > previous_count, "tiles are pre-rendered")
