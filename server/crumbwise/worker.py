"""The production task processes: `celery -A crumbwise.worker worker` and `... beat`."""

import os
from typing import Any

from celery.schedules import crontab
from celery.signals import setup_logging

from crumbwise import create_app, tasks
from crumbwise.config import TASK_STATEMENT_TIMEOUT_MS, load_service_config
from crumbwise.logs import configure_logging

app = create_app(load_service_config(os.environ, TASK_STATEMENT_TIMEOUT_MS)).extensions["celery"]

# Reports age at midnight UTC. Running every hour also covers a midnight that was missed.
app.add_periodic_task(crontab(minute=0), tasks.refresh_aggregates.s())
app.add_periodic_task(crontab(minute=30), tasks.delete_expired_credentials.s())
app.add_periodic_task(crontab(minute="*/15"), tasks.refresh_subscriptions.s())


@setup_logging.connect
def replace_celery_logging(**_details: Any) -> None:
    configure_logging()
