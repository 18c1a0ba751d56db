"""Turns the operator's files and URLs into one sorted `.osm.pbf` file."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path, PurePosixPath

import httpx
import osmium

from chimeway.regions.build import ProgressReporter
from chimeway.regions.errors import RegionError

ExtractSource = Path | httpx.URL

DOWNLOAD_TIMEOUT_S = 60
DOWNLOAD_REPORT_INTERVAL_BYTES = 50_000_000
OSM_FILE_SUFFIXES = (".pbf", ".osm", ".osm.gz", ".osm.bz2")


def parse_source(text: str) -> ExtractSource:
    if not text.lower().startswith(("http://", "https://")):
        return Path(text)
    try:
        return httpx.URL(text)
    except httpx.InvalidURL as error:
        raise RegionError(f"{text} is not a valid URL: {error}") from error


def prepare_extract(
    sources: Sequence[ExtractSource], work_directory: Path, report_progress: ProgressReporter
) -> Path:
    """Return the path of a sorted PBF file with the objects of all `sources`, each once."""
    paths = [
        download_extract(source, work_directory / str(index), report_progress)
        if isinstance(source, httpx.URL)
        else source
        for index, source in enumerate(sources)
    ]
    for path in paths:
        check_file(path)
    if len(paths) == 1 and is_sorted_pbf(paths[0]):
        return paths[0]

    merger = osmium.MergeInputReader()
    for path in paths:
        report_progress(f"Reading {path.name}")
        with translate_read_errors(path):
            merger.add_file(str(path))
    merged_path = work_directory / "merged.osm.pbf"
    with osmium.SimpleWriter(merged_path) as writer:
        merger.apply(writer)
    return merged_path


@contextmanager
def translate_read_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise RegionError(f"{path.name} is truncated or is not an OpenStreetMap file ({error})") from error


def check_file(path: Path) -> None:
    if not path.is_file():
        raise RegionError(f"{path.absolute()} is not a file")
    if path.stat().st_size == 0:
        raise RegionError(f"{path.name} is empty")
    if not path.name.endswith(OSM_FILE_SUFFIXES):
        raise RegionError(
            f"{path.name} is not an OpenStreetMap file; expected {', '.join(OSM_FILE_SUFFIXES)}"
        )


def is_sorted_pbf(path: Path) -> bool:
    with translate_read_errors(path), osmium.io.Reader(path, osmium.osm.NOTHING) as reader:
        return path.suffix == ".pbf" and reader.header().get("sorting") == "Type_then_ID"


def download_extract(url: httpx.URL, output_directory: Path, report_progress: ProgressReporter) -> Path:
    """Download `url`. It is taken to be a PBF file unless its path names another OSM format."""
    file_name = PurePosixPath(url.path).name
    output_path = output_directory / (
        file_name if file_name.endswith(OSM_FILE_SUFFIXES) else "download.osm.pbf"
    )
    output_directory.mkdir()
    # The user information and the query can hold credentials.
    label = f"{url.host}{url.path}"
    report_progress(f"Downloading {label}")
    try:
        with (
            httpx.stream("GET", url, follow_redirects=True, timeout=DOWNLOAD_TIMEOUT_S) as response,
            output_path.open("wb") as output_file,
        ):
            if not response.is_success:
                raise RegionError(f"Cannot download {label}: HTTP status {response.status_code}")
            for chunk in response.iter_bytes(DOWNLOAD_REPORT_INTERVAL_BYTES):
                output_file.write(chunk)
                report_progress(f"Downloaded {output_file.tell() / 1e6:.0f} MB")
    except httpx.HTTPError as error:
        raise RegionError(f"Cannot download {label}: {error}") from error
    return output_path
