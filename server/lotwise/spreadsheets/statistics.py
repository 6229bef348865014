"""Keeps query plans good right after an import, before autovacuum has noticed the new rows."""

from lotwise.core.database import Database
from lotwise.spreadsheets.schemas import ImportOptions, ImportResponse

MIN_ROW_COUNT = 500
ANALYZE_TABLES = "ANALYZE (SKIP_LOCKED) products, product_barcodes, batches, movements, alerts"


def refresh_statistics(database: Database, options: ImportOptions, report: ImportResponse) -> None:
    """Call after the commit. It also discards the plans that were cached for smaller tables."""
    if not options.dry_run and report.created_count + report.lot_count >= MIN_ROW_COUNT:
        with database.autocommit_engine.connect() as connection:
            connection.exec_driver_sql(ANALYZE_TABLES)
