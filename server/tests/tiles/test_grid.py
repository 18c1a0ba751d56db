import numpy as np
from hypothesis import given
from hypothesis import strategies as st

from chimeway.tiles.grid import MAX_ZOOM, TILE_SIZE_PT, Tile, find_tile, project_coordinates


def test_tile_numbers_follow_the_xyz_scheme():
    brandenburg_gate = project_coordinates(np.array([[13.37771496, 52.51628011]]))[0]
    assert find_tile(*brandenburg_gate, 17) == Tile(17, 70406, 42987)


@given(st.floats(-180, 180), st.floats(-90, 90), st.integers(0, MAX_ZOOM))
def test_point_lies_within_its_tile(lon, lat, zoom):
    coordinates = project_coordinates(np.array([[lon, lat]]))
    points = find_tile(*coordinates[0], zoom).to_points(coordinates)
    assert np.all((points > -0.001) & (points < TILE_SIZE_PT + 0.001))
