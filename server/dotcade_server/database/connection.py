import logging
from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import ForeignKeyViolation
from sqlalchemy import URL, create_engine, exc, make_url, select
from sqlalchemy.orm import Session

from dotcade_server.errors import ErrorCode, NotFoundError, ServiceError
from dotcade_server.settings import DatabaseSettings

TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


def parse_database_url(database_url: str) -> URL:
    """Accept the `postgres://` and `postgresql://` addresses that hosting providers issue."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_engine(
            parse_database_url(settings.database_url.get_secret_value()),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=TIMEOUT_SECONDS,
            pool_pre_ping=True,
            hide_parameters=True,
            # No prepared statements: their generic plans ignore how selective a search term is.
            connect_args={"connect_timeout": TIMEOUT_SECONDS, "prepare_threshold": None},
        )

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commit on success, and translate the failures that are not defects into service errors."""
        try:
            with Session(self.engine) as session, session.begin():
                yield session
        except exc.IntegrityError as error:
            # A concurrent request deleted the item or the account after the service had loaded it.
            if isinstance(error.orig, ForeignKeyViolation):
                raise NotFoundError("the referenced item or account") from error
            raise
        except (exc.OperationalError, exc.TimeoutError) as error:
            logger.exception("Database operation failed")
            raise ServiceError(ErrorCode.UNAVAILABLE, "database is unavailable") from error

    def check_connection(self) -> None:
        with self.begin_transaction() as session:
            session.execute(select(1))


class SqlRepository:
    def __init__(self, database: Database) -> None:
        self._begin_transaction = database.begin_transaction
