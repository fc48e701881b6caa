"""The bundled city list, and the time zone and currency of a location."""
