from tests.support.centers import pair

__all__ = ["pair"]
