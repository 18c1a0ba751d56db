import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from chimeway.geocoding.clustering import cluster_points
from chimeway.sphere import METRES_PER_DEGREE, measure_great_circle_m, to_cartesian

latitudes = st.floats(-80, 80)
longitudes = st.floats(-180, 180)


def build_meridian_points(lat, lon, offsets_m):
    return np.array([(lon, lat + offset_m / METRES_PER_DEGREE) for offset_m in offsets_m])


@given(latitudes, longitudes)
def test_clusters_a_chain_and_splits_it_at_a_gap(lat, lon):
    points = build_meridian_points(lat, lon, [0, 50, 100, 150, 320])
    labels = cluster_points(points, np.zeros(5, dtype=int), max_gap_m=100).tolist()
    assert [label == labels[0] for label in labels] == [True, True, True, True, False]


@given(latitudes, longitudes)
def test_never_clusters_different_groups(lat, lon):
    labels = cluster_points(build_meridian_points(lat, lon, [0, 0]), np.array([0, 1]), max_gap_m=100)
    assert labels[0] != labels[1]


@given(latitudes, longitudes, st.floats(-0.05, 0.05), st.floats(-0.05, 0.05))
def test_cartesian_distance_equals_great_circle_distance_at_short_range(lat, lon, lat_offset, lon_offset):
    start, end = to_cartesian(np.array([(lon, lat), (lon + lon_offset, lat + lat_offset)]))
    expected_m = measure_great_circle_m(lon, lat, lon + lon_offset, lat + lat_offset)
    assert np.linalg.norm(end - start) == pytest.approx(expected_m, abs=0.01)
