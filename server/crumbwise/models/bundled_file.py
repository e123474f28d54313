from sqlalchemy.orm import Mapped, mapped_column

from crumbwise.models.base import Model


class BundledFile(Model):
    """The version of a bundled data file that the database holds."""

    __tablename__ = "bundled_files"

    name: Mapped[str] = mapped_column(primary_key=True)
    sha256: Mapped[str]
