"""Simulated phones. Like the app, each one retries until a process acknowledges it."""

import random
import time
from collections import Counter
from contextlib import suppress
from threading import Event

import requests
from socketio.exceptions import SocketIOError

from dev.challenge_session import ChallengeSession, build_teams, get_event_name
from dev.fakes.payments.processor import DECLINED_CARD, SETTLING_CARD
from floodlit.accounts.authentication import create_session_token
from tests.fixtures.processes import wait_until
from tests.fixtures.sockets import RecordingSocket

PAUSE_SECONDS = 0.2
REQUEST_TIMEOUT_SECONDS = 20


class Traffic:
    """What all phones share: the servers' addresses, the signal to stop, and their progress."""

    def __init__(self, urls):
        self.urls = urls
        self.stop_event = Event()
        self.round_counts = Counter()

    def run_rounds(self, phone):
        while not self.stop_event.wait(PAUSE_SECONDS):
            phone.run_round()


class Phone:
    def __init__(self, traffic, user, timeslot, seed):
        self.traffic = traffic
        self.user = user
        self.token = create_session_token(user)
        self.timeslot_id = timeslot.id
        self.random = random.Random(seed)

    def send_request(self, method, path=""):
        def try_request():
            origin = self.random.choice(self.traffic.urls)
            with suppress(requests.RequestException):
                response = requests.request(
                    method,
                    f"{origin}/api/v1/timeslots/{self.timeslot_id}{path}",
                    headers={"Authorization": f"Bearer {self.token}"},
                    timeout=REQUEST_TIMEOUT_SECONDS,
                )
                assert response.status_code != 500, response.text
                return response.json() if response.status_code != 503 else None
            return None

        return wait_until(try_request)

    def get_state(self):
        return self.send_request("GET")["viewer"]["state"]


class JoiningPhone(Phone):
    """Joins a free game, waits for a spot, and leaves again."""

    acknowledged_state = "left"
    promotion_count = 0

    def run_round(self):
        if self.acknowledged_state == "left":
            self.acknowledged_state = self.send_request("PUT", "/attendance")["viewer"]["state"]
        elif self.read_booking() == "going":
            self.acknowledged_state = self.send_request("DELETE", "/attendance")["viewer"]["state"]
            self.traffic.round_counts["join"] += 1

    def read_booking(self):
        state = self.get_state()
        if (self.acknowledged_state, state) == ("waitlisted", "going"):
            self.promotion_count += 1
            self.acknowledged_state = state
        assert state == self.acknowledged_state
        return state


class PayingPhone(Phone):
    """Pays for a spot and leaves it. It never polls the payment, so a lost webhook stays lost."""

    def __init__(self, *arguments, processor):
        super().__init__(*arguments)
        self.processor = processor
        self.is_awaiting_settlement = False

    def run_round(self):
        if self.get_state() == "going":
            self.send_request("DELETE", "/attendance")
            self.is_awaiting_settlement = False
            self.traffic.round_counts["payment"] += 1
        elif not self.is_awaiting_settlement:
            self.submit_card()

    def submit_card(self):
        if payment_id := self.send_request("POST", "/checkout").get("paymentId"):
            card_number = self.random.choices([SETTLING_CARD, DECLINED_CARD], [4, 1])[0]
            self.processor.charge_card(payment_id, card_number)
            self.is_awaiting_settlement = card_number == SETTLING_CARD


class ScoringPhone(Phone):
    """The organizer's phone. It prefers the first API process, which is the one that is killed."""

    def __init__(self, *arguments):
        super().__init__(*arguments)
        self.socket = None
        self.session = ChallengeSession(self.timeslot_id, self.send_event)

    def run_round(self):
        if self.session.state is None:
            self.session.kick_off(build_teams(3))
        self.session.play_matches((self.random.randint(8, 12), self.random.randint(8, 12)))

    def send_event(self, event):
        acknowledgement = wait_until(lambda: self.try_event(event))
        assert acknowledgement["rejectionCode"] is None
        self.traffic.round_counts["goal"] += 1
        time.sleep(PAUSE_SECONDS)

    def try_event(self, event):
        for url in self.traffic.urls:
            with suppress(SocketIOError):
                if self.socket is None or not self.socket.client.connected:
                    self.socket = RecordingSocket(url, self.token)
                payload = event.model_dump(mode="json")
                return self.socket.client.call(get_event_name(event), payload, timeout=5).get(
                    "data"
                )
        return None
