"""Keep each timeslot's spot counts equal to its attendances."""

from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION get_spot_count(attendance attendances, counted_state text) RETURNS integer
        LANGUAGE sql IMMUTABLE
        RETURN CASE WHEN attendance.state = counted_state THEN attendance.spot_count ELSE 0 END
    """)
    # Relative, so that ck_timeslots_not_oversold also refuses a writer that skipped the lock.
    op.execute("""
        CREATE FUNCTION update_spot_counts() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE timeslots SET
                going_count = going_count
                    + get_spot_count(NEW, 'going') - get_spot_count(OLD, 'going'),
                held_count = held_count
                    + get_spot_count(NEW, 'held') - get_spot_count(OLD, 'held'),
                waitlist_count = waitlist_count
                    + get_spot_count(NEW, 'waitlisted') - get_spot_count(OLD, 'waitlisted')
            WHERE id = NEW.timeslot_id;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER update_spot_counts AFTER INSERT OR UPDATE OF state, spot_count ON attendances
        FOR EACH ROW EXECUTE FUNCTION update_spot_counts()
    """)
