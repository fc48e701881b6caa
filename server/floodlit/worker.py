"""The production entry for the Celery worker and beat."""

from floodlit.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
