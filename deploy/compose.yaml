name: chimeway

x-server: &server
  build: ../server
  env_file: .env
  environment:
    DATABASE_URL: postgresql://chimeway:${POSTGRES_PASSWORD:?}@postgres/chimeway
    REDIS_URL: redis://redis:6379
    # Only this file's containers are on that network, and only the proxy publishes a port.
    TRUSTED_PROXIES: '["172.28.0.0/24"]'
  volumes:
    - region-data:/data
  init: true
  restart: unless-stopped
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  proxy:
    image: caddy:2
    environment:
      API_DOMAIN: ${API_DOMAIN:?}
      API_UPSTREAM: api:8000
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    restart: unless-stopped

  api:
    <<: *server
    command: chimeway serve --host 0.0.0.0 --workers ${API_WORKER_COUNT:-2}
    stop_grace_period: 15s
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')
      start_period: 2m

  worker:
    <<: *server
    command: celery --app chimeway.worker worker --concurrency 2

  scheduler:
    <<: *server
    command: celery --app chimeway.worker beat --schedule /data/schedule

  migrate:
    <<: *server
    command: chimeway migrate
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgis/postgis:15-3.5
    # Failed statements and their details can hold email addresses and positions.
    command: postgres -c shared_buffers=1GB -c log_error_verbosity=terse -c log_min_error_statement=panic
    environment:
      POSTGRES_USER: chimeway
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    shm_size: 1gb
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username chimeway
      interval: 5s
      start_period: 1m
    restart: unless-stopped

  redis:
    image: redis:7
    command: redis-server --save ''
    restart: unless-stopped

networks:
  default:
    ipam:
      config:
        - subnet: 172.28.0.0/24

volumes:
  certificates:
  database:
  region-data:
