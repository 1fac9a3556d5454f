#!/bin/sh
# Starts one server process. Run it in backend/, with the virtual environment on PATH.
# Further arguments go to the process and override the options below.
set -eu

process_name=${1:?Usage: start.sh web|chat|worker|beat|migrate|manage [ARGUMENT...]}
shift

case $process_name in
  web)
    exec gunicorn config.wsgi --config "$(dirname "$0")/gunicorn.conf.py" "$@"
    ;;
  chat)
    # Frames are short, and compression would keep a zlib state for each idle socket.
    exec uvicorn config.asgi:application --host 0.0.0.0 --port 8001 \
      --workers "${CHAT_CONCURRENCY:-1}" --lifespan off --log-level warning \
      --ws-max-size 1048576 --ws-per-message-deflate false --timeout-graceful-shutdown 10 "$@"
    ;;
  worker)
    exec celery --app config --quiet worker "$@"
    ;;
  beat)
    exec celery --app config --quiet beat --schedule "$HOME/celerybeat-schedule" "$@"
    ;;
  migrate)
    python manage.py check --deploy --database default --fail-level WARNING
    exec python manage.py migrate --no-input "$@"
    ;;
  manage)
    exec python manage.py "$@"
    ;;
  *)
    echo "Unknown process $process_name: expected web, chat, worker, beat, migrate or manage." >&2
    exit 2
    ;;
esac
