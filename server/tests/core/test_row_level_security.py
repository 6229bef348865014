import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError, ProgrammingError
from sqlmodel import Session, select

from lotwise.models.product import Product, ProductBarcode
from tests.support.api import create_product, record_entry

# The request role has no privilege on these, so they need no policy.
OWNER_ONLY_RELATIONS = {
    "alembic_version",
    "center_roles",
    "credentials",
    "devices",
    "expiry_checks",
    "login_attempts",
    "login_sessions",
    "memberships",
    "push_tickets",
}


def open_request_session(database, client):
    return database.create_request_session(user_id=client.user_id, center_id=client.center_id)


def select_relation_names(database, condition):
    statement = text(
        "SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace"
        f" AND relkind IN ('r', 'v', 'p', 'm') AND {condition}"
    )
    with database.owner_engine.connect() as connection:
        return set(connection.scalars(statement))


def test_query_without_a_center_filter_returns_no_row_of_another_center(
    database, manager, other_center_manager
):
    create_product(manager, name="Gauze")
    create_product(other_center_manager, name="Gloves")

    with open_request_session(database, manager) as session:
        assert session.exec(select(Product.name)).all() == ["Gauze"]


def test_scope_still_applies_after_a_commit(database, manager, other_center_manager):
    create_product(manager, name="Gauze")
    create_product(other_center_manager, name="Gloves")

    with open_request_session(database, manager) as session:
        session.exec(select(Product.name)).all()
        session.commit()
        assert session.exec(select(Product.name)).all() == ["Gauze"]


def test_request_connection_without_a_scope_sees_no_row(database, manager):
    create_product(manager)

    with Session(database.request_engine) as session:
        assert session.exec(select(Product)).all() == []


def test_scope_of_a_center_without_membership_sees_no_row(database, manager, other_center_manager):
    create_product(other_center_manager)

    non_member = manager.in_center(other_center_manager.center_id)
    with open_request_session(database, non_member) as session:
        assert session.exec(select(Product)).all() == []


def test_row_cannot_be_written_into_another_center(database, manager, other_center_manager):
    product = create_product(other_center_manager)

    with open_request_session(database, manager) as session:
        session.add(
            ProductBarcode(center_id=product["center_id"], product_id=product["id"], code="X")
        )
        with pytest.raises(ProgrammingError, match="row-level security"):
            session.flush()


def test_row_cannot_refer_to_a_row_of_another_center(database, manager, other_center_manager):
    product = create_product(other_center_manager)

    with open_request_session(database, manager) as session:
        session.add(ProductBarcode(center_id=manager.center_id, product_id=product["id"], code="X"))
        with pytest.raises(IntegrityError, match="foreign key"):
            session.flush()


def test_every_table_has_a_policy_or_is_owner_only(database):
    without_policy = select_relation_names(
        database, "NOT (relrowsecurity AND oid IN (SELECT polrelid FROM pg_policy))"
    )

    assert without_policy - OWNER_ONLY_RELATIONS == set()


def test_request_role_has_no_privilege_on_owner_only_tables(database):
    accessible = select_relation_names(
        database, "has_table_privilege('lotwise_request', oid, 'SELECT, INSERT, UPDATE, DELETE')"
    )

    assert accessible & OWNER_ONLY_RELATIONS == set()


@pytest.mark.parametrize(
    "statement", ["UPDATE movements SET quantity = 1", "DELETE FROM movements"]
)
def test_request_role_cannot_change_a_movement(database, admin, statement):
    record_entry(admin, create_product(admin), 5)

    with (
        open_request_session(database, admin) as session,
        pytest.raises(ProgrammingError, match="permission denied"),
    ):
        session.exec(text(statement))
