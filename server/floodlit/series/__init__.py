"""Repeating timeslots."""
