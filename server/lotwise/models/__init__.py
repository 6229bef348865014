"""The tables. Importing any of them registers all, so that every foreign key resolves."""

import pkgutil
from importlib import import_module

for module in pkgutil.iter_modules(__path__, f"{__name__}."):
    import_module(module.name)
