"""Health checks and the public description of this deployment."""
