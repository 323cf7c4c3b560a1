"""Production entry point of the Celery worker and of Celery beat."""

from ranzen.celery_worker import create_worker
from ranzen.production import ProductionSettings, create_production_app
from ranzen.settings import load_settings

celery = create_worker(create_production_app(load_settings(ProductionSettings)), __name__)
