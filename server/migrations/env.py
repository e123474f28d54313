"""Runs migrations on the application's database, with GeoAlchemy2's autogenerate support."""

from alembic import context
from geoalchemy2 import alembic_helpers

from crumbwise.extensions import db

with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        # Without this filter, autogenerate drops PostGIS's own table spatial_ref_sys.
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
