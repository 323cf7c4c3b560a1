"""Development entry point of gunicorn and of the `flask` command."""

from dev.app import create_dev_app

app = create_dev_app()
