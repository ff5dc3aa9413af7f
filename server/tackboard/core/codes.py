"""The random codes that people read out and type: join codes and invitations."""

import re
import secrets

# Without 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
# Includes the dashes that phone keyboards substitute for a hyphen.
SEPARATOR_PATTERN = re.compile(r"[\s\u2010-\u2015-]")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(text: str, *, field: str, length: int) -> str:
    code = SEPARATOR_PATTERN.sub("", text).upper()
    if len(code) != length:
        raise ValueError(f"{field} must have {length} characters, got {len(code)}")
    return code
