"""Validates email addresses and gives each one a single spelling."""

from email_validator import validate_email

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return `email` trimmed and case-folded, with an ASCII domain. Raise ValueError if invalid."""
    if len(email) > MAX_EMAIL_LENGTH:
        raise ValueError(f"email is longer than {MAX_EMAIL_LENGTH} characters")
    address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".casefold()
