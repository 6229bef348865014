from decimal import Decimal
from typing import get_args
from uuid import uuid4

import pytest

from lotwise.models.user import Language
from lotwise.notifications import messages
from lotwise.notifications.rendering import render_message

RECORD_ID = uuid4()
CENTER_ID = uuid4()


def build_below_min_push(product_name="Gauze"):
    return messages.BelowMinPush(
        product_id=RECORD_ID,
        product_name=product_name,
        total_quantity=Decimal("1.500"),
        min_level=Decimal("10.000"),
    )


def render_push(push, language="en", center_name="Riverside"):
    return render_message(
        push, token="token", language=language, center_id=CENTER_ID, center_name=center_name
    )


PUSH_TARGETS = [
    (build_below_min_push(), "product_id"),
    (messages.BelowMinSummaryPush(product_count=2), None),
    (messages.ExpiryDigestPush(product_count=1, day_count=30), None),
    (messages.ExpiryDigestPush(product_count=2, day_count=30), None),
    (
        messages.NoteReadyPush(delivery_note_id=RECORD_ID, note_number="A-1", supplier_name="N"),
        "delivery_note_id",
    ),
    (messages.LotRecalledPush(recall_id=RECORD_ID, product_name="Gel", lot="K1"), "recall_id"),
    (messages.TransferIncomingPush(transfer_id=RECORD_ID, source_center_name="N"), "transfer_id"),
]


@pytest.mark.parametrize("language", get_args(Language))
@pytest.mark.parametrize("push", [push for push, _ in PUSH_TARGETS])
def test_title_names_the_center(push, language):
    assert render_push(push, language).title.endswith(" · Riverside")


@pytest.mark.parametrize(("push", "id_field"), PUSH_TARGETS)
def test_data_identifies_the_center_and_the_record(push, id_field):
    record = {id_field: str(RECORD_ID)} if id_field else {}

    assert render_push(push).data == {"kind": push.kind, "center_id": str(CENTER_ID), **record}


def test_quantities_use_the_separator_of_the_language():
    assert render_push(build_below_min_push(), "es").body == "Gauze: 1,5 en stock, mínimo 10"


def test_one_product_is_singular():
    push = messages.ExpiryDigestPush(product_count=1, day_count=30)

    assert render_push(push).body.startswith("1 product has stock")


def test_braces_in_a_name_stay_text():
    assert render_push(build_below_min_push("{min_level}")).body.startswith("{min_level}: ")


def test_long_names_fit_the_size_limit():
    message = render_push(build_below_min_push("💉" * 2000), center_name="🏥" * 2000)

    assert len(message.model_dump_json().encode()) < 4096
