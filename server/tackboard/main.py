"""The production API: `uvicorn tackboard.main:app`."""

from tackboard.app import create_app
from tackboard.production import build_collaborators
from tackboard.settings import ProductionSettings

app = create_app(build_collaborators(ProductionSettings()))
