"""Creates and migrates the development database, seeds it once, and prints the test logins."""

import psycopg
import redis
from sqlalchemy import make_url, text
from sqlmodel import select

from dev.databases import connect_to_cluster, create_database
from dev.demo.across_centers import seed_across_centers
from dev.demo.delivery_notes import seed_delivery_notes
from dev.demo.orders import seed_orders
from dev.demo.organization import PASSWORD, USERS, get_email, seed_organization
from dev.demo.stock import seed_stock
from dev.recording_publisher import RecordingPublisher
from lotwise.core.database import Database
from lotwise.core.settings import Settings, load_settings
from lotwise.models.organization import Organization


def check_services(settings: Settings) -> None:
    try:
        connect_to_cluster(settings.database_url).close()
    except psycopg.OperationalError as error:
        address = make_url(settings.database_url)
        raise SystemExit(
            f"PostgreSQL is unreachable at {address}; start it or set DATABASE_URL.\n{error}"
        ) from None
    try:
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        raise SystemExit(f"Redis is unreachable; start it or set REDIS_URL.\n{error}") from None


def seed_once(database: Database) -> None:
    with database.create_owner_session() as session:
        if session.exec(select(Organization)).first():
            return
    try:
        demo = seed_organization(database)
        seed_stock(demo)
        seed_orders(demo)
        seed_delivery_notes(demo)
        seed_across_centers(demo)
    except BaseException:
        # The tables were empty before, and the next start seeds them again.
        with database.owner_engine.begin() as connection:
            connection.execute(text("TRUNCATE organizations CASCADE"))
        raise


def main() -> None:
    settings = load_settings(Settings)
    check_services(settings)
    create_database(settings.database_url)
    seed_once(Database(settings.database_url, session_info={"publisher": RecordingPublisher()}))
    print(f"Test logins, all with the password {PASSWORD}:")
    for role in USERS:
        print(f"  {get_email(role)}")


if __name__ == "__main__":
    main()
