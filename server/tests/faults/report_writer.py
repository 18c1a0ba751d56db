"""Submits hazard reports in the background while a test injects a fault."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress

import httpx

from dev.server_process import wait_until
from tests.support.accounts import build_report

THREAD_COUNT = 3


class ReportWriter:
    def __init__(self, deployment):
        self.client = deployment.client
        self.headers = deployment.sign_in()
        self.acknowledged_ids = set()
        self.status_codes = set()
        self.stop_event = threading.Event()

    @contextmanager
    def run_in_background(self):
        """Write from before the block starts until after it has ended."""
        with ThreadPoolExecutor() as executor:
            futures = [executor.submit(self.write_reports) for _ in range(THREAD_COUNT)]
            try:
                self.wait_for_acknowledgements()
                yield
                self.wait_for_acknowledgements()
            finally:
                self.stop_event.set()
        for future in futures:
            future.result()

    def write_reports(self):
        while not self.stop_event.wait(0.01):
            report = build_report(lat=10, lon=10)
            # A killed worker resets its connections. A timeout is a hang, and fails the test.
            with suppress(httpx.NetworkError, httpx.RemoteProtocolError):
                response = self.client.post("/hazards", json=report, headers=self.headers)
                self.status_codes.add(response.status_code)
                if response.is_success:
                    self.acknowledged_ids.add(report["id"])

    def wait_for_acknowledgements(self):
        expected_count = len(self.acknowledged_ids) + 20
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count, "reports are acknowledged")

    def list_lost_ids(self):
        lost_ids, params = set(self.acknowledged_ids), {}
        while True:
            page = self.client.get("/account/hazards", params=params, headers=self.headers).json()
            lost_ids -= {hazard["id"] for hazard in page["hazards"]}
            if not page["nextCursor"]:
                return sorted(lost_ids)
            params = {"cursor": page["nextCursor"]}
