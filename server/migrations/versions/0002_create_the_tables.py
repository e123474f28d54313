"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "bundled_files",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_bundled_files")),
    )
    op.create_table(
        "map_points",
        sa.Column("osm_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "cafe",
                "restaurant",
                "bakery",
                "pub",
                "fast_food",
                "other",
                name="category",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("(st_setsrid(st_makepoint(lng, lat), 4326))::geography", persisted=True),
            nullable=True,
        ),
        sa.Column("cuisines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("meal_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("dietary_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("opening_hours", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.CheckConstraint("lat BETWEEN -90 AND 90", name=op.f("ck_map_points_lat_range")),
        sa.CheckConstraint("lng BETWEEN -180 AND 180", name=op.f("ck_map_points_lng_range")),
        sa.PrimaryKeyConstraint("osm_id", name=op.f("pk_map_points")),
    )
    op.create_index(
        "ix_map_points_search",
        "map_points",
        ["location", "search_name"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={"search_name": "gist_trgm_ops"},
    )
    op.create_table(
        "place_names",
        sa.Column("size_class", sa.Integer(), nullable=False),
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "size_class", "search_key", "place_id", name=op.f("pk_place_names")
        ),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("region_code", sa.Text(), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(
        op.f("ix_places_lat_lng_search_key"), "places", ["lat", "lng", "search_key"], unique=False
    )
    op.create_table(
        "postal_codes",
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("is_bundled", sa.Boolean(), nullable=False),
        sa.CheckConstraint("lat BETWEEN -90 AND 90", name=op.f("ck_postal_codes_lat_range")),
        sa.CheckConstraint("lng BETWEEN -180 AND 180", name=op.f("ck_postal_codes_lng_range")),
        sa.PrimaryKeyConstraint("search_key", "country_code", name=op.f("pk_postal_codes")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hmac", sa.Text(), nullable=False),
        sa.Column("code_hmac", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hmac", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "diner",
                "moderator",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("supporter_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disclaimer_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lists_revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 1 AND 40", name=op.f("ck_users_display_name_length")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("user_id <> blocked_user_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_user_id"), "blocks", ["blocked_user_id"], unique=False)
    op.create_table(
        "saved_lists",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "favourites",
                "custom",
                name="kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("icon", sa.Text(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("venue_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'favourites') = (id = user_id)", name=op.f("ck_saved_lists_favourites_id")
        ),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 40", name=op.f("ck_saved_lists_name_length")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_lists_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_saved_lists")),
    )
    op.create_table(
        "subscriptions",
        sa.Column(
            "store",
            sa.Enum(
                "app_store",
                "google_play",
                name="store",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("store_key", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grace_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("store", "store_key", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_next_poll_at"), "subscriptions", ["next_poll_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("osm_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "cafe",
                "restaurant",
                "bakery",
                "pub",
                "fast_food",
                "other",
                name="category",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cuisines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("meal_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("dietary_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("(st_setsrid(st_makepoint(lng, lat), 4326))::geography", persisted=True),
            nullable=True,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("opening_hours", sa.Text(), nullable=True),
        sa.Column("weekly_hours", postgresql.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column("edited_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("client_key", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column(
            "guidance",
            sa.Enum(
                "dedicated",
                "well_prepared",
                "some_safeguards",
                "higher_risk",
                "unknown",
                name="guidance",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "info_level",
            sa.Enum(
                "none",
                "limited",
                "moderate",
                "strong",
                name="info_level",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.Column("contributor_count", sa.Integer(), nullable=False),
        sa.Column("dedicated_gf_claim_count", sa.Integer(), nullable=False),
        sa.Column("last_report_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cautions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reported_meal_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("has_reported_gf_options", sa.Boolean(), nullable=False),
        sa.Column("has_reported_dedicated_fryer", sa.Boolean(), nullable=False),
        sa.Column("has_reported_separate_prep", sa.Boolean(), nullable=False),
        sa.Column("under_review_count", sa.Integer(), nullable=False),
        sa.Column("statistics", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("aggregates_expire_on", sa.Date(), nullable=True),
        sa.Column(
            "filter_tags",
            postgresql.TSVECTOR(),
            sa.Computed(
                "array_to_tsvector(cuisines || array_remove(ARRAY[CASE WHEN guidance::text = 'dedicated'::text THEN 'guidance:dedicated'::text ELSE NULL::text END, CASE WHEN guidance::text = 'well_prepared'::text THEN 'guidance:well_prepared'::text ELSE NULL::text END, CASE WHEN guidance::text = 'some_safeguards'::text THEN 'guidance:some_safeguards'::text ELSE NULL::text END, CASE WHEN guidance::text = 'higher_risk'::text THEN 'guidance:higher_risk'::text ELSE NULL::text END, CASE WHEN guidance::text = 'unknown'::text THEN 'guidance:unknown'::text ELSE NULL::text END, CASE WHEN guidance::text = 'dedicated'::text OR (('gluten_free'::text = ANY (dietary_tags) OR has_reported_gf_options) AND NOT cautions @> '[{\"kind\": \"no_gf_options\"}]'::jsonb) THEN 'diet:gluten_free'::text ELSE NULL::text END, CASE WHEN 'dairy_free'::text = ANY (dietary_tags) THEN 'diet:dairy_free'::text ELSE NULL::text END, CASE WHEN 'vegan'::text = ANY (dietary_tags) THEN 'diet:vegan'::text ELSE NULL::text END, CASE WHEN 'nut_aware'::text = ANY (dietary_tags) THEN 'diet:nut_aware'::text ELSE NULL::text END, CASE WHEN 'breakfast'::text = ANY (meal_types || reported_meal_types) THEN 'meal:breakfast'::text ELSE NULL::text END, CASE WHEN 'lunch'::text = ANY (meal_types || reported_meal_types) THEN 'meal:lunch'::text ELSE NULL::text END, CASE WHEN 'dinner'::text = ANY (meal_types || reported_meal_types) THEN 'meal:dinner'::text ELSE NULL::text END, CASE WHEN 'snacks'::text = ANY (meal_types || reported_meal_types) THEN 'meal:snacks'::text ELSE NULL::text END, CASE WHEN 'bakery'::text = ANY (meal_types || reported_meal_types) THEN 'meal:bakery'::text ELSE NULL::text END, CASE WHEN report_count > 0 THEN 'has:reports'::text ELSE NULL::text END, CASE WHEN opening_hours IS NOT NULL THEN 'has:opening_hours'::text ELSE NULL::text END, CASE WHEN guidance::text = 'dedicated'::text OR has_reported_dedicated_fryer THEN 'has:dedicated_fryer'::text ELSE NULL::text END, CASE WHEN guidance::text = 'dedicated'::text OR has_reported_separate_prep THEN 'has:separate_prep'::text ELSE NULL::text END, CASE WHEN cautions @> '[{\"kind\": \"no_gf_options\"}]'::jsonb THEN 'has:no_gf_options_caution'::text ELSE NULL::text END], NULL::text))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 120", name=op.f("ck_venues_name_length")
        ),
        sa.CheckConstraint("lat BETWEEN -90 AND 90", name=op.f("ck_venues_lat_range")),
        sa.CheckConstraint("lng BETWEEN -180 AND 180", name=op.f("ck_venues_lng_range")),
        sa.CheckConstraint(
            "merged_into_id IS NULL OR closed_at IS NOT NULL",
            name=op.f("ck_venues_merged_is_closed"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"],
            ["users.id"],
            name=op.f("fk_venues_created_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["merged_into_id"], ["venues.id"], name=op.f("fk_venues_merged_into_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
        sa.UniqueConstraint(
            "created_by_id", "client_key", name=op.f("uq_venues_created_by_id_client_key")
        ),
        sa.UniqueConstraint("osm_id", name=op.f("uq_venues_osm_id")),
    )
    op.create_index(
        op.f("ix_venues_aggregates_expire_on"), "venues", ["aggregates_expire_on"], unique=False
    )
    op.create_index(op.f("ix_venues_merged_into_id"), "venues", ["merged_into_id"], unique=False)
    op.create_index(
        "ix_venues_pins",
        "venues",
        ["lat", "lng"],
        unique=False,
        postgresql_include=["id", "name", "guidance", "cautions", "filter_tags"],
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        "ix_venues_search",
        "venues",
        ["location", "filter_tags", "search_name"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={"search_name": "gist_trgm_ops"},
    )
    op.create_table(
        "corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("client_key", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "closed",
                "duplicate",
                "wrong_details",
                name="kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("duplicate_of_id", sa.Uuid(), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "applied",
                "dismissed",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'duplicate') = (duplicate_of_id IS NOT NULL)",
            name=op.f("ck_corrections_duplicate"),
        ),
        sa.CheckConstraint(
            "(status = 'open') = (resolved_at IS NULL)", name=op.f("ck_corrections_resolution_time")
        ),
        sa.CheckConstraint("char_length(note) <= 500", name=op.f("ck_corrections_note_length")),
        sa.ForeignKeyConstraint(
            ["duplicate_of_id"], ["venues.id"], name=op.f("fk_corrections_duplicate_of_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by_id"],
            ["users.id"],
            name=op.f("fk_corrections_resolved_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_corrections_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_corrections_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_corrections")),
        sa.UniqueConstraint(
            "user_id", "client_key", name=op.f("uq_corrections_user_id_client_key")
        ),
    )
    op.create_index(
        op.f("ix_corrections_duplicate_of_id"), "corrections", ["duplicate_of_id"], unique=False
    )
    op.create_index(
        op.f("ix_corrections_resolved_by_id"), "corrections", ["resolved_by_id"], unique=False
    )
    op.create_index(
        op.f("ix_corrections_status_created_at_id"),
        "corrections",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_corrections_venue_id"), "corrections", ["venue_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("contributor_key", sa.Uuid(), nullable=True),
        sa.Column("client_key", sa.Uuid(), nullable=True),
        sa.Column("visit_date", sa.Date(), nullable=False),
        sa.Column(
            "meal_type",
            sa.Enum(
                "breakfast",
                "lunch",
                "dinner",
                "snacks",
                "bakery",
                name="meal_type",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("items", sa.Text(), nullable=True),
        sa.Column(
            "dedicated_fryer",
            sa.Enum(
                "yes",
                "no",
                "unsure",
                name="dedicated_fryer",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "separate_prep",
            sa.Enum(
                "yes",
                "no",
                "unsure",
                name="separate_prep",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "menu_accurate",
            sa.Enum(
                "yes",
                "no",
                "unsure",
                name="menu_accurate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "cross_contact_controls",
            sa.Enum(
                "yes",
                "no",
                "unsure",
                name="cross_contact_controls",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "gf_options",
            sa.Enum(
                "yes",
                "no",
                "unsure",
                name="gf_options",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "fully_gf_venue",
            sa.Enum(
                "yes",
                "no",
                "unsure",
                name="fully_gf_venue",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("staff_knowledge", sa.Integer(), nullable=True),
        sa.Column(
            "reaction",
            sa.Enum(
                "none",
                "mild",
                "significant",
                name="reaction",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "visible",
                "flagged",
                "hidden",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("flag_count", sa.Integer(), nullable=False),
        sa.Column("is_superseded", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("char_length(comment) <= 1000", name=op.f("ck_reports_comment_length")),
        sa.CheckConstraint("char_length(items) <= 200", name=op.f("ck_reports_items_length")),
        sa.CheckConstraint(
            "num_nonnulls(user_id, contributor_key) = 1", name=op.f("ck_reports_one_contributor")
        ),
        sa.CheckConstraint(
            "staff_knowledge BETWEEN 1 AND 3", name=op.f("ck_reports_staff_knowledge_range")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reports_user_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_reports_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("user_id", "client_key", name=op.f("uq_reports_user_id_client_key")),
    )
    op.create_index(
        "ix_reports_moderated",
        "reports",
        ["status"],
        unique=False,
        postgresql_where=sa.text("status <> 'visible'"),
    )
    op.create_index(
        "ix_reports_one_per_visit",
        "reports",
        ["user_id", "venue_id", "visit_date"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL AND NOT is_superseded"),
    )
    op.create_index(
        op.f("ix_reports_venue_id_visit_date_created_at_id"),
        "reports",
        ["venue_id", "visit_date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "offensive",
                "not_dining_info",
                name="reason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_flags_report_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_flags_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flags")),
        sa.UniqueConstraint("report_id", "user_id", name=op.f("uq_flags_report_id_user_id")),
    )
    op.create_index(op.f("ix_flags_user_id"), "flags", ["user_id"], unique=False)
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "hide",
                "restore",
                "suspend",
                "unsuspend",
                name="kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("target_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_moderation_actions_report_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_target_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_moderator_id"),
        "moderation_actions",
        ["moderator_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_report_id"), "moderation_actions", ["report_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_target_user_id"),
        "moderation_actions",
        ["target_user_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_moderation_actions_target_user_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_report_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_moderator_id"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(op.f("ix_flags_user_id"), table_name="flags")
    op.drop_table("flags")
    op.drop_index(op.f("ix_reports_venue_id_visit_date_created_at_id"), table_name="reports")
    op.drop_index(
        "ix_reports_one_per_visit",
        table_name="reports",
        postgresql_where=sa.text("deleted_at IS NULL AND NOT is_superseded"),
    )
    op.drop_index(
        "ix_reports_moderated",
        table_name="reports",
        postgresql_where=sa.text("status <> 'visible'"),
    )
    op.drop_table("reports")
    op.drop_index(op.f("ix_corrections_venue_id"), table_name="corrections")
    op.drop_index(op.f("ix_corrections_status_created_at_id"), table_name="corrections")
    op.drop_index(op.f("ix_corrections_resolved_by_id"), table_name="corrections")
    op.drop_index(op.f("ix_corrections_duplicate_of_id"), table_name="corrections")
    op.drop_table("corrections")
    op.drop_index(
        "ix_venues_search",
        table_name="venues",
        postgresql_using="gist",
        postgresql_ops={"search_name": "gist_trgm_ops"},
    )
    op.drop_index(
        "ix_venues_pins",
        table_name="venues",
        postgresql_include=["id", "name", "guidance", "cautions", "filter_tags"],
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(op.f("ix_venues_merged_into_id"), table_name="venues")
    op.drop_index(op.f("ix_venues_aggregates_expire_on"), table_name="venues")
    op.drop_table("venues")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_expires_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_poll_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_table("saved_lists")
    op.drop_index(op.f("ix_blocks_blocked_user_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("postal_codes")
    op.drop_index(op.f("ix_places_lat_lng_search_key"), table_name="places")
    op.drop_table("places")
    op.drop_table("place_names")
    op.drop_index(
        "ix_map_points_search",
        table_name="map_points",
        postgresql_using="gist",
        postgresql_ops={"search_name": "gist_trgm_ops"},
    )
    op.drop_table("map_points")
    op.drop_table("bundled_files")
