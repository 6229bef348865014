"""Who may call each route, with a valid request for it.

A placeholder such as `{product[id]}` is an attribute of `SampleCenter`. Every id that a route
accepts in its path, query or body has one, so that tests can replace it with a foreign id.
"""

from typing import NamedTuple

from tests.support.samples import PDF_CONTENT
from tests.support.tenant import PASSWORD

ROLES = ["staff", "manager", "admin"]
PUBLIC_OPERATION_IDS = {"get_health", "log_in", "require_websocket_upgrade"}


class Permission(NamedTuple):
    minimum_role: str
    url: str
    body: dict | None = None
    file: bytes | None = None
    # Fields of `body` that staff may not set on a route that they may otherwise call.
    manager_fields: tuple[str, ...] = ()


PRODUCT = "/products/{product[id]}"
SUPPLIER = "/suppliers/{supplier[id]}"
DRAFT_ORDER = "/orders/{draft_order[id]}"
NOTE = "/delivery-notes/{note[id]}"
NOTE_LINE = NOTE + "/lines/{note_line[id]}"
ATTACHMENT = NOTE + "/attachments/{attachment[id]}"
COUNT = "/stock-counts/{count[id]}"

PRODUCT_ID = {"product_id": "{product[id]}"}
SUPPLIER_ID = {"supplier_id": "{supplier[id]}"}
LINE = {**PRODUCT_ID, "quantity": 1}
LOT = {**PRODUCT_ID, "lot": "{lot}"}
PRODUCT_BODY = {"name": "Gloves", "max_level": 90, "min_level": 1, **SUPPLIER_ID}
MANAGER_FIELDS = ("min_level", "max_level", "supplier_id")
ORDER_BODY = {**SUPPLIER_ID, "lines": [LINE]}
NOTE_BODY = {
    **SUPPLIER_ID,
    "order_id": "{sent_order[id]}",
    "note_number": "A-1",
    "lines": [{**PRODUCT_ID, "received_quantity": 1}],
}
RECEIVED_LINE = {"line_id": "{incoming_transfer[lines][0][id]}", **PRODUCT_ID}
RECALL_BODY = {**LOT, "additional_product_ids": ["{product[id]}"]}
CSV_CONTENT = b"Name,Unit\nGloves,box\n"

# By operation id.
PERMISSIONS = {
    # Accounts and centers
    "log_out": Permission("staff", "/auth/logout"),
    "change_password": Permission(
        "staff", "/auth/password", {"current_password": PASSWORD, "new_password": PASSWORD}
    ),
    "get_profile": Permission("staff", "/profile"),
    "update_profile": Permission("staff", "/profile", {"language": "es"}),
    "register_device": Permission("staff", "/devices", {"token": "ExponentPushToken[sample]"}),
    "list_centers": Permission("staff", "/centers"),
    "update_center": Permission("admin", "/centers/{center_id}", {"name": "Riverside"}),
    "get_idempotency_key": Permission("staff", "/idempotency-keys/key-1"),
    "list_users": Permission("staff", "/users"),
    "get_dashboard": Permission("staff", "/dashboard"),
    "list_alerts": Permission("staff", "/alerts"),
    # Products
    "parse_barcode": Permission("staff", "/barcodes/parse?code=8437719296288"),
    "list_products": Permission("staff", "/products?ids={product[id]}"),
    "count_products": Permission("staff", "/products/counts"),
    "get_product": Permission("staff", PRODUCT),
    "get_scanned_product": Permission("staff", "/products/by-barcode/{product[barcode]}"),
    "get_open_documents": Permission("staff", PRODUCT + "/open-documents"),
    "create_product": Permission("staff", "/products", PRODUCT_BODY, manager_fields=MANAGER_FIELDS),
    "link_barcode": Permission("staff", PRODUCT + "/barcodes", {"code": "BOX-1"}),
    "update_product": Permission("staff", PRODUCT, PRODUCT_BODY, manager_fields=MANAGER_FIELDS),
    "delete_product": Permission("manager", "/products/{unused_product[id]}"),
    # Stock
    "list_batches": Permission("staff", "/batches?product_id={product[id]}"),
    "list_lots": Permission("staff", "/lots?product_id={product[id]}"),
    "list_movements": Permission(
        "staff", "/movements?product_id={product[id]}&user_id={manager.user_id}"
    ),
    "record_entry": Permission("staff", "/movements/entry", LINE),
    "preview_exit": Permission("staff", "/movements/exit/preview", LINE),
    "record_exit": Permission("staff", "/movements/exit", LINE),
    "reverse_operation": Permission(
        "staff", "/movements/reversal", {"operation_id": "{operation[operation_id]}"}
    ),
    "discard_stock": Permission("staff", "/movements/discard", {**LOT, **LINE, "reason": "waste"}),
    "correct_lot": Permission(
        "manager", "/movements/lot-correction", {**LOT, "new_lot": "B", "new_expiry_date": None}
    ),
    # Suppliers
    "list_suppliers": Permission("staff", "/suppliers"),
    "get_supplier": Permission("staff", SUPPLIER),
    "create_supplier": Permission("manager", "/suppliers", {"name": "Norte"}),
    "update_supplier": Permission("manager", SUPPLIER, {"name": "Norte"}),
    "delete_supplier": Permission("manager", SUPPLIER),
    # Orders
    "list_orders": Permission(
        "staff", "/orders?supplier_id={draft_order[supplier_id]}&product_id={product[id]}"
    ),
    "get_order": Permission("staff", DRAFT_ORDER),
    "download_order_pdf": Permission("staff", DRAFT_ORDER + "/pdf"),
    "list_suggestions": Permission("staff", "/orders/suggestions"),
    "get_product_suggestion": Permission("staff", "/orders/suggestions/{product[id]}"),
    "create_order": Permission("manager", "/orders", ORDER_BODY),
    "update_order": Permission("manager", DRAFT_ORDER, ORDER_BODY),
    "draft_orders_by_supplier": Permission("manager", "/orders/draft-by-supplier"),
    "add_product_to_order": Permission("manager", "/orders/add-product", {**LINE, **SUPPLIER_ID}),
    "send_order": Permission("manager", DRAFT_ORDER + "/send"),
    "resend_order_email": Permission("manager", "/orders/{sent_order[id]}/resend"),
    "cancel_order": Permission("manager", DRAFT_ORDER + "/cancel"),
    "close_order": Permission("manager", "/orders/{partially_received_order[id]}/close"),
    "delete_order": Permission("admin", DRAFT_ORDER),
    # Delivery notes
    "list_delivery_notes": Permission(
        "staff", "/delivery-notes?order_id={partially_received_order[id]}"
    ),
    "get_delivery_note": Permission("staff", NOTE),
    "create_delivery_note": Permission("staff", "/delivery-notes", NOTE_BODY),
    "update_delivery_note": Permission("staff", NOTE, {"note_number": "A-2"}),
    "add_delivery_note_line": Permission("staff", NOTE + "/lines", PRODUCT_ID),
    "update_delivery_note_line": Permission("staff", NOTE_LINE, {"check": "ok"}),
    "split_delivery_note_line": Permission("staff", NOTE_LINE + "/split", {"lot": "N3"}),
    "delete_delivery_note_line": Permission("staff", NOTE_LINE),
    "add_attachment": Permission("staff", NOTE + "/attachments", file=PDF_CONTENT),
    "download_attachment": Permission("staff", ATTACHMENT),
    "delete_attachment": Permission("staff", ATTACHMENT),
    "confirm_delivery_note": Permission("manager", NOTE + "/confirm"),
    "reject_delivery_note": Permission("manager", NOTE + "/reject"),
    "delete_delivery_note": Permission("admin", NOTE),
    # Stock counts
    "list_stock_counts": Permission("staff", "/stock-counts"),
    "get_stock_count": Permission("staff", COUNT),
    "list_stock_count_products": Permission("staff", COUNT + "/products?product_id={product[id]}"),
    "start_stock_count": Permission("staff", "/stock-counts", {"product_ids": ["{product[id]}"]}),
    "record_stock_count_lines": Permission(
        "staff", COUNT + "/lines", {"lines": [{**LOT, "counted_quantity": 8}]}
    ),
    "cancel_stock_count": Permission("staff", COUNT + "/cancel"),
    "post_stock_count": Permission("manager", COUNT + "/post"),
    # Transfers
    "list_transfers": Permission("staff", "/transfers"),
    "list_transfer_destinations": Permission("staff", "/transfers/destinations"),
    "get_transfer": Permission("staff", "/transfers/{outgoing_transfer[id]}"),
    "send_transfer": Permission(
        "manager", "/transfers", {"destination_center_id": "{partner_center_id}", "lines": [LINE]}
    ),
    "confirm_transfer": Permission(
        "manager", "/transfers/{incoming_transfer[id]}/confirm", {"lines": [RECEIVED_LINE]}
    ),
    "cancel_transfer": Permission("manager", "/transfers/{outgoing_transfer[id]}/cancel"),
    # Lot trace, recalls and forecasts
    "trace_lot": Permission("staff", "/lot-trace?lot={lot}"),
    "list_traced_movements": Permission("staff", "/lot-trace/movements?lot={lot}"),
    "export_lot_trace": Permission("staff", "/lot-trace/export?lot={lot}"),
    "list_recalls": Permission("staff", "/recalls"),
    "get_recall": Permission("staff", "/recalls/{recall[id]}"),
    "preview_recall": Permission("manager", "/recalls/preview", RECALL_BODY),
    "create_recall": Permission("manager", "/recalls", RECALL_BODY),
    "lift_recall": Permission("manager", "/recalls/{recall[id]}/lift"),
    "get_product_forecast": Permission("staff", "/forecasts/products/{product[id]}"),
    "list_at_risk_lots": Permission("staff", "/forecasts/at-risk"),
    # Spreadsheets
    "export_stock": Permission("staff", "/exports/stock"),
    "export_movements": Permission(
        "staff", "/exports/movements?start_date=2027-01-01&end_date=2027-01-31"
    ),
    "export_template": Permission("staff", "/exports/template"),
    "describe_import_layout": Permission("manager", "/imports/products/layout", file=CSV_CONTENT),
    "import_products": Permission("manager", "/imports/products", file=CSV_CONTENT),
}
