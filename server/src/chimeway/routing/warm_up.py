"""Prepares the compiled functions, the graphs and the workspaces ahead of the first request."""

import logging
from array import array
from contextlib import suppress
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

from chimeway.array_types import Float64Array
from chimeway.database import DATABASE_OUTAGE_ERRORS
from chimeway.hazards.cells import compute_cell_keys, list_cells_along
from chimeway.hazards.nearby import REPORT_DTYPE, Block, ReportArray
from chimeway.regions.catalog import list_regions
from chimeway.routing.build.reader import OsmNetwork
from chimeway.routing.graph import load_graph, save_graph
from chimeway.routing.importer import build_graph
from chimeway.routing.matching.matcher import match_path
from chimeway.routing.planner import plan_paths
from chimeway.routing.response import describe_paths
from chimeway.routing.schemas import Origin, RouteRequest
from chimeway.routing.snapping import snap_to_nearest
from chimeway.routing.trip import Trip
from chimeway.routing.workspace import create_workspace, get_network
from chimeway.schemas import Coordinate

logger = logging.getLogger(__name__)


def load_served_networks() -> None:
    """A region that cannot be loaded now is loaded by its first request, which also reports the error."""
    try:
        regions = list_regions()
    except DATABASE_OUTAGE_ERRORS:
        logger.warning("The database is unavailable, so each routing graph is loaded on first use")
        return
    for region in regions:
        with suppress(OSError, ValueError):
            get_network(region)


@cache
def warm_up_routing() -> None:
    """Route on a tiny network. It is saved and mapped like a region, so that the array types are the same."""
    request = RouteRequest(origin=Origin(lat=0, lon=0), destination=Coordinate(lat=0, lon=0.004))
    with TemporaryDirectory() as directory:
        save_graph(build_graph(_create_network()), Path(directory))
        graph = load_graph(Path(directory))
        workspace = create_workspace([graph])
        origins = snap_to_nearest(graph, request.origin, None)
        destinations = snap_to_nearest(graph, request.destination, None)
        Trip(workspace, origins[0].positions, destinations[0].positions).has_isolated_end()
        paths = plan_paths(workspace, request, origins, destinations, _find_sample_reports)
        describe_paths(graph, paths, _find_sample_reports)
        match_path(workspace, np.array([(0.0, 0.0), (0.004, 0.0)]))


def _create_network() -> OsmNetwork:
    """Return a straight street, and a second one that bypasses its middle."""
    points = {1: (0, 0), 2: (5000, 0), 3: (35_000, 0), 4: (40_000, 0), 5: (20_000, 9000)}
    node_ids = [1, 2, 3, 4, 2, 5, 3]
    return OsmNetwork(
        way_ids=array("q", [1, 2]),
        way_node_counts=array("i", [4, 3]),
        way_tag_set_indexes=array("i", [0, 0]),
        way_name_indexes=array("i", [0, 0]),
        node_ids=array("q", node_ids),
        node_points=array("i", [value for node_id in node_ids for value in points[node_id]]),
        tag_set_indexes={(("highway", "residential"),): 0},
    )


def _find_sample_reports(coordinates: Float64Array, margin_m: float) -> ReportArray:
    """Return one report in the middle of the street, by way of the cache's compiled functions."""
    reports = np.zeros(1, REPORT_DTYPE)
    reports["lon"] = 0.002
    block = Block(compute_cell_keys(reports["lon"].copy(), reports["lat"].copy()), reports)
    return block.select_cells(list_cells_along(coordinates, margin_m))
