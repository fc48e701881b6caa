"""The inbox and its delivery by push and mail."""
