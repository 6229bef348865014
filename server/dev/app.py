"""The development API: the real app, open to the browser preview."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from lotwise.main import create_app


def create_dev_app() -> FastAPI:
    app = create_app()
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
