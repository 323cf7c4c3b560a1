"""Clients outside this repository rely on these names, so renaming one must fail here."""

import pytest

from tests.support.files import get_json, list_versions, post_upload, upload_file
from tests.support.sharing import create_link, post_comment

FIELD_NAMES = {
    "School": "id name stateCode allowPublicLinks defaultLinkDays maxLinkDays blockedExtensions"
    " defaultUserQuotaBytes",
    "User": "id directoryId schoolIds role displayName quotaBytes usedBytes active",
    "Space": "id name type schoolIds quotaBytes usedBytes createdBy createdAt rootNodeId",
    "SpaceMember": "spaceId userId role",
    "Node": "id parentId ownerId spaceId kind name mime sizeBytes tags scanState currentVersionId"
    " updatedAt deletedAt capabilities",
    "Version": "id nodeId number sizeBytes authorId createdAt",
    "Share": "id nodeId granteeType granteeId permission token url expiresAt revokedAt createdBy",
    "Comment": "id nodeId authorId body createdAt editedAt",
    "ScanEvent": "id versionId result reason at fileName",
}


@pytest.fixture
def entities(school, admin, student):
    node = upload_file(admin)
    post_upload(admin, "setup.exe")
    space = get_json(admin.client.post("/spaces", json={"name": "7b", "type": "class"}))
    member_path = f"/spaces/{space['id']}/members/{student.id}"
    school_path = f"/admin/schools/{school.id}"
    return {
        "School": get_json(admin.client.get(school_path)),
        "User": get_json(admin.client.get("/me")),
        "Space": space,
        "SpaceMember": get_json(admin.client.put(member_path, json={"role": "viewer"})),
        "Node": node,
        "Version": list_versions(admin, node["id"])[0],
        "Share": create_link(admin, node["id"]),
        "Comment": get_json(post_comment(admin, node["id"])),
        "ScanEvent": get_json(admin.client.get(f"{school_path}/scan-events"))["items"][0],
    }


def test_entities_have_their_fixed_field_names(entities):
    missing_fields = [
        f"{entity_name}.{field_name}"
        for entity_name, field_names in FIELD_NAMES.items()
        for field_name in field_names.split()
        if field_name not in entities[entity_name]
    ]

    assert missing_fields == []
