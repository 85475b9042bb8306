"""The Deckbeam generation server."""
