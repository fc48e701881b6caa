from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from floodlit.accounts.authentication import authenticate_request
from floodlit.adapters import Adapters
from floodlit.core.database import init_database
from floodlit.core.error_handlers import init_error_handlers
from floodlit.core.jobs import init_jobs
from floodlit.core.modules import import_modules
from floodlit.core.rate_limits import init_rate_limits
from floodlit.core.realtime import init_realtime
from floodlit.core.request_logging import init_request_logging
from floodlit.core.routing import MAX_JSON_BYTES, receive_body
from floodlit.core.settings import Settings


def register_domains(app: Flask) -> None:
    """Load each domain's modules by name: `*routes` exports `blueprint`, `*commands` `cli`."""
    for suffix in ("models", "tasks", "sockets"):
        import_modules("floodlit", suffix)
    for module in import_modules("floodlit", "routes"):
        app.register_blueprint(module.blueprint)
    for module in import_modules("floodlit", "commands"):
        app.cli.add_command(module.cli)


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    app = Flask("floodlit", static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BYTES
    app.extensions["settings"] = settings
    app.extensions["adapters"] = adapters

    init_request_logging(app, settings)
    init_error_handlers(app)
    init_database(app, settings)
    app.before_request(receive_body)
    app.before_request(authenticate_request)
    init_rate_limits(app, settings)
    register_domains(app)
    init_jobs(app, settings)
    init_realtime(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
