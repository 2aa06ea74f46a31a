# Set version to the current Unix time (`date +%s`) with every content change.
version: 1799421294
