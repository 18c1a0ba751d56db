"""The HTTP application."""

from fastapi import FastAPI

from chimeway import health
from chimeway.auth import router as auth
from chimeway.errors import register_error_handlers
from chimeway.geocoding import router as geocoding
from chimeway.hazards import router as hazards
from chimeway.places import router as places
from chimeway.regions import router as regions
from chimeway.routing import router as routing
from chimeway.schemas import ErrorBody
from chimeway.tiles import router as tiles


def create_app() -> FastAPI:
    app = FastAPI(
        title="Chimeway",
        version="0.1.0",
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    for feature in (health, regions, routing, geocoding, tiles, auth, places, hazards):
        app.include_router(feature.router)
    return app
