"""The phases that turn an OSM extract into a routing graph."""
