FROM python:3.11-slim-bookworm

RUN apt-get update \
    && apt-get install --yes --no-install-recommends fontconfig fonts-noto-cjk fonts-noto-core libegl1 libgl1 \
    && rm -rf /var/lib/apt/lists/* \
    && pip install --no-cache-dir uv \
    && useradd --system --create-home chimeway \
    && install --directory --owner chimeway /data

WORKDIR /app
COPY . .
RUN uv venv && uv pip sync --no-cache --compile-bytecode requirements.lock

# Numba's cache stays in the container, so that a release never loads the code of an earlier one.
ENV PATH=/app/.venv/bin:$PATH DATA_DIRECTORY=/data NUMBA_CACHE_DIR=/home/chimeway/numba PYTHONUNBUFFERED=1
USER chimeway
RUN python -c "from chimeway.routing.warm_up import warm_up_routing; warm_up_routing()"
EXPOSE 8000
CMD ["chimeway", "serve", "--host", "0.0.0.0"]
