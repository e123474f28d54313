"""The Flask extension objects, shared by every application instance."""

from flask import Flask
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from psycopg import Cursor, pq
from sqlalchemy import event

from crumbwise.config import SEARCH_BIND_KEY, SERVER_DIRECTORY
from crumbwise.models.base import Model

db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
mail = Mail()
socketio = SocketIO()
# The default limit applies per route and client address; mobile carriers share addresses widely.
# While Redis is unreachable, each process enforces the same limits from its own memory.
limiter = Limiter(
    get_remote_address, default_limits=["1200/minute"], in_memory_fallback_enabled=True
)


def init_extensions(app: Flask) -> None:
    db.init_app(app)
    with app.app_context():
        event.listen(db.engines[SEARCH_BIND_KEY], "before_cursor_execute", _request_binary_rows)
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    jwt.init_app(app)
    mail.init_app(app)
    limiter.init_app(app)
    socketio.init_app(
        app,
        message_queue=app.config["REDIS_URL"],
        transports=["websocket"],
        max_http_buffer_size=1024,
        **app.config["SOCKETIO"],
    )


def _request_binary_rows(_connection: object, cursor: Cursor, *_details: object) -> None:
    """Numbers, times and arrays load three times as fast from PostgreSQL's binary format."""
    cursor.format = pq.Format.BINARY
