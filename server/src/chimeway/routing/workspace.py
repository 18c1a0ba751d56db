"""The graphs that this process serves, and the reusable memory of their searches."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from queue import LifoQueue
from threading import Lock

import numpy as np

from chimeway.regions.catalog import list_regions
from chimeway.regions.models import Region, get_version_directory
from chimeway.routing.arrays import ByteArray
from chimeway.routing.graph import Graph, load_graph
from chimeway.routing.search import Scratch, Tree, create_scratch, create_tree

# Bounds the search memory of a process; further requests wait for a workspace.
WORKSPACE_COUNT = 4


class Workspace:
    """Memory for one request at a time, allocated on first use."""

    def __init__(self, graph: Graph) -> None:
        self.graph = graph

    @cached_property
    def forward_tree(self) -> Tree:
        return create_tree(self.graph.forward)

    @cached_property
    def backward_tree(self) -> Tree:
        return create_tree(self.graph.backward)

    @cached_property
    def scratch(self) -> Scratch:
        return create_scratch(self.graph.forward)

    @cached_property
    def edge_marks(self) -> ByteArray:
        """All zeros between requests."""
        return np.zeros(len(self.graph.shapes.lengths_m), np.uint8)


class Network:
    """A region's graph with its pool of workspaces."""

    def __init__(self, graph: Graph) -> None:
        self.graph = graph
        self._workspaces: LifoQueue[Workspace] = LifoQueue()
        for _ in range(WORKSPACE_COUNT):
            self._workspaces.put(Workspace(graph))

    @contextmanager
    def acquire_workspace(self) -> Iterator[Workspace]:
        workspace = self._workspaces.get()
        try:
            yield workspace
        finally:
            self._workspaces.put(workspace)


_networks_by_version: dict[int, Network] = {}
_networks_lock = Lock()


def get_network(region: Region) -> Network:
    """Map the region's graph on first use, and unmap the versions that are no longer served."""
    served_version_ids = {region.version_id, *(served.version_id for served in list_regions())}
    with _networks_lock:
        for version_id in _networks_by_version.keys() - served_version_ids:
            del _networks_by_version[version_id]
        if region.version_id not in _networks_by_version:
            graph = load_graph(get_version_directory(region.version_id))
            _networks_by_version[region.version_id] = Network(graph)
        return _networks_by_version[region.version_id]
