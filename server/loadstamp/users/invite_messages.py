from urllib.parse import quote

from babel.dates import format_date

from loadstamp.auth.code_messages import CodeMessage, Link, compose_code_mail, render_code_message
from loadstamp.gateways.mail import Mail
from loadstamp.models.accounts import Invite, Locale, Role, User
from loadstamp.users.invite_codes import format_invite_code

TEXTS = {
    Locale.EN: {
        "member_heading": "Join {company} on Loadstamp",
        "member_introduction": "{inviter} invited you as a {role}. This is your invite code.",
        "fleet_heading": "Haul for {company} on Loadstamp",
        "fleet_introduction": (
            "{inviter} invited your fleet to get truck requests, file load tickets and follow "
            "invoices. This is your invite code."
        ),
        "link": "Accept the invite",
        "note": "Sign in to the Loadstamp app with {email}. The code works once, until {date}.",
        "page_heading": "You’re invited to Loadstamp",
        "page_introduction": "Open the app on your phone to accept this invite.",
        "page_link": "Open Loadstamp",
        "page_note": (
            "Don’t have the app yet? Install Loadstamp, then sign in with the email that this "
            "invite was sent to. Your invite will be waiting."
        ),
        Role.MANAGER: "manager",
        Role.SUPERINTENDENT: "superintendent",
        Role.DISPATCHER: "dispatcher",
        Role.DRIVER: "driver",
    },
    Locale.ES: {
        "member_heading": "Únete a {company} en Loadstamp",
        "member_introduction": "{inviter} te invitó como {role}. Este es tu código de invitación.",
        "fleet_heading": "Acarrea para {company} en Loadstamp",
        "fleet_introduction": (
            "{inviter} invitó a tu flota a recibir pedidos de camiones, registrar boletas y "
            "consultar facturas. Este es tu código de invitación."
        ),
        "link": "Aceptar la invitación",
        "note": "Entra a la app Loadstamp con {email}. El código sirve una vez, hasta el {date}.",
        "page_heading": "Te invitaron a Loadstamp",
        "page_introduction": "Abre la app en tu teléfono para aceptar esta invitación.",
        "page_link": "Abrir Loadstamp",
        "page_note": (
            "¿Aún no tienes la app? Instala Loadstamp y entra con el correo al que llegó esta "
            "invitación. Ahí te estará esperando."
        ),
        Role.MANAGER: "gerente",
        Role.SUPERINTENDENT: "superintendente",
        Role.DISPATCHER: "despachador",
        Role.DRIVER: "conductor",
    },
}


def compose_invite_mail(invite: Invite, inviter: User, company_name: str, public_url: str) -> Mail:
    """Write in the locale of `inviter`, since the recipient's is unknown."""
    locale = inviter.locale
    texts = TEXTS[locale]
    kind = "member" if invite.fleet_link_id is None else "fleet"
    message = CodeMessage(
        heading=texts[f"{kind}_heading"].format(company=company_name),
        introduction=texts[f"{kind}_introduction"].format(
            inviter=inviter.name, role=texts[invite.role]
        ),
        code=format_invite_code(invite.code),
        note=texts["note"].format(
            email=invite.email, date=format_date(invite.expires_at, "long", locale=locale)
        ),
        link=Link(texts["link"], f"{public_url.rstrip('/')}/join/{invite.code}?locale={locale}"),
    )
    return compose_code_mail(invite.email, message.heading, message, locale)


def render_invite_page(code: str, locale: Locale) -> str:
    texts = TEXTS[locale]
    message = CodeMessage(
        heading=texts["page_heading"],
        introduction=texts["page_introduction"],
        code=format_invite_code(code),
        note=texts["page_note"],
        link=Link(texts["page_link"], f"loadstamp://invites/{quote(code)}"),
    )
    return render_code_message(message, locale)
