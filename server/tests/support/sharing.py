"""Arranges shares, links and comments through the API."""

from io import BytesIO

from PIL import Image

from tests.support.files import get_json, upload_file

PASSWORD = "Schultüte 2027"


def post_share(user, node_id, grantee, permission="view", grantee_type="user", **body):
    body |= {"granteeType": grantee_type, "granteeId": grantee.id, "permission": permission}
    return user.client.post(f"/nodes/{node_id}/shares", json=body)


def post_link(user, node_id, permission="download", **body):
    body |= {"granteeType": "link", "permission": permission}
    return user.client.post(f"/nodes/{node_id}/shares", json=body)


def create_link(user, node_id, permission="download", **body):
    return get_json(post_link(user, node_id, permission, **body))


def list_shares(user, node_id):
    return get_json(user.client.get(f"/nodes/{node_id}/shares"))["items"]


def post_comment(user, node_id, body="Gut gemacht"):
    return user.client.post(f"/nodes/{node_id}/comments", json={"body": body})


def get_node_status(user, node_id):
    return user.client.get(f"/nodes/{node_id}").status_code


def upload_image(user, name="Tafelbild.png", parent_id=None):
    image = BytesIO()
    Image.new("RGB", (4, 4)).save(image, name.rpartition(".")[2])
    return upload_file(user, name, image.getvalue(), parent_id)
