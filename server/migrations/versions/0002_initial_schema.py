"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "directory_syncs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "result",
            sa.Enum(
                "succeeded", "empty", "failed", name="syncresult", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("listed_count", sa.Integer(), nullable=False),
        sa.Column("deactivated_count", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_directory_syncs")),
    )
    op.create_index(
        op.f("ix_directory_syncs_finished_at"), "directory_syncs", ["finished_at"], unique=False
    )
    op.create_table(
        "object_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("object_key", sa.Text(), nullable=False),
        sa.Column("multipart_upload_id", sa.Text(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_object_deletions")),
    )
    op.create_index(
        op.f("ix_object_deletions_due_at"), "object_deletions", ["due_at"], unique=False
    )
    op.create_index(
        op.f("ix_object_deletions_object_key"), "object_deletions", ["object_key"], unique=False
    )
    op.create_table(
        "schools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("directory_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("state_code", sa.Text(), nullable=False),
        sa.Column("allow_public_links", sa.Boolean(), nullable=False),
        sa.Column("allow_student_public_links", sa.Boolean(), nullable=False),
        sa.Column("default_link_days", sa.Integer(), nullable=False),
        sa.Column("max_link_days", sa.Integer(), nullable=False),
        sa.Column("blocked_extensions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("default_user_quota_bytes", sa.BigInteger(), nullable=False),
        sa.Column("default_teacher_quota_bytes", sa.BigInteger(), nullable=False),
        sa.Column("default_space_quota_bytes", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "default_link_days BETWEEN 1 AND max_link_days",
            name=op.f("ck_schools_link_days_in_range"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
        sa.UniqueConstraint("directory_id", name=op.f("uq_schools_directory_id")),
    )
    op.create_table(
        "search_words",
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column(
            "stem",
            sa.Text(),
            sa.Computed("coalesce((ts_lexize('german_stem', word))[1], word)", persisted=True),
            nullable=False,
        ),
        sa.Column("chunk_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_search_words")),
    )
    op.create_index(op.f("ix_search_words_stem"), "search_words", ["stem"], unique=False)
    op.create_index(
        op.f("ix_search_words_word"),
        "search_words",
        ["word"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("directory_id", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(collation="german_natural"), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "build_search_text(ARRAY[display_name, translate(display_name, 'ıłŁøØđĐ', 'illoodd')])",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("de", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("mail_notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_deactivation_pending", sa.Boolean(), nullable=False),
        sa.Column("last_listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("directory_id", name=op.f("uq_users_directory_id")),
    )
    op.create_index(
        op.f("ix_users_search_text"),
        "users",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_events_actor_id")),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_audit_events_school_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_school_id_at"), "audit_events", ["school_id", "at"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("is_trusted_device", sa.Boolean(), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("directory_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(collation="german_natural"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("class", "course", "other", name="groupkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_groups_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
        sa.UniqueConstraint(
            "school_id", "directory_id", name=op.f("uq_groups_school_id_directory_id")
        ),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("status", sa.Integer(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "scan_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=True),
        sa.Column("school_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "result",
            sa.Enum("clean", "blocked", "error", name="scanresult", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "no_threat",
                "virus",
                "encrypted_archive",
                "scan_incomplete",
                "scanner_unavailable",
                "extension_blocked",
                name="scanreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("signature", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_scan_events_uploader_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scan_events")),
    )
    op.create_index(op.f("ix_scan_events_at"), "scan_events", ["at"], unique=False)
    op.create_index(
        op.f("ix_scan_events_school_ids"),
        "scan_events",
        ["school_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "school_memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("student", "teacher", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_appointed_admin", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_school_memberships_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_school_memberships_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "school_id", name=op.f("pk_school_memberships")),
    )
    op.create_index(
        op.f("ix_school_memberships_school_id"), "school_memberships", ["school_id"], unique=False
    )
    op.create_table(
        "spaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="german_natural"), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "class", "staff", "crossSchool", name="spacetype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_spaces_created_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spaces")),
    )
    op.create_table(
        "drives",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("space_id", sa.Uuid(), nullable=True),
        sa.Column("root_node_id", sa.Uuid(), nullable=False),
        sa.Column("quota_bytes", sa.BigInteger(), nullable=False),
        sa.Column("used_bytes", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(owner_id IS NULL) <> (space_id IS NULL)", name=op.f("ck_drives_has_owner_or_space")
        ),
        sa.CheckConstraint(
            "quota_bytes >= 0 AND used_bytes >= 0", name=op.f("ck_drives_sizes_not_negative")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_drives_owner_id")),
        sa.ForeignKeyConstraint(
            ["root_node_id"],
            ["nodes.id"],
            name=op.f("fk_drives_root_node_id"),
            initially="DEFERRED",
            deferrable=True,
            use_alter=True,
        ),
        sa.ForeignKeyConstraint(["space_id"], ["spaces.id"], name=op.f("fk_drives_space_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drives")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_drives_owner_id")),
        sa.UniqueConstraint("root_node_id", name=op.f("uq_drives_root_node_id")),
        sa.UniqueConstraint("space_id", name=op.f("uq_drives_space_id")),
    )
    op.create_table(
        "group_memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_group_memberships_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_group_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "group_id", name=op.f("pk_group_memberships")),
    )
    op.create_index(
        op.f("ix_group_memberships_group_id"), "group_memberships", ["group_id"], unique=False
    )
    op.create_table(
        "space_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("viewer", "editor", "manager", name="spacerole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("join_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "group_id IS NULL OR role <> 'manager'", name=op.f("ck_space_members_manager_is_user")
        ),
        sa.CheckConstraint(
            "(group_id IS NULL) = (join_deadline IS NULL)",
            name=op.f("ck_space_members_group_has_deadline"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(user_id, group_id) = 1", name=op.f("ck_space_members_user_or_group")
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_space_members_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("fk_space_members_space_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_space_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_space_members")),
        sa.UniqueConstraint(
            "group_id", "space_id", name=op.f("uq_space_members_group_id_space_id")
        ),
        sa.UniqueConstraint("user_id", "space_id", name=op.f("uq_space_members_user_id_space_id")),
    )
    op.create_index(op.f("ix_space_members_space_id"), "space_members", ["space_id"], unique=False)
    op.create_table(
        "space_schools",
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_space_schools_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("fk_space_schools_space_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("space_id", "school_id", name=op.f("pk_space_schools")),
    )
    op.create_index(
        op.f("ix_space_schools_school_id"), "space_schools", ["school_id"], unique=False
    )
    op.create_table(
        "nodes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("drive_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("ancestor_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("folder", "file", "officeDoc", name="nodekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "is_file", sa.Boolean(), sa.Computed("kind <> 'folder'", persisted=True), nullable=False
        ),
        sa.Column(
            "document_type",
            sa.Enum(
                "text",
                "spreadsheet",
                "presentation",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("name", sa.Text(collation="german_natural"), nullable=False),
        sa.Column(
            "name_key",
            sa.Text(collation="C"),
            sa.Computed("lower(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("build_search_text(ARRAY[name])", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_labels",
            sa.Text(),
            sa.Computed("build_search_text(ARRAY[name] || tags)", persisted=True),
            nullable=False,
        ),
        sa.Column("current_version_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by_id", sa.Uuid(), nullable=True),
        sa.Column("trash_root_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(kind = 'officeDoc') = (document_type IS NOT NULL)",
            name=op.f("ck_nodes_office_doc_has_type"),
        ),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 255 AND strpos(name, '/') = 0",
            name=op.f("ck_nodes_name_is_valid"),
        ),
        sa.CheckConstraint("id <> ALL (ancestor_ids)", name=op.f("ck_nodes_has_no_cycle")),
        sa.CheckConstraint(
            "parent_id IS NOT DISTINCT FROM ancestor_ids[cardinality(ancestor_ids)]",
            name=op.f("ck_nodes_parent_is_last_ancestor"),
        ),
        sa.ForeignKeyConstraint(
            ["current_version_id"],
            ["versions.id"],
            name=op.f("fk_nodes_current_version_id"),
            initially="DEFERRED",
            deferrable=True,
            use_alter=True,
        ),
        sa.ForeignKeyConstraint(
            ["deleted_by_id"], ["users.id"], name=op.f("fk_nodes_deleted_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["drive_id"],
            ["drives.id"],
            name=op.f("fk_nodes_drive_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_nodes_owner_id")),
        sa.ForeignKeyConstraint(["parent_id"], ["nodes.id"], name=op.f("fk_nodes_parent_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_nodes_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_nodes")),
    )
    op.create_index(
        op.f("ix_nodes_ancestor_ids"),
        "nodes",
        ["ancestor_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_nodes_current_version_id"), "nodes", ["current_version_id"], unique=False
    )
    op.create_index(
        op.f("ix_nodes_deleted_at"),
        "nodes",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_nodes_drive_id"), "nodes", ["drive_id"], unique=False)
    op.create_index(
        "ix_nodes_listing", "nodes", ["parent_id", "is_file", "name", "id"], unique=False
    )
    op.create_index(op.f("ix_nodes_owner_id"), "nodes", ["owner_id"], unique=False)
    op.create_index(
        "ix_nodes_search_labels",
        "nodes",
        ["search_labels"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_labels": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        op.f("ix_nodes_trash_root_id"),
        "nodes",
        ["trash_root_id"],
        unique=False,
        postgresql_where=sa.text("trash_root_id IS NOT NULL"),
    )
    op.create_index(
        "uq_nodes_parent_id_name_key",
        "nodes",
        ["parent_id", "name_key"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "quota_reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("drive_id", sa.Uuid(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("object_key", sa.Text(), nullable=False),
        sa.Column("multipart_upload_id", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["drive_id"], ["drives.id"], name=op.f("fk_quota_reservations_drive_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quota_reservations")),
    )
    op.create_index(
        op.f("ix_quota_reservations_drive_id"), "quota_reservations", ["drive_id"], unique=False
    )
    op.create_index(
        op.f("ix_quota_reservations_expires_at"), "quota_reservations", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_quota_reservations_object_key"), "quota_reservations", ["object_key"], unique=False
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "char_length(body) BETWEEN 1 AND 5000", name=op.f("ck_comments_body_length")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["node_id"], ["nodes.id"], name=op.f("fk_comments_node_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(
        op.f("ix_comments_node_id_created_at"), "comments", ["node_id", "created_at"], unique=False
    )
    op.create_table(
        "shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=False),
        sa.Column(
            "grantee_type",
            sa.Enum(
                "user", "class", "space", "link", name="granteetype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("grantee_user_id", sa.Uuid(), nullable=True),
        sa.Column("grantee_group_id", sa.Uuid(), nullable=True),
        sa.Column("grantee_space_id", sa.Uuid(), nullable=True),
        sa.Column(
            "permission",
            sa.Enum(
                "view",
                "comment",
                "edit",
                "download",
                name="sharepermission",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("join_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("token", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(grantee_type = 'class') = (grantee_group_id IS NOT NULL)",
            name=op.f("ck_shares_has_group"),
        ),
        sa.CheckConstraint(
            "(grantee_type = 'link') = (token IS NOT NULL)", name=op.f("ck_shares_has_token")
        ),
        sa.CheckConstraint(
            "(grantee_type = 'space') = (grantee_space_id IS NOT NULL)",
            name=op.f("ck_shares_has_space"),
        ),
        sa.CheckConstraint(
            "(grantee_type = 'user') = (grantee_user_id IS NOT NULL)",
            name=op.f("ck_shares_has_user"),
        ),
        sa.CheckConstraint(
            "permission = 'view' OR (permission = 'download') = (grantee_type = 'link')",
            name=op.f("ck_shares_permission_matches_type"),
        ),
        sa.CheckConstraint(
            "(grantee_group_id IS NULL) = (join_deadline IS NULL)",
            name=op.f("ck_shares_group_has_deadline"),
        ),
        sa.CheckConstraint(
            "token IS NULL OR expires_at IS NOT NULL", name=op.f("ck_shares_link_expires")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_shares_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["grantee_group_id"],
            ["groups.id"],
            name=op.f("fk_shares_grantee_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["grantee_space_id"],
            ["spaces.id"],
            name=op.f("fk_shares_grantee_space_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["grantee_user_id"],
            ["users.id"],
            name=op.f("fk_shares_grantee_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["node_id"], ["nodes.id"], name=op.f("fk_shares_node_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shares")),
        sa.UniqueConstraint("token", name=op.f("uq_shares_token")),
    )
    op.create_index(op.f("ix_shares_created_by_id"), "shares", ["created_by_id"], unique=False)
    op.create_index(
        op.f("ix_shares_grantee_group_id"), "shares", ["grantee_group_id"], unique=False
    )
    op.create_index(
        op.f("ix_shares_grantee_space_id"), "shares", ["grantee_space_id"], unique=False
    )
    op.create_index(op.f("ix_shares_grantee_user_id"), "shares", ["grantee_user_id"], unique=False)
    op.create_index(op.f("ix_shares_node_id"), "shares", ["node_id"], unique=False)
    op.create_index(
        "uq_shares_node_id_grantee_id",
        "shares",
        [
            "node_id",
            sa.literal_column("COALESCE(grantee_user_id, grantee_group_id, grantee_space_id)"),
        ],
        unique=True,
        postgresql_where=sa.text("revoked_at IS NULL"),
    )
    op.create_table(
        "upload_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("target", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column("node_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "reservation_id IS NULL OR node_id IS NULL",
            name=op.f("ck_upload_sessions_open_or_completed"),
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["quota_reservations.id"],
            name=op.f("fk_upload_sessions_reservation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_upload_sessions_user_id")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_upload_sessions")),
        sa.UniqueConstraint("reservation_id", name=op.f("uq_upload_sessions_reservation_id")),
    )
    op.create_table(
        "versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("object_key", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "upload",
                "newDocument",
                "editor",
                "restore",
                "copy",
                name="versionsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("restored_from_number", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "scan_state",
            sa.Enum(
                "pending",
                "clean",
                "blocked",
                "error",
                name="scanstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "scan_reason",
            sa.Enum(
                "no_threat",
                "virus",
                "encrypted_archive",
                "scan_incomplete",
                "scanner_unavailable",
                "extension_blocked",
                name="scanreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("scan_failure_count", sa.Integer(), nullable=False),
        sa.Column("scan_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_encrypted", sa.Boolean(), nullable=False),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=True),
        sa.CheckConstraint(
            "number >= 1 AND size_bytes >= 0", name=op.f("ck_versions_number_and_size_are_valid")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_versions_author_id")),
        sa.ForeignKeyConstraint(
            ["node_id"], ["nodes.id"], name=op.f("fk_versions_node_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_versions")),
        sa.UniqueConstraint("node_id", "number", name=op.f("uq_versions_node_id_number")),
    )
    op.create_index(
        "ix_versions_not_clean",
        "versions",
        ["author_id"],
        unique=False,
        postgresql_where=sa.text("scan_state <> 'clean'"),
    )
    op.create_index(op.f("ix_versions_object_key"), "versions", ["object_key"], unique=False)
    op.create_index(
        op.f("ix_versions_scan_due_at"),
        "versions",
        ["scan_due_at"],
        unique=False,
        postgresql_where=sa.text("scan_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_versions_thumbnail_due",
        "versions",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("has_thumbnail IS NULL"),
    )
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("template_version_id", sa.Uuid(), nullable=True),
        sa.Column("template_name", sa.Text(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_assignments_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("fk_assignments_space_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["template_version_id"],
            ["versions.id"],
            name=op.f("fk_assignments_template_version_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
    )
    op.create_index(op.f("ix_assignments_space_id"), "assignments", ["space_id"], unique=False)
    op.create_index(
        op.f("ix_assignments_template_version_id"),
        "assignments",
        ["template_version_id"],
        unique=False,
    )
    op.create_table(
        "generations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=False),
        sa.Column("base_version_id", sa.Uuid(), nullable=False),
        sa.Column("head_version_number", sa.Integer(), nullable=False),
        sa.Column("head_sha256", sa.Text(), nullable=True),
        sa.Column(
            "document_type",
            sa.Enum(
                "text",
                "spreadsheet",
                "presentation",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("schema_version", sa.Integer(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "import_state",
            sa.Enum("pending", "ready", "failed", name="importstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("import_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("snapshot", sa.LargeBinary(), nullable=False),
        sa.Column("snapshot_sequence", sa.Integer(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_author_id", sa.Uuid(), nullable=True),
        sa.Column("saved_sequence", sa.Integer(), nullable=False),
        sa.Column("save_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_export_failed", sa.Boolean(), nullable=False),
        sa.Column("conflict_node_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(save_due_at IS NULL) = (saved_sequence = last_sequence)",
            name=op.f("ck_generations_unsaved_updates_have_due_time"),
        ),
        sa.ForeignKeyConstraint(
            ["base_version_id"], ["versions.id"], name=op.f("fk_generations_base_version_id")
        ),
        sa.ForeignKeyConstraint(
            ["last_author_id"], ["users.id"], name=op.f("fk_generations_last_author_id")
        ),
        sa.ForeignKeyConstraint(["node_id"], ["nodes.id"], name=op.f("fk_generations_node_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_generations")),
    )
    op.create_index(
        op.f("ix_generations_base_version_id"), "generations", ["base_version_id"], unique=False
    )
    op.create_index(op.f("ix_generations_expires_at"), "generations", ["expires_at"], unique=False)
    op.create_index(op.f("ix_generations_node_id"), "generations", ["node_id"], unique=False)
    op.create_index(
        op.f("ix_generations_save_due_at"),
        "generations",
        ["save_due_at"],
        unique=False,
        postgresql_where=sa.text("save_due_at IS NOT NULL"),
    )
    op.create_index(
        "uq_generations_open",
        "generations",
        ["node_id", "is_public"],
        unique=True,
        postgresql_where=sa.text("NOT is_closed"),
    )
    op.create_table(
        "search_chunks",
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("words", postgresql.TSVECTOR(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["version_id"],
            ["versions.id"],
            name=op.f("fk_search_chunks_version_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("version_id", "number", name=op.f("pk_search_chunks")),
    )
    op.create_index(
        op.f("ix_search_chunks_words"),
        "search_chunks",
        ["words"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "search_index_requests",
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["version_id"],
            ["versions.id"],
            name=op.f("fk_search_index_requests_version_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("version_id", name=op.f("pk_search_index_requests")),
    )
    op.create_table(
        "version_pins",
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["version_id"],
            ["versions.id"],
            name=op.f("fk_version_pins_version_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("version_id", "holder_id", name=op.f("pk_version_pins")),
    )
    op.create_index(op.f("ix_version_pins_holder_id"), "version_pins", ["holder_id"], unique=False)
    op.create_table(
        "document_resources",
        sa.Column("generation_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("object_key", sa.Text(), nullable=False),
        sa.Column("offset", sa.BigInteger(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["generation_id"],
            ["generations.id"],
            name=op.f("fk_document_resources_generation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("generation_id", "id", name=op.f("pk_document_resources")),
    )
    op.create_table(
        "document_updates",
        sa.Column("generation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["generation_id"],
            ["generations.id"],
            name=op.f("fk_document_updates_generation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("generation_id", "sequence", name=op.f("pk_document_updates")),
    )
    op.create_table(
        "edit_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("generation_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("live", "preview", "public", name="editormode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_drive_full", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_page_loaded", sa.Boolean(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("connected_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("can_edit", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_edit_sessions_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["generation_id"],
            ["generations.id"],
            name=op.f("fk_edit_sessions_generation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_edit_sessions")),
    )
    op.create_index(
        op.f("ix_edit_sessions_auth_session_id"), "edit_sessions", ["auth_session_id"], unique=False
    )
    op.create_index(
        op.f("ix_edit_sessions_generation_id"), "edit_sessions", ["generation_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "shareReceived",
                "spaceJoined",
                "commentAdded",
                "assignmentCreated",
                "submissionReturned",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=True),
        sa.Column("space_id", sa.Uuid(), nullable=True),
        sa.Column("assignment_id", sa.Uuid(), nullable=True),
        sa.Column("is_mail_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(node_id, space_id) = 1", name=op.f("ck_notifications_node_or_space")
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["assignments.id"],
            name=op.f("fk_notifications_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["node_id"], ["nodes.id"], name=op.f("fk_notifications_node_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_notifications_sender_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("fk_notifications_space_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_assignment_id"), "notifications", ["assignment_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_created_at"),
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_mail_pending"),
    )
    op.create_index(op.f("ix_notifications_node_id"), "notifications", ["node_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at"),
        "notifications",
        ["recipient_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_notifications_space_id"), "notifications", ["space_id"], unique=False)
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("root_node_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "submitted",
                "returned",
                name="submissionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_read_only", sa.Boolean(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("returned_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state = 'draft') = (submitted_at IS NULL)",
            name=op.f("ck_submissions_state_matches_time"),
        ),
        sa.CheckConstraint(
            "state <> 'submitted' OR is_read_only",
            name=op.f("ck_submissions_submitted_is_read_only"),
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["assignments.id"],
            name=op.f("fk_submissions_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["root_node_id"],
            ["nodes.id"],
            name=op.f("fk_submissions_root_node_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_submissions_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint(
            "assignment_id", "student_id", name=op.f("uq_submissions_assignment_id_student_id")
        ),
        sa.UniqueConstraint("root_node_id", name=op.f("uq_submissions_root_node_id")),
    )
    op.create_index(op.f("ix_submissions_student_id"), "submissions", ["student_id"], unique=False)
    op.create_table(
        "submission_files",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("relative_path", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["node_id"], ["nodes.id"], name=op.f("fk_submission_files_node_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"],
            ["submissions.id"],
            name=op.f("fk_submission_files_submission_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["version_id"],
            ["versions.id"],
            name=op.f("fk_submission_files_version_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("node_id", name=op.f("pk_submission_files")),
    )
    op.create_index(
        op.f("ix_submission_files_submission_id"),
        "submission_files",
        ["submission_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_submission_files_version_id"), "submission_files", ["version_id"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_drives_root_node_id"),
        "drives",
        "nodes",
        ["root_node_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
        use_alter=True,
    )
    op.create_foreign_key(
        op.f("fk_nodes_current_version_id"),
        "nodes",
        "versions",
        ["current_version_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
        use_alter=True,
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_drives_root_node_id"), "drives", type_="foreignkey")
    op.drop_constraint(op.f("fk_nodes_current_version_id"), "nodes", type_="foreignkey")
    op.drop_index(op.f("ix_submission_files_version_id"), table_name="submission_files")
    op.drop_index(op.f("ix_submission_files_submission_id"), table_name="submission_files")
    op.drop_table("submission_files")
    op.drop_index(op.f("ix_submissions_student_id"), table_name="submissions")
    op.drop_table("submissions")
    op.drop_index(op.f("ix_notifications_space_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_recipient_id_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_node_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_created_at"),
        table_name="notifications",
        postgresql_where=sa.text("is_mail_pending"),
    )
    op.drop_index(op.f("ix_notifications_assignment_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_edit_sessions_generation_id"), table_name="edit_sessions")
    op.drop_index(op.f("ix_edit_sessions_auth_session_id"), table_name="edit_sessions")
    op.drop_table("edit_sessions")
    op.drop_table("document_updates")
    op.drop_table("document_resources")
    op.drop_index(op.f("ix_version_pins_holder_id"), table_name="version_pins")
    op.drop_table("version_pins")
    op.drop_table("search_index_requests")
    op.drop_index(
        op.f("ix_search_chunks_words"), table_name="search_chunks", postgresql_using="gin"
    )
    op.drop_table("search_chunks")
    op.drop_index(
        "uq_generations_open", table_name="generations", postgresql_where=sa.text("NOT is_closed")
    )
    op.drop_index(
        op.f("ix_generations_save_due_at"),
        table_name="generations",
        postgresql_where=sa.text("save_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_generations_node_id"), table_name="generations")
    op.drop_index(op.f("ix_generations_expires_at"), table_name="generations")
    op.drop_index(op.f("ix_generations_base_version_id"), table_name="generations")
    op.drop_table("generations")
    op.drop_index(op.f("ix_assignments_template_version_id"), table_name="assignments")
    op.drop_index(op.f("ix_assignments_space_id"), table_name="assignments")
    op.drop_table("assignments")
    op.drop_index(
        "ix_versions_thumbnail_due",
        table_name="versions",
        postgresql_where=sa.text("has_thumbnail IS NULL"),
    )
    op.drop_index(
        op.f("ix_versions_scan_due_at"),
        table_name="versions",
        postgresql_where=sa.text("scan_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_versions_object_key"), table_name="versions")
    op.drop_index(
        "ix_versions_not_clean",
        table_name="versions",
        postgresql_where=sa.text("scan_state <> 'clean'"),
    )
    op.drop_table("versions")
    op.drop_table("upload_sessions")
    op.drop_index(
        "uq_shares_node_id_grantee_id",
        table_name="shares",
        postgresql_where=sa.text("revoked_at IS NULL"),
    )
    op.drop_index(op.f("ix_shares_node_id"), table_name="shares")
    op.drop_index(op.f("ix_shares_grantee_user_id"), table_name="shares")
    op.drop_index(op.f("ix_shares_grantee_space_id"), table_name="shares")
    op.drop_index(op.f("ix_shares_grantee_group_id"), table_name="shares")
    op.drop_index(op.f("ix_shares_created_by_id"), table_name="shares")
    op.drop_table("shares")
    op.drop_index(op.f("ix_comments_node_id_created_at"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_quota_reservations_object_key"), table_name="quota_reservations")
    op.drop_index(op.f("ix_quota_reservations_expires_at"), table_name="quota_reservations")
    op.drop_index(op.f("ix_quota_reservations_drive_id"), table_name="quota_reservations")
    op.drop_table("quota_reservations")
    op.drop_index(
        "uq_nodes_parent_id_name_key",
        table_name="nodes",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_nodes_trash_root_id"),
        table_name="nodes",
        postgresql_where=sa.text("trash_root_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_nodes_search_labels",
        table_name="nodes",
        postgresql_using="gin",
        postgresql_ops={"search_labels": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(op.f("ix_nodes_owner_id"), table_name="nodes")
    op.drop_index("ix_nodes_listing", table_name="nodes")
    op.drop_index(op.f("ix_nodes_drive_id"), table_name="nodes")
    op.drop_index(
        op.f("ix_nodes_deleted_at"),
        table_name="nodes",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_nodes_current_version_id"), table_name="nodes")
    op.drop_index(op.f("ix_nodes_ancestor_ids"), table_name="nodes", postgresql_using="gin")
    op.drop_table("nodes")
    op.drop_index(op.f("ix_space_schools_school_id"), table_name="space_schools")
    op.drop_table("space_schools")
    op.drop_index(op.f("ix_space_members_space_id"), table_name="space_members")
    op.drop_table("space_members")
    op.drop_index(op.f("ix_group_memberships_group_id"), table_name="group_memberships")
    op.drop_table("group_memberships")
    op.drop_table("drives")
    op.drop_table("spaces")
    op.drop_index(op.f("ix_school_memberships_school_id"), table_name="school_memberships")
    op.drop_table("school_memberships")
    op.drop_index(
        op.f("ix_scan_events_school_ids"), table_name="scan_events", postgresql_using="gin"
    )
    op.drop_index(op.f("ix_scan_events_at"), table_name="scan_events")
    op.drop_table("scan_events")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_table("groups")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_events_school_id_at"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_index(
        op.f("ix_users_search_text"),
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_table("users")
    op.drop_index(
        op.f("ix_search_words_word"),
        table_name="search_words",
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_search_words_stem"), table_name="search_words")
    op.drop_table("search_words")
    op.drop_table("schools")
    op.drop_index(op.f("ix_object_deletions_object_key"), table_name="object_deletions")
    op.drop_index(op.f("ix_object_deletions_due_at"), table_name="object_deletions")
    op.drop_table("object_deletions")
    op.drop_index(op.f("ix_directory_syncs_finished_at"), table_name="directory_syncs")
    op.drop_table("directory_syncs")
