import hmac

from dotcade_server.settings import Settings


def sign_value(settings: Settings, purpose: str, value: str) -> str:
    """Return a hexadecimal HMAC of `value`. `purpose` keeps a signature from being valid for another use."""
    return hmac.digest(settings.token_secret.get_secret_value().encode(), f"{purpose}:{value}".encode(), "sha256").hex()
