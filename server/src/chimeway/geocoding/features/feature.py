"""A searchable feature, and the helpers that merge OSM objects into one."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from chimeway.array_types import Float64Array
from chimeway.geocoding.clustering import IndexArray
from chimeway.geocoding.extract import Address, NamedObject
from chimeway.sphere import METRES_PER_DEGREE

SAMPLE_SPACING_DEG = 50 / METRES_PER_DEGREE


@dataclass(slots=True)
class Feature:
    names: list[str]
    category_key: str
    importance: float
    lon: float
    lat: float
    address: str
    context: set[str]
    geometry: BaseGeometry | None = None
    street_id: int | None = None
    address_indexes: list[int] = field(default_factory=list)


def collect_context(addresses: Iterable[Address]) -> set[str]:
    return {value for address in addresses for value in (address.postcode, address.district, address.town)}


def find_most_common(values: Iterable[str]) -> str:
    return Counter(values).most_common(1)[0][0]


def sample_geometries(objects: Sequence[NamedObject]) -> tuple[Float64Array, IndexArray]:
    """Return closely spaced points along the objects, and the index of each point's object."""
    geometries = np.array([named_object.geometry for named_object in objects], dtype=object)
    return shapely.get_coordinates(shapely.segmentize(geometries, SAMPLE_SPACING_DEG), return_index=True)


def list_members(labels: IndexArray, member_indexes: IndexArray) -> list[list[int]]:
    """Return the distinct member indexes of each label, in ascending order of label."""
    members: defaultdict[int, dict[int, None]] = defaultdict(dict)
    for label, member_index in zip(labels.tolist(), member_indexes.tolist(), strict=True):
        members[label][member_index] = None
    return [list(members[label]) for label in sorted(members)]
