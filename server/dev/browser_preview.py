"""Lets the app's browser preview use the API, with an iframe in place of the WebView."""

from flask import Flask, Response, request
from flask_cors import CORS

from ranzen import web_assets

# An iframe cannot send a header, so the preview passes its value in this query parameter.
AUTHORIZATION_PARAMETER = "devAuthorization"
BRIDGE_NONCE = "preview"
BRIDGE_SCRIPT = f"""<script nonce="{BRIDGE_NONCE}">
window.ReactNativeWebView = {{ postMessage: (text) => parent.postMessage(text, "*") }};
</script>"""


def enable_browser_preview(app: Flask) -> None:
    CORS(app, expose_headers="*", max_age=3600)
    # A new editor build needs no restart.
    web_assets.init_app(app, autorefresh=True)
    # Index 0 runs first before a request and last after it.
    app.before_request_funcs[None].insert(0, _copy_authorization_to_header)
    app.after_request_funcs[None].insert(0, _adapt_page_to_iframe)


def _copy_authorization_to_header() -> None:
    if authorization := request.args.get(AUTHORIZATION_PARAMETER):
        request.environ["HTTP_AUTHORIZATION"] = authorization


def _adapt_page_to_iframe(response: Response) -> Response:
    if (
        request.headers.get("Sec-Fetch-Dest", "iframe") == "iframe"
        and response.mimetype == "text/html"
    ):
        response.set_data(response.get_data().replace(b"<head>", f"<head>{BRIDGE_SCRIPT}".encode()))
        policy = response.content_security_policy
        policy.script_src = f"{policy.script_src} 'nonce-{BRIDGE_NONCE}'"
        policy.frame_ancestors = "*"
    return response
