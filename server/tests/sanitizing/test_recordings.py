from io import BytesIO

import av
import pytest

from ranzen.sanitizing.errors import SanitizingError
from tests.support.recordings import count_frames, create_recording

FORMATS = [
    ("mp4", "libx264", "aac"),
    ("mov", "libx265", "aac"),
    ("webm", "libvpx", "libopus"),
    ("mp4", "libsvtav1", None),
    ("ipod", None, "aac"),
    ("mp3", None, "libmp3lame"),
    ("ogg", None, "libopus"),
    ("flac", None, "flac"),
    ("wav", None, "pcm_s16le"),
]


def read_video_packets(content):
    with av.open(BytesIO(content)) as container:
        return b"".join(map(bytes, container.demux(video=0)))


@pytest.mark.parametrize("recording_format", FORMATS, ids=str)
def test_tags_are_removed(sanitize, recording_format):
    content = create_recording(*recording_format)

    assert b"Emma" in content
    assert b"Emma" not in sanitize(content)


@pytest.mark.parametrize("recording_format", FORMATS, ids=str)
def test_all_frames_are_kept(sanitize, recording_format):
    content = create_recording(*recording_format)

    assert count_frames(sanitize(content)) == count_frames(content)


def test_location_is_removed(sanitize):
    content = create_recording()

    assert "location" in av.open(BytesIO(content)).metadata
    assert "location" not in av.open(BytesIO(sanitize(content))).metadata


@pytest.mark.parametrize("encoder", ["x264", "x265"])
def test_user_data_inside_the_video_stream_is_removed(sanitize, encoder):
    content = create_recording(video_codec=f"lib{encoder}")

    assert f"{encoder} ".encode() in read_video_packets(content)
    assert f"{encoder} ".encode() not in read_video_packets(sanitize(content))


def test_upright_video_stays_upright(sanitize):
    with av.open(BytesIO(sanitize(create_recording(rotation=90)))) as copy:
        assert next(copy.decode(video=0)).rotation == 90


def test_hevc_has_the_tag_that_safari_needs(sanitize):
    assert b"hvc1" in sanitize(create_recording("mov", "libx265"))


@pytest.mark.parametrize(("muxer", "video_codec"), [("avi", "libx264"), ("mov", "mjpeg")])
def test_other_container_or_codec_is_refused(sanitize, muxer, video_codec):
    with pytest.raises(SanitizingError):
        sanitize(create_recording(muxer, video_codec, None))


def test_playlist_of_another_file_is_refused(sanitize, tmp_path):
    (tmp_path / "other.mp4").write_bytes(create_recording())

    with pytest.raises(SanitizingError):
        sanitize(b"ffconcat version 1.0\nfile other.mp4\n")
