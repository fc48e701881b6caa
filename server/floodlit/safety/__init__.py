"""Reports about players and messages, and suspensions."""
