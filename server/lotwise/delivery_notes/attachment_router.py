from urllib.parse import quote, unquote
from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from lotwise.auth.dependencies import StaffContext
from lotwise.delivery_notes import attachments
from lotwise.delivery_notes.schemas import AttachmentResponse
from lotwise.idempotency.dependencies import Idempotency

router = APIRouter(prefix="/{note_id}/attachments")


@router.post("", status_code=201)
def add_attachment(
    note_id: UUID, file: UploadFile, context: StaffContext, idempotency: Idempotency
) -> AttachmentResponse:
    """Attach a photo or a PDF of at most 10 MB to a pending note."""
    # React Native percent-encodes the name of an uploaded file.
    file_name = unquote(file.filename or "")
    return idempotency.run_once(
        AttachmentResponse,
        lambda: attachments.add_attachment(context, note_id, file_name=file_name, file=file.file),
    )


@router.get(
    "/{attachment_id}",
    response_class=Response,
    responses={200: {"content": {name: {} for name in sorted(attachments.ALLOWED_CONTENT_TYPES)}}},
)
def download_attachment(note_id: UUID, attachment_id: UUID, context: StaffContext) -> Response:
    attachment = attachments.get_attachment(context, note_id, attachment_id)
    headers = {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(attachment.file_name)}",
        "X-Content-Type-Options": "nosniff",
    }
    return Response(attachment.content, media_type=attachment.content_type, headers=headers)


@router.delete("/{attachment_id}", status_code=204)
def delete_attachment(note_id: UUID, attachment_id: UUID, context: StaffContext) -> None:
    attachments.delete_attachment(context, note_id, attachment_id)
