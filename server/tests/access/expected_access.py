"""Who may call each operation on the records of a `World`."""

PUBLIC = "public"
# Needs the token that a verified email without an account gets, so no session is enough.
SIGN_UP_TOKEN = set()

MANAGER = {"manager"}
DISPATCHER = {"dispatcher"}
DRIVER = {"driver"}
REVIEWERS = {"manager", "superintendent"}
OFFICE = REVIEWERS | DISPATCHER
PARTIES = OFFICE | DRIVER
PAYER_AND_PAYEE = MANAGER | DISPATCHER

# These operations act on the caller's own company, or answer with the caller's own rows.
ANY_MANAGER = {"manager", "other_contractor"}
ANY_DISPATCHER = {"dispatcher", "other_fleet_dispatcher"}
ANY_REVIEWER = ANY_MANAGER | {"superintendent", "nonmember_superintendent"}
ANY_OFFICE_USER = ANY_REVIEWER | ANY_DISPATCHER
ANY_MEMBER = ANY_OFFICE_USER | {"driver", "other_fleet_driver"}

# The other fleet hauls on the project too, and sees its own part of it.
PROJECT_OFFICE = OFFICE | {"other_fleet_dispatcher"}
PROJECT_MEMBERS = PARTIES | {"other_fleet_dispatcher", "other_fleet_driver"}

EXPECTED_ACCESS = {
    # Accounts
    "check_health": PUBLIC,
    "request_code": PUBLIC,
    "verify_code": PUBLIC,
    "sign_up": SIGN_UP_TOKEN,
    "request_former_member_deletion": SIGN_UP_TOKEN,
    "list_received_invites": ANY_DISPATCHER,
    "sign_out": ANY_MEMBER | {"removed_manager"},
    "get_me": ANY_MEMBER,
    "update_me": ANY_MEMBER,
    "request_deletion": ANY_MEMBER,
    "create_invite": ANY_MANAGER,
    "list_invites": ANY_MANAGER | ANY_DISPATCHER,
    "resend_invite": MANAGER,
    "revoke_invite": MANAGER,
    "preview_invite": ANY_MEMBER,
    "redeem_invite": ANY_DISPATCHER,
    "list_members": ANY_OFFICE_USER,
    "remove_member": MANAGER,
    # Projects
    "create_project": ANY_MANAGER,
    "list_projects": ANY_OFFICE_USER,
    "get_project": PROJECT_MEMBERS,
    "update_project": MANAGER,
    "close_project": MANAGER,
    "reopen_project": MANAGER,
    "get_dashboard": REVIEWERS,
    # Fleets
    "create_fleet_link": MANAGER,
    "list_fleet_links": ANY_OFFICE_USER,
    "get_fleet_link": OFFICE,
    "change_fleet_projects": MANAGER,
    "invite_fleet_again": MANAGER,
    "remove_fleet_link": MANAGER,
    "create_truck": ANY_DISPATCHER,
    "list_trucks": ANY_OFFICE_USER,
    "update_truck": DISPATCHER,
    "archive_truck": DISPATCHER,
    "create_rate": MANAGER,
    "list_rates": PROJECT_OFFICE,
    # Dispatch
    "create_truck_request": REVIEWERS,
    "list_truck_requests": ANY_OFFICE_USER,
    "count_truck_requests": ANY_OFFICE_USER,
    "get_truck_request": OFFICE,
    "cancel_truck_request": REVIEWERS,
    "decline_truck_request": DISPATCHER,
    "get_assignment_candidates": DISPATCHER,
    "create_assignment_batch": DISPATCHER,
    "create_assignment": DISPATCHER,
    "replace_assignment": DISPATCHER,
    "cancel_assignment": DISPATCHER,
    # Tracking
    "get_driver_work": ANY_DISPATCHER | {"driver", "other_fleet_driver"},
    "upload_pings": DRIVER,
    "create_status_event": DRIVER,
    "start_assignment": DRIVER,
    "end_assignment": DRIVER | DISPATCHER,
    "list_project_truck_statuses": PROJECT_MEMBERS,
    "list_fleet_truck_statuses": ANY_DISPATCHER,
    "get_trail": OFFICE,
    # Tickets
    "create_ticket": DRIVER,
    "complete_dump": DRIVER,
    "report_not_dumped": DRIVER,
    "upload_ticket_photo": DRIVER,
    "list_tickets": ANY_MEMBER,
    "count_tickets": ANY_MEMBER,
    "list_ticket_day_totals": ANY_MEMBER,
    "list_verified_tickets": ANY_MEMBER,
    "get_ticket_filter_options": ANY_MEMBER,
    "list_ticket_assignments": ANY_OFFICE_USER,
    "get_ticket": PARTIES,
    "get_ticket_photo": PARTIES,
    "get_ticket_pdf": PARTIES,
    "get_verification_page": PUBLIC,
    "approve_verified_tickets": ANY_REVIEWER,
    "create_office_entry": OFFICE,
    "approve_ticket": REVIEWERS,
    "dispute_ticket": REVIEWERS,
    "reply_to_dispute": DISPATCHER,
    "correct_ticket": REVIEWERS,
    "close_ticket": REVIEWERS,
    # Invoices and reports
    "list_invoices": ANY_MANAGER | ANY_DISPATCHER,
    "list_invoice_totals": ANY_MANAGER | ANY_DISPATCHER,
    "list_unbilled_fleets": MANAGER,
    "preview_invoice": MANAGER,
    "create_invoice": MANAGER,
    "get_invoice": PAYER_AND_PAYEE,
    "get_invoice_pdf_status": PAYER_AND_PAYEE,
    "download_invoice_pdf": PAYER_AND_PAYEE,
    "delete_draft_invoice": MANAGER,
    "issue_invoice": MANAGER,
    "mark_invoice_paid": MANAGER,
    "mark_invoice_unpaid": MANAGER,
    "void_invoice": MANAGER,
    "set_billable_tons": MANAGER,
    "create_hourly_deduction": MANAGER,
    "delete_hourly_deduction": MANAGER,
    "get_report": REVIEWERS,
    "export_report_csv": REVIEWERS,
    # Messages
    "create_broadcast": REVIEWERS,
    "list_broadcasts": ANY_MEMBER,
    "mark_broadcasts_read": ANY_MEMBER,
    "list_broadcast_recipients": REVIEWERS,
    "get_broadcast_audience": REVIEWERS,
    "list_undelivered_notifications": ANY_MEMBER,
    "acknowledge_notifications": ANY_MEMBER,
    "register_device_token": ANY_MEMBER,
}
