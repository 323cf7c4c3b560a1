from fractions import Fraction
from io import BytesIO

import av

LOCATION = "+52.3759+009.7320/"
FRAME_COUNT = 10
SAMPLE_RATE = 48_000


def create_recording(muxer="mp4", video_codec="libx264", audio_codec="aac", rotation=0):
    """Return a short recording whose tags name Emma and `LOCATION`."""
    output = BytesIO()
    with av.open(output, "w", muxer) as container:
        container.metadata.update(artist="Emma", title="Emma", location=LOCATION)
        video = video_codec and _add_video_stream(container, video_codec, rotation)
        audio = audio_codec and container.add_stream(audio_codec, SAMPLE_RATE, layout="mono")
        for stream in container.streams:
            stream.metadata.update(title="Emma", handler_name="Emma")
        if video:
            for index in range(FRAME_COUNT):
                frame = av.VideoFrame(64, 48, video.codec_context.pix_fmt)
                frame.pts, frame.time_base = index, Fraction(1, FRAME_COUNT)
                container.mux(video.encode(_fill_frame(frame)))
            container.mux(video.encode())
        if audio:
            frame = av.AudioFrame("s16", "mono", SAMPLE_RATE)
            frame.pts, frame.sample_rate = 0, SAMPLE_RATE
            container.mux([*audio.encode(_fill_frame(frame)), *audio.encode()])
    return output.getvalue()


def count_frames(content):
    """Return the number of decoded frames by stream type."""
    with av.open(BytesIO(content)) as container:
        frame_counts = {stream.type: 0 for stream in container.streams}
        for packet in container.demux():
            frame_counts[packet.stream.type] += len(packet.decode())
    return frame_counts


def _add_video_stream(container, codec, rotation):
    pixel_format = "yuvj420p" if codec == "mjpeg" else "yuv420p"
    stream = container.add_stream(codec, FRAME_COUNT, width=64, height=48, pix_fmt=pixel_format)
    if codec == "libx265":
        # Writes the encoder's name into the stream as user data, as x264 does.
        stream.codec_context.options = {"x265-params": "repeat-headers=1"}
    stream.set_display_rotation(rotation)
    return stream


def _fill_frame(frame):
    for plane in frame.planes:
        plane.update(bytes(plane.buffer_size))
    return frame
