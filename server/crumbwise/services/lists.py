"""A user's saved lists, which are read and replaced as one document with a revision."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select

from crumbwise.clock import get_now
from crumbwise.errors import ApiError, ValidationFailedError
from crumbwise.extensions import db
from crumbwise.models.saved_list import ListKind, SavedList
from crumbwise.models.user import User
from crumbwise.models.venue import Venue
from crumbwise.services.user_locks import lock_user

FAVOURITES_NAME = "Favourites"
FREE_CUSTOM_LIST_COUNT = 5


class StaleRevisionError(ApiError):
    status = 409
    code = "stale_revision"
    message = "Your lists were changed on another device."


class SupporterRequiredError(ApiError):
    status = 403
    code = "supporter_required"
    message = "More than five lists and custom icons are Supporter extras."


@dataclass(frozen=True)
class ListContent:
    id: uuid.UUID
    name: str
    kind: ListKind
    icon: str | None
    venue_ids: list[uuid.UUID]


@dataclass(frozen=True)
class ListItem(ListContent):
    order: int
    updated_at: datetime


@dataclass(frozen=True)
class Lists:
    revision: int
    items: Sequence[ListItem]


def get_lists(user: User) -> Lists:
    """Return the lists, in which a merged venue appears under the surviving venue's id."""
    rows = _select_lists(user)
    surviving_ids = _get_surviving_ids(user)
    items = [
        ListItem(
            id=row.id,
            name=row.name,
            kind=row.kind,
            icon=row.icon,
            venue_ids=list(dict.fromkeys(surviving_ids.get(id_, id_) for id_ in row.venue_ids)),
            order=row.position,
            updated_at=row.updated_at,
        )
        for row in rows
    ]
    return Lists(user.lists_revision, items)


def replace_lists(user: User, base_revision: int, contents: Sequence[ListContent]) -> Lists:
    """Store `contents` in their order, provided that `base_revision` is still the current one."""
    user = lock_user(user.id)
    if base_revision != user.lists_revision:
        raise StaleRevisionError
    rows_by_id = {row.id: row for row in _select_lists(user)}
    contents = _include_favourites(contents, rows_by_id[user.id])
    if len({content.id for content in contents}) < len(contents):
        raise ValidationFailedError(fields={"items": ["Each list needs its own id."]})
    if not user.is_supporter:
        _reject_supporter_extras(contents, rows_by_id)

    for position, content in enumerate(contents):
        row = rows_by_id.pop(content.id, None) or SavedList(user_id=user.id, id=content.id)
        _update_row(row, content, position)
        db.session.add(row)
    for removed_row in rows_by_id.values():
        db.session.delete(removed_row)
    user.lists_revision += 1

    # Read under the lock, so that the revision and the items belong together.
    lists = get_lists(user)
    db.session.commit()
    return lists


def _select_lists(user: User) -> Sequence[SavedList]:
    """Return the stored rows. Before the first write, that is one unsaved Favourites row."""
    rows = db.session.scalars(
        select(SavedList).where(SavedList.user_id == user.id).order_by(SavedList.position)
    ).all()
    return rows or [
        SavedList(
            user_id=user.id,
            id=user.id,
            name=FAVOURITES_NAME,
            kind=ListKind.FAVOURITES,
            position=0,
            venue_ids=[],
            updated_at=user.created_at,
        )
    ]


def _get_surviving_ids(user: User) -> dict[uuid.UUID, uuid.UUID]:
    """Return the surviving venue's id for each merged venue in the user's lists."""
    saved_ids = select(func.unnest(SavedList.venue_ids)).where(SavedList.user_id == user.id)
    rows = db.session.execute(
        select(Venue.id, Venue.merged_into_id).where(
            Venue.id.in_(saved_ids), Venue.merged_into_id.is_not(None)
        )
    )
    return {row.id: row.merged_into_id for row in rows}


def _include_favourites(contents: Sequence[ListContent], stored: SavedList) -> list[ListContent]:
    """Return `contents` with Favourites, which a request can neither rename nor delete."""

    def build_favourites(source: ListContent | SavedList) -> ListContent:
        return ListContent(stored.id, stored.name, stored.kind, source.icon, source.venue_ids)

    if all(content.kind is ListKind.CUSTOM for content in contents):
        return [build_favourites(stored), *contents]
    return [
        content if content.kind is ListKind.CUSTOM else build_favourites(content)
        for content in contents
    ]


def _reject_supporter_extras(
    contents: Sequence[ListContent], rows_by_id: dict[uuid.UUID, SavedList]
) -> None:
    """Refuse new extras only: a lapsed Supporter keeps the lists and icons that they have."""
    custom_ids = {content.id for content in contents if content.kind is ListKind.CUSTOM}
    adds_list = not custom_ids <= rows_by_id.keys()
    if adds_list and len(custom_ids) > FREE_CUSTOM_LIST_COUNT:
        raise SupporterRequiredError

    stored_icons = {row.id: row.icon for row in rows_by_id.values()}
    if any(content.icon not in (None, stored_icons.get(content.id)) for content in contents):
        raise SupporterRequiredError


def _update_row(row: SavedList, content: ListContent, position: int) -> None:
    if (row.name, row.icon, row.venue_ids) != (content.name, content.icon, content.venue_ids):
        row.updated_at = get_now()
    row.name = content.name
    row.kind = content.kind
    row.icon = content.icon
    row.venue_ids = content.venue_ids
    row.position = position
