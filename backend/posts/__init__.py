"""The rules that threads, replies and chat messages share."""
