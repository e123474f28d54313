"""Celery tasks. Each one is safe to run twice."""

import logging
import smtplib

from celery import Task, shared_task
from flask import current_app
from kombu.exceptions import OperationalError as BrokerError

from crumbwise.errors import ServiceUnavailableError
from crumbwise.services import aggregates, sessions, sign_in_codes
from crumbwise.services.billing.subscriptions import refresh_play_subscriptions
from crumbwise.services.sign_in_mail import send_code_mail

logger = logging.getLogger(__name__)

MAIL_RETRY_DELAY_SECONDS = 5
MAIL_TIMEOUT_SECONDS = 30


def enqueue_code_mail(email: str, code: str, language: str) -> None:
    try:
        # `argsrepr` keeps the address and the code out of Celery's logs and events.
        deliver_code_mail.apply_async((email, code, language), argsrepr="(redacted)")
    except BrokerError as error:
        logger.error("Task broker unavailable", exc_info=error)
        raise ServiceUnavailableError from error


@shared_task(bind=True, max_retries=None, soft_time_limit=MAIL_TIMEOUT_SECONDS)
def deliver_code_mail(task: Task, email: str, code: str, language: str) -> None:
    """Send the code, retrying for as long as it can still be used."""
    try:
        if sign_in_codes.is_code_current(email, code):
            send_code_mail(email, code, language)
    except Exception as error:
        # Celery would log the exception's message, in which SMTP servers quote the address.
        logger.warning("Sign-in mail was not sent", exc_info=error)
        if not _is_permanent_refusal(error):
            raise task.retry(countdown=MAIL_RETRY_DELAY_SECONDS, argsrepr="(redacted)") from None


def _is_permanent_refusal(error: Exception) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        status >= 500 for status, _ in error.recipients.values()
    )


@shared_task
def delete_expired_credentials() -> None:
    sign_in_codes.delete_expired_codes()
    sessions.delete_expired_sessions()


@shared_task
def refresh_aggregates() -> None:
    aggregates.refresh_expired_aggregates()


@shared_task
def refresh_subscriptions() -> None:
    refresh_play_subscriptions(current_app.extensions["receipt_verifiers"])
