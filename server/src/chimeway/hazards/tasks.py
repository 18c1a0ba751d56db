"""Retention of hazard reports."""

from datetime import UTC, datetime

from celery.schedules import crontab
from sqlmodel import col, delete, select

from chimeway.database import create_session
from chimeway.hazards.models import MAX_REPORT_AGE, HazardReport
from chimeway.worker import celery_app

# Small enough for each statement to finish within the statement timeout.
BATCH_SIZE = 10_000


@celery_app.task
def delete_expired_reports() -> None:
    is_expired = col(HazardReport.created_at) < datetime.now(UTC) - MAX_REPORT_AGE
    batch_ids = select(HazardReport.id).where(is_expired).limit(BATCH_SIZE)
    deleted_count = BATCH_SIZE
    while deleted_count == BATCH_SIZE:
        with create_session() as session, session.begin():
            deleted_count = session.exec(
                delete(HazardReport).where(col(HazardReport.id).in_(batch_ids))
            ).rowcount


celery_app.add_periodic_task(crontab(minute="17"), delete_expired_reports.s(), name="delete expired reports")
