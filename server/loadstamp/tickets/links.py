from loadstamp.settings import Settings


def get_verification_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url.rstrip('/')}/verify/{token}"
