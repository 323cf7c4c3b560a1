"""Development entry point of the Celery worker."""

from dev.app import create_dev_app
from ranzen.celery_worker import create_worker

celery = create_worker(create_dev_app(), __name__)
