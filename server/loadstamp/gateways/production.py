from loadstamp.context import Gateways
from loadstamp.gateways.smtp import SmtpMailer, SmtpSettings
from loadstamp.notifications.gateway import StoredPushGateway


def create_production_gateways() -> Gateways:
    return Gateways(SmtpMailer(SmtpSettings()), StoredPushGateway)
