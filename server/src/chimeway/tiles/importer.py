from chimeway.regions.build import RegionBuild


def build_map_layers(build: RegionBuild) -> None:
    raise NotImplementedError
