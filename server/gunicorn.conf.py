"""Defaults that gunicorn reads from the working directory. WEB_CONCURRENCY sets the workers."""

worker_class = "gevent"
# Preloading imports psycopg before gevent patches the standard library, so queries would block.
preload_app = False
# Gunicorn's access log holds query strings, and so coordinates. The application writes its own.
accesslog = None
# Nothing uses the control socket, and two instances would contend for its one path.
control_socket_disable = True
