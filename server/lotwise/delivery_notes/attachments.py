"""Photos and PDF files of the paper note."""

import re
from pathlib import PureWindowsPath
from typing import BinaryIO
from uuid import UUID

import filetype  # type: ignore[import-untyped]
from sqlmodel import func, select

from lotwise.auth.context import CenterContext
from lotwise.core.body_limit import MAX_FILE_BYTES
from lotwise.core.errors import InvalidInputError, NotFoundError, PayloadTooLargeError
from lotwise.delivery_notes.editing import lock_pending_note
from lotwise.delivery_notes.schemas import AttachmentResponse
from lotwise.models.delivery_note import Attachment

MAX_ATTACHMENT_COUNT = 20
MAX_FILE_STEM_LENGTH = 50
# SVG is left out, because it can hold scripts.
ALLOWED_CONTENT_TYPES = {
    "application/pdf",
    "image/avif",
    "image/heic",
    "image/jpeg",
    "image/png",
    "image/webp",
}


def add_attachment(
    context: CenterContext, note_id: UUID, *, file_name: str, file: BinaryIO
) -> AttachmentResponse:
    """Store `file`. Its type is read from its content, never from the client's claim."""
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            "attachment_too_large", f"An attachment can be at most {MAX_FILE_BYTES // 1024**2} MB"
        )
    file_type = filetype.guess(content)
    if file_type is None or file_type.mime not in ALLOWED_CONTENT_TYPES:
        raise InvalidInputError(
            "unsupported_attachment", "An attachment must be a photo or a PDF", field="file"
        )
    lock_pending_note(context, note_id)
    validate_attachment_count(context, note_id)

    attachment = Attachment(
        center_id=context.center.id,
        note_id=note_id,
        file_name=build_safe_file_name(file_name, file_type.extension),
        content_type=file_type.mime,
        byte_count=len(content),
        content=content,
        created_by=context.user.id,
        created_at=context.now,
    )
    context.session.add(attachment)
    return AttachmentResponse.model_validate(attachment)


def get_attachment(context: CenterContext, note_id: UUID, attachment_id: UUID) -> Attachment:
    attachment = context.session.get(Attachment, attachment_id)
    if attachment is None or attachment.note_id != note_id:
        raise NotFoundError("attachment", attachment_id)
    return attachment


def delete_attachment(context: CenterContext, note_id: UUID, attachment_id: UUID) -> None:
    lock_pending_note(context, note_id)
    context.session.delete(get_attachment(context, note_id, attachment_id))


def validate_attachment_count(context: CenterContext, note_id: UUID) -> None:
    count = context.session.exec(select(func.count()).where(Attachment.note_id == note_id)).one()
    if count >= MAX_ATTACHMENT_COUNT:
        raise InvalidInputError(
            "too_many_attachments",
            f"A delivery note holds at most {MAX_ATTACHMENT_COUNT} attachments",
            limit=MAX_ATTACHMENT_COUNT,
        )


def build_safe_file_name(file_name: str, extension: str) -> str:
    """Return a name without directories or control characters, ending in `extension`."""
    stem = re.sub(r"[^\w .()-]", "_", PureWindowsPath(file_name).stem)
    return f"{stem[:MAX_FILE_STEM_LENGTH].strip(' .') or 'attachment'}.{extension}"
