"""Matches a recorded or planned track to the network."""
