"""The error that region commands report to the operator."""


class RegionError(Exception):
    """A region operation was refused or failed. The served regions are unchanged."""
