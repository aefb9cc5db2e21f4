from tests.sign_in import failing_mailer, visitor

__all__ = ["failing_mailer", "visitor"]
