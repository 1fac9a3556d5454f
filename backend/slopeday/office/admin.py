"""Each package under `sections` registers its pages and sidebar links in its `admin` module."""

from importlib import import_module
from pkgutil import iter_modules

from slopeday.office import sections

for section in iter_modules(sections.__path__, prefix=f"{sections.__name__}."):
    import_module(f"{section.name}.admin")
