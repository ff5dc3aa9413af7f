from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tackboard.core.codes import generate_code
from tackboard.models import Barn

JOIN_CODE_LENGTH = 6


def generate_join_code(session: Session) -> str:
    """Return a random code that no barn uses."""
    while True:
        join_code = generate_code(JOIN_CODE_LENGTH)
        if not session.scalar(select(exists().where(Barn.join_code == join_code))):
            return join_code
