"""The texts in exported workbooks. The import recognizes the stock headings of each language."""

from lotwise.core.xlsx import ColumnType, XlsxColumn
from lotwise.models.user import Language

LANGUAGE_INDEXES: dict[Language, int] = {"en": 0, "es": 1}

COLUMNS: dict[str, tuple[ColumnType, int, tuple[str, str]]] = {
    "name": ("text", 42, ("Name", "Nombre")),
    "sku": ("text", 16, ("SKU", "SKU")),
    "unit": ("text", 10, ("Unit", "Unidad")),
    "min_level": ("number", 10, ("Minimum", "Mínimo")),
    "max_level": ("number", 10, ("Maximum", "Máximo")),
    "supplier": ("text", 26, ("Supplier", "Proveedor")),
    "supplier_sku": ("text", 20, ("Supplier SKU", "Referencia proveedor")),
    "pack_size": ("number", 20, ("Pack size", "Unidades por envase")),
    "quantity": ("number", 10, ("Quantity", "Cantidad")),
    "lot": ("text", 16, ("Lot", "Lote")),
    "expiry_date": ("date", 12, ("Expiry", "Caducidad")),
    "barcode": ("text", 18, ("Barcode", "Código de barras")),
    "unit_count": ("number", 20, ("Units per barcode", "Unidades por código")),
    "barcode_2": ("text", 18, ("Barcode 2", "Código de barras 2")),
    "unit_count_2": ("number", 22, ("Units per barcode 2", "Unidades por código 2")),
    "barcode_3": ("text", 18, ("Barcode 3", "Código de barras 3")),
    "unit_count_3": ("number", 22, ("Units per barcode 3", "Unidades por código 3")),
    "created_at": ("datetime", 17, ("Date", "Fecha")),
    "type": ("text", 12, ("Type", "Tipo")),
    "reason": ("text", 22, ("Reason", "Motivo")),
    "serial_number": ("text", 18, ("Serial number", "Número de serie")),
    "scanned_code": ("text", 40, ("Scanned code", "Código escaneado")),
    "user": ("text", 22, ("User", "Usuario")),
    "center": ("text", 24, ("Center", "Centro")),
    "document": ("text", 16, ("Document", "Documento")),
    "remaining_quantity": ("number", 10, ("Remaining", "Restante")),
}

LABELS: dict[str, tuple[str, str]] = {
    "stock": ("Stock", "Stock"),
    "movements": ("Movements", "Movimientos"),
    "lot_trace": ("Lot trace", "Trazabilidad"),
    "entry": ("Entry", "Entrada"),
    "exit": ("Exit", "Salida"),
    "adjustment": ("Adjustment", "Ajuste"),
    "expired": ("Expired", "Caducado"),
    "damaged": ("Damaged", "Dañado"),
    "waste": ("Waste", "Merma"),
    "supplier_return": ("Supplier return", "Devolución al proveedor"),
    "reversal": ("Undone", "Anulación"),
    "lot_correction": ("Lot correction", "Corrección de lote"),
    "stock_count": ("Stock count", "Recuento"),
    "opening_stock": ("Opening stock", "Stock inicial"),
    "transfer_sent": ("Transfer sent", "Traspaso enviado"),
    "transfer_received": ("Transfer received", "Traspaso recibido"),
    "transfer_cancelled": ("Transfer cancelled", "Traspaso cancelado"),
    "recall": ("Recall", "Retirada"),
    "recall_lifted": ("Recall lifted", "Retirada anulada"),
}


def build_columns(names: list[str], language: Language) -> list[XlsxColumn]:
    definitions = (COLUMNS[name] for name in names)
    return [
        XlsxColumn(headings[LANGUAGE_INDEXES[language]], column_type, width)
        for column_type, width, headings in definitions
    ]


def get_label(key: str, language: Language) -> str:
    return LABELS[key][LANGUAGE_INDEXES[language]]
