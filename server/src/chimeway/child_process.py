"""Ties a `multiprocessing` child's lifetime to its parent's."""

import multiprocessing
import os
import signal
import threading


def bind_to_parent() -> None:
    """Leave Ctrl-C to the parent, and exit when the parent does, even if it is killed."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
