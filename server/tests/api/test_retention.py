import os
import sys
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from chimeway.auth.models import SignInCode
from chimeway.database import create_session, fetch_rows
from chimeway.hazards import tasks as hazard_tasks
from chimeway.hazards.models import HazardReport
from chimeway.worker import celery_app
from dev.server_process import run_process, wait_until


def insert_rows(*rows):
    with create_session() as session, session.begin():
        session.add_all(rows)


def build_stored_report(age_days):
    created_at = datetime.now(UTC) - timedelta(days=age_days)
    return HazardReport(
        id=uuid4(), lat=0, lon=0, category="other", note=f"{age_days} days", created_at=created_at
    )


def list_notes():
    return [row.note for row in fetch_rows("SELECT note FROM hazard_report")]


def list_code_hashes():
    return [
        row.code_hash
        for row in fetch_rows("SELECT code_hash FROM sign_in_code WHERE email_hash IN ('a', 'b')")
    ]


def test_real_worker_runs_the_scheduled_tasks_and_deletes_only_expired_rows(sign_in):
    now = datetime.now(UTC)
    insert_rows(
        SignInCode(email_hash="a", code_hash="expired", expires_at=now),
        SignInCode(email_hash="b", code_hash="valid", expires_at=now + timedelta(minutes=10)),
        build_stored_report(age_days=91),
        build_stored_report(age_days=89),
    )
    celery_app.loader.import_default_modules()

    with run_process(
        [sys.executable, "-m", "celery", "--app", "chimeway.worker", "worker", "--concurrency=1"], os.environ
    ):
        for entry in celery_app.conf.beat_schedule.values():
            celery_app.send_task(entry["task"])
        wait_until(lambda: len(list_notes()) < 2 and len(list_code_hashes()) < 2, "both tasks have run")

    assert (list_notes(), list_code_hashes()) == (["89 days"], ["valid"])


def test_pruning_continues_past_one_batch(sign_in, monkeypatch):
    monkeypatch.setattr(hazard_tasks, "BATCH_SIZE", 2)
    insert_rows(*(build_stored_report(age_days=91) for _ in range(5)))

    hazard_tasks.delete_expired_reports()

    assert list_notes() == []
