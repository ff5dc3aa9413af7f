"""The production worker and scheduler: `celery -A tackboard.worker worker`, and `... beat`."""

from tackboard.core.settings import Settings
from tackboard.production import build_collaborators
from tackboard.tasks import create_worker

settings = Settings()
app = create_worker(build_collaborators(settings), settings)
