from fastapi import APIRouter

router = APIRouter(tags=["delivery notes"])
