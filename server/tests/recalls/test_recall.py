from functools import partial

from lotwise.auth import accounts
from lotwise.models.user import User
from tests.support.api import (
    create_product,
    get_lot_quantities,
    post_exit,
    read_error,
    read_json,
    record_entry,
    record_exit,
    run_concurrently,
)
from tests.support.centers import BARCODE, create_center_pair, post_recall, recall_lot
from tests.support.pushes import list_queued_pushes


def stock_both_centers(pair):
    record_entry(pair.riverside, pair.riverside_product, 4, lot="L1")
    record_entry(pair.riverside, pair.riverside_product, 2, lot="L1")
    record_entry(pair.riverside, pair.riverside_product, 5, lot="L2")
    record_entry(pair.northgate, pair.northgate_product, 3, lot="l1")


def get_withdrawn_quantities(recall):
    return {target["center_name"]: target["withdrawn_quantity"] for target in recall["covered"]}


def get_uncovered_reasons(recall):
    return {entry["center_name"]: entry["reason"] for entry in recall["uncovered"]}


def test_recall_withdraws_the_lot_in_every_managed_center(pair):
    stock_both_centers(pair)

    recall = recall_lot(pair.riverside, pair.riverside_product, "L1")

    assert get_withdrawn_quantities(recall) == {"Northgate Medical": "3", "Riverside Dental": "6"}
    assert get_lot_quantities(pair.riverside, pair.riverside_product) == {"L2": "5"}
    assert get_lot_quantities(pair.northgate, pair.northgate_product) == {}


def test_preview_withdraws_nothing(pair):
    stock_both_centers(pair)
    body = {"product_id": pair.riverside_product["id"], "lot": "L1"}

    preview = read_json(pair.riverside.post("/recalls/preview", body))

    assert [target["remaining_quantity"] for target in preview["covered"]] == ["3", "6"]
    assert pair.riverside.list_items("/recalls") == []


def test_recall_notifies_each_center(pair, database):
    recall_lot(pair.riverside, pair.riverside_product, "L1")

    for client in (pair.riverside, pair.northgate):
        [push] = list_queued_pushes(database, client.center_id)
        assert (push["kind"], push["recall_id"]) == (
            "lot_recalled",
            client.list_items("/recalls")[0]["id"],
        )


def test_entry_of_a_recalled_lot_is_refused_in_a_center_that_never_had_it(pair):
    recall_lot(pair.riverside, pair.riverside_product, "L1")
    body = {"product_id": pair.northgate_product["id"], "quantity": 1, "lot": "l1"}

    assert read_error(pair.northgate.post("/movements/entry", body)) == (409, "lot_recalled")


def test_exit_of_a_recalled_lot_names_the_recall(pair):
    recall_lot(pair.riverside, pair.riverside_product, "L1")

    response = post_exit(pair.riverside, pair.riverside_product, 1, lot="L1")

    assert read_error(response) == (409, "lot_recalled")


def test_scan_reports_a_recalled_lot(pair, staff):
    recall = recall_lot(pair.riverside, pair.riverside_product, "L1")

    product = read_json(staff.get(f"/products/by-barcode/(01){BARCODE}(10)L1"))

    assert product["recall_id"] == recall["id"]


def test_undo_cannot_bring_a_recalled_lot_back(pair):
    record_entry(pair.riverside, pair.riverside_product, 4, lot="L1")
    operation_id = record_exit(pair.riverside, pair.riverside_product, 1)["operation_id"]
    recall_lot(pair.riverside, pair.riverside_product, "L1")

    response = pair.riverside.post("/movements/reversal", {"operation_id": operation_id})

    assert read_error(response) == (409, "lot_recalled")


def test_center_of_which_the_user_is_no_member_is_named_without_its_stock(pair, manager):
    stock_both_centers(pair)

    recall = recall_lot(manager, pair.riverside_product, "L1")

    [entry] = recall["uncovered"]
    assert (entry["reason"], entry["target"]) == ("not_member", None)
    assert get_lot_quantities(pair.northgate, pair.northgate_product) == {"l1": "3"}


def test_center_where_the_user_is_staff_is_not_covered(pair, database):
    with database.create_owner_session() as session:
        user = session.get(User, pair.riverside.user_id)
        accounts.set_role(session, user=user, center_id=pair.northgate.center_id, role="staff")
        session.commit()

    recall = recall_lot(pair.riverside, pair.riverside_product, "L1")

    assert get_uncovered_reasons(recall) == {"Northgate Medical": "not_manager"}


def test_center_without_the_product_is_named(tenant):
    pair = create_center_pair(tenant, sku="OTHER", barcode=None)

    recall = recall_lot(pair.riverside, pair.riverside_product, "L1")

    assert get_uncovered_reasons(recall) == {"Northgate Medical": "no_match"}


def test_match_by_sku_is_only_proposed(tenant):
    pair = create_center_pair(tenant, barcode=None)

    recall = recall_lot(pair.riverside, pair.riverside_product, "L1")

    assert get_uncovered_reasons(recall) == {"Northgate Medical": "proposed_match"}


def test_unmatched_product_that_holds_the_lot_is_proposed(tenant):
    pair = create_center_pair(tenant, sku="OTHER", barcode=None)
    stock_both_centers(pair)

    recall = recall_lot(pair.riverside, pair.riverside_product, "L1")

    assert get_uncovered_reasons(recall) == {"Northgate Medical": "proposed_match"}


def test_named_match_is_recalled(tenant):
    pair = create_center_pair(tenant, sku="OTHER", barcode=None)
    stock_both_centers(pair)
    product_ids = [pair.northgate_product["id"]]

    recall = recall_lot(
        pair.riverside, pair.riverside_product, "L1", additional_product_ids=product_ids
    )

    assert get_withdrawn_quantities(recall) == {"Northgate Medical": "3", "Riverside Dental": "6"}


def test_product_of_a_center_that_the_user_does_not_manage_cannot_be_named(pair, manager):
    product_ids = [pair.northgate_product["id"]]

    response = post_recall(
        manager, pair.riverside_product, "L1", additional_product_ids=product_ids
    )

    assert read_error(response) == (404, "product_not_found")


def test_user_with_more_centers_extends_a_recall(pair, manager):
    stock_both_centers(pair)
    first_recall = recall_lot(manager, pair.riverside_product, "L1")

    recall = recall_lot(pair.riverside, pair.riverside_product, "L1")

    assert (recall["id"], recall["uncovered"]) == (first_recall["id"], [])


def test_simultaneous_recalls_of_one_lot_have_one_winner(pair):
    stock_both_centers(pair)

    responses = run_concurrently(
        partial(post_recall, pair.riverside, pair.riverside_product, "L1"),
        partial(post_recall, pair.northgate, pair.northgate_product, "L1"),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_product_without_a_barcode_is_recalled_in_its_own_center(manager):
    product = create_product(manager)
    record_entry(manager, product, 4, lot="L1")

    assert get_withdrawn_quantities(recall_lot(manager, product, "L1")) == {"Riverside Dental": "4"}


def test_blank_lot_is_refused(pair):
    response = post_recall(pair.riverside, pair.riverside_product, " ")

    assert response.json()["params"]["field"] == "lot"


def test_staff_cannot_recall(pair, staff):
    assert read_error(post_recall(staff, pair.riverside_product, "L1")) == (403, "manager_required")
