"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("registration", "password_reset", name="challengepurpose"),
            nullable=False,
        ),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("language", sa.Enum("lo", "en", name="language"), nullable=False),
        sa.Column("hashed_password", sa.Text(), nullable=True),
        sa.Column("privacy_notice_version", sa.Text(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
    )
    op.create_index(op.f("ix_challenges_identifier"), "challenges", ["identifier"], unique=False)
    op.create_table(
        "loan_products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name_lo", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "business",
                "agriculture",
                "salary",
                "education",
                "housing",
                "vehicle",
                "other",
                name="productcategory",
            ),
            nullable=False,
        ),
        sa.Column("min_amount", sa.BigInteger(), nullable=False),
        sa.Column("max_amount", sa.BigInteger(), nullable=False),
        sa.Column("min_term_months", sa.Integer(), nullable=False),
        sa.Column("max_term_months", sa.Integer(), nullable=False),
        sa.Column("max_apr", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("example_amount", sa.BigInteger(), nullable=False),
        sa.Column("example_term", sa.Integer(), nullable=False),
        sa.Column("example_monthly", sa.BigInteger(), nullable=False),
        sa.Column("example_fees", sa.BigInteger(), nullable=False),
        sa.Column("example_total", sa.BigInteger(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "example_amount BETWEEN min_amount AND max_amount",
            name=op.f("ck_loan_products_example_amount_range"),
        ),
        sa.CheckConstraint(
            "example_term BETWEEN min_term_months AND max_term_months",
            name=op.f("ck_loan_products_example_term_range"),
        ),
        sa.CheckConstraint(
            "example_total = example_monthly * example_term + example_fees",
            name=op.f("ck_loan_products_example_total"),
        ),
        sa.CheckConstraint(
            "max_amount BETWEEN 1 AND 999999999999", name=op.f("ck_loan_products_max_amount_range")
        ),
        sa.CheckConstraint("max_apr >= 0", name=op.f("ck_loan_products_max_apr_range")),
        sa.CheckConstraint(
            "min_amount BETWEEN 1 AND 999999999999", name=op.f("ck_loan_products_min_amount_range")
        ),
        sa.CheckConstraint(
            "min_term_months >= 1", name=op.f("ck_loan_products_min_term_months_range")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_loan_products")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("officer", "admin", name="staffrole"), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("hashed_password", sa.Text(), nullable=False),
        sa.Column("is_password_temporary", sa.Boolean(), nullable=False),
        sa.Column("totp_secret", sa.Text(), nullable=False),
        sa.Column("last_totp_step", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_members")),
        sa.UniqueConstraint("email", name=op.f("uq_staff_members_email")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("hashed_password", sa.Text(), nullable=True),
        sa.Column("language", sa.Enum("lo", "en", name="language"), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("privacy_notice_version", sa.Text(), nullable=False),
        sa.Column("privacy_notice_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(email, phone) = is_active::int",
            name=op.f("ck_users_one_identifier_while_active"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(op.f("ix_users_created_at"), "users", ["created_at"], unique=False)
    op.create_table(
        "activity_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "kyc_submitted",
                "kyc_decided",
                "app_submitted",
                "app_status",
                "app_note",
                "app_terms",
                "collateral_added",
                "collateral_decided",
                name="activitykind",
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_activity_events_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_events")),
    )
    op.create_index(
        op.f("ix_activity_events_user_id_created_at"),
        "activity_events",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "kyc_approved",
                "kyc_rejected",
                "application_review_started",
                "application_note_added",
                "application_approved",
                "application_terms_corrected",
                "application_rejected",
                "application_disbursed",
                "applications_exported",
                "collateral_verified",
                "collateral_rejected",
                "documents_viewed",
                "product_created",
                "product_updated",
                "deletion_recorded",
                "deletion_completed",
                "staff_created",
                "staff_updated",
                "staff_deactivated",
                "staff_reactivated",
                "staff_credentials_reset",
                "staff_password_changed",
                "staff_signed_in",
                name="auditaction",
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_audit_entries_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_action"), "audit_entries", ["action"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_created_at"), "audit_entries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_record_id"), "audit_entries", ["record_id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_staff_id"), "audit_entries", ["staff_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "collateral",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "land",
                "vehicle",
                "machinery",
                "gold_silver",
                "deposit_account",
                "salary",
                "project",
                "guarantor",
                name="collateraltype",
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("estimated_value", sa.BigInteger(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("unverified", "verified", "rejected", name="collateralstatus"),
            nullable=False,
        ),
        sa.Column("officer_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "estimated_value BETWEEN 1 AND 999999999999",
            name=op.f("ck_collateral_estimated_value_range"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_collateral_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_collateral")),
    )
    op.create_index(
        op.f("ix_collateral_status_updated_at"),
        "collateral",
        ["status", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_collateral_user_id_created_at"),
        "collateral",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Enum("open", "done", name="deletionstatus"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )
    op.create_index(
        op.f("ix_deletion_requests_status_created_at"),
        "deletion_requests",
        ["status", "created_at"],
        unique=False,
    )
    op.create_table(
        "kyc_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("individual", "business", name="kyckind"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "pending", "approved", "rejected", name="kycstatus"),
            nullable=False,
        ),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "photo_unclear",
                "details_mismatch",
                "document_expired",
                "document_not_accepted",
                "duplicate_document",
                "other",
                name="kycrejectionreason",
            ),
            nullable=True,
        ),
        sa.Column("officer_note", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_kyc_profiles_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kyc_profiles")),
        sa.UniqueConstraint("user_id", name=op.f("uq_kyc_profiles_user_id")),
    )
    op.create_index(
        op.f("ix_kyc_profiles_status_submitted_at"),
        "kyc_profiles",
        ["status", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "loan_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "under_review",
                "approved",
                "rejected",
                "withdrawn",
                "disbursed",
                name="applicationstatus",
            ),
            nullable=False,
        ),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("product_name_lo", sa.Text(), nullable=False),
        sa.Column("product_name_en", sa.Text(), nullable=False),
        sa.Column(
            "product_category",
            sa.Enum(
                "business",
                "agriculture",
                "salary",
                "education",
                "housing",
                "vehicle",
                "other",
                name="productcategory",
            ),
            nullable=False,
        ),
        sa.Column("max_apr", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=True),
        sa.Column("term_months", sa.Integer(), nullable=True),
        sa.Column(
            "purpose_category",
            sa.Enum(
                "working_capital",
                "equipment",
                "agriculture",
                "education",
                "health",
                "housing",
                "vehicle",
                "other",
                name="purposecategory",
            ),
            nullable=True,
        ),
        sa.Column("purpose_text", sa.Text(), nullable=True),
        sa.Column("approved_amount", sa.BigInteger(), nullable=True),
        sa.Column("approved_term_months", sa.Integer(), nullable=True),
        sa.Column("approved_apr", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "insufficient_income",
                "insufficient_collateral",
                "existing_debt",
                "incomplete_information",
                "purpose_not_eligible",
                "other",
                name="applicationrejectionreason",
            ),
            nullable=True,
        ),
        sa.Column("officer_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("declared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status = 'draft' OR num_nulls(amount, term_months, purpose_category, purpose_text, reference, submitted_at) = 0",
            name=op.f("ck_loan_applications_complete_when_submitted"),
        ),
        sa.CheckConstraint(
            "status NOT IN ('approved', 'disbursed') OR num_nulls(approved_amount, approved_term_months, approved_apr) = 0",
            name=op.f("ck_loan_applications_terms_when_approved"),
        ),
        sa.CheckConstraint(
            "amount BETWEEN 1 AND 999999999999", name=op.f("ck_loan_applications_amount_range")
        ),
        sa.CheckConstraint(
            "approved_amount BETWEEN 1 AND 999999999999",
            name=op.f("ck_loan_applications_approved_amount_range"),
        ),
        sa.CheckConstraint(
            "approved_apr BETWEEN 0 AND max_apr",
            name=op.f("ck_loan_applications_approved_apr_range"),
        ),
        sa.CheckConstraint(
            "term_months >= 1 AND approved_term_months >= 1",
            name=op.f("ck_loan_applications_term_range"),
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["loan_products.id"], name=op.f("fk_loan_applications_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_loan_applications_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_loan_applications")),
        sa.UniqueConstraint("reference", name=op.f("uq_loan_applications_reference")),
    )
    op.create_index(
        op.f("ix_loan_applications_status_submitted_at"),
        "loan_applications",
        ["status", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_loan_applications_submitted_at"),
        "loan_applications",
        ["submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_loan_applications_user_id_created_at"),
        "loan_applications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_media_user_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
        sa.UniqueConstraint("user_id", "content_hash", name=op.f("uq_media_user_id_content_hash")),
    )
    op.create_table(
        "staff_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("is_totp_verified", sa.Boolean(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_staff_sessions_staff_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_staff_sessions")),
    )
    op.create_index(
        op.f("ix_staff_sessions_staff_id"), "staff_sessions", ["staff_id"], unique=False
    )
    op.create_table(
        "application_collateral",
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("collateral_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["loan_applications.id"],
            name=op.f("fk_application_collateral_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["collateral_id"],
            ["collateral.id"],
            name=op.f("fk_application_collateral_collateral_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "application_id", "collateral_id", name=op.f("pk_application_collateral")
        ),
    )
    op.create_index(
        op.f("ix_application_collateral_collateral_id"),
        "application_collateral",
        ["collateral_id"],
        unique=False,
    )
    op.create_table(
        "application_timeline_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("status_changed", "note_added", "terms_corrected", name="timelineentrykind"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "under_review",
                "approved",
                "rejected",
                "withdrawn",
                "disbursed",
                name="applicationstatus",
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("approved_amount", sa.BigInteger(), nullable=True),
        sa.Column("approved_term_months", sa.Integer(), nullable=True),
        sa.Column("approved_apr", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["loan_applications.id"],
            name=op.f("fk_application_timeline_entries_application_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_application_timeline_entries")),
    )
    op.create_index(
        op.f("ix_application_timeline_entries_application_id"),
        "application_timeline_entries",
        ["application_id"],
        unique=False,
    )
    op.create_table(
        "collateral_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("collateral_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["collateral_id"],
            ["collateral.id"],
            name=op.f("fk_collateral_photos_collateral_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["storage_key"], ["media.key"], name=op.f("fk_collateral_photos_storage_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_collateral_photos")),
    )
    op.create_index(
        op.f("ix_collateral_photos_collateral_id"),
        "collateral_photos",
        ["collateral_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_collateral_photos_storage_key"), "collateral_photos", ["storage_key"], unique=False
    )
    op.create_table(
        "id_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kyc_id", sa.Uuid(), nullable=False),
        sa.Column(
            "doc_type",
            sa.Enum("national_id", "passport", "family_book", name="documenttype"),
            nullable=False,
        ),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("normalized_number", sa.Text(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("front_key", sa.Text(), nullable=False),
        sa.Column("back_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["back_key"], ["media.key"], name=op.f("fk_id_documents_back_key")),
        sa.ForeignKeyConstraint(
            ["front_key"], ["media.key"], name=op.f("fk_id_documents_front_key")
        ),
        sa.ForeignKeyConstraint(
            ["kyc_id"], ["kyc_profiles.id"], name=op.f("fk_id_documents_kyc_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_id_documents")),
        sa.UniqueConstraint("kyc_id", name=op.f("uq_id_documents_kyc_id")),
    )
    op.create_index(op.f("ix_id_documents_back_key"), "id_documents", ["back_key"], unique=False)
    op.create_index(op.f("ix_id_documents_front_key"), "id_documents", ["front_key"], unique=False)
    op.create_index(
        op.f("ix_id_documents_normalized_number"),
        "id_documents",
        ["normalized_number"],
        unique=False,
    )
    op.create_table(
        "kyc_timeline_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("kyc_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "pending", "approved", "rejected", name="kycstatus"),
            nullable=False,
        ),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "photo_unclear",
                "details_mismatch",
                "document_expired",
                "document_not_accepted",
                "duplicate_document",
                "other",
                name="kycrejectionreason",
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["kyc_id"],
            ["kyc_profiles.id"],
            name=op.f("fk_kyc_timeline_entries_kyc_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kyc_timeline_entries")),
    )
    op.create_index(
        op.f("ix_kyc_timeline_entries_kyc_id"), "kyc_timeline_entries", ["kyc_id"], unique=False
    )
    op.execute("CREATE SEQUENCE application_reference START 100001")
    op.execute("""
        CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'audit_entries is append-only';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE ON audit_entries
        FOR EACH ROW EXECUTE FUNCTION refuse_audit_change()
    """)
