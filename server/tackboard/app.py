"""Assembly of the FastAPI application."""

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from tackboard import __version__
from tackboard.auth.router import router as auth_router
from tackboard.barns.router import router as barns_router
from tackboard.bookings.router import router as bookings_router
from tackboard.core.collaborators import Collaborators
from tackboard.core.error_handlers import register_error_handlers
from tackboard.core.errors import declare_errors
from tackboard.core.request_queue import RequestQueues
from tackboard.delegates.router import router as delegates_router
from tackboard.health import router as health_router
from tackboard.memberships.router import router as memberships_router
from tackboard.notifications.router import router as notifications_router
from tackboard.photos.router import router as photos_router
from tackboard.subscriptions.router import router as subscriptions_router
from tackboard.sync.router import router as sync_router
from tackboard.write_queue import queue_write

MAX_BODY_BYTES = 1024 * 1024
# A smaller body fits in one packet.
MIN_COMPRESSED_BYTES = 1400
COMPRESSION_LEVEL = 4
WRITE_QUEUE_DEPENDENCY = Depends(queue_write, scope="function")
# A request tries them in order, so the busiest come first.
ROUTERS = (
    sync_router,
    bookings_router,
    auth_router,
    notifications_router,
    barns_router,
    memberships_router,
    delegates_router,
    subscriptions_router,
    photos_router,
    health_router,
)


def create_app(collaborators: Collaborators) -> FastAPI:
    app = build_api()
    app.state.collaborators = collaborators
    return app


def build_api() -> FastAPI:
    """Build the routes without collaborators, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Tackboard",
        version=__version__,
        generate_unique_id_function=lambda route: route.name,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.request_queues = RequestQueues()
    register_error_handlers(app)
    app.add_middleware(
        GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=COMPRESSION_LEVEL
    )
    # A limit on the app itself would respond outside `BodyLimitErrorMiddleware`.
    for router in ROUTERS:
        app.include_router(
            router,
            # A photo's route queues its write itself, after the conversion.
            dependencies=[] if router is photos_router else [WRITE_QUEUE_DEPENDENCY],
            max_body_size=MAX_BODY_BYTES,
            responses=declare_errors(413, 503),
        )
    return app
