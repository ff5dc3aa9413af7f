"""The development API: the real app with the routes under /dev added."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.collaborators import build_dev_collaborators
from dev.server.logins import list_test_logins
from dev.server.router import router
from dev.server.seed.sample_barns import create_sample_barns
from tackboard.app import create_app
from tackboard.core.collaborators import Collaborators
from tackboard.core.settings import Settings


def create_dev_app(collaborators: Collaborators) -> FastAPI:
    if not list_test_logins(collaborators, domain="example.com"):
        create_sample_barns(collaborators, domain="example.com", is_busy=True)
    app = create_app(collaborators)
    app.include_router(router)
    # The browser preview has an origin of its own.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app


def create_postgres_app() -> FastAPI:
    return create_dev_app(build_dev_collaborators(Settings()))
