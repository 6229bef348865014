from uuid import uuid4

import pytest
from typer.testing import CliRunner

from dev.databases import replace_database_name
from lotwise.cli import app
from tests.support.api import read_error, read_json
from tests.support.tenant import PASSWORD


@pytest.fixture
def run_command(settings):
    runner = CliRunner(env={"DATABASE_URL": settings.database_url})
    return lambda command, stdin=None: runner.invoke(app, command, input=stdin)


def test_commands_create_an_account_that_can_log_in(run_command, http_client):
    email = f"{uuid4().hex}@clinic.example"
    organization_id = run_command("create-organization --name Group").stdout.strip()
    center_id = run_command(
        f"create-center --organization-id {organization_id} --name Clinic"
        " --type clinic --time-zone Europe/Madrid"
    ).stdout.strip()
    run_command(
        f"create-user --organization-id {organization_id} --email {email}"
        " --display-name Ana --password-stdin",
        stdin="a long password\n",
    )
    run_command(f"set-role --email {email} --center-id {center_id} --role manager")

    response = http_client.post("/auth/login", json={"email": email, "password": "a long password"})

    (membership,) = read_json(response)["memberships"]
    assert (membership["center_id"], membership["role"]) == (center_id, "manager")


def test_create_center_names_an_unknown_time_zone(run_command, tenant):
    result = run_command(
        f"create-center --organization-id {tenant.organization_id} --name Clinic"
        " --type clinic --time-zone Madrid"
    )

    assert result.exit_code == 1
    assert "time_zone must be an IANA time zone" in result.stderr


def test_create_user_refuses_an_existing_email(run_command, tenant, staff):
    result = run_command(
        f"create-user --organization-id {tenant.organization_id} --email {staff.email.upper()}"
        " --display-name Ana --password-stdin",
        stdin="a long password\n",
    )

    assert result.exit_code == 1
    assert "already exists" in result.stderr


def test_set_role_refuses_a_center_of_another_organization(
    run_command, staff, other_organization_admin
):
    center_id = other_organization_admin.center_id

    result = run_command(f"set-role --email {staff.email} --center-id {center_id} --role admin")

    assert result.exit_code == 1
    assert "is not in the organization" in result.stderr


def test_role_change_applies_to_the_next_request(run_command, staff):
    run_command(f"set-role --email {staff.email} --center-id {staff.center_id} --role manager")

    assert staff.list_items("/centers")[0]["role"] == "manager"


def test_removed_membership_applies_to_the_next_request(run_command, staff):
    run_command(f"remove-membership --email {staff.email} --center-id {staff.center_id}")

    assert read_error(staff.get("/products")) == (403, "center_forbidden")


def test_disabling_applies_to_the_next_request(run_command, staff):
    run_command(f"disable-user --email {staff.email}")

    assert staff.get("/profile").status_code == 401


def test_enabled_user_logs_in_again(run_command, staff):
    run_command(f"disable-user --email {staff.email}")
    run_command(f"enable-user --email {staff.email}")

    assert staff.post("/auth/login", {"email": staff.email, "password": PASSWORD}).is_success


def test_password_reset_ends_the_login_sessions(run_command, staff):
    run_command(f"reset-password --email {staff.email} --password-stdin", stdin="new password\n")

    assert staff.get("/profile").status_code == 401


def test_list_users_shows_the_role_in_each_center(run_command, staff):
    assert f"enabled\t{staff.center_id}\tstaff" in run_command("list-users").stdout


def test_list_centers_shows_the_organization(run_command, tenant):
    assert f"{tenant.center_id}\t{tenant.organization_id}" in run_command("list-centers").stdout


def test_command_on_an_unmigrated_database_names_the_migration(settings):
    database_url = replace_database_name(settings.database_url, "postgres")

    result = CliRunner(env={"DATABASE_URL": database_url}).invoke(app, "list-centers")

    assert "alembic upgrade head" in result.stderr
