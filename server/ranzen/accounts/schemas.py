from uuid import UUID

from ranzen.accounts.models import Language, Role
from ranzen.schemas import ApiModel, RequestModel


class UserSchool(ApiModel):
    id: UUID
    name: str
    role: Role


class User(ApiModel):
    id: UUID
    directory_id: str
    display_name: str
    role: Role
    """The highest of the user's roles."""
    school_ids: list[UUID]
    schools: list[UserSchool]
    active: bool
    quota_bytes: int
    used_bytes: int
    root_node_id: UUID
    email: str | None
    language: Language
    """The language of mail and of new documents."""
    mail_notifications_enabled: bool


class PreferencesUpdate(RequestModel):
    language: Language | None = None
    mail_notifications_enabled: bool | None = None
