"""Games, attendances and the lock that guards their spots."""
