"""Conversion of a file's bytes to validated rows. Pure functions, without database access."""
