import asyncio
import multiprocessing
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest

from chimeway.database import fetch_rows, open_connection
from chimeway.errors import ApiError
from chimeway.tiles.render_pool import RenderPool
from dev.server_process import wait_until
from tests.tiles.support import create_job

WAITING_LOCKS_QUERY = "SELECT 1 FROM pg_locks WHERE relation = 'map_feature'::regclass AND NOT granted"
CONNECTIONS_QUERY = (
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND backend_type = 'client backend'"
)


@pytest.fixture
def job(town):
    town.import_map()
    return create_job(town.find_tile((0, 0), 16))


def render_tile(pool, job, *, is_disconnected=False):
    return asyncio.run(pool.render_tile(job, lambda: asyncio.sleep(0, is_disconnected)))


def test_route_is_answered_while_every_render_is_stalled(client, town):
    town.import_map()
    position = town.to_coordinate((0, 50_000))
    with ThreadPoolExecutor(50) as threads, open_connection() as connection:
        connection.execute("LOCK TABLE map_feature")
        urls = [town.get_url((east_m, 0), 19) for east_m in range(-900, 900, 36)]
        tile_requests = [threads.submit(client.get, url) for url in urls]
        wait_until(lambda: fetch_rows(WAITING_LOCKS_QUERY), "a render waits for the table lock")
        response = client.post("/route", json={"origin": position, "destination": position})
        assert response.json()["code"] == "outside_coverage"
        assert not any(request.done() for request in tile_requests)
    assert {request.result().status_code for request in tile_requests} == {200}


def test_ready_pool_has_connected_each_process_to_the_database():
    other_connections = set(fetch_rows(CONNECTIONS_QUERY))
    with closing(RenderPool(2)) as pool:
        asyncio.run(pool.wait_until_ready())

        assert len(set(fetch_rows(CONNECTIONS_QUERY)) - other_connections) == 2


def test_pool_recovers_from_a_killed_process(job):
    other_processes = set(multiprocessing.active_children())
    with closing(RenderPool(1)) as pool:
        [process] = set(multiprocessing.active_children()) - other_processes
        process.kill()
        with pytest.raises(ApiError, match="exited unexpectedly"):
            render_tile(pool, job)
        assert render_tile(pool, job).startswith(b"\x89PNG")


def test_tile_of_a_disconnected_client_is_not_rendered(client, job):
    with pytest.raises(ApiError, match="disconnected"):
        render_tile(client.app.state.render_pool, job, is_disconnected=True)
    assert not job.cache_path.exists()


def test_full_queue_gets_503(client, town, override_settings):
    town.import_map()
    override_settings(max_concurrent_requests=1)
    response = client.get(town.get_url())
    assert (response.status_code, response.headers["retry-after"]) == (503, "1")
