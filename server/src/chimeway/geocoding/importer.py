from chimeway.regions.build import RegionBuild


def build_search_rows(build: RegionBuild) -> None:
    raise NotImplementedError
