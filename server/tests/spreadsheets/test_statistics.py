from lotwise.spreadsheets.statistics import MIN_ROW_COUNT
from tests.spreadsheets.api import import_file


def build_catalog(product_count):
    return "\n".join(["Name", *(f"Gauze {number}" for number in range(product_count))]).encode()


def get_analyze_count(database):
    with database.autocommit_engine.connect() as connection:
        statement = "SELECT analyze_count FROM pg_stat_user_tables WHERE relname = 'products'"
        return connection.exec_driver_sql(statement).scalar_one()


def test_large_import_refreshes_the_planner_statistics(manager, database):
    analyze_count = get_analyze_count(database)

    import_file(manager, build_catalog(MIN_ROW_COUNT))

    assert get_analyze_count(database) == analyze_count + 1


def test_small_import_leaves_the_planner_statistics_to_autovacuum(manager, database):
    analyze_count = get_analyze_count(database)

    import_file(manager, build_catalog(1))

    assert get_analyze_count(database) == analyze_count
