"""Verification, a venue's managers, and claims to become one."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, exists, select, update

from floodlit.accounts.models import Role, User
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, InvalidFieldError
from floodlit.core.locks import lock_workflows
from floodlit.moderation.decisions import lock_undecided_venue, notify_about_venue, record_action
from floodlit.moderation.models import VenueActionKind
from floodlit.notifications.kinds import NotificationKind
from floodlit.venues.models import Venue, VenueClaim, VenueManager, VenueStatus
from floodlit.venues.queries import list_manager_ids, lock_venue

_IS_ACTIVE_USER = User.deleted_at.is_(None) & User.suspended_at.is_(None)


def _update_roles(user_ids: Collection[UUID]) -> None:
    """Keep `role` descriptive. Rights come from the manager list."""
    role = case(
        (exists().where(VenueManager.user_id == User.id), Role.VENUE_MANAGER.value),
        else_=Role.PLAYER.value,
    )
    db.session.execute(
        update(User).where(User.id.in_(user_ids), User.role != Role.MODERATOR).values(role=role)
    )


def delete_managers(venue: Venue, *conditions: ColumnElement[bool]) -> list[UUID]:
    """Delete the locked venue's managers that match `conditions`, and return their ids."""
    statement = delete(VenueManager).where(VenueManager.venue_id == venue.id, *conditions)
    user_ids = list(db.session.scalars(statement.returning(VenueManager.user_id)))
    _update_roles(user_ids)
    return user_ids


def grant_management(venue: Venue, user_ids: Collection[UUID], moderator: User) -> None:
    """Verify the locked venue and add the users who do not manage it yet."""
    if venue.status is VenueStatus.PENDING:
        notify_about_venue(venue, [venue.created_by_id], NotificationKind.VENUE_APPROVED)
    if venue.status is not VenueStatus.VERIFIED:
        venue.status = VenueStatus.VERIFIED
        record_action(venue.id, moderator, VenueActionKind.VERIFIED)

    current_ids = list_manager_ids(venue.id)
    new_ids = [user_id for user_id in dict.fromkeys(user_ids) if user_id not in current_ids]
    for user_id in new_ids:
        db.session.add(VenueManager(venue_id=venue.id, user_id=user_id))
        record_action(venue.id, moderator, VenueActionKind.MANAGER_ADDED, subject_user_id=user_id)
    db.session.execute(
        delete(VenueClaim).where(VenueClaim.venue_id == venue.id, VenueClaim.user_id.in_(user_ids))
    )
    _update_roles(new_ids)
    notify_about_venue(venue, new_ids, NotificationKind.VENUE_MANAGER_ADDED)


def verify_venue(venue_id: UUID, manager_ids: Collection[UUID], moderator: User) -> None:
    venue = lock_undecided_venue(venue_id)
    known_ids = db.session.scalars(select(User.id).where(User.id.in_(manager_ids), _IS_ACTIVE_USER))
    if unknown_ids := set(manager_ids).difference(known_ids):
        raise InvalidFieldError(
            "managerIds", "manager_not_found", f"user_id={unknown_ids.pop()} does not exist"
        )
    grant_management(venue, manager_ids, moderator)


def add_manager_by_email(venue_id: UUID, email: str, moderator: User) -> None:
    venue = lock_undecided_venue(venue_id)
    user_id = db.session.scalar(select(User.id).where(User.email == email, _IS_ACTIVE_USER))
    if user_id is None:
        raise InvalidFieldError("email", "manager_not_found", "no active account has this email")
    grant_management(venue, [user_id], moderator)


def revoke_management(venue: Venue, moderator: User, *conditions: ColumnElement[bool]) -> None:
    user_ids = delete_managers(venue, *conditions)
    for user_id in user_ids:
        record_action(venue.id, moderator, VenueActionKind.MANAGER_REMOVED, subject_user_id=user_id)
    notify_about_venue(venue, user_ids, NotificationKind.VENUE_MANAGER_REMOVED)


def remove_manager(venue_id: UUID, user_id: UUID, moderator: User) -> None:
    revoke_management(lock_undecided_venue(venue_id), moderator, VenueManager.user_id == user_id)


def unverify_venue(venue_id: UUID, moderator: User) -> None:
    venue = lock_undecided_venue(venue_id, VenueStatus.VERIFIED)
    revoke_management(venue, moderator)
    venue.status = VenueStatus.APPROVED
    record_action(venue.id, moderator, VenueActionKind.UNVERIFIED)


def _close_claim(claim_id: UUID) -> tuple[Venue, UUID]:
    """Delete the claim. Return its locked venue and the claimant's id."""
    lock_workflows()
    claim = db.session.get(VenueClaim, claim_id)
    if claim is None:
        raise ConflictError("claim_already_decided", f"claim_id={claim_id} is not open")
    venue = lock_venue(claim.venue_id)
    db.session.delete(claim)
    return venue, claim.user_id


def approve_claim(claim_id: UUID, moderator: User) -> None:
    venue, user_id = _close_claim(claim_id)
    verify_venue(venue.id, [user_id], moderator)


def reject_claim(claim_id: UUID, reason: str, moderator: User) -> None:
    venue, user_id = _close_claim(claim_id)
    record_action(
        venue.id, moderator, VenueActionKind.CLAIM_REJECTED, subject_user_id=user_id, note=reason
    )
    notify_about_venue(venue, [user_id], NotificationKind.VENUE_CLAIM_REJECTED, reason)
