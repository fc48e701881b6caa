"""The development entry for the Celery worker and beat."""

from dev.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
