"""The Celery application. Each feature declares its tasks and their schedule in its `tasks` module."""

import logging.config

from celery import Celery
from celery.signals import setup_logging

from chimeway.log_format import LOG_CONFIG
from chimeway.redis_client import get_prefixed_key
from chimeway.settings import get_settings

celery_app = Celery("chimeway", broker=get_settings().redis_url)
celery_app.conf.update(
    broker_transport_options={"global_keyprefix": get_prefixed_key("celery:")},
    # Retry forever, so that the worker outlasts a Redis outage of any length.
    broker_connection_max_retries=None,
    broker_connection_retry_on_startup=True,
    task_ignore_result=True,
)
celery_app.autodiscover_tasks(["chimeway.auth", "chimeway.hazards", "chimeway.tiles"])


@setup_logging.connect
def configure_logging(**_: object) -> None:
    logging.config.dictConfig(LOG_CONFIG)
