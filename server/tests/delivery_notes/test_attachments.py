import pytest

from lotwise.core.body_limit import MAX_FILE_BYTES
from lotwise.delivery_notes.attachments import MAX_ATTACHMENT_COUNT
from tests.support.api import read_error, read_json
from tests.support.delivery_notes import (
    build_line,
    build_note_path,
    confirm_note,
    create_note,
    get_note,
)

PDF = b"%PDF-1.7\n"
JPEG = b"\xff\xd8\xff\xe0\x00\x10JFIF"


@pytest.fixture
def note(staff, supplier, gauze):
    return create_note(staff, supplier, build_line(gauze, 5))


def upload_file(client, note, content, file_name="note.pdf"):
    files = {"file": (file_name, content, "application/pdf")}
    return client.post(build_note_path(note, "attachments"), files=files)


def attach_pdf(client, note):
    """Return the path of the new attachment."""
    return build_note_path(note, "attachments", read_json(upload_file(client, note, PDF))["id"])


def test_attachment_downloads_unchanged(staff, note):
    response = staff.get(attach_pdf(staff, note))

    assert (response.content, response.headers["content-type"]) == (PDF, "application/pdf")


def test_type_and_extension_come_from_the_content(staff, note):
    upload_file(staff, note, JPEG, "albarán.pdf")

    (attachment,) = get_note(staff, note)["attachments"]
    assert (attachment["file_name"], attachment["content_type"]) == ("albarán.jpg", "image/jpeg")


def test_percent_encoded_file_name_is_decoded(staff, note):
    attachment = read_json(upload_file(staff, note, PDF, "albar%C3%A1n%2012.pdf"))

    assert attachment["file_name"] == "albarán 12.pdf"


def test_file_name_loses_its_directories(staff, note):
    attachment = read_json(upload_file(staff, note, PDF, "../scans/a;b.pdf"))

    assert attachment["file_name"] == "a_b.pdf"


@pytest.mark.parametrize("content", [b"", b"plain text", b"<svg></svg>", b"PK\x03\x04"])
def test_file_that_is_no_photo_or_pdf_is_refused(staff, note, content):
    assert read_error(upload_file(staff, note, content)) == (422, "unsupported_attachment")


def test_file_of_10_mb_is_accepted(staff, note):
    assert upload_file(staff, note, PDF.ljust(MAX_FILE_BYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_FILE_BYTES + 1, MAX_FILE_BYTES * 2])
def test_file_over_10_mb_is_refused(staff, note, byte_count):
    response = upload_file(staff, note, PDF.ljust(byte_count))

    assert response.status_code == 413
    assert "at most 10 MB" in response.json()["detail"]


def test_attachment_count_is_limited(staff, note):
    for _ in range(MAX_ATTACHMENT_COUNT):
        attach_pdf(staff, note)

    assert read_error(upload_file(staff, note, PDF)) == (422, "too_many_attachments")


def test_another_center_cannot_download(staff, other_center_manager, note):
    assert other_center_manager.get(attach_pdf(staff, note)).status_code == 404


def test_failed_upload_does_not_block_confirmation(manager, note):
    upload_file(manager, note, b"plain text")

    assert confirm_note(manager, note)["status"] == "verified"


def test_attachment_can_be_removed(staff, note):
    staff.delete(attach_pdf(staff, note))

    assert get_note(staff, note)["attachments"] == []


def test_attachment_of_a_verified_note_cannot_be_removed(manager, note):
    path = attach_pdf(manager, note)
    confirm_note(manager, note)

    assert read_error(manager.delete(path)) == (409, "delivery_note_verified")
