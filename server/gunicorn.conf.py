"""Read by `gunicorn` when it starts in this directory. WEB_CONCURRENCY sets the process count."""

import gc

wsgi_app = "speakbound.wsgi:application"
# Must exceed MAX_SOCKET_COUNT in speakbound/evaluations/socket_limit.py.
threads = 100
# Longer than a proxy's usual idle timeout of 60 s, so that it never reuses a closed connection.
keepalive = 75
control_socket_disable = True

accesslog = "-"
# The query string is left out because it holds media tokens and dictionary searches.
access_log_format = "%(t)s %(m)s %(U)s status=%(s)s bytes=%(B)s duration_ms=%(M)s"


def post_worker_init(_worker: object) -> None:
    # Otherwise each full collection scans the imported libraries, and pauses every request.
    gc.freeze()
