from datetime import timedelta
from typing import Annotated

from pydantic import Field, HttpUrl, IPvAnyNetwork, NonNegativeInt, PositiveInt, SecretStr
from pydantic_settings import BaseSettings

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE


class DatabaseSettings(BaseSettings):
    """The connection to PostgreSQL. Each field is read from the environment variable of the same name."""

    database_url: SecretStr
    database_pool_size: PositiveInt = 10


class Settings(BaseSettings):
    """The server's configuration, read from the environment. docs/server.md describes each field."""

    token_secret: Annotated[SecretStr, Field(min_length=32)]
    token_lifetime_days: PositiveInt = 90
    bcrypt_rounds: Annotated[int, Field(ge=4, le=31)] = 12

    public_url: HttpUrl | None = None
    trusted_proxies: list[IPvAnyNetwork] = []
    cors_origin_regex: str | None = None

    ios_app_ids: list[str] = []
    android_package_name: str = "app.dotcade"
    android_certificate_fingerprints: list[str] = []

    max_body_bytes: PositiveInt = 2 * MEGABYTE
    page_size: PositiveInt = 24
    sync_quota_programs: PositiveInt = 2000
    sync_quota_bytes: PositiveInt = 100 * MEGABYTE
    sync_page_programs: PositiveInt = 100
    sync_page_bytes: PositiveInt = 512 * KILOBYTE

    failed_logins_per_15_minutes: PositiveInt = 10
    registrations_per_hour: PositiveInt = 40
    uploads_per_hour: PositiveInt = 20
    comments_per_hour: PositiveInt = 60
    reports_per_hour: PositiveInt = 20

    reports_to_hide: PositiveInt = 3
    reporter_min_age_days: NonNegativeInt = 7

    @property
    def token_lifetime(self) -> timedelta:
        return timedelta(days=self.token_lifetime_days)

    @property
    def reporter_min_age(self) -> timedelta:
        return timedelta(days=self.reporter_min_age_days)
