"""Validates the permission, expiry date and password of a share, and applies them."""

from datetime import date, timedelta

from ranzen.accounts.school_time import get_current_date, get_end_of_day
from ranzen.errors import PermissionDeniedError, ValidationFailedError
from ranzen.sharing.models import Share, SharePermission
from ranzen.sharing.passwords import hash_password
from ranzen.sharing.schemas import LinkAvailability, LinkPolicy, ShareUpdate

INTERNAL_PERMISSIONS = (SharePermission.VIEW, SharePermission.COMMENT, SharePermission.EDIT)
LINK_PERMISSIONS = (SharePermission.VIEW, SharePermission.DOWNLOAD)
MAX_INTERNAL_DURATION = timedelta(days=100 * 365)


def apply_internal_options(share: Share, options: ShareUpdate) -> None:
    if options.password is not None:
        raise ValidationFailedError("password is allowed only for granteeType=link")
    _apply_permission(share, options.permission, INTERNAL_PERMISSIONS)
    if options.expiry_date is not None:
        _apply_expiry_date(share, options.expiry_date, get_current_date() + MAX_INTERNAL_DURATION)
    elif "expiry_date" in options.model_fields_set:
        share.expires_at = None


def apply_link_options(share: Share, options: ShareUpdate, policy: LinkPolicy) -> None:
    if policy.availability is not LinkAvailability.ALLOWED:
        raise PermissionDeniedError(
            f"the school has set public links to {policy.availability}",
            availability=policy.availability,
        )
    _apply_permission(share, options.permission, LINK_PERMISSIONS)
    if share.expires_at is None or "expiry_date" in options.model_fields_set:
        expiry_date = options.expiry_date or policy.default_expiry_date
        _apply_expiry_date(share, expiry_date, policy.max_expiry_date)
    if "password" in options.model_fields_set:
        share.password_hash = options.password and hash_password(options.password)
        share.failed_attempt_count = 0
        share.locked_until = None


def _apply_permission(
    share: Share, permission: SharePermission | None, allowed: tuple[SharePermission, ...]
) -> None:
    if permission is None:
        return
    if permission not in allowed:
        raise ValidationFailedError(
            f"permission={permission} is not allowed for granteeType={share.grantee_type}"
        )
    share.permission = permission


def _apply_expiry_date(share: Share, expiry_date: date, max_date: date) -> None:
    min_date = get_current_date()
    if not min_date <= expiry_date <= max_date:
        raise ValidationFailedError(
            f"expiryDate={expiry_date} is not between {min_date} and {max_date}",
            min_expiry_date=min_date.isoformat(),
            max_expiry_date=max_date.isoformat(),
        )
    share.expires_at = get_end_of_day(expiry_date)
