from http import HTTPStatus

from ranzen.pagination import Page, PageQuery
from ranzen.schemas import IdPath
from ranzen.spaces import listing, member_listing, members, service
from ranzen.spaces.schemas import (
    GroupRoleUpdate,
    Space,
    SpaceCreation,
    SpaceGroupPath,
    SpaceMember,
    SpaceUpdate,
    SpaceUserPath,
    UserRoleUpdate,
)
from ranzen.web import create_blueprint, get_actor, get_context

blueprint = create_blueprint("spaces", __name__)


@blueprint.get("/spaces", responses={200: Page[Space]})
def list_spaces(query: PageQuery) -> Page[Space]:
    return listing.list_spaces(get_context(), get_actor(), query)


@blueprint.post("/spaces", responses={201: Space})
def create_space(body: SpaceCreation) -> tuple[Space, int]:
    context, actor = get_context(), get_actor()
    space = service.create_space(context, actor, body)
    return listing.get_space(context, actor, space.id), HTTPStatus.CREATED


@blueprint.get("/spaces/<uuid:id>", responses={200: Space})
def get_space(path: IdPath) -> Space:
    return listing.get_space(get_context(), get_actor(), path.id)


@blueprint.patch("/spaces/<uuid:id>", responses={200: Space})
def update_space(path: IdPath, body: SpaceUpdate) -> Space:
    context, actor = get_context(), get_actor()
    service.update_space(context, actor, path.id, body)
    return listing.get_space(context, actor, path.id)


@blueprint.delete("/spaces/<uuid:id>", responses={204: None})
def delete_space(path: IdPath) -> None:
    service.delete_space(get_context(), get_actor(), path.id)


@blueprint.get("/spaces/<uuid:id>/members", responses={200: Page[SpaceMember]})
def list_space_members(path: IdPath, query: PageQuery) -> Page[SpaceMember]:
    return member_listing.list_members(get_context(), get_actor(), path.id, query)


@blueprint.put("/spaces/<uuid:id>/members/<uuid:userId>", responses={200: SpaceMember})
def set_space_user_role(path: SpaceUserPath, body: UserRoleUpdate) -> SpaceMember:
    context, actor = get_context(), get_actor()
    member = members.set_user_role(context, actor, path.id, path.user_id, body.role)
    return member_listing.describe_member(context, actor, member)


@blueprint.delete("/spaces/<uuid:id>/members/<uuid:userId>", responses={204: None})
def remove_space_user(path: SpaceUserPath) -> None:
    members.remove_user(get_context(), get_actor(), path.id, path.user_id)


@blueprint.put("/spaces/<uuid:id>/groups/<uuid:groupId>", responses={200: SpaceMember})
def set_space_group_role(path: SpaceGroupPath, body: GroupRoleUpdate) -> SpaceMember:
    context, actor = get_context(), get_actor()
    member = members.set_group_role(context, actor, path.id, path.group_id, body.role)
    return member_listing.describe_member(context, actor, member)


@blueprint.post("/spaces/<uuid:id>/groups/<uuid:groupId>/renew", responses={200: SpaceMember})
def renew_space_group(path: SpaceGroupPath) -> SpaceMember:
    context, actor = get_context(), get_actor()
    member = members.renew_group(context, actor, path.id, path.group_id)
    return member_listing.describe_member(context, actor, member)


@blueprint.delete("/spaces/<uuid:id>/groups/<uuid:groupId>", responses={204: None})
def remove_space_group(path: SpaceGroupPath) -> None:
    members.remove_group(get_context(), get_actor(), path.id, path.group_id)
