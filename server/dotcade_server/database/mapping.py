from dataclasses import fields
from typing import TYPE_CHECKING, TypeVar

if TYPE_CHECKING:
    from _typeshed import DataclassInstance

Entity = TypeVar("Entity", bound="DataclassInstance")


def map_row(entity_class: type[Entity], row: object, **values: object) -> Entity:
    """Build a domain dataclass. A field that is not in `values` comes from the attribute of `row` with its name."""
    copied_values = {field.name: getattr(row, field.name) for field in fields(entity_class) if field.name not in values}
    return entity_class(**copied_values, **values)
