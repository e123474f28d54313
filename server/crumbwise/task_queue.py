"""Binds Celery to the Flask application."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from crumbwise.config import REDIS_TIMEOUT_SECONDS


def init_task_queue(app: Flask) -> None:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        task_ignore_result=True,
        # Every task is safe to repeat, so one whose worker dies is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        # A request must fail at once, not wait, when Redis is unreachable.
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": 5 * REDIS_TIMEOUT_SECONDS,
        },
        **app.config["CELERY"],
    )
    celery.set_default()
    app.extensions["celery"] = celery
