"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "barns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("details_revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_profile_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("website_url", sa.Text(), nullable=True),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("subscription_active", sa.Boolean(), nullable=False),
        sa.Column("subscription_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_trial_reminder_sent", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_barns")),
        sa.UniqueConstraint("join_code", name=op.f("uq_barns_join_code")),
    )
    op.create_index(op.f("ix_barns_cover_photo_id"), "barns", ["cover_photo_id"], unique=False)
    op.create_index("ix_barns_lower_name_id", "barns", [sa.text("lower(name)"), "id"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "barn_hours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("weekly", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cancellation_notice_hours", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_barn_hours_barn_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_barn_hours")),
        sa.UniqueConstraint("barn_id", name=op.f("uq_barn_hours_barn_id")),
    )
    op.create_index(
        op.f("ix_barn_hours_barn_id_revision"), "barn_hours", ["barn_id", "revision"], unique=False
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_categories_barn_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_index(
        op.f("ix_categories_barn_id_revision"), "categories", ["barn_id", "revision"], unique=False
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("offers_lessons", sa.Boolean(), nullable=False),
        sa.Column("offers_training", sa.Boolean(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("face_to_face", sa.Boolean(), nullable=False),
        sa.Column("covered_by_barn", sa.Boolean(), nullable=False),
        sa.Column("linked_from_profile_id", sa.Uuid(), nullable=True),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("subscription_active", sa.Boolean(), nullable=False),
        sa.Column("subscription_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_trial_reminder_sent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_profiles_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_profiles_barn_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
    )
    op.create_index(op.f("ix_profiles_account_id"), "profiles", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_profiles_barn_id_revision"), "profiles", ["barn_id", "revision"], unique=False
    )
    op.create_table(
        "trainer_defaults",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("weekly", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("horses_per_day", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_trainer_defaults_barn_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trainer_defaults")),
        sa.UniqueConstraint("barn_id", name=op.f("uq_trainer_defaults_barn_id")),
    )
    op.create_index(
        op.f("ix_trainer_defaults_barn_id_revision"),
        "trainer_defaults",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("off_site", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_venues_barn_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
    )
    op.create_index(
        op.f("ix_venues_barn_id_revision"), "venues", ["barn_id", "revision"], unique=False
    )
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_profile_id", sa.Uuid(), nullable=False),
        sa.Column("trainer_profile_id", sa.Uuid(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_assignments_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["client_profile_id"], ["profiles.id"], name=op.f("fk_assignments_client_profile_id")
        ),
        sa.ForeignKeyConstraint(
            ["trainer_profile_id"], ["profiles.id"], name=op.f("fk_assignments_trainer_profile_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
        sa.UniqueConstraint("client_profile_id", name=op.f("uq_assignments_client_profile_id")),
    )
    op.create_index(
        op.f("ix_assignments_barn_id_revision"),
        "assignments",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_table(
        "barn_categories",
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_barn_categories_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["categories.id"],
            name=op.f("fk_barn_categories_category_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("barn_id", "category_id", name=op.f("pk_barn_categories")),
    )
    op.create_table(
        "group_classes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("trainer_profile_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("off_site_text", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start", sa.Text(), nullable=False),
        sa.Column("end", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("repeat_weeks", sa.Integer(), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("conflict_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_group_classes_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_group_classes_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["profiles.id"], name=op.f("fk_group_classes_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["trainer_profile_id"],
            ["profiles.id"],
            name=op.f("fk_group_classes_trainer_profile_id"),
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_group_classes_venue_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_group_classes")),
    )
    op.create_index(
        op.f("ix_group_classes_barn_id_date"), "group_classes", ["barn_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_group_classes_barn_id_revision"),
        "group_classes",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_table(
        "horse_limit_overrides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trainer_profile_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("limit", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"],
            ["barns.id"],
            name=op.f("fk_horse_limit_overrides_barn_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["trainer_profile_id"],
            ["profiles.id"],
            name=op.f("fk_horse_limit_overrides_trainer_profile_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_horse_limit_overrides")),
    )
    op.create_index(
        op.f("ix_horse_limit_overrides_barn_id_date"),
        "horse_limit_overrides",
        ["barn_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_horse_limit_overrides_barn_id_revision"),
        "horse_limit_overrides",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_table(
        "horse_limits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trainer_profile_id", sa.Uuid(), nullable=False),
        sa.Column("per_day", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_horse_limits_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["trainer_profile_id"], ["profiles.id"], name=op.f("fk_horse_limits_trainer_profile_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_horse_limits")),
        sa.UniqueConstraint("trainer_profile_id", name=op.f("uq_horse_limits_trainer_profile_id")),
    )
    op.create_index(
        op.f("ix_horse_limits_barn_id_revision"),
        "horse_limits",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_table(
        "horses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_profile_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("assigned_trainer_id", sa.Uuid(), nullable=True),
        sa.Column("max_lessons_per_day", sa.Integer(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assigned_trainer_id"], ["profiles.id"], name=op.f("fk_horses_assigned_trainer_id")
        ),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_horses_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_profile_id"], ["profiles.id"], name=op.f("fk_horses_owner_profile_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_horses")),
    )
    op.create_index(
        op.f("ix_horses_barn_id_revision"), "horses", ["barn_id", "revision"], unique=False
    )
    op.create_table(
        "hours_exceptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trainer_profile_id", sa.Uuid(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("ranges", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_hours_exceptions_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["trainer_profile_id"],
            ["profiles.id"],
            name=op.f("fk_hours_exceptions_trainer_profile_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hours_exceptions")),
    )
    op.create_index(
        op.f("ix_hours_exceptions_barn_id_end_date"),
        "hours_exceptions",
        ["barn_id", "end_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_hours_exceptions_barn_id_revision"),
        "hours_exceptions",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("subject_type", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_notifications_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_notifications_profile_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_barn_id_revision"),
        "notifications",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_created_at"),
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_email_pending"),
    )
    op.create_index(
        op.f("ix_notifications_profile_id_created_at"),
        "notifications",
        ["profile_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "processed_mutations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"],
            ["barns.id"],
            name=op.f("fk_processed_mutations_barn_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_processed_mutations_profile_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_processed_mutations")),
        sa.UniqueConstraint(
            "profile_id", "mutation_id", name=op.f("uq_processed_mutations_profile_id_mutation_id")
        ),
    )
    op.create_index(
        op.f("ix_processed_mutations_barn_id_revision"),
        "processed_mutations",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_table(
        "trainer_hours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trainer_profile_id", sa.Uuid(), nullable=False),
        sa.Column("weekly", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_trainer_hours_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["trainer_profile_id"],
            ["profiles.id"],
            name=op.f("fk_trainer_hours_trainer_profile_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trainer_hours")),
        sa.UniqueConstraint("trainer_profile_id", name=op.f("uq_trainer_hours_trainer_profile_id")),
    )
    op.create_index(
        op.f("ix_trainer_hours_barn_id_revision"),
        "trainer_hours",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_table(
        "venue_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("start", sa.Text(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("end", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_venue_blocks_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_venue_blocks_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_blocks")),
    )
    op.create_index(
        op.f("ix_venue_blocks_barn_id_end_date"),
        "venue_blocks",
        ["barn_id", "end_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_venue_blocks_barn_id_revision"),
        "venue_blocks",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("trainer_profile_id", sa.Uuid(), nullable=False),
        sa.Column("client_profile_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("off_site_text", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start", sa.Text(), nullable=True),
        sa.Column("end", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("attendance", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=True),
        sa.Column("horse_name", sa.Text(), nullable=True),
        sa.Column("group_class_id", sa.Uuid(), nullable=True),
        sa.Column("group_class_title", sa.Text(), nullable=True),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("repeat_weeks", sa.Integer(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("is_late_cancellation", sa.Boolean(), nullable=False),
        sa.Column("conflict_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_bookings_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["cancelled_by"], ["profiles.id"], name=op.f("fk_bookings_cancelled_by")
        ),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_bookings_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["client_profile_id"], ["profiles.id"], name=op.f("fk_bookings_client_profile_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["profiles.id"], name=op.f("fk_bookings_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["group_class_id"], ["group_classes.id"], name=op.f("fk_bookings_group_class_id")
        ),
        sa.ForeignKeyConstraint(["horse_id"], ["horses.id"], name=op.f("fk_bookings_horse_id")),
        sa.ForeignKeyConstraint(
            ["trainer_profile_id"], ["profiles.id"], name=op.f("fk_bookings_trainer_profile_id")
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_bookings_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        op.f("ix_bookings_barn_id_date_id"), "bookings", ["barn_id", "date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_barn_id_revision"), "bookings", ["barn_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_client_profile_id_date_id"),
        "bookings",
        ["client_profile_id", "date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_group_class_id"), "bookings", ["group_class_id"], unique=False
    )
    op.create_index(op.f("ix_bookings_horse_id"), "bookings", ["horse_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_trainer_profile_id_date_id"),
        "bookings",
        ["trainer_profile_id", "date", "id"],
        unique=False,
    )
    op.create_table(
        "horse_rest_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"],
            ["barns.id"],
            name=op.f("fk_horse_rest_periods_barn_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_horse_rest_periods_horse_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_horse_rest_periods")),
    )
    op.create_index(
        op.f("ix_horse_rest_periods_barn_id_end_date"),
        "horse_rest_periods",
        ["barn_id", "end_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_horse_rest_periods_barn_id_revision"),
        "horse_rest_periods",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barn_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("group_class_id", sa.Uuid(), nullable=False),
        sa.Column("client_profile_id", sa.Uuid(), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["barn_id"], ["barns.id"], name=op.f("fk_waitlist_entries_barn_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["client_profile_id"],
            ["profiles.id"],
            name=op.f("fk_waitlist_entries_client_profile_id"),
        ),
        sa.ForeignKeyConstraint(
            ["group_class_id"],
            ["group_classes.id"],
            name=op.f("fk_waitlist_entries_group_class_id"),
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_waitlist_entries_horse_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
    )
    op.create_index(
        op.f("ix_waitlist_entries_barn_id_revision"),
        "waitlist_entries",
        ["barn_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_waitlist_entries_group_class_id"),
        "waitlist_entries",
        ["group_class_id"],
        unique=False,
    )
