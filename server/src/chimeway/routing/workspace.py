"""The graphs that this process serves, and the reusable memory of their searches."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from queue import LifoQueue
from threading import Lock
from typing import NamedTuple

import numpy as np

from chimeway.array_types import ByteArray
from chimeway.regions.catalog import list_regions
from chimeway.regions.models import Region, get_version_directory
from chimeway.routing.arrays import create_resident_zeros
from chimeway.routing.graph import Graph, load_graph
from chimeway.routing.search import Scratch, Tree, create_scratch, create_tree, shrink_tree

# The number of requests that a process routes at once. More would mostly wait for the GIL.
WORKSPACE_COUNT = 2


class Workspace(NamedTuple):
    """Memory for one request at a time."""

    graph: Graph
    forward_tree: Tree
    backward_tree: Tree
    scratch: Scratch
    edge_marks: ByteArray
    """All zeros between requests."""


def create_workspace(graphs: Collection[Graph]) -> Workspace:
    """Return a workspace for the first of `graphs`, with arrays that are large enough for each of them."""
    arc_count = max(len(graph.turns.base_arcs) for graph in graphs)
    turn_count = max(len(graph.forward.arcs) for graph in graphs)
    return Workspace(
        graph=next(iter(graphs)),
        forward_tree=create_tree(arc_count, turn_count),
        backward_tree=create_tree(arc_count, turn_count),
        scratch=create_scratch(arc_count),
        edge_marks=create_resident_zeros(arc_count // 2, np.uint8),
    )


class Network(NamedTuple):
    """A region's graph, and the pool of workspaces that all regions share."""

    graph: Graph
    workspaces: LifoQueue[Workspace]

    @contextmanager
    def acquire_workspace(self) -> Iterator[Workspace]:
        workspace = self.workspaces.get()
        try:
            yield workspace._replace(graph=self.graph)
        finally:
            self.workspaces.put(
                workspace._replace(
                    forward_tree=shrink_tree(workspace.forward_tree),
                    backward_tree=shrink_tree(workspace.backward_tree),
                )
            )


_networks_by_version: dict[int, Network] = {}
_networks_lock = Lock()


def get_network(region: Region) -> Network:
    """Load the region's graph on first use, and release the versions that are no longer served."""
    version_ids = {region.version_id, *(served.version_id for served in list_regions())}
    with _networks_lock:
        if region.version_id not in _networks_by_version or _networks_by_version.keys() - version_ids:
            graphs = {
                version_id: network.graph
                for version_id, network in _networks_by_version.items()
                if version_id in version_ids
            }
            if region.version_id not in graphs:
                graphs[region.version_id] = load_graph(get_version_directory(region.version_id))
            _replace_networks(graphs)
        return _networks_by_version[region.version_id]


def _replace_networks(graphs_by_version: dict[int, Graph]) -> None:
    """Requests in progress keep the previous workspaces until they end."""
    _networks_by_version.clear()
    workspaces: LifoQueue[Workspace] = LifoQueue()
    for _ in range(WORKSPACE_COUNT):
        workspaces.put(create_workspace(graphs_by_version.values()))
    for version_id, graph in graphs_by_version.items():
        _networks_by_version[version_id] = Network(graph, workspaces)
