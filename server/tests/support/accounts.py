"""Signing in through the API."""

EMAIL = "emma@example.com"


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


def request_code(api, email=EMAIL):
    api.post("/auth/code", json={"email": email}).raise_for_status()
    return api.app.state.collaborators.job_queue.sign_in_codes_by_email[email]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def verify_code(api, code, email=EMAIL):
    return api.post("/auth/verify", json={"email": email, "code": code})


def sign_in(api, email=EMAIL):
    """Return the `{token, accountId}` of a new session of the email's account."""
    return verify_code(api, request_code(api, email), email).raise_for_status().json()


def create_anonymous_account(api):
    return api.post("/auth/anonymous").raise_for_status().json()


def get_account(api, token):
    return api.get("/account", headers=build_auth_headers(token))
