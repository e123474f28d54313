"""Scope the contributor keys of deleted accounts"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("reports", sa.Column("contributor_key_scope", sa.Uuid(), nullable=True))
    # Earlier merges recorded no scope, and could give two people one key. The cautious reading is
    # that any two of those reports may or may not share an author.
    op.execute(
        """
        WITH scoped_reports AS (
            UPDATE reports
            SET contributor_key = gen_random_uuid(), contributor_key_scope = gen_random_uuid()
            WHERE contributor_key IS NOT NULL AND venue_id IN (SELECT merged_into_id FROM venues)
            RETURNING venue_id
        )
        UPDATE venues SET aggregates_expire_on = current_date
        WHERE id IN (SELECT venue_id FROM scoped_reports)
        """
    )


def downgrade() -> None:
    op.drop_column("reports", "contributor_key_scope")
