"""The server as it runs in production: real processes, with a database and a Redis of their own."""

from contextlib import ExitStack
from uuid import uuid4

import httpx

from dev.databases import create_database, drop_database, replace_database_name
from dev.push_recorder import PushRecorder
from dev.recording_publisher import RecordingPublisher
from lotwise.core.database import Database
from tests.support.processes import ApiProcess, RedisServer, WorkerProcess
from tests.support.pushes import serve_push_recorder
from tests.support.tenant import Tenant


class Deployment(ExitStack):
    """Starts Redis and the push recorder. Add to `environment` before starting a process."""

    def __init__(self, settings, *, redis_output=None):
        super().__init__()
        self.redis_output = redis_output
        self.settings = settings

    def __enter__(self):
        database_url = replace_database_name(
            self.settings.database_url, f"lotwise_test_{uuid4().hex}"
        )
        create_database(database_url)
        self.callback(drop_database, database_url)
        self.database = Database(database_url, session_info={"publisher": RecordingPublisher()})
        self.callback(self.database.dispose_engines)
        self.redis = self.enter_context(RedisServer(output=self.redis_output))
        self.push_recorder = PushRecorder()
        self.environment = {
            "DATABASE_URL": database_url,
            "REDIS_URL": self.redis.url,
            "SECRET_KEY": self.settings.secret_key.get_secret_value(),
            "EXPO_PUSH_URL": self.enter_context(serve_push_recorder(self.push_recorder)),
            "EXPO_ACCESS_TOKEN": "",
            "SMTP_URL": "",
            "LOG_LEVEL": "WARNING",
        }
        return self

    def start_api(self, **options):
        return self.enter_context(ApiProcess(self.environment, **options))

    def start_worker(self, **options):
        return self.enter_context(WorkerProcess(self.environment, **options))

    def create_tenant(self, api_process):
        """Return a new organization whose users send their requests to `api_process`."""
        http_client = self.enter_context(httpx.Client(base_url=api_process.url, timeout=30))
        return Tenant(http_client, self.database, self.settings)
