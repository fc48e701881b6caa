import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import func, select

from floodlit.adapters.payments.hyperswitch import TIMEOUT_SECONDS as GATEWAY_TIMEOUT_SECONDS
from floodlit.core.database import db
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.models import NotificationDelivery
from floodlit.payments.models import Payment
from floodlit.timeslots.models import Attendance, AttendanceState
from tests.faults.traffic import JoiningPhone, PayingPhone, ScoringPhone, Traffic
from tests.fixtures.processes import wait_until

RECOVERY_TIMEOUT_SECONDS = 180


def wait_for_progress(traffic, futures):
    """Wait until joins, payments and goals have each advanced, or a phone has failed."""
    start_counts = traffic.round_counts.copy()

    def has_progressed():
        increase = traffic.round_counts - start_counts
        has_advanced = all(increase[kind] >= 2 for kind in ("join", "payment", "goal"))
        return has_advanced or any(future.done() for future in futures)

    wait_until(has_progressed, RECOVERY_TIMEOUT_SECONDS)


def run_with_faults(traffic, phones, faults):
    db.session.commit()
    with ThreadPoolExecutor(len(phones)) as executor:
        futures = [executor.submit(traffic.run_rounds, phone) for phone in phones]
        try:
            wait_for_progress(traffic, futures)
            for inject_fault in faults:
                inject_fault()
                wait_for_progress(traffic, futures)
        finally:
            traffic.stop_event.set()
    for future in futures:
        future.result()


def stall_processor(middleware):
    middleware.is_responsive.clear()
    time.sleep(GATEWAY_TIMEOUT_SECONDS + 1)
    middleware.is_responsive.set()


def has_spot_or_refund_for_each_charge(processor):
    db.session.rollback()
    seated_query = select(Payment.id).join(Attendance).filter_by(state=AttendanceState.GOING)
    seated_ids = set(map(str, db.session.scalars(seated_query.where(Payment.is_covering_spot))))
    kept_ids = {
        payment.payment_id
        for payment in processor.list_payments()
        if payment.charged_minor != payment.refunded_minor
    }
    return kept_ids == seated_ids


def is_outbox_empty():
    db.session.rollback()
    return db.session.scalar(select(func.count()).select_from(NotificationDelivery)) == 0


def count_occupied_spots(timeslot):
    query = select(func.coalesce(func.sum(Attendance.spot_count), 0)).where(
        Attendance.timeslot_id == timeslot.id,
        Attendance.state.in_([AttendanceState.GOING, AttendanceState.HELD]),
    )
    return db.session.scalar(query)


def test_faults_lose_nothing(
    cluster,
    remote_processor,
    stalling_server,
    smtp_server,
    create_user,
    create_timeslot,
    get_notification_kinds,
):
    free_game, paid_game = create_timeslot(capacity=2), create_timeslot(capacity=2, price_minor=650)
    traffic = Traffic([api.url for api in cluster.apis])
    joiners = [JoiningPhone(traffic, create_user(), free_game, seed) for seed in range(5)]
    payers = [
        PayingPhone(traffic, create_user(), paid_game, seed, processor=remote_processor)
        for seed in range(3)
    ]
    scorer = ScoringPhone(traffic, free_game.organizer, free_game, 0)
    faults = [
        cluster.restart_first_api,
        cluster.restart_worker,
        cluster.restart_redis,
        cluster.drop_database_connections,
        lambda: stall_processor(stalling_server.app),
    ]

    run_with_faults(traffic, [*joiners, *payers, scorer], faults)

    scorer.socket.client.disconnect()
    wait_until(
        lambda: has_spot_or_refund_for_each_charge(remote_processor), RECOVERY_TIMEOUT_SECONDS
    )
    wait_until(is_outbox_empty, RECOVERY_TIMEOUT_SECONDS)
    for game in (free_game, paid_game):
        assert count_occupied_spots(game) == game.occupied_count <= game.capacity
    stored_state = scorer.send_request("GET", "/challenge")["snapshot"]["state"]
    assert stored_state == scorer.session.state.model_dump(mode="json")
    mail_recipients = [message["To"] for message in smtp_server.handler.messages]
    for joiner in joiners:
        joiner.read_booking()
        notice_count = get_notification_kinds(joiner.user).count(NotificationKind.WAITLIST_PROMOTED)
        assert (
            mail_recipients.count(joiner.user.email) >= notice_count >= joiner.promotion_count > 0
        )
