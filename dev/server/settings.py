from pydantic import SecretStr

from dotcade_server.settings import Settings

UNREACHABLE_LIMIT = 1_000_000


class DevelopmentSettings(Settings):
    """Defaults for a development machine. The environment still overrides each of them."""

    token_secret: SecretStr = SecretStr("development-only-token-secret-never-deploy")
    cors_origin_regex: str | None = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


class EndToEndSettings(DevelopmentSettings):
    """Fast password hashes, and rate limits that a test suite does not reach."""

    bcrypt_rounds: int = 4
    failed_logins_per_15_minutes: int = UNREACHABLE_LIMIT
    registrations_per_hour: int = UNREACHABLE_LIMIT
    uploads_per_hour: int = UNREACHABLE_LIMIT
    comments_per_hour: int = UNREACHABLE_LIMIT
    reports_per_hour: int = UNREACHABLE_LIMIT
