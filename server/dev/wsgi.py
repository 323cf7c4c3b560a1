"""Development entry point of gunicorn and of the `flask` command."""

from dev import link_aging
from dev.app import create_dev_app
from dev.browser_preview import enable_browser_preview

app = create_dev_app()
enable_browser_preview(app)
app.register_blueprint(link_aging.blueprint)
