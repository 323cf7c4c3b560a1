"""Production entry point of gunicorn and of the `flask` command."""

from ranzen.production import ProductionSettings, create_production_app
from ranzen.settings import load_settings

app = create_production_app(load_settings(ProductionSettings))
