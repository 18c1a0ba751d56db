"""Retention of sign-in codes."""

from datetime import UTC, datetime

from celery.schedules import crontab
from sqlmodel import col, delete

from chimeway.auth.models import SignInCode
from chimeway.database import create_session
from chimeway.worker import celery_app


@celery_app.task
def delete_expired_codes() -> None:
    with create_session() as session, session.begin():
        session.exec(delete(SignInCode).where(col(SignInCode.expires_at) <= datetime.now(UTC)))


celery_app.add_periodic_task(crontab(minute="*/10"), delete_expired_codes.s(), name="delete expired codes")
