"""Outages of each service under real processes. Run with `pytest -m faults`."""
