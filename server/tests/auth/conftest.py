from tests.sign_in import visitor

__all__ = ["visitor"]
