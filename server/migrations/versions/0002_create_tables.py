"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "alignment_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "done",
                "mismatch",
                "failed",
                name="alignmentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "track_json", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alignment_jobs")),
    )
    op.create_index(
        op.f("ix_alignment_jobs_created_at"), "alignment_jobs", ["created_at"], unique=False
    )
    op.create_table(
        "dictionary_entries",
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("headword", sa.Text(), nullable=False),
        sa.Column(
            "part_of_speech",
            sa.Enum(
                "noun",
                "verb",
                "adjective",
                "adverb",
                "phrase",
                name="partofspeech",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("ipa", sa.Text(), nullable=True),
        sa.Column("frequency", sa.Double(), nullable=False),
        sa.Column("usage_count", sa.Integer(), nullable=False),
        sa.Column("inflections", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_suggestible", sa.Boolean(), nullable=False),
        sa.Column("spelling_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("senses", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("word", "rank", name=op.f("pk_dictionary_entries")),
    )
    op.create_index(
        op.f("ix_dictionary_entries_inflections"),
        "dictionary_entries",
        ["inflections"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_dictionary_entries_spelling_keys"),
        "dictionary_entries",
        ["spelling_keys"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_dictionary_entries_word_frequency"),
        "dictionary_entries",
        ["word", "frequency"],
        unique=False,
        postgresql_where="is_suggestible",
    )
    op.create_table(
        "dictionary_imports",
        sa.Column("source_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("source_hash", name=op.f("pk_dictionary_imports")),
    )
    op.create_table(
        "import_state",
        sa.Column("first_imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lexicon_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("first_imported_at", name=op.f("pk_import_state")),
    )
    op.create_table(
        "lexicon_entries",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column(
            "part_of_speech",
            sa.Enum(
                "noun",
                "verb",
                "adjective",
                "adverb",
                "phrase",
                name="partofspeech",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("ipa", sa.Text(), nullable=True),
        sa.Column("definition", sa.Text(), nullable=False),
        sa.Column("examples", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "translations",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("forms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_lexicon_entries")),
    )
    op.create_index(
        op.f("ix_lexicon_entries_forms"),
        "lexicon_entries",
        ["forms"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_lexicon_entries_word"),
        "lexicon_entries",
        ["word"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_deleted_at"),
        "users",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "activity_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("streak_length", sa.Integer(), nullable=False),
        sa.Column("kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("completed_item_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_activity_days_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "local_date", name=op.f("pk_activity_days")),
    )
    op.create_index(
        op.f("ix_activity_days_user_id_streak_length"),
        "activity_days",
        ["user_id", "streak_length"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "card_progress",
        sa.Column("deck_id", sa.Uuid(), nullable=True),
        sa.Column("box", sa.Integer(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column("replaced_change_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_card_progress_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "card_id", name=op.f("pk_card_progress")),
    )
    op.create_index(
        op.f("ix_card_progress_user_id_due_at"),
        "card_progress",
        ["user_id", "due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_card_progress_user_id_sequence"),
        "card_progress",
        ["user_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "content_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "test",
                "passage",
                "audio",
                "tutorial",
                "clip",
                "deck",
                name="itemkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "format",
            sa.Enum(
                "mock",
                "short_mock",
                "sectional",
                "topical",
                "level_check",
                "lecture",
                "conversation",
                name="itemformat",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "exam",
            sa.Enum("toefl", "ielts", "gre", name="exam", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "interview_type",
            sa.Enum("visa", "job", "phd", name="interviewtype", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "goal",
            sa.Enum(
                "toefl",
                "ielts",
                "gre",
                "visa",
                "job",
                "phd",
                name="goal",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "section",
            sa.Enum(
                "listening",
                "reading",
                "speaking",
                "writing",
                "verbal",
                "quant",
                "interview",
                "vocabulary",
                name="section",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("basic", "full", name="tier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_free_sample", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "retired", name="itemstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("catalogued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision_id", sa.Uuid(), nullable=True),
        sa.Column(
            "draft_json", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=True),
        sa.Column("source_slugs", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("file_hash", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_content_items_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_items")),
        sa.UniqueConstraint("catalogued_at", name=op.f("uq_content_items_catalogued_at")),
        sa.UniqueConstraint("slug", name=op.f("uq_content_items_slug")),
    )
    op.create_index(
        op.f("ix_content_items_is_free_sample_published_at"),
        "content_items",
        ["is_free_sample", "published_at"],
        unique=False,
        postgresql_where=sa.text("owner_id IS NULL"),
    )
    op.create_index(op.f("ix_content_items_owner_id"), "content_items", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_content_items_scheduled_at"), "content_items", ["scheduled_at"], unique=False
    )
    op.create_index(
        op.f("ix_content_items_status_goal_kind"),
        "content_items",
        ["status", "goal", "kind"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_items_status_published_at"),
        "content_items",
        ["status", "published_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_items_status_updated_at_id"),
        "content_items",
        ["status", "updated_at", "id"],
        unique=False,
        postgresql_where=sa.text("owner_id IS NULL"),
    )
    op.create_index(
        op.f("ix_content_items_title_topic"),
        "content_items",
        ["title", "topic"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops", "topic": "gin_trgm_ops"},
        postgresql_where=sa.text("owner_id IS NULL"),
    )
    op.create_table(
        "daily_plans",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("settings_key", sa.Text(), nullable=False),
        sa.Column(
            "selection_json",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_plans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "local_date", name=op.f("pk_daily_plans")),
    )
    op.create_table(
        "identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovider", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identities")),
    )
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"], unique=False)
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "goal",
            sa.Enum(
                "toefl",
                "ielts",
                "gre",
                "visa",
                "job",
                "phd",
                name="goal",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "translation_lang",
            sa.Enum("zh", "hi", "es", "ar", "ko", name="language", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("exam_date", sa.Date(), nullable=True),
        sa.Column("target_score", sa.Double(), nullable=True),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=True),
        sa.Column("is_editor", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "saved_words",
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column("sentence", sa.Text(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column(
            "entry_json", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column("replaced_change_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_words_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "card_id", name=op.f("pk_saved_words")),
    )
    op.create_index(
        op.f("ix_saved_words_user_id_sequence"),
        "saved_words",
        ["user_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("store_tx_id", sa.Text(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("FULL_1Y", "FULL_6M", "BASIC_1Y", name="plan", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "grace",
                "expired",
                "none",
                name="subscriptionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("downgraded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_auto_renewing", sa.Boolean(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("replaced_store_tx_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "store_tx_id", name=op.f("uq_subscriptions_store_store_tx_id")
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_replaced_store_tx_id"),
        "subscriptions",
        ["replaced_store_tx_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_subscriptions_status_expires_at"),
        "subscriptions",
        ["status", "expires_at"],
        unique=False,
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "verification_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "password_reset",
                "account_deletion",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_verification_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "content_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_seconds", sa.Integer(), nullable=False),
        sa.Column("mark_count", sa.Integer(), nullable=False),
        sa.Column("task_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column(
            "summary_json",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("detail_text", sa.Text(), nullable=False),
        sa.Column(
            "document_json",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "media_sizes",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_content_revisions_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_revisions")),
    )
    op.create_index(
        op.f("ix_content_revisions_item_id"), "content_revisions", ["item_id"], unique=False
    )
    op.create_table(
        "flashcards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deck_id", sa.Uuid(), nullable=False),
        sa.Column("lexicon_key", sa.Text(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=True),
        sa.Column("clip_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["clip_id"],
            ["content_items.id"],
            name=op.f("fk_flashcards_clip_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["deck_id"],
            ["content_items.id"],
            name=op.f("fk_flashcards_deck_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lexicon_key"], ["lexicon_entries.key"], name=op.f("fk_flashcards_lexicon_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flashcards")),
    )
    op.create_index(op.f("ix_flashcards_clip_id"), "flashcards", ["clip_id"], unique=False)
    op.create_index(
        op.f("ix_flashcards_deck_id_index"), "flashcards", ["deck_id", "index"], unique=False
    )
    op.create_index(op.f("ix_flashcards_lexicon_key"), "flashcards", ["lexicon_key"], unique=False)
    op.create_table(
        "gloss_entries",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("lexicon_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_gloss_entries_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lexicon_key"], ["lexicon_entries.key"], name=op.f("fk_gloss_entries_lexicon_key")
        ),
        sa.PrimaryKeyConstraint("item_id", "lexicon_key", name=op.f("pk_gloss_entries")),
    )
    op.create_index(
        op.f("ix_gloss_entries_lexicon_key"), "gloss_entries", ["lexicon_key"], unique=False
    )
    op.create_table(
        "script_lines",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("start_ms", sa.Integer(), nullable=False),
        sa.Column("end_ms", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("lexicon_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_script_lines_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("item_id", "index", name=op.f("pk_script_lines")),
    )
    op.create_index(
        op.f("ix_script_lines_lexicon_keys"),
        "script_lines",
        ["lexicon_keys"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("revision_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "test",
                "passage",
                "audio",
                "tutorial",
                "clip",
                "deck",
                name="itemkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "format",
            sa.Enum(
                "mock",
                "short_mock",
                "sectional",
                "topical",
                "level_check",
                "lecture",
                "conversation",
                name="itemformat",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "goal",
            sa.Enum(
                "toefl",
                "ielts",
                "gre",
                "visa",
                "job",
                "phd",
                name="goal",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "section",
            sa.Enum(
                "listening",
                "reading",
                "speaking",
                "writing",
                "verbal",
                "quant",
                "interview",
                "vocabulary",
                name="section",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("mark_count", sa.Integer(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("mock", "practice", name="attemptmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "in_progress",
                "submitted",
                "scored",
                "abandoned",
                name="attemptstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "position", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("is_awaiting_plan", sa.Boolean(), nullable=False),
        sa.Column("correct_count", sa.Integer(), nullable=True),
        sa.Column("score", sa.Double(), nullable=True),
        sa.Column(
            "scaled_score",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "section_scores",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["content_items.id"], name=op.f("fk_attempts_item_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["revision_id"],
            ["content_revisions.id"],
            name=op.f("fk_attempts_revision_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
    )
    op.create_index(op.f("ix_attempts_item_id"), "attempts", ["item_id"], unique=False)
    op.create_index(op.f("ix_attempts_revision_id"), "attempts", ["revision_id"], unique=False)
    op.create_index(
        op.f("ix_attempts_state_updated_at"), "attempts", ["state", "updated_at"], unique=False
    )
    op.create_index(
        op.f("ix_attempts_user_id_goal_section_submitted_at"),
        "attempts",
        ["user_id", "goal", "section", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attempts_user_id_item_id"), "attempts", ["user_id", "item_id"], unique=False
    )
    op.create_index(
        op.f("ix_attempts_user_id_started_at_id"),
        "attempts",
        ["user_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attempts_user_id_state_started_at_id"),
        "attempts",
        ["user_id", "state", "started_at", "id"],
        unique=False,
    )
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision_id", sa.Uuid(), nullable=False),
        sa.Column("origin_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("section_index", sa.Integer(), nullable=False),
        sa.Column("part_index", sa.Integer(), nullable=False),
        sa.Column(
            "exam",
            sa.Enum("toefl", "ielts", "gre", name="exam", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "interview_type",
            sa.Enum("visa", "job", "phd", name="interviewtype", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "section",
            sa.Enum(
                "listening",
                "reading",
                "speaking",
                "writing",
                "verbal",
                "quant",
                "interview",
                "vocabulary",
                name="section",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "mcq",
                "multi",
                "blank_choice",
                "cloze",
                "ordering",
                "numeric",
                "speaking",
                "essay",
                name="questiontype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "task_type",
            sa.Enum(
                "multiple_choice",
                "multiple_answers",
                "true_false_not_given",
                "yes_no_not_given",
                "matching_headings",
                "matching_information",
                "matching_features",
                "matching_sentence_endings",
                "form_completion",
                "note_completion",
                "table_completion",
                "flow_chart_completion",
                "summary_completion",
                "sentence_completion",
                "short_answer",
                "map_labelling",
                "diagram_labelling",
                "chart_description",
                "essay",
                "familiar_topic",
                "cue_card",
                "discussion",
                "complete_the_words",
                "read_in_daily_life",
                "academic_passage",
                "choose_a_response",
                "conversation",
                "announcement",
                "academic_talk",
                "build_a_sentence",
                "email",
                "academic_discussion",
                "listen_and_repeat",
                "take_an_interview",
                "prepared_speaking",
                "text_completion",
                "sentence_equivalence",
                "reading_comprehension",
                "select_a_sentence",
                "quantitative_comparison",
                "problem_solving",
                "numeric_entry",
                "data_interpretation",
                "issue_essay",
                "interview_question",
                "read_aloud",
                name="tasktype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "document_json",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["revision_id"],
            ["content_revisions.id"],
            name=op.f("fk_questions_revision_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
        sa.UniqueConstraint("revision_id", "index", name=op.f("uq_questions_revision_id_index")),
    )
    op.create_table(
        "question_outcomes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column(
            "goal",
            sa.Enum(
                "toefl",
                "ielts",
                "gre",
                "visa",
                "job",
                "phd",
                name="goal",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_correct", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_question_outcomes_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_question_outcomes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "question_id", name=op.f("pk_question_outcomes")),
    )
    op.create_index(
        op.f("ix_question_outcomes_question_id"), "question_outcomes", ["question_id"], unique=False
    )
    op.create_index(
        op.f("ix_question_outcomes_user_id_goal_is_correct_submitted_at"),
        "question_outcomes",
        ["user_id", "goal", "is_correct", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "responses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("is_scorable", sa.Boolean(), nullable=False),
        sa.Column("choice", postgresql.ARRAY(sa.Integer()), nullable=True),
        sa.Column("blank_texts", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("has_recording", sa.Boolean(), nullable=False),
        sa.Column("reference_text", sa.Text(), nullable=True),
        sa.Column("follow_up_index", sa.Integer(), nullable=True),
        sa.Column("audio_key", sa.Text(), nullable=True),
        sa.Column("refusal_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_responses_attempt_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_responses_question_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_responses")),
    )
    op.create_index(op.f("ix_responses_attempt_id"), "responses", ["attempt_id"], unique=False)
    op.create_index(op.f("ix_responses_question_id"), "responses", ["question_id"], unique=False)
    op.create_table(
        "section_scores",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column(
            "section",
            sa.Enum(
                "listening",
                "reading",
                "speaking",
                "writing",
                "verbal",
                "quant",
                "interview",
                "vocabulary",
                name="section",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "goal",
            sa.Enum(
                "toefl",
                "ielts",
                "gre",
                "visa",
                "job",
                "phd",
                name="goal",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("share", sa.Double(), nullable=False),
        sa.Column("weight", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_section_scores_attempt_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_section_scores_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("attempt_id", "section", name=op.f("pk_section_scores")),
    )
    op.create_index(
        op.f("ix_section_scores_user_id_goal_section_submitted_at"),
        "section_scores",
        ["user_id", "goal", "section", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "evaluations",
        sa.Column("response_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "done", "failed", name="evaluationstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("job_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column("try_count", sa.Integer(), nullable=False),
        sa.Column("corrected_transcript", sa.Text(), nullable=True),
        sa.Column(
            "correction_status",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                "failed",
                name="transcriptcorrectionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "unscorable_reason",
            sa.Enum(
                "unreadable_audio",
                "too_long",
                "silence",
                "no_speech",
                "different_text",
                name="unscorablereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column("rephrase", sa.Text(), nullable=True),
        sa.Column("pronunciation", sa.Integer(), nullable=True),
        sa.Column("accuracy", sa.Integer(), nullable=True),
        sa.Column("fluency", sa.Integer(), nullable=True),
        sa.Column("flagged_words", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("band_or_score", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["response_id"],
            ["responses.id"],
            name=op.f("fk_evaluations_response_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("response_id", name=op.f("pk_evaluations")),
    )
    op.create_index(
        "ix_evaluations_job_deadline",
        "evaluations",
        ["job_deadline"],
        unique=False,
        postgresql_where=sa.text("job_deadline IS NOT NULL"),
    )
    op.create_table(
        "question_results",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("response_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "goal",
            sa.Enum(
                "toefl",
                "ielts",
                "gre",
                "visa",
                "job",
                "phd",
                name="goal",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("origin_id", sa.Uuid(), nullable=False),
        sa.Column("question_index", sa.Integer(), nullable=False),
        sa.Column(
            "section",
            sa.Enum(
                "listening",
                "reading",
                "speaking",
                "writing",
                "verbal",
                "quant",
                "interview",
                "vocabulary",
                name="section",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "task_type",
            sa.Enum(
                "multiple_choice",
                "multiple_answers",
                "true_false_not_given",
                "yes_no_not_given",
                "matching_headings",
                "matching_information",
                "matching_features",
                "matching_sentence_endings",
                "form_completion",
                "note_completion",
                "table_completion",
                "flow_chart_completion",
                "summary_completion",
                "sentence_completion",
                "short_answer",
                "map_labelling",
                "diagram_labelling",
                "chart_description",
                "essay",
                "familiar_topic",
                "cue_card",
                "discussion",
                "complete_the_words",
                "read_in_daily_life",
                "academic_passage",
                "choose_a_response",
                "conversation",
                "announcement",
                "academic_talk",
                "build_a_sentence",
                "email",
                "academic_discussion",
                "listen_and_repeat",
                "take_an_interview",
                "prepared_speaking",
                "text_completion",
                "sentence_equivalence",
                "reading_comprehension",
                "select_a_sentence",
                "quantitative_comparison",
                "problem_solving",
                "numeric_entry",
                "data_interpretation",
                "issue_essay",
                "interview_question",
                "read_aloud",
                name="tasktype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("marks", postgresql.ARRAY(sa.Boolean()), nullable=False),
        sa.Column("correct_count", sa.Integer(), nullable=False),
        sa.Column("mark_count", sa.Integer(), nullable=False),
        sa.Column("band_or_score", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_question_results_attempt_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_question_results_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["response_id"],
            ["responses.id"],
            name=op.f("fk_question_results_response_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_question_results_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("attempt_id", "question_id", name=op.f("pk_question_results")),
    )
    op.create_index(
        op.f("ix_question_results_question_id"), "question_results", ["question_id"], unique=False
    )
    op.create_index(
        op.f("ix_question_results_response_id"), "question_results", ["response_id"], unique=False
    )
    op.create_index(
        op.f("ix_question_results_user_id_goal_submitted_at"),
        "question_results",
        ["user_id", "goal", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_question_results_user_id_origin_id_submitted_at"),
        "question_results",
        ["user_id", "origin_id", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "spoken_answers",
        sa.Column("response_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "goal",
            sa.Enum(
                "toefl",
                "ielts",
                "gre",
                "visa",
                "job",
                "phd",
                name="goal",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("is_read_aloud", sa.Boolean(), nullable=False),
        sa.Column("pronunciation", sa.Integer(), nullable=False),
        sa.Column("fluency", sa.Integer(), nullable=False),
        sa.Column("accuracy", sa.Integer(), nullable=False),
        sa.Column("coverage", sa.Double(), nullable=True),
        sa.Column("words_per_minute", sa.Integer(), nullable=False),
        sa.Column("has_drills", sa.Boolean(), nullable=False),
        sa.Column(
            "flagged_phonemes",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["response_id"],
            ["responses.id"],
            name=op.f("fk_spoken_answers_response_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_spoken_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("response_id", name=op.f("pk_spoken_answers")),
    )
    op.create_index(
        op.f("ix_spoken_answers_user_id_goal_is_read_aloud_recorded_at"),
        "spoken_answers",
        ["user_id", "goal", "is_read_aloud", "recorded_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_spoken_answers_user_id_recorded_at"),
        "spoken_answers",
        ["user_id", "recorded_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_spoken_answers_user_id_recorded_at"), table_name="spoken_answers")
    op.drop_index(
        op.f("ix_spoken_answers_user_id_goal_is_read_aloud_recorded_at"),
        table_name="spoken_answers",
    )
    op.drop_table("spoken_answers")
    op.drop_index(
        op.f("ix_question_results_user_id_origin_id_submitted_at"), table_name="question_results"
    )
    op.drop_index(
        op.f("ix_question_results_user_id_goal_submitted_at"), table_name="question_results"
    )
    op.drop_index(op.f("ix_question_results_response_id"), table_name="question_results")
    op.drop_index(op.f("ix_question_results_question_id"), table_name="question_results")
    op.drop_table("question_results")
    op.drop_index(
        "ix_evaluations_job_deadline",
        table_name="evaluations",
        postgresql_where=sa.text("job_deadline IS NOT NULL"),
    )
    op.drop_table("evaluations")
    op.drop_index(
        op.f("ix_section_scores_user_id_goal_section_submitted_at"), table_name="section_scores"
    )
    op.drop_table("section_scores")
    op.drop_index(op.f("ix_responses_question_id"), table_name="responses")
    op.drop_index(op.f("ix_responses_attempt_id"), table_name="responses")
    op.drop_table("responses")
    op.drop_index(
        op.f("ix_question_outcomes_user_id_goal_is_correct_submitted_at"),
        table_name="question_outcomes",
    )
    op.drop_index(op.f("ix_question_outcomes_question_id"), table_name="question_outcomes")
    op.drop_table("question_outcomes")
    op.drop_table("questions")
    op.drop_index(op.f("ix_attempts_user_id_state_started_at_id"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_user_id_started_at_id"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_user_id_item_id"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_user_id_goal_section_submitted_at"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_state_updated_at"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_revision_id"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_item_id"), table_name="attempts")
    op.drop_table("attempts")
    op.drop_index(
        op.f("ix_script_lines_lexicon_keys"), table_name="script_lines", postgresql_using="gin"
    )
    op.drop_table("script_lines")
    op.drop_index(op.f("ix_gloss_entries_lexicon_key"), table_name="gloss_entries")
    op.drop_table("gloss_entries")
    op.drop_index(op.f("ix_flashcards_lexicon_key"), table_name="flashcards")
    op.drop_index(op.f("ix_flashcards_deck_id_index"), table_name="flashcards")
    op.drop_index(op.f("ix_flashcards_clip_id"), table_name="flashcards")
    op.drop_table("flashcards")
    op.drop_index(op.f("ix_content_revisions_item_id"), table_name="content_revisions")
    op.drop_table("content_revisions")
    op.drop_table("verification_codes")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_status_expires_at"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_replaced_store_tx_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_saved_words_user_id_sequence"), table_name="saved_words")
    op.drop_table("saved_words")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_identities_user_id"), table_name="identities")
    op.drop_table("identities")
    op.drop_table("daily_plans")
    op.drop_index(
        op.f("ix_content_items_title_topic"),
        table_name="content_items",
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops", "topic": "gin_trgm_ops"},
        postgresql_where=sa.text("owner_id IS NULL"),
    )
    op.drop_index(
        op.f("ix_content_items_status_updated_at_id"),
        table_name="content_items",
        postgresql_where=sa.text("owner_id IS NULL"),
    )
    op.drop_index(op.f("ix_content_items_status_published_at"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_status_goal_kind"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_scheduled_at"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_owner_id"), table_name="content_items")
    op.drop_index(
        op.f("ix_content_items_is_free_sample_published_at"),
        table_name="content_items",
        postgresql_where=sa.text("owner_id IS NULL"),
    )
    op.drop_table("content_items")
    op.drop_index(op.f("ix_card_progress_user_id_sequence"), table_name="card_progress")
    op.drop_index(op.f("ix_card_progress_user_id_due_at"), table_name="card_progress")
    op.drop_table("card_progress")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_activity_days_user_id_streak_length"), table_name="activity_days")
    op.drop_table("activity_days")
    op.drop_index(
        op.f("ix_users_deleted_at"),
        table_name="users",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_table("users")
    op.drop_index(
        op.f("ix_lexicon_entries_word"),
        table_name="lexicon_entries",
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    )
    op.drop_index(
        op.f("ix_lexicon_entries_forms"), table_name="lexicon_entries", postgresql_using="gin"
    )
    op.drop_table("lexicon_entries")
    op.drop_table("import_state")
    op.drop_table("dictionary_imports")
    op.drop_index(
        op.f("ix_dictionary_entries_word_frequency"),
        table_name="dictionary_entries",
        postgresql_where="is_suggestible",
    )
    op.drop_index(
        op.f("ix_dictionary_entries_spelling_keys"),
        table_name="dictionary_entries",
        postgresql_using="gin",
    )
    op.drop_index(
        op.f("ix_dictionary_entries_inflections"),
        table_name="dictionary_entries",
        postgresql_using="gin",
    )
    op.drop_table("dictionary_entries")
    op.drop_index(op.f("ix_alignment_jobs_created_at"), table_name="alignment_jobs")
    op.drop_table("alignment_jobs")
