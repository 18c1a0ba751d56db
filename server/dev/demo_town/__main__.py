"""Usage: python -m dev.demo_town OUTPUT.osm.pbf"""

import typer

from dev.demo_town.town import write_town

typer.run(write_town)
