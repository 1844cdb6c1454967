"""The tables. A change here needs a migration; tests/database/test_migrations.py compares the two."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, Identity, Index, MetaData, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from dotcade_server.domain.items import GalleryTab, ItemStatus
from dotcade_server.domain.moderation import ReportReason
from dotcade_server.domain.programs import ProgramKind

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}

PrimaryId = Annotated[UUID, mapped_column(primary_key=True)]
AccountId = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]
ItemId = Annotated[UUID, mapped_column(ForeignKey("items.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            int: BigInteger,
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=20, values_callable=lambda enum: list(map(str, enum))),
        },
    )


class AccountRow(Base):
    __tablename__ = "accounts"

    id: Mapped[PrimaryId]
    handle: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    last_change_number: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]


class SessionRow(Base):
    __tablename__ = "sessions"

    id: Mapped[PrimaryId]
    account_id: Mapped[AccountId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class ItemRow(Base):
    __tablename__ = "items"
    __table_args__ = (
        Index(None, "sequence_number"),
        Index(None, "like_count", "sequence_number"),
        Index(None, "tab", "sequence_number"),
        Index(None, "tab", "like_count", "sequence_number"),
        Index(None, "owner_id", "sequence_number"),
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
    )

    id: Mapped[PrimaryId]
    sequence_number: Mapped[int] = mapped_column(Identity())
    owner_id: Mapped[AccountId]
    title: Mapped[str]
    description: Mapped[str]
    search_text: Mapped[str]
    kind: Mapped[ProgramKind]
    tab: Mapped[GalleryTab]
    status: Mapped[ItemStatus] = mapped_column(default=ItemStatus.PUBLISHED)
    is_reviewed: Mapped[bool] = mapped_column(default=False)
    like_count: Mapped[int] = mapped_column(default=0)
    origin_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id", ondelete="SET NULL"), index=True)
    screenshot_digest: Mapped[str]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class ItemContentRow(Base):
    """An item's large values, in their own table so that lists never read them."""

    __tablename__ = "item_contents"

    item_id: Mapped[ItemId] = mapped_column(primary_key=True)
    source_code: Mapped[str]
    data_disk: Mapped[bytes]
    screenshot: Mapped[bytes]


class LikeRow(Base):
    __tablename__ = "likes"

    item_id: Mapped[ItemId] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(primary_key=True, index=True)


class CommentRow(Base):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "item_id", "sequence_number"),)

    id: Mapped[PrimaryId]
    sequence_number: Mapped[int] = mapped_column(Identity())
    item_id: Mapped[ItemId]
    owner_id: Mapped[AccountId] = mapped_column(index=True)
    body: Mapped[str]
    created_at: Mapped[datetime]


class ReportRow(Base):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("item_id", "reporter_id"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    item_id: Mapped[ItemId]
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str]
    is_trusted: Mapped[bool]
    created_at: Mapped[datetime]


class SyncRecordRow(Base):
    """The sync state of a program. It is a tombstone if it has no ProgramRow."""

    __tablename__ = "sync_records"
    __table_args__ = (UniqueConstraint("owner_id", "change_number"),)

    owner_id: Mapped[AccountId] = mapped_column(primary_key=True)
    id: Mapped[PrimaryId]
    change_number: Mapped[int]
    revision: Mapped[int]
    content_revision: Mapped[int]
    mutations: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class ProgramRow(Base):
    __tablename__ = "programs"

    owner_id: Mapped[AccountId] = mapped_column(primary_key=True)
    id: Mapped[PrimaryId]
    byte_count: Mapped[int]
    name: Mapped[str]
    kind: Mapped[ProgramKind]
    source_code: Mapped[str]
    data_disk: Mapped[bytes]
    thumbnail: Mapped[bytes | None]
    is_thumbnail_chosen: Mapped[bool]
    origin_id: Mapped[UUID | None]
    origin_title: Mapped[str | None]
    origin_handle: Mapped[str | None]
    published_item_id: Mapped[UUID | None]
    device_id: Mapped[str]
    created_at: Mapped[datetime]
    modified_at: Mapped[datetime]


class RateCounterRow(Base):
    __tablename__ = "rate_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
