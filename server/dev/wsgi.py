"""The development entry for gunicorn and the flask command."""

from dev.app import create_dev_app

app = create_dev_app()
