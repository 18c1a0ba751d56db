import os
import threading

import pytest

from chimeway.regions.build import RegionBuild
from chimeway.regions.errors import RegionError
from chimeway.regions.stages import run_stages_in_parallel


def report_process_id(build):
    build.report_progress(str(os.getpid()))


def block_forever(_build):
    threading.Event().wait()


def refuse_extract(_build):
    raise RegionError("no rideable way")


def exit_abruptly(_build):
    os._exit(3)


def run_in_parallel(stages, directory):
    messages = []
    run_stages_in_parallel(stages, RegionBuild(1, directory, (0, 0, 1, 1), directory, messages.append))
    return messages


def test_each_stage_reports_progress_from_its_own_process(tmp_path):
    process_ids = run_in_parallel([report_process_id, report_process_id], tmp_path)
    assert len({*process_ids, str(os.getpid())}) == 3


def test_region_error_of_a_stage_reaches_the_caller(tmp_path):
    with pytest.raises(RegionError, match="no rideable way"):
        run_in_parallel([refuse_extract], tmp_path)


def test_crash_of_one_stage_stops_the_others(tmp_path):
    with pytest.raises(RegionError, match="exit_abruptly failed with exit code 3"):
        run_in_parallel([block_forever, exit_abruptly], tmp_path)
