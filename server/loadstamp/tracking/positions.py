from datetime import timedelta

# A position dated further ahead of the server's clock than this never moves the marker.
MAX_CLOCK_LEAD = timedelta(minutes=2)


def is_position(lat: float | None, lng: float | None) -> bool:
    """Return False for missing coordinates and for 0,0, which phones report without a fix."""
    return lat is not None and lng is not None and (lat, lng) != (0, 0)
