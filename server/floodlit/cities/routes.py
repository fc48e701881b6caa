from flask import request

from floodlit.cities import queries
from floodlit.cities.schemas import CityList, CitySearchQuery
from floodlit.core.routing import ApiBlueprint

blueprint = ApiBlueprint(__name__)

COUNTRY_NAME_LANGUAGES = ("en", "es", "pt")


@blueprint.get("/cities")
def search_cities(query: CitySearchQuery) -> CityList:
    language = request.accept_languages.best_match(COUNTRY_NAME_LANGUAGES, default="en")
    return CityList(items=queries.search_cities(query.query, language))
