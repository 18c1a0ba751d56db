"""Runs the stages of an import, in parallel processes when the extract is large."""

import multiprocessing
from collections.abc import Sequence
from dataclasses import replace
from multiprocessing.connection import Connection, wait

from chimeway.child_process import bind_to_parent
from chimeway.regions.build import RegionBuild, Stage
from chimeway.regions.errors import RegionError

MIN_PARALLEL_EXTRACT_BYTES = 5_000_000
"""Below this size, starting the processes takes longer than it saves."""
MAX_PARALLEL_EXTRACT_BYTES = 200_000_000
"""Above this size, the sum of the stages' memory matters more than their duration."""


def run_stages(stages: Sequence[Stage], build: RegionBuild) -> None:
    if MIN_PARALLEL_EXTRACT_BYTES <= build.extract_path.stat().st_size <= MAX_PARALLEL_EXTRACT_BYTES:
        run_stages_in_parallel(stages, build)
    else:
        for stage in stages:
            stage(build)


def run_stages_in_parallel(stages: Sequence[Stage], build: RegionBuild) -> None:
    """Run each stage in a process that sends its progress through a pipe. One failure stops them all."""
    context = multiprocessing.get_context("spawn")
    running = {}
    try:
        for stage in stages:
            receiver, sender = context.Pipe(duplex=False)
            with sender:
                stage_build = replace(build, report_progress=sender.send)
                process = context.Process(
                    target=run_stage, args=(stage, stage_build, sender), name=stage.__name__
                )
                process.start()
            running[receiver] = process
        while running:
            ready = wait(list(running))
            for receiver in [receiver for receiver in running if receiver in ready]:
                try:
                    message = receiver.recv()
                except EOFError:
                    process = running.pop(receiver)
                    process.join()
                    if process.exitcode != 0:
                        raise RegionError(
                            f"{process.name} failed with exit code {process.exitcode}"
                        ) from None
                else:
                    if isinstance(message, RegionError):
                        raise message
                    build.report_progress(message)
    finally:
        for process in running.values():
            process.kill()
            process.join()


def run_stage(stage: Stage, build: RegionBuild, sender: "Connection[object, object]") -> None:
    bind_to_parent()
    try:
        stage(build)
    except RegionError as error:
        sender.send(error)
