"""Stores and anonymizes reports."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, func, select, update

from chimeway.errors import RetryLaterError
from chimeway.hazards.models import HazardReport
from chimeway.hazards.schemas import Hazard, HazardSubmission
from chimeway.settings import get_settings

INSERT_LOCK_NAME = "hazard_report insert"


def store_report(session: Session, account_id: UUID, submission: HazardSubmission) -> tuple[Hazard, bool]:
    """Return the stored hazard, and whether this call created it."""
    # Inserts commit in the order of their sequence numbers, so a cache that has read up to one number
    # (see `nearby`) cannot miss a lower one. The lock also covers two accounts that send the same id.
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(INSERT_LOCK_NAME))))
    if existing_report := session.get(HazardReport, submission.id):
        return Hazard.model_validate(existing_report, from_attributes=True), False

    now = datetime.now(UTC)
    _check_daily_limit(session, account_id, now)
    report = HazardReport(
        **submission.model_dump(exclude={"note"}),
        note=submission.note or None,
        account_id=account_id,
        created_at=now,
    )
    session.add(report)
    return Hazard.model_validate(report, from_attributes=True), True


def anonymize_reports(session: Session, account_id: UUID) -> None:
    session.exec(
        update(HazardReport)
        .where(col(HazardReport.account_id) == account_id)
        .values(account_id=None, note=None)
    )


def _check_daily_limit(session: Session, account_id: UUID, now: datetime) -> None:
    limit = get_settings().max_reports_per_day
    day_start = now.replace(hour=0, minute=0, second=0, microsecond=0)
    report_count = session.exec(
        select(func.count()).where(
            HazardReport.account_id == account_id, HazardReport.created_at >= day_start
        )
    ).one()
    if report_count >= limit:
        raise RetryLaterError(
            429,
            "daily_limit_exceeded",
            f"An account can send {limit} reports per UTC day.",
            retry_after_s=(day_start + timedelta(days=1) - now).total_seconds(),
        )
