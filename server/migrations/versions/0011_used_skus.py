"""Let a request find the SKUs that any center of its organization uses."""

from alembic import op

revision = "0011"
down_revision = "0010"

# The policies hide other centers' products. This reveals only which of the given keys they use.
CREATE_FUNCTION = """
CREATE FUNCTION find_used_sku_keys(sku_keys text[]) RETURNS SETOF text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT products.sku_key
    FROM centers
    JOIN products ON products.center_id = centers.id
    WHERE centers.organization_id = (SELECT get_authorized_organization_id())
      AND products.archived_at IS NULL
      AND products.sku_key = ANY(sku_keys)
$$
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)
