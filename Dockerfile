FROM python:3.11-slim-bookworm AS dependencies

# mysqlclient compiles against the client library.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends build-essential libmariadb-dev pkg-config \
    && pip install --no-cache-dir "poetry>=2,<3"
WORKDIR /app/backend
COPY backend/pyproject.toml backend/poetry.lock backend/poetry.toml ./
RUN poetry install --only main --no-interaction --compile


FROM python:3.11-slim-bookworm

RUN apt-get update \
    && apt-get install --yes --no-install-recommends libmariadb3 \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 1000 --create-home slopeday \
    && install --directory --owner slopeday --group slopeday /data/media
ENV PATH=/app/backend/.venv/bin:$PATH PYTHONUNBUFFERED=1 MEDIA_ROOT=/data/media
WORKDIR /app/backend
COPY --from=dependencies /app/backend/.venv .venv
COPY backend/manage.py ./
COPY backend/config config
COPY backend/slopeday slopeday
COPY deploy/start.sh deploy/gunicorn.conf.py /app/deploy/

# The settings require these variables. collectstatic connects to nothing.
RUN SECRET_KEY=build PUBLIC_URL=https://build.invalid DATABASE_URL=mysql://build.invalid/build \
    REDIS_URL=redis://build.invalid EMAIL_URL=dummymail:// EMAIL_FROM=build@build.invalid \
    python manage.py collectstatic --no-input \
    && python -m compileall -q config slopeday

USER slopeday
EXPOSE 8000 8001
ENTRYPOINT ["/app/deploy/start.sh"]
CMD ["web"]
