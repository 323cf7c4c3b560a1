"""The object store on any S3-compatible server."""

import io
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from typing import TYPE_CHECKING, Any, BinaryIO

import boto3
from botocore.awsrequest import AWSRequest
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody

from ranzen.adapters.object_store import ObjectInfo, ObjectNotFoundError, ObjectStoreError, Readable
from ranzen.settings import S3Settings

if TYPE_CHECKING:
    from _typeshed import WriteableBuffer

# An upload holds one part in memory at a time.
PART_SIZE_BYTES = 8_000_000
READ_BUFFER_BYTES = 256 * 1024
MAX_KEYS_PER_DELETE = 1000
NOT_FOUND_CODES = frozenset({"404", "NoSuchKey", "NoSuchUpload"})


class S3ObjectStore:
    def __init__(self, settings: S3Settings) -> None:
        self.bucket = settings.s3_bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=Config(
                connect_timeout=3,
                read_timeout=25,
                retries={"mode": "standard", "total_max_attempts": 2},
                max_pool_connections=100,
                s3={"addressing_style": "path"},
            ),
        )
        self.client.meta.events.register("before-sign.s3", _remove_expect_header)
        self._encryption: dict[str, Any] = (
            {"ServerSideEncryption": "AES256"} if settings.s3_server_side_encryption else {}
        )

    def check_health(self) -> None:
        with _translate_errors():
            self.client.head_bucket(Bucket=self.bucket)

    def put_object(self, key: str, stream: Readable) -> None:
        content = stream.read(PART_SIZE_BYTES)
        if len(content) < PART_SIZE_BYTES:
            with _translate_errors():
                self.client.put_object(
                    Bucket=self.bucket, Key=key, Body=content, **self._encryption
                )
            return

        upload_id = self.create_multipart_upload(key)
        etags: list[str] = []
        try:
            while content:
                etags.append(self.put_part(key, upload_id, len(etags) + 1, content))
                content = stream.read(PART_SIZE_BYTES)
            self.complete_multipart_upload(key, upload_id, etags)
        except Exception:
            self.abort_multipart_upload(key, upload_id)
            raise

    def open_object(self, key: str, byte_range: range | None = None) -> BinaryIO:
        options: dict[str, Any] = {}
        if byte_range:
            options["Range"] = f"bytes={byte_range.start}-{byte_range.stop - 1}"
        with _translate_errors():
            response = self.client.get_object(Bucket=self.bucket, Key=key, **options)
        return io.BufferedReader(_ObjectReader(response["Body"]), READ_BUFFER_BYTES)

    def get_object_size(self, key: str) -> int | None:
        with suppress(ObjectNotFoundError), _translate_errors():
            return self.client.head_object(Bucket=self.bucket, Key=key)["ContentLength"]
        return None

    def delete_objects(self, keys: Sequence[str]) -> None:
        for start in range(0, len(keys), MAX_KEYS_PER_DELETE):
            batch = keys[start : start + MAX_KEYS_PER_DELETE]
            with _translate_errors():
                response = self.client.delete_objects(
                    Bucket=self.bucket,
                    Delete={"Objects": [{"Key": key} for key in batch], "Quiet": True},
                )
            if errors := response.get("Errors"):
                raise ObjectStoreError(f"DeleteObjects failed: first_error={errors[0]}")

    def list_objects(self, prefix: str) -> Iterator[ObjectInfo]:
        paginator = self.client.get_paginator("list_objects_v2")
        with _translate_errors():
            for page in paginator.paginate(Bucket=self.bucket, Prefix=prefix):
                for item in page.get("Contents", []):
                    yield ObjectInfo(item["Key"], item["Size"], item["LastModified"])

    def create_multipart_upload(self, key: str) -> str:
        with _translate_errors():
            response = self.client.create_multipart_upload(
                Bucket=self.bucket, Key=key, **self._encryption
            )
        return response["UploadId"]

    def put_part(self, key: str, upload_id: str, part_number: int, content: bytes) -> str:
        with _translate_errors():
            response = self.client.upload_part(
                Bucket=self.bucket,
                Key=key,
                UploadId=upload_id,
                PartNumber=part_number,
                Body=content,
            )
        return response["ETag"]

    def list_parts(self, key: str, upload_id: str) -> dict[int, str]:
        with _translate_errors():
            response = self.client.list_parts(Bucket=self.bucket, Key=key, UploadId=upload_id)
        return {part["PartNumber"]: part["ETag"] for part in response.get("Parts", [])}

    def complete_multipart_upload(self, key: str, upload_id: str, etags: Sequence[str]) -> None:
        with _translate_errors():
            self.client.complete_multipart_upload(
                Bucket=self.bucket,
                Key=key,
                UploadId=upload_id,
                MultipartUpload={
                    "Parts": [
                        {"PartNumber": part_number, "ETag": etag}
                        for part_number, etag in enumerate(etags, start=1)
                    ]
                },
            )

    def abort_multipart_upload(self, key: str, upload_id: str) -> None:
        with suppress(ObjectNotFoundError), _translate_errors():
            self.client.abort_multipart_upload(Bucket=self.bucket, Key=key, UploadId=upload_id)


class _ObjectReader(io.RawIOBase):
    """A response body whose failures are `ObjectStoreError`, like those of every other call."""

    def __init__(self, body: StreamingBody) -> None:
        self._body = body

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: "WriteableBuffer") -> int:
        view = memoryview(buffer)
        with _translate_errors():
            chunk = self._body.read(len(view))
        view[: len(chunk)] = chunk
        return len(chunk)

    def close(self) -> None:
        self._body.close()
        super().close()


def _remove_expect_header(request: AWSRequest, **_event: object) -> None:
    """Waiting for "100 Continue" costs a round trip, and no body exceeds one part."""
    del request.headers["Expect"]


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        if error.response.get("Error", {}).get("Code") in NOT_FOUND_CODES:
            raise ObjectNotFoundError(str(error)) from error
        raise ObjectStoreError(str(error)) from error
    except BotoCoreError as error:
        raise ObjectStoreError(str(error)) from error
