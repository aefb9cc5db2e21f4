from babel.dates import format_timedelta

from loadstamp.auth.code_messages import CodeMessage, compose_code_mail
from loadstamp.auth.codes import CODE_LIFETIME
from loadstamp.gateways.mail import Mail
from loadstamp.models.accounts import Locale

TEXTS = {
    Locale.EN: {
        "subject": "{code} is your Loadstamp code",
        "heading": "Your sign-in code",
        "introduction": "Enter this code in the app. It works once, for the next {lifetime}.",
        "note": "Never share this code. If you didn’t ask for it, you can ignore this email.",
    },
    Locale.ES: {
        "subject": "{code} es tu código de Loadstamp",
        "heading": "Tu código para entrar",
        "introduction": "Escribe este código en la app. Sirve una sola vez y vence en {lifetime}.",
        "note": "No compartas este código. Si no lo pediste, puedes ignorar este correo.",
    },
}


def compose_sign_in_mail(email: str, code: str, locale: Locale) -> Mail:
    texts = TEXTS[locale]
    lifetime = format_timedelta(CODE_LIFETIME, locale=locale)
    message = CodeMessage(
        heading=texts["heading"],
        introduction=texts["introduction"].format(lifetime=lifetime),
        code=code,
        note=texts["note"],
    )
    return compose_code_mail(email, texts["subject"].format(code=code), message, locale)
