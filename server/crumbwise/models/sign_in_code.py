from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from crumbwise.models.base import Model


class SignInCode(Model):
    """The newest code sent to an address. Neither the address nor the code is stored as text."""

    __tablename__ = "sign_in_codes"

    email_hmac: Mapped[str] = mapped_column(primary_key=True)
    code_hmac: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
