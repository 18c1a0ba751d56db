"""Infers the driving side, which OSM records on country boundaries that a city extract lacks."""

import numpy as np
from scipy.spatial import KDTree

from chimeway.array_types import BoolArray
from chimeway.routing.build.roundabouts import Rings
from chimeway.routing.build.topology import Topology
from chimeway.sphere import to_cartesian

VOTER_COUNT = 7
MAX_VOTER_DISTANCE_M = 100_000
CELLS_PER_DEGREE = 20
# Coarse (west, south, east, north) boxes, used only where no roundabout is near.
LEFT_HAND_TRAFFIC_BOXES = {
    "Great Britain and Ireland": (-11.0, 49.9, 1.5, 61.0),
    "East Anglia": (1.0, 51.7, 1.9, 53.1),
    "Malta": (14.1, 35.7, 14.7, 36.2),
    "Cyprus": (32.2, 34.5, 34.7, 35.8),
    "Southern Africa": (11.5, -35.0, 41.0, -17.3),
    "East Africa": (31.0, -17.3, 42.0, 3.5),
    "South Asia": (66.0, 5.5, 92.3, 30.0),
    "Thailand": (98.5, 5.5, 102.2, 19.5),
    "Malaysia and Indonesia": (95.0, -11.0, 141.0, 5.5),
    "Hong Kong": (113.8, 22.1, 114.5, 22.5),
    "Western Japan": (129.6, 30.0, 142.0, 38.0),
    "Northern Japan": (139.0, 38.0, 145.5, 45.6),
    "Australia and New Zealand": (112.0, -48.0, 179.0, -23.0),
    "Northern Australia": (112.0, -23.0, 154.0, -10.0),
}


def infer_left_hand_traffic(topology: Topology, rings: Rings) -> BoolArray:
    """Return, per edge, whether most of the nearest roundabouts run clockwise."""
    coordinates = topology.get_tail_coordinates(2 * np.arange(len(topology.edge_ways)))
    cells = np.floor(coordinates * CELLS_PER_DEGREE).astype(np.int64)
    _, sample_edges, edge_cells = np.unique(cells @ (1, 2**16), return_index=True, return_inverse=True)
    samples = coordinates[sample_edges]
    _, voters = KDTree(to_cartesian(rings.centers)).query(
        to_cartesian(samples), k=VOTER_COUNT, distance_upper_bound=MAX_VOTER_DISTANCE_M
    )
    # A missing neighbour has the index one past the last ring.
    votes = np.append(rings.rotations, 0)[voters].sum(axis=1)

    boxes = np.array(list(LEFT_HAND_TRAFFIC_BOXES.values()))
    is_within_limits = (samples[:, None] >= boxes[:, :2]) & (samples[:, None] <= boxes[:, 2:])
    is_in_box = np.any(np.all(is_within_limits, axis=2), axis=1)
    return np.asarray(np.where(votes == 0, is_in_box, votes > 0)[edge_cells], np.bool_)
