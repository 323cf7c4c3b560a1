"""Production entry point of the Celery worker and of Celery beat."""

from ranzen.celery_worker import create_worker
from ranzen.production import create_production_app

celery = create_worker(create_production_app(), __name__)
