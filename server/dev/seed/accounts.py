"""The four logins of dev/logins.json, and 60 players who cannot sign in."""

import json
from pathlib import Path
from random import Random
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from floodlit.accounts.models import Position, Role, User
from floodlit.accounts.passwords import hash_password
from floodlit.accounts.schemas import HomeCity
from floodlit.cities.models import City
from floodlit.core.clock import get_current_time
from floodlit.core.database import db

LOGINS_PATH = Path(__file__).parents[3] / "dev" / "logins.json"
LONDON_CITY_ID = 2643743

LOGIN_PROFILES = {
    "player": ("Maya Okafor", Position.MID, 4, Role.PLAYER),
    "organizer": ("Tom Whitfield", Position.DEF, 3, Role.PLAYER),
    "manager": ("Priya Nair", Position.FWD, 2, Role.VENUE_MANAGER),
    "moderator": ("Jonas Berg", Position.GK, 3, Role.MODERATOR),
}

PLAYER_NAMES = """
    Inês Duarte, Kwame Mensah, Luca Romano, Sofía Herrera, Ollie Grant, Yusuf Demir, Hana Sato,
    Marcus Bell, Chloe Dubois, Ravi Patel, Diego Álvarez, Niamh Doyle, Tariq Hassan, Ella Brooks,
    Mateus Lima, Zara Ahmed, Ben Foster, Amara Diallo, Piotr Nowak, Lucy Chen, Samir Haddad,
    Freya Larsen, Jamal Wright, Giulia Conti, Callum Reid, Noor Rahman, Andre Silva, Mia Kovač,
    Theo Martin, Aisha Bello, Dan Murphy, Carmen Ruiz, Femi Adeyemi, Rosa Klein, Harry Singh,
    Leila Karimi, Nico Ferrari, Grace Owusu, Owen Price, Yuna Park, Emre Kaya, Tess Walker,
    Bruno Costa, Imani Clarke, Felix Wagner, Ana Popescu, Reece Thomas, Mei Lin, Idris Bakare,
    Holly Evans, Pablo Ortega, Sana Malik, Jack Turner, Elif Aydın, Kofi Asante, Nina Petrova,
    Rory Campbell, Camila Rojas, Arjun Mehta, Erin Walsh
"""
POSITION_WEIGHTS = {
    Position.GK: 2,
    Position.DEF: 5,
    Position.MID: 6,
    Position.FWD: 4,
    Position.ANY: 2,
}


def get_seed_user_id(key: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"floodlit:seed:user:{key}")


def get_player_names() -> list[str]:
    return [name.strip() for name in PLAYER_NAMES.split(",")]


def get_seed_user(login_name: str) -> User:
    """Return the account `player`, `organizer`, `manager` or `moderator`."""
    return db.session.get_one(User, get_seed_user_id(login_name))


def get_seed_players() -> list[User]:
    """Return the 60 players, always in the same order."""
    user_ids = [get_seed_user_id(name) for name in get_player_names()]
    users = db.session.scalars(select(User).where(User.id.in_(user_ids)))
    return sorted(users, key=lambda user: user_ids.index(user.id))


def seed_logins() -> None:
    home_city = HomeCity.model_validate(db.session.get_one(City, LONDON_CITY_ID))
    for login_name, credentials in json.loads(LOGINS_PATH.read_text()).items():
        display_name, position, skill, role = LOGIN_PROFILES[login_name]
        statement = insert(User).values(
            id=get_seed_user_id(login_name),
            email=credentials["email"],
            email_verified_at=get_current_time(),
            password_hash=hash_password(credentials["password"]),
            display_name=display_name,
            position=position,
            skill=skill,
            role=role,
            home_city=home_city.model_dump(),
            device_locale="en-GB",
        )
        db.session.execute(statement.on_conflict_do_nothing())


def seed_players() -> None:
    random = Random(1)
    rows = [
        {
            "id": get_seed_user_id(name),
            "email": f"seed-player-{number}@example.com",
            "display_name": name,
            "position": random.choices(list(POSITION_WEIGHTS), list(POSITION_WEIGHTS.values()))[0],
            "skill": random.choice([1, 2, 2, 3, 3, 3, 4, 4, 5]),
            "device_locale": "en-GB",
        }
        for number, name in enumerate(get_player_names(), start=1)
    ]
    db.session.execute(insert(User).on_conflict_do_nothing(), rows)


def seed_accounts() -> None:
    seed_logins()
    seed_players()
