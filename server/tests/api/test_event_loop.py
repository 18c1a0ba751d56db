import asyncio
import socket
from contextlib import ExitStack

import uvicorn

from chimeway.uvicorn_options import get_uvicorn_options

CONNECTION_COUNT = 100


async def count_iterations_to_accept(connection_count):
    writers = []
    async with await asyncio.start_server(lambda _, writer: writers.append(writer), "127.0.0.1", 0) as server:
        with ExitStack() as connections:
            for _ in range(connection_count):
                connections.enter_context(socket.create_connection(server.sockets[0].getsockname()))
            iteration_count = 0
            while len(writers) < connection_count:
                await asyncio.sleep(0)
                iteration_count += 1
        for writer in writers:
            writer.close()
    return iteration_count


def test_event_loop_accepts_waiting_connections_together():
    config = uvicorn.Config("unused:app", loop=get_uvicorn_options()["loop"], log_config=None)

    with asyncio.Runner(loop_factory=config.get_loop_factory()) as runner:
        assert runner.run(count_iterations_to_accept(CONNECTION_COUNT)) < CONNECTION_COUNT / 10
