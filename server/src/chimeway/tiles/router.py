"""GET /tiles/{z}/{x}/{y}."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from typing import Annotated

from fastapi import APIRouter, FastAPI, Header, Path, Request, Response
from fastapi.concurrency import run_in_threadpool

from chimeway.errors import ApiError
from chimeway.regions.catalog import list_regions
from chimeway.settings import get_settings
from chimeway.tiles.cache import read_cached_tile
from chimeway.tiles.grid import MAX_ZOOM, Tile
from chimeway.tiles.job import TileLayer, create_tile_job
from chimeway.tiles.render_pool import RenderPool
from chimeway.tiles.themes import Theme

CACHE_CONTROL = "public, max-age=3600"

TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]


@asynccontextmanager
async def run_render_pool(app: FastAPI) -> AsyncIterator[None]:
    with closing(RenderPool(get_settings().tile_render_process_count)) as app.state.render_pool:
        yield


router = APIRouter(tags=["tiles"], lifespan=run_render_pool)


@router.get(
    "/tiles/{z}/{x}/{y}",
    response_class=Response,
    responses={
        200: {"description": "A 512 px tile", "content": {"image/png": {}}},
        304: {"description": "The tile still has the given ETag"},
    },
)
async def get_tile(
    request: Request,
    z: Annotated[int, Path(ge=0, le=MAX_ZOOM)],
    x: TileIndex,
    y: TileIndex,
    theme: Theme = Theme.LIGHT,
    layer: TileLayer = TileLayer.ALL,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    job = create_tile_job(Tile(z, x, y), theme, await run_in_threadpool(list_regions), layer)
    if job is None or max(x, y) >= 2**z:
        raise ApiError(404, "outside_coverage", f"Tile {z}/{x}/{y} is outside every imported region.")
    headers = {"ETag": job.etag, "Cache-Control": CACHE_CONTROL}
    if job.etag in if_none_match:
        return Response(status_code=304, headers=headers)
    render_pool: RenderPool = request.app.state.render_pool
    content = await read_cached_tile(job) or await render_pool.render_tile(job, request.is_disconnected)
    return Response(content, media_type="image/png", headers=headers)
