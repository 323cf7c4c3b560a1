import click
from flask.cli import with_appcontext

from ranzen.health.verification import find_storage_problems, find_unreferenced_keys
from ranzen.web import open_context


@click.command("verify-storage")
@click.option("--hashes", is_flag=True, help="Also read every object and compare its SHA-256.")
@with_appcontext
def verify_storage(hashes: bool) -> None:
    """Check objects, versions and used bytes against each other."""
    problem_count = 0
    with open_context() as context:
        for problem in find_storage_problems(context, check_hashes=hashes):
            click.echo(f"error: {problem}")
            problem_count += 1
        for key in find_unreferenced_keys(context):
            click.echo(f"warning: object_key={key} is unreferenced")
    if problem_count:
        raise click.ClickException(f"problem_count={problem_count}")
    click.echo("Objects, versions and used bytes agree.")


commands = [verify_storage]
