from tests.support.files import get_json


def search_nodes(user, q="", **query):
    return get_json(user.client.get("/search", query_string={"q": q, **query}))["items"]


def search_names(user, q="", **query):
    return [result["node"]["name"] for result in search_nodes(user, q, **query)]
