from unittest.mock import Mock

import pytest
from sqlalchemy import select

from crumbwise.after_commit import run_after_commit
from crumbwise.extensions import db


@pytest.fixture
def callback(app):
    """A callback that is registered in an open transaction."""
    db.session.execute(select(1))
    registered_callback = Mock()
    run_after_commit(registered_callback)
    return registered_callback


def test_a_callback_runs_once_after_the_commit(callback):
    db.session.commit()
    db.session.commit()

    callback.assert_called_once()


def test_a_savepoint_does_not_run_the_callback(callback):
    db.session.begin_nested().commit()

    callback.assert_not_called()


def test_a_rollback_discards_the_callback(callback):
    db.session.rollback()
    db.session.commit()

    callback.assert_not_called()


def test_a_failing_callback_does_not_stop_the_next(callback):
    callback.side_effect = ConnectionError
    next_callback = Mock()
    run_after_commit(next_callback)

    db.session.commit()

    next_callback.assert_called_once()
