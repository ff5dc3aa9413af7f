"""Calls to the real API, so that the sample data obeys every rule."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from fastapi.testclient import TestClient

from dev.server.logins import issue_test_token
from tackboard.app import create_app
from tackboard.core.clock import get_current_instant
from tackboard.core.collaborators import Collaborators

Json = dict[str, Any]


def generate_id() -> str:
    return str(uuid4())


@dataclass(frozen=True)
class SeedProfile:
    api: TestClient
    token: str
    id: str

    def send_request(self, method: str, path: str, body: Json | None = None) -> Json:
        headers = {"Authorization": f"Bearer {self.token}", "X-Profile-Id": self.id}
        response = self.api.request(method, path, json=body, headers=headers)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        result: Json = response.json()
        return result

    def push_mutations(self, mutation_type: str, *payloads: Json) -> None:
        updated_at = get_current_instant().isoformat()
        mutations = [
            {
                "id": generate_id(),
                "type": mutation_type,
                "updatedAt": updated_at,
                "payload": payload,
            }
            for payload in payloads
        ]
        for result in self.send_request("POST", "/sync", {"mutations": mutations})["results"]:
            if result["status"] != "applied":
                raise RuntimeError(f"{mutation_type} was not applied: {result}")


class SeedClient:
    def __init__(self, collaborators: Collaborators, domain: str) -> None:
        self.collaborators = collaborators
        self._domain = domain
        self._api = TestClient(create_app(collaborators))

    def create_barn(self, login: str, listing: Json) -> tuple[SeedProfile, str]:
        """Return the barn profile and the join code."""
        account = self._sign_in(login)
        created = account.send_request("POST", "/barns", {"id": generate_id(), **listing})
        owner = SeedProfile(self._api, account.token, created["profile"]["id"])
        return owner, created["barn"]["joinCode"]

    def join_barn(self, login: str | None, request: Json) -> SeedProfile:
        profile = self._sign_in(login)
        profile.send_request("POST", "/join", {"id": profile.id, **request})
        return profile

    def _sign_in(self, login: str | None) -> SeedProfile:
        email = f"{login}@{self._domain}" if login else None
        profile = SeedProfile(
            self._api, issue_test_token(self.collaborators, email).token, generate_id()
        )
        if email:
            # Otherwise every seeded notification would be printed by the mail sink.
            profile.send_request("PATCH", "/account", {"emailNotificationsEnabled": False})
        return profile
