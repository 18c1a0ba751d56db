"""Groups nearby points, and finds nearest neighbours."""

from collections.abc import Hashable, Iterable

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree

from chimeway.array_types import Float64Array
from chimeway.sphere import to_cartesian

IndexArray = NDArray[np.intp]


def assign_group_ids(keys: Iterable[Hashable]) -> IndexArray:
    """Return an integer for each key, equal for equal keys."""
    ids: dict[Hashable, int] = {}
    return np.array([ids.setdefault(key, len(ids)) for key in keys], dtype=np.intp)


def cluster_points(lon_lats: Float64Array, group_ids: IndexArray, max_gap_m: float) -> IndexArray:
    """Return a cluster label for each point. Points of one group with gaps of about `max_gap_m` share it."""
    cell_size_m = max_gap_m / 4
    # Rounding to cells bounds the number of pairs; the fourth axis keeps the groups apart.
    cells = np.column_stack([np.round(to_cartesian(lon_lats) / cell_size_m), group_ids * 8.0])
    unique_cells, cell_indexes = np.unique(cells, axis=0, return_inverse=True)
    pairs = KDTree(unique_cells).query_pairs(4, output_type="ndarray")
    graph = coo_array((np.ones(len(pairs)), (pairs[:, 0], pairs[:, 1])), shape=(len(unique_cells),) * 2)
    labels: IndexArray = connected_components(graph, directed=False)[1].astype(np.intp)[cell_indexes]
    return labels


def find_central_indexes(lon_lats: Float64Array, labels: IndexArray) -> IndexArray:
    """Return, for each label in ascending order, the index of the point nearest to its cluster's centroid."""
    _, labels, counts = np.unique(labels, return_inverse=True, return_counts=True)
    points = to_cartesian(lon_lats)
    centroids = np.column_stack([np.bincount(labels, axis) / counts for axis in points.T])
    order = np.lexsort((np.linalg.norm(points - centroids[labels], axis=1), labels))
    central_indexes: IndexArray = order[np.cumsum(counts) - counts]
    return central_indexes


def find_nearest_values(
    source_lon_lats: Float64Array, source_values: list[str], lon_lats: Float64Array, max_distance_m: float
) -> list[str]:
    """Return the value of the source nearest to each of `lon_lats`, or "" beyond `max_distance_m`."""
    tree = KDTree(to_cartesian(source_lon_lats))
    _, indexes = tree.query(to_cartesian(lon_lats), distance_upper_bound=max_distance_m)
    values = [*source_values, ""]
    return [values[index] for index in np.atleast_1d(indexes).tolist()]
