"""Writes a deck with a text model: the outline first, then the slides concurrently."""
