"""`WS /sync/updates`, which tells a phone when its barn has a new revision to pull."""

import asyncio
import logging
from collections.abc import Awaitable
from contextlib import suppress
from dataclasses import dataclass

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import SecretStr, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tackboard.core.collaborators import Collaborators, RevisionChannel
from tackboard.core.errors import ApiError
from tackboard.core.tokens import decode_token
from tackboard.credentials import ProfileCredentials
from tackboard.permissions import EXCLUDED_STATES
from tackboard.sync.schemas import SocketCredentials
from tackboard.sync.socket_status import SocketStatusLoader

CREDENTIALS_TIMEOUT_SECONDS = 10
STATUS_POLL_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


@dataclass
class UpdateSocket:
    websocket: WebSocket
    credentials: ProfileCredentials
    status_loader: SocketStatusLoader
    sent_revision: int = 0

    async def forward_revisions(self, revision_channel: RevisionChannel) -> None:
        """Return when the channel ends the subscription."""
        socket_status = await self.status_loader.load_status(self.credentials)
        async with revision_channel.subscribe_to_barn(socket_status.barn_id) as revisions:
            # Read the current revision after subscribing, so that no commit falls in between.
            await self.check_status()
            async for revision in revisions:
                # Concurrent writes can publish their revisions out of order.
                if revision > self.sent_revision:
                    await self.send_revision(revision)
                    await self.check_status()

    async def poll_status(self) -> None:
        """Detect what no signal reports: a sign-out, or a revision that was not published."""
        while True:
            await asyncio.sleep(STATUS_POLL_INTERVAL_SECONDS)
            await self.check_status()

    async def check_status(self) -> None:
        """Raise `ApiError` if access has ended, after signalling the revision that ended it."""
        socket_status = await self.status_loader.load_status(self.credentials)
        if socket_status.revision > self.sent_revision:
            await self.send_revision(socket_status.revision)
        if socket_status.profile_state in EXCLUDED_STATES:
            raise ApiError("forbidden", f"the profile has state {socket_status.profile_state}")

    async def send_revision(self, revision: int) -> None:
        self.sent_revision = revision
        await self.websocket.send_json({"revision": revision})


async def serve_socket(
    websocket: WebSocket, collaborators: Collaborators, status_loader: SocketStatusLoader
) -> None:
    """Close with 1008 and an error code as the reason on a refusal, or 1013 on an outage."""
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            credentials = await receive_credentials(websocket, collaborators.jwt_secret)
            socket = UpdateSocket(websocket, credentials, status_loader)
            await run_until_first_completes(
                socket.forward_revisions(collaborators.revision_channel),
                socket.poll_status(),
                discard_messages(websocket),
            )
        except ApiError as error:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, error.body.code)
        except (OperationalError, PoolTimeoutError) as error:
            logger.error("a socket was closed because the database is unavailable: %s", error)
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_credentials(websocket: WebSocket, jwt_secret: SecretStr) -> ProfileCredentials:
    try:
        async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
            message = SocketCredentials.model_validate_json(await receive_text(websocket))
    except (TimeoutError, ValidationError) as error:
        raise ApiError(
            "validation_failed",
            f"token and profileId must arrive within {CREDENTIALS_TIMEOUT_SECONDS} s",
        ) from error
    return ProfileCredentials(decode_token(message.token, jwt_secret), message.profile_id)


async def discard_messages(websocket: WebSocket) -> None:
    """Keep reading, because only a read reports that an idle phone has disconnected."""
    while True:
        await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Return "" for a binary frame, on which `WebSocket.receive_text` raises `KeyError`."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def run_until_first_completes(*awaitables: Awaitable[None]) -> None:
    """Return or raise as the first of `awaitables` to complete does, and cancel the rest."""
    tasks = [asyncio.ensure_future(awaitable) for awaitable in awaitables]
    try:
        await next(asyncio.as_completed(tasks))
    finally:
        for task in tasks:
            task.cancel()
