from click.testing import CliRunner

from dev.server.databases import create_temporary_database
from tackboard.cli import main
from tests.support.dates import YESTERDAY
from tests.support.factories import build_lesson
from tests.support.records import create_horse, list_ids
from tests.support.replica import Replica
from tests.support.rows import store_lesson
from tests.support.scheduling import create_booking


def test_phones_match_the_server_after_a_restore_and_reset_sync(
    barn, engine, environment, install_collaborators
):
    past_lesson_id = store_lesson(barn, date=YESTERDAY)
    # PostgreSQL copies only a database that has no connections.
    engine.dispose()
    with create_temporary_database(engine.url.database) as backup_url:
        create_booking(barn.client, build_lesson(barn))
        replicas = [Replica(profile) for profile in (barn.owner, barn.trainer, barn.client)]

        install_collaborators(database_url=backup_url)
        CliRunner(env=environment | {"DATABASE_URL": backup_url}).invoke(main, "reset-sync")
        # Without the reset, this write would reuse the revision of the lost booking.
        create_horse(barn)

        for replica in replicas:
            replica.pull_changes()
            assert list_ids(replica.list_records("bookings")) == [past_lesson_id]
            assert replica.get_records_by_id() == Replica(replica.profile).get_records_by_id()
