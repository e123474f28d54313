"""The column type of the keys that place search looks up."""

from typing import Annotated

from sqlalchemy import Text
from sqlalchemy.orm import mapped_column

# In byte order, the keys that share a prefix are one range of a B-tree index.
SearchKey = Annotated[str, mapped_column(Text(collation="C"))]
