import pytest
from typer.testing import CliRunner

from lotwise.cli import app
from lotwise.spreadsheets import commands
from tests.spreadsheets.api import list_product_values

FILE_WITH_ERRORS = "Name,Quantity\nGauze,4\nMasks,many\nGloves,-1"


@pytest.fixture
def run_import(settings, publisher, tmp_path, monkeypatch):
    monkeypatch.setattr(commands, "RedisPublisher", lambda redis_url: publisher)
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
    }

    def run_command(user, content, *options):
        path = tmp_path / "stock.csv"
        path.write_text(content)
        identity = ["--center-id", str(user.center_id), "--email", user.email]
        arguments = ["import-products", str(path), *identity, *options]
        return CliRunner().invoke(app, arguments, env=environment, catch_exceptions=False)

    return run_command


def test_command_imports_and_prints_the_counts(run_import, manager):
    result = run_import(manager, "Name,Quantity\nGauze,4")

    assert (result.exit_code, result.stdout.splitlines()[0]) == (0, "created_count\t1")
    assert list_product_values(manager, "name", "total_quantity") == [("Gauze", "4")]


@pytest.mark.parametrize("options", [[], ["--dry-run"]])
def test_command_lists_every_error_and_imports_nothing(run_import, manager, options):
    result = run_import(manager, FILE_WITH_ERRORS, *options)

    assert result.exit_code == 1
    assert "Row 4, column Quantity: -1 is negative" in result.stderr
    assert manager.list_items("/products") == []


def test_command_skips_invalid_rows_on_request(run_import, manager):
    result = run_import(manager, FILE_WITH_ERRORS, "--skip-invalid-rows")

    assert result.exit_code == 0
    assert list_product_values(manager, "name") == [("Gauze",)]


def test_command_takes_the_date_order(run_import, manager):
    run_import(manager, "Name,Qty,Expiry\nGauze,1,03/04/2029", "--date-order", "month_first")

    assert manager.list_items("/batches")[0]["expiry_date"] == "2029-03-04"


def test_command_refuses_staff(run_import, staff):
    result = run_import(staff, "Name\nGauze")

    assert (result.exit_code, result.stderr) == (1, "Error: Only managers can do this\n")
