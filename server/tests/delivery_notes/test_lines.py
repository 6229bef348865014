import pytest

from lotwise.core.schemas import MAX_LINE_COUNT
from tests.support.api import read_error, read_json, run_concurrently
from tests.support.delivery_notes import (
    build_line,
    build_note_path,
    create_note,
    get_note,
    patch_line,
    post_note,
)
from tests.support.pushes import list_queued_pushes


@pytest.fixture
def note(staff, supplier, gauze, gloves):
    """Two unchecked lines that each expect 10."""
    lines = [{"product_id": product["id"], "expected_quantity": 10} for product in (gauze, gloves)]
    return create_note(staff, supplier, *lines)


@pytest.fixture
def list_notified_note_ids(database, tenant):
    return lambda: [
        push["delivery_note_id"] for push in list_queued_pushes(database, tenant.center_id)
    ]


def get_line_values(note, *field_names):
    return [tuple(line[name] for name in field_names) for line in note["lines"]]


def split_first_line(client, note, **body):
    path = build_note_path(note, "lines", note["lines"][0]["id"], "split")
    return read_json(client.post(path, body))


def test_two_people_save_different_lines_at_once(staff, manager, note):
    run_concurrently(
        lambda: patch_line(staff, note, 0, lot="A", check="ok"),
        lambda: patch_line(manager, note, 1, lot="B", check="ok"),
    )

    assert get_line_values(get_note(staff, note), "lot", "check") == [("A", "ok"), ("B", "ok")]


@pytest.mark.parametrize(
    "edit", [{"received_quantity": 9}, {"lot": "L2"}, {"expiry_date": "2030-01-31"}]
)
def test_editing_a_checked_line_unchecks_it(staff, note, edit):
    patch_line(staff, note, 0, check="ok")

    assert read_json(patch_line(staff, note, 0, **edit))["lines"][0]["check"] == "unchecked"


def test_saving_the_same_values_keeps_the_check(staff, note):
    patch_line(staff, note, 0, check="ok")

    assert read_json(patch_line(staff, note, 0, received_quantity="10"))["checked_count"] == 1


def test_discrepancy_needs_a_comment(staff, note):
    response = patch_line(staff, note, 0, check="discrepancy", comment=" ")

    assert read_error(response) == (422, "discrepancy_comment_required")
    assert get_note(staff, note)["checked_count"] == 0


def test_discrepancy_on_a_new_note_needs_a_comment(staff, supplier, gauze):
    response = post_note(staff, supplier, build_line(gauze, 1, check="discrepancy"))

    assert read_error(response) == (422, "discrepancy_comment_required")


@pytest.mark.parametrize("quantity", [-1, None, "1,2,3"])
def test_invalid_received_quantity_is_refused(staff, note, quantity):
    response = patch_line(staff, note, 0, received_quantity=quantity)

    assert response.json()["params"] == {"field": "received_quantity"}


def test_split_moves_the_remainder_to_a_line_below(staff, note):
    patch_line(staff, note, 0, received_quantity=6, lot="A")

    split_note = split_first_line(staff, note, lot="B")

    assert get_line_values(
        split_note, "product_name", "lot", "expected_quantity", "received_quantity"
    ) == [
        ("Gauze", "A", "6", "6"),
        ("Gauze", "B", "4", "4"),
        ("Gloves", "", "10", "10"),
    ]


def test_split_without_a_remainder_adds_an_empty_line(staff, note):
    quantities = get_line_values(
        split_first_line(staff, note), "expected_quantity", "received_quantity"
    )

    assert quantities[:2] == [("10", "10"), (None, "0")]


def test_added_line_comes_last(staff, note, gauze):
    response = staff.post(build_note_path(note, "lines"), build_line(gauze, 3))

    assert get_line_values(read_json(response), "received_quantity") == [("10",), ("10",), ("3",)]


def test_line_can_be_removed(staff, note):
    response = staff.delete(build_note_path(note, "lines", note["lines"][0]["id"]))

    assert get_line_values(read_json(response), "product_name") == [("Gloves",)]


def test_line_of_another_note_is_not_found(staff, supplier, note):
    path = build_note_path(create_note(staff, supplier), "lines", note["lines"][0]["id"])

    assert read_error(staff.patch(path, {"check": "ok"})) == (404, "delivery_note_line_not_found")


def test_full_note_takes_no_further_line(staff, supplier, gauze):
    full_note = create_note(staff, supplier, *[build_line(gauze, 1)] * MAX_LINE_COUNT)

    response = staff.post(build_note_path(full_note, "lines"), build_line(gauze, 1))

    assert read_error(response) == (422, "too_many_note_lines")


def test_product_on_a_pending_note_cannot_be_deleted(manager, note, gauze):
    assert manager.delete(f"/products/{gauze['id']}").status_code == 409


def test_managers_are_not_notified_while_a_line_is_unchecked(staff, note, list_notified_note_ids):
    patch_line(staff, note, 0, check="ok")

    assert list_notified_note_ids() == []


def test_managers_are_notified_once_when_staff_check_the_last_line(
    staff, note, list_notified_note_ids
):
    patch_line(staff, note, 0, check="ok")
    patch_line(staff, note, 1, check="ok")
    patch_line(staff, note, 1, check="ok", lot="B")

    assert list_notified_note_ids() == [note["id"]]


def test_nobody_is_notified_when_a_manager_checks_the_last_line(
    manager, note, list_notified_note_ids
):
    patch_line(manager, note, 0, check="ok")
    patch_line(manager, note, 1, check="ok")

    assert list_notified_note_ids() == []


def test_saved_line_publishes_a_live_event(staff, note, publisher):
    patch_line(staff, note, 0, check="ok")

    assert [event.resource for event in publisher.events] == ["delivery_notes"]
