"""A short conversation in each of the test player's games of the coming week."""

from datetime import timedelta
from uuid import uuid5

from dev.seed.accounts import get_seed_user
from dev.seed.timeslots import list_seeded_timeslots
from floodlit.chat.models import Message
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.timeslots import spots
from floodlit.timeslots.models import AttendanceState, Timeslot

CONVERSATION = (
    ("organizer", "We're on. Meet by the gate ten minutes before kick-off."),
    ("attendee", "Is there anywhere to lock a bike?"),
    ("organizer", "Yes, there are racks right next to the pitch."),
    ("attendee", "I'll bring a spare ball and gloves ⚽"),
)
MESSAGE_INTERVAL = timedelta(minutes=25)


def add_conversation(timeslot: Timeslot) -> None:
    excluded_ids = (timeslot.organizer_id, get_seed_user("player").id)
    attendee_ids = [
        attendance.user_id
        for attendance in spots.list_attendances(timeslot, AttendanceState.GOING)
        if attendance.user_id not in excluded_ids
    ]
    for index, (role, text) in enumerate(CONVERSATION):
        message_id = uuid5(timeslot.id, f"message:{index}")
        if attendee_ids and not db.session.get(Message, message_id):
            message = Message(
                id=message_id,
                timeslot_id=timeslot.id,
                sender_id=timeslot.organizer_id if role == "organizer" else attendee_ids.pop(),
                text=text,
                created_at=get_current_time() - MESSAGE_INTERVAL * (len(CONVERSATION) - index),
            )
            db.session.add(message)


def seed_chat() -> None:
    player = get_seed_user("player")
    for timeslot in list_seeded_timeslots():
        is_soon = timedelta() < timeslot.starts_at - get_current_time() < timedelta(days=7)
        if is_soon and spots.find_attendances([timeslot], player.id):
            add_conversation(timeslot)
