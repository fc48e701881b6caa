"""The production entry for gunicorn and the flask command."""

from floodlit.adapters import create_adapters
from floodlit.app import create_app
from floodlit.core.settings import Settings

settings = Settings()
app = create_app(settings, create_adapters(settings))
