"""The HTTP application."""

import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware import Middleware
from fastapi.middleware.cors import CORSMiddleware

from chimeway import health
from chimeway.auth import router as auth
from chimeway.auth.tokens import get_token_secret
from chimeway.errors import refuse_unknown_websocket, register_error_handlers
from chimeway.geocoding import router as geocoding
from chimeway.hazards import router as hazards
from chimeway.hazards import stream as hazard_stream
from chimeway.hazards.broadcast import HazardBroadcaster
from chimeway.malloc_arenas import limit_malloc_arenas
from chimeway.middleware.error_boundary import ErrorBoundaryMiddleware
from chimeway.middleware.overload import ConcurrencyLimitMiddleware, DeadlineMiddleware
from chimeway.middleware.request_limits import RequestLimitsMiddleware
from chimeway.places import router as places
from chimeway.regions import router as regions
from chimeway.routing import router as routing
from chimeway.schemas import ErrorBody
from chimeway.settings import Settings, get_settings
from chimeway.tiles import router as tiles


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Raises for a weak secret, which stops the start.
    get_token_secret()
    limit_malloc_arenas()
    # Covers a start without `get_uvicorn_options`.
    logging.getLogger("uvicorn.access").disabled = True
    app.state.hazard_broadcaster = HazardBroadcaster()
    async with app.state.hazard_broadcaster.run_listener():
        yield


@asynccontextmanager
async def finish_startup(app: FastAPI) -> AsyncIterator[None]:
    """Runs after the features' lifespans. uvicorn accepts no connection until it yields."""
    await app.state.render_pool.wait_until_ready()
    # Otherwise each full garbage collection scans every imported module, and stalls a request.
    gc.freeze()
    yield


def build_middleware(settings: Settings) -> list[Middleware]:
    """Return the middleware, outermost first."""
    cors = Middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    return [
        *([cors] if settings.cors_origins else []),
        Middleware(ErrorBoundaryMiddleware, has_access_log=settings.access_log),
        Middleware(
            RequestLimitsMiddleware,
            max_requests_per_minute=settings.max_requests_per_client_per_minute,
            body_timeout_s=settings.request_timeout_s,
        ),
        Middleware(ConcurrencyLimitMiddleware, max_request_count=settings.max_concurrent_requests),
        Middleware(DeadlineMiddleware, timeout_s=settings.request_timeout_s),
    ]


def create_app() -> FastAPI:
    app = FastAPI(
        title="Chimeway",
        version="0.1.0",
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
        lifespan=run_lifespan,
        middleware=build_middleware(get_settings()),
        # The interactive pages load scripts from a third party. /openapi.json stays.
        docs=None,
    )
    register_error_handlers(app)
    for feature in (health, regions, routing, geocoding, tiles, auth, places, hazards, hazard_stream):
        app.include_router(feature.router)
    app.include_router(APIRouter(lifespan=finish_startup))
    app.add_api_websocket_route("/{path:path}", refuse_unknown_websocket)
    return app
