from ranzen.context import ServiceContext
from ranzen.schemas import ApiModel
from ranzen.text_decoding import read_text_prefix
from ranzen.versions.models import Version

MAX_PREVIEW_BYTES = 200_000


class TextPreview(ApiModel):
    text: str
    is_truncated: bool


def read_text_preview(context: ServiceContext, version: Version) -> TextPreview:
    with context.adapters.object_store.open_object(version.object_key) as stream:
        text = read_text_prefix(stream, MAX_PREVIEW_BYTES)
    return TextPreview(
        text=text.replace("\r\n", "\n"), is_truncated=version.size_bytes > MAX_PREVIEW_BYTES
    )
