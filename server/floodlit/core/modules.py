import pkgutil
from importlib import import_module
from types import ModuleType


def import_modules(package_name: str, suffix: str) -> list[ModuleType]:
    """Import each module below the package whose name ends with `suffix`."""
    package = import_module(package_name)
    return [
        import_module(module.name)
        for module in pkgutil.walk_packages(package.__path__, f"{package_name}.")
        if module.name.endswith(suffix)
    ]
