"""The production API: `uvicorn tackboard.main:app`."""

import gc

from tackboard.app import create_app
from tackboard.core.settings import ProductionSettings
from tackboard.production import build_collaborators

app = create_app(build_collaborators(ProductionSettings()))
# A garbage collection pauses every request and socket of the process. Exclude the imported objects
# from it, and let a large response finish, and free its objects, before one starts.
gc.freeze()
gc.set_threshold(50_000)
