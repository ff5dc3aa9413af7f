"""The development worker and scheduler."""

from dev.server.collaborators import build_dev_collaborators, get_queue_name
from tackboard.core.settings import Settings
from tackboard.tasks import create_worker

settings = Settings()
app = create_worker(build_dev_collaborators(settings), settings)
app.conf.task_default_queue = get_queue_name(settings)
