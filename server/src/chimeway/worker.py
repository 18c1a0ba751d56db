"""The Celery application. Each feature declares its tasks and their schedule in its `tasks` module."""

from celery import Celery

from chimeway.settings import get_settings

celery_app = Celery("chimeway", broker=get_settings().redis_url)
celery_app.autodiscover_tasks(["chimeway.auth", "chimeway.hazards", "chimeway.tiles"])
