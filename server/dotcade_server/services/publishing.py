from dataclasses import dataclass
from uuid import UUID, uuid4, uuid5

from dotcade_server.domain.accounts import Account
from dotcade_server.domain.items import Item, ItemRepository, ItemUpload
from dotcade_server.domain.programs import ProgramKind
from dotcade_server.errors import ErrorCode, ServiceError
from dotcade_server.formats.archive import Archive
from dotcade_server.services.gallery import GalleryService


@dataclass(frozen=True)
class Submission:
    title: str
    description: str
    kind: ProgramKind
    archive: Archive


class PublishingService:
    def __init__(self, items: ItemRepository, gallery: GalleryService) -> None:
        self._items = items
        self._gallery = gallery

    def publish_item(self, owner: Account, submission: Submission, mutation_id: str | None) -> Item:
        """Create an item. Its id derives from `mutation_id`, so a retry updates the item that the first try made."""
        item_id = uuid5(owner.id, mutation_id) if mutation_id else uuid4()
        return self._save_item(item_id, owner, submission)

    def update_item(self, item_id: UUID, owner: Account, submission: Submission) -> Item:
        self._check_ownership(item_id, owner)
        return self._save_item(item_id, owner, submission)

    def delete_item(self, item_id: UUID, owner: Account) -> None:
        self._check_ownership(item_id, owner)
        self._items.delete_item(item_id)

    def _check_ownership(self, item_id: UUID, account: Account) -> None:
        if self._gallery.get_item(item_id, account).owner_id != account.id:
            raise ServiceError(ErrorCode.FORBIDDEN, f"item {item_id} belongs to another account")

    def _save_item(self, item_id: UUID, owner: Account, submission: Submission) -> Item:
        upload = ItemUpload(
            id=item_id,
            owner=owner,
            title=submission.title,
            description=submission.description,
            kind=submission.kind,
            origin_id=self._resolve_origin_id(item_id, submission.archive),
            content=submission.archive.content,
        )
        self._items.save_item(upload)
        return self._gallery.get_item(item_id, owner)

    def _resolve_origin_id(self, item_id: UUID, archive: Archive) -> UUID | None:
        origin = self._items.find_item(archive.origin.id) if archive.origin else None
        if origin is None:
            return None
        # An owner may update an item from a saved copy of it, which does not make the item its own origin.
        return origin.origin_id if origin.id == item_id else origin.id
