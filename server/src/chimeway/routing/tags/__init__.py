"""Rules that turn OSM tags into access, speed and cost."""
