import secrets

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tackboard.models import Barn

# Without 0, O, 1, I and L, which are easily confused.
JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
JOIN_CODE_LENGTH = 6


def generate_join_code(session: Session) -> str:
    """Return a random code that no barn uses."""
    while True:
        join_code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
        if not session.scalar(select(exists().where(Barn.join_code == join_code))):
            return join_code
