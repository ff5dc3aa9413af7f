"""The production API: `uvicorn tackboard.main:app`."""

import gc

from tackboard.app import create_app
from tackboard.production import build_collaborators
from tackboard.settings import ProductionSettings

app = create_app(build_collaborators(ProductionSettings()))
# Otherwise each large response triggers a full collection that visits every imported object.
gc.freeze()
