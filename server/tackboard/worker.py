"""The production worker and scheduler: `celery -A tackboard.worker worker`, and `... beat`."""

from tackboard.production import build_collaborators
from tackboard.settings import Settings
from tackboard.tasks import create_worker

settings = Settings()
app = create_worker(build_collaborators(settings), settings)
