from chimeway.regions.build import RegionBuild


def build_routing_graph(build: RegionBuild) -> None:
    raise NotImplementedError
