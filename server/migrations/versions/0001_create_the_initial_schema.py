"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("contractor", "fleet", name="companykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_invoice_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=False),
        sa.Column("client_address_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_auth_id"), "sign_in_codes", ["auth_id"], unique=False)
    op.create_index(
        op.f("ix_sign_in_codes_client_address_hash"),
        "sign_in_codes",
        ["client_address_hash"],
        unique=False,
    )
    op.create_table(
        "fleet_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_company_id", sa.Uuid(), nullable=True),
        sa.Column("company_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "removed", name="fleetlinkstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["companies.id"], name=op.f("fk_fleet_links_contractor_id")
        ),
        sa.ForeignKeyConstraint(
            ["fleet_company_id"], ["companies.id"], name=op.f("fk_fleet_links_fleet_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fleet_links")),
        sa.UniqueConstraint(
            "contractor_id",
            "fleet_company_id",
            name=op.f("uq_fleet_links_contractor_id_fleet_company_id"),
        ),
    )
    op.create_index(
        op.f("ix_fleet_links_fleet_company_id"), "fleet_links", ["fleet_company_id"], unique=False
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("job_number", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "closed", name="projectstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_ticket_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_projects_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(op.f("ix_projects_company_id"), "projects", ["company_id"], unique=False)
    op.create_table(
        "trucks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fleet_company_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "tandem",
                "triaxle",
                "semi_end",
                "side_dump",
                name="trucktype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("capacity_tons", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["fleet_company_id"], ["companies.id"], name=op.f("fk_trucks_fleet_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trucks")),
    )
    op.create_index(
        op.f("ix_trucks_fleet_company_id"), "trucks", ["fleet_company_id"], unique=False
    )
    op.create_index(
        "uq_trucks_current_number",
        "trucks",
        ["fleet_company_id", sa.literal_column("lower(number)")],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "manager",
                "superintendent",
                "dispatcher",
                "driver",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "locale",
            sa.Enum("en", "es", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("anonymized_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(op.f("ix_users_auth_id"), "users", ["auth_id"], unique=False)
    op.create_index(op.f("ix_users_company_id"), "users", ["company_id"], unique=False)
    op.create_index(
        "uq_users_current_auth_id",
        "users",
        ["auth_id"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "broadcasts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("urgent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_broadcasts_project_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_broadcasts_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_broadcasts")),
    )
    op.create_index(
        op.f("ix_broadcasts_project_id_created_at"),
        "broadcasts",
        ["project_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "fleet_link_projects",
        sa.Column("fleet_link_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["fleet_link_id"], ["fleet_links.id"], name=op.f("fk_fleet_link_projects_fleet_link_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_fleet_link_projects_project_id")
        ),
        sa.PrimaryKeyConstraint("fleet_link_id", "project_id", name=op.f("pk_fleet_link_projects")),
    )
    op.create_index(
        op.f("ix_fleet_link_projects_project_id"),
        "fleet_link_projects",
        ["project_id"],
        unique=False,
    )
    op.create_table(
        "hourly_deductions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_company_id", sa.Uuid(), nullable=False),
        sa.Column("truck_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("minutes > 0", name=op.f("ck_hourly_deductions_positive_minutes")),
        sa.ForeignKeyConstraint(
            ["fleet_company_id"],
            ["companies.id"],
            name=op.f("fk_hourly_deductions_fleet_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_hourly_deductions_project_id")
        ),
        sa.ForeignKeyConstraint(
            ["truck_id"], ["trucks.id"], name=op.f("fk_hourly_deductions_truck_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hourly_deductions")),
    )
    op.create_index(
        op.f("ix_hourly_deductions_project_id_fleet_company_id_work_date"),
        "hourly_deductions",
        ["project_id", "fleet_company_id", "work_date"],
        unique=False,
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_link_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "manager",
                "superintendent",
                "dispatcher",
                "driver",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("resend_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invites_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["fleet_link_id"], ["fleet_links.id"], name=op.f("fk_invites_fleet_link_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(op.f("ix_invites_company_id"), "invites", ["company_id"], unique=False)
    op.create_index(op.f("ix_invites_email"), "invites", ["email"], unique=False)
    op.create_index(op.f("ix_invites_fleet_link_id"), "invites", ["fleet_link_id"], unique=False)
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_company_id", sa.Uuid(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft", "issued", "paid", "void", name="invoicestate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("ticket_count", sa.Integer(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "es", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("contractor_id", sa.Uuid(), nullable=True),
        sa.Column("sequence_number", sa.Integer(), nullable=True),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("issued_by_id", sa.Uuid(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["companies.id"], name=op.f("fk_invoices_contractor_id")
        ),
        sa.ForeignKeyConstraint(
            ["fleet_company_id"], ["companies.id"], name=op.f("fk_invoices_fleet_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["issued_by_id"], ["users.id"], name=op.f("fk_invoices_issued_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_invoices_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint(
            "contractor_id",
            "sequence_number",
            name=op.f("uq_invoices_contractor_id_sequence_number"),
        ),
    )
    op.create_index(
        op.f("ix_invoices_fleet_company_id"), "invoices", ["fleet_company_id"], unique=False
    )
    op.create_index(op.f("ix_invoices_project_id"), "invoices", ["project_id"], unique=False)
    op.create_index(
        "uq_invoices_draft_period",
        "invoices",
        ["project_id", "fleet_company_id", "period_start", "period_end"],
        unique=True,
        postgresql_where=sa.text("state = 'draft'"),
    )
    op.create_table(
        "notifications",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("urgent", sa.Boolean(), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum(
                "broadcast",
                "request",
                "assignment",
                "ticket",
                "invoice",
                "fleet_link",
                name="subjecttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_undelivered",
        "notifications",
        ["user_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.create_table(
        "project_members",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_project_members_project_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_project_members_user_id")),
        sa.PrimaryKeyConstraint("project_id", "user_id", name=op.f("pk_project_members")),
    )
    op.create_index(
        op.f("ix_project_members_user_id"), "project_members", ["user_id"], unique=False
    )
    op.create_table(
        "rates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "basis",
            sa.Enum(
                "per_load", "per_ton", "per_hour", name="ratebasis", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["fleet_company_id"], ["companies.id"], name=op.f("fk_rates_fleet_company_id")
        ),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], name=op.f("fk_rates_project_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rates")),
    )
    op.create_index(
        op.f("ix_rates_project_id_fleet_company_id_effective_date"),
        "rates",
        ["project_id", "fleet_company_id", "effective_date"],
        unique=False,
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("load", "dump", name="sitetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("radius_m BETWEEN 25 AND 2000", name=op.f("ck_sites_radius_range")),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], name=op.f("fk_sites_project_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_index(op.f("ix_sites_project_id"), "sites", ["project_id"], unique=False)
    op.create_table(
        "truck_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("truck_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("capacity_tons", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("valid_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["truck_id"], ["trucks.id"], name=op.f("fk_truck_versions_truck_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_truck_versions")),
    )
    op.create_index(
        op.f("ix_truck_versions_truck_id"), "truck_versions", ["truck_id"], unique=False
    )
    op.create_table(
        "broadcast_recipients",
        sa.Column("broadcast_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["broadcast_id"], ["broadcasts.id"], name=op.f("fk_broadcast_recipients_broadcast_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_broadcast_recipients_user_id")
        ),
        sa.PrimaryKeyConstraint("broadcast_id", "user_id", name=op.f("pk_broadcast_recipients")),
    )
    op.create_index(
        op.f("ix_broadcast_recipients_user_id"), "broadcast_recipients", ["user_id"], unique=False
    )
    op.create_table(
        "site_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("valid_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_site_versions_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_site_versions")),
    )
    op.create_index(op.f("ix_site_versions_site_id"), "site_versions", ["site_id"], unique=False)
    op.create_table(
        "truck_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column(
            "truck_type",
            sa.Enum(
                "tandem",
                "triaxle",
                "semi_end",
                "side_dump",
                name="trucktype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("load_site_id", sa.Uuid(), nullable=False),
        sa.Column("dump_site_id", sa.Uuid(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "partially_filled",
                "filled",
                "cancelled",
                name="requeststate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "quantity BETWEEN 1 AND 50", name=op.f("ck_truck_requests_quantity_range")
        ),
        sa.ForeignKeyConstraint(
            ["dump_site_id"], ["sites.id"], name=op.f("fk_truck_requests_dump_site_id")
        ),
        sa.ForeignKeyConstraint(
            ["load_site_id"], ["sites.id"], name=op.f("fk_truck_requests_load_site_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_truck_requests_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_truck_requests")),
    )
    op.create_index(
        op.f("ix_truck_requests_project_id_date"),
        "truck_requests",
        ["project_id", "date"],
        unique=False,
    )
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_company_id", sa.Uuid(), nullable=False),
        sa.Column("truck_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "assigned", "active", "ended", name="assignmentstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "driver",
                "dispatcher",
                "timeout",
                "superseded",
                "replaced",
                "cancelled",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_assignments_driver_id")),
        sa.ForeignKeyConstraint(
            ["fleet_company_id"], ["companies.id"], name=op.f("fk_assignments_fleet_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_assignments_project_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["truck_requests.id"], name=op.f("fk_assignments_request_id")
        ),
        sa.ForeignKeyConstraint(["truck_id"], ["trucks.id"], name=op.f("fk_assignments_truck_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
    )
    op.create_index(
        op.f("ix_assignments_driver_id_date"), "assignments", ["driver_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_assignments_fleet_company_id"), "assignments", ["fleet_company_id"], unique=False
    )
    op.create_index(
        op.f("ix_assignments_project_id_date"), "assignments", ["project_id", "date"], unique=False
    )
    op.create_index(op.f("ix_assignments_request_id"), "assignments", ["request_id"], unique=False)
    op.create_index(
        op.f("ix_assignments_truck_id_date"), "assignments", ["truck_id", "date"], unique=False
    )
    op.create_index(
        "uq_assignments_active_driver",
        "assignments",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        "uq_assignments_active_truck",
        "assignments",
        ["truck_id"],
        unique=True,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_table(
        "request_fleets",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "answer",
            sa.Enum(
                "pending", "accepted", "declined", name="fleetanswer", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["fleet_company_id"], ["companies.id"], name=op.f("fk_request_fleets_fleet_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["truck_requests.id"], name=op.f("fk_request_fleets_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "fleet_company_id", name=op.f("pk_request_fleets")),
    )
    op.create_index(
        op.f("ix_request_fleets_fleet_company_id"),
        "request_fleets",
        ["fleet_company_id"],
        unique=False,
    )
    op.create_table(
        "pings",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("mocked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_pings_assignment_id")
        ),
        sa.PrimaryKeyConstraint("assignment_id", "recorded_at", name=op.f("pk_pings")),
    )
    op.create_index(
        op.f("ix_pings_recorded_at"),
        "pings",
        ["recorded_at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_shifts_assignment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
        sa.UniqueConstraint(
            "assignment_id", "started_at", name=op.f("uq_shifts_assignment_id_started_at")
        ),
    )
    op.create_index(
        "uq_shifts_open_assignment",
        "shifts",
        ["assignment_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "status_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "on_site",
                "loaded",
                "en_route",
                "dumping",
                name="haulstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("manual", "geofence", name="statussource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_status_events_assignment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_status_events")),
    )
    op.create_index(
        op.f("ix_status_events_assignment_id_at"),
        "status_events",
        ["assignment_id", "at"],
        unique=False,
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_company_id", sa.Uuid(), nullable=False),
        sa.Column("truck_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("load_site_id", sa.Uuid(), nullable=False),
        sa.Column("dump_site_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "submitted",
                "approved",
                "disputed",
                "invoiced",
                name="ticketstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("truck_number", sa.Text(), nullable=False),
        sa.Column("load_site_name", sa.Text(), nullable=False),
        sa.Column("dump_site_name", sa.Text(), nullable=False),
        sa.Column("material", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column(
            "unit", sa.Enum("t", "yd3", name="unit", native_enum=False, length=32), nullable=False
        ),
        sa.Column("scale_ticket_number", sa.Text(), nullable=True),
        sa.Column("scale_ticket_key", sa.Text(), nullable=True),
        sa.Column("billable_tons", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("arrived_load_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("loaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("arrived_dump_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dumped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "not_dumped_reason",
            sa.Enum(
                "rejected",
                "breakdown",
                "cancelled",
                "superseded",
                "stranded",
                name="notdumpedreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("dump_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("load_clock_offset_s", sa.Double(), nullable=True),
        sa.Column("dump_clock_offset_s", sa.Double(), nullable=True),
        sa.Column("is_completed_late", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_office_entry", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("load_lat", sa.Double(), nullable=True),
        sa.Column("load_lng", sa.Double(), nullable=True),
        sa.Column("dump_lat", sa.Double(), nullable=True),
        sa.Column("dump_lng", sa.Double(), nullable=True),
        sa.Column("load_accuracy_m", sa.Double(), nullable=True),
        sa.Column("dump_accuracy_m", sa.Double(), nullable=True),
        sa.Column("is_location_mocked", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("location_salt", sa.Text(), nullable=True),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("photo_sha256", sa.Text(), nullable=True),
        sa.Column("flags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dispute_note", sa.Text(), nullable=True),
        sa.Column("dispute_reply", sa.Text(), nullable=True),
        sa.Column("verification_token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("dumped_at > loaded_at", name=op.f("ck_tickets_dump_after_load")),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_tickets_positive_quantity")),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_tickets_assignment_id")
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_tickets_driver_id")),
        sa.ForeignKeyConstraint(
            ["dump_site_id"], ["sites.id"], name=op.f("fk_tickets_dump_site_id")
        ),
        sa.ForeignKeyConstraint(
            ["fleet_company_id"], ["companies.id"], name=op.f("fk_tickets_fleet_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["load_site_id"], ["sites.id"], name=op.f("fk_tickets_load_site_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_tickets_project_id")
        ),
        sa.ForeignKeyConstraint(["truck_id"], ["trucks.id"], name=op.f("fk_tickets_truck_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint("project_id", "number", name=op.f("uq_tickets_project_id_number")),
        sa.UniqueConstraint("verification_token", name=op.f("uq_tickets_verification_token")),
    )
    op.create_index(op.f("ix_tickets_assignment_id"), "tickets", ["assignment_id"], unique=False)
    op.create_index(
        op.f("ix_tickets_driver_id_work_date_loaded_at"),
        "tickets",
        ["driver_id", "work_date", "loaded_at"],
        unique=False,
    )
    op.create_index(
        "ix_tickets_flagged",
        "tickets",
        ["project_id", "work_date", "loaded_at"],
        unique=False,
        postgresql_where=sa.text("flags <> '[]'::jsonb"),
    )
    op.create_index(
        op.f("ix_tickets_fleet_company_id_state"),
        "tickets",
        ["fleet_company_id", "state"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_fleet_company_id_work_date_loaded_at"),
        "tickets",
        ["fleet_company_id", "work_date", "loaded_at"],
        unique=False,
    )
    op.create_index(op.f("ix_tickets_photo_sha256"), "tickets", ["photo_sha256"], unique=False)
    op.create_index(
        op.f("ix_tickets_project_id_state"), "tickets", ["project_id", "state"], unique=False
    )
    op.create_index(
        op.f("ix_tickets_project_id_state_work_date_loaded_at"),
        "tickets",
        ["project_id", "state", "work_date", "loaded_at"],
        unique=False,
        postgresql_include=["fleet_company_id"],
    )
    op.create_index(
        op.f("ix_tickets_project_id_work_date_loaded_at"),
        "tickets",
        ["project_id", "work_date", "loaded_at"],
        unique=False,
        postgresql_include=["quantity", "unit"],
    )
    op.create_index(
        op.f("ix_tickets_scale_ticket_key"), "tickets", ["scale_ticket_key"], unique=False
    )
    op.create_index(
        op.f("ix_tickets_truck_id_loaded_at"), "tickets", ["truck_id", "loaded_at"], unique=False
    )
    op.create_index(
        op.f("ix_tickets_work_date_loaded_at"), "tickets", ["work_date", "loaded_at"], unique=False
    )
    op.create_index(
        "uq_tickets_open_driver",
        "tickets",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "truck_statuses",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "on_site",
                "loaded",
                "en_route",
                "dumping",
                name="haulstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "location_issue",
            sa.Enum(
                "denied",
                "background_denied",
                "approximate",
                "turned_off",
                name="locationissue",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_truck_statuses_assignment_id")
        ),
        sa.PrimaryKeyConstraint("assignment_id", name=op.f("pk_truck_statuses")),
    )
    op.create_table(
        "invoice_lines",
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("is_live", sa.Boolean(), nullable=False),
        sa.Column("truck_id", sa.Uuid(), nullable=False),
        sa.Column("truck_number", sa.Text(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "basis",
            sa.Enum(
                "per_load", "per_ton", "per_hour", name="ratebasis", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("qty", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("seconds", sa.Integer(), nullable=True),
        sa.Column("unit_cents", sa.Integer(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=True),
        sa.Column("ticket_number", sa.Integer(), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column(
            "unit", sa.Enum("t", "yd3", name="unit", native_enum=False, length=32), nullable=True
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deduction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_invoice_lines_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_invoice_lines_ticket_id")
        ),
        sa.PrimaryKeyConstraint("invoice_id", "line_index", name=op.f("pk_invoice_lines")),
    )
    op.create_index(
        "uq_invoice_lines_live_ticket",
        "invoice_lines",
        ["ticket_id"],
        unique=True,
        postgresql_where=sa.text("is_live"),
    )
    op.create_table(
        "ticket_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "loaded",
                "dumped",
                "not_dumped",
                "superseded",
                "photo_added",
                "entered",
                "closed",
                "corrected",
                "approved",
                "disputed",
                "replied",
                "late_dump_noted",
                "late_not_dumped_noted",
                name="ticketaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_ticket_events_actor_id")),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_events_ticket_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_events")),
        sa.UniqueConstraint(
            "ticket_id", "version", name=op.f("uq_ticket_events_ticket_id_version")
        ),
    )
    op.create_table(
        "ticket_revisions",
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("record", sa.Text(), nullable=False),
        sa.Column("signature", sa.LargeBinary(), nullable=False),
        sa.Column("key_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_revisions_ticket_id")
        ),
        sa.PrimaryKeyConstraint("ticket_id", "revision", name=op.f("pk_ticket_revisions")),
    )
    op.create_table(
        "ticket_tracks",
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_tracks_ticket_id")
        ),
        sa.PrimaryKeyConstraint("ticket_id", name=op.f("pk_ticket_tracks")),
    )


def downgrade() -> None:
    op.drop_table("ticket_tracks")
    op.drop_table("ticket_revisions")
    op.drop_table("ticket_events")
    op.drop_index(
        "uq_invoice_lines_live_ticket",
        table_name="invoice_lines",
        postgresql_where=sa.text("is_live"),
    )
    op.drop_table("invoice_lines")
    op.drop_table("truck_statuses")
    op.drop_index(
        "uq_tickets_open_driver", table_name="tickets", postgresql_where=sa.text("state = 'open'")
    )
    op.drop_index(op.f("ix_tickets_work_date_loaded_at"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_truck_id_loaded_at"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_scale_ticket_key"), table_name="tickets")
    op.drop_index(
        op.f("ix_tickets_project_id_work_date_loaded_at"),
        table_name="tickets",
        postgresql_include=["quantity", "unit"],
    )
    op.drop_index(
        op.f("ix_tickets_project_id_state_work_date_loaded_at"),
        table_name="tickets",
        postgresql_include=["fleet_company_id"],
    )
    op.drop_index(op.f("ix_tickets_project_id_state"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_photo_sha256"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_fleet_company_id_work_date_loaded_at"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_fleet_company_id_state"), table_name="tickets")
    op.drop_index(
        "ix_tickets_flagged", table_name="tickets", postgresql_where=sa.text("flags <> '[]'::jsonb")
    )
    op.drop_index(op.f("ix_tickets_driver_id_work_date_loaded_at"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_assignment_id"), table_name="tickets")
    op.drop_table("tickets")
    op.drop_index(op.f("ix_status_events_assignment_id_at"), table_name="status_events")
    op.drop_table("status_events")
    op.drop_index(
        "uq_shifts_open_assignment",
        table_name="shifts",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_table("shifts")
    op.drop_index(op.f("ix_pings_recorded_at"), table_name="pings", postgresql_using="brin")
    op.drop_table("pings")
    op.drop_index(op.f("ix_request_fleets_fleet_company_id"), table_name="request_fleets")
    op.drop_table("request_fleets")
    op.drop_index(
        "uq_assignments_active_truck",
        table_name="assignments",
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        "uq_assignments_active_driver",
        table_name="assignments",
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(op.f("ix_assignments_truck_id_date"), table_name="assignments")
    op.drop_index(op.f("ix_assignments_request_id"), table_name="assignments")
    op.drop_index(op.f("ix_assignments_project_id_date"), table_name="assignments")
    op.drop_index(op.f("ix_assignments_fleet_company_id"), table_name="assignments")
    op.drop_index(op.f("ix_assignments_driver_id_date"), table_name="assignments")
    op.drop_table("assignments")
    op.drop_index(op.f("ix_truck_requests_project_id_date"), table_name="truck_requests")
    op.drop_table("truck_requests")
    op.drop_index(op.f("ix_site_versions_site_id"), table_name="site_versions")
    op.drop_table("site_versions")
    op.drop_index(op.f("ix_broadcast_recipients_user_id"), table_name="broadcast_recipients")
    op.drop_table("broadcast_recipients")
    op.drop_index(op.f("ix_truck_versions_truck_id"), table_name="truck_versions")
    op.drop_table("truck_versions")
    op.drop_index(op.f("ix_sites_project_id"), table_name="sites")
    op.drop_table("sites")
    op.drop_index(op.f("ix_rates_project_id_fleet_company_id_effective_date"), table_name="rates")
    op.drop_table("rates")
    op.drop_index(op.f("ix_project_members_user_id"), table_name="project_members")
    op.drop_table("project_members")
    op.drop_index(
        "ix_notifications_undelivered",
        table_name="notifications",
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(
        "uq_invoices_draft_period",
        table_name="invoices",
        postgresql_where=sa.text("state = 'draft'"),
    )
    op.drop_index(op.f("ix_invoices_project_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_fleet_company_id"), table_name="invoices")
    op.drop_table("invoices")
    op.drop_index(op.f("ix_invites_fleet_link_id"), table_name="invites")
    op.drop_index(op.f("ix_invites_email"), table_name="invites")
    op.drop_index(op.f("ix_invites_company_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(
        op.f("ix_hourly_deductions_project_id_fleet_company_id_work_date"),
        table_name="hourly_deductions",
    )
    op.drop_table("hourly_deductions")
    op.drop_index(op.f("ix_fleet_link_projects_project_id"), table_name="fleet_link_projects")
    op.drop_table("fleet_link_projects")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(op.f("ix_broadcasts_project_id_created_at"), table_name="broadcasts")
    op.drop_table("broadcasts")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        "uq_users_current_auth_id",
        table_name="users",
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.drop_index(op.f("ix_users_company_id"), table_name="users")
    op.drop_index(op.f("ix_users_auth_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(
        "uq_trucks_current_number",
        table_name="trucks",
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.drop_index(op.f("ix_trucks_fleet_company_id"), table_name="trucks")
    op.drop_table("trucks")
    op.drop_index(op.f("ix_projects_company_id"), table_name="projects")
    op.drop_table("projects")
    op.drop_index(op.f("ix_fleet_links_fleet_company_id"), table_name="fleet_links")
    op.drop_table("fleet_links")
    op.drop_index(op.f("ix_sign_in_codes_client_address_hash"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_auth_id"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("companies")
