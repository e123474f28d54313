"""Clear the weekly hours that were compiled from times on a 12-hour clock"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

UNPADDED_CLOSING_PATTERN = r"(\d+):(\d\d)\s*[-–]\s*([1-9]):(\d\d)"


def upgrade() -> None:
    # "9:00-5:00" was compiled as open overnight. Without weekly hours, its state is unknown.
    op.execute(
        sa.text(
            """
            UPDATE venues SET weekly_hours = NULL
            WHERE weekly_hours IS NOT NULL AND EXISTS (
                SELECT FROM regexp_matches(opening_hours, :pattern, 'g') AS parts
                WHERE parts[1]::int <= 12
                  AND (parts[3]::int, parts[4]::int) <= (parts[1]::int, parts[2]::int)
            )
            """
        ).bindparams(pattern=UNPADDED_CLOSING_PATTERN)
    )


def downgrade() -> None:
    """Nothing to restore: a venue without weekly hours is evaluated from its expression."""
