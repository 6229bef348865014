"""Row-level security statements for migrations. Released migrations depend on their text."""

from alembic import op

from lotwise.core.database import REQUEST_ROLE

ALL_PRIVILEGES = "SELECT, INSERT, UPDATE, DELETE"

# As subqueries, the functions run once per statement and not once per row.
AUTHORIZED_CENTER_ID = "(SELECT get_authorized_center_id())"
AUTHORIZED_ORGANIZATION_ID = "(SELECT get_authorized_organization_id())"


def create_policy(table_name: str, condition: str, privileges: str = ALL_PRIVILEGES) -> None:
    op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
    op.execute(f"CREATE POLICY isolation ON {table_name} USING ({condition})")
    op.execute(f"GRANT {privileges} ON {table_name} TO {REQUEST_ROLE}")


def create_center_policy(table_name: str, privileges: str = ALL_PRIVILEGES) -> None:
    create_policy(table_name, f"center_id = {AUTHORIZED_CENTER_ID}", privileges)


def create_organization_policy(table_name: str, privileges: str = ALL_PRIVILEGES) -> None:
    create_policy(table_name, f"organization_id = {AUTHORIZED_ORGANIZATION_ID}", privileges)
