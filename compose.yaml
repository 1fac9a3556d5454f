name: slopeday

x-service: &service
  restart: unless-stopped
  logging:
    driver: local # Rotates its files, unlike the default driver.
  ulimits:
    nofile: 65536 # Each open socket takes a file descriptor.

x-application: &application
  <<: *service
  build: .
  env_file: .env
  environment:
    MEDIA_ROOT: /data/media # Overrides .env, because files outside the volume would be lost.
  volumes:
    - ${MEDIA_VOLUME:-media}:/data/media
    - &secrets ./secrets:/run/secrets:ro
  stop_grace_period: 35s
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  migrate:
    <<: *application
    command: migrate
    restart: "no"
    depends_on:
      mysql:
        condition: service_healthy
        required: false

  web:
    <<: *application
    command: web
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen("http://127.0.0.1:8000/health")
      interval: 15s
      timeout: 10s

  chat:
    <<: *application
    command: chat

  worker:
    <<: *application
    command: worker

  beat:
    <<: *application
    command: beat
    profiles: [beat]
    volumes:
      - beat:/home/slopeday
      - *secrets

  nginx:
    <<: *service
    image: nginx:1.28-alpine
    ports:
      - 80:80
      - 443:443
    volumes:
      - ./deploy/nginx.conf:/etc/nginx/nginx.conf:ro
      - ${CERTIFICATE_DIRECTORY:-./certificates}:/etc/nginx/certificates:ro

  mysql:
    <<: *service
    image: mysql:8.4
    profiles: [mysql]
    command: --character-set-server=utf8mb4 --innodb-buffer-pool-size=1G
    environment:
      MYSQL_DATABASE: slopeday
      MYSQL_USER: slopeday
      MYSQL_PASSWORD: ${MYSQL_PASSWORD}
      MYSQL_ROOT_PASSWORD: ${MYSQL_PASSWORD}
      MYSQL_ROOT_HOST: localhost
    volumes:
      - mysql:/var/lib/mysql
    healthcheck:
      # Over TCP, because the server that initializes the data listens only on a socket file.
      test: [CMD, mysqladmin, ping, --host=127.0.0.1, --silent]
      interval: 5s
      start_period: 2m

  redis:
    <<: *service
    image: redis:7-alpine
    profiles: [redis]
    command: [redis-server, --save, ""]

volumes:
  beat:
  media:
  mysql:
