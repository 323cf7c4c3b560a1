"""The backup and restore of docs/operations.md."""

import subprocess
from uuid import uuid4

from dev.database import create_temporary_database
from dev.stack.backing_services import find_program
from ranzen.adapters.s3 import S3ObjectStore
from ranzen.objects.tasks import delete_due_objects
from ranzen.production import create_production_app


def run_program(name, *arguments):
    subprocess.run([find_program(name), *arguments], check=True)


def copy_bucket(source, target):
    target.client.create_bucket(Bucket=target.bucket)
    for info in source.list_objects(""):
        with source.open_object(info.key) as stream:
            target.put_object(info.key, stream)


def test_restore_has_every_file_of_the_dump_even_one_deleted_during_the_backup(
    stack, teacher, tmp_path
):
    teacher.upload_file("Aufsatz.txt", b"version 1")
    node = teacher.upload_file("Aufsatz.txt", b"version 2")
    dump_path = tmp_path / "ranzen.dump"

    run_program("pg_dump", "--format=custom", f"--file={dump_path}", stack.settings.database_url)
    teacher.call_api("PATCH", f"/nodes/{node['id']}", json={"deleted": True})
    teacher.call_api("DELETE", "/trash")
    with stack.open_context() as context:
        delete_due_objects.run(context)

    with create_temporary_database(stack.settings.database_url) as database_url:
        name = f"restored-{uuid4().hex}"
        overrides = {"database_url": database_url, "s3_bucket": name, "redis_key_prefix": name}
        settings = stack.settings.model_copy(update=overrides)
        copy_bucket(stack.object_store, S3ObjectStore(settings))
        run_program("pg_restore", "--no-owner", "--exit-on-error", "-d", database_url, dump_path)

        app = create_production_app(settings)
        verification = app.test_cli_runner().invoke(args=["verify-storage", "--hashes"])
        download = app.test_client().get(
            f"/nodes/{node['id']}/versions/1/content",
            headers={"Authorization": f"Bearer {teacher.token}"},
        )
        assert verification.exit_code == 0, verification.output
        assert download.data == b"version 1"
