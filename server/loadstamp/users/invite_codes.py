import re
import secrets

# Without 0, 1, I, L and O, which are easy to confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_LENGTH = 4
# Keyboards and messaging apps replace a hyphen with other dashes.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


def generate_invite_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(2 * GROUP_LENGTH))


def normalize_invite_code(typed_code: str) -> str:
    return SEPARATOR_PATTERN.sub("", typed_code).upper()


def format_invite_code(code: str) -> str:
    return f"{code[:GROUP_LENGTH]}-{code[GROUP_LENGTH:]}"
