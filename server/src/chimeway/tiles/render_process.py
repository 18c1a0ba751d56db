"""The start of a render process. It is apart from the pool, so that the process does not import FastAPI."""

import gc
import os
from contextlib import suppress
from multiprocessing.synchronize import Barrier

from chimeway.child_process import bind_to_parent
from chimeway.database import DATABASE_OUTAGE_ERRORS
from chimeway.tiles.renderer import warm_up_renderer

PROCESS_NICENESS = 5


def initialize_render_process(start_barrier: Barrier) -> None:
    bind_to_parent()
    # The server also starts while PostgreSQL is down.
    with suppress(*DATABASE_OUTAGE_ERRORS):
        warm_up_renderer()
    # Without this, each full collection scans every imported module and delays one tile.
    gc.freeze()
    os.nice(PROCESS_NICENESS)
    start_barrier.wait()
