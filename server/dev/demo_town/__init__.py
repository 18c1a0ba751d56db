"""Generates Bellford, a fictional town, as an OSM file. Positions are metres east and north of its centre."""
