"""Copies the picture and sound of a recording into a new container, without encoding them again.

Tags, chapters, cover images, subtitles and the GPS tracks of action cameras stay behind.
"""

from collections.abc import Sequence
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.stream import Disposition, Stream

from ranzen.sanitizing.errors import SanitizingError

# The containers that browsers play. Some other demuxers follow addresses in the file.
MUXERS_BY_DEMUXER = {
    "mov": "mp4",
    "matroska": "matroska",
    "ogg": "ogg",
    "mp3": "mp3",
    "aac": "adts",
    "flac": "flac",
    "wav": "wav",
}
# Frames of other codecs, such as Motion JPEG, can hold metadata of their own.
VIDEO_CODECS = ("h264", "hevc", "av1", "vp8", "vp9")
AUDIO_CODEC_PREFIXES = ("aac", "mp3", "opus", "vorbis", "flac", "alac", "pcm_")
# Some cameras write their position into these units of the video stream.
METADATA_UNIT_TYPES = {"h264": "6", "hevc": "39|40", "av1": "5"}


def sanitize_recording(source_path: Path, output_path: Path) -> None:
    options = {"format_whitelist": ",".join(MUXERS_BY_DEMUXER), "protocol_whitelist": "file"}
    with av.open(source_path, container_options=options) as source:
        muxer = MUXERS_BY_DEMUXER[source.format.name.partition(",")[0]]
        # A player can start only once it has the index, so the index goes first.
        muxer_options = {"movflags": "+faststart"} if muxer == "mp4" else {}
        with av.open(output_path, "w", muxer, container_options=muxer_options) as output:
            _copy_streams(source, _select_streams(source), output)


def _select_streams(source: InputContainer) -> list[Stream]:
    videos = [
        stream
        for stream in source.streams.video
        if not stream.disposition & Disposition.attached_pic
    ]
    selected_streams = [
        *_select_first_stream(videos, VIDEO_CODECS),
        *_select_first_stream(source.streams.audio, AUDIO_CODEC_PREFIXES),
    ]
    if not selected_streams:
        raise SanitizingError("the file has neither video nor audio")
    return selected_streams


def _select_first_stream(
    streams: Sequence[Stream], codec_prefixes: tuple[str, ...]
) -> list[Stream]:
    supported = [stream for stream in streams if _get_codec_name(stream).startswith(codec_prefixes)]
    if streams and not supported:
        raise SanitizingError(f"no stream has one of codec_prefixes={codec_prefixes}")
    return supported[:1]


def _get_codec_name(stream: Stream) -> str:
    return stream.codec_context.codec.canonical_name if stream.codec_context else ""


def _copy_streams(source: InputContainer, streams: list[Stream], output: OutputContainer) -> None:
    copies, filters = {}, {}
    for stream in streams:
        copy = copies[stream.index] = output.add_stream_from_template(stream, opaque=True)
        unit_types = METADATA_UNIT_TYPES.get(_get_codec_name(stream))
        description = f"filter_units=remove_types={unit_types}" if unit_types else "null"
        filters[stream.index] = av.BitStreamFilterContext(description, stream, copy)
        if copy.codec_context and (_get_codec_name(stream), output.format.name) == ("hevc", "mp4"):
            # Safari plays HEVC only with this tag.
            copy.codec_context.codec_tag = "hvc1"
    for packet in source.demux(*streams):
        index = packet.stream_index
        # The demuxer ends each stream with an empty packet, which flushes the filter.
        for filtered_packet in filters[index].filter(packet if packet.size else None):
            filtered_packet.stream = copies[index]
            output.mux(filtered_packet)
