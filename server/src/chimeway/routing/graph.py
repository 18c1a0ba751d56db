"""The routing graph: flat arrays in spatial order, memory-mapped and shared by the API workers.

An *edge* joins two nodes. An *arc* is an edge in one direction: `2 * edge` forward and `2 * edge + 1`
backward. A *turn* joins two arcs. Searches move from arc to arc, so turns carry costs and restrictions.
Arcs past `2 * edge_count` are copies that remember the way from which they were entered.
"""

import mmap
from enum import IntEnum
from pathlib import Path
from typing import NamedTuple, get_args, get_type_hints

import numpy as np

from chimeway.array_types import BoolArray, ByteArray, Float32Array, Float64Array, Int32Array, Int64Array
from chimeway.routing.schemas import TravelMode, WayType

# The stored code of a way type or a travel mode is its index here.
WAY_TYPES: tuple[WayType, ...] = get_args(WayType)
TRAVEL_MODES: tuple[TravelMode, ...] = get_args(TravelMode)
MAIN_ROAD_TYPE = WAY_TYPES.index("mainRoad")
RIDE_MODE = TRAVEL_MODES.index("ride")
STAIRS_MODE = TRAVEL_MODES.index("stairs")
FERRY_MODE = TRAVEL_MODES.index("ferry")
CLOSED_COST = 0
NO_ROUNDABOUT = -1
LANDMARK_COUNT = 16
UNLIMITED_REACH = 2**30


class Decision(IntEnum):
    """What a rider has to be told at a turn."""

    NONE = 0
    TURN = 1
    KEEP_LEFT = 2
    KEEP_RIGHT = 3
    STRAIGHT = 4
    JUNCTION = 5
    """Needs no instruction, unless the path turns here over several short arcs."""


class Shapes(NamedTuple):
    point_offsets: Int64Array
    points: Int32Array
    lengths_m: Float32Array


class Grid(NamedTuple):
    """The usable edges on land in each cell, by ascending cell key."""

    cell_keys: Int64Array
    cell_offsets: Int64Array
    edges: Int32Array


class Edges(NamedTuple):
    name_indexes: Int32Array
    components: Int32Array
    """Edges of one component reach each other."""
    roundabouts: Int32Array
    is_private: BoolArray
    is_off_ground: BoolArray


class Arcs(NamedTuple):
    costs: Int32Array
    match_costs: Int32Array
    """For following a given track: the length, with only a mild preference for calm ways."""
    durations_s: Float32Array
    way_types: ByteArray
    travel_modes: ByteArray


class TurnTable(NamedTuple):
    """The arcs adjacent to each arc. A cost covers the turn and the whole arc after it."""

    offsets: Int64Array
    arcs: Int32Array
    costs: Int32Array


class Turns(NamedTuple):
    decisions: ByteArray
    """The `Decision` of each entry of the forward table."""
    match_costs: Int32Array
    """Replaces the costs of the forward table when following a given track."""
    base_arcs: Int32Array
    """For each arc, the arc that it copies, or itself."""


class Bounds(NamedTuple):
    """What lets a search skip arcs."""

    head_nodes: Int32Array
    landmark_costs: Int32Array
    """A lower bound of the cost between each node and each landmark."""
    reaches: Int32Array
    """For each arc, the greatest cost to the nearer end of a path that uses it."""


class Roundabouts(NamedTuple):
    centers: Float64Array
    exit_offsets: Int64Array
    exit_bearings: Float64Array
    """Bearings from the centre."""
    is_ring_edge: BoolArray
    """False for the cycleways around a roundabout, and for all other edges."""


class Names(NamedTuple):
    offsets: Int64Array
    utf8_bytes: ByteArray

    def get_name(self, index: int) -> str:
        return str(self.utf8_bytes.data[self.offsets.item(index) : self.offsets.item(index + 1)], "utf-8")


class Graph(NamedTuple):
    shapes: Shapes
    grid: Grid
    edges: Edges
    arcs: Arcs
    forward: TurnTable
    backward: TurnTable
    turns: Turns
    bounds: Bounds
    roundabouts: Roundabouts
    names: Names


def save_graph(graph: Graph, version_directory: Path) -> None:
    (version_directory / "routing").mkdir(exist_ok=True)
    for group_name, group in graph._asdict().items():
        for field_name, array in group._asdict().items():
            np.save(_get_array_path(version_directory, group_name, field_name), np.ascontiguousarray(array))


def load_graph(version_directory: Path) -> Graph:
    """Map the arrays and read each of their pages, so that no request waits for the disk."""

    def map_array(group_name: str, field_name: str) -> np.ndarray:
        array = np.asarray(np.load(_get_array_path(version_directory, group_name, field_name), mmap_mode="r"))
        array.ravel()[:: mmap.PAGESIZE // array.itemsize].sum()
        return array

    return Graph(
        *(
            group_type(*(map_array(group_name, field_name) for field_name in group_type._fields))
            for group_name, group_type in get_type_hints(Graph).items()
        )
    )


def _get_array_path(version_directory: Path, group_name: str, field_name: str) -> Path:
    return version_directory / "routing" / f"{group_name}.{field_name}.npy"
