"""Helpers that the apps' tests share, and the tests that span several apps."""
